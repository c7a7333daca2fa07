import { existsSync } from "node:fs";
import { join } from "node:path";
import { readJson, ROOT, runNpm } from "./commands.js";

// npm writes this record last, so an install that was cut short has none.
const INSTALLED = "node_modules/.package-lock.json";

function isInstalled() {
  if (!existsSync(join(ROOT, INSTALLED))) return false;
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson("package-lock.json").packages).every(
    ([path, { version, optional }]) =>
      !path.includes("node_modules/") ||
      optional ||
      (installed[path]?.version === version && existsSync(join(ROOT, path))),
  );
}

export async function installWhatIsMissing() {
  if (isInstalled()) return;
  console.log("Installing dependencies. This takes a minute or two.");
  const quietly = ["--no-audit", "--no-fund", "--loglevel=error"];
  // The npm command that started us hands down its own options, such as --global.
  const here = ["--prefix", ROOT, "--global=false", "--dry-run=false", "--include=dev"];
  // No dependency needs its install script, and ours would build what tests don't need.
  await runNpm(["install", "--no-save", "--ignore-scripts", ...here, ...quietly]);
}
