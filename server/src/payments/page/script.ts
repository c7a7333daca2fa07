/**
 * Runs in the buyer's browser or WebView. It holds no text: every message is already in the page,
 * and the script only chooses which ones show.
 */
export const PAYMENT_SCRIPT = `"use strict";
(() => {
  const POLL_INTERVAL = 3000;
  const POLL_TIMEOUT = 15000;
  const COPIED_DURATION = 4000;

  const byId = (id) => document.getElementById(id);
  const { statusUrl, returnUrl, millisecondsLeft } = document.body.dataset;
  const app = window.ReactNativeWebView;
  const code = byId("pix-code");
  document.body.classList.toggle("alone", !app && window.top === window);

  // Only differences of the phone's clock are used, so it may show any time at all.
  let deadline = Date.now() + Number(millisecondsLeft);
  let isOffline = false;
  let isRefunding = false;

  function draw() {
    const seconds = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
    byId("countdown").textContent =
      Math.floor(seconds / 60) + ":" + String(seconds % 60).padStart(2, "0");

    const dead = isRefunding ? "wrongAmount" : seconds === 0 ? "timeUp" : null;
    const current = dead || (!code ? "bankDown" : isOffline ? "offline" : "waiting");
    for (const notice of document.querySelectorAll("[data-notice]")) {
      notice.hidden = notice.dataset.notice !== current;
    }
    if (code) byId("payable").hidden = byId("spelled-out").hidden = dead !== null;
  }

  let request;
  let nextPoll;
  const loadedAt = Date.now();

  async function poll() {
    clearTimeout(nextPoll);
    if (request) request.abort();
    if (document.hidden) return;
    const mine = (request = new AbortController());
    const timeout = setTimeout(() => mine.abort(), POLL_TIMEOUT);
    const order = await fetch(statusUrl, { cache: "no-store", signal: mine.signal })
      .then((reply) => (reply.ok ? reply.json() : null))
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
    nextPoll = setTimeout(poll, POLL_INTERVAL);
  }

  async function copyCode() {
    if (app) {
      app.postMessage(code.textContent);
      return true;
    }
    try {
      await navigator.clipboard.writeText(code.textContent);
      return true;
    } catch {
      // Over plain http there is no navigator.clipboard.
      getSelection().selectAllChildren(code);
      return document.execCommand("copy");
    }
  }

  function showCopied(isCopied) {
    byId("copy").classList.toggle("copied", isCopied);
    byId("copy-label").hidden = isCopied;
    byId("copied-label").hidden = !isCopied;
  }

  let copiedTimer;
  if (code) {
    byId("copy").addEventListener("click", async () => {
      const isCopied = await copyCode();
      showCopied(isCopied);
      byId("copy-failed").hidden = isCopied;
      if (!isCopied) code.scrollIntoView();
      clearTimeout(copiedTimer);
      copiedTimer = setTimeout(showCopied, COPIED_DURATION, false);
    });
  }

  // A frame's history is part of the browser's, where an extra step would confuse the app's Back.
  byId("sandbox-bank")?.addEventListener("click", (event) => {
    event.preventDefault();
    location.replace(event.currentTarget.href);
  });

  document.addEventListener("visibilitychange", poll);
  setInterval(draw, 250);
  draw();
  poll();
})();
`;
