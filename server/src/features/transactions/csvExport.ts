import { stringify, type Options } from "csv-stringify/sync";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import type { DownloadedFile } from "../../http/route.ts";
import type { Language } from "../../locales/languages.ts";
import { getTranslator } from "../../locales/translator.ts";
import { queryTransactionPage } from "./queries.ts";
import type { TransactionFilter } from "./schemas.ts";

const COLUMN_KEYS = ["date", "description", "category", "account", "amount"] as const;
/** Bounds the time for which an export holds the event loop. */
const BATCH_SIZE = 1000;

/** The dialect that Excel expects in Brazil. Text that a spreadsheet would run as a formula is escaped. */
const CSV_OPTIONS: Options = {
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
};

export async function exportTransactions(
  db: Database,
  client: ClientRecord,
  filter: TransactionFilter,
  language: Language,
): Promise<DownloadedFile> {
  const t = getTranslator(language);
  const header = COLUMN_KEYS.map((key) => t(`transactions.columns.${key}`));
  let content = stringify([header], { ...CSV_OPTIONS, bom: true });
  let cursor: string | undefined;
  do {
    const page = await queryTransactionPage(
      client,
      { ...filter, cursor, limit: BATCH_SIZE },
      language,
    ).run(db);
    const records = page.items.map((row) => [
      row.date,
      row.description,
      row.category.name,
      row.accountName,
      row.amountCents,
    ]);
    content += stringify(records, CSV_OPTIONS);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { name: `${t("transactions.fileName")}.csv`, content };
}
