import { parse } from "csv-parse/sync";
import { assertWithinLimit, MAX_COLUMN_COUNT, MAX_LINE_COUNT } from "../limits.ts";
import { findMaxBy, getMedian } from "../statistics.ts";
import { isHeaderRow } from "../table/headers.ts";
import { isTransactionRow } from "../table/sections.ts";
import type { Table } from "../types.ts";
import { splitLeadingDate } from "../values/dates.ts";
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
  options: { delimiter: string; skip_records_with_error?: boolean },
): Table {
  // Without quotes a delimiter cannot be escaped, and splitting is several times faster.
  if (!text.includes('"')) {
    return text
      .split(/\n+/)
      .map((line) => line.split(options.delimiter, MAX_COLUMN_COUNT).map(cleanCell));
  }
  return parse(text, {
    ...options,
    record_delimiter: "\n",
    ltrim: options.delimiter !== "\t" && text.includes(`${options.delimiter} "`),
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
  }).map((cells) => cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell));
}

function listTableRows(sample: string, delimiter: string): Table {
  if (!sample.includes(delimiter)) return [];
  return parseTable(sample, { delimiter, skip_records_with_error: true }).filter(
    (cells) => isTransactionRow(cells) || isHeaderRow(cells),
  );
}

/** The right delimiter yields the most dated rows. Returns null for text aligned with spaces. */
function detectDialect(text: string): { delimiter: string; columnCount: number } | null {
  const lines = text
    .slice(0, SAMPLE_LENGTH)
    .split("\n")
    .filter((line) => /\w/.test(line))
    .slice(0, SAMPLE_LINE_COUNT);
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: listTableRows(lines.join("\n"), delimiter),
  }));
  const { delimiter = "", rows = [] } =
    findMaxBy(candidates, (candidate) => candidate.rows.length) ?? {};
  const alignedLines = lines.filter(
    (line) => !line.includes(delimiter) && splitLeadingDate(line.trim())?.remainder,
  );
  if (rows.length === 0 || alignedLines.length > 2 * rows.length) return null;
  return { delimiter, columnCount: getMedian(rows.map((cells) => cells.length)) };
}

/** Returns null where `text` has no delimiter. */
export function readCsv(text: string): Table | null {
  const content = text.replace(/\r\n?/g, "\n");
  assertWithinLimit("too_many_rows", content.match(/\w.*/g)?.length ?? 0, MAX_LINE_COUNT);
  try {
    const dialect = detectDialect(content);
    if (dialect) {
      // csv-parse builds an Error for each row whose length differs from the first row's, which is
      // 20 times slower after a title row. An empty first row sets the usual length.
      const { delimiter, columnCount } = dialect;
      return parseTable(`${delimiter.repeat(columnCount - 1)}\n${content}`, { delimiter });
    }
    const unwrapped = unwrapQuotedLines(content);
    return unwrapped === content ? null : readCsv(unwrapped);
  } catch (error) {
    throw createCorruptFileError("CSV", error);
  }
}
