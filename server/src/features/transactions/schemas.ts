import { z } from "zod";
import { transactionSource } from "../../db/tables/transactions.ts";
import { createOptionalTextSchema, dateSchema, idSchema, monthSchema } from "../../http/fields.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";
import { categorySchema } from "../categories/schemas.ts";
import { entryFieldsSchema } from "../ledger/entryEdits.ts";

/** The fields that a transaction shares with a row of an import. */
export const entryShape = {
  id: idSchema,
  statementDate: z.iso.date(),
  date: z.iso.date(),
  description: z.string(),
  merchantName: z.string(),
  amountCents: z.int(),
  installmentNumber: z.int().nullable(),
  installmentCount: z.int().nullable(),
  categoryId: idSchema,
  category: categorySchema,
  categoryConfidence: z.number(),
  needsReview: z.boolean(),
  userEdited: z.boolean(),
};

export const transactionSchema = z
  .object({
    ...entryShape,
    accountId: idSchema.nullable(),
    accountName: z.string().nullable(),
    isCategorizedByModel: z.boolean().optional(),
    source: z.enum(transactionSource.enumValues),
  })
  .meta({ id: "Transaction" });
export type Transaction = z.infer<typeof transactionSchema>;

export const transactionDetailSchema = transactionSchema.extend({
  similarCount: z.int().describe("Other transactions that a rule for this merchant would change."),
});
export type TransactionDetail = z.infer<typeof transactionDetailSchema>;

export const transactionFilterSchema = z.object({
  month: monthSchema.optional(),
  categoryId: idSchema.optional(),
  accountId: idSchema.optional(),
  kind: z.enum(["income", "expense"]).optional().describe("The rows behind that total."),
  search: createOptionalTextSchema(120).optional(),
});
export type TransactionFilter = z.infer<typeof transactionFilterSchema>;

/** A cursor is `<date>_<sequence>` of the previous page's last row. */
function isValidCursor(cursor: string): boolean {
  return dateSchema.safeParse(cursor.match(/^(.+)_\d{1,15}$/)?.[1]).success;
}

export const transactionQuerySchema = transactionFilterSchema.extend({
  limit: pageQuerySchema.shape.limit,
  cursor: z.string().refine(isValidCursor).optional(),
});
export type TransactionQuery = z.infer<typeof transactionQuerySchema>;

export const transactionPageSchema = createPageSchema(transactionSchema).extend({
  dayTotals: z
    .record(z.string(), z.int())
    .describe("By date: the sum of all matching rows but transfers."),
  reviewCount: z.int().describe("The client's transactions marked Review, in any month."),
});
export type TransactionPage = z.infer<typeof transactionPageSchema>;

export const newTransactionSchema = entryFieldsSchema.extend({
  accountId: idSchema.nullable().optional(),
});
export type NewTransaction = z.infer<typeof newTransactionSchema>;
