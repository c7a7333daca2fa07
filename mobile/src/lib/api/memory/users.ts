import type { User } from "@repasse/domain";

export type UserRecord = Omit<
  User,
  "salesToSend" | "ordersToConfirm" | "nextToConfirm" | "hasFailedTransfer"
> & { password: string; resetCode?: string };
