import type { Table } from "./types.ts";

export const STATEMENT_ERROR_CODES = [
  "no_transactions",
  "mapping_required",
  "password_required",
  "password_incorrect",
  "year_missing",
  "unsupported_format",
  "corrupt_file",
  "encrypted_spreadsheet",
  "too_many_rows",
  "too_many_pages",
  "too_many_scanned_pages",
  "unpacked_too_large",
  "image_too_large",
  "resource_limit_exceeded",
] as const;
export type StatementErrorCode = (typeof STATEMENT_ERROR_CODES)[number];

export class StatementError extends Error {
  readonly code: StatementErrorCode;
  /** The first rows of the table, for the column-mapping step. Set with `mapping_required`. */
  readonly tablePreview: Table | undefined;

  constructor(code: StatementErrorCode, message: string, tablePreview?: Table) {
    super(message);
    this.name = "StatementError";
    this.code = code;
    this.tablePreview = tablePreview;
  }
}
