import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "./database.ts";
import { definePreparedQuery } from "./preparedQuery.ts";
import { limits } from "./tables/limits.ts";
import { categoryTotals } from "./totals.ts";

interface LimitAmounts {
  monthlyCents: number;
  spentCents: number;
  /** 0 up to and including the limit. */
  overCents: number;
}

export interface LimitUsage extends LimitAmounts {
  id: string;
  categoryId: string;
  createdMonth: string;
  lastAlertMonth: string | null;
}

/**
 * The one definition of a limit's amounts in `month`, as columns for a query over `limits`.
 * Names are written out because Drizzle omits the table name in a select from a single table.
 */
export function selectLimitAmounts(month: SQLWrapper): Record<keyof LimitAmounts, SQL<number>> {
  const monthlyCents = sql`coalesce((
    select changes.monthly_cents from limit_changes as changes
    where changes.limit_id = limits.id and changes.month <= ${month}
    order by changes.month desc limit 1
  ), limits.initial_cents)`.mapWith(Number);
  const spentCents = sql`coalesce((
    select totals.expense_cents from ${categoryTotals} as totals
    where totals.client_id = limits.client_id and totals.month = ${month}
      and totals.category_id = limits.category_id
  ), 0)`.mapWith(Number);
  const overCents = sql`greatest(${spentCents} - ${monthlyCents}, 0)`.mapWith(Number);
  return { monthlyCents, spentCents, overCents };
}

const getLimitUsageQuery = definePreparedQuery((db) =>
  db
    .select({
      id: limits.id,
      categoryId: limits.categoryId,
      createdMonth: limits.createdMonth,
      lastAlertMonth: sql<
        string | null
      >`(select max(month) from limit_alerts where limit_id = limits.id)`,
      ...selectLimitAmounts(sql.placeholder("month")),
    })
    .from(limits)
    .where(eq(limits.clientId, sql.placeholder("clientId")))
    .prepare("list_limit_usage"),
);

export function listLimitUsage(
  db: Database,
  clientId: string,
  month: string,
): Promise<LimitUsage[]> {
  return getLimitUsageQuery(db).execute({ clientId, month });
}
