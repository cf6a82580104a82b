import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler } from "react-native";
import type { Services } from "@/services/Services";
import { Button } from "@/shared/design";
import { useSubmittableForm } from "@/shared/forms";
import { useBackButton, useServices, useUser } from "@/shared/hooks";
import { useAuthActions, type Credentials } from "../hooks/useAuthActions";
import { useCanCheckBiometrics } from "../hooks/useCanCheckBiometrics";
import { checkBiometrics } from "../utils/biometricCheck";
import { useSecurityStore } from "../utils/securityStore";
import { AuthLayout } from "./AuthLayout";
import { BiometricFailureNotice } from "./BiometricFailureNotice";
import { PasswordFields } from "./PasswordFields";

async function unlockWithBiometrics(services: Services): Promise<void> {
  if (await checkBiometrics(services)) useSecurityStore.setState({ isLocked: false });
}

function BiometricUnlock({ onChoosePassword }: { onChoosePassword(): void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  useEffect(() => void unlockWithBiometrics(services), [services]);
  return (
    <>
      <Button
        icon="fingerprint"
        label={t("auth.lock.unlockWithFingerprint")}
        onPress={() => unlockWithBiometrics(services)}
      />
      <Button variant="tonal" label={t("auth.lock.usePassword")} onPress={onChoosePassword} />
    </>
  );
}

function PasswordUnlock(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const { signInWithPassword } = useAuthActions();
  const form = useSubmittableForm<Credentials>({
    defaultValues: { email, password: "" },
    onSubmit: signInWithPassword,
  });
  return <PasswordFields form={form} submitLabel={t("auth.lock.unlock")} />;
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const { signOutUser } = useAuthActions();
  const [prefersPassword, setPrefersPassword] = useState(false);
  const needsPassword = !useCanCheckBiometrics() || prefersPassword;
  // Otherwise the button would act on the screens hidden behind the lock.
  useBackButton(BackHandler.exitApp);
  return (
    <AuthLayout
      title={t(needsPassword ? "auth.lock.passwordTitle" : "auth.lock.title")}
      subtitle={email}
      footer={<Button variant="text" label={t("auth.signOut")} onPress={signOutUser} />}
    >
      {!prefersPassword && <BiometricFailureNotice />}
      {needsPassword ? (
        <PasswordUnlock />
      ) : (
        <BiometricUnlock onChoosePassword={() => setPrefersPassword(true)} />
      )}
    </AuthLayout>
  );
}
