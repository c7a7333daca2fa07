import type { ZodError } from "zod";
import type { Blocker } from "./schemas/accounts";

/** Each error's HTTP status and English wording. Clients word errors from the code. */
const ERRORS = {
  malformed_request: [400, "The request could not be read."],
  unauthorized: [401, "Sign in to continue."],
  wrong_credentials: [401, "Wrong e-mail or password. Try again."],
  not_found: [404, "We couldn't find that."],
  sales_closed: [409, "Sales for this date have closed."],
  quantity_gone: [409, "Those tickets are no longer available."],
  price_changed: [409, "The seller has changed the price."],
  own_listing: [409, "You can't buy your own tickets."],
  too_many_holds: [409, "You already have 3 unpaid orders. Pay or give up one first."],
  key_reused: [409, "This request's key was already used for a different order."],
  move_not_allowed: [409, "This order has changed, and that can't be done now."],
  orders_pending: [409, "This listing has orders under way. Pause it instead."],
  order_paid: [409, "A paid order is waiting to be delivered."],
  order_delivered: [409, "A delivered order is waiting to be confirmed."],
  order_disputed: [409, "An order is in dispute."],
  payout_pending: [409, "A payout is still on its way to you."],
  catalogue_in_use: [409, "The catalogue would drop or move something that is in use."],
  transfer_not_free: [409, "This transfer is finished, held, taken or being sent."],
  transfer_not_taken: [409, "Take this transfer first."],
  body_too_large: [413, "The request is too large."],
  unsupported_media_type: [415, "Send the body as application/json."],
  invalid_fields: [422, "Some fields need fixing."],
  too_many_requests: [429, "Too many tries. Wait a little and try again."],
  internal_error: [500, "Something went wrong on our side. Try again."],
  unavailable: [503, "Repasse is unavailable right now. Try again shortly."],
} as const;

export type ErrorCode = keyof typeof ERRORS;
export const ERROR_CODES = Object.keys(ERRORS) as ErrorCode[];
export const errorMessage = (code: ErrorCode): string => ERRORS[code][1];

export const FIELD_MESSAGES = {
  required: "Fill in this field.",
  invalid: "This value isn't valid.",
  too_long: "This is too long.",
  unknown_choice: "Choose one of the options on offer.",
  email_invalid: "Enter one e-mail address, like ana@example.com.",
  email_taken: "This e-mail already has an account.",
  phone_invalid: "Enter a Brazilian mobile number with its area code, like (11) 98765-4321.",
  instagram_invalid: "Use up to 30 letters, digits, dots or underscores, or a profile link.",
  password_length: "Use 8 to 128 characters.",
  password_wrong: "That isn't your current password.",
  reset_code_wrong: "That code is wrong or has expired.",
  price_invalid: "Enter a price like 150 or 150.50.",
  price_ambiguous: "Leave out the thousands separator, like 1500 or 1500.50.",
  price_range: "The price must be between R$10.00 and R$20,000.00.",
  quantity_range: "The quantity must be between 1 and 10.",
  quantity_below_committed: "The quantity can't be less than the tickets sold or reserved.",
  cpf_invalid: "Enter a valid CPF, like 123.456.789-09.",
  pix_email_invalid: "Enter an e-mail of up to 77 characters, with no accents or % sign.",
  random_key_invalid: "A random key has 32 letters (a to f) and digits.",
} as const;

export type FieldCode = keyof typeof FIELD_MESSAGES;
export type FieldCodes = Record<string, FieldCode>;

export interface RefusalDetails {
  fieldCodes?: FieldCodes;
  /** Field messages that say more than their code's own. */
  fields?: Record<string, string>;
  blockers?: Blocker[];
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
    this.status = ERRORS[code][0];
    this.details = details;
  }
}

export const invalid = (fieldCodes: FieldCodes, fields?: Record<string, string>) =>
  new Refusal("invalid_fields", { fieldCodes, fields });

export function found<Item>(item: Item | undefined): Item {
  if (item === undefined) throw new Refusal("not_found");
  return item;
}

const isFieldCode = (text: string): text is FieldCode => Object.hasOwn(FIELD_MESSAGES, text);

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
