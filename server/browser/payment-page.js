// Runs in the buyer's browser or WebView. It holds no text: every message is already in the page,
// and this only chooses which ones show.

const POLL_INTERVAL = 3000;
const POLL_TIMEOUT = 15000;
const COPIED_DURATION = 4000;

/** @typedef {{ status: string, refundStatus: string, millisecondsLeft: number }} OrderStatus */
/** @typedef {{ ReactNativeWebView?: { postMessage(text: string): void } }} InsideApp */

/** @param {string} id of an element that the page is known to have */
const byId = (id) => /** @type {HTMLElement} */ (document.getElementById(id));

const { statusUrl = "", returnUrl = "", millisecondsLeft } = document.body.dataset;
const app = /** @type {InsideApp} */ (window).ReactNativeWebView;
/** Absent while the bank is out of reach. */
const code = document.getElementById("pix-code");
document.body.classList.toggle("alone", !app && window.top === window);

// Only differences of the phone's clock are used, so it may show any time at all.
let deadline = Date.now() + Number(millisecondsLeft);
let isOffline = false;
let isRefunding = false;

function draw() {
  const seconds = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  byId("countdown").textContent =
    `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

  const whyClosed = isRefunding ? "wrongAmount" : seconds === 0 ? "timeUp" : null;
  const current = whyClosed ?? (!code ? "bankDown" : isOffline ? "offline" : "waiting");
  for (const notice of document.querySelectorAll("[data-notice]")) {
    notice.toggleAttribute("hidden", notice.getAttribute("data-notice") !== current);
  }
  if (code) byId("payable").hidden = byId("spelled-out").hidden = whyClosed !== null;
}

/** @type {AbortController | undefined} */
let request;
let nextPoll = 0;
const loadedAt = Date.now();

async function poll() {
  clearTimeout(nextPoll);
  request?.abort();
  if (document.hidden) return;
  const mine = (request = new AbortController());
  const timeout = setTimeout(() => mine.abort(), POLL_TIMEOUT);
  const order = await fetch(statusUrl, { cache: "no-store", signal: mine.signal })
    .then((reply) => (reply.ok ? /** @type {Promise<OrderStatus>} */ (reply.json()) : null))
    .catch(() => null);
  clearTimeout(timeout);
  if (mine !== request || document.hidden) return;

  isOffline = !order;
  if (order) {
    if (order.status !== "reserved") return location.replace(returnUrl);
    // Opening the page is what asks the bank for the charge.
    const canRetry = order.millisecondsLeft > 0 && Date.now() - loadedAt >= POLL_INTERVAL;
    if (!code && canRetry) return location.reload();
    const reported = Date.now() + order.millisecondsLeft;
    // A smaller difference is the network's delay, and would make the seconds stutter.
    if (Math.abs(reported - deadline) > 1000) deadline = reported;
    isRefunding = order.refundStatus !== "none";
  }
  draw();
  nextPoll = setTimeout(() => void poll(), POLL_INTERVAL);
}

/** @param {HTMLElement} code */
async function copyCode(code) {
  if (app) {
    app.postMessage(code.textContent);
    return true;
  }
  try {
    await navigator.clipboard.writeText(code.textContent);
    return true;
  } catch {
    // Over plain http there is no navigator.clipboard.
    getSelection()?.selectAllChildren(code);
    return document.execCommand("copy");
  }
}

/** @param {boolean} isCopied */
function showCopied(isCopied) {
  byId("copy").classList.toggle("copied", isCopied);
  byId("copy-label").hidden = isCopied;
  byId("copied-label").hidden = !isCopied;
}

let copiedTimer = 0;

/** @param {HTMLElement} code */
async function copyAndSay(code) {
  const isCopied = await copyCode(code);
  showCopied(isCopied);
  byId("copy-failed").hidden = isCopied;
  if (!isCopied) code.scrollIntoView();
  clearTimeout(copiedTimer);
  copiedTimer = setTimeout(showCopied, COPIED_DURATION, false);
}

if (code) byId("copy").addEventListener("click", () => void copyAndSay(code));

// A frame's history is part of the browser's, where an extra step would confuse the app's Back.
const sandboxBank = document.querySelector("a");
sandboxBank?.addEventListener("click", (event) => {
  event.preventDefault();
  location.replace(sandboxBank.href);
});

document.addEventListener("visibilitychange", () => void poll());
setInterval(draw, 250);
draw();
void poll();
