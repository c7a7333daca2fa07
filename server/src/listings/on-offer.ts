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
import { dateIsOnSale, hasAtLeast } from "../catalogue/on-sale";
import type { Context } from "../context";
import { batched, batchedVariants } from "../db/batched";
import { events } from "../db/schema";
import { limitFor, readCursor, toPage } from "../http/paging";
import { listingColumns, toListing, type ListingRow } from "./views";

type Listed = z.output<typeof listingsQuerySchema>;
type Filters = Omit<Listed, "cursor" | "limit">;

const openDates = sql`
  event_dates d join events e on e.id = d.event_id and ${dateIsOnSale(sql`params."now"`)}`;

const isWanted = (column: string, param: keyof Filters) =>
  sql.raw(`(params."${param}" is null or ${column} = params."${param}")`);

/** Each sector and type of the date `d` that has tickets, and that the filters let through. */
const wantedKinds = sql`lateral (
  select sector_id, ticket_type from offer_counts
  where event_id = d.event_id and date_id = d.id
    and ${isWanted("sector_id", "sectorId")} and ${isWanted("ticket_type", "ticketType")}
  group by sector_id, ticket_type having sum(tickets) > 0) kind,`;

// The cheapest of each date or kind come off an index in order, so only a few pages are sorted.
const cheapestFirst = batchedVariants<
  { byKind: boolean; limit: number },
  Filters & { eventId: string; now: Date; lastPrice: number; lastId: string },
  ListingRow
>(({ byKind, limit }) => ({
  params: {
    eventId: "text",
    dateId: "text",
    sectorId: "text",
    ticketType: "text",
    minQty: "integer",
    now: "timestamptz",
    lastPrice: "integer",
    lastId: "uuid",
  },
  maxBatchSize: 4,
  statement: sql`
    select ${listingColumns} from ${openDates}, ${byKind ? wantedKinds : undefined}
    lateral (
      select * from listings
      where event_id = d.event_id and date_id = d.id and on_offer
        ${byKind ? sql`and sector_id = kind.sector_id and ticket_type = kind.ticket_type` : undefined}
        and ${hasAtLeast(sql`params."minQty"`)}
        and (unit_price_cents, id) > (params."lastPrice", params."lastId")
      order by unit_price_cents, id ${limitFor(limit)}) l
    where d.event_id = params."eventId" and ${isWanted("d.id", "dateId")}
    order by l.unit_price_cents, l.id ${limitFor(limit)}`,
}));

const priceKey = z.tuple([z.int32(), recordId]);

export async function listEventListings(
  { database: { db }, clock }: Context,
  eventId: string,
  { dateId, sectorId, ticketType, minQty, cursor, limit }: Listed,
): Promise<Page<Listing>> {
  const [lastPrice = 0, lastId = NIL] = readCursor(cursor, priceKey) ?? [];
  const rows = await cheapestFirst(
    db,
    { byKind: sectorId !== undefined || ticketType !== undefined, limit },
    { eventId, dateId, sectorId, ticketType, minQty, now: clock.now(), lastPrice, lastId },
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
