import { normalizeText } from "../utils/text.ts";
import generalWords from "./lexicon/generalWords.json" with { type: "json" };
import personNames from "./lexicon/personNames.json" with { type: "json" };

export interface Word {
  /** Lower-case ASCII letters, or digits. */
  text: string;
  /** Offsets of the printed word in the source text. */
  start: number;
  end: number;
}

// "?" and U+FFFD replace accented letters in files that were converted with the wrong encoding.
const WORD_PATTERN = /[a-zA-ZÀ-ÖØ-öø-ɏ?\uFFFD'’]+|\d+/g;
const NON_ALPHANUMERIC_PATTERN = /[^a-z0-9]/;
const MIN_DAMAGED_SPELLING_LENGTH = 5;

/** Returns the letters and digits of `text` as lower-case ASCII. */
export function compactText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ALPHANUMERIC_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return normalizeText(text).replace(/[^a-z0-9]/g, "");
}

/** Splits `text` at punctuation, at spaces and between letters and digits. */
export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  let end = 0;
  for (const printedWord of text.match(WORD_PATTERN) ?? []) {
    const start = text.indexOf(printedWord, end);
    end = start + printedWord.length;
    const wordText = compactText(printedWord);
    if (wordText) words.push({ text: wordText, start, end });
  }
  return words;
}

export function joinWords(words: Word[]): string {
  return words.reduce((joinedText, word) => joinedText + word.text, "");
}

export function isNumber(word: Word): boolean {
  return word.text.charAt(0) <= "9";
}

/** Complete words that contain a lexicon term, or begin one, by coincidence. */
export const COMMON_WORDS: ReadonlySet<string> = new Set(generalWords.commonWords.map(compactText));

/** Returns the compact spellings of `term`: "farmácia" gives "farmacia" and "farmcia". */
export function getSpellings(term: string): string[] {
  const spelling = compactText(term);
  const damagedSpelling = term.toLowerCase().replace(/[^a-z0-9]/g, "");
  const isDistinct =
    damagedSpelling.length >= MIN_DAMAGED_SPELLING_LENGTH &&
    !spelling.startsWith(damagedSpelling) &&
    !COMMON_WORDS.has(damagedSpelling);
  return isDistinct ? [spelling, damagedSpelling] : [spelling];
}

export function createWordSet(terms: string[]): ReadonlySet<string> {
  return new Set(terms.flatMap(getSpellings));
}

export const CONNECTIVES = createWordSet(generalWords.connectives);
export const LEGAL_SUFFIXES = createWordSet(generalWords.legalSuffixes);
export const ACRONYMS = createWordSet(generalWords.acronyms);
/** Words that can follow a brand without changing the merchant. */
export const NEUTRAL_WORDS = createWordSet(generalWords.neutralWords);
export const GIVEN_NAMES = createWordSet(personNames.givenNames);
export const SURNAMES = createWordSet(personNames.surnames);
/** Trade words that are also surnames. Unlike `SURNAMES`, they do not imply a person. */
export const TRADE_SURNAMES = createWordSet(personNames.tradeSurnames);

/** Returns whether `word` says nothing about which merchant is named. */
export function isNeutralWord(word: Word): boolean {
  const { text } = word;
  return text.length <= 2 || isNumber(word) || NEUTRAL_WORDS.has(text) || LEGAL_SUFFIXES.has(text);
}
