import DataLoader from "dataloader";
import { sql, type SQL } from "drizzle-orm";
import type { Db } from "./database";
import { isBadValue } from "./errors";
import { hotStatement } from "./hot";

interface Lookup<Params> {
  /** The SQL type of each value. The statement reads them as `params."name"`. */
  params: Record<keyof Params, "uuid" | "text" | "integer" | "timestamptz">;
  statement: SQL;
  /** Small for a heavy statement, so that several connections share the work. */
  maxBatchSize: number;
}

/**
 * Runs the look-ups of one turn of the event loop as one query, since round trips are what cost.
 * Nothing is kept, and the query is sent after the last of them was asked for: none is stale.
 */
export function batched<Params, Row>({ params, statement, maxBatchSize }: Lookup<Params>) {
  const columns = Object.entries(params).map(([name, type]) => `"${name}" ${type}`);
  const readAll = hotStatement<{ batch: string }, { rows: string | null }>(
    `look-up by ${Object.keys(params).join(", ")}`,
    ({ batch }) => sql`
      select (select json_agg(found) from (${statement}) found)::text as rows
      from rows from (json_to_recordset(${batch}) as (${sql.raw(columns.join())}))
        with ordinality params
      order by ordinality`,
  );

  async function run(db: Db, batch: readonly Params[]): Promise<(string | Error)[]> {
    try {
      const answers = await readAll(db, { batch: JSON.stringify(batch) });
      return answers.map(({ rows }) => rows ?? "[]");
    } catch (error) {
      if (!isBadValue(error)) throw error;
      if (batch.length === 1) return [error];
      // A value that the database can't read must fail its own request alone.
      return (await Promise.all(batch.map((values) => run(db, [values])))).flat();
    }
  }

  const options = { cache: false, maxBatchSize, batchScheduleFn: setImmediate };
  const loaders = new WeakMap<Db, DataLoader<Params, string>>();
  return async (db: Db, values: Params): Promise<Row[]> => {
    const loader = loaders.get(db) ?? new DataLoader((batch) => run(db, batch), options);
    loaders.set(db, loader);
    // Parsed only now: objects that wait for the rest of a batch keep the garbage collector busy.
    return JSON.parse(await loader.load(values)) as Row[];
  };
}

/** For a look-up whose SQL has a few variants, each of which gets its own plan and batches. */
export function batchedVariants<Variant, Params, Row>(
  lookupFor: (variant: Variant) => Lookup<Params>,
) {
  const readers = new Map<string, ReturnType<typeof batched<Params, Row>>>();
  return (db: Db, variant: Variant, values: Params): Promise<Row[]> => {
    const name = JSON.stringify(variant);
    const read = readers.get(name) ?? batched<Params, Row>(lookupFor(variant));
    readers.set(name, read);
    return read(db, values);
  };
}
