export const LANGUAGES = ["en", "pt-BR"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Any Portuguese tag reads Brazilian Portuguese; everything else reads English. */
export function languageFor(tag: string | null | undefined): Language {
  return /^\s*pt\b/i.test(tag?.replace("_", "-") ?? "") ? "pt-BR" : "en";
}
