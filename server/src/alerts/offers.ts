import { sql, type SQL } from "drizzle-orm";
import { dateIsOnSale } from "../catalogue/on-sale";

const openDatesOf = (dateId: SQL, now: Date) => sql`
  e.id = a.event_id and d.event_id = e.id and d.id = coalesce(${dateId}, d.id)
  and ${dateIsOnSale(now)}`;

/** Whether alert `a` has a date that is still on sale. */
export const alertIsOpen = (now: Date) =>
  sql`exists (select from events e, event_dates d where ${openDatesOf(sql`a.date_id`, now)})`;

/** Selects the date and price of the cheapest ticket that suits alert `a`. A null date is any. */
export const cheapestOffer = (dateId: SQL, now: Date) => sql`
  select l.date_id, l.unit_price_cents
  from events e, event_dates d, lateral (
    select date_id, unit_price_cents from listings
    where on_offer and event_id = d.event_id and date_id = d.id and seller_id <> a.user_id
    order by unit_price_cents limit 1) l
  where ${openDatesOf(dateId, now)}
    and l.unit_price_cents <= coalesce(a.max_price_cents, l.unit_price_cents)
  order by l.unit_price_cents, d.starts_at limit 1`;
