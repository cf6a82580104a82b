import { setImmediate } from "node:timers/promises";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { splitIntoBatches } from "../utils/collections.ts";
import type { Database } from "./database.ts";

// Each statement takes one JSON array per column, which is several times faster than a VALUES
// list. The keys of the first row select the columns; keys that are not columns are ignored.

/** Bounds the memory and the event-loop time of one statement. */
const BATCH_SIZE = 1000;

interface Recordset {
  /** The table's column names. */
  targets: SQL;
  /** The corresponding columns of `relation`. */
  values: SQL;
  relation: SQL;
}

function createRecordset(table: PgTable, rows: Record<string, unknown>[]): Recordset {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in (rows[0] ?? {}));
  const joinColumns = (format: (key: string, column: PgColumn) => string): SQL =>
    sql.raw(columns.map(([key, column]) => format(key, column)).join(", "));
  const arrays = columns.map(([key, column]) => {
    const values = rows.map(({ [key]: value = null }) =>
      value === null ? null : column.mapToDriverValue(value),
    );
    return sql`json_array_elements_text(${JSON.stringify(values)})`;
  });
  return {
    targets: joinColumns((key) => `"${toSnakeCase(key)}"`),
    values: joinColumns((key, column) => `input."${key}"::${column.getSQLType()}`),
    relation: sql`rows from (${sql.join(arrays, sql`, `)}) as input(${joinColumns((key) => `"${key}"`)})`,
  };
}

/** Serializes each batch while the database runs the one before it. */
async function executeInBatches(
  db: Database,
  table: PgTable,
  rows: Record<string, unknown>[],
  createStatement: (recordset: Recordset) => SQL,
): Promise<void> {
  let statement: SQL | undefined;
  for (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
    // `setImmediate` lets the previous statement reach the socket first.
    const nextStatement = setImmediate().then(() => createStatement(createRecordset(table, batch)));
    [statement] = await Promise.all([nextStatement, statement && db.execute(statement)]);
  }
  if (statement) await db.execute(statement);
}

export function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  return executeInBatches(
    db,
    table,
    rows,
    ({ targets, values, relation }) =>
      sql`insert into ${table} (${targets}) select ${values} from ${relation}`,
  );
}

export function updateRows<Table extends PgTable & { id: PgColumn }>(
  db: Database,
  table: Table,
  rows: (Partial<Table["$inferInsert"]> & { id: string })[],
): Promise<void> {
  return executeInBatches(
    db,
    table,
    rows,
    ({ targets, values, relation }) =>
      sql`update ${table} set (${targets}) = row(${values}) from ${relation} where ${table.id} = input.id::uuid`,
  );
}
