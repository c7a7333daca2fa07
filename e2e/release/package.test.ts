import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { launchChromium } from "../../scripts/chromium.js";
import { runNpm } from "../../scripts/commands.js";
import { openPhone, see } from "../support/browser";
import { startDemo } from "../support/demo";
import { openMarket, placeOrder } from "../support/market";
import { scratchFolder } from "./support";

test("the tarball, installed elsewhere, serves the app, mailbox and back office, and sells a ticket", async () => {
  const cwd = scratchFolder();
  await runNpm(["pack", "--loglevel=error", "--pack-destination", cwd]);
  const [tarball] = readdirSync(cwd);
  writeFileSync(join(cwd, "package.json"), "{}");
  await runNpm(["install", "--loglevel=error", "--no-audit", `./${tarball}`], { cwd });
  const installed = readdirSync(join(cwd, "node_modules"));
  expect(installed.filter((name) => /^@?(expo|react)\b/.test(name))).toEqual([]);

  const program = [join(cwd, "node_modules/.bin/repasse")];
  const demo = await startDemo({ samples: true, program, cwd });
  onTestFinished(demo.stop);
  const browser = await launchChromium();
  onTestFinished(() => browser.close());

  const market = await openMarket(demo);
  await placeOrder(demo, market, "paid");
  const page = await openPhone(browser, demo, { as: market.buyer, path: "/wallet" });
  await see(page, "Paid");
  await page.goto("/e/mare-tour");
  await see(page, "Marina Solfar: Turnê Maré");
  expect((await fetch(`${demo.url}/media/stadium.svg`)).status).toBe(200);
  await page.goto("/sandbox/mail/inbox");
  await page.getByText(market.buyer.email).first().waitFor();
  await page.goto("/office");
  await page.getByRole("button", { name: "Sign in" }).waitFor();
});
