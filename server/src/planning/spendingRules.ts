import type { CategoryKey } from "../categorization/categoryKeys.ts";
import { sumValues } from "../utils/collections.ts";
import { calculatePercent, roundCentsDown, roundCentsUp } from "../utils/money.ts";
import type { TopCategory } from "./topCategories.ts";
import type { CategoryFigures, PlanFigures, Recommendation } from "./types.ts";

type KeyList = (CategoryKey | null)[];

/** Set by contracts, so that they cannot be cut from one month to the next. */
const FIXED_KEYS: KeyList = [
  "housing",
  "utilities",
  "health",
  "education",
  "insurance",
  "taxes",
  "debt_payments",
];
const UNKNOWN_KEYS: KeyList = ["uncategorized", "unitemized_card_bill"];
/** Each has a rule of its own. */
const RECURRING_KEYS: KeyList = ["fees_interest", "subscriptions"];

/** A smaller cut is not worth an action. */
const MIN_CUT_CENTS = 2000;
const TARGET_SHARE = 0.9;
const WEEKS_PER_MONTH = 52 / 12;
const MAX_LISTED_COUNT = 3;

export function isFlexible({ key }: Pick<CategoryFigures, "key">): boolean {
  return ![...FIXED_KEYS, ...UNKNOWN_KEYS, ...RECURRING_KEYS].includes(key);
}

/** Rounds down to whole reais. */
function calculateWeeklyCents(monthlyCents: number): number {
  return 100 * Math.floor(monthlyCents / WEEKS_PER_MONTH / 100);
}

function createCut(
  kind: Recommendation["kind"],
  { name, expenseCents, merchants: [merchant] }: CategoryFigures,
  savingCents: number,
  values: Recommendation["values"],
): Recommendation {
  return {
    kind,
    monthlyEffectCents: savingCents,
    savingCents,
    values: {
      category: name,
      spentCents: expenseCents,
      merchant: merchant?.name ?? name,
      merchantCents: merchant?.expenseCents ?? expenseCents,
      merchantPercent: calculatePercent(merchant?.expenseCents ?? expenseCents, expenseCents),
      savingCents,
      ...values,
    },
  };
}

export function recommendOverspendingCut(category: TopCategory): Recommendation | null {
  const { limitCents, excessCents, expenseCents } = category;
  const targetCents = expenseCents - excessCents;
  const values = { targetCents, weeklyCents: calculateWeeklyCents(targetCents) };
  if (excessCents === 0) return null;
  if (limitCents !== null) {
    return createCut(
      isFlexible(category) ? "over_limit" : "over_fixed_limit",
      category,
      excessCents,
      values,
    );
  }
  if (!isFlexible(category) || excessCents < MIN_CUT_CENTS) return null;
  return createCut(
    targetCents < MIN_CUT_CENTS ? "new_expense" : "above_average",
    category,
    excessCents,
    values,
  );
}

export function recommendFeeCut(category: CategoryFigures): Recommendation | null {
  const { key, expenseCents } = category;
  if (key !== "fees_interest" || expenseCents < MIN_CUT_CENTS) return null;
  return createCut("fees", category, expenseCents, { yearlyCents: 12 * expenseCents });
}

/** Counts only the cheapest subscription as a saving, since the client chooses which to cancel. */
export function recommendSubscriptionCut(category: CategoryFigures): Recommendation | null {
  const { key, merchants, expenseCents } = category;
  if (key !== "subscriptions" || merchants.length < 2) return null;
  return createCut(
    "subscriptions",
    category,
    Math.min(...merchants.map((merchant) => merchant.expenseCents)),
    {
      merchantCount: merchants.length,
      merchants: merchants.slice(0, MAX_LISTED_COUNT).map((merchant) => merchant.name),
      yearlyCents: 12 * expenseCents,
    },
  );
}

export function recommendLargestCategoryTarget({
  categories,
  totals,
}: PlanFigures): Recommendation {
  const [category] = categories;
  if (!category) {
    return {
      kind: "missing_expenses",
      monthlyEffectCents: 0,
      savingCents: 0,
      values: { incomeCents: totals.incomeCents },
    };
  }
  const { expenseCents } = category;
  const sharePercent = calculatePercent(expenseCents, totals.expenseCents);
  const reducedCents = roundCentsDown(expenseCents * TARGET_SHARE);
  if (!isFlexible(category) || reducedCents === 0) {
    const kind = UNKNOWN_KEYS.includes(category.key) ? "largest_unknown" : "largest_fixed";
    return createCut(kind, category, 0, { sharePercent, targetCents: roundCentsUp(expenseCents) });
  }
  return createCut("largest_flexible", category, expenseCents - reducedCents, {
    sharePercent,
    targetCents: reducedCents,
    weeklyCents: calculateWeeklyCents(reducedCents),
  });
}

export function selectLargestFlexible(categories: CategoryFigures[]): CategoryFigures[] {
  return categories.filter(isFlexible).slice(0, MAX_LISTED_COUNT);
}

export function recommendLimits({ categories }: PlanFigures): Recommendation | null {
  const unlimitedCategories = selectLargestFlexible(categories).filter(
    (category) => category.limitCents === null,
  );
  if (unlimitedCategories.length === 0) return null;
  return {
    kind: "missing_limits",
    monthlyEffectCents: 0,
    savingCents: 0,
    values: {
      categories: unlimitedCategories.map((category) => category.name),
      spentCents: sumValues(unlimitedCategories, (category) => category.expenseCents),
    },
  };
}
