// Draws the app's icons into mobile/src/assets/images. Run it after changing the mark.
import { join } from "node:path";
import { launchChromium } from "./chromium.js";
import { MOBILE } from "./commands.js";

const INK = "#0C0C1B";
const ORANGE = "#FFA500";

// Both are drawn in a square of 100.
const DROP = "M50 0 A50 50 0 0 1 50 100 H14 A14 14 0 0 1 0 86 V50 A50 50 0 0 1 50 0 Z";
const ARROWS = `
  <path d="M28 48 V45 A10 10 0 0 1 38 35 H72 M62 25 L72 35 L62 45
           M72 52 V55 A10 10 0 0 1 62 65 H28 M38 75 L28 65 L38 55"
    fill="none" stroke="${INK}" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round"/>`;
const MARK = `<path d="${DROP}" fill="${ORANGE}"/>${ARROWS}`;

/** `share` is how much of the picture's width the drawing takes. */
const ICONS = [
  { name: "icon", size: 1024, drawing: MARK, share: 0.68, ground: INK },
  // Android may crop all but a central circle of 61%, and the mark's corner must fit in it.
  { name: "adaptive-icon", size: 1024, drawing: MARK, share: 0.46 },
  { name: "monochrome-icon", size: 1024, drawing: ARROWS, share: 0.72 },
  { name: "splash", size: 512, drawing: MARK, share: 0.74 },
  { name: "favicon", size: 96, drawing: MARK, share: 1 },
];

const browser = await launchChromium();
for (const { name, size, drawing, share, ground } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const side = 100 / share;
  const corner = (100 - side) / 2;
  await page.setContent(`
    <body style="margin: 0; background: ${ground ?? "none"}">
      <svg style="display: block" viewBox="${corner} ${corner} ${side} ${side}">${drawing}</svg>
    </body>`);
  const path = join(MOBILE, `src/assets/images/${name}.png`);
  await page.screenshot({ path, omitBackground: !ground });
}
await browser.close();
