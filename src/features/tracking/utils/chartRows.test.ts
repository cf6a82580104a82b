import { createChartRows } from "./chartRows";

const TREND = [
  { month: "2026-09", amountCents: 1000 },
  { month: "2026-10", amountCents: 1000 },
];

test("starts the projected line at the last actual amount", () => {
  expect(createChartRows(TREND, [{ month: "2026-11", amountCents: 700 }])).toEqual([
    { month: "2026-09", actualCents: 1000, projectedCents: null },
    { month: "2026-10", actualCents: 1000, projectedCents: 1000 },
    { month: "2026-11", actualCents: null, projectedCents: 700 },
  ]);
});

test("gives one row to a month that is both carried over and projected", () => {
  expect(createChartRows(TREND, [{ month: "2026-10", amountCents: 700 }])).toEqual([
    { month: "2026-09", actualCents: 1000, projectedCents: 1000 },
    { month: "2026-10", actualCents: 1000, projectedCents: 700 },
  ]);
});
