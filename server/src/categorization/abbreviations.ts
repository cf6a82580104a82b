import abbreviations from "./lexicon/abbreviations.json" with { type: "json" };
import bankOperations from "./lexicon/bankOperations.json" with { type: "json" };
import { compactText, getSpellings } from "./words.ts";

function indexFullWords(): Map<string, string> {
  const fullWordBySpelling = new Map<string, string>();
  const operationWords = bankOperations
    .flatMap(({ equals = [], startsWith = [], contains = [] }) => [equals, startsWith, contains])
    .flat()
    .flatMap((phrase) => phrase.split(" "));
  const entries = [
    ...operationWords.map((word): [string, string[]] => [word, []]),
    ...Object.entries(abbreviations),
  ];
  for (const [fullWord, variants] of entries) {
    for (const spelling of [fullWord, ...variants].flatMap(getSpellings)) {
      fullWordBySpelling.set(spelling, compactText(fullWord));
    }
  }
  return fullWordBySpelling;
}

const FULL_WORD_BY_SPELLING = indexFullWords();

/** Maps an abbreviated, inflected or accent-damaged banking word to its full form. */
export function expandAbbreviation(word: string): string {
  return FULL_WORD_BY_SPELLING.get(word) ?? word;
}
