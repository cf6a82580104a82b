import { and, eq, gt, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { matchClientIds, matchEducatorClients } from "../../db/clientRecords.ts";
import { countMatches } from "../../db/columns.ts";
import type { Database } from "../../db/database.ts";
import { matchAppliedChange, selectLimitAmounts } from "../../db/limitUsage.ts";
import { defineQuery } from "../../db/Query.ts";
import { bankConnections } from "../../db/tables/banks.ts";
import { clients } from "../../db/tables/clients.ts";
import { limitChanges, limits } from "../../db/tables/limits.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { categoryTotals, selectReviewCount } from "../../db/totals.ts";
import type { ClientStatus } from "./schemas.ts";

export type SummaryRow = Pick<
  typeof clients.$inferSelect,
  "id" | "userId" | "name" | "email" | "phone" | "createdAt"
> &
  Omit<ClientStatus, "lastSyncAt"> & {
    balanceCents: number | null;
    /** ISO 8601. */
    lastSyncAt: string | null;
  };

const ownConnections = sql`${bankConnections} where client_id = ${clients.id} and status <> 'revoked'`;

const bankStatus = sql<ClientStatus["bankStatus"]>`(
  select case
    when count(*) = 0 then 'none'
    when bool_or(error = 'consent_invalid') then 'reconnect_required'
    when bool_or(status = 'error') then 'error'
    else 'connected'
  end from ${ownConnections}
)`;

function selectSummaries(db: Database, isSelectedClient: SQL, month: SQLWrapper) {
  const { clientId, categoryId, incomeCents, expenseCents } = categoryTotals;
  // One grouped pass over the month is several times faster than a subquery per client.
  const totals = db
    .select({
      clientId,
      balanceCents: sql`sum(${incomeCents} - ${expenseCents})`.mapWith(Number).as("balance_cents"),
      overLimitCount: countMatches(gt(expenseCents, selectLimitAmounts(month).monthlyCents)).as(
        "over_limit_count",
      ),
    })
    .from(categoryTotals)
    .leftJoin(
      limits,
      and(
        eq(limits.clientId, clientId),
        eq(limits.categoryId, categoryId),
        matchClientIds(limits.clientId, isSelectedClient),
      ),
    )
    .leftJoin(limitChanges, matchAppliedChange(month))
    .where(and(matchClientIds(clientId, isSelectedClient), eq(categoryTotals.month, month)))
    .groupBy(clientId)
    .as("totals");
  return db
    .select({
      id: clients.id,
      userId: clients.userId,
      name: clients.name,
      email: clients.email,
      phone: clients.phone,
      createdAt: clients.createdAt,
      balanceCents: totals.balanceCents,
      overLimitCount: sql`coalesce(${totals.overLimitCount}, 0)`.mapWith(Number),
      reviewCount: selectReviewCount(clients.id),
      bankStatus,
      lastSyncAt: sql<string | null>`(select min(last_sync_at) from ${ownConnections})`,
      lastTransactionDate: sql<
        string | null
      >`(select max(date) from ${transactions} where client_id = ${clients.id})`,
    })
    .from(clients)
    .leftJoin(totals, eq(totals.clientId, clients.id))
    .where(isSelectedClient)
    .orderBy(clients.email);
}

export const queryEducatorSummaryRows = defineQuery((db, getPlaceholder) =>
  selectSummaries(db, matchEducatorClients(getPlaceholder("educatorId")), getPlaceholder("month")),
);

export const queryClientSummaryRows = defineQuery((db, getPlaceholder) =>
  selectSummaries(db, eq(clients.id, getPlaceholder("clientId")), getPlaceholder("month")),
);
