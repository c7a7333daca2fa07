import { beforeAll, expect, test } from "vitest";
import { ok, outcome, PASSWORD } from "../support/client";
import { useServer } from "../support/server";

const server = useServer();
let market, buyer, order, file;

beforeAll(async () => {
  market = await server.market({ quantityTotal: 10 });
  buyer = await server.signUp({
    name: "João D'Ávila Conceição",
    email: "joao.avila@example.com",
    phone: "(21) 99876-5432",
    instagram: "joao.avila_",
  });
  order = await server.orderIn(
    "completed",
    { ...market, buyer },
    { deliveryEmail: "presente@example.com" },
  );
  await server.orderIn("disputed", market);
  await server.advance(1);
  file = await server.file(order);
});

async function search(q) {
  const found = await ok(server.operator.get(`/search?${new URLSearchParams({ q })}`));
  const ids = (records) => records.map(({ id }) => id);
  return { users: ids(found.users), orders: ids(found.orders), events: ids(found.events) };
}

test.each([
  " Joao.Avila@Example.com ",
  "João <joao.avila@example.com>",
  "meu e-mail é joao.avila@example.com.",
  "21998765432",
  "\u202a+55 21 99876‑5432\u202c",
  "oi, meu número é (21) 99876-5432, obrigado",
  "@Joao.Avila_",
  "https://www.instagram.com/joao.avila_/?igsh=abc",
  "joao conceicao",
  "CONCEIÇÃO",
  "avila jo",
  "d’Ávila",
])("finds a person from %j", async (typed) => {
  expect((await search(typed)).users).toEqual([buyer.id]);
});

test("finds an order from each thing that names it", async () => {
  const { endToEndId } = file.payments[0];
  const quoted = [
    order.id,
    order.id.toUpperCase(),
    `#${order.id.slice(-8)}`,
    order.paymentRef.toUpperCase(),
    `${server.origin()}/orders/${order.id}?from=mail`,
    order.paymentUrl,
    endToEndId,
    endToEndId.toLowerCase(),
    `${endToEndId.slice(0, 20)}\n${endToEndId.slice(20)}`,
    `Comprovante Pix\nValor: R$ 330,00\nID da transação: ${endToEndId}\nCPF ***.456.789-**`,
    file.transfers[0].id,
    file.transfers[0].providerRef,
    "Presente@example.com",
    buyer.email,
  ];
  for (const typed of quoted)
    expect([typed, (await search(typed)).orders]).toEqual([typed, [order.id]]);
});

test("finds a show by its words, its id or its link", async () => {
  const { id } = market.event;
  for (const typed of ["mare alta", "são paulo", id, `${server.origin()}/e/${id}?listing=x`]) {
    expect((await search(typed)).events).toEqual([id]);
  }
});

test("finds a deleted account by its claim reference, and by nothing that it erased", async () => {
  const leaver = await server.signUp({ name: "Zuleica Partiu", phone: "31991112222" });
  await ok(leaver.delete("/me", { confirmation: "DELETE", currentPassword: PASSWORD }));
  const { claimReference } = await ok(server.operator.get(`/users/${leaver.id}`));
  const spaced = claimReference.toLowerCase().replace(/..../g, "$& ");
  expect((await search(spaced)).users).toEqual([leaver.id]);
  for (const typed of ["Zuleica", leaver.email, "31991112222"])
    expect((await search(typed)).users).toEqual([]);
});

test.each([
  "",
  " ",
  "%",
  "_",
  "'; --",
  "\\",
  "\u0000",
  ":* & !",
  "😀",
  "٣",
  "a".repeat(2000),
  "1 ".repeat(1000),
])("finds nothing, and breaks nothing, for odd text %#", async (typed) => {
  expect(await search(typed)).toMatchObject({ users: [], orders: [] });
  for (const list of ["users", "orders", "shows", "venues"]) {
    expect(
      outcome(await server.operator.get(`/${list}?${new URLSearchParams({ q: typed })}`)),
    ).toBe(200);
  }
});

test("a person's file has their listings, orders, disputes and debts", async () => {
  await ok(server.operator.post(`/orders/${order.id}/resolve`, { outcome: "refunded" }));
  const person = await ok(server.operator.get(`/users/${market.seller.id}`));
  expect(person).toMatchObject({
    email: market.seller.email,
    claimReference: null,
    record: { purchases: 0, sales: 2, disputes: 1, openDebtCents: 300_00 },
    listings: [{ id: market.listing.id }],
    orders: [{ status: "disputed" }, { id: order.id, status: "refunded" }],
    disputes: [{ status: "disputed" }],
    debts: [{ orderId: order.id, amountCents: 300_00, status: "open" }],
  });
  expect(JSON.stringify(person)).not.toMatch(/argon2/);
});

test("each list gives the same records in pages of one", async () => {
  await server.addEvent({ days: 5 });
  const own = ["orders", "listings", "debts"].map((list) => `/users/${market.seller.id}/${list}`);
  for (const path of [
    "/users",
    "/orders",
    "/orders?status=disputed",
    "/shows",
    "/venues",
    "/actions",
    ...own,
  ]) {
    const whole = await server.all(server.operator, path);
    expect(whole.length).toBeGreaterThan(0);
    expect(await server.all(server.operator, path, 1)).toEqual(whole);
  }
});
