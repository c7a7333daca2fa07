import {
  ABANDONED_HOLDS_TO_REPORT,
  ABANDONED_HOLDS_WINDOW,
  ABANDONED_SHARE_TO_REPORT,
  SECOND,
  shift,
} from "@repasse/domain";
import { sql } from "drizzle-orm";
import { query } from "../db/database";
import { raiseFlag } from "../journal/flags";
import { chore } from "../sweeps/sweep";

const MAX_ACCOUNTS_NAMED = 50;

/** Counts from when an operator last closed the event's item, so that it isn't raised again. */
const hoardedEvents = (since: Date) => sql`
  with by_buyer as (
    select o.event_id, o.buyer_id, count(*) as unpaid, greatest(${since}, f.closed_at) as since
    from orders o left join flags f on f.subject = o.event_id and f.kind = 'unpaid_holds'
    where o.abandoned_at > ${since} and (f.closed_at is null or o.abandoned_at > f.closed_at)
    group by o.event_id, o.buyer_id, f.closed_at),
  by_event as (
    select event_id, since, sum(unpaid)::int as unpaid,
      (array_agg(buyer_id order by unpaid desc, buyer_id))[1:${MAX_ACCOUNTS_NAMED}] as buyers
    from by_buyer group by event_id, since having sum(unpaid) >= ${ABANDONED_HOLDS_TO_REPORT})
  select event_id as "eventId", unpaid, to_json(buyers) as "userIds", unpaid + (
    select count(*)::int from listings l join orders o on o.listing_id = l.id
    where l.event_id = by_event.event_id and l.updated_at > since
      and o.created_at > since and o.abandoned_at is null) as holds
  from by_event`;

/** Puts on the operator's list each event most of whose holds end unpaid. */
export const reportAbandonedHolds = chore(
  "abandoned holds",
  30 * SECOND,
  async ({ database, clock }) => {
    const now = clock.now();
    const events = await query<{
      eventId: string;
      holds: number;
      unpaid: number;
      userIds: string[];
    }>(database.db, hoardedEvents(shift(now, -ABANDONED_HOLDS_WINDOW)));
    for (const { eventId, ...details } of events) {
      if (details.unpaid < details.holds * ABANDONED_SHARE_TO_REPORT) continue;
      await database.transaction((tx) => raiseFlag(tx, "unpaid_holds", { eventId, details }, now));
    }
  },
);
