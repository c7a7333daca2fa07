import { hasPassed, MINUTE, shift } from "@repasse/domain";
import { auditSchema, operatorActionSchema, type OperatorAction } from "@repasse/domain/operator";
import { CommandError, type Client } from "./client";
import { counted, money, printDetails, printTable, say, time } from "./output";

const LONGEST_NORMAL_LAG = 10 * MINUTE;

export function printActions(actions: OperatorAction[]) {
  printTable(
    "Operator's actions",
    actions.map(({ at, action, subject, note }) => ({
      When: time(at),
      Action: action.replaceAll("_", " "),
      On: subject,
      Note: note,
    })),
  );
}

export async function showActions(client: Client, most: number) {
  const actions = await client.list("/actions", operatorActionSchema, most);
  if (actions.length === 0) say("No action has been recorded.");
  printActions(actions);
}

export async function showAudit(client: Client) {
  const { problems, totals, reconciledUntil } = await client.call("GET", "/audit", auditSchema);
  printDetails({
    Received: money(totals.receivedCents),
    Refunded: money(totals.refundedCents),
    "Paid out": money(totals.paidOutCents),
    "Fees earned": money(totals.feeCents),
    "Still held": money(totals.heldCents),
    "Bank read up to": time(reconciledUntil),
  });
  printTable(
    "Problems",
    problems.map(({ check, subject, message }) => ({
      Check: check,
      On: subject,
      Problem: message,
    })),
  );
  if (problems.length > 0) {
    throw new CommandError(`The audit found ${counted(problems.length, "problem")}.`);
  }
  if (hasPassed(shift(reconciledUntil, LONGEST_NORMAL_LAG), client.now())) {
    throw new CommandError(
      "The books add up, but the bank has not been read lately, so payments may be missing.",
      "Run `repasse check-bank`, and see the server's log.",
    );
  }
  say("The stock and the money add up.");
}
