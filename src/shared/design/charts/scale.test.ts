import { calculateTicks, selectLabelIndexes } from "./scale";

test.each([
  [[800_000], [0, 500_000, 1_000_000]],
  [
    [-41_872, 290_000],
    [-200_000, 0, 200_000, 400_000],
  ],
  [[], [0, 100, 200, 300]],
])("covers %j with the ticks %j", (values, expectedTicks) => {
  expect(calculateTicks(values)).toEqual(expectedTicks);
});

test.each([
  [1, [0]],
  [6, [0, 1, 2, 3, 4, 5]],
  [12, [2, 5, 8, 11]],
])("labels %i points at %j", (pointCount, expectedIndexes) => {
  expect(selectLabelIndexes(pointCount, 6)).toEqual(expectedIndexes);
});
