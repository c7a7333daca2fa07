import { createInterface } from "node:readline";
import { CommandError } from "./client";

export interface Consent {
  yes?: boolean;
}

async function readLine(prompt: string) {
  process.stdout.write(prompt);
  const lines = createInterface({ input: process.stdin, terminal: false });
  try {
    for await (const line of lines) return line;
    return "";
  } finally {
    lines.close();
    process.stdin.destroy();
  }
}

/** Returns only if the operator agrees. */
export async function confirm(question: string, { yes }: Consent) {
  if (yes || /^\s*(y|yes|s|sim)\s*$/i.test(await readLine(`${question} [y/N] `))) return;
  throw new CommandError("Nothing was changed. Answer yes, or pass --yes in a script.");
}
