import { Refusal } from "../errors/refusal";
import type { DeliveryPromise } from "./delivery";
import { salesAreOpen, type SalesWindow } from "./events";
import { cooldownEnd, MAX_OPEN_HOLDS } from "./fair-use";
import { quantityAvailable, type ListingState, type Stock } from "./listings";
import { SECOND, timeBetween, type Instant } from "./time";

interface Offered extends Stock {
  sellerId: string;
  state: ListingState;
  unitPriceCents: number;
  delivery: DeliveryPromise;
  show: SalesWindow;
}

interface Wanted {
  listingId: string;
  qty: number;
  unitPriceCents: number;
}

interface Buyer {
  id: string;
  isSuspended: boolean;
  openHolds: number;
  /** When their holds on this event ended unpaid, latest first. */
  abandonedAt: readonly Instant[];
}

/** Refuses a buyer who may not have these tickets. */
export function checkReservation(
  listing: Offered,
  wanted: Wanted & { delivery?: DeliveryPromise },
  buyer: Buyer,
  now: Date,
): void {
  if (buyer.isSuspended) throw new Refusal("account_suspended");
  if (listing.sellerId === buyer.id) throw new Refusal("own_listing");
  if (!salesAreOpen(listing.show, now)) throw new Refusal("sales_closed");
  if (listing.state !== "active" || quantityAvailable(listing) < wanted.qty) {
    throw new Refusal("quantity_gone");
  }
  if (listing.unitPriceCents !== wanted.unitPriceCents) throw new Refusal("price_changed");
  if (wanted.delivery && wanted.delivery !== listing.delivery) {
    throw new Refusal("delivery_changed");
  }
  if (buyer.openHolds >= MAX_OPEN_HOLDS) throw new Refusal("too_many_holds");
  const waitsUntil = cooldownEnd(buyer.abandonedAt, now);
  if (waitsUntil) {
    const retryAfterSeconds = Math.ceil(timeBetween(now, waitsUntil) / SECOND);
    throw new Refusal("hold_cooldown", { retryAfterSeconds });
  }
}

/** A repeated idempotency key must come with the same request. */
export const isSameReservation = (
  first: Wanted & Record<"deliveryEmail" | "formerDeliveryEmail", string | null>,
  repeat: Wanted & { deliveryEmail: string },
) =>
  first.listingId === repeat.listingId &&
  first.qty === repeat.qty &&
  first.unitPriceCents === repeat.unitPriceCents &&
  (first.formerDeliveryEmail ?? first.deliveryEmail) === repeat.deliveryEmail;
