import { and, eq, gte } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { accounts, type AccountType } from "../../db/tables/accounts.ts";
import { imports, type ImportRecord, type StatementMetadata } from "../../db/tables/imports.ts";

export type ImportedStatement = StatementMetadata & {
  accountId: string;
  isCard: boolean;
  hasOnlyNewRows: boolean;
};

/** A card's file keeps that type in any account, unless the user corrected its signs. */
export function hasCardRows(
  { statement, isSignInverted }: Pick<ImportRecord, "statement" | "isSignInverted">,
  accountType: AccountType,
): boolean {
  return (
    accountType === "credit_card" || (statement?.accountType === "credit_card" && !isSignInverted)
  );
}

/** Returns the metadata of the client's confirmed imports, oldest first. */
export async function listImportedStatements(
  db: Database,
  clientId: string,
): Promise<ImportedStatement[]> {
  const rows = await db
    .select({
      accountId: accounts.id,
      accountType: accounts.type,
      statement: imports.statement,
      isSignInverted: imports.isSignInverted,
      hasOnlyNewRows: gte(imports.savedRowCount, imports.rowsFound).mapWith(Boolean),
    })
    .from(imports)
    .innerJoin(accounts, eq(accounts.id, imports.accountId))
    .where(and(eq(imports.clientId, clientId), eq(imports.status, "done")))
    .orderBy(imports.createdAt);
  return rows.flatMap((row) =>
    row.statement
      ? {
          ...row.statement,
          accountId: row.accountId,
          hasOnlyNewRows: row.hasOnlyNewRows,
          isCard: hasCardRows(row, row.accountType),
        }
      : [],
  );
}
