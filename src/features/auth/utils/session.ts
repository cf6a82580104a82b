import type { Schema } from "@/services/api";
import { eraseEncryptedCache } from "@/services/encryptedCache";
import { readSecureJson } from "@/services/secureStorage";
import type { Services } from "@/services/Services";
import { useSessionStore, type SessionEndReason } from "@/shared/stores/sessionStore";
import { refreshBiometricsAvailability } from "./biometricCheck";
import { readSecuritySettings, useSecurityStore } from "./securityStore";

const SESSION_ITEM_NAME = "session";

/** Sets the lock before the session, so that no frame shows data before the unlock. */
export async function restoreSession(services: Services): Promise<void> {
  const [session, settings] = await Promise.all([
    readSecureJson<Schema<"Session">>(services.secureStorage, SESSION_ITEM_NAME),
    readSecuritySettings(services.secureStorage),
    refreshBiometricsAvailability(services),
  ]);
  useSecurityStore.setState({ settings, isLocked: settings.isLockEnabled });
  useSessionStore.setState({ session, endReason: null });
}

export function saveSession(
  { secureStorage }: Services,
  session: Schema<"Session">,
): Promise<void> {
  useSessionStore.setState({ session, endReason: null });
  return secureStorage.setItem(SESSION_ITEM_NAME, JSON.stringify(session));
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
