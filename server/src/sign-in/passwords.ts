import { availableParallelism } from "node:os";
import { hash, verify } from "@node-rs/argon2";
import { invalid, Refusal } from "@repasse/domain";
import { dictionary } from "@zxcvbn-ts/language-common";
import pLimit from "p-limit";
import { newSecret } from "../base/secrets";

const MAX_WAITING = 1000;

// Hashing is slow on purpose. It gets a quarter of the cores, so a burst can't stall browsing.
const hashing = pLimit(Math.ceil(availableParallelism() / 4));

function inTurn<Result>(work: () => Promise<Result>) {
  if (hashing.pendingCount >= MAX_WAITING) {
    throw new Refusal("too_many_requests", { retryAfterSeconds: 10 });
  }
  return hashing(work);
}

/** The library's defaults are OWASP's: argon2id, 19 MiB, two passes. */
export const hashPassword = (password: string) => inTurn(() => hash(password));

const COMMON_PASSWORDS = new Set(dictionary["passwords-common"].filter((word) => word.length >= 8));
// The list leaves out repeats and runs, which its own library finds by pattern, and has few from Brazil.
const RUNS = "01234567890 9876543210 abcdefghijklmnopqrstuvwxyz";
const PATTERNS = /^(.{1,4})\1+$|^(?:senha|mudar|brasil|corinthians|repasse)\d*$/u;

/** For a password that someone is choosing. */
export async function hashNewPassword(password: string) {
  const plain = password.toLowerCase();
  if (COMMON_PASSWORDS.has(plain) || RUNS.includes(plain) || PATTERNS.test(plain)) {
    throw invalid({ password: "password_common" });
  }
  return hashPassword(password);
}

const decoyHash = hash(newSecret());

/** With no hash to check, it takes as long and fails, so that timing reveals no account. */
export const passwordMatches = (passwordHash: string | null | undefined, password: string) =>
  inTurn(async () => verify(passwordHash ?? (await decoyHash), password));
