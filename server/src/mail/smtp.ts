import { isIP } from "node:net";
import { SECOND } from "@repasse/domain";
import { createTransport } from "nodemailer";
import addressparser from "nodemailer/lib/addressparser";
import { z } from "zod";
import { settingsError } from "../base/settings";
import type { Mailer, MailFailure } from "./mailer";

/** Enough that codes, other mail and a farewell never wait for one another's connection. */
const MAX_CONNECTIONS = 16;

export interface MailSettings {
  MAIL_URL?: string;
  MAIL_FROM?: string;
}

const isLoopback = (host: string) =>
  host === "localhost" || host === "::1" || (isIP(host) === 4 && host.startsWith("127."));

/** Only the URL's parts are read. Nodemailer would take its query as options, unsafe ones too. */
export function connectionOf(mailUrl: string) {
  const url = new URL(mailUrl);
  if (url.search || url.hash || url.pathname.length > 1) {
    throw settingsError([
      "MAIL_URL: must end at the port. In a password, write / ? # as %2F %3F %23",
    ]);
  }
  const host = url.hostname.replace(/^\[|\]$/g, "");
  const secure = url.protocol === "smtps:";
  const auth = url.username
    ? { user: decode(url.username), pass: decode(url.password) }
    : undefined;
  return {
    host,
    port: Number(url.port) || (secure ? 465 : auth ? 587 : 25),
    secure,
    auth,
    // A local server's certificate is usually self-signed, and nothing leaves the machine.
    tls: { rejectUnauthorized: !isLoopback(host) },
    requireTLS: auth !== undefined && !isLoopback(host),
  };
}

function decode(part: string) {
  try {
    return decodeURIComponent(part);
  } catch {
    throw settingsError(["MAIL_URL: write a % in the user or password as %25"]);
  }
}

function senderOf(from: string | undefined) {
  if (!from) throw settingsError(["MAIL_FROM is not set"]);
  const [sender, ...others] = addressparser(from, { flatten: true });
  if (!sender || others.length > 0 || !/^[^\s@]+@[^\s@]+$/.test(sender.address)) {
    throw settingsError(["MAIL_FROM: must be one address, like Repasse <avisos@example.com>"]);
  }
  return { name: sender.name || "Repasse", address: sender.address };
}

const smtpErrorSchema = z.object({
  message: z.string(),
  code: z.string().optional(),
  command: z.string().optional(),
  responseCode: z.number().optional(),
  response: z.string().optional(),
});

// Servers also refuse the sender, or refuse to relay, in reply to RCPT TO. RFC 3463 tells those
// apart: 5.1.7 and 5.1.8 are about the sender, and 5.5 and 5.7 about the protocol and policy.
const blamesTheAddress = (response: string) =>
  /^(501|55[0-3]|556)\b/.test(response) &&
  !/^\d+[ -]5\.(1\.[78]|[57]\.\d+)\b|relay(ing)? (access )?(denied|not)|sender/i.test(
    response.replace(/\S*@\S*/g, ""),
  );

export function failureOf(error: unknown): MailFailure {
  const { message, code, command, responseCode, response = "" } = smtpErrorSchema.parse(error);
  const isAboutThisMail = code === "EMESSAGE" || command === "RCPT TO" || command === "API";
  const isForGood = command === "RCPT TO" && blamesTheAddress(response);
  return {
    fault: isForGood ? "address" : isAboutThisMail ? "message" : "server",
    reason: [code, command, responseCode].filter(Boolean).join(" "),
    detail: message,
  };
}

/** Null with no mail server. */
export function createMailer({ MAIL_URL, MAIL_FROM }: MailSettings): Mailer | null {
  if (!MAIL_URL || MAIL_URL === "none") return null;
  const from = senderOf(MAIL_FROM);
  const domain = from.address.slice(from.address.indexOf("@") + 1);
  const transport = createTransport({
    ...connectionOf(MAIL_URL),
    pool: true,
    maxConnections: MAX_CONNECTIONS,
    maxMessages: 1000,
    // Trying again is the queue's job.
    maxRequeues: 0,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 30 * SECOND,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    send: ({ to, id, unsubscribeUrl, ...content }) =>
      transport
        .sendMail({
          ...content,
          from,
          to: { name: "", address: to },
          messageId: `<${id}@${domain}>`,
          headers: {
            "Auto-Submitted": "auto-generated",
            ...(unsubscribeUrl && {
              "List-Unsubscribe": { prepared: true, value: `<${unsubscribeUrl}>` },
              "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            }),
          },
        })
        .then(() => null, failureOf),
    close: () => transport.close(),
  };
}
