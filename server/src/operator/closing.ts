import { Refusal } from "@repasse/domain";
import type { BulkClosure, FlagKind } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { only, query } from "../db/database";
import { array } from "../db/fragments";

/** Takes items off the list, with an action recorded for each. Those already closed are passed over. */
export async function closeItems(
  { database, clock }: Context,
  { items, kinds, raisedBy, note }: BulkClosure,
  operatorId: string | null,
) {
  const now = clock.now();
  const namedKinds = array(
    items.map(({ kind }) => kind),
    "text",
  );
  const namedSubjects = array(
    items.map(({ subject }) => subject),
    "text",
  );
  const rows = await query<{ closed: number }>(
    database.bulk.db,
    sql`
      with closed as (
        update flags set closed_at = ${now}
        where closed_at is null and (
          (kind, subject) in (select * from unnest(${namedKinds}, ${namedSubjects}))
          or kind = any (${array(kinds, "text")}) and raised_at <= ${raisedBy ?? now})
        returning kind, subject, order_id),
      recorded as (
        insert into operator_actions (operator_id, action, subject, order_id, note, at)
        select ${operatorId}::uuid, 'close_' || kind, subject, order_id, ${note}, ${now} from closed)
      select count(*)::int as closed from closed`,
  );
  return only(rows);
}

/** Repeating it changes nothing. */
export async function closeOrderItem(
  context: Context,
  orderId: string,
  { kind, note }: { kind: FlagKind; note: string },
  operatorId: string | null,
) {
  const known = sql`select from flags where order_id = ${orderId} and kind = ${kind}`;
  if ((await query(context.database.db, known)).length === 0) throw new Refusal("not_found");
  await closeItems(context, { items: [{ kind, subject: orderId }], kinds: [], note }, operatorId);
}
