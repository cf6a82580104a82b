import type { Logger } from "pino";
import { describeConnectionError, getErrorCode } from "../db/errors.ts";
import { HttpError } from "./errors.ts";

const FOREIGN_KEY_VIOLATION_SQLSTATE = "23503";

/** Converts any exception to the error that the caller receives, and logs unexpected ones. */
export function translateError(error: unknown, logger: Logger): HttpError {
  if (error instanceof HttpError) return error;
  if (getErrorCode(error) === FOREIGN_KEY_VIOLATION_SQLSTATE)
    return new HttpError("not_found", "a referenced record was deleted during the request");
  // Express and its body parsers set `status` on the errors that a request caused.
  const status = error instanceof Error && "status" in error ? error.status : null;
  if (status === 413)
    return new HttpError("request_too_large", "request body exceeds the size limit");
  if (status === 400 || status === 415)
    return new HttpError("malformed_request", "request URL or body cannot be parsed");

  logger.error({ error }, "request failed");
  return describeConnectionError(error)
    ? new HttpError("database_unavailable", "database connection failed")
    : new HttpError("internal_error", "unexpected server error");
}
