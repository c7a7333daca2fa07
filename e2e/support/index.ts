import { afterAll } from "vitest";
import { launchChromium } from "../../scripts/chromium.js";
import { openPhone } from "./browser";
import { startDemo } from "./demo";

export * from "./browser";
export * from "./demo";
export * from "./market";

/** A demo and a browser for one test file. Await it at the file's top level. */
export async function startProduct(demoOptions?) {
  const browser = await launchChromium();
  afterAll(() => browser.close());
  const demo = await startDemo(demoOptions);
  afterAll(demo.stop);
  return { demo, open: (options?) => openPhone(browser, demo, options) };
}
