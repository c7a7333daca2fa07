import { DrizzleQueryError } from "drizzle-orm";

/** Trying again shortly may work: the database is out of reach, or ended a wait that ran too long. */
export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    super("The database is out of reach or busy", { cause });
  }
}

/** The driver's own error. Drizzle's wrapper quotes the query's parameters, so it is never shown. */
export const unwrap = (error: unknown) =>
  error instanceof DrizzleQueryError ? error.cause : error;

const detailsOf = (error: unknown) =>
  (unwrap(error) ?? {}) as { code?: string; constraint?: string };

/** The unique index that a write ran into, if that is why it failed. */
export function violatedUniqueIndex(error: unknown): string | undefined {
  const { code, constraint } = detailsOf(error);
  return code === "23505" ? constraint : undefined;
}

/** SQLSTATE class 22: a value that its type can't hold. */
export const isBadValue = (error: unknown): error is Error =>
  detailsOf(error).code?.startsWith("22") === true;
