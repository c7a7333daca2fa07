import { queries } from "@/lib/reads/queries";
import { entryFor, fetchQuery, peek, prefetch, useCache } from "@/lib/cache/store";
import { isOffline } from "@/stores/connection";
import { useUserId } from "@/stores/session";
import { ORDER_GROUPS, type Order } from "@repasse/domain/core";
import { Image } from "expo-image";
import { useEffect, useRef } from "react";

/** The event on a ticket's back. The cache drops it last, and its map is downloaded with it. */
export function ticketEvent(eventId: string) {
  const query = queries.event(eventId);
  async function load() {
    const event = await query.load();
    void Image.prefetch(event.venue.mapImageUrl);
    return event;
  }
  return { ...query, load, keep: true };
}

const lists = () => ORDER_GROUPS.map((group) => queries.orders({ group }));
const storedOrders = () => lists().flatMap((list) => peek(list)?.items ?? []);

/** Stores the back of each ticket in the Wallet, one at a time so that screens aren't kept waiting. */
export async function storeTicketBacks() {
  const tried = new Set<string>();
  const isMissing = ({ eventId }: Order) =>
    !tried.has(eventId) && !entryFor(ticketEvent(eventId))?.keep;

  // The orders are read afresh each time, so that a sign-out ends this.
  for (let order; !isOffline() && (order = storedOrders().find(isMissing));) {
    tried.add(order.eventId);
    await prefetch(ticketEvent(order.eventId));
  }
}

/** Brings the stored Wallet up to date, for whoever next opens it with no signal. */
export async function storeWallet() {
  await Promise.all(lists().map(prefetch));
  await storeTicketBacks();
}

/**
 * The tickets must be there at a venue with no signal, even if the Wallet was never opened. A start
 * with no signal stores them at the next reconnection.
 */
export function useWalletKeptOffline() {
  const userId = useUserId();
  const revision = useCache((cache) => cache.revision);
  const storedFor = useRef<string | null>(null);
  useEffect(() => {
    if (storedFor.current === userId) return;
    storedFor.current = userId;
    if (!userId) return;
    Promise.all(lists().map(fetchQuery)).then(storeTicketBacks, () => (storedFor.current = null));
  }, [userId, revision]);
}

export const isStoredAs = ({ id, status }: Order) =>
  storedOrders().some((stored) => stored.id === id && stored.status === status);
