import { Command, Option } from "commander";
import { accountCommands } from "./accounts";
import { attentionCommands } from "./attention";
import { booksCommands } from "./books";
import { connect } from "./client";
import { eventCommands } from "./events";
import { fileCommands } from "./files";
import { formCommands } from "./forms";
import { moderationCommands } from "./moderation";
import { orderCommands } from "./orders";
import { teamCommands } from "./team";
import { transferCommands } from "./transfers";

const SUBJECTS = [
  attentionCommands,
  fileCommands,
  orderCommands,
  moderationCommands,
  accountCommands,
  transferCommands,
  booksCommands,
  eventCommands,
  formCommands,
  teamCommands,
];

const EXAMPLES = `
The token comes from OPERATOR_TOKEN, which must match the server's.
An <order> is its id, or the last 8 characters of that, as the back office shows it.

Examples:
  repasse operator invite ana@example.com Ana Souza
  repasse operator import catalogue.json
  repasse operator attention
  repasse operator search ana@example.com
  repasse operator order <order>
  repasse operator resolve <order> refunded --note "The ticket had been used"
  repasse operator cancel mare-alta
  repasse operator take <transfer>
  repasse operator settle <transfer> E12345678202705012100abcdefghijk
  repasse operator reset-code ana@example.com
  repasse operator --url https://tickets.example.com audit`;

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

  for (const addCommands of SUBJECTS) addCommands({ command, client });
  return operator;
}
