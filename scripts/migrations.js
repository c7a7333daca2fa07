import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { ROOT } from "./commands.js";

/** How many migrations release 0.1.0 has. */
export const FIRST_RELEASE = 2;

/**
 * Runs `apply` on a folder with only the first `count` migrations.
 * @param {number} count
 * @param {(config: { migrationsFolder: string }) => Promise<void>} apply
 */
export async function withFirstMigrations(count, apply) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), "repasse-migrations-"));
  try {
    await cp(join(ROOT, "server/migrations"), migrationsFolder, { recursive: true });
    const journal = join(migrationsFolder, "meta/_journal.json");
    const { entries } = JSON.parse(await readFile(journal, "utf8"));
    await writeFile(journal, JSON.stringify({ entries: entries.slice(0, count) }));
    await apply({ migrationsFolder });
  } finally {
    await rm(migrationsFolder, { recursive: true });
  }
}

/** @param {string} url @param {number} count */
export function migratePostgresTo(url, count) {
  const db = drizzle(url);
  return withFirstMigrations(count, (config) => migrate(db, config)).finally(() =>
    db.$client.end(),
  );
}
