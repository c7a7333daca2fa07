// The Pay button of the sandbox bank's page.

const button = /** @type {HTMLButtonElement} */ (document.querySelector("button"));
const failed = /** @type {HTMLElement} */ (document.getElementById("failed"));
const back = document.querySelector("a");

async function pay() {
  button.disabled = failed.hidden = true;
  const reply = await fetch("pay", {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ txid: button.value }),
  }).catch(() => null);
  if (reply?.ok && back) location.replace(back.href);
  // A 409 means that the charge has changed, and reloading shows how.
  else if (reply?.ok || reply?.status === 409) location.reload();
  else button.disabled = failed.hidden = false;
}

button.addEventListener("click", () => void pay());
