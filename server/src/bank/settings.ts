import { readFileSync } from "node:fs";
import { validateHeaderName, validateHeaderValue } from "node:http";
import { SECOND } from "@repasse/domain";
import { z } from "zod";
import { isLoopback } from "./loopback";
import { tlsProblems, type TlsFiles } from "./tls";

export interface BankSettings {
  /** What stands before `/cob`, with no slash at the end. */
  baseUrl: string;
  token: {
    url: string;
    clientId: string;
    clientSecret?: string;
    credentialsIn: "basic" | "body";
    format: "form" | "json";
    scopes: string[];
  };
  headers: Record<string, string>;
  query: Record<string, string>;
  tls: TlsFiles;
  /** The operator's key: charges are paid to it, and payouts are sent from it. */
  pixKey: string;
  /** Written into a Pix code when the bank gives only its location. */
  merchant: { name: string; city: string };
  /** Null when the operator makes payouts by hand. */
  payouts: { sendUrl: string; lookupUrl: string } | null;
  sendsAtOnce: number;
  timeoutMs: number;
  /** The longest period to ask for in one listing of received Pix. */
  listDays: number;
}

export const STANDARD_SCOPES = ["cob", "pix", "webhook"].flatMap((subject) => [
  `${subject}.read`,
  `${subject}.write`,
]);
export const PAYOUT_SCOPES = ["pix.send", "gn.pix.send.read"];

const trimSlashes = (text: string) => text.replace(/\/+$/, "");

/** Runs `read`, and turns its failure into `complaint`. The value is never quoted: it may be secret. */
const readBy = <Value>(read: (text: string) => Value, complaint: string) =>
  z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue({ code: "custom", message: complaint });
      return z.NEVER;
    }
  });

const address = readBy((text) => new URL(text), "must be a full address, starting with https://")
  .refine(
    (url) => url.protocol === "https:" || (url.protocol === "http:" && isLoopback(url)),
    "must start with https:// (plain http is for this machine alone)",
  )
  .refine(
    (url) => !(url.username || url.password || url.search || url.hash),
    "must hold no credentials, query or fragment (query parameters go in PIX_QUERY)",
  );

const hostPath = z
  .string()
  .regex(/^(\/[\w.~-]+)+\/?$/, "must be a path from the bank's host, like /v3/gn/pix, with no id");

const file = readBy((path) => readFileSync(path), "names a file that can't be read");

const headers = readBy((text) => {
  const entries = Object.entries(z.record(z.string(), z.string()).parse(JSON.parse(text)));
  for (const [name, value] of entries) {
    validateHeaderName(name);
    validateHeaderValue(name, value);
  }
  return Object.fromEntries(entries.map(([name, value]) => [name.toLowerCase(), value]));
}, 'must be a JSON object of header names and texts, like {"x-api-key": "…"}');

const query = z
  .string()
  .regex(/^\??[^=&\s]+=[^&\s]*(&[^=&\s]+=[^&\s]*)*$/, "must be a query string, like a=1&b=2")
  .transform((text) => Object.fromEntries(new URLSearchParams(text)));

const choice = <const Option extends string>(...options: Option[]) =>
  z.enum(options, `must be ${options.join(" or ")}`);

const wholeNumber = (max: number) => {
  const complaint = `must be a whole number from 1 to ${max}`;
  return z.coerce.number(complaint).int(complaint).min(1, complaint).max(max, complaint);
};

