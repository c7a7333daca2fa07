import AsyncStorage from "@react-native-async-storage/async-storage";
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

export const readStored = async <Value>(key: string, schema: ZodType<Value>) =>
  parseStored(schema, await AsyncStorage.getItem(key).catch(withoutStorage));

export const writeStored = (key: string, value: unknown) =>
  void AsyncStorage.setItem(key, JSON.stringify(value)).catch(withoutStorage);
