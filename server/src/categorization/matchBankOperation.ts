import { expandAbbreviation } from "./abbreviations.ts";
import bankOperations from "./lexicon/bankOperations.json" with { type: "json" };
import { parseCategoryKey } from "./lexiconEntries.ts";
import type { DescriptorParts } from "./splitDescriptor.ts";
import { type Categorization, type CategorizationInput, REVIEW_THRESHOLD } from "./types.ts";
import { CONNECTIVES, isNumber, splitWords, type Word } from "./words.ts";

export interface BankOperationMatch extends Categorization {
  /** The matched phrase includes part of the operation prefix, as in "Pagamento de fatura". */
  includesPrefix: boolean;
}

const COMPARISONS = ["contains", "startsWith", "equals"] as const;
type Comparison = (typeof COMPARISONS)[number];

interface Rule extends Partial<Record<Comparison, string[]>> {
  debitKey?: string;
  creditKey?: string;
  confidence: number;
  /** Restricts the rule to card statements (true) or to account statements (false). */
  isCard?: boolean;
  /** Merchant categories that cancel the rule: "Pagamento fatura Vivo" pays no card bill. */
  yieldsTo?: string[];
}

interface Phrase {
  keywords: string[];
  comparison: Comparison;
  rule: Rule;
  /** The earliest matching rule of the file wins. */
  ruleIndex: number;
}

function getKeywords(words: Word[]): string[] {
  return words
    .filter((word) => !CONNECTIVES.has(word.text) && !isNumber(word))
    .map((word) => expandAbbreviation(word.text));
}

/** Indexes by the last keyword, since the first is mostly a frequent word such as "pagamento". */
function indexPhrases(rules: Rule[]): Map<string, Phrase[]> {
  const phrasesByKeyword = new Map<string, Phrase[]>();
  rules.forEach((rule, ruleIndex) => {
    for (const comparison of COMPARISONS) {
      for (const text of rule[comparison] ?? []) {
        const keywords = getKeywords(splitWords(text));
        const lastKeyword = keywords.at(-1) ?? "";
        const phrases = phrasesByKeyword.get(lastKeyword) ?? [];
        phrasesByKeyword.set(lastKeyword, [...phrases, { keywords, comparison, rule, ruleIndex }]);
      }
    }
  });
  return phrasesByKeyword;
}

const PHRASES_BY_KEYWORD = indexPhrases(bankOperations);

function matchesPhrase({ keywords, comparison }: Phrase, rowKeywords: string[]): boolean {
  if (comparison === "contains") return keywords.every((keyword) => rowKeywords.includes(keyword));
  if (comparison === "equals" && keywords.length !== rowKeywords.length) return false;
  return keywords.every((keyword, index) => rowKeywords[index] === keyword);
}

function selectCategoryKey(
  rule: Rule,
  input: CategorizationInput,
  isRefund: boolean,
): string | undefined {
  if (input.isSignUnknown) return rule.debitKey ?? rule.creditKey;
  const isCredit = input.amountCents > 0;
  // A refund takes the category of the operation that it reverses.
  const isOriginalCredit = isRefund ? !isCredit : isCredit;
  return isOriginalCredit ? rule.creditKey : rule.debitKey;
}

function isRuleApplicable(rule: Rule, isCard: boolean, merchant: Categorization | null): boolean {
  if (rule.isCard !== undefined && rule.isCard !== isCard) return false;
  if (!merchant || merchant.confidence < REVIEW_THRESHOLD) return true;
  return !rule.yieldsTo?.includes(merchant.categoryKey);
}

/** Recognizes rows worded by the bank: fees, salary, investments, loans and card bills. */
export function matchBankOperation(
  input: CategorizationInput,
  parts: DescriptorParts,
  merchant: Categorization | null,
): BankOperationMatch | null {
  if (parts.isPurchase) return null;
  const rowKeywords = getKeywords(parts.words);
  if (!rowKeywords.some((keyword) => PHRASES_BY_KEYWORD.has(keyword))) return null;
  const merchantKeywords = getKeywords(parts.merchantWords);
  let match: BankOperationMatch | null = null;
  let matchedRuleIndex = Infinity;
  for (const keyword of rowKeywords) {
    for (const phrase of PHRASES_BY_KEYWORD.get(keyword) ?? []) {
      const { rule, ruleIndex } = phrase;
      if (ruleIndex >= matchedRuleIndex) continue;
      const includesPrefix = !matchesPhrase(phrase, merchantKeywords);
      if (includesPrefix && !matchesPhrase(phrase, rowKeywords)) continue;
      const key = selectCategoryKey(rule, input, parts.isRefund);
      if (!key || !isRuleApplicable(rule, input.isCard, merchant)) continue;
      match = { categoryKey: parseCategoryKey(key), confidence: rule.confidence, includesPrefix };
      matchedRuleIndex = ruleIndex;
    }
  }
  return match;
}
