import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pLimit from "p-limit";
import pg from "pg";
import { MIGRATIONS_DIR } from "../paths";
import type { Connection, Database } from "./database";
import { DatabaseUnavailable } from "./errors";
import { drizzleOver, Line } from "./line";
import { ADVISORY_LOCKS } from "./locks";

const CONNECT_TIMEOUT = 5_000;
const MAX_BULK_JOBS = 2;

// The database itself ends waits. Hanging up would not: the statement would run later, and commit.
const SESSION_SETTINGS = `
  set lock_timeout = '3s'; set statement_timeout = '8s';
  set idle_in_transaction_session_timeout = '5s'; set jit = off`;
const BEGIN_BULK = `begin;
  set local lock_timeout = '20s'; set local statement_timeout = 0;
  set local idle_in_transaction_session_timeout = '15s'`;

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
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
    pipeline: true,
    application_name: "repasse",
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  // A lost connection also fails the query that was using it, which is where it is handled.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const lines = new WeakMap<pg.PoolClient, Line>();
  async function withLine<Result>(isBulk: boolean, work: (line: Line) => Promise<Result>) {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseUnavailable(error);
    });
    const line = lines.get(client) ?? new Line(client);
    lines.set(client, line);
    line.isBulk = isBulk;
    try {
      return await work(line);
    } finally {
      client.release(line.isLost);
    }
  }

  const bulkJobs = pLimit(Math.min(MAX_BULK_JOBS, poolSize - 1));
  const inBulk = <Result>(work: (line: Line) => Promise<Result>) =>
    bulkJobs(() => withLine(true, (line) => line.transaction(BEGIN_BULK, () => work(line))));
  const bulk: Connection = {
    db: drizzleOver((...call) => inBulk((line) => line.run(...call))),
    transaction: (work) => inBulk((line) => work(line.tx)),
  };

  return {
    db: drizzleOver((...call) => withLine(false, (line) => line.run(...call))),
    transaction: (work) => withLine(false, (line) => line.transaction("begin", work)),
    bulk,
    url,
    close: () => pool.end(),
  };
}
