import type { Content, ContentChange } from "@repasse/domain/operator";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { takeTurnAtWideChange } from "../db/locks";
import { faqItems } from "../db/schema";
import { recordAction } from "../journal/actions";
import { readStoredLegal, saveLegal } from "../pages/legal";
import { refuseIfStale, versionOf } from "./versions";

export async function readContent(db: Db): Promise<Content> {
  const faq = await db
    .select()
    .from(faqItems)
    .orderBy(faqItems.language, faqItems.order, faqItems.id);
  const content = { ...(await readStoredLegal(db)), faq };
  return { ...content, version: versionOf(content) };
}

/** What is left out stays as it was. */
export function saveContent(
  { database, clock }: Context,
  { version, operator, pages, faq }: ContentChange,
  operatorId: string | null,
): Promise<Content> {
  return database.bulk.transaction(async (tx) => {
    await takeTurnAtWideChange(tx);
    if (version !== undefined) refuseIfStale(await readContent(tx), version);
    await saveLegal(tx, { operator: operator ?? undefined, pages });
    if (faq) await tx.delete(faqItems);
    if (faq?.length) await tx.insert(faqItems).values(faq);
    await recordAction(tx, { action: "edit_content", operatorId, at: clock.now() });
    return readContent(tx);
  });
}
