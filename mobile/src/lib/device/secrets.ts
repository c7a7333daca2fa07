import * as SecureStore from "expo-secure-store";

// Readable while the phone is locked, and never carried to another phone by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string) => SecureStore.getItemAsync(key, options);
export const writeSecret = (key: string, text: string) =>
  SecureStore.setItemAsync(key, text, options);
export const removeSecret = (key: string) => SecureStore.deleteItemAsync(key, options);
