import {
  alertEditSchema,
  found,
  hasPassed,
  HOUR,
  invalid,
  listingStatus,
  MAX_ALERTS,
  Refusal,
  salesAreOpen,
  salesWindow,
  shift,
  type TicketAlert,
} from "@repasse/domain";
import type { Caller, Calls } from "./calls";
import type { AlertRecord } from "./notice-records";
import { tell } from "./notices";
import { parse, type Records } from "./records";

function openDatesOf(
  records: Records,
  { eventId, dateId }: Pick<AlertRecord, "eventId" | "dateId">,
) {
  const event = found(records.events.get(eventId));
  return event.dates.filter(
    (date) =>
      date.id === (dateId ?? date.id) && salesAreOpen(salesWindow(event, date), records.now()),
  );
}

function offersFor(records: Records, alert: AlertRecord) {
  const dateIds = openDatesOf(records, alert).map(({ id }) => id);
  return records.listings
    .filter(({ eventId, dateId }) => eventId === alert.eventId && dateIds.includes(dateId))
    .filter((listing) => listingStatus(listing) === "active" && listing.sellerId !== alert.userId)
    .filter(({ unitPriceCents }) => unitPriceCents <= (alert.maxPriceCents ?? Infinity))
    .sort((a, b) => a.unitPriceCents - b.unitPriceCents);
}

/** Ends the alerts whose dates have closed, and tells of offers that are new or cheaper. */
export function tellAlerts(records: Records) {
  records.alerts = records.alerts.filter((alert) => openDatesOf(records, alert).length > 0);
  for (const alert of records.alerts) {
    if (alert.toldAt && !hasPassed(shift(alert.toldAt, HOUR), records.now())) continue;
    const offers = offersFor(records, alert);
    const { knownPrices } = alert;
    alert.knownPrices = new Map(offers.map(({ id, unitPriceCents }) => [id, unitPriceCents]));
    const isNews = offers.some(
      ({ id, unitPriceCents }) => unitPriceCents < (knownPrices.get(id) ?? Infinity),
    );
    if (!offers[0] || !isNews) continue;
    const { eventId, dateId, unitPriceCents: amountCents } = offers[0];
    tell(records, alert.userId, "tickets_on_offer", { eventId, dateId, amountCents });
    alert.toldAt = records.now();
  }
}

function view(
  records: Records,
  { eventId, dateId, maxPriceCents, createdAt }: AlertRecord,
): TicketAlert {
  const { name: eventName, venue, dates } = found(records.events.get(eventId));
  const { startsAt = null, label: dateLabel = null } = dates.find(({ id }) => id === dateId) ?? {};
  return {
    eventId,
    dateId,
    maxPriceCents,
    createdAt,
    eventName,
    timeZone: venue.timeZone,
    startsAt,
    dateLabel,
  };
}

export function alertCalls(
  records: Records,
  caller: Caller,
): Pick<Calls, "listAlerts" | "saveAlert" | "removeAlert"> {
  function own() {
    const { id } = caller.user();
    return records.alerts.filter(({ userId }) => userId === id);
  }
  const ownFor = (eventId: string) => own().find((alert) => alert.eventId === eventId);

  return {
    listAlerts: () => ({
      items: own()
        .reverse()
        .map((alert) => view(records, alert)),
      nextCursor: null,
    }),

    saveAlert(eventId, input) {
      const known = ownFor(eventId);
      const { dateId = null, maxPriceCents = null } = parse(alertEditSchema, input);
      const { dates } = found(records.events.get(eventId));
      if (dateId && !dates.some(({ id }) => id === dateId))
        throw invalid({ dateId: "unknown_choice" });
      if (openDatesOf(records, { eventId, dateId }).length === 0) throw new Refusal("sales_closed");
      if (!known && own().length >= MAX_ALERTS) throw new Refusal("too_many_alerts");

      const wish = { dateId, maxPriceCents, knownPrices: new Map() };
      if (known) return view(records, Object.assign(known, wish));
      const alert = {
        ...wish,
        userId: caller.user().id,
        eventId,
        createdAt: records.now().toISOString(),
      };
      records.alerts.push(alert);
      return view(records, alert);
    },

    removeAlert(eventId) {
      const known = ownFor(eventId);
      records.alerts = records.alerts.filter((alert) => alert !== known);
    },
  };
}
