import { and, count, desc, eq, inArray, lt, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { REVIEW_THRESHOLD, type CategoryKey } from "../../categorization/index.ts";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { sumIntegers } from "../../db/columns.ts";
import type { Database } from "../../db/database.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { categoryTotals } from "../../db/totals.ts";
import { HttpError } from "../../http/errors.ts";
import { fetchPage, type Page, type PageQuery } from "../../http/pagination.ts";
import type { Language } from "../../locales/languages.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import type { Category } from "../categories/schemas.ts";
import { changeLedger } from "../ledger/changeLedger.ts";
import { createCategoryEdit } from "../ledger/entryEdits.ts";
import { saveRules } from "./rules.ts";
import {
  MAX_CATEGORIZATION_SIZE,
  type CategorizationRequest,
  type FrequentCategories,
  type ReviewGroup,
} from "./schemas.ts";

const FREQUENT_CATEGORY_COUNT = 6;
const COMMON_INFLOW_KEYS: CategoryKey[] = [
  "salary",
  "business_income",
  "other_income",
  "own_transfer",
  "investment_transfer",
  "benefits",
];
const COMMON_OUTFLOW_KEYS: CategoryKey[] = [
  "food",
  "groceries",
  "housing",
  "transport",
  "health",
  "shopping",
];

function aggregateNewestFirst(column: SQLWrapper): SQL {
  return sql`(array_agg(${column} order by ${transactions.date} desc, ${transactions.sequence} desc))`;
}

/** Groups the transactions marked Review by merchant and direction, largest amount first. */
export async function listReviewGroups(
  db: Database,
  client: ClientRecord,
  pageQuery: PageQuery,
  language: Language,
): Promise<Page<ReviewGroup>> {
  const catalog = await loadCategoryCatalog(db, client.educatorId, language);
  const isInflow = sql<boolean>`${transactions.amountCents} > 0`;
  const totalCents = sumIntegers(transactions.amountCents);
  const query = db
    .select({
      merchantKey: transactions.merchantKey,
      isInflow,
      totalCents,
      transactionCount: count(),
      lastDate: sql<string>`max(${transactions.date})`,
      merchantName: sql<string>`${aggregateNewestFirst(transactions.merchantName)}[1]`,
      description: sql<string>`${aggregateNewestFirst(transactions.description)}[1]`,
      categoryId: sql<string>`${aggregateNewestFirst(transactions.categoryId)}[1]`,
      transactionIds: sql<
        string[]
      >`${aggregateNewestFirst(transactions.id)}[1:${MAX_CATEGORIZATION_SIZE}]`,
    })
    .from(transactions)
    .where(
      and(
        eq(transactions.clientId, client.id),
        lt(transactions.categoryConfidence, REVIEW_THRESHOLD),
      ),
    )
    .groupBy(transactions.merchantKey, isInflow)
    .orderBy(desc(sql`abs(${totalCents})`), transactions.merchantKey, isInflow);
  const page = await fetchPage(query, pageQuery);
  return {
    ...page,
    items: page.items.map((group) => ({ ...group, category: catalog.getById(group.categoryId) })),
  };
}

export function assignCategory(
  context: Context,
  client: ClientRecord,
  { transactionIds, categoryId, savesRule }: CategorizationRequest,
): Promise<void> {
  return changeLedger(context, client, async (context) => {
    const editedRows = await context.db
      .update(transactions)
      .set(await createCategoryEdit(context, client, categoryId))
      .where(and(eq(transactions.clientId, client.id), inArray(transactions.id, transactionIds)))
      .returning();
    if (editedRows.length < new Set(transactionIds).size)
      throw new HttpError("not_found", "transactionIds holds an unknown id");
    if (savesRule) await saveRules(context.db, editedRows);
  });
}

/** Returns the categories for one-tap chips: the client's most used, then common ones. */
export async function listFrequentCategories(
  db: Database,
  client: ClientRecord,
  language: Language,
): Promise<FrequentCategories> {
  const catalog = await loadCategoryCatalog(db, client.educatorId, language);
  const usageRows = await db
    .select({ categoryId: categoryTotals.categoryId })
    .from(categoryTotals)
    .where(eq(categoryTotals.clientId, client.id))
    .groupBy(categoryTotals.categoryId)
    .orderBy(desc(sumIntegers(categoryTotals.transactionCount)), categoryTotals.categoryId);
  const usedCategories = usageRows
    .map((row) => catalog.getById(row.categoryId))
    .filter((category) => !category.isSystem);

  function selectCategories(kind: Category["kind"], commonKeys: CategoryKey[]): Category[] {
    const categories = new Set([
      ...usedCategories.filter((category) => category.kind === kind),
      ...commonKeys.map(catalog.getByKey),
    ]);
    return [...categories]
      .filter((category) => !category.isArchived)
      .slice(0, FREQUENT_CATEGORY_COUNT);
  }
  return {
    inflow: selectCategories("income", COMMON_INFLOW_KEYS),
    outflow: selectCategories("expense", COMMON_OUTFLOW_KEYS),
  };
}
