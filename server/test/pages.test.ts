import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fastify } from "fastify";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { eventPageRoutes } from "../src/pages/event-page";
import { FAQ_ENTRIES } from "../src/pages/faq-entries";
import { storeStarterFaq } from "../src/pages/starter-faq";
import { ok } from "./support/client";
import { useServer } from "./support/server";

const api = useServer({ env: { EARLY_PAYOUT_LIMIT_CENTS: 500_00 } });
const legal = (language) => ok(api.anyone.get(`/legal?language=${language}`));

test("an empty installation starts with the FAQ, and one that is emptied stays so", async () => {
  for (const language of ["en", "pt-BR"]) {
    const faq = await api.all(api.anyone, `/faq?language=${language}`);
    expect(faq.map(({ id }) => id)).toEqual(Object.keys(FAQ_ENTRIES));
  }
  await api.sql("delete from faq_items");
  await storeStarterFaq(api.context().database);
  expect(await api.all(api.anyone, "/faq")).toEqual([]);
});

test("the legal pages state this installation's rules until the operator writes their own", async () => {
  const [english, portuguese] = [await legal("en"), await legal("pt-BR")];
  expect(english).toMatchObject({ operator: null, terms: expect.stringContaining("R$500.00") });
  expect(portuguese.terms).toMatch(/R\$\s500,00/);

  const operator = {
    name: "Exemplo Ltda.",
    taxId: "11.222.333/0001-81",
    address: "Rua A, 1",
    email: "ola@example.com",
  };
  const page = { id: "terms", language: "pt-BR", text: "# Termos\nOs nossos." };
  await ok(api.operator.put("/catalogue", { operator, pages: [page] }));
  expect(await legal("pt")).toEqual({ ...portuguese, operator, terms: page.text });
  expect(await legal("en")).toEqual({ ...english, operator });

  await ok(api.operator.put("/catalogue", { pages: [{ ...page, text: " " }] }));
  expect(await legal("pt-BR")).toEqual({ ...portuguese, operator });
});

describe("an event link's preview", () => {
  const PAGE = "<html><head><title>Repasse</title></head><body></body></html>";
  const app = fastify();
  let folder;
  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), "repasse-page-"));
    await writeFile(join(folder, "index.html"), PAGE);
    await app.register(eventPageRoutes(folder), { context: api.context() });
  });
  afterAll(() => rm(folder, { recursive: true }));

  const open = async (url, headers = { "accept-language": "en-US" }) =>
    (await app.inject({ url, headers })).body;
  const tags = async (...link) =>
    Object.fromEntries(
      [...(await open(...link)).matchAll(/"og:(\w+)" content="(.*?)"/g)].map(([, ...tag]) => tag),
    );

  test("names the show, its city and date, and the lowest price with the fee", async () => {
    const dates = [
      { id: "main", startsAt: "2099-03-14T00:00:00Z" },
      { id: "second", startsAt: "2099-03-15T00:00:00Z" },
    ];
    const [event, seller] = [await api.addEvent({ dates }), await api.signUp()];
    const link = `/e/${event.id}`;
    expect((await tags(link)).description).toBe(
      "São Paulo · Fri 13 Mar 2099, 21:00 · No tickets right now",
    );

    await api.list(seller, event);
    const cheap = await api.list(seller, event, { dateId: "second", unitPriceCents: 100_00 });
    expect(await tags(`${link}).`)).toMatchObject({
      title: "Maré Alta",
      description: "São Paulo · Fri 13 Mar 2099, 21:00 · Tickets from R$110.00, fee included",
      image: `${api.origin()}/preview.png`,
    });
    expect((await tags(`${link}?date=main!`)).description).toMatch(/Fri 13 Mar .* R\$165.00/);
    expect((await tags(`${link}?listing=${cheap.id}`, {})).description).toMatch(
      /Sáb 14 mar .* R\$\s110,00/,
    );
    expect((await tags(`${link}?date=main&type=Half-price`)).description).toMatch(/No tickets/);

    await ok(api.operator.post(`/events/${event.id}/dates/second/cancel`));
    expect((await tags(`${link}?dateId=second`)).description).toMatch(/Sat 14 Mar .* Cancelled$/);
    expect((await tags(link)).description).toMatch(/R\$165.00/);
  });

  test("keeps a show's name as text, and uses its own cover", async () => {
    const event = await api.addEvent({ name: `$& "A" </title><b>`, imageUrl: "/media/cover.jpg" });
    expect(await open(`/e/${event.id}`)).not.toContain("<b>");
    expect(await tags(`/e/${event.id}`)).toMatchObject({
      title: "$&amp; &quot;A&quot; &lt;/title&gt;&lt;b&gt;",
      image: `${api.origin()}/media/cover.jpg`,
    });
  });

  test.each(["/e/no-such-show", "/e/%00", "/e/x?listing=%27&date=%00", "/e/"])(
    "%s gets the plain page",
    async (url) => expect(await open(url)).toBe(PAGE),
  );
});
