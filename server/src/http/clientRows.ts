import { and, eq, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../db/database.ts";
import { requireRow } from "./errors.ts";

export type ClientTable = PgTable & { id: PgColumn; clientId: PgColumn };

/** Matches the row only if it belongs to the client. */
export function matchClientRow(table: ClientTable, clientId: string, id: string): SQL | undefined {
  return and(eq(table.clientId, clientId), eq(table.id, id));
}

/** Throws `not_found` unless the row belongs to the client. */
export async function deleteClientRow(
  db: Database,
  table: ClientTable,
  clientId: string,
  id: string,
): Promise<void> {
  requireRow(
    await db
      .delete(table)
      .where(matchClientRow(table, clientId, id))
      .returning({ id: table.id }),
    "record",
  );
}
