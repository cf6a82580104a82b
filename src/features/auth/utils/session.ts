import type { Schema } from "@/services/api";
import { eraseEncryptedCache } from "@/services/encryptedCache";
import { readSecureJson } from "@/services/secureStorage";
import type { Services } from "@/services/Services";
import { useSessionStore, type SessionEndReason } from "@/shared/stores/sessionStore";

const SESSION_ITEM_NAME = "session";

export async function restoreSession({ secureStorage }: Services): Promise<void> {
  useSessionStore.setState({
    session: await readSecureJson(secureStorage, SESSION_ITEM_NAME),
    endReason: null,
  });
}

export async function saveSession(
  { secureStorage }: Services,
  session: Schema<"Session">,
): Promise<void> {
  await secureStorage.setItem(SESSION_ITEM_NAME, JSON.stringify(session));
  useSessionStore.setState({ session, endReason: null });
}

/** Returns to Sign-in, and erases the token, the cache and downloaded files. */
export async function endSession(
  { secureStorage, fileSharing }: Services,
  endReason: SessionEndReason | null,
): Promise<void> {
  useSessionStore.setState({ session: null, endReason });
  await Promise.all([
    secureStorage.removeItem(SESSION_ITEM_NAME),
    eraseEncryptedCache(secureStorage),
    fileSharing.deleteLocalFiles(),
  ]);
}
