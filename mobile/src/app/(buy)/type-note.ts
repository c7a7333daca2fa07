import type { EventDetail } from "@repasse/domain";

/** What a type of ticket needs at the gate, if anything. */
export const typeNoteOf = ({ typeNotes }: EventDetail, ticketType: string) =>
  Object.hasOwn(typeNotes, ticketType) ? typeNotes[ticketType] : undefined;
