import { getShare } from "../statistics.ts";
import type { Entry } from "./entries.ts";

/** Drops tables that itemize rows of the ledger again, such as a list of debit card purchases. */
function dropRepeatedTables(entries: Entry[]): Entry[] {
  const ledgerHeader = entries.find((entry) => entry.balanceCents !== null)?.headerText;
  if (ledgerHeader === undefined) return entries;
  const listCents = (header: string): number[] =>
    entries
      .filter((entry) => entry.headerText === header)
      .map(({ amount }) => amount.absoluteCents);
  const ledgerCents = new Set(listCents(ledgerHeader));
  const repeatedHeaders = [...new Set(entries.map((entry) => entry.headerText))].filter(
    (header) =>
      header !== ledgerHeader &&
      getShare(listCents(header), (cents) => ledgerCents.has(cents)) >= 0.8,
  );
  return entries.filter(
    (entry) => entry.balanceCents !== null || !repeatedHeaders.includes(entry.headerText),
  );
}

function getEntryKey({ date, amount, label }: Entry): string {
  return [date.year, date.month, date.day, amount.absoluteCents, label].join();
}

/** Drops each sheet that is a filtered view of a longer one, such as its expenses alone. */
function dropRepeatedSheets(entries: Entry[]): Entry[] {
  const sheetNames = [...new Set(entries.map((entry) => entry.sheetName))];
  if (sheetNames.length < 2) return entries;
  const sheets = sheetNames.map((name) => ({
    name,
    keys: new Set(entries.filter((entry) => entry.sheetName === name).map(getEntryKey)),
  }));
  const repeatedNames = sheets.flatMap(({ name, keys }) => {
    const keyList = [...keys];
    const isRepeated = sheets.some(
      (other) => other.keys.size > keys.size && keyList.every((key) => other.keys.has(key)),
    );
    return isRepeated ? name : [];
  });
  return entries.filter((entry) => !repeatedNames.includes(entry.sheetName));
}

export function dropRepeatedEntries(entries: Entry[]): Entry[] {
  return dropRepeatedTables(dropRepeatedSheets(entries));
}
