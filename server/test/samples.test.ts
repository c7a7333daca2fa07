import { readFileSync } from "node:fs";
import { join } from "node:path";
import { catalogueSchema } from "@repasse/domain/operator";
import { expect, test } from "vitest";
import { SAMPLE_MEDIA_DIR } from "../src/paths";
import { seedSamples } from "../src/sandbox/samples";
import { FIELD, STADIUM, THEATRE } from "../src/sandbox/samples/layouts";
import { SAMPLE_SHOWS } from "../src/sandbox/samples/shows";
import { DAY_SECONDS, ok } from "./support/client";
import { useServer } from "./support/server";

const server = useServer();
const seed = () => seedSamples(server.context());
const home = () => server.all(server.anyone, "/events");
const countListings = async () => (await server.sql("select from listings")).length;
const signIn = async ({ email, password }) =>
  server.as((await ok(server.anyone.post("/auth/login", { email, password }))).token);

test("the venues are what an import would accept", () => {
  const venues = [...new Set(SAMPLE_SHOWS.map((show) => show.venue.details))];
  expect(catalogueSchema.safeParse({ venues }).error).toBeUndefined();
});

test.each([STADIUM, THEATRE, FIELD])("$mapImageUrl draws the sectors' own shapes", (layout) => {
  const image = readFileSync(join(SAMPLE_MEDIA_DIR, layout.mapImageUrl.slice(7)), "utf8");
  expect(image).toContain(`viewBox="0 0 ${layout.mapWidth} ${layout.mapHeight}"`);
  for (const { polygon } of layout.sectors) {
    expect(image).toContain(polygon.map(({ x, y }) => `${x},${y}`).join(" "));
  }
});

test("two starts at once make one set of samples, ready to use", async () => {
  const [[buyer, seller]] = await Promise.all([seed(), seed()]);
  expect((await home()).map(({ id, lowestPriceCents }) => [id, lowestPriceCents])).toEqual(
    SAMPLE_SHOWS.map(({ id, cheapestCents }) => [id, cheapestCents]),
  );
  const twice = await server.sql(`select from listings
    group by event_id, date_id, sector_id, ticket_type having count(*) > 1`);
  expect(twice).toEqual([]);
  expect((await ok((await signIn(buyer)).get("/me"))).name).toBe("Sample Buyer");
  expect((await ok((await signIn(seller)).get("/me"))).pixKey).toBe(seller.email);
});

test("the samples show a Brazilian what a ticket is, and when it comes", async () => {
  await seed();
  const festival = await ok(server.anyone.get("/events/sumauma"));
  expect(festival.ticketTypes).toEqual(["Inteira", "Meia-entrada"]);
  expect(festival.typeNotes["Meia-entrada"]).toContain("comprovante");
  expect(festival.note).toContain("pulseira");
  expect(festival.dates.map(({ label }) => label).sort()).toEqual([
    "Dia 1",
    "Dia 2",
    "Dia 3",
    "Passaporte de 3 dias",
  ]);

  const { dates } = await ok(server.anyone.get("/events/mare-tour"));
  const listings = await server.all(
    server.anyone,
    `/events/mare-tour/listings?dateId=${dates[0].id}`,
  );
  expect(new Set(listings.map(({ delivery }) => delivery)).size).toBe(2);
  expect(listings.map(({ details }) => details)).toContain("Fila F, assentos 10 a 13, juntos");
});

test("a later start leaves alone what people did, and renews the dates that have passed", async () => {
  const [buyer, account] = await seed();
  const seller = await signIn(account);
  const [removed] = await server.all(seller, "/listings");
  await ok(seller.delete(`/listings/${removed.id}`));
  const newPassword = { password: "now it is mine", currentPassword: buyer.password };
  await ok((await signIn(buyer)).patch("/me", newPassword));
  await ok(server.operator.post("/events/vento-caja/cancel"));
  const listings = await countListings();

  expect((await seed()).map(({ email }) => email)).not.toContain(buyer.email);
  expect(await countListings()).toBe(listings);

  await server.advance(120 * DAY_SECONDS);
  expect(await home()).toEqual([]);
  await seed();
  expect((await home()).map(({ id, lowestPriceCents }) => [id, lowestPriceCents])).toEqual(
    SAMPLE_SHOWS.filter(({ id }) => id !== "vento-caja").map((show) => [
      show.id,
      show.cheapestCents,
    ]),
  );
});
