import { hasPassed, MINUTE, shift } from "@repasse/domain";
import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { only, type Db } from "../db/database";
import { reconciliations, webhookState } from "../db/schema";

/** Several rounds of reconciliation, so that one short outage alarms nobody. */
const UNREAD_LIMIT = 10 * MINUTE;

/** Every Pix that the bank listed before this moment is on our books. */
export const readReconciledUntil = async (db: Db) =>
  only(await db.select().from(reconciliations).where(eq(reconciliations.pass, "recent"))).readUntil;

/** How the link with the bank stands, from what the sweeps last saw. It calls nobody. */
export async function readBankHealth({ database: { db }, clock }: Context) {
  const reconciledUntil = await readReconciledUntil(db);
  const [webhook] = await db.select().from(webhookState);
  const hasWebhook = webhook?.isRegistered ?? false;
  const isUnread = hasPassed(shift(reconciledUntil, UNREAD_LIMIT), clock.now());

  const problems = [];
  if (!hasWebhook) {
    const refusal = webhook?.refusal ? ` (${webhook.refusal})` : "";
    problems.push(`The bank has no webhook for our Pix key${refusal}. Run repasse check-bank.`);
  }
  if (isUnread) {
    problems.push(
      `The bank has not been read since ${reconciledUntil.toISOString()}. Run repasse check-bank.`,
    );
  }
  return { reconciledUntil, hasWebhook, isUnread, problems };
}

export const bankProblems = async (context: Context) => (await readBankHealth(context)).problems;
