// Rates are fractions: 0.01 is 1%.

export const MONTHS_PER_YEAR = 12;

export function convertToMonthlyRate(annualRate: number): number {
  return Math.expm1(Math.log1p(annualRate) / MONTHS_PER_YEAR);
}

export function convertToAnnualRate(monthlyRate: number): number {
  return Math.expm1(Math.log1p(monthlyRate) * MONTHS_PER_YEAR);
}

/** (1 + i)^n */
export function calculateGrowthFactor(monthlyRate: number, monthCount: number): number {
  return (1 + monthlyRate) ** monthCount;
}

/** ((1 + i)^n - 1) / i: what 1 deposited at each month's end grows to. */
export function calculateAnnuityFactor(monthlyRate: number, monthCount: number): number {
  return monthlyRate === 0
    ? monthCount
    : Math.expm1(Math.log1p(monthlyRate) * monthCount) / monthlyRate;
}

/** The factor of an amount that rises once a year, in the 1-based `month`. */
export function calculateYearlyAdjustment(monthlyRate: number, month: number): number {
  return calculateGrowthFactor(
    monthlyRate,
    MONTHS_PER_YEAR * Math.floor((month - 1) / MONTHS_PER_YEAR),
  );
}

/** Returns one value for today and one for the end of each month. */
export function tabulateMonths(termMonths: number, getCents: (month: number) => number): number[] {
  return Array.from({ length: termMonths + 1 }, (_, month) => Math.round(getCents(month)));
}
