import type { ReactNode } from "react";
import type { Translator } from "../../../locales/translator.ts";
import {
  selectTopCategories,
  type DebtFigures,
  type GoalFigures,
  type PlanFigures,
  type TopCategory,
} from "../../../planning/index.ts";
import { calculatePercent } from "../../../utils/money.ts";
import { CardSection, type CardProps } from "./CardSection.tsx";
import { usePdfLanguage } from "./PdfLanguage.ts";
import { colors } from "./theme.ts";

const GOAL_COLORS: Record<GoalFigures["status"], string> = {
  reached: colors.positive,
  on_track: colors.positive,
  behind: colors.warning,
  overdue: colors.negative,
  unknown: colors.primary,
};

/** The bar compares the excess with the largest one. */
function describeOverspending(
  t: Translator,
  category: TopCategory,
  maxExcessCents: number,
): CardProps {
  const { name, expenseCents, excessCents, referenceCents } = category;
  const hasLimit = category.limitCents !== null;
  return {
    title: name,
    amountCents: expenseCents,
    barPercent: calculatePercent(excessCents, maxExcessCents),
    status: t(`planPdf.topCategories.${hasLimit ? "overLimit" : "overAverage"}`, { excessCents }),
    caption: t(`planPdf.topCategories.${hasLimit ? "limit" : "average"}`, { referenceCents }),
    color: hasLimit ? colors.negative : colors.warning,
  };
}

function describeLargeCategory(
  t: Translator,
  category: TopCategory,
  totalCents: number,
): CardProps {
  const sharePercent = calculatePercent(category.expenseCents, totalCents);
  return {
    title: category.name,
    amountCents: category.expenseCents,
    barPercent: sharePercent,
    status: t("planPdf.topCategories.share", { sharePercent }),
    caption: t("planPdf.topCategories.largestItem", { merchant: category.merchants[0]?.name }),
    color: colors.primary,
  };
}

function describeDebt(t: Translator, debt: DebtFigures): CardProps {
  return {
    title: debt.creditor,
    amountCents: debt.balanceCents,
    barPercent: debt.paidPercent,
    status: t(`planPdf.debts.${debt.status}`, { replace: debt }),
    caption: t(`planPdf.debts.${debt.rate === null ? "noRate" : "interest"}`, { replace: debt }),
    color: debt.status === "not_decreasing" ? colors.negative : colors.primary,
  };
}

function describeGoal(t: Translator, goal: GoalFigures): CardProps {
  return {
    title: goal.title,
    amountCents: goal.savedCents,
    barPercent: goal.progressPercent,
    status: t(`planPdf.goals.${goal.status}`, { replace: goal }),
    caption: t("planPdf.goals.progress", { replace: goal }),
    color: GOAL_COLORS[goal.status],
  };
}

export function StatusSections({ figures }: { figures: PlanFigures }): ReactNode {
  const { t } = usePdfLanguage();
  const { kind, items } = selectTopCategories(figures.categories);
  const maxExcessCents = Math.max(...items.map((item) => item.excessCents));
  const categoryCards = items.map((item) =>
    kind === "overspent"
      ? describeOverspending(t, item, maxExcessCents)
      : describeLargeCategory(t, item, figures.totals.expenseCents),
  );
  return (
    <>
      <CardSection title={t(`planPdf.topCategories.${kind}`)} cards={categoryCards} />
      <CardSection
        title={t("planPdf.debts.title")}
        cards={figures.debts.map((debt) => describeDebt(t, debt))}
        emptyText={t("planPdf.debts.empty")}
      />
      <CardSection
        title={t("planPdf.goals.title")}
        cards={figures.goals.map((goal) => describeGoal(t, goal))}
        emptyText={t("planPdf.goals.empty")}
      />
    </>
  );
}
