import type { Subject } from "../subject";

export const noticesSubject: Subject = {};
