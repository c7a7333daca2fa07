import { Refusal } from "@repasse/domain";
import { sha256 } from "../base/secrets";

/** A hash of what a form edits, so it changes whoever edits that, through an import too. */
export const versionOf = (editable: unknown) => sha256(JSON.stringify(editable));

/** A record that doesn't exist has the version null. */
export function refuseIfStale(stored: { version: string } | undefined, seen: string | null) {
  if ((stored?.version ?? null) !== seen) throw new Refusal("stale_page");
}
