import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { spacing } from "@/constants/theme";
import { getData } from "@/services/api";
import { FormPage } from "@/shared/components";
import { Button, Logo, Notice, Stack, Text } from "@/shared/design";
import { FormTextField, SubmitButton, useSubmittableForm } from "@/shared/forms";
import { useApi, useOpenWebsite, useServices } from "@/shared/hooks";
import { useSessionStore } from "@/shared/stores/sessionStore";
import { saveSession } from "../utils/session";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const services = useServices();
  const openWebsite = useOpenWebsite();
  const endReason = useSessionStore((state) => state.endReason);
  const form = useSubmittableForm({
    defaultValues: { email: "", password: "" },
    onSubmit: async (body: { email: string; password: string }) =>
      saveSession(services, await getData(api.POST("/sessions", { body }))),
  });

  return (
    <SafeAreaView style={styles.fill}>
      <FormPage>
        <Stack gap="lg" style={styles.content}>
          <Logo />
          <Stack gap="xs" style={styles.heading}>
            <Text role="heading" variant="display">
              {t("auth.welcome")}
            </Text>
            <Text variant="row" color="onSurfaceVariant">
              {t("auth.tagline")}
            </Text>
          </Stack>
          {endReason && <Notice tone="warning" message={t(`auth.endReasons.${endReason}`)} />}
          <FormTextField
            form={form}
            name="email"
            kind="email"
            label={t("common.email")}
            nextField="password"
          />
          <FormTextField form={form} name="password" kind="password" label={t("auth.password")} />
          <Button
            variant="text"
            label={t("auth.forgotPassword")}
            onPress={() => openWebsite("/password-reset")}
            style={styles.forgotPassword}
          />
          <SubmitButton form={form} label={t("auth.signIn")} isAlwaysEnabled />
        </Stack>
        <Button
          variant="text"
          label={t("auth.createAccount")}
          onPress={() => openWebsite("/sign-up")}
        />
      </FormPage>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingTop: 56 },
  heading: { marginVertical: spacing.sm },
  forgotPassword: { alignSelf: "flex-end", marginVertical: -spacing.md, marginRight: -spacing.md },
});
