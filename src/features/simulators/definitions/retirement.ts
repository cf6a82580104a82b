import { simulateRetirement, type RetirementInputs } from "../calculations/retirement";
import { defineMoneyField, defineRateField, UNIT_RULES } from "../utils/fields";
import type { Simulator } from "../utils/simulation";

export const retirement: Simulator<keyof RetirementInputs> = {
  icon: "beach",
  accent: "amber",
  fields: {
    incomeCents: defineMoneyField("simulators.retirement.income", 10_000, 50_000),
    savedCents: defineMoneyField("simulators.retirement.saved", 50_000, 1_000_000),
    monthlyRate: defineRateField("simulators.retirement.realReturn", 6),
    termMonths: {
      labelKey: "simulators.retirement.term",
      unit: "years",
      defaultValue: 30,
      sliderMax: UNIT_RULES.years.max,
      sliderStep: 1,
    },
  },
  createReport(values, { t, formatMoney }) {
    const { targetCents, monthlySavingCents, balanceByMonth } = simulateRetirement(values);
    return {
      headline: { label: t("simulators.retirement.headline"), cents: monthlySavingCents },
      sentence: t(
        monthlySavingCents > 0
          ? "simulators.retirement.sentence"
          : "simulators.retirement.coveredSentence",
        { income: formatMoney(values.incomeCents) },
      ),
      figures: [
        { label: t("simulators.retirement.target"), cents: targetCents },
        {
          label: t("simulators.retirement.totalToSave"),
          cents: monthlySavingCents * values.termMonths,
        },
      ],
      lines: [
        { label: t("simulators.retirement.savings"), values: balanceByMonth },
        { label: t("simulators.retirement.target"), values: balanceByMonth.map(() => targetCents) },
      ],
    };
  },
};
