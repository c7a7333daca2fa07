import { cleanLine } from "../input/text";

const fold = (text: string) =>
  cleanLine(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();

interface Searchable {
  name: string;
  city: string;
}

export const searchText = ({ name, city }: Searchable) => fold(`${name} ${city}`);

/** Commas separate words too, as in "maré, são paulo". */
export const searchWords = (query: string) => fold(query).split(/[ ,]/).filter(Boolean);

export function matchesSearch(event: Searchable, query: string): boolean {
  const text = searchText(event);
  return searchWords(query).every((word) => text.includes(word));
}
