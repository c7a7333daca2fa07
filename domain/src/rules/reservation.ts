import type { ErrorCode } from "../errors/codes";
import { salesAreOpen, type SalesWindow } from "./events";
import { quantityAvailable, type ListingState, type Stock } from "./listings";

const MAX_OPEN_HOLDS = 3;

interface Offered extends Stock, SalesWindow {
  sellerId: string;
  state: ListingState;
  unitPriceCents: number;
}

interface Wanted {
  listingId: string;
  qty: number;
  unitPriceCents: number;
  deliveryEmail: string | null;
}

/** Why this buyer may not have these tickets, or null if they may. */
export function reservationRefusal(
  listing: Offered,
  wanted: Wanted,
  buyer: { id: string; openHolds: number },
  now: Date,
): ErrorCode | null {
  if (listing.sellerId === buyer.id) return "own_listing";
  if (!salesAreOpen(listing, now)) return "sales_closed";
  if (listing.state !== "active" || quantityAvailable(listing) < wanted.qty) return "quantity_gone";
  if (listing.unitPriceCents !== wanted.unitPriceCents) return "price_changed";
  if (buyer.openHolds >= MAX_OPEN_HOLDS) return "too_many_holds";
  return null;
}

/** A repeated idempotency key must come with the same request. */
export const isSameReservation = (first: Wanted, repeat: Wanted) =>
  first.listingId === repeat.listingId &&
  first.qty === repeat.qty &&
  first.unitPriceCents === repeat.unitPriceCents &&
  first.deliveryEmail === repeat.deliveryEmail;
