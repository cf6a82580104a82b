import AsyncStorage from "@react-native-async-storage/async-storage";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import type { SecureStorage } from "./secureStorage";

const CACHE_ITEM_NAME = "queryCache";
const KEY_ITEM_NAME = "queryCacheKey";

export interface EncryptedCache {
  /** Rejects if the stored text was altered or was encrypted with another key. */
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
}

async function loadKey(secureStorage: SecureStorage): Promise<AESEncryptionKey> {
  const storedKey = await secureStorage.getItem(KEY_ITEM_NAME);
  if (storedKey) return AESEncryptionKey.import(storedKey, "base64");
  const key = await AESEncryptionKey.generate();
  await secureStorage.setItem(KEY_ITEM_NAME, await key.encoded("base64"));
  return key;
}

/** One AES-GCM value in AsyncStorage, with its key in secure storage. */
export function createEncryptedCache(secureStorage: SecureStorage): EncryptedCache {
  let keyPromise: Promise<AESEncryptionKey> | undefined;
  const getKey = (): Promise<AESEncryptionKey> => (keyPromise ??= loadKey(secureStorage));
  return {
    async readText() {
      const storedText = await AsyncStorage.getItem(CACHE_ITEM_NAME);
      if (!storedText) return null;
      return new TextDecoder().decode(
        await aesDecryptAsync(AESSealedData.fromCombined(storedText), await getKey()),
      );
    },
    async writeText(text) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), await getKey());
      await AsyncStorage.setItem(CACHE_ITEM_NAME, await sealedData.combined("base64"));
    },
  };
}

/** Also deletes the key, so that a write still in progress leaves nothing readable. */
export async function eraseEncryptedCache(secureStorage: SecureStorage): Promise<void> {
  await secureStorage.removeItem(KEY_ITEM_NAME);
  await AsyncStorage.removeItem(CACHE_ITEM_NAME);
}
