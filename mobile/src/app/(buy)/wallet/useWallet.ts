import { queries } from "@/lib/reads/queries";
import { pollingFor } from "@/lib/orders/useOrder";
import { usePagedRead, type PagedRead } from "@/lib/reads/usePagedRead";
import { useCached } from "@/lib/reads/useRead";
import { useNow } from "@/stores/clock";
import { MINUTE, type Order } from "@repasse/domain";
import { useEffect, useMemo } from "react";
import { storeTicketBacks } from "./offline";
import { walletRows } from "./rows";

const isBeingRefunded = ({ refundStatus, refundWaitsFor }: Order) =>
  refundStatus === "pending" && refundWaitsFor === null;

/** The upcoming and the past orders as one list, in which the past starts when the upcoming end. */
export function useWallet() {
  const upcomingQuery = queries.orders({ group: "upcoming" });
  const stored = useCached(upcomingQuery)?.data.items ?? [];
  const upcoming = usePagedRead(upcomingQuery, { pollMs: pollingFor(stored) });
  const pastQuery = queries.orders({ group: "past" });
  const refunding = useCached(pastQuery)?.data.items.filter(isBeingRefunded) ?? [];
  const past = usePagedRead(pastQuery, {
    pollMs: pollingFor(refunding),
    // An order that leaves one list arrives in the other.
    along: stored.map(({ id }) => id).join(),
  });
  const now = useNow(MINUTE);

  useEffect(() => void storeTicketBacks(), [upcoming.savedAt, past.savedAt]);

  const isAtPast = !upcoming.hasMore || upcoming.moreError !== null;
  const items = useMemo(
    () => [...upcoming.items, ...(isAtPast ? past.items : [])],
    [upcoming.items, past.items, isAtPast],
  );
  const rows = useMemo(() => walletRows(items, now), [items, now]);
  const read: PagedRead<Order> = {
    ...(upcoming.hasMore ? upcoming : past),
    // The Wallet is empty only once both lists are known to be.
    data: upcoming.data && past.data,
    error: upcoming.error ?? past.error,
    savedAt: upcoming.savedAt,
    items,
    refresh: async () => void (await Promise.all([upcoming.refresh(), past.refresh()])),
  };
  return { read, rows };
}
