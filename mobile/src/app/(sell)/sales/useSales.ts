import type { Sections } from "@/lib/navigation/screens";
import { sellQueries } from "@/lib/orders/sell-queries";
import { queries } from "@/lib/reads/queries";
import { useFilteredRead } from "@/lib/reads/useFilteredRead";
import { useRead } from "@/lib/reads/useRead";
import { SALE_STAGES, saleStage, SECOND, type Order } from "@repasse/domain";
import { useCallback } from "react";

export const SALE_FILTERS = [...SALE_STAGES, "all"] as const;

const POLL = { pollMs: 10 * SECOND };

/** The seller's sales. Until they choose a filter, those to send come first, if there are any. */
export function useSales({ group, listingId }: NonNullable<Sections["Sales"]>) {
  const totals = useRead(sellQueries.totals(), POLL);
  const chosen = SALE_FILTERS.find((filter) => filter === group);
  const hasSalesToSend = !listingId && Boolean(totals.data?.to_send.sales);
  const filter = chosen ?? (hasSalesToSend ? "to_send" : "all");
  const stage = filter === "all" ? undefined : filter;

  const matches = useCallback(
    (sale: Order) =>
      (!stage || saleStage(sale) === stage) && (!listingId || sale.listingId === listingId),
    [stage, listingId],
  );
  const isDecided = chosen !== undefined || !totals.loading;
  const read = useFilteredRead(
    isDecided ? queries.orders({ role: "seller", stage, listingId }) : null,
    // The stored list of all sales is newest first, which is not the order to send them in.
    isDecided && stage !== "to_send" ? queries.orders({ role: "seller" }) : null,
    matches,
    POLL,
  );
  return { read, filter, totals: totals.data };
}
