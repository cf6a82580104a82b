import { createPriceSchedule, createSacSchedule, type Loan } from "../calculations/financing";
import { defineMoneyField, defineRateField, defineTermField } from "../utils/fields";
import type { Simulator } from "../utils/simulation";

export const financing: Simulator<keyof Loan> = {
  icon: "bank-outline",
  accent: "blue",
  fields: {
    principalCents: defineMoneyField("simulators.financing.principal", 300_000, 1_000_000),
    monthlyRate: defineRateField("simulators.interestRate", 10),
    termMonths: defineTermField(240),
  },
  createReport(loan, { t, formatMoney }) {
    const sac = createSacSchedule(loan);
    const price = createPriceSchedule(loan);
    return {
      headline: {
        label: t("simulators.financing.headline"),
        cents: price.totalInterestCents - sac.totalInterestCents,
      },
      sentence: t("simulators.financing.sentence", {
        first: formatMoney(sac.firstPaymentCents),
        last: formatMoney(sac.lastPaymentCents),
        level: formatMoney(price.firstPaymentCents),
      }),
      figures: [
        { label: t("simulators.financing.sacInterest"), cents: sac.totalInterestCents },
        { label: t("simulators.financing.priceInterest"), cents: price.totalInterestCents },
      ],
      lines: [
        {
          label: t("simulators.financing.sacPayment"),
          values: sac.installments.map(({ paymentCents }) => paymentCents),
        },
        {
          label: t("simulators.financing.pricePayment"),
          values: price.installments.map(({ paymentCents }) => paymentCents),
        },
      ],
      firstMonth: 1,
      loan,
    };
  },
};
