import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../design";
import { setPreferences, usePreferencesStore } from "../stores/preferencesStore";

export function AmountVisibilityButton(): ReactNode {
  const { t } = useTranslation();
  const areAmountsHidden = usePreferencesStore((state) => state.areAmountsHidden);
  return (
    <IconButton
      icon={areAmountsHidden ? "eye-off-outline" : "eye-outline"}
      label={t(areAmountsHidden ? "common.showAmounts" : "common.hideAmounts")}
      onPress={() => setPreferences({ areAmountsHidden: !areAmountsHidden })}
    />
  );
}
