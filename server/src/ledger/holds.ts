import type { HoldReason, TransferNews } from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { query, type Tx } from "../db/database";
import { array } from "../db/fragments";
import { notifyTransfers } from "../notices/notify";
import { lockedIds } from "./rows";
import { isUnfinished } from "./state";

// Each `condition` is SQL about a transfer named `t`.

/** What the recipient is told. Null where the notice about the order says it all. */
const NEWS: Record<HoldReason, TransferNews | null> = {
  show: "waits_for_show",
  new_key: "waits_for_new_key",
  claim: "held",
  suspension: "held",
  debt: "held",
  forced_return: "held",
  review: "held",
  found_at_bank: "held",
  date_cancelled: null,
  order_refunded: null,
  payout_under_way: null,
};

export const isHeldFor = (...reasons: HoldReason[]) =>
  sql`(${isUnfinished} and t.holds && ${array(reasons, "text")})`;

/** An attempt that is already open still runs to its end, but is not sent again. */
export async function addHold(tx: Tx, condition: SQL, reason: HoldReason, now: Date) {
  const held = await query<{ id: string }>(
    tx,
    sql`
      update transfers set holds = holds || ${reason}::text, held_at = ${now}
      where id = ${lockedIds(sql`${isUnfinished} and not ${isHeldFor(reason)} and ${condition}`)}
      returning id`,
  );
  const news = NEWS[reason];
  const ids = held.map(({ id }) => id);
  if (news && ids.length > 0) await notifyTransfers(tx, news, ids, now);
}

/** Leaves any other reason in place. Returns the ids of the transfers that had one of these. */
export async function liftHolds(tx: Tx, condition: SQL, reasons: HoldReason[], now: Date) {
  const lifted = array(reasons, "text");
  const freed = await query<{ id: string }>(
    tx,
    sql`
      update transfers set
        holds = array(select reason from unnest(holds) reason where reason <> all (${lifted})),
        held_at = case when not holds <@ ${lifted} then held_at end,
        due_at = case when status = 'pending' and taken_at is null then coalesce(due_at, ${now}) end
      where id = ${lockedIds(sql`${isHeldFor(...reasons)} and ${condition}`)} returning id`,
  );
  return freed.map(({ id }) => id);
}

/** `orderIds` is a query. */
export const payoutsOf = (orderIds: SQL) => sql`t.kind = 'payout' and t.order_id in (${orderIds})`;

export const holdPayouts = (tx: Tx, orderIds: SQL, reason: "claim" | "date_cancelled", now: Date) =>
  addHold(tx, payoutsOf(orderIds), reason, now);

/** The holds of a payout that the operator ends by deciding that the seller is to be paid. */
export const REVIEW_HOLDS: HoldReason[] = ["forced_return", "review"];

/** Says whether the order's payout was held for the operator's review. */
export async function endReview(tx: Tx, orderId: string, now: Date): Promise<boolean> {
  const payout = payoutsOf(sql`select ${orderId}::uuid`);
  return (await liftHolds(tx, payout, REVIEW_HOLDS, now)).length > 0;
}
