import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryAvatar } from "@/features/categories";
import type { Schema } from "@/services/api";
import { Avatar, Card, ListRow, MoneyText, Text } from "@/shared/design";
import { useOpenClientSection, useRelativeDates } from "@/shared/hooks";
import type { EducatorCardProps } from "./HomeCardProps";

function LimitAlertRow({ alert }: { alert: Schema<"LimitAlert"> }): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDay } = useRelativeDates();
  const openClientSection = useOpenClientSection();
  const figureProps =
    alert.overCents > 0
      ? {
          figure: <MoneyText cents={alert.overCents} color="negative" />,
          figureNote: (
            <Text variant="caption" color="negative">
              {t("home.over")}
            </Text>
          ),
        }
      : { figure: <Text color="onSurfaceVariant">{t("home.backWithinLimit")}</Text> };
  return (
    <ListRow
      leading={<CategoryAvatar category={alert.category} />}
      title={alert.clientName}
      subtitle={`${alert.category.name} · ${formatInstantDay(alert.createdAt)}`}
      {...figureProps}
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
