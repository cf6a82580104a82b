import { hasAmount } from "../sourceDocument.ts";
import { findMaxBy } from "../statistics.ts";
import { isHeading } from "../vocabulary.ts";
import { isTransactionLine, measureGap, type PositionedLine } from "./positionedLines.ts";
import { isAligned, type TextBox } from "./textBoxes.ts";

// In font sizes.
const MIN_MARGIN_GAP = 4.5;
const WRAPPED_LINE_GAP = 1.2;
/** Closer lines overlap vertically, so no break falls between them. */
const MIN_BREAKABLE_GAP = 1;

/** Offsets from the first line after a break, beyond the two lines that touch it. */
const CONTEXT_OFFSETS = [-3, -2, 1, 2];
/** A page number, a continuation notice or a carried balance. */
const PAGE_LABEL =
  /\b(p[aá]g(ina|e)?|folha)\W*\d|\bcontinua|\ba transportar|\btransportado|^(de )?transporte\W+\d/i;

function isInSameColumn(first: TextBox, second: TextBox): boolean {
  return (
    isAligned(first.left, second.left, first.fontSize) ||
    isAligned(first.right, second.right, first.fontSize)
  );
}

function hasSameShape(first?: PositionedLine, second?: PositionedLine): boolean {
  if (!first || !second) return false;
  return (
    Boolean(first.line.date) === Boolean(second.line.date) &&
    hasAmount(first.line) === hasAmount(second.line) &&
    Math.round(first.row[0].fontSize) === Math.round(second.row[0].fontSize) &&
    isInSameColumn(first.row[0], second.row[0])
  );
}

/** A running header or footer is a page label, or recurs at its y outside the rows of `otherPage`. */
function isRunningLine({ line, row }: PositionedLine, otherPage: PositionedLine[]): boolean {
  if (PAGE_LABEL.test(line.text)) return true;
  const hasRow = (lines: PositionedLine[]): boolean =>
    lines.some((item) => isTransactionLine(item.line));
  return otherPage.some((other, index) => {
    if (other.line.text !== line.text) return false;
    if (line.kind === "header") return true;
    const isBetweenRows = hasRow(otherPage.slice(0, index)) && hasRow(otherPage.slice(index + 1));
    return other.row[0].y === row[0].y && !isBetweenRows;
  });
}

function isSectionBoundary({ line }: PositionedLine): boolean {
  return line.kind === "header" || isHeading(line.description || line.text);
}

function isBodyLine(item: PositionedLine, otherPage: PositionedLine[]): boolean {
  if (isTransactionLine(item.line)) return true;
  return item.line.kind === "data" && !isSectionBoundary(item) && !isRunningLine(item, otherPage);
}

function hasSectionBoundary(lines: PositionedLine[], otherPage: PositionedLine[]): boolean {
  return lines.some((item) => isSectionBoundary(item) && !isRunningLine(item, otherPage));
}

function findBodyEndIndex(page: PositionedLine[], nextPage: PositionedLine[]): number {
  const lastRowIndex = page.findLastIndex(
    ({ line }) => line.kind === "header" || isTransactionLine(line),
  );
  const footerIndex = page.findIndex(
    (item, index) =>
      lastRowIndex >= 0 &&
      index > lastRowIndex &&
      measureGap(page[index - 1], item) > MIN_MARGIN_GAP,
  );
  const body = footerIndex < 0 ? page : page.slice(0, footerIndex);
  return body.findLastIndex((item) => isBodyLine(item, nextPage)) + 1;
}

function findBodyStartIndex(page: PositionedLine[], previousPage: PositionedLine[]): number {
  const firstRowIndex = page.findIndex(({ line }) => isTransactionLine(line));
  const marginEndIndex = page.findLastIndex(
    (item, index) => index <= firstRowIndex && measureGap(page[index - 1], item) > MIN_MARGIN_GAP,
  );
  return page.findIndex((item, index) => index >= marginEndIndex && isBodyLine(item, previousPage));
}

/** Returns the gap that `lines[breakIndex]` would have on one page, from the most similar pair. */
function inferGap(lines: PositionedLine[], breakIndex: number): number | undefined {
  const matchesOffset = (index: number, offset: number): boolean =>
    hasSameShape(lines[index + offset], lines[breakIndex + offset]);
  const exampleIndex = findMaxBy(
    [...lines.keys()].filter(
      (index) =>
        index !== breakIndex &&
        matchesOffset(index, -1) &&
        matchesOffset(index, 0) &&
        measureGap(lines[index - 1], lines[index]) >= MIN_BREAKABLE_GAP,
    ),
    (index) => CONTEXT_OFFSETS.filter((offset) => matchesOffset(index, offset)).length,
  );
  if (exampleIndex === undefined) return undefined;
  return measureGap(lines[exampleIndex - 1], lines[exampleIndex]);
}

