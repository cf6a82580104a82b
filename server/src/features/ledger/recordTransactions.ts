import type { Context } from "../../context.ts";
import { insertRows } from "../../db/bulk.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { transactions, type TransactionSource } from "../../db/tables/transactions.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { findDuplicates } from "./duplicates.ts";
import { createSearchText, type LedgerEntry } from "./entries.ts";
import { retryCategorizationJob } from "./jobs.ts";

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
}

/** The only writer of new transactions. Call it inside `changeLedger`, which then matches transfers. */
export async function recordTransactions(
  { db }: Context,
  client: ClientRecord,
  { accountId, source, entries }: TransactionBatch,
): Promise<RecordedBatch> {
  const duplicates = await findDuplicates(db, accountId, entries);
  const savedEntries = entries.filter(
    (entry) => entry.selectionOverride ?? !duplicates.has(entry.id),
  );
  await insertRows(
    db,
    transactions,
    savedEntries.map((entry) =>
      Object.assign({}, entry, {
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
  const savedIds = savedEntries.map((entry) => entry.id);
  for (const id of savedIds) duplicates.delete(id);
  return {
    savedIds,
    matchedIds: [...duplicates.values()].map((duplicate) => duplicate.transactionId),
  };
}
