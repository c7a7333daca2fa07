import type { Send } from "./send";

export type NoticeApi = object;

export const noticeRequests = (_send: Send): NoticeApi => ({});
