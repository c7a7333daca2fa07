// A browser reloads the address that it was showing, so there is nothing to remember.
export const launchLink = undefined;

export function notePayment() {}
