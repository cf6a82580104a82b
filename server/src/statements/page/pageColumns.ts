import { findMaxBy, getMedian, getShare } from "../statistics.ts";
import { getHeaderRole, isHeaderRow } from "../table/headers.ts";
import { isMoney } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { BALANCE_LINE, hasWord, normalizeLabel } from "../vocabulary.ts";
import { getTexts, groupRows, isAligned, type TextBox, type TextRow } from "./textBoxes.ts";

/** Exceeds the height of any page, in any unit. */
const PAGE_OFFSET = 100_000;

/** The horizontal extent of a date, a description and its amounts. */
interface TransactionSpan {
  left: number;
  right: number;
  firstAmountLeft: number;
  y: number;
}

function findTransactionSpan(cells: TextBox[]): TransactionSpan | null {
  const date = cells.slice(0, 2).find((cell) => isDate(cell.text));
  if (!date) return null;
  const following = cells.slice(cells.indexOf(date) + 1);
  const amountIndex = following.findIndex((cell) => isMoney(cell.text));
  const firstAmount = following[amountIndex];
  if (!firstAmount || amountIndex === 0) return null;
  // A day heading prints its balance wherever it likes.
  if (BALANCE_LINE.test(normalizeLabel(following[0]?.text ?? ""))) return null;
  const endIndex = following.findIndex((cell, index) => index > amountIndex && !isMoney(cell.text));
  const lastAmount = following.at(endIndex < 0 ? -1 : endIndex - 1) ?? date;
  return { left: date.left, right: lastAmount.right, firstAmountLeft: firstAmount.left, y: date.y };
}

/** Tells whether the table's own header names a description or a balance to the right of `x`. */
function hasColumnBeyond(headerRows: TextRow[], x: number): boolean {
  return headerRows
    .map((row) => getTexts(row.filter(({ left }) => left > x)))
    .filter((titles) => !isHeaderRow(titles))
    .some((titles) =>
      titles.some((title) => ["description", "balance"].includes(getHeaderRole(title))),
    );
}

/** Returns the x that separates the leftmost table from a second table or a sidebar. */
function findGutter(rows: TextRow[], headerRows: TextRow[]): number | null {
  const spans = rows.flatMap((row) => findTransactionSpan(row) ?? []);
  const firstRight = Math.min(...spans.map((span) => span.right));
  const leftSpans = spans.filter((span) => span.left < firstRight);
  const [top, bottom] = [leftSpans[0], leftSpans.at(-1)];
  if (!top || !bottom) return null;
  const gutter = getMedian(leftSpans.map((span) => span.right));
  const rightRows = groupRows(rows.flat().filter((cell) => cell.left > gutter));
  const rightSpan = rightRows.map(findTransactionSpan).find(Boolean);
  if (rightSpan) {
    // The second table starts as far before its dates as the first one does.
    const marginCell = findMaxBy(
      rows.map((row) => row[0]),
      (cell) => -cell.left,
    );
    const indent = top.left - (marginCell?.left ?? 0) + (marginCell?.fontSize ?? 0);
    return Math.max(gutter, rightSpan.left - indent);
  }

  // Stacked tables of different widths have no common gutter.
  if (getShare(leftSpans, (span) => span.firstAmountLeft > gutter) > 0.25) return null;

  // Further columns of the same table fill its rows and share its baselines; a sidebar does not.
  const labels = rightRows
    .flat()
    .filter(({ text, y }) => hasWord(text) && y >= top.y && y <= bottom.y);
  const isOnOwnBaseline = (label: TextBox): boolean =>
    leftSpans.every((span) => Math.abs(span.y - label.y) > label.fontSize / 4);

  const hasLabelledAmount = (row: TextRow): boolean => {
    const labelIndex = row.findIndex((cell) => labels.includes(cell));
    return labelIndex >= 0 && row.slice(labelIndex).some((cell) => isMoney(cell.text));
  };
  const labelledShare = getShare(rows.filter(findTransactionSpan), hasLabelledAmount);
  const isSidebar =
    (labelledShare > 0 && labelledShare < 0.8) ||
    (getShare(labels, isOnOwnBaseline) > 0.3 && !hasColumnBeyond(headerRows, gutter));
  return isSidebar ? gutter : null;
}

