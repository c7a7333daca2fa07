import { create } from "zustand";

/** Set while the user is being asked whether to leave a form with typed text in it. */
export const useLeaving = create<{ leave: (() => void) | null }>(() => ({ leave: null }));
