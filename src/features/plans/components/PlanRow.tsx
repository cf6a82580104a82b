import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Schema } from "@/services/api";
import { Avatar, IconButton, ListRow, Spinner } from "@/shared/design";
import { useDateFormatter, useRelativeDates } from "@/shared/hooks";
import { capitalizeText } from "@/shared/utils";
import { useOpenPlanPdf } from "../hooks/useOpenPlanPdf";
import { usePlanBadge } from "../hooks/usePlanBadge";
import { SharePlanButton } from "./SharePlanButton";

interface PlanRowProps {
  clientId: string;
  plan: Schema<"PlanSummary">;
}

export function PlanRow({ clientId, plan }: PlanRowProps): ReactNode {
  const path = { clientId, planId: plan.id };
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const { formatInstantDay } = useRelativeDates();
  const badge = usePlanBadge(plan);
  const openPdf = useOpenPlanPdf(path);
  const isReady = plan.status === "ready";
  const creationDay = formatInstantDay(plan.createdAt);
  const fileButtons = isReady && (
    <View style={styles.buttons}>
      <IconButton
        requiresConnection
        icon="file-eye-outline"
        label={t("plans.openPdf")}
        isDisabled={openPdf.isPending}
        onPress={() => openPdf.mutate()}
      />
      <SharePlanButton path={path} fileName={plan.fileName} />
    </View>
  );
  return (
    <ListRow
      leading={<Avatar icon="clipboard-text-outline" accent="teal" />}
      title={formatDate(plan.month, "monthLabel")}
      subtitle={
        isReady
          ? `${t("plans.actionCount", { count: plan.actionCount })} · ${creationDay}`
          : capitalizeText(creationDay)
      }
      badge={badge}
      trailing={plan.status === "generating" && <Spinner />}
      trailingControl={fileButtons}
      onPress={() => navigation.navigate("Plan", path)}
    />
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } });
