import {
  recommendBalancing,
  recommendDebtPayment,
  recommendGoalDeposit,
  recommendInstallmentPause,
  recommendReserve,
  recommendSaving,
  recommendSurplusUse,
} from "./balanceRules.ts";
import { calculateBudget } from "./budget.ts";
import { listFindings } from "./findings.ts";
import {
  recommendFeeCut,
  recommendLargestCategoryTarget,
  recommendLimits,
  recommendOverspendingCut,
  recommendSubscriptionCut,
} from "./spendingRules.ts";
import { selectTopCategories } from "./topCategories.ts";
import {
  MAX_ACTION_COUNT,
  type CategoryFigures,
  type PlanAnalysis,
  type PlanFigures,
  type Recommendation,
} from "./types.ts";

function compareEffects(a: Recommendation, b: Recommendation): number {
  return b.monthlyEffectCents - a.monthlyEffectCents;
}

/** Returns one cut or null per category, in order, so that no saving is counted twice. */
function recommendCuts(categories: CategoryFigures[]): (Recommendation | null)[] {
  const topCategories = selectTopCategories(categories).items;
  return categories.map((category) => {
    const topCategory = topCategories.find(({ id }) => id === category.id);
    return (
      recommendFeeCut(category) ??
      recommendSubscriptionCut(category) ??
      (topCategory ? recommendOverspendingCut(topCategory) : null)
    );
  });
}

/** Returns the three actions that always apply and the others of largest effect, 7 at most. */
function listRecommendations(figures: PlanFigures): Recommendation[] {
  const budget = calculateBudget(figures);
  const [largestCategoryCut, ...otherCuts] = recommendCuts(figures.categories);
  const required = [
    largestCategoryCut ?? recommendLargestCategoryTarget(figures),
    recommendSaving(figures, budget),
    recommendReserve(figures, budget),
  ];
  const optional = [
    recommendBalancing(figures, budget),
    recommendDebtPayment(figures, budget),
    ...otherCuts,
    recommendInstallmentPause(figures, budget),
    ...figures.goals.map(recommendGoalDeposit),
    recommendSurplusUse(budget),
    recommendLimits(figures),
  ]
    .filter((recommendation) => recommendation !== null)
    .sort(compareEffects)
    .slice(0, MAX_ACTION_COUNT - required.length);
  return [...required, ...optional].sort(compareEffects);
}

export function analyzeMonth(figures: PlanFigures): PlanAnalysis {
  return { findings: listFindings(figures), recommendations: listRecommendations(figures) };
}
