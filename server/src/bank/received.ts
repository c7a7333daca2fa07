import { DAY, SECOND } from "@repasse/domain";
import { BankUnavailable, type Bank, type ListOptions } from "./bank";
import type { SendToBank } from "./http";
import { readIfFound, under } from "./lookup";
import { pixPageSchema, pixSchema, txidSchema } from "./replies";
import type { BankSettings } from "./settings";

const PAGE_SIZE = 1000;

/** Some banks refuse a time with milliseconds. */
const writeTime = (time: number) => new Date(time).toISOString().replace(".000", "");

function readEach(records: unknown[], onUnreadable: ListOptions["onUnreadable"]) {
  return records.flatMap((record) => {
    const { data: pix } = pixSchema.safeParse(record);
    const txid = pix ? null : txidSchema.parse(record);
    if (txid) onUnreadable?.(txid);
    return pix ?? [];
  });
}

export function receivedPixCalls(
  call: SendToBank,
  settings: BankSettings,
): Pick<Bank, "readPix" | "listPix"> {
  const url = under(settings.baseUrl, "pix");

  async function* pagesBetween(start: number, end: number, options: ListOptions) {
    const label = "Listing received Pix";
    let previousPage = "";
    for (let page = 0; ; page++) {
      const query = {
        inicio: writeTime(start),
        fim: writeTime(end),
        ...(options.withReturns && { devolucaoPresente: "true" }),
        "paginacao.paginaAtual": page,
        "paginacao.itensPorPagina": PAGE_SIZE,
      };
      const { parametros, pix } = (await call({ label, method: "GET", url, query })).read(
        pixPageSchema,
      );
      if (pix.length === 0) return;

      const thisPage = JSON.stringify(pix);
      if (thisPage === previousPage) {
        throw new BankUnavailable(`${label}: the bank sent the same page twice`);
      }
      previousPage = thisPage;
      yield readEach(pix, options.onUnreadable);

      // With no count of pages, only an empty page proves the end: a bank may cap their size.
      if (page + 1 >= (parametros?.paginacao.quantidadeDePaginas ?? Infinity)) return;
    }
  }

  return {
    async readPix(endToEndId) {
      const reply = await call({
        label: "Reading a Pix",
        method: "GET",
        url: under(url, endToEndId),
      });
      return readIfFound(reply, pixSchema);
    },

    async *listPix(from, to, options = {}) {
      // Widened to whole seconds, so that no Pix at either edge is left out.
      let start = Math.floor(from.getTime() / SECOND) * SECOND;
      const last = Math.ceil(to.getTime() / SECOND) * SECOND;
      do {
        const end = Math.min(start + settings.listDays * DAY, last);
        yield* pagesBetween(start, end, options);
        start = end;
      } while (start < last);
    },
  };
}
