import { and, between, desc, eq, gte, lt, ne, not, or, sql, type SQL } from "drizzle-orm";
import { REVIEW_THRESHOLD } from "../../categorization/index.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { sumIntegers } from "../../db/columns.ts";
import type { Database } from "../../db/database.ts";
import { accounts } from "../../db/tables/accounts.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { countReviewTransactions } from "../../db/totals.ts";
import { requireRow } from "../../http/errors.ts";
import type { Language } from "../../locales/languages.ts";
import { addMonths } from "../../utils/dates.ts";
import { normalizeText } from "../../utils/text.ts";
import { loadCategoryCatalog, type CategoryCatalog } from "../categories/catalog.ts";
import type { Category } from "../categories/schemas.ts";
import type {
  Transaction,
  TransactionDetail,
  TransactionFilter,
  TransactionPage,
  TransactionQuery,
} from "./schemas.ts";

const AMOUNT_SEARCH_PATTERN = /^\d[\d.]{0,12}(,\d{1,2})?$/;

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

function matchCategories(categories: Category[]): SQL {
  return sql`${transactions.categoryId} = any(${sql.param(categories.map(({ id }) => id))})`;
}

/** Selects the rows behind the total of `kind`; an uncategorized row belongs to one by its sign. */
export function matchKind(kind: "income" | "expense", catalog: CategoryCatalog): SQL | undefined {
  const matchSign = kind === "income" ? gte : lt;
  return or(
    matchCategories(
      catalog.categories.filter(
        (category) => category.kind === kind && category.key !== "uncategorized",
      ),
    ),
    and(
      eq(transactions.categoryId, catalog.getByKey("uncategorized").id),
      matchSign(transactions.amountCents, 0),
    ),
  );
}

/** Matches the text, and also the amount when the text reads as one. */
function matchSearch(search: string): SQL | undefined {
  const amountText = search.replace(/^[-−+]?(R\$)?\s*/i, "");
  const amountCents = Math.round(Number(amountText.replaceAll(".", "").replace(",", ".")) * 100);
  return or(
    sql`strpos(${transactions.searchText}, ${normalizeText(search)}) > 0`,
    sql`abs(${transactions.amountCents}) = ${amountCents}`.if(
      AMOUNT_SEARCH_PATTERN.test(amountText),
    ),
  );
}

export function matchFilter(
  clientId: string,
  { month, categoryId, accountId, kind, search }: TransactionFilter,
  catalog: CategoryCatalog,
): SQL | undefined {
  const conditions: (SQL | undefined)[] = [eq(transactions.clientId, clientId)];
  if (month)
    conditions.push(
      gte(transactions.date, `${month}-01`),
      lt(transactions.date, `${addMonths(month, 1)}-01`),
    );
  if (categoryId) conditions.push(eq(transactions.categoryId, categoryId));
  if (accountId) conditions.push(eq(transactions.accountId, accountId));
  if (kind) conditions.push(matchKind(kind, catalog));
  if (search) conditions.push(matchSearch(search));
  return and(...conditions);
}

/** Returns the matching transactions, newest first. */
export async function selectTransactions(
  db: Database,
  catalog: CategoryCatalog,
  condition: SQL | undefined,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<(Transaction & { sequence: number; merchantKey: string })[]> {
  const rows = await db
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
    .where(condition)
    .orderBy(desc(transactions.date), desc(transactions.sequence))
    .limit(limit);
  return rows.map((row) => attachCategory(row, catalog));
}

/** A day can span two pages, so its total comes from the database and not from `items`. */
async function sumDays(
  db: Database,
  catalog: CategoryCatalog,
  condition: SQL | undefined,
  items: Transaction[],
): Promise<Record<string, number>> {
  const [newest, oldest] = [items.at(0), items.at(-1)];
  if (!newest || !oldest) return {};
  const isTransfer = matchCategories(catalog.categories.filter(({ kind }) => kind === "transfer"));
  const rows = await db
    .select({ date: transactions.date, totalCents: sumIntegers(transactions.amountCents) })
    .from(transactions)
    .where(and(condition, between(transactions.date, oldest.date, newest.date), not(isTransfer)))
    .groupBy(transactions.date);
  return Object.fromEntries(rows.map((row) => [row.date, row.totalCents]));
}

export async function listTransactions(
  db: Database,
  client: ClientRecord,
  query: TransactionQuery,
  language: Language,
): Promise<TransactionPage> {
  const catalog = await loadCategoryCatalog(db, client.educatorId, language);
  const condition = matchFilter(client.id, query, catalog);
  const [cursorDate, cursorSequence] = query.cursor?.split("_") ?? [];
  const isAfterCursor =
    sql`(${transactions.date}, ${transactions.sequence}) < (${cursorDate}, ${cursorSequence})`.if(
      query.cursor,
    );
  const rows = await selectTransactions(
    db,
    catalog,
    and(condition, isAfterCursor),
    query.limit + 1,
  );
  const items = rows.slice(0, query.limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor:
      lastItem && rows.length > query.limit ? `${lastItem.date}_${lastItem.sequence}` : null,
    dayTotals: await sumDays(db, catalog, condition, items),
    reviewCount: await countReviewTransactions(db, client.id),
  };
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
    await selectTransactions(db, catalog, matchTransactionId(client.id, id)),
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
  return { ...transaction, similarCount };
}
