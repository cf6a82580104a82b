/** Projections stop at 50 years. */
const MAX_PROJECTED_MONTH_COUNT = 600;

export function calculateInterestCents(balanceCents: number, monthlyRatePercent: number): number {
  return Math.round((balanceCents * monthlyRatePercent) / 100);
}

/**
 * Returns the balance after each monthly payment, down to 0. Interest accrues before the payment.
 * Returns null if the payments do not clear the balance in 50 years.
 */
export function amortizeBalance(
  balanceCents: number,
  monthlyRatePercent: number,
  paymentCents: number,
): number[] | null {
  if (paymentCents <= calculateInterestCents(balanceCents, monthlyRatePercent)) return null;
  const balances: number[] = [];
  let remainingCents = balanceCents;
  while (remainingCents > 0) {
    if (balances.length === MAX_PROJECTED_MONTH_COUNT) return null;
    remainingCents += calculateInterestCents(remainingCents, monthlyRatePercent) - paymentCents;
    balances.push(Math.max(remainingCents, 0));
  }
  return balances;
}
