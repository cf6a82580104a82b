import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ModalSheet } from "@/shared/components";
import { Button, Text } from "@/shared/design";
import { useServices } from "@/shared/hooks";
import { showErrorToast } from "@/shared/utils";
import { useAuthActions } from "../hooks/useAuthActions";
import { saveSecuritySettings, useSecurityStore } from "../utils/securityStore";

/** Offers fingerprint sign-in once, after the user's first password sign-in on this phone. */
export function BiometricOffer(): ReactNode {
  const { t } = useTranslation();
  const { secureStorage } = useServices();
  const { enableBiometricSignIn } = useAuthActions();
  const isOfferDue = useSecurityStore(
    (state) => state.isBiometricsAvailable && !state.settings.wasSignInOffered,
  );
  if (!isOfferDue) return null;

  const closeOffer = (): Promise<void> =>
    saveSecuritySettings(secureStorage, { wasSignInOffered: true });
  const footer = (
    <>
      <Button
        requiresConnection
        icon="fingerprint"
        label={t("auth.offer.accept")}
        onPress={() => closeOffer().then(enableBiometricSignIn).catch(showErrorToast)}
      />
      <Button variant="text" label={t("auth.offer.decline")} onPress={closeOffer} />
    </>
  );
  return (
    <ModalSheet title={t("auth.offer.title")} footer={footer} onClose={closeOffer}>
      <Text variant="row" color="onSurfaceVariant">
        {t("auth.offer.description")}
      </Text>
    </ModalSheet>
  );
}
