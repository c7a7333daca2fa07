import type { Language } from "@repasse/domain";
import type { Context } from "../context";

export interface Farewell {
  email: string;
  language: Language;
  claimReference: string | null;
  unpaidCents: number;
  mayBeOwedCents: number;
}

export function sendFarewell(context: Context, farewell: Farewell): void {
  void [context, farewell];
}
