import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openEmbedded } from "../../server/src/db/embedded";

/** PGlite's first start takes seconds, so each file's demo starts from a copy of a migrated folder. */
export default async function prepareDataFolder({ provide }) {
  const folder = await mkdtemp(join(tmpdir(), "repasse-template-"));
  const database = await openEmbedded(folder, (reason) => {
    throw new Error(reason);
  });
  await database.close();
  provide("dataTemplate", folder);
  return () => rm(folder, { recursive: true });
}
