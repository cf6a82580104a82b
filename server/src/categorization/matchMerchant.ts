import type { DescriptorParts } from "./splitDescriptor.ts";
import { findTermMatches, type TermMatch } from "./termIndex.ts";
import type { MatchKind } from "./terms.ts";
import type { Categorization } from "./types.ts";
import {
  CONNECTIVES,
  GIVEN_NAMES,
  isNeutralWord,
  LEGAL_SUFFIXES,
  SURNAMES,
  TRADE_SURNAMES,
} from "./words.ts";

export interface MerchantMatch extends Categorization {
  /** Set when the merchant's name starts with the brand that decided the category. */
  brandName: string | null;
}

type MerchantText = Pick<DescriptorParts, "merchantWords" | "isTransfer">;

const CONFIDENCE_FACTOR_BY_KIND: Record<MatchKind, number> = {
  whole: 1,
  prefix: 0.92,
  truncated: 0.9,
  suffix: 0.88,
  infix: 0.85,
};
/** Below this, a term in a person's name is taken for a coincidence. */
const STRONG_CONFIDENCE = 0.8;
/** Below any seller's term, so that "EBANX SPOTIFY" is Spotify. */
const GATEWAY_CONFIDENCE = 0.65;
const UNCONFIRMED_BRAND_CONFIDENCE = 0.64;
const COINCIDENCE_CONFIDENCE = 0.4;
/** Above any suggestive word or affix. */
const MIN_TRADE_CONFIDENCE = 0.79;
const CONFLICT_FACTOR = 0.85;
const MIN_DISTINCTIVE_LENGTH = 6;
const MIN_TRUNCATED_BRAND_LENGTH = 16;

function hasLegalSuffix({ merchantWords }: MerchantText): boolean {
  return merchantWords.some((word) => LEGAL_SUFFIXES.has(word.text) && !SURNAMES.has(word.text));
}

function isPersonName(merchant: MerchantText): boolean {
  const { merchantWords, isTransfer } = merchant;
  if (hasLegalSuffix(merchant)) return false;
  if (GIVEN_NAMES.has(merchantWords[0]?.text ?? "")) return true;
  return isTransfer && merchantWords.some((word) => SURNAMES.has(word.text));
}

/** "VIVO SP" is the brand, "VIVO MORUMBI" probably is, and "GOL DE PLACA" is not. */
function scoreAmbiguousBrand(match: TermMatch, merchant: MerchantText, isPerson: boolean): number {
  if (isPerson && merchant.isTransfer) return 0;
  const remainingWords = merchant.merchantWords.slice(match.lastWordIndex + 1);
  if (remainingWords.every(isNeutralWord)) return match.term.tier.confidence;
  if (isPerson) return 0;
  const isPhrase = CONNECTIVES.has(remainingWords[0]?.text ?? "");
  return isPhrase ? COINCIDENCE_CONFIDENCE : UNCONFIRMED_BRAND_CONFIDENCE;
}

/** Distinguishes a trade ("Maria Souza Confeitaria") from a surname ("Maria Zaffari"). */
function isPartOfPersonName(
  match: TermMatch,
  confidence: number,
  { merchantWords: words, isTransfer }: MerchantText,
): boolean {
  const { term, kind, firstWordIndex, lastWordIndex } = match;
  const length = match.end - match.start;
  if (term.brandName)
    return firstWordIndex > 0 || (kind !== "whole" && length < MIN_TRUNCATED_BRAND_LENGTH);
  if (kind === "whole") {
    // A trade comes last; in "Ivone Mercado Lima" the word is one more surname.
    if (firstWordIndex > 0 && SURNAMES.has(words[lastWordIndex + 1]?.text ?? "") && isTransfer)
      return true;
    return firstWordIndex === lastWordIndex && SURNAMES.has(words[firstWordIndex]?.text ?? "");
  }
  return confidence < STRONG_CONFIDENCE || length < MIN_DISTINCTIVE_LENGTH;
}

/** In "Luan Barbeiro", the text cannot tell a surname from a trade. */
function isTradeSurname(match: TermMatch, { merchantWords }: MerchantText): boolean {
  return merchantWords
    .slice(match.firstWordIndex, match.lastWordIndex + 1)
    .every((word) => TRADE_SURNAMES.has(word.text));
}

function scoreMatch(match: TermMatch, merchant: MerchantText, isPerson: boolean): number {
  const { tier, categoryKey } = match.term;
  if (tier.isBrand && categoryKey === "uncategorized") return GATEWAY_CONFIDENCE;
  if (tier.isAmbiguous) return scoreAmbiguousBrand(match, merchant, isPerson);
  const confidence = tier.confidence * CONFIDENCE_FACTOR_BY_KIND[match.kind];
  // After an unlisted given name, a weak term can be a surname or a nickname: "Jucimara Batata".
  const mayBeSurname = merchant.isTransfer && match.firstWordIndex > 0 && !hasLegalSuffix(merchant);
  if (mayBeSurname && confidence < MIN_TRADE_CONFIDENCE) return 0;
  if (mayBeSurname && isTradeSurname(match, merchant)) return 0;
  return isPerson && isPartOfPersonName(match, confidence, merchant) ? 0 : confidence;
}

/** Returns the first candidate with the highest confidence; `candidates` must not be empty. */
export function findMostConfident<T extends { confidence: number }>(candidates: T[]): T {
  return candidates.reduce((left, right) => (right.confidence > left.confidence ? right : left));
}

/**
 * Returns the category of the most reliable term in the merchant's name. The leftmost term wins a
 * tie, because Portuguese names put the trade first: "Restaurante do Posto".
 */
export function matchMerchant(merchant: MerchantText): MerchantMatch | null {
  const matches = findTermMatches(merchant.merchantWords);
  if (matches.length === 0) return null;
  const isPerson = isPersonName(merchant);
  const candidates = matches.map((match) => ({
    match,
    confidence: scoreMatch(match, merchant, isPerson),
  }));
  const best = findMostConfident(candidates);
  if (best.confidence === 0) return null;

  const { categoryKey, brandName } = best.match.term;
  const hasConflict = candidates.some(
    ({ match, confidence }) =>
      confidence >= STRONG_CONFIDENCE && match.term.categoryKey !== categoryKey,
  );
  const isNamedByBrand =
    best.match.start === merchant.merchantWords[0]?.start &&
    best.confidence > UNCONFIRMED_BRAND_CONFIDENCE;
  return {
    categoryKey,
    confidence: hasConflict ? best.confidence * CONFLICT_FACTOR : best.confidence,
    brandName: isNamedByBrand ? brandName : null,
  };
}
