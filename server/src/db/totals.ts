import { and, between, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { bigint, integer, pgView, text, uuid } from "drizzle-orm/pg-core";
import { listMonths } from "../utils/dates.ts";
import { sumIntegers } from "./columns.ts";
import { getOnlyRow, type Database } from "./database.ts";
import { definePreparedQuery } from "./preparedQuery.ts";

/**
 * The one definition of income and expenses, per client, month and category; its SQL is in the
 * `monthly_totals` migration. Transfers count as neither, a refund reduces its expense category,
 * and uncategorized rows count by their sign.
 */
export const categoryTotals = pgView("category_totals", {
  clientId: uuid("client_id").notNull(),
  month: text("month").notNull(),
  categoryId: uuid("category_id").notNull(),
  incomeCents: bigint("income_cents", { mode: "number" }).notNull(),
  expenseCents: bigint("expense_cents", { mode: "number" }).notNull(),
  transactionCount: integer("transaction_count").notNull(),
}).existing();

export type CategoryTotal = typeof categoryTotals.$inferSelect;

export interface MonthlyTotal extends Omit<CategoryTotal, "clientId" | "categoryId"> {
  balanceCents: number;
}

const isInRequestedRange = and(
  eq(categoryTotals.clientId, sql.placeholder("clientId")),
  between(categoryTotals.month, sql.placeholder("firstMonth"), sql.placeholder("lastMonth")),
);

const getCategoryTotalsQuery = definePreparedQuery((db) =>
  db.select().from(categoryTotals).where(isInRequestedRange).prepare("list_category_totals"),
);

export function listCategoryTotals(
  db: Database,
  clientId: string,
  firstMonth: string,
  lastMonth: string,
): Promise<CategoryTotal[]> {
  return getCategoryTotalsQuery(db).execute({ clientId, firstMonth, lastMonth });
}

const getMonthlyTotalsQuery = definePreparedQuery((db) =>
  db
    .select({
      month: categoryTotals.month,
      incomeCents: sumIntegers(categoryTotals.incomeCents),
      expenseCents: sumIntegers(categoryTotals.expenseCents),
      transactionCount: sumIntegers(categoryTotals.transactionCount),
    })
    .from(categoryTotals)
    .where(isInRequestedRange)
    .groupBy(categoryTotals.month)
    .prepare("list_monthly_totals"),
);

/** Returns `monthCount` months that end with `lastMonth`. A month with no data has `transactionCount` 0. */
export async function listMonthlyTotals(
  db: Database,
  clientId: string,
  lastMonth: string,
  monthCount: number,
): Promise<MonthlyTotal[]> {
  const months = listMonths(lastMonth, monthCount);
  const rows = await getMonthlyTotalsQuery(db).execute({
    clientId,
    firstMonth: months[0],
    lastMonth,
  });
  return months.map((month) => {
    const {
      incomeCents = 0,
      expenseCents = 0,
      transactionCount = 0,
    } = rows.find((row) => row.month === month) ?? {};
    return {
      month,
      incomeCents,
      expenseCents,
      balanceCents: incomeCents - expenseCents,
      transactionCount,
    };
  });
}

/** A scalar subquery for the number of the client's transactions that are marked Review. */
export function selectReviewCount(clientId: SQLWrapper): SQL<number> {
  const isOwnRow = sql`monthly_sums.client_id = ${clientId}`;
  return sql`(select coalesce(sum(review_count), 0) from monthly_sums where ${isOwnRow} and review_count > 0)`.mapWith(
    Number,
  );
}

const getReviewCountQuery = definePreparedQuery((db) =>
  db
    .select({ reviewCount: selectReviewCount(sql.placeholder("clientId")) })
    .from(sql`(select) as single_row`)
    .prepare("count_review_transactions"),
);

export async function countReviewTransactions(db: Database, clientId: string): Promise<number> {
  return getOnlyRow(await getReviewCountQuery(db).execute({ clientId })).reviewCount;
}
