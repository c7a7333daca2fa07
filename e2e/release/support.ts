import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { onTestFinished } from "vitest";

export const exec = promisify(execFile);

/** Outside the checkout, and removed when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "repasse-release-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
