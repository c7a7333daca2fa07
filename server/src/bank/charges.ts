import { generatePixPayload } from "@brazilian-utils/brazilian-utils/generate-pix-payload";
import type { z } from "zod";
import { writeAmount } from "./amounts";
import type { Bank, Charge } from "./bank";
import type { SendToBank } from "./http";
import { readIfFound, under } from "./lookup";
import { chargeSchema, REMOVED } from "./replies";
import type { BankSettings } from "./settings";

const MAX_TEXT_LENGTH = 140;

type ChargeRecord = z.output<typeof chargeSchema>;

export const pixCodeFor = (location: string, merchant: BankSettings["merchant"]) =>
  generatePixPayload({
    url: location.replace(/^https?:\/\//, ""),
    merchantName: merchant.name,
    merchantCity: merchant.city,
  });

/** Banks count characters in different ways; UTF-16 units are never fewer than characters. */
const shorten = (text: string) => text.slice(0, MAX_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, "");

export function chargeCalls(
  call: SendToBank,
  settings: BankSettings,
): Pick<Bank, "createCharge" | "readCharge" | "removeCharge"> {
  const urlOf = (txid: string) => under(settings.baseUrl, "cob", txid);

  async function find(txid: string) {
    const reply = await call({ label: "Reading a charge", method: "GET", url: urlOf(txid) });
    // The request has nothing in it to be wrong but the txid, whatever words the bank chooses.
    return reply.status === 400 && reply.complaint ? null : readIfFound(reply, chargeSchema);
  }

  const toCharge = (txid: string, { pixCode, location, pix }: ChargeRecord): Charge => ({
    pixCode: pixCode ?? (location ? pixCodeFor(location, settings.merchant) : null),
    pix: pix.map((payment) => ({ ...payment, txid: payment.txid ?? txid })),
  });

  async function readCharge(txid: string) {
    const record = await find(txid);
    return record && toCharge(txid, record);
  }

  return {
    readCharge,

    async createCharge({ txid, amountCents, expiresInSeconds, description }) {
      const body = {
        calendario: { expiracao: Math.max(1, Math.floor(expiresInSeconds)) },
        valor: { original: writeAmount(amountCents) },
        chave: settings.pixKey,
        solicitacaoPagador: shorten(description),
      };
      try {
        const label = "Creating a charge";
        const reply = await call({ label, method: "PUT", url: urlOf(txid), body });
        return toCharge(txid, reply.read(chargeSchema));
      } catch (failure) {
        const existing = await readCharge(txid);
        if (!existing) throw failure;
        return existing;
      }
    },

    async removeCharge(txid) {
      const label = "Removing a charge";
      const failure = await call({
        label,
        method: "PATCH",
        url: urlOf(txid),
        body: { status: REMOVED },
      })
        .then((reply) => void reply.read(chargeSchema))
        .catch((error: Error) => error);
      // Even a removal that worked proves nothing: a paid charge can stay active for an hour.
      const record = await find(txid);
      if (!record) return null;
      if (failure && !record.isClosed) throw failure;
      return toCharge(txid, record);
    },
  };
}
