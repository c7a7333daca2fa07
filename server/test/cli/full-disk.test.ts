import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import { buildServer } from "../../../scripts/build.js";
import { createClient, ok, OPERATOR_TOKEN } from "../support/client";
import { runCli } from "../support/process";

beforeAll(buildServer);

/** A test can't fill a disk, so while `marker` exists each write to a file fails as on a full one. */
const fullDisk = (marker: string) => `
  import fs from "node:fs";
  const write = fs.writeSync;
  fs.writeSync = (file, ...rest) => {
    if (!fs.existsSync(${JSON.stringify(marker)}) || !fs.fstatSync(file).isFile()) return write(file, ...rest);
    throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
  };`;

test("the demo stops on a full disk and says why, and its data opens again", async () => {
  const folder = mkdtempSync(join(tmpdir(), "repasse-full-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [marker, preload] = [join(folder, "full"), join(folder, "full-disk.mjs")];
  writeFileSync(preload, fullDisk(marker));
  async function start() {
    const env = { OPERATOR_TOKEN, NODE_OPTIONS: `--import=${pathToFileURL(preload)}` };
    const demo = runCli(["demo", "--empty", "--port", "0", "--data", folder], env);
    onTestFinished(() => demo.stop("SIGKILL"));
    const origin = await demo.ready();
    return { ...demo, api: createClient(() => [origin]) };
  }

  const first = await start();
  await ok(first.api.operator.post("/team", { name: "Lia Campos", email: "lia@example.com" }));
  writeFileSync(marker, "");
  await expect(first.api.signUp()).rejects.toThrow();
  expect(await first.exited).toEqual({
    code: 1,
    output: expect.stringContaining("Free some disk space, and start it again."),
  });

  rmSync(marker);
  const { api } = await start();
  expect((await ok(api.operator.get("/team"))).items).toContainEqual(
    expect.objectContaining({ name: "Lia Campos" }),
  );
});
