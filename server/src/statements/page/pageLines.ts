import { normalizeText } from "../../utils/text.ts";
import {
  createLine,
  hasAmount,
  joinText,
  type SourceLine,
  UNREADABLE_DATE,
} from "../sourceDocument.ts";
import { createDataLine } from "../table/dataLine.ts";
import { isHeaderRow } from "../table/headers.ts";
import { isMoney } from "../values/amounts.ts";
import { INVOICE_TITLE, isHeading, isSummaryLabel, UNDATED_CHARGE } from "../vocabulary.ts";
import { assignCellRoles, createHeaderCells, type HeaderCell } from "./cellRoles.ts";
import { isPaymentSlipRow, readFormFields, readInlineFields } from "./formFields.ts";
import { splitPageColumns } from "./pageColumns.ts";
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
  mergeWrappedLines,
  type PositionedLine,
} from "./wrappedLines.ts";

/** What one text column passes on to the next. */
interface LayoutState {
  headers: HeaderCell[];
  isInvoice: boolean;
  /** The date cell of the latest transaction in this text column. */
  dateColumn?: TextBox;
  /** True once two adjacent rows have printed the same date. */
  repeatsDates: boolean;
}

const GARBLED_DATE = /^(\w?\d\w?\/|\w?\d\w{3,4} )/;
const MASKED_CARD_PREFIX = /^(- )?\S?[•*.+-]{2,} ?\w\d{3} |^- /;
/** An operation code, as in "000 Saldo Anterior". */
const BALANCE_CODE_PREFIX = /^\d+ (?=s ?a ?l ?d ?o\b)/i;
const CONVERTED_AMOUNT = /convers.o para rea|valor em (r\$|reais)/i;

function createTextLine(kind: SourceLine["kind"], text: string, row: TextRow): PositionedLine {
  return { line: createLine(kind, text), row, descriptionCells: [] };
}

function readDataRow(
  row: TextRow,
  { headers, isInvoice, dateColumn }: LayoutState,
): PositionedLine & { dateCell?: TextBox } {
  const texts = getTexts(row);
  const roles = assignCellRoles(row, headers, isInvoice);
  const dateCell = row[roles.indexOf("date")];
  // A date that opens a wrapped description lies to the right of the date column.
  if (dateCell && dateColumn && dateCell.left > dateColumn.right && !texts.some(isMoney)) {
    roles[roles.indexOf("date")] = "description";
  }
  const line = createDataLine(texts, roles);
  line.description = line.description
    .replace(MASKED_CARD_PREFIX, "")
    .replace(BALANCE_CODE_PREFIX, "");
  line.isDoubtful = row.some(
    (cell, index) => cell.isDoubtful && isValue(cell) && roles[index] !== "balance",
  );
  return {
    line,
    row,
    dateCell,
    descriptionCells: row.filter((_, index) => roles[index] === "description"),
  };
}

/** Tells a row that omits a repeated date from a subtotal, a heading or text after the table. */
function classifyUndatedRow(
  item: PositionedLine,
  { dateColumn, isInvoice, repeatsDates }: LayoutState,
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
  const isNote = isInDateColumn || (isInvoice && repeatsDates && hasAmount(line) && label);
  return isNote ? createTextLine("note", line.text, row) : item;
}

function convertRows(rows: TextRow[], state: LayoutState): PositionedLine[] {
  let datedLine: SourceLine | undefined;
  return rows.flatMap((row, index): PositionedLine | PositionedLine[] => {
    if (isHeaderRow(getTexts(row)) && !isPaymentSlipRow(row)) {
      state.headers = createHeaderCells(row);
      state.dateColumn = undefined;
      return createTextLine("header", joinText(getTexts(row)), row);
    }
    const fields = readFormFields(row, rows[index - 1]) ?? readInlineFields(row);
    if (fields) return fields.map((field) => createTextLine("note", field, row));

    const { dateCell, ...item } = readDataRow(row, state);
    const { line } = item;
    if (isExchangeDetail(line)) {
      if (datedLine && CONVERTED_AMOUNT.test(line.text)) datedLine.amount ||= line.amount;
      return [];
    }
    if (!line.date) {
      const completesRow = datedLine?.description && !hasAmount(datedLine) && !datedLine.balance;
      return classifyUndatedRow(item, completesRow ? { ...state, repeatsDates: false } : state);
    }
    if (isTransactionLine(line) && line.description) {
      state.dateColumn = dateCell;
      state.repeatsDates ||= line.date === datedLine?.date;
    }
    datedLine = line;
    return item;
  });
}

/** Joins the two lines of a row whose date and amount are on different baselines. */
function mergeSplitRows(lines: PositionedLine[]): PositionedLine[] {
  return lines.filter(({ line, row }, index) => {
    if (!line.date || hasAmount(line) || isHeading(line.description)) return true;
    const measureDistance = (other: PositionedLine | undefined): number =>
      other && !other.line.date && isTransactionLine(other.line)
        ? Math.abs(other.row[0].y - row[0].y) / row[0].fontSize
        : Infinity;
    const [upper, lower] = [lines[index - 1], lines[index + 1]];
    const isCaption = measureDistance(upper) < Math.min(1.8, 0.8 * measureDistance(lower));
    const isFirstLine = line.description !== "" && measureDistance(lower) < 2;
    const target = isCaption ? upper : isFirstLine ? lower : undefined;
    if (!target) return true;
    const parts = [target.line.description, line.description];
    target.line.date = line.date;
    target.line.description = joinText(isCaption ? parts : parts.reverse());
    return false;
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
        hasAmount(other.line) &&
        other.descriptionCells.some(({ left }) => isAligned(left, cell.left, cell.fontSize)),
    );
    return line.date && (isBesideTransaction || isHeading(line.description))
      ? line
      : createLine("note", line.text);
  });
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
      const lines = mergeSplitRows(mergeWrappedLines(convertRows(rows, state)));
      // Header positions hold for the next page, but not for another column.
      if (columns.length > 1) state.headers = [];
      state.dateColumn = undefined;
      return [createLine("break", ""), ...demoteStrayLines(lines)];
    }),
  );
}
