import { ATTENTION_KINDS, MONEY_ATTENTION_KINDS } from "@repasse/domain/operator";
import { beforeAll, expect, test } from "vitest";
import { raiseFlagOnce } from "../../src/journal/flags";
import { ok, outcome } from "../support/client";
import { useServer } from "../support/server";
import { addOperator } from "./support";

const server = useServer();
const STRAY_PIX = "E00000000202701010000Stray000001";
let market, disputed, held, givenUp;

const items = (query = "", limit?) => server.all(server.operator, `/attention?${query}`, limit);
const counts = () => ok(server.operator.get("/attention/count"));

function noticeStrayPix() {
  const { database, clock } = server.context();
  const about = { pixId: STRAY_PIX, amountCents: 165_00 };
  return database.transaction((tx) => raiseFlagOnce(tx, "unknown_pix", about, clock.now()));
}

beforeAll(async () => {
  market = await server.market({ hasKey: false });
  await noticeStrayPix();
  givenUp = [];
  for (let count = 0; count < 3; count++) {
    const listing = await server.list(market.seller, market.event);
    givenUp.push(await server.orderIn("refunded", { ...market, listing }));
  }
  held = await server.orderIn("completed", market, { qty: 1 });
  disputed = await server.orderIn("disputed", market);
  await ok(market.seller.post(`/orders/${disputed.id}/reply`, { text: "I sent it" }));
  await ok(server.operator.post(`/users/${market.seller.id}/suspend`, { note: "Three failures" }));
  await server.advance(1);
});

test("has a place for every kind of money that waits", () => {
  expect(ATTENTION_KINDS).toEqual(expect.arrayContaining([...MONEY_ATTENTION_KINDS]));
});

test("gives each item its true reason, whether or not it has an order", async () => {
  expect(await items("orderBy=kind")).toMatchObject([
    {
      kind: "dispute",
      orderId: disputed.id,
      reasons: ["report", "replied"],
      quote: "Never came",
      amountCents: 330_00,
    },
    {
      kind: "payout_held",
      orderId: held.id,
      reasons: ["suspension"],
      amountCents: 150_00,
      eventName: "Maré Alta",
    },
    {
      kind: "unknown_pix",
      subject: STRAY_PIX,
      orderId: null,
      eventName: null,
      amountCents: 165_00,
    },
    ...givenUp.map(({ id }) => ({ kind: "seller_cancelled", orderId: id })),
  ]);
  expect(await counts()).toEqual({
    total: 6,
    byKind: { dispute: 1, payout_held: 1, unknown_pix: 1, seller_cancelled: 3 },
  });
  expect(await items("group=disputes")).toHaveLength(1);
});

test("pages without skipping or repeating, oldest first unless asked by kind", async () => {
  const oldestFirst = (await items()).map(({ since }) => since);
  expect(oldestFirst).toEqual(oldestFirst.toSorted());
  for (const query of ["", "orderBy=kind"])
    expect(await items(query, 1)).toEqual(await items(query));
});

test("reports the bank, the mail and the books, and the same as metrics", async () => {
  await ok(server.operator.get("/audit"));
  expect(await ok(server.operator.get("/health"))).toMatchObject({
    bank: { isUnread: false, hasWebhook: true },
    mail: { isWell: true },
    audit: { problems: 0 },
    transfersPaused: false,
  });
  const { headers, body } = await server.operator.get("/metrics");
  expect(headers.get("content-type")).toMatch(/^text\/plain; version=0.0.4/);
  expect(body.split("\n")).toEqual(
    expect.arrayContaining([
      "repasse_holds 0",
      "repasse_payments_total 5",
      'repasse_transfers_sent_total{kind="refund"} 3',
      'repasse_transfers_unsent{state="held"} 1',
      'repasse_waiting_items{kind="seller_cancelled"} 3',
      'repasse_request_duration_seconds_count{method="POST",route="/api/orders",status="201"} 5',
      expect.stringMatching(/^repasse_bank_lag_seconds \d/),
      expect.stringMatching(/^repasse_mail_queue \d/),
    ]),
  );
  expect(body).not.toContain(disputed.id);
  expect(body).not.toContain(server.context().callbackSecret);
});

test("closes many at once under the operator's name, but nothing that needs a decision", async () => {
  const operator = await addOperator(server);
  const close = (what) => operator.post("/attention/close", { note: "Seen", ...what });
  const named = [
    { kind: "unknown_pix", subject: STRAY_PIX },
    { kind: "seller_cancelled", subject: givenUp[0].id },
  ];
  expect(await ok(close({ items: named }))).toEqual({ closed: 2 });
  expect(await ok(close({ items: named }))).toEqual({ closed: 0 });
  expect(outcome(await close({ kinds: ["dispute"] }))).toBe("invalid_fields");

  const [seen] = await items("group=sellers");
  expect(await ok(close({ kinds: ["seller_cancelled"], raisedBy: seen.since }))).toEqual({
    closed: 1,
  });
  await noticeStrayPix();
  expect((await counts()).byKind).toEqual({ dispute: 1, payout_held: 1, seller_cancelled: 1 });
  expect((await server.file(givenUp[0])).actions).toMatchObject([
    { action: "close_seller_cancelled", operatorName: "Lia Campos", note: "Seen" },
  ]);
});

test("refuses a ruling made from a page read before the seller replied", async () => {
  const other = await server.market();
  const order = await server.orderIn("disputed", other);
  const rule = async ({ rulings: { version } }) =>
    server.operator.post(`/orders/${order.id}/resolve`, { outcome: "refunded", version });
  const stale = await server.file(order);
  await ok(other.seller.post(`/orders/${order.id}/reply`, { text: "Here is the proof" }));
  expect((await rule(stale)).status).toBe(409);
  expect((await ok(rule(await server.file(order)))).status).toBe("refunded");
});
