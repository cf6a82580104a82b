import { and, eq, ne, not } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { importFiles, imports } from "../../db/tables/imports.ts";
import { transactions } from "../../db/tables/transactions.ts";
import type { UploadedFile } from "../../http/route.ts";
import { enqueueJob } from "../../jobs/job.ts";
import { encryptText } from "../../utils/crypto.ts";
import { sanitizeText } from "../../utils/text.ts";
import { requireAccount } from "../accounts/service.ts";
import { isSynced, matchImported } from "../ledger/candidates.ts";
import { changeLedger, runWithClientLock } from "../ledger/changeLedger.ts";
import { assertStatus, requireImport, updateImportRecord } from "./importRecords.ts";
import { parseImportJob } from "./jobs.ts";
import type { RetryFields, UploadFields } from "./schemas.ts";

const MAX_FILE_NAME_LENGTH = 255;

function encryptPassword({ config }: Context, password: string | undefined): string | null {
  return password ? encryptText(config.encryptionKey, password) : null;
}

export function createImport(
  context: Context,
  clientId: string,
  id: string,
  file: UploadedFile,
  fields: UploadFields,
): Promise<void> {
  return runInTransaction(context, async ({ db, clock }) => {
    if (fields.accountId) await requireAccount(db, clientId, fields.accountId);
    const { rowCount } = await db
      .insert(imports)
      .values({
        id,
        clientId,
        accountId: fields.accountId,
        isAccountChosen: Boolean(fields.accountId),
        fileName: fields.fileName ?? sanitizeText(file.name, MAX_FILE_NAME_LENGTH),
        status: "uploaded",
        encryptedPassword: encryptPassword(context, fields.password),
        createdAt: clock.getCurrentTime(),
      })
      .onConflictDoNothing();
    if (!rowCount) return;
    await db.insert(importFiles).values({ importId: id, content: file.content });
    await enqueueJob(db, parseImportJob, { importId: id });
  });
}

/** Parses a failed import again, with the password, column mapping or month that it lacked. */
export function retryImport(
  context: Context,
  clientId: string,
  importId: string,
  { password, columnMapping, lastMonth }: RetryFields,
): Promise<void> {
  return runWithClientLock(context, clientId, async ({ db }) => {
    assertStatus(await requireImport(db, clientId, importId), "failed");
    await updateImportRecord(db, importId, {
      status: "uploaded",
      error: null,
      columnMapping,
      lastMonth,
      encryptedPassword: encryptPassword(context, password),
    });
    await enqueueJob(db, parseImportJob, { importId });
  });
}

/** Discards an import or undoes a confirmed one, deleting the transactions that have no other source. */
export function deleteImport(
  context: Context,
  client: ClientRecord,
  importId: string,
): Promise<void> {
  return changeLedger(context, client, async ({ db }) => {
    await requireImport(db, client.id, importId);
    const isOnlyInThisFile = and(
      eq(transactions.clientId, client.id),
      ne(transactions.source, "manual"),
      matchImported(eq(imports.id, importId)),
      not(matchImported(and(eq(imports.clientId, client.id), ne(imports.id, importId)))),
    );
    await db.delete(transactions).where(and(isOnlyInThisFile, not(isSynced)));
    await db.update(transactions).set({ source: "open_finance" }).where(isOnlyInThisFile);
    await db.delete(imports).where(eq(imports.id, importId));
  });
}
