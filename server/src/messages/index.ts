import type { Subject } from "../subject";

export const messagesSubject: Subject = {};
