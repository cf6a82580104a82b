export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the upper median, or 0 for an empty list. */
export function getMedian(values: number[]): number {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 for an empty list. */
export function getShare<Item>(items: Item[], predicate: (item: Item) => unknown): number {
  return items.length === 0 ? 0 : items.filter((item) => predicate(item)).length / items.length;
}

/** Returns the first item with the highest score. */
export function findMaxBy<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map((item) => getScore(item));
  return items[scores.indexOf(scores.reduce((max, score) => Math.max(max, score), -Infinity))];
}
