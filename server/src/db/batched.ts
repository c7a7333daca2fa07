import DataLoader from "dataloader";
import { sql, type SQL } from "drizzle-orm";
import { query, type Db } from "./database";

interface Lookup<Asked> {
  /** The SQL type of each value. The statement reads them as `asked."name"`. */
  asked: Record<keyof Asked, "uuid" | "text" | "integer" | "timestamptz">;
  statement: SQL;
  /** Small for a heavy statement, so that several connections share the work. */
  most: number;
}

/**
 * Runs the look-ups of one turn of the event loop as one query, since round trips are what cost.
 * Nothing is kept, and the query is sent after the last of them was asked: none is stale.
 */
export function batched<Asked, Row>({ asked, statement, most }: Lookup<Asked>) {
  const columns = Object.entries(asked).map(([name, type]) => `"${name}" ${type}`);

  async function run(db: Db, all: readonly Asked[]) {
    const answers = await query<{ rows: Row[] | null }>(
      db,
      sql`
        select (select json_agg(found) from (${statement}) found) as rows
        from rows from (json_to_recordset(${JSON.stringify(all)}) as (${sql.raw(columns.join())}))
          with ordinality asked
        order by ordinality`,
    );
    return answers.map(({ rows }) => rows ?? []);
  }

  const options = { cache: false, maxBatchSize: most, batchScheduleFn: setImmediate };
  const loaders = new WeakMap<Db, DataLoader<Asked, Row[]>>();
  return (db: Db, values: Asked): Promise<Row[]> => {
    const loader = loaders.get(db) ?? new DataLoader((all) => run(db, all), options);
    loaders.set(db, loader);
    return loader.load(values);
  };
}

/** For a statement with a few forms, each of which gets its own plan and its own batches. */
export function batchedByForm<Form, Asked, Row>(lookupFor: (form: Form) => Lookup<Asked>) {
  const readers = new Map<string, ReturnType<typeof batched<Asked, Row>>>();
  return (db: Db, form: Form, values: Asked): Promise<Row[]> => {
    const name = JSON.stringify(form);
    const read = readers.get(name) ?? batched<Asked, Row>(lookupFor(form));
    readers.set(name, read);
    return read(db, values);
  };
}
