import { z } from "zod";
import { PIX_KEY_RULES, PIX_KEY_TYPES } from "../input/pix-key";
import { cleanCode } from "../input/text";
import { LANGUAGES } from "../language";
import { BLOCKER_CODES } from "../rules/deletion";
import { ROLES } from "../rules/orders";
import { TRANSFER_WAITS } from "../rules/transfers";
import {
  cents,
  emailField,
  givenPasswordField,
  instagramField,
  newPasswordField,
  phoneField,
  problem,
  reject,
  requiredLine,
  timestamp,
  typedText,
} from "./fields";

const savedKeySchema = z.object({
  pixKeyType: z.enum(PIX_KEY_TYPES).nullable(),
  pixKey: z.string().nullable(),
  /** A key saved soon after a password reset gets no money before this time. */
  pixKeyHeldUntil: timestamp.nullable(),
});

export const payoutSettingsSchema = savedKeySchema.extend({
  /** The most that is paid while buyers can still claim. Null for a trusted seller. */
  earlyLimitCents: cents.nullable(),
  earlyPaidCents: cents.default(0),
  /** The bank has refused an unfinished payout or refund to this key at least once. */
  hasRefusedTransfer: z.boolean(),
});
export type PayoutSettings = z.infer<typeof payoutSettingsSchema>;

const waitingOrderSchema = z.object({
  orderId: z.string(),
  eventName: z.string(),
  timeZone: z.string(),
});

export const userSchema = savedKeySchema.extend({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  instagram: z.string().nullable(),
  language: z.enum(LANGUAGES).default("pt-BR"),
  emailConfirmed: z.boolean(),
  /** The mail server has refused the address for good. */
  emailRefused: z.boolean(),
  /** False where the operator runs no mail server. */
  mailEnabled: z.boolean(),
  suspended: z.boolean(),
  trusted: z.boolean(),
  unreadNotices: z.int().default(0),
  createdAt: timestamp,
  deletedAt: timestamp.nullable(),
  salesToSend: z.int(),
  /** The paid sale that must be sent first. */
  nextToSend: waitingOrderSchema.extend({ qty: z.int(), deliverBy: timestamp }).nullable(),
  ordersToConfirm: z.int(),
  /** The delivered purchase whose time to report ends first. */
  nextToConfirm: waitingOrderSchema.extend({ reportBy: timestamp }).nullable(),
  /** A payout or refund to the user's Pix key has used up its tries. */
  hasFailedTransfer: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

const nameField = requiredLine(100);
const languageField = z.enum(LANGUAGES, problem("unknown_choice"));

export const signUpSchema = z.object({
  name: nameField,
  email: emailField,
  password: newPasswordField,
  phone: phoneField,
  instagram: instagramField.optional(),
  language: languageField.optional(),
});
export type SignUpInput = z.input<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailField, password: givenPasswordField });
export type SignInInput = z.input<typeof signInSchema>;

/** A reset code is read out or retyped, so case, spaces and hyphens don't count. */
export const plainResetCode = (typed: string) =>
  cleanCode(typed).replace(/[ -]/g, "").toUpperCase();

export const passwordResetSchema = z.object({
  email: emailField,
  code: requiredLine(40).transform(plainResetCode),
  password: newPasswordField,
});
export type PasswordResetInput = z.input<typeof passwordResetSchema>;

export const profileEditSchema = z.object({
  name: nameField.optional(),
  language: languageField.optional(),
  email: emailField.optional(),
  phone: phoneField.optional(),
  instagram: instagramField.optional(),
  password: newPasswordField.optional(),
  currentPassword: givenPasswordField.optional(),
});
export type ProfileEditInput = z.input<typeof profileEditSchema>;

export const needsCurrentPassword = (
  edit: z.output<typeof profileEditSchema>,
  currentEmail: string | null,
) => edit.password !== undefined || (edit.email !== undefined && edit.email !== currentEmail);

const pixKeySchema = z
  .object({
    pixKeyType: z.enum(PIX_KEY_TYPES, problem("unknown_choice")),
    pixKey: typedText().min(1, "required"),
  })
  .transform(({ pixKeyType, pixKey }, context) => {
    const { parse, problem: code } = PIX_KEY_RULES[pixKeyType];
    return { pixKeyType, pixKey: parse(pixKey) ?? reject(context, code, ["pixKey"]) };
  });

// Side by side, so that a bad key and a missing password are reported together.
export const payoutSettingsEditSchema = pixKeySchema.and(
  z.object({ currentPassword: givenPasswordField }),
);
export type PayoutSettingsInput = z.input<typeof payoutSettingsEditSchema>;

export const blockerSchema = z.object({
  code: z.enum(BLOCKER_CODES),
  orderId: z.string(),
  role: z.enum(ROLES),
  eventName: z.string(),
  sectorName: z.string(),
  timeZone: z.string(),
  qty: z.int(),
  /** The total for a buyer, the payout for a seller. */
  amountCents: cents,
  /** When the order moves on by itself, if it does. */
  clearsAt: timestamp.nullable(),
  /** From when the buyer of a paid order may cancel it. */
  cancelFrom: timestamp.nullable(),
  payoutWaitsFor: z.enum(TRANSFER_WAITS).nullable(),
  /** The bank has refused the payout, which is still being tried. */
  payoutRefused: z.boolean(),
});
export type Blocker = z.infer<typeof blockerSchema>;

/** What outlasts an account. */
export const outstandingSchema = z.object({
  /** Failed payouts and unfinished refunds. */
  unpaidCents: cents,
  /** The part of `unpaidCents` that needs a Pix key, and so is never sent after a deletion. */
  mustClaimCents: cents.default(0),
  /** The totals of purchases whose date was cancelled, and that are not refunded yet. */
  mayBeOwedCents: cents.default(0),
  /** Bought tickets on which the user could still claim. */
  ticketsAhead: z.int().default(0),
  /** What to quote to support, after deletion, to claim money. */
  claimReference: z.string(),
});
export type Outstanding = z.infer<typeof outstandingSchema>;

export const deletionPreviewSchema = outstandingSchema.extend({
  blockers: z.array(blockerSchema),
  hasMoreBlockers: z.boolean(),
  listings: z.int(),
  holds: z.int(),
  debtCents: cents.default(0),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
