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

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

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
  const [, records = "", id, verb, dateId] = path.split("/").map(decodeURIComponent);
  if (records === "reset-codes") return "No account has that e-mail.";
  if (verb === "close") return `The order "${id}" has no open item of that kind.`;
  if (verb === "dates") return `There is no event "${id}" with a date "${dateId}".`;
  return `There is no ${records.slice(0, -1)} with the id "${id}".`;
}

/** Fills a path in, keeping each typed id to one segment. */
export const route = (parts: TemplateStringsArray, ...ids: string[]) =>
  String.raw(parts, ...ids.map((id) => encodeURIComponent(id.trim())));

export function connect(address: string, env: NodeJS.ProcessEnv) {
  const { origin, token } = readAccess(address, env.OPERATOR_TOKEN);
  let serverTime = new Date();

  async function send(method: Method, path: string, body?: string | Blob) {
    const type = body instanceof Blob ? "application/octet-stream" : "application/json";
    const reply = await fetch(`${origin}/api/operator${path}`, {
      method,
      redirect: "manual",
      headers: { authorization: `Bearer ${token}`, "content-type": type },
      body,
    }).catch(({ cause }: { cause?: NodeJS.ErrnoException }) => {
      throw new CommandError(
        `No answer from ${origin}: ${cause?.message || cause?.code}.`,
        "Check that the server is running, or name it with --url.",
      );
    });
    serverTime = new Date(reply.headers.get(SERVER_TIME_HEADER) ?? serverTime);
    if (reply.ok) return reply;

    const refusal = errorSchema.safeParse(await reply.json().catch(() => undefined)).data;
    // The proxy may be the one to say so.
    if (reply.status === 413 && !(body instanceof Blob && refusal)) {
      throw new CommandError("The file is too large. Import it in parts.");
    }
    if (!refusal) throw notRepasse(reply);
    if (refusal.code === "unauthorized") {
      throw new CommandError(`${origin} runs with a different OPERATOR_TOKEN.`);
    }
    if (refusal.code === "not_found") throw new CommandError(whatIsMissing(path));
    throw new Refused(refusal);
  }

  const notRepasse = ({ status }: Response) =>
    new CommandError(`${origin} did not answer as Repasse does (HTTP ${status}).`);

  /** A `Blob` is sent as it is, and any other body as JSON. */
  async function call<Reply>(
    method: Method,
    path: string,
    schema: z.ZodType<Reply>,
    body: unknown = {},
  ): Promise<Reply> {
    const content = body instanceof Blob ? body : JSON.stringify(body);
    const reply = await send(method, path, method === "GET" ? undefined : content);
    const read = schema.safeParse(await reply.json().catch(() => undefined));
    if (!read.success) throw notRepasse(reply);
    return read.data;
  }

  /** Keeps a byte-order mark, which `Response.text` drops and a spreadsheet needs. */
  const text = async (path: string) =>
    Buffer.from(await (await send("GET", path)).arrayBuffer()).toString();

  async function list<Item>(address: string, item: z.ZodType<Item>, maxItems = Infinity) {
    const items: Item[] = [];
    const [path, filters] = address.split("?");
    const query = new URLSearchParams(filters);
    query.set("limit", String(MAX_PAGE_SIZE));
    while (items.length < maxItems) {
      const page = await call("GET", `${path}?${query}`, pageOf(item));
      items.push(...page.items);
      if (!page.nextCursor) break;
      query.set("cursor", page.nextCursor);
    }
    return items.slice(0, maxItems);
  }

  return { call, text, list, now: () => serverTime };
}

export type Client = ReturnType<typeof connect>;
