import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";

const TOKEN_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const AUTH_TAG_BYTE_COUNT = 16;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
}

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

/** Returns the same version 8 UUID for the same `name`. */
export function deriveUuid(name: string): string {
  return hashToken(name).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/** Returns IV, AES-256-GCM ciphertext and authentication tag, in base64url. */
export function encryptText(key: Buffer, text: string): string {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv("aes-256-gcm", key, iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
    "base64url",
  );
}

/** Throws if `encryptedText` was altered or was encrypted with another key. */
export function decryptText(key: Buffer, encryptedText: string): string {
  const bytes = Buffer.from(encryptedText, "base64url");
  const decipher = createDecipheriv("aes-256-gcm", key, bytes.subarray(0, IV_BYTE_COUNT), {
    authTagLength: AUTH_TAG_BYTE_COUNT,
  });
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTE_COUNT));
  const ciphertext = bytes.subarray(IV_BYTE_COUNT, -AUTH_TAG_BYTE_COUNT);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
