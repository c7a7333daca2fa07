import { found, invalid, Refusal } from "@repasse/domain";
import type { Transfer } from "@repasse/domain/operator";
import { eq, sql, type SQL } from "drizzle-orm";
import { nullIfUnavailable } from "../bank/bank";
import type { Context } from "../context";
import { only, type Db, type Tx } from "../db/database";
import { violatedUniqueIndex } from "../db/errors";
import { transferAttempts, transfers, users } from "../db/schema";
import { recordAction } from "../journal/actions";
import { lowerFlag } from "../journal/flags";
import { checkReturns } from "../payments/returns";
import { changeTransfer, isOpenAttemptOf, lockTransfer, type TransferRow } from "./attempts";
import { trimRefund } from "../ledger/owed";

export async function selectTransfers(db: Db, where: SQL): Promise<Transfer[]> {
  const rows = await db
    .select({
      id: transfers.id,
      kind: transfers.kind,
      orderId: transfers.orderId,
      recipientId: transfers.recipientId,
      amountCents: transfers.amountCents,
      status: transfers.status,
      attempts: transfers.refusals,
      pixKey: users.pixKey,
      providerRef: transfers.providerRef,
      takenAt: transfers.takenAt,
    })
    .from(transfers)
    .innerJoin(users, eq(users.id, transfers.recipientId))
    .where(where)
    .orderBy(transfers.createdAt);
  return rows.map((row) => ({ ...row, takenAt: row.takenAt?.toISOString() ?? null }));
}

const isUnfinished = ({ status }: TransferRow) => status === "pending" || status === "failed";

export const isBeingSent = async (tx: Tx, transferId: string) =>
  (await tx.$count(transferAttempts, isOpenAttemptOf(transferId))) > 0;

function actOnTransfer(
  { database, clock }: Context,
  action: string,
  transferId: string,
  act: (tx: Tx, transfer: TransferRow, now: Date) => Promise<unknown>,
): Promise<Transfer> {
  return database.transaction(async (tx) => {
    const now = clock.now();
    // A row's second update rechecks its foreign keys, which would lock the user out of order.
    await tx.execute(
      sql`select from users where id = (select recipient_id from transfers where id = ${transferId}) for share`,
    );
    const transfer = found(await lockTransfer(tx, transferId));
    await act(tx, transfer, now);
    await recordAction(tx, { action, subject: transferId, orderId: transfer.orderId, at: now });
    return only(await selectTransfers(tx, eq(transfers.id, transferId)));
  });
}

/** Null if the bank is out of reach, which is one reason to work by hand. */
async function lookForReturns(context: Context, transferId: string) {
  const [transfer] = await context.database.db
    .select()
    .from(transfers)
    .where(eq(transfers.id, transferId));
  return checkReturns(context, found(transfer)).catch(nullIfUnavailable);
}

/** Stops the automatic tries. Only one operator can take it, so that only one pays it. */
export async function takeTransfer(context: Context, transferId: string) {
  const returns = await lookForReturns(context, transferId);
  return actOnTransfer(context, "take_transfer", transferId, async (tx, transfer, now) => {
    const isFree =
      isUnfinished(transfer) && !transfer.heldAt && !transfer.takenAt && !returns?.isUnderWay;
    if (!isFree || (await isBeingSent(tx, transferId))) throw new Refusal("transfer_not_free");
    await trimRefund(tx, transfer.paymentId);
    await changeTransfer(tx, transferId, { takenAt: now, dueAt: null, stalledSince: null });
  });
}

function checkTaken(transfer: TransferRow) {
  if (!isUnfinished(transfer)) throw new Refusal("transfer_not_free");
  if (!transfer.takenAt) throw new Refusal("transfer_not_taken");
}

/** For a transfer that was taken and then not paid by hand after all. */
export const handBackTransfer = (context: Context, transferId: string) =>
  actOnTransfer(context, "hand_back_transfer", transferId, async (tx, transfer, now) => {
    checkTaken(transfer);
    await changeTransfer(tx, transferId, {
      takenAt: null,
      dueAt: transfer.status === "pending" ? now : null,
    });
    await trimRefund(tx, transfer.paymentId);
  });

const badReference = (message: string) =>
  invalid({ endToEndId: "invalid" }, { endToEndId: message });

/**
 * Records a payment made in the bank's own app. An id that starts with D is a return of the Pix
 * itself, which is on the books as such, so the refund shrinks by it in place of being paid.
 */
export async function settleTransfer(context: Context, transferId: string, endToEndId: string) {
  const isReturn = endToEndId.startsWith("D");
  const returns = isReturn ? await lookForReturns(context, transferId) : null;

  return actOnTransfer(context, "settle_transfer", transferId, async (tx, transfer, now) => {
    if (transfer.providerRef === endToEndId) return;
    checkTaken(transfer);
    if (!isReturn) {
      return changeTransfer(tx, transferId, {
        status: "paid",
        providerRef: endToEndId,
        heldAt: null,
      });
    }
    const returned = returns?.done.find(({ reference }) => reference === endToEndId);
    if (transfer.kind !== "refund" || returned?.amountCents !== transfer.amountCents) {
      throw badReference("The bank shows no finished return with this id and this amount.");
    }
    await changeTransfer(tx, transferId, {
      status: "paid",
      providerRef: endToEndId,
      amountCents: 0,
    });
    await lowerFlag(tx, "forced_return", transfer.orderId, now);
  }).catch((error: unknown) => {
    throw violatedUniqueIndex(error)
      ? badReference("Another transfer was settled with this id.")
      : error;
  });
}
