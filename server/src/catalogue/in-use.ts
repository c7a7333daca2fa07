import { closesAt, OPEN_STATUSES, Refusal } from "@repasse/domain";
import type { Catalogue } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import { query, type Db } from "../db/database";
import { array, iso, literals } from "../db/fragments";

export interface Place {
  name: string;
  city: string;
  timeZone: string;
  sectors: { id: string }[];
}

export interface PlacedEvent {
  id: string;
  name: string;
  venueId: string;
  imageUrl: string | null;
  ticketTypes: string[];
  note: string | null;
  typeNotes: Record<string, string>;
  dates: {
    eventId: string;
    id: string;
    label: string | null;
    startsAt: Date;
    endsAt: Date | null;
  }[];
}

/** What the listings of one date use. */
interface Use {
  eventId: string;
  venueId: string;
  dateId: string;
  closesAt: string;
  sectorIds: string[];
  ticketTypes: string[];
  hasOpenOrders: boolean;
}

const findUses = (db: Db, eventIds: string[]) =>
  query<Use>(
    db,
    sql`
      select e.id as "eventId", e.venue_id as "venueId", d.id as "dateId",
        ${iso("d.closes_at")} as "closesAt",
        used.sector_ids as "sectorIds", used.ticket_types as "ticketTypes",
        exists (select from orders where event_id = e.id and date_id = d.id
          and status in ${literals(OPEN_STATUSES)}) as "hasOpenOrders"
      from (
        select event_id, date_id, array_agg(distinct sector_id) as sector_ids,
          array_agg(distinct ticket_type) as ticket_types
        from listings where event_id in (select unnest(${array(eventIds, "text")}))
        group by event_id, date_id) used
      join events e on e.id = used.event_id
      join event_dates d on d.event_id = used.event_id and d.id = used.date_id`,
  );

function* eventProblems(event: PlacedEvent, use: Use, now: Date): Generator<[string, string]> {
  for (const type of use.ticketTypes.filter((used) => !event.ticketTypes.includes(used))) {
    yield ["ticketTypes", `Listings use the type "${type}", so it can't be dropped.`];
  }
  const index = event.dates.findIndex(({ id }) => id === use.dateId);
  const date = event.dates[index];
  if (!date) {
    yield ["dates", `Listings use the date "${use.dateId}", so it can't be dropped.`];
    return;
  }
  const closes = closesAt(date);
  if (use.hasOpenOrders && closes <= now && closes.toISOString() !== use.closesAt) {
    yield [
      `dates[${index}].${date.endsAt ? "endsAt" : "startsAt"}`,
      "This date has open orders, so it can't move into the past.",
    ];
  }
}

const withPaths = <Item extends { id: string }>(items: Item[], name: string) =>
  new Map(items.map((item, index) => [item.id, { item, path: `${name}[${index}]` }]));

/** Refuses a catalogue that takes away something that a listing or an order depends on. */
export async function refuseIfInUse(
  db: Db,
  given: { venues: Catalogue["venues"]; events: PlacedEvent[]; places: Map<string, Place> },
  touched: { id: string }[],
  now: Date,
): Promise<void> {
  const venues = withPaths(given.venues, "venues");
  const events = withPaths(given.events, "events");
  const fields: Record<string, string> = {};

  const eventIds = touched.map(({ id }) => id);
  for (const use of await findUses(db, eventIds)) {
    const event = events.get(use.eventId);
    const venueId = event?.item.venueId ?? use.venueId;
    const kept = given.places.get(venueId)?.sectors;
    const lost = use.sectorIds.find((used) => !kept?.some(({ id }) => id === used));
    if (lost && venueId === use.venueId) {
      fields[`${venues.get(venueId)?.path}.sectors`] =
        `Listings use the sector "${lost}", so it can't be dropped.`;
    } else if (lost) {
      fields[`${event?.path}.venueId`] =
        `Listings use the sector "${lost}", which the venue "${venueId}" lacks.`;
    }
    if (!event) continue;
    for (const [field, message] of eventProblems(event.item, use, now)) {
      fields[`${event.path}.${field}`] = message;
    }
  }
  if (Object.keys(fields).length > 0) throw new Refusal("catalogue_in_use", { fields });
}
