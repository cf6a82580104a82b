import { cleanText, createLine, hasAmount, joinText, type SourceLine } from "../sourceDocument.ts";
import { StatementError } from "../StatementError.ts";
import { getShare } from "../statistics.ts";
import type { ColumnMapping, Table } from "../types.ts";
import { isDate } from "../values/dates.ts";
import { hasWord, isHeading } from "../vocabulary.ts";
import { SAMPLE_ROW_COUNT } from "./columnProfile.ts";
import { detectColumns } from "./columns.ts";
import { createDataLine } from "./dataLine.ts";
import { type ColumnRole, getHeaderRole, isAmountRole } from "./headers.ts";
import { findSections, isTransactionRow, joinDateColumns, type Section } from "./sections.ts";

export interface Sheet {
  name: string;
  table: Table;
}

const PREVIEW_ROW_COUNT = 8;

/** A row of bare values takes its labels from the row above, one note for each pair. */
function createNotes(rows: Table): SourceLine[] {
  return rows.flatMap((cells, rowIndex) => {
    const labels = rows[rowIndex - 1];
    if (!labels || cells.some(hasWord)) return createLine("note", joinText(cells));
    return cells.map((cell, index) => createLine("note", joinText([labels[index] ?? "", cell])));
  });
}

/** Returns the name that is the sender on some rows and the recipient on the others. */
function findHolderName(rows: Table, roles: ColumnRole[]): string | undefined {
  const namesByRow = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(isTransactionRow)
    .map((cells) => cells.filter((_, index) => roles[index] === "description"));
  return namesByRow[0]?.find(
    (name, columnIndex) =>
      hasWord(name) &&
      getShare(namesByRow, (names) => names.includes(name)) >= 0.9 &&
      namesByRow.some((names) => names.includes(name) && names[columnIndex] !== name),
  );
}

/** Returns the index of the column that names the amount's currency, or -1 if it is in reais. */
function findCurrencyIndex(header: string[], roles: ColumnRole[]): number {
  const isInReais = /r\$|brl|reais/i.test(header[roles.findIndex(isAmountRole)] ?? "");
  return isInReais ? -1 : header.findIndex((title) => /^(moeda|(source )?currency)$/i.test(title));
}

function createDataLines({ header, rows }: Section, roles: ColumnRole[]): SourceLine[] {
  const currencyIndex = findCurrencyIndex(header, roles);
  const holderName = findHolderName(rows, roles);
  const lines = [createLine("header", joinText(header.length > 0 ? header : roles))];
  for (const cells of rows) {
    // Only one occurrence goes: a transfer between the holder's own accounts keeps the name.
    const holderIndex = holderName ? cells.indexOf(holderName) : -1;
    const line = createDataLine(holderIndex < 0 ? cells : cells.with(holderIndex, ""), roles);
    const previous = lines.at(-1);
    const followsAmount = previous && hasAmount(previous);
    if (
      followsAmount &&
      line.text === line.description &&
      !isHeading(line.text) &&
      !isDate(line.text)
    ) {
      previous.description = joinText([previous.description, line.description]);
      continue;
    }
    if (!line.date && isDate(line.text)) Object.assign(line, { date: line.text, description: "" });
    // A number beyond the last header means that an unquoted delimiter shifted the cells.
    line.isDoubtful = header.length > 0 && /^\d{1,2}$/.test(cells[header.length] ?? "");
    // A line break before a date means that a stray quote joined two rows.
    line.isDoubtful ||= /\n\d+[/-]\d+[/-]\d+[,;|\t]/.test(line.text);
    if (currencyIndex >= 0 && /^(?!BRL)[A-Z]{3}$/.test(cells[currencyIndex] ?? ""))
      line.warning = "foreign_currency";
    lines.push(line);
  }
  return lines;
}

/** "Vencimento | Valor" above the real table labels the invoice's total. */
function isInvoiceForm({ header, rows }: Section): boolean {
  if (!header.some((cell) => /venc|due/i.test(cell))) return false;
  const namedRows = rows.filter((cells) => isTransactionRow(cells) && cells.some(hasWord));
  return namedRows.length <= (header.map(getHeaderRole).includes("description") ? 0 : 1);
}

function convertSection(
  section: Section,
  sectionCount: number,
  mapping?: ColumnMapping,
): SourceLine[] {
  const { header, rows } = section;
  const isTitleBlock = sectionCount > 1 && header.length === 0;
  const isForm = sectionCount > 2 && isInvoiceForm(section);
  const roles = isTitleBlock || isForm ? null : detectColumns(header, rows, mapping);
  return roles ? createDataLines(section, roles) : createNotes([header, ...rows]);
}

/** Detects the columns of every table in `sheets`. Throws `mapping_required` if none is clear. */
export function convertSheetsToLines(sheets: Sheet[], mapping?: ColumnMapping): SourceLine[] {
  const sectionsBySheet = sheets.map(({ name, table }) => ({
    name,
    sections: findSections(table).map(joinDateColumns),
  }));
  const lines = sectionsBySheet.flatMap(({ name, sections }) =>
    [createLine("break", name), createLine("note", name)].concat(
      ...sections.map((section) => convertSection(section, sections.length, mapping)),
    ),
  );
  if (lines.some((line) => line.kind === "data")) return lines;

  const ambiguous = sectionsBySheet
    .flatMap(({ sections }) => sections)
    .findLast(({ rows }) => rows.some(isTransactionRow));
  if (!ambiguous || lines.some((line) => line.kind === "header")) return lines;
  const rows = [ambiguous.header, ...ambiguous.rows].filter((cells) => cells.length > 0);
  const startIndex = Math.max(0, rows.findIndex(isTransactionRow) - 1);
  const tablePreview = rows
    .slice(startIndex, startIndex + PREVIEW_ROW_COUNT)
    .map((cells) => cells.map(cleanText));
  throw new StatementError("mapping_required", "date or amount column is ambiguous", tablePreview);
}
