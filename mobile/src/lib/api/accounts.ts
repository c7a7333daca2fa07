import {
  type DeletionPreview,
  type FaqItem,
  type Language,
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
} from "@repasse/domain";
import { type Send } from "./send";

export interface AccountApi {
  signUp(input: SignUpInput): Promise<Session>;
  signIn(input: SignInInput): Promise<Session>;
  resetPassword(input: PasswordResetInput): Promise<Session>;
  signOut(): Promise<void>;
  getMe(): Promise<User>;
  editProfile(input: ProfileEditInput): Promise<User>;
  previewDeletion(): Promise<DeletionPreview>;
  deleteAccount(): Promise<void>;
  getPayoutSettings(): Promise<PayoutSettings>;
  savePayoutSettings(input: PayoutSettingsInput): Promise<PayoutSettings>;
  listFaq(language: Language, query?: PageQuery): Promise<Page<FaqItem>>;
  getSupport(): Promise<Support>;
}

export const accountRequests = (send: Send): AccountApi => ({
  signUp: (data) => send("POST", "/auth/signup", { data }),
  signIn: (data) => send("POST", "/auth/login", { data }),
  resetPassword: (data) => send("POST", "/auth/reset", { data }),
  signOut: () => send("POST", "/auth/logout"),
  getMe: () => send("GET", "/me"),
  editProfile: (data) => send("PATCH", "/me", { data }),
  previewDeletion: () => send("GET", "/me/deletion"),
  deleteAccount: () => send("DELETE", "/me"),
  getPayoutSettings: () => send("GET", "/payout-settings"),
  savePayoutSettings: (data) => send("PUT", "/payout-settings", { data }),
  listFaq: (language, query) => send("GET", "/faq", { params: { ...query, language } }),
  getSupport: () => send("GET", "/support"),
});
