import { normalizeText } from "../../utils/text.ts";
import { hasAmount, joinText, type SourceLine } from "../sourceDocument.ts";
import {
  findAmounts,
  getSignedCents,
  isMoney,
  parseCents,
  type PrintedAmount,
  type Sign,
} from "../values/amounts.ts";
import { type DateParts, findDates } from "../values/dates.ts";
import * as vocabulary from "../vocabulary.ts";
import { createValueReader, type LineValues } from "./lineValues.ts";
import { dropRepeatedEntries } from "./repeatedEntries.ts";
import { SectionTracker } from "./SectionTracker.ts";
import { MAX_NOTE_LENGTH, resemblesTransaction, StrayLineCollector } from "./unreadLines.ts";

export interface LinePosition {
  /** The normalized header of the table that holds the line, or "". */
  headerText: string;
  lineIndex: number;
}

/** A transaction as printed, before its year and sign are settled. */
export interface Entry extends LinePosition {
  line: SourceLine;
  /** The normalized description. */
  label: string;
  sheetName: string;
  /** Equal for entries with no header or heading between them. */
  blockIndex: number;
  date: DateParts;
  amount: PrintedAmount;
  headingDirection: Sign;
  balanceCents: number | null;
  /** True where a heading of scheduled rows ended the previous page. */
  mayBeScheduled: boolean;
}

export interface PrintedBalance extends LinePosition {
  /** A `current` balance dates from the export, which may be after the period's end. */
  kind: "opening" | "daily" | "closing" | "current";
  date: DateParts | null;
  amountCents: number;
}

export interface ClassifiedLines {
  entries: Entry[];
  /** The entries under a heading of scheduled rows or future installments. */
  scheduledEntries: Entry[];
  balances: PrintedBalance[];
  /** Normalized text of titles, headings, totals and footers. */
  notes: string[];
  unreadLines: string[];
  /** Text with an amount, found between rows. It may hold rows if no total confirms the others. */
  strayLines: string[];
}

function getBalanceKind(label: string, hasDate: boolean): PrintedBalance["kind"] {
  if (vocabulary.OPENING_BALANCE.test(label)) return "opening";
  if (/\b(dia|diario|data|daily)\b/.test(label)) return "daily";
  if (vocabulary.CLOSING_BALANCE.test(label)) return "closing";
  return hasDate && !/atual|disp|current|available/.test(label) ? "daily" : "current";
}

function readBalance(
  line: SourceLine,
  label: string,
  note: string,
  values: LineValues,
  sectionDate: DateParts | null,
): Omit<PrintedBalance, keyof LinePosition> | null {
  // A balance that is printed in the debit column is not negative for that reason.
  const lineCents = parseCents(line.debit) || (values.amount && getSignedCents(values.amount));
  const columnCents = values.balanceCents ?? lineCents;
  const amountCents = columnCents ?? findAmounts(note)[0];
  if (amountCents === undefined || vocabulary.SECONDARY_BALANCE.test(note)) return null;
  const printedDate = findDates(label)[0] ?? values.date ?? findDates(note)[0];
  const kind = getBalanceKind(note, printedDate !== undefined);
  const date = printedDate ?? (kind === "daily" ? sectionDate : null);
  return { kind, date, amountCents };
}

function createNote(line: SourceLine, label: string): string {
  // A total row may also sum other columns, such as the dollar value.
  const isTotalRow = hasAmount(line) && /^total[^a-z]*$/.test(label);
  const text = isTotalRow ? joinText(["total", line.amount, line.credit, line.debit]) : line.text;
  return normalizeText(text.slice(0, MAX_NOTE_LENGTH)).replaceAll("_", " ");
}

function fillsBothColumns({ debit, credit }: SourceLine): boolean {
  return /[1-9]/.test(debit) && /[1-9]/.test(credit);
}

function isUnsettled(line: SourceLine, label: string): boolean {
  if (line.status && vocabulary.UNSETTLED_STATUS.test(normalizeText(line.status))) return true;
  return vocabulary.SCHEDULED_DESCRIPTION.test(label);
}

/** Removes the rows and balances whose position satisfies `isDropped`. */
export function dropLines<Lines extends ClassifiedLines>(
  lines: Lines,
  isDropped: (position: LinePosition) => boolean,
): Lines {
  return {
    ...lines,
    entries: lines.entries.filter((item) => !isDropped(item)),
    balances: lines.balances.filter((item) => !isDropped(item)),
  };
}

