import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ImportButton } from "@/features/imports";
import { Button, StateMessage } from "@/shared/design";
import { useDateFormatter } from "@/shared/hooks";
import { selectMonth } from "@/shared/stores/monthStore";
import type { OverviewCardProps } from "./OverviewCardProps";

export function EmptyMonth({
  clientId,
  overview: { month, latestMonth },
}: OverviewCardProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  return (
    <StateMessage
      icon="chart-box-outline"
      title={t("overview.emptyTitle", { month: formatDate(month, "monthName") })}
      description={t("overview.emptyDescription")}
    >
      <ImportButton clientId={clientId} appearance="filled" />
      {latestMonth !== null && (
        <Button
          variant="text"
          label={t("overview.goToMonth", { month: formatDate(latestMonth, "month") })}
          onPress={() => selectMonth(clientId, latestMonth)}
        />
      )}
    </StateMessage>
  );
}
