import type { Schema } from "@/services/api";

export const COLUMN_ROLES = ["date", "description", "amount", "debit", "credit"] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];
export type PartialMapping = Partial<Schema<"ColumnMapping">>;

/** A signed amount column excludes separate debit and credit columns. */
const EXCLUDED_ROLES: Partial<Record<ColumnRole, string[]>> = {
  amount: ["debit", "credit"],
  debit: ["amount"],
  credit: ["amount"],
};

/** Gives `role` to the column, or takes it away if the column has it. A column has at most one role. */
export function toggleColumnRole(
  mapping: PartialMapping,
  role: ColumnRole,
  columnIndex: number,
): PartialMapping {
  const keptEntries = Object.entries(mapping).filter(
    ([otherRole, index]) => index !== columnIndex && !EXCLUDED_ROLES[role]?.includes(otherRole),
  );
  return Object.fromEntries(
    mapping[role] === columnIndex ? keptEntries : [...keptEntries, [role, columnIndex]],
  );
}

export function isMappingComplete(mapping: PartialMapping): mapping is Schema<"ColumnMapping"> {
  return [
    mapping.date,
    mapping.description,
    mapping.amount ?? mapping.debit ?? mapping.credit,
  ].every((index) => index !== undefined);
}

/** Returns each non-empty column with the text of its cells. */
export function listColumnSamples(table: string[][]): { columnIndex: number; cells: string[] }[] {
  const columnCount = Math.max(0, ...table.map((row) => row.length));
  return Array.from({ length: columnCount }, (_, columnIndex) => ({
    columnIndex,
    cells: table.flatMap((row) => row[columnIndex] || []),
  })).filter(({ cells }) => cells.length > 0);
}
