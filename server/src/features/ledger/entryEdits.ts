import { z } from "zod";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { getOnlyRow } from "../../db/database.ts";
import { createTextSchema, dateSchema, idSchema, nonZeroCentsSchema } from "../../http/fields.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import {
  MAX_DESCRIPTION_LENGTH,
  prepareEntries,
  type LedgerEntry,
  type SourceRow,
} from "./entries.ts";

/** What a user can type for a transaction or for a row of an import. */
export const entryFieldsSchema = z.object({
  date: dateSchema,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  amountCents: nonZeroCentsSchema,
  categoryId: idSchema.optional(),
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

type CategoryEdit = Pick<LedgerEntry, "categoryId" | "categoryConfidence" | "userEdited">;

/** Returns the columns for a category that a user chose. Throws `not_found` for a foreign category. */
export async function createCategoryEdit(
  { db }: Context,
  client: ClientRecord,
  categoryId: string,
): Promise<CategoryEdit> {
  const catalog = await loadCategoryCatalog(db, client.educatorId);
  return { categoryId: catalog.getById(categoryId).id, categoryConfidence: 1, userEdited: true };
}

/** Without `categoryId`, the entry is categorized automatically. */
export async function prepareTypedEntry(
  context: Context,
  client: ClientRecord,
  fields: SourceRow & EntryFields,
  isCard: boolean,
): Promise<LedgerEntry> {
  const entry = getOnlyRow(await prepareEntries(context, client, [fields], { isCard }));
  return fields.categoryId
    ? { ...entry, ...(await createCategoryEdit(context, client, fields.categoryId)) }
    : entry;
}

/** Returns the columns to update. The match key and an earlier category choice stay as they are. */
export async function prepareEntryChanges(
  context: Context,
  client: ClientRecord,
  entry: LedgerEntry,
  changes: Partial<EntryFields>,
  isCard: boolean,
): Promise<LedgerEntry> {
  const categoryId = changes.categoryId ?? (entry.userEdited ? entry.categoryId : undefined);
  const editedEntry = await prepareTypedEntry(
    context,
    client,
    { ...entry, ...changes, categoryId },
    isCard,
  );
  return {
    ...editedEntry,
    matchKey: entry.matchKey,
    parsedAmountCents: entry.parsedAmountCents ?? entry.amountCents,
    parsedMerchantKey: entry.parsedMerchantKey ?? entry.merchantKey,
  };
}
