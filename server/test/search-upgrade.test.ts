import { expect, test } from "vitest";
import typed from "../../domain/test/fixtures/typed-search.json";
import { FIRST_RELEASE } from "../../scripts/migrations.js";
import { upgradeFrom } from "./support/released";
import { useServer } from "./support/server";

/** The search text as 0.1.0 stored it. */
const formerText = (text) =>
  text.normalize("NFD").replace(/\p{M}/gu, "").replace("’", "'").toLowerCase();

const rows = Object.entries(typed.shows).map(
  ([id, { name, venue, city }]) => `
    insert into venues values ('${id}', $$${venue}$$, $$${city}$$, 'America/Sao_Paulo', '/media/a.svg', 1, 1);
    insert into events values ('${id}', $$${name}$$, '${id}', null, '{Full}', 'on_sale', $$${formerText(`${name} ${city}`)}$$);
    insert into event_dates values ('${id}', 'main', '2099-01-01');`,
);
const api = useServer({ openDatabase: () => upgradeFrom(FIRST_RELEASE, rows.join("")) });

test.each(typed.cases)("after the upgrade, $q finds $finds", async ({ q, finds }) => {
  const found = await api.all(api.anyone, `/events?q=${encodeURIComponent(q)}`);
  expect(found.map(({ id }) => id).sort()).toEqual(finds.toSorted());
});
