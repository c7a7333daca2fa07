import { sql, type SQL } from "drizzle-orm";

/** The bell shows "99+", so counting stops there. */
const MAX_UNREAD_COUNT = 100;

export const unreadNoticesOf = (userId: SQL) => sql`(
  select count(*)::int from (
    select from notices where user_id = ${userId} and not read
    limit ${sql.raw(String(MAX_UNREAD_COUNT))}) unread)`;
