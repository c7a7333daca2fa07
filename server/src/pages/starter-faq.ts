import { LANGUAGES } from "@repasse/domain";
import type { Database } from "../db/database";
import { faqItems, starterContent } from "../db/schema";
import { FAQ_ENTRIES } from "./faq-entries";

const STARTER_FAQ = Object.entries(FAQ_ENTRIES).flatMap(([id, entry], index) =>
  LANGUAGES.map((language) => {
    const [question, answer] = entry[language];
    return { id, language, question, answer, order: index + 1 };
  }),
);

/** At an installation's first start, unless it has a FAQ of its own by then. */
export const storeStarterFaq = (database: Database) =>
  database.transaction(async (tx) => {
    const first = await tx
      .insert(starterContent)
      .values({ id: "faq" })
      .onConflictDoNothing()
      .returning();
    if (first.length > 0 && (await tx.$count(faqItems)) === 0) {
      await tx.insert(faqItems).values(STARTER_FAQ);
    }
  });
