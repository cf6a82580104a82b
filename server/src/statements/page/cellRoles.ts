import { findMaxBy } from "../statistics.ts";
import { type ColumnRole, getHeaderRole, isAmountRole } from "../table/headers.ts";
import { isMoney, parseAmount } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { hasWord, isHeading, parseDirection } from "../vocabulary.ts";
import { isAligned, isValue, measureOverlap, type TextBox, type TextRow } from "./textBoxes.ts";

export interface HeaderCell extends TextBox {
  role: ColumnRole;
}

/** A time, a document or tax number, a masked card number or a stray symbol. */
const NON_DESCRIPTIVE_CELL =
  /^(\d{1,2}[:h]\d{2}(:\d{2})?|[^\p{L}/]*(\/\d{4}-\d\d)?|[xX*•.· ]+\d{4}|R\$|BRL?)$/u;
/** A printed spreadsheet drops trailing zeros. */
const TRIMMED_AMOUNT = /^-?\d{1,6}([.,]\d)?$/;
const INSTALLMENT_CELL = /^\d{1,2} ?(\/|de) ?\d{1,2}$/;

export function createHeaderCells(row: TextRow): HeaderCell[] {
  const cells = row.map((cell) => ({ ...cell, role: getHeaderRole(cell.text) }));
  if (cells.some(({ role }) => isAmountRole(role))) return cells;
  return cells.map((cell) => (cell.role === "direction" ? { ...cell, role: "amount" } : cell));
}

function isNumericHeader({ role }: HeaderCell): boolean {
  return isAmountRole(role) || role === "balance" || role === "otherAmount";
}

function findHeader(cell: TextBox, headers: HeaderCell[]): HeaderCell | undefined {
  return findMaxBy(headers, (header) => measureOverlap(cell, header));
}

/** A right-aligned amount can lie nearer the next column's left-aligned header than its own. */
function findNumericHeader(cell: TextBox, headers: HeaderCell[]): HeaderCell | undefined {
  const nearest = findHeader(cell, headers.filter(isNumericHeader));
  if (nearest && measureOverlap(cell, nearest) > 0) return nearest;
  const preceding = headers.findLast((header) => header.left < cell.right);
  return preceding && isNumericHeader(preceding) ? preceding : nearest;
}

function findDateCell(row: TextRow, headers: HeaderCell[]): TextBox | undefined {
  return row.find((cell, index) => {
    const header = findHeader(cell, headers);
    const isUnderDateHeader =
      header?.role === "date" && (headers.length > 1 || measureOverlap(cell, header) > 0);
    if (isUnderDateHeader && /^dia$/i.test(header.text) && /^\d$/.test(cell.text)) return true;
    if (!isDate(cell.text))
      return (
        isUnderDateHeader &&
        /^(\d{2}|\d{6}|\d+\/[\d/]+)$/.test(cell.text) &&
        !isDate(row[index + 1]?.text ?? "")
      );
    if (isUnderDateHeader) return true;
    return (
      /\D/.test(cell.text) &&
      row.slice(0, index).every(({ text }) => text.length < 3 || !hasWord(text))
    );
  });
}

function getAmountRole(
  cell: TextBox,
  amounts: TextBox[],
  headers: HeaderCell[],
  isInvoice: boolean,
): ColumnRole {
  if (headers.some(({ role }) => isAmountRole(role))) {
    const numericHeaders = headers.filter(isNumericHeader);
    const header =
      numericHeaders.length === amounts.length
        ? numericHeaders[amounts.indexOf(cell)]
        : findNumericHeader(cell, headers);
    if (header && numericHeaders.length >= amounts.length) return header.role;
    // Of more amounts than headers, only those under a header belong to its column.
    const isUnderAmountHeader = (amount: TextBox): boolean =>
      headers.some((other) => isAmountRole(other.role) && measureOverlap(amount, other) > 0);
    if (header && amounts.some(isUnderAmountHeader))
      return measureOverlap(cell, header) > 0 ? header.role : "otherAmount";
  }
  // An invoice prints the foreign value before the amount; a statement, the balance after it.
  if (isInvoice || amounts.length === 1) return cell === amounts.at(-1) ? "amount" : "otherAmount";
  if (cell === amounts.at(-1)) return "balance";
  return cell === amounts.at(-2) ? "amount" : "otherAmount";
}

