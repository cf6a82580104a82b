import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordList, useRecords } from "@/features/tracking";
import { AmountVisibilityButton, MonthPicker, ScreenLayout, Toolbar } from "@/shared/components";
import { useSelectedMonth } from "@/shared/hooks";
import { AssetFormSheet } from "./AssetFormSheet";
import { AssetRow } from "./AssetRow";
import { AssetSummary, AssetTotalsCard } from "./AssetSummaries";

/** The assets behind the Overview's figure. */
export function AssetsScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const [month, setMonth] = useSelectedMonth(clientId);
  const query = useRecords("assets", clientId, month);
  return (
    <ScreenLayout title={t("assets.title")} actions={<AmountVisibilityButton />}>
      <Toolbar>
        <MonthPicker month={month} onChange={setMonth} />
      </Toolbar>
      <RecordList
        key={month}
        resource="assets"
        clientId={clientId}
        query={query}
        emptyIcon="safe-square-outline"
        getName={(asset) => asset.name}
        TotalsCard={AssetTotalsCard}
        Row={AssetRow}
        Summary={AssetSummary}
        Form={AssetFormSheet}
      />
    </ScreenLayout>
  );
}
