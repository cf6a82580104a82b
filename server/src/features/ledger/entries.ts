import { randomUUID } from "node:crypto";
import { parseDescriptor } from "../../categorization/index.ts";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { createEntryColumns, TransactionRow } from "../../db/tables/transactions.ts";
import { mapInBatches } from "../../utils/collections.ts";
import { normalizeText, sanitizeText } from "../../utils/text.ts";
import { suggestCategories } from "./suggestCategories.ts";

export const MAX_DESCRIPTION_LENGTH = 300;
const DESCRIPTOR_BATCH_SIZE = 500;

/** A categorized row that is ready for `recordTransactions`. */
export type LedgerEntry = Pick<TransactionRow, keyof ReturnType<typeof createEntryColumns>>;

/** A row as a statement, a bank or a user provides it. */
export type SourceRow = Pick<LedgerEntry, "date" | "description" | "amountCents"> &
  Partial<
    Pick<
      LedgerEntry,
      "id" | "statementDate" | "installmentNumber" | "installmentCount" | "sourceCategory" | "mcc"
    >
  >;

interface SourceTraits {
  isCard: boolean;
  isSignUnknown?: boolean;
}

function completeRow(row: SourceRow): Required<SourceRow> {
  return {
    id: row.id ?? randomUUID(),
    date: row.date,
    statementDate: row.statementDate ?? row.date,
    amountCents: row.amountCents,
    description: sanitizeText(row.description, MAX_DESCRIPTION_LENGTH),
    installmentNumber: row.installmentNumber ?? null,
    installmentCount: row.installmentCount ?? null,
    sourceCategory: row.sourceCategory
      ? sanitizeText(row.sourceCategory, MAX_DESCRIPTION_LENGTH)
      : null,
    mcc: row.mcc ?? null,
  };
}

/** With `statementDate`, identifies the row in any later export of the same account. */
function createMatchKey({
  amountCents,
  installmentNumber,
  description,
}: Required<SourceRow>): string {
  return `${amountCents}|${installmentNumber ?? ""}|${normalizeText(description).replace(/[^\p{L}\p{N}]/gu, "")}`;
}

export async function prepareEntries(
  context: Context,
  client: ClientRecord,
  rows: SourceRow[],
  traits: SourceTraits,
): Promise<LedgerEntry[]> {
  const inputs = await mapInBatches(rows, DESCRIPTOR_BATCH_SIZE, (batch) =>
    batch.map((row) => {
      const input = Object.assign(completeRow(row), traits);
      return Object.assign(input, parseDescriptor(input), { matchKey: createMatchKey(input) });
    }),
  );
  // One literal, because V8 stores a merged object of this size as a slow dictionary.
  return (await suggestCategories(context, client, inputs)).map(([input, suggestion]) => ({
    id: input.id,
    date: input.date,
    statementDate: input.statementDate,
    amountCents: input.amountCents,
    description: input.description,
    installmentNumber: input.installmentNumber,
    installmentCount: input.installmentCount,
    sourceCategory: input.sourceCategory,
    mcc: input.mcc,
    matchKey: input.matchKey,
    merchantName: input.merchantName,
    merchantKey: input.merchantKey,
    operation: input.operation,
    counterpartyName: input.counterpartyName,
    suggestedCategoryId: suggestion.suggestedCategoryId,
    suggestedConfidence: suggestion.suggestedConfidence,
    isCategorizationPending: suggestion.isCategorizationPending,
    categoryId: suggestion.suggestedCategoryId,
    categoryConfidence: suggestion.suggestedConfidence,
    userEdited: false,
    parsedAmountCents: null,
    parsedMerchantKey: null,
  }));
}

/** Returns the columns to update after a change of the rows' sign or of their account's type. */
export async function recategorizeEntries(
  context: Context,
  client: ClientRecord,
  rows: LedgerEntry[],
  isCard: boolean,
): Promise<(Partial<LedgerEntry> & { id: string })[]> {
  return (await prepareEntries(context, client, rows, { isCard })).map((entry) => ({
    id: entry.id,
    amountCents: entry.amountCents,
    operation: entry.operation,
    counterpartyName: entry.counterpartyName,
    suggestedCategoryId: entry.suggestedCategoryId,
    suggestedConfidence: entry.suggestedConfidence,
    isCategorizationPending: entry.isCategorizationPending,
  }));
}

export function createSearchText({
  merchantName,
  description,
}: Pick<LedgerEntry, "merchantName" | "description">): string {
  return normalizeText(`${merchantName} ${description}`);
}