/** A city, a payment method or a foreign value, in a column that the header names as such. */
function isSecondaryCell(cell: TextBox, header: HeaderCell, headers: HeaderCell[]): boolean {
  if (header.role === "otherAmount") return /^\D{0,5}[\d.,]+$/.test(cell.text);
  return (
    header.role === "ignored" &&
    isAligned(header.left, cell.left, cell.fontSize) &&
    headers.some(({ role }) => role === "description") &&
    !isHeading(cell.text)
  );
}

function getTextRole(cell: TextBox, headers: HeaderCell[], hasAmount: boolean): ColumnRole {
  const header = findHeader(cell, headers);
  const role = header && measureOverlap(cell, header) > 0 ? header.role : "unknown";
  if ((role === "direction" || role === "type") && parseDirection(cell.text)) return "direction";
  if (role === "category" || role === "status" || role === "mcc" || role === "installment")
    return role;
  if (isAmountRole(role) && !hasAmount && parseAmount(cell.text)) return role;
  if (role !== "date" && INSTALLMENT_CELL.test(cell.text)) return "installment";
  const startsDescription = header && isAligned(header.left, cell.left, cell.fontSize);
  if (role === "description" && startsDescription && /^\d+$/.test(cell.text)) return role;
  if (header && isSecondaryCell(cell, header, headers)) return "ignored";
  return NON_DESCRIPTIVE_CELL.test(cell.text) || isDate(cell.text) ? "ignored" : "description";
}

/** Removes the text of a legend that stands left of the table and shares a baseline with `row`. */
export function removeMarginCells(row: TextRow, headers: HeaderCell[]): TextRow {
  const [firstHeader, ...otherHeaders] = headers.filter(({ role }) => role !== "unknown");
  if (firstHeader?.role !== "date" || !otherHeaders.some(({ role }) => role === "description"))
    return row;
  const [first, ...others] = row.filter((cell) => cell.right > firstHeader.left || isValue(cell));
  const startsTableRow = first && (isDate(first.text) || (hasWord(first.text) && !isValue(first)));
  return startsTableRow && !isHeading(row[0].text) ? [first, ...others] : row;
}

/** Leaves out the numbers of other columns, such as the document "69.10" or the yield "0,50". */
function listAmountCells(row: TextRow, headers: HeaderCell[]): TextBox[] {
  const numericHeaders = headers.filter(isNumericHeader);
  const isTrimmedAmount = ({ text, right, fontSize }: TextBox): boolean =>
    row.length > 3 &&
    TRIMMED_AMOUNT.test(text) &&
    numericHeaders.some((header) => isAligned(header.right, right, fontSize));
  const cells = row.filter((cell) => isMoney(cell.text) || isTrimmedAmount(cell));
  const isUnderNumericHeader = (cell: TextBox): boolean =>
    numericHeaders.some((header) => measureOverlap(cell, header) > 0);
  const isOtherNumber = (cell: TextBox): boolean =>
    !isUnderNumericHeader(cell) &&
    headers.some(
      ({ role, right }) =>
        (role === "ignored" || role === "unknown") && isAligned(right, cell.right, cell.fontSize),
    );
  const isIdentifier = (cell: TextBox): boolean =>
    /^\d+\.\d\d$/.test(cell.text) && findHeader(cell, headers)?.role === "ignored";
  if (!cells.some(isUnderNumericHeader)) return cells;
  return cells.filter(
    (cell) => !isOtherNumber(cell) && (isUnderNumericHeader(cell) || !isIdentifier(cell)),
  );
}

/** Assigns a role to each cell of `row` by its content and the header above it, if any. */
export function assignCellRoles(
  row: TextRow,
  headers: HeaderCell[],
  isInvoice: boolean,
): ColumnRole[] {
  const dateCell = findDateCell(row, headers);
  const amounts = listAmountCells(row, headers);
  return row.map((cell) => {
    if (cell === dateCell) return "date";
    if (amounts.includes(cell)) return getAmountRole(cell, amounts, headers, isInvoice);
    const isWrappedNumber = row.length === 1 && /^\d{3,}$/.test(cell.text);
    if (
      isWrappedNumber &&
      (headers.length < 2 || findHeader(cell, headers)?.role === "description")
    )
      return "description";
    // Without a date, a bare number under the amount header is a page number.
    return getTextRole(cell, headers, amounts.length > 0 || !dateCell);
  });
}
