import { normalizeText } from "../../utils/text.ts";
import { joinText } from "../sourceDocument.ts";
import { findMaxBy } from "../statistics.ts";
import { getHeaderRole, isHeaderRow } from "../table/headers.ts";
import { isMoney } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { isHeading, SUMMARY_HEADING } from "../vocabulary.ts";
import type { HeaderCell } from "./cellRoles.ts";
import { isPaymentSlipRow, readFormFields } from "./formFields.ts";
import {
  getTexts,
  groupColumns,
  groupRows,
  isValue,
  measureOverlap,
  type TextBox,
  type TextRow,
} from "./textBoxes.ts";

/** In font sizes. */
const MAX_HEADER_LINE_GAP = 1.3;
const MIN_DATE_COLUMN_LENGTH = 3;

export function isTableHeader(row: TextRow, nextRow: TextRow | undefined): boolean {
  if (!isHeaderRow(getTexts(row)) || isPaymentSlipRow(row)) return false;
  const labelsForm = nextRow?.every(isValue) && readFormFields(nextRow, row);
  return !labelsForm && !SUMMARY_HEADING.test(normalizeText(row[0].text));
}

function continuesHeader(upper: TextRow | undefined, lower: TextRow): boolean {
  if (!upper || lower[0].y - upper[0].y > MAX_HEADER_LINE_GAP * lower[0].fontSize) return false;
  return [upper, lower].every(
    (row) => !row.some(({ text }) => /\d/.test(text)) && (row.length > 1 || isHeaderWord(row[0])),
  );
}

function isHeaderWord({ text }: TextBox): boolean {
  return /^(data|dt|valor|saldo|\(?r\$)\S*( \S+)?$/i.test(text) && !isHeading(text);
}

/** Removes a title such as "Movimentos (R$)" that stands over "Créditos" and "Débitos". */
function removeGroupTitles(cells: TextBox[]): TextBox[] {
  const subtitles = ["debit", "credit"].flatMap(
    (role) => cells.find(({ text }) => getHeaderRole(text) === role) ?? [],
  );
  if (subtitles.length < 2) return cells;
  return cells.filter((cell) =>
    subtitles.every((subtitle) => cell.y >= subtitle.y || measureOverlap(cell, subtitle) < 0),
  );
}

function stackCells(rows: TextRow[], y: number): TextBox[] {
  return groupColumns(removeGroupTitles(rows.flat())).map((column) => ({
    ...column[0],
    text: joinText(getTexts(column)),
    left: Math.min(...column.map((cell) => cell.left)),
    right: Math.max(...column.map((cell) => cell.right)),
    y,
  }));
}

/** Joins the lines of each header whose titles wrap, such as "Valor em" over "dólar". */
export function mergeHeaderLines(rows: TextRow[]): TextRow[] {
  const groups: [TextRow, ...TextRow[]][] = [];
  for (const [index, row] of rows.entries()) {
    if (continuesHeader(rows[index - 1], row)) groups.at(-1)?.push(row);
    else groups.push([row]);
  }
  return groups.flatMap((group) => {
    if (group.length === 1) return group;
    const cells = stackCells(group, group[0][0].y);
    return isHeaderRow(getTexts(cells)) ? groupRows(cells) : group;
  });
}

/** Returns the bare day numbers that start the rows, unless they merely count them. */
function findDayNumbers(rows: TextRow[]): TextBox[] {
  const cells = rows
    .map((row) => row[0])
    .filter(({ text }) => /^(0[1-9]|[12]\d|3[01])$/.test(text));
  const steps = cells.slice(1).map(({ text }, index) => Number(text) - Number(cells[index]?.text));
  const isSorted = steps.every((step) => step >= 0) || steps.every((step) => step <= 0);
  const isCounter = steps.every((step) => Math.abs(step) === 1);
  return isSorted && !isCounter ? cells : [];
}

/** Finds the date column of a table without a header, wherever it stands in the rows. */
export function inferDateHeader(rows: TextRow[]): HeaderCell[] {
  const amountRows = rows.filter((row) => row.length > 2 && getTexts(row).some(isMoney));
  const fullDates = amountRows.flatMap(
    (row) => row.find(({ text }) => /\D/.test(text) && isDate(text)) ?? [],
  );
  const dates = fullDates.length > 1 ? fullDates : findDayNumbers(amountRows);
  const countAligned = (cell: TextBox): number =>
    dates.filter((other) => measureOverlap(cell, other) > 0).length;
  const date = findMaxBy(dates.slice(0, 10), countAligned);
  if (!date || countAligned(date) < Math.max(MIN_DATE_COLUMN_LENGTH, dates.length / 2)) return [];
  return [{ ...date, role: "date" }];
}

/** Returns the latest of `earlierHeaders` whose date title stands over the first row's date. */
export function findContinuedHeader(
  rows: TextRow[],
  earlierHeaders: HeaderCell[][],
): HeaderCell[] | undefined {
  const firstRow = rows.find((row) => getTexts(row).some(isMoney) && getTexts(row).some(isDate));
  const date = firstRow?.find(({ text }) => isDate(text));
  return earlierHeaders.findLast((headers) =>
    headers.some((header) => date && header.role === "date" && measureOverlap(header, date) > 0),
  );
}

/** Titles such as "Data do aniversário" and "Saldo" head dated numbers that are no transactions. */
export function isBalanceTableHeader(row: TextRow): boolean {
  const titles = getTexts(row);
  if (titles.some((title) => /\d/.test(title)) || isHeaderRow(titles)) return false;
  const [firstRole, ...otherRoles] = titles.map(getHeaderRole);
  return firstRole === "date" && otherRoles[0] === "balance";
}
