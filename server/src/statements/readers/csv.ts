import { isUtf8 } from "node:buffer";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { parse } from "csv-parse/sync";
import { parseDate } from "../cells.ts";
import type { Table } from "../types.ts";

const DELIMITERS = [";", ",", "\t", "|"];
const SAMPLE_ROW_COUNT = 50;

function parseTable(text: string, delimiter: string, rowLimit?: number): Table {
  const options = {
    delimiter,
    to: rowLimit,
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: true,
  };
  return parse(text, options).map((cells) => cells.map((cell) => cell.trim()));
}

function countDatedRows(text: string, delimiter: string): number {
  return parseTable(text, delimiter, SAMPLE_ROW_COUNT).filter((cells) => cells.some(parseDate))
    .length;
}

export function readCsv(bytes: Uint8Array): Table {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252");
  const delimiter = DELIMITERS.reduce((best, candidate) =>
    countDatedRows(text, candidate) > countDatedRows(text, best) ? candidate : best,
  );
  return parseTable(text, delimiter);
}
