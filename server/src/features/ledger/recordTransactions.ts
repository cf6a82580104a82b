import type { Context } from "../../context.ts";
import { insertRows, updateRows } from "../../db/bulk.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { transactions, type TransactionSource } from "../../db/tables/transactions.ts";
import { enqueueJob } from "../../jobs/job.ts";
import {
  findDuplicates,
  findManualDuplicates,
  findSyncDuplicates,
  type Duplicates,
} from "./duplicates.ts";
import { createSearchText, type LedgerEntry } from "./entries.ts";
import { retryCategorizationJob } from "./jobs.ts";
import { categorizeWithModelJob } from "./modelCategorization.ts";

interface TransactionBatch {
  accountId: string | null;
  source: TransactionSource;
  /** An entry with no `selectionOverride` is saved unless it duplicates a stored row. */
  entries: (LedgerEntry & { selectionOverride?: boolean | null })[];
}

interface RecordedBatch {
  savedIds: string[];
  /** The stored transactions that stand for the entries not saved. */
  matchedIds: string[];
  /** The match of each entry that was not saved. */
  duplicates: Duplicates;
}

function findBatchDuplicates(
  db: Database,
  clientId: string,
  { accountId, source, entries }: TransactionBatch,
): Promise<Duplicates> {
  switch (source) {
    case "import":
      return findDuplicates(db, accountId, entries);
    case "open_finance":
      return findSyncDuplicates(db, clientId, accountId, entries);
    case "manual":
      return findManualDuplicates(db, clientId, accountId, entries);
  }
}

/** A synced transaction takes the key of the file's row, so that the same file matches it again. */
function saveFileKeys(db: Database, entries: LedgerEntry[], duplicates: Duplicates): Promise<void> {
  const updates = entries.flatMap(({ id, statementDate, matchKey }) => {
    const { transactionId, isMerchantMatch } = duplicates.get(id) ?? {};
    return transactionId && isMerchantMatch ? { id: transactionId, statementDate, matchKey } : [];
  });
  return updateRows(db, transactions, updates);
}

/** The only writer of new transactions. Call it inside `changeLedger`, which then matches transfers. */
export async function recordTransactions(
  { db, languageModel }: Context,
  client: ClientRecord,
  batch: TransactionBatch,
): Promise<RecordedBatch> {
  const { accountId, source, entries } = batch;
  const duplicates = await findBatchDuplicates(db, client.id, batch);
  const savedEntries = entries.filter(
    (entry) => entry.selectionOverride ?? !duplicates.has(entry.id),
  );
  await insertRows(
    db,
    transactions,
    savedEntries.map((entry) =>
      Object.assign(entry, {
        clientId: client.id,
        accountId,
        source,
        searchText: createSearchText(entry),
      }),
    ),
  );
  if (savedEntries.some((entry) => entry.isCategorizationPending)) {
    await enqueueJob(db, retryCategorizationJob, { clientId: client.id }, { key: client.id });
  }
  if (languageModel)
    await enqueueJob(db, categorizeWithModelJob, { clientId: client.id }, { key: client.id });
  const savedIds = savedEntries.map((entry) => entry.id);
  for (const id of savedIds) duplicates.delete(id);
  if (source === "import") await saveFileKeys(db, entries, duplicates);
  const matchedIds = [...duplicates.values()].flatMap(({ transactionId }) => transactionId ?? []);
  return { savedIds, matchedIds, duplicates };
}
