import { afterEach, describe, expect, it } from "vitest";
import {
  DAY_SECONDS,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  ok,
  outcome,
  PASSWORD,
  times,
} from "./support/client";
import { mailOf, noticeKinds } from "./support/mail";
import { useServer } from "./support/server";

const t = useServer({ env: { LOG_LEVEL: "debug" } });
const mail = mailOf(t);
const NEW_PASSWORD = "a quite different phrase";
const forgot = (email) => t.anyone.post("/auth/forgot", { email });
const resetCodes = (user) => mail.codes(user.email, "/reset-password");
const reset = ({ email }, code) =>
  t.anyone.post("/auth/reset", { email, code, password: NEW_PASSWORD });
const me = (user) => ok(user.get("/me"));
const waiting = (user) => t.sql(`select kind from outgoing_mail where user_id = '${user.id}'`);

afterEach(() => mail.faults());

describe("mail", () => {
  it("is in the user's language, and keeps a show's name as text", async () => {
    const name = `<img src=x> & "Bcc: a@b.c" =?utf-8?B?SGk=?=`;
    const [event, seller, buyer] = await Promise.all([
      t.addEvent({ name }),
      t.signUp({ language: "pt-BR", name: "Vendedora Secreta" }),
      t.signUp({ language: "en", name: "<b>Buyer</b>" }),
    ]);
    const listing = await t.list(seller, event);
    await t.orderIn("paid", { buyer, seller, listing }, { deliveryEmail: "gate@example.com" });

    const paid = (await mail.to(buyer.email)).at(-1);
    const sold = (await mail.to(seller.email)).at(-1);
    expect(paid.subject).toBe(`You paid R$330.00 for 2 tickets · ${name}`);
    expect(sold.subject).toBe(`Você vendeu 2 ingressos · ${name}`);
    expect(paid.text).toContain(name);
    expect(paid.html).toContain("&lt;img src=x&gt; &amp; &quot;Bcc");
    expect(paid.html + sold.html).not.toMatch(/<img|Secreta|Buyer|gate@/);
  });

  it("waits while the server is down, and all goes once, in order, when it is back", async () => {
    await mail.faults({ down: true });
    const market = await t.market({ hasKey: false });
    await t.orderIn("delivered", market);
    await t.advance(DAY_SECONDS);
    expect(await mail.to(market.buyer.email)).toEqual([]);

    await mail.faults();
    await t.advance(5 * MINUTE_SECONDS);
    await t.advance(5 * MINUTE_SECONDS);
    expect(await mail.subjects(market.buyer.email)).toEqual([
      "Confirme seu e-mail",
      "Você pagou R$\u00a0330,00 por 2 ingressos · Maré Alta",
      "Seu ingresso foi enviado · Maré Alta",
    ]);
  });

  it("sends order mail ahead of alerts that have waited longer", async () => {
    const [market, event] = await Promise.all([t.market(), t.addEvent()]);
    const fan = await mail.confirm(market.buyer);
    await ok(fan.put(`/alerts/${event.id}`, {}));
    await mail.faults({ down: true });
    await t.list(market.seller, event);
    await t.advance(0);
    await t.orderIn("paid", market);
    await t.advance(DAY_SECONDS);

    await mail.faults();
    await t.advance(HOUR_SECONDS);
    expect((await mail.subjects(fan.email)).slice(1)).toEqual([
      expect.stringMatching(/^Você pagou/),
      expect.stringMatching(/^Há ingressos/),
    ]);
  });

  it("is given up after 3 days", async () => {
    await mail.faults({ down: true });
    const user = await t.signUp();
    await t.advance(3 * DAY_SECONDS - HOUR_SECONDS);
    expect(await waiting(user)).toHaveLength(1);
    await t.advance(2 * HOUR_SECONDS);
    expect(await waiting(user)).toEqual([]);
    expect((await me(user)).emailRefused).toBe(false);
  });

  it("ends at a refusal of the address, which the app is told of until it is confirmed", async () => {
    const email = "refused@example.com";
    await mail.faults({ reject: [email] });
    const [user, other] = await Promise.all([t.signUp({ email }), t.signUp()]);
    expect(await mail.to(other.email)).toHaveLength(1);
    expect(await waiting(user)).toEqual([]);
    expect(await me(user)).toMatchObject({ emailRefused: true, emailConfirmed: false });

    await mail.faults();
    await ok(user.post("/auth/resend-confirmation"));
    expect(await me(await mail.confirm(user))).toMatchObject({
      emailRefused: false,
      emailConfirmed: true,
    });
    expect(t.logLines.join()).not.toContain(email);
  });

  it("keeps its Message-ID when a crash makes it go twice, and either code works", async () => {
    await mail.faults({ down: true });
    const user = await t.signUp();
    await t.advance(0);
    await t.sql(`create table saved as select * from outgoing_mail where user_id = '${user.id}'`);
    await mail.faults();
    await t.advance(MINUTE_SECONDS);
    await t.sql("insert into outgoing_mail overriding system value select * from saved");
    await t.sql("drop table saved");

    const [first, second] = await mail.to(user.email);
    expect(second.messageId).toBe(first.messageId);
    for (const code of await mail.codes(user.email, "/confirm-email")) {
      expect(outcome(await t.anyone.post("/auth/confirm-email", { code }))).toBe(204);
    }
  });

  it("leaves nothing of a deleted account, and says farewell", async () => {
    const user = await mail.confirm(await t.signUp({ language: "en" }));
    await ok(user.put(`/alerts/${(await t.addEvent()).id}`, {}));
    await mail.faults({ down: true });
    const email = `new-${user.email}`;
    await ok(user.patch("/me", { email, currentPassword: PASSWORD }));
    await t.advance(0);
    expect(await waiting(user)).toHaveLength(3);

    await mail.faults();
    await ok(user.delete("/me"));
    await expect
      .poll(() => mail.subjects(email), { timeout: 10_000 })
      .toEqual(["Your account was deleted"]);
    for (const table of ["notices", "outgoing_mail", "mailed_codes", "alerts"]) {
      expect(await t.sql(`select from ${table} where user_id = '${user.id}'`)).toEqual([]);
    }
    expect(t.logLines.join()).not.toContain(user.email);
  });

  it("gives the claim reference in the farewell of someone who is still owed", async () => {
    const market = await t.market();
    const { seller } = market;
    await t.faults({ refuseKeys: [seller.pixKey] });
    await t.orderIn("completed", market);
    for (let tries = 0; tries < 4; tries++) await t.advance(7 * HOUR_SECONDS);
    await t.faults();
    expect((await noticeKinds(t, seller)).slice(-2)).toEqual(["payout_refused", "payout_failed"]);

    const { claimReference } = await ok(seller.get("/me/deletion"));
    await ok(seller.delete("/me"));
    const farewell = async () => (await mail.to(seller.email)).at(-1).text;
    await expect.poll(farewell, { timeout: 10_000 }).toContain(claimReference);
    expect(await farewell()).toContain(
      "R$\u00a0300,00 a você, e esse valor não será enviado sozinho",
    );
  });

  it("can be read in the demo's inbox", async () => {
    const user = await t.signUp({ language: "en" });
    const [{ position }] = await mail.to(user.email);
    const inbox = await ok(t.sandbox.get(`/mail/inbox?to=${user.email}`));
    expect(inbox).toContain(`/sandbox/mail/inbox/${position}`);
    expect(await ok(t.sandbox.get(`/mail/inbox/${position}`))).toContain("Confirm my e-mail");
  });
});

