import type { Context } from "../../context.ts";
import { loadEarlierAverages } from "../../db/averages.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { listLimitUsage, type LimitUsage } from "../../db/limitUsage.ts";
import { listCategoryTotals } from "../../db/totals.ts";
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
  loadCategoryCatalog,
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
export async function listLimits(
  db: Database,
  clientId: string,
  month: string,
  catalog: CategoryCatalog,
): Promise<Limit[]> {
  return (await listLimitUsage(db, clientId, month))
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

/** The current month is incomplete, so it counts only for a client with no earlier one. */
async function suggestLimits(
  db: Database,
  clientId: string,
  currentMonth: string,
  catalog: CategoryCatalog,
  limits: Limit[],
): Promise<LimitSuggestion[]> {
  const averages =
    (await loadEarlierAverages(db, clientId, currentMonth)) ??
    (await loadEarlierAverages(db, clientId, addMonths(currentMonth, 1)));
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
  const catalog = await loadCategoryCatalog(db, client.educatorId, language);
  const limits = await listLimits(db, client.id, month, catalog);
  return {
    ...slicePage(limits, query),
    month,
    hasTransactions: (await listCategoryTotals(db, client.id, month, month)).length > 0,
    totals: sumLimits(limits),
    suggestions: await suggestLimits(db, client.id, currentMonth, catalog, limits),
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
  const catalog = await loadCategoryCatalog(db, client.educatorId, language);
  const limits = await listLimits(db, client.id, month, catalog);
  return requireRow(
    limits.filter((limit) => limit.id === id),
    "limit",
  );
}
