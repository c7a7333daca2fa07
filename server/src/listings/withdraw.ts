import type { ListingState } from "@repasse/domain";
import { and, eq, inArray } from "drizzle-orm";
import type { Tx } from "../db/database";
import { listings } from "../db/schema";

// The caller holds the seller's row for update, which keeps every other writer off these listings.

const changeAll =
  (from: ListingState[], to: ListingState) => async (tx: Tx, sellerId: string, now: Date) => {
    await tx
      .update(listings)
      .set({ state: to, updatedAt: now })
      .where(and(eq(listings.sellerId, sellerId), inArray(listings.state, from)));
  };

export const removeListingsOf = changeAll(["active", "paused", "suspended"], "removed");
export const suspendListingsOf = changeAll(["active"], "suspended");
export const restoreListingsOf = changeAll(["suspended"], "active");