function dropPlanningTables(lines: ClassifiedLines): ClassifiedLines {
  const headerTexts = new Set([...lines.entries, ...lines.balances].map((item) => item.headerText));
  const planningHeaders = [...headerTexts].filter((text) => vocabulary.PLANNING_HEADER.test(text));
  const others = dropLines(lines, ({ headerText }) => planningHeaders.includes(headerText));
  return others.entries.length > lines.entries.length / 2 ? others : lines;
}

/** A line that opens the ledger with a balance, or repeats the last one, moves no money. */
function isCheckpoint({ balanceCents }: LineValues, lastEntry: Entry | undefined): boolean {
  return balanceCents !== null && (!lastEntry || lastEntry.balanceCents === balanceCents);
}

/** Sorts the lines of any format into transactions, balances, notes and unread lines. */
export function classifyLines(lines: SourceLine[]): ClassifiedLines {
  const result: ClassifiedLines = {
    entries: [],
    scheduledEntries: [],
    balances: [],
    notes: [],
    unreadLines: [],
    strayLines: [],
  };
  const readValues = createValueReader(lines);
  const section = new SectionTracker();
  const strays = new StrayLineCollector();
  const hasDescriptions = lines.some((line) => hasAmount(line) && line.description);

  let headerText = "";
  let sheetName = "";

  for (const [lineIndex, line] of lines.entries()) {
    if (line.kind === "break" || line.kind === "header") {
      if (line.kind === "header") headerText = normalizeText(line.text);
      else sheetName = line.text;
      section.readBoundary(line.kind);
      continue;
    }
    const values = readValues(line);
    const { amount, balanceCents } = values;
    const hasForeignDateCell = line.date !== "" && !values.date && !/^("|idem)$/i.test(line.date);
    const label = vocabulary.normalizeLabel(
      hasForeignDateCell && !/\d/.test(line.date) ? line.text : line.description || line.text,
    );
    if ((values.date ? vocabulary.EXCHANGE_RATE : vocabulary.EXCHANGE_DETAIL).test(label)) continue;
    const isSummary =
      vocabulary.isSummaryLabel(label) ||
      (!values.date && (section.isSubtotal(label, amount) || fillsBothColumns(line)));
    const date = values.date ?? (hasForeignDateCell ? null : section.date);
    const isIdentified =
      line.description !== "" || (values.date !== null && (section.isInTable || !hasDescriptions));

    if (date && amount?.absoluteCents && isIdentified && !isSummary) {
      amount.isDoubtful ||=
        !line.date && !section.expectsUndatedRow() && !vocabulary.UNDATED_CHARGE.test(label);
      section.readTransaction(values.date, amount);
      if (isUnsettled(line, label)) continue;
      amount.isDoubtful ||= (!line.description && !line.category) || isMoney(line.description);
      if (!section.isExcluded) strays.readRow();
      (section.isExcluded ? result.scheduledEntries : result.entries).push({
        line,
        label,
        headerText,
        sheetName,
        blockIndex: section.blockIndex,
        date,
        amount,
        balanceCents,
        headingDirection: section.direction,
        lineIndex,
        mayBeScheduled: section.mayBeExcluded,
      });
      continue;
    }

    const note = createNote(line, label);
    if (vocabulary.BALANCE_LINE.test(label) || vocabulary.BALANCE_LINE.test(note)) {
      const balance = readBalance(line, label, note, values, section.date);
      if (balance && !section.isExcluded)
        result.balances.push({ ...balance, headerText, lineIndex });
    }
    const isExpected =
      isSummary ||
      (!line.date && vocabulary.isHeading(label)) ||
      section.isExcluded ||
      (!hasAmount(line) && isCheckpoint(values, result.entries.at(-1))) ||
      isUnsettled(line, label);
    if (!isExpected && resemblesTransaction(line, values, section)) {
      result.unreadLines.push(line.text.slice(0, MAX_NOTE_LENGTH));
    } else if (note) {
      result.notes.push(note);
      if (!isExpected) strays.readNote(line, note, values);
    }
    section.readNote(label, values.date, findAmounts(note).length > 0);
  }
  const ledger = dropPlanningTables(result);
  return {
    ...ledger,
    entries: dropRepeatedEntries(ledger.entries),
    strayLines: strays.listLines(),
  };
}
