import { matchMerchant, type MerchantMatch } from "./matchMerchant.ts";
import { type DescriptorParts, splitDescriptor } from "./splitDescriptor.ts";
import type { CategorizationInput } from "./types.ts";

export interface DescriptionAnalysis {
  description: string;
  parts: DescriptorParts;
  merchant: MerchantMatch | null;
}

// An import passes each input to `parseDescriptor` and to the categorizer, which share this work.
const ANALYSIS_BY_INPUT = new WeakMap<CategorizationInput, DescriptionAnalysis>();

/** Returns everything that depends on `input.description` alone. */
export function analyzeDescription(input: CategorizationInput): DescriptionAnalysis {
  const { description } = input;
  const cachedAnalysis = ANALYSIS_BY_INPUT.get(input);
  if (cachedAnalysis?.description === description) return cachedAnalysis;
  const parts = splitDescriptor(description);
  const analysis = { description, parts, merchant: matchMerchant(parts) };
  ANALYSIS_BY_INPUT.set(input, analysis);
  return analysis;
}
