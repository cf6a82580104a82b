import { and, eq, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { updateRows } from "../../db/bulk.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { importRows } from "../../db/tables/imports.ts";
import { requireRow } from "../../http/errors.ts";
import { requireAccount } from "../accounts/service.ts";
import { prepareEntries } from "../ledger/entries.ts";
import { prepareEntryChanges, prepareTypedEntry, type EntryFields } from "../ledger/entryEdits.ts";
import {
  changeReview,
  getAccountType,
  loadImportRows,
  requireImport,
  updateImportRecord,
} from "./importRecords.ts";
import { refreshReview } from "./refreshReview.ts";
import type { ImportChanges, RowChanges } from "./schemas.ts";

async function isCardImport(db: Database, clientId: string, importId: string): Promise<boolean> {
  return (await getAccountType(db, await requireImport(db, clientId, importId))) === "credit_card";
}

function matchRowId(importId: string, rowId: string): SQL | undefined {
  return and(eq(importRows.importId, importId), eq(importRows.id, rowId));
}

export function chooseAccount(
  context: Context,
  client: ClientRecord,
  importId: string,
  account: NonNullable<ImportChanges["account"]>,
): Promise<void> {
  return changeReview(context, client.id, importId, async (db) => {
    const choice =
      "id" in account
        ? { accountId: (await requireAccount(db, client.id, account.id)).id }
        : { accountId: null, newAccountName: account.name, newAccountType: account.type };
    await refreshReview(
      db,
      client,
      await updateImportRecord(db, importId, { ...choice, isAccountChosen: true }),
    );
  });
}

/** Categories depend on the sign, so the rows are categorized again. */
export async function setSignInversion(
  context: Context,
  client: ClientRecord,
  importId: string,
  isSignInverted: boolean,
): Promise<void> {
  const isCard = await isCardImport(context.db, client.id, importId);
  const invertedRows = (await loadImportRows(context.db, importId)).map((row) => ({
    ...row,
    amountCents: -row.amountCents,
  }));
  const entries = await prepareEntries(context, client, invertedRows, { isCard });
  const updates = entries.map(
    ({
      id,
      amountCents,
      operation,
      suggestedCategoryId,
      suggestedConfidence,
      isCategorizationPending,
    }) => ({
      id,
      amountCents,
      operation,
      suggestedCategoryId,
      suggestedConfidence,
      isCategorizationPending,
    }),
  );
  await changeReview(context, client.id, importId, async (db, record) => {
    if (record.isSignInverted === isSignInverted) return;
    await updateRows(db, importRows, updates);
    await refreshReview(db, client, await updateImportRecord(db, importId, { isSignInverted }));
  });
}

export async function addImportRow(
  context: Context,
  client: ClientRecord,
  importId: string,
  id: string,
  fields: EntryFields,
): Promise<void> {
  const entry = await prepareTypedEntry(
    context,
    client,
    { ...fields, id },
    await isCardImport(context.db, client.id, importId),
  );
  await changeReview(context, client.id, importId, async (db, record) => {
    const rowIndex = await db.$count(importRows, eq(importRows.importId, importId));
    await db
      .insert(importRows)
      .values({ ...entry, importId, rowIndex, warnings: [], duplicateStatus: "new" })
      .onConflictDoNothing();
    await refreshReview(db, client, record);
  });
}

export async function updateImportRow(
  context: Context,
  client: ClientRecord,
  importId: string,
  rowId: string,
  { isSelected, ...fields }: RowChanges,
): Promise<void> {
  const isCard = await isCardImport(context.db, client.id, importId);
  const row = requireRow(
    await context.db.select().from(importRows).where(matchRowId(importId, rowId)),
    "row",
  );
  const isEdited = Object.keys(fields).length > 0;
  // A user who edits a row has checked it, so its warnings end.
  const edits = isEdited
    ? { ...(await prepareEntryChanges(context, client, row, fields, isCard)), warnings: [] }
    : {};
  await changeReview(context, client.id, importId, async (db, record) => {
    await db
      .update(importRows)
      .set({ ...edits, selectionOverride: isSelected ?? row.selectionOverride })
      .where(matchRowId(importId, rowId));
    if (isEdited) await refreshReview(db, client, record);
  });
}
