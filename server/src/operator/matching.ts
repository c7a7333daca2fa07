import { cleanLine } from "@repasse/domain";
import { cluesIn } from "@repasse/domain/operator";
import { sql, type SQL } from "drizzle-orm";
import { eventMatches } from "../catalogue/search";
import { array } from "../db/fragments";

/** A clue as broad as a common name is followed only this far, so that every search is quick. */
const MAX_MATCHES_PER_CLUE = sql.raw("1000");

/** Each source is a query for ids, with an index of its own. Those with no clue are left out. */
function isAmong(id: SQL, sources: [clues: string[], ids: (anyClue: SQL) => SQL, type?: "uuid"][]) {
  const queries = sources
    .filter(([clues]) => clues.length > 0)
    .map(([clues, ids, type]) => ids(sql`any (${array(clues, type ?? "text")})`))
    .map((ids) => sql`(${ids} limit ${MAX_MATCHES_PER_CLUE})`);
  if (queries.length === 0) return sql`false`;
  return sql`${id} = any (array(${sql.join(queries, sql` union all `)}))`;
}

/** For a user `u`. An empty query matches everyone. */
export function personMatches(query: string): SQL {
  if (!cleanLine(query)) return sql`true`;
  const { emails, phones, handles, ids, claimReferences, nameWords } = cluesIn(query);
  // A word has only letters and digits, so none of it is read as an operator.
  const prefixes = sql`to_tsquery('simple', ${nameWords.map((word) => `${word}:*`).join(" & ")})`;
  return isAmong(sql`u.id`, [
    [nameWords, () => sql`select id from users where name_words(name) @@ ${prefixes}`],
    [emails, (any) => sql`select id from users where email = ${any}`],
    [phones, (any) => sql`select id from users where phone = ${any}`],
    [handles, (any) => sql`select id from users where instagram = ${any}`],
    [claimReferences, (any) => sql`select id from users where claim_reference = ${any}`],
    [ids, (any) => sql`select id from users where id = ${any}`, "uuid"],
    [ids, (any) => sql`select seller_id from listings where id = ${any}`, "uuid"],
  ]);
}

/** For an order `o`. An empty query matches every order. */
export function orderMatches(query: string): SQL {
  if (!cleanLine(query)) return sql`true`;
  const { emails, ids, shortIds, endToEndIds, claimReferences, paymentTokens } = cluesIn(query);
  return isAmong(sql`o.id`, [
    [ids, (any) => sql`select id from orders where id = ${any}`, "uuid"],
    [ids, (any) => sql`select order_id from transfers where id = ${any}`, "uuid"],
    [shortIds, (any) => sql`select id from orders where right(id::text, 8) collate "C" = ${any}`],
    [paymentTokens, (any) => sql`select id from orders where payment_token = ${any}`],
    [emails, (any) => sql`select id from orders where delivery_email collate "C" = ${any}`],
    [emails, (any) => sql`select id from orders where former_delivery_email = ${any}`],
    [
      emails,
      (any) =>
        sql`select orders.id from users join orders on buyer_id = users.id where email = ${any}`,
    ],
    [
      endToEndIds,
      (any) => sql`select order_id from payments where upper(end_to_end_id collate "C") = ${any}`,
    ],
    [
      endToEndIds,
      (any) => sql`select order_id from transfers
        where provider_ref is not null and upper(provider_ref collate "C") = ${any}`,
    ],
    [
      claimReferences,
      (any) => sql`select order_id from users join transfers on recipient_id = users.id
        where claim_reference = ${any} and status in ('pending', 'failed')`,
    ],
  ]);
}

/** For an event `e`: by the words that fans search with, by its id, or by a link to it. */
export const showMatches = (query: string) =>
  sql`(${eventMatches(query)} or e.id = any (${array(cluesIn(query).eventIds, "text")}))`;
