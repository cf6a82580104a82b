import { joinText } from "../sourceDocument.ts";
import { findMaxBy, getShare } from "../statistics.ts";
import type { ColumnMapping, Table } from "../types.ts";
import { parseAmount, parseCents } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { type Column, profileColumns, SAMPLE_ROW_COUNT } from "./columnProfile.ts";
import { type ColumnRole, isAmountRole } from "./headers.ts";

const MIN_VARIED_ROW_COUNT = 5;
const SECONDARY_DATE_HEADER = /venc|contab|balancete|process|liquida|fatura|due|semana/;
const PRIMARY_AMOUNT_HEADER = /r\$|brl|reais|liquido|net|pago|real|parcela|na fatura/;

function filterByRole(columns: Column[], role: ColumnRole): Column[] {
  return columns.filter((column) => column.role === role);
}

function assignUniqueRole(columns: Column[], role: ColumnRole, selected: Column | undefined): void {
  for (const column of filterByRole(columns, role)) column.role = "ignored";
  if (selected) selected.role = role;
}

function selectDateColumn(columns: Column[]): void {
  const candidates = columns.filter(
    ({ role, content }) => role === "date" || (role === "unknown" && content === "date"),
  );
  const getScore = ({ role, content, header }: Column): number =>
    4 * Number(content === "date") +
    2 * Number(!SECONDARY_DATE_HEADER.test(header)) +
    Number(role === "date");
  assignUniqueRole(columns, "date", findMaxBy(candidates, getScore));
}

function isRunningBalance(balance: Column, others: Column[]): boolean {
  const balances = balance.cells.map((cell) => parseCents(cell) ?? NaN);
  const matches = balances.slice(1).map((cents, index) => {
    const changeCents = Math.abs(cents - (balances[index] ?? NaN));
    const adjacentCells = others.flatMap((column) => column.cells.slice(index, index + 2));
    return adjacentCells.some((cell) => parseAmount(cell)?.absoluteCents === changeCents);
  });
  // Only the first sampled rows are adjacent in the file.
  return getShare(matches.slice(0, SAMPLE_ROW_COUNT / 6), Boolean) > 0.6;
}

function areExclusive(first: Column, second: Column): boolean {
  return first.cells.every(
    (cell, index) => !parseCents(cell) || !parseCents(second.cells[index] ?? ""),
  );
}

/** A numeric column that fills the gaps of a lone debit or credit column is its counterpart. */
function inferCounterpartColumn(columns: Column[]): void {
  const [named, ...others] = columns.filter(({ role }) => isAmountRole(role));
  if (!named || named.role === "amount" || others.length > 0) return;
  const counterpart = filterByRole(columns, "unknown").find(
    (column) => column.content === "number" && areExclusive(column, named),
  );
  if (counterpart) counterpart.role = named.role === "debit" ? "credit" : "debit";
}

/** Finds the amount among columns that have no known header. Leaves an ambiguous set alone. */
function inferAmountColumns(columns: Column[]): void {
  const numeric = filterByRole(columns, "unknown").filter(({ content }) => content === "number");
  const formatted = numeric.filter(({ values }) => values.some((value) => /\D/.test(value)));
  const candidates = formatted.length > 0 ? formatted : numeric;
  const balance = candidates.findLast((column) =>
    isRunningBalance(
      column,
      candidates.filter((other) => other !== column),
    ),
  );
  if (balance) balance.role = "balance";
  const [first, second, ...others] = candidates.filter((column) => column !== balance);
  if (first && !second) first.role = "amount";
  if (!first || !second || others.length > 0) return;

  const debit = [first, second].find(({ values }) =>
    values.every((value) => (parseCents(value) ?? 0) <= 0),
  );
  if (!areExclusive(first, second) || !debit) return;
  debit.role = "debit";
  (debit === first ? second : first).role = "credit";
}

function selectAmountColumn(columns: Column[]): void {
  const named = filterByRole(columns, "amount");
  if (!columns.some(({ role }) => isAmountRole(role))) inferAmountColumns(columns);
  if (named.length < 2) return;
  const filled = named.filter(({ values }) => values.some((value) => parseCents(value)));
  const net = filled.filter(({ header }) => /liquido|net/.test(header));
  const primary = filled.filter(({ header }) => PRIMARY_AMOUNT_HEADER.test(header));
  // A summary beside the table fills only a few of its rows.
  const complete = filled.filter(({ cells }) => getShare(cells, Boolean) >= 0.95);
  const areEqual = new Set(filled.map(({ cells }) => cells.join())).size === 1;
  const selected = areEqual ? filled : [net, primary, complete].find((group) => group.length === 1);
  assignUniqueRole(columns, "amount", selected?.[0]);
}

function selectDescriptionColumns(columns: Column[]): void {
  const named = filterByRole(columns, "description").filter(({ content }) => content !== "empty");
  // Beside another description, a name column with few distinct values holds the cardholders.
  const holder = named.find(
    ({ header, values }) =>
      /^n[ao]me$/.test(header) && new Set(values).size <= Math.min(3, values.length / 4),
  );
  if (holder && named.length > 1) holder.role = "ignored";
  // A column that repeats one value describes no row.
  if (named.some(({ values }) => values.length < MIN_VARIED_ROW_COUNT || new Set(values).size > 1))
    return;
  const textColumns = columns.filter(
    ({ content, values }) =>
      content === "text" && getShare(values, (value) => /^[\da-f-]{16,}$/i.test(value)) < 0.5,
  );
  const unnamed = filterByRole(textColumns, "unknown");
  // "Conta" is a bill in some sheets and a bank account in others, so it comes last.
  const fallbacks = [/^(obs|not|ref)/, /^conta/].map((pattern) =>
    filterByRole(textColumns, "ignored").filter(({ header }) => pattern.test(header)),
  );
  const selected = [unnamed, ...fallbacks].find((group) => group.length > 0) ?? [];
  for (const column of selected) column.role = "description";
}

/** Returns the role of each column, or null where the date or the amount column is ambiguous. */
export function detectColumns(
  header: string[],
  rows: Table,
  mapping?: ColumnMapping,
): ColumnRole[] | null {
  const columns = profileColumns(header, rows);
  if (mapping) {
    for (const role of ["date", "description", "amount", "debit", "credit"] as const) {
      assignUniqueRole(columns, role, columns[mapping[role] ?? -1]);
    }
  } else {
    selectDateColumn(columns);
    selectAmountColumn(columns);
    inferCounterpartColumn(columns);
    selectDescriptionColumns(columns);
  }
  const roles = columns.map((column) => column.role);
  const hasDates = roles.includes("date") || rows.some((cells) => isDate(joinText(cells)));
  return hasDates && roles.some(isAmountRole) ? roles : null;
}
