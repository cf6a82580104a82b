import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, SectionLabel, SwitchRow } from "@/shared/design";
import { useServices } from "@/shared/hooks";
import { showErrorToast } from "@/shared/utils";
import { useAuthActions } from "../hooks/useAuthActions";
import { checkBiometrics, refreshBiometricsAvailability } from "../utils/biometricCheck";
import { saveSecuritySettings, useSecurityStore } from "../utils/securityStore";
import { BiometricFailureNotice } from "./BiometricFailureNotice";

export function SecuritySettings(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { enableBiometricSignIn, disableBiometricSignIn } = useAuthActions();
  const { isBiometricsAvailable, settings } = useSecurityStore();
  useEffect(() => void refreshBiometricsAvailability(services), [services]);

  async function setLockEnabled(isLockEnabled: boolean): Promise<void> {
    if (!isLockEnabled || (await checkBiometrics(services)))
      await saveSecuritySettings(services.secureStorage, { isLockEnabled });
  }

  // A lock whose fingerprints were removed asks for the password, and must stay possible to turn off.
  if (!isBiometricsAvailable && !settings.isLockEnabled) return null;
  return (
    <>
      <SectionLabel>{t("auth.security.title")}</SectionLabel>
      <Card isList>
        {isBiometricsAvailable && (
          <SwitchRow
            requiresConnection
            icon="fingerprint"
            title={t("auth.security.signIn")}
            subtitle={t("auth.security.signInDescription")}
            isOn={settings.deviceToken !== null}
            onChange={(isOn) =>
              (isOn ? enableBiometricSignIn() : disableBiometricSignIn()).catch(showErrorToast)
            }
          />
        )}
        <SwitchRow
          icon="lock-outline"
          title={t("auth.security.lock")}
          subtitle={t("auth.security.lockDescription")}
          isOn={settings.isLockEnabled}
          onChange={(isOn) => setLockEnabled(isOn).catch(showErrorToast)}
        />
      </Card>
      <BiometricFailureNotice />
    </>
  );
}
