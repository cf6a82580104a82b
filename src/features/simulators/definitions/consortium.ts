import { simulateConsortium, type ConsortiumInputs } from "../calculations/consortium";
import {
  defineMoneyField,
  definePercentField,
  defineRateField,
  defineTermField,
} from "../utils/fields";
import type { Simulator } from "../utils/simulation";

export const consortium: Simulator<keyof ConsortiumInputs> = {
  icon: "account-group-outline",
  accent: "pink",
  fields: {
    creditCents: defineMoneyField("simulators.consortium.credit", 100_000, 1_000_000),
    termMonths: defineTermField(60),
    feeFraction: definePercentField("simulators.consortium.fee", 18, 30),
    reserveFraction: definePercentField("simulators.consortium.reserveFund", 2, 10),
    adjustmentRate: defineRateField("simulators.consortium.adjustment", 4),
    loanRate: defineRateField("simulators.financingRate", 20),
  },
  createReport(values, { t, formatMoney }) {
    const plans = simulateConsortium(values);
    const savingCents = plans.financing.totalCents - plans.consortium.totalCents;
    return {
      headline: {
        label: t(
          savingCents >= 0
            ? "simulators.consortium.consortiumCheaper"
            : "simulators.consortium.financingCheaper",
        ),
        cents: Math.abs(savingCents),
      },
      sentence: t("simulators.consortium.sentence", {
        charges: formatMoney(plans.consortium.totalCents - values.creditCents),
        interest: formatMoney(plans.financing.totalCents - values.creditCents),
      }),
      figures: [
        { label: t("simulators.consortium.consortiumTotal"), cents: plans.consortium.totalCents },
        { label: t("simulators.consortium.financingTotal"), cents: plans.financing.totalCents },
        {
          label: t("simulators.consortium.firstPayment"),
          cents: plans.consortium.firstPaymentCents,
        },
        { label: t("simulators.financingPayment"), cents: plans.financing.firstPaymentCents },
      ],
      lines: [
        { label: t("simulators.consortium.consortiumTotal"), values: plans.consortium.paidByMonth },
        { label: t("simulators.consortium.financingTotal"), values: plans.financing.paidByMonth },
      ],
      caveat: t("simulators.consortium.caveat"),
    };
  },
};
