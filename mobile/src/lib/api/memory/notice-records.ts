import type { TicketAlert, UserNotice } from "@repasse/domain";

export type NoticeRecord = Omit<UserNotice, "show" | "order"> & { userId: string };

export type AlertRecord = Pick<
  TicketAlert,
  "eventId" | "dateId" | "maxPriceCents" | "createdAt"
> & {
  userId: string;
  toldAt?: Date;
  /** The price of each listing that suited it at the last look. */
  knownPrices: Map<string, number>;
};
