import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";
import { pino, type DestinationStream, type Logger } from "pino";

/** Omits the message of database errors, which contains query parameters or row values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const hasRowData = error instanceof DrizzleQueryError || error instanceof pg.DatabaseError;
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    message: hasRowData ? undefined : error.message,
    query: error instanceof DrizzleQueryError ? error.query : undefined,
    constraint: error instanceof pg.DatabaseError ? error.constraint : undefined,
    stack: error.stack?.replace(error.message, ""),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Pass exceptions under the `error` key, so that they are serialized without personal data. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
