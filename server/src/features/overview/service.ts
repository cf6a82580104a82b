import { and, eq, lte, max } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { getOnlyRow } from "../../db/database.ts";
import { queryLimitUsage } from "../../db/limitUsage.ts";
import { combineQueries, defineQuery } from "../../db/Query.ts";
import { monthlySums } from "../../db/tables/transactions.ts";
import { queryCategoryTotals, queryMonthlyTotals, selectReviewCount } from "../../db/totals.ts";
import type { Language } from "../../locales/languages.ts";
import { getLocalMonth } from "../../utils/dates.ts";
import { queryCategoryCatalog } from "../categories/catalog.ts";
import { queryCommitments } from "./commitments.ts";
import { queryNetWorth } from "./netWorth.ts";
import type { Overview } from "./schemas.ts";

const TREND_MONTH_COUNT = 12;

const queryLedgerStatus = defineQuery((db, getPlaceholder) =>
  db
    .select({
      latestMonth: max(monthlySums.month),
      reviewCount: selectReviewCount(getPlaceholder("clientId")),
    })
    .from(monthlySums)
    .where(
      and(
        eq(monthlySums.clientId, getPlaceholder("clientId")),
        lte(monthlySums.month, getPlaceholder("currentMonth")),
      ),
    ),
);

export async function getOverview(
  { db, clock }: Context,
  client: ClientRecord,
  requestedMonth: string | undefined,
  language: Language,
): Promise<Overview> {
  const currentMonth = getLocalMonth(clock.getCurrentTime(), client.timeZone);
  const status = getOnlyRow(await queryLedgerStatus({ clientId: client.id, currentMonth }).run(db));
  const month = requestedMonth ?? status.latestMonth ?? currentMonth;
  const [catalog, trend, categoryTotals, commitments, limits, netWorth] = await combineQueries(
    queryCategoryCatalog(client.educatorId, language),
    queryMonthlyTotals(client.id, month, TREND_MONTH_COUNT),
    queryCategoryTotals(client.id, month, month),
    queryCommitments(client.id, month),
    queryLimitUsage(client.id, month),
    queryNetWorth(client.id, month),
  ).run(db);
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
