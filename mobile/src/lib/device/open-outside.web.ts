/** In a new tab. expo-linking would replace the app, along with whatever is typed in it. */
export async function openOutside(url: string) {
  window.open(url, "_blank", "noopener");
}
