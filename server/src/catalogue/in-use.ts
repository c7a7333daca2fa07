import { OPEN_STATUSES, Refusal } from "@repasse/domain";
import type { Catalogue } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import { query, type Tx } from "../db/database";
import { array, iso, literals } from "../db/fragments";

export interface PlacedEvent {
  id: string;
  name: string;
  venueId: string;
  imageUrl: string | null;
  ticketTypes: string[];
  dates: { eventId: string; id: string; startsAt: Date }[];
}

/** What the listings of one date use. */
interface Use {
  eventId: string;
  venueId: string;
  dateId: string;
  startsAt: string;
  sectorIds: string[];
  ticketTypes: string[];
  hasOpenOrders: boolean;
}

const findUses = (tx: Tx, eventIds: string[]) =>
  query<Use>(
    tx,
    sql`
      select e.id as "eventId", e.venue_id as "venueId", d.id as "dateId",
        ${iso("d.starts_at")} as "startsAt",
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
  if (event.venueId !== use.venueId) {
    yield ["venueId", `Listings use the venue "${use.venueId}", so it can't be changed.`];
  }
  for (const type of use.ticketTypes.filter((used) => !event.ticketTypes.includes(used))) {
    yield ["ticketTypes", `Listings use the type "${type}", so it can't be dropped.`];
  }
  const index = event.dates.findIndex(({ id }) => id === use.dateId);
  const startsAt = event.dates[index]?.startsAt;
  if (!startsAt) {
    yield ["dates", `Listings use the date "${use.dateId}", so it can't be dropped.`];
  } else if (use.hasOpenOrders && startsAt <= now && startsAt.toISOString() !== use.startsAt) {
    yield [
      `dates[${index}].startsAt`,
      "This date has open orders, so it can't move into the past.",
    ];
  }
}

const withPlaces = <Item extends { id: string }>(items: Item[], name: string) =>
  new Map(items.map((item, index) => [item.id, { item, place: `${name}[${index}]` }]));

/** Refuses a catalogue that takes away something that a listing or an order depends on. */
export async function refuseIfInUse(
  tx: Tx,
  given: { venues: Catalogue["venues"]; events: PlacedEvent[] },
  touched: { id: string }[],
  now: Date,
): Promise<void> {
  const venues = withPlaces(given.venues, "venues");
  const events = withPlaces(given.events, "events");
  const fields: Record<string, string> = {};

  for (const use of await findUses(
    tx,
    touched.map(({ id }) => id),
  )) {
    const venue = venues.get(use.venueId);
    const dropped =
      venue && use.sectorIds.find((used) => !venue.item.sectors.some(({ id }) => id === used));
    if (dropped) {
      fields[`${venue.place}.sectors`] =
        `Listings use the sector "${dropped}", so it can't be dropped.`;
    }
    const event = events.get(use.eventId);
    if (!event) continue;
    for (const [field, message] of eventProblems(event.item, use, now)) {
      fields[`${event.place}.${field}`] = message;
    }
  }
  if (Object.keys(fields).length > 0) throw new Refusal("catalogue_in_use", { fields });
}
