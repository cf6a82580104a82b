import { DateTime } from "luxon";

const DATE_FORMATS = ["d/M/yyyy", "yyyy-MM-dd"];
const AMOUNT_PATTERN = /^[-+]?\d[\d.,]*$/;

export function parseDate(text: string): string | null {
  const dates = DATE_FORMATS.map((format) => DateTime.fromFormat(text, format, { zone: "utc" }));
  return dates.find((date) => date.isValid)?.toISODate() ?? null;
}

/** Decides per column, because a single cell such as "1.200" fits both separators. */
export function detectDecimalSeparator(cells: string[]): "," | "." {
  return cells.some((cell) => /\.\d{1,2}$/.test(cell)) ? "." : ",";
}

export function parseAmountCents(text: string, decimalSeparator: "," | "."): number | null {
  if (!AMOUNT_PATTERN.test(text)) return null;
  const groupSeparator = decimalSeparator === "," ? "." : ",";
  const amount = Number(text.replaceAll(groupSeparator, "").replace(",", "."));
  return Number.isFinite(amount) ? Math.round(amount * 100) : null;
}
