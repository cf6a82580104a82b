import { normalizeText } from "../../utils/text.ts";
import { createLine, hasAmount, type SourceLine } from "../sourceDocument.ts";
import { INVOICE_TITLE, isHeading, UNDATED_CHARGE } from "../vocabulary.ts";
import { raiseCaptionDates } from "./captionDates.ts";
import type { HeaderCell } from "./cellRoles.ts";
import { demoteForeignLines } from "./foreignLines.ts";
import { joinContinuedPages } from "./pageBreaks.ts";
import { splitPagesIntoColumns } from "./pageColumns.ts";
import { findContinuedHeader, inferDateHeader, mergeHeaderLines } from "./pageHeaders.ts";
import { findMarginDates } from "./pageMargins.ts";
import { isTransactionLine, type PositionedLine } from "./positionedLines.ts";
import { convertRows, type LayoutState } from "./rowLines.ts";
import { lowerRaisedDates, mergeSplitRows } from "./splitRows.ts";
import { restoreValues } from "./splitValues.ts";
import { buildCells, isAligned, type TextBox, type TextRow } from "./textBoxes.ts";
import { mergeWrappedLines } from "./wrappedLines.ts";

/** Dated text outside the table, such as a print stamp, is not an unread transaction. */
function demoteStrayLines(lines: PositionedLine[]): SourceLine[] {
  return lines.map(({ line, descriptionCells: [cell] }, index) => {
    if (line.kind !== "data" || line.balance) return line;
    if (hasAmount(line) || !cell) return line;
    const isBesideTransaction = [lines[index - 1], lines[index + 1]].some(
      (other) =>
        other &&
        isTransactionLine(other.line) &&
        other.descriptionCells.some(({ left }) => isAligned(left, cell.left, cell.fontSize)),
    );
    return line.date && (isBesideTransaction || isHeading(line.description))
      ? line
      : createLine("note", line.text);
  });
}

/** An inferred header has only its date cell. */
function hasPrintedHeader({ headers }: LayoutState): boolean {
  return headers.length > 1;
}

/** An undated tax belongs to the row before it, but several columns can be read in two orders. */
function flagLeadingCharge(lines: PositionedLine[]): void {
  const line = lines.find((item) => isTransactionLine(item.line))?.line;
  if (line && !line.date && UNDATED_CHARGE.test(normalizeText(line.description)))
    line.isDoubtful = true;
}

function convertColumns(pageColumns: TextRow[][][]): PositionedLine[][] {
  const isInvoice = pageColumns
    .flat(2)
    .some((row) => INVOICE_TITLE.test(normalizeText(row[0].text)));
  const state: LayoutState = { headers: [], isInvoice, repeatsDates: false };
  const columnHeaders: HeaderCell[][] = [];
  return pageColumns.flatMap((columns) =>
    columns.map((rows) => {
      if (!hasPrintedHeader(state))
        state.headers = findContinuedHeader(rows, columnHeaders) ?? inferDateHeader(rows);
      const lines = convertRows(mergeHeaderLines(rows), state);
      lowerRaisedDates(lines);
      if (columns.length > 1) flagLeadingCharge(lines);
      state.precedingRow = rows.at(-1);
      if (columns.length > 1 && hasPrintedHeader(state)) columnHeaders.push(state.headers);
      // The positions of a table with a header hold for the next page, but not for another column.
      if (columns.length > 1) state.amountColumn = undefined;
      if (columns.length > 1 || !hasPrintedHeader(state))
        Object.assign(state, { headers: [], dateColumn: undefined });
      return lines;
    }),
  );
}

/** Converts positioned text (PDF, OCR or fixed-width) to lines in reading order. */
export function convertPagesToLines(pages: TextBox[][]): SourceLine[] {
  const cellsByPage = pages.map(buildCells);
  cellsByPage.forEach((cells, index) => restoreValues(cells, cellsByPage[index + 1] ?? []));
  raiseCaptionDates(cellsByPage);
  const marginDates = new Set(findMarginDates(cellsByPage));
  const pageColumns = splitPagesIntoColumns(
    cellsByPage.map((cells) => cells.filter((cell) => !marginDates.has(cell))),
  );
  const linesByColumn = convertColumns(pageColumns);
  demoteForeignLines(linesByColumn.flat());
  const mergedLines = new Set(
    mergeWrappedLines(joinContinuedPages(linesByColumn)).flatMap(mergeSplitRows),
  );
  const pageLines = linesByColumn.flatMap((lines) => [
    createLine("break", ""),
    ...demoteStrayLines(lines.filter((line) => mergedLines.has(line))),
  ]);
  // A print date may be the only year in the document.
  return pageLines.concat([...marginDates].map(({ text }) => createLine("note", text)));
}
