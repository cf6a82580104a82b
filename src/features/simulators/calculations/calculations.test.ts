import * as fc from "fast-check";
import { simulateConsortium } from "./consortium";
import { createPriceSchedule, createSacSchedule } from "./financing";
import { convertToMonthlyRate } from "./interest";
import { simulateInvestment } from "./investment";
import { simulateRentOrBuy } from "./rentOrBuy";
import { simulateRetirement } from "./retirement";

function expectWithin(actualCents, expectedCents, toleranceCents) {
  expect(Math.abs(actualCents - expectedCents)).toBeLessThanOrEqual(toleranceCents);
}

describe("investment", () => {
  test.each([
    ["1% a month", 0.01, 239_508],
    ["12% a year", convertToMonthlyRate(0.12), 238_465],
    ["0%", 0, 220_000],
  ])("grows 1.000 plus 100 a month for 12 months at %s", (_, monthlyRate, expectedCents) => {
    expect(
      simulateInvestment({
        initialCents: 100_000,
        depositCents: 10_000,
        monthlyRate,
        termMonths: 12,
      }).finalCents,
    ).toBe(expectedCents);
  });
});

describe("financing", () => {
  const loan = { principalCents: 10_000_000, monthlyRate: 0.01, termMonths: 120 };
  const loanArbitrary = fc.record({
    principalCents: fc.integer({ min: 0, max: 100_000_000_000 }),
    monthlyRate: fc
      .integer({ min: 0, max: 100 })
      .map((percent) => convertToMonthlyRate(percent / 100)),
    termMonths: fc.integer({ min: 1, max: 600 }),
  });

  test("Price has level payments of 1.434,71", () => {
    expect(
      new Set(createPriceSchedule(loan).installments.map(({ paymentCents }) => paymentCents)),
    ).toEqual(new Set([143_471]));
  });

  test("SAC falls from 1.833,33 to 841,67", () => {
    const { firstPaymentCents, lastPaymentCents } = createSacSchedule(loan);

    expect(firstPaymentCents).toBe(183_333);
    expectWithin(lastPaymentCents, 84_167, 100);
  });

  describe.each([
    ["Price", createPriceSchedule, 7_216_500],
    ["SAC", createSacSchedule, 6_050_000],
  ])("%s", (_, createSchedule, expectedInterestCents) => {
    test("totals the interest", () => {
      expectWithin(createSchedule(loan).totalInterestCents, expectedInterestCents, 100);
    });

    test("charges no interest at 0%", () => {
      expect(createSchedule({ ...loan, monthlyRate: 0 }).totalInterestCents).toBe(0);
    });

    test("amortizes exactly the principal and ends at zero", () => {
      const property = fc.property(loanArbitrary, (anyLoan) => {
        const { installments } = createSchedule(anyLoan);

        expect(
          installments.reduce((sum, { amortizationCents }) => sum + amortizationCents, 0),
        ).toBe(anyLoan.principalCents);
        expect(installments.at(-1).balanceCents).toBe(0);
      });
      fc.assert(property, { seed: 7 });
    });

    test("holds only whole, non-negative cents", () => {
      const property = fc.property(loanArbitrary, (anyLoan) => {
        const values = createSchedule(anyLoan).installments.flatMap(Object.values);

        expect(values.filter((value) => !Number.isSafeInteger(value) || value < 0)).toEqual([]);
      });
      fc.assert(property, { seed: 7 });
    });
  });
});

describe("retirement", () => {
  const inputs = {
    incomeCents: 1_000_000,
    savedCents: 5_000_000,
    monthlyRate: convertToMonthlyRate(0.06),
    termMonths: 360,
  };

  test("needs 2.783,78 a month for a target of 3.000.000,00", () => {
    expect(simulateRetirement(inputs)).toMatchObject({
      targetCents: 300_000_000,
      monthlySavingCents: 278_378,
    });
  });

  test("needs no saving when the savings alone reach the target", () => {
    expect(simulateRetirement({ ...inputs, savedCents: 100_000_000 }).monthlySavingCents).toBe(0);
  });
});

describe("rent or buy", () => {
  const inputs = {
    priceCents: 50_000_000,
    downPaymentCents: 10_000_000,
    purchaseCostFraction: 0,
    loanRate: convertToMonthlyRate(0.1),
    termMonths: 240,
    appreciationRate: convertToMonthlyRate(0.04),
    rentCents: 200_000,
    rentIncreaseRate: convertToMonthlyRate(0.04),
    returnRate: convertToMonthlyRate(0.08),
  };

  test("ends at 1.107.631 buying and 1.074.472 renting", () => {
    const { buyingByMonth, rentingByMonth } = simulateRentOrBuy(inputs);

    expectWithin(buyingByMonth.at(-1), 110_763_100, 1000);
    expectWithin(rentingByMonth.at(-1), 107_447_200, 1000);
  });

  test("with no interest, breaks even in the year when the rent saved covers the purchase costs", () => {
    const zeroRates = { loanRate: 0, appreciationRate: 0, rentIncreaseRate: 0, returnRate: 0 };

    // 50.000 of costs are 25 months of rent.
    expect(
      simulateRentOrBuy({ ...inputs, ...zeroRates, purchaseCostFraction: 0.1 }).breakEvenYear,
    ).toBe(3);
  });

  test("has no break-even year when renting ends ahead", () => {
    expect(simulateRentOrBuy({ ...inputs, rentCents: 100_000 }).breakEvenYear).toBeNull();
  });
});

describe("consortium", () => {
  const inputs = {
    creditCents: 10_000_000,
    termMonths: 60,
    feeFraction: 0.18,
    reserveFraction: 0,
    adjustmentRate: 0,
    loanRate: 0.015,
  };

  test("spreads the fee as 1.966,67 a month and 118.000,00 in all", () => {
    expect(simulateConsortium(inputs).consortium).toMatchObject({
      firstPaymentCents: 196_667,
      totalCents: 11_800_000,
    });
  });

  test("compares with financing of 2.539,34 a month and 152.361 in all", () => {
    const { financing } = simulateConsortium(inputs);

    expect(financing.firstPaymentCents).toBe(253_934);
    expectWithin(financing.totalCents, 15_236_100, 100);
  });

  test("adds the reserve fund and raises payments once a year", () => {
    const adjustedInputs = {
      ...inputs,
      termMonths: 24,
      reserveFraction: 0.02,
      adjustmentRate: convertToMonthlyRate(0.1),
    };

    // 12 payments of 5.000 and 12 of 5.500.
    expect(simulateConsortium(adjustedInputs).consortium.totalCents).toBe(12_600_000);
  });
});
