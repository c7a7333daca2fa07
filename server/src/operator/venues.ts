import { catalogueId, searchWords, type Page } from "@repasse/domain";
import type { VenueForm, VenueRow } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { dateIsOnSale } from "../catalogue/on-sale";
import type { Context } from "../context";
import { queryPage, type Db } from "../db/database";
import { array } from "../db/fragments";
import { limitFor, readCursor, toPage, type PageRequest } from "../http/paging";
import { versionOf } from "./versions";

const rowColumns = sql`v.id, v.name, v.city, v.time_zone as "timeZone"`;

/** By name. A cursor holds only the id, since a name may be longer than a cursor. */
export async function listVenues(
  { database }: Context,
  { q, cursor, limit }: PageRequest & { q: string },
): Promise<Page<VenueRow>> {
  const after = readCursor(cursor, z.tuple([catalogueId]));
  const patterns = (searchWords(q) ?? []).map((word) => `%${word}%`);
  const rows = await queryPage<VenueRow>(
    database.db,
    sql`
      select ${rowColumns}, (select count(*) from sectors where venue_id = v.id) as "sectorCount"
      from venues v
      where lower(regexp_replace(normalize(v.name || v.city, NFKD), '[\\u0300-\\u036f[:punct:]]', '', 'g'))
          like all (${array(patterns, "text")})
        ${after && sql`and (v.name, v.id) > (select name, id from venues where id = ${after[0]})`}
      order by v.name, v.id ${limitFor(limit)}`,
  );
  return toPage(rows, limit, ({ id }) => [id]);
}

export async function findVenueForm(db: Db, id: string, now: Date): Promise<VenueForm | undefined> {
  const [venue] = await queryPage<Omit<VenueForm, "version">>(
    db,
    sql`
      select ${rowColumns}, v.map_image_url as "mapImageUrl", v.map_width as "mapWidth",
        v.map_height as "mapHeight",
        (select json_agg(listed) from (
          select id, name, polygon from sectors where venue_id = v.id order by position) listed) as sectors,
        (select coalesce(json_object_agg(sector_id, tickets), '{}') from (
          select c.sector_id, sum(c.tickets) as tickets
          from events e join event_dates d on d.event_id = e.id
          join offer_counts c on c.event_id = e.id and c.date_id = d.id
          where e.venue_id = v.id and ${dateIsOnSale(now)} group by c.sector_id) offered) as "ticketsOnOffer"
      from venues v where v.id = ${id}`,
  );
  return venue && { ...venue, version: versionOf({ ...venue, ticketsOnOffer: null }) };
}
