import { and, desc, eq, ne, not, sql, type SQL } from "drizzle-orm";
import { REVIEW_THRESHOLD } from "../../categorization/index.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { sumIntegers } from "../../db/columns.ts";
import type { Database } from "../../db/database.ts";
import { combineQueries, defineQuery, type Query } from "../../db/Query.ts";
import { accounts } from "../../db/tables/accounts.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { queryReviewCount } from "../../db/totals.ts";
import { requireRow } from "../../http/errors.ts";
import type { Page } from "../../http/pagination.ts";
import type { Language } from "../../locales/languages.ts";
import {
  loadCategoryCatalog,
  queryCategoryCatalog,
  type CategoryCatalog,
} from "../categories/catalog.ts";
import type { Category } from "../categories/schemas.ts";
import { getFilterValues, matchFilter, matchKind, type RowFilter } from "./filter.ts";
import type {
  Transaction,
  TransactionDetail,
  TransactionFilter,
  TransactionPage,
  TransactionQuery,
} from "./schemas.ts";

const isCategorizedByModel = sql<boolean>`${and(
  eq(transactions.modelResult, "categorized"),
  eq(transactions.categoryId, transactions.suggestedCategoryId),
  not(transactions.userEdited),
)} is true`;

export function attachCategory<Row extends { categoryId: string; categoryConfidence: number }>(
  row: Row,
  catalog: CategoryCatalog,
): Row & { category: Category; needsReview: boolean } {
  return Object.assign(row, {
    category: catalog.getById(row.categoryId),
    needsReview: row.categoryConfidence < REVIEW_THRESHOLD,
  });
}

function selectTransactions(db: Database, condition: SQL | undefined) {
  return db
    .select({
      id: transactions.id,
      sequence: transactions.sequence,
      accountId: transactions.accountId,
      source: transactions.source,
      statementDate: transactions.statementDate,
      date: transactions.date,
      description: transactions.description,
      merchantName: transactions.merchantName,
      merchantKey: transactions.merchantKey,
      amountCents: transactions.amountCents,
      installmentNumber: transactions.installmentNumber,
      installmentCount: transactions.installmentCount,
      categoryId: transactions.categoryId,
      categoryConfidence: transactions.categoryConfidence,
      userEdited: transactions.userEdited,
      accountName: accounts.name,
      isCategorizedByModel,
    })
    .from(transactions)
    .leftJoin(accounts, eq(accounts.id, transactions.accountId))
    .where(condition);
}

const queryFilteredRows = defineQuery((db, getPlaceholder) => {
  const cursor = sql`(${getPlaceholder("cursorDate")}, ${getPlaceholder("cursorSequence")})`;
  const isAfterCursor = sql`(${transactions.date}, ${transactions.sequence}) < ${cursor}`;
  return selectTransactions(db, and(matchFilter(getPlaceholder), isAfterCursor))
    .orderBy(desc(transactions.date), desc(transactions.sequence))
    .limit(getPlaceholder("limit"));
});

/** Returns the matching transactions, newest first; all of them without `limit`. */
export function queryTransactions(
  client: ClientRecord,
  { cursor, limit, ...filter }: RowFilter & Partial<TransactionQuery>,
  language: Language,
): Query<(Transaction & { sequence: number })[]> {
  const [cursorDate = "infinity", cursorSequence = 0] = cursor?.split("_") ?? [];
  return combineQueries(
    queryFilteredRows({ ...getFilterValues(client, filter), cursorDate, cursorSequence, limit }),
    queryCategoryCatalog(client.educatorId, language),
  ).map(([rows, catalog]) => rows.map((row) => attachCategory(row, catalog)));
}

export function queryTransactionPage(
  client: ClientRecord,
  query: TransactionQuery,
  language: Language,
): Query<Page<Transaction>> {
  return queryTransactions(client, { ...query, limit: query.limit + 1 }, language).map((rows) => {
    const items = rows.slice(0, query.limit);
    const lastItem = items.at(-1);
    return {
      items,
      nextCursor:
        lastItem && rows.length > query.limit ? `${lastItem.date}_${lastItem.sequence}` : null,
    };
  });
}

const queryDayTotals = defineQuery((db, getPlaceholder) =>
  db
    .select({ date: transactions.date, totalCents: sumIntegers(transactions.amountCents) })
    .from(transactions)
    .where(and(matchFilter(getPlaceholder), not(matchKind(getPlaceholder, "transfer"))))
    .groupBy(transactions.date),
);

/** A day can span two pages, so its total comes from the database and not from `items`. */
async function sumDays(
  db: Database,
  client: ClientRecord,
  filter: TransactionFilter,
  items: Transaction[],
): Promise<Record<string, number>> {
  if (items.length === 0) return {};
  const pageFilter = { ...filter, firstDate: items.at(-1)?.date, lastDate: items.at(0)?.date };
  const rows = await queryDayTotals(getFilterValues(client, pageFilter)).run(db);
  return Object.fromEntries(rows.map((row) => [row.date, row.totalCents]));
}

export async function listTransactions(
  db: Database,
  client: ClientRecord,
  query: TransactionQuery,
  language: Language,
): Promise<TransactionPage> {
  const [page, reviewCount] = await combineQueries(
    queryTransactionPage(client, query, language),
    queryReviewCount(client.id),
  ).run(db);
  return { ...page, dayTotals: await sumDays(db, client, query, page.items), reviewCount };
}

export function matchTransactionId(clientId: string, transactionId: string): SQL | undefined {
  return and(eq(transactions.clientId, clientId), eq(transactions.id, transactionId));
}

export async function getTransaction(
  db: Database,
  client: ClientRecord,
  id: string,
  language: Language,
): Promise<TransactionDetail> {
  const catalog = await loadCategoryCatalog(db, client.educatorId, language);
  const transaction = requireRow(
    await selectTransactions(db, matchTransactionId(client.id, id)),
    "transaction",
  );
  const similarCount = await db.$count(
    transactions,
    and(
      eq(transactions.clientId, client.id),
      eq(transactions.merchantKey, transaction.merchantKey),
      sql`(${transactions.amountCents} > 0) = ${transaction.amountCents > 0}`,
      not(transactions.userEdited),
      ne(transactions.id, id),
    ),
  );
  return { ...attachCategory(transaction, catalog), similarCount };
}
