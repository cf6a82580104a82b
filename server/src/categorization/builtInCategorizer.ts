import { analyzeDescription, type DescriptionAnalysis } from "./analyzeDescription.ts";
import { KIND_BY_CATEGORY_KEY } from "./categoryKeys.ts";
import { matchBankOperation } from "./matchBankOperation.ts";
import { findMostConfident } from "./matchMerchant.ts";
import { matchMcc, matchSourceCategory } from "./matchMetadata.ts";
import type { DescriptorParts } from "./splitDescriptor.ts";
import {
  type Categorization,
  type CategorizationInput,
  REVIEW_THRESHOLD,
  type TransactionCategorizer,
} from "./types.ts";

const MAX_CONFIDENCE = 0.99;
const UNEXPLAINED_CREDIT_CONFIDENCE = 0.4;

function matchDescription(
  input: CategorizationInput,
  { parts, merchant }: DescriptionAnalysis,
): Categorization | null {
  const { marketplace } = parts;
  if (!marketplace) return matchBankOperation(input, parts, merchant) ?? merchant;
  const isSellerDecisive =
    merchant !== null &&
    merchant.confidence >= REVIEW_THRESHOLD &&
    marketplace.sellerCategoryKeys.includes(merchant.categoryKey);
  return isSellerDecisive ? merchant : marketplace;
}

/** Discards or weakens a candidate whose category kind contradicts the sign of the amount. */
function applySign(
  candidate: Categorization,
  input: CategorizationInput,
  parts: DescriptorParts,
): Categorization | null {
  if (input.isSignUnknown) return candidate;
  const kind = KIND_BY_CATEGORY_KEY[candidate.categoryKey];
  if (input.amountCents <= 0) return kind === "income" ? null : candidate;
  if (kind !== "expense" || input.isCard || parts.isRefund || parts.isPurchase) return candidate;
  // Without refund wording, money from a merchant can also be a wage or a sale.
  return {
    categoryKey: parts.isTransfer ? "other_income" : candidate.categoryKey,
    confidence: Math.min(candidate.confidence, UNEXPLAINED_CREDIT_CONFIDENCE),
  };
}

/** Returns the most confident candidate; agreeing candidates count as independent evidence. */
function combineCandidates(candidates: Categorization[]): Categorization {
  if (candidates.length === 0) return { categoryKey: "uncategorized", confidence: 0 };
  const { categoryKey } = findMostConfident(candidates);
  const errorProbability = candidates
    .filter((candidate) => candidate.categoryKey === categoryKey)
    .reduce((product, candidate) => product * (1 - candidate.confidence), 1);
  const confidence = Math.round((1 - errorProbability) * 100) / 100;
  return { categoryKey, confidence: Math.min(confidence, MAX_CONFIDENCE) };
}

function categorizeTransaction(input: CategorizationInput): Categorization {
  const analysis = analyzeDescription(input.description);
  const candidates = [
    matchDescription(input, analysis),
    input.mcc ? matchMcc(input.mcc) : null,
    input.sourceCategory ? matchSourceCategory(input.sourceCategory) : null,
  ]
    .map((candidate) =>
      // The lexicon lists banks and gateways as `uncategorized`: they have a name but no category.
      candidate && candidate.categoryKey !== "uncategorized"
        ? applySign(candidate, input, analysis.parts)
        : null,
    )
    .filter((candidate) => candidate !== null);
  return combineCandidates(candidates);
}

export const builtInCategorizer: TransactionCategorizer = {
  categorizeTransactions: async (inputs) => inputs.map(categorizeTransaction),
};
