import { z } from "zod";
import { DUPLICATE_STATUSES, IMPORT_ERROR_CODES, importStatus } from "../../db/tables/imports.ts";
import { createTextSchema, idSchema, instantSchema, monthSchema } from "../../http/fields.ts";
import { pageQuerySchema } from "../../http/pagination.ts";
import { ROW_WARNINGS, STATEMENT_FILE_TYPES, STATEMENT_WARNINGS } from "../../statements/index.ts";
import { accountTypeSchema, newAccountSchema } from "../accounts/schemas.ts";
import { entryFieldsSchema } from "../ledger/entryEdits.ts";
import { entryShape } from "../transactions/schemas.ts";

const filePasswordSchema = z.string().min(1).max(200);
const columnIndexSchema = z.int().min(0).max(1000);

export const uploadFieldsSchema = z.object({
  fileName: createTextSchema(255).optional(),
  accountId: idSchema.optional(),
  password: filePasswordSchema.optional(),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const retrySchema = z.object({
  lastMonth: monthSchema.optional().describe("The month of the newest rows, after `year_missing`."),
  password: filePasswordSchema.optional(),
  columnMapping: z
    .object({
      date: columnIndexSchema,
      description: columnIndexSchema,
      amount: columnIndexSchema.optional(),
      debit: columnIndexSchema.optional(),
      credit: columnIndexSchema.optional(),
    })
    .refine(({ amount, debit, credit }) => (amount ?? debit ?? credit) !== undefined)
    .meta({ id: "ColumnMapping" })
    .optional(),
});
export type RetryFields = z.infer<typeof retrySchema>;

export const importChangesSchema = z.object({
  account: z.union([z.object({ id: idSchema }), newAccountSchema]).optional(),
  isSignInverted: z.boolean().optional(),
});
export type ImportChanges = z.infer<typeof importChangesSchema>;

const reviewSummarySchema = z
  .object({
    rowCount: z.int(),
    selectedCount: z.int(),
    selectedTotalCents: z.int(),
    duplicateCount: z.int(),
    attentionCount: z.int().describe("Possible duplicates and rows with a warning."),
    firstDate: z.iso.date(),
    lastDate: z.iso.date(),
    isSignInverted: z.boolean(),
    unreadLines: z.array(z.string()),
    totalCheck: z
      .object({ kind: z.enum(["total", "balance"]), expectedCents: z.int(), actualCents: z.int() })
      .nullable(),
  })
  .meta({ id: "ImportReview" });
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;

export const importSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    fileName: z.string(),
    fileType: z
      .enum(STATEMENT_FILE_TYPES)
      .nullable()
      .describe("Null until the file has been read."),
    status: z.enum(importStatus.enumValues),
    error: z.enum(IMPORT_ERROR_CODES).nullable(),
    warnings: z.array(z.enum(STATEMENT_WARNINGS)),
    rowsFound: z.int(),
    savedRowCount: z.int().nullable(),
    month: z
      .string()
      .nullable()
      .describe("The month that holds most of the rows. Set when `status` is done."),
    createdAt: instantSchema,
    account: z
      .object({
        id: idSchema.nullable().describe("Null when confirmation will create it."),
        name: z.string(),
        type: accountTypeSchema,
      })
      .nullable(),
    tablePreview: z
      .array(z.array(z.string()))
      .nullable()
      .describe("Set when `error` is mapping_required."),
    review: reviewSummarySchema.optional(),
  })
  .meta({ id: "Import" });
export type Import = z.infer<typeof importSchema>;

export const importRowSchema = z
  .object({
    ...entryShape,
    warnings: z.array(z.enum(ROW_WARNINGS)),
    duplicateStatus: z.enum(DUPLICATE_STATUSES),
    isSelected: z.boolean(),
  })
  .meta({ id: "ImportRow" });
export type ReviewRow = z.infer<typeof importRowSchema>;

export const rowQuerySchema = pageQuerySchema.extend({
  filter: z.enum(["all", "attention", "duplicate"]).default("all"),
});
export type RowQuery = z.infer<typeof rowQuerySchema>;

export const rowChangesSchema = entryFieldsSchema.extend({ isSelected: z.boolean() }).partial();
export type RowChanges = z.infer<typeof rowChangesSchema>;

export const confirmationRequestSchema = z.object({
  expectedRowCount: z
    .int()
    .min(0)
    .optional()
    .describe("The count that the user saw. Any other gives 409 `review_outdated`."),
});

export const confirmationSchema = z.object({ savedRowCount: z.int(), month: z.string() });
export type Confirmation = z.infer<typeof confirmationSchema>;
