import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RecordRowProps } from "@/features/tracking";
import type { Schema } from "@/services/api";
import { Avatar, deriveAccent, ListRow, MoneyText } from "@/shared/design";

export function AssetRow({ record: asset, onPress }: RecordRowProps<Schema<"Asset">>): ReactNode {
  const { t } = useTranslation();
  const icon = asset.isEmergencyReserve ? "lifebuoy" : "safe-square-outline";
  return (
    <ListRow
      leading={<Avatar icon={icon} accent={deriveAccent(asset.name)} />}
      title={asset.name}
      subtitle={asset.isEmergencyReserve ? t("assets.reserve") : undefined}
      figure={<MoneyText cents={asset.valueCents} />}
      onPress={onPress}
    />
  );
}
