import type { Language } from "@repasse/domain";
import { html, raw } from "hono/html";
import type { Markup } from "../../http/html-pages";
import { STYLES } from "./styles";
import { TEXTS } from "./texts";

const icon = (shapes: string, extraClass = "") =>
  html`<svg class="icon ${extraClass}" viewBox="0 0 24 24" aria-hidden="true">${raw(shapes)}</svg>`;

const RING = `<circle cx="12" cy="12" r="10"/>`;

export const ICONS = {
  lock: icon(
    `<rect x="4" y="11" width="16" height="11" rx="2"/><path d="M8 11V6a4 4 0 0 1 8 0v5"/>`,
  ),
  clock: icon(`${RING}<path d="M12 7v5l3 3"/>`),
  copy: icon(`<rect x="8" y="8" width="14" height="14" rx="2"/><path d="M4 16H2V4l2-2h12v2"/>`),
  check: icon(`<path d="m4 13 5 5L20 7"/>`),
  alert: icon(`${RING}<path d="M12 7v6m0 4h.01"/>`),
  spinner: icon(`<g opacity=".25">${RING}</g><path d="M12 2a10 10 0 0 1 10 10"/>`, "spinner"),
};

export const notice = (name: string, text: { title: string; detail: string }, isShown = true) =>
  html`<div class="notice" ${!isShown && "hidden"} data-notice="${name}">
    ${name === "waiting" ? ICONS.spinner : ICONS.alert}
    <p><b>${text.title}</b> ${text.detail}</p>
  </div>`;

export const pageFrame = (language: Language, head: Markup | false, body: Markup) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="only light" />
        <meta name="format-detection" content="telephone=no" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${TEXTS[language].title}</title>
        <style>
          ${raw(STYLES)}
        </style>
        ${head}
      </head>
      ${body}
    </html>`;
