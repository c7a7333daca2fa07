import { randomUUID } from "node:crypto";
import { parseEmail } from "@repasse/domain";
import { mailSettingsSchema, readSettings, settingsError } from "../base/settings";
import { StartupError } from "../base/startup-error";
import type { MailFailure } from "../mail/mailer";
import { createMailer } from "../mail/smtp";
import { renderLetter } from "../messages/letter";

/** The first pattern that a failure matches gives the advice. */
const ADVICE: [RegExp, string][] = [
  [/^EDNS/, "The host in MAIL_URL was not found."],
  [/^EAUTH/, "The mail server refused the user or password in MAIL_URL."],
  [
    /^\S+ (MAIL FROM|RCPT TO) 530/,
    "The mail server wants TLS and a sign-in. Put a user and password in MAIL_URL.",
  ],
  [
    /wrong version number|packet length/i,
    "That port does not start with TLS. Begin MAIL_URL with smtp://.",
  ],
  [/altnames/i, "The mail server's certificate is not for the host in MAIL_URL."],
  [
    /^E(SOCKET|TLS).*certificate/i,
    "The certificate of the server in MAIL_URL can't be verified. If its CA is your own, name that file in NODE_EXTRA_CA_CERTS.",
  ],
  [
    /^ETLS/,
    "The server in MAIL_URL offers no STARTTLS, so the password was not sent. Turn its TLS on, or use smtps://.",
  ],
  [
    /greeting/i,
    "The port in MAIL_URL did not greet us as a mail server. If it starts with TLS, as 465 does, use smtps://.",
  ],
  [/^\S+ MAIL FROM|^EENVELOPE.*sender/i, "The mail server refused the sender in MAIL_FROM."],
  [
    /^\S+ RCPT TO 5/,
    "The mail server won't relay for us. Allow this machine there, or put a user and password in MAIL_URL.",
  ],
  [/^E(ENVELOPE|MESSAGE)/, "The server in MAIL_URL did not take the message. Read its log."],
];

function adviceOn({ fault, reason, detail }: MailFailure) {
  if (fault === "address")
    return "The mail server refused that address. Check it, and that the server in MAIL_URL relays for this machine.";
  const advice = ADVICE.find(([pattern]) => pattern.test(`${reason} ${detail}`))?.[1];
  return advice ?? "Check the host and port in MAIL_URL, and that the mail server is running.";
}

const TEST_LETTER = {
  language: "en" as const,
  title: "Repasse can send mail",
  paragraphs: ["Look at this message's headers: SPF, DKIM and DMARC should each say pass."],
  footer: "Sent by repasse check-mail.",
};

export async function checkMail(typedAddress: string, env: NodeJS.ProcessEnv): Promise<boolean> {
  const to = parseEmail(typedAddress);
  if (!to) throw new StartupError("Give the e-mail address that should get the test message.");
  const read = readSettings(mailSettingsSchema, env);
  if ("problems" in read) throw settingsError(read.problems);
  const mailer = createMailer(read.settings);
  if (!mailer) throw settingsError(["MAIL_URL names no mail server, so no mail is sent"]);

  const failure = await mailer.send({ ...(await renderLetter(TEST_LETTER)), to, id: randomUUID() });
  mailer.close();
  if (failure)
    console.log(`FAIL ${adviceOn(failure)}\n     ${failure.detail.replace(/\p{C}+/gu, " ")}`);
  else
    console.log(
      `ok   The mail server took a message for ${to}. Check that it arrives, and not as spam.`,
    );
  return !failure;
}
