import { DAY, shift } from "@repasse/domain";
import { z } from "zod";
import { BankUnavailable, type Bank } from "./bank";
import type { SendToBank } from "./http";
import { readIfFound, under } from "./lookup";
import { pixPageSchema, pixSchema, webhookSchema } from "./replies";
import type { BankSettings } from "./settings";

const PAGE_SIZE = 1000;

const webhookUrlOf = ({ baseUrl, pixKey }: BankSettings) => under(baseUrl, "webhook", pixKey);

/** Where the bank sends its callbacks, or null if it has no address for them. */
export async function readWebhook(call: SendToBank, settings: BankSettings) {
  const url = webhookUrlOf(settings);
  const reply = await call({ label: "Reading the webhook", method: "GET", url });
  return readIfFound(reply, webhookSchema)?.webhookUrl ?? null;
}

export function receivedPixCalls(
  call: SendToBank,
  settings: BankSettings,
): Pick<Bank, "readPix" | "listPix" | "registerWebhook"> {
  async function* pagesBetween(from: Date, to: Date, withReturns: boolean) {
    const label = "Listing received Pix";
    let previousPage = "";
    for (let page = 0; ; page++) {
      const query = {
        inicio: from.toISOString(),
        fim: to.toISOString(),
        ...(withReturns && { devolucaoPresente: "true" }),
        "paginacao.paginaAtual": page,
        "paginacao.itensPorPagina": PAGE_SIZE,
      };
      const reply = await call({
        label,
        method: "GET",
        url: under(settings.baseUrl, "pix"),
        query,
      });
      const { parametros, pix } = reply.read(pixPageSchema);
      if (pix.length === 0) return;

      const thisPage = pix.map((item) => item?.endToEndId).join();
      if (page > 0 && thisPage === previousPage) {
        throw new BankUnavailable(`${label}: the bank sent the same page twice`);
      }
      previousPage = thisPage;
      yield pix.filter((item) => item !== null);

      // With no count of pages, only an empty page proves the end: a bank may cap their size.
      if (page + 1 >= (parametros?.paginacao.quantidadeDePaginas ?? Infinity)) return;
    }
  }

  return {
    async readPix(endToEndId) {
      const url = under(settings.baseUrl, "pix", endToEndId);
      return readIfFound(await call({ label: "Reading a Pix", method: "GET", url }), pixSchema);
    },

    async *listPix(from, to, { withReturns = false } = {}) {
      let start = from;
      do {
        const limit = shift(start, settings.listDays * DAY);
        const end = limit < to ? limit : to;
        yield* pagesBetween(start, end, withReturns);
        start = end;
      } while (start < to);
    },

    async registerWebhook(webhookUrl) {
      try {
        const label = "Registering the webhook";
        const url = webhookUrlOf(settings);
        (await call({ label, method: "PUT", url, body: { webhookUrl } })).read(z.unknown());
      } catch (failure) {
        if ((await readWebhook(call, settings)) !== webhookUrl) throw failure;
      }
    },
  };
}
