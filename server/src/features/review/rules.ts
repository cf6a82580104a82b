import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { merchantRules } from "../../db/tables/categories.ts";
import type { TransactionRow } from "../../db/tables/transactions.ts";
import { requireRow } from "../../http/errors.ts";
import { fetchPage, type Page, type PageQuery } from "../../http/pagination.ts";
import type { Language } from "../../locales/languages.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import { changeLedger } from "../ledger/changeLedger.ts";
import type { Rule } from "./schemas.ts";

function matchRuleId(clientId: string, ruleId: string): SQL | undefined {
  return and(eq(merchantRules.clientId, clientId), eq(merchantRules.id, ruleId));
}

/** Makes each transaction's category the rule for its merchant and direction. */
export async function saveRules(db: Database, transactions: TransactionRow[]): Promise<void> {
  const rulesByKey = new Map(
    transactions.map(({ clientId, merchantKey, merchantName, categoryId, amountCents }) => [
      `${amountCents > 0} ${merchantKey}`,
      { clientId, merchantKey, merchantName, categoryId, isInflow: amountCents > 0 },
    ]),
  );
  await db
    .insert(merchantRules)
    .values([...rulesByKey.values()])
    .onConflictDoUpdate({
      target: [merchantRules.clientId, merchantRules.merchantKey, merchantRules.isInflow],
      set: { categoryId: sql`excluded.category_id` },
    });
}

export async function listRules(
  db: Database,
  client: ClientRecord,
  pageQuery: PageQuery,
  language: Language,
): Promise<Page<Rule>> {
  const catalog = await loadCategoryCatalog(db, client.educatorId, language);
  const query = db
    .select()
    .from(merchantRules)
    .where(eq(merchantRules.clientId, client.id))
    .orderBy(merchantRules.merchantKey, merchantRules.isInflow);
  const page = await fetchPage(query, pageQuery);
  return {
    ...page,
    items: page.items.map((rule) => ({ ...rule, category: catalog.getById(rule.categoryId) })),
  };
}

export function updateRule(
  context: Context,
  client: ClientRecord,
  ruleId: string,
  categoryId: string,
): Promise<void> {
  return changeLedger(context, client, async ({ db }) => {
    const category = (await loadCategoryCatalog(db, client.educatorId)).getById(categoryId);
    requireRow(
      await db
        .update(merchantRules)
        .set({ categoryId: category.id })
        .where(matchRuleId(client.id, ruleId))
        .returning(),
      "rule",
    );
  });
}

/** The transactions that the rule categorized return to their automatic category. */
export function deleteRule(context: Context, client: ClientRecord, ruleId: string): Promise<void> {
  return changeLedger(context, client, async ({ db }) => {
    requireRow(
      await db.delete(merchantRules).where(matchRuleId(client.id, ruleId)).returning(),
      "rule",
    );
  });
}
