// The way in for package.json's scripts. It runs on a fresh clone, so it imports only Node itself.
import { availableParallelism } from "node:os";
import { pathToFileURL } from "node:url";
import { buildOffice, buildServer, buildWebApp, SERVER_BUNDLE } from "./build.js";
import { MOBILE, run, runTool, Stop, stopWithParent } from "./commands.js";
import { installWhatIsMissing } from "./install.js";
import { servePhone } from "./phone.js";
import { withPostgres } from "./postgres.js";

async function build() {
  await buildServer();
  await buildOffice();
  await buildWebApp();
}

/** @param {string[]} args */
async function start(args) {
  await build();
  // In this very process, so that no signal or exit code has to be passed on.
  process.argv = [process.execPath, SERVER_BUNDLE, "demo", ...args];
  await import(pathToFileURL(SERVER_BUNDLE).href);
}

// Both runners leave a core free, which on two cores would be half the machine.
const WORKERS = `--maxWorkers=${Math.max(2, availableParallelism() - 1)}`;

/** @param {string[]} projects @param {string[]} args */
const vitest = (projects, args) =>
  runTool("vitest", [
    "run",
    WORKERS,
    ...projects.map((project) => `--project=${project}`),
    ...args,
  ]);

/** @param {string[]} args */
async function testOnPostgres(args) {
  await buildServer();
  await withPostgres(() => vitest(["server", "postgres"], args));
}

/** @type {Record<string, (args: string[]) => Promise<unknown>>} */
const TASKS = {
  build,
  start,
  phone: (args) => servePhone(args, start),

  async test(filters) {
    const args = filters.length > 0 ? ["--passWithNoTests", ...filters] : [];
    await vitest(["domain", "server", "contract"], args);
    await runTool("jest", [WORKERS, ...args], { cwd: MOBILE });
  },

  "test:postgres": testOnPostgres,

  async "test:long"(args) {
    process.env.LONG_RUN = "1";
    await testOnPostgres(args);
  },

  "test:conformance": (args) => vitest(["conformance"], args),

  async "test:e2e"(args) {
    await build();
    await vitest(["e2e"], args);
  },

  async "test:release"(args) {
    await build();
    await vitest(["release"], args);
  },

  async bench(args) {
    await build();
    await withPostgres(() => runTool("tsx", ["bench/main.ts", ...args]));
  },

  async "with-postgres"([command, ...args]) {
    if (!command) throw new Stop("Name a command, as in `npm run with-postgres -- npm test`.");
    await withPostgres(() => run(command, args, { shell: process.platform === "win32" }));
  },
};

try {
  const [name = "", ...args] = process.argv.slice(2);
  const task = TASKS[name];
  if (!task) throw new Stop(`The tasks are: ${Object.keys(TASKS).join(", ")}.`);
  // A database named in the shell may hold real data, and only the demo is meant to use it.
  if (name.startsWith("test") || name === "bench") delete process.env.DATABASE_URL;
  if (process.env.npm_lifecycle_event) stopWithParent();
  await installWhatIsMissing();
  await task(args);
} catch (error) {
  if (!(error instanceof Stop)) throw error;
  if (error.message) console.error(error.message);
  process.exitCode = error.exitCode;
}
