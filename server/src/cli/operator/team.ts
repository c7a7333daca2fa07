import {
  invitationSchema,
  operatorActionSchema,
  operatorSchema,
  type OperatorAction,
} from "@repasse/domain/operator";
import { z } from "zod";
import { CommandError, route, type Client } from "./client";
import { LAST, YES, type Commands } from "./commands";
import { confirm, type Consent } from "./confirm";
import { printDetails, printTable, say, time } from "./output";

export function printActions(actions: OperatorAction[]) {
  printTable(
    "Operator's actions",
    actions.map(({ at, operatorName, action, subject, note }) => ({
      When: time(at),
      Who: operatorName ?? "(token)",
      Action: action.replaceAll("_", " "),
      On: subject,
      Note: note,
    })),
  );
}

async function showActions(client: Client, maxItems: number) {
  const actions = await client.list("/actions", operatorActionSchema, maxItems);
  if (actions.length === 0) say("No action has been recorded.");
  printActions(actions);
}

async function showTeam(client: Client) {
  const team = await client.list("/team", operatorSchema);
  if (team.length === 0) say("There is no operator yet. `invite` the first.");
  printTable(
    "Operators",
    team.map(({ name, email, joinedAt }) => ({
      Name: name,
      "E-mail": email,
      Joined: joinedAt ? time(joinedAt) : "(invited)",
    })),
  );
}

async function invite(client: Client, email: string, name: string) {
  const invited = await client.call("POST", "/team", invitationSchema, { email, name });
  printDetails({ Link: invited.url, Expires: time(invited.expiresAt) });
  say(`Give it only to ${invited.operator.name}: whoever opens it becomes an operator.`);
}

async function remove(client: Client, email: string, consent: Consent) {
  const team = await client.list("/team", operatorSchema);
  const operator = team.find((member) => member.email === email.trim().toLowerCase());
  if (!operator) throw new CommandError("No operator has that e-mail.");
  await confirm(`Do you want to remove ${operator.email}?`, consent);
  await client.call("DELETE", route`/team/${operator.id}`, z.undefined());
  say(`${operator.name} is removed, and signed out.`);
}

export const teamCommands: Commands = ({ command, client }) => {
  command("team", "list the operators").action(() => showTeam(client()));
  command("invite <email> <name...>", "make a link with which an operator joins").action(
    (email, name: string[]) => invite(client(), email, name.join(" ")),
  );
  command("remove-operator <email>", "end an operator's access at once")
    .option(...YES)
    .action((email, options) => remove(client(), email, options));
  command("actions", "list what operators have done, newest first")
    .option(...LAST)
    .action(({ last }) => showActions(client(), last));
};
