import { writeFile } from "node:fs/promises";
import { LANGUAGES } from "@repasse/domain";
import { auditSchema, booksSchema, type Totals } from "@repasse/domain/operator";
import { Option } from "commander";
import { CommandError, type Client } from "./client";
import type { Commands } from "./commands";
import { counted, money, printDetails, printTable, say, time } from "./output";

const describe = (totals: Totals, held: string) => ({
  Received: money(totals.receivedCents),
  Refunded: money(totals.refundedCents),
  "Paid out": money(totals.paidOutCents),
  "Fees earned": money(totals.feeCents),
  [held]: money(totals.heldCents),
  Losses: money(totals.lossCents),
});

async function showAudit(client: Client) {
  const { problems, totals, reconciledUntil, pausedAt } = await client.call(
    "GET",
    "/audit",
    auditSchema,
  );
  printDetails({
    ...describe(totals, "Still held"),
    "Bank read up to": time(reconciledUntil),
    "Transfers paused since": pausedAt && time(pausedAt),
  });
  printTable(
    "Problems",
    problems.map(({ check, subject, message }) => ({
      Check: check,
      On: subject,
      Problem: message,
    })),
  );
  if (problems.length > 0)
    throw new CommandError(`The audit found ${counted(problems.length, "problem")}.`);
  say("The stock and the money add up.");
}

async function showBooks(client: Client, query: URLSearchParams) {
  const { from, to, totals, days } = await client.call("GET", `/books?${query}`, booksSchema);
  say(`From ${from} to ${to}, in Brasília's time`);
  printDetails(describe(totals, "Change in held"));
  printTable(
    "By day",
    days.map((day) => ({ Day: day.day, ...describe(day, "Change in held") })),
  );
}

async function saveBooks(client: Client, query: URLSearchParams, file: string) {
  const content = await client.text(`/books.csv?${query}`);
  await writeFile(file, content).catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandError(`${file} could not be written: ${code}.`);
  });
  say(`Wrote ${file}.`);
}

export const booksCommands: Commands = ({ command, client }) => {
  command("audit", "check that the stock and the money add up").action(() => showAudit(client()));

  command("books", "show a period's totals; by default, this month's")
    .option("--from <day>", "the first day, as YYYY-MM-DD")
    .option("--to <day>", "the last day")
    .option("--csv <file>", "write each movement to this file instead")
    .addOption(new Option("--language <language>", "of the file's headings").choices(LANGUAGES))
    .action(({ csv, ...period }) => {
      const query = new URLSearchParams(period);
      return csv ? saveBooks(client(), query, csv) : showBooks(client(), query);
    });
};
