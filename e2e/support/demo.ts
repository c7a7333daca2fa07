import { spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { inject, vi } from "vitest";
import { ROOT } from "../../scripts/commands.js";
import { freePort } from "../../scripts/postgres.js";

export const OPERATOR_TOKEN = "operator-token-for-tests-0123456789";

/** Ways to run `repasse`, as arguments to Node. */
export const BUILT = [join(ROOT, "server/dist/cli.js")];
export const FROM_SOURCE = ["--import", "tsx", join(ROOT, "server/src/cli/main.ts")];

/** The server that `npm start` runs, on a free port and a data folder of its own. */
export async function startDemo({ samples = false, program = BUILT, env = {}, cwd = ROOT } = {}) {
  const data = await mkdtemp(join(tmpdir(), "repasse-demo-"));
  const template = inject("dataTemplate");
  if (template) await cp(template, data, { recursive: true });
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const args = ["demo", "--port", `${port}`, "--data", data, ...(samples ? [] : ["--empty"])];
  const child = spawn(process.execPath, [...program, ...args], {
    cwd,
    env: { ...process.env, PUBLIC_URL: url, OPERATOR_TOKEN, RATE_LIMIT_SCALE: "1000", ...env },
  });
  const exited = once(child, "exit");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));

  /** Answers with the parsed body, and throws for anything but success. */
  async function call(method, path, body?, token?) {
    const reply = await fetch(url + path, {
      method,
      headers: {
        ...(body && { "content-type": "application/json" }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
    return text && JSON.parse(text);
  }

  async function stop() {
    child.kill("SIGKILL");
    await exited;
    await rm(data, { recursive: true, force: true });
  }

  try {
    const isUpOrGone = async () => child.exitCode ?? call("GET", "/api/health");
    await vi.waitFor(isUpOrGone, { timeout: 120_000, interval: 200 });
    if (child.exitCode !== null) throw new Error(`It exited with code ${child.exitCode}.`);
  } catch (cause) {
    await stop();
    throw new Error(`The demo did not start:\n${output}`, { cause });
  }

  return {
    url,
    stop,
    output: () => output,
    api: (method, path, body?, as?) => call(method, `/api${path}`, body, as?.token),
    operator: (method, path, body?) => call(method, `/api/operator${path}`, body, OPERATOR_TOKEN),
    sandbox: (method, path, body?) => call(method, `/sandbox${path}`, body),
  };
}
