import { found, searchText } from "@repasse/domain";
import type { Catalogue } from "@repasse/domain/operator";
import { getTableColumns, sql, type InferInsertModel } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Tx } from "../db/database";
import { array } from "../db/fragments";
import { eventDates, events, faqItems, sectors, venues } from "../db/schema";
import type { ImportPlan } from "./plan";

const ROWS_PER_INSERT = 1000;

/** Updates only the columns that the rows name. */
async function upsert<Table extends PgTable>(
  tx: Tx,
  table: Table,
  key: PgColumn[],
  rows: InferInsertModel<Table>[],
) {
  const given = Object.keys(getTableColumns(table)).filter((column) => column in (rows[0] ?? {}));
  const set = Object.fromEntries(
    given.map((column) => [column, sql`excluded.${sql.identifier(toSnakeCase(column))}`]),
  );
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx
      .insert(table as PgTable)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflictDoUpdate({ target: key, set });
  }
}

/** Deletes the children of these parents that the catalogue no longer lists. */
async function dropUnlisted(tx: Tx, parent: PgColumn, child: PgColumn, kept: [string, string][]) {
  const parents = array(
    kept.map(([parentId]) => parentId),
    "text",
  );
  const children = array(
    kept.map(([, childId]) => childId),
    "text",
  );
  await tx.execute(sql`
    delete from ${parent.table} where ${parent} = any (${parents}) and not exists (
      select from unnest(${parents}, ${children}) kept (parent, child)
      where kept.parent = ${parent} and kept.child = ${child})`);
}

async function saveVenues(tx: Tx, given: Catalogue["venues"]) {
  const rows = given.flatMap((venue) =>
    venue.sectors.map((sector, position) => ({ ...sector, venueId: venue.id, position })),
  );
  await upsert(tx, venues, [venues.id], given);
  await upsert(tx, sectors, [sectors.venueId, sectors.id], rows);
  await dropUnlisted(
    tx,
    sectors.venueId,
    sectors.id,
    rows.map((row) => [row.venueId, row.id]),
  );
}

export async function saveCatalogue(
  tx: Tx,
  catalogue: Catalogue,
  { places, placed, touched }: ImportPlan,
): Promise<void> {
  await saveVenues(tx, catalogue.venues);

  // A venue's name and city are part of its events' search text, so those are saved again too.
  const latest = new Map([...touched, ...placed].map((event) => [event.id, event]));
  const rows = [...latest.values()].map((event) => {
    const { id, name, venueId, imageUrl, ticketTypes, note, typeNotes } = event;
    const { name: venueName, city } = found(places.get(venueId));
    const text = searchText({ name, venueName, city });
    return { id, name, venueId, imageUrl, ticketTypes, note, typeNotes, searchText: text };
  });
  await upsert(tx, events, [events.id], rows);

  const dates = placed.flatMap((event) => event.dates);
  await upsert(tx, eventDates, [eventDates.eventId, eventDates.id], dates);
  await dropUnlisted(
    tx,
    eventDates.eventId,
    eventDates.id,
    dates.map((date) => [date.eventId, date.id]),
  );
  await upsert(tx, faqItems, [faqItems.language, faqItems.id], catalogue.faq);
}
