import type { ZodType } from "zod";

/** What was stored, or undefined if it is missing, damaged or from another version of the app. */
export function parseStored<Value>(schema: ZodType<Value>, text: string | null): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ""));
  } catch {
    return undefined;
  }
}

/** With storage full or locked, the app carries on from memory. */
export const withoutStorage = () => null;
