import {
  formatMoney,
  type Company,
  type Language,
  type Legal,
  type LegalPage,
  type LegalPageId,
} from "@repasse/domain";
import { and, eq } from "drizzle-orm";
import type { Context } from "../context";
import type { Db, Tx } from "../db/database";
import { company, legalPages } from "../db/schema";
import { DEFAULT_PRIVACY } from "./default-privacy";
import { DEFAULT_TERMS } from "./default-terms";

/** What is left out stays as it was. */
export async function saveLegal(
  tx: Tx,
  { operator, pages = [] }: { operator?: Company; pages?: LegalPage[] },
): Promise<void> {
  if (operator) {
    await tx
      .insert(company)
      .values(operator)
      .onConflictDoUpdate({ target: company.id, set: operator });
  }
  for (const page of pages) {
    await tx
      .delete(legalPages)
      .where(and(eq(legalPages.id, page.id), eq(legalPages.language, page.language)));
    if (page.text) await tx.insert(legalPages).values(page);
  }
}

/** Only what the operator has written. */
export async function readStoredLegal(
  db: Db,
): Promise<{ operator: Company | null; pages: LegalPage[] }> {
  const { name, taxId, address, email } = company;
  const [operator = null] = await db.select({ name, taxId, address, email }).from(company);
  const pages = await db.select().from(legalPages).orderBy(legalPages.id, legalPages.language);
  return { operator, pages };
}

export async function readLegal(
  { database, settings }: Context,
  language: Language,
): Promise<Legal> {
  const { operator, pages } = await readStoredLegal(database.db);
  const written = (id: LegalPageId) =>
    pages.find((page) => page.id === id && page.language === language)?.text;
  const earlyLimit = formatMoney(settings.EARLY_PAYOUT_LIMIT_CENTS, language);
  return {
    operator,
    terms: written("terms") ?? DEFAULT_TERMS[language](earlyLimit),
    privacy: written("privacy") ?? DEFAULT_PRIVACY[language],
  };
}
