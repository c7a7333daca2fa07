import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { drizzle as onPostgres } from "drizzle-orm/node-postgres";
import { migrate as migratePostgres } from "drizzle-orm/node-postgres/migrator";
import { drizzle as onPGlite } from "drizzle-orm/pglite";
import { migrate as migratePGlite } from "drizzle-orm/pglite/migrator";
import { migrateEmbedded } from "../../src/db/embedded";
import { openPostgres } from "../../src/db/postgres";
import { MIGRATIONS_DIR } from "../../src/paths";
import { createPostgresDatabase, runSql } from "./postgres";

/** A database that had only the first `count` migrations and then `rows`, brought up to date. */
export async function upgradeFrom(count: number, rows: string) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), "repasse-migrations-"));
  try {
    await cp(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
    const journal = join(migrationsFolder, "meta/_journal.json");
    const { entries } = JSON.parse(await readFile(journal, "utf8"));
    await writeFile(journal, JSON.stringify({ entries: entries.slice(0, count) }));

    if (!process.env.TEST_DATABASE_URL) {
      const client = await PGlite.create();
      await migratePGlite(onPGlite({ client }), { migrationsFolder });
      await client.exec(rows);
      return await migrateEmbedded(client);
    }
    const { url, drop } = await createPostgresDatabase();
    const old = onPostgres(url);
    await migratePostgres(old, { migrationsFolder }).finally(() => old.$client.end());
    await runSql(url, rows);
    const database = await openPostgres(url);
    return { ...database, close: () => database.close().finally(drop) };
  } finally {
    await rm(migrationsFolder, { recursive: true });
  }
}