/** At the left margin, text under a description could also be a title. */
function isIndentedUnder(upper: PositionedLine, { line, row: [cell] }: PositionedLine): boolean {
  return (
    !line.date &&
    !hasAmount(line) &&
    upper.descriptionCells.some(
      (other) => other !== upper.row[0] && isAligned(other.left, cell.left, cell.fontSize),
    )
  );
}

function isTextOfOtherColumn({ row }: PositionedLine, lower: PositionedLine): boolean {
  const { left, right } = lower.row[0];
  const isOutside = right < row[0].left || row.every((cell) => cell.right < left);
  return isOutside && row.length > 1 && !lower.line.date && !hasAmount(lower.line);
}

interface Continuation {
  footerLineCount: number;
  headerLineCount: number;
  /** Added to the page's y values, it places its body under the previous page's body. */
  offsetY: number;
  /** True where no other row wraps in the same way, so the text may belong elsewhere. */
  isDoubtful: boolean;
}

function findContinuation(previous: PositionedLine[], page: PositionedLine[]): Continuation | null {
  const endIndex = findBodyEndIndex(previous, page);
  const startIndex = findBodyStartIndex(page, previous);
  const [upper, lower] = [previous[endIndex - 1], page[startIndex]];
  if (!upper || !lower) return null;
  if (hasSectionBoundary(previous.slice(endIndex), page)) return null;
  if (hasSectionBoundary(page.slice(0, startIndex), previous)) return null;
  const gap = inferGap([...previous.slice(0, endIndex), ...page.slice(startIndex)], endIndex);
  const lastRow = previous.findLast(({ line }) => isTransactionLine(line)) ?? upper;
  const continuesText =
    isIndentedUnder(lastRow, lower) && (upper === lastRow || isIndentedUnder(lastRow, upper));
  if (gap === undefined && !continuesText && !isIndentedUnder(upper, lower)) return null;
  const fontSize = Math.max(upper.row[0].fontSize, lower.row[0].fontSize);
  return {
    footerLineCount: previous.length - endIndex,
    headerLineCount: startIndex,
    offsetY: upper.row[0].y + (gap ?? WRAPPED_LINE_GAP) * fontSize - lower.row[0].y,
    isDoubtful: gap === undefined || isTextOfOtherColumn(upper, lower),
  };
}

/**
 * Flags, in place, a row whose text wraps from the end of `earlier` to the start of `page`.
 * The column `previous` lies between the two, so the reading order is in doubt.
 */
function flagInterruptedRow(
  earlier: PositionedLine[],
  previous: PositionedLine[],
  page: PositionedLine[],
): void {
  const upper = earlier[findBodyEndIndex(earlier, page) - 1];
  const lower = page[findBodyStartIndex(page, earlier)];
  if (!upper || !lower) return;
  const [owner, fragment] = isTransactionLine(upper.line) ? [upper, lower] : [lower, upper];
  if (previous.some((item) => isIndentedUnder(item, fragment))) return;
  owner.line.isDoubtful ||= isTransactionLine(owner.line) && isIndentedUnder(owner, fragment);
}

/**
 * Regroups the lines of `pages` so that a table that continues on the next page is one group, and
 * the footer and header that interrupt it are others. Moves the continued cells down, in place.
 */
export function joinContinuedPages(pages: PositionedLine[][]): PositionedLine[][] {
  const continuations = pages.map((page, index) => findContinuation(pages[index - 1] ?? [], page));
  const groups: PositionedLine[][] = [];
  let table: PositionedLine[] = [];
  let offsetY = 0;
  for (const [index, page] of pages.entries()) {
    const continuation = continuations[index];
    if (!continuation) {
      flagInterruptedRow(pages[index - 2] ?? [], pages[index - 1] ?? [], page);
      table = [...page];
      offsetY = 0;
      groups.push(table);
      continue;
    }
    const { footerLineCount, headerLineCount } = continuation;
    const lastRow = table.findLast(({ line }) => isTransactionLine(line));
    if (lastRow) lastRow.line.isDoubtful ||= continuation.isDoubtful;
    offsetY += continuation.offsetY;
    for (const cell of new Set(page.flatMap(({ row }) => row))) cell.y += offsetY;
    groups.push(table.splice(table.length - footerLineCount), page.slice(0, headerLineCount));
    table.push(...page.slice(headerLineCount));
  }
  return groups;
}
