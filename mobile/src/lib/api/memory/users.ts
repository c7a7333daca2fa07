import type { User } from "@repasse/domain";

/** The fields of a user that are worked out at each read. */
type Derived =
  | "salesToSend"
  | "nextToSend"
  | "ordersToConfirm"
  | "nextToConfirm"
  | "hasFailedTransfer"
  | "unreadNotices";

export type UserRecord = Omit<User, Derived> & {
  password: string;
  resetCode?: string;
  confirmationCode?: string;
  passwordResetAt?: Date;
};
