const TARGET_INTERVAL_COUNT = 3;
const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];
const MIN_RANGE_CENTS = 300;

/** Returns evenly spaced round values that cover zero and all of `values`. */
export function calculateTicks(values: number[]): number[] {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(0, minimum + MIN_RANGE_CENTS, ...values);
  const roughStep = (maximum - minimum) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  return Array.from(
    { length: Math.ceil(maximum / step) - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
}

/** Returns up to `maxCount` evenly spaced indexes that end with the last one. */
export function selectLabelIndexes(pointCount: number, maxCount: number): number[] {
  const step = Math.max(1, Math.ceil((pointCount - 1) / (maxCount - 1)));
  return Array.from(
    { length: Math.ceil(pointCount / step) },
    (_, index) => pointCount - 1 - index * step,
  ).reverse();
}
