import {
  reservationSchema,
  salesAreOpen,
  salesWindow,
  type DeliveryPromise,
  type ErrorCode,
  type Order,
} from "@repasse/domain";
import { useState } from "react";
import type { StackRoutes } from "@/lib/navigation/screens";
import { queries } from "@/lib/reads/queries";
import { put } from "@/lib/cache/store";
import { useMe } from "@/lib/reads/useMe";
import { useRead } from "@/lib/reads/useRead";
import { api } from "@/lib/client";
import { isOutcomeUnknown, isRefusal } from "@/lib/api/failures";
import { newKey } from "@/lib/api/idempotency";
import { useForm } from "@/lib/forms/useForm";
import { now } from "@/stores/clock";
import { useUserId } from "@/stores/session";
import type { Terms } from "../OrderTotal";
import { useOwnHolds } from "../useOwnHolds";

export type FullTerms = Terms & { delivery?: DeliveryPromise };

/** The route holds the terms that the buyer has seen and accepted. No others are ever sent. */
export function useCheckout(route: StackRoutes["Checkout"], onReserved: (order: Order) => void) {
  const { listingId, qty, unitPriceCents } = route;
  const userId = useUserId();
  const me = useMe();
  const listingRead = useRead(queries.listing(listingId));
  // A listing that is gone leaves the cache, yet it may be this buyer's own order that took it.
  const [listing, setListing] = useState(listingRead.data);
  if (listingRead.data && listingRead.data !== listing) setListing(listingRead.data);
  const eventRead = useRead(listing ? queries.event(listing.eventId) : null);
  const { holds } = useOwnHolds(route.eventId);
  const delivery = route.delivery ?? listing?.delivery;
  const accepted: FullTerms = { qty, unitPriceCents, delivery };

  // One key for the whole visit: however often Pay is tapped, it makes one order at most.
  const [key, setKey] = useState(newKey);
  const [failure, setFailure] = useState<unknown>();
  const isUnanswered = isOutcomeUnknown(failure);

  const form = useForm({
    schema: reservationSchema,
    initial: { listingId, ...accepted, deliveryEmail: me.data?.email ?? "", buyerNote: "" },
    send: (reservation) => api.reserve(reservation, key),
    onDone(order) {
      put(queries.order(order.id), order);
      onReserved(order);
    },
    onFail(error) {
      setFailure(error);
      if (isRefusal(error, "key_reused")) setKey(newKey());
    },
  });

  const event = eventRead.data;
  const date = event?.dates.find(({ id }) => id === listing?.dateId);

  function findObstacle(): ErrorCode | null {
    // Only the same request again can tell whether the order was made.
    if (isUnanswered || form.busy) return null;
    if (me.data?.suspended) return "account_suspended";
    if (listing?.sellerId === userId) return "own_listing";
    if (event && date && !salesAreOpen(salesWindow(event, date), now())) {
      return "sales_closed";
    }
    return !listingRead.data && isRefusal(listingRead.error, "not_found") ? "quantity_gone" : null;
  }

  const offered: FullTerms =
    listing && !isUnanswered && !form.busy
      ? {
          qty: Math.min(qty, listing.quantityAvailable),
          unitPriceCents: listing.unitPriceCents,
          delivery: listing.delivery,
        }
      : accepted;

  return {
    read: {
      ...(listing ? eventRead : listingRead),
      refresh: async () => void (await Promise.all([eventRead.refresh(), listingRead.refresh()])),
    },
    tickets: event && date && listing && { event, date, listing },
    obstacle: findObstacle(),
    accepted,
    offered,
    hasChanged:
      offered.qty !== qty ||
      offered.unitPriceCents !== unitPriceCents ||
      offered.delivery !== delivery,
    /** An unpaid order for this listing, perhaps from a try whose reply never came. */
    hold: holds.find((order) => order.listingId === listingId),
    isUnanswered,
    failure,
    form,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
