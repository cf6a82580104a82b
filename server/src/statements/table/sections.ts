import { normalizeText } from "../../utils/text.ts";
import type { Table } from "../types.ts";
import { parseAmount } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { type ColumnRole, getHeaderRole, isAmountRole, isHeaderRow } from "./headers.ts";

/** The rows under one header. The rows above the first header have an empty `header`. */
export interface Section {
  header: string[];
  rows: Table;
}

const DATE_PART_HEADERS = [/^(dia|day)$/, /^(mes|month)$/, /^(ano|year)$/];

export function isTransactionRow(cells: string[]): boolean {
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

/** Some exports title the debit and credit columns, but not the date and the description. */
function isAmountsOnlyHeader(cells: string[]): boolean {
  if (cells[0] !== "" || cells[1] !== "" || !isSubheaderRow(cells)) return false;
  const roles = cells.map(getHeaderRole);
  return roles.includes("debit") && roles.includes("credit");
}

function splitSections(table: Table): Section[] {
  let section: Section = { header: [], rows: [] };
  const sections = [section];
  for (const cells of table) {
    const followsHeader = section.header.length > 0 && section.rows.length === 0;
    if (isHeaderRow(cells) || (section.header.length === 0 && isAmountsOnlyHeader(cells))) {
      section = { header: cells, rows: [] };
      sections.push(section);
    } else if (followsHeader && isSubheaderRow(cells)) {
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
export function findSections(table: Table): Section[] {
  const sections = splitSections(table);
  const splitIndex = findSecondTableIndex(sections[1]?.header ?? []);
  if (splitIndex < 0) return sections;
  return [
    ...splitSections(table.map((cells) => cells.slice(0, splitIndex))),
    ...findSections(table.map((cells) => cells.slice(splitIndex))),
  ];
}

/** Writes the whole date into the day column of a table with separate month and year columns. */
export function joinDateColumns({ header, rows }: Section): Section {
  const indexes = DATE_PART_HEADERS.map((pattern) =>
    header.findIndex((title) => pattern.test(normalizeText(title))),
  );
  const [dayIndex = -1, monthIndex = -1] = indexes;
  if (dayIndex < 0 || monthIndex < 0) return { header, rows };
  const joinDate = (cells: string[]): string[] => {
    const date = indexes.flatMap((index) => cells[index] || []).join("/");
    return cells[dayIndex] && isDate(date) ? cells.with(dayIndex, date) : cells;
  };
  return { header, rows: rows.map(joinDate) };
}
