import { readFile } from "node:fs/promises";
import { PGlite } from "@electric-sql/pglite";
import { inject } from "vitest";
import { migrateEmbedded } from "../../src/db/embedded";
import { openPostgres } from "../../src/db/postgres";
import { createPostgresDatabase } from "./postgres";

/** A migrated database of the test's own: PostgreSQL with TEST_DATABASE_URL, else PGlite. */
export async function openTestDatabase() {
  if (!process.env.TEST_DATABASE_URL) {
    const loadDataDir = new Blob([await readFile(inject("embeddedTemplate"))]);
    return migrateEmbedded(await PGlite.create({ loadDataDir }));
  }
  const { url, drop } = await createPostgresDatabase();
  const database = await openPostgres(url);
  return { ...database, close: () => database.close().finally(drop) };
}
