import { amortizeBalance } from "../utils/amortization.ts";
import { addMonths } from "../utils/dates.ts";
import { calculatePercent, roundCentsUp } from "../utils/money.ts";
import { RESERVE_MONTH_COUNT, type Budget } from "./budget.ts";
import { selectLargestFlexible } from "./spendingRules.ts";
import type { GoalFigures, PlanFigures, Recommendation } from "./types.ts";

const STARTING_SAVING_CENTS = 5000;
/** Installments and a surplus below this share of income get no action. */
const MIN_INCOME_SHARE = 0.05;
/** A reserve that takes longer is given its next milestone and no date. */
const MAX_RESERVE_MONTH_COUNT = 36;
const GOAL_EXTENSION_MONTH_COUNT = 6;

/** These actions redirect money and cut no expense. */
function createAllocation(
  kind: Recommendation["kind"],
  monthlyEffectCents: number,
  values: Recommendation["values"],
): Recommendation {
  return { kind, monthlyEffectCents, savingCents: 0, values };
}

export function recommendDebtPayment(
  { debts, totals }: PlanFigures,
  budget: Budget,
): Recommendation | null {
  const debt = debts.find((candidate) => candidate.rate !== 0);
  if (!debt) return null;
  const { creditor, balanceCents, rate, monthlyInterestCents: interestCents } = debt;
  if (rate === null || interestCents === null)
    return createAllocation("debt_rate_unknown", 0, { creditor, balanceCents });

  const values = { creditor, balanceCents, rate, interestCents };
  const extraCents = budget.extraDebtPaymentCents;
  const balances = amortizeBalance(
    balanceCents,
    rate,
    (debt.monthlyPaymentCents ?? 0) + extraCents,
  );
  if (extraCents > 0 && balances) {
    const payoffMonth = addMonths(totals.month, balances.length);
    return createAllocation("debt_extra_payment", interestCents, {
      ...values,
      extraCents,
      payoffMonth,
    });
  }
  return debt.payoffMonth
    ? createAllocation("debt_on_schedule", interestCents, {
        ...values,
        payoffMonth: debt.payoffMonth,
      })
    : createAllocation("debt_renegotiation", interestCents, values);
}

export function recommendBalancing(
  { categories }: PlanFigures,
  budget: Budget,
): Recommendation | null {
  const { incomeCents, expenseCents } = budget;
  const deficitCents = expenseCents - incomeCents;
  if (deficitCents <= 0) return null;
  if (incomeCents <= 0) return createAllocation("missing_income", 0, { expenseCents });
  const flexibleCategories = selectLargestFlexible(categories);
  const namedCategories =
    flexibleCategories.length > 0 ? flexibleCategories : categories.slice(0, 1);
  return createAllocation("negative_balance", deficitCents, {
    incomeCents,
    expenseCents,
    deficitCents,
    categories: namedCategories.map((category) => category.name),
  });
}

export function recommendInstallmentPause(
  { installments }: PlanFigures,
  budget: Budget,
): Recommendation | null {
  if (!installments || installments.nextMonthCents < budget.incomeCents * MIN_INCOME_SHARE)
    return null;
  return createAllocation("installments", installments.nextMonthCents, installments);
}

export function recommendGoalDeposit(goal: GoalFigures): Recommendation | null {
  const { title, remainingCents, dueMonth, monthlyNeededCents, status } = goal;
  if (status === "overdue") {
    const monthCount = GOAL_EXTENSION_MONTH_COUNT;
    const depositCents = roundCentsUp(remainingCents / monthCount);
    return createAllocation("goal_overdue", depositCents, {
      title,
      remainingCents,
      dueMonth,
      depositCents,
      monthCount,
    });
  }
  if (status !== "behind") return null;
  const averageCents = Math.max(goal.monthlyAverageCents ?? 0, 0);
  const increaseCents = monthlyNeededCents - averageCents;
  const values = {
    title,
    remainingCents,
    dueMonth,
    monthlyNeededCents,
    averageCents,
    increaseCents,
  };
  return increaseCents > 0 ? createAllocation("goal_behind", increaseCents, values) : null;
}

export function recommendSurplusUse({ surplusCents, incomeCents }: Budget): Recommendation | null {
  if (surplusCents <= Math.max(incomeCents * MIN_INCOME_SHARE, 0)) return null;
  return createAllocation("surplus", surplusCents, {
    surplusCents,
    yearlyCents: 12 * surplusCents,
  });
}

export function recommendSaving(
  { totals }: PlanFigures,
  { savingCents, incomeCents }: Budget,
): Recommendation {
  const depositCents = Math.max(savingCents, STARTING_SAVING_CENTS);
  return createAllocation(
    savingCents < STARTING_SAVING_CENTS ? "saving_start" : "saving",
    depositCents,
    {
      depositCents,
      nextMonth: addMonths(totals.month, 1),
      sharePercent: calculatePercent(depositCents, incomeCents),
      yearlyCents: 12 * depositCents,
    },
  );
}

export function recommendReserve(
  { reserveCents, totals }: PlanFigures,
  budget: Budget,
): Recommendation {
  const {
    reserveTargetCents: targetCents,
    reserveDepositCents: depositCents,
    typicalExpenseCents,
  } = budget;
  const values = {
    targetCents,
    reserveCents,
    typicalExpenseCents,
    monthCount: RESERVE_MONTH_COUNT,
  };
  if (reserveCents >= targetCents) return createAllocation("reserve_complete", 0, values);

  const missingCents = targetCents - reserveCents;
  if (depositCents * MAX_RESERVE_MONTH_COUNT < missingCents) {
    const milestoneCents =
      (Math.floor(reserveCents / typicalExpenseCents) + 1) * typicalExpenseCents;
    return createAllocation("reserve_milestone", 0, { ...values, missingCents, milestoneCents });
  }
  const completionMonth = addMonths(totals.month, Math.ceil(missingCents / depositCents));
  return createAllocation("reserve_deposit", depositCents, {
    ...values,
    missingCents,
    depositCents,
    completionMonth,
  });
}
