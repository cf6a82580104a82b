import { normalizeText } from "../../utils/text.ts";
import {
  createLine,
  hasAmount,
  joinText,
  type SourceLine,
  UNREADABLE_DATE,
} from "../sourceDocument.ts";
import { createDataLine } from "../table/dataLine.ts";
import { isAmountRole } from "../table/headers.ts";
import { findAmounts, isMoney } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { hasWord, isSummaryLabel, UNDATED_CHARGE, UNDATED_FEE } from "../vocabulary.ts";
import {
  assignCellRoles,
  createHeaderCells,
  type HeaderCell,
  removeMarginCells,
} from "./cellRoles.ts";
import { readFormFields, readInlineFields } from "./formFields.ts";
import { isBalanceTableHeader, isTableHeader } from "./pageHeaders.ts";
import {
  isExchangeDetail,
  isTransactionLine,
  joinDescription,
  type PositionedLine,
} from "./positionedLines.ts";
import {
  getTexts,
  isAligned,
  isValue,
  measureOverlap,
  type TextBox,
  type TextRow,
} from "./textBoxes.ts";

/** What one text column passes on to the next. */
export interface LayoutState {
  headers: HeaderCell[];
  isInvoice: boolean;
  /** The date cell of the latest transaction or header. */
  dateColumn?: TextBox;
  /** The amount cell of the latest transaction, if a gap separates it from the description. */
  amountColumn?: TextBox;
  /** True once two adjacent rows have printed the same date. */
  repeatsDates: boolean;
  /** The last row of the previous column, which may hold the labels of a form. */
  precedingRow?: TextRow;
}

const GARBLED_DATE = /^(\w?\d\w?\/|\w?\d\w{3,4} )/;
const CONVERTED_AMOUNT = /convers.o para rea|valor em (r\$|reais)/i;

function createTextLine(kind: SourceLine["kind"], text: string, row: TextRow): PositionedLine {
  return { line: createLine(kind, text), row, descriptionCells: [] };
}

/** A date right of the date column, or at the start of an inner description column, is no row's. */
function opensWrappedText(date: TextBox, { headers, dateColumn }: LayoutState): boolean {
  if (dateColumn) return date.left > dateColumn.right;
  return headers
    .slice(1)
    .some(({ role, left }) => role === "description" && isAligned(left, date.left, date.fontSize));
}

function readDataRow(row: TextRow, state: LayoutState): PositionedLine {
  const texts = getTexts(row);
  const roles = assignCellRoles(row, state.headers, state.isInvoice);
  const dateCell = row[roles.indexOf("date")];
  if (dateCell && opensWrappedText(dateCell, state) && !texts.some(isMoney)) {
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

/** A sentence under a transaction can end in an amount, short of the amount column or after another. */
function isSentence(row: TextRow, { headers, amountColumn }: LayoutState): boolean {
  const amount = row.findLast(({ text }) => isMoney(text));
  const hasRowDate = row.some(
    ({ text }, index) => isDate(text) && !/^\p{Ll}+ /u.test(row[index + 1]?.text ?? ""),
  );
  if (!amount || !amountColumn || hasRowDate || findSeparateAmount(row)) return false;
  if (
    row.some((cell) => cell !== amount && findAmounts(cell.text).length > 0 && hasWord(cell.text))
  )
    return true;
  const columns = [amountColumn, ...headers.filter(({ role }) => isAmountRole(role))];
  return columns.every((column) => amount.right < column.left);
}

/** The amount that ends a sentence can wrap to a line of its own, left of the amount column. */
function isWrappedAmount(
  row: TextRow,
  upper: TextRow | undefined,
  { amountColumn }: LayoutState,
): boolean {
  const [cell] = row;
  if (row.length > 1 || !isMoney(cell.text) || !amountColumn || !upper || isValue(upper[0]))
    return false;
  return (
    cell.right < amountColumn.left &&
    isAligned(cell.left, upper[0].left, cell.fontSize) &&
    findAmounts(joinText(getTexts(upper))).length > 0 &&
    !findSeparateAmount(upper)
  );
}

function joinCells(row: TextRow): TextRow {
  return [
    { ...row[0], text: joinText(getTexts(row)), right: Math.max(...row.map(({ right }) => right)) },
  ];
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
  if (
    [UNDATED_CHARGE, UNDATED_FEE].some((pattern) => pattern.test(normalizeText(line.description)))
  )
    return item;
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
  const isNote = isInDateColumn || (isInvoice && hasAmount(line) && label && repeatsDates);
  return isNote ? createTextLine("note", line.text, row) : item;
}

/** Converts the rows of one text column to lines, and updates `state` as it reads them. */
export function convertRows(rows: TextRow[], state: LayoutState): PositionedLine[] {
  let datedLine: SourceLine | undefined;
  let isInBalanceTable = false;
  return rows.flatMap((row, index): PositionedLine | PositionedLine[] => {
    isInBalanceTable = isBalanceTableHeader(row) || (isInBalanceTable && /^\d/.test(row[0].text));
    if (isInBalanceTable) return [];
    if (isTableHeader(row, rows[index + 1])) {
      state.headers = createHeaderCells(row);
      state.dateColumn = state.headers.find(({ role }) => role === "date");
      return createTextLine("header", joinText(getTexts(row)), row);
    }
    const fields =
      readFormFields(row, rows[index - 1] ?? state.precedingRow) ?? readInlineFields(row);
    if (fields) return fields.map((field) => createTextLine("note", field, row));

    if (isWrappedAmount(row, rows[index - 1] ?? state.precedingRow, state))
      return { ...createTextLine("data", row[0].text, row), descriptionCells: row };

    const cells = removeMarginCells(row, state.headers);
    const item = readDataRow(isSentence(cells, state) ? joinCells(cells) : cells, state);
    const { line, dateCell } = item;
    if (isExchangeDetail(line)) {
      if (datedLine && CONVERTED_AMOUNT.test(line.text)) datedLine.amount ||= line.amount;
      return [];
    }
    if (!line.date) {
      const completesRow = datedLine?.description && !hasAmount(datedLine) && !datedLine.balance;
      return classifyUndatedRow(item, completesRow ? { ...state, repeatsDates: false } : state);
    }
    if (isTransactionLine(line)) state.amountColumn = findSeparateAmount(row);
    const hasDateHeader = state.headers.some(({ role }) => role === "date");
    if (isTransactionLine(line) && (line.description || hasDateHeader)) {
      state.dateColumn = dateCell;
      state.repeatsDates ||= line.date === datedLine?.date;
    }
    datedLine = line;
    return item;
  });
}
