import { and, eq, getTableColumns } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { updateRows } from "../../db/bulk.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { accounts } from "../../db/tables/accounts.ts";
import { bankConnections } from "../../db/tables/banks.ts";
import { imports } from "../../db/tables/imports.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { matchClientRow } from "../../http/clientRows.ts";
import { HttpError, requireRow } from "../../http/errors.ts";
import { changeLedger } from "../ledger/changeLedger.ts";
import { recategorizeEntries } from "../ledger/entries.ts";
import { listImportedStatements } from "../ledger/importedStatements.ts";
import type { Account, NewAccount } from "./schemas.ts";

export type AccountRecord = typeof accounts.$inferSelect;

/** Throws `not_found` unless the account is the client's. */
export async function requireAccount(
  db: Database,
  clientId: string,
  accountId: string,
): Promise<AccountRecord> {
  return requireRow(
    await db
      .select()
      .from(accounts)
      .where(matchClientRow(accounts, clientId, accountId)),
    "account",
  );
}

/** An account's balance is the latest of its statements' and its synced one, so undoing an import reverts it. */
export async function listAccounts(db: Database, clientId: string): Promise<Account[]> {
  const rows = await db
    .select({
      ...getTableColumns(accounts),
      transactionCount: db.$count(transactions, eq(transactions.accountId, accounts.id)),
    })
    .from(accounts)
    .where(eq(accounts.clientId, clientId))
    .orderBy(accounts.type, accounts.name, accounts.id);
  const statements = await listImportedStatements(db, clientId);
  return rows.map((account) => {
    const { syncedDate: date, syncedBalanceCents: amountCents } = account;
    const balance = statements
      .flatMap(
        ({ accountId, closingBalance }) => (accountId === account.id && closingBalance) || [],
      )
      .concat(date !== null && amountCents !== null ? { date, amountCents } : [])
      .sort((a, b) => a.date.localeCompare(b.date))
      .at(-1);
    return {
      ...account,
      balanceCents: balance?.amountCents ?? null,
      balanceDate: balance?.date ?? null,
    };
  });
}

export async function getAccount(
  db: Database,
  clientId: string,
  accountId: string,
): Promise<Account> {
  return requireRow(
    (await listAccounts(db, clientId)).filter(({ id }) => id === accountId),
    "account",
  );
}

export async function createAccount(
  { db, clock }: Context,
  clientId: string,
  id: string,
  fields: NewAccount,
): Promise<void> {
  await db
    .insert(accounts)
    .values({ ...fields, id, clientId, createdAt: clock.getCurrentTime() })
    .onConflictDoNothing();
}

export function updateAccount(
  context: Context,
  client: ClientRecord,
  id: string,
  changes: Partial<NewAccount>,
): Promise<void> {
  return changeLedger(context, client, async (context) => {
    const { db } = context;
    const { type } = await requireAccount(db, client.id, id);
    await db
      .update(accounts)
      .set({ ...changes, id })
      .where(eq(accounts.id, id));
    const isCard = (changes.type ?? type) === "credit_card";
    if (isCard === (type === "credit_card")) return;
    const rows = await db.select().from(transactions).where(eq(transactions.accountId, id));
    const updates = await recategorizeEntries(context, client, rows, isCard);
    await updateRows(
      db,
      transactions,
      updates.map((update) => ({ ...update, modelResult: null })),
    );
  });
}

async function isLinked(db: Database, { connectionId }: AccountRecord): Promise<boolean> {
  if (!connectionId) return false;
  const [connection] = await db
    .select()
    .from(bankConnections)
    .where(eq(bankConnections.id, connectionId));
  return connection?.status !== "revoked";
}

/** Also deletes its transactions and confirmed imports. Refuses an account that a sync would restore. */
export function deleteAccount(context: Context, client: ClientRecord, id: string): Promise<void> {
  return changeLedger(context, client, async ({ db }) => {
    if (await isLinked(db, await requireAccount(db, client.id, id))) {
      throw new HttpError("account_linked", "the account's connection must be revoked first");
    }
    await db.delete(imports).where(and(eq(imports.accountId, id), eq(imports.status, "done")));
    await db.delete(accounts).where(eq(accounts.id, id));
  });
}
