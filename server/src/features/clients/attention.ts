import { DAY_MS } from "../../utils/dates.ts";
import type { AttentionReason, ClientStatus } from "./schemas.ts";

const MAX_SYNC_AGE_MS = 3 * DAY_MS;
/** A client who uploads one statement a month is never this far behind. */
const MAX_TRANSACTION_AGE_MS = 40 * DAY_MS;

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
