import { StatementError, type StatementErrorCode } from "./StatementError.ts";

export const LIMITS = {
  too_many_rows: 50_000,
  too_many_pages: 100,
  too_many_scanned_pages: 10,
  unpacked_too_large: 100 * 1024 * 1024,
  image_too_large: 50_000_000,
} satisfies Partial<Record<StatementErrorCode, number>>;

/** Lets a reader stop early, with room for balance, continuation and empty lines. */
export const MAX_LINE_COUNT = 3 * LIMITS.too_many_rows;

/** Further columns of a table are not read. */
export const MAX_COLUMN_COUNT = 100;

export function assertWithinLimit(
  code: keyof typeof LIMITS,
  value: number,
  limit: number = LIMITS[code],
): void {
  if (value > limit) throw new StatementError(code, `limit is ${limit}, received ${value}`);
}
