import { performance } from "node:perf_hooks";
import { SECOND } from "@repasse/domain";
import pMap from "p-map";
import { sha256 } from "../base/secrets";
import type { Context } from "../context";
import type { Mailer } from "../mail/mailer";
import { inBatches } from "../sweeps/in-batches";
import { MAIL_PRIORITY } from "../notices/outbox";
import { restIfBusy } from "./rest";
import { renderLetter, type Letter } from "./letter";
import { prepareNoticeLetters } from "./notice-letters";
import { writeCodeLetter, writeFormerEmailLetter, writeOperatorLetter } from "./other-letters";
import {
  claimMail,
  finishMail,
  markAddressRefused,
  postponeMail,
  releaseMail,
  type QueuedMail,
} from "./queue";

/** A batch starts no message after this. Its claim can't run out, and a shutdown is not kept long. */
const BATCH_TIME = 3 * SECOND;

async function prepareLetters(context: Context, mails: QueuedMail[]) {
  const writeNotice = await prepareNoticeLetters(context, mails);
  return async (mail: QueuedMail): Promise<Letter | null> => {
    switch (mail.kind) {
      case "notice":
        return writeNotice(mail);
      case "former_email":
        return writeFormerEmailLetter(context, mail);
      case "reset_code":
      case "confirm_email":
        return writeCodeLetter(context, mail, mail.kind);
      default:
        return writeOperatorLetter(context, mail, mail.kind);
    }
  };
}

/** The same at every try. The time keeps it unique when a restored database reuses an id. */
const messageIdOf = ({ callbackSecret }: Context, { id, createdAt }: QueuedMail) =>
  sha256(`${callbackSecret} ${id} ${createdAt}`).slice(0, 32);

/** Each address gets its messages in order, and `connections` addresses are served at once. */
async function sendBatch(
  context: Context,
  mailer: Mailer,
  mails: QueuedMail[],
  connections: number,
) {
  const { database, clock, log } = context;
  const write = await prepareLetters(context, mails);
  const endsAt = performance.now() + BATCH_TIME;
  const outcomes = {
    done: [] as QueuedMail[],
    failed: [] as QueuedMail[],
    untried: [] as QueuedMail[],
  };
  const reasons = new Set<string>();
  let isServerDown = false;

  async function send(mail: QueuedMail): Promise<keyof typeof outcomes> {
    if (!mail.address) return "done";
    if (isServerDown) return "failed";
    if (performance.now() > endsAt) return "untried";
    const letter = await write(mail);
    if (!letter) return "done";
    const content = await renderLetter(letter);
    const failure = await mailer.send({
      ...content,
      to: mail.address,
      id: messageIdOf(context, mail),
    });
    if (!failure) return "done";
    reasons.add(failure.reason);
    isServerDown ||= failure.fault === "server";
    if (failure.fault !== "address") return "failed";
    await markAddressRefused(database.db, mail, clock.now());
    return "done";
  }

  const sendInOrder = async (address: string | null) => {
    for (const mail of mails) if (mail.address === address) outcomes[await send(mail)].push(mail);
  };
  await pMap(new Set(mails.map(({ address }) => address)), sendInOrder, {
    concurrency: connections,
  });

  await finishMail(database.db, outcomes.done);
  await releaseMail(database.db, outcomes.untried, clock.now());
  const givenUp = await postponeMail(database.db, outcomes.failed, clock.now());
  if (reasons.size > 0) {
    log.warn(
      { reasons: [...reasons], postponed: outcomes.failed.length, givenUp },
      "mail was refused",
    );
  }
}

interface Lane {
  name: string;
  /** A lower one is looked at only when the higher ones have nothing due. */
  priorities: number[];
  pause: number;
  batchSize: number;
  connections: number;
}

const mailSweep = ({ name, priorities, pause, batchSize, connections }: Lane) =>
  inBatches(name, pause, async (context) => {
    for (const priority of priorities) {
      const mails = await claimMail(context, priority, batchSize);
      if (mails.length === 0) continue;
      const startedAt = performance.now();
      await (context.mailer
        ? sendBatch(context, context.mailer, mails, connections)
        : finishMail(context.database.db, mails));
      const isBacklog = mails.length === batchSize && priority !== MAIL_PRIORITY.urgent;
      if (isBacklog) await restIfBusy(performance.now() - startedAt);
      return mails.length;
    }
    return 0;
  });

/** Codes have their own sweep and connections, so that no backlog is ever ahead of one. */
export const sendUrgentMail = mailSweep({
  name: "urgent mail",
  priorities: [MAIL_PRIORITY.urgent],
  pause: SECOND / 2,
  batchSize: 50,
  connections: 4,
});

export const sendOtherMail = mailSweep({
  name: "mail",
  priorities: [MAIL_PRIORITY.ordinary, MAIL_PRIORITY.alert],
  pause: SECOND,
  batchSize: 100,
  connections: 10,
});
