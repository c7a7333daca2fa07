import {
  listingStatus,
  quantityAvailable,
  recordId,
  type Listing,
  type ListingState,
  type OwnListing,
  type Page,
} from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import { joinShow, showColumn, withAbsoluteImage } from "../catalogue/show";
import type { Context } from "../context";
import { only, queryPage, type Db } from "../db/database";
import { iso } from "../db/fragments";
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

export const toListing = (row: ListingRow): Listing => ({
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
