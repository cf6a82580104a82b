import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, HeroCard, StatGroup } from "@/shared/design";
import { useDateFormatter, useIntegrations } from "@/shared/hooks";
import { useOpenClientList } from "../hooks/useOpenClientList";
import type { EducatorCardProps } from "./HomeCardProps";

/** The hero of the educator's Home. */
export function PracticeCard({ home }: EducatorCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openClientList = useOpenClientList();
  const formatDate = useDateFormatter();
  const integrations = useIntegrations();
  const showsSales = integrations?.billing || home.salesCents !== 0;
  const stats = (
    <StatGroup
      valueVariant={showsSales ? "amount" : "display"}
      stats={[
        {
          label: t("clients.title"),
          value: home.clientCount,
          onPress: () => openClientList("all"),
        },
        {
          label: t("home.openLeads"),
          value: home.openLeadCount,
          onPress: () => navigation.navigate("EducatorTabs", { screen: "Leads" }),
        },
        {
          label: t("home.meetingsToday"),
          value: home.todayMeetings.length,
          onPress: () =>
            navigation.navigate("EducatorTabs", {
              screen: "Calendar",
              params: { date: home.today },
            }),
        },
      ]}
    />
  );
  if (!showsSales) return <Card>{stats}</Card>;
  return (
    <HeroCard
      label={t("billing.salesInMonth", { month: formatDate(home.today, "monthName") })}
      cents={home.salesCents}
      onPress={() => navigation.navigate("EducatorTabs", { screen: "Billing" })}
    >
      {stats}
    </HeroCard>
  );
}
