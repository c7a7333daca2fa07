import type { Language } from "@repasse/domain";
import { html } from "hono/html";
import { notice, pageFrame } from "./parts";
import { TEXTS } from "./texts";

const SHORTEST_RETRY_SECONDS = 5;

/** Stands in for the payment page, and loads it again by itself unless there is no such page. */
export function renderErrorPage(language: Language, status: number, retryAfterSeconds: number) {
  const texts = TEXTS[language];
  const isPassing = status === 429 || status >= 500;
  const cause = !isPassing ? "notFound" : status === 429 ? "tooOften" : "unavailable";
  const pause = Math.max(SHORTEST_RETRY_SECONDS, retryAfterSeconds);
  const wayOn = isPassing
    ? html`<a href="">${texts.tryAgain}</a>`
    : html`<a href="/wallet" target="_top">${texts.toWallet}</a>`;

  return pageFrame(
    language,
    isPassing && html`<meta http-equiv="refresh" content="${pause}" />`,
    html`<body>
      <main>
        <h1 class="muted">${texts.title}</h1>
        <div role="alert">${notice(cause, texts.errors[cause])}</div>
        ${wayOn}
      </main>
    </body>`,
  );
}
