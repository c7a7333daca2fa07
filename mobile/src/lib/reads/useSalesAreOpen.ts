import { now, useHasPassed } from "@/stores/clock";
import { closesAt, salesAreOpen, type SalesWindow } from "@repasse/domain";

/** Redraws when the date closes. */
export const useSalesAreOpen = (show: SalesWindow) =>
  !useHasPassed(closesAt(show)) && salesAreOpen(show, now());
