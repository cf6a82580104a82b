import type { Context } from "../../context.ts";
import { queryEarlierAverages, type MonthlyAverages } from "../../db/averages.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { getOnlyRow } from "../../db/database.ts";
import { queryLimitUsage, type LimitUsage } from "../../db/limitUsage.ts";
import { combineQueries } from "../../db/Query.ts";
import { queryMonthlyTotals } from "../../db/totals.ts";
import { requireRow } from "../../http/errors.ts";
import type { MonthPageQuery } from "../../http/monthQuery.ts";
import { slicePage } from "../../http/pagination.ts";
import type { Language } from "../../locales/languages.ts";
import { isFlexible } from "../../planning/index.ts";
import { sumValues } from "../../utils/collections.ts";
import { addMonths, getLocalMonth } from "../../utils/dates.ts";
import { roundCentsUp } from "../../utils/money.ts";
import {
  compareCategories,
  queryCategoryCatalog,
  type CategoryCatalog,
} from "../categories/catalog.ts";
import type { Limit, LimitList, LimitSuggestion } from "./schemas.ts";

const NEAR_LIMIT_RATIO = 0.8;

function getUsageRatio(usage: Pick<LimitUsage, "spentCents" | "monthlyCents">): number {
  return usage.spentCents / usage.monthlyCents;
}

function getStatus(usage: LimitUsage): Limit["status"] {
  if (usage.overCents > 0) return "over";
  return getUsageRatio(usage) >= NEAR_LIMIT_RATIO ? "near" : "within";
}

/** Returns exceeded limits first, by excess, and then the others by the share spent. */
export function serializeLimits(usages: LimitUsage[], catalog: CategoryCatalog): Limit[] {
  return usages
    .map((usage) => ({
      ...usage,
      category: catalog.getById(usage.categoryId),
      leftCents: Math.max(usage.monthlyCents - usage.spentCents, 0),
      status: getStatus(usage),
    }))
    .sort(
      (a, b) =>
        b.overCents - a.overCents ||
        getUsageRatio(b) - getUsageRatio(a) ||
        compareCategories(a.category, b.category),
    );
}

function suggestLimits(
  averages: MonthlyAverages | null,
  catalog: CategoryCatalog,
  limits: Limit[],
): LimitSuggestion[] {
  return [...(averages?.expenseCentsByCategoryId ?? [])]
    .map(([categoryId, averageCents]) => ({
      category: catalog.getById(categoryId),
      averageCents,
      suggestedCents: roundCentsUp(averageCents),
      hasLimit: limits.some((limit) => limit.categoryId === categoryId),
    }))
    .filter(
      ({ category, averageCents }) =>
        averageCents > 0 && !category.isSystem && !category.isArchived,
    )
    .sort(
      (a, b) =>
        Number(isFlexible(b.category)) - Number(isFlexible(a.category)) ||
        b.averageCents - a.averageCents,
    );
}

function sumLimits(limits: Limit[]): LimitList["totals"] {
  const monthlyCents = sumValues(limits, (limit) => limit.monthlyCents);
  const spentCents = sumValues(limits, (limit) => limit.spentCents);
  return {
    monthlyCents,
    spentCents,
    leftCents: Math.max(monthlyCents - spentCents, 0),
    overCents: Math.max(spentCents - monthlyCents, 0),
  };
}

export async function getLimitList(
  { db, clock }: Context,
  client: ClientRecord,
  query: MonthPageQuery,
  language: Language,
): Promise<LimitList> {
  const currentMonth = getLocalMonth(clock.getCurrentTime(), client.timeZone);
  const month = query.month ?? currentMonth;
  const [catalog, usages, totals, earlierAverages] = await combineQueries(
    queryCategoryCatalog(client.educatorId, language),
    queryLimitUsage(client.id, month),
    queryMonthlyTotals(client.id, month, 1),
    queryEarlierAverages(client.id, currentMonth),
  ).run(db);
  // The current month is incomplete, so it counts only for a client with no earlier one.
  const averages =
    earlierAverages ?? (await queryEarlierAverages(client.id, addMonths(currentMonth, 1)).run(db));
  const limits = serializeLimits(usages, catalog);
  return {
    ...slicePage(limits, query),
    month,
    hasTransactions: getOnlyRow(totals).transactionCount > 0,
    totals: sumLimits(limits),
    suggestions: suggestLimits(averages, catalog, limits),
  };
}

/** Returns the limit with the current month's amounts. */
export async function getLimit(
  { db, clock }: Context,
  client: ClientRecord,
  id: string,
  language: Language,
): Promise<Limit> {
  const month = getLocalMonth(clock.getCurrentTime(), client.timeZone);
  const [catalog, usages] = await combineQueries(
    queryCategoryCatalog(client.educatorId, language),
    queryLimitUsage(client.id, month),
  ).run(db);
  return requireRow(
    serializeLimits(usages, catalog).filter((limit) => limit.id === id),
    "limit",
  );
}
