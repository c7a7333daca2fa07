import { createHash } from "node:crypto";
import { deletionPreviewSchema } from "@repasse/domain";
import { afterEach, describe, expect, test, vi } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok, outcome, PASSWORD } from "./support/client";
import { useServer } from "./support/server";

const api = useServer({ env: { LOG_LEVEL: "debug" } });
afterEach(async () => {
  await api.faults();
  await api.advance(HOUR_SECONDS);
  await api.expectBooksToBalance();
});

const preview = async (user) => deletionPreviewSchema.parse(await ok(user.get("/me/deletion")));
const resolve = (order, result, note?) =>
  ok(api.operator.post(`/orders/${order.id}/resolve`, { outcome: result, note }));

async function refusePayouts(seller) {
  await api.faults({ refuseKeys: [seller.pixKey] });
  for (const wait of [0, 10 * MINUTE_SECONDS, HOUR_SECONDS, 6 * HOUR_SECONDS])
    await api.advance(wait);
}

/** Only a completed order has a payout. */
async function orderWith(status, payoutStatus) {
  const market = await api.market({ hasKey: payoutStatus !== "pending" });
  if (payoutStatus === "failed") await api.faults({ refuseKeys: [market.seller.pixKey] });
  const order = await api.orderIn(status, market);
  await (payoutStatus === "failed" ? refusePayouts(market.seller) : api.advance(0));
  expect(await api.order(order)).toMatchObject({ status, payoutStatus });
  return { ...market, order };
}

const deliverAndWait = async ({ seller, order }) => {
  await ok(seller.post(`/orders/${order.id}/deliver`));
  await api.advance(72 * HOUR_SECONDS);
};
const confirm = ({ buyer, order }) => ok(buyer.post(`/orders/${order.id}/confirm`));

const CASES = [
  // Order, payout, what blocks the buyer, what blocks the seller, and what lifts it.
  ["reserved", "none", null, null],
  ["paid", "none", "order_paid", "order_paid", deliverAndWait],
  ["delivered", "none", "order_delivered", "order_delivered", confirm],
  [
    "disputed",
    "none",
    "order_disputed",
    "order_disputed",
    ({ order }) => resolve(order, "refunded"),
  ],
  ["completed", "pending", null, "payout_pending", ({ seller }) => api.saveKey(seller)],
  ["completed", "paid", null, null],
  ["completed", "failed", null, null],
  ["cancelled", "none", null, null],
  ["refunded", "none", null, null],
].flatMap(([status, payout, buyer, seller, lift]) =>
  Object.entries({ buyer, seller }).map(([role, code]) => ({ status, payout, role, code, lift })),
);

test.each(CASES)(
  "$status with payout $payout: the $role's blocker is $code",
  async ({ status, payout, role, code, lift }) => {
    const sale = await orderWith(status, payout);
    const user = sale[role];
    const { blockers } = await preview(user);
    expect(blockers).toMatchObject(code ? [{ code, role, orderId: sale.order.id }] : []);
    if (code) {
      expect(await user.delete("/me")).toMatchObject({ status: 409, body: { code, blockers } });
      await lift(sale);
      await api.advance(0);
    }
    expect(outcome(await user.delete("/me"))).toBe(204);
    expect(outcome(await user.get("/me"))).toBe("unauthorized");
    const other = role === "buyer" ? sale.seller : sale.buyer;
    expect(await ok(other.get(`/orders/${sale.order.id}`))).toMatchObject({ totalCents: 330_00 });
  },
);

