import { getData, getErrorCode, type RequestBody, type Schema } from "@/services/api";
import { useApi, useServices } from "@/shared/hooks";
import { getSessionToken, useSessionStore } from "@/shared/stores/sessionStore";
import { checkBiometrics } from "../utils/biometricCheck";
import {
  DEFAULT_SECURITY_SETTINGS,
  getSecuritySettings,
  saveSecuritySettings,
  useSecurityStore,
} from "../utils/securityStore";
import { endSession, saveSession } from "../utils/session";

export type Credentials = RequestBody<"/sessions", "post">;

interface AuthActions {
  /** Also unlocks the app. */
  signInWithPassword(credentials: Credentials): Promise<void>;
  signInWithBiometrics(): Promise<void>;
  enableBiometricSignIn(): Promise<void>;
  disableBiometricSignIn(): Promise<void>;
  signOutUser(): Promise<void>;
}

/** Revocations do not block: without a connection the token is still erased from the phone, and it expires on the server. */
function ignoreFailure(): void {}

export function useAuthActions(): AuthActions {
  const api = useApi();
  const services = useServices();
  const { secureStorage } = services;

  function revokeSession(): void {
    const token = getSessionToken();
    if (token)
      api
        .DELETE("/sessions/current", { headers: { Authorization: `Bearer ${token}` } })
        .catch(ignoreFailure);
  }

  function startSession(session: Schema<"Session">): Promise<void> {
    revokeSession();
    useSecurityStore.setState({ isLocked: false });
    return saveSession(services, session);
  }

  function disableBiometricSignIn(): Promise<void> {
    const { deviceToken } = getSecuritySettings();
    if (deviceToken)
      api.POST("/device-tokens/revocation", { body: { deviceToken } }).catch(ignoreFailure);
    return saveSecuritySettings(secureStorage, { deviceToken: null });
  }

  async function handleExchangeFailure(error: unknown): Promise<void> {
    if (getErrorCode(error) !== "invalid_credentials") throw error;
    useSessionStore.setState({ endReason: "device_revoked" });
    await saveSecuritySettings(secureStorage, { deviceToken: null, wasSignInOffered: false });
  }

  return {
    disableBiometricSignIn,
    async signInWithPassword(body) {
      const session = await getData(api.POST("/sessions", { body }));
      const isSameUser = session.user.id === getSecuritySettings().userId;
      if (!isSameUser) await disableBiometricSignIn();
      await saveSecuritySettings(
        secureStorage,
        isSameUser
          ? { failureCount: 0 }
          : { ...DEFAULT_SECURITY_SETTINGS, userId: session.user.id },
      );
      await startSession(session);
    },
    async signInWithBiometrics() {
      const { deviceToken } = getSecuritySettings();
      if (!deviceToken || !(await checkBiometrics(services))) return;
      await getData(api.POST("/device-tokens/exchange", { body: { deviceToken } })).then(
        startSession,
        handleExchangeFailure,
      );
    },
    async enableBiometricSignIn() {
      if (await checkBiometrics(services))
        await saveSecuritySettings(secureStorage, await getData(api.POST("/device-tokens")));
    },
    signOutUser() {
      revokeSession();
      return endSession(services, null);
    },
  };
}
