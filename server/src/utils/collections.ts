import { setImmediate } from "node:timers/promises";

export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Yields to the event loop between batches, so that requests are served during a long computation. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  mapBatch: (batch: Item[]) => Result[] | Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, batchSize)) {
    results.push(...(await mapBatch(batch)));
    await setImmediate();
  }
  return results;
}
