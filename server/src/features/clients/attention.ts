import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { selectLimitAmounts } from "../../db/limitUsage.ts";
import { bankConnections } from "../../db/tables/banks.ts";
import { clients } from "../../db/tables/clients.ts";
import { limits } from "../../db/tables/limits.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { selectReviewCount } from "../../db/totals.ts";
import { DAY_MS } from "../../utils/dates.ts";
import type { AttentionReason, ClientStatus } from "./schemas.ts";

const MAX_SYNC_AGE_MS = 3 * DAY_MS;
/** A client who uploads one statement a month is never this far behind. */
const MAX_TRANSACTION_AGE_MS = 40 * DAY_MS;

/** Columns for a query over `clients`. */
export function selectClientStatus(month: SQLWrapper): {
  [Field in keyof ClientStatus]: SQL<ClientStatus[Field]>;
} {
  const ownLimits = sql`${limits} where ${eq(limits.clientId, clients.id)}`;
  const ownTransactions = sql`${transactions} where ${eq(transactions.clientId, clients.id)}`;
  const ownConnections = sql`${bankConnections} where ${eq(bankConnections.clientId, clients.id)} and status <> 'revoked'`;
  return {
    reviewCount: selectReviewCount(clients.id),
    overLimitCount:
      sql`(select count(*) from ${ownLimits} and ${selectLimitAmounts(month).overCents} > 0)`.mapWith(
        Number,
      ),
    bankStatus: sql`(
      select case
        when count(*) = 0 then 'none'
        when bool_or(error = 'consent_invalid') then 'reconnect_required'
        when bool_or(status = 'error') then 'error'
        else 'connected'
      end from ${ownConnections}
    )`,
    lastSyncAt: sql`(select min(last_sync_at) from ${ownConnections})`.mapWith(
      bankConnections.lastSyncAt,
    ),
    lastTransactionDate: sql`(select max(date) from ${ownTransactions})`,
  };
}

function hasStaleData({ lastSyncAt, lastTransactionDate }: ClientStatus, now: Date): boolean {
  if (lastSyncAt) return now.getTime() - lastSyncAt.getTime() > MAX_SYNC_AGE_MS;
  return (
    lastTransactionDate !== null &&
    now.getTime() - Date.parse(lastTransactionDate) > MAX_TRANSACTION_AGE_MS
  );
}

/** Returns the most urgent reason first. */
export function listAttentionReasons(status: ClientStatus, now: Date): AttentionReason[] {
  const reasons: AttentionReason[] = [];
  if (status.overLimitCount > 0) reasons.push("over_limit");
  if (status.bankStatus === "reconnect_required") reasons.push("bank_reconnect_required");
  else if (status.bankStatus === "error") reasons.push("bank_error");
  else if (hasStaleData(status, now)) reasons.push("stale_data");
  if (status.reviewCount > 0) reasons.push("review");
  return reasons;
}
