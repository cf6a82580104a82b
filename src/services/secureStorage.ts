import * as SecureStore from "expo-secure-store";

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Keeps the items out of backups that are restored on another device. */
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

/** Returns null for a missing item, and for one that can no longer be decrypted or parsed. */
export async function readSecureJson<Value>(
  secureStorage: SecureStorage,
  key: string,
): Promise<Value | null> {
  try {
    return JSON.parse((await secureStorage.getItem(key)) ?? "null");
  } catch {
    return null;
  }
}
