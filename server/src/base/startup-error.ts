/** A reason to stop that the person at the terminal can fix. It is printed without a stack. */
export class StartupError extends Error {}
