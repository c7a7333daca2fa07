import { DEFAULT_PAGE_SIZE, found, recordId, type Page } from "@repasse/domain";
import type { Debt, Person, PersonFile, PersonRow } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { queryPage, type Db } from "../db/database";
import { iso } from "../db/fragments";
import { limitFor, readCursor, toPage, type PageRequest } from "../http/paging";
import { selectDebts } from "../ledger/views";
import { listOwnListings } from "../listings/views";
import { personMatches } from "./matching";
import { listOrdersOf, wasDisputed } from "./order-lists";

const rowColumns = sql`
  u.id, u.name, u.email, u.phone, u.instagram, u.suspended_at is not null as suspended,
  u.trusted_at is not null as trusted, ${iso("u.created_at")} as "createdAt",
  ${iso("u.deleted_at")} as "deletedAt"`;

/** Newest first. */
export async function listPeople(
  { database }: Context,
  { q, cursor, limit }: PageRequest & { q: string },
): Promise<Page<PersonRow>> {
  const before = readCursor(cursor, z.tuple([recordId]));
  const rows = await queryPage<PersonRow>(
    database.db,
    sql`select ${rowColumns} from users u
      where ${personMatches(q)} ${before && sql`and u.id < ${before[0]}`}
      order by u.id desc ${limitFor(limit)}`,
  );
  return toPage(rows, limit, ({ id }) => [id]);
}

export async function readPerson(db: Db, id: string): Promise<Person> {
  const [person] = await queryPage<Person>(
    db,
    sql`
      select ${rowColumns}, u.email_confirmed_at is not null as "emailConfirmed", u.pix_key as "pixKey",
        case when u.deleted_at is not null then u.claim_reference end as "claimReference",
        (select json_build_object(
            'purchases', count(*) filter (where o.buyer_id = ${id}),
            'sales', count(*) filter (where o.seller_id = ${id}),
            'disputes', count(*) filter (where ${wasDisputed}),
            'openDebtCents', (select coalesce(sum(debt_cents), 0) from transfers
              where recipient_id = ${id} and debt_status = 'open'))
          from orders o where (o.buyer_id = ${id} or o.seller_id = ${id})
            and o.status not in ('reserved', 'cancelled')) as record
      from users u where u.id = ${id}`,
  );
  return found(person);
}

/** By order, newest first. */
export async function listDebtsOf(
  { database }: Context,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Debt>> {
  const before = readCursor(cursor, z.tuple([recordId]));
  const debts = await selectDebts(
    database.db,
    sql`id in (
      select id from transfers where recipient_id = ${userId} and debt_status is not null
        ${before && sql`and order_id < ${before[0]}`}
      order by order_id desc ${limitFor(limit)})`,
  );
  debts.sort((one, other) => (one.orderId < other.orderId ? 1 : -1));
  return toPage(debts, limit, ({ orderId }) => [orderId]);
}

export async function readPersonFile(context: Context, id: string): Promise<PersonFile> {
  const firstPage = { limit: DEFAULT_PAGE_SIZE };
  const [person, listings, orders, disputes, debts] = await Promise.all([
    readPerson(context.database.db, id),
    listOwnListings(context, id, firstPage),
    listOrdersOf(context, id, firstPage),
    listOrdersOf(context, id, { ...firstPage, only: "disputes" }),
    listDebtsOf(context, id, firstPage),
  ]);
  return {
    ...person,
    listings: listings.items,
    orders: orders.items,
    disputes: disputes.items,
    debts: debts.items,
  };
}
