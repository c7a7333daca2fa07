import {
  MOVES,
  noticesOfKind,
  noticesOfMove,
  type MoveCause,
  type OrderNoticeKind,
  type OrderStatus,
  type Role,
  type TransferNews,
  type UserNoticeKind,
} from "@repasse/domain";
import { sql, type Placeholder, type SQL } from "drizzle-orm";
import type { Tx } from "../db/database";
import { array } from "../db/fragments";
import { hotCommand } from "../db/hot";
import { MAIL_PRIORITY } from "./outbox";
import { scheduleReminders } from "./reminder-times";

// Each function here is one statement, to be run in the transaction of the notice's cause.

/** Ids, or a query that selects them. */
type Ids = readonly string[] | SQL;
type Now = Date | Placeholder;

const isAmong = (column: string, ids: Ids) =>
  "length" in ids
    ? sql`${sql.raw(column)} = any (${array(ids, "uuid")})`
    : sql`${sql.raw(column)} in (${ids})`;

const priorityByKind = sql.raw(
  `case kind when 'tickets_on_offer' then ${MAIL_PRIORITY.alert} else ${MAIL_PRIORITY.ordinary} end`,
);

const insertNotices = (wanted: SQL, now: Now, alongside?: SQL) => sql`
  with recipients as (
    select w.* from (${wanted}) w (user_id, kind, order_id, event_id, date_id, amount_cents)
    join users u on u.id = w.user_id and u.deleted_at is null
    order by u.id for key share of u),
  written as (
    insert into notices (user_id, kind, order_id, event_id, date_id, amount_cents, at)
    select *, ${now} from recipients returning id, user_id, kind, at)
  ${alongside}
  insert into outgoing_mail (kind, priority, user_id, notice_id, due_at, created_at)
  select 'notice', ${priorityByKind}, user_id, id, at, at from written`;

/**
 * Writes notices with their mail. `wanted` selects user_id, kind, order_id, event_id, date_id and
 * amount_cents, and `alongside` adds more steps to the statement.
 */
export async function writeNotices(tx: Tx, wanted: SQL, now: Date, alongside?: SQL) {
  await tx.execute(insertNotices(wanted, now, alongside));
}

function toParties(told: { role: Role; kind: OrderNoticeKind }[], areTheOrders: SQL) {
  const parties = told.map(({ role, kind }) => `(o.${role}_id, '${kind}')`).join(", ");
  return sql`
    select p.*, o.id, o.event_id, o.date_id, null::bigint
    from orders o, lateral (values ${sql.raw(parties)}) p where ${areTheOrders}`;
}

const withReminders = (areTheOrders: SQL, now: Now) =>
  sql`, scheduled as (${scheduleReminders(areTheOrders, now)})`;

const withAlertsEnded = (areTheOrders: SQL) => sql`, bought as (
  delete from alerts a using orders o
  where ${areTheOrders} and a.user_id = o.buyer_id and a.event_id = o.event_id)`;

const STATUSES_WITH_REMINDERS: OrderStatus[] = ["paid", "delivered", "completed"];

function insertNoticesOfMove(cause: MoveCause, areTheOrders: SQL, now: Now) {
  const { to } = MOVES[cause];
  const alongside = sql`
    ${STATUSES_WITH_REMINDERS.includes(to) ? withReminders(areTheOrders, now) : undefined}
    ${to === "paid" ? withAlertsEnded(areTheOrders) : undefined}`;
  return insertNotices(toParties(noticesOfMove(cause), areTheOrders), now, alongside);
}

const hotMove = (cause: MoveCause) =>
  hotCommand<{ orderIds: string[]; now: Date }>(`notices of ${cause}`, ({ orderIds, now }) =>
    insertNoticesOfMove(cause, sql`o.id = any (${orderIds}::uuid[])`, now),
  );

/** The moves that every purchase makes. */
const HOT_MOVES: Partial<Record<MoveCause, ReturnType<typeof hotMove>>> = {
  payment: hotMove("payment"),
  delivery: hotMove("delivery"),
};

/** Call it once the orders have their new status. */
export async function notifyOfMoves(tx: Tx, orderIds: string[], cause: MoveCause, now: Date) {
  const hot = HOT_MOVES[cause];
  if (hot) await hot(tx, { orderIds, now });
  else if (noticesOfMove(cause).length > 0) {
    await tx.execute(insertNoticesOfMove(cause, isAmong("o.id", orderIds), now));
  }
}

/** For news that is not a move. Call it once the orders have their new deadlines, if any. */
export function notifyOrders(tx: Tx, kind: OrderNoticeKind, orderIds: Ids, now: Date) {
  const areTheOrders = isAmong("o.id", orderIds);
  const wanted = toParties(noticesOfKind(kind), areTheOrders);
  return writeNotices(tx, wanted, now, withReminders(areTheOrders, now));
}

const toRecipients = (news: TransferNews, areTheTransfers: SQL) => sql`
  select t.recipient_id, t.kind || '_' || ${news}, o.id, o.event_id, o.date_id, t.amount_cents
  from transfers t join orders o on o.id = t.order_id
  where ${areTheTransfers} and t.amount_cents > 0`;

export const notifyTransfers = (tx: Tx, news: TransferNews, transferIds: Ids, now: Date) =>
  writeNotices(tx, toRecipients(news, isAmong("t.id", transferIds)), now);

export const notifyOfSending = hotCommand<{ transferId: string; now: Date }>(
  "notice of a sent transfer",
  ({ transferId, now }) => insertNotices(toRecipients("sent", sql`t.id = ${transferId}`), now),
);

export const notifyUsers = (
  tx: Tx,
  kind: UserNoticeKind,
  userIds: Ids,
  now: Date,
  about: { eventId?: string; dateId?: string } = {},
) =>
  writeNotices(
    tx,
    sql`select id, ${kind}::text, null::uuid, ${about.eventId ?? null}::text,
        ${about.dateId ?? null}::text, null::bigint
      from users where ${isAmong("id", userIds)}`,
    now,
  );
