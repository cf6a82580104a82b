import type { CategoryFigures } from "./types.ts";

const TOP_CATEGORY_COUNT = 3;

export interface TopCategory extends CategoryFigures {
  /** The limit, or else the average. */
  referenceCents: number | null;
  excessCents: number;
}

export interface TopCategories {
  kind: "overspent" | "largest";
  items: TopCategory[];
}

/** Returns the 3 categories furthest over their limit or average; with none over, the 3 largest. */
export function selectTopCategories(categories: CategoryFigures[]): TopCategories {
  const items = categories.map((category) => {
    const referenceCents = category.limitCents ?? category.averageCents;
    const excessCents =
      referenceCents === null ? 0 : Math.max(category.expenseCents - referenceCents, 0);
    return { ...category, referenceCents, excessCents };
  });
  const overspentItems = items
    .filter((item) => item.excessCents > 0)
    .sort((a, b) => b.excessCents - a.excessCents);
  return overspentItems.length > 0
    ? { kind: "overspent", items: overspentItems.slice(0, TOP_CATEGORY_COUNT) }
    : { kind: "largest", items: items.slice(0, TOP_CATEGORY_COUNT) };
}
