import {
  catalogueId,
  languageFor,
  type EventSummary,
  type FaqItem,
  type Page,
} from "@repasse/domain";
import { and, eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { queryPage } from "../db/database";
import { iso } from "../db/fragments";
import { faqItems } from "../db/schema";
import { cursorTime, limitFor, readCursor, toPage, type PageRequest } from "../http/paging";
import { dateIsOnSale } from "./on-sale";
import { eventMatches } from "./search";
import { withAbsoluteImage } from "./show";

const eventKey = z.tuple([cursorTime, catalogueId]);

const columns = sql`e.id, e.name, e.image_url, e.venue_id, e.status, d.starts_at`;

/** Each event with its next date. Walks the dates in order, from the oldest that is still running. */
const allEvents = (now: Date) => sql`
  with running as materialized (select starts_at from event_dates where ends_at > ${now})
  select ${columns} from event_dates d join events e on e.id = d.event_id
  where ${dateIsOnSale(now)}
    and d.starts_at >= least(${now}, (select min(starts_at) from running))
    and not exists (
      select from event_dates sooner
      where sooner.event_id = d.event_id and ${dateIsOnSale(now, "sooner")}
        and (sooner.starts_at, sooner.id) < (d.starts_at, d.id))`;

/** A search starts from the events instead, since few of them may match. */
const matchingEvents = (now: Date, q: string) => sql`
  select ${columns} from events e, lateral (
    select e.id as event_id, min(starts_at) as starts_at from event_dates d
    where d.event_id = e.id and ${dateIsOnSale(now)}) d
  where ${eventMatches(q)} and d.starts_at is not null`;

export async function listEvents(
  context: Context,
  { q, cursor, limit }: PageRequest & { q?: string },
): Promise<Page<EventSummary>> {
  const now = context.clock.now();
  const after = readCursor(cursor, eventKey);
  const rows = await queryPage<EventSummary>(
    context.database.db,
    sql`
      with page as materialized (
        ${q ? matchingEvents(now, q) : allEvents(now)}
          ${after && sql`and (d.starts_at, d.event_id) > (${after[0]}::timestamptz, ${after[1]})`}
        order by d.starts_at, d.event_id ${limitFor(limit)})
      select e.id, e.name, v.city, v.name as "venueName", v.time_zone as "timeZone",
        e.image_url as "imageUrl", ${iso("e.starts_at")} as "firstDate", coming.*
      from page e join venues v on v.id = e.venue_id,
      lateral (
        select count(*)::int as "dateCount",
          min((select min(unit_price_cents) from listings l
            where l.event_id = d.event_id and l.date_id = d.id and l.on_offer)) as "lowestPriceCents"
        from event_dates d where d.event_id = e.id and ${dateIsOnSale(now)}) coming
      order by e.starts_at, e.id`,
  );
  const events = rows.map((row) => withAbsoluteImage(context, row));
  return toPage(events, limit, (event) => [event.firstDate, event.id]);
}

export async function listFaq(
  { database }: Context,
  { language, cursor, limit }: PageRequest & { language?: string },
): Promise<Page<FaqItem>> {
  const after = readCursor(cursor, z.tuple([z.int32(), catalogueId]));
  const rows = await database.db
    .select()
    .from(faqItems)
    .where(
      and(
        eq(faqItems.language, languageFor(language)),
        after && sql`(${faqItems.order}, ${faqItems.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(faqItems.order, faqItems.id)
    .limit(limit + 1);
  return toPage(rows, limit, (item) => [item.order, item.id]);
}
