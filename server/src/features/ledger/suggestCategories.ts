import { and, count, eq, gt, sql } from "drizzle-orm";
import {
  MAX_BATCH_SIZE,
  REVIEW_THRESHOLD,
  type Categorization,
  type CategorizationInput,
} from "../../categorization/index.ts";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { transactions, type TransactionRow } from "../../db/tables/transactions.ts";
import { groupItems, mapInBatches } from "../../utils/collections.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";

const SINGLE_CORRECTION_CONFIDENCE = 0.5;
const REPEATED_CORRECTION_CONFIDENCE = 0.8;
const MIN_REPEATED_CORRECTION_COUNT = 3;

export type Suggestion = Pick<
  TransactionRow,
  "suggestedCategoryId" | "suggestedConfidence" | "isCategorizationPending"
>;

type SuggestionInput = CategorizationInput & { merchantKey: string };

/** Returns, by direction and merchant, the category that users chose most often for this client. */
async function loadCorrections(db: Database, clientId: string): Promise<Map<string, Suggestion>> {
  const { merchantKey, categoryId } = transactions;
  const isInflow = gt(transactions.amountCents, sql`0`);
  const rows = await db
    .select({ merchantKey, categoryId, isInflow, editCount: count() })
    .from(transactions)
    .where(and(eq(transactions.clientId, clientId), transactions.userEdited))
    .groupBy(merchantKey, categoryId, isInflow);
  const corrections = new Map<string, Suggestion>();
  for (const [key, choices] of groupItems(rows, (row) => `${row.isInflow} ${row.merchantKey}`)) {
    const choice = choices.reduce((a, b) => (b.editCount > a.editCount ? b : a));
    const isConsistent = choices.length === 1 && choice.editCount >= MIN_REPEATED_CORRECTION_COUNT;
    corrections.set(key, {
      suggestedCategoryId: choice.categoryId,
      suggestedConfidence: isConsistent
        ? REPEATED_CORRECTION_CONFIDENCE
        : SINGLE_CORRECTION_CONFIDENCE,
      isCategorizationPending: false,
    });
  }
  return corrections;
}

async function categorizeBatch(
  { categorizer, logger }: Context,
  batch: CategorizationInput[],
): Promise<Categorization[]> {
  try {
    return await categorizer.categorizeTransactions(batch);
  } catch (error) {
    logger.warn({ error, rowCount: batch.length }, "categorizer failed");
    return [];
  }
}

/**
 * Adds the categorizer's suggestion to each input; where it is unsure, the client's earlier
 * corrections decide. The rows of a failed batch are uncategorized and pending.
 */
export async function suggestCategories<Input extends SuggestionInput>(
  context: Context,
  client: ClientRecord,
  inputs: Input[],
): Promise<[Input, Suggestion][]> {
  const catalog = await loadCategoryCatalog(context.db, client.educatorId);
  const corrections = await loadCorrections(context.db, client.id);

  function createSuggestion(input: Input, result: Categorization | undefined): Suggestion {
    const correction = corrections.get(`${input.amountCents > 0} ${input.merchantKey}`);
    if (result && result.confidence < REVIEW_THRESHOLD && correction) return correction;
    return {
      suggestedCategoryId: catalog.getByKey(result?.categoryKey ?? "uncategorized").id,
      suggestedConfidence: result?.confidence ?? 0,
      isCategorizationPending: !result,
    };
  }

  return mapInBatches(inputs, MAX_BATCH_SIZE, async (batch) => {
    const results = await categorizeBatch(context, batch);
    return batch.map((input, index): [Input, Suggestion] => [
      input,
      createSuggestion(input, results[index]),
    ]);
  });
}
