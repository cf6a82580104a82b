import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Card, ListRow, MoneyText } from "@/shared/design";
import { useOpenClientSection } from "@/shared/hooks";
import { OptionalAmount } from "./OptionalAmount";
import type { OverviewCardProps } from "./OverviewCardProps";

export function NetWorthCard({ clientId, overview }: OverviewCardProps): ReactNode {
  const { assetCents, debtCents, netWorthCents } = overview;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openClientSection = useOpenClientSection();
  const netWorth = netWorthCents !== null && (
    <MoneyText
      variant="title"
      cents={netWorthCents}
      color={netWorthCents < 0 ? "negative" : "onSurface"}
    />
  );
  return (
    <Card isList title={t("overview.netWorth")} accessory={netWorth}>
      <ListRow
        leading={<Avatar icon="safe-square-outline" accent="green" />}
        title={t("assets.title")}
        figure={<OptionalAmount cents={assetCents} />}
        onPress={() => navigation.navigate("Assets", { clientId })}
      />
      <ListRow
        leading={<Avatar icon="cash-clock" accent="amber" />}
        title={t("debts.title")}
        figure={<OptionalAmount cents={debtCents} />}
        onPress={() => openClientSection(clientId, "Debts")}
      />
    </Card>
  );
}