/** Returns the x that separates a summary box from a table to its right. */
function findLeftSidebarGutter(rows: TextRow[]): number | null {
  const dates = rows.flatMap((row) =>
    row.filter((cell, index) => findTransactionSpan(row.slice(index))?.left === cell.left),
  );
  const gutter = getMedian(dates.map((date) => date.left - date.fontSize));
  const sidebarRows = groupRows(rows.flat().filter((cell) => cell.left <= gutter));
  const amountRows = sidebarRows.filter((row) => row.some((cell) => isMoney(cell.text)));
  const sharedRows = amountRows.filter(([{ y, fontSize }]) =>
    dates.some((date) => isAligned(date.y, y, fontSize)),
  );
  // Columns of the table itself would have an amount on nearly all of its rows.
  const isSidebar = sharedRows.length > 1 && sharedRows.length < 0.8 * dates.length;
  return isSidebar && !amountRows.some(findTransactionSpan) ? gutter : null;
}

function findHeaderRows(rows: TextRow[]): TextRow[] | undefined {
  const headerRows = rows.filter((row) => isHeaderRow(getTexts(row)));
  return headerRows.length > 0 ? headerRows : undefined;
}

function findAnyGutter(rows: TextRow[], earlierHeaderRows: TextRow[]): number | null {
  return (
    findLeftSidebarGutter(rows) ??
    findGutter(rows, earlierHeaderRows.concat(findHeaderRows(rows) ?? []))
  );
}

/** Returns the x at which most transactions of `rows` end, or 0 if there are none. */
function findTableRight(rows: TextRow[]): number {
  return getMedian(rows.flatMap((row) => findTransactionSpan(row)?.right ?? []));
}

/** A few rows do not reveal a sidebar, so they are judged with the same table's adjacent page. */
function findSharedGutter(
  rows: TextRow[],
  adjacentPages: TextRow[][],
  headerRows: TextRow[],
): number | null {
  const tableRight = findTableRight(rows);
  const outerCell = rows.flat().find((cell) => cell.left > tableRight);
  if (tableRight === 0 || !outerCell) return null;
  const gutters = adjacentPages
    .filter((other) => isAligned(findTableRight(other), tableRight, outerCell.fontSize))
    .map((other) => {
      const lowered = other.flat().map((cell) => ({ ...cell, y: cell.y + PAGE_OFFSET }));
      const bothPages = [...rows, ...groupRows(lowered)];
      return findGutter(bothPages, findHeaderRows(bothPages) ?? headerRows);
    });
  return gutters.find((gutter) => gutter !== null) ?? null;
}

function isCrossed(rows: TextRow[], x: number): boolean {
  return rows.flat().some(({ left, right }) => left < x && right > x);
}

/** Returns the previous page's `gutter` if only the table to its right continues in `rows`. */
function keepGutter(rows: TextRow[], gutter: number | null): number | null {
  if (gutter === null) return null;
  const amountRows = rows.filter((row) => getTexts(row).some(isMoney));
  const rightRows = groupRows(rows.flat().filter(({ left }) => left > gutter));
  return !isCrossed(amountRows, gutter) && rightRows.some(findTransactionSpan) ? gutter : null;
}

/** A page that ends right after its table headers has the columns of the next page. */
function findNextPageGutter(rows: TextRow[], nextPage: TextRow[]): number | null {
  const headerRows = findHeaderRows(rows);
  if (!headerRows || rows.some(findTransactionSpan)) return null;
  const gutter = findAnyGutter(nextPage, headerRows);
  return gutter === null || isCrossed(headerRows, gutter) ? null : gutter;
}

/** Returns the rows of each text column of a page, in reading order. */
function splitPageColumns(rows: TextRow[], gutter: number | null): TextRow[][] {
  if (gutter === null) return [rows];
  const rightCells = rows.flatMap((row) => {
    const rightPart = row.filter((cell) => cell.left > gutter);
    const isLabelWithValue =
      row.length === 2 && rightPart.length === 1 && rightPart.every((cell) => isMoney(cell.text));
    return isLabelWithValue ? [] : rightPart;
  });
  const leftCells = rows.flat().filter((cell) => !rightCells.includes(cell));
  if (leftCells.length === 0) return [rows];
  const rightRows = groupRows(rightCells);
  return [groupRows(leftCells), ...splitPageColumns(rightRows, findAnyGutter(rightRows, []))];
}

/** A page without a table header continues under the latest one. */
export function splitPagesIntoColumns(cellsByPage: TextBox[][]): TextRow[][][] {
  const pages = cellsByPage.map(groupRows);
  let headerRows: TextRow[] = [];
  let gutter: number | null = null;
  return pages.map((rows, index) => {
    const adjacentPages = [pages[index - 1] ?? [], pages[index + 1] ?? []];
    gutter =
      findAnyGutter(rows, headerRows) ??
      findSharedGutter(rows, adjacentPages, headerRows) ??
      keepGutter(rows, gutter) ??
      findNextPageGutter(rows, pages[index + 1] ?? []);
    const columns = splitPageColumns(rows, gutter);
    headerRows = findHeaderRows(columns.flat()) ?? headerRows;
    return columns;
  });
}
