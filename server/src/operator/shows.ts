import { catalogueId, type Page } from "@repasse/domain";
import type { ShowForm, ShowRow, showsQuerySchema } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { queryPage, type Db } from "../db/database";
import { iso } from "../db/fragments";
import { cursorTime, limitFor, readCursor, toPage } from "../http/paging";
import { showMatches } from "./matching";
import { versionOf } from "./versions";

/** Latest first date first, so past shows come last. */
export async function listShows(
  { database }: Context,
  { q, status, cursor, limit }: z.output<typeof showsQuerySchema>,
): Promise<Page<ShowRow>> {
  const before = readCursor(cursor, z.tuple([cursorTime, catalogueId]));
  const rows = await queryPage<ShowRow>(
    database.db,
    sql`
      select e.id, e.name, e.status, v.name as "venueName", v.city, v.time_zone as "timeZone",
        ${iso("d.first_date")} as "firstDate", d.dates as "dateCount"
      from events e join venues v on v.id = e.venue_id
      join (select event_id, min(starts_at) as first_date, count(*) as dates
        from event_dates group by event_id) d on d.event_id = e.id
      where ${showMatches(q)} ${status && sql`and e.status = ${status}`}
        ${before && sql`and (d.first_date, e.id) < (${before[0]}::timestamptz, ${before[1]})`}
      order by d.first_date desc, e.id desc ${limitFor(limit)}`,
  );
  return toPage(rows, limit, ({ firstDate, id }) => [firstDate, id]);
}

export async function findShowForm(db: Db, id: string): Promise<ShowForm | undefined> {
  const [show] = await queryPage<Omit<ShowForm, "version">>(
    db,
    sql`
      select e.id, e.name, e.status, e.venue_id as "venueId", e.image_url as "imageUrl", e.note,
        e.ticket_types as "ticketTypes", e.type_notes as "typeNotes",
        (select json_agg(listed) from (
          select id, label, ${iso("starts_at")} as "startsAt", ${iso("ends_at")} as "endsAt", status
          from event_dates where event_id = e.id order by starts_at, id) listed) as dates,
        json_build_object('name', v.name, 'city', v.city, 'timeZone', v.time_zone) as venue
      from events e join venues v on v.id = e.venue_id where e.id = ${id}`,
  );
  if (!show) return undefined;
  // No form sets a status. The zone counts, since the form's times are written in it.
  const dates = show.dates.map((date) => ({ ...date, status: null }));
  return {
    ...show,
    version: versionOf({ ...show, dates, status: null, venue: show.venue.timeZone }),
  };
}
