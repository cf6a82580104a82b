import { and, eq, min } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { getOnlyRow } from "../../db/database.ts";
import { accounts } from "../../db/tables/accounts.ts";
import type { ConnectionRecord } from "../../db/tables/banks.ts";
import { syncedRows } from "../../db/tables/syncedRows.ts";
import type {
  DateWindow,
  ProviderAccount,
  ProviderTransaction,
} from "../../providers/openFinance/OpenFinanceProvider.ts";
import { addDays, DEFAULT_TIME_ZONE, getLocalDate } from "../../utils/dates.ts";
import { prepareEntries } from "../ledger/entries.ts";
import type { SyncedEntry } from "../ledger/recordSyncedEntries.ts";
import { requireProvider } from "./connectionRecords.ts";

const BACKFILL_DAY_COUNT = 365;
/** Banks add rows to days that were already synced. */
const OVERLAP_DAY_COUNT = 6;

export interface FetchedAccount {
  account: ProviderAccount;
  window: DateWindow;
  entries: SyncedEntry[];
}

/** A new account is fetched for a year; a known one from before its last sync and oldest pending row. */
async function getFetchWindow(
  { db, clock }: Context,
  connectionId: string,
  externalId: string,
): Promise<DateWindow> {
  const today = getLocalDate(clock.getCurrentTime(), DEFAULT_TIME_ZONE);
  const { syncedDate, pendingDate } = getOnlyRow(
    await db
      .select({ syncedDate: min(accounts.syncedDate), pendingDate: min(syncedRows.statementDate) })
      .from(accounts)
      .leftJoin(syncedRows, and(eq(syncedRows.accountId, accounts.id), syncedRows.isPending))
      .where(and(eq(accounts.connectionId, connectionId), eq(accounts.externalId, externalId))),
  );
  if (!syncedDate) return { from: addDays(today, -BACKFILL_DAY_COUNT), to: today };
  const firstOpenDate = pendingDate && pendingDate < syncedDate ? pendingDate : syncedDate;
  return { from: addDays(firstOpenDate, -OVERLAP_DAY_COUNT), to: today };
}

/** A row that arrives during paging shifts the pages, so that another one is listed twice. */
async function fetchAllPages(
  context: Context,
  itemId: string,
  accountId: string,
  window: DateWindow,
): Promise<ProviderTransaction[]> {
  const itemsByExternalId = new Map<string, ProviderTransaction>();
  let cursor: string | undefined;
  do {
    const page = await requireProvider(context).listTransactions(itemId, accountId, {
      ...window,
      cursor,
    });
    for (const item of page.items) itemsByExternalId.set(item.externalId, item);
    cursor = page.nextCursor;
  } while (cursor);
  return [...itemsByExternalId.values()];
}

/** Calls the provider, so call it before opening a transaction. */
export async function fetchAccounts(
  context: Context,
  client: ClientRecord,
  { id, itemId }: ConnectionRecord,
): Promise<FetchedAccount[]> {
  const fetchedAccounts: FetchedAccount[] = [];
  for (const account of await requireProvider(context).listAccounts(itemId)) {
    const window = await getFetchWindow(context, id, account.id);
    const items = await fetchAllPages(context, itemId, account.id, window);
    const ledgerEntries = await prepareEntries(context, client, items, {
      isCard: account.type === "credit_card",
    });
    const entries = items.flatMap(({ externalId, status }, index) => {
      const entry = ledgerEntries[index];
      return entry ? { ...entry, externalId, isPending: status === "pending" } : [];
    });
    fetchedAccounts.push({ account, window, entries });
  }
  return fetchedAccounts;
}
