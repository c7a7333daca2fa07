import {
  found,
  listingStatus,
  quantityAvailable,
  recordId,
  type Listing,
  type ListingState,
  type OwnListing,
  type ownListingsQuerySchema,
  type Page,
} from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import { dateIsOnSale } from "../catalogue/on-sale";
import { eventMatches } from "../catalogue/search";
import { joinShow, showColumn, withAbsoluteImage } from "../catalogue/show";
import type { Context } from "../context";
import { queryPage, type Db } from "../db/database";
import { iso } from "../db/fragments";
import { cursorTime, limitFor, readCursor, toPage } from "../http/paging";

export type ListingRow = Omit<
  OwnListing,
  "status" | "quantityAvailable" | "show" | "formerStartsAt" | "createdAt"
> & {
  state: ListingState;
};

export const listingColumns = sql`
  l.id, l.seller_id as "sellerId", l.event_id as "eventId", l.date_id as "dateId",
  l.sector_id as "sectorId", l.ticket_type as "ticketType", l.state,
  l.quantity_total as "quantityTotal", l.quantity_reserved as "quantityReserved",
  l.quantity_sold as "quantitySold", l.quantity_refunded as "quantityRefunded",
  l.unit_price_cents as "unitPriceCents", l.delivery, l.details,
  ${iso("l.updated_at")} as "updatedAt"`;

export const toListing = (row: ListingRow): Listing => ({
  id: row.id,
  sellerId: row.sellerId,
  eventId: row.eventId,
  dateId: row.dateId,
  sectorId: row.sectorId,
  ticketType: row.ticketType,
  quantityTotal: row.quantityTotal,
  quantityAvailable: quantityAvailable(row),
  quantityRefunded: row.quantityRefunded,
  unitPriceCents: row.unitPriceCents,
  delivery: row.delivery,
  details: row.details,
  status: listingStatus(row),
  updatedAt: row.updatedAt,
});

async function selectOwn(context: Context, db: Db, rest: SQL) {
  const rows = await queryPage<
    ListingRow & Pick<OwnListing, "show" | "formerStartsAt" | "createdAt">
  >(
    db,
    sql`select ${listingColumns}, ${showColumn}, ${iso("l.created_at")} as "createdAt",
        ${iso("l.former_starts_at")} as "formerStartsAt"
      from listings l ${joinShow} ${rest}`,
  );
  return rows.map((row) =>
    Object.assign(toListing(row), {
      quantitySold: row.quantitySold,
      quantityReserved: row.quantityReserved,
      show: withAbsoluteImage(context, row.show),
      formerStartsAt: row.formerStartsAt,
      createdAt: row.createdAt,
    }),
  );
}

const belongsTo = (sellerId: string) => sql`l.seller_id = ${sellerId} and l.state <> 'removed'`;

export async function readOwnListing(context: Context, db: Db, sellerId: string, id: string) {
  const [listing] = await selectOwn(
    context,
    db,
    sql`where l.id = ${id} and ${belongsTo(sellerId)}`,
  );
  return found<OwnListing>(listing);
}

/** As it now stands, even if it has been deleted. */
export const readAnyListing = async (context: Context, db: Db, id: string) =>
  found<OwnListing>((await selectOwn(context, db, sql`where l.id = ${id}`))[0]);

export async function listOwnListings(
  context: Context,
  sellerId: string,
  { q = "", group, cursor, limit }: z.output<typeof ownListingsQuerySchema>,
): Promise<Page<OwnListing>> {
  const before = readCursor(cursor, z.tuple([cursorTime, recordId]));
  const isCurrent = dateIsOnSale(context.clock.now());
  const own = await selectOwn(
    context,
    context.database.db,
    sql`where ${belongsTo(sellerId)} and ${eventMatches(q)}
      ${group && (group === "current" ? sql`and ${isCurrent}` : sql`and not ${isCurrent}`)}
      ${before && sql`and (l.created_at, l.id) < (${before[0]}::timestamptz, ${before[1]}::uuid)`}
      order by l.created_at desc, l.id desc ${limitFor(limit)}`,
  );
  return toPage(own, limit, (listing) => [listing.createdAt, listing.id]);
}
