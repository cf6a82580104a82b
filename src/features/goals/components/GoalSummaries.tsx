import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RecordPage, TotalsCardProps } from "@/features/tracking";
import type { Schema } from "@/services/api";
import {
  HeroCard,
  MoneyText,
  Notice,
  ProgressBar,
  Stack,
  StatGroup,
  Text,
  type Stat,
} from "@/shared/design";
import { useDateFormatter, useMoneyFormatter } from "@/shared/hooks";
import { useGoalStatus } from "../hooks/useGoalStatus";

export function GoalTotalsCard({
  totals,
}: TotalsCardProps<RecordPage<"goals">["totals"]>): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard label={t("goals.total")} cents={totals.savedCents}>
      <ProgressBar fraction={totals.savedCents / totals.targetCents} />
      <StatGroup
        stats={[
          { label: t("goals.target"), value: <MoneyText cents={totals.targetCents} /> },
          {
            label: t("goals.monthlyNeeded"),
            value: <MoneyText cents={totals.monthlyNeededCents} />,
          },
        ]}
      />
    </HeroCard>
  );
}

export function GoalSummary({ record: goal }: { record: Schema<"Goal"> }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const formatMoney = useMoneyFormatter();
  const status = useGoalStatus(goal);
  const stats: Stat[] = [
    { label: t("goals.monthlyNeeded"), value: <MoneyText cents={goal.monthlyNeededCents} /> },
    {
      label: t("goals.monthlyAverage"),
      value:
        goal.monthlyAverageCents === null ? (
          t("common.noData")
        ) : (
          <MoneyText cents={goal.monthlyAverageCents} />
        ),
    },
  ];
  const sentences = [
    t(`goals.projection.${goal.status}`),
    goal.projectedMonth &&
      t("goals.projectedMonth", { month: formatDate(goal.projectedMonth, "month") }),
  ];
  return (
    <Stack gap="sm">
      <MoneyText variant="hero" cents={goal.savedCents} />
      <ProgressBar fraction={goal.progressPercent / 100} tint={status.tint} />
      <Text color="onSurfaceVariant">
        {t("goals.progress", {
          percent: goal.progressPercent,
          target: formatMoney(goal.targetCents),
          month: formatDate(goal.dueMonth, "month"),
        })}
      </Text>
      {goal.status !== "reached" && <StatGroup stats={stats} />}
      <Notice tone={status.tone} message={sentences.filter(Boolean).join(" ")} />
    </Stack>
  );
}
