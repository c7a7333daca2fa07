import { DAY, shift } from "@repasse/domain";
import { written } from "@/lib/format";

// Days are written as 2027-05-01, and counted in UTC, where none is short or long.
const dayOf = (moment: Date) => moment.toISOString().slice(0, 10);

export const writtenDay = (day: string) => written(day, "UTC").fullDay;

/** The whole month that lies `step` months from this day's. */
export function monthAround(day: string, step = 0) {
  const date = new Date(day);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + step];
  return {
    from: dayOf(new Date(Date.UTC(year, month, 1))),
    to: dayOf(new Date(Date.UTC(year, month + 1, 0))),
  };
}

export const countDays = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY + 1;

export const dayAfter = (day: string, days: number) => dayOf(shift(day, days * DAY));
