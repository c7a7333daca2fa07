import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { drizzle } from "drizzle-orm/pglite";
import { migrate } from "drizzle-orm/pglite/migrator";
import { expect, onTestFinished, test } from "vitest";
import { readEvent } from "../src/catalogue/browse";
import { systemClock } from "../src/base/clock";
import { migrateEmbedded } from "../src/db/embedded";
import { MIGRATIONS_DIR } from "../src/paths";

/** A database that has had only the first `count` migrations. */
async function databaseAfter(count: number) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), "repasse-migrations-"));
  onTestFinished(() => rm(migrationsFolder, { recursive: true }));
  await cp(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
  const journal = join(migrationsFolder, "meta/_journal.json");
  const { entries } = JSON.parse(await readFile(journal, "utf8"));
  await writeFile(journal, JSON.stringify({ entries: entries.slice(0, count) }));

  const client = await PGlite.create();
  onTestFinished(() => client.close());
  await migrate(drizzle({ client }), { migrationsFolder });
  return client;
}

test("listings from before the offer counts are on the map after the upgrade", async () => {
  const client = await databaseAfter(1);
  await client.exec(`
    insert into users (id, created_at) values (gen_random_uuid(), now());
    insert into venues values ('arena', 'Arena', 'Recife', 'America/Recife', '/media/a.png', 9, 9);
    insert into events (id, name, venue_id, ticket_types, search_text)
      values ('show', 'Show', 'arena', '{Full}', 'show');
    insert into event_dates values ('show', 'main', now() + interval '1 day');
    insert into listings (id, seller_id, event_id, date_id, ticket_type, created_at, updated_at,
      sector_id, state, quantity_total, quantity_sold, unit_price_cents)
    select gen_random_uuid(), users.id, 'show', 'main', 'Full', now(), now(), listed.*
    from users, (values
      ('floor', 'active', 3, 1, 15000), ('floor', 'active', 4, 0, 20000),
      ('floor', 'paused', 5, 0, 1000), ('stand', 'active', 2, 2, 1000)) listed`);

  const database = await migrateEmbedded(client);
  const { offers } = await readEvent({ database, clock: systemClock, settings: {} }, "show");
  expect(offers).toEqual([
    { dateId: "main", sectorId: "floor", available: 6, lowestPriceCents: 150_00 },
  ]);
});
