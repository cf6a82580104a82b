import { groupItems, sumValues } from "../utils/collections.ts";
import { addMonths } from "../utils/dates.ts";
import type { Database } from "./database.ts";
import { listCategoryTotals, type CategoryTotal } from "./totals.ts";

const MAX_AVERAGED_MONTH_COUNT = 3;
const SEARCHED_MONTH_COUNT = 12;

export interface MonthlyAverages {
  incomeCents: number;
  expenseCents: number;
  expenseCentsByCategoryId: Map<string, number>;
}

/** Averages the latest 3 months with transactions in the year before `month`. Returns null without any. */
export async function loadEarlierAverages(
  db: Database,
  clientId: string,
  month: string,
): Promise<MonthlyAverages | null> {
  const totals = await listCategoryTotals(
    db,
    clientId,
    addMonths(month, -SEARCHED_MONTH_COUNT),
    addMonths(month, -1),
  );
  const months = [...new Set(totals.map((total) => total.month))]
    .sort()
    .slice(-MAX_AVERAGED_MONTH_COUNT);
  if (months.length === 0) return null;

  const calculateAverage = (rows: CategoryTotal[], field: "incomeCents" | "expenseCents"): number =>
    Math.round(sumValues(rows, (row) => row[field]) / months.length);
  const recentTotals = totals.filter((total) => months.includes(total.month));
  const totalsByCategoryId = groupItems(recentTotals, (total) => total.categoryId);
  return {
    incomeCents: calculateAverage(recentTotals, "incomeCents"),
    expenseCents: calculateAverage(recentTotals, "expenseCents"),
    expenseCentsByCategoryId: new Map(
      [...totalsByCategoryId].map(([id, rows]) => [id, calculateAverage(rows, "expenseCents")]),
    ),
  };
}
