import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HeroCard, MoneyText, StatGroup } from "@/shared/design";
import { useOpenClientSection } from "@/shared/hooks";
import { OptionalAmount } from "./OptionalAmount";
import type { OverviewCardProps } from "./OverviewCardProps";

export function BalanceCard({ clientId, overview }: OverviewCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openClientSection = useOpenClientSection();

  function openTransactions(kind: "income" | "expense"): void {
    navigation.navigate("TransactionList", {
      clientId,
      title: t(`overview.${kind}`),
      filter: { month: overview.month, kind },
    });
  }

  return (
    <HeroCard
      label={t("overview.balance")}
      cents={overview.balanceCents}
      onPress={() => openClientSection(clientId, "Transactions")}
    >
      <StatGroup
        stats={[
          {
            label: t("overview.income"),
            value: <MoneyText variant="button" cents={overview.incomeCents} color="positive" />,
            onPress: () => openTransactions("income"),
          },
          {
            label: t("overview.expense"),
            value: <MoneyText variant="button" cents={overview.expenseCents} />,
            onPress: () => openTransactions("expense"),
          },
          {
            label: t("assets.title"),
            value: <OptionalAmount variant="button" cents={overview.assetCents} />,
            onPress: () => navigation.navigate("Assets", { clientId }),
          },
        ]}
      />
    </HeroCard>
  );
}
