import { sql, type SQLWrapper } from "drizzle-orm";

// The SQL twins of the domain's `salesWindow` and `salesAreOpen`, for an event `e` and its date `d`.

export function dateIsOnSale(now: Date | SQLWrapper, alias = "d") {
  const d = sql.raw(alias);
  return sql`(e.status = 'on_sale' and ${d}.status = 'on_sale' and ${d}.closes_at > ${now})`;
}

export const dateIsCancelled = sql`(e.status = 'cancelled' or d.status = 'cancelled')`;

/** The event's status, as this date's listings and orders see it. */
export const statusOfDate = sql`case d.status when 'cancelled' then d.status else e.status end`;

/** For a row of `listings`. */
export const hasAtLeast = (tickets: SQLWrapper) =>
  sql`quantity_total - quantity_reserved - quantity_sold >= ${tickets}`;
