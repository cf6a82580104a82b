import { sumValues } from "../utils/collections.ts";
import { calculatePercent } from "../utils/money.ts";
import type { Finding, PlanFigures } from "./types.ts";

function describeBalance({ totals, isPartialMonth }: PlanFigures): Finding {
  const { month, incomeCents, expenseCents, balanceCents } = totals;
  const values = { month, incomeCents, expenseCents };
  if (incomeCents <= 0) return { kind: "no_income", values };
  if (isPartialMonth) return { kind: "partial_month", values };
  if (balanceCents < 0)
    return { kind: "deficit", values: { ...values, deficitCents: -balanceCents } };
  const sharePercent = calculatePercent(balanceCents, incomeCents);
  return { kind: "surplus", values: { ...values, balanceCents, sharePercent } };
}

function compareExpenses({
  totals,
  previousTotals,
  averages,
  isPartialMonth,
}: PlanFigures): Finding | null {
  if (!averages) return { kind: "first_month", values: {} };
  if (!previousTotals || isPartialMonth) return null;
  const changeCents = totals.expenseCents - previousTotals.expenseCents;
  if (changeCents === 0) return null;
  return {
    kind: changeCents > 0 ? "expenses_increased" : "expenses_decreased",
    values: { changeCents: Math.abs(changeCents), previousMonth: previousTotals.month },
  };
}

function describeLimits({ categories }: PlanFigures): Finding | null {
  if (categories.every((category) => category.limitCents === null)) return null;
  const names = categories
    .filter(({ limitCents, expenseCents }) => limitCents !== null && expenseCents > limitCents)
    .map((category) => category.name);
  return { kind: names.length > 0 ? "limits_exceeded" : "limits_kept", values: { names } };
}

function describeDebts({ debts }: PlanFigures): Finding | null {
  if (debts.length === 0) return null;
  const debtCents = sumValues(debts, (debt) => debt.balanceCents);
  const interestCents = sumValues(debts, (debt) => debt.monthlyInterestCents ?? 0);
  return {
    kind: interestCents > 0 ? "debts_with_interest" : "debts",
    values: { debtCents, interestCents },
  };
}

function describeGoals({ goals }: PlanFigures): Finding | null {
  const lateGoals = goals.filter(({ status }) => status === "behind" || status === "overdue");
  const namedGoals =
    lateGoals.length > 0 ? lateGoals : goals.filter(({ status }) => status === "on_track");
  if (namedGoals.length === 0) return null;
  return {
    kind: lateGoals.length > 0 ? "goals_behind" : "goals_on_track",
    values: { names: namedGoals.map((goal) => `“${goal.title}”`) },
  };
}

/** Returns what the summary says, in reading order. */
export function listFindings(figures: PlanFigures): Finding[] {
  return [describeBalance, compareExpenses, describeLimits, describeDebts, describeGoals].flatMap(
    (createFinding) => createFinding(figures) ?? [],
  );
}
