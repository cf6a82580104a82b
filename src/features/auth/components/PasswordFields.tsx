import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { Button } from "@/shared/design";
import { FormTextField, SubmitButton, type SubmittableForm } from "@/shared/forms";
import { useOpenWebsite } from "@/shared/hooks";
import type { Credentials } from "../hooks/useAuthActions";

/** The password field, the reset link and the submit button. */
export function PasswordFields({
  form,
  submitLabel,
}: {
  form: SubmittableForm<Credentials>;
  submitLabel: string;
}): ReactNode {
  const { t } = useTranslation();
  const openWebsite = useOpenWebsite();
  return (
    <>
      <FormTextField form={form} name="password" kind="password" label={t("auth.password")} />
      <Button
        variant="text"
        label={t("auth.forgotPassword")}
        onPress={() => openWebsite("/password-reset")}
        style={styles.forgotPassword}
      />
      <SubmitButton form={form} label={submitLabel} isAlwaysEnabled />
    </>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: "flex-end", marginVertical: -spacing.md, marginRight: -spacing.md },
});
