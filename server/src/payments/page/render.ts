import { formatMoney, SECOND, type Language } from "@repasse/domain";
import { escape } from "html-escaper";
import encodeQr from "qr";
import { STYLES } from "./styles";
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

const icon = (shapes: string, extraClass = "") =>
  `<svg class="icon ${extraClass}" viewBox="0 0 24 24" aria-hidden="true">${shapes}</svg>`;

const RING = `<circle cx="12" cy="12" r="10"/>`;
const ICONS = {
  lock: icon(
    `<rect x="4" y="11" width="16" height="11" rx="2"/><path d="M8 11V6a4 4 0 0 1 8 0v5"/>`,
  ),
  clock: icon(`${RING}<path d="M12 7v5l3 3"/>`),
  copy: icon(`<rect x="8" y="8" width="14" height="14" rx="2"/><path d="M4 16H2V4l2-2h12v2"/>`),
  check: icon(`<path d="m4 13 5 5L20 7"/>`),
  alert: icon(`${RING}<path d="M12 7v6m0 4h.01"/>`),
  spinner: icon(`<g opacity=".25">${RING}</g><path d="M12 2a10 10 0 0 1 10 10"/>`, "spinner"),
};

/** The blank margin, in modules, that scanners need around a QR code. */
const QUIET_ZONE = 4;

function countdown(millisecondsLeft: number): string {
  const seconds = Math.max(0, Math.ceil(millisecondsLeft / SECOND));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

function originStrip({ secure, host }: PaymentPage, texts: PageTexts): string {
  const label = secure
    ? `<b class="secure">${ICONS.lock}${texts.secure}</b>`
    : `<b>${texts.plain}</b>`;
  return `<header>${label} · ${escape(host)}</header>`;
}

const summary = (page: PaymentPage, texts: PageTexts) => `<div>
<div class="amount">
<h1><span class="muted">${texts.total}</span> <b>${formatMoney(page.totalCents, page.language)}</b></h1>
<p class="clock" role="timer">${texts.timeLeft} <b>${ICONS.clock}<span id="countdown">${countdown(page.millisecondsLeft)}</span></b></p>
</div>
<p class="muted">${escape(page.eventName)} · ${page.qty} × ${escape(page.sectorName)}</p>
</div>`;

function demoNote({ isDemo, sandboxBankUrl, pixCode }: PaymentPage, texts: PageTexts): string {
  if (!isDemo) return "";
  const link =
    sandboxBankUrl && pixCode
      ? `<a id="sandbox-bank" href="${escape(sandboxBankUrl)}">${texts.sandboxBank}</a>`
      : "";
  return `<p class="demo">${texts.demo} ${link}</p>`;
}

const waysToPay = (pixCode: string, note: string, texts: PageTexts) => `<div id="payable">
<button id="copy" type="button" aria-live="polite"><span id="copy-label">${ICONS.copy}${texts.copy}</span><span id="copied-label" hidden>${ICONS.check}${texts.copied}</span></button>
<p class="hint muted">${texts.howToPay}</p>
${note}
<p class="divider muted">${texts.orScan}</p>
<div class="qr" role="img" aria-label="${texts.qrCode}">${encodeQr(pixCode, "svg", { border: QUIET_ZONE })}</div>
</div>`;

const spelledOut = (pixCode: string, texts: PageTexts) => `<div id="spelled-out">
<h2 class="muted">${texts.pixCode}</h2>
<p id="copy-failed" role="alert" hidden>${texts.copyByHand}</p>
<code id="pix-code" translate="no">${escape(pixCode)}</code>
</div>`;

function notices(current: keyof PageTexts["notices"], texts: PageTexts): string {
  const each = Object.entries(texts.notices).map(
    ([name, { title, detail }]) =>
      `<div class="notice" data-notice="${name}"${name === current ? "" : " hidden"}>` +
      `${name === "waiting" ? ICONS.spinner : ICONS.alert}<p><b>${title}</b> ${detail}</p></div>`,
  );
  return `<div role="status">${each.join("")}</div>`;
}

export function renderPaymentPage(page: PaymentPage): string {
  const texts = TEXTS[page.language];
  const { pixCode } = page;
  const note = demoNote(page, texts);
  const body = pixCode
    ? waysToPay(pixCode, note, texts) + notices("waiting", texts) + spelledOut(pixCode, texts)
    : notices("bankDown", texts) + note;

  return `<!doctype html>
<html lang="${page.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="only light">
<meta name="format-detection" content="telephone=no">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>${texts.title}</title>
<style>${STYLES}</style>
<script src="/pay/page.js" defer></script>
</head>
<body data-status-url="${escape(page.statusUrl)}" data-return-url="${escape(page.returnUrl)}" data-milliseconds-left="${page.millisecondsLeft}">
<div class="card">
${originStrip(page, texts)}
<main>
${summary(page, texts)}
${body}
</main>
</div>
</body>
</html>`;
}
