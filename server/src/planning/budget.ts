import { sumValues } from "../utils/collections.ts";
import { roundCentsDown, roundCentsUp } from "../utils/money.ts";
import type { CashFlow, GoalFigures, PlanFigures } from "./types.ts";

/** A debt at this monthly rate or above takes most of the balance, ahead of saving. */
const COSTLY_RATE_PERCENT = 2;
const COSTLY_DEBT_SHARE = 0.7;
/** The rest of the balance is a margin for irregular expenses. */
const ALLOCATED_SHARE = 0.9;
const TARGET_SAVING_SHARE = 0.2;
const RESERVE_BUILD_MONTH_COUNT = 12;
export const RESERVE_MONTH_COUNT = 6;

/** A split of one month's balance, so that no two actions spend the same money. */
export interface Budget extends CashFlow {
  extraDebtPaymentCents: number;
  /** Includes `reserveDepositCents` and the goals' deposits. */
  savingCents: number;
  surplusCents: number;
  typicalExpenseCents: number;
  reserveTargetCents: number;
  reserveDepositCents: number;
}

/** Keeps a deposit that is already larger than needed. An overdue goal first needs a new date. */
function calculateGoalDeposit(goal: GoalFigures): number {
  const neededCents = goal.status === "overdue" ? 0 : goal.monthlyNeededCents;
  return Math.min(Math.max(neededCents, goal.monthlyAverageCents ?? 0), goal.remainingCents);
}

export function calculateBudget(figures: PlanFigures): Budget {
  const { totals, averages, debts, goals } = figures;
  // An unfinished month has its salary but not yet its bills, or the reverse.
  const { incomeCents, expenseCents } = figures.isPartialMonth && averages ? averages : totals;
  const balanceCents = incomeCents - expenseCents;
  const availableCents = incomeCents > 0 ? Math.max(balanceCents * ALLOCATED_SHARE, 0) : 0;

  const costlyDebt = debts.find((debt) => (debt.rate ?? 0) >= COSTLY_RATE_PERCENT);
  const extraDebtPaymentCents = Math.min(
    roundCentsDown(availableCents * COSTLY_DEBT_SHARE),
    costlyDebt?.balanceCents ?? 0,
  );
  const savableCents = roundCentsDown(availableCents - extraDebtPaymentCents);

  const typicalExpenseCents = roundCentsUp(Math.max(averages?.expenseCents ?? 0, expenseCents, 1));
  const reserveTargetCents = RESERVE_MONTH_COUNT * typicalExpenseCents;
  const goalDepositCents = roundCentsUp(sumValues(goals, calculateGoalDeposit));
  const fullReserveDepositCents = roundCentsUp(
    (reserveTargetCents - figures.reserveCents) / RESERVE_BUILD_MONTH_COUNT,
  );
  const reserveDepositCents = Math.max(
    Math.min(fullReserveDepositCents, savableCents - goalDepositCents),
    0,
  );

  const savingCents = Math.min(
    savableCents,
    Math.max(
      roundCentsUp(incomeCents * TARGET_SAVING_SHARE),
      goalDepositCents + reserveDepositCents,
    ),
  );
  return {
    incomeCents,
    expenseCents,
    extraDebtPaymentCents,
    savingCents,
    surplusCents: savableCents - savingCents,
    typicalExpenseCents,
    reserveTargetCents,
    reserveDepositCents,
  };
}
