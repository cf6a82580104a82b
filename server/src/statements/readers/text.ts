import { isUtf8 } from "node:buffer";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { convertPagesToLines } from "../page/pageLines.ts";
import type { SourceDocument } from "../sourceDocument.ts";
import { StatementError } from "../StatementError.ts";
import { convertSheetsToLines } from "../table/tableLines.ts";
import type { ColumnMapping } from "../types.ts";
import { readCsv } from "./csv.ts";
import { readFixedWidthPages } from "./fixedWidth.ts";

const SAMPLE_LENGTH = 4096;
const MAX_CONTROL_CHARACTER_SHARE = 0.02;

function isBinary(sample: string): boolean {
  const controlCount = sample.match(/(?!\s)\p{Cc}/gu)?.length ?? 0;
  return controlCount > sample.length * MAX_CONTROL_CHARACTER_SHARE;
}

/** Reads the text formats: OFX, HTML or XML spreadsheets, delimited text and fixed-width text. */
export async function readText(
  bytes: Uint8Array,
  mapping?: ColumnMapping,
): Promise<SourceDocument> {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252").normalize("NFC");
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (isBinary(sample))
    throw new StatementError("unsupported_format", "file has no known signature and is not text");
  if (/OFXHEADER|<OFX>/i.test(sample)) return (await import("./ofx.ts")).readOfx(text);
  if (/^\s*</.test(sample)) {
    if (!/<table/i.test(text))
      throw new StatementError("unsupported_format", "markup has no table");
    return (await import("./spreadsheet.ts")).readSpreadsheet(text.trimStart(), mapping);
  }
  const table = readCsv(text);
  if (!table && !/\d[.,]\d\d/.test(text))
    throw new StatementError("no_transactions", "text has no table and no amount");
  const lines = table
    ? convertSheetsToLines([{ name: "", table }], mapping)
    : convertPagesToLines(readFixedWidthPages(text));
  return { fileType: "sheet", lines };
}
