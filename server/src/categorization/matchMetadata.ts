import mccRanges from "./lexicon/mccRanges.json" with { type: "json" };
import sourceCategories from "./lexicon/sourceCategories.json" with { type: "json" };
import { listCategoryEntries } from "./lexiconEntries.ts";
import { matchMerchant } from "./matchMerchant.ts";
import { splitDescriptor } from "./splitDescriptor.ts";
import type { Categorization } from "./types.ts";
import { compactText } from "./words.ts";

const MCC_CONFIDENCE = 0.85;
const LABEL_CONFIDENCE = 0.78;
const VAGUE_LABEL_CONFIDENCE = 0.35;

function indexMccRanges(): Map<number, Categorization> {
  const categorizationByMcc = new Map<number, Categorization>();
  for (const [range, categoryKey] of listCategoryEntries(mccRanges)) {
    const [firstMcc = 0, lastMcc = firstMcc] = range.split("-").map(Number);
    for (let mcc = firstMcc; mcc <= lastMcc; mcc++) {
      categorizationByMcc.set(mcc, { categoryKey, confidence: MCC_CONFIDENCE });
    }
  }
  return categorizationByMcc;
}

function listLabels(
  labelsByKey: Record<string, string[]>,
  confidence: number,
): [string, Categorization][] {
  return listCategoryEntries(labelsByKey).map(([label, categoryKey]) => [
    compactText(label),
    { categoryKey, confidence },
  ]);
}

const CATEGORIZATION_BY_MCC = indexMccRanges();
const CATEGORIZATION_BY_LABEL = new Map([
  ...listLabels(sourceCategories.labels, LABEL_CONFIDENCE),
  ...listLabels(sourceCategories.vagueLabels, VAGUE_LABEL_CONFIDENCE),
]);

/** Maps an ISO 18245 merchant category code. */
export function matchMcc(mcc: number): Categorization | null {
  return CATEGORIZATION_BY_MCC.get(mcc) ?? null;
}

/** Maps a file's own category label; an unlisted label is read like a merchant's name. */
export function matchSourceCategory(label: string): Categorization | null {
  const match =
    CATEGORIZATION_BY_LABEL.get(compactText(label)) ?? matchMerchant(splitDescriptor(label));
  if (!match) return null;
  return {
    categoryKey: match.categoryKey,
    confidence: Math.min(match.confidence, LABEL_CONFIDENCE),
  };
}
