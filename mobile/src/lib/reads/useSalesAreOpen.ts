import { now, useHasPassed } from "@/stores/clock";
import { salesAreOpen, type SalesWindow } from "@repasse/domain";

/** Redraws when the show starts. */
export const useSalesAreOpen = (show: SalesWindow) =>
  !useHasPassed(show.startsAt) && salesAreOpen(show, now());
