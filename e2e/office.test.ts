import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { DAY, HOUR, SECOND } from "@repasse/domain";
import { TOTP } from "otpauth";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { ROOT } from "../scripts/commands.js";
import {
  addListing,
  advanceClock,
  control,
  expectAccessible,
  field,
  fill,
  openMarket,
  PASSWORD,
  placeOrder,
  press,
  savePixKey,
  see,
  signUp,
  startProduct,
} from "./support";

const { demo, open } = await startProduct();
const DESK = { viewport: { width: 1280, height: 800 }, reducedMotion: "reduce" };
const MAP_FILE = join(ROOT, "server/sample-media/stadium.svg");
const MARKUP = `<img src=x onerror="alert(1)"> <b>never came</b>`;

/** Waits for the page to be whole, and has axe check it. */
async function check(page, heading) {
  await control(page, heading, "heading").first().waitFor();
  await expect.poll(() => page.locator(".mantine-Loader-root:visible").count()).toBe(0);
  await page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
  await expectAccessible(page);
  if (process.env.SCREENSHOTS) {
    await page.screenshot({
      path: join(process.env.SCREENSHOTS, `${heading}.png`),
      fullPage: true,
    });
  }
}

const go = (page, section) =>
  page.getByRole("navigation").getByRole("link", { name: section }).click();

async function search(page, text) {
  await page.keyboard.press("Control+K");
  await page.keyboard.insertText(text);
  await page.keyboard.press("Enter");
}

async function confirm(page, scope, action, note?) {
  await press(scope, action);
  const dialog = page.getByRole("dialog");
  if (note) await dialog.getByRole("textbox").fill(note);
  await press(dialog, action);
  await dialog.waitFor({ state: "detached" });
}

async function joinTeam(name, device = {}) {
  const email = `${name.split(" ")[0].toLowerCase()}@example.com`;
  const { url } = await demo.operator("POST", "/team", { name, email });
  const page = await open({ ...DESK, path: url, ...device });
  const codes = new TOTP({ secret: await page.locator("code").innerText() });
  await page.locator("[type=password]").fill(PASSWORD);
  await page.locator("[autocomplete=one-time-code]").fill(codes.generate());
  await expectAccessible(page);
  await page.keyboard.press("Enter");
  await page.getByRole("navigation").waitFor();
  return { page, email, codes };
}

async function drawVenue(page) {
  await go(page, "Venues");
  await check(page, "Venues");
  await press(page, "New venue", "link");
  await fill(page, "Name", "Estádio Ipê Roxo");
  await fill(page, "City", "São Paulo");
  await page.locator("[type=file]").setInputFiles(MAP_FILE);
  const map = control(page, "Map", "group");
  for (const [x, y] of [
    [200, 150],
    [420, 150],
    [420, 300],
    [200, 300],
    [200, 150],
  ]) {
    await map.click({ position: { x, y } });
  }
  await fill(page, "Sector name", "Pista");

  const corner = page.getByRole("button", { name: /^Corner 3/ });
  const place = () => corner.getAttribute("aria-label");
  const drawn = await place();
  await corner.dragTo(map, { targetPosition: { x: 470, y: 340 } });
  await expect.poll(place).not.toBe(drawn);
  await press(page, "Undo");
  await expect.poll(place).toBe(drawn);

  const halfSize = { create: { width: 800, height: 512, channels: 3, background: "white" } };
  const buffer = await sharp(halfSize).png().toBuffer();
  await page
    .locator("[type=file]")
    .setInputFiles({ name: "map.png", mimeType: "image/png", buffer });
  const [x] = /\d+(?=, \d+$)/.exec(drawn);
  await expect.poll(place).toContain(`at ${Math.round(x / 2)},`);
  await page.keyboard.press("Control+Z");
  await expect.poll(place).toBe(drawn);

  await press(page, "Add");
  await fill(page, "Sector name", "Camarote");
  for (let step = 0; step < 5; step++) await control(map, "Camarote").press("Shift+ArrowLeft");
  expect(await place()).toContain("at 910,");
  await corner.press("+");
  await page.getByRole("button", { name: /^Corner 5/ }).press("Delete");
  await check(page, "New venue");
  await press(page, "Save venue");
  await check(page, "Estádio Ipê Roxo");
}

