import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, StatGroup, Text, Touchable } from "@/shared/design";
import { useOpenClientList } from "../hooks/useOpenClientList";
import type { EducatorCardProps } from "./HomeCardProps";

/** The hero of the educator's Home. */
export function PracticeCard({ home }: EducatorCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openClientList = useOpenClientList();
  return (
    <Card>
      <Touchable onPress={() => openClientList("all")}>
        <Text color="onSurfaceVariant">{t("clients.title")}</Text>
        <Text variant="hero">{home.clientCount}</Text>
      </Touchable>
      <StatGroup
        stats={[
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
    </Card>
  );
}
