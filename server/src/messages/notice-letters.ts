import {
  REMINDER_KINDS,
  targetOfNotice,
  wordNotice,
  writtenDate,
  type Language,
  type NoticeTarget,
  type UserNotice,
} from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { cheapestOffer } from "../alerts/offers";
import { stopAlertPath } from "../alerts/stop-page";
import type { Context } from "../context";
import { query } from "../db/database";
import { array, literals } from "../db/fragments";
import { selectNotices } from "../notices/list";
import { joinReminders } from "../notices/reminder-times";
import type { Letter } from "./letter";
import type { QueuedMail } from "./queue";
import { MAIL_TEXTS } from "./texts";

function pathOf(target: NoticeTarget) {
  switch (target.screen) {
    case "ticket":
      return `/orders/${target.orderId}`;
    case "sale":
      return `/sales/${target.orderId}`;
    case "event":
      return `/e/${target.eventId}${target.dateId ? `?date=${target.dateId}` : ""}`;
    default:
      return `/${target.screen}`;
  }
}

export function writeNoticeLetter(notice: UserNotice, language: Language, origin: string): Letter {
  const t = MAIL_TEXTS[language];
  const { title, body } = wordNotice(notice, language);
  const target = targetOfNotice(notice);
  const action = { label: t.open[target.screen], url: origin + pathOf(target) };
  const letter = { language, title, paragraphs: [body], action, footer: t.accountFooter };
  if (!notice.show) return letter;
  const { eventName, venueName, startsAt, timeZone } = notice.show;
  const when = startsAt && writtenDate(startsAt, timeZone, language).fullDayTime;
  const details = [when, venueName].filter(Boolean).join(" · ");
  return { ...letter, show: { name: eventName, details }, footer: t.footer };
}

/** A reminder must still be true, and an alert's tickets still on offer. Their price may have changed. */
async function findStillTrue({ database, clock }: Context, areTheNotices: SQL) {
  const now = clock.now();
  const rows = await query<{ id: string; stopToken: string | null; priceCents: number | null }>(
    database.db,
    sql`
      select n.id::text, a.stop_token as "stopToken", offer.unit_price_cents as "priceCents"
      from notices n
      left join alerts a
        on n.kind = 'tickets_on_offer' and a.user_id = n.user_id and a.event_id = n.event_id
      left join lateral (${cheapestOffer(sql`n.date_id`, now)}) offer on true
      where ${areTheNotices} and case
        when n.kind in ${literals(REMINDER_KINDS)} then exists (
          select from orders o ${joinReminders}
          where o.id = n.order_id and r.kind = n.kind
            and r.true_from <= ${now} and r.true_until > ${now})
        when n.kind = 'tickets_on_offer' then a.told_at <= n.at and offer.date_id is not null
        else true end`,
  );
  return new Map(rows.map(({ id, ...alert }) => [id, alert]));
}

/** Reads what a batch's notices need, and returns their writer. It gives null for one to drop. */
export async function prepareNoticeLetters(context: Context, mails: QueuedMail[]) {
  const ids = mails.flatMap(({ noticeId }) => noticeId ?? []);
  if (ids.length === 0) return () => null;
  const areTheNotices = sql`n.id = any (${array(ids, "text")}::bigint[])`;
  const stillTrue = await findStillTrue(context, areTheNotices);
  const chosen = sql`select * from notices n where ${areTheNotices}`;
  const notices = await selectNotices(context.database.db, chosen);
  const origin = context.settings.PUBLIC_URL;

  return ({ noticeId, language, isConfirmed }: QueuedMail): Letter | null => {
    const notice = notices.find(({ id }) => id === noticeId);
    const truth = notice && stillTrue.get(notice.id);
    if (!truth) return null;
    const { stopToken, priceCents } = truth;
    if (!stopToken) return writeNoticeLetter(notice, language, origin);
    if (!isConfirmed) return null;
    const letter = writeNoticeLetter({ ...notice, amountCents: priceCents }, language, origin);
    const t = MAIL_TEXTS[language];
    const unsubscribe = { label: t.stopAlert, url: origin + stopAlertPath(stopToken) };
    return { ...letter, footer: t.alertFooter, unsubscribe };
  };
}
