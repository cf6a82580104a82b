import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CategoryAvatar } from "@/features/categories";
import type { Schema } from "@/services/api";
import { Avatar, Card, ListRow, MoneyText, Text } from "@/shared/design";
import { useOpenClientSection, useRelativeDates } from "@/shared/hooks";
import type { EducatorCardProps } from "./HomeCardProps";

function LimitAlertRow({ alert }: { alert: Schema<"LimitAlert"> }): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDay } = useRelativeDates();
  const openClientSection = useOpenClientSection();
  const excess = (
    <View>
      <MoneyText cents={alert.overCents} color="negative" align="right" />
      <Text variant="caption" color="negative" align="right">
        {t("home.over")}
      </Text>
    </View>
  );
  return (
    <ListRow
      leading={<CategoryAvatar category={alert.category} />}
      title={alert.clientName}
      subtitle={`${alert.category.name} · ${formatInstantDay(alert.createdAt)}`}
      trailing={
        alert.overCents > 0 ? (
          excess
        ) : (
          <Text color="onSurfaceVariant">{t("home.backWithinLimit")}</Text>
        )
      }
      onPress={() => openClientSection(alert.clientId, "Limits", alert.month)}
    />
  );
}

export function LimitAlertsCard({ home: { limitAlerts } }: EducatorCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAlerts = limitAlerts.length > 0;
  const seeAll = { label: t("common.seeAll"), onPress: () => navigation.navigate("Notifications") };
  return (
    <Card isList title={t("home.recentLimitAlerts")} action={hasAlerts ? seeAll : undefined}>
      {limitAlerts.map((alert) => (
        <LimitAlertRow key={`${alert.limitId} ${alert.month}`} alert={alert} />
      ))}
      {!hasAlerts && (
        <ListRow leading={<Avatar icon="check" accent="green" />} title={t("home.noLimitAlerts")} />
      )}
    </Card>
  );
}
