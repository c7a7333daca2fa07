import { cleanLine } from "../input/text";

const NOT_LETTER_OR_DIGIT = /[^\p{L}\p{N}]+/gu;
/** Typed for "&", which the stored text lacks like any other punctuation. */
const CONNECTIVES = ["e", "and"];

const fold = (text: string) =>
  cleanLine(text)
    .normalize("NFKD")
    .replace(/[\u02b0-\u036f'\u2018\u2019`]/g, "")
    .toLowerCase();

interface Searchable {
  name: string;
  venueName: string;
  city: string;
}

/** Each part's letters and digits run together, so that "acdc" and "ac dc" both find "AC/DC". */
export const searchText = ({ name, venueName, city }: Searchable) =>
  [name, city, venueName].map((part) => fold(part).replace(NOT_LETTER_OR_DIGIT, "")).join(" ");

function wordsIn(typed: string): string[] {
  const parts = typed.split(NOT_LETTER_OR_DIGIT).filter(Boolean);
  const isInitials = parts.length > 1 && parts.every((part) => part.length === 1);
  return isInitials ? [parts.join("")] : parts;
}

/** What an event's search text must all contain. Null if the query is punctuation alone. */
export function searchWords(query: string): string[] | null {
  const words = fold(query).split(" ").flatMap(wordsIn);
  if (words.length === 0) return cleanLine(query) ? null : [];
  const telling = words.filter((word) => !CONNECTIVES.includes(word));
  return telling.length > 0 ? telling : words;
}

export function matchesSearch(event: Searchable, query: string): boolean {
  const text = searchText(event);
  return searchWords(query)?.every((word) => text.includes(word)) ?? false;
}
