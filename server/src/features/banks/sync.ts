import { runInTransaction, type Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { bankConnections, type ConnectionRecord } from "../../db/tables/banks.ts";
import type {
  OpenFinanceErrorCode,
  ProviderConnection,
} from "../../providers/openFinance/OpenFinanceProvider.ts";
import { addMilliseconds, MINUTE_MS } from "../../utils/dates.ts";
import { changeLedger } from "../ledger/changeLedger.ts";
import { recordSyncedEntries } from "../ledger/recordSyncedEntries.ts";
import { createNotification } from "../notifications/service.ts";
import { matchConsent, requireProvider } from "./connectionRecords.ts";
import { fetchAccounts } from "./fetchAccounts.ts";
import { linkAccounts } from "./linkAccounts.ts";

/** Refreshes count against the bank's monthly quota, so a retry reuses a recent one. */
const MIN_REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

async function refreshIfStale(context: Context, itemId: string): Promise<ProviderConnection> {
  const provider = requireProvider(context);
  const state = await provider.getConnection(itemId);
  const staleBefore = addMilliseconds(context.clock.getCurrentTime(), -MIN_REFRESH_INTERVAL_MS);
  const isFresh = state.refreshedAt !== undefined && state.refreshedAt > staleBefore;
  if (isFresh || state.status === "updating") return state;
  await provider.refreshConnection(itemId);
  return provider.getConnection(itemId);
}

/**
 * Fetches everything and then writes it in one transaction, so a failure changes nothing.
 * Returns false, without fetching, while the provider is still refreshing.
 */
export async function syncConnection(
  context: Context,
  client: ClientRecord,
  connection: ConnectionRecord,
): Promise<boolean> {
  const startedAt = context.clock.getCurrentTime();
  const { status, consentExpiresAt = null } = await refreshIfStale(context, connection.itemId);
  if (status === "updating") return false;
  const fetchedAccounts = await fetchAccounts(context, client, connection);

  await changeLedger(context, client, async (context) => {
    const { db } = context;
    const [current] = await db.select().from(bankConnections).where(matchConsent(connection));
    const isSuperseded =
      !current || (current.lastSyncAt !== null && current.lastSyncAt > startedAt);
    if (isSuperseded) return;
    for (const [fetched, accountId] of await linkAccounts(context, connection, fetchedAccounts)) {
      await recordSyncedEntries(context, client, { ...fetched, accountId });
    }
    await db
      .update(bankConnections)
      .set({ status: "active", error: null, consentExpiresAt, lastSyncAt: startedAt })
      .where(matchConsent(connection));
  });
  return true;
}

/** A lost consent notifies the client and the educator, once. */
export function recordSyncError(
  context: Context,
  client: ClientRecord,
  connection: ConnectionRecord,
  error: OpenFinanceErrorCode,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { rowCount } = await context.db
      .update(bankConnections)
      .set({ status: "error", error })
      .where(matchConsent(connection));
    if (!rowCount || error !== "consent_invalid") return;
    await createNotification(context, {
      recipientIds: [client.educatorId, client.userId],
      clientId: client.id,
      subjectId: connection.id,
      content: { type: "bank_reconnect_required", institution: connection.institution },
    });
  });
}
