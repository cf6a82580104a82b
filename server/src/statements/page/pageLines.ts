import { normalizeText } from "../../utils/text.ts";
import {
  createLine,
  hasAmount,
  joinText,
  type SourceLine,
  UNREADABLE_DATE,
} from "../sourceDocument.ts";
import { createDataLine } from "../table/dataLine.ts";
import { isMoney } from "../values/amounts.ts";
import { INVOICE_TITLE, isHeading, isSummaryLabel, UNDATED_CHARGE } from "../vocabulary.ts";
import {
  assignCellRoles,
  createHeaderCells,
  type HeaderCell,
  removeMarginCells,
} from "./cellRoles.ts";
import { readFormFields, readInlineFields } from "./formFields.ts";
import { splitPageColumns } from "./pageColumns.ts";
import { inferDateHeader, isTableHeader, mergeHeaderLines } from "./pageHeaders.ts";
import { lowerRaisedDates, mergeSplitRows } from "./splitRows.ts";
import {
  buildCells,
  getTexts,
  isAligned,
  isValue,
  measureOverlap,
  type TextBox,
  type TextRow,
} from "./textBoxes.ts";
import {
  isExchangeDetail,
  isTransactionLine,
  joinDescription,
  mergeWrappedLines,
  type PositionedLine,
} from "./wrappedLines.ts";

/** What one text column passes on to the next. */
interface LayoutState {
  headers: HeaderCell[];
  isInvoice: boolean;
  /** The date cell of the latest transaction in this text column. */
  dateColumn?: TextBox;
  /** The amount cell of that transaction, if a gap separates it from the description. */
  amountColumn?: TextBox;
  /** True once two adjacent rows have printed the same date. */
  repeatsDates: boolean;
}

const GARBLED_DATE = /^(\w?\d\w?\/|\w?\d\w{3,4} )/;
const CONVERTED_AMOUNT = /convers.o para rea|valor em (r\$|reais)/i;

function createTextLine(kind: SourceLine["kind"], text: string, row: TextRow): PositionedLine {
  return { line: createLine(kind, text), row, descriptionCells: [] };
}

function readDataRow(
  row: TextRow,
  { headers, isInvoice, dateColumn }: LayoutState,
): PositionedLine {
  const texts = getTexts(row);
  const roles = assignCellRoles(row, headers, isInvoice);
  const dateCell = row[roles.indexOf("date")];
  // A date that opens a wrapped description lies to the right of the date column.
  if (dateCell && dateColumn && dateCell.left > dateColumn.right && !texts.some(isMoney)) {
    roles[roles.indexOf("date")] = "description";
  }
  const line = createDataLine(texts, roles);
  const descriptionCells = row.filter((_, index) => roles[index] === "description");
  line.description = joinDescription(descriptionCells);
  line.isDoubtful = row.some(
    (cell, index) => cell.isDoubtful && isValue(cell) && roles[index] !== "balance",
  );
  return { line, row, dateCell, descriptionCells };
}

/** Returns the first amount of `row` that stands apart from the text before it. */
function findSeparateAmount(row: TextRow): TextBox | undefined {
  return row.find(
    (cell, index) =>
      isMoney(cell.text) && cell.left - (row[index - 1]?.right ?? -Infinity) > cell.fontSize,
  );
}

/** A sentence under a transaction can end in an amount, short of the amount column. */
function isSentence(row: TextRow, amountColumn: TextBox | undefined): boolean {
  if (!amountColumn || findSeparateAmount(row)) return false;
  return row.every((cell) => cell.right < amountColumn.left);
}

/** Tells a row that omits a repeated date from a subtotal, a heading or text after the table. */
function classifyUndatedRow(
  item: PositionedLine,
  { dateColumn, amountColumn, isInvoice, repeatsDates }: LayoutState,
): PositionedLine | PositionedLine[] {
  const { line, row, descriptionCells } = item;
  const label = descriptionCells.at(-1);
  if (label && descriptionCells.length > 1 && isSummaryLabel(normalizeText(label.text))) {
    const labelIndex = row.indexOf(label);
    return [row.slice(0, labelIndex), row.slice(labelIndex)].map((cells) =>
      createTextLine("note", joinText(getTexts(cells)), row),
    );
  }
  if (UNDATED_CHARGE.test(normalizeText(line.description))) return item;
  const isInDateColumn = descriptionCells.some(
    (cell) => dateColumn && measureOverlap(cell, dateColumn) > 0,
  );
  if (
    dateColumn &&
    hasAmount(line) &&
    measureOverlap(row[0], dateColumn) > 0 &&
    GARBLED_DATE.test(line.text)
  ) {
    return { ...item, line: { ...line, date: UNREADABLE_DATE } };
  }
  const isNote =
    isInDateColumn ||
    (isInvoice && hasAmount(line) && label && (repeatsDates || isSentence(row, amountColumn)));
  return isNote ? createTextLine("note", line.text, row) : item;
}

function convertRows(rows: TextRow[], state: LayoutState): PositionedLine[] {
  let datedLine: SourceLine | undefined;
  return rows.flatMap((row, index): PositionedLine | PositionedLine[] => {
    if (isTableHeader(row, rows[index + 1])) {
      state.headers = createHeaderCells(row);
      state.dateColumn = undefined;
      return createTextLine("header", joinText(getTexts(row)), row);
    }
    const fields = readFormFields(row, rows[index - 1]) ?? readInlineFields(row);
    if (fields) return fields.map((field) => createTextLine("note", field, row));

    const item = readDataRow(removeMarginCells(row, state.headers), state);
    const { line, dateCell } = item;
    if (isExchangeDetail(line)) {
      if (datedLine && CONVERTED_AMOUNT.test(line.text)) datedLine.amount ||= line.amount;
      return [];
    }
    if (!line.date) {
      const completesRow = datedLine?.description && !hasAmount(datedLine) && !datedLine.balance;
      return classifyUndatedRow(item, completesRow ? { ...state, repeatsDates: false } : state);
    }
    if (isTransactionLine(line) && (line.description || state.headers.length > 0)) {
      state.dateColumn = dateCell;
      state.amountColumn = findSeparateAmount(row);
      state.repeatsDates ||= line.date === datedLine?.date;
    }
    datedLine = line;
    return item;
  });
}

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

/** Converts positioned text (PDF, OCR or fixed-width) to lines in reading order. */
export function convertPagesToLines(pages: TextBox[][]): SourceLine[] {
  const pageColumns = pages.map((boxes) => splitPageColumns(buildCells(boxes)));
  const isInvoice = pageColumns
    .flat(2)
    .some((row) => INVOICE_TITLE.test(normalizeText(row[0].text)));
  const state: LayoutState = { headers: [], isInvoice, repeatsDates: false };
  return pageColumns.flatMap((columns) =>
    columns.flatMap((rows) => {
      if (!hasPrintedHeader(state)) state.headers = inferDateHeader(rows);
      const lines = convertRows(mergeHeaderLines(rows), state);
      lowerRaisedDates(lines);
      // The positions of a table with a header hold for the next page, but not for another column.
      if (columns.length > 1 || !hasPrintedHeader(state))
        Object.assign(state, { headers: [], dateColumn: undefined, amountColumn: undefined });
      return [
        createLine("break", ""),
        ...demoteStrayLines(mergeSplitRows(mergeWrappedLines(lines))),
      ];
    }),
  );
}
