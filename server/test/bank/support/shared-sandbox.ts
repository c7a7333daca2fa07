import { sql } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, onTestFinished } from "vitest";
import { createPixBank } from "../../../src/bank/pix-client";
import { openSession } from "../../../src/bank/session";
import { sandboxBankSettings } from "../../../src/sandbox/bank";
import { outlastLeases } from "../../../src/sandbox/leased";
import { openTestDatabase } from "../../support/database";
import { chargeFor, newId, startSandbox, stoppedClock } from "./sandbox";

// Importing this gives a test file a sandbox bank, emptied before each test, and its client.

export const clock = stoppedClock();
export let database, sandbox, settings, bank;
let session;

beforeAll(async () => {
  database = await openTestDatabase();
  sandbox = await startSandbox({ database, clock });
  settings = sandboxBankSettings(sandbox.origin);
  bank = createPixBank(settings, clock);
  session = openSession(settings, clock);
});

beforeEach(async () => {
  await database.db.execute(
    sql`truncate sandbox.bank_account, sandbox.bank_charges, sandbox.bank_movements`,
  );
  await outlastLeases();
  sandbox.callbacks.length = 0;
});

afterAll(async () => {
  await Promise.all([bank.close(), session.close(), sandbox.close()]);
  await database.close();
});

/** The bank's own words, before the client reads them. */
export async function raw(method, path, body?, query?) {
  const reply = await session.call({
    label: "",
    method,
    url: settings.baseUrl + path,
    body,
    query,
  });
  return { status: reply.status, body: reply.body };
}

export async function newCharge(changes?) {
  const txid = newId();
  await bank.createCharge(chargeFor(txid, changes));
  return txid;
}

export async function newPayment() {
  const txid = await newCharge();
  return { txid, endToEndId: await sandbox.pay(txid) };
}

export const newRefund = async () => ({
  ...(await newPayment()),
  id: newId(),
  amountCents: 330_00,
});
export const newPayout = () => ({ id: newId(), pixKey: "ana@example.com", amountCents: 300_00 });
export const payStatus = async (body) => (await sandbox.control("POST", "pay", body)).statusCode;
export const moved = async (kind) =>
  (await sandbox.statement()).filter((item) => item.kind === kind);

export async function secondProcess(options = {}) {
  const other = await startSandbox({ database, clock, ...options });
  onTestFinished(other.close);
  return other;
}
