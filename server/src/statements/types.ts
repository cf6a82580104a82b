export const STATEMENT_FILE_TYPES = ["pdf", "image", "sheet"] as const;
export type StatementFileType = (typeof STATEMENT_FILE_TYPES)[number];

export const STATEMENT_WARNINGS = [
  "total_mismatch",
  "unread_lines",
  "unsigned_amounts",
  "ocr_used",
] as const;
export type StatementWarning = (typeof STATEMENT_WARNINGS)[number];

export const ROW_WARNINGS = [
  "balance_mismatch",
  "doubtful_value",
  "foreign_currency",
  "other_account",
] as const;
export type RowWarning = (typeof ROW_WARNINGS)[number];

export type StatementAccountType = "checking" | "savings" | "credit_card";

/** Cell text by row index, then column index. */
export type Table = string[][];

/** Zero-based column indexes. Requires `amount`, or at least one of `debit` and `credit`. */
export interface ColumnMapping {
  date: number;
  description: number;
  amount?: number;
  debit?: number;
  credit?: number;
}

export interface ParseOptions {
  password?: string;
  columnMapping?: ColumnMapping;
  /** Type of the account that the user chose; used where the file does not reveal its own. */
  accountType?: StatementAccountType;
  /** YYYY-MM of the newest rows; used where the file states no year. */
  lastMonth?: string;
}

export interface StatementRow {
  /** The printed date, as YYYY-MM-DD. */
  statementDate: string;
  /** The date that decides the month; later than `statementDate` for a shifted installment. */
  date: string;
  description: string;
  /** Negative is money out, on cards too. */
  amountCents: number;
  installmentNumber: number | null;
  installmentCount: number | null;
  /** Text of the file's own category column. */
  sourceCategory: string | null;
  mcc: number | null;
  warnings: RowWarning[];
}

/** The comparison of the rows with the printed total or with the printed balances. */
export interface TotalCheck {
  kind: "total" | "balance";
  expectedCents: number;
  actualCents: number;
}

export interface Statement {
  fileType: StatementFileType;
  accountType: StatementAccountType;
  institution: string | null;
  accountNumber: string | null;
  /** Equal for two exports of the same layout. */
  layoutKey: string;
  /** In file order. With the `unsigned_amounts` warning, every amount is negative. */
  rows: StatementRow[];
  totalCheck: TotalCheck | null;
  closingBalance: { date: string; amountCents: number } | null;
  /** Set for a card. `totalCents` is positive and excludes the previous bill's payment. */
  invoice: { closingDate: string; totalCents: number } | null;
  warnings: StatementWarning[];
  /** Text of the lines behind the `unread_lines` warning. */
  unreadLines: string[];
}
