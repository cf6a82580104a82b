import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { Badge, Card, Stack, Text } from "@/shared/design";
import { useAmountMask, useIsEducator } from "@/shared/hooks";
import type { PlanProps } from "../hooks/planQueries";
import { ActionNumber } from "./ActionNumber";
import { AddTasksSheet } from "./AddTasksSheet";

interface ActionItemProps {
  action: Schema<"PlanAction">;
  index: number;
}

function ActionItem({ action, index }: ActionItemProps): ReactNode {
  const { t } = useTranslation();
  const maskText = useAmountMask();
  return (
    <View accessible style={styles.item}>
      <ActionNumber index={index} />
      <Stack gap="xs" style={styles.texts}>
        <Text variant="amount">{maskText(action.title)}</Text>
        {action.detail !== "" && <Text color="onSurfaceVariant">{maskText(action.detail)}</Text>}
        {action.isTask && <Badge tone="positive" label={t("plans.isTask")} />}
      </Stack>
    </View>
  );
}

export function ActionsCard({ path, plan }: PlanProps): ReactNode {
  const { t } = useTranslation();
  const isEducator = useIsEducator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canAddTasks = isEducator && plan.actions.some((action) => !action.isTask);
  const addTasksAction = {
    label: t("plans.addAsTasks"),
    requiresConnection: true,
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <Card title={t("plans.actions")} action={canAddTasks ? addTasksAction : undefined}>
      {plan.actions.map((action, index) => (
        <ActionItem key={action.id} action={action} index={index} />
      ))}
      {isSheetOpen && (
        <AddTasksSheet path={path} plan={plan} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: spacing.md, paddingTop: spacing.xs },
  texts: { flex: 1, alignItems: "flex-start", paddingTop: 2 },
});
