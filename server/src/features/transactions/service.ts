import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { requireRow } from "../../http/errors.ts";
import { requireAccount } from "../accounts/service.ts";
import { changeLedger } from "../ledger/changeLedger.ts";
import { createSearchText } from "../ledger/entries.ts";
import { prepareEntryChanges, prepareTypedEntry } from "../ledger/entryEdits.ts";
import { recordTransactions } from "../ledger/recordTransactions.ts";
import { matchTransactionId } from "./queries.ts";
import type { NewTransaction } from "./schemas.ts";

/** Throws `not_found` for an account that is not the client's. */
async function isCardAccount(
  db: Database,
  clientId: string,
  accountId: string | null,
): Promise<boolean> {
  return (
    accountId !== null && (await requireAccount(db, clientId, accountId)).type === "credit_card"
  );
}

export async function createTransaction(
  context: Context,
  client: ClientRecord,
  id: string,
  { accountId = null, ...fields }: NewTransaction,
): Promise<void> {
  const entry = await prepareTypedEntry(
    context,
    client,
    { ...fields, id },
    await isCardAccount(context.db, client.id, accountId),
  );
  await changeLedger(context, client, async (context) => {
    const isRetry = (await context.db.$count(transactions, matchTransactionId(client.id, id))) > 0;
    if (isRetry) return;
    await recordTransactions(context, client, {
      accountId,
      source: "manual",
      entries: [{ ...entry, selectionOverride: true }],
    });
  });
}

export async function updateTransaction(
  context: Context,
  client: ClientRecord,
  id: string,
  changes: Partial<NewTransaction>,
): Promise<void> {
  const condition = matchTransactionId(client.id, id);
  const transaction = requireRow(
    await context.db.select().from(transactions).where(condition),
    "transaction",
  );
  const { accountId = transaction.accountId, ...fields } = changes;
  const entry = await prepareEntryChanges(
    context,
    client,
    transaction,
    fields,
    await isCardAccount(context.db, client.id, accountId),
  );
  await changeLedger(context, client, async ({ db }) => {
    await db
      .update(transactions)
      .set({ ...entry, accountId, searchText: createSearchText(entry) })
      .where(condition);
  });
}

export function deleteTransaction(
  context: Context,
  client: ClientRecord,
  id: string,
): Promise<void> {
  return changeLedger(context, client, async ({ db }) => {
    requireRow(
      await db.delete(transactions).where(matchTransactionId(client.id, id)).returning(),
      "transaction",
    );
  });
}
