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
import { isDate } from "../values/dates.ts";
import { INVOICE_TITLE, isHeading } from "../vocabulary.ts";
import { assignCellRoles, createHeaderCells, type HeaderCell } from "./cellRoles.ts";
import { splitPageColumns } from "./pageColumns.ts";
import { buildCells, isAligned, measureOverlap, type TextBox, type TextRow } from "./textBoxes.ts";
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
}

const FORM_LABEL =
  /^(com |data d[eo] )?(vencimento|vence em|emissao|fechamento|processamento)|^data d?o? ?documento|^(o )?(valor )?total\b|^saldo\b|^limite\b|^pagamento minimo/;
/** Labels of a payment slip, which look like a table header. */
const PAYMENT_SLIP_LABEL = /(valor|data) (do )?(documento|processamento)|nosso numero/;
const GARBLED_DATE = /^(\w?\d\w?\/|\w?\d\w{3,4} )/;
const UNDATED_CHARGE = /^(repasse de )?iof\b/i;

function getTexts(row: TextBox[]): string[] {
  return row.map((cell) => cell.text);
}

function isPaymentSlipRow(row: TextRow): boolean {
  const text = normalizeText(joinText(getTexts(row)));
  return PAYMENT_SLIP_LABEL.test(text) && !/descri|historico|lancamento/.test(text);
}

function isValue({ text }: TextBox): boolean {
  return isMoney(text) || isDate(text);
}

/** Reads a form, whose values stand under their labels, as one "label value" text per value. */
function readFormFields(row: TextRow, labels: TextRow | undefined): string[] | null {
  if (!labels || !row.some(isValue) || labels.some(isValue)) return null;
  const fields = row.map((cell) =>
    joinText([labels.find((label) => measureOverlap(label, cell) > 0)?.text ?? "", cell.text]),
  );
  if (isPaymentSlipRow(labels)) return fields;
  const isTableHeader = createHeaderCells(labels).some(({ role }) => role === "description");
  return !isTableHeader && FORM_LABEL.test(normalizeText(fields[row.findIndex(isValue)] ?? ""))
    ? fields
    : null;
}

function convertRows(rows: TextRow[], state: LayoutState): PositionedLine[] {
  let dateColumn: TextBox | undefined;
  return rows.flatMap((row, index): PositionedLine | PositionedLine[] => {
    const texts = getTexts(row);
    const createTextLine = (kind: SourceLine["kind"], text: string): PositionedLine => ({
      line: createLine(kind, text),
      row,
      descriptionCells: [],
    });
    if (isHeaderRow(texts) && !isPaymentSlipRow(row)) {
      state.headers = createHeaderCells(row);
      dateColumn = undefined;
      return createTextLine("header", joinText(texts));
    }
    const fields = readFormFields(row, rows[index - 1]);
    if (fields) return fields.map((field) => createTextLine("note", field));

    const roles = assignCellRoles(row, state.headers, state.isInvoice);
    const dateCell = row[roles.indexOf("date")];
    // A date that opens a wrapped description lies to the right of the date column.
    if (dateCell && dateColumn && dateCell.left > dateColumn.right && !texts.some(isMoney)) {
      roles[roles.indexOf("date")] = "description";
    }
    const line = createDataLine(texts, roles);
    if (isExchangeDetail(line)) return [];
    line.isDoubtful = row.some(
      (cell, cellIndex) => cell.isDoubtful && isValue(cell) && roles[cellIndex] !== "balance",
    );
    if (line.date && isTransactionLine(line)) dateColumn = dateCell;
    const descriptionCells = row.filter((_, cellIndex) => roles[cellIndex] === "description");
    // Subtotals and headings start in the date column; rows that omit a repeated date leave it empty.
    const isOutsideTable =
      !line.date &&
      descriptionCells.some((cell) => dateColumn && measureOverlap(cell, dateColumn) > 0);
    if (isOutsideTable && hasAmount(line) && GARBLED_DATE.test(line.text))
      line.date = UNREADABLE_DATE;
    else if (isOutsideTable && !UNDATED_CHARGE.test(line.description))
      return createTextLine("note", line.text);
    return { line, row, descriptionCells };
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
  const state: LayoutState = { headers: [], isInvoice };
  return pageColumns.flatMap((columns) =>
    columns.flatMap((rows) => {
      const lines = mergeSplitRows(mergeWrappedLines(convertRows(rows, state)));
      // Header positions hold for the next page, but not for another column.
      if (columns.length > 1) state.headers = [];
      return [createLine("break", ""), ...demoteStrayLines(lines)];
    }),
  );
}
