import {
  found,
  recordId,
  type Listing,
  type listingsQuerySchema,
  type Page,
} from "@repasse/domain";
import { eq, sql } from "drizzle-orm";
import { NIL } from "uuid";
import { z } from "zod";
import type { Context } from "../context";
import { batched, batchedVariants } from "../db/batched";
import { events } from "../db/schema";
import { limitFor, readCursor, toPage } from "../http/paging";
import { listingColumns, toListing, type ListingRow } from "./views";

type Listed = z.output<typeof listingsQuerySchema>;
type Filters = Omit<Listed, "cursor" | "limit">;

const openDates = sql`
  event_dates d join events e
    on e.id = d.event_id and e.status = 'on_sale' and d.starts_at > params."now"`;

// Each date's cheapest come off an index in order, so only a few pages' worth are ever sorted.
const cheapestFirst = batchedVariants<
  { bySector: boolean; limit: number },
  Filters & { eventId: string; now: Date; lastPrice: number; lastId: string },
  ListingRow
>(({ bySector, limit }) => ({
  params: {
    eventId: "text",
    dateId: "text",
    sectorId: "text",
    ticketType: "text",
    now: "timestamptz",
    lastPrice: "integer",
    lastId: "uuid",
  },
  maxBatchSize: 4,
  statement: sql`
    select ${listingColumns} from ${openDates},
    lateral (
      select * from listings
      where event_id = d.event_id and date_id = d.id and on_offer
        ${bySector ? sql`and sector_id = params."sectorId"` : undefined}
        and (ticket_type = params."ticketType") is not false
        and (unit_price_cents, id) > (params."lastPrice", params."lastId")
      order by unit_price_cents, id ${limitFor(limit)}) l
    where d.event_id = params."eventId" and (d.id = params."dateId") is not false
    order by l.unit_price_cents, l.id ${limitFor(limit)}`,
}));

const priceKey = z.tuple([z.int32(), recordId]);

export async function listEventListings(
  { database: { db }, clock }: Context,
  eventId: string,
  { dateId, sectorId, ticketType, cursor, limit }: Listed,
): Promise<Page<Listing>> {
  const [lastPrice = 0, lastId = NIL] = readCursor(cursor, priceKey) ?? [];
  const rows = await cheapestFirst(
    db,
    { bySector: sectorId !== undefined, limit },
    { eventId, dateId, sectorId, ticketType, now: clock.now(), lastPrice, lastId },
  );
  if (rows.length === 0) found((await db.select().from(events).where(eq(events.id, eventId)))[0]);
  return toPage(rows.map(toListing), limit, (listing) => [listing.unitPriceCents, listing.id]);
}

const byId = batched<{ id: string; now: Date }, ListingRow>({
  params: { id: "uuid", now: "timestamptz" },
  maxBatchSize: 16,
  statement: sql`
    select ${listingColumns} from ${openDates}
    join listings l on l.event_id = d.event_id and l.date_id = d.id
    where l.id = params."id" and l.on_offer`,
});

export async function readListingOnOffer(
  { database, clock }: Context,
  id: string,
): Promise<Listing> {
  return toListing(found((await byId(database.db, { id, now: clock.now() }))[0]));
}