async function putShowOnSale(page) {
  const now = await advanceClock(demo, 0);
  const night = (days) => `${new Date(+now + days * DAY).toISOString().slice(0, 10)}T21:00`;
  await go(page, "Shows");
  await press(page, "New show", "link");
  await press(page, "Save show");
  await see(page, "Choose a venue.");
  await fill(page, "Name", "Turnê Maré");
  await control(page, "Venue", "combobox").fill("ipe");
  await page.getByRole("option", { name: /Ipê Roxo/ }).click();
  await page.locator("[type=file]").setInputFiles(MAP_FILE);
  await control(page, "Cover", "img").waitFor();
  await fill(control(page, "Date 1", "group"), "Starts", night(30));
  await press(page, "Add a date");
  await fill(control(page, "Date 2", "group"), "Starts", night(31));
  await fill(control(page, "Date 2", "group"), "Label (optional)", "Extra night");
  await fill(control(page, "Type 2", "group"), "Note (optional)", "Needs proof at the gate");
  await press(page, "Save show");
  await check(page, "Turnê Maré");
  return demo.api("GET", `/events/${page.url().split("/").at(-1)}`);
}

test("an operator runs a marketplace from an empty demo, with no JSON", async () => {
  const [, email, password] = /\/office as (\S+), password ([\w-]+)/.exec(demo.output());
  const page = await open({ ...DESK, path: "/office" });
  await press(page, "Fill in the sample operator's code");
  await expect.poll(() => field(page, "E-mail").inputValue()).toBe(email);
  await fill(page, "Password", password);
  await check(page, "Sign in");
  await press(page, "Sign in");
  await see(page, "Nothing waits here.");

  await drawVenue(page);
  const show = await putShowOnSale(page);
  expect(show).toMatchObject({
    typeNotes: { "Meia-entrada": "Needs proof at the gate" },
    dates: [{ startsAt: expect.stringMatching(/T00:00/) }, { label: "Extra night" }],
    venue: { sectors: [{ name: "Pista" }, { name: "Camarote" }] },
  });
  expect(show.venue.sectors.map(({ polygon }) => polygon.length)).toEqual([4, 4]);

  const [buyer, seller] = [await signUp(demo), await signUp(demo, { name: "Bia Torres" })];
  await savePixKey(demo, seller);
  const tickets = { sectorId: show.venue.sectors[0].id, ticketType: "Inteira", quantityTotal: 6 };
  const sell = async (date, status) => {
    const listing = await addListing(demo, seller, show, {
      ...tickets,
      dateId: show.dates[date].id,
    });
    return placeOrder(demo, { buyer, seller, listing }, status);
  };
  const order = await sell(0, "delivered");
  const [receipt] = (await demo.sandbox("GET", "/bank/statement")).items;
  await demo.api("POST", `/orders/${order.id}/report`, { reason: MARKUP }, buyer);
  const onCancelledDate = await sell(1, "paid");
  await sell(1, "completed");
  await demo.api("POST", `/orders/${(await sell(0, "paid")).id}/cancel`, {}, seller);
  await advanceClock(demo, SECOND);

  await go(page, "To do");
  await see(page, `Report: “${MARKUP}”`);
  await check(page, "To do");
  await control(page, "Choose all that are shown", "checkbox").check();
  await confirm(page, page, "Close 1 chosen", "Seen");
  await see(page, "1 item waits for you");

  await search(page, `ID da transação: ${receipt.endToEndId}`);
  await control(page, "Buyer", "region").getByText(buyer.email).waitFor();
  await see(page, MARKUP);
  await control(page, "Refund the buyer", "radio").check();
  await fill(page, "Message (both will see it)", "No ticket came, so the buyer is refunded.");
  await demo.api("POST", `/orders/${order.id}/reply`, { text: "I could not send it." }, seller);
  await press(page, "Refund R$330.00");
  await see(page, "I could not send it.");
  await control(page, "Refund the buyer", "radio").check();
  await check(page, `Order ${order.id.slice(-8)}`);
  await press(page, "Refund R$330.00");
  await see(page, "Refunded by a ruling");
  expect(await demo.api("GET", `/orders/${order.id}`, undefined, buyer)).toMatchObject({
    status: "refunded",
    rulingMessage: "No ticket came, so the buyer is refunded.",
  });

  await press(page, "Bia Torres", "link");
  await confirm(page, page, "Suspend", "Sent nothing");
  await see(page, "Suspended");
  await press(page, "Listings", "tab");
  await check(page, "Bia Torres");
  expect((await demo.api("GET", "/me", undefined, seller)).suspended).toBe(true);

  await search(page, "turne mare");
  await press(page.getByRole("group", { name: /Extra night/ }), "Cancel this date");
  await page.getByRole("dialog").getByText("1 order, R$330.00").first().waitFor();
  await check(page, "Cancel this date");
  await press(page.getByRole("dialog"), "Cancel this date");
  await see(page, "Nothing is left to undo by itself.");
  await confirm(page, page, "Refund them all");
  expect((await demo.api("GET", `/orders/${onCancelledDate.id}`, undefined, buyer)).status).toBe(
    "refunded",
  );
  await advanceClock(demo, SECOND);

  await go(page, "Books");
  await see(page, "Both sides match");
  await check(page, "Books");
  const [file] = await Promise.all([page.waitForEvent("download"), press(page, "Export CSV")]);
  expect(await readFile(await file.path(), "utf8")).toMatch(
    new RegExp(`^\\ufeff[^]*;"?${receipt.endToEndId}`),
  );

  await go(page, "Team");
  await page.getByRole("row", { name: /Sample Operator Suspended an account/ }).waitFor();
  await fill(page, "Name", "Rui Prado");
  await fill(page, "E-mail", "rui@example.com");
  await press(page, "Invite");
  await page.getByText(/\/office\/join#/).waitFor();
  await check(page, "Team");
  for (const list of ["Orders", "People", "Shows"]) {
    await go(page, list);
    await check(page, list);
  }
  await search(page, buyer.email);
  await check(page, "Search");
});

test("an edit survives an ended sign-in, and never overwrites another operator's", async () => {
  const market = await openMarket(demo);
  await placeOrder(demo, market);
  const { page, email, codes } = await joinTeam("Lia Campos");
  await page.goto(`/office/shows/${market.show.id}`);
  await fill(control(page, "Date 1", "group"), "Starts", "2999-01-01T20:00");
  await go(page, "Books");
  await press(page, "Keep editing");

  await advanceClock(demo, HOUR);
  await press(page, "Save show");
  const signIn = control(page, "Your sign-in has ended", "dialog");
  await fill(signIn, "E-mail", email);
  await fill(signIn, "Password", PASSWORD);
  await fill(signIn, "One-time code", codes.generate({ timestamp: Date.now() + 30 * SECOND }));
  await press(signIn, "Sign in");
  await signIn.waitFor({ state: "detached" });

  await demo.operator("PUT", "/catalogue", { events: [{ ...market.show, name: "Renamed" }] });
  await press(page, "Save show");
  await see(page, "1 · R$330.00");
  await check(page, "This moves a date");
  await press(page, "Move and save");
  await page
    .getByRole("alert")
    .getByText(/changed since you read it/)
    .waitFor();
  await press(page, "Discard");
  await control(page, "Renamed", "heading").waitFor();
});

test("an operator pays a failed payout by hand, then settles the debt of its refund", async () => {
  const market = await openMarket(demo);
  const { seller } = market;
  await savePixKey(demo, seller);
  await demo.sandbox("PUT", "/bank/faults", { refuseKeys: [seller.email] });
  await placeOrder(demo, market, "completed");
  for (let tries = 0; tries < 5; tries++) await advanceClock(demo, 7 * HOUR);

  const { page } = await joinTeam("Nina Sales");
  await confirm(page, page, "Pause transfers");
  await see(page, "Refunds and payouts are paused.");
  await confirm(page, page, "Resume transfers");
  await page
    .getByRole("row", { name: /Payout failed: the bank refused it/ })
    .getByRole("link")
    .click();
  await confirm(page, page, "Retry");
  await advanceClock(demo, SECOND);
  await page.reload();
  await confirm(page, page, "Take, to pay by hand");
  await check(page, "Payout");
  await confirm(page, page, "Record the payment", "E12345678209906242100abcdefghijk");
  await control(page, "Refund the buyer", "radio").check();
  await see(page, "The payout has gone, so its amount becomes the seller's debt.");
  await press(page, "Refund R$330.00");

  await control(page, "Seller", "region")
    .getByText(/owes R\$300.00/)
    .waitFor();
  await press(page, seller.name, "link");
  await press(page, "Debts", "tab");
  await confirm(page, page, "Write off");
  await see(page, "Written off");
  await confirm(page, page, "Trust", "Known to us");
  await see(page, "Trusted");
  await press(page, "Listings", "tab");
  await confirm(page, page, "Remove listing", "Duplicate");
  await see(page, "None so far.");
  await confirm(page, page, "Issue a reset code");
  await page.getByText(`send it only to ${seller.email}`).waitFor();
  const [file] = await Promise.all([page.waitForEvent("download"), press(page, "Export data")]);
  expect(await readFile(await file.path(), "utf8")).toContain(seller.email);
});

test("in Portuguese and on a phone, an operator edits what fans read", async () => {
  const { page } = await joinTeam("Davi Rocha", {
    locale: "pt-BR",
    viewport: { width: 390, height: 844 },
  });
  await check(page, "Pendências");
  await press(page, "Menu");
  await go(page, "Conteúdo");
  await press(page, "Adicionar pergunta");
  await field(page, "Pergunta").last().fill("Aceitam cartão?");
  await press(page, "Salvar conteúdo");
  await see(page, "Preencha este campo.");
  await field(page, "Resposta").last().fill("Só Pix.");
  await fill(control(page, "Termos", "region"), "Texto", "Nossos termos");
  await check(page, "Conteúdo");
  await press(page, "Salvar conteúdo");
  await see(page, "Salvo.");
  expect((await demo.api("GET", "/faq?language=pt-BR")).items.at(-1).answer).toBe("Só Pix.");
  expect((await demo.api("GET", "/legal?language=pt-BR")).terms).toBe("Nossos termos");
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
});

test("in Portuguese, an operator rules on a Pix that went back, and reads the audit", async () => {
  const market = await openMarket(demo);
  await savePixKey(demo, market.seller);
  const order = await placeOrder(demo, market, "completed");
  await advanceClock(demo, SECOND);
  const [{ endToEndId }] = (await demo.operator("GET", `/orders/${order.id}`)).payments;
  await demo.sandbox("POST", "/bank/force-return", { endToEndId });
  await demo.sandbox("PUT", "/bank/faults", { down: true });
  onTestFinished(() => demo.sandbox("PUT", "/bank/faults", {}));
  await advanceClock(demo, HOUR);

  const { page } = await joinTeam("Iara Nunes", { locale: "pt-BR" });
  // No call can spoil the books, so their problem is added to the real reply.
  await page.route("**/operator/audit", async (route) => {
    const audit = await (await route.fetch()).json();
    audit.problems.push({ check: "payment", subject: order.id, message: "In English" });
    await route.fulfill({ json: audit });
  });
  await press(page, "Auditar agora");
  await see(page, "O banco não está sendo lido, ou está sem webhook. Rode repasse check-bank.");
  await see(page, `${order.id}: A situação ou o total do pedido não bate com o Pix que o pagou.`);
  await check(page, "Pendências");

  await page.goto(`/office/orders/${order.id}`);
  await control(page, "Reembolsar o comprador", "radio").check();
  await see(page, "O banco já devolveu o Pix inteiro, e isso já está nas contas.");
  await check(page, "Decisão");
  await press(page, "Marcar como reembolsado");
  await see(page, "Não há o que decidir agora.");
});
