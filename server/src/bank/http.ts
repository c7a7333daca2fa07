import { EventEmitter } from "node:events";
import { Agent, request } from "undici";
import type { z } from "zod";
import { BankUnavailable } from "./bank";
import { readComplaint, type Complaint } from "./complaints";
import type { BankSettings } from "./settings";
import { secureContextFor } from "./tls";

const MAX_REPLY_BYTES = 16 * 1024 * 1024;

export interface BankRequest {
  /** Names the call in messages, which never quote a URL: it may hold a key or a secret. */
  label: string;
  method: "GET" | "POST" | "PUT" | "PATCH";
  url: string;
  query?: Record<string, string | number>;
  headers?: Record<string, string>;
  body?: object | URLSearchParams;
}

/** The bank answered with an error, which says nothing sure about what it holds. */
export class ErrorReply extends BankUnavailable {
  constructor(
    summary: string,
    readonly status: number,
  ) {
    super(summary);
  }
}

export class BankReply {
  constructor(
    private readonly label: string,
    readonly status: number,
    /** Undefined unless the reply was JSON. */
    private readonly body: unknown,
  ) {}

  get ok() {
    return this.status >= 200 && this.status < 300;
  }

  get complaint(): Complaint | null {
    return readComplaint(this.body);
  }

  /** Safe to log. */
  get summary() {
    const name = this.complaint?.name;
    return `${this.label}: the bank answered ${this.status}${name ? ` (${name})` : ""}`;
  }

  read<Value>(schema: z.ZodType<Value>): Value {
    if (!this.ok) throw new ErrorReply(this.summary, this.status);
    const parsed = schema.safeParse(this.body);
    if (parsed.success) return parsed.data;
    const field = parsed.error.issues[0]?.path.join(".") || "body";
    throw new BankUnavailable(`${this.label}: the bank's reply has no readable ${field}`);
  }
}

/** No HTTP reply came at all. */
export class NoReply extends BankUnavailable {
  constructor(
    label: string,
    /** Node's code for the failure, such as ECONNREFUSED, or TIMEOUT. */
    readonly code: string,
  ) {
    super(`${label}: no reply from the bank (${code})`);
  }
}

function failureCode(error: unknown): string {
  const { name, code } = error as NodeJS.ErrnoException;
  return code === "UND_ERR_ABORTED" || code === "UND_ERR_CONNECT_TIMEOUT"
    ? "TIMEOUT"
    : (code ?? name);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function encode(body: BankRequest["body"]) {
  if (!body) return {};
  return body instanceof URLSearchParams
    ? { text: body.toString(), type: "application/x-www-form-urlencoded" }
    : { text: JSON.stringify(body), type: "application/json" };
}

/** Keeps connections open, follows no redirect and repeats no request. */
export function openHttp(settings: BankSettings) {
  const dispatcher = new Agent({
    connect: { secureContext: secureContextFor(settings.tls), timeout: settings.timeoutMs },
    maxResponseSize: MAX_REPLY_BYTES,
  });

  async function send({ label, method, url, query, headers, body }: BankRequest) {
    const { text, type } = encode(body);
    // Not AbortSignal.timeout, which can't be called off, and so builds an error for every call.
    const signal = new EventEmitter();
    const timer = setTimeout(() => signal.emit("abort"), settings.timeoutMs);
    try {
      const response = await request(url, {
        dispatcher,
        method,
        query: { ...settings.query, ...query },
        headers: {
          accept: "application/json, application/problem+json",
          "user-agent": "repasse",
          ...settings.headers,
          "content-type": type,
          ...headers,
        },
        body: text,
        signal,
      });
      return new BankReply(label, response.statusCode, parseJson(await response.body.text()));
    } catch (error) {
      throw new NoReply(label, failureCode(error));
    } finally {
      clearTimeout(timer);
    }
  }

  return { send, close: () => dispatcher.destroy() };
}

export type SendToBank = (request: BankRequest) => Promise<BankReply>;
