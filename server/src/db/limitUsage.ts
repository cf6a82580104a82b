import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { defineQuery, type Query } from "./Query.ts";
import { limitChanges, limits } from "./tables/limits.ts";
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

/** The condition for a left join from `limits` to the change that applies in `month`. */
export function matchAppliedChange(month: SQLWrapper): SQL {
  return sql`${limitChanges.limitId} = ${limits.id} and ${limitChanges.month} <= ${month}
    and not exists (
      select from ${limitChanges} as later
      where later.limit_id = ${limitChanges.limitId}
        and later.month > ${limitChanges.month} and later.month <= ${month}
    )`;
}

/** The one definition of a limit's amounts in `month`. The query must join `matchAppliedChange(month)`. */
export function selectLimitAmounts(month: SQLWrapper): Record<keyof LimitAmounts, SQL<number>> {
  const monthlyCents = sql`coalesce(${limitChanges.monthlyCents}, ${limits.initialCents})`.mapWith(
    Number,
  );
  const spentCents = sql`coalesce((
    select totals.expense_cents from ${categoryTotals} as totals
    where totals.client_id = limits.client_id and totals.month = ${month}
      and totals.category_id = limits.category_id
  ), 0)`.mapWith(Number);
  const overCents = sql`greatest(${spentCents} - ${monthlyCents}, 0)`.mapWith(Number);
  return { monthlyCents, spentCents, overCents };
}

const queryUsageRows = defineQuery((db, getPlaceholder) =>
  db
    .select({
      id: limits.id,
      categoryId: limits.categoryId,
      createdMonth: limits.createdMonth,
      lastAlertMonth: sql<
        string | null
      >`(select max(month) from limit_alerts where limit_id = limits.id)`,
      ...selectLimitAmounts(getPlaceholder("month")),
    })
    .from(limits)
    .leftJoin(limitChanges, matchAppliedChange(getPlaceholder("month")))
    .where(eq(limits.clientId, getPlaceholder("clientId"))),
);

export function queryLimitUsage(clientId: string, month: string): Query<LimitUsage[]> {
  return queryUsageRows({ clientId, month });
}
