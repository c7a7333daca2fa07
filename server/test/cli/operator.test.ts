import { execFile } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { buildServer, SERVER_BUNDLE } from "../../../scripts/build.js";
import { SAMPLE_MEDIA_DIR } from "../../src/paths";
import { DAY_SECONDS, HOUR_SECONDS, ok, OPERATOR_TOKEN, VENUE } from "../support/client";
import { freePort } from "../../../scripts/postgres.js";
import { useServer } from "../support/server";

beforeAll(buildServer);
const server = useServer();
const folder = mkdtempSync(join(tmpdir(), "repasse-operator-"));
afterAll(() => rmSync(folder, { recursive: true }));

function operator(args: string[], { typed = "", env = {} } = {}) {
  const settings = { ...process.env, PUBLIC_URL: server.origin(), OPERATOR_TOKEN, ...env };
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [SERVER_BUNDLE, "operator", ...args],
      { env: settings },
      (_, out, error) => resolve({ code: child.exitCode, out, error }),
    );
    child.stdin.end(typed);
  });
}

const success = (text: string) => ({ code: 0, out: expect.stringContaining(text), error: "" });
const failure = (text: string) => ({ code: 1, error: expect.stringContaining(text) });

function importFile(content) {
  const file = join(folder, "catálogo de shows.json");
  writeFileSync(file, content);
  return operator(["import", file]);
}

describe("import", () => {
  const event = {
    id: "sao-joao",
    name: "São João",
    venueId: VENUE.id,
    dates: [{ id: "sat", startsAt: "2099-06-24 21:00" }],
    ticketTypes: ["Inteira"],
  };
  const text = JSON.stringify({ venues: [VENUE], events: [event] }, null, 2);
  const lineOf = (part) => text.slice(0, text.indexOf(part)).split("\n").length;

  test.each([
    ["UTF-16", Buffer.from(`\ufeff${text}`, "utf16le"), "Save it again with the encoding UTF-8"],
    ["Windows-1252", Buffer.from(text, "latin1"), "Save it again with the encoding UTF-8"],
    [
      "a missing comma",
      text.replace('"São João",', '"São João"'),
      `line ${lineOf('"venueId"')}, column 7: A comma is missing`,
    ],
    [
      "a name given twice",
      text.replace('"events"', '"events": [], "events"'),
      `line ${lineOf('"events"')}, column 17: "events" is given twice`,
    ],
    [
      "an ambiguous date",
      text.replace("2099-06-24", "06/07/2099"),
      `line ${lineOf("2099")}, column 23, events[0].dates[0].startsAt: Write the time like`,
    ],
    [
      "an unknown venue",
      text.replace('"venueId": "arena"', '"venueId": "arean"'),
      'events[0].venueId: There is no venue "arean"',
    ],
  ])("a file with %s changes nothing, and the message says why", async (_, content, message) => {
    expect(await importFile(content)).toMatchObject(failure(message));
    expect((await server.anyone.get("/events/sao-joao")).status).toBe(404);
  });

  test("a file saved on Windows works, and its times are the venue's own", async () => {
    expect(await importFile(`\ufeff${text.replaceAll("\n", "\r\n")}`)).toEqual(
      success("Imported 1 venue, 1 event and 0 FAQ entries."),
    );
    expect(await ok(server.anyone.get("/events/sao-joao"))).toMatchObject({
      name: "São João",
      dates: [{ startsAt: "2099-06-25T00:00:00.000Z" }],
    });
  });
});

test("cancel shows what will be refunded, and goes on only after a yes", async () => {
  const market = await server.market();
  const order = await server.orderIn("paid", market);

  const unanswered = await operator(["cancel", market.event.id]);
  expect(unanswered).toMatchObject(failure("Nothing was changed"));
  expect(unanswered.out).toMatch(/To refund +1 order, R\$330\.00/);
  expect((await server.order(order)).status).toBe("paid");

  expect(await operator(["cancel", market.event.id], { typed: "Y\r\n" })).toEqual(
    success("Maré Alta is cancelled."),
  );
  expect((await server.order(order)).status).toBe("refunded");
});

test("end refunds nothing", async () => {
  const market = await server.market();
  const order = await server.orderIn("paid", market);
  expect(await operator(["end", market.event.id, "--yes"])).toEqual(success("Maré Alta is ended."));
  expect((await server.order(order)).status).toBe("paid");
});

