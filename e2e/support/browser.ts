import axe from "axe-core";
import { expect, onTestFinished } from "vitest";

// Chromium logs the API's refusals and a lost connection, both of which the app handles.
const isExpected = (message) =>
  /ERR_INTERNET_DISCONNECTED/.test(message.text()) ||
  (/status of 4\d\d/.test(message.text()) && message.location().url.includes("/api/"));

/**
 * A phone of its own, closed when the test ends. Any error on its console fails the test, unless
 * it matches `allowErrors`. The remaining options are those of Playwright's `newContext`.
 */
export async function openPhone(browser, demo, options = {}) {
  const { as, path = "/", allowErrors, ...device } = options;
  const session = as && JSON.stringify({ token: as.token, userId: as.id });
  const localStorage = session ? [{ name: "repasse.session", value: session }] : [];
  const context = await browser.newContext({
    baseURL: demo.url,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    // Far from every venue, so that a time shown in the device's zone is noticed.
    timezoneId: "Asia/Tokyo",
    permissions: ["clipboard-read", "clipboard-write"],
    storageState: { cookies: [], origins: [{ origin: demo.url, localStorage }] },
    ...device,
  });
  const errors = [];
  context.on("weberror", (failure) => errors.push(failure.error().stack));
  context.on("console", (message) => {
    if (message.type() !== "error" || isExpected(message)) return;
    errors.push(`${message.text()} (${message.location().url})`);
  });
  const page = await context.newPage();
  onTestFinished(async ({ task }) => {
    if (task.result?.state === "fail" && !page.isClosed()) {
      console.log(`${page.url()}\n${await page.locator("body").ariaSnapshot()}`);
    }
    await context.close();
    expect(errors.filter((error) => !allowErrors?.test(error))).toEqual([]);
  });
  if (path) await page.goto(path);
  return page;
}

// Each of these takes a page, a frame or a locator. Screens under the top one are hidden.

/** Waits for a text to show. A string must be an element's whole text. */
export const see = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

export const control = (scope, name, role = "button") =>
  scope.getByRole(role, { name, exact: true });

export const press = (scope, name, role = "button") => control(scope, name, role).click();

export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const fill = (scope, label, text) => field(scope, label).fill(text);

/** Takes a page or a frame. The script is evaluated, since the pages' CSP refuses a script tag. */
export async function expectAccessible(page) {
  // A dialog gets its role only when it has faded in.
  await page.locator("[aria-modal]:not([role])").waitFor({ state: "detached" });
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run({ iframes: false })");
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
  expect(found).toEqual([]);
}
