import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { formatMoney, MINUTE, SECOND, type Language } from "@repasse/domain";
import type { Context } from "../context";
import { renderLetter, type Letter } from "./letter";
import { MAIL_TEXTS } from "./texts";

export interface Farewell {
  email: string;
  language: Language;
  /** Given to whoever is, or may yet be, owed money. */
  claimReference: string | null;
  unpaidCents: number;
  /** The part of `unpaidCents` that is never sent by itself. */
  mustClaimCents: number;
  mayBeOwedCents: number;
}

/** The address is kept in memory for no longer than these waits add up to. */
const WAITS = [0, 5 * SECOND, 30 * SECOND, 2 * MINUTE, 10 * MINUTE, 45 * MINUTE];

function writeFarewell({ settings }: Context, farewell: Farewell): Letter {
  const { language, claimReference, unpaidCents, mustClaimCents, mayBeOwedCents } = farewell;
  const { farewell: t, contactSupport, accountFooter } = MAIL_TEXTS[language];
  const letter = { language, title: t.title, paragraphs: [t.body], footer: accountFooter };
  if (!claimReference) return letter;
  const owed = [
    [t.mustClaim, mustClaimCents],
    [t.goingBack, unpaidCents - mustClaimCents],
    [t.mayBeOwed, mayBeOwedCents],
  ] as const;
  for (const [word, cents] of owed) {
    if (cents > 0) letter.paragraphs.push(word(formatMoney(cents, language)));
  }
  letter.paragraphs.push(t.reference);
  const action = { label: contactSupport, url: settings.SUPPORT_URL };
  return { ...letter, code: claimReference, action };
}

async function keepSending(context: Context, farewell: Farewell) {
  if (!context.mailer) return;
  const content = await renderLetter(writeFarewell(context, farewell));
  const mail = { ...content, to: farewell.email, id: randomUUID() };
  for (const wait of WAITS) {
    await setTimeout(wait, undefined, { ref: false });
    const failure = await context.mailer.send(mail);
    if (!failure || failure.fault === "address") return;
    context.log.warn({ reason: failure.reason }, "a farewell was not sent");
  }
}

/** Sent from memory, since nothing that names a deleted user may be stored. Returns at once. */
export function sendFarewell(context: Context, farewell: Farewell): void {
  keepSending(context, farewell).catch((error: unknown) =>
    context.log.error({ err: error }, "a farewell failed"),
  );
}
