import { calculateAnnuityFactor, calculateGrowthFactor, MONTHS_PER_YEAR } from "./interest";
import { simulateInvestment } from "./investment";

const YEARLY_WITHDRAWAL_RATE = 0.04;

export interface RetirementInputs {
  incomeCents: number;
  savedCents: number;
  /** The return above inflation, so every result is in today's money. */
  monthlyRate: number;
  termMonths: number;
}

export interface RetirementResult {
  targetCents: number;
  /** 0 when the savings alone grow to the target. */
  monthlySavingCents: number;
  balanceByMonth: number[];
}

export function simulateRetirement({
  incomeCents,
  savedCents,
  monthlyRate,
  termMonths,
}: RetirementInputs): RetirementResult {
  const targetCents = Math.round((incomeCents * MONTHS_PER_YEAR) / YEARLY_WITHDRAWAL_RATE);
  const shortfallCents = Math.max(
    0,
    targetCents - savedCents * calculateGrowthFactor(monthlyRate, termMonths),
  );
  const depositCents = shortfallCents / calculateAnnuityFactor(monthlyRate, termMonths);
  const { balanceByMonth } = simulateInvestment({
    initialCents: savedCents,
    depositCents,
    monthlyRate,
    termMonths,
  });
  return { targetCents, monthlySavingCents: Math.round(depositCents), balanceByMonth };
}
