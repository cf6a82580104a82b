import { PROCESSORS, splitDescriptor } from "./splitDescriptor.ts";
import {
  CONNECTIVES,
  GIVEN_NAMES,
  isNeutralWord,
  isNumber,
  LEGAL_SUFFIXES,
  splitWords,
  SURNAMES,
  type Word,
} from "./words.ts";

/** Shorter names occur by chance at the edges of ordinary words. */
const MIN_EMBEDDED_NAME_LENGTH = 4;

function listEmbeddedLengths(word: string): number[] {
  return Array.from(
    { length: Math.max(0, word.length - MIN_EMBEDDED_NAME_LENGTH) },
    (_, index) => MIN_EMBEDDED_NAME_LENGTH + index,
  );
}

/** Card terminals print names with no spaces, as in "JoseDaSilva". */
function startsWithGivenName(word: string): boolean {
  return (
    GIVEN_NAMES.has(word) ||
    listEmbeddedLengths(word).some((length) => GIVEN_NAMES.has(word.slice(0, length)))
  );
}

function endsWithSurname(word: string): boolean {
  return (
    SURNAMES.has(word) ||
    listEmbeddedLengths(word).some((length) => SURNAMES.has(word.slice(-length)))
  );
}

/** The word before a surname can be a given name that the lexicon lacks. */
function precedesSurname(words: Word[], index: number): boolean {
  return SURNAMES.has(
    words.slice(index + 1).find((word) => !CONNECTIVES.has(word.text))?.text ?? "",
  );
}

/**
 * Returns the part of a description that may leave the server: the merchant's words, with no
 * numbers and nothing from the first personal name on. Null when nothing informative remains, and
 * for a transfer unless it names a company.
 */
export function redactDescription(description: string, clientName: string): string | null {
  const { merchantWords, isTransfer } = splitDescriptor(description.replace(/\S+@\S+/g, ""));
  const isCompany = merchantWords.some(
    ({ text }) => LEGAL_SUFFIXES.has(text) && !SURNAMES.has(text),
  );
  if (isTransfer && !isCompany) return null;

  const clientWords = new Set(
    splitWords(clientName)
      .filter((word) => !isNeutralWord(word))
      .map(({ text }) => text),
  );
  const words = merchantWords.filter((word) => !isNumber(word) && !PROCESSORS.has(word.text));
  const nameIndex = words.findIndex(
    ({ text }, index) =>
      clientWords.has(text) ||
      startsWithGivenName(text) ||
      endsWithSurname(text) ||
      precedesSurname(words, index),
  );
  const keptWords = nameIndex === -1 ? words : words.slice(0, nameIndex);
  return keptWords.every(isNeutralWord) ? null : keptWords.map(({ text }) => text).join(" ");
}
