import AsyncStorage from "@react-native-async-storage/async-storage";

// A browser has no keychain; this is its local storage.
export const { getItem: readSecret, setItem: writeSecret, removeItem: removeSecret } = AsyncStorage;
