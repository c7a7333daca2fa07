import { found, type MoveCause } from "@repasse/domain";
import type { Standing, StandingChange } from "@repasse/domain/operator";
import { eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { query, type Tx } from "../db/database";
import { takeTurnAtWideChange } from "../db/locks";
import { listings, users } from "../db/schema";
import { recordAction } from "../journal/actions";
import { reviewPayee } from "../ledger/payee";
import { restoreListingsOf, suspendListingsOf } from "../listings/withdraw";
import { notifyOrders, notifyUsers } from "../notices/notify";
import { moveIfAllowed } from "../orders/move";
import { isLiveUser } from "../sign-in/sessions";

interface Decision {
  note: string;
  operatorId: string | null;
}

/** Keeps the user from every hold and move, since each of those first locks both its parties. */
const lockOut = async (tx: Tx, isUser: SQL | undefined) =>
  found((await tx.select().from(users).where(isUser).for("no key update"))[0]);

async function cancelHolds(context: Context, tx: Tx, which: SQL, cause: MoveCause) {
  const holds = await query<{ id: string }>(
    tx,
    sql`select id from orders where status = 'reserved' and (${which})`,
  );
  const ids = holds.map(({ id }) => id);
  await moveIfAllowed(context, tx, ids, cause);
}

async function suspend(context: Context, tx: Tx, userId: string, now: Date) {
  const isTheirs = sql`buyer_id = ${userId} or seller_id = ${userId}`;
  await cancelHolds(context, tx, isTheirs, "account_suspended");
  await suspendListingsOf(tx, userId, now);
  await notifyUsers(tx, "account_suspended", [userId], now);
  const unsent = sql`select id from orders where seller_id = ${userId} and status = 'paid'`;
  await notifyOrders(tx, "seller_suspended", unsent, now);
}

async function unsuspend(tx: Tx, userId: string, now: Date) {
  await restoreListingsOf(tx, userId, now);
  await notifyUsers(tx, "account_restored", [userId], now);
}

/** Repeating a change only records it. */
export function changeStanding(
  context: Context,
  userId: string,
  change: StandingChange,
  decision: Decision,
): Promise<Standing> {
  return context.database.bulk.transaction(async (tx) => {
    await takeTurnAtWideChange(tx);
    const user = await lockOut(tx, isLiveUser(userId));
    const now = context.clock.now();
    const column = change === "trust" || change === "distrust" ? "trustedAt" : "suspendedAt";
    const since = change === "trust" || change === "suspend" ? now : null;
    if ((user[column] === null) !== (since === null)) {
      user[column] = since;
      await tx
        .update(users)
        .set({ [column]: since })
        .where(eq(users.id, userId));
      if (change === "suspend") await suspend(context, tx, userId, now);
      if (change === "unsuspend") await unsuspend(tx, userId, now);
      await reviewPayee(tx, userId, now);
    }
    await recordAction(tx, { ...decision, action: `${change}_user`, subject: userId, at: now });
    return { id: userId, suspended: user.suspendedAt !== null, trusted: user.trustedAt !== null };
  });
}

/** Takes a listing off sale for good and cancels its holds. Its paid orders run on. */
export function removeListing(context: Context, listingId: string, decision: Decision) {
  return context.database.bulk.transaction(async (tx) => {
    await takeTurnAtWideChange(tx);
    const isListing = eq(listings.id, listingId);
    const { sellerId } = found((await tx.select().from(listings).where(isListing))[0]);
    await lockOut(tx, eq(users.id, sellerId));
    await cancelHolds(context, tx, sql`listing_id = ${listingId}`, "listing_removed");
    const now = context.clock.now();
    const [removed] = await tx
      .update(listings)
      .set({ state: "removed", updatedAt: now })
      .where(sql`${isListing} and state <> 'removed'`)
      .returning({ eventId: listings.eventId, dateId: listings.dateId });
    if (removed) await notifyUsers(tx, "listing_removed", [sellerId], now, removed);
    await recordAction(tx, { ...decision, action: "remove_listing", subject: listingId, at: now });
  });
}
