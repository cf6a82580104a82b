import { CATEGORY_KEYS, type CategoryKey } from "./categoryKeys.ts";

/** Narrows a key read from a lexicon file; an unknown key fails at startup. */
export function parseCategoryKey(key: string): CategoryKey {
  const categoryKey = CATEGORY_KEYS.find((candidate) => candidate === key);
  if (!categoryKey) throw new RangeError(`key must be a category key, received ${key}`);
  return categoryKey;
}

/** Flattens a lexicon file's `{ categoryKey: entries }` into `[entry, categoryKey]` pairs. */
export function listCategoryEntries(
  entriesByKey: Record<string, string[]>,
): [string, CategoryKey][] {
  return Object.entries(entriesByKey).flatMap(([key, entries]) => {
    const categoryKey = parseCategoryKey(key);
    return entries.map((entry): [string, CategoryKey] => [entry, categoryKey]);
  });
}
