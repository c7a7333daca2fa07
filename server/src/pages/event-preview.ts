import {
  formatMoney,
  priceOrder,
  writtenDate,
  type EventStatus,
  type Language,
} from "@repasse/domain";
import { sql } from "drizzle-orm";
import { dateIsOnSale, statusOfDate } from "../catalogue/on-sale";
import { absoluteUrl } from "../catalogue/show";
import type { Context } from "../context";
import { query } from "../db/database";
import { iso } from "../db/fragments";

/** The Open Graph facts that a chat shows in place of a link. */
export interface Preview {
  title: string;
  description: string;
  image: string;
  /** The date that the link opens on. */
  dateId: string;
}

/** What an event's link may name. */
export interface LinkedTickets {
  eventId: string;
  dateId?: string;
  sectorId?: string;
  ticketType?: string;
  listingId?: string;
}

const TEXTS = {
  en: {
    from: (price: string) => `Tickets from ${price}, fee included`,
    none: "No tickets right now",
    closed: "Sales have closed",
    cancelled: "Cancelled",
  },
  "pt-BR": {
    from: (price: string) => `Ingressos a partir de ${price}, com a taxa`,
    none: "Sem ingressos no momento",
    closed: "Vendas encerradas",
    cancelled: "Cancelado",
  },
};

const OUR_IMAGE = "/preview.png";
/** Chats don't draw an SVG. */
const SVG = /\.svg(\?|$)/i;

interface Row {
  dateId: string;
  name: string;
  city: string;
  timeZone: string;
  imageUrl: string | null;
  startsAt: string;
  status: EventStatus;
  isOnSale: boolean;
  lowestCents: number | null;
}

/** The date is the link's, or else the first on sale. A link with no date is priced over them all. */
async function readShow({ database, clock }: Context, link: LinkedTickets) {
  const { eventId, sectorId, ticketType, listingId } = link;
  const isOnSale = dateIsOnSale(clock.now());
  const dateId = sql`coalesce(${link.dateId ?? null}::text, (
    select date_id from listings where id = ${listingId ?? null}::uuid and event_id = ${eventId}))`;
  const [row] = await query<Row>(
    database.db,
    sql`
      with linked as (select id from event_dates where event_id = ${eventId} and id = ${dateId})
      select d.id as "dateId", e.name, v.city, v.time_zone as "timeZone", e.image_url as "imageUrl",
        ${iso("d.starts_at")} as "startsAt", ${statusOfDate} as status, ${isOnSale} as "isOnSale",
        min(cheapest.cents) filter (where ${isOnSale}) over () as "lowestCents"
      from events e join venues v on v.id = e.venue_id join event_dates d on d.event_id = e.id,
      lateral (
        select min(unit_price_cents) as cents from listings l
        where l.event_id = e.id and l.date_id = d.id and l.on_offer
          ${sectorId ? sql`and l.sector_id = ${sectorId}` : undefined}
          ${ticketType ? sql`and l.ticket_type = ${ticketType}` : undefined}) cheapest
      where e.id = ${eventId} and d.id = coalesce((select id from linked), d.id)
      order by "isOnSale" desc, d.starts_at limit 1`,
  );
  return row;
}

function describeOffer({ status, isOnSale, lowestCents }: Row, language: Language) {
  const t = TEXTS[language];
  if (!isOnSale) return status === "cancelled" ? t.cancelled : t.closed;
  if (lowestCents === null) return t.none;
  return t.from(formatMoney(priceOrder(1, lowestCents).totalCents, language));
}

export async function previewEvent(
  context: Context,
  link: LinkedTickets,
  language: Language,
): Promise<Preview | undefined> {
  const show = await readShow(context, link);
  if (!show) return undefined;
  const { fullDayTime } = writtenDate(show.startsAt, show.timeZone, language);
  const image = show.imageUrl && !SVG.test(show.imageUrl) ? show.imageUrl : OUR_IMAGE;
  return {
    dateId: show.dateId,
    title: show.name,
    description: [show.city, fullDayTime, describeOffer(show, language)].join(" · "),
    image: absoluteUrl(context, image),
  };
}
