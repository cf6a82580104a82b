import { type CellObject, read, SSF, type WorkBook } from "@e965/xlsx";
import { detectFileFormat } from "../fileFormat.ts";
import { assertWithinLimit, MAX_COLUMN_COUNT, MAX_LINE_COUNT } from "../limits.ts";
import type { SourceDocument } from "../sourceDocument.ts";
import { StatementError } from "../StatementError.ts";
import { sumValues } from "../statistics.ts";
import { convertSheetsToLines, type Sheet } from "../table/tableLines.ts";
import type { ColumnMapping } from "../types.ts";
import { type DecimalSeparator, detectDecimalSeparator, parseAmount } from "../values/amounts.ts";
import { formatSerialDate } from "../values/dates.ts";
import { readCsv } from "./csv.ts";
import { createCorruptFileError } from "./readerError.ts";
import { assertEntryIntact, listZipEntries } from "./zip.ts";

const MAX_SERIAL_DATE = 100_000;
const DATE_1904_OFFSET_DAYS = 1462;

function assertSpreadsheetArchive(bytes: Uint8Array): void {
  const entries = listZipEntries(bytes);
  assertWithinLimit(
    "unpacked_too_large",
    sumValues(entries.map((entry) => entry.unpackedByteCount)),
  );
  if (!entries.some(({ name }) => /^(xl[/\\]|content\.xml)/.test(name))) {
    throw new StatementError("unsupported_format", "ZIP archive holds no workbook");
  }
  entries.forEach(assertEntryIntact);
}

function readWorkbook(content: Uint8Array | string): WorkBook {
  try {
    // Without `raw`, the dates and amounts of an HTML table are read as American ones.
    return read(content, {
      type: typeof content === "string" ? "string" : "buffer",
      raw: true,
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    if (error instanceof Error && /password|encrypt/i.test(error.message)) {
      throw new StatementError("encrypted_spreadsheet", "workbook is password-protected");
    }
    throw createCorruptFileError("spreadsheet", error);
  }
}

function formatCell(
  cell: CellObject | undefined,
  dateOffsetDays: number,
  separator: DecimalSeparator,
): string {
  if (cell?.t === "e") return "#ERROR";
  if (typeof cell?.v !== "number") return String(cell?.v ?? "").trim();
  if (cell.z && cell.v >= 0 && cell.v < MAX_SERIAL_DATE && SSF.is_date(cell.z)) {
    // A value under 1 is a time of day.
    return cell.v < 1 ? "" : formatSerialDate(cell.v + dateOffsetDays);
  }
  return Number.isInteger(cell.v) ? String(cell.v) : cell.v.toFixed(2).replace(".", separator);
}

function readVisibleSheets({ SheetNames, Sheets, Workbook }: WorkBook): Sheet[] {
  const dateOffsetDays = Workbook?.WBProps?.date1904 ? DATE_1904_OFFSET_DAYS : 0;
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => {
    const rows: CellObject[][] = (Sheets[name]?.["!data"] ?? []).filter(Boolean);
    assertWithinLimit("too_many_rows", rows.length, MAX_LINE_COUNT);
    // Numeric cells are written like the amounts typed as text, which settles one such as "1.200".
    const texts = rows.flat().flatMap((cell) => (typeof cell?.v === "string" ? cell.v : []));
    const separator = detectDecimalSeparator(texts.filter((text) => parseAmount(text)));
    const table = rows.map((cells) =>
      Array.from(cells.slice(0, MAX_COLUMN_COUNT), (cell) =>
        formatCell(cell, dateOffsetDays, separator),
      ),
    );
    // A CSV opened with the wrong delimiter has each whole line in the first column.
    const isSingleColumn = table.every((cells) => cells.length === 1);
    return { name, table: (isSingleColumn ? readCsv(table.join("\n")) : null) ?? table };
  });
}

/** The library gives these properties as text for XLS and as a `Date` for XLSX. */
function readSavedDate({ Props }: WorkBook): string | undefined {
  const date = new Date(Props?.ModifiedDate ?? Props?.CreatedDate ?? NaN);
  return date.getUTCFullYear() >= 2000 ? date.toISOString().slice(0, 10) : undefined;
}

/** Reads a binary workbook, or the text of an HTML or XML one. */
export function readSpreadsheet(
  content: Uint8Array | string,
  mapping?: ColumnMapping,
): SourceDocument {
  if (typeof content !== "string" && detectFileFormat(content) === "zip")
    assertSpreadsheetArchive(content);
  const workbook = readWorkbook(typeof content === "string" ? content : Buffer.from(content));
  return {
    fileType: "sheet",
    lines: convertSheetsToLines(readVisibleSheets(workbook), mapping),
    metadata: { savedDate: readSavedDate(workbook) },
  };
}
