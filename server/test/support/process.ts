import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { afterAll, beforeAll } from "vitest";
import { createClient, OPERATOR_TOKEN } from "./client";
import { createPostgresDatabase, runSql } from "./postgres";

const BUILT_CLI = fileURLToPath(new URL("../../dist/cli.js", import.meta.url));

/** Runs the built `repasse` command. `ready` resolves once the server says that it is up. */
export function runCli(args: string[], env = {}, cli = BUILT_CLI) {
  const child = spawn(process.execPath, [cli, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  let output = "";
  const exited = once(child, "close").then(([code]) => ({ code, output }));
  const said = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        output += chunk;
        const origin = /(?:running at |"address":")(http:[^\s"]+)/.exec(output)?.[1];
        if (origin) resolve(origin);
      });
    }
  });
  return {
    exited,
    output: () => output,
    ready: () => Promise.race([said, exited.then(() => Promise.reject(new Error(output)))]),
    signal: (signal) => child.kill(signal),
    stop: (signal = "SIGTERM") => (child.kill(signal), exited),
  };
}

export async function startDemo(databaseUrl, { port = 0, cli = undefined, env = {} } = {}) {
  const settings = { DATABASE_URL: databaseUrl, OPERATOR_TOKEN, RATE_LIMIT_SCALE: "10000", ...env };
  const demo = runCli(["demo", "--empty", "--port", String(port)], settings, cli);
  return { ...demo, origin: await demo.ready() };
}

/** Two server processes on one new PostgreSQL database, and a client that alternates between them. */
export function useTwoServers({ env = {}, buildCli = async () => BUILT_CLI } = {}) {
  const cluster = { servers: [], database: undefined };
  beforeAll(async () => {
    const cli = await buildCli();
    cluster.database = await createPostgresDatabase();
    cluster.servers = await Promise.all(
      [0, 1].map(() => startDemo(cluster.database.url, { env, cli })),
    );
  });
  afterAll(async () => {
    await Promise.all(cluster.servers.map((server) => server.stop()));
    await cluster.database.drop();
  });
  return Object.assign(
    createClient(() => cluster.servers.map(({ origin }) => origin)),
    {
      cluster,
      sql: (text, values?) => runSql(cluster.database.url, text, values),
      /** A deadlock, or any other fault in a request or a sweep, is logged as an error. */
      loggedErrors: () =>
        cluster.servers
          .flatMap((server) => server.output().split("\n"))
          .filter((line) => line.includes('"level":50')),
    },
  );
}
