import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { MIGRATIONS_DIR } from "../src/paths";
import { ok } from "./support/client";
import { upgradeFrom } from "./support/released";
import { useServer } from "./support/server";

test.each([
  ["0000_initial.sql", "807d19784063a80e"],
  ["0001_offer_counts.sql", "08e590637cb2b505"],
])("the released migration %s is never edited", async (name, digest) => {
  const text = await readFile(join(MIGRATIONS_DIR, name), "utf8");
  expect(createHash("sha256").update(text.replaceAll("\r", "")).digest("hex")).toContain(digest);
});

describe("a database from before the offer counts", () => {
  const api = useServer({
    openDatabase: () =>
      upgradeFrom(
        1,
        `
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
      ('floor', 'paused', 5, 0, 1000), ('stand', 'active', 2, 2, 1000)) listed`,
      ),
  });

  test("has its listings on the map", async () => {
    expect((await ok(api.anyone.get("/events/show"))).offers).toMatchObject([
      { dateId: "main", sectorId: "floor", available: 6, lowestPriceCents: 150_00 },
    ]);
  });
});
