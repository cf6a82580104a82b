import { detectFileFormat } from "./fileFormat.ts";
import { interpretDocument } from "./interpreter/interpretDocument.ts";
import { readText } from "./readers/text.ts";
import type { SourceDocument } from "./sourceDocument.ts";
import type { ParseOptions, Statement } from "./types.ts";

// Readers with large libraries are imported on demand, so that a CSV loads none of them.
async function readDocument(bytes: Uint8Array, options: ParseOptions): Promise<SourceDocument> {
  switch (detectFileFormat(bytes)) {
    case "pdf":
      return (await import("./readers/pdf.ts")).readPdf(bytes, options.password);
    case "image":
      return (await import("./readers/image.ts")).readImage(bytes);
    case "zip":
    case "compound":
      return (await import("./readers/spreadsheet.ts")).readSpreadsheet(
        bytes,
        options.columnMapping,
      );
    case "text":
      return readText(bytes, options.columnMapping);
  }
}

/** Parses on the calling thread. Rejects with `StatementError` when the file cannot be read. */
export async function parseStatement(
  bytes: Uint8Array,
  options: ParseOptions = {},
): Promise<Statement> {
  return interpretDocument(await readDocument(bytes, options), options);
}
