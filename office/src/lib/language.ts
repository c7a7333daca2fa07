import { languageFor, type Language } from "@repasse/domain";

const STORAGE_KEY = "repasse-office-language";

export const language = languageFor(localStorage.getItem(STORAGE_KEY) ?? navigator.language);

export const LANGUAGE_NAMES: Record<Language, string> = { "pt-BR": "Português", en: "English" };

/** Texts are chosen once, as the page loads. */
export function switchLanguage(chosen: Language) {
  localStorage.setItem(STORAGE_KEY, chosen);
  location.reload();
}

/** English sets the shape, so a text that Portuguese lacks is a type error. */
export const pickTexts = <Texts>(texts: { en: Texts; "pt-BR": NoInfer<Texts> }) => texts[language];

/** A name for each member of a set, as [English, Portuguese]. */
export function pickNames<Key extends string>(names: Record<Key, readonly [string, string]>) {
  const pairs = Object.entries<readonly [string, string]>(names);
  const chosen = pairs.map(([key, pair]) => [key, pair[language === "en" ? 0 : 1]]);
  return Object.fromEntries(chosen) as Record<Key, string>;
}

/** The name of a code that the server sent. One that a newer server added is shown as it is. */
export const nameIn = (names: Record<string, string>, code: string) =>
  names[code] ?? code.replaceAll("_", " ");

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString(language)} ${count === 1 ? one : many}`;
