import { languageFor, type Language } from "@repasse/domain/core";
import { getLocales } from "expo-localization";

let language: Language = "en";

/** Both platforms restart the app's screens when the device's language changes. */
export function followDeviceLanguage() {
  language = languageFor(getLocales()[0].languageTag);
}

export const currentLanguage = () => language;

/**
 * One area's texts. English sets the shape, so a text that Portuguese lacks is a type error.
 * Call the result while drawing, not at import.
 */
export function defineTexts<Texts>(texts: { en: Texts; "pt-BR": NoInfer<Texts> }): () => Texts {
  return () => texts[language];
}

export const counted = (count: number, one: string, many: string) =>
  `${count} ${count === 1 ? one : many}`;
