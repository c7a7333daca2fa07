import { LANGUAGES, LEGAL_PAGE_IDS } from "@repasse/domain";
import type { Content } from "@repasse/domain/operator";

export const toValues = ({ operator, pages, faq }: Content) => ({
  operator: operator ?? { name: "", taxId: "", address: "", email: "" },
  faq,
  pages: LANGUAGES.flatMap((language) =>
    LEGAL_PAGE_IDS.map((id) => ({
      id,
      language,
      text: pages.find((page) => page.id === id && page.language === language)?.text ?? "",
    })),
  ),
});
export type ContentValues = ReturnType<typeof toValues>;

/** The company may stay blank until it is first given. */
export const toChange = ({ operator, faq, pages }: ContentValues, stored: Content) => ({
  version: stored.version,
  operator: stored.operator || Object.values(operator).some(Boolean) ? operator : null,
  faq: faq.map((entry, order) => ({ ...entry, order })),
  pages,
});
