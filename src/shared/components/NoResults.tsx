import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, StateMessage } from "../design";

export function NoResults({ onClear }: { onClear(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="magnify"
      tone="neutral"
      title={t("common.noResultsTitle")}
      description={t("common.noResultsDescription")}
    >
      <Button variant="tonal" label={t("common.clearFilters")} onPress={onClear} />
    </StateMessage>
  );
}
