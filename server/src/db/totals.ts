import { and, between, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { bigint, integer, pgView, text, uuid } from "drizzle-orm/pg-core";
import { listMonths } from "../utils/dates.ts";
import { sumIntegers } from "./columns.ts";
import { getOnlyRow } from "./database.ts";
import { defineQuery, SINGLE_ROW, type GetPlaceholder, type Query } from "./Query.ts";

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

function matchRange(getPlaceholder: GetPlaceholder): SQL | undefined {
  return and(
    eq(categoryTotals.clientId, getPlaceholder("clientId")),
    between(categoryTotals.month, getPlaceholder("firstMonth"), getPlaceholder("lastMonth")),
  );
}

const queryCategoryRows = defineQuery((db, getPlaceholder) =>
  db.select().from(categoryTotals).where(matchRange(getPlaceholder)),
);

export function queryCategoryTotals(
  clientId: string,
  firstMonth: string,
  lastMonth: string,
): Query<CategoryTotal[]> {
  return queryCategoryRows({ clientId, firstMonth, lastMonth });
}

const queryMonthRows = defineQuery((db, getPlaceholder) =>
  db
    .select({
      month: categoryTotals.month,
      incomeCents: sumIntegers(categoryTotals.incomeCents),
      expenseCents: sumIntegers(categoryTotals.expenseCents),
      transactionCount: sumIntegers(categoryTotals.transactionCount),
    })
    .from(categoryTotals)
    .where(matchRange(getPlaceholder))
    .groupBy(categoryTotals.month),
);

/** Returns `monthCount` months that end with `lastMonth`. A month with no data has `transactionCount` 0. */
export function queryMonthlyTotals(
  clientId: string,
  lastMonth: string,
  monthCount: number,
): Query<MonthlyTotal[]> {
  const months = listMonths(lastMonth, monthCount);
  return queryMonthRows({ clientId, firstMonth: months[0], lastMonth }).map((rows) =>
    months.map((month) => {
      const {
        incomeCents = 0,
        expenseCents = 0,
        transactionCount = 0,
      } = rows.find((row) => row.month === month) ?? {};
      const balanceCents = incomeCents - expenseCents;
      return { month, incomeCents, expenseCents, balanceCents, transactionCount };
    }),
  );
}

/** A scalar subquery for the number of the client's transactions that are marked Review. */
export function selectReviewCount(clientId: SQLWrapper): SQL<number> {
  const isOwnRow = sql`monthly_sums.client_id = ${clientId}`;
  return sql`(select coalesce(sum(review_count), 0) from monthly_sums where ${isOwnRow} and review_count > 0)`.mapWith(
    Number,
  );
}

const queryReviewRows = defineQuery((db, getPlaceholder) =>
  db.select({ reviewCount: selectReviewCount(getPlaceholder("clientId")) }).from(SINGLE_ROW),
);

export function queryReviewCount(clientId: string): Query<number> {
  return queryReviewRows({ clientId }).map((rows) => getOnlyRow(rows).reviewCount);
}
