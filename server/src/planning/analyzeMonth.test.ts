import fc from "fast-check";
import { expect, test } from "vitest";
import {
  createCategoryFigures as createCategory,
  createDebtFigures,
  createGoalFigures,
  createPlanFigures,
} from "../../test/planFactories.ts";
import { LANGUAGES } from "../locales/languages.ts";
import { analyzeMonth, builtInPlanGenerator, selectTopCategories } from "./index.ts";

const RENT = createCategory("housing", 300_000);
const INSTALLMENTS = { nextMonthCents: 41_000, totalCents: 123_000, lastMonth: "2026-12" };
const STREAMING = [
  { name: "Netflix", expenseCents: 4490 },
  { name: "Spotify", expenseCents: 2390 },
];

function listRecommendations(fields = {}) {
  return analyzeMonth(createPlanFigures(fields)).recommendations;
}

function getValuesByKind(fields = {}) {
  return Object.fromEntries(listRecommendations(fields).map(({ kind, values }) => [kind, values]));
}

test("measures the excess over the limit, or else over the average", () => {
  const topCategories = selectTopCategories([
    createCategory("groceries", 90_000, { limitCents: 90_000, averageCents: 10_000 }),
    createCategory("food", 62_000, { limitCents: 50_000, averageCents: 61_000 }),
    createCategory("leisure", 40_000, { averageCents: 10_000 }),
  ]);

  expect(topCategories).toMatchObject({
    kind: "overspent",
    items: [
      { key: "leisure", excessCents: 30_000 },
      { key: "food", excessCents: 12_000 },
    ],
  });
});

test("selects the 3 largest categories when there is no limit and no average", () => {
  const categories = ["housing", "food", "health", "pets"].map((key, index) =>
    createCategory(key, 9000 - index),
  );

  expect(selectTopCategories(categories)).toMatchObject({
    kind: "largest",
    items: [{ key: "housing" }, { key: "food" }, { key: "health" }],
  });
});

test("always recommends a saving, a target for the largest category and a reserve", () => {
  expect(listRecommendations().map(({ kind }) => kind)).toEqual([
    "saving",
    "largest_fixed",
    "reserve_milestone",
  ]);
});

test.each([
  [
    "over_limit",
    12_000,
    { categories: [RENT, createCategory("food", 62_000, { limitCents: 50_000 })] },
  ],
  [
    "above_average",
    22_000,
    { categories: [RENT, createCategory("food", 62_000, { averageCents: 40_000 })] },
  ],
  [
    "new_expense",
    62_000,
    { categories: [RENT, createCategory("travel", 62_000, { averageCents: 0 })] },
  ],
  ["fees", 26_450, { categories: [RENT, createCategory("fees_interest", 26_450)] }],
  [
    "subscriptions",
    2390,
    { categories: [RENT, createCategory("subscriptions", 6880, { merchants: STREAMING })] },
  ],
  ["missing_limits", 0, { categories: [RENT, createCategory("food", 62_000)] }],
  ["largest_flexible", 10_000, { categories: [createCategory("food", 100_000)] }],
  ["largest_unknown", 0, { categories: [createCategory("unitemized_card_bill", 100_000)] }],
  ["surplus", 80_000, { categories: [RENT], reserveCents: 1_800_000 }],
  ["negative_balance", 40_000, { incomeCents: 400_000 }],
  ["missing_income", 0, { incomeCents: 0 }],
  ["debt_extra_payment", 14_400, { debts: [createDebtFigures()] }],
  ["debt_renegotiation", 14_400, { debts: [createDebtFigures()], incomeCents: 400_000 }],
  ["installments", 41_000, { installments: INSTALLMENTS }],
  ["goal_behind", 60_000, { goals: [createGoalFigures()] }],
  ["reserve_deposit", 150_000, { categories: [RENT] }],
  ["reserve_complete", 0, { reserveCents: 2_640_000 }],
])("recommends %s with a monthly effect of %i", (kind, monthlyEffectCents, fields) => {
  expect(listRecommendations(fields)).toContainEqual(
    expect.objectContaining({ kind, monthlyEffectCents }),
  );
});

test("keeps the three required actions and the four others of largest effect, ranked", () => {
  const recommendations = listRecommendations({
    incomeCents: 300_000,
    categories: [
      RENT,
      createCategory("food", 62_000, { limitCents: 50_000 }),
      createCategory("fees_interest", 26_450),
    ],
    debts: [createDebtFigures()],
    goals: [createGoalFigures()],
    installments: INSTALLMENTS,
  });

  expect(recommendations.map(({ kind }) => kind)).toEqual([
    "negative_balance",
    "goal_behind",
    "installments",
    "fees",
    "saving_start",
    "largest_fixed",
    "reserve_milestone",
  ]);
});

test("splits one balance between a costly debt and saving", () => {
  expect(getValuesByKind({ debts: [createDebtFigures()] })).toMatchObject({
    debt_extra_payment: { extraCents: 37_000, payoffMonth: "2027-04" },
    saving: { depositCents: 17_000 },
  });
});

test("bases the saving of an unfinished month on the earlier months", () => {
  const averages = { incomeCents: 500_000, expenseCents: 480_000 };

  expect(
    getValuesByKind({ categories: [RENT], isPartialMonth: true, averages }).saving.depositCents,
  ).toBe(18_000);
});

const centsArbitrary = fc.integer({ min: 1, max: 900_000 });
const categoryArbitrary = fc
  .tuple(
    fc.constantFrom("food", "housing", "subscriptions", "fees_interest", "uncategorized"),
    centsArbitrary,
    fc.record(
      {
        limitCents: centsArbitrary,
        averageCents: fc.oneof(fc.constant(0), centsArbitrary),
        merchants: fc.constant(STREAMING),
      },
      { requiredKeys: [] },
    ),
  )
  .map((parameters) => createCategory(...parameters));
const figuresArbitrary = fc.record(
  {
    incomeCents: fc.oneof(fc.constant(0), centsArbitrary),
    categories: fc.uniqueArray(categoryArbitrary, { selector: ({ key }) => key, maxLength: 4 }),
    isPartialMonth: fc.boolean(),
    averages: fc.record({ incomeCents: centsArbitrary, expenseCents: centsArbitrary }),
    previousTotals: fc.record({ month: fc.constant("2026-08"), expenseCents: centsArbitrary }),
    debts: fc.subarray(
      [{}, { rate: null, monthlyInterestCents: null }, { payoffMonth: "2027-05" }].map(
        createDebtFigures,
      ),
    ),
    goals: fc.subarray(
      ["behind", "overdue", "on_track"].map((status) => createGoalFigures({ status })),
    ),
    installments: fc.constant(INSTALLMENTS),
    reserveCents: fc.nat(9_000_000),
  },
  { requiredKeys: [] },
);

test.each(LANGUAGES)("words 3 to 7 actions with amounts for any month in %s", async (language) => {
  const property = fc.asyncProperty(figuresArbitrary, async (fields) => {
    const text = await builtInPlanGenerator.generateText(
      analyzeMonth(createPlanFigures(fields)),
      language,
    );

    expect([3, 4, 5, 6, 7]).toContain(text.actions.length);
    expect(text.actions.filter(({ title, detail }) => !`${title}${detail}`.includes("R$"))).toEqual(
      [],
    );
    expect(JSON.stringify(text)).not.toMatch(/{{|NaN|undefined|Invalid|∞|−R\$|planText/);
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});
