import { and, desc, eq, lt, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { loadEarlierAverages } from "../../db/averages.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { sumIntegers } from "../../db/columns.ts";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { plans, type PlanRecord } from "../../db/tables/plans.ts";
import { tasks } from "../../db/tables/tasks.ts";
import { transactions } from "../../db/tables/transactions.ts";
import type { MerchantFigures, PlanFigures } from "../../planning/index.ts";
import { groupItems } from "../../utils/collections.ts";
import { addMonths, getLocalMonth } from "../../utils/dates.ts";
import { calculateAssetTotals, listAssets } from "../assets/service.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import { listDebts } from "../debts/service.ts";
import { listGoals } from "../goals/service.ts";
import { getNetWorth } from "../overview/netWorth.ts";
import type { Commitments } from "../overview/schemas.ts";
import { getOverview } from "../overview/service.ts";
import { matchFilter } from "../transactions/queries.ts";

const TREND_MONTH_COUNT = 6;

async function loadMerchantsByCategoryId(
  db: Database,
  client: ClientRecord,
  month: string,
): Promise<Map<string, MerchantFigures[]>> {
  const catalog = await loadCategoryCatalog(db, client.educatorId);
  const { categoryId, merchantKey, merchantName, amountCents } = transactions;
  const expenseCents = sumIntegers(sql`-${amountCents}`);
  const rows = await db
    .select({ categoryId, name: sql<string>`min(${merchantName})`, expenseCents })
    .from(transactions)
    .where(matchFilter(client.id, { month, kind: "expense" }, catalog))
    .groupBy(categoryId, merchantKey)
    .having(sql`${expenseCents} > 0`)
    .orderBy(desc(expenseCents), merchantKey);
  return groupItems(rows, (row) => row.categoryId);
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

async function queryFigures(
  context: Context,
  client: ClientRecord,
  { month, language }: PlanRecord,
): Promise<PlanFigures> {
  const { db, clock } = context;
  const overview = await getOverview(context, client, month, language);
  const averages = await loadEarlierAverages(db, client.id, month);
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
    debts: (await listDebts(context, client, month)).filter((debt) => debt.status !== "paid_off"),
    goals: await listGoals(context, client, month),
    installments: summarizeInstallments(overview.commitments),
    reserveCents: calculateAssetTotals(await listAssets(context, client, month)).reserveCents,
    netWorthCents: overview.netWorthCents,
    previousNetWorthCents: (await getNetWorth(db, client.id, addMonths(month, -1))).netWorthCents,
    previousPlan: await findPreviousPlan(db, client.id, month),
  };
}

/** Reads through the services behind the app's screens, in one snapshot, so that all figures agree. */
export function loadFigures(
  context: Context,
  client: ClientRecord,
  plan: PlanRecord,
): Promise<PlanFigures> {
  return context.db.transaction((db) => queryFigures({ ...context, db }, client, plan), {
    isolationLevel: "repeatable read",
    accessMode: "read only",
  });
}
