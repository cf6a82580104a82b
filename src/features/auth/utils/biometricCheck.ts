import { i18n } from "@/constants/i18n";
import type { Services } from "@/services/Services";
import {
  getSecuritySettings,
  MAX_FAILURE_COUNT,
  saveSecuritySettings,
  useSecurityStore,
} from "./securityStore";

export async function refreshBiometricsAvailability({ biometrics }: Services): Promise<void> {
  useSecurityStore.setState({
    isBiometricsAvailable: await biometrics.isAvailable().catch(() => false),
  });
}

/** Prompts for a fingerprint and stores the failure count. A cancelled prompt is no failure. */
export async function checkBiometrics({ biometrics, secureStorage }: Services): Promise<boolean> {
  const prompt = { message: i18n.t("auth.biometricPrompt"), cancelLabel: i18n.t("common.cancel") };
  const result = await biometrics.authenticateUser(prompt).catch(() => "cancelled" as const);
  const { failureCount } = getSecuritySettings();
  const failureCountByResult = {
    success: 0,
    cancelled: failureCount,
    failure: failureCount + 1,
    lockout: MAX_FAILURE_COUNT,
  };
  await saveSecuritySettings(secureStorage, { failureCount: failureCountByResult[result] });
  return result === "success";
}
