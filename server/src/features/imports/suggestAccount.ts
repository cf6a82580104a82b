import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { accounts } from "../../db/tables/accounts.ts";
import type { StatementMetadata } from "../../db/tables/imports.ts";
import type { ComparableRow } from "../ledger/candidates.ts";
import { findDuplicates } from "../ledger/duplicates.ts";
import { listImportedStatements } from "../ledger/importedStatements.ts";

/** Fewer rows than this can share date and amount with another bank's account by coincidence. */
const MIN_POSSIBLE_DUPLICATE_COUNT = 3;

async function findAccountByRows(
  db: Database,
  clientId: string,
  statement: StatementMetadata,
  rows: ComparableRow[],
): Promise<string | undefined> {
  const candidates = [];
  for (const account of await db
    .select()
    .from(accounts)
    .where(eq(accounts.clientId, clientId))
    .orderBy(accounts.createdAt)) {
    const duplicates = [...(await findDuplicates(db, account.id, rows)).values()];
    const hasEvidence =
      duplicates.length >= MIN_POSSIBLE_DUPLICATE_COUNT ||
      duplicates.some(({ hasSameKey }) => hasSameKey);
    // The user may have saved the same file to an account of another type than the detected one.
    const holdsMostRows =
      duplicates.length > rows.length / 2 &&
      (hasEvidence || duplicates.some(({ isMerchantMatch }) => isMerchantMatch));
    if (holdsMostRows || (hasEvidence && account.type === statement.accountType)) {
      candidates.push({ accountId: account.id, matchCount: duplicates.length });
    }
  }
  return candidates.sort((a, b) => b.matchCount - a.matchCount)[0]?.accountId;
}

/** Returns the account that the statement most likely belongs to, or null for a new one. */
export async function suggestAccount(
  db: Database,
  clientId: string,
  statement: StatementMetadata,
  rows: ComparableRow[],
): Promise<string | null> {
  const accountId = await findAccountByRows(db, clientId, statement, rows);
  if (accountId) return accountId;
  const earlierStatement = (await listImportedStatements(db, clientId)).findLast(
    (other) =>
      other.accountType === statement.accountType &&
      (statement.accountNumber && other.accountNumber
        ? other.accountNumber === statement.accountNumber
        : other.layoutKey === statement.layoutKey && other.institution === statement.institution),
  );
  return earlierStatement?.accountId ?? null;
}
