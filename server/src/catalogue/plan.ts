import { isDeepStrictEqual } from "node:util";
import { closesAt, hasPassed, invalid, type DateTimes } from "@repasse/domain";
import type { Catalogue } from "@repasse/domain/operator";
import { toDate } from "date-fns-tz/toDate";
import { eq, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { array } from "../db/fragments";
import { eventDates, events, sectors, venues } from "../db/schema";
import { refuseIfInUse, type Place, type PlacedEvent } from "./in-use";

/** A stored date, still to close before or after the import, whose times or venue it changes. */
export interface DateChange {
  eventId: string;
  eventName: string;
  dateId: string;
  from: DateTimes & { startsAt: Date; venueId: string };
  to: DateTimes & { startsAt: Date; venueId: string };
}

export interface ImportPlan {
  /** By id, every venue that the touched events will use. */
  places: Map<string, Place>;
  placed: PlacedEvent[];
  /** The stored events that the catalogue names, or whose venue it names. */
  touched: (typeof events.$inferSelect)[];
  changes: DateChange[];
}

const texts = (values: string[]) => array(values, "text");

export const isTouchedBy = (catalogue: Catalogue) => sql`
  id = any (${texts(catalogue.events.map(({ id }) => id))})
  or venue_id = any (${texts(catalogue.venues.map(({ id }) => id))})`;

async function findPlaces(db: Db, catalogue: Catalogue) {
  const { id, name, city, timeZone } = venues;
  const stored = await db
    .select({
      id,
      name,
      city,
      timeZone,
      sectors: sql<{ id: string }[]>`json_agg(json_build_object('id', ${sectors.id}))`,
    })
    .from(venues)
    .innerJoin(sectors, eq(sectors.venueId, id))
    .where(sql`${id} = any (${texts(catalogue.events.map(({ venueId }) => venueId))})`)
    .groupBy(id);
  return new Map<string, Place>([...stored, ...catalogue.venues].map((one) => [one.id, one]));
}

/** Reads a time with no offset as the venue's own. */
function placeEvent(
  { status: _ignored, ...event }: Catalogue["events"][number],
  path: string,
  places: Map<string, Place>,
): PlacedEvent {
  const timeZone = places.get(event.venueId)?.timeZone;
  if (!timeZone) {
    const field = `${path}.venueId`;
    throw invalid(
      { [field]: "unknown_choice" },
      { [field]: `There is no venue "${event.venueId}".` },
    );
  }
  const dates = event.dates.map(({ id, label, ...times }, index) => {
    const startsAt = toDate(times.startsAt, { timeZone });
    const endsAt = times.endsAt ? toDate(times.endsAt, { timeZone }) : null;
    if (endsAt && endsAt <= startsAt) {
      const field = `${path}.dates[${index}].endsAt`;
      throw invalid({ [field]: "invalid" }, { [field]: "A date must end after it starts." });
    }
    return { eventId: event.id, id, label, startsAt, endsAt };
  });
  return { ...event, imageUrl: event.imageUrl ?? null, dates };
}

async function findChanges(db: Db, placed: PlacedEvent[], now: Date): Promise<DateChange[]> {
  const given = new Map(placed.map((event) => [event.id, event]));
  const { eventId, id, startsAt, endsAt, status } = eventDates;
  const stored = await db
    .select({ eventId, dateId: id, from: { startsAt, endsAt, venueId: events.venueId } })
    .from(eventDates)
    .innerJoin(events, eq(events.id, eventId))
    .where(
      sql`${eventId} = any (${texts([...given.keys()])})
        and 'cancelled' not in (${status}, ${events.status})`,
    )
    .orderBy(eventId, id);

  return stored.flatMap(({ eventId, dateId, from }) => {
    const event = given.get(eventId);
    const date = event?.dates.find((one) => one.id === dateId);
    if (!event || !date) return [];
    const to = { startsAt: date.startsAt, endsAt: date.endsAt, venueId: event.venueId };
    const isOver = [from, to].every((times) => hasPassed(closesAt(times), now));
    return isOver || isDeepStrictEqual(from, to)
      ? []
      : { eventId, eventName: event.name, dateId, from, to };
  });
}

/** Checks a catalogue against what is stored, and works out what it changes. It writes nothing. */
export async function planImport(db: Db, catalogue: Catalogue, now: Date): Promise<ImportPlan> {
  const places = await findPlaces(db, catalogue);
  const placed = catalogue.events.map((event, at) => placeEvent(event, `events[${at}]`, places));
  const touched = await db.select().from(events).where(isTouchedBy(catalogue));
  await refuseIfInUse(db, { venues: catalogue.venues, events: placed, places }, touched, now);
  return { places, placed, touched, changes: await findChanges(db, placed, now) };
}
