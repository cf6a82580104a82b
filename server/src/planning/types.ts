import type { CategoryKey } from "../categorization/categoryKeys.ts";
import type { en } from "../locales/en/index.ts";
import type { Language } from "../locales/languages.ts";

export const MIN_ACTION_COUNT = 3;
export const MAX_ACTION_COUNT = 7;

export interface CashFlow {
  incomeCents: number;
  expenseCents: number;
}

export interface MonthFigures extends CashFlow {
  month: string;
  balanceCents: number;
  transactionCount: number;
}

export interface MerchantFigures {
  name: string;
  expenseCents: number;
}

export interface CategoryFigures {
  id: string;
  key: CategoryKey | null;
  name: string;
  expenseCents: number;
  limitCents: number | null;
  /** Of up to 3 earlier months; null when there is none. */
  averageCents: number | null;
  /** Largest first. */
  merchants: MerchantFigures[];
}

export interface DebtFigures {
  creditor: string;
  balanceCents: number;
  /** In percent a month. */
  rate: number | null;
  monthlyInterestCents: number | null;
  monthlyPaymentCents: number | null;
  paidPercent: number;
  status: "paid_off" | "decreasing" | "not_decreasing" | "unknown";
  payoffMonth: string | null;
}

export interface GoalFigures {
  title: string;
  targetCents: number;
  savedCents: number;
  remainingCents: number;
  dueMonth: string;
  progressPercent: number;
  status: "reached" | "on_track" | "behind" | "overdue" | "unknown";
  monthlyNeededCents: number;
  monthlyAverageCents: number | null;
}

/** Everything that a plan states about a client's month. */
export interface PlanFigures {
  totals: MonthFigures;
  /** The month has not ended. */
  isPartialMonth: boolean;
  previousTotals: MonthFigures | null;
  /** The 6 months that end with the plan's. */
  trend: MonthFigures[];
  /** Of up to 3 earlier months. */
  averages: CashFlow | null;
  /** Those with expenses, largest first. */
  categories: CategoryFigures[];
  /** Open debts, highest rate first. */
  debts: DebtFigures[];
  goals: GoalFigures[];
  installments: { nextMonthCents: number; totalCents: number; lastMonth: string } | null;
  reserveCents: number;
  netWorthCents: number | null;
  previousNetWorthCents: number | null;
  /** The latest earlier month whose actions became tasks. */
  previousPlan: { month: string; tasks: { title: string; done: boolean }[] } | null;
}

/** The names and numbers that a text may state. */
type TextValues = Record<string, string | number | string[]>;

/** One statement of the summary. */
export interface Finding {
  kind: keyof typeof en.planText.findings;
  values: TextValues;
}

export interface Recommendation {
  kind: keyof typeof en.planText.actions;
  /** The monthly amount that the action frees or redirects. */
  monthlyEffectCents: number;
  /** The part of the effect that is a cut in expenses. */
  savingCents: number;
  values: TextValues;
}

export interface PlanAnalysis {
  findings: Finding[];
  /** Largest monthly effect first. */
  recommendations: Recommendation[];
}

export interface ActionText {
  title: string;
  detail: string;
}

export interface PlanText {
  summary: string;
  /** One per recommendation, in the same order. */
  actions: ActionText[];
}

/** Words an analysis. It computes nothing, and states no figure that `analysis` lacks. */
export interface ActionPlanGenerator {
  generateText(analysis: PlanAnalysis, language: Language): Promise<PlanText>;
}

export interface PlanAction extends ActionText {
  id: string;
  /** Both are 0 for an action that the educator wrote. */
  monthlyEffectCents: number;
  savingCents: number;
}

/** A ready plan. Edits change its text and never its figures. */
export interface PlanContent {
  figures: PlanFigures;
  summary: string;
  actions: PlanAction[];
  isWordedByModel: boolean;
}
