import { resetCodeSchema, resolutionSchema } from "@repasse/domain/operator";
import { Argument, Command, InvalidArgumentError, Option } from "commander";
import { importCatalogueFile } from "./catalogue-file";
import { connect, type Client } from "./client";
import { attentionCommands } from "./attention";
import { YES, type Commands } from "./commands";
import { closeEvent } from "./events";
import { resolveOrder, showOrder } from "./orders";
import { printDetails, say, time } from "./output";
import { showActions, showAudit } from "./reports";
import { handBackTransfer, settleTransfer, takeTransfer } from "./transfers";

const SUBJECTS: Commands[] = [attentionCommands];

const EXAMPLES = `
The token comes from OPERATOR_TOKEN, which must match the server's.

Examples:
  repasse operator import catalogue.json
  repasse operator attention
  repasse operator order <order>
  repasse operator resolve <order> refunded --note "The ticket had been used"
  repasse operator cancel mare-alta
  repasse operator take <transfer>
  repasse operator settle <transfer> E12345678202705012100abcdefghijk
  repasse operator reset-code ana@example.com
  repasse operator --url https://tickets.example.com audit`;

function parseCount(text: string) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError("Give a whole number above 0.");
  return Number(text);
}

async function issueResetCode(client: Client, email: string) {
  const issued = await client.call("POST", "/reset-codes", resetCodeSchema, { email });
  printDetails({ Code: issued.code, Expires: time(issued.expiresAt) });
  say(`Send it only to ${issued.email}, whoever asked for it.`);
}

export function operatorCommand(): Command {
  const operator = new Command("operator")
    .description("the back office, which talks to a running server")
    .addOption(
      new Option("--url <address>", "the server")
        .env("PUBLIC_URL")
        .default("http://127.0.0.1:4000"),
    )
    .configureHelp({ showGlobalOptions: true })
    .addHelpText("after", EXAMPLES);
  const client = () => connect(operator.opts<{ url: string }>().url, process.env);
  const command = (usage: string, description: string) =>
    operator.command(usage).description(description);

  command("import <file>", "add or update venues, events and the FAQ; all or nothing").action(
    (file) => importCatalogueFile(client(), file),
  );
  command("end <event>", "stop an event's sales; paid orders run on")
    .option(...YES)
    .action((event, options) => closeEvent(client(), "end", event, options));
  command("cancel <event>", "cancel an event, and refund its open orders")
    .option(...YES)
    .action((event, options) => closeEvent(client(), "cancel", event, options));

  command("order <order>", "show an order with its people, history and money").action((order) =>
    showOrder(client(), order),
  );
  command("resolve <order>", "end a disputed or paid order, or settle its held payout")
    .addArgument(
      new Argument("<outcome>", "completed pays the seller; refunded, the buyer").choices(
        resolutionSchema.shape.outcome.options,
      ),
    )
    .option("--note <text>", "why, for the record")
    .option(...YES)
    .action((order, outcome, options) => resolveOrder(client(), order, outcome, options));

  command("take <transfer>", "stop a payout's or refund's tries, to pay it by hand").action(
    (transfer) => takeTransfer(client(), transfer),
  );
  command("settle <transfer> <end-to-end-id>", "record that you paid a taken transfer").action(
    (transfer, endToEndId) => settleTransfer(client(), transfer, endToEndId),
  );
  command("hand-back <transfer>", "give back a taken transfer that you did not pay").action(
    (transfer) => handBackTransfer(client(), transfer),
  );

  command("reset-code <email>", "issue a one-time code for a forgotten password").action((email) =>
    issueResetCode(client(), email),
  );
  command("audit", "check that the stock and the money add up").action(() => showAudit(client()));
  command("actions", "list what operators have done, newest first")
    .option("--last <count>", "how many", parseCount, 50)
    .action(({ last }) => showActions(client(), last));

  for (const addCommands of SUBJECTS) addCommands({ command, client });
  return operator;
}
