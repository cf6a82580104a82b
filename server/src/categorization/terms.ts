import type { CategoryKey } from "./categoryKeys.ts";
import affixes from "./lexicon/affixes.json" with { type: "json" };
import ambiguousBrands from "./lexicon/ambiguousBrands.json" with { type: "json" };
import brands from "./lexicon/brands.json" with { type: "json" };
import hintWords from "./lexicon/hintWords.json" with { type: "json" };
import qualifierWords from "./lexicon/qualifierWords.json" with { type: "json" };
import suggestiveWords from "./lexicon/suggestiveWords.json" with { type: "json" };
import tradeWords from "./lexicon/tradeWords.json" with { type: "json" };
import { listCategoryEntries } from "./lexiconEntries.ts";

/** Position of a term relative to the printed words; `truncated` is the start of the term only. */
export type MatchKind = "whole" | "prefix" | "suffix" | "infix" | "truncated";

export interface Tier {
  entries: Record<string, string[]>;
  /** Confidence of a `whole` match. */
  confidence: number;
  /** Minimum matched length for each partial match kind; an absent kind never matches. */
  minLengths: Partial<Record<MatchKind, number>>;
  /** Entries are "Display name|alias|alias". */
  isBrand?: boolean;
  /** Entries are also ordinary words or names, and match only at the start of the merchant. */
  isAmbiguous?: boolean;
}

export interface Term {
  text: string;
  categoryKey: CategoryKey;
  brandName: string | null;
  tier: Tier;
}

const TRADE_MIN_LENGTHS = { prefix: 5, suffix: 6, infix: 7, truncated: 5 };
const BRAND_MIN_LENGTHS = { prefix: 6, suffix: 7, infix: 8, truncated: 7 };

const TIERS: Tier[] = [
  { entries: qualifierWords, confidence: 0.96, minLengths: TRADE_MIN_LENGTHS },
  { entries: brands, confidence: 0.93, minLengths: BRAND_MIN_LENGTHS, isBrand: true },
  { entries: tradeWords, confidence: 0.93, minLengths: TRADE_MIN_LENGTHS },
  { entries: ambiguousBrands, confidence: 0.88, minLengths: {}, isBrand: true, isAmbiguous: true },
  { entries: affixes.prefixes, confidence: 0.78, minLengths: { prefix: 3 } },
  { entries: affixes.suffixes, confidence: 0.78, minLengths: { suffix: 3 } },
  { entries: suggestiveWords, confidence: 0.74, minLengths: { prefix: 6, suffix: 6 } },
  { entries: hintWords, confidence: 0.45, minLengths: {} },
];

export function listTerms(): Term[] {
  return TIERS.flatMap((tier) =>
    listCategoryEntries(tier.entries).flatMap(([entry, categoryKey]) => {
      const texts = entry.split("|");
      const brandName = tier.isBrand ? (texts[0] ?? null) : null;
      return texts.map((text) => ({ text, categoryKey, brandName, tier }));
    }),
  );
}
