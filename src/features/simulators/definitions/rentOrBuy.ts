import { simulateRentOrBuy, type RentOrBuyInputs } from "../calculations/rentOrBuy";
import {
  defineMoneyField,
  definePercentField,
  defineRateField,
  defineTermField,
} from "../utils/fields";
import type { Simulator } from "../utils/simulation";

export const rentOrBuy: Simulator<keyof RentOrBuyInputs> = {
  icon: "home-switch-outline",
  accent: "green",
  fields: {
    priceCents: defineMoneyField("simulators.rentOrBuy.price", 500_000, 2_000_000),
    downPaymentCents: defineMoneyField("simulators.rentOrBuy.downPayment", 100_000, 1_000_000),
    purchaseCostFraction: definePercentField("simulators.rentOrBuy.purchaseCosts", 5, 10),
    loanRate: defineRateField("simulators.financingRate", 10),
    termMonths: defineTermField(240),
    appreciationRate: defineRateField("simulators.rentOrBuy.appreciation", 4),
    rentCents: defineMoneyField("simulators.rentOrBuy.rent", 2500, 10_000),
    rentIncreaseRate: defineRateField("simulators.rentOrBuy.rentIncrease", 4),
    returnRate: defineRateField("simulators.rentOrBuy.investmentReturn", 8),
  },
  findConflicts: ({ downPaymentCents, priceCents }) =>
    downPaymentCents > priceCents ? { downPaymentCents: "aboveHomePrice" } : {},
  createReport(values, { t }) {
    const result = simulateRentOrBuy(values);
    const buyingCents = result.buyingByMonth.at(-1) ?? 0;
    const rentingCents = result.rentingByMonth.at(-1) ?? 0;
    const outcome = result.breakEvenYear === null ? "rentingAhead" : "buyingAhead";
    return {
      headline: {
        label: t(`simulators.rentOrBuy.${outcome}.headline`),
        cents: Math.abs(buyingCents - rentingCents),
      },
      sentence: t(`simulators.rentOrBuy.${outcome}.sentence`, { year: result.breakEvenYear }),
      figures: [
        { label: t("simulators.rentOrBuy.buyingNetWorth"), cents: buyingCents },
        { label: t("simulators.rentOrBuy.rentingNetWorth"), cents: rentingCents },
        { label: t("simulators.financingPayment"), cents: result.paymentCents },
        { label: t("simulators.rentOrBuy.purchaseCosts"), cents: result.purchaseCostCents },
      ],
      lines: [
        { label: t("simulators.rentOrBuy.buying"), values: result.buyingByMonth },
        { label: t("simulators.rentOrBuy.renting"), values: result.rentingByMonth },
      ],
    };
  },
};
