import { setTimeout } from "node:timers/promises";
import { SECOND } from "@repasse/domain";
import type { Database } from "../db/database";
import { unwrap } from "../db/errors";
import { openPostgres } from "../db/postgres";
import { StartupError } from "../base/startup-error";

export async function connectToPostgres(url: string, poolSize: number): Promise<Database> {
  try {
    return await openPostgres(url, poolSize);
  } catch (thrown) {
    const { message, code } = unwrap(thrown) as NodeJS.ErrnoException;
    throw new StartupError(`Can't open the database that DATABASE_URL names: ${message || code}`);
  }
}

export function stopBecause(reason: string): never {
  console.error(reason);
  process.exit(1);
}

/** Under the 15 s that the docs promise. What is cut short is safe, as after a crash. */
const STOP_DEADLINE = 14 * SECOND;

/** Finishes the work under way, then exits. Under npm one Ctrl+C arrives twice, so repeats wait. */
export function closeOnSignal(server: { close(): Promise<void> }) {
  let closing: Promise<unknown> | undefined;
  const close = () =>
    Promise.race([server.close(), setTimeout(STOP_DEADLINE)]).then(() => process.exit(0));
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => (closing ??= close()));
  }
}
