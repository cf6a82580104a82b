import { detectFileFormat } from "./fileFormat.ts";
import { ParserProcess, type ProcessLimits } from "./isolation/ParserProcess.ts";
import type { ParseOptions, Statement } from "./types.ts";

export interface StatementParser {
  /** Rejects with `StatementError` when the file cannot be read. */
  parseStatement(bytes: Uint8Array, options: ParseOptions): Promise<Statement>;
  close(): Promise<void>;
}

const SHEET_LIMITS: ProcessLimits = {
  timeoutMs: 30_000,
  idleTimeoutMs: 30_000,
  maxMemoryMegabytes: 800,
};
/** The timeout covers OCR of the largest scanned PDF that is accepted. */
const PAGE_LIMITS: ProcessLimits = {
  timeoutMs: 150_000,
  idleTimeoutMs: 15_000,
  maxMemoryMegabytes: 1200,
};

/** Parses in child processes: one for PDFs and photos and one for sheets, which never wait for OCR. */
export function createStatementParser(limits: Partial<ProcessLimits> = {}): StatementParser {
  const sheetProcess = new ParserProcess({ ...SHEET_LIMITS, ...limits });
  const pageProcess = new ParserProcess({ ...PAGE_LIMITS, ...limits });
  return {
    parseStatement(bytes: Uint8Array, options: ParseOptions): Promise<Statement> {
      const format = detectFileFormat(bytes);
      const parserProcess = format === "pdf" || format === "image" ? pageProcess : sheetProcess;
      return parserProcess.parseFile({ bytes, options });
    },
    async close(): Promise<void> {
      await Promise.all([sheetProcess.close(), pageProcess.close()]);
    },
  };
}
