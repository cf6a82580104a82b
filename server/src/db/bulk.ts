import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { splitIntoBatches } from "../utils/collections.ts";
import type { Database } from "./database.ts";

// Each statement takes its rows as one JSON parameter, which is several times faster than a VALUES
// list. The keys of the first row select the columns; keys that are not columns are ignored.

/** Bounds the memory and the event-loop time of one statement. */
const BATCH_SIZE = 5000;

interface Recordset {
  /** The table's column names. */
  targets: SQL;
  /** The corresponding columns of `relation`. */
  values: SQL;
  relation: SQL;
}

function createRecordset(table: PgTable, rows: object[]): Recordset {
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in (rows[0] ?? {}));
  const joinColumns = (format: (key: string, column: PgColumn) => string): SQL =>
    sql.raw(columns.map(([key, column]) => format(key, column)).join(", "));
  const definitions = joinColumns((key, column) => `"${key}" ${column.getSQLType()}`);
  return {
    targets: joinColumns((key) => `"${toSnakeCase(key)}"`),
    values: joinColumns((key) => `input."${key}"`),
    relation: sql`json_to_recordset(${JSON.stringify(rows)}) as input(${definitions})`,
  };
}

export async function insertRows<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table["$inferInsert"][],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
    const { targets, values, relation } = createRecordset(table, batch);
    await db.execute(sql`insert into ${table} (${targets}) select ${values} from ${relation}`);
  }
}

export async function updateRows<Table extends PgTable & { id: PgColumn }>(
  db: Database,
  table: Table,
  rows: (Partial<Table["$inferInsert"]> & { id: string })[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows, BATCH_SIZE)) {
    const { targets, values, relation } = createRecordset(table, batch);
    await db.execute(
      sql`update ${table} set (${targets}) = row(${values}) from ${relation} where ${table.id} = input.id`,
    );
  }
}
