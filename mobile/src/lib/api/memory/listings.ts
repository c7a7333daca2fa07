import {
  checkNewTotal,
  checkPlacement,
  found,
  isOneOf,
  listingEditSchema,
  newListingSchema,
  OPEN_STATUSES,
  pageQuerySchema,
  Refusal,
  salesAreOpen,
} from "@repasse/domain";
import type { Caller, Calls } from "./calls";
import { paged, parse, type ListingRecord, type Records } from "./records";

export function listingCalls(records: Records, caller: Caller) {
  function ownListings() {
    const { id } = caller.user();
    return records.listings.filter(({ sellerId, state }) => sellerId === id && state !== "removed");
  }
  const ownListing = (listingId: string) => found(ownListings().find(({ id }) => id === listingId));

  return {
    listOwnListings(input = {}) {
      const listings = ownListings().map((listing) => records.ownListing(listing));
      return paged(listings.reverse(), parse(pageQuerySchema, input));
    },

    createListing(input, idempotencyKey) {
      const seller = caller.user();
      const offered = parse(newListingSchema, input);
      checkPlacement(records.events.get(offered.eventId), offered);
      if (!salesAreOpen(records.showOf(offered), records.now())) throw new Refusal("sales_closed");
      const key = `${seller.id} ${idempotencyKey}`;
      const earlier = records.listingsByKey.get(key);
      if (earlier) return records.ownListing(earlier);
      const listing: ListingRecord = {
        ...offered,
        id: records.newId(),
        sellerId: seller.id,
        state: "active",
        quantityReserved: 0,
        quantitySold: 0,
        createdAt: records.now().toISOString(),
        updatedAt: records.now().toISOString(),
      };
      records.listings.push(listing);
      records.listingsByKey.set(key, listing);
      return records.ownListing(listing);
    },

    editListing(listingId, input) {
      const listing = ownListing(listingId);
      const { status: state = listing.state, ...edit } = parse(listingEditSchema, input);
      checkNewTotal(listing, edit.quantityTotal ?? listing.quantityTotal);
      Object.assign(listing, edit, { state, updatedAt: records.now().toISOString() });
      return records.ownListing(listing);
    },

    deleteListing(listingId) {
      const listing = ownListing(listingId);
      const isPending = records.orders.some(
        (order) => order.listingId === listingId && isOneOf(OPEN_STATUSES, order.status),
      );
      if (isPending) throw new Refusal("orders_pending");
      listing.state = "removed";
    },
  } satisfies Partial<Calls>;
}
