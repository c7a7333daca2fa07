import type { Show } from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { iso } from "../db/fragments";
import { statusOfDate } from "./on-sale";

/** Joins its event `e` and its date `d` to a listing or an order. */
export const joinDate = (alias: "l" | "o") =>
  sql.raw(`
    join events e on e.id = ${alias}.event_id
    join event_dates d on d.event_id = ${alias}.event_id and d.id = ${alias}.date_id`);

/** Joins the catalogue to a listing named `l`. */
export const joinShow = sql`${joinDate("l")}
  join venues v on v.id = e.venue_id
  join sectors s on s.venue_id = e.venue_id and s.id = l.sector_id`;

export const showColumn = sql`(
  select to_json(show) from (
    select e.name as "eventName", ${statusOfDate} as "eventStatus", e.image_url as "imageUrl",
      v.name as "venueName", v.city, v.time_zone as "timeZone",
      ${iso("d.starts_at")} as "startsAt", ${iso("d.ends_at")} as "endsAt",
      d.label as "dateLabel", s.name as "sectorName") show) as show`;

/** An address is stored as an https URL, or as a path on this server. */
export const absoluteUrl = ({ settings }: Context, address: string) =>
  address.startsWith("/") ? settings.PUBLIC_URL + address : address;

export function withAbsoluteImage<Pictured extends Pick<Show, "imageUrl">>(
  context: Context,
  pictured: Pictured,
): Pictured {
  const { imageUrl } = pictured;
  return imageUrl ? { ...pictured, imageUrl: absoluteUrl(context, imageUrl) } : pictured;
}
