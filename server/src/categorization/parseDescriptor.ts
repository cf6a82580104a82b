import { normalizeText } from "../utils/text.ts";
import { analyzeDescription } from "./analyzeDescription.ts";
import { type BankOperationMatch, matchBankOperation } from "./matchBankOperation.ts";
import { formatName, removeNameSuffixes } from "./merchantName.ts";
import type { DescriptorParts } from "./splitDescriptor.ts";
import type { CategorizationInput, Descriptor, Operation } from "./types.ts";
import { compactText, isNumber, joinWords, type Word } from "./words.ts";

interface Identity {
  name: string;
  key: string;
}

const EMPTY_DESCRIPTION_NAME = "—";

function identifyBrand(name: string): Identity {
  return { name, key: compactText(name) };
}

function identifyWords(text: string, words: Word[]): Identity {
  const nameWords = removeNameSuffixes(text, words);
  return { name: formatName(text, nameWords), key: joinWords(nameWords) };
}

/** Identifies a description without Latin words, such as a bare identifier, by its own text. */
function identifyRawText(description: string): Identity {
  const key = normalizeText(description);
  return key
    ? { name: description.trim(), key }
    : { name: EMPTY_DESCRIPTION_NAME, key: EMPTY_DESCRIPTION_NAME };
}

function identifyMerchant(
  parts: DescriptorParts,
  brandName: string | null,
  bankOperation: BankOperationMatch | null,
): Identity {
  const { text, words, merchantWords, marketplace } = parts;
  if (merchantWords.length === 0 || bankOperation?.includesPrefix)
    return identifyWords(text, words);
  const seller = brandName ? identifyBrand(brandName) : identifyWords(text, merchantWords);
  if (!marketplace || seller.name.startsWith(marketplace.name)) return seller;
  return {
    name: `${marketplace.name} · ${seller.name}`,
    key: `${compactText(marketplace.name)}:${seller.key}`,
  };
}

function getOperation(parts: DescriptorParts, bankOperation: BankOperationMatch | null): Operation {
  if (bankOperation?.categoryKey === "card_payment") return "card_payment";
  return parts.isTransfer ? "transfer" : "other";
}

function getCounterpartyName({ text, merchantWords }: DescriptorParts): string | null {
  const lastWord = merchantWords.findLast((word) => !isNumber(word));
  return lastWord ? normalizeText(text.slice(merchantWords[0]?.start, lastWord.end)) : null;
}

export function parseDescriptor(input: CategorizationInput): Descriptor {
  const { parts, merchant } = analyzeDescription(input.description);
  const bankOperation = matchBankOperation(input, parts, merchant);
  const operation = getOperation(parts, bankOperation);
  const { name, key } =
    parts.words.length === 0
      ? identifyRawText(input.description)
      : identifyMerchant(parts, merchant?.brandName ?? null, bankOperation);
  return {
    merchantName: name,
    merchantKey: key,
    operation,
    counterpartyName: operation === "transfer" ? getCounterpartyName(parts) : null,
  };
}
