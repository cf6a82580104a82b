import { ACRONYMS, CONNECTIVES, isNumber, LEGAL_SUFFIXES, type Word } from "./words.ts";

const MIN_STORE_NUMBER_LENGTH = 3;
const PRESERVED_SEPARATORS = new Set([" ", "-", "/", "&", " & ", "+", ""]);

/** Returns how many words at the end of `words` are a legal suffix or a store number. */
function countSuffixWords(text: string, words: Word[]): number {
  const lastWord = words.at(-1);
  if (!lastWord || words.length === 1) return 0;
  if (isNumber(lastWord)) {
    // The numbers in "Bar 22" and "Cartão C6" belong to the name.
    const followsFullName = words.length > 2 && words.at(-2)?.text.length !== 1;
    return followsFullName || lastWord.text.length >= MIN_STORE_NUMBER_LENGTH ? 1 : 0;
  }
  if (words.length > 2 && lastWord.text === "a" && words.at(-2)?.text === "s") return 2;
  // The printed spelling distinguishes "SA" from the surname "Sá".
  return LEGAL_SUFFIXES.has(text.slice(lastWord.start, lastWord.end).toLowerCase()) ? 1 : 0;
}

/** Removes trailing legal suffixes and store numbers; at least one word remains. */
export function removeNameSuffixes(text: string, words: Word[]): Word[] {
  const suffixWordCount = countSuffixWords(text, words);
  return suffixWordCount === 0 ? words : removeNameSuffixes(text, words.slice(0, -suffixWordCount));
}

function formatWord(text: string, word: Word, isFirstWord: boolean): string {
  const printedWord = text.slice(word.start, word.end);
  if (!isFirstWord && CONNECTIVES.has(word.text)) return printedWord.toLowerCase();
  if (ACRONYMS.has(word.text) || !/[aeiouy]/.test(word.text)) return printedWord.toUpperCase();
  return printedWord.charAt(0).toUpperCase() + printedWord.slice(1).toLowerCase();
}

/** Returns `words` as printed in `text`, in title case and without stray punctuation. */
export function formatName(text: string, words: Word[]): string {
  let name = "";
  let previousWord: Word | undefined;
  for (const word of words) {
    const separator = previousWord ? text.slice(previousWord.end, word.start) : "";
    name += PRESERVED_SEPARATORS.has(separator) ? separator : " ";
    name += formatWord(text, word, !previousWord);
    previousWord = word;
  }
  return name;
}
