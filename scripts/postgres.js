import { execFileSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import * as fs from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { Stop } from "./commands.js";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";
const NOBODY = 65534;

function findPrograms() {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS) : [];
  const folders = [
    ...(process.env.PATH ?? "").split(delimiter),
    ...versions.sort((a, b) => +b - +a).map((version) => join(DEBIAN_VERSIONS, version, "bin")),
  ];
  const server = process.platform === "win32" ? "postgres.exe" : "postgres";
  return folders.find((folder) => fs.existsSync(join(folder, server)));
}

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = /** @type {import("node:net").AddressInfo} */ (probe.address());
  await once(probe.close(), "close");
  return port;
}

/**
 * Runs `work` with TEST_DATABASE_URL set: as it came, or else to a server that lasts only as long.
 * @param {() => Promise<unknown>} work
 */
export async function withPostgres(work) {
  const programs = findPrograms();
  // Debian keeps pgbench and its like off the PATH.
  if (programs) process.env.PATH += delimiter + programs;
  if (process.env.TEST_DATABASE_URL) return work();
  if (!programs) throw new Stop("Install PostgreSQL 15 or later, or set TEST_DATABASE_URL.");

  const folder = fs.mkdtempSync(join(tmpdir(), "repasse-postgres-"));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) fs.chownSync(folder, user.uid, user.gid);
  const control = (/** @type {string} */ program, /** @type {string[]} */ ...args) =>
    execFileSync(join(programs, program), ["--pgdata=data", ...args], {
      cwd: folder,
      stdio: ["ignore", "ignore", "inherit"],
      ...user,
    });

  try {
    const port = await freePort();
    const password = randomBytes(16).toString("hex");
    fs.writeFileSync(join(folder, "password"), password);
    const access = ["--username=postgres", "--pwfile=password", "--auth=scram-sha-256"];
    control("initdb", ...access, "--encoding=UTF8", "--no-locale", "--no-sync");
    fs.appendFileSync(
      join(folder, "data/postgresql.conf"),
      `listen_addresses = '127.0.0.1'
      port = ${port}
      unix_socket_directories = ''
      max_connections = 300
      fsync = on\n`,
    );
    control("pg_ctl", "start", "--wait", "--log=log");
    process.env.TEST_DATABASE_URL = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
    return await work();
  } finally {
    const isRunning = fs.existsSync(join(folder, "data/postmaster.pid"));
    if (isRunning) control("pg_ctl", "stop", "--wait", "--mode=immediate");
    fs.rmSync(folder, { recursive: true, force: true });
  }
}
