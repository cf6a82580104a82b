import { expandAbbreviation } from "./abbreviations.ts";
import { cleanDescription, NAME_TERMINATOR } from "./cleanDescription.ts";
import gateways from "./lexicon/gateways.json" with { type: "json" };
import operationPrefixes from "./lexicon/operationPrefixes.json" with { type: "json" };
import { parseCategoryKey } from "./lexiconEntries.ts";
import { findLongestMatch } from "./termIndex.ts";
import type { Categorization } from "./types.ts";
import {
  compactText,
  createWordSet,
  isNeutralWord,
  isNumber,
  joinWords,
  splitWords,
  type Word,
} from "./words.ts";

export interface Marketplace extends Categorization {
  name: string;
  /** Categories in which the seller's name overrides the marketplace's category. */
  sellerCategoryKeys: string[];
}

export interface DescriptorParts {
  /** The cleaned description, to which word offsets refer. */
  text: string;
  /** Operation prefix, gateways and merchant. */
  words: Word[];
  merchantWords: Word[];
  marketplace: Marketplace | null;
  isTransfer: boolean;
  isRefund: boolean;
  /** A card terminal's prefix or a gateway shows that a merchant follows. */
  isPurchase: boolean;
}

const PREFIX_KIND_BY_WORD = new Map(
  Object.entries(operationPrefixes).flatMap(([kind, words]) =>
    words.map((word): [string, string] => [compactText(word), kind]),
  ),
);
export const PROCESSORS = createWordSet(gateways.processors);
const MARKETPLACE_BY_ALIAS = new Map(
  gateways.marketplaces.flatMap(({ aliases, categoryKey, ...fields }) => {
    const marketplace = { ...fields, categoryKey: parseCategoryKey(categoryKey) };
    return aliases.map((alias): [string, Marketplace] => [compactText(alias), marketplace]);
  }),
);
const MAX_UNLISTED_GATEWAY_LENGTH = 3;

function getPrefixKind(word: Word): string | undefined {
  return PREFIX_KIND_BY_WORD.get(expandAbbreviation(word.text));
}

/** "Conta de luz", "Via Varejo" and "99 App" begin with a word that is otherwise a prefix. */
function startsTerm(words: Word[], wordIndex: number): boolean {
  return findLongestMatch(words, wordIndex, 0)?.kind === "whole";
}

/** Returns the kind of each word of the operation prefix. */
function readPrefixKinds(words: Word[]): string[] {
  const kinds: string[] = [];
  for (const word of words) {
    const kind = isNumber(word) ? "number" : getPrefixKind(word);
    if (!kind || (kind === "modifier" && kinds.length === 0)) break;
    if (startsTerm(words, kinds.length) || MARKETPLACE_BY_ALIAS.has(word.text)) break;
    kinds.push(kind);
  }
  return kinds;
}

function startsWithGateway(words: Word[], gatewayWordCount: number): boolean {
  const match = findLongestMatch(words, 0, 0);
  // "99* POP" is one brand, printed across the asterisk.
  if (match?.kind === "whole" && match.lastWordIndex >= gatewayWordCount) return false;
  const name = joinWords(words.slice(0, gatewayWordCount));
  if (PROCESSORS.has(name) || MARKETPLACE_BY_ALIAS.has(name)) return true;
  return name.length <= MAX_UNLISTED_GATEWAY_LENGTH && match?.kind !== "whole";
}

/** Removes each "GATEWAY*" that is followed by a seller's name. */
function removeGateways(
  text: string,
  words: Word[],
): Pick<DescriptorParts, "merchantWords" | "marketplace"> {
  let merchantWords = words;
  let marketplace: Marketplace | null = null;
  for (let index = text.indexOf("*"); index !== -1; index = text.indexOf("*", index + 1)) {
    const gatewayWords = merchantWords.filter((word) => word.start < index);
    const sellerWords = merchantWords.slice(gatewayWords.length);
    if (!startsWithGateway(merchantWords, gatewayWords.length) || sellerWords.every(isNeutralWord))
      break;
    marketplace = MARKETPLACE_BY_ALIAS.get(joinWords(gatewayWords)) ?? marketplace;
    merchantWords = sellerWords;
  }
  return { merchantWords, marketplace };
}

/** Splits `description` into its operation prefix, gateways and merchant. */
export function splitDescriptor(description: string): DescriptorParts {
  const text = cleanDescription(description);
  const allWords = splitWords(text);
  const prefixKinds = readPrefixKinds(allWords);
  const nameEnd = text.indexOf(NAME_TERMINATOR, allWords[prefixKinds.length]?.start ?? text.length);
  const words = nameEnd === -1 ? allWords : allWords.filter((word) => word.start < nameEnd);
  // C6 prints "Shop - Estorno".
  const hasRefundSuffix = words.at(-1)?.text === "estorno";
  const nameWords = words.slice(prefixKinds.length, hasRefundSuffix ? -1 : undefined);
  const { merchantWords, marketplace } = removeGateways(text, nameWords);
  return {
    text,
    words,
    merchantWords,
    marketplace,
    isTransfer: prefixKinds.includes("transfer"),
    isRefund: prefixKinds.includes("refund") || hasRefundSuffix,
    isPurchase: prefixKinds.includes("purchase") || merchantWords.length < nameWords.length,
  };
}
