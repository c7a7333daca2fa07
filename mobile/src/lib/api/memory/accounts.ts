import {
  invalid,
  needsCurrentPassword,
  passwordResetSchema,
  payoutSettingsEditSchema,
  profileEditSchema,
  Refusal,
  reportDeadline,
  signInSchema,
  signUpSchema,
  type User,
} from "@repasse/domain";
import type { Caller, Calls } from "./calls";
import { deleteAccount, previewDeletion } from "./deletion";
import { restartTransfers } from "./lifecycle";
import { parse, type Records } from "./records";
import type { UserRecord } from "./users";

function profileOf(
  records: Records,
  { password, resetCode, confirmationCode, passwordResetAt, ...user }: UserRecord,
): User {
  const sales = records.orders.filter(({ sellerId }) => sellerId === user.id);
  const purchases = records.orders.filter(({ buyerId }) => buyerId === user.id);
  const toConfirm = purchases
    .flatMap((order) => {
      if (order.status !== "delivered" || !order.deliveredAt) return [];
      const { eventName, timeZone } = records.showOf(order);
      const reportBy = reportDeadline(order.deliveredAt).toISOString();
      return { orderId: order.id, eventName, timeZone, reportBy };
    })
    .sort((a, b) => a.reportBy.localeCompare(b.reportBy));
  return {
    ...user,
    salesToSend: sales.filter(({ status }) => status === "paid").length,
    nextToSend: null,
    unreadNotices: 0,
    ordersToConfirm: toConfirm.length,
    nextToConfirm: toConfirm[0] ?? null,
    hasFailedTransfer:
      sales.some(({ payoutStatus }) => payoutStatus === "failed") ||
      purchases.some(({ refundStatus }) => refundStatus === "failed"),
  };
}

const payoutSettingsOf = ({ pixKeyType, pixKey, pixKeyHeldUntil }: UserRecord) => ({
  pixKeyType,
  pixKey,
  pixKeyHeldUntil,
  earlyLimitCents: 200_000,
  earlyPaidCents: 0,
  hasRefusedTransfer: false,
});

function checkPassword(user: UserRecord, given: string | undefined) {
  if (given === user.password) return;
  throw invalid({ currentPassword: given === undefined ? "required" : "password_wrong" });
}

export function accountCalls(records: Records, caller: Caller) {
  const userWith = (email: string) => records.users.find((user) => user.email === email);

  function openSession(user: UserRecord) {
    const token = `session-${records.newId()}`;
    records.sessions.set(token, user);
    return { token, user: profileOf(records, user) };
  }

  function endSessions(user: UserRecord, spared?: string | null) {
    for (const [token, owner] of records.sessions) {
      if (owner === user && token !== spared) records.sessions.delete(token);
    }
  }

  return {
    signUp(input) {
      const { instagram = null, language = "pt-BR", ...details } = parse(signUpSchema, input);
      if (userWith(details.email)) throw invalid({ email: "email_taken" });
      const user: UserRecord = {
        ...details,
        instagram,
        id: records.newId(),
        pixKeyType: null,
        pixKey: null,
        pixKeyHeldUntil: null,
        language,
        emailConfirmed: false,
        emailRefused: false,
        mailEnabled: true,
        suspended: false,
        trusted: false,
        createdAt: records.now().toISOString(),
        deletedAt: null,
      };
      records.users.push(user);
      return openSession(user);
    },

    signIn(input) {
      const { email, password } = parse(signInSchema, input);
      const user = userWith(email);
      if (user?.password !== password) throw new Refusal("wrong_credentials");
      return openSession(user);
    },

    resetPassword(input) {
      const { email, code, password } = parse(passwordResetSchema, input);
      const user = userWith(email);
      if (user?.resetCode !== code) throw invalid({ code: "reset_code_wrong" });
      Object.assign(user, { password, resetCode: undefined });
      endSessions(user);
      return openSession(user);
    },

    signOut() {
      caller.user();
      records.sessions.delete(caller.token ?? "");
    },

    getMe: () => profileOf(records, caller.user()),

    editProfile(input) {
      const user = caller.user();
      const { currentPassword, ...edit } = parse(profileEditSchema, input);
      if (needsCurrentPassword(edit, user.email)) checkPassword(user, currentPassword);
      if (edit.email && (userWith(edit.email) ?? user) !== user) {
        throw invalid({ email: "email_taken" });
      }
      if (edit.password) endSessions(user, caller.token);
      return profileOf(records, Object.assign(user, edit));
    },

    previewDeletion: () => previewDeletion(records, caller.user()),

    deleteAccount() {
      const user = caller.user();
      deleteAccount(records, user);
      endSessions(user);
    },

    getPayoutSettings: () => payoutSettingsOf(caller.user()),

    savePayoutSettings(input) {
      const user = caller.user();
      const { currentPassword, ...settings } = parse(payoutSettingsEditSchema, input);
      checkPassword(user, currentPassword);
      Object.assign(user, settings);
      restartTransfers(records, user.id);
      return payoutSettingsOf(user);
    },
  } satisfies Partial<Calls>;
}
