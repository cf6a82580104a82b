import { and, eq, gt, inArray, lt, ne, or, sql } from "drizzle-orm";
import { REVIEW_THRESHOLD } from "../../categorization/index.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { accounts } from "../../db/tables/accounts.ts";
import { merchantRules } from "../../db/tables/categories.ts";
import { transactions, type TransactionRow } from "../../db/tables/transactions.ts";
import { groupItems } from "../../utils/collections.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import { matchCardPayments } from "./cardPayments.ts";
import { listImportedStatements } from "./importedStatements.ts";
import { matchOwnTransfers } from "./ownTransfers.ts";
import type { TransferRow } from "./transferRow.ts";

export type CategoryAssignment = Pick<TransactionRow, "id" | "categoryId" | "categoryConfidence">;

export type ResolvableRow = TransferRow &
  CategoryAssignment &
  Pick<TransactionRow, "merchantKey" | "suggestedCategoryId" | "userEdited">;

type MerchantRule = typeof merchantRules.$inferSelect;

/** Leaves out the rows that keep a confident suggestion whatever else is stored, which are most. */
function listResolvableRows(db: Database, clientId: string): Promise<ResolvableRow[]> {
  const ruleKeys = db
    .select({ key: merchantRules.merchantKey })
    .from(merchantRules)
    .where(eq(merchantRules.clientId, clientId));
  return db
    .select({
      id: transactions.id,
      accountId: transactions.accountId,
      statementDate: transactions.statementDate,
      amountCents: transactions.amountCents,
      description: transactions.description,
      operation: transactions.operation,
      counterpartyName: transactions.counterpartyName,
      merchantKey: transactions.merchantKey,
      suggestedCategoryId: transactions.suggestedCategoryId,
      suggestedConfidence: transactions.suggestedConfidence,
      categoryId: transactions.categoryId,
      categoryConfidence: transactions.categoryConfidence,
      userEdited: transactions.userEdited,
      isCard: sql<boolean>`${accounts.type} is not distinct from 'credit_card'`,
    })
    .from(transactions)
    .leftJoin(accounts, eq(accounts.id, transactions.accountId))
    .where(
      and(
        eq(transactions.clientId, clientId),
        or(
          ne(transactions.operation, "other"),
          gt(transactions.amountCents, 0),
          lt(transactions.suggestedConfidence, REVIEW_THRESHOLD),
          ne(transactions.categoryId, transactions.suggestedCategoryId),
          ne(transactions.categoryConfidence, transactions.suggestedConfidence),
          inArray(transactions.merchantKey, ruleKeys),
        ),
      ),
    );
}

/** Orders rows by content, so that matching does not depend on the order of imports. */
function compareRows(a: TransferRow, b: TransferRow): number {
  return (
    a.amountCents - b.amountCents ||
    a.statementDate.localeCompare(b.statementDate) ||
    a.description.localeCompare(b.description)
  );
}

/** A refund follows the rule for the merchant's purchases; a transfer received does not. */
function findRule(row: ResolvableRow, rulesOfMerchant: MerchantRule[]): MerchantRule | undefined {
  return (
    rulesOfMerchant.find((rule) => rule.isInflow === row.amountCents > 0) ??
    rulesOfMerchant.find((rule) => !rule.isInflow && row.operation === "other")
  );
}

function isFullRefund(row: ResolvableRow, purchase: ResolvableRow): boolean {
  return row.operation === "other" && row.amountCents === -purchase.amountCents;
}

/**
 * Returns the client's rows whose category must change, by precedence: the user's edit, a saved
 * rule, the edit of a refunded purchase, transfer matching, the categorizer. `previewRows` are
 * treated as if they were stored.
 */
export async function resolveCategories(
  db: Database,
  client: ClientRecord,
  previewRows: ResolvableRow[] = [],
): Promise<CategoryAssignment[]> {
  const rows = [...(await listResolvableRows(db, client.id)), ...previewRows].sort(compareRows);
  const catalog = await loadCategoryCatalog(db, client.educatorId);
  const rules = await db.select().from(merchantRules).where(eq(merchantRules.clientId, client.id));
  const rulesByMerchantKey = groupItems(rules, (rule) => rule.merchantKey);
  const invoices = (await listImportedStatements(db, client.id)).flatMap(
    ({ accountId, institution, invoice, isCard, hasOnlyNewRows }) =>
      isCard && invoice ? { ...invoice, accountId, institution, hasOnlyNewRows } : [],
  );
  const pairableRows = rows.filter(
    (row) => !row.userEdited || catalog.getById(row.categoryId).kind === "transfer",
  );
  const editedPurchases = groupItems(
    rows.filter((row) => row.userEdited && row.amountCents < 0),
    (row) => row.merchantKey,
  );
  const matches = new Map([
    ...matchOwnTransfers(pairableRows, client.name),
    ...matchCardPayments(rows, invoices),
  ]);

  function resolveCategory(row: ResolvableRow): Omit<CategoryAssignment, "id"> {
    if (row.userEdited) return row;
    const rule = findRule(row, rulesByMerchantKey.get(row.merchantKey) ?? []);
    if (rule) return { categoryId: rule.categoryId, categoryConfidence: 1 };
    const refundedPurchase = editedPurchases
      .get(row.merchantKey)
      ?.find((purchase) => isFullRefund(row, purchase));
    if (refundedPurchase) return refundedPurchase;
    const match = matches.get(row.id);
    if (!match)
      return { categoryId: row.suggestedCategoryId, categoryConfidence: row.suggestedConfidence };
    const categoryId = catalog.getByKey(match.categoryKey).id;
    const agreeingConfidence = categoryId === row.suggestedCategoryId ? row.suggestedConfidence : 0;
    return { categoryId, categoryConfidence: Math.max(match.confidence, agreeingConfidence) };
  }

  return rows.flatMap((row) => {
    const { categoryId, categoryConfidence } = resolveCategory(row);
    const isUnchanged =
      categoryId === row.categoryId && categoryConfidence === row.categoryConfidence;
    return isUnchanged ? [] : { id: row.id, categoryId, categoryConfidence };
  });
}
