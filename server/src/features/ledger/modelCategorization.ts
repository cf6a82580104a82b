import { and, eq, isNull, lt } from "drizzle-orm";
import { z } from "zod";
import {
  CATEGORY_KEYS,
  KIND_BY_CATEGORY_KEY,
  MAX_BATCH_SIZE,
  redactDescription,
  REVIEW_THRESHOLD,
  type Categorization,
} from "../../categorization/index.ts";
import { updateRows } from "../../db/bulk.ts";
import { findClient } from "../../db/clientRecords.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { enqueueJob, type Job } from "../../jobs/job.ts";
import type { LanguageModel } from "../../providers/languageModel/LanguageModel.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import { changeLedger } from "./changeLedger.ts";

const INSTRUCTIONS =
  "Each item is a merchant name from a Brazilian bank statement, possibly truncated. " +
  "Give every index its expense category and your confidence from 0 to 1. Use uncategorized when the name does not tell.";

/** A model never takes a row out of the totals, so it is offered only expense categories. */
const EXPENSE_KEYS = CATEGORY_KEYS.filter(
  (key) => KIND_BY_CATEGORY_KEY[key] === "expense" && key !== "unitemized_card_bill",
);

const replySchema = z.object({
  results: z.array(
    z.object({
      index: z.int().min(0).max(MAX_BATCH_SIZE),
      categoryKey: z.enum(EXPENSE_KEYS),
      confidence: z.number().min(0).max(1),
    }),
  ),
});

async function categorizeMerchants(
  model: LanguageModel,
  merchants: string[],
): Promise<Map<string | null, Categorization>> {
  if (merchants.length === 0) return new Map();
  const input = merchants.map((merchant, index) => ({ index, merchant }));
  const { results } = await model.completeJson({ instructions: INSTRUCTIONS, input, replySchema });
  return new Map(
    input.map(({ index, merchant }) => {
      const result = results.find((candidate) => candidate.index === index);
      if (!result || results.length !== input.length)
        throw new Error(`expected one result for each of ${input.length} indexes`);
      return [merchant, result];
    }),
  );
}

/** Offers one batch of the expenses marked Review to the language model, then queues the next. */
export const categorizeWithModelJob: Job<{ clientId: string }> = {
  name: "categorize_with_model",
  async run(context, { clientId }) {
    const client = await findClient(context.db, clientId);
    if (!client || !context.languageModel) return;
    const { categoryConfidence, amountCents, modelResult } = transactions;
    const rows = await context.db
      .select()
      .from(transactions)
      .where(
        and(
          eq(transactions.clientId, clientId),
          lt(categoryConfidence, REVIEW_THRESHOLD),
          lt(amountCents, 0),
          isNull(modelResult),
        ),
      )
      .orderBy(transactions.merchantKey)
      .limit(MAX_BATCH_SIZE);
    if (rows.length === 0) return;

    const redactedRows = rows.map((row) => ({
      ...row,
      merchant: redactDescription(row.description, client.name),
    }));
    const results = await categorizeMerchants(context.languageModel, [
      ...new Set(redactedRows.flatMap((row) => row.merchant ?? [])),
    ]);
    const catalog = await loadCategoryCatalog(context.db, client.educatorId);
    const updates = redactedRows.map(
      ({ id, merchant, suggestedCategoryId, suggestedConfidence }) => {
        const result = results.get(merchant);
        return result &&
          result.categoryKey !== "uncategorized" &&
          result.confidence > suggestedConfidence
          ? {
              id,
              modelResult: "categorized" as const,
              suggestedCategoryId: catalog.getByKey(result.categoryKey).id,
              suggestedConfidence: result.confidence,
            }
          : { id, modelResult: "inconclusive" as const, suggestedCategoryId, suggestedConfidence };
      },
    );
    await changeLedger(context, client, async ({ db }) => {
      await updateRows(db, transactions, updates);
      await enqueueJob(db, categorizeWithModelJob, { clientId }, { key: clientId });
    });
  },
};
