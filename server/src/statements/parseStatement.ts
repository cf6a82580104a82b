import { detectColumns } from "./columns.ts";
import { readCsv } from "./readers/csv.ts";
import { extractRows } from "./rows.ts";
import { StatementError } from "./StatementError.ts";
import type { ParseOptions, Statement } from "./types.ts";

/** Runs format reader, column detection and row extraction. Rejects with `StatementError`. */
export async function parseStatement(
  bytes: Uint8Array,
  options: ParseOptions = {},
): Promise<Statement> {
  const table = readCsv(bytes);
  const columns = options.columnMapping ?? detectColumns(table);
  const rows = extractRows(table, columns);
  if (rows.length === 0)
    throw new StatementError("no_transactions", "no row has a date and an amount");
  return {
    fileType: "sheet",
    accountType: options.accountType ?? "checking",
    institution: null,
    accountNumber: null,
    layoutKey: JSON.stringify(columns),
    rows,
    totalCheck: null,
    closingBalance: null,
    invoice: null,
    warnings: [],
    unreadLines: [],
  };
}
