import {
  catalogueId,
  found,
  languageFor,
  searchWords,
  type EventDetail,
  type EventSummary,
  type FaqItem,
  type Page,
} from "@repasse/domain";
import { and, eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { batched } from "../db/batched";
import { queryPage } from "../db/database";
import { array, iso } from "../db/fragments";
import { faqItems } from "../db/schema";
import { cursorTime, limitFor, readCursor, toPage, type PageRequest } from "../http/paging";
import { absoluteUrl, withAbsoluteImage } from "./show";

const eventKey = z.tuple([cursorTime, catalogueId]);
const containing = (word: string) => `%${word.replace(/[\\%_]/g, "\\$&")}%`;

// `is true` keeps this a filter on the dates, which are read in order only until the page is full.
const isAmongMatches = (patterns: string[]) => sql`and (d.event_id in (
  select id from events where search_text like all (${array(patterns, "text")}))) is true`;

export async function listEvents(
  context: Context,
  { q = "", cursor, limit }: PageRequest & { q?: string },
): Promise<Page<EventSummary>> {
  const now = context.clock.now();
  const after = readCursor(cursor, eventKey);
  const patterns = searchWords(q).map(containing);
  const rows = await queryPage<EventSummary>(
    context.database.db,
    sql`
      with page as materialized (
        select e.id, e.name, e.image_url, e.venue_id, d.starts_at
        from event_dates d join events e on e.id = d.event_id
        where d.starts_at > ${now} and e.status = 'on_sale'
          and not exists (
            select from event_dates sooner
            where sooner.event_id = d.event_id and sooner.starts_at > ${now}
              and (sooner.starts_at, sooner.id) < (d.starts_at, d.id))
          ${patterns.length > 0 ? isAmongMatches(patterns) : undefined}
          ${after && sql`and (d.starts_at, d.event_id) > (${after[0]}::timestamptz, ${after[1]})`}
        order by d.starts_at, d.event_id ${limitFor(limit)})
      select p.id, p.name, v.city, v.name as "venueName", v.time_zone as "timeZone",
        p.image_url as "imageUrl", ${iso("p.starts_at")} as "firstDate", coming.*
      from page p join venues v on v.id = p.venue_id,
      lateral (
        select count(*)::int as "dateCount",
          min((select min(unit_price_cents) from listings l
            where l.event_id = d.event_id and l.date_id = d.id and l.on_offer)) as "lowestPriceCents"
        from event_dates d where d.event_id = p.id and d.starts_at > ${now}) coming
      order by p.starts_at, p.id`,
  );
  const events = rows.map((row) => withAbsoluteImage(context, row));
  return toPage(events, limit, (event) => [event.firstDate, event.id]);
}

const eventById = batched<{ id: string; now: Date }, EventDetail>({
  params: { id: "text", now: "timestamptz" },
  maxBatchSize: 4,
  statement: sql`
    select e.id, e.name, e.venue_id as "venueId", e.image_url as "imageUrl",
      e.ticket_types as "ticketTypes", e.status,
      (select json_agg(json_build_object('id', id, 'startsAt', ${iso("starts_at")})
          order by starts_at, id)
        from event_dates where event_id = e.id) as dates,
      json_build_object(
        'id', v.id, 'name', v.name, 'city', v.city, 'timeZone', v.time_zone,
        'mapImageUrl', v.map_image_url, 'mapWidth', v.map_width, 'mapHeight', v.map_height,
        'sectors', (
          select json_agg(json_build_object('id', id, 'name', name, 'polygon', polygon)
            order by position)
          from sectors where venue_id = v.id)) as venue,
      (select coalesce(json_agg(offer order by "dateId", "sectorId"), '[]')
        from event_dates d, lateral (
          select d.id as "dateId", c.sector_id as "sectorId", sum(c.tickets) as available,
            (select unit_price_cents from listings
              where event_id = d.event_id and date_id = d.id and sector_id = c.sector_id and on_offer
              order by unit_price_cents limit 1) as "lowestPriceCents"
          from offer_counts c where c.event_id = d.event_id and c.date_id = d.id
          group by c.sector_id having sum(c.tickets) > 0) offer
        where d.event_id = e.id and d.starts_at > params."now" and e.status = 'on_sale')
        as offers
    from events e join venues v on v.id = e.venue_id
    where e.id = params."id"`,
});

export async function readEvent(context: Context, id: string): Promise<EventDetail> {
  const event = found((await eventById(context.database.db, { id, now: context.clock.now() }))[0]);
  const venue = { ...event.venue, mapImageUrl: absoluteUrl(context, event.venue.mapImageUrl) };
  return { ...withAbsoluteImage(context, event), venue };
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
