import { cleanLine, fieldMessage } from "@repasse/domain";
import { catalogueEventSchema, type ShowForm } from "@repasse/domain/operator";
import { wallTime } from "@/lib/format";
import { newCatalogueId } from "@/lib/ids";
import { language } from "@/lib/language";
import { checkFields } from "@/lib/problems";
import { texts } from "./texts";

const USUAL_TYPES = ["Inteira", "Meia-entrada"];

export const newDate = () => ({ id: newCatalogueId(), startsAt: "", endsAt: "", label: "" });

export function toValues(stored: ShowForm | null) {
  const timeZone = stored?.venue.timeZone;
  const notes = new Map(Object.entries(stored?.typeNotes ?? {}));
  return {
    name: stored?.name ?? "",
    venueId: stored?.venueId ?? null,
    imageUrl: stored?.imageUrl ?? null,
    note: stored?.note ?? "",
    types: (stored?.ticketTypes ?? USUAL_TYPES).map((name) => ({
      name,
      note: notes.get(name) ?? "",
    })),
    dates: stored?.dates.map(({ id, startsAt, endsAt, label }) => ({
      id,
      startsAt: wallTime(startsAt, timeZone),
      endsAt: endsAt ? wallTime(endsAt, timeZone) : "",
      label: label ?? "",
    })) ?? [newDate()],
  };
}
export type ShowValues = ReturnType<typeof toValues>;

/** The show as a catalogue gives it. */
export function toShow({ types, dates, ...values }: ShowValues, stored: ShowForm | null) {
  // A field drops a time's seconds, so one that wasn't touched is sent as stored, or it would move.
  const exact = (typed: string, was?: string | null) =>
    was && values.venueId === stored?.venueId && typed === wallTime(was, stored.venue.timeZone)
      ? was
      : typed;
  const noted = types.filter(({ name, note }) => cleanLine(name) && cleanLine(note));
  return {
    ...values,
    id: stored?.id ?? newCatalogueId(values.name),
    ticketTypes: types.map(({ name }) => name),
    typeNotes: Object.fromEntries(noted.map(({ name, note }) => [name, note])),
    dates: dates.map((date) => {
      const was = stored?.dates.find(({ id }) => id === date.id);
      return {
        ...date,
        startsAt: exact(date.startsAt, was?.startsAt),
        endsAt: exact(date.endsAt, was?.endsAt) || null,
      };
    }),
  };
}
export type Show = ReturnType<typeof toShow>;

/** The import's own checks, with the faults that this form allows worded for it. */
export function findProblems(values: ShowValues, stored: ShowForm | null) {
  const problems = checkFields(catalogueEventSchema, toShow(values, stored));
  if (!values.venueId) problems.venueId = texts.chooseVenue;
  values.dates.forEach(({ startsAt, endsAt }, index) => {
    if (!startsAt) problems[`dates.${index}.startsAt`] = fieldMessage("required", language);
    if (endsAt && endsAt <= startsAt) problems[`dates.${index}.endsAt`] = texts.endsTooSoon;
  });
  const names = values.types.map(({ name }) => cleanLine(name));
  names.forEach((name, index) => {
    if (name && names.indexOf(name) < index) problems[`ticketTypes.${index}`] = texts.typeTwice;
  });
  return problems;
}
