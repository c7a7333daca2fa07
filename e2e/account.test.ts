import { readFile } from "node:fs/promises";
import { HOUR } from "@repasse/domain";
import { expect, test } from "vitest";
import typedInput from "../domain/test/fixtures/typed-input.json";
import {
  advanceClock,
  control,
  expectAccessible,
  field,
  fill,
  openMarket,
  PASSWORD,
  placeOrder,
  press,
  readOrder,
  savePixKey,
  see,
  signUp,
  startProduct,
} from "./support";

const { demo, open } = await startProduct();

const HOME = "Find your next show";
const me = (user) => demo.api("GET", "/me", undefined, user);
const storage = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function confirmDeletion(page) {
  await fill(page, "Type DELETE to confirm", " delete ");
  await press(page, "Delete account");
}

test("/delete-account signs in first, then leaves nothing in the browser", async () => {
  const market = await openMarket(demo);
  const { buyer, seller } = market;
  const hold = await placeOrder(demo, market, "reserved");
  const page = await open({ path: "/delete-account" });
  await fill(page, "E-mail", seller.email);
  await fill(page, "Password", PASSWORD);
  await page.keyboard.press("Enter");
  await see(page, "Your listing will be removed");
  await see(page, "1 unpaid reservation will be cancelled");
  expect(await storage(page)).toContain(seller.email);

  await confirmDeletion(page);
  await see(page, "Your account is deleted");
  await expectAccessible(page);
  expect(await storage(page)).not.toMatch(new RegExp(`${seller.id}|${seller.email}|session`));
  await expect(me(seller)).rejects.toThrow("401");
  expect((await readOrder(demo, buyer, hold)).status).toBe("cancelled");
  await page.reload();
  await see(page, HOME);
});

test("a payout with no key blocks, links to its cure, and clears", async () => {
  const market = await openMarket(demo);
  await placeOrder(demo, market, "completed");
  const page = await open({ as: market.seller, path: "/delete-account" });
  await see(page, "Payout of R$300.00");
  expect(await control(page, "Delete account").isDisabled()).toBe(true);
  await press(page, "Add Pix key");
  await page.waitForURL("**/payout-settings");
  await savePixKey(demo, market.seller);
  await advanceClock(demo, HOUR);
  await page.goBack();
  await see(page, "This can't be undone");
});

test("a sale made after the screen has loaded shows as a blocker", async () => {
  const market = await openMarket(demo);
  const page = await open({ as: market.seller, path: "/delete-account" });
  await see(page, "This can't be undone");
  await page.route("**/api/me", async (route) => {
    if (route.request().method() === "DELETE") await placeOrder(demo, market, "paid");
    await route.continue();
  });
  await confirmDeletion(page);
  await see(page, "Sale to deliver");
});

test("with the reply lost, the user still gets the reference for a failed payout", async () => {
  const market = await openMarket(demo);
  const { seller } = market;
  await savePixKey(demo, seller);
  await demo.sandbox("PUT", "/bank/faults", { refuseKeys: [seller.email] });
  await placeOrder(demo, market, "completed");
  for (let tries = 0; tries < 5; tries++) await advanceClock(demo, 7 * HOUR);
  const { claimReference } = await demo.api("GET", "/me/deletion", undefined, seller);

  const page = await open({ as: seller, path: "/delete-account", allowErrors: /ERR_FAILED/ });
  await see(page, "We still owe you R$300.00");
  await page.route("**/api/me", async (route) => {
    if (route.request().method() !== "DELETE") return route.continue();
    await route.fetch();
    await route.abort();
  });
  await confirmDeletion(page);
  await see(page, "Your account is deleted");
  await see(page, claimReference);
  expect(page.url()).toBe(`${demo.url}/`);
  expect(await storage(page)).not.toContain(seller.id);
});

test("a reset code from the operator signs in with a new password", async () => {
  const user = await signUp(demo);
  const { code } = await demo.operator("POST", "/reset-codes", { email: user.email });
  const page = await open({ path: "/sign-in" });
  await fill(page, "E-mail", user.email);
  await press(page, "Forgot password?");
  await press(page, "I already have a code");
  await fill(page, "One-time code", code.toLowerCase());
  await fill(page, "New password", "another good password");
  await press(page, "Set new password");
  await see(page, HOME);
  await expect(me(user)).rejects.toThrow("401");
});

async function mailedLink({ email }, path) {
  const find = async () => {
    const { items } = await demo.sandbox("GET", `/mail?to=${email}`);
    return items
      .map(({ text }) => text.match(new RegExp(`http\\S+${path}\\?\\S+`))?.[0])
      .find(Boolean);
  };
  await expect.poll(find, { timeout: 20_000 }).toBeTruthy();
  return find();
}

test("a mailed reset link, opened in another tab, goes on to the deletion", async () => {
  const user = await signUp(demo);
  const page = await open({ path: "/delete-account" });
  await see(page, "Delete your Repasse account");
  await fill(page, "E-mail", user.email);
  await press(page, "Forgot password?");
  await press(page, "Send code");
  await field(page, "One-time code").waitFor();

  const tab = await page.context().newPage();
  await tab.goto(await mailedLink(user, "/reset-password"));
  await fill(tab, "New password", "12345678");
  await press(tab, "Set new password");
  await see(tab, /^That password is one of the commonest/);
  await fill(tab, "New password", "another good password");
  await press(tab, "Set new password");
  await see(tab, "This can't be undone");
});

test("a mailed link confirms the address with nobody signed in", async () => {
  const user = await signUp(demo);
  const page = await open({ path: await mailedLink(user, "/confirm-email") });
  await see(page, "Your e-mail is confirmed");
  expect((await me(user)).emailConfirmed).toBe(true);
});

