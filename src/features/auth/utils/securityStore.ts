import { create } from "zustand";
import { readSecureJson, type SecureStorage } from "@/services/secureStorage";

const ITEM_NAME = "security";
export const MAX_FAILURE_COUNT = 3;

/** They belong to this phone and to the user who last signed in on it. They survive sign-out and restarts. */
export interface SecuritySettings {
  userId: string | null;
  /** Set while fingerprint sign-in is on. */
  deviceToken: string | null;
  isLockEnabled: boolean;
  wasSignInOffered: boolean;
  /** Consecutive failed fingerprint checks. */
  failureCount: number;
}

export const DEFAULT_SECURITY_SETTINGS: SecuritySettings = {
  userId: null,
  deviceToken: null,
  isLockEnabled: false,
  wasSignInOffered: false,
  failureCount: 0,
};

interface SecurityState {
  settings: SecuritySettings;
  isBiometricsAvailable: boolean;
  isLocked: boolean;
}

export const useSecurityStore = create<SecurityState>(() => ({
  settings: DEFAULT_SECURITY_SETTINGS,
  isBiometricsAvailable: false,
  isLocked: false,
}));

export function getSecuritySettings(): SecuritySettings {
  return useSecurityStore.getState().settings;
}

export async function readSecuritySettings(
  secureStorage: SecureStorage,
): Promise<SecuritySettings> {
  return {
    ...DEFAULT_SECURITY_SETTINGS,
    ...(await readSecureJson<SecuritySettings>(secureStorage, ITEM_NAME)),
  };
}

export function saveSecuritySettings(
  secureStorage: SecureStorage,
  changes: Partial<SecuritySettings>,
): Promise<void> {
  const settings = { ...getSecuritySettings(), ...changes };
  useSecurityStore.setState({ settings });
  return secureStorage.setItem(ITEM_NAME, JSON.stringify(settings));
}
