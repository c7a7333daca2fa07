import { sql } from "drizzle-orm";
import { dateIsOnSale } from "../catalogue/on-sale";
import type { Db } from "../db/database";
import { violatedUniqueIndex } from "../db/errors";
import { hotStatement } from "../db/hot";
import type { OrderRow } from "./views";

type Hold = Pick<
  OrderRow,
  | "id"
  | "buyerId"
  | "sellerId"
  | "listingId"
  | "eventId"
  | "dateId"
  | "qty"
  | "unitPriceCents"
  | "feeCents"
  | "totalCents"
  | "delivery"
  | "details"
  | "deliveryEmail"
  | "buyerNote"
  | "reservedUntil"
  | "createdAt"
> & { startsAt: string; holdSlot: number; idempotencyKey: string | null; paymentToken: string };

const insertHold = hotStatement<Hold, object>(
  "hold tickets",
  (hold) => sql`
    with parties as materialized (
      select from users where id in (${hold.buyerId}, ${hold.sellerId})
        and deleted_at is null and suspended_at is null
      order by id for share),
    open_date as materialized (
      select from events e join event_dates d on d.event_id = e.id
      where (select count(*) from parties) = 2 and e.id = ${hold.eventId} and d.id = ${hold.dateId}
        and d.starts_at = ${hold.startsAt} and ${dateIsOnSale(hold.createdAt)}
      for share of e, d),
    held as (
      update listings
      set quantity_reserved = quantity_reserved + ${hold.qty}, updated_at = ${hold.createdAt}
      where exists (select from open_date) and id = ${hold.listingId} and state = 'active'
        and unit_price_cents = ${hold.unitPriceCents} and delivery = ${hold.delivery}
        and details is not distinct from ${hold.details}
        and quantity_reserved + quantity_sold + ${hold.qty} <= quantity_total
      returning *),
    created as (
      insert into orders (id, buyer_id, seller_id, listing_id, event_id, date_id, qty,
        unit_price_cents, fee_cents, total_cents, status, last_cause, hold_slot, idempotency_key,
        delivery, details, delivery_email, buyer_note, payment_token, reserved_until, created_at)
      select ${hold.id}, ${hold.buyerId}, seller_id, id, event_id, date_id, ${hold.qty},
        unit_price_cents, ${hold.feeCents}, ${hold.totalCents}, 'reserved', 'reservation',
        ${hold.holdSlot}, ${hold.idempotencyKey}, delivery, details, ${hold.deliveryEmail},
        ${hold.buyerNote}, ${hold.paymentToken}, ${hold.reservedUntil}, updated_at
      from held returning id, status, last_cause, created_at)
    insert into order_history (order_id, status, cause, at) select * from created returning 1`,
);

/** One statement, which rechecks under lock all that was read without one. False if any changed. */
export async function holdTickets(db: Db, hold: Hold): Promise<boolean> {
  try {
    return (await insertHold(db, hold)).length > 0;
  } catch (error) {
    // Another request of this buyer's took the slot or the key.
    if (violatedUniqueIndex(error)) return false;
    throw error;
  }
}
