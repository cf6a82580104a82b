import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/shared/design";
import { FormTextField, useSubmittableForm } from "@/shared/forms";
import { useOpenWebsite } from "@/shared/hooks";
import { useSessionStore } from "@/shared/stores/sessionStore";
import { describeError } from "@/shared/utils";
import { useAuthActions, type Credentials } from "../hooks/useAuthActions";
import { useCanCheckBiometrics } from "../hooks/useCanCheckBiometrics";
import { useSecurityStore } from "../utils/securityStore";
import { AuthLayout } from "./AuthLayout";
import { BiometricFailureNotice } from "./BiometricFailureNotice";
import { PasswordFields } from "./PasswordFields";

function BiometricSignIn(): ReactNode {
  const { t } = useTranslation();
  const { signInWithBiometrics } = useAuthActions();
  const canCheckBiometrics = useCanCheckBiometrics();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function handlePress(): Promise<void> {
    setIsPending(true);
    setError(null);
    await signInWithBiometrics().catch(setError);
    setIsPending(false);
  }

  return (
    <>
      {canCheckBiometrics && (
        <Button
          variant="tonal"
          icon="fingerprint"
          label={t("auth.signInWithFingerprint")}
          isLoading={isPending}
          onPress={handlePress}
        />
      )}
      {error === null ? (
        <BiometricFailureNotice />
      ) : (
        <Notice tone="negative" message={describeError(error)} />
      )}
    </>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const openWebsite = useOpenWebsite();
  const { signInWithPassword } = useAuthActions();
  const endReason = useSessionStore((state) => state.endReason);
  const hasDeviceToken = useSecurityStore((state) => state.settings.deviceToken !== null);
  const form = useSubmittableForm<Credentials>({
    defaultValues: { email: "", password: "" },
    onSubmit: signInWithPassword,
  });
  return (
    <AuthLayout
      title={t("auth.welcome")}
      subtitle={t("auth.tagline")}
      footer={
        <Button
          variant="text"
          label={t("auth.createAccount")}
          onPress={() => openWebsite("/sign-up")}
        />
      }
    >
      {endReason && <Notice tone="warning" message={t(`auth.endReasons.${endReason}`)} />}
      <FormTextField
        form={form}
        name="email"
        kind="email"
        label={t("common.email")}
        nextField="password"
      />
      <PasswordFields form={form} submitLabel={t("auth.signIn")} />
      {hasDeviceToken && <BiometricSignIn />}
    </AuthLayout>
  );
}
