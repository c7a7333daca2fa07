import {
  type ConfirmEmailInput,
  type DeletionPreview,
  type FaqItem,
  type ForgotInput,
  type Language,
  type Legal,
  type Page,
  type PageQuery,
  type PasswordResetInput,
  type PayoutSettings,
  type PayoutSettingsInput,
  type ProfileEditInput,
  type Session,
  type SignInInput,
  type SignUpInput,
  type Support,
  type User,
} from "@repasse/domain/core";
import { isRefusal } from "./failures";
import { type Send } from "./send";

export interface AccountApi {
  signUp(input: SignUpInput): Promise<Session>;
  signIn(input: SignInInput): Promise<Session>;
  forgotPassword(input: ForgotInput): Promise<void>;
  confirmEmail(input: ConfirmEmailInput): Promise<void>;
  resendConfirmation(): Promise<void>;
  resetPassword(input: PasswordResetInput): Promise<Session>;
  /** Ends the caller's session, or else this one, which may have ended already. */
  signOut(token?: string): Promise<void>;
  getMe(): Promise<User>;
  editProfile(input: ProfileEditInput): Promise<User>;
  /** All that is stored about the user. */
  exportMyData(): Promise<object>;
  previewDeletion(): Promise<DeletionPreview>;
  deleteAccount(): Promise<void>;
  getPayoutSettings(): Promise<PayoutSettings>;
  savePayoutSettings(input: PayoutSettingsInput): Promise<PayoutSettings>;
  listFaq(language: Language, query?: PageQuery): Promise<Page<FaqItem>>;
  getLegal(language: Language): Promise<Legal>;
  getSupport(): Promise<Support>;
}

export const accountRequests = (send: Send): AccountApi => ({
  signUp: (data) => send("POST", "/auth/signup", { data }),
  signIn: (data) => send("POST", "/auth/login", { data }),
  forgotPassword: (data) => send("POST", "/auth/forgot", { data }),
  confirmEmail: (data) => send("POST", "/auth/confirm-email", { data }),
  resendConfirmation: () => send("POST", "/auth/resend-confirmation"),
  resetPassword: (data) => send("POST", "/auth/reset", { data }),
  async signOut(token) {
    if (!token) return send("POST", "/auth/logout");
    const headers = { Authorization: `Bearer ${token}` };
    await send("POST", "/auth/logout", { headers }).catch((error: unknown) => {
      if (!isRefusal(error, "unauthorized")) throw error;
    });
  },
  getMe: () => send("GET", "/me"),
  editProfile: (data) => send("PATCH", "/me", { data }),
  exportMyData: () => send("GET", "/me/export"),
  previewDeletion: () => send("GET", "/me/deletion"),
  deleteAccount: () => send("DELETE", "/me"),
  getPayoutSettings: () => send("GET", "/payout-settings"),
  savePayoutSettings: (data) => send("PUT", "/payout-settings", { data }),
  listFaq: (language, query) => send("GET", "/faq", { params: { ...query, language } }),
  getLegal: (language) => send("GET", "/legal", { params: { language } }),
  getSupport: () => send("GET", "/support"),
});
