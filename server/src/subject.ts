import type { Routes } from "./http/routes";
import type { Sweep } from "./sweeps/sweep";

/** What one folder adds to the server: its routes, by who may call them, and its timed work. */
export interface Subject {
  /** Under /api, for anyone. */
  open?: Routes[];
  /** Under /api, with `request.session`. */
  signedIn?: Routes[];
  /** Under /api, with `request.operator`. */
  operator?: Routes[];
  /** Outside /api. */
  pages?: Routes[];
  /** Called once for each server, since a sweep may keep state. */
  sweeps?: () => Sweep<unknown>[];
}
