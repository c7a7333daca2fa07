import type { Mode } from "@repasse/domain";
import { newSecret } from "../base/secrets";
import { StartupError } from "../base/startup-error";
import { only, type Db } from "./database";
import { installation } from "./schema";

/** Marks a new database as demo or live, and refuses one that is marked as the other. */
export async function claimInstallation(db: Db, mode: Mode) {
  await db.insert(installation).values({ mode, callbackSecret: newSecret() }).onConflictDoNothing();
  const found = only(await db.select().from(installation));
  if (found.mode !== mode) {
    const command = found.mode === "demo" ? "repasse demo" : "repasse serve";
    throw new StartupError(
      `This is a ${found.mode} database, which only "${command}" opens. Use another DATABASE_URL.`,
    );
  }
  return found;
}
