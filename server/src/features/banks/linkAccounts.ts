import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { accounts } from "../../db/tables/accounts.ts";
import type { ConnectionRecord } from "../../db/tables/banks.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { createAccount, type AccountRecord } from "../accounts/service.ts";
import { listStoredCandidates } from "../ledger/candidates.ts";
import { pairByMerchant } from "../ledger/merchantPairs.ts";
import { listUnpairedRows } from "../ledger/pairRows.ts";
import type { FetchedAccount } from "./fetchAccounts.ts";
import { deleteConnectionRecord } from "./revocation.ts";

/** Two accounts can share a few fares or subscriptions, but not this share of a period's rows. */
const MIN_SHARED_ROW_RATIO = 0.5;

/** Returns 0 when the accounts share too few rows to be the same account. */
async function countSharedRows(
  db: Database,
  accountId: string,
  { entries, window }: FetchedAccount,
): Promise<number> {
  const storedRows = await listStoredCandidates(db, eq(transactions.accountId, accountId), entries);
  const comparableCount = storedRows.filter((row) => row.date >= window.from).length;
  const sharedCount = pairByMerchant(entries, storedRows).size;
  return sharedCount >= comparableCount * MIN_SHARED_ROW_RATIO ? sharedCount : 0;
}

/** Returns the candidate that holds most of the fetched rows, or else an empty one of the same name. */
async function findSameAccount(
  db: Database,
  candidates: AccountRecord[],
  fetched: FetchedAccount,
): Promise<AccountRecord | undefined> {
  const { name, type } = fetched.account;
  const matches = [];
  for (const account of candidates) {
    // A statement tells a card from a bank account, but rarely savings from checking.
    if ((account.type === "credit_card") !== (type === "credit_card")) continue;
    const sharedCount = await countSharedRows(db, account.id, fetched);
    const isEmptyNamesake =
      account.name === name &&
      (await db.$count(transactions, eq(transactions.accountId, account.id))) === 0;
    if (sharedCount > 0 || isEmptyNamesake) matches.push({ account, sharedCount });
  }
  return matches.sort((a, b) => b.sharedCount - a.sharedCount)[0]?.account;
}

async function matchAccounts(
  db: Database,
  connectionId: string,
  storedAccounts: AccountRecord[],
  fetchedAccounts: FetchedAccount[],
): Promise<Map<FetchedAccount, AccountRecord>> {
  const matches = new Map<FetchedAccount, AccountRecord>();
  for (const fetched of fetchedAccounts) {
    const account = storedAccounts.find(
      (stored) => stored.connectionId === connectionId && stored.externalId === fetched.account.id,
    );
    if (account) matches.set(fetched, account);
  }
  for (const fetched of listUnpairedRows(fetchedAccounts, matches.keys())) {
    const account = await findSameAccount(
      db,
      listUnpairedRows(storedAccounts, matches.values()),
      fetched,
    );
    if (account) matches.set(fetched, account);
  }
  return matches;
}

/** Linking a bank a second time moves its accounts to the new connection, which replaces the old one. */
async function deleteEmptiedConnections(
  db: Database,
  movedAccounts: AccountRecord[],
): Promise<void> {
  for (const { connectionId } of movedAccounts) {
    if (!connectionId || (await db.$count(accounts, eq(accounts.connectionId, connectionId))) > 0)
      continue;
    await deleteConnectionRecord(db, connectionId);
  }
}

/** Joins each fetched account to a stored one, or creates it, and saves its balance. Returns their ids. */
export async function linkAccounts(
  context: Context,
  { id: connectionId, clientId }: ConnectionRecord,
  fetchedAccounts: FetchedAccount[],
): Promise<Map<FetchedAccount, string>> {
  const { db } = context;
  const storedAccounts = await db
    .select()
    .from(accounts)
    .where(eq(accounts.clientId, clientId))
    .orderBy(accounts.createdAt);
  const matches = await matchAccounts(db, connectionId, storedAccounts, fetchedAccounts);
  // An account that the consent no longer covers stays unlinked.
  await db
    .update(accounts)
    .set({ connectionId: null })
    .where(eq(accounts.connectionId, connectionId));

  const accountIds = new Map<FetchedAccount, string>();
  for (const fetched of fetchedAccounts) {
    const { id: externalId, name, type, balanceCents } = fetched.account;
    const accountId = matches.get(fetched)?.id ?? randomUUID();
    if (!matches.has(fetched)) await createAccount(context, clientId, accountId, { name, type });
    await db
      .update(accounts)
      .set({
        connectionId,
        externalId,
        syncedBalanceCents: balanceCents,
        syncedDate: fetched.window.to,
      })
      .where(eq(accounts.id, accountId));
    accountIds.set(fetched, accountId);
  }
  await deleteEmptiedConnections(db, [...matches.values()]);
  return accountIds;
}
