import { and, eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { updateRows } from "../../db/bulk.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { importRows } from "../../db/tables/imports.ts";
import { requireRow } from "../../http/errors.ts";
import { requireAccount } from "../accounts/service.ts";
import { recategorizeEntries } from "../ledger/entries.ts";
import { prepareEntryChanges, prepareTypedEntry, type EntryFields } from "../ledger/entryEdits.ts";
import { changeReview, isCardImport, loadImportRows, updateImportRecord } from "./importRecords.ts";
import { refreshReview } from "./refreshReview.ts";
import type { ImportChanges, RowChanges } from "./schemas.ts";

export function chooseAccount(
  context: Context,
  client: ClientRecord,
  importId: string,
  account: NonNullable<ImportChanges["account"]>,
): Promise<void> {
  return changeReview(context, client.id, importId, async (context, previousRecord) => {
    const { db } = context;
    const choice =
      "id" in account
        ? { accountId: (await requireAccount(db, client.id, account.id)).id }
        : { accountId: null, newAccountName: account.name, newAccountType: account.type };
    const record = await updateImportRecord(db, importId, { ...choice, isAccountChosen: true });
    const isCard = await isCardImport(db, record);
    if (isCard !== (await isCardImport(db, previousRecord))) {
      const rows = await loadImportRows(db, importId);
      await updateRows(db, importRows, await recategorizeEntries(context, client, rows, isCard));
    }
    await refreshReview(db, client, record);
  });
}

export function setSignInversion(
  context: Context,
  client: ClientRecord,
  importId: string,
  isSignInverted: boolean,
): Promise<void> {
  return changeReview(context, client.id, importId, async (context, previousRecord) => {
    if (previousRecord.isSignInverted === isSignInverted) return;
    const { db } = context;
    const record = await updateImportRecord(db, importId, { isSignInverted });
    const isCard = await isCardImport(db, record);
    const rows = (await loadImportRows(db, importId)).map((row) => ({
      ...row,
      amountCents: -row.amountCents,
    }));
    await updateRows(db, importRows, await recategorizeEntries(context, client, rows, isCard));
    await refreshReview(db, client, record);
  });
}

export function addImportRow(
  context: Context,
  client: ClientRecord,
  importId: string,
  id: string,
  fields: EntryFields,
): Promise<void> {
  return changeReview(context, client.id, importId, async (context, record) => {
    const { db } = context;
    const isCard = await isCardImport(db, record);
    const entry = await prepareTypedEntry(context, client, { ...fields, id }, isCard);
    const rowIndex = await db.$count(importRows, eq(importRows.importId, importId));
    await db
      .insert(importRows)
      .values({ ...entry, importId, rowIndex, warnings: [], duplicateStatus: "new" })
      .onConflictDoNothing();
    await refreshReview(db, client, record);
  });
}

export function updateImportRow(
  context: Context,
  client: ClientRecord,
  importId: string,
  rowId: string,
  { isSelected, ...fields }: RowChanges,
): Promise<void> {
  return changeReview(context, client.id, importId, async (context, record) => {
    const { db } = context;
    const condition = and(eq(importRows.importId, importId), eq(importRows.id, rowId));
    const row = requireRow(await db.select().from(importRows).where(condition), "row");
    const isCard = await isCardImport(db, record);
    const isEdited = Object.keys(fields).length > 0;
    // A user who edits a row has checked it, so its warnings end.
    const edits = isEdited
      ? { ...(await prepareEntryChanges(context, client, row, fields, isCard)), warnings: [] }
      : {};
    const isConverted =
      row.warnings.includes("foreign_currency") &&
      (fields.amountCents ?? row.amountCents) !== row.amountCents;
    await db
      .update(importRows)
      .set({
        ...edits,
        selectionOverride: isSelected ?? (isConverted ? null : row.selectionOverride),
      })
      .where(condition);
    if (isEdited) await refreshReview(db, client, record);
  });
}
