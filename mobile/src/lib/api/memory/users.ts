import { plainResetCode, type User } from "@repasse/domain";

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
  passwordResetAt?: Date;
};

/** There is no mail here, so a test works out the code that would have been sent. */
export const confirmationCodeFor = (email: string) => plainResetCode(email).slice(0, 40);
