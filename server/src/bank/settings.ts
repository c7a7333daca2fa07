import { readFileSync } from "node:fs";
import { validateHeaderName, validateHeaderValue } from "node:http";
import { SECOND } from "@repasse/domain";
import { z } from "zod";
import { readSettings } from "../base/settings";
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
export const pixKeySchema = z
  .string()
  .regex(
    /^(\d{11}|[\dA-Z]{12}\d\d|\+\d{11,15}|(?=.{1,77}$)[^\s@A-Z]+@[^\s@A-Z]+|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})$/,
    "must be a Pix key as the bank holds it: a CPF or CNPJ with no punctuation, a phone like +5511987654321, a lower-case e-mail or a random key with its hyphens",
  );

const label = z.string().regex(/[A-Za-z]/, "must have Latin letters in it");

const common = z.object({
  PIX_BASE_URL: address,
  PIX_TOKEN_URL: address,
  PIX_CLIENT_ID: z.string(),
  PIX_CLIENT_SECRET: z.string().optional(),
  PIX_KEY: pixKeySchema,
  PIX_PAYOUTS: choice("api", "manual"),
  PIX_PAYOUT_SEND_PATH: z.string().optional(),
  PIX_PAYOUT_LOOKUP_PATH: z.string().optional(),
  PIX_TOKEN_CREDENTIALS: choice("basic", "body").default("basic"),
  PIX_TOKEN_FORMAT: choice("form", "json").default("form"),
  PIX_SCOPES: z.string().optional(),
  PIX_HEADERS: headers.default({}),
  PIX_QUERY: query.default({}),
  PIX_MERCHANT_NAME: label.default("Repasse"),
  PIX_MERCHANT_CITY: label.default("Brasilia"),
  PIX_SENDS_AT_ONCE: wholeNumber(16).default(4),
  PIX_TIMEOUT_SECONDS: wholeNumber(30).default(10),
  PIX_LIST_DAYS: wholeNumber(365).default(4),
});
const withPayouts = common.extend({
  PIX_PAYOUT_SEND_PATH: hostPath,
  PIX_PAYOUT_LOOKUP_PATH: hostPath,
});

const tlsFiles = z
  .object({ PIX_CERT_FILE: file, PIX_CERT_KEY_FILE: file, PIX_P12_FILE: file, PIX_CA_FILE: file })
  .partial()
  .transform((files) => ({
    cert: files.PIX_CERT_FILE,
    key: files.PIX_CERT_KEY_FILE,
    pfx: files.PIX_P12_FILE,
    ca: files.PIX_CA_FILE,
  }));

function readTls(env: NodeJS.ProcessEnv): { tls: TlsFiles; problems: string[] } {
  const read = readSettings(tlsFiles, env);
  if ("problems" in read) return { tls: {}, problems: read.problems };
  // Taken as it is, since a passphrase may begin or end with a space.
  const tls = { ...read.settings, passphrase: env.PIX_CERT_PASSPHRASE };
  const base = address.safeParse(env.PIX_BASE_URL?.trim()).data;
  return { tls, problems: tlsProblems(tls, { needsCertificate: !(base && isLoopback(base)) }) };
}

function toBankSettings(given: z.output<typeof common>, tls: TlsFiles): BankSettings {
  const { PIX_BASE_URL: base, PIX_TOKEN_URL: tokenUrl } = given;
  const onHost = (path = "") => base.origin + trimSlashes(path);
  const sendsPayouts = given.PIX_PAYOUTS === "api";
  return {
    baseUrl: onHost(base.pathname),
    token: {
      url: tokenUrl.origin + tokenUrl.pathname,
      clientId: given.PIX_CLIENT_ID,
      clientSecret: given.PIX_CLIENT_SECRET,
      credentialsIn: given.PIX_TOKEN_CREDENTIALS,
      format: given.PIX_TOKEN_FORMAT,
      scopes: given.PIX_SCOPES?.split(/[\s,]+/) ?? [
        ...STANDARD_SCOPES,
        ...(sendsPayouts ? PAYOUT_SCOPES : []),
      ],
    },
    headers: given.PIX_HEADERS,
    query: given.PIX_QUERY,
    tls,
    pixKey: given.PIX_KEY,
    merchant: { name: given.PIX_MERCHANT_NAME, city: given.PIX_MERCHANT_CITY },
    payouts: sendsPayouts
      ? {
          sendUrl: onHost(given.PIX_PAYOUT_SEND_PATH),
          lookupUrl: onHost(given.PIX_PAYOUT_LOOKUP_PATH),
        }
      : null,
    sendsAtOnce: given.PIX_SENDS_AT_ONCE,
    timeoutMs: given.PIX_TIMEOUT_SECONDS * SECOND,
    listDays: given.PIX_LIST_DAYS,
  };
}

/** Names every missing or bad PIX_* variable at once. */
export function readBankSettings(
  env: NodeJS.ProcessEnv,
): { settings: BankSettings } | { problems: string[] } {
  const read = readSettings(env.PIX_PAYOUTS?.trim() === "api" ? withPayouts : common, env);
  const { tls, problems } = readTls(env);
  if ("problems" in read) return { problems: [...read.problems, ...problems] };
  return problems.length > 0 ? { problems } : { settings: toBankSettings(read.settings, tls) };
}
