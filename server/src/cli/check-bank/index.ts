import { createPixBank } from "../../bank/pix-client";
import { openSession } from "../../bank/session";
import { readBankSettings, type BankSettings } from "../../bank/settings";
import { systemClock } from "../../base/clock";
import { askBank, checkCertificate } from "./checks";
import type { Finding } from "./findings";
import { rehearse, type RehearsalOptions } from "./rehearsal";

/** Prints each finding as it comes, and says whether none was a failure. */
async function report(findings: Iterable<Finding> | AsyncIterable<Finding>) {
  let passed = true;
  for await (const [mark, text] of findings) {
    console.log(`${mark.padEnd(5)} ${text}`);
    passed &&= mark !== "FAIL";
  }
  return passed;
}

async function checkSettings(settings: BankSettings, publicUrl?: string) {
  const passedHere = await report([
    ["ok", "The settings are complete, and their files can be read."],
    checkCertificate(settings),
  ]);
  const session = openSession(settings, systemClock);
  return (await report(askBank(session, settings, publicUrl)).finally(session.close)) && passedHere;
}

async function runChecks(env: NodeJS.ProcessEnv, options: RehearsalOptions) {
  const read = readBankSettings(env);
  if ("problems" in read) return report(read.problems.map((problem) => ["FAIL", problem]));
  if (!(await checkSettings(read.settings, env.PUBLIC_URL))) return false;
  if (options.rehearse === undefined) return true;
  const bank = createPixBank(read.settings, systemClock);
  return report(rehearse(bank, options)).finally(() => bank.close());
}

/** Resolves to whether every check passed. It moves money only when asked to rehearse. */
export async function checkBank(env: NodeJS.ProcessEnv, options: RehearsalOptions = {}) {
  const passed = await runChecks(env, options);
  console.log(passed ? "\nNo problem found." : "\nFix what is marked FAIL, then run this again.");
  return passed;
}
