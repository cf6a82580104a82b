import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { syncedRows } from "../../db/tables/syncedRows.ts";
import { transactions, type TransactionRow } from "../../db/tables/transactions.ts";
import { createValidationError, requireRow } from "../../http/errors.ts";
import { requireAccount } from "../accounts/service.ts";
import { isImported } from "../ledger/candidates.ts";
import { changeLedger } from "../ledger/changeLedger.ts";
import { createSearchText, type LedgerEntry } from "../ledger/entries.ts";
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

/** Returns the transaction that an earlier request with this creation id saved or was merged into. */
async function findCreatedTransactionId(
  db: Database,
  clientId: string,
  id: string,
): Promise<string | null> {
  if ((await db.$count(transactions, matchTransactionId(clientId, id))) > 0) return id;
  const [syncedRow] = await db.select().from(syncedRows).where(eq(syncedRows.manualEntryId, id));
  return syncedRow?.transactionId ?? null;
}

async function mergeManualEntry(
  db: Database,
  transactionId: string,
  entry: LedgerEntry,
): Promise<void> {
  const { id, categoryId, categoryConfidence, userEdited } = entry;
  await db
    .update(syncedRows)
    .set({ manualEntryId: id })
    .where(eq(syncedRows.transactionId, transactionId));
  if (!userEdited) return;
  await db
    .update(transactions)
    .set({ categoryId, categoryConfidence, userEdited })
    .where(eq(transactions.id, transactionId));
}

/** Returns `id`, or the id of the synced transaction that already stands for the entry. */
export async function createTransaction(
  context: Context,
  client: ClientRecord,
  id: string,
  { accountId = null, ...fields }: NewTransaction,
): Promise<string> {
  const entry = await prepareTypedEntry(
    context,
    client,
    { ...fields, id },
    await isCardAccount(context.db, client.id, accountId),
  );
  return changeLedger(context, client, async (context) => {
    const createdId = await findCreatedTransactionId(context.db, client.id, id);
    if (createdId) return createdId;
    const { matchedIds } = await recordTransactions(context, client, {
      accountId,
      source: "manual",
      entries: [entry],
    });
    const [matchedId] = matchedIds;
    if (matchedId) await mergeManualEntry(context.db, matchedId, entry);
    return matchedId ?? id;
  });
}

/** The language model's category holds while the row remains an expense with the same description. */
function getModelColumns(
  transaction: TransactionRow,
  editedEntry: LedgerEntry,
): Partial<TransactionRow> {
  const { description, modelResult, suggestedCategoryId, suggestedConfidence } = transaction;
  return modelResult === "categorized" &&
    editedEntry.description === description &&
    editedEntry.amountCents < 0
    ? { suggestedCategoryId, suggestedConfidence }
    : { modelResult: null };
}

/** A row that a file or a bank holds keeps its account and `statementDate`, by which it is matched. */
export function updateTransaction(
  context: Context,
  client: ClientRecord,
  id: string,
  changes: Partial<NewTransaction>,
): Promise<void> {
  return changeLedger(context, client, async (context) => {
    const { db } = context;
    const condition = matchTransactionId(client.id, id);
    const transaction = requireRow(
      await db.select().from(transactions).where(condition),
      "transaction",
    );
    const { accountId = transaction.accountId, ...fields } = changes;
    const isCard = await isCardAccount(db, client.id, accountId);
    const isManual = transaction.source === "manual";
    if (!isManual && accountId !== transaction.accountId)
      throw createValidationError({ accountId: "invalid" });

    const entry = await prepareEntryChanges(context, client, transaction, fields, isCard);
    if (isManual && (await db.$count(transactions, and(condition, isImported))) === 0)
      entry.statementDate = entry.date;
    await db
      .update(transactions)
      .set({
        ...entry,
        ...getModelColumns(transaction, entry),
        accountId,
        searchText: createSearchText(entry),
      })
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
