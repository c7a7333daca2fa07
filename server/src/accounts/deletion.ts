import { needsClaimReference, Refusal } from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { query, type Tx } from "../db/database";
import { array } from "../db/fragments";
import { ADVISORY_LOCKS } from "../db/locks";
import { removeListingsOf } from "../listings/withdraw";
import { sendFarewell } from "../messages/farewell";
import { moveIfAllowed } from "../orders/move";
import { lockUser } from "../sign-in/sessions";
import { holdsOf, previewDeletion } from "./deletion-preview";
import { erasePersonalData } from "./erasure";

const MAX_TRIES = 5;

const findHolds = (tx: Tx, userId: string) =>
  query<{ id: string; otherId: string }>(
    tx,
    sql`select id, case buyer_id when ${userId} then seller_id else buyer_id end as "otherId"
      from ${holdsOf(userId)} held`,
  );

/**
 * Locks the user, and the other party of each of their holds, by id as every writer does. Returns
 * null if a hold with someone else was made meanwhile, since they can't be locked in turn any more.
 */
async function lockWithHolds(tx: Tx, userId: string) {
  const others = (await findHolds(tx, userId)).map(({ otherId }) => otherId);
  const share = (ids: string[]) =>
    tx.execute(sql`select from users where id = any (${array(ids, "uuid")}) order by id for share`);
  await share(others.filter((id) => id < userId));
  const user = await lockUser(tx, userId, "update");
  await share(others.filter((id) => id > userId));

  const holds = await findHolds(tx, userId);
  if (!holds.every(({ otherId }) => others.includes(otherId))) return null;
  return { user, holdIds: holds.map(({ id }) => id) };
}

/** Every write that could add a blocker first locks the user, so none can slip past the check. */
async function tryToDelete(context: Context, tx: Tx, userId: string) {
  // Shared, so that deletions wait for a catalogue import, and never for each other.
  await tx.execute(sql`select pg_advisory_xact_lock_shared(${ADVISORY_LOCKS.wideChange})`);
  const locked = await lockWithHolds(tx, userId);
  if (!locked) return null;
  const preview = await previewDeletion(context, tx, userId);
  const { blockers } = preview;
  if (blockers[0]) throw new Refusal(blockers[0].code, { blockers });

  const now = context.clock.now();
  await moveIfAllowed(context, tx, locked.holdIds, "account_deleted");
  await removeListingsOf(tx, userId, now);
  await erasePersonalData(tx, locked.user, now);
  return { user: locked.user, preview };
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const deleted = await context.database.transaction((tx) => tryToDelete(context, tx, userId));
    if (!deleted) continue;
    const { user, preview } = deleted;
    if (!user.email) return;
    return sendFarewell(context, {
      email: user.email,
      language: user.language,
      claimReference: needsClaimReference(preview) ? preview.claimReference : null,
      unpaidCents: preview.unpaidCents,
      mustClaimCents: preview.mustClaimCents,
      mayBeOwedCents: preview.mayBeOwedCents,
    });
  }
  throw new Refusal("unavailable");
}
