import {
  confirmEmailSchema,
  forgotSchema,
  invalid,
  keyHoldEnd,
  needsCurrentPassword,
  passwordResetSchema,
  payoutSettingsEditSchema,
  profileEditSchema,
  Refusal,
  signInSchema,
  signUpSchema,
} from "@repasse/domain";
import type { Caller, Calls } from "./calls";
import { deleteAccount, previewDeletion } from "./deletion";
import { restartTransfers } from "./money";
import { tell } from "./notices";
import { payoutSettingsOf, profileOf } from "./profile";
import { parse, type Records } from "./records";
import { confirmationCodeFor, type UserRecord } from "./users";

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

    forgotPassword: (input) => void parse(forgotSchema, input),

    confirmEmail(input) {
      const { code } = parse(confirmEmailSchema, input);
      const user = records.users.find(({ email }) => confirmationCodeFor(email) === code);
      if (!user) throw invalid({ code: "reset_code_wrong" });
      Object.assign(user, { emailConfirmed: true, emailRefused: false });
    },

    resendConfirmation: () => void caller.user(),

    resetPassword(input) {
      const { email, code, password } = parse(passwordResetSchema, input);
      const user = userWith(email);
      if (user?.resetCode !== code) throw invalid({ code: "reset_code_wrong" });
      Object.assign(user, { password, resetCode: undefined, passwordResetAt: records.now() });
      tell(records, user.id, "password_changed");
      endSessions(user);
      return openSession(user);
    },

    signOut(token) {
      if (!token) caller.user();
      records.sessions.delete(token ?? caller.token ?? "");
    },

    getMe: () => profileOf(records, caller.user()),

    editProfile(input) {
      const user = caller.user();
      const { currentPassword, ...edit } = parse(profileEditSchema, input);
      if (currentPassword || needsCurrentPassword(edit, user.email)) {
        checkPassword(user, currentPassword);
      }
      if (edit.email && (userWith(edit.email) ?? user) !== user) {
        throw invalid({ email: "email_taken" });
      }
      if (edit.email && edit.email !== user.email) {
        Object.assign(user, { emailConfirmed: false, emailRefused: false });
        tell(records, user.id, "email_changed");
      }
      if (edit.password) {
        endSessions(user, caller.token);
        tell(records, user.id, "password_changed");
      }
      return profileOf(records, Object.assign(user, edit));
    },

    exportMyData: () => ({ profile: profileOf(records, caller.user()) }),

    getLegal: (language) => ({
      operator: null,
      terms: language === "en" ? "# Buying\nThe fee is 10%." : "# Compra\nA taxa é de 10%.",
      privacy: language === "en" ? "# What we keep\nYour name." : "# O que guardamos\nSeu nome.",
    }),

    previewDeletion: () => previewDeletion(records, caller.user()),

    deleteAccount() {
      const user = caller.user();
      deleteAccount(records, user);
      endSessions(user);
    },

    getPayoutSettings: () => payoutSettingsOf(records, caller.user()),

    savePayoutSettings(input) {
      const user = caller.user();
      const { currentPassword, ...settings } = parse(payoutSettingsEditSchema, input);
      checkPassword(user, currentPassword);
      if (settings.pixKey !== user.pixKey) {
        const heldUntil = keyHoldEnd(user.passwordResetAt, records.now());
        Object.assign(user, settings, { pixKeyHeldUntil: heldUntil?.toISOString() ?? null });
        tell(records, user.id, "pix_key_changed");
      }
      restartTransfers(records, user.id);
      return payoutSettingsOf(records, user);
    },
  } satisfies Partial<Calls>;
}
