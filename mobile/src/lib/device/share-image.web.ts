/** A browser hands the image to the user as a download, and the app keeps no copy. */
export function removeShareImage(): void {}
