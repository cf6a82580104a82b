import { matchMerchant, type MerchantMatch } from "./matchMerchant.ts";
import { type DescriptorParts, splitDescriptor } from "./splitDescriptor.ts";

export interface DescriptionAnalysis {
  parts: DescriptorParts;
  merchant: MerchantMatch | null;
}

/** Short, because descriptions are personal data. */
const CACHE_DURATION_MS = 5000;

// A statement repeats descriptions, and each goes to both `parseDescriptor` and the categorizer.
const analysesByDescription = new Map<string, DescriptionAnalysis>();

export function analyzeDescription(description: string): DescriptionAnalysis {
  const cachedAnalysis = analysesByDescription.get(description);
  if (cachedAnalysis) return cachedAnalysis;
  if (analysesByDescription.size === 0)
    setTimeout(() => analysesByDescription.clear(), CACHE_DURATION_MS).unref();
  const parts = splitDescriptor(description);
  const analysis = { parts, merchant: matchMerchant(parts) };
  analysesByDescription.set(description, analysis);
  return analysis;
}