test("a dispute is listed, shown with users' text made harmless, resolved and recorded", async () => {
  const order = await server.orderIn("disputed", await server.market());
  await server.sql(`update orders set report_reason = E'Fake\\033[2J\\u202e\\u061c\\nStatus  paid'
    where id = '${order.id}'`);

  expect((await operator(["attention"])).out).toMatch(new RegExp(`dispute:[^]*${order.id}`));
  const { out } = await operator(["order", order.id]);
  expect(out).toMatch(/^ {2}Buyer's report +Fake\[2J Status paid$/m);
  expect(out).toMatch(/reserved[^]*paid[^]*delivered[^]*disputed/);

  expect(await operator(["resolve", order.id, "refunded", "--note", "Used before", "-y"])).toEqual(
    success("Repasse will refund R$330.00 to the buyer."),
  );
  expect((await server.order(order)).status).toBe("refunded");
  expect((await operator(["actions", "--last", "1"])).out).toMatch(/resolve refunded.*Used before/);
});

test("an item that needs no money moved is closed with a note", async () => {
  const order = await server.orderIn("refunded", await server.market());
  const close = ["close", order.id, "seller_cancelled", "--note", "Spoke to the seller"];
  expect(await operator(close)).toEqual(success("The item is closed."));
  expect(await server.attentionKinds(order)).toEqual([]);
});

test("a failed payout is taken, handed back, and settled by hand", async () => {
  const market = await server.market();
  await server.faults({ refuseKeys: [market.seller.pixKey] });
  const order = await server.orderIn("completed", market);
  // A send that is under way when the clock jumps would count as long unanswered.
  await server.advance(0);
  for (let tries = 0; tries < 5; tries++) await server.advance(DAY_SECONDS / 2);
  const [{ transferId }] = await server.attention(order);
  const settle = ["settle", transferId, "E12345678209906242100abcdefghijk"];

  expect(await operator(settle)).toMatchObject(failure("Take this transfer first."));
  const taken = await operator(["take", transferId]);
  expect(taken).toEqual(success("Pay R$300.00 in your bank's own app"));
  expect(taken.out).toContain(market.seller.pixKey);
  expect(await operator(["hand-back", transferId])).toEqual(success("handed back"));
  await ok(server.operator.post(`/transfers/${transferId}/take`));
  expect(await operator(settle)).toEqual(success(settle[2]));
  expect((await server.order(order)).payoutStatus).toBe("paid");
});

test("a reset code opens the account", async () => {
  const { email } = await server.signUp();
  const issued = await operator(["reset-code", email.toUpperCase()]);
  expect(issued).toEqual(success(`Send it only to ${email}`));
  const [, code] = /Code +(\S+)/.exec(issued.out);
  const reset = server.anyone.post("/auth/reset", { email, code, password: "a new password" });
  expect((await ok(reset)).user.email).toBe(email);
});

test("the audit fails when the bank is not being read, or the stock does not add up", async () => {
  expect(await operator(["audit"])).toEqual(success("The stock and the money add up."));
  await server.faults({ down: true });
  await server.advance(DAY_SECONDS);
  const unread = await operator(["audit"]);
  expect(unread).toMatchObject(failure("The audit found 1 problem."));
  expect(unread.out).toContain("The bank has not been read since");
  await server.faults();
  await server.advance(HOUR_SECONDS);

  const { listing } = await server.market();
  await server.sql(`update listings set quantity_sold = 1 where id = '${listing.id}'`);
  const audit = await operator(["audit"]);
  expect(audit).toMatchObject(failure("The audit found 1 problem."));
  expect(audit.out).toContain(listing.id);
});

test("an operator is invited, listed and removed", async () => {
  expect(await operator(["invite", "lia@example.com", "Lia", "Campos"])).toEqual(
    success("/office/join#"),
  );
  expect(await operator(["team"])).toEqual(success("Lia Campos"));
  expect(await operator(["remove-operator", "Lia@example.com", "--yes"])).toEqual(
    success("is removed"),
  );
});

test("a person is found and shown", async () => {
  const { seller, listing } = await server.market();
  expect(await operator(["search", seller.email])).toEqual(success(seller.id));
  expect(await operator(["user", seller.id])).toEqual(success(listing.id));
  expect(await operator(["users", "nobody@example.com"])).toEqual(success("Nothing matches."));
});

test("a show, a venue and the content are printed in the form in which they are saved", async () => {
  const event = await server.addEvent();
  const file = join(folder, "printed.json");
  const rounds = [
    [["show", event.id], "import"],
    [["venue", VENUE.id], "import"],
    [["content"], "save-content"],
  ];
  for (const [print, save] of rounds) {
    const printed = await operator(print);
    writeFileSync(file, printed.out);
    expect(await operator([save, file])).toMatchObject({ code: 0, error: "" });
  }
  expect(await operator(["upload", join(SAMPLE_MEDIA_DIR, "stadium.svg")])).toEqual(
    success("/media/upload-"),
  );
  expect(await operator(["upload", file])).toMatchObject(failure("can't be read as an image"));
});

test("a wrong token, address or id is named", async () => {
  const nowhere = `http://127.0.0.1:${await freePort()}`;
  expect(await operator(["audit"], { env: { OPERATOR_TOKEN: "wrong" } })).toMatchObject(
    failure("runs with a different OPERATOR_TOKEN"),
  );
  expect(await operator(["audit", "--url", nowhere])).toMatchObject(failure("No answer from"));
  expect(await operator(["order", "a/b"])).toMatchObject(failure('no order with the id "a/b"'));
});
