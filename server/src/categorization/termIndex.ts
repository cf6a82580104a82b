import { listTerms, type MatchKind, type Term } from "./terms.ts";
import {
  COMMON_WORDS,
  compactText,
  getSpellings,
  GIVEN_NAMES,
  NEUTRAL_WORDS,
  SURNAMES,
  type Word,
} from "./words.ts";

export interface TermMatch {
  term: Term;
  kind: MatchKind;
  firstWordIndex: number;
  lastWordIndex: number;
  /** Offsets of the matched text, comparable with those of `Word`. */
  start: number;
  end: number;
}

/** A trie over spellings without spaces, so "PET SHOP" and "PETSHOP" reach the same node. */
interface TrieNode {
  /** Indexed by `getSymbolIndex`. */
  children: (TrieNode | undefined)[];
  terms: Term[] | null;
  /** The shortest term that can be truncated at this node. */
  completion: Term | null;
  hasConflictingCompletions: boolean;
}

/** A phrase is identified by this many characters even when whole words are missing. */
const DISTINCTIVE_PHRASE_LENGTH = 16;
const MIN_LAST_WORD_LENGTH = 2;
const MIN_MULTIWORD_PREFIX_LENGTH = 8;
const MIN_JOINED_TERM_LENGTH = 6;
const MIN_SUFFIX_LENGTH = 3;

const INDIVISIBLE_WORDS = new Set([...COMMON_WORDS, ...NEUTRAL_WORDS, ...GIVEN_NAMES, ...SURNAMES]);

function createNode(): TrieNode {
  return { children: [], terms: null, completion: null, hasConflictingCompletions: false };
}

/** Maps the character at `charIndex` from a-z to 0-25 and from 0-9 to 26-35. */
function getSymbolIndex(text: string, charIndex: number): number {
  const charCode = text.charCodeAt(charIndex);
  return charCode >= 97 ? charCode - 97 : charCode - 22;
}

function getMinTruncatedLength({ text, tier }: Term): number {
  const leadingLength = compactText(text.slice(0, text.lastIndexOf(" ") + 1)).length;
  const phraseLength = Math.min(leadingLength + MIN_LAST_WORD_LENGTH, DISTINCTIVE_PHRASE_LENGTH);
  return Math.max(tier.minLengths.truncated ?? Infinity, phraseLength);
}

function addCompletion(node: TrieNode, term: Term): void {
  const { completion } = node;
  if (completion && completion.categoryKey !== term.categoryKey) {
    node.hasConflictingCompletions = true;
  }
  if (!completion || term.text.length < completion.text.length) node.completion = term;
}

function insertTerm(root: TrieNode, term: Term, spelling: string): void {
  const minTruncatedLength = getMinTruncatedLength(term);
  let node = root;
  for (let length = 1; length <= spelling.length; length++) {
    node = node.children[getSymbolIndex(spelling, length - 1)] ??= createNode();
    if (length >= minTruncatedLength && length < spelling.length) addCompletion(node, term);
  }
  (node.terms ??= []).push(term);
}

/** Banks shorten "multa de trânsito" to "multa trânsito". */
function removeInnerConnectives(phrase: string): string {
  return phrase.replace(/ (?:d[aeo]s?|e|para) /g, " ");
}

function buildTrie(): TrieNode {
  const root = createNode();
  for (const term of listTerms()) {
    const spellings = new Set([term.text, removeInnerConnectives(term.text)].flatMap(getSpellings));
    for (const spelling of spellings) insertTerm(root, term, spelling);
  }
  return root;
}

const TRIE_ROOT = buildTrie();

function getMatchKind(isWordStart: boolean, isWordEnd: boolean): MatchKind {
  if (isWordStart) return isWordEnd ? "whole" : "prefix";
  return isWordEnd ? "suffix" : "infix";
}

function findTerm(node: TrieNode, kind: MatchKind, length: number): Term | null {
  if (kind === "truncated") return node.hasConflictingCompletions ? null : node.completion;
  const term = node.terms?.find(
    ({ tier }) => kind === "whole" || length >= (tier.minLengths[kind] ?? Infinity),
  );
  return term ?? null;
}

/** Returns the longest term that starts `offset` characters into `words[firstWordIndex]`. */
export function findLongestMatch(
  words: Word[],
  firstWordIndex: number,
  offset: number,
): TermMatch | null {
  const start = (words[firstWordIndex]?.start ?? 0) + offset;
  let match: TermMatch | null = null;
  let node: TrieNode | undefined = TRIE_ROOT;
  let length = 0;
  for (let lastWordIndex = firstWordIndex; ; lastWordIndex++) {
    const word = words[lastWordIndex];
    const isFirstWord = lastWordIndex === firstWordIndex;
    if (!word || (offset > 0 && !isFirstWord)) return match;
    for (let charIndex = offset; charIndex < word.text.length; charIndex++) {
      node = node.children[getSymbolIndex(word.text, charIndex)];
      if (!node) return match;
      length++;
      if (!node.terms && !node.completion) continue;
      const position = getMatchKind(offset === 0, charIndex === word.text.length - 1);
      const kind = position === "whole" && !node.terms ? "truncated" : position;
      const term = findTerm(node, kind, length);
      if (!term) continue;
      const isCoincidence = isFirstWord
        ? INDIVISIBLE_WORDS.has(word.text)
        : length < MIN_MULTIWORD_PREFIX_LENGTH;
      if (kind !== "whole" && isCoincidence) continue;
      match = { term, kind, firstWordIndex, lastWordIndex, start, end: word.start + charIndex + 1 };
    }
  }
}

/** Short words also join into a short term by chance: "da vó" spells the brand D'Avó. */
function isAmbiguousMatch({ term, firstWordIndex, lastWordIndex }: TermMatch): boolean {
  const isJoined = lastWordIndex > firstWordIndex && term.text.length < MIN_JOINED_TERM_LENGTH;
  return term.tier.isAmbiguous ?? isJoined;
}

/** "Fatura Vivo" and "Loja Zara" start their name at the second word. */
function isStartOfName(words: Word[], wordIndex: number): boolean {
  return words.slice(0, wordIndex).every((word) => NEUTRAL_WORDS.has(word.text));
}

/** Returns the terms in `words` from left to right, except those inside a longer match. */
export function findTermMatches(words: Word[]): TermMatch[] {
  const matches: TermMatch[] = [];
  let matchedEnd = 0;
  words.forEach(({ text }, wordIndex) => {
    const maxOffset = INDIVISIBLE_WORDS.has(text)
      ? 0
      : Math.max(text.length - MIN_SUFFIX_LENGTH, 0);
    for (let offset = 0; offset <= maxOffset; offset++) {
      const match = findLongestMatch(words, wordIndex, offset);
      if (!match || match.end <= matchedEnd) continue;
      if (isAmbiguousMatch(match) && !isStartOfName(words, wordIndex)) continue;
      matches.push(match);
      matchedEnd = match.end;
      if (match.kind === "whole") break;
    }
  });
  return matches;
}
