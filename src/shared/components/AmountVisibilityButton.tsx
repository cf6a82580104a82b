import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, type IconName } from "../design";
import { setPreferences, usePreferencesStore } from "../stores/preferencesStore";

/** The action that hides or shows all amounts, as an item of a `MenuSheet`. */
export function useAmountVisibilityItem(): { icon: IconName; title: string; onPress(): void } {
  const { t } = useTranslation();
  const areAmountsHidden = usePreferencesStore((state) => state.areAmountsHidden);
  return {
    icon: areAmountsHidden ? "eye-off-outline" : "eye-outline",
    title: t(areAmountsHidden ? "common.showAmounts" : "common.hideAmounts"),
    onPress: () => setPreferences({ areAmountsHidden: !areAmountsHidden }),
  };
}

export function AmountVisibilityButton(): ReactNode {
  const { icon, title, onPress } = useAmountVisibilityItem();
  return <IconButton icon={icon} label={title} onPress={onPress} />;
}
