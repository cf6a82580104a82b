import { and, count, desc, eq, or, sql } from "drizzle-orm";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { countMatches, sumIntegers } from "../../db/columns.ts";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { accounts } from "../../db/tables/accounts.ts";
import { importRows, imports, type ImportRecord } from "../../db/tables/imports.ts";
import { fetchPage, type Page, type PageQuery } from "../../http/pagination.ts";
import type { Language } from "../../locales/languages.ts";
import type { TotalCheck } from "../../statements/index.ts";
import { requireAccount, type AccountRecord } from "../accounts/service.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import { attachCategory } from "../transactions/queries.ts";
import { describeNewAccount, requireImport } from "./importRecords.ts";
import type { Import, ReviewRow, ReviewSummary, RowQuery } from "./schemas.ts";

const isSelected = sql<boolean>`coalesce(${importRows.selectionOverride}, ${importRows.duplicateStatus} = 'new')`;
/** An invoice's total excludes the payment of the previous bill. */
const isBillPaymentCredit = sql`(${importRows.operation} = 'card_payment' and ${importRows.amountCents} > 0)`;
const ROW_FILTERS = {
  all: undefined,
  attention: or(
    eq(importRows.duplicateStatus, "possible_duplicate"),
    sql`cardinality(${importRows.warnings}) > 0`,
  ),
  duplicate: eq(importRows.duplicateStatus, "duplicate"),
};

/** Applies the user's corrections and added rows to the parser's comparison. */
function adjustTotalCheck(
  { statement, parsedSumCents, isSignInverted }: ImportRecord,
  sumCents: number,
): TotalCheck | null {
  if (!statement?.totalCheck) return null;
  const { totalCheck, accountType } = statement;
  const correctionCents = (isSignInverted ? -sumCents : sumCents) - parsedSumCents;
  // An invoice's total counts purchases as positive.
  const direction = totalCheck.kind === "total" && accountType === "credit_card" ? -1 : 1;
  return { ...totalCheck, actualCents: totalCheck.actualCents + direction * correctionCents };
}

async function summarizeReview(
  db: Database,
  record: ImportRecord,
): Promise<ReviewSummary | undefined> {
  const summary = getOnlyRow(
    await db
      .select({
        rowCount: count(),
        sumCents: sumIntegers(importRows.amountCents),
        selectedCount: countMatches(isSelected),
        selectedTotalCents: sumIntegers(
          sql`case when ${isSelected} and not ${isBillPaymentCredit} then ${importRows.amountCents} end`,
        ),
        duplicateCount: countMatches(ROW_FILTERS.duplicate),
        attentionCount: countMatches(ROW_FILTERS.attention),
        firstDate: sql<string>`min(${importRows.date})`,
        lastDate: sql<string>`max(${importRows.date})`,
      })
      .from(importRows)
      .where(eq(importRows.importId, record.id)),
  );
  // A concurrent confirmation deletes the rows.
  if (summary.rowCount === 0) return undefined;
  return {
    ...summary,
    isSignInverted: record.isSignInverted,
    unreadLines: record.statement?.unreadLines ?? [],
    totalCheck: adjustTotalCheck(record, summary.sumCents),
  };
}

function serializeImport(
  record: ImportRecord,
  account: AccountRecord | null,
  language: Language,
): Import {
  return {
    ...record,
    fileType: record.statement?.fileType ?? null,
    warnings: record.statement?.warnings ?? [],
    account: account ?? (record.statement && { id: null, ...describeNewAccount(record, language) }),
  };
}

export async function getImport(
  db: Database,
  clientId: string,
  importId: string,
  language: Language,
): Promise<Import> {
  const record = await requireImport(db, clientId, importId);
  const account = record.accountId ? await requireAccount(db, clientId, record.accountId) : null;
  const review = record.status === "review" ? await summarizeReview(db, record) : undefined;
  return { ...serializeImport(record, account, language), review };
}

export async function listImports(
  db: Database,
  clientId: string,
  pageQuery: PageQuery,
  language: Language,
): Promise<Page<Import>> {
  const query = db
    .select()
    .from(imports)
    .leftJoin(accounts, eq(accounts.id, imports.accountId))
    .where(eq(imports.clientId, clientId))
    .orderBy(desc(imports.createdAt), imports.id);
  const page = await fetchPage(query, pageQuery);
  return {
    ...page,
    items: page.items.map((row) => serializeImport(row.imports, row.accounts, language)),
  };
}

export async function listImportRows(
  db: Database,
  client: ClientRecord,
  importId: string,
  rowQuery: RowQuery,
  language: Language,
): Promise<Page<ReviewRow>> {
  await requireImport(db, client.id, importId);
  const catalog = await loadCategoryCatalog(db, client.educatorId, language);
  const query = db
    .select({ row: importRows, isSelected })
    .from(importRows)
    .where(and(eq(importRows.importId, importId), ROW_FILTERS[rowQuery.filter]))
    .orderBy(importRows.rowIndex);
  const page = await fetchPage(query, rowQuery);
  return {
    ...page,
    items: page.items.map((item) =>
      attachCategory({ ...item.row, isSelected: item.isSelected }, catalog),
    ),
  };
}
