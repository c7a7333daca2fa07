import { writeAmount } from "./amounts";
import { BankUnavailable, type Bank, type SendResult, type TransferRecord } from "./bank";
import { causeOf, operatorsCause } from "./complaints";
import type { BankRequest, SendToBank } from "./http";
import { isNotFound, readIfFound, under } from "./lookup";
import { transferSchema } from "./replies";
import { TokenRefused } from "./session";
import type { BankSettings } from "./settings";

const BY_HAND = "Payouts are made by hand";

/** Statuses with which a bank judges the transfer itself. Any other 4xx turns the caller away. */
const REFUSALS = [400, 404, 422];
/** A timeout or a conflict: the transfer may have been made. */
const UNSURE = [408, 409];

type Sending = Pick<
  Bank,
  "sendsPayouts" | "sendsAtOnce" | "sendRefund" | "readRefund" | "sendPayout" | "readPayout"
>;

export function sendingCalls(call: SendToBank, settings: BankSettings): Sending {
  const { payouts } = settings;

  const find = async (label: string, url: string) =>
    readIfFound(await call({ label, method: "GET", url }), transferSchema);

  /**
   * "Refused" lets the money be sent another way, so it takes the bank's own words and a lookup
   * that finds nothing.
   */
  async function send(
    request: Omit<BankRequest, "method">,
    lookUp: () => Promise<TransferRecord | null>,
  ): Promise<SendResult> {
    const reply = await call({ ...request, method: "PUT" }).catch((error: unknown) => {
      if (error instanceof TokenRefused) return error;
      throw error;
    });
    if (reply instanceof TokenRefused) return { state: "blocked", reason: reply.message };
    if (reply.ok) return reply.read(transferSchema);

    const { status, complaint, summary } = reply;
    if (status === 500 && complaint) throw new BankUnavailable(summary, true);
    if (status < 400 || status >= 500) return reply.read(transferSchema);
    if (!REFUSALS.includes(status) && !UNSURE.includes(status)) {
      return { state: "blocked", reason: summary };
    }

    const record = await lookUp();
    if (record) return record;
    const words = complaint?.words ?? "";
    const cause = causeOf(words);
    const isUnreadable = !complaint && status !== 404;
    if (UNSURE.includes(status) || cause === "id_reused" || isUnreadable) {
      throw new BankUnavailable(summary);
    }
    if (cause === "exceeds") return { state: "exceeds" };
    const toFix = operatorsCause(words);
    if (toFix) return { state: "blocked", reason: `${summary}: ${toFix}` };
    // A Pix or a path that the bank doesn't know points at the settings, not at the recipient.
    const pointsAtSettings = isNotFound(reply) && cause !== "recipient" && cause !== "too_old";
    return pointsAtSettings ? { state: "blocked", reason: summary } : { state: "refused" };
  }

  const refundUrl = ({ id, endToEndId }: { id: string; endToEndId: string }) =>
    under(settings.baseUrl, "pix", endToEndId, "devolucao", id);

  const readRefund: Bank["readRefund"] = (refund) => find("Reading a refund", refundUrl(refund));

  async function readPayout(id: string) {
    if (!payouts) throw new BankUnavailable(`${BY_HAND}, so this one can't be looked up`);
    return find("Reading a payout", under(payouts.lookupUrl, id));
  }

  return {
    sendsPayouts: payouts !== null,
    sendsAtOnce: settings.sendsAtOnce,
    readRefund,
    readPayout,

    sendRefund(refund) {
      const body = { valor: writeAmount(refund.amountCents) };
      const request = { label: "Sending a refund", url: refundUrl(refund), body };
      return send(request, () => readRefund(refund));
    },

    async sendPayout({ id, pixKey, amountCents }) {
      if (!payouts) return { state: "blocked", reason: BY_HAND };
      const body = {
        valor: writeAmount(amountCents),
        pagador: { chave: settings.pixKey },
        favorecido: { chave: pixKey },
      };
      const request = { label: "Sending a payout", url: under(payouts.sendUrl, id), body };
      return send(request, () => readPayout(id));
    },
  };
}
