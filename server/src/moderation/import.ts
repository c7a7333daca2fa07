import type { Catalogue, ImportPreview, ImportResult } from "@repasse/domain/operator";
import pMap from "p-map";
import { isTouchedBy, planImport } from "../catalogue/plan";
import { saveCatalogue } from "../catalogue/save";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { takeTurnAtWideChange } from "../db/locks";
import { events } from "../db/schema";
import { recordAction } from "../journal/actions";
import { followDateChange, isMove, previewMove } from "../orders/moved-dates";
import { saveLegal } from "../pages/legal";

interface Importer {
  operatorId?: string | null;
  /** Runs once no other import can, and before anything is written. Refusing stops the import. */
  precondition?: (tx: Tx) => Promise<void>;
}

/** All or nothing. */
export async function importCatalogue(
  { database, clock }: Context,
  catalogue: Catalogue,
  { operatorId = null, precondition }: Importer = {},
): Promise<ImportResult> {
  await database.bulk.transaction(async (tx) => {
    await takeTurnAtWideChange(tx);
    await tx
      .select({ id: events.id })
      .from(events)
      .where(isTouchedBy(catalogue))
      .orderBy(events.id)
      .for("no key update");
    await precondition?.(tx);

    const now = clock.now();
    const plan = await planImport(tx, catalogue, now);
    await saveCatalogue(tx, catalogue, plan);
    await saveLegal(tx, catalogue);
    for (const change of plan.changes) await followDateChange(tx, change, now);
    const [subject, another] = [...catalogue.events, ...catalogue.venues];
    await recordAction(tx, {
      action: "import_catalogue",
      operatorId,
      subject: another ? null : subject?.id,
      at: now,
    });
  });
  return {
    venues: catalogue.venues.length,
    events: catalogue.events.length,
    faq: catalogue.faq.length,
  };
}

/** Refuses as the import would, or says which dates it would move. */
export async function previewImport(
  { database, clock }: Context,
  catalogue: Catalogue,
): Promise<ImportPreview> {
  const { db } = database.bulk;
  const { changes } = await planImport(db, catalogue, clock.now());
  const moves = changes.filter(isMove);
  return { moves: await pMap(moves, (move) => previewMove(db, move), { concurrency: 1 }) };
}
