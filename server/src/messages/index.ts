import type { Subject } from "../subject";
import { sendOtherMail, sendUrgentMail } from "./send";

export const messagesSubject: Subject = { sweeps: () => [sendUrgentMail, sendOtherMail] };
