import DataLoader from "dataloader";
import { sql } from "drizzle-orm";
import { dateIsOnSale } from "../catalogue/on-sale";
import type { Db } from "../db/database";
import { violatedUniqueIndex } from "../db/errors";
import { after } from "../db/fragments";
import { hotStatement } from "../db/hot";
import type { OrderRow } from "./views";

const COLUMNS = {
  id: "uuid",
  buyerId: "uuid",
  sellerId: "uuid",
  listingId: "uuid",
  eventId: "text",
  dateId: "text",
  startsAt: "timestamptz",
  qty: "smallint",
  unitPriceCents: "integer",
  feeCents: "integer",
  totalCents: "integer",
  delivery: "text",
  details: "text",
  deliveryEmail: "text",
  buyerNote: "text",
  holdSlot: "smallint",
  idempotencyKey: "text",
  paymentToken: "text",
  reservedUntil: "timestamptz",
  createdAt: "timestamptz",
};
const FIELDS = Object.keys(COLUMNS);
const TYPES = Object.entries(COLUMNS).map(([name, type]) => `"${name}" ${type}`);

type Hold = Pick<OrderRow, keyof OrderRow & keyof typeof COLUMNS> & {
  startsAt: string;
  holdSlot: number;
  idempotencyKey: string | null;
  paymentToken: string;
};

/** Rechecks under lock all that was read without one. It makes at most one hold of each listing. */
function holding(ifLocked: "" | "skip locked") {
  const waiting = sql.raw(ifLocked);
  const run = hotStatement<{ holds: string; now: string }, { id: string }>(
    `hold tickets ${ifLocked}`,
    ({ holds, now }) => sql`
      with wanted as materialized (
        select * from json_to_recordset(${holds}) as wanted (${sql.raw(TYPES.join())})),
      parties as materialized (
        select id from users
        where id = any (array(select unnest(array["buyerId", "sellerId"]) from wanted))
          and deleted_at is null and suspended_at is null
        order by id for share ${waiting}),
      open_dates as materialized (
        select d.event_id, d.id, d.starts_at from events e join event_dates d on d.event_id = e.id
        where ${after("parties")} and e.id = any (array(select "eventId" from wanted))
          and d.id = any (array(select "dateId" from wanted)) and ${dateIsOnSale(now)}
        for share of e, d ${waiting}),
      stock as materialized (
        select id from listings
        where ${after("open_dates")} and id = any (array(select "listingId" from wanted))
        for no key update ${waiting}),
      held as (
        update listings l
        set quantity_reserved = quantity_reserved + w.qty, updated_at = w."createdAt"
        from wanted w
        where l.id = any (array(select id from stock)) and l.id = w."listingId"
          and array[w."buyerId", w."sellerId"] <@ array(select id from parties)
          and (w."eventId", w."dateId", w."startsAt") in (select * from open_dates)
          and state = 'active' and unit_price_cents = w."unitPriceCents"
          and l.delivery = w.delivery and l.details is not distinct from w.details
          and quantity_reserved + quantity_sold + w.qty <= quantity_total
        returning w.*),
      created as (
        insert into orders (id, buyer_id, seller_id, listing_id, event_id, date_id, qty,
          unit_price_cents, fee_cents, total_cents, status, last_cause, hold_slot, idempotency_key,
          delivery, details, delivery_email, buyer_note, payment_token, reserved_until, created_at)
        select id, "buyerId", "sellerId", "listingId", "eventId", "dateId", qty, "unitPriceCents",
          "feeCents", "totalCents", 'reserved', 'reservation', "holdSlot", "idempotencyKey",
          delivery, details, "deliveryEmail", "buyerNote", "paymentToken", "reservedUntil", "createdAt"
        from held order by "buyerId" returning id, status, last_cause, created_at)
      insert into order_history (order_id, status, cause, at)
      select * from created returning order_id as id`,
  );

  return async (db: Db, holds: readonly Hold[]): Promise<boolean[]> => {
    const now = holds.reduce(
      (latest, { createdAt }) => (createdAt > latest ? createdAt : latest),
      "",
    );
    const made = await run(db, { holds: JSON.stringify(holds, FIELDS), now }).catch(
      (error: unknown) => {
        // Another request of one buyer's took the slot or the key.
        if (violatedUniqueIndex(error)) return [];
        throw error;
      },
    );
    return holds.map((hold) => made.some(({ id }) => id === hold.id));
  };
}

const holdWaiting = holding("");
const holdThoseFree = holding("skip locked");
const batchers = new WeakMap<Db, DataLoader<Hold, boolean>>();

/**
 * False if anything changed since the listing was read. Holds asked for together share a statement
 * and a commit. That one waits for no lock, so a hold that it passes over then waits by itself.
 */
export async function holdTickets(db: Db, hold: Hold): Promise<boolean> {
  const together =
    batchers.get(db) ??
    new DataLoader<Hold, boolean>(
      async (holds) => (holds.length > 1 ? holdThoseFree(db, holds) : [false]),
      { cache: false, maxBatchSize: 16 },
    );
  batchers.set(db, together);
  return (await together.load(hold)) || (await holdWaiting(db, [hold])).includes(true);
}
