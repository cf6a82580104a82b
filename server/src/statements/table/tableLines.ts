import { createLine, hasAmount, joinText, type SourceLine } from "../sourceDocument.ts";
import { StatementError } from "../StatementError.ts";
import type { ColumnMapping, Table } from "../types.ts";
import { parseAmount } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { hasWord, isHeading } from "../vocabulary.ts";
import { detectColumns } from "./columns.ts";
import { createDataLine } from "./dataLine.ts";
import { type ColumnRole, getHeaderRole, isAmountRole, isHeaderRow } from "./headers.ts";

export interface Sheet {
  name: string;
  table: Table;
}

/** The rows under one header. The rows above the first header have an empty `header`. */
interface Section {
  header: string[];
  rows: Table;
}

const PREVIEW_ROW_COUNT = 8;

function isTransactionRow(cells: string[]): boolean {
  const dateIndex = cells.findIndex(isDate);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && parseAmount(cell));
}

/** The second line of a header, such as "Entrada" and "Saída" under "Valor". */
function isSubheaderRow(cells: string[]): boolean {
  const titles = cells.filter(Boolean);
  return (
    titles.length > 1 &&
    titles.every((title) => !/\d/.test(title) && getHeaderRole(title) !== "unknown")
  );
}

function splitSections(table: Table): Section[] {
  let section: Section = { header: [], rows: [] };
  const sections = [section];
  for (const cells of table) {
    if (isHeaderRow(cells)) {
      section = { header: cells, rows: [] };
      sections.push(section);
    } else if (section.header.length > 0 && section.rows.length === 0 && isSubheaderRow(cells)) {
      const { header } = section;
      const length = Math.max(header.length, cells.length);
      section.header = Array.from({ length }, (_, index) => cells[index] || header[index] || "");
    } else if (cells.some(Boolean)) {
      section.rows.push(cells);
    }
  }
  return sections;
}

/** Returns the column index at which `header` starts a second table, or -1. */
function findSecondTableIndex(header: string[]): number {
  const roles = header.map(getHeaderRole);
  const isComplete = (part: ColumnRole[]): boolean =>
    part.includes("date") && part.some(isAmountRole);
  const firstRole = roles[header.findIndex(Boolean)];
  return roles.findIndex(
    (role, index) =>
      (role === firstRole || header[index - 1] === "") &&
      isComplete(roles.slice(0, index)) &&
      isComplete(roles.slice(index)),
  );
}

/** Splits at each header, and between tables that stand side by side. */
function findSections(table: Table): Section[] {
  const sections = splitSections(table);
  const splitIndex = findSecondTableIndex(sections[1]?.header ?? []);
  if (splitIndex < 0) return sections;
  return [
    ...splitSections(table.map((cells) => cells.slice(0, splitIndex))),
    ...findSections(table.map((cells) => cells.slice(splitIndex))),
  ];
}

/** A row of bare values takes its labels from the row above, one note for each pair. */
function createNotes(rows: Table): SourceLine[] {
  return rows.flatMap((cells, rowIndex) => {
    const labels = rows[rowIndex - 1];
    if (!labels || cells.some(hasWord)) return createLine("note", joinText(cells));
    return cells.map((cell, index) => createLine("note", joinText([labels[index] ?? "", cell])));
  });
}

function createDataLines({ header, rows }: Section, roles: ColumnRole[]): SourceLine[] {
  const lines = [createLine("header", joinText(header.length > 0 ? header : roles))];
  for (const cells of rows) {
    const line = createDataLine(cells, roles);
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
    lines.push(line);
  }
  return lines;
}

function convertSection(
  section: Section,
  sectionCount: number,
  mapping?: ColumnMapping,
): SourceLine[] {
  const { header, rows } = section;
  const isTitleBlock = sectionCount > 1 && header.length === 0;
  // "Vencimento | Valor" above the real table labels the invoice's total.
  const isForm =
    sectionCount > 2 &&
    header.some((cell) => /venc|due/i.test(cell)) &&
    !rows.some((cells) => isTransactionRow(cells) && cells.some(hasWord));
  const roles = isTitleBlock || isForm ? null : detectColumns(header, rows, mapping);
  return roles ? createDataLines(section, roles) : createNotes([header, ...rows]);
}

/** Detects the columns of every table in `sheets`. Throws `mapping_required` if none is clear. */
export function convertSheetsToLines(sheets: Sheet[], mapping?: ColumnMapping): SourceLine[] {
  const sectionsBySheet = sheets.map(({ name, table }) => ({
    name,
    sections: findSections(table),
  }));
  const lines = sectionsBySheet.flatMap(({ name, sections }) =>
    [createLine("break", ""), createLine("note", name)].concat(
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
  const tablePreview = rows.slice(startIndex, startIndex + PREVIEW_ROW_COUNT);
  throw new StatementError("mapping_required", "date or amount column is ambiguous", tablePreview);
}
