import { readdirSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./commands.js";

/** Each stack from the top. A part imports only the rows below its own, and so never itself. */
const STACKS = {
  "server/src": `
    cli
    sandbox
    app
    operator
    moderation
    books
    pages
    accounts
    messages
    alerts
    transfers
    payments
    orders
    listings
    catalogue
    ledger
    notices
    journal
    sign-in
    subject.ts
    http sweeps
    context.ts
    bank mail db
    base paths.ts`,
  "mobile/src": `
    app
    components
    lib/orders
    lib/forms
    lib/reads
    lib/client
    stores/session.ts
    lib/cache
    stores
    i18n
    lib/api lib/device lib/navigation
    constants assets assets.d.ts`,
  "domain/src": `
    index.ts
    core.ts
    operator
    notices
    story
    look
    schemas
    rules links.ts protocol.ts
    input
    errors
    language.ts`,
};

/** @param {string} root @param {string[]} parts @param {string} [folder] @returns {string[]} */
function placesIn(root, parts, folder = "") {
  return readdirSync(join(ROOT, root, folder)).flatMap((name) => {
    const place = folder + name;
    const isDivided = parts.some((part) => part.startsWith(`${place}/`));
    return isDivided ? placesIn(root, parts, `${place}/`) : [place];
  });
}

/** The zones of the linter's `import/no-restricted-paths` that keep each stack in order. */
export const layerZones = () =>
  Object.entries(STACKS).flatMap(([root, text]) => {
    const rows = text
      .trim()
      .split("\n")
      .map((row) => row.trim().split(" "));
    const parts = rows.flat();
    const places = placesIn(root, parts).map((place) => {
      const part =
        parts.find((known) => known === place) ??
        parts.find((known) => place.startsWith(`${known}/`));
      if (!part) throw new Error(`Give ${root}/${place} a row in scripts/layers.js.`);
      return { path: `${root}/${place}`, part, row: rows.findIndex((row) => row.includes(part)) };
    });
    return places.flatMap(({ path, part, row }) => {
      const from = places.filter((other) => other.row <= row && other.part !== part);
      const message = `${part} imports only what is below it in scripts/layers.js.`;
      return from.length > 0
        ? { target: path, from: from.map((other) => other.path), message }
        : [];
    });
  });