describe("deleting", () => {
  test("cancels holds on both sides, removes every listing, and refunds a late payment", async () => {
    const [selling, buying] = [await api.market({ quantityTotal: 2 }), await api.market()];
    const user = selling.seller;
    const paused = await api.list(user, selling.event);
    await ok(user.patch(`/listings/${paused.id}`, { status: "paused" }));
    const holds = [
      await api.orderIn("reserved", selling),
      await api.orderIn("reserved", { ...buying, buyer: user }),
    ];
    expect(await preview(user)).toMatchObject({
      blockers: [],
      listings: 2,
      holds: 2,
      unpaidCents: 0,
    });

    await ok(user.delete("/me"));
    for (const hold of holds) await ok(api.pay(hold, { force: true }));
    await api.advance(15 * MINUTE_SECONDS);
    for (const hold of holds)
      expect(await api.order(hold)).toMatchObject({ status: "cancelled", refundStatus: "paid" });
    expect(await api.all(api.anyone, `/events/${selling.event.id}/listings`)).toEqual([]);
    expect(await api.stock(buying.seller, buying.listing)).toMatchObject({ quantityAvailable: 3 });
  });

  test("leaves a failed payout on the operator's list, under the user's reference", async () => {
    const { seller, order } = await orderWith("completed", "failed");
    const { unpaidCents, claimReference } = await preview(seller);
    await ok(seller.delete("/me"));
    expect(unpaidCents).toBe(300_00);
    expect(JSON.stringify(order).toUpperCase()).not.toContain(claimReference.toUpperCase());
    expect(await api.attention(order)).toMatchObject([
      { kind: "payout_failed", amountCents: 300_00, claimReference },
    ]);
  });

  test("lets a refund under way go on", async () => {
    const market = await api.market();
    const order = await api.orderIn("paid", market);
    await api.faults({ down: true });
    await ok(market.seller.post(`/orders/${order.id}/cancel`));
    expect((await preview(market.buyer)).unpaidCents).toBe(330_00);
    await ok(market.buyer.delete("/me"));
    await api.faults();
    await api.advance(HOUR_SECONDS);
    expect(await api.movements(order)).toEqual(["payment 33000", "refund 33000"]);
  });

  test("while a refund to the user's key is of unknown outcome, pays it once", async () => {
    const market = await api.market({ days: 120 });
    const order = await api.orderIn("paid", market);
    await api.advance(91 * DAY_SECONDS);
    await ok(market.seller.post(`/orders/${order.id}/cancel`));
    await api.advance(0);
    await api.faults({ loseReplies: true });
    await api.saveKey(market.buyer);
    await api.advance(0);
    await ok(market.buyer.delete("/me"));
    await api.advance(HOUR_SECONDS);
    expect(await api.movements(market.buyer)).toEqual(["payout 33000"]);
    expect((await api.order(order)).refundStatus).toBe("paid");
  });
});

