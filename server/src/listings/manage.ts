import {
  checkNewTotal,
  checkPlacement,
  found,
  OPEN_STATUSES,
  Refusal,
  salesAreOpen,
  type listingEditSchema,
  type newListingSchema,
  type OwnListing,
} from "@repasse/domain";
import { and, eq, inArray, ne } from "drizzle-orm";
import { v5 as idFrom, v7 as newId } from "uuid";
import type { z } from "zod";
import { lockUser } from "../sign-in/sessions";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { eventDates, events, listings, orders, sectors } from "../db/schema";
import { readOwnListing } from "./views";

/** The lock keeps an import from dropping the date or sector that is about to be used. */
async function lockEvent(tx: Tx, eventId: string) {
  const [event] = await tx.select().from(events).where(eq(events.id, eventId)).for("share");
  if (!event) return undefined;
  const dates = await tx.select().from(eventDates).where(eq(eventDates.eventId, eventId));
  const inVenue = await tx
    .select({ id: sectors.id })
    .from(sectors)
    .where(eq(sectors.venueId, event.venueId));
  return { ...event, dates, venue: { sectors: inVenue } };
}

/** A repeated key answers with the listing that it made, as that now stands. */
export function createListing(
  context: Context,
  sellerId: string,
  input: z.output<typeof newListingSchema>,
  idempotencyKey?: string,
): Promise<OwnListing> {
  return context.database.transaction(async (tx) => {
    await lockUser(tx, sellerId, "share");
    const event = await lockEvent(tx, input.eventId);
    checkPlacement(event, input);
    const now = context.clock.now();
    const { startsAt } = found(event.dates.find((date) => date.id === input.dateId));
    if (!salesAreOpen({ eventStatus: event.status, startsAt }, now))
      throw new Refusal("sales_closed");

    const id = idempotencyKey ? idFrom(idempotencyKey, sellerId) : newId();
    await tx
      .insert(listings)
      .values({ ...input, id, sellerId, createdAt: now, updatedAt: now })
      .onConflictDoNothing();
    return readOwnListing(context, tx, id);
  });
}

async function lockOwnListing(tx: Tx, sellerId: string, listingId: string) {
  const [listing] = await tx
    .select()
    .from(listings)
    .where(
      and(
        eq(listings.id, listingId),
        eq(listings.sellerId, sellerId),
        ne(listings.state, "removed"),
      ),
    )
    .for("no key update");
  return found(listing);
}

export function editListing(
  context: Context,
  sellerId: string,
  listingId: string,
  { status, ...edit }: z.output<typeof listingEditSchema>,
): Promise<OwnListing> {
  return context.database.transaction(async (tx) => {
    const listing = await lockOwnListing(tx, sellerId, listingId);
    checkNewTotal(listing, edit.quantityTotal ?? listing.quantityTotal);
    await tx
      .update(listings)
      .set({ ...edit, state: status, updatedAt: context.clock.now() })
      .where(eq(listings.id, listingId));
    return readOwnListing(context, tx, listingId);
  });
}

export function deleteListing(
  { database, clock }: Context,
  sellerId: string,
  listingId: string,
): Promise<void> {
  return database.transaction(async (tx) => {
    await lockOwnListing(tx, sellerId, listingId);
    const pending = await tx.$count(
      orders,
      and(eq(orders.listingId, listingId), inArray(orders.status, OPEN_STATUSES)),
    );
    if (pending > 0) throw new Refusal("orders_pending");
    await tx
      .update(listings)
      .set({ state: "removed", updatedAt: clock.now() })
      .where(eq(listings.id, listingId));
  });
}
