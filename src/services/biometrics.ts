import * as LocalAuthentication from "expo-local-authentication";

/** `lockout` means that the system refuses further checks. */
export type BiometricResult = "success" | "failure" | "cancelled" | "lockout";

export interface Biometrics {
  /** True when the phone has a sensor and an enrolled fingerprint or face. */
  isAvailable(): Promise<boolean>;
  authenticateUser(prompt: { message: string; cancelLabel: string }): Promise<BiometricResult>;
}

/** Any other error interrupted the prompt, and is no failed check. */
const RESULT_BY_ERROR: Record<string, BiometricResult> = {
  authentication_failed: "failure",
  unable_to_process: "failure",
  lockout: "lockout",
  not_enrolled: "lockout",
  not_available: "lockout",
  passcode_not_set: "lockout",
  // Face ID in Expo Go.
  missing_usage_description: "lockout",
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
    return result.success ? "success" : (RESULT_BY_ERROR[result.error] ?? "cancelled");
  },
};
