import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { MIGRATIONS_DIR } from "../paths";
import { DRIZZLE_OPTIONS, type Connection, type Database, type Db, type Tx } from "./database";
import { DatabaseUnavailable, unwrap } from "./errors";
import { ADVISORY_LOCKS } from "./locks";

const CONNECT_TIMEOUT = 5_000;
const SILENCE_TIMEOUT = 10_000;
const MAX_NAMED_STATEMENTS = 300;
const MAX_NAMED_LENGTH = 8_000;

// Compiling costs more than any of our statements gains.
const NO_JIT = "set jit = off";

const statementNames = new Map<string, string>();

/** PostgreSQL parses and plans a named statement once for each connection. */
function statementName(text: string): string | undefined {
  const hasRoom = statementNames.size < MAX_NAMED_STATEMENTS && text.length < MAX_NAMED_LENGTH;
  if (hasRoom && !statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return statementNames.get(text);
}

// SQLSTATE classes 08, 53 and 57: a lost connection, no resources, and a server going down.
const isOutage = (error: unknown) =>
  !(error instanceof pg.DatabaseError) || /^(08|53|57)/.test(error.code ?? "");

function connect(url: string, limits: { max: number; silenceTimeout?: number; setUp: string }) {
  const pool = new pg.Pool({
    connectionString: url,
    max: limits.max,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
    application_name: "repasse",
    onConnect: (client) => client.query(limits.setUp),
  });
  // A lost connection also fails the query that was using it, which is where it is handled.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  async function run(client: pg.PoolClient, statement: pg.QueryConfig, values?: unknown[]) {
    // pg's own query_timeout would put a connection back in the pool with its transaction open.
    const hangUp = () => client.connection.stream.destroy();
    const timer = limits.silenceTimeout && setTimeout(hangUp, limits.silenceTimeout);
    try {
      const name = values?.length ? statementName(statement.text) : undefined;
      return await client.query({ ...statement, name }, values);
    } catch (error) {
      throw isOutage(error) ? new DatabaseUnavailable(error) : error;
    } finally {
      clearTimeout(timer);
    }
  }

  async function withClient<Result>(work: (client: pg.PoolClient) => Promise<Result>) {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailable(error);
    });
    let isLost = false;
    try {
      return await work(client);
    } catch (error) {
      // PostgreSQL says goodbye before it hangs up, and in between the pool would lend it again.
      isLost = unwrap(error) instanceof DatabaseUnavailable;
      throw error;
    } finally {
      client.release(isLost);
    }
  }

  type Run = (statement: pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult>;
  const drizzleOver = (query: Run): Db =>
    drizzle({ client: { query } as pg.Client, ...DRIZZLE_OPTIONS });

  // Kept for each client, so that `prepared` queries are reused inside transactions too.
  const clientDbs = new WeakMap<pg.PoolClient, Db>();

  const connection: Connection = {
    db: drizzleOver((statement, values) => withClient((client) => run(client, statement, values))),
    // Not drizzle's own, which never releases the client when `begin` fails.
    transaction: (work) =>
      withClient(async (client) => {
        const tx = clientDbs.get(client) ?? drizzleOver((...call) => run(client, ...call));
        clientDbs.set(client, tx);
        try {
          await run(client, { text: "begin" });
          const result = await work(tx as Tx);
          await run(client, { text: "commit" });
          return result;
        } catch (error) {
          // A rollback fails only on a dead connection, which the pool then drops.
          await run(client, { text: "rollback" }).catch(() => {});
          throw error;
        }
      }),
  };
  return { connection, pool };
}

async function migrateAlone(url: string) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock($1)", [ADVISORY_LOCKS.migration]);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

export async function openPostgres(url: string, poolSize = 10): Promise<Database> {
  await migrateAlone(url);
  const quick = connect(url, {
    max: poolSize,
    silenceTimeout: SILENCE_TIMEOUT,
    setUp: NO_JIT,
  });
  const bulk = connect(url, { max: 2, setUp: NO_JIT });
  return {
    ...quick.connection,
    bulk: bulk.connection,
    url,
    close: async () => void (await Promise.all([quick.pool.end(), bulk.pool.end()])),
  };
}
