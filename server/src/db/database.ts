import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";

const MAX_CONNECTION_COUNT = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
/** A new connection plans every prepared statement again, which takes several times as long as running it. */
const IDLE_TIMEOUT_MS = 180_000;

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // Without both listeners, a PostgreSQL restart raises an unhandled "error" event.
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (connection) => connection.on("error", logConnectionError));
  return pool;
}

export function createDatabase(connection: pg.Pool | pg.Client): Database {
  return drizzle(connection, { casing: "snake_case" });
}

/** Returns the row of a query that always yields one, such as an aggregate or an insert. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("expected 1 row, received 0");
  return row;
}
