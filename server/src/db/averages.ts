import { and, between, desc, eq, inArray } from "drizzle-orm";
import { groupItems, sumValues } from "../utils/collections.ts";
import { addMonths } from "../utils/dates.ts";
import { defineQuery, type Query } from "./Query.ts";
import { monthlySums } from "./tables/transactions.ts";
import { categoryTotals, type CategoryTotal } from "./totals.ts";

const MAX_AVERAGED_MONTH_COUNT = 3;
const SEARCHED_MONTH_COUNT = 12;

export interface MonthlyAverages {
  incomeCents: number;
  expenseCents: number;
  expenseCentsByCategoryId: Map<string, number>;
}

type AveragedTotal = Omit<CategoryTotal, "clientId" | "transactionCount">;

const queryRecentTotals = defineQuery((db, getPlaceholder) => {
  const recentMonths = db
    .selectDistinct({ month: monthlySums.month })
    .from(monthlySums)
    .where(
      and(
        eq(monthlySums.clientId, getPlaceholder("clientId")),
        between(monthlySums.month, getPlaceholder("firstMonth"), getPlaceholder("lastMonth")),
      ),
    )
    .orderBy(desc(monthlySums.month))
    .limit(MAX_AVERAGED_MONTH_COUNT);
  const { clientId, month, categoryId, incomeCents, expenseCents } = categoryTotals;
  return db
    .select({ month, categoryId, incomeCents, expenseCents })
    .from(categoryTotals)
    .where(and(eq(clientId, getPlaceholder("clientId")), inArray(month, recentMonths)));
});

function calculateAverages(totals: AveragedTotal[]): MonthlyAverages | null {
  const monthCount = new Set(totals.map((total) => total.month)).size;
  if (monthCount === 0) return null;

  const calculateAverage = (rows: AveragedTotal[], field: "incomeCents" | "expenseCents"): number =>
    Math.round(sumValues(rows, (row) => row[field]) / monthCount);
  const totalsByCategoryId = groupItems(totals, (total) => total.categoryId);
  return {
    incomeCents: calculateAverage(totals, "incomeCents"),
    expenseCents: calculateAverage(totals, "expenseCents"),
    expenseCentsByCategoryId: new Map(
      [...totalsByCategoryId].map(([id, rows]) => [id, calculateAverage(rows, "expenseCents")]),
    ),
  };
}

/** Averages the latest 3 months with transactions in the year before `month`. Returns null without any. */
export function queryEarlierAverages(
  clientId: string,
  month: string,
): Query<MonthlyAverages | null> {
  return queryRecentTotals({
    clientId,
    firstMonth: addMonths(month, -SEARCHED_MONTH_COUNT),
    lastMonth: addMonths(month, -1),
  }).map(calculateAverages);
}
