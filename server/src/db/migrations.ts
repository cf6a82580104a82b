import { fileURLToPath } from "node:url";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Logger, runMigrations } from "graphile-worker";
import pg from "pg";
import { ConfigError } from "../config.ts";
import { createDatabase } from "./database.ts";
import { getErrorCode } from "./errors.ts";

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL("../../migrations", import.meta.url)),
};
const MISSING_TABLE_SQLSTATE = "42P01";

/** Applies the job queue's migrations and ours. Concurrent calls run one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const connection = new pg.Client(databaseUrl);
  await connection.connect();
  try {
    await connection.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
    await migrate(createDatabase(connection), MIGRATION_CONFIG);
  } finally {
    await connection.end();
  }
}

async function countAppliedMigrations(pool: pg.Pool): Promise<number> {
  try {
    return (await pool.query("select id from drizzle.__drizzle_migrations")).rows.length;
  } catch (error) {
    if (getErrorCode(error) === MISSING_TABLE_SQLSTATE) return 0;
    throw error;
  }
}

export async function assertMigrated(pool: pg.Pool): Promise<void> {
  const pendingCount =
    readMigrationFiles(MIGRATION_CONFIG).length - (await countAppliedMigrations(pool));
  if (pendingCount > 0) {
    throw new ConfigError(
      `The database has ${pendingCount} pending migrations. Run "npm run migrate".`,
    );
  }
}
