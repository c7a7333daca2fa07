import {
  checkListingEdit,
  checkPlacement,
  found,
  hasUnsoldTickets,
  isOneOf,
  listingEditSchema,
  matchesSearch,
  MAX_OPEN_LISTINGS,
  newListingSchema,
  OPEN_STATUSES,
  ownListingsQuerySchema,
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

  const isCurrent = (listing: ListingRecord) =>
    salesAreOpen(records.showOf(listing), records.now());

  function checkRoomForOneMore() {
    const open = ownListings().filter((listing) => isCurrent(listing) && hasUnsoldTickets(listing));
    if (open.length >= MAX_OPEN_LISTINGS && !caller.user().trusted) {
      throw new Refusal("too_many_listings");
    }
  }

  return {
    listOwnListings(input = {}) {
      const { q = "", group, ...page } = parse(ownListingsQuerySchema, input);
      const listings = ownListings()
        .filter((listing) => !group || isCurrent(listing) === (group === "current"))
        .map((listing) => records.ownListing(listing))
        .filter(({ show }) => matchesSearch({ ...show, name: show.eventName }, q));
      return paged(listings.reverse(), page);
    },

    getOwnListing: (listingId) => records.ownListing(ownListing(listingId)),

    createListing(input, idempotencyKey) {
      const seller = caller.user();
      const offered = parse(newListingSchema, input);
      if (seller.suspended) throw new Refusal("account_suspended");
      checkPlacement(records.events.get(offered.eventId), offered);
      if (!salesAreOpen(records.showOf(offered), records.now())) throw new Refusal("sales_closed");
      const key = `${seller.id} ${idempotencyKey}`;
      const earlier = records.listingsByKey.get(key);
      if (earlier) return records.ownListing(earlier);
      checkRoomForOneMore();
      const listing: ListingRecord = {
        ...offered,
        id: records.newId(),
        sellerId: seller.id,
        state: "active",
        quantityReserved: 0,
        quantitySold: 0,
        quantityRefunded: 0,
        formerStartsAt: null,
        createdAt: records.now().toISOString(),
        updatedAt: records.now().toISOString(),
      };
      records.listings.push(listing);
      records.listingsByKey.set(key, listing);
      return records.ownListing(listing);
    },

    editListing(listingId, input) {
      const listing = ownListing(listingId);
      const { status, ...edit } = parse(listingEditSchema, input);
      const seller = { isSuspended: caller.user().suspended };
      checkListingEdit(records.ownListing(listing), { ...edit, status }, seller, records.now());
      if (!hasUnsoldTickets(listing) && hasUnsoldTickets({ ...listing, ...edit })) {
        checkRoomForOneMore();
      }
      const state = status ?? listing.state;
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
