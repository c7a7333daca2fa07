import { useNow } from "@/stores/clock";
import { MINUTE, salesAreOpen, type SalesWindow } from "@repasse/domain";

export const useSalesAreOpen = (show: SalesWindow) => salesAreOpen(show, useNow(MINUTE));
