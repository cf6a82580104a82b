import { createPriceSchedule } from "./financing";
import { calculateGrowthFactor, calculateYearlyAdjustment, MONTHS_PER_YEAR } from "./interest";

/** Every rate is monthly. */
export interface RentOrBuyInputs {
  priceCents: number;
  downPaymentCents: number;
  /** Transfer tax, deed and registration, as a fraction of the price. */
  purchaseCostFraction: number;
  loanRate: number;
  termMonths: number;
  appreciationRate: number;
  rentCents: number;
  rentIncreaseRate: number;
  returnRate: number;
}

export interface RentOrBuyResult {
  paymentCents: number;
  purchaseCostCents: number;
  buyingByMonth: number[];
  rentingByMonth: number[];
  /** The year from which buying stays ahead or level; null if renting ends ahead. */
  breakEvenYear: number | null;
}

/** Net worth on both paths. The renter invests what the purchase takes up front, and whoever pays less in a month invests the difference. */
export function simulateRentOrBuy(inputs: RentOrBuyInputs): RentOrBuyResult {
  const { priceCents, downPaymentCents, termMonths, returnRate } = inputs;
  const schedule = createPriceSchedule({
    principalCents: priceCents - downPaymentCents,
    monthlyRate: inputs.loanRate,
    termMonths,
  });
  const purchaseCostCents = Math.round(priceCents * inputs.purchaseCostFraction);
  let buyerSavingsCents = 0;
  let renterSavingsCents = downPaymentCents + purchaseCostCents;
  const buyingByMonth = [downPaymentCents];
  const rentingByMonth = [renterSavingsCents];
  let lastMonthBehind = 0;

  for (const { month, paymentCents, balanceCents } of schedule.installments) {
    const rentCents = inputs.rentCents * calculateYearlyAdjustment(inputs.rentIncreaseRate, month);
    buyerSavingsCents =
      buyerSavingsCents * (1 + returnRate) + Math.max(0, rentCents - paymentCents);
    renterSavingsCents =
      renterSavingsCents * (1 + returnRate) + Math.max(0, paymentCents - rentCents);
    const buyingCents = Math.round(
      priceCents * calculateGrowthFactor(inputs.appreciationRate, month) -
        balanceCents +
        buyerSavingsCents,
    );
    const rentingCents = Math.round(renterSavingsCents);
    buyingByMonth.push(buyingCents);
    rentingByMonth.push(rentingCents);
    if (buyingCents < rentingCents) lastMonthBehind = month;
  }

  const breakEvenYear =
    lastMonthBehind === termMonths ? null : Math.ceil((lastMonthBehind + 1) / MONTHS_PER_YEAR);
  return {
    paymentCents: schedule.firstPaymentCents,
    purchaseCostCents,
    buyingByMonth,
    rentingByMonth,
    breakEvenYear,
  };
}
