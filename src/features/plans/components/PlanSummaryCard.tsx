import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useClient } from "@/features/clients";
import { HeroCard, Text } from "@/shared/design";
import { useAmountMask, useDateFormatter, useIsEducator } from "@/shared/hooks";
import { getFirstName } from "@/shared/utils";
import type { PlanProps } from "../hooks/planQueries";
import { usePlanBadge } from "../hooks/usePlanBadge";

/** Leads with what the plan's cuts free each month or, if it has no cuts, with the month's balance. */
export function PlanSummaryCard({ path, plan }: PlanProps): ReactNode {
  const { t } = useTranslation();
  const isEducator = useIsEducator();
  const maskText = useAmountMask();
  const formatDate = useDateFormatter();
  const badge = usePlanBadge(plan);
  const { data: client } = useClient(path.clientId);
  const savingLabel =
    isEducator && client
      ? t("plans.clientSaving", { name: getFirstName(client.name) })
      : t("plans.saving");
  const figure = plan.monthlySavingCents
    ? { label: savingLabel, cents: plan.monthlySavingCents }
    : {
        label: t("plans.balance", { month: formatDate(plan.month, "monthName") }),
        cents: plan.totals?.balanceCents ?? 0,
      };
  return (
    <HeroCard {...figure} badge={badge}>
      <Text selectable>{maskText(plan.summary ?? "")}</Text>
      {plan.isWordedByModel && (
        <Text variant="caption" color="onSurfaceVariant">
          {t("plans.wordedByModel")}
        </Text>
      )}
    </HeroCard>
  );
}
