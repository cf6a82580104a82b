import pg from "pg";
import { getErrorCode, MISSING_DATABASE_SQLSTATE } from "../src/db/errors.ts";

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/prumo_dev";

/** Returns the address of another database on the server at `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const connection = new pg.Client(databaseUrl);
  await connection.connect();
  try {
    await connection.query(statement);
  } finally {
    await connection.end();
  }
}

export function createEmptyDatabase(databaseName: string): Promise<void> {
  return cloneDatabase("template0", databaseName);
}

export function cloneDatabase(templateName: string, databaseName: string): Promise<void> {
  const [database, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  return runStatement(
    getDatabaseUrl("postgres"),
    `create database ${database} template ${template} encoding 'UTF8'`,
  );
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runStatement(
    getDatabaseUrl("postgres"),
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, "select 1");
  } catch (error) {
    if (getErrorCode(error) !== MISSING_DATABASE_SQLSTATE) throw error;
    await createEmptyDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}
