import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { constants } from "node:os";
import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "..");
export const MOBILE = join(ROOT, "mobile");

/** @typedef {import("node:child_process").SpawnOptions} SpawnOptions */

/** Ends the launcher with this exit code, after printing the message if there is one. */
export class Stop extends Error {
  constructor(message = "", exitCode = 1) {
    super(message);
    this.exitCode = exitCode;
  }
}

/** @param {string} path from the project's root */
export const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), "utf8"));

/** @type {NodeJS.Signals[]} */
const SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/** npm passes a signal only to its shell, and Debian's then dies without passing it to us. */
export function stopWithParent() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, "SIGTERM");
  }, 200).unref();
}

/**
 * Runs a command to its end, passing our signals to it and its failure to us.
 * @param {string} command
 * @param {string[]} args
 * @param {SpawnOptions} [options]
 */
export async function run(command, args, options) {
  const child = spawn(command, args, { cwd: ROOT, stdio: "inherit", ...options });
  /** @type {NodeJS.Signals | undefined} */
  let received;
  const forward = (/** @type {NodeJS.Signals} */ signal) => {
    received = signal;
    // Windows gives Ctrl+C to the child too, and a kill there would cut its shutdown short.
    if (process.platform !== "win32") child.kill(signal);
  };
  for (const signal of SIGNALS) process.on(signal, forward);
  try {
    const [code, killedBy] = /** @type {[number | null, NodeJS.Signals]} */ (
      await once(child, "exit")
    );
    if (code) throw new Stop("", code);
    if (code === null || received)
      throw new Stop("", 128 + constants.signals[received ?? killedBy]);
  } finally {
    for (const signal of SIGNALS) process.off(signal, forward);
  }
}

/**
 * Runs an installed package's command through Node itself, which needs no shell on any system.
 * @param {string} name
 * @param {string[]} args
 * @param {SpawnOptions} [options]
 */
export function runTool(name, args, options) {
  const { bin } = readJson(`node_modules/${name}/package.json`);
  const script = join(ROOT, "node_modules", name, typeof bin === "string" ? bin : bin[name]);
  return run(process.execPath, [script, ...args], options);
}

/** @param {string[]} args @param {SpawnOptions} [options] */
export function runNpm(args, options) {
  const npm = process.env.npm_execpath;
  if (!npm) throw new Stop("Run this through npm, as in `npm start`.");
  return run(process.execPath, [npm, ...args], options);
}

/** @param {string[]} args @param {SpawnOptions} [options] */
export function runExpo(args, { env = process.env, ...options } = {}) {
  const selfContained = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return runTool("expo", args, { cwd: MOBILE, env: { ...selfContained, ...env }, ...options });
}
