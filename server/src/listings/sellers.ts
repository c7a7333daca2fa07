import { sql } from "drizzle-orm";

/** Selects those who have unsold tickets listed for this date. */
export const sellersOn = ({ eventId, dateId }: { eventId: string; dateId: string }) => sql`
  select seller_id from listings
  where event_id = ${eventId} and date_id = ${dateId} and state <> 'removed'
    and quantity_sold < quantity_total`;
