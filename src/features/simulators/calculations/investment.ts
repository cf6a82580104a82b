import { calculateAnnuityFactor, calculateGrowthFactor, tabulateMonths } from "./interest";

export interface InvestmentInputs {
  initialCents: number;
  depositCents: number;
  monthlyRate: number;
  termMonths: number;
}

export interface InvestmentResult {
  finalCents: number;
  depositedCents: number;
  interestCents: number;
  balanceByMonth: number[];
  depositedByMonth: number[];
}

/** Deposits are made at each month's end. */
export function simulateInvestment({
  initialCents,
  depositCents,
  monthlyRate,
  termMonths,
}: InvestmentInputs): InvestmentResult {
  const getBalance = (month: number): number =>
    initialCents * calculateGrowthFactor(monthlyRate, month) +
    depositCents * calculateAnnuityFactor(monthlyRate, month);
  const getDeposited = (month: number): number => initialCents + depositCents * month;
  const finalCents = Math.round(getBalance(termMonths));
  return {
    finalCents,
    depositedCents: getDeposited(termMonths),
    interestCents: finalCents - getDeposited(termMonths),
    balanceByMonth: tabulateMonths(termMonths, getBalance),
    depositedByMonth: tabulateMonths(termMonths, getDeposited),
  };
}
