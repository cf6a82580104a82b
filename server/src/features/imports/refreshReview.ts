import { updateRows } from "../../db/bulk.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { importRows, type ImportRecord, type ImportRow } from "../../db/tables/imports.ts";
import { findDuplicates } from "../ledger/duplicates.ts";
import { resolveCategories, type CategoryAssignment } from "../ledger/resolveCategories.ts";
import { getAccountType, loadImportRows, updateImportRecord } from "./importRecords.ts";
import { suggestAccount } from "./suggestAccount.ts";

type RowPreview = CategoryAssignment & Pick<ImportRow, "duplicateStatus">;

/** Suggests the account again, unless the user chose it. */
export async function refreshAccount(
  db: Database,
  record: ImportRecord,
  rows: ImportRow[],
): Promise<ImportRecord> {
  if (record.isAccountChosen || !record.statement) return record;
  return updateImportRecord(db, record.id, {
    accountId: await suggestAccount(db, record.clientId, record.statement, rows),
  });
}

/** Returns, for each row, the duplicate status and the category that confirming now would give it. */
export async function previewRows(
  db: Database,
  client: ClientRecord,
  record: ImportRecord,
  rows: ImportRow[],
): Promise<[ImportRow, RowPreview][]> {
  const duplicates = await findDuplicates(db, record.accountId, rows);
  // The account that confirmation creates takes the import's id.
  const account = {
    accountId: record.accountId ?? record.id,
    isCard: (await getAccountType(db, record)) === "credit_card",
  };
  const newRows = rows
    .filter((row) => row.selectionOverride ?? !duplicates.has(row.id))
    .map((row) => Object.assign(row, account));
  const assignments = new Map(
    (await resolveCategories(db, client, newRows)).map((assignment) => [assignment.id, assignment]),
  );
  return rows.map((row) => {
    const { id, categoryId, categoryConfidence } = assignments.get(row.id) ?? row;
    return [
      row,
      { id, categoryId, categoryConfidence, duplicateStatus: duplicates.get(id)?.status ?? "new" },
    ];
  });
}

/** Brings a stored review up to date with its edits and with the client's current transactions. */
export async function refreshReview(
  db: Database,
  client: ClientRecord,
  record: ImportRecord,
): Promise<void> {
  const rows = await loadImportRows(db, record.id);
  const previews = await previewRows(db, client, await refreshAccount(db, record, rows), rows);
  const changedPreviews = previews.flatMap(([row, preview]) =>
    row.duplicateStatus === preview.duplicateStatus &&
    row.categoryId === preview.categoryId &&
    row.categoryConfidence === preview.categoryConfidence
      ? []
      : preview,
  );
  await updateRows(db, importRows, changedPreviews);
}
