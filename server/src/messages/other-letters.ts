import { EMAIL_CHANGED } from "@repasse/domain";
import type { Context } from "../context";
import type { CodePurpose, OperatorMailKind } from "../db/schema";
import { makeMailedCode, mayResetByMail } from "../notices/codes";
import type { Letter } from "./letter";
import type { QueuedMail } from "./queue";
import { MAIL_TEXTS } from "./texts";

function writeSupportLetter(
  { settings }: Context,
  { language }: QueuedMail,
  title: string,
  body: string,
) {
  const t = MAIL_TEXTS[language];
  const action = { label: t.contactSupport, url: settings.SUPPORT_URL };
  return { language, title, paragraphs: [body], action, footer: t.accountFooter };
}

export function writeFormerEmailLetter(context: Context, mail: QueuedMail): Letter {
  return writeSupportLetter(context, mail, ...EMAIL_CHANGED[mail.language]);
}

export async function writeCodeLetter(context: Context, mail: QueuedMail, purpose: CodePurpose) {
  const { database, clock, settings } = context;
  const { id: mailId, userId, address, language } = mail;
  if (!userId || !address) return null;
  const t = MAIL_TEXTS[language];
  if (purpose === "reset_code" && !(await mayResetByMail(database.db, userId))) {
    return writeSupportLetter(context, mail, t.noReset.title, t.noReset.body);
  }
  const code = await makeMailedCode(database.db, purpose, { mailId, userId, address }, clock.now());
  if (!code) return null;
  const path =
    purpose === "reset_code"
      ? `/reset-password?${new URLSearchParams({ code, email: address })}`
      : `/confirm-email?code=${code}`;
  const { title, body, action: label } = t[purpose];
  const action = { label, url: settings.PUBLIC_URL + path };
  return { language, title, paragraphs: [body], code, action, footer: t.accountFooter };
}

export function writeOperatorLetter(
  context: Context,
  mail: QueuedMail,
  kind: OperatorMailKind,
): Letter {
  const { language, count } = mail;
  const t = MAIL_TEXTS[language].operator;
  const { title, body } = t[kind](count ?? 0);
  const action = { label: t.action, url: `${context.settings.PUBLIC_URL}/office` };
  return { language, title, paragraphs: [body], action, footer: t.footer };
}
