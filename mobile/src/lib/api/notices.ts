import type { AlertInput, Page, PageQuery, TicketAlert, UserNotice } from "@repasse/domain";
import { path, type Send } from "./send";

export interface NoticeApi {
  listNotices(query?: PageQuery): Promise<Page<UserNotice>>;
  /** With no id, all of them. */
  markNoticesRead(noticeId?: string): Promise<void>;
  listAlerts(): Promise<Page<TicketAlert>>;
  saveAlert(eventId: string, input: AlertInput): Promise<TicketAlert>;
  removeAlert(eventId: string): Promise<void>;
}

export const noticeRequests = (send: Send): NoticeApi => ({
  listNotices: (params) => send("GET", "/notices", { params }),
  markNoticesRead: (id) => send("POST", "/notices/read", { data: { id } }),
  listAlerts: () => send("GET", "/alerts"),
  saveAlert: (eventId, data) => send("PUT", path`/alerts/${eventId}`, { data }),
  removeAlert: (eventId) => send("DELETE", path`/alerts/${eventId}`),
});
