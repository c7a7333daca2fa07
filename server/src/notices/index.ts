import type { Subject } from "../subject";
import { dropOldNotices } from "./expiry";
import { sendReminders } from "./reminders";
import { noticeRoutes } from "./routes";

export const noticesSubject: Subject = {
  signedIn: [noticeRoutes],
  sweeps: () => [sendReminders, dropOldNotices],
};