// The forms in which the Pix directory holds a key. A company's key may be its CNPJ.
const pixKey = z
  .string()
  .regex(
    /^(\d{11}|[\dA-Z]{12}\d\d|\+\d{11,15}|(?=.{1,77}$)[^\s@A-Z]+@[^\s@A-Z]+|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/,
    "must be a Pix key as the bank holds it: a CPF or CNPJ with no punctuation, a phone like +5511987654321, a lower-case e-mail or a random key with its hyphens",
  );

const label = z.string().regex(/[A-Za-z]/, "must have Latin letters in it");

/** Names every missing or bad PIX_* variable at once. An empty variable counts as missing. */
export function readBankSettings(
  env: Record<string, string | undefined>,
): { settings: BankSettings } | { problems: string[] } {
  const problems: string[] = [];
  const isSet = (name: string) => Boolean(env[name]?.trim());

  function optional<Value>(name: string, schema: z.ZodType<Value>): Value | undefined {
    if (!isSet(name)) return undefined;
    const { data, error } = schema.safeParse(env[name]?.trim());
    if (error) problems.push(`${name} ${error.issues[0]?.message}.`);
    return data;
  }

  function required<Value>(name: string, schema: z.ZodType<Value>, meaning: string) {
    if (!isSet(name)) problems.push(`${name} is not set: ${meaning}.`);
    return optional(name, schema);
  }

  const base = required("PIX_BASE_URL", address, "the address of the bank's Pix API, before /cob");
  const tokenUrl = required("PIX_TOKEN_URL", address, "the address that issues OAuth2 tokens");
  const clientId = required("PIX_CLIENT_ID", z.string(), "the client id that the bank gave you");
  const key = required("PIX_KEY", pixKey, "the Pix key of the account that receives payments");

  const payoutMode = required(
    "PIX_PAYOUTS",
    choice("api", "manual"),
    "api if the bank can send a Pix for you, or manual to pay sellers by hand",
  );
  const payoutPath = (name: string, meaning: string) =>
    payoutMode === "api" ? required(name, hostPath, meaning) : undefined;
  const sendPath = payoutPath("PIX_PAYOUT_SEND_PATH", "the path that sends a Pix");
  const lookupPath = payoutPath("PIX_PAYOUT_LOOKUP_PATH", "the path that finds a sent Pix by id");

  const tls: TlsFiles = {
    cert: optional("PIX_CERT_FILE", file),
    key: optional("PIX_CERT_KEY_FILE", file),
    pfx: optional("PIX_P12_FILE", file),
    passphrase: env.PIX_CERT_PASSPHRASE,
    ca: optional("PIX_CA_FILE", file),
  };
  const pemFilesSet = ["PIX_CERT_FILE", "PIX_CERT_KEY_FILE"].filter(isSet).length;
  if (isSet("PIX_P12_FILE")) {
    if (pemFilesSet) problems.push("Set PIX_P12_FILE or the two PIX_CERT files, not both.");
  } else if (pemFilesSet === 1) {
    problems.push("PIX_CERT_FILE and PIX_CERT_KEY_FILE go together: set both.");
  } else if (pemFilesSet === 0 && !(base && isLoopback(base))) {
    problems.push(
      "PIX_CERT_FILE and PIX_CERT_KEY_FILE, or else PIX_P12_FILE, are not set: the client certificate that the bank knows you by.",
    );
  }
  problems.push(...tlsProblems(tls));

  const token = {
    clientSecret: optional("PIX_CLIENT_SECRET", z.string()),
    credentialsIn: optional("PIX_TOKEN_CREDENTIALS", choice("basic", "body")) ?? "basic",
    format: optional("PIX_TOKEN_FORMAT", choice("form", "json")) ?? "form",
    scopes: optional("PIX_SCOPES", z.string())?.split(/[\s,]+/) ?? [
      ...STANDARD_SCOPES,
      ...(payoutMode === "api" ? PAYOUT_SCOPES : []),
    ],
  };
  const rest = {
    headers: optional("PIX_HEADERS", headers) ?? {},
    query: optional("PIX_QUERY", query) ?? {},
    merchant: {
      name: optional("PIX_MERCHANT_NAME", label) ?? "Repasse",
      city: optional("PIX_MERCHANT_CITY", label) ?? "Brasilia",
    },
    sendsAtOnce: optional("PIX_SENDS_AT_ONCE", wholeNumber(16)) ?? 4,
    timeoutMs: (optional("PIX_TIMEOUT_SECONDS", wholeNumber(30)) ?? 10) * SECOND,
    listDays: optional("PIX_LIST_DAYS", wholeNumber(365)) ?? 4,
  };

  if (problems.length || !base || !tokenUrl || !clientId || !key) return { problems };
  const onHost = (path: string) => base.origin + trimSlashes(path);
  return {
    settings: {
      ...rest,
      baseUrl: onHost(base.pathname),
      token: { ...token, url: tokenUrl.origin + tokenUrl.pathname, clientId },
      tls,
      pixKey: key,
      payouts:
        sendPath && lookupPath
          ? { sendUrl: onHost(sendPath), lookupUrl: onHost(lookupPath) }
          : null,
    },
  };
}
