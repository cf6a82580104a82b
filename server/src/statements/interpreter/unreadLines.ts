import type { SourceLine } from "../sourceDocument.ts";
import { findAmounts } from "../values/amounts.ts";
import { splitLeadingDate } from "../values/dates.ts";
import * as vocabulary from "../vocabulary.ts";
import type { LineValues } from "./lineValues.ts";
import type { SectionTracker } from "./SectionTracker.ts";

export const MAX_UNREAD_LINE_COUNT = 50;
export const MAX_NOTE_LENGTH = 300;
const WAIVED_AMOUNT = / (isent[ao]|gr[aá]tis)$/i;
/** A bare "05.10" is more often a date, such as a sheet's name. */
const TRAILING_AMOUNT = /^(?!\d\d\.\d\d$).*\d[.,]\d\d ?[-+dc]?$/;
/** A row written with another delimiter than the rest of its file. */
const UNSPLIT_ROW = /^\d+[/-]\d+[/-]\d+[,;|\t](?! \d\d:).*\d/;

/** Tells whether a line that yields no row still has the shape of a transaction. */
export function resemblesTransaction(
  line: SourceLine,
  { date, amount }: LineValues,
  { isInTable, isAfterLedger }: SectionTracker,
): boolean {
  if (amount?.absoluteCents === 0 || WAIVED_AMOUNT.test(line.text)) return false;
  if (isInTable && !isAfterLedger && !line.date && amount && line.description) return true;
  if (date) return vocabulary.hasWord(line.description);
  if (amount && line.date && line.description) return isInTable || /^\W*\d/.test(line.date);
  if (UNSPLIT_ROW.test(line.text.slice(0, MAX_NOTE_LENGTH))) return true;
  const remainder = splitLeadingDate(line.text.slice(0, MAX_NOTE_LENGTH))?.remainder ?? "";
  return (
    /^\p{L}{4}/u.test(remainder) &&
    !vocabulary.isHeading(remainder) &&
    findAmounts(remainder).length > 0
  );
}

/** Collects text with an amount that is no row, but may hold rows if no total confirms the others. */
export class StrayLineCollector {
  private readonly betweenRows: string[] = [];
  private readonly afterLastRow: string[] = [];
  /** Lines with a date and an amount, but no description. */
  private readonly nameless: string[] = [];
  private rowCount = 0;

  readRow(): void {
    this.rowCount++;
    this.betweenRows.push(...this.afterLastRow.splice(0).slice(0, MAX_UNREAD_LINE_COUNT));
  }

  readNote(line: SourceLine, note: string, { date, amount }: LineValues): void {
    if (date && amount?.absoluteCents) this.nameless.push(line.text);
    if (!date && this.rowCount > 0 && TRAILING_AMOUNT.test(note)) this.afterLastRow.push(line.text);
  }

  /** A summary follows many statements, but it is not much longer than a ledger that was read whole. */
  listLines(): string[] {
    const longLists = [this.afterLastRow, this.nameless].filter(
      (texts) => texts.length > 2 * this.rowCount,
    );
    return this.betweenRows.concat(...longLists);
  }
}
