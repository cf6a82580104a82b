import { parseStatement } from "./parseStatement.ts";
import type { ParseOptions, Statement } from "./types.ts";

export interface StatementParser {
  /** Rejects with `StatementError` when the file cannot be read. */
  parseStatement(bytes: Uint8Array, options: ParseOptions): Promise<Statement>;
  close(): Promise<void>;
}

export function createStatementParser(): StatementParser {
  return { parseStatement, close: async () => {} };
}
