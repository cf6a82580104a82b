import type { StatementErrorCode } from "../StatementError.ts";
import type { ParseOptions, Table } from "../types.ts";

export interface ParseRequest {
  bytes: Uint8Array;
  options: ParseOptions;
}

export type ParseResponse =
  /** JSON crosses the process boundary faster than a structured clone of many small objects. */
  | { kind: "parsed"; statementJson: string }
  | { kind: "rejected"; code: StatementErrorCode; message: string; tablePreview?: Table }
  | { kind: "failed"; error: unknown };
