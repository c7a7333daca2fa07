import { ORDER_NOTICES, REMINDER_KINDS, SECOND } from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { query } from "../db/database";
import { array, literals } from "../db/fragments";
import { inBatches } from "../sweeps/in-batches";
import { writeNotices } from "./notify";
import { joinReminders, scheduleReminders } from "./reminder-times";

const ORDERS_AT_ONCE = 200;
const FOR_SELLERS = REMINDER_KINDS.filter((kind) => ORDER_NOTICES[kind][0] === "seller");

/** Writes the reminders that have come true since each order's look fell due, and books the next. */
const remindDueOrders = ({ database, clock }: Context) =>
  database.transaction(async (tx) => {
    const now = clock.now();
    const due = await query<{ id: string; since: string | null }>(
      tx,
      sql`
        delete from reminders where order_id = any (array(
          select order_id from reminders where due_at <= ${now} or due_at is null
          limit ${ORDERS_AT_ONCE} for update skip locked))
        returning order_id as id, due_at::text as since`,
    );
    if (due.length === 0) return 0;
    const ids = array(
      due.map(({ id }) => id),
      "uuid",
    );
    await writeNotices(
      tx,
      sql`
        select case when r.kind in ${literals(FOR_SELLERS)} then o.seller_id else o.buyer_id end,
          r.kind, o.id, o.event_id, o.date_id, null::bigint
        from json_to_recordset(${JSON.stringify(due)}) due (id uuid, since timestamptz)
        join orders o on o.id = due.id ${joinReminders}
        where o.id = any (${ids}) and r.true_from between due.since and ${now}
          and r.true_until > ${now}`,
      now,
      sql`, scheduled as (${scheduleReminders(sql`o.id = any (${ids})`, now)})`,
    );
    return due.length;
  });

export const sendReminders = inBatches("reminders", 10 * SECOND, remindDueOrders);
