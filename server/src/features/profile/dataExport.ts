import { getTableColumns, getTableName, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import type { SessionUser } from "../../http/access.ts";
import { listExportedTables } from "./exportedTables.ts";

const SECRET_COLUMN_PATTERN = /hash|token|encrypted|secret/i;
const FETCH_ROW_COUNT = 2000;

function selectPublicColumns(table: PgTable): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([key, column]) => !SECRET_COLUMN_PATTERN.test(key) && column.getSQLType() !== "bytea",
  );
  return sql`json_build_object(${sql.join(
    columns.map(([key, column]) => sql`${key}::text, ${column}`),
    sql`, `,
  )})::text`;
}

/** Yields one JSON document in chunks, so that memory does not grow with the practice. `db` must be a transaction. */
export async function* generateDataExport(db: Database, user: SessionUser): AsyncGenerator<string> {
  let tableSeparator = "{";
  for (const [table, condition] of listExportedTables(user)) {
    yield `${tableSeparator}\n"${getTableName(table)}": [`;
    await db.execute(
      sql`declare exported_rows cursor for select ${selectPublicColumns(table)} as json from ${table} where ${condition}`,
    );
    for (let rowSeparator = "\n"; ; rowSeparator = ",\n") {
      const { rows } = await db.execute<{ json: string }>(
        `fetch ${FETCH_ROW_COUNT} from exported_rows`,
      );
      if (rows.length === 0) break;
      yield rowSeparator + rows.map((row) => row.json).join(",\n");
    }
    await db.execute("close exported_rows");
    tableSeparator = "],";
  }
  yield "]}\n";
}
