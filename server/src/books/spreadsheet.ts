import { Readable } from "node:stream";
import { formatPlainAmount, type Language } from "@repasse/domain";
import { BOOKS_TIME_ZONE, type MovementKind, type Period } from "@repasse/domain/operator";
import { stringify, type Options } from "csv-stringify/sync";
import { sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { queryPage } from "../db/database";
import { iso } from "../db/fragments";
import { readPeriod } from "./period";

const ROWS_PER_READ = sql.raw("1000");

const COLUMNS = {
  time: ["Time (Brasília)", "Data e hora (Brasília)"],
  kind: ["Movement", "Movimento"],
  orderId: ["Order", "Pedido"],
  eventName: ["Show", "Evento"],
  endToEndId: ["End-to-end id", "ID fim a fim"],
  paymentId: ["Pix received", "Pix recebido"],
  received: ["Received", "Recebido"],
  refunded: ["Refunded", "Reembolsado"],
  paidOut: ["Paid out", "Repassado"],
  fee: ["Fees", "Taxas"],
  held: ["Held", "Retido"],
  loss: ["Losses", "Perdas"],
};

const KINDS: Record<MovementKind, [string, string]> = {
  payment: ["Payment", "Pagamento"],
  payout_owed: ["Order completed", "Pedido concluído"],
  refund_owed: ["Order refunded", "Reembolso devido"],
  payout: ["Payout sent", "Repasse enviado"],
  refund: ["Refund sent", "Reembolso enviado"],
  bank_return: ["Returned at the bank", "Devolução feita no banco"],
  payout_returned: ["Transfer came back", "Transferência devolvida"],
  payout_dropped: ["Payout dropped", "Repasse cancelado"],
  refund_withdrawn: ["Refund withdrawn", "Reembolso retirado"],
  debt_repaid: ["Debt repaid", "Dívida paga"],
};

interface Line {
  kind: MovementKind;
  at: string;
  position: number;
}

const readLines = ({ database }: Context, where: SQL) =>
  queryPage<Line>(
    database.db,
    sql`
      select to_char(m.at at time zone ${BOOKS_TIME_ZONE}, 'DD/MM/YYYY HH24:MI:SS') as time, m.kind,
        p.order_id as "orderId", e.name as "eventName", m.payment_id as "paymentId",
        case when m.kind = 'payment' then m.payment_id else m.end_to_end_id end as "endToEndId",
        m.received_cents as received, m.refunded_cents as refunded, m.paid_out_cents as "paidOut",
        m.fee_cents as fee, m.loss_cents as loss,
        m.open_orders_cents + m.unsent_payouts_cents + m.unsent_refunds_cents as held,
        ${iso("m.at")} as at, m.position
      from (select * from movements m where ${where} order by at, position limit ${ROWS_PER_READ}) m
      join payments p on p.end_to_end_id = m.payment_id join orders o on o.id = p.order_id
      join events e on e.id = o.event_id order by m.at, m.position`,
  );

/**
 * Each movement of a period, as a spreadsheet set up for Brazil reads it in either language: a
 * byte-order mark, semicolons, decimal commas and the day first. It is read as it is sent.
 */
export function writeBooksFile(context: Context, period: Period, language: Language) {
  const { from, to, holdsMovement } = readPeriod(context, period);
  const word = ([english, portuguese]: string[]) => (language === "en" ? english : portuguese);

  const format: Options = {
    delimiter: ";",
    record_delimiter: "windows",
    escape_formulas: true,
    columns: Object.entries(COLUMNS).map(([key, names]) => ({ key, header: word(names) })),
    cast: { number: (cents) => formatPlainAmount(cents, "pt-BR") },
  };

  // A page at a time, since sending each line by itself costs more than writing it.
  async function* pages() {
    for (let where = holdsMovement, isFirst = true; ; isFirst = false) {
      const page = await readLines(context, where);
      const lines = page.map((line) => ({ ...line, kind: word(KINDS[line.kind]) }));
      yield stringify(lines, { ...format, bom: isFirst, header: isFirst });
      const last = page.at(-1);
      if (!last) return;
      where = sql`${holdsMovement} and (m.at, m.position) > (${last.at}::timestamptz, ${last.position})`;
    }
  }

  return { name: `repasse-${from}-${to}.csv`, content: Readable.from(pages()) };
}
