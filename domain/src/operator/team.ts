import { z } from "zod";
import { cleanCode } from "../input/text";
import { LANGUAGES } from "../language";
import {
  emailField,
  givenPasswordField,
  newPasswordField,
  problem,
  requiredLine,
  timestamp,
  typedText,
} from "../schemas/fields";

/** The back office sends this with every call. A page of another site can't. */
export const OFFICE_HEADER = "x-repasse-office";

export const operatorSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  language: z.enum(LANGUAGES),
  invitedAt: timestamp,
  /** Null until the invitation is accepted. */
  joinedAt: timestamp.nullable(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const operatorLanguageSchema = z.object({
  language: z.enum(LANGUAGES, problem("unknown_choice")),
});

export const invitationRequestSchema = z.object({ name: requiredLine(80), email: emailField });

export const invitationSchema = z.object({
  operator: operatorSchema,
  url: z.string(),
  expiresAt: timestamp,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationTokenSchema = z.object({ token: typedText() });

/** What an invited operator gives to their authenticator app. */
export const enrolmentSchema = z.object({
  name: z.string(),
  email: z.string(),
  secret: z.string(),
  qrCode: z.string(),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

// Authenticator apps show the code as "123 456".
const oneTimeCodeField = typedText()
  .transform((typed) => cleanCode(typed).replace(/[ -]/g, ""))
  .pipe(z.string().regex(/^\d{6}$/, "one_time_code_format"));

export const joiningSchema = z.object({
  ...invitationTokenSchema.shape,
  ...operatorLanguageSchema.shape,
  password: newPasswordField,
  code: oneTimeCodeField,
});

export const operatorSignInSchema = z.object({
  email: emailField,
  password: givenPasswordField,
  code: oneTimeCodeField,
});

export const operatorActionSchema = z.object({
  action: z.string(),
  /** The id of the event, order, transfer or user acted on. */
  subject: z.string().nullable(),
  orderId: z.string().nullable(),
  note: z.string().nullable(),
  at: timestamp,
  /** Both are null for an action taken with OPERATOR_TOKEN. */
  operatorId: z.string().nullable(),
  operatorName: z.string().nullable(),
});
export type OperatorAction = z.infer<typeof operatorActionSchema>;
