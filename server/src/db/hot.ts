import { sql, type Placeholder, type SQL } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { DRIZZLE_OPTIONS, type Db } from "./database";

const dialect = new PgDialect(DRIZZLE_OPTIONS);
const placeholders = new Proxy({}, { get: (_, name: string) => sql.placeholder(name) });

/** Each hot statement's name by its text, so that a test can check every one's plan. */
export const HOT_STATEMENTS = new Map<string, string>();

/**
 * For the few statements that an on-sale night runs thousands of times a second. The text is built
 * once, which costs more than running it. Everything else uses `query`.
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
