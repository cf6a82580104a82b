import { getSignedCents, type PrintedAmount, type Sign } from "../values/amounts.ts";
import type { DateParts } from "../values/dates.ts";
import * as vocabulary from "../vocabulary.ts";

/** Longer text is a sentence that only mentions a heading's words. */
const MAX_HEADING_LENGTH = 60;
const MIN_SUBTOTAL_ROW_COUNT = 3;
const RELATIVE_DAY = /^(hoje|ontem|anteontem|today|yesterday)$/;
const TABLE_END =
  /^(total( geral)?|totais|saldo (final|atual|(de|da|em) conta( corrente)?)( do periodo)?)([^a-z]|r\$)*$/;

/** Follows the headings of a document, which give the lines below them a date and a meaning. */
export class SectionTracker {
  /** The date of a row that prints none. */
  date: DateParts | null = null;
  /** The direction of a row that prints no sign. */
  direction: Sign = 0;
  /** True under a heading of scheduled rows or future installments. */
  isExcluded = false;
  /** True where such a heading ended the previous page, so its rows may be on this one. */
  mayBeExcluded = false;
  /** True from a column header to the table's total. */
  isInTable = false;
  /** True from the total or the summary that follows rows until the next row. */
  isAfterLedger = false;
  /** Increases at each header and heading. */
  blockIndex = 0;

  private hasExcludedRows = false;
  private hasExcludedTotals = false;
  /** True right after such a heading that prints a sum, which may be a mere summary line. */
  private isExclusionTentative = false;
  private hasRows = false;
  private isPageStart = false;
  /** True once two adjacent rows have printed the same date. */
  private repeatsDates = false;
  private followsUnknownText = false;
  private isDateFromHeading = false;
  /** The latest run of rows that each print a date. */
  private datedRun = { rowCount: 0, sumCents: 0 };

  readBoundary(kind: "break" | "header"): void {
    this.followsUnknownText = false;
    this.cancelTentativeExclusion();
    if (kind === "break") {
      this.mayBeExcluded = this.isExcluded && !this.hasExcludedRows && !this.hasExcludedTotals;
      // A list of future rows continues on the next page; a summary box does not.
      this.isExcluded &&= this.hasExcludedRows;
      this.isPageStart = true;
      return;
    }
    const startsNewTable = this.hasExcludedRows ? !this.isPageStart : this.hasExcludedTotals;
    if (startsNewTable) this.isExcluded = false;
    this.isInTable = true;
    this.blockIndex++;
    if (!this.isPageStart) this.datedRun = { rowCount: 0, sumCents: 0 };
  }

  readTransaction(printedDate: DateParts | null, amount: PrintedAmount): void {
    const { rowCount, sumCents } = this.datedRun;
    this.datedRun = printedDate
      ? { rowCount: rowCount + 1, sumCents: sumCents + getSignedCents(amount) }
      : { rowCount: 0, sumCents: 0 };
    this.isPageStart = false;
    this.followsUnknownText = false;
    if (!printedDate) this.cancelTentativeExclusion();
    this.isExclusionTentative = false;
    this.hasRows = true;
    this.isAfterLedger = false;
    this.hasExcludedRows = this.isExcluded;
    if (!printedDate) return;
    this.repeatsDates ||=
      !this.isDateFromHeading &&
      printedDate.day === this.date?.day &&
      printedDate.month === this.date.month;
    this.date = printedDate;
    this.isDateFromHeading = false;
  }

  readNote(label: string, printedDate: DateParts | null, hasAmount: boolean): void {
    const isHeading = label.length <= MAX_HEADING_LENGTH;
    const direction = vocabulary.parseHeadingDirection(label);
    this.cancelTentativeExclusion();
    if (!printedDate && !hasAmount) this.blockIndex++;
    if (printedDate || direction !== 0) this.followsUnknownText = false;
    else if (!hasAmount && !this.isPageStart) this.followsUnknownText = true;
    // Among dated rows, a line with a sum ends their group or heads the next one.
    if (hasAmount && !this.isDateFromHeading && !this.isPageStart && this.datedRun.rowCount > 0)
      this.direction = 0;
    if (RELATIVE_DAY.test(label)) {
      // Only the clock could date the rows below, so they become unread lines.
      this.date = null;
      this.isInTable = true;
      this.isAfterLedger = false;
    }
    if (printedDate) {
      this.date = printedDate;
      this.isDateFromHeading = true;
    }
    if (
      isHeading &&
      vocabulary.EXCLUDED_HEADING.test(label) &&
      !/^total|fechamento|vencimento\b|[a-z]{4}\.( |$)/.test(label) &&
      (!hasAmount || (this.hasRows && !this.isExcluded && !printedDate))
    ) {
      this.isExcluded = true;
      this.isExclusionTentative = hasAmount;
      this.hasExcludedRows = false;
      this.hasExcludedTotals = false;
    } else if (!printedDate && (vocabulary.SUMMARY_HEADING.test(label) || TABLE_END.test(label))) {
      this.date = null;
      this.direction = 0;
      this.isInTable = false;
      this.isAfterLedger = this.hasRows;
    } else if (isHeading && vocabulary.TRANSACTIONS_HEADING.test(label)) {
      this.mayBeExcluded = false;
      // A card's name may head its share of the future installments.
      this.isExcluded &&= /final \d{4}/.test(label) && !this.hasExcludedTotals;
      if (!this.isPageStart) this.direction = 0;
    }
    // Under a day heading a total opens its rows; elsewhere it closes them.
    if (direction !== 0)
      this.direction = label.startsWith("total") && !this.isDateFromHeading ? 0 : direction;
    if (direction !== 0 && hasAmount && !this.date) this.direction = 0;
    const opensLedger = this.isPageStart && hasAmount && /^saldo( anterior| inicial)?$/.test(label);
    if (this.hasExcludedRows && (label.startsWith("total") || opensLedger)) this.isExcluded = false;
    this.hasExcludedTotals ||= this.isExcluded && hasAmount;
  }

  private cancelTentativeExclusion(): void {
    if (this.isExclusionTentative) this.isExcluded = false;
    this.isExclusionTentative = false;
  }

  /** False where other rows repeat their date, or where unknown text may have ended the table. */
  expectsUndatedRow(): boolean {
    return !this.repeatsDates && !this.followsUnknownText;
  }

  /** Among dated rows, an undated line is a subtotal if it is their sum or starts with "Total". */
  isSubtotal(label: string, amount: PrintedAmount | null): boolean {
    const { rowCount, sumCents } = this.datedRun;
    if (rowCount >= MIN_SUBTOTAL_ROW_COUNT && Math.abs(sumCents) === amount?.absoluteCents)
      return true;
    if (/^(sub)?total (para|d[aeo]s?) /.test(label)) return true;
    // A charge for the use of a limit is negative; the limit itself is not.
    const isLimit = /^limite\b/.test(label) && !(amount && getSignedCents(amount) < 0);
    return !this.isDateFromHeading && (isLimit || /^((sub)?total|saldo)\b/.test(label));
  }
}
