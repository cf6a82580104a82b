import { normalizeText } from "../../utils/text.ts";
import type { SourceLine } from "../sourceDocument.ts";
import {
  detectDecimalSeparator,
  parseAmount,
  parseCents,
  type PrintedAmount,
} from "../values/amounts.ts";
import {
  type DateParts,
  detectDateOrder,
  formatSerialDate,
  MONTH_SOURCE,
  parseDate,
  parseMonth,
} from "../values/dates.ts";
import { parseDirection } from "../vocabulary.ts";

export interface LineValues {
  date: DateParts | null;
  amount: PrintedAmount | null;
  balanceCents: number | null;
}

const MONTH_WITH_YEAR = new RegExp(
  String.raw`\b(${MONTH_SOURCE}|\d{2}(?=/20))(?: de |\W+)(20\d{2})`,
);
const MONTH_NAME = new RegExp(String.raw`\b(?:${MONTH_SOURCE})\b`);
const FULL_DATE = /\d\d\/\d\d\/\d{4}/g;
/** Without its cedilla and among other words, this is a given name. */
const GIVEN_NAME = /(?<!\bde) marco\b|\bmarco (?=\p{L})/giu;

/** Returns the month that a title gives to bare day numbers, as "8/2026" or "8". */
function findTitleMonth(text: string, isMonthKnown: boolean): string | null {
  // Once a month is known, a full date is the day of printing.
  const title = isMonthKnown && !/per.odo/i.test(text) ? text.replace(FULL_DATE, "") : text;
  const [, month, year] = MONTH_WITH_YEAR.exec(normalizeText(title)) ?? [];
  if (month) return `${parseMonth(month)}/${year}`;
  const name = MONTH_NAME.exec(normalizeText(title.replace(GIVEN_NAME, " ")))?.[0];
  return name ? String(parseMonth(name)) : null;
}

/** Rewrites the forms that are dates only inside a date column: "46296", "051026", "05.10". */
function expandDateCell(cell: string): string {
  if (/^[345]\d{4}([.,]\d+)?$/.test(cell)) return formatSerialDate(parseInt(cell, 10));
  if (/^\d{6}$/.test(cell)) return cell.replace(/^(..)(..)/, "$1/$2/");
  return cell.replace(/^(\d{1,2})[.-](\d{1,2})$/, "$1/$2");
}

/** Decides each column's format from all of `lines`. Call the result on the lines in order. */
export function createValueReader(lines: SourceLine[]): (line: SourceLine) => LineValues {
  const dateCells = [...new Set(lines.map((line) => line.date))];
  const dateOrder = detectDateOrder(dateCells);
  const datesByCell = new Map(
    dateCells.map((cell) => [cell, parseDate(expandDateCell(cell), dateOrder)]),
  );
  const amountSeparator = detectDecimalSeparator(
    lines.map((line) => line.amount || `${line.debit} ${line.credit}`),
  );
  const balanceSeparator = detectDecimalSeparator(
    lines.map((line) => line.balance).filter(Boolean),
  );
  let titleMonth = "";

  function readDate(line: SourceLine): DateParts | null {
    if (line.kind === "note" || line.text === line.date)
      titleMonth = findTitleMonth(line.text, titleMonth !== "") ?? titleMonth;
    const isBareDay = line.date.length === 1 || line.date.length === 2;
    return isBareDay
      ? parseDate(`${line.date}/${titleMonth}`)
      : (datesByCell.get(line.date) ?? null);
  }

  function readAmount(line: SourceLine): PrintedAmount | null {
    const debit = parseAmount(line.debit, amountSeparator);
    const credit = parseAmount(line.credit, amountSeparator);
    if (debit?.absoluteCents && credit?.absoluteCents) {
      const netCents = credit.absoluteCents - debit.absoluteCents;
      return {
        absoluteCents: Math.abs(netCents),
        sign: 0,
        direction: netCents < 0 ? -1 : 1,
        isDoubtful: true,
      };
    }
    if (debit?.absoluteCents) return { ...debit, direction: -1 };
    if (credit?.absoluteCents) return { ...credit, direction: 1 };
    const amount = parseAmount(line.amount, amountSeparator);
    if (amount) amount.direction ||= parseDirection(line.direction);
    return amount ?? debit ?? credit;
  }

  return (line) => ({
    date: readDate(line),
    amount: readAmount(line),
    balanceCents: parseCents(line.balance, balanceSeparator),
  });
}
