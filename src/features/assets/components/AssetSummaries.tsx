import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HistoryChart, type RecordPage, type TotalsCardProps } from "@/features/tracking";
import type { Schema } from "@/services/api";
import { HeroCard, MoneyText, Notice, Stack, StatGroup } from "@/shared/design";

export function AssetTotalsCard({
  totals,
  trend,
}: TotalsCardProps<RecordPage<"assets">["totals"]>): ReactNode {
  const { t } = useTranslation();
  const reserve = { label: t("assets.reserve"), value: <MoneyText cents={totals.reserveCents} /> };
  return (
    <HeroCard label={t("assets.total")} cents={totals.valueCents}>
      {totals.reserveCents > 0 && <StatGroup stats={[reserve]} />}
      <HistoryChart resource="assets" trend={trend} />
    </HeroCard>
  );
}

export function AssetSummary({ record: asset }: { record: Schema<"Asset"> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <MoneyText variant="hero" cents={asset.valueCents} />
      {asset.changeCents !== null && (
        <StatGroup
          stats={[
            {
              label: t("assets.change"),
              value: <MoneyText cents={asset.changeCents} meaning="flow" />,
            },
          ]}
        />
      )}
      {asset.isEmergencyReserve && (
        <Notice tone="info" icon="lifebuoy" message={t("assets.reserveHint")} />
      )}
    </Stack>
  );
}
