import { and, desc, eq, lt, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { queryEarlierAverages } from "../../db/averages.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { sumIntegers } from "../../db/columns.ts";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { defineQuery } from "../../db/Query.ts";
import { plans, type PlanRecord } from "../../db/tables/plans.ts";
import { tasks } from "../../db/tables/tasks.ts";
import { transactions } from "../../db/tables/transactions.ts";
import type { MerchantFigures, PlanFigures } from "../../planning/index.ts";
import { groupItems } from "../../utils/collections.ts";
import { addMonths, getLocalMonth } from "../../utils/dates.ts";
import { calculateAssetTotals, queryAssets } from "../assets/service.ts";
import { queryDebts } from "../debts/service.ts";
import { queryGoals } from "../goals/service.ts";
import { queryNetWorth } from "../overview/netWorth.ts";
import type { Commitments } from "../overview/schemas.ts";
import { getOverview } from "../overview/service.ts";
import { getFilterValues, matchFilter } from "../transactions/filter.ts";

const TREND_MONTH_COUNT = 6;

const queryMerchantExpenses = defineQuery((db, getPlaceholder) => {
  const { categoryId, merchantKey, merchantName, amountCents } = transactions;
  const expenseCents = sumIntegers(sql`-${amountCents}`);
  return db
    .select({ categoryId, name: sql<string>`min(${merchantName})`, expenseCents })
    .from(transactions)
    .where(matchFilter(getPlaceholder))
    .groupBy(categoryId, merchantKey)
    .having(sql`${expenseCents} > 0`)
    .orderBy(desc(expenseCents), merchantKey);
});

async function loadMerchantsByCategoryId(
  db: Database,
  client: ClientRecord,
  month: string,
): Promise<Map<string, MerchantFigures[]>> {
  const values = getFilterValues(client, { month, kind: "expense" });
  return groupItems(await queryMerchantExpenses(values).run(db), (row) => row.categoryId);
}

async function findPreviousPlan(
  db: Database,
  clientId: string,
  month: string,
): Promise<PlanFigures["previousPlan"]> {
  const rows = await db
    .select({
      month: plans.month,
      title: tasks.title,
      done: sql<boolean>`${tasks.completedAt} is not null`,
    })
    .from(tasks)
    .innerJoin(plans, eq(plans.id, tasks.planId))
    .where(and(eq(tasks.clientId, clientId), lt(plans.month, month)))
    .orderBy(desc(plans.month), tasks.sequence);
  const [latest] = rows;
  return latest
    ? { month: latest.month, tasks: rows.filter((row) => row.month === latest.month) }
    : null;
}

function summarizeInstallments({ months, totalCents }: Commitments): PlanFigures["installments"] {
  const [first, last] = [months.at(0), months.at(-1)];
  return first && last
    ? { nextMonthCents: first.amountCents, totalCents, lastMonth: last.month }
    : null;
}

async function readFigures(
  context: Context,
  client: ClientRecord,
  { month, language }: PlanRecord,
): Promise<PlanFigures> {
  const { db, clock } = context;
  const overview = await getOverview(context, client, month, language);
  const averages = await queryEarlierAverages(client.id, month).run(db);
  const merchantsByCategoryId = await loadMerchantsByCategoryId(db, client, month);
  const previousTotals = overview.trend.at(-2);
  const categories = overview.categories
    .filter(({ expenseCents }) => expenseCents > 0)
    .map(({ category: { id, key, name }, expenseCents, limitCents }) => ({
      id,
      key,
      name,
      expenseCents,
      limitCents,
      averageCents: averages && Math.max(averages.expenseCentsByCategoryId.get(id) ?? 0, 0),
      merchants: merchantsByCategoryId.get(id) ?? [],
    }));
  return {
    totals: getOnlyRow(overview.trend.slice(-1)),
    isPartialMonth: month >= getLocalMonth(clock.getCurrentTime(), client.timeZone),
    previousTotals: previousTotals?.transactionCount ? previousTotals : null,
    trend: overview.trend.slice(-TREND_MONTH_COUNT),
    averages: averages && {
      incomeCents: averages.incomeCents,
      expenseCents: averages.expenseCents,
    },
    categories,
    debts: (await queryDebts(context, client, month).run(db)).filter(
      (debt) => debt.status !== "paid_off",
    ),
    goals: await queryGoals(context, client, month).run(db),
    installments: summarizeInstallments(overview.commitments),
    reserveCents: calculateAssetTotals(await queryAssets(context, client, month).run(db))
      .reserveCents,
    netWorthCents: overview.netWorthCents,
    previousNetWorthCents: (await queryNetWorth(client.id, addMonths(month, -1)).run(db))
      .netWorthCents,
    previousPlan: await findPreviousPlan(db, client.id, month),
  };
}

/** Reads through the services behind the app's screens, in one snapshot, so that all figures agree. */
export function loadFigures(
  context: Context,
  client: ClientRecord,
  plan: PlanRecord,
): Promise<PlanFigures> {
  return context.db.transaction((db) => readFigures({ ...context, db }, client, plan), {
    isolationLevel: "repeatable read",
    accessMode: "read only",
  });
}
