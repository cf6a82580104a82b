// The part of expo-crypto that the app uses, on Node's AES-GCM.
import { Buffer } from "node:buffer";
import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

export { randomUUID } from "node:crypto";

function wrapKey(bytes) {
  return { bytes, encoded: async (encoding) => bytes.toString(encoding) };
}

export const AESEncryptionKey = {
  generate: async () => wrapKey(randomBytes(32)),
  import: async (text, encoding) => wrapKey(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(bytes) {
    // As on Android, whose native function takes no base64 text.
    if (typeof bytes === "string") throw new TypeError("combined must be a Uint8Array");
    return { bytes, combinedSize: bytes.length, ivSize: 12, tagSize: 16 };
  },
};

export async function aesEncryptAsync(plaintext, key) {
  const iv = randomBytes(12);
  const cipher = createCipheriv("aes-256-gcm", key.bytes, iv);
  const bytes = Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  return { combined: async (encoding) => bytes.toString(encoding) };
}

export async function aesDecryptAsync({ bytes }, key) {
  const decipher = createDecipheriv("aes-256-gcm", key.bytes, bytes.subarray(0, 12)).setAuthTag(
    bytes.subarray(-16),
  );
  return new Uint8Array(
    Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]),
  );
}
