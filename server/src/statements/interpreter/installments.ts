import type { StatementRow } from "../types.ts";
import { addMonths, countDaysBetween, getLatestDate } from "../values/dates.ts";
import type { Entry } from "./entries.ts";

type Installment = Pick<StatementRow, "installmentNumber" | "installmentCount">;

const COLUMN_PATTERN = /(?<![\d/])(\d{1,3}) ?(?:\/|de|of) ?(\d{1,3})(?![\d/])/i;
const LABELLED_PATTERN =
  /(?:parc(?:ela)?|installment|prestacao)[ .:=-]*(\d{1,3}) ?(?:\/|de|of) ?(\d{1,3})(?![\d/])/;
const BARE_PATTERN = /(?<![\d/]|\b(?:em|dia|de) )(\d{1,2})(?:\/| de )(\d{1,2})(?![\d/]| \d\d:)/;
const MAX_CYCLE_DAY_COUNT = 35;

/** A bare "03/06" is an installment only on a card: account descriptions end in such dates. */
export function parseInstallment({ line, label }: Entry, isCard: boolean): Installment {
  const match =
    COLUMN_PATTERN.exec(line.installment) ??
    LABELLED_PATTERN.exec(label) ??
    (isCard && !/^(pagamento|pagto|pgto)\b/.test(label) ? BARE_PATTERN.exec(label) : null);
  const [installmentNumber, installmentCount] = [Number(match?.[1]), Number(match?.[2])];
  return installmentNumber >= 1 && installmentCount >= Math.max(2, installmentNumber)
    ? { installmentNumber, installmentCount }
    : { installmentNumber: null, installmentCount: null };
}

function getBillingDate(purchaseDate: string, row: StatementRow): string {
  return addMonths(purchaseDate, (row.installmentNumber ?? 1) - 1);
}

/** Installment 14 printed as "05/09" was bought a year before the nearest such date. */
function inferPurchaseDate(row: StatementRow, latestDate: string): string {
  const excessDayCount = countDaysBetween(latestDate, getBillingDate(row.statementDate, row));
  const yearCount = Math.max(0, Math.floor((excessDayCount + 2 * MAX_CYCLE_DAY_COUNT) / 365));
  return addMonths(row.statementDate, -12 * yearCount);
}

function isLaterInstallment(row: StatementRow): boolean {
  return (row.installmentNumber ?? 0) > 1;
}

/** Returns the latest date, except that of an installment whose inferred year puts it far ahead. */
function findCycleEnd(rows: StatementRow[]): string {
  const dates = rows.map((row) => row.statementDate);
  const lastPurchaseDate = getLatestDate(
    rows.filter((row) => !isLaterInstallment(row)).map((row) => row.statementDate),
  );
  const maxDate = lastPurchaseDate && addMonths(lastPurchaseDate, 1);
  return getLatestDate(dates.filter((date) => !maxDate || date <= maxDate));
}

/** Moves `date` to the month billed, in place, if the file prints original purchase dates. */
export function shiftInstallmentDates(rows: StatementRow[], areYearsInferred: boolean): void {
  const laterInstallments = rows.filter(isLaterInstallment);
  if (laterInstallments.length === 0) return;
  const latestDate = findCycleEnd(rows);
  const shifts = laterInstallments.map((row) => {
    const statementDate = areYearsInferred ? inferPurchaseDate(row, latestDate) : row.statementDate;
    return { row, statementDate, date: getBillingDate(statementDate, row) };
  });
  const maxDate = addMonths(latestDate, 1);
  const printsPurchaseDates =
    laterInstallments.some(
      (row) => Math.abs(countDaysBetween(row.statementDate, latestDate)) > MAX_CYCLE_DAY_COUNT,
    ) && shifts.every(({ date }) => date <= maxDate);
  if (!printsPurchaseDates) return;
  for (const { row, ...dates } of shifts) Object.assign(row, dates);
}
