import { useQueryClient } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { i18n } from "@/constants/i18n";
import { spacing } from "@/constants/theme";
import {
  Card,
  FieldFrame,
  SectionLabel,
  SegmentedControl,
  Stack,
  SwitchRow,
} from "@/shared/design";
import { setPreferences, usePreferencesStore } from "@/shared/stores/preferencesStore";

/** The server translates the default categories, so cached responses are in the previous language. */
function useRefetchOnLanguageChange(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const refetchQueries = (): void => void queryClient.invalidateQueries();
    i18n.on("languageChanged", refetchQueries);
    return () => i18n.off("languageChanged", refetchQueries);
  }, [queryClient]);
}

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferencesStore();
  useRefetchOnLanguageChange();
  return (
    <>
      <SectionLabel>{t("settings.appearance")}</SectionLabel>
      <Card isList>
        <Stack gap="lg" style={styles.choices}>
          <FieldFrame label={t("settings.theme")}>
            <SegmentedControl
              label={t("settings.theme")}
              value={preferences.colorScheme}
              onChange={(colorScheme) => setPreferences({ colorScheme })}
              options={[
                { value: "system", label: t("settings.system") },
                { value: "light", label: t("settings.light") },
                { value: "dark", label: t("settings.dark") },
              ]}
            />
          </FieldFrame>
          <FieldFrame label={t("settings.language")}>
            <SegmentedControl
              label={t("settings.language")}
              value={preferences.language}
              onChange={(language) => setPreferences({ language })}
              options={[
                { value: "system", label: t("settings.system") },
                { value: "pt-BR", label: "Português" },
                { value: "en", label: "English" },
              ]}
            />
          </FieldFrame>
        </Stack>
        <SwitchRow
          icon="eye-off-outline"
          title={t("common.hideAmounts")}
          subtitle={t("settings.hideAmountsDescription")}
          isOn={preferences.areAmountsHidden}
          onChange={(areAmountsHidden) => setPreferences({ areAmountsHidden })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