describe("a forgotten password", () => {
  it("is reset by the latest mailed code, once, which is stored only as a hash", async () => {
    const user = await t.signUp();
    await times(2, () => ok(forgot(user.email.toUpperCase())));
    const [replaced, code] = await resetCodes(user);
    expect((await mail.to(user.email)).at(-1).text).toContain(`\n${code}\n`);
    expect(JSON.stringify(await t.sql("select * from mailed_codes"))).not.toContain(
      code.slice(0, 9),
    );

    expect((await reset(user, replaced)).body.fieldCodes).toEqual({ code: "reset_code_wrong" });
    expect(outcome(await reset(await t.signUp(), code))).toBe("invalid_fields");
    const session = await ok(reset(user, code.toLowerCase()));
    expect(session.user.emailConfirmed).toBe(true);
    expect(outcome(await user.get("/me"))).toBe("unauthorized");
    expect(await noticeKinds(t, t.as(session.token))).toEqual(["password_changed"]);
    const again = { email: user.email, code, password: "yet another phrase" };
    expect(outcome(await t.anyone.post("/auth/reset", again))).toBe("invalid_fields");
  });

  it("has a code that ends after an hour, or with the address that it went to", async () => {
    const [slow, moved] = await times(2, () => t.signUp());
    await Promise.all([slow, moved].map(({ email }) => ok(forgot(email))));
    const [[slowCode], [movedCode]] = [await resetCodes(slow), await resetCodes(moved)];
    const [confirmation] = await mail.codes(moved.email, "/confirm-email");
    const email = `new-${moved.email}`;
    await ok(moved.patch("/me", { email, currentPassword: PASSWORD }));
    expect(outcome(await reset({ email }, movedCode))).toBe("invalid_fields");
    expect(outcome(await t.anyone.post("/auth/confirm-email", { code: confirmation }))).toBe(
      "invalid_fields",
    );
    await t.advance(HOUR_SECONDS);
    expect(outcome(await reset(slow, slowCode))).toBe("invalid_fields");
  });

  it("gets the same reply for any address, and a mailbox at most 5 codes in any hour", async () => {
    const user = await t.signUp();
    const replies = await times(16, (index) =>
      forgot(index % 2 ? user.email : "nobody@example.com"),
    );
    expect(new Set(replies.map(({ status, body }) => `${status}${body}`))).toEqual(
      new Set(["204"]),
    );
    expect(await resetCodes(user)).toHaveLength(5);
    expect(await mail.to("nobody@example.com")).toEqual([]);

    await t.advance(59 * MINUTE_SECONDS);
    await ok(forgot(user.email));
    await t.advance(2 * MINUTE_SECONDS);
    await ok(forgot(user.email));
    expect(await resetCodes(user)).toHaveLength(6);
  });

  it("leads to support when an unconfirmed address guards an order or a Pix key", async () => {
    const market = await t.market();
    await ok(forgot(market.buyer.email));
    const [earlierCode] = await resetCodes(market.buyer);
    await t.orderIn("paid", market);
    expect(outcome(await reset(market.buyer, earlierCode))).toBe("invalid_fields");

    for (const user of [market.buyer, market.seller]) {
      await mail.to(user.email);
      await ok(forgot(user.email));
      const { text } = (await mail.to(user.email)).at(-1);
      expect(text).toContain("https://example.com/repasse-support");
      expect(text).not.toContain("code=");
    }
    await ok(forgot((await mail.confirm(market.seller)).email));
    expect(await resetCodes(market.seller)).toHaveLength(1);
  });
});

describe("with no mail server, and the limits as shipped", () => {
  const bare = useServer({ env: { MAIL_URL: "none", RATE_LIMIT_SCALE: 1 } });

  it("keeps notices in the app, and queues nothing for later", async () => {
    const market = await bare.market();
    await bare.orderIn("paid", market);
    expect(await mailOf(bare).to(market.buyer.email)).toEqual([]);
    expect(await noticeKinds(bare, market.buyer)).toEqual(["order_paid"]);
    expect(await bare.sql("select from outgoing_mail")).toEqual([]);
  });

  it("limits how many codes one network address asks for", async () => {
    const ask = (index) => bare.anyone.post("/auth/forgot", { email: `fan${index}@example.com` });
    const outcomes = (await times(101, ask)).map(outcome);
    expect(outcomes.filter((result) => result !== 204)).toEqual(["too_many_requests"]);
  });
});
