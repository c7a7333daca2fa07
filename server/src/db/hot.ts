import { sql, type Placeholder, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { DRIZZLE_OPTIONS, type Db } from "./database";

const dialect = new PgDialect(DRIZZLE_OPTIONS);
const placeholders = new Proxy({}, { get: (_, name: string) => sql.placeholder(name) });

/** Each hot statement's name by its text, for the connection that plans it and the test of those plans. */
export const HOT_STATEMENTS = new Map<string, string>();

/**
 * For the few statements that an on-sale night runs thousands of times a second. The text is built
 * once and planned once, since each costs more than running it. Everything else uses `query`.
 */
export function hotStatement<Params extends object, Row>(
  name: string,
  build: (params: Record<keyof Params, Placeholder>) => SQL,
) {
  const built = dialect.sqlToQuery(build(placeholders as Record<keyof Params, Placeholder>));
  HOT_STATEMENTS.set(built.sql, name);
  return async (db: Db, values: Params): Promise<Row[]> => {
    const statement = db._.session.prepareQuery(built, undefined, undefined, false);
    return ((await statement.execute(values as Record<string, unknown>)) as { rows: Row[] }).rows;
  };
}

interface Buildable<Result> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<Result> };
}

/** Builds a frequent query of drizzle's once for each connection. It is planned like any other. */
export function builtOnce<Params extends object, Result>(
  build: (db: Db, params: Record<keyof Params, Placeholder>) => Buildable<Result>,
) {
  const built = new WeakMap<Db, ReturnType<Buildable<Result>["prepare"]>>();
  return (db: Db, values: Params): Promise<Result> => {
    const ready =
      built.get(db) ?? build(db, placeholders as Record<keyof Params, Placeholder>).prepare("");
    built.set(db, ready);
    return ready.execute(values as Record<string, unknown>);
  };
}
