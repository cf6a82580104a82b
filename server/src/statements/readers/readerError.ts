import { StatementError } from "../StatementError.ts";

/** Wraps a library's failure. Its message is dropped, because it can quote the file's content. */
export function createCorruptFileError(format: string, error: unknown): StatementError {
  if (error instanceof StatementError) return error;
  const errorName = error instanceof Error ? error.name : typeof error;
  return new StatementError("corrupt_file", `${format} reader failed with ${errorName}`);
}
