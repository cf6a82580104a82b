import type { ReactNode } from "react";
import { RecordList, useRecords } from "@/features/tracking";
import { useAmountMask, type ClientSectionProps } from "@/shared/hooks";
import { GoalFormSheet } from "./GoalFormSheet";
import { GoalRow } from "./GoalRow";
import { GoalSummary, GoalTotalsCard } from "./GoalSummaries";

export function GoalsSection({ clientId }: ClientSectionProps): ReactNode {
  const maskText = useAmountMask();
  const query = useRecords("goals", clientId);
  return (
    <RecordList
      resource="goals"
      clientId={clientId}
      query={query}
      emptyIcon="flag-outline"
      getName={(goal) => maskText(goal.title)}
      TotalsCard={GoalTotalsCard}
      Row={GoalRow}
      Summary={GoalSummary}
      Form={GoalFormSheet}
    />
  );
}
