import { expect } from "vitest";

/** Grows the text on screen as a phone's font-size setting does. Icons and the logo stay. */
export const enlargeText = (page, scale = 1.8) =>
  page.evaluate((scale) => {
    const texts = [...document.querySelectorAll<HTMLElement>("[dir], [dir] span, input, textarea")]
      .filter((text) => text.checkVisibility() && !text.closest("[aria-hidden=true], [role=img]"))
      .filter((text) => !text.dataset.enlarged && text.textContent !== "repasse")
      .map((text) => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return { text, fontSize, lineHeight };
      });
    for (const { text, fontSize, lineHeight } of texts) {
      text.dataset.enlarged = "yes";
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, scale);

/** No text or control of the screen in front reaches past the gutters, unless it scrolls sideways. */
export async function expectFits(page) {
  const overflowing = () =>
    page.evaluate(() => {
      const scrollsSideways = (node) =>
        node &&
        (getComputedStyle(node).overflowX === "auto" || scrollsSideways(node.parentElement));
      const parts = ":is([role=main], [role=dialog]) :is([dir], [role=button], input, textarea)";
      return [...document.querySelectorAll(parts)]
        .filter((part) => part.checkVisibility() && !part.closest("[aria-hidden=true]"))
        .filter((part) => {
          const { left, right } = part.getBoundingClientRect();
          return (left < 8 || right > innerWidth - 8) && !scrollsSideways(part);
        })
        .map((part) => part.textContent);
    });
  await expect.poll(overflowing).toEqual([]);
}
