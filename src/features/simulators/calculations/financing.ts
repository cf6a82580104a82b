import { calculateAnnuityFactor, calculateGrowthFactor } from "./interest";

export type Loan = {
  principalCents: number;
  monthlyRate: number;
  termMonths: number;
};

export interface Installment {
  month: number;
  paymentCents: number;
  interestCents: number;
  amortizationCents: number;
  /** Owed after this payment. */
  balanceCents: number;
}

export interface Schedule {
  installments: Installment[];
  firstPaymentCents: number;
  lastPaymentCents: number;
  totalInterestCents: number;
}

interface AmortizationSystem {
  /** The fraction of the principal that is repaid after `month` payments. */
  getRepaidFraction(month: number): number;
  getInterestCents(openingBalanceCents: number, amortizationCents: number): number;
}

/** Rounds each exact balance, because rounding errors carried from month to month compound over long terms. */
function createSchedule(
  { principalCents, termMonths }: Loan,
  system: AmortizationSystem,
): Schedule {
  const installments: Installment[] = [];
  let openingBalanceCents = principalCents;
  for (let month = 1; month <= termMonths; month++) {
    const balanceCents =
      principalCents - Math.round(principalCents * system.getRepaidFraction(month));
    const amortizationCents = openingBalanceCents - balanceCents;
    const interestCents = system.getInterestCents(openingBalanceCents, amortizationCents);
    installments.push({
      month,
      paymentCents: amortizationCents + interestCents,
      interestCents,
      amortizationCents,
      balanceCents,
    });
    openingBalanceCents = balanceCents;
  }
  return {
    installments,
    firstPaymentCents: installments.at(0)?.paymentCents ?? 0,
    lastPaymentCents: installments.at(-1)?.paymentCents ?? 0,
    totalInterestCents: installments.reduce(
      (sum, installment) => sum + installment.interestCents,
      0,
    ),
  };
}

/** Constant amortization, so payments fall. */
export function createSacSchedule(loan: Loan): Schedule {
  return createSchedule(loan, {
    getRepaidFraction: (month) => month / loan.termMonths,
    getInterestCents: (openingBalanceCents) => Math.round(openingBalanceCents * loan.monthlyRate),
  });
}

/** Level payments. */
export function createPriceSchedule(loan: Loan): Schedule {
  const { principalCents, monthlyRate, termMonths } = loan;
  if (monthlyRate === 0) return createSacSchedule(loan);
  const termFactor = calculateAnnuityFactor(monthlyRate, termMonths);
  const paymentCents = Math.round(
    (principalCents * calculateGrowthFactor(monthlyRate, termMonths)) / termFactor,
  );
  return createSchedule(loan, {
    getRepaidFraction: (month) => calculateAnnuityFactor(monthlyRate, month) / termFactor,
    getInterestCents: (_openingBalanceCents, amortizationCents) =>
      Math.max(0, paymentCents - amortizationCents),
  });
}
