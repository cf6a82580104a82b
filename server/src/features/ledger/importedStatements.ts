import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { imports, type StatementMetadata } from "../../db/tables/imports.ts";

export type ImportedStatement = StatementMetadata & { accountId: string };

/** Returns the metadata of the client's confirmed imports, oldest first. */
export async function listImportedStatements(
  db: Database,
  clientId: string,
): Promise<ImportedStatement[]> {
  const rows = await db
    .select({ accountId: imports.accountId, statement: imports.statement })
    .from(imports)
    .where(and(eq(imports.clientId, clientId), eq(imports.status, "done")))
    .orderBy(imports.createdAt);
  return rows.flatMap(({ accountId, statement }) =>
    accountId && statement ? { ...statement, accountId } : [],
  );
}
