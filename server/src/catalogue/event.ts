import { found, type EventDetail, type eventQuerySchema } from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../context";
import { batched } from "../db/batched";
import { iso } from "../db/fragments";
import { dateIsOnSale, hasAtLeast } from "./on-sale";
import { absoluteUrl, withAbsoluteImage } from "./show";

type Narrowing = z.output<typeof eventQuerySchema>;

const isOpenDate = sql`d.event_id = e.id and ${dateIsOnSale(sql`params."now"`)}`;

const offers = sql`
  select d.id as "dateId", kind.sector_id as "sectorId", sum(kind.tickets) as available,
    min(cheapest.unit_price_cents) as "lowestPriceCents"
  from event_dates d,
  lateral (
    select sector_id, ticket_type, sum(tickets) as tickets from offer_counts
    where event_id = d.event_id and date_id = d.id
      and (params."ticketType" is null or ticket_type = params."ticketType")
    group by sector_id, ticket_type having sum(tickets) > 0) kind
  left join lateral (
    select unit_price_cents from listings
    where event_id = d.event_id and date_id = d.id and on_offer
      and sector_id = kind.sector_id and ticket_type = kind.ticket_type
      and ${hasAtLeast(sql`params."minQty"`)}
    order by unit_price_cents limit 1) cheapest on true
  where ${isOpenDate} group by d.id, kind.sector_id
  having count(cheapest.unit_price_cents) > 0 order by d.id, kind.sector_id`;

const held = sql`
  select d.id as "dateId", ${iso("first.reserved_until")} as "firstBackAt",
    (select sum(held) from offer_counts where event_id = d.event_id and date_id = d.id) as tickets
  from event_dates d,
  lateral (
    select reserved_until from orders
    where event_id = d.event_id and date_id = d.id and status = 'reserved'
    order by reserved_until limit 1) first
  where ${isOpenDate} order by d.id`;

const eventById = batched<Narrowing & { id: string; now: Date }, EventDetail>({
  params: { id: "text", ticketType: "text", minQty: "integer", now: "timestamptz" },
  maxBatchSize: 4,
  statement: sql`
    select e.id, e.name, e.venue_id as "venueId", e.image_url as "imageUrl",
      e.ticket_types as "ticketTypes", e.note, e.type_notes as "typeNotes", e.status,
      (select json_agg(json_build_object(
            'id', id, 'startsAt', ${iso("starts_at")}, 'endsAt', ${iso("ends_at")}, 'label', label,
            'status', case e.status when 'cancelled' then e.status else status end)
          order by starts_at, id)
        from event_dates where event_id = e.id) as dates,
      json_build_object(
        'id', v.id, 'name', v.name, 'city', v.city, 'timeZone', v.time_zone,
        'mapImageUrl', v.map_image_url, 'mapWidth', v.map_width, 'mapHeight', v.map_height,
        'sectors', (
          select json_agg(json_build_object('id', id, 'name', name, 'polygon', polygon)
            order by position)
          from sectors where venue_id = v.id)) as venue,
      (select coalesce(json_agg(offer), '[]') from (${offers}) offer) as offers,
      (select coalesce(json_agg(holds), '[]') from (${held}) holds) as held
    from events e join venues v on v.id = e.venue_id
    where e.id = params."id"`,
});

export async function readEvent(
  context: Context,
  id: string,
  narrowing: Narrowing = { minQty: 1 },
): Promise<EventDetail> {
  const now = context.clock.now();
  const event = found((await eventById(context.database.db, { ...narrowing, id, now }))[0]);
  const venue = { ...event.venue, mapImageUrl: absoluteUrl(context, event.venue.mapImageUrl) };
  return { ...withAbsoluteImage(context, event), venue };
}
