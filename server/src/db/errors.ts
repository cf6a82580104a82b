import pg from "pg";

const UNREACHABLE_CODES = [
  "ECONNREFUSED",
  "ECONNRESET",
  "ENOTFOUND",
  "EAI_AGAIN",
  "ETIMEDOUT",
  "EPIPE",
];
const SHUTDOWN_SQLSTATE_CLASS = "57P";
const AUTHORIZATION_SQLSTATE_CLASS = "28";
export const MISSING_DATABASE_SQLSTATE = "3D000";
const INSUFFICIENT_PRIVILEGE_SQLSTATE = "42501";
/** node-postgres raises these without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

/** Returns the SQLSTATE or the system error code. */
export function getErrorCode(error: unknown): string {
  const cause = getRootCause(error);
  return cause instanceof Error && "code" in cause ? String(cause.code) : "";
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  const cause = getRootCause(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraintName;
}

/** Returns what the operator must change, or null if `error` is not a connection error. */
export function describeConnectionError(error: unknown): string | null {
  const cause = getRootCause(error);
  const code = getErrorCode(error);
  if (code.startsWith(AUTHORIZATION_SQLSTATE_CLASS)) {
    return "PostgreSQL refused the login. Set a valid user and password in DATABASE_URL.";
  }
  if (code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
    return "The PostgreSQL role lacks a privilege. Set DATABASE_URL to a role that owns the database or may create it.";
  }
  if (code === MISSING_DATABASE_SQLSTATE) {
    return "The database does not exist. Create it, or set DATABASE_URL to an existing one.";
  }
  const isUnreachable =
    UNREACHABLE_CODES.includes(code) ||
    code.startsWith(SHUTDOWN_SQLSTATE_CLASS) ||
    (cause instanceof Error && CONNECTION_MESSAGE_PATTERN.test(cause.message));
  return isUnreachable
    ? "PostgreSQL is unreachable. Start it, or set DATABASE_URL to its address."
    : null;
}
