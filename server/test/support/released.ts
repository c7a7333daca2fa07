import { PGlite } from "@electric-sql/pglite";
import { drizzle } from "drizzle-orm/pglite";
import { migrate } from "drizzle-orm/pglite/migrator";
import { migratePostgresTo, withFirstMigrations } from "../../../scripts/migrations.js";
import { migrateEmbedded } from "../../src/db/embedded";
import { openPostgres } from "../../src/db/postgres";
import { createPostgresDatabase, runSql } from "./postgres";

/** A database that had only the first `count` migrations and then `rows`, brought up to date. */
export async function upgradeFrom(count: number, rows: string) {
  if (!process.env.TEST_DATABASE_URL) {
    const client = await PGlite.create();
    await withFirstMigrations(count, (config) => migrate(drizzle({ client }), config));
    await client.exec(rows);
    return migrateEmbedded(client);
  }
  const { url, drop } = await createPostgresDatabase();
  await migratePostgresTo(url, count);
  await runSql(url, rows);
  const database = await openPostgres(url);
  return { ...database, close: () => database.close().finally(drop) };
}
