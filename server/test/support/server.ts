import { sql } from "drizzle-orm";
import { afterAll, beforeAll } from "vitest";
import { query } from "../../src/db/database";
import { listen } from "../../src/http/listener";
import { createLog } from "../../src/app/log";
import { startDemoServer } from "../../src/sandbox/demo-server";
import { demoSettingsSchema } from "../../src/base/settings";
import { createClient, OPERATOR_TOKEN } from "./client";
import { openTestDatabase } from "./database";
import { useTwoServers } from "./process";

/** The demo server in this process, on a database of its own, for the tests of one file or block. */
export function useServer({ env = {}, bankSettings = {}, openDatabase = openTestDatabase } = {}) {
  let server;
  let origin;
  const logLines: string[] = [];

  beforeAll(async () => {
    const listener = await listen("127.0.0.1", 0);
    origin = listener.origin;
    const settings = demoSettingsSchema.parse({
      PUBLIC_URL: origin,
      OPERATOR_TOKEN,
      RATE_LIMIT_SCALE: 10_000,
      ...env,
    });
    const log = createLog(settings.LOG_LEVEL, { write: (line) => logLines.push(line) });
    const database = await openDatabase();
    server = await startDemoServer(listener, { database, settings, log, bankSettings });
  });
  afterAll(() => server.close());

  return Object.assign(
    createClient(() => [origin]),
    {
      logLines,
      origin: () => origin,
      context: () => server.context,
      sql: (text) => query(server.context.database.db, sql.raw(text)),
    },
  );
}

/** Two processes on PostgreSQL. PGlite can't be shared, so there it is one. */
export const useServers = (options?) =>
  process.env.TEST_DATABASE_URL ? useTwoServers(options) : useServer(options);
