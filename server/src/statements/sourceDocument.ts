import type { RowWarning, Statement, StatementFileType } from "./types.ts";

/** One printed line, with its cell text assigned to fields. An absent field is "". */
export interface SourceLine {
  /** A `note` lies outside the transaction table; a `break` starts a page, column or sheet. */
  kind: "data" | "header" | "note" | "break";
  text: string;
  date: string;
  description: string;
  amount: string;
  debit: string;
  credit: string;
  balance: string;
  direction: string;
  installment: string;
  category: string;
  mcc: string;
  status: string;
  isDoubtful: boolean;
  /** Set where the reader can name what is wrong with the line. */
  warning: RowWarning | null;
}

/** What every format reader hands to the interpreter. */
export interface SourceDocument {
  fileType: StatementFileType;
  lines: SourceLine[];
  isOcr?: boolean;
  /** Values that the format states in fields of its own. */
  metadata?: Partial<Pick<Statement, "accountType" | "accountNumber" | "closingBalance">> & {
    closingDate?: string;
    /** The day on which a workbook was last saved, as YYYY-MM-DD. */
    savedDate?: string;
    bankCode?: number;
  };
}

const MAX_TEXT_LENGTH = 500;
/** Anything but a single space between words. PostgreSQL rejects NUL and lone surrogates. */
const IRREGULAR_SPACE = /(?! [!-~])[\s\p{Cc}\p{Cs}]+/gu;

/** The `date` of a line that should have one; the line is reported as unread. */
export const UNREADABLE_DATE = "00/00";

export function createLine(kind: SourceLine["kind"], text: string): SourceLine {
  return {
    kind,
    text,
    date: "",
    description: "",
    amount: "",
    debit: "",
    credit: "",
    balance: "",
    direction: "",
    installment: "",
    category: "",
    mcc: "",
    status: "",
    isDoubtful: false,
    warning: null,
  };
}

export function joinText(parts: string[]): string {
  return parts.filter(Boolean).join(" ");
}

export function hasAmount(line: SourceLine): boolean {
  return Boolean(line.amount || line.debit || line.credit);
}

/** Makes a file's text fit to store and to show. */
export function cleanText(text: string): string {
  return text.slice(0, MAX_TEXT_LENGTH).replace(IRREGULAR_SPACE, " ").trim();
}
