import {
  found,
  listingStatus,
  quantityAvailable,
  recordId,
  type Listing,
  type listingsQuerySchema,
  type ListingState,
  type OwnListing,
  type Page,
} from "@repasse/domain";
import { eq, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import { joinShow, showColumn, withAbsoluteImage } from "../catalogue/show";
import type { Context } from "../context";
import { only, query, queryPage, type Db } from "../db/database";
import { iso } from "../db/fragments";
import { events } from "../db/schema";
import { cursorTime, limitFor, readCursor, toPage, type PageRequest } from "../http/paging";

export type ListingRow = Omit<OwnListing, "status" | "quantityAvailable" | "show" | "createdAt"> & {
  state: ListingState;
};

export const listingColumns = sql`
  l.id, l.seller_id as "sellerId", l.event_id as "eventId", l.date_id as "dateId",
  l.sector_id as "sectorId", l.ticket_type as "ticketType", l.state,
  l.quantity_total as "quantityTotal", l.quantity_reserved as "quantityReserved",
  l.quantity_sold as "quantitySold", l.unit_price_cents as "unitPriceCents",
  ${iso("l.updated_at")} as "updatedAt"`;

const toListing = (row: ListingRow): Listing => ({
  id: row.id,
  sellerId: row.sellerId,
  eventId: row.eventId,
  dateId: row.dateId,
  sectorId: row.sectorId,
  ticketType: row.ticketType,
  quantityTotal: row.quantityTotal,
  quantityAvailable: quantityAvailable(row),
  unitPriceCents: row.unitPriceCents,
  status: listingStatus(row),
  updatedAt: row.updatedAt,
});

const openDates = (now: Date) => sql`
  event_dates d join events e on e.id = d.event_id and e.status = 'on_sale' and d.starts_at > ${now}`;

const priceKey = z.tuple([z.int32(), recordId]);

export async function listEventListings(
  { database: { db }, clock }: Context,
  eventId: string,
  { dateId, sectorId, ticketType, cursor, limit }: z.output<typeof listingsQuerySchema>,
): Promise<Page<Listing>> {
  const after = readCursor(cursor, priceKey);
  // Each date's cheapest come off the index in order, so only a few pages' worth are ever sorted.
  const rows = await queryPage<ListingRow>(
    db,
    sql`
      select ${listingColumns} from ${openDates(clock.now())},
      lateral (
        select * from listings
        where event_id = d.event_id and date_id = d.id and on_offer
          ${sectorId ? sql`and sector_id = ${sectorId}` : undefined}
          ${ticketType ? sql`and ticket_type = ${ticketType}` : undefined}
          ${after && sql`and (unit_price_cents, id) > (${after[0]}, ${after[1]}::uuid)`}
        order by unit_price_cents, id ${limitFor(limit)}) l
      where d.event_id = ${eventId} ${dateId ? sql`and d.id = ${dateId}` : undefined}
      order by l.unit_price_cents, l.id ${limitFor(limit)}`,
  );
  if (rows.length === 0) found((await db.select().from(events).where(eq(events.id, eventId)))[0]);
  return toPage(rows.map(toListing), limit, (listing) => [listing.unitPriceCents, listing.id]);
}

export async function readListingOnOffer(
  { database, clock }: Context,
  listingId: string,
): Promise<Listing> {
  const [row] = await query<ListingRow>(
    database.db,
    sql`
      select ${listingColumns} from ${openDates(clock.now())}
      join listings l on l.event_id = d.event_id and l.date_id = d.id
      where l.id = ${listingId} and l.on_offer`,
  );
  return toListing(found(row));
}

async function selectOwn(context: Context, db: Db, rest: SQL) {
  const rows = await queryPage<ListingRow & Pick<OwnListing, "show" | "createdAt">>(
    db,
    sql`select ${listingColumns}, ${showColumn}, ${iso("l.created_at")} as "createdAt"
      from listings l ${joinShow} ${rest}`,
  );
  return rows.map((row) =>
    Object.assign(toListing(row), {
      quantitySold: row.quantitySold,
      quantityReserved: row.quantityReserved,
      show: withAbsoluteImage(context, row.show),
      createdAt: row.createdAt,
    }),
  );
}

export const readOwnListing = async (
  context: Context,
  db: Db,
  listingId: string,
): Promise<OwnListing> => only(await selectOwn(context, db, sql`where l.id = ${listingId}`));

export async function listOwnListings(
  context: Context,
  sellerId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<OwnListing>> {
  const before = readCursor(cursor, z.tuple([cursorTime, recordId]));
  const own = await selectOwn(
    context,
    context.database.db,
    sql`where l.seller_id = ${sellerId} and l.state <> 'removed'
      ${before && sql`and (l.created_at, l.id) < (${before[0]}::timestamptz, ${before[1]}::uuid)`}
      order by l.created_at desc, l.id desc ${limitFor(limit)}`,
  );
  return toPage(own, limit, (listing) => [listing.createdAt, listing.id]);
}
