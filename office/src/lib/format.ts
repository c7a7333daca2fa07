import {
  DAY,
  formatMoney,
  HOUR,
  MINUTE,
  shift,
  writtenDate,
  zoneOffsetAt,
  type Instant,
} from "@repasse/domain";
import { BOOKS_TIME_ZONE } from "@repasse/domain/operator";
import { serverNow } from "./api";
import { counted, language, pickTexts } from "./language";

export const money = (cents: number) =>
  (cents < 0 ? "−" : "") + formatMoney(Math.abs(cents), language);

/** In Brasília's time, as the books are, unless a venue's zone is given. */
export const written = (moment: Instant, timeZone = BOOKS_TIME_ZONE) =>
  writtenDate(moment, timeZone, language);

/** 2027-05-01T21:00, as date fields take it. */
export const wallTime = (moment: Instant, timeZone = BOOKS_TIME_ZONE) =>
  shift(moment, zoneOffsetAt(moment, timeZone)).toISOString().slice(0, 16);

export const elapsed = (since: Instant) => serverNow().getTime() - new Date(since).getTime();

const dayUnit = pickTexts({ en: "day", "pt-BR": "dia" });

export function age(since: Instant) {
  const span = Math.max(elapsed(since), 0);
  if (span >= DAY) return counted(Math.floor(span / DAY), dayUnit);
  return span >= HOUR ? `${Math.floor(span / HOUR)} h` : `${Math.floor(span / MINUTE)} min`;
}

/** An id begins with its time of creation, so its end is what tells it from others. */
export const shortId = (id: string) => id.slice(-8);

export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(" · ");
