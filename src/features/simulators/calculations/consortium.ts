import { createPriceSchedule } from "./financing";
import { calculateYearlyAdjustment } from "./interest";

export interface ConsortiumInputs {
  creditCents: number;
  termMonths: number;
  /** Both are fractions of the credit, spread over the whole term. */
  feeFraction: number;
  reserveFraction: number;
  /** Both are monthly rates. The adjustment is applied once a year. */
  adjustmentRate: number;
  loanRate: number;
}

export interface PaymentPlan {
  firstPaymentCents: number;
  totalCents: number;
  paidByMonth: number[];
}

function summarizePayments(payments: number[]): PaymentPlan {
  const paidByMonth = [0];
  let paidCents = 0;
  for (const paymentCents of payments) {
    paidCents += paymentCents;
    paidByMonth.push(Math.round(paidCents));
  }
  return {
    firstPaymentCents: Math.round(payments[0] ?? 0),
    totalCents: Math.round(paidCents),
    paidByMonth,
  };
}

export function simulateConsortium(inputs: ConsortiumInputs): {
  consortium: PaymentPlan;
  financing: PaymentPlan;
} {
  const { creditCents, termMonths } = inputs;
  const { installments } = createPriceSchedule({
    principalCents: creditCents,
    monthlyRate: inputs.loanRate,
    termMonths,
  });
  const basePaymentCents =
    (creditCents * (1 + inputs.feeFraction + inputs.reserveFraction)) / termMonths;
  return {
    consortium: summarizePayments(
      installments.map(
        ({ month }) => basePaymentCents * calculateYearlyAdjustment(inputs.adjustmentRate, month),
      ),
    ),
    financing: summarizePayments(installments.map(({ paymentCents }) => paymentCents)),
  };
}
