import { stringify } from "csv-stringify/sync";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import type { DownloadedFile } from "../../http/route.ts";
import type { Language } from "../../locales/languages.ts";
import { getTranslator } from "../../locales/translator.ts";
import { queryTransactions } from "./queries.ts";
import type { TransactionFilter } from "./schemas.ts";

const COLUMN_KEYS = ["date", "description", "category", "account", "amount"] as const;

/** Uses the dialect that Excel expects in Brazil. Text that a spreadsheet would run as a formula is escaped. */
export async function exportTransactions(
  db: Database,
  client: ClientRecord,
  filter: TransactionFilter,
  language: Language,
): Promise<DownloadedFile> {
  const t = getTranslator(language);
  const transactions = await queryTransactions(client, filter, language).run(db);
  const records = transactions.map((row) => [
    row.date,
    row.description,
    row.category.name,
    row.accountName,
    row.amountCents,
  ]);
  const content = stringify(
    [COLUMN_KEYS.map((key) => t(`transactions.columns.${key}`)), ...records],
    {
      bom: true,
      delimiter: ";",
      record_delimiter: "windows",
      quoted_string: true,
      escape_formulas: true,
      cast: {
        number: (cents) => ({
          value: (cents / 100).toFixed(2).replace(".", ","),
          escape_formulas: false,
        }),
      },
    },
  );
  return { name: `${t("transactions.fileName")}.csv`, content };
}
