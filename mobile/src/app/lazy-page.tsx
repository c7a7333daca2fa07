import * as pages from "./pages";

/** A phone has every screen in its bundle already. */
export const lazyPage = <Name extends keyof typeof pages>(name: Name) => pages[name];

export function usePagesPreloaded() {}
