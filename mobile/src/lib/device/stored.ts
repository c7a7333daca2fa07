import AsyncStorage from "@react-native-async-storage/async-storage";

/** Gives the value that parsed JSON holds. For any other shape it gives undefined, or throws. */
export type Reader<Value> = (stored: Record<string, unknown>) => Value | undefined;

/** What was stored, or undefined if it is missing, damaged or from another version of the app. */
export function parseStored<Value>(read: Reader<Value>, text: string | null): Value | undefined {
  try {
    return text ? read(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}

/** With storage full or locked, the app carries on from memory. */
export const withoutStorage = () => null;

export const readStored = async <Value>(key: string, read: Reader<Value>) =>
  parseStored(read, await AsyncStorage.getItem(key).catch(withoutStorage));

export const writeStored = (key: string, value: unknown) =>
  void AsyncStorage.setItem(key, JSON.stringify(value)).catch(withoutStorage);
