import {
  errorSchema,
  MAX_PAGE_SIZE,
  pageOf,
  SERVER_TIME_HEADER,
  type ErrorBody,
} from "@repasse/domain";
import type { z } from "zod";
import { liveSettingsSchema } from "../../base/settings";
import { StartupError } from "../../base/startup-error";
import { printable } from "./output";

/** A reason that a command failed, as lines to print. */
export class CommandError extends StartupError {
  constructor(...lines: string[]) {
    super(lines.map(printable).join("\n  "));
  }
}

/** The server's own refusal, with a line for each field that it names. */
export class Refused extends CommandError {
  constructor(readonly body: ErrorBody) {
    const fields = Object.entries(body.fields ?? {});
    super(body.message, ...fields.map(([field, message]) => `${field}: ${message}`));
  }
}

function readAccess(address: string, givenToken = "") {
  // The token moves money, so it never travels in the clear beyond this machine.
  const origin = liveSettingsSchema.shape.PUBLIC_URL.safeParse(address.trim());
  if (!origin.success) {
    throw new CommandError(`The server's address, ${address}, ${origin.error.issues[0]?.message}.`);
  }
  const token = givenToken.trim();
  if (!token) throw new CommandError("Set OPERATOR_TOKEN to the token that the server runs with.");
  if (/[^ -~]/.test(token)) throw new CommandError("OPERATOR_TOKEN must be plain ASCII.");
  return { origin: origin.data, token };
}

function whatIsMissing(path: string) {
  const [, records = "", id, verb] = path.split("/").map(decodeURIComponent);
  if (records === "reset-codes") return "No account has that e-mail.";
  if (verb === "close") return `The order "${id}" has no open item of that kind.`;
  return `There is no ${records.slice(0, -1)} with the id "${id}".`;
}

/** Fills a path in, keeping each typed id to one segment. */
export const route = (parts: TemplateStringsArray, ...ids: string[]) =>
  String.raw(parts, ...ids.map((id) => encodeURIComponent(id.trim())));

export function connect(address: string, env: NodeJS.ProcessEnv) {
  const { origin, token } = readAccess(address, env.OPERATOR_TOKEN);
  let serverTime = new Date();

  async function call<Reply>(
    method: "GET" | "POST" | "PUT",
    path: string,
    schema: z.ZodType<Reply>,
    body: unknown = {},
  ): Promise<Reply> {
    const reply = await fetch(`${origin}/api/operator${path}`, {
      method,
      redirect: "manual",
      headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
      body: method === "GET" ? undefined : JSON.stringify(body),
    }).catch(({ cause }: { cause?: NodeJS.ErrnoException }) => {
      throw new CommandError(
        `No answer from ${origin}: ${cause?.message || cause?.code}.`,
        "Check that the server is running, or name it with --url.",
      );
    });
    serverTime = new Date(reply.headers.get(SERVER_TIME_HEADER) ?? serverTime);
    const content: unknown = await reply.json().catch(() => undefined);
    const success = schema.safeParse(content);
    if (reply.ok && success.success) return success.data;

    // The proxy may be the one to say so.
    if (reply.status === 413) throw new CommandError("The file is too large. Import it in parts.");
    const refusal = errorSchema.safeParse(content).data;
    if (!refusal) {
      throw new CommandError(`${origin} did not answer as Repasse does (HTTP ${reply.status}).`);
    }
    if (refusal.code === "unauthorized") {
      throw new CommandError(`${origin} runs with a different OPERATOR_TOKEN.`);
    }
    if (refusal.code === "not_found") throw new CommandError(whatIsMissing(path));
    throw new Refused(refusal);
  }

  async function list<Item>(path: string, item: z.ZodType<Item>, most = Infinity) {
    const items: Item[] = [];
    const query = new URLSearchParams({ limit: String(MAX_PAGE_SIZE) });
    while (items.length < most) {
      const page = await call("GET", `${path}?${query}`, pageOf(item));
      items.push(...page.items);
      if (!page.nextCursor) break;
      query.set("cursor", page.nextCursor);
    }
    return items.slice(0, most);
  }

  return { call, list, now: () => serverTime };
}

export type Client = ReturnType<typeof connect>;
