import * as LocalAuthentication from "expo-local-authentication";

/** `lockout` means that the system refuses further checks. */
export type BiometricResult = "success" | "failure" | "cancelled" | "lockout";

export interface Biometrics {
  /** True when the phone has a sensor and an enrolled fingerprint or face. */
  isAvailable(): Promise<boolean>;
  authenticateUser(prompt: { message: string; cancelLabel: string }): Promise<BiometricResult>;
}

const RESULT_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, BiometricResult>
> = {
  user_cancel: "cancelled",
  system_cancel: "cancelled",
  app_cancel: "cancelled",
  user_fallback: "cancelled",
  timeout: "cancelled",
  lockout: "lockout",
  not_enrolled: "lockout",
  not_available: "lockout",
  passcode_not_set: "lockout",
};

export const deviceBiometrics: Biometrics = {
  isAvailable: async () =>
    (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),
  async authenticateUser({ message, cancelLabel }) {
    // The fallback is Prumo's password, and not the phone's passcode.
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      fallbackLabel: "",
      disableDeviceFallback: true,
    });
    return result.success ? "success" : (RESULT_BY_ERROR[result.error] ?? "failure");
  },
};
