import { type Options, parse } from "csv-parse/sync";
import { assertWithinLimit, MAX_LINE_COUNT } from "../limits.ts";
import { findMaxBy } from "../statistics.ts";
import { isHeaderRow } from "../table/headers.ts";
import type { Table } from "../types.ts";
import { parseAmount } from "../values/amounts.ts";
import { isDate, splitLeadingDate } from "../values/dates.ts";
import { createCorruptFileError } from "./readerError.ts";

const DELIMITERS = [";", "\t", "|", ","];
const SAMPLE_LENGTH = 32_768;
const SAMPLE_LINE_COUNT = 60;

/** Also unwraps padded quotes and `="0012"`, which keeps a spreadsheet from converting a value. */
function cleanCell(cell: string): string {
  const text = cell.trim();
  return text.endsWith('"') ? text.replace(/^=?"([^"]*)"$/, "$1") : text;
}

/** A spreadsheet that opened the file with another delimiter saves each line as one quoted cell. */
function unwrapQuotedLines(text: string): string {
  return text.replace(/^"((?:[^"\n]|"")*)";*$/gm, (_, line: string) => line.replaceAll('""', '"'));
}

function parseTable(
  text: string,
  options: Pick<Options, "delimiter" | "skip_records_with_error">,
): Table {
  return parse(text, {
    ...options,
    record_delimiter: "\n",
    ltrim: options.delimiter !== "\t" && text.includes(`${options.delimiter} "`),
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
  }).map((cells) => cells.map(cleanCell));
}

function countTableRows(sample: string, delimiter: string): number {
  if (!sample.includes(delimiter)) return 0;
  return parseTable(sample, { delimiter, skip_records_with_error: true }).filter(
    (cells) =>
      cells.length > 1 &&
      ((cells.some((cell) => parseAmount(cell)) && cells.some(isDate)) || isHeaderRow(cells)),
  ).length;
}

/** The right delimiter yields the most dated rows. Returns null for text aligned with spaces. */
function detectDelimiter(text: string): string | null {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split("\n")
    .filter((line) => /\w/.test(line))
    .slice(0, SAMPLE_LINE_COUNT);
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    rowCount: countTableRows(lines.join("\n"), delimiter),
  }));
  const best = findMaxBy(candidates, ({ rowCount }) => rowCount);
  if (!best?.rowCount) return null;
  const alignedLines = lines.filter(
    (line) => !line.includes(best.delimiter) && splitLeadingDate(line.trim())?.remainder,
  );
  return alignedLines.length > 2 * best.rowCount ? null : best.delimiter;
}

/** Returns null where `text` has no delimiter. */
export function readCsv(text: string): Table | null {
  const content = text.replace(/\r\n?/g, "\n");
  assertWithinLimit("too_many_rows", content.match(/\w.*/g)?.length ?? 0, MAX_LINE_COUNT);
  try {
    const delimiter = detectDelimiter(content);
    if (delimiter !== null) return parseTable(content, { delimiter });
    const unwrapped = unwrapQuotedLines(content);
    return unwrapped === content ? null : readCsv(unwrapped);
  } catch (error) {
    throw createCorruptFileError("CSV", error);
  }
}
