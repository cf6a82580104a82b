import type { TextBox } from "../page/textBoxes.ts";
import { findAmounts } from "../values/amounts.ts";

/** What a PDF page holds as text. `rawText` keeps the glyphs that the font maps to no character. */
export interface TextLayer {
  boxes: TextBox[];
  rawText: string;
}

/** A scanner application may stamp a few words on an otherwise textless page. */
const MAX_STAMP_BOX_COUNT = 3;
/** A browser or a bank adds a header and a footer as text around an image of the statement. */
const MAX_FRAME_BOX_COUNT = 20;
const MIN_GARBLED_WORD_COUNT = 5;
const MIN_GARBLED_WORD_SHARE = 0.15;

/** An unmapped glyph that is no lone icon, or a symbol at a position where no word has one. */
const GARBLED_WORD =
  /[\p{Co}\p{Cc}\ufffd].|.[\p{Co}\p{Cc}\ufffd]|[!#;<>?[\\\]^`{}~][\p{L}\d]|%[\p{Lu}\d]|(?<![RSU])\$\w|\d\p{L}+,\w|\d,\d?\p{Lu}/u;

function countAmounts({ rawText }: TextLayer): number {
  return findAmounts(rawText).length;
}

/** Tells whether the page's fonts map its glyphs to other characters than those that they draw. */
export function isScrambled(layer: TextLayer): boolean {
  const words = layer.rawText.split(" ").filter(Boolean);
  const garbledCount = words.filter((word) => GARBLED_WORD.test(word)).length;
  const minCount = Math.max(MIN_GARBLED_WORD_COUNT, MIN_GARBLED_WORD_SHARE * words.length);
  return garbledCount >= minCount && garbledCount > countAmounts(layer);
}

/** Returns the indexes of the pages whose content may be an image or outlines instead of text. */
export function listTextlessIndexes(layers: TextLayer[]): number[] {
  const hasAmounts = layers.some((layer) => countAmounts(layer) > 0);
  const maxBoxCount = hasAmounts ? MAX_STAMP_BOX_COUNT : MAX_FRAME_BOX_COUNT;
  return layers.flatMap(({ boxes }, index) => (boxes.length <= maxBoxCount ? index : []));
}
