import { once } from "node:events";
import { createServer } from "node:net";
import { createTransport } from "nodemailer";
import { SMTPServer } from "smtp-server";
import { afterAll, describe, expect, it, onTestFinished, vi } from "vitest";
import { checkMail } from "../src/cli/check-mail";
import { connectionOf, failureOf } from "../src/mail/smtp";
import { newAuthority } from "./bank/support/certificates";
import { ok } from "./support/client";
import { noticeKinds } from "./support/mail";
import { useServer } from "./support/server";

const MAIL_FROM = "Repasse <avisos@example.com>";
const authority = newAuthority("Mail");
const { cert, key } = authority.issue();
const refuse = (responseCode, text) => (_what, _session, done) =>
  done(Object.assign(new Error(text), { responseCode }));

async function startMailServer(options = {}) {
  const passwords = [];
  const server = new SMTPServer({
    cert,
    key,
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      passwords.push(password);
      done(password === "p@ss/word" ? null : new Error("No"), { user: username });
    },
    onData: (stream, _session, done) => stream.resume().on("end", done),
    ...options,
  }).on("error", () => {});
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { port: listener.address().port, passwords };
}

async function check(MAIL_URL, env = { MAIL_FROM }) {
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  const isGood = await checkMail("ana@example.com", { MAIL_URL, ...env });
  const [said] = log.mock.lastCall;
  log.mockRestore();
  expect(isGood).toBe(said.startsWith("ok"));
  return said;
}

describe("check-mail", () => {
  it.each([
    ["smtp://", {}, /^ok/],
    ["smtps://us:p%40ss%2Fword@", { secure: true }, /^ok/],
    ["smtp://us:p%40ss%2Fword@", { allowInsecureAuth: false }, /^ok/],
    ["smtp://us:wrong@", {}, /user or password in MAIL_URL/],
    ["smtp://", { authOptional: false }, /Put a user and password in MAIL_URL/],
    ["smtps://", {}, /Begin MAIL_URL with smtp:\/\//],
    ["smtp://", { onMailFrom: refuse(553, "Not yours") }, /sender in MAIL_FROM/],
    ["smtp://", { onRcptTo: refuse(553, "5.7.1 Sender address rejected") }, /sender in MAIL_FROM/],
    ["smtp://", { onRcptTo: refuse(554, "5.7.1 Relay access denied") }, /won't relay/],
    ["smtp://", { onRcptTo: refuse(550, "5.1.1 No such user") }, /refused that address/],
  ])("explains %s with %o", async (start, options, advice) => {
    const { port } = await startMailServer(options);
    expect(await check(`${start}127.0.0.1:${port}`)).toMatch(advice);
  });

  it.each([
    ["none", { MAIL_FROM }, /MAIL_URL names no mail server/],
    ["https://127.0.0.1", { MAIL_FROM }, /MAIL_URL: must start/],
    ["smtp://127.0.0.1?ignoreTLS=true", { MAIL_FROM }, /MAIL_URL: must end at the port/],
    ["smtp://127.0.0.1", {}, /MAIL_FROM is not set/],
    ["smtp://127.0.0.1", { MAIL_FROM: "Repasse" }, /MAIL_FROM: must be one address/],
  ])("refuses the settings %s, %o before it connects", async (MAIL_URL, env, problem) => {
    await expect(checkMail("ana@example.com", { MAIL_URL, ...env })).rejects.toThrow(problem);
  });
});

describe("a password for another host", () => {
  /** With the options that such a URL gets, but to this test's own server. */
  function signIn(port, ca?) {
    const options = connectionOf("smtp://us:p%40ss%2Fword@mail.example.com");
    return createTransport({
      ...options,
      host: "127.0.0.1",
      port,
      tls: { ...options.tls, ca },
    }).verify();
  }

  it("goes only over TLS whose certificate is trusted", async () => {
    const plain = await startMailServer({ disabledCommands: ["STARTTLS"] });
    const secured = await startMailServer();
    await expect(signIn(plain.port)).rejects.toMatchObject({ code: "ETLS" });
    await expect(signIn(secured.port)).rejects.toThrow(/certificate/);
    expect([...plain.passwords, ...secured.passwords]).toEqual([]);
    await signIn(secured.port, authority.ca);
    expect(secured.passwords).toEqual(["p@ss/word"]);
  });
});

it.each([
  ["550 5.1.1 <sender@example.com>: Recipient address rejected: User unknown", "address"],
  ["550 Invalid recipient: <ana@example.com>", "address"],
  ["556 5.1.10 Domain does not accept mail", "address"],
  ["450 4.2.0 Greylisted", "message"],
  ["550 5.1.8 Sender address rejected", "message"],
  ["550 relay not permitted", "message"],
  ["554 5.7.1 Relay access denied", "message"],
])("blames %s on the %s", (response, fault) => {
  const error = { message: response, code: "EENVELOPE", command: "RCPT TO", response };
  expect(failureOf(error)).toMatchObject({ fault, reason: "EENVELOPE RCPT TO" });
});

const sockets = [];
const silent = createServer((socket) => sockets.push(socket)).listen(0, "127.0.0.1");
await once(silent, "listening");

describe("a mail server that never answers", () => {
  const t = useServer({
    env: { MAIL_URL: `smtp://127.0.0.1:${silent.address().port}`, MAIL_FROM },
  });
  afterAll(() => {
    silent.removeAllListeners("connection").on("connection", (socket) => socket.destroy());
    for (const socket of sockets) socket.destroy();
    silent.unref();
  });

  it("holds up no purchase, and loses no mail", async () => {
    const market = await t.market({ hasKey: false });
    await expect.poll(() => sockets.length, { timeout: 5000 }).toBeGreaterThan(0);
    const order = await t.orderIn("delivered", market);
    expect(await noticeKinds(t, market.buyer, order)).toEqual(["order_paid", "order_delivered"]);
    expect(await ok(t.anyone.post("/auth/forgot", { email: market.buyer.email }))).toBe("");
    expect(await t.sql("select from outgoing_mail")).toHaveLength(6);
  });
});
