import { and, eq, gte, lt } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { defineQuery } from "../../db/Query.ts";
import type { AccountType } from "../../db/tables/accounts.ts";
import { importRows, imports, type ImportRecord, type ImportRow } from "../../db/tables/imports.ts";
import { matchClientRow } from "../../http/clientRows.ts";
import { HttpError, requireRow } from "../../http/errors.ts";
import type { Language } from "../../locales/languages.ts";
import { getTranslator } from "../../locales/translator.ts";
import type { NewAccount } from "../accounts/schemas.ts";
import { requireAccount } from "../accounts/service.ts";
import { runWithClientLock } from "../ledger/changeLedger.ts";
import { hasCardRows } from "../ledger/importedStatements.ts";

/** Bounds the memory and the event-loop time of one statement. */
const ROW_BATCH_SIZE = 1000;

export async function requireImport(
  db: Database,
  clientId: string,
  importId: string,
): Promise<ImportRecord> {
  return requireRow(
    await db
      .select()
      .from(imports)
      .where(matchClientRow(imports, clientId, importId)),
    "import",
  );
}

export function assertStatus(record: ImportRecord, expectedStatus: ImportRecord["status"]): void {
  if (record.status !== expectedStatus) {
    throw new HttpError(
      "invalid_state",
      `import status must be ${expectedStatus}, received ${record.status}`,
    );
  }
}

/** Runs `change` under the client's lock, on an import that is still in review. */
export function changeReview(
  context: Context,
  clientId: string,
  importId: string,
  change: (context: Context, record: ImportRecord) => Promise<void>,
): Promise<void> {
  return runWithClientLock(context, clientId, async (context) => {
    const record = await requireImport(context.db, clientId, importId);
    assertStatus(record, "review");
    await change(context, record);
  });
}

export async function updateImportRecord(
  db: Database,
  importId: string,
  changes: Partial<ImportRecord>,
): Promise<ImportRecord> {
  return getOnlyRow(
    await db.update(imports).set(changes).where(eq(imports.id, importId)).returning(),
  );
}

const queryRowBatch = defineQuery((db, getPlaceholder) =>
  db
    .select()
    .from(importRows)
    .where(
      and(
        eq(importRows.importId, getPlaceholder("importId")),
        gte(importRows.rowIndex, getPlaceholder("startIndex")),
        lt(importRows.rowIndex, getPlaceholder("endIndex")),
      ),
    )
    .orderBy(importRows.rowIndex),
);

/** Call it under the client's lock. Row indexes have no gaps, so a short batch is the last one. */
export async function loadImportRows(db: Database, importId: string): Promise<ImportRow[]> {
  const rows: ImportRow[] = [];
  for (let startIndex = 0; rows.length === startIndex; startIndex += ROW_BATCH_SIZE) {
    const endIndex = startIndex + ROW_BATCH_SIZE;
    rows.push(...(await queryRowBatch({ importId, startIndex, endIndex }).run(db)));
  }
  return rows;
}

function getNewAccountType(record: ImportRecord): AccountType {
  return record.newAccountType ?? record.statement?.accountType ?? "checking";
}

export async function getAccountType(db: Database, record: ImportRecord): Promise<AccountType> {
  return record.accountId
    ? (await requireAccount(db, record.clientId, record.accountId)).type
    : getNewAccountType(record);
}

export async function isCardImport(db: Database, record: ImportRecord): Promise<boolean> {
  return hasCardRows(record, await getAccountType(db, record));
}

/** Describes the account that confirmation creates when `accountId` is null. */
export function describeNewAccount(record: ImportRecord, language: Language): NewAccount {
  const t = getTranslator(language);
  const type = getNewAccountType(record);
  const institution = record.statement?.institution;
  const defaultName = institution
    ? t(`accounts.institutionName.${type}`, { institution })
    : t(`accounts.defaultName.${type}`);
  return { name: record.newAccountName ?? defaultName, type };
}
