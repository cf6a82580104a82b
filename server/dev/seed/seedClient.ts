import { randomUUID } from "node:crypto";
import { stringify } from "csv-stringify/sync";
import type { Context } from "../../src/context.ts";
import { findClient, type ClientRecord } from "../../src/db/clientRecords.ts";
import type { NewAccount } from "../../src/features/accounts/schemas.ts";
import { createAccount } from "../../src/features/accounts/service.ts";
import { createClient } from "../../src/features/clients/service.ts";
import { confirmImport } from "../../src/features/imports/confirmation.ts";
import { parseImportJob } from "../../src/features/imports/jobs.ts";
import { createImport } from "../../src/features/imports/service.ts";
import { activateClient } from "../../src/features/invites/service.ts";
import { groupItems } from "../../src/utils/collections.ts";
import { generateToken } from "../../src/utils/crypto.ts";
import { getLocalDate, getMonth } from "../../src/utils/dates.ts";
import type { ClientProfile } from "./clientProfiles.ts";
import { clientLogin } from "./logins.ts";
import { createStatementRows, type SeedRow } from "./statementRows.ts";

/** A card's export prints purchases as positive amounts. */
function createCsv(rows: SeedRow[], isCard: boolean): Buffer {
  const header = isCard ? ["date", "title", "amount"] : ["Data", "Descrição", "Valor"];
  const records = rows.map((row) => [
    row.date,
    row.description,
    (row.amountCents / (isCard ? -100 : 100)).toFixed(2),
  ]);
  return Buffer.from(stringify([header, ...records]));
}

async function seedAccount(
  context: Context,
  client: ClientRecord,
  account: NewAccount,
  rowsByFileName: Map<string, SeedRow[]>,
): Promise<void> {
  const accountId = randomUUID();
  await createAccount(context, client.id, accountId, account);
  for (const [name, rows] of rowsByFileName) {
    const importId = randomUUID();
    await createImport(
      context,
      client.id,
      importId,
      { name, content: createCsv(rows, account.type === "credit_card") },
      { accountId },
    );
    await parseImportJob.run(context, { importId });
    await confirmImport(context, client, importId, { language: client.educatorLanguage });
  }
}

export async function seedClient(
  context: Context,
  educatorId: string,
  profile: ClientProfile,
): Promise<ClientRecord> {
  const { name, email, phone } = profile;
  const client = await createClient(context, educatorId, randomUUID(), { name, email, phone });
  if (profile.monthCount === 0) return client;

  await activateClient(
    context,
    client,
    email === clientLogin.email ? clientLogin.password : generateToken(),
    client.educatorLanguage,
  );
  const { checkingRows, cardRows } = createStatementRows(
    profile,
    getLocalDate(context.clock.getCurrentTime(), client.timeZone),
  );
  await seedAccount(
    context,
    client,
    { name: profile.bankName, type: "checking" },
    groupItems(checkingRows, (row) => `extrato-${row.date.slice(0, 4)}.csv`),
  );
  await seedAccount(
    context,
    client,
    { name: "Cartão Nubank", type: "credit_card" },
    groupItems(cardRows, (row) => `fatura-${getMonth(row.date)}.csv`),
  );
  return (await findClient(context.db, client.id)) ?? client;
}
