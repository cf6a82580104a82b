import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RecordRowProps } from "@/features/tracking";
import type { Schema } from "@/services/api";
import { Avatar, deriveAccent, ProgressRow, Text } from "@/shared/design";
import { useAmountMask, useMoneyFormatter } from "@/shared/hooks";
import { useGoalStatus } from "../hooks/useGoalStatus";

export function GoalRow({ record: goal, onPress }: RecordRowProps<Schema<"Goal">>): ReactNode {
  const { t } = useTranslation();
  const maskText = useAmountMask();
  const formatMoney = useMoneyFormatter();
  const status = useGoalStatus(goal);
  const progress = t("common.partOfTotal", {
    part: formatMoney(goal.savedCents),
    total: formatMoney(goal.targetCents),
  });
  const icon = goal.status === "reached" ? "trophy-outline" : "flag-outline";
  return (
    <ProgressRow
      leading={<Avatar icon={icon} accent={deriveAccent(goal.title)} />}
      title={maskText(goal.title)}
      figure={<Text variant="amount">{goal.progressPercent}%</Text>}
      fraction={goal.progressPercent / 100}
      tint={status.tint}
      caption={`${progress}\n${status.label}`}
      onPress={onPress}
    />
  );
}
