import type { ZodError } from "zod";
import { errorMessage, errorStatus, isFieldCode, type ErrorCode, type FieldCodes } from "./codes";

export interface RefusalDetails {
  fieldCodes?: FieldCodes;
  /** Field messages that say more than their code's own. */
  fields?: Record<string, string>;
  /** What keeps an account from being deleted: see `blockerSchema`. */
  blockers?: object[];
  retryAfterSeconds?: number;
}

/** A request that the rules turn down. The server sends it; the app's clients throw it. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: RefusalDetails;

  constructor(code: ErrorCode, details: RefusalDetails = {}) {
    super(errorMessage(code));
    this.code = code;
    this.status = errorStatus(code);
    this.details = details;
  }
}

export const invalid = (fieldCodes: FieldCodes, fields?: Record<string, string>) =>
  new Refusal("invalid_fields", { fieldCodes, fields });

export function found<Item>(item: Item | undefined): Item {
  if (item === undefined) throw new Refusal("not_found");
  return item;
}

/** Names a place in a body, such as `events[0].dates[1].startsAt`. */
const fieldPath = (path: readonly PropertyKey[]) =>
  path
    .map((step) => (typeof step === "number" ? `[${step}]` : `.${String(step)}`))
    .join("")
    .replace(/^\./, "") || "body";

const MAX_FIELDS_REPORTED = 50;

/** The 422 for a failed parse. A schema's message is a field code, or else is passed on as it is. */
export function refusalFrom({ issues }: ZodError): Refusal {
  const fieldCodes: FieldCodes = {};
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MAX_FIELDS_REPORTED)) {
    const field = fieldPath(path);
    if (field in fieldCodes) continue;
    fieldCodes[field] = isFieldCode(message) ? message : "invalid";
    if (!isFieldCode(message)) fields[field] = message;
  }
  return invalid(fieldCodes, fields);
}
