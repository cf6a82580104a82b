import { normalizeText } from "../utils/text.ts";
import type { CategoryKey } from "./categoryKeys.ts";
import tradeWords from "./lexicon/tradeWords.json" with { type: "json" };
import type { Categorization, CategorizationInput, TransactionCategorizer } from "./types.ts";

const CATEGORY_KEY_BY_WORD = new Map(
  Object.entries(tradeWords).flatMap(([key, words]) =>
    words.map((word) => [word, key as CategoryKey]),
  ),
);

function categorizeTransaction({ description }: CategorizationInput): Categorization {
  for (const word of normalizeText(description).split(/\W+/)) {
    const categoryKey = CATEGORY_KEY_BY_WORD.get(word);
    if (categoryKey) return { categoryKey, confidence: 0.9 };
  }
  return { categoryKey: "uncategorized", confidence: 0 };
}

export const builtInCategorizer: TransactionCategorizer = {
  categorizeTransactions: async (inputs) => inputs.map(categorizeTransaction),
};
