import {
  checkListingEdit,
  checkPlacement,
  found,
  hasUnsoldTickets,
  OPEN_STATUSES,
  Refusal,
  salesAreOpen,
  salesWindow,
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
import { refuseIfOverLimit } from "./limit";
import { readAnyListing } from "./views";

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
    const seller = await lockUser(tx, sellerId, "share");
    if (seller.suspendedAt) throw new Refusal("account_suspended");
    const event = await lockEvent(tx, input.eventId);
    checkPlacement(event, input);
    const now = context.clock.now();
    const date = found(event.dates.find(({ id }) => id === input.dateId));
    if (!salesAreOpen(salesWindow(event, date), now)) throw new Refusal("sales_closed");

    const id = idempotencyKey ? idFrom(idempotencyKey, sellerId) : newId();
    const [created] = await tx
      .insert(listings)
      .values({ ...input, id, sellerId, createdAt: now, updatedAt: now })
      .onConflictDoNothing()
      .returning({ id: listings.id });
    if (created) await refuseIfOverLimit(tx, seller, now);
    return readAnyListing(context, tx, id);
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
    const seller = await lockUser(tx, sellerId, "share");
    await lockOwnListing(tx, sellerId, listingId);
    const listing = await readAnyListing(context, tx, listingId);
    const now = context.clock.now();
    checkListingEdit(listing, { ...edit, status }, { isSuspended: !!seller.suspendedAt }, now);
    await tx
      .update(listings)
      .set({ ...edit, state: status, updatedAt: now })
      .where(eq(listings.id, listingId));
    const edited = await readAnyListing(context, tx, listingId);
    if (hasUnsoldTickets(edited) && !hasUnsoldTickets(listing)) {
      await refuseIfOverLimit(tx, seller, now);
    }
    return edited;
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
