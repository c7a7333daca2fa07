import { invalid, searchText } from "@repasse/domain";
import type { Catalogue, ImportResult } from "@repasse/domain/operator";
import { toDate } from "date-fns-tz";
import { getTableColumns, sql, type InferInsertModel } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { array } from "../db/fragments";
import { takeTurnAtWideChange } from "../db/locks";
import { eventDates, events, faqItems, sectors, venues } from "../db/schema";
import { recordAction } from "../journal/actions";
import { refuseIfInUse, type PlacedEvent } from "./in-use";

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

type Places = Map<string, { city: string; timeZone: string }>;

/** Reads a time with no offset as the venue's own. */
function placeEvents(given: Catalogue["events"], places: Places): PlacedEvent[] {
  return given.map(({ id, name, venueId, imageUrl, ticketTypes, dates }, index) => {
    const venue = places.get(venueId);
    if (!venue) {
      const field = `events[${index}].venueId`;
      throw invalid({ [field]: "unknown_choice" }, { [field]: `There is no venue "${venueId}".` });
    }
    return {
      id,
      name,
      venueId,
      imageUrl: imageUrl ?? null,
      ticketTypes,
      dates: dates.map((date) => ({
        eventId: id,
        id: date.id,
        startsAt: toDate(date.startsAt, { timeZone: venue.timeZone }),
      })),
    };
  });
}

export async function importCatalogue(
  { database, clock }: Context,
  catalogue: Catalogue,
): Promise<ImportResult> {
  const idsOf = (items: { id: string }[]) =>
    array(
      items.map(({ id }) => id),
      "text",
    );
  await database.bulk.transaction(async (tx) => {
    await takeTurnAtWideChange(tx);
    const touched = await tx
      .select()
      .from(events)
      .where(
        sql`id = any (${idsOf(catalogue.events)}) or venue_id = any (${idsOf(catalogue.venues)})`,
      )
      .orderBy(events.id)
      .for("no key update");

    await saveVenues(tx, catalogue.venues);
    const places: Places = new Map(
      (await tx.select().from(venues)).map((venue) => [venue.id, venue]),
    );
    const placed = placeEvents(catalogue.events, places);
    await refuseIfInUse(tx, { venues: catalogue.venues, events: placed }, touched, clock.now());

    // A venue's city is part of its events' search text, so those are saved again too.
    const latest = new Map([...touched, ...placed].map((event) => [event.id, event]));
    const rows = [...latest.values()].map(({ id, name, venueId, imageUrl, ticketTypes }) => {
      const city = places.get(venueId)?.city ?? "";
      return { id, name, venueId, imageUrl, ticketTypes, searchText: searchText({ name, city }) };
    });
    const dates = placed.flatMap((event) => event.dates);
    await upsert(tx, events, [events.id], rows);
    await upsert(tx, eventDates, [eventDates.eventId, eventDates.id], dates);
    await dropUnlisted(
      tx,
      eventDates.eventId,
      eventDates.id,
      dates.map((date) => [date.eventId, date.id]),
    );
    await upsert(tx, faqItems, [faqItems.language, faqItems.id], catalogue.faq);
    await recordAction(tx, { action: "import_catalogue", at: clock.now() });
  });
  return {
    venues: catalogue.venues.length,
    events: catalogue.events.length,
    faq: catalogue.faq.length,
  };
}
