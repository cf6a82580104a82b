import { normalizeText } from "../../utils/text.ts";
import { memoizeByText } from "../memoize.ts";
import { hasAmount, joinText, type SourceLine } from "../sourceDocument.ts";
import { EXCHANGE_DETAIL, isSummaryLabel } from "../vocabulary.ts";
import { getTexts, groupColumns, type TextBox, type TextRow } from "./textBoxes.ts";

/** A line with the cells that it was read from. */
export interface PositionedLine {
  line: SourceLine;
  row: TextRow;
  descriptionCells: TextBox[];
  dateCell?: TextBox;
}

/** In font sizes. */
export const MIN_HEADING_GAP = 1;
const LEADER_DOTS = / ?\.{4,} ?/g;
const MASKED_CARD_PREFIX = /^(- )?\S?[•*.+-]{2,} ?\w\d{3} |^- /;
/** An operation code, as in "000 Saldo Anterior". */
const BALANCE_CODE_PREFIX = /^\d+ (?=s ?a ?l ?d ?o\b)/i;

const isSummaryText = memoizeByText((text) => isSummaryLabel(normalizeText(text)));

export function isExchangeDetail(line: SourceLine): boolean {
  return !line.date && EXCHANGE_DETAIL.test(normalizeText(line.text));
}

export function isTransactionLine(line: SourceLine): boolean {
  if (line.kind !== "data" || !hasAmount(line)) return false;
  // One word of a wrapped name, such as "Total Atacado", can be alone on the dated line.
  const mayBeName = line.date && line.balance && /^(total|saldo)$/i.test(line.description);
  return Boolean(mayBeName) || !isSummaryText(line.description);
}

/** Returns the distance between two baselines in font sizes, or Infinity if a line is missing. */
export function measureGap(
  upper: PositionedLine | undefined,
  lower: PositionedLine | undefined,
): number {
  if (!upper || !lower) return Infinity;
  return (
    Math.abs(lower.row[0].y - upper.row[0].y) /
    Math.max(upper.row[0].fontSize, lower.row[0].fontSize)
  );
}

/** Joins `cells` column by column, so that a wrapped name is not interrupted by its neighbours. */
export function joinDescription(cells: TextBox[]): string {
  const texts = getTexts(groupColumns(cells).flat());
  return joinText(texts.filter((text, index) => text !== texts[index - 1]))
    .replace(LEADER_DOTS, " ")
    .trim()
    .replace(MASKED_CARD_PREFIX, "")
    .replace(BALANCE_CODE_PREFIX, "");
}