describe("what outlasts the account", () => {
  const farewellTo = ({ email }) =>
    vi.waitFor(async () => {
      const { items } = await ok(api.sandbox.get(`/mail?to=${email}`));
      expect(items.at(-1)?.subject).toMatch(/excluída|deleted/);
      return items.at(-1).text;
    });

  test("a buyer whose cancelled show is not refunded yet is warned, and mailed the reference", async () => {
    const { buyer, event } = await orderWith("completed", "paid");
    expect(await preview(buyer)).toMatchObject({ ticketsAhead: 2, mayBeOwedCents: 0 });
    await ok(api.operator.post(`/events/${event.id}/cancel`));
    await api.advance(0);
    const { claimReference, ...warned } = await preview(buyer);
    expect(warned).toMatchObject({ blockers: [], ticketsAhead: 0, mayBeOwedCents: 330_00 });
    await ok(buyer.delete("/me"));
    expect(await farewellTo(buyer)).toContain(claimReference);
  });

  test("with nothing owed and no ticket to protect, the farewell has no reference", async () => {
    const { buyer } = await orderWith("completed", "paid");
    await api.advance(34 * DAY_SECONDS);
    const { claimReference, ticketsAhead } = await preview(buyer);
    await ok(buyer.delete("/me"));
    expect(ticketsAhead).toBe(0);
    expect(await farewellTo(buyer)).not.toContain(claimReference);
  });

  test("a refused payout says so from the first refusal, and once failed must be claimed", async () => {
    const market = await api.market();
    await api.faults({ refuseKeys: [market.seller.pixKey] });
    await api.orderIn("completed", market);
    await api.advance(0);
    expect((await preview(market.seller)).blockers).toMatchObject([{ payoutRefused: true }]);
    expect((await ok(market.seller.get("/payout-settings"))).hasRefusedTransfer).toBe(true);
    await refusePayouts(market.seller);
    expect(await preview(market.seller)).toMatchObject({ blockers: [], mustClaimCents: 300_00 });
  });

  test("a payout that waits for the show blocks, and names its day", async () => {
    const market = await api.market({ unitPriceCents: 1500_00 });
    const { claimUntil } = await api.orderIn("completed", market);
    expect((await preview(market.seller)).blockers).toMatchObject([
      { code: "payout_pending", payoutWaitsFor: "show", clearsAt: claimUntil },
    ]);
  });

  test("a claim blocks both parties, and a debt blocks neither", async () => {
    const { buyer, seller, order } = await orderWith("completed", "paid");
    await ok(buyer.post(`/orders/${order.id}/claim`, { reason: "Refused at the gate" }));
    for (const user of [buyer, seller])
      expect(outcome(await user.delete("/me"))).toBe("order_disputed");
    await resolve(order, "refunded");
    await api.advance(0);
    expect(await preview(seller)).toMatchObject({ blockers: [], debtCents: 300_00 });
    for (const user of [buyer, seller]) await ok(user.delete("/me"));
    expect(await api.attentionKinds(order)).toContain("debt");
  });

  test("a buyer can claim, and be refunded, after the seller has left", async () => {
    const { buyer, seller, order } = await orderWith("completed", "paid");
    await ok(seller.delete("/me"));
    await ok(buyer.post(`/orders/${order.id}/claim`, { reason: "Refused at the gate" }));
    await resolve(order, "refunded");
    await api.advance(0);
    expect(await api.movements(order)).toEqual(["payment 33000", "refund 33000"]);
  });

  test("a suspended seller can leave, unless a payout is held", async () => {
    const [clear, held] = [await api.market(), await api.market()];
    const order = await api.orderIn("delivered", held);
    for (const { seller } of [clear, held]) {
      await ok(api.operator.post(`/users/${seller.id}/suspend`, { note: "Fraud" }));
    }
    await confirm({ ...held, order });
    await api.advance(0);
    expect(await preview(clear.seller)).toMatchObject({ blockers: [], listings: 1 });
    await ok(clear.seller.delete("/me"));
    expect((await held.seller.delete("/me")).body.blockers).toMatchObject([
      { code: "payout_pending", payoutWaitsFor: "operator" },
    ]);
  });
});

