import { and, eq, lte, max, sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { getOnlyRow } from "../../db/database.ts";
import { listLimitUsage } from "../../db/limitUsage.ts";
import { definePreparedQuery } from "../../db/preparedQuery.ts";
import { monthlySums } from "../../db/tables/transactions.ts";
import { listCategoryTotals, listMonthlyTotals, selectReviewCount } from "../../db/totals.ts";
import type { Language } from "../../locales/languages.ts";
import { getLocalMonth } from "../../utils/dates.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import { getCommitments } from "./commitments.ts";
import { getNetWorth } from "./netWorth.ts";
import type { Overview } from "./schemas.ts";

const TREND_MONTH_COUNT = 12;

const getLedgerStatusQuery = definePreparedQuery((db) =>
  db
    .select({
      latestMonth: max(monthlySums.month),
      reviewCount: selectReviewCount(sql.placeholder("clientId")),
    })
    .from(monthlySums)
    .where(
      and(
        eq(monthlySums.clientId, sql.placeholder("clientId")),
        lte(monthlySums.month, sql.placeholder("currentMonth")),
      ),
    )
    .prepare("get_ledger_status"),
);

export async function getOverview(
  { db, clock }: Context,
  client: ClientRecord,
  requestedMonth: string | undefined,
  language: Language,
): Promise<Overview> {
  const currentMonth = getLocalMonth(clock.getCurrentTime(), client.timeZone);
  const status = getOnlyRow(
    await getLedgerStatusQuery(db).execute({ clientId: client.id, currentMonth }),
  );
  const month = requestedMonth ?? status.latestMonth ?? currentMonth;
  // One query at a time, because a plan calls this inside a transaction.
  const catalog = await loadCategoryCatalog(db, client.educatorId, language);
  const trend = await listMonthlyTotals(db, client.id, month, TREND_MONTH_COUNT);
  const categoryTotals = await listCategoryTotals(db, client.id, month, month);
  const commitments = await getCommitments(db, client.id, month);
  const limits = await listLimitUsage(db, client.id, month);
  const netWorth = await getNetWorth(db, client.id, month);
  const categories = categoryTotals
    .filter(({ expenseCents }) => expenseCents !== 0)
    .sort((a, b) => b.expenseCents - a.expenseCents)
    .map(({ categoryId, expenseCents }) => {
      const limit = limits.find((candidate) => candidate.categoryId === categoryId);
      return {
        category: catalog.getById(categoryId),
        expenseCents,
        limitCents: limit?.monthlyCents ?? null,
        overCents: limit?.overCents ?? 0,
      };
    });
  return { ...getOnlyRow(trend.slice(-1)), ...status, ...netWorth, trend, categories, commitments };
}
