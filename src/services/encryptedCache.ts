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

function decodeBase64(text: string): Uint8Array {
  const binaryText = atob(text);
  return new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
}

/** One AES-GCM value in AsyncStorage, with its key in secure storage. */
export function createEncryptedCache(secureStorage: SecureStorage): EncryptedCache {
  let keyPromise: Promise<AESEncryptionKey> | undefined;
  const getKey = (): Promise<AESEncryptionKey> => (keyPromise ??= loadKey(secureStorage));
  return {
    async readText() {
      const storedText = await AsyncStorage.getItem(CACHE_ITEM_NAME);
      if (!storedText) return null;
      // On Android, `fromCombined` rejects the base64 text that its type allows.
      const sealedData = AESSealedData.fromCombined(decodeBase64(storedText));
      const bytes = await aesDecryptAsync(sealedData, await getKey());
      // Android returns the cipher's whole output buffer, which can be longer than the plaintext.
      const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
      return new TextDecoder().decode(bytes.subarray(0, byteCount));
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
