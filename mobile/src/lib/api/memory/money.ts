import {
  claimDeadline,
  hasPassed,
  keyEnding,
  MINUTE,
  orderMoney,
  passesEarlyLimit,
  priceOrder,
  shift,
  transferWait,
  type HoldReason,
  type OrderTransfer,
  type PayoutProgress,
} from "@repasse/domain";
import { aboutOrder, tell } from "./notices";
import type { OrderRecord, Records, TransferRecord } from "./records";

/** With no bank here, a payout or refund is simply paid this long after it was owed. */
export const TRANSFER_DELAY = MINUTE;

const payoutOf = (order: OrderRecord) => order.owed.find(({ kind }) => kind === "payout");

const recipientOf = (order: OrderRecord, { kind }: TransferRecord) =>
  kind === "payout" ? order.sellerId : order.buyerId;

export function payoutProgress(order: OrderRecord): PayoutProgress {
  const status = payoutOf(order)?.status;
  return status ? (status === "paid" ? "gone" : "unsent") : "none";
}

const salesOf = (records: Records, sellerId: string) =>
  records.orders.filter((order) => order.sellerId === sellerId);

const isEarly = (records: Records, order: OrderRecord) =>
  order.status === "disputed" || !hasPassed(claimDeadline(records.showOf(order)), records.now());

/** A seller's early payouts that have gone or are free to go. */
export const earlyPaidCents = (records: Records, sellerId: string) =>
  salesOf(records, sellerId).reduce((sum, order) => {
    const payout = payoutOf(order);
    return payout && !payout.passedLimit && isEarly(records, order)
      ? sum + payout.amountCents
      : sum;
  }, 0);

export function owe(records: Records, order: OrderRecord, kind: OrderTransfer["kind"]) {
  const { subtotalCents, totalCents } = priceOrder(order.qty, order.unitPriceCents);
  const earlyCents = earlyPaidCents(records, order.sellerId);
  const transfer: TransferRecord = {
    kind,
    reason: kind === "payout" ? "sale" : "order_refunded",
    amountCents: kind === "payout" ? subtotalCents : totalCents,
    status: "pending",
    owedAt: records.now(),
    passedLimit: passesEarlyLimit(earlyCents, subtotalCents, records.earlyLimitCents),
  };
  order.owed.push(transfer);
  return transfer;
}

export function owePayout(records: Records, order: OrderRecord): void {
  if (!payoutOf(order)) owe(records, order, "payout");
}

/** An unsent payout is dropped, and one that has gone becomes the seller's debt. */
export function oweRefund(records: Records, order: OrderRecord): TransferRecord {
  const payout = payoutOf(order);
  if (payout?.status === "paid") payout.debtCents = payout.amountCents;
  else order.owed = order.owed.filter((transfer) => transfer !== payout);
  return owe(records, order, "refund");
}

/** Whether the seller's older unsent payouts fall short of their debts. */
function coversDebt(records: Records, order: OrderRecord) {
  const sales = salesOf(records, order.sellerId);
  const debtCents = sales.reduce((sum, sale) => sum + (payoutOf(sale)?.debtCents ?? 0), 0);
  const older = sales.slice(0, sales.indexOf(order)).flatMap((sale) => payoutOf(sale) ?? []);
  const unsent = older.filter(({ status }) => status !== "paid");
  return unsent.reduce((sum, { amountCents }) => sum + amountCents, 0) < debtCents;
}

function holdsOn(records: Records, order: OrderRecord, transfer: TransferRecord): HoldReason[] {
  if (transfer.status === "paid") return [];
  if (transfer.holdReasons || transfer.kind === "refund") return transfer.holdReasons ?? [];
  const seller = records.liveUser(order.sellerId);
  const applies = {
    show: transfer.passedLimit && !seller?.trusted && isEarly(records, order),
    claim: order.status === "disputed",
    suspension: seller?.suspended,
    debt: coversDebt(records, order),
  };
  return (["show", "claim", "suspension", "debt"] as const).filter((reason) => applies[reason]);
}

function asSeen(records: Records, order: OrderRecord, record: TransferRecord): OrderTransfer {
  const { owedAt, passedLimit, needsKey, ...transfer } = record;
  const holdReasons = holdsOn(records, order, record);
  const lacksKey =
    needsKey || (transfer.kind === "payout" && !records.liveUser(order.sellerId)?.pixKey);
  const state = transfer.status !== "pending" ? transfer.status : lacksKey ? "needs_key" : "queued";
  const showEnds = claimDeadline(records.showOf(order)).toISOString();
  return {
    paidAt: null,
    endToEndId: null,
    waitsFor: transferWait(state, holdReasons),
    dueAt: holdReasons.includes("show") ? showEnds : null,
    refusals: 0,
    nextTryAt: null,
    keyEnding: null,
    cameBack: false,
    debtCents: 0,
    ...transfer,
    holdReasons,
  };
}

export const moneyOf = (records: Records, order: OrderRecord) =>
  orderMoney(order.owed.map((transfer) => asSeen(records, order, transfer)));

/** Pays what is due, and brings the order's money fields up to date. */
export function sendTransfers(records: Records, order: OrderRecord): void {
  const now = records.now();
  for (const transfer of order.owed) {
    const { status, waitsFor, holdReasons, refusals } = asSeen(records, order, transfer);
    const isFree = status === "pending" && !waitsFor && holdReasons.length === 0 && refusals === 0;
    if (!isFree || !hasPassed(shift(transfer.owedAt, TRANSFER_DELAY), now)) continue;
    const pixKey = transfer.kind === "payout" && records.liveUser(order.sellerId)?.pixKey;
    transfer.status = "paid";
    transfer.paidAt = now.toISOString();
    transfer.endToEndId = `E${records.newId().replaceAll("-", "").slice(1)}`;
    transfer.keyEnding = pixKey ? keyEnding(pixKey) : null;
    const about = { ...aboutOrder(order), amountCents: transfer.amountCents };
    tell(records, recipientOf(order, transfer), `${transfer.kind}_sent`, about);
  }
  Object.assign(order, moneyOf(records, order));
}

/** A new Pix key restarts the user's refused transfers, and those that waited for one. */
export function restartTransfers(records: Records, userId: string): void {
  for (const order of records.orders) {
    for (const transfer of order.owed) {
      if (recipientOf(order, transfer) !== userId || transfer.status === "paid") continue;
      if (transfer.waitsFor === "key") delete transfer.waitsFor;
      const fresh = { status: "pending", needsKey: false, refusals: 0, nextTryAt: null };
      Object.assign(transfer, fresh, { owedAt: records.now() });
    }
    Object.assign(order, moneyOf(records, order));
  }
}
