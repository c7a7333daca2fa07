import {
  found,
  listingStatus,
  quantityAvailable,
  refusalFrom,
  salesWindow,
  type EventDetail,
  type FaqItem,
  type ListingState,
  type Order,
  type OrderTransfer,
  type OwnListing,
  type Page,
  type Show,
} from "@repasse/domain";
import type { z } from "zod";
import type { AlertRecord, NoticeRecord } from "./notice-records";
import type { UserRecord } from "./users";

export type EventRecord = Omit<EventDetail, "offers" | "held">;

export type ListingRecord = Omit<OwnListing, "status" | "quantityAvailable" | "show"> & {
  state: ListingState;
};

/** Whatever it leaves out is worked out at each read. */
export type TransferRecord = Partial<OrderTransfer> &
  Pick<OrderTransfer, "kind" | "reason" | "amountCents" | "status"> & {
    owedAt: Date;
    /** When it was owed, it would have passed its seller's limit on early payouts. */
    passedLimit?: boolean;
    /** A refund that can't go back to the account that paid. */
    needsKey?: boolean;
  };

/** Its money fields follow from `owed`. */
export type OrderRecord = Omit<
  Order,
  "show" | "paymentUrl" | "claimUntil" | "sellerSuspended" | "sellerLeft"
> & {
  idempotencyKey: string;
  owed: TransferRecord[];
  abandonedAt?: string;
  emailCorrectedAt?: Date;
};

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw refusalFrom(result.error);
  return result.data;
}

export function paged<Item>(all: Item[], query: { cursor?: string; limit: number }): Page<Item> {
  const start = Number(query.cursor ?? 0);
  const end = start + query.limit;
  return { items: all.slice(start, end), nextCursor: end < all.length ? String(end) : null };
}

/** What the in-memory backend knows. Lists are oldest first. */
export class Records {
  readonly users: UserRecord[] = [];
  readonly sessions = new Map<string, UserRecord>();
  readonly events = new Map<string, EventRecord>();
  readonly listings: ListingRecord[] = [];
  readonly listingsByKey = new Map<string, ListingRecord>();
  readonly orders: OrderRecord[] = [];
  faq: FaqItem[] = [];
  notices: NoticeRecord[] = [];
  alerts: AlertRecord[] = [];
  earlyLimitCents = 2000_00;
  private lastId = 0;

  constructor(readonly now: () => Date) {}

  newId() {
    return `00000000-0000-4000-8000-${String(++this.lastId).padStart(12, "0")}`;
  }

  liveUser(id: string) {
    return this.users.find((user) => user.id === id);
  }

  user(id: string) {
    return found(this.liveUser(id));
  }

  listing(id: string) {
    return found(this.listings.find((listing) => listing.id === id));
  }

  order(id: string) {
    return found(this.orders.find((order) => order.id === id));
  }

  showOf(place: { eventId: string; dateId: string; sectorId: string }): Show {
    const { name, status, imageUrl, dates, venue } = found(this.events.get(place.eventId));
    const date = found(dates.find(({ id }) => id === place.dateId));
    return {
      eventName: name,
      eventStatus: salesWindow({ status }, date).eventStatus,
      imageUrl,
      venueName: venue.name,
      city: venue.city,
      timeZone: venue.timeZone,
      startsAt: date.startsAt,
      endsAt: date.endsAt,
      dateLabel: date.label,
      sectorName: found(venue.sectors.find(({ id }) => id === place.sectorId)).name,
    };
  }

  /** A listing or an order with its show's status and time, as the domain's rules take it. */
  withShow<Placed extends ListingRecord | OrderRecord>(record: Placed) {
    return { ...record, ...this.showOf(record) };
  }

  ownListing(listing: ListingRecord): OwnListing {
    const { state, ...fields } = listing;
    return {
      ...fields,
      status: listingStatus(listing),
      quantityAvailable: quantityAvailable(listing),
      show: this.showOf(listing),
    };
  }
}
