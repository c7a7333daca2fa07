import { sql, type SQL } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** The pool, or one open transaction. */
export type Db = PgDatabase<PgQueryResultHKT>;

declare const isTransaction: unique symbol;
/** One open transaction. Code that relies on its locks takes this, and so can't be given the pool. */
export type Tx = Db & { readonly [isTransaction]: true };

export interface Connection {
  db: Db;
  /** Inside `work`, use only `tx`: the embedded database has one connection, and would hang. */
  transaction<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
}

export interface Database extends Connection {
  /** For the few jobs that read or write whole tables, and so get no time limit. */
  bulk: Connection;
  /** Set on PostgreSQL, where other processes may share the database. */
  url: string | null;
  close(): Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

/** Runs SQL written out in full. Times come back as text, and so may a `bigint`: cast counts. */
export async function query<Row>(db: Db, statement: SQL): Promise<Row[]> {
  return ((await db.execute(statement)) as { rows: Row[] }).rows;
}

/** For a page of rows: one JSON value is read much faster than hundreds of separate fields. */
export async function queryPage<Row>(db: Db, statement: SQL): Promise<Row[]> {
  const asJson = sql`select json_agg(found) as rows from (${statement}) found`;
  return only(await query<{ rows: Row[] | null }>(db, asJson)).rows ?? [];
}

/** The row of a statement that always returns one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("A statement that must return a row returned none");
  return row;
}
