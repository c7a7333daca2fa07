import { pino, type DestinationStream } from "pino";
import { unwrap } from "../db/errors";

/** A database error's message can quote a user's data, so its code stands in for it. */
function describeError(thrown: unknown) {
  const error = unwrap(thrown);
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, severity } = error as Error & Record<string, string | undefined>;
  return {
    type: error.constructor.name,
    code,
    constraint,
    message: severity ? undefined : error.message,
    stack: error.stack?.split("\n").filter((line) => line.startsWith("    at ")),
  };
}

export const createLog = (level: string, destination?: DestinationStream) =>
  // A request is never logged whole: its URL or headers may hold a secret.
  pino({ level, serializers: { err: describeError, req: () => undefined } }, destination);