describe("erasure", () => {
  const PERSONAL = {
    users: "name email phone instagram pix_key_type pix_key password_hash language",
    sessions: "token_hash",
    reset_codes: "code_hash",
    mailed_codes: "address_hash code_hash",
    code_requests: "asker_hash",
    outgoing_mail: "address",
    throttles: "subject_hash address_hash",
    alerts: "event_id date_id",
    notices: "kind event_id date_id",
    listings: "details",
    orders: `idempotency_key details delivery_email former_delivery_email delivered_to buyer_note
      delivery_note report_reason seller_reply ruling_message`,
    transfers: "key_ending",
    transfer_attempts: "pix_key",
    operator_actions: "note",
  };
  /** Says nothing about a fan. */
  const NOT_PERSONAL = {
    installation: "mode callback_secret",
    starter_content: "id",
    company: "name tax_id address email",
    legal_pages: "id language text",
    users: "claim_reference",
    throttles: "kind",
    mailed_codes: "purpose",
    outgoing_mail: "kind",
    reconciliations: "pass",
    webhook_state: "refusal",
    venues: "id name city time_zone map_image_url",
    sectors: "venue_id id name polygon",
    events: "id name venue_id image_url ticket_types status search_text note type_notes",
    event_dates: "event_id id label status",
    faq_items: "id language question answer",
    uploads: "id content",
    offer_counts: "event_id date_id sector_id ticket_type",
    listings: "event_id date_id sector_id ticket_type state delivery",
    orders: `event_id date_id status last_cause payment_token payment_ref pix_code delivery
      former_venue_id`,
    order_history: "status cause",
    payments: "end_to_end_id",
    transfers: `kind payment_id status route provider_ref reason holds trouble trouble_detail
      debt_status`,
    transfer_attempts: "id route state blame failure_reason",
    movements: "kind payment_id end_to_end_id",
    daily_totals: "day",
    flags: "kind subject event_id pix_id details",
    operators: "name email language password_hash code_secret invitation_hash",
    operator_sessions: "token_hash",
    operator_mailings: "kind",
    operator_actions: "action subject",
  };
  const columnsOf = (classes) =>
    Object.entries(classes).flatMap(([table, columns]) =>
      columns.split(/\s+/).map((column) => `${table}.${column}`),
    );

  test("every column that can hold text is classed as personal or not", async () => {
    const columns = await api.sql(`
      select table_name || '.' || column_name as name from information_schema.columns
      where table_schema = 'public' and data_type not in
        ('uuid', 'boolean', 'smallint', 'integer', 'bigint', 'double precision', 'timestamp with time zone')`);
    expect(columns.map(({ name }) => name).sort()).toEqual(
      [...columnsOf(PERSONAL), ...columnsOf(NOT_PERSONAL)].sort(),
    );
  });

  async function everythingStored() {
    const tables = await api.sql("select tablename from pg_tables where schemaname = 'public'");
    const rows = await Promise.all(
      tables.map(({ tablename }) => api.sql(`select t::text as row from ${tablename} t`)),
    );
    return JSON.stringify(rows);
  }

  test("no trace of the user stays in any table or in the logs", async () => {
    const marks = {
      name: "Mark-name",
      firstEmail: "mark-first@example.com",
      email: "mark-email@example.com",
      phone: "+5585991357924",
      instagram: "mark.instagram",
      firstKey: "mark-first-key@example.com",
      pixKey: "mark-key@example.com",
      deliveryEmail: "mark-delivery@example.com",
      idempotencyKey: "mark-idempotency",
      noteWritten: "Mark-note-written",
      noteReceived: "Mark-note-received",
      reportWritten: "Mark-report-written",
      reportReceived: "Mark-report-received",
      operatorNote: "Mark-operator-note",
      noteOnUser: "Mark-note-on-user",
      noteOnListing: "Mark-note-on-listing",
      correctedEmail: "mark-corrected@example.com",
      buyerNote: "Mark-buyer-note",
      details: "Mark-details",
      reply: "Mark-reply",
      ruling: "Mark-ruling",
    };
    const user = await api.signUp({ ...marks, email: marks.firstEmail });
    const guess = (email) =>
      api.anyone.post("/auth/login", { email, password: "a wrong password" });
    await guess(marks.firstEmail);
    await ok(user.patch("/me", { email: marks.email, currentPassword: PASSWORD }));
    const otherDevice = await ok(
      api.anyone.post("/auth/login", { email: marks.email, password: PASSWORD }),
    );
    const { event, listing, seller, buyer } = await api.market();

    async function dispute(order, from, note, to, reason) {
      await ok(api.openPage(order));
      await ok(api.pay(await api.order(order)));
      const path = `/orders/${order.id}`;
      if (to === user) {
        await ok(
          user.patch(path, { deliveryEmail: marks.correctedEmail, currentPassword: PASSWORD }),
        );
      }
      const sent = { note, deliveryEmail: order.deliveryEmail, alreadySent: true };
      await ok(from.post(`${path}/deliver`, sent));
      await ok(to.post(`/orders/${order.id}/report`, { reason }));
      await ok(from.post(`${path}/reply`, { text: marks.reply }));
      const ruling = { outcome: "completed", note: marks.operatorNote, message: marks.ruling };
      await ok(api.operator.post(`${path}/resolve`, ruling));
    }
    const purchase = await ok(
      api.tryReserving(
        user,
        listing,
        { deliveryEmail: marks.deliveryEmail, buyerNote: marks.buyerNote },
        { "idempotency-key": marks.idempotencyKey },
      ),
    );
    await dispute(purchase, seller, marks.noteReceived, user, marks.reportWritten);
    const own = await api.list(user, event, { details: marks.details });
    const sale = await ok(api.tryReserving(buyer, own));
    await api.faults({ refuseKeys: [marks.firstKey] });
    await api.saveKey(user, marks.firstKey);
    await dispute(sale, user, marks.noteWritten, buyer, marks.reportReceived);
    await refusePayouts(user);
    await api.saveKey(user, marks.pixKey);
    await api.advance(0);
    await ok(api.operator.post(`/listings/${own.id}/remove`, { note: marks.noteOnListing }));
    await ok(api.operator.post(`/users/${user.id}/suspend`, { note: marks.noteOnUser }));
    await ok(user.put(`/alerts/${event.id}`, {}));
    const { code } = await ok(api.operator.post("/reset-codes", { email: marks.email }));
    await guess(marks.email);
    // A failed query is logged too, and its parameters must not be.
    await api.sql("alter table users add constraint planted check (instagram <> 'mark.planted')");
    expect((await user.patch("/me", { instagram: "mark.planted" })).status).toBe(500);

    const [{ password_hash }] = await api.sql(
      `select password_hash from users where id = '${user.id}'`,
    );
    const hashed = (text) => createHash("sha256").update(text).digest("base64url");
    const { firstEmail, firstKey, ...current } = marks;
    const hashes = [marks.email, user.token, otherDevice.token, code.replaceAll("-", "")].map(
      hashed,
    );
    const stored = [...Object.values(current), ...hashes, password_hash];
    const before = await everythingStored();
    expect(stored.filter((mark) => !before.includes(mark))).toEqual([]);

    const exported = JSON.stringify(await ok(user.get("/me/export")));
    const others = [marks.noteReceived, marks.reportReceived, buyer.email, buyer.id, seller.id];
    const withheld = [
      ...others,
      ...hashes,
      password_hash,
      marks.idempotencyKey,
      marks.operatorNote,
    ];
    const notes = [marks.noteOnUser, marks.noteOnListing];
    expect([...stored, ...others].filter((mark) => !exported.includes(mark)).sort()).toEqual(
      [...withheld, marks.noteReceived, marks.reportReceived, ...notes].sort(),
    );

    await ok(user.delete("/me"));
    const secrets = [
      firstKey,
      firstEmail,
      hashed(firstEmail),
      "mark.planted",
      user.token,
      code,
      PASSWORD,
    ];
    const logs = api.logLines.join("");
    const after = (await everythingStored()) + logs;
    expect([...stored, ...secrets].filter((mark) => after.includes(mark))).toEqual([]);
    for (const table of ["notices", "alerts", "outgoing_mail", "mailed_codes"]) {
      expect(await api.sql(`select from ${table} where user_id = '${user.id}'`)).toEqual([]);
    }
    expect(logs).toContain('"route":"/api/me"');
    expect(logs).not.toContain(new URL(purchase.paymentUrl).pathname);
    expect(logs).not.toContain(api.context().callbackSecret);

    expect(outcome(await api.as(otherDevice.token).get("/me"))).toBe("unauthorized");
    expect(await ok(seller.get(`/orders/${purchase.id}`))).toMatchObject({
      status: "completed",
      deliveryEmail: null,
    });
    expect(await ok(buyer.get(`/orders/${sale.id}`))).toMatchObject({
      deliveryEmail: buyer.email,
      deliveryNote: null,
      deliveryNoteRemoved: true,
    });
    const again = await api.signUp({ email: marks.email });
    expect([
      await api.all(again, "/orders"),
      await api.all(again, "/listings"),
      again.pixKey,
    ]).toEqual([[], [], null]);
  });
});
