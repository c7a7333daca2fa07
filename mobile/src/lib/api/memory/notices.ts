import {
  claimDeadline,
  found,
  noticesOfKind,
  noticesOfMove,
  pageQuerySchema,
  reportDeadline,
  type MoveCause,
  type NoticeKind,
  type OrderNoticeKind,
  type UserNotice,
} from "@repasse/domain";
import type { Caller, Calls } from "./calls";
import type { NoticeRecord } from "./notice-records";
import { paged, parse, type OrderRecord, type Records } from "./records";

type About = Partial<Pick<NoticeRecord, "orderId" | "eventId" | "dateId" | "amountCents">>;

export function tell(records: Records, userId: string, kind: NoticeKind, about: About = {}) {
  const none = { orderId: null, eventId: null, dateId: null, amountCents: null };
  const [id, at] = [records.newId(), records.now().toISOString()];
  records.notices.push({ id, userId, kind, at, read: false, ...none, ...about });
}

export const aboutOrder = ({ id, eventId, dateId }: OrderRecord) => ({
  orderId: id,
  eventId,
  dateId,
});

function tellParties(records: Records, order: OrderRecord, told: ReturnType<typeof noticesOfKind>) {
  for (const { role, kind } of told) tell(records, order[`${role}Id`], kind, aboutOrder(order));
}

export const tellOfOrder = (records: Records, order: OrderRecord, kind: OrderNoticeKind) =>
  tellParties(records, order, noticesOfKind(kind));

export function tellOfMove(records: Records, order: OrderRecord, cause: MoveCause) {
  tellParties(records, order, noticesOfMove(cause));
  if (cause !== "payment") return;
  records.alerts = records.alerts.filter(
    ({ userId, eventId }) => userId !== order.buyerId || eventId !== order.eventId,
  );
}

const noticesOf = (records: Records, userId: string) =>
  records.notices.filter((notice) => notice.userId === userId);

export const countUnread = (records: Records, userId: string) =>
  noticesOf(records, userId).filter(({ read }) => !read).length;

function withFacts(records: Records, { userId, ...notice }: NoticeRecord): UserNotice {
  if (!notice.eventId) return { ...notice, show: null, order: null };
  const { name: eventName, venue, dates } = found(records.events.get(notice.eventId));
  const date = dates.find(({ id }) => id === notice.dateId);
  const { name: venueName, timeZone } = venue;
  const show = { eventName, venueName, timeZone, startsAt: date?.startsAt ?? null };
  if (!notice.orderId || !date) return { ...notice, show, order: null };
  const { buyerId, qty, totalCents, deliverBy, deliveredAt, formerStartsAt } = records.order(
    notice.orderId,
  );
  const order = {
    role: buyerId === userId ? ("buyer" as const) : ("seller" as const),
    qty,
    totalCents,
    deliverBy: deliverBy ?? date.startsAt,
    reportBy: deliveredAt && reportDeadline(deliveredAt).toISOString(),
    claimUntil: claimDeadline(date).toISOString(),
    formerStartsAt,
  };
  return { ...notice, show, order };
}

export const noticeCalls = (
  records: Records,
  caller: Caller,
): Pick<Calls, "listNotices" | "markNoticesRead"> => ({
  listNotices(query = {}) {
    const newestFirst = noticesOf(records, caller.user().id).reverse();
    const notices = newestFirst.map((notice) => withFacts(records, notice));
    return paged(notices, parse(pageQuerySchema, query));
  },

  markNoticesRead(noticeId) {
    for (const notice of noticesOf(records, caller.user().id)) {
      notice.read ||= notice.id === (noticeId ?? notice.id);
    }
  },
});
