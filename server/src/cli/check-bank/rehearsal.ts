import { randomBytes } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { formatMoney, MINUTE, SECOND } from "@repasse/domain";
import encodeQr from "qr";
import { z } from "zod";
import { BankUnavailable, nullIfUnavailable } from "../../bank/bank";
import type { Bank, SendResult, TransferRecord } from "../../bank/bank";
import { pixKeySchema } from "../../bank/settings";
import { attempt, type Finding } from "./findings";

const POLL_PAUSE = SECOND;
const TIME_TO_PAY = 10 * MINUTE;
const TIME_TO_SETTLE = MINUTE;

const CENTS = "must be a whole number from 1 to 1000";
const optionsSchema = z.object({
  /** The key that gets the payout. */
  rehearse: pixKeySchema,
  cents: z.coerce.number(CENTS).int(CENTS).min(1, CENTS).max(1000, CENTS).default(5),
});
export type RehearsalOptions = Partial<Record<keyof typeof optionsSchema.shape, string>>;

/** Not in the form of an order's txid, so that the server leaves this money alone. */
const newId = () => `rehearsal${randomBytes(11).toString("hex")}`;

/** Null if `look` has found nothing by the end of `patience`. */
async function waitFor<Found>(patience: number, look: () => Promise<Found | null | undefined>) {
  const deadline = Date.now() + patience;
  for (;;) {
    const found = await look().catch(nullIfUnavailable);
    if (found || Date.now() >= deadline) return found ?? null;
    await sleep(POLL_PAUSE);
  }
}

function whyNotMade(result: Exclude<SendResult, { state: "done" }>) {
  if (result.state === "failed" || result.state === "blocked") return result.reason;
  return result.state === "processing" ? "the bank has not finished it" : "the bank refused it";
}

/** Sends once, and then only looks, since even a lookup that finds nothing proves nothing. */
async function sendAndFollow(
  what: string,
  send: () => Promise<SendResult>,
  read: () => Promise<TransferRecord | null>,
): Promise<Finding> {
  let silence = "the bank accepted it";
  const answer = await send().catch((error: unknown): SendResult => {
    if (!(error instanceof BankUnavailable)) throw error;
    silence = error.message;
    return { state: "processing" };
  });
  const finalRecord = () => read().then((found) => (found?.state === "processing" ? null : found));
  const isTaken = answer.state === "processing" || answer.state === "done";
  const result = isTaken ? await waitFor(TIME_TO_SETTLE, finalRecord) : answer;

  if (!result) {
    const advice = "Check the statement before you try again, and the lookup's path and scope.";
    return ["FAIL", `${what}: ${silence}, but no lookup shows how it ended. ${advice}`];
  }
  return result.state === "done"
    ? ["ok", `${what} was made: ${result.reference ?? "the bank gave no reference"}.`]
    : ["FAIL", `${what} was not made: ${whyNotMade(result)}.`];
}

async function* getPaid(bank: Bank, amountCents: number) {
  const txid = newId();
  const expiresInSeconds = TIME_TO_PAY / SECOND;
  const charge = await attempt("PIX_BASE_URL", async () => {
    const description = "Repasse: ensaio";
    const { pixCode } = await bank.createCharge({
      txid,
      amountCents,
      expiresInSeconds,
      description,
    });
    if (!pixCode) return ["FAIL", "The bank made a charge, and gave no code to pay it by."];
    const ask = `Pay ${formatMoney(amountCents, "en")} from another account within 10 minutes:`;
    return ["note", `${ask}\n\n${encodeQr(pixCode, "term")}\n${pixCode}\n`];
  });
  yield charge;
  if (charge[0] === "FAIL") return null;

  const pix = await waitFor(TIME_TO_PAY, async () => (await bank.readCharge(txid))?.pix[0]);
  yield (
    pix
      ? ["ok", `The charge was paid: ${pix.endToEndId}.`]
      : ["FAIL", "The charge expired with no Pix on it."]
  ) satisfies Finding;
  return pix;
}

/** A charge, its refund and a payout, with a few real cents and outside any order. */
export async function* rehearse(bank: Bank, given: RehearsalOptions): AsyncGenerator<Finding> {
  const options = optionsSchema.safeParse(given);
  if (!options.success) {
    for (const { path, message } of options.error.issues)
      yield ["FAIL", `--${path.join()} ${message}.`];
    return;
  }
  const { rehearse: pixKey, cents: amountCents } = options.data;
  const pix = yield* getPaid(bank, amountCents);
  if (!pix) return;

  const refund = { id: newId(), endToEndId: pix.endToEndId, amountCents: pix.amountCents };
  yield sendAndFollow(
    "The refund",
    () => bank.sendRefund(refund),
    () => bank.readRefund(refund),
  );

  const payout = { id: newId(), pixKey, amountCents };
  yield bank.sendsPayouts
    ? sendAndFollow(
        "The payout",
        () => bank.sendPayout(payout),
        () => bank.readPayout(payout.id),
      )
    : ["note", "No payout was tried, since payouts are manual."];
}
