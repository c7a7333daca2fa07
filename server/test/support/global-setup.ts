import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { migrateEmbedded } from "../../src/db/embedded";

/** PGlite's first start takes seconds, so tests clone one migrated copy. */
export default async function prepareEmbeddedTemplate({ provide }) {
  if (process.env.TEST_DATABASE_URL) return;
  const folder = await mkdtemp(join(tmpdir(), "repasse-template-"));
  const client = await PGlite.create();
  await migrateEmbedded(client);
  const dump = await client.dumpDataDir("none");
  await client.close();
  await writeFile(join(folder, "template.tar"), Buffer.from(await dump.arrayBuffer()));
  provide("embeddedTemplate", join(folder, "template.tar"));
  return () => rm(folder, { recursive: true });
}
