import { formatMoney, SECOND, type Language } from "@repasse/domain";
import { html, raw } from "hono/html";
import encodeQr from "qr";
import { ICONS, notice, pageFrame } from "./parts";
import { TEXTS, type PageTexts } from "./texts";

export interface PaymentPage {
  language: Language;
  host: string;
  /** The page is served over https. */
  secure: boolean;
  isDemo: boolean;
  eventName: string;
  sectorName: string;
  qty: number;
  totalCents: number;
  millisecondsLeft: number;
  /** Null while the bank is out of reach. */
  pixCode: string | null;
  statusUrl: string;
  returnUrl: string;
  /** In a demo, the page where a person can pay. */
  sandboxBankUrl: string | null;
}

/** The blank margin, in modules, that scanners need around a QR code. */
const QUIET_ZONE = 4;

function countdown(millisecondsLeft: number): string {
  const seconds = Math.max(0, Math.ceil(millisecondsLeft / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

function originStrip({ secure, host }: PaymentPage, texts: PageTexts) {
  const label = secure
    ? html`<b class="secure">${ICONS.lock}${texts.secure}</b>`
    : html`<b>${texts.plain}</b>`;
  return html`<header>${label} · ${host}</header>`;
}

function summary(page: PaymentPage, texts: PageTexts) {
  const total = formatMoney(page.totalCents, page.language);
  const timeLeft = html`<span id="countdown">${countdown(page.millisecondsLeft)}</span>`;
  return html`<div>
    <div class="amount">
      <h1><span class="muted">${texts.total}</span> <b>${total}</b></h1>
      <p class="clock" role="timer">${texts.timeLeft} <b>${ICONS.clock}${timeLeft}</b></p>
    </div>
    <p class="muted">${page.eventName} · ${page.qty} × ${page.sectorName}</p>
  </div>`;
}

function demoNote({ isDemo, sandboxBankUrl, pixCode }: PaymentPage, texts: PageTexts) {
  const link =
    sandboxBankUrl && pixCode && html`<a href="${sandboxBankUrl}">${texts.sandboxBank}</a>`;
  return isDemo && html`<p class="demo">${texts.demo} ${link}</p>`;
}

function waysToPay(page: PaymentPage, pixCode: string, texts: PageTexts) {
  const qrCode = raw(encodeQr(pixCode, "svg", { border: QUIET_ZONE }));
  return html`<div id="payable">
    <button id="copy" type="button" aria-live="polite">
      <span id="copy-label">${ICONS.copy}${texts.copy}</span>
      <span id="copied-label" hidden>${ICONS.check}${texts.copied}</span>
    </button>
    <p class="hint muted">${texts.howToPay}</p>
    ${demoNote(page, texts)}
    <p class="divider muted">${texts.orScan}</p>
    <div class="qr" role="img" aria-label="${texts.qrCode}">${qrCode}</div>
  </div>`;
}

const spelledOut = (pixCode: string, texts: PageTexts) =>
  html`<div id="spelled-out">
    <h2 class="muted">${texts.pixCode}</h2>
    <p id="copy-failed" role="alert" hidden>${texts.copyByHand}</p>
    <code id="pix-code" translate="no">${pixCode}</code>
  </div>`;

/** Every notice is in the page, so that its script needs no text. */
function notices(shown: keyof PageTexts["notices"], texts: PageTexts) {
  const each = Object.entries(texts.notices).map(([name, text]) =>
    notice(name, text, name === shown),
  );
  return html`<div role="status">${each}</div>`;
}

export function renderPaymentPage(page: PaymentPage) {
  const texts = TEXTS[page.language];
  const { pixCode } = page;
  const content = pixCode
    ? [waysToPay(page, pixCode, texts), notices("waiting", texts), spelledOut(pixCode, texts)]
    : [notices("bankDown", texts), demoNote(page, texts)];

  return pageFrame(
    page.language,
    html`<script type="module" src="/pay/page.js"></script>`,
    html`<body
      data-status-url="${page.statusUrl}"
      data-return-url="${page.returnUrl}"
      data-milliseconds-left="${page.millisecondsLeft}"
    >
      <div class="card">
        ${originStrip(page, texts)}
        <main>${summary(page, texts)}${content}</main>
      </div>
    </body>`,
  );
}