test("the user's data downloads as a file", async () => {
  const market = await openMarket(demo);
  const order = await placeOrder(demo, market, "paid");
  const page = await open({ as: market.buyer, path: "/account" });
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    press(page, "Download my data"),
  ]);
  expect(JSON.parse(await readFile(await download.path(), "utf8"))).toMatchObject({
    profile: { email: market.buyer.email },
    purchases: [{ id: order.id }],
  });
});

test("a show's link has a preview, whose image is served", async () => {
  const { listing } = await openMarket(demo);
  const page = await (await fetch(`${demo.url}/e/${listing.eventId}`)).text();
  expect(page).toMatch(/og:description" content="[^"]*R\$\s165,00/);
  const image = await fetch(/og:image" content="(.*?)"/.exec(page)[1]);
  expect([image.status, image.headers.get("content-type")]).toEqual([200, "image/png"]);
});

test("screens that were not fetched before the line was cut come once it is back", async () => {
  const page = await open({ path: null, allowErrors: /ERR_FAILED/ });
  await page.route("**/later-*.js", (route) => route.abort());
  await page.goto("/");
  await press(page, "Sign in");
  await see(page, "This didn't load");
  await page.unroute("**/later-*.js");
  await press(page, "Try again");
  await field(page, "Password").waitFor();
  await page.context().setOffline(true);
  await press(page, "Create account");
  await field(page, "Name").waitFor();
});

test("support opens in a new tab, and the form keeps what was typed", async () => {
  const { profileUrl } = await demo.api("GET", "/support");
  const page = await open({ path: "/reset-password" });
  await page.context().route(profileUrl, (route) => route.fulfill({ body: "Support" }));
  await fill(page, "E-mail", "ana@example.com");
  const [tab] = await Promise.all([page.waitForEvent("popup"), press(page, "Contact support")]);
  await tab.waitForURL(profileUrl);
  expect(await field(page, "E-mail").inputValue()).toBe("ana@example.com");
});

test("the browser's Back asks before a typed form is lost", async () => {
  const page = await open({ path: "/sign-in" });
  await press(page, "Create account");
  await fill(page, "Name", "Ana Prado");
  await page.goBack();
  await press(page, "Keep editing");
  expect(await field(page, "Name").inputValue()).toBe("Ana Prado");
  await page.waitForURL("**/sign-up");
});

test("contact details are right through the real fields, typed or pasted", async () => {
  const labels = { phone: "Mobile number", email: "E-mail", instagram: "Instagram (optional)" };
  const page = await open({ path: "/sign-up", allowErrors: /status of 503/ });
  // No account is made: the test reads what the form sends.
  let sent;
  await page.route("**/api/auth/signup", (route) => {
    sent = route.request().postDataJSON();
    const headers = { "x-server-time": new Date().toISOString() };
    return route.fulfill({ status: 503, headers, json: { code: "unavailable" } });
  });
  await fill(page, "Name", "Ana Prado");
  await fill(page, "Password", PASSWORD);

  for (const way of ["type", "insertText"]) {
    for (const { field: name, input, expect: right } of typedInput) {
      if (!(name in labels)) continue;
      await fill(page, labels.email, "ana@example.com");
      await fill(page, labels.phone, "21999990000");
      await fill(page, labels.instagram, "ana");
      await fill(page, labels[name], "");
      await page.keyboard[way](input);
      sent = undefined;
      await press(page, "Create account");
      await page.getByRole("alert").first().waitFor();
      const isRefused = (await field(page, labels[name]).getAttribute("aria-invalid")) === "true";
      expect(isRefused ? "reject" : sent[name], `${way} ${JSON.stringify(input)}`).toBe(right);
    }
  }
});

test.each([
  ["en-US", "Open menu"],
  ["pt-BR", "Abrir menu"],
])("the screens are accessible and fit 320 px in %s", async (locale, openMenu) => {
  const market = await openMarket(demo, { quantityTotal: 6 });
  for (const status of ["paid", "disputed", "completed"]) await placeOrder(demo, market, status);
  const longName = await signUp(demo, {
    name: "Maria".repeat(20),
    email: `${locale}${"a".repeat(55)}@example.com`,
  });
  const visits = [
    [undefined, ["/sign-in", "/sign-up", "/forgot-password", "/reset-password", "/help", "/terms"]],
    [market.seller, ["/delete-account"]],
    [longName, ["/delete-account", "/confirm-email", "/account"]],
  ];

  let page;
  async function expectSound() {
    await page.getByRole("progressbar").first().waitFor({ state: "hidden" });
    await expectAccessible(page);
    const faults = await page.locator("[role=button], input, [dir=auto]").evaluateAll((all) =>
      all
        .filter((element) => {
          const { width, height, right } = element.getBoundingClientRect();
          const isTarget = element.matches("[role=button], input");
          return width > 0 && (right > 320 || (isTarget && Math.min(width, height) < 44));
        })
        .map((element) => element.ariaLabel ?? element.textContent),
    );
    expect(faults, page.url()).toEqual([]);
  }

  for (const [as, paths] of visits) {
    page = await open({ as, locale, path: null, viewport: { width: 320, height: 568 } });
    for (const path of paths) {
      await page.goto(path);
      await page.getByRole("heading", { level: 1 }).waitFor();
      await expectSound();
    }
  }
  expect(await page.locator("html").getAttribute("lang")).toBe(locale === "pt-BR" ? locale : "en");
  await press(page, openMenu);
  await page.getByRole("navigation").waitFor();
  await expectSound();
});
