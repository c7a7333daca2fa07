import { DrizzleQueryError } from "drizzle-orm";

export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    super("The database is out of reach", { cause });
  }
}

/** The driver's own error. Drizzle's wrapper quotes the query's parameters, so it is never shown. */
export const unwrap = (error: unknown) =>
  error instanceof DrizzleQueryError ? error.cause : error;

/** The unique index that a write ran into, if that is why it failed. */
export function violatedUniqueIndex(error: unknown): string | undefined {
  const { code, constraint } = (unwrap(error) ?? {}) as { code?: string; constraint?: string };
  return code === "23505" ? constraint : undefined;
}
