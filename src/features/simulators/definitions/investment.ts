import { simulateInvestment, type InvestmentInputs } from "../calculations/investment";
import { defineMoneyField, defineRateField, defineTermField } from "../utils/fields";
import type { Simulator } from "../utils/simulation";

export const investment: Simulator<keyof InvestmentInputs> = {
  icon: "chart-line",
  accent: "teal",
  fields: {
    initialCents: defineMoneyField("simulators.investment.initial", 10_000, 200_000),
    depositCents: defineMoneyField("simulators.investment.deposit", 500, 10_000),
    monthlyRate: defineRateField("simulators.interestRate", 10),
    termMonths: defineTermField(120),
  },
  createReport(values, { t, formatMoney }) {
    const result = simulateInvestment(values);
    return {
      headline: {
        label: t("simulators.investment.headline", { count: values.termMonths }),
        cents: result.finalCents,
      },
      sentence: t("simulators.investment.sentence", {
        deposited: formatMoney(result.depositedCents),
        interest: formatMoney(result.interestCents),
      }),
      figures: [
        { label: t("simulators.investment.deposited"), cents: result.depositedCents },
        { label: t("simulators.interest"), cents: result.interestCents },
      ],
      lines: [
        { label: t("simulators.investment.withInterest"), values: result.balanceByMonth },
        { label: t("simulators.investment.deposited"), values: result.depositedByMonth },
      ],
    };
  },
};
