import { isBalanced } from "@repasse/domain/operator";
import { beforeAll, expect, test } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok, outcome } from "./support/client";
import { moneyOf } from "./support/money";
import { useServer } from "./support/server";

const api = useServer();
const money = moneyOf(api);

const books = (from, to = from) => ok(api.operator.get(`/books?from=${from}&to=${to}`));
const NOTHING = { refundedCents: 0, paidOutCents: 0, feeCents: 0, heldCents: 0, lossCents: 0 };

let firstDay;
let secondDay;
let firstDayAsItEnded;
let sold;

// Two orders are paid and one paid out late on one day in Brasília, which is the next in UTC. Just
// after midnight, the one that was paid out is refunded.
beforeAll(async () => {
  const now = await api.now();
  const lateEvening = new Date(now).setUTCHours(48 + 2, 30, 0, 0);
  const dayAt = (time) => new Date(time).toISOString().slice(0, 10);
  [firstDay, secondDay] = [dayAt(lateEvening - DAY_SECONDS * 1000), dayAt(lateEvening)];
  await api.advance(Math.round((lateEvening - now.getTime()) / 1000));

  const market = await api.market({ quantityTotal: 9 });
  await api.addEvent({ id: market.event.id, name: '=SOMA(1;2) "Maré"' });
  await api.orderIn("paid", market);
  sold = (await money.completeUnder(undefined, market)).order;
  firstDayAsItEnded = await books(firstDay);
  await api.advance(40 * MINUTE_SECONDS);
  await money.resolve(sold, "refunded");
  await api.advance(2 * HOUR_SECONDS);
});

test("each day has its own movements, and a day that has ended never changes", async () => {
  const first = await books(firstDay);
  expect(first).toEqual({ ...firstDayAsItEnded, isClosed: true });
  expect(first).toMatchObject({
    totals: {
      ...NOTHING,
      receivedCents: 660_00,
      paidOutCents: 300_00,
      feeCents: 30_00,
      heldCents: 330_00,
    },
    counts: { payments: 2, payouts: 1, refunds: 0 },
  });
  expect(await books(secondDay)).toMatchObject({
    isClosed: false,
    totals: {
      ...NOTHING,
      receivedCents: 0,
      refundedCents: 330_00,
      feeCents: -30_00,
      lossCents: 300_00,
    },
    heldAtStart: { openOrdersCents: 330_00, unsentPayoutsCents: 0, unsentRefundsCents: 0 },
    losses: [{ orderId: sold.id, amountCents: 300_00, debtStatus: "open" }],
  });
});

test("the whole period equals the audit and the bank's statement", async () => {
  const { totals, days } = await books("2020-01-01", secondDay);
  expect(totals).toEqual(await api.expectBooksToBalance());
  expect(days.map(({ day }) => day)).toEqual([firstDay, secondDay]);
  expect(days.every(isBalanced)).toBe(true);
  expect((await ok(api.operator.get("/books"))).from).toBe(`${secondDay.slice(0, 8)}01`);
});

test("the file is as a Brazilian spreadsheet reads it, and no text is a formula", async () => {
  const reply = await api.operator.get(`/books.csv?from=${secondDay}&to=${secondDay}`);
  expect(reply.headers.get("content-disposition")).toContain(
    `repasse-${secondDay}-${secondDay}.csv`,
  );
  const { payments, transfers } = await api.file(sold);
  const about = `${sold.id};"'=SOMA(1;2) ""Maré"""`;
  const pix = payments[0].endToEndId;
  const when = `${secondDay.split("-").reverse().join("/")} 00:10`;
  expect(reply.body.replaceAll(/:\d\d;/g, ";").split("\r\n")).toEqual([
    "Data e hora (Brasília);Movimento;Pedido;Evento;ID fim a fim;Pix recebido;Recebido;Reembolsado;Repassado;Taxas;Retido;Perdas",
    `${when};Reembolso devido;${about};;${pix};0,00;0,00;0,00;-30,00;330,00;300,00`,
    expect.stringContaining(
      `;Reembolso enviado;${about};${transfers[1].providerRef};${pix};0,00;330,00;0,00;0,00;-330,00;0,00`,
    ),
    "",
  ]);
});

test.each(["from=2027-02-30", "from=2027-03-02&to=2027-03-01", "to=0000-01-01", "from=01/03/2027"])(
  "the period %s is refused",
  async (query) => {
    for (const path of ["/books", "/books.csv"])
      expect(outcome(await api.operator.get(`${path}?${query}`))).toBe("invalid_fields");
  },
);

test.each([
  [{ down: true }, /has not been read/],
  [{ mtlsWebhook: true }, /no webhook/],
])("the audit fails under %o", async (faults, message) => {
  await api.faults(faults);
  await api.advance(2 * HOUR_SECONDS);
  const { problems } = await ok(api.operator.get("/audit"));
  await api.faults();
  await api.advance(2 * HOUR_SECONDS);
  expect(problems).toContainEqual({
    check: "bank",
    subject: "bank",
    message: expect.stringMatching(message),
  });
  await api.expectBooksToBalance();
});

test.each([
  ["movements", "movements", "fee_cents"],
  ["daily_totals", "daily_totals", "refunded_cents"],
  ["balance", "payments", "returned_cents"],
])("the %s check finds a cent planted in %s", async (check, table, column) => {
  const nudge = (by) => api.sql(`update ${table} set ${column} = ${column} + ${by}`);
  await nudge(1);
  const { problems } = await ok(api.operator.get("/audit"));
  await nudge(-1);
  expect(problems.map((problem) => problem.check)).toContain(check);
});
