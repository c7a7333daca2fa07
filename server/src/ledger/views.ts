import type { HoldReason } from "@repasse/domain";
import type { Debt, Transfer, TransferAction } from "@repasse/domain/operator";
import { sql, type SQL } from "drizzle-orm";
import { query, type Db } from "../db/database";
import { iso } from "../db/fragments";
import { transfers } from "../db/schema";
import { isStillOwed } from "./rows";
import { hasOpenAttempt, transferState } from "./state";

/** The holds that the operator's `release` lifts. The others end with their causes, or a ruling. */
export const RELEASABLE_HOLDS: HoldReason[] = ["show", "found_at_bank"];

type Facts = Omit<Transfer, "actions"> & { isBeingSent: boolean; goesToKey: boolean };

function actionsFor(transfer: Facts): TransferAction[] {
  const { state, status, holdReasons, isBeingSent } = transfer;
  if (!isStillOwed(transfer)) return [];
  if (state === "taken") return ["hand-back", "settle"];
  const hasTrouble = status === "failed" || state === "stalled" || transfer.attempts > 0;
  const isAllowed: Partial<Record<TransferAction, boolean>> = {
    retry: hasTrouble && (!transfer.goesToKey || transfer.pixKey !== null),
    release: holdReasons.some((reason) => RELEASABLE_HOLDS.includes(reason)),
    withdraw: holdReasons.includes("found_at_bank") && !isBeingSent,
    take: isBeingSent ? state === "stalled" : holdReasons.length === 0,
  };
  return (Object.keys(isAllowed) as TransferAction[]).filter((action) => isAllowed[action]);
}

/** `where` is written with the `transfers` table's own columns. */
const chosen = (where: SQL) =>
  sql`t.id in (select ${transfers.id} from ${transfers} where ${where})`;

/** For a payout `t`. Until the operator decides on that refund, its loss is not final. */
const refundMayBeDropped = sql`exists (
  select from transfers r where r.order_id = t.order_id and r.payment_id = t.payment_id
    and r.kind = 'refund' and 'found_at_bank' = any (r.holds))`;

/** Transfers as the operator sees them, oldest first. */
export async function selectTransfers(db: Db, where: SQL): Promise<Transfer[]> {
  const rows = await query<Facts>(
    db,
    sql`
      select t.id, t.kind, t.reason, t.order_id as "orderId", t.recipient_id as "recipientId",
        t.amount_cents::float8 as "amountCents", t.sent_cents::float8 as "sentCents", t.status,
        ${transferState} as state, t.holds as "holdReasons", t.trouble,
        t.trouble_detail as "troubleDetail", t.refusals as attempts, u.pix_key as "pixKey",
        t.provider_ref as "providerRef", ${iso("t.taken_at")} as "takenAt",
        ${iso("t.paid_at")} as "paidAt", t.route = 'key' as "goesToKey",
        ${hasOpenAttempt} as "isBeingSent",
        ${hasOpenAttempt} or (t.taken_at is not null and t.status <> 'paid' and t.check_at is not null)
          as "mayHaveGone",
        case when t.kind = 'payout' and t.debt_status is null and not ${refundMayBeDropped}
          then greatest(least(t.sent_cents,
          (select sum(loss_cents) from movements where payment_id = t.payment_id)), 0) else 0 end::float8
          as "chargeableCents"
      from transfers t join users u on u.id = t.recipient_id
      where ${chosen(where)} order by t.created_at, t.id`,
  );
  return rows.map((row) => ({ ...row, actions: actionsFor(row) }));
}

/** Newest first. */
export const selectDebts = (db: Db, where: SQL) =>
  query<Debt>(
    db,
    sql`
      select order_id as "orderId", recipient_id as "sellerId", debt_cents::float8 as "amountCents",
        debt_status as status, ${iso("debt_since")} as since
      from ${transfers} where debt_status is not null and ${where} order by debt_since desc`,
  );
