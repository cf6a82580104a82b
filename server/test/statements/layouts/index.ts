import type { StatementAccountType } from "../../../src/statements/types.ts";
import { createPdf } from "../fileBuilders.ts";
import {
  defineLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  getDefaultTransactions,
  type Layout,
  OVERDRAFT_TRANSACTIONS,
  type PageLayouts,
} from "../transactions.ts";
import { ACCOUNTING_EXPORT_LAYOUTS } from "./accountingExports.ts";
import { ACCOUNT_PAGES } from "./accountPages.ts";
import { APP_EXPORT_LAYOUTS } from "./appExports.ts";
import { APP_ACCOUNT_PAGES, APP_INVOICE_PAGES } from "./appPages.ts";
import { ASSORTED_ACCOUNT_PAGES, ASSORTED_INVOICE_PAGES } from "./assortedPages.ts";
import { ASSORTED_LAYOUTS } from "./assorted.ts";
import {
  CONSOLIDATED_ACCOUNT_PAGES,
  CONSOLIDATED_INVOICE_PAGES,
  CONSOLIDATED_OVERDRAFT_PAGES,
} from "./consolidatedPages.ts";
import { EXPORT_LAYOUTS } from "./exports.ts";
import { FULL_ACCOUNT_PAGES } from "./fullAccountPages.ts";
import { FULL_EXPORT_LAYOUTS } from "./fullExports.ts";
import { FULL_INVOICE_PAGES } from "./fullInvoicePages.ts";
import { INVOICE_PAGES } from "./invoicePages.ts";
import { IRREGULAR_ACCOUNT_PAGES, IRREGULAR_INVOICE_PAGES } from "./irregularPages.ts";
import { MAILED_ACCOUNT_PAGES, MAILED_INVOICE_PAGES } from "./mailedPages.ts";
import { PORTAL_EXPORT_LAYOUTS } from "./portalExports.ts";
import { PORTAL_ACCOUNT_PAGES, PORTAL_INVOICE_PAGES } from "./portalPages.ts";
import { REGIONAL_ACCOUNT_PAGES } from "./regionalAccountPages.ts";
import { REGIONAL_EXPORT_LAYOUTS } from "./regionalExports.ts";
import { REGIONAL_INVOICE_PAGES } from "./regionalInvoicePages.ts";
import { SHEET_LAYOUTS } from "./sheets.ts";
import { SUMMARIZED_EXPORT_LAYOUTS } from "./summarizedExports.ts";
import { TEXT_LAYOUTS } from "./text.ts";

function definePdfLayouts(
  accountType: StatementAccountType,
  pages: PageLayouts,
  transactions = getDefaultTransactions(accountType),
): Layout[] {
  return Object.entries(pages).flatMap(([name, layOutPages]) =>
    defineLayouts(
      accountType,
      { [`PDF with ${name}`]: (rows) => createPdf(layOutPages(rows)) },
      transactions,
    ).map((layout) => ({ ...layout, layOutPages: () => layOutPages(transactions) })),
  );
}

/** Generated files that print the same invented transactions in different ways. */
export const LAYOUTS: Layout[] = [
  ...TEXT_LAYOUTS,
  ...SHEET_LAYOUTS,
  ...definePdfLayouts("checking", ACCOUNT_PAGES),
  ...definePdfLayouts("credit_card", INVOICE_PAGES),
  ...EXPORT_LAYOUTS,
  ...definePdfLayouts("checking", IRREGULAR_ACCOUNT_PAGES),
  ...definePdfLayouts("credit_card", IRREGULAR_INVOICE_PAGES),
  ...ASSORTED_LAYOUTS,
  ...definePdfLayouts("checking", ASSORTED_ACCOUNT_PAGES),
  ...definePdfLayouts("credit_card", ASSORTED_INVOICE_PAGES),
  ...FULL_EXPORT_LAYOUTS,
  ...definePdfLayouts("checking", FULL_ACCOUNT_PAGES, OVERDRAFT_TRANSACTIONS),
  ...definePdfLayouts("credit_card", FULL_INVOICE_PAGES, FOREIGN_CARD_TRANSACTIONS),
  ...REGIONAL_EXPORT_LAYOUTS,
  ...definePdfLayouts("checking", REGIONAL_ACCOUNT_PAGES, OVERDRAFT_TRANSACTIONS),
  ...definePdfLayouts("credit_card", REGIONAL_INVOICE_PAGES, FOREIGN_CARD_TRANSACTIONS),
  ...APP_EXPORT_LAYOUTS,
  ...definePdfLayouts("checking", APP_ACCOUNT_PAGES, OVERDRAFT_TRANSACTIONS),
  ...definePdfLayouts("credit_card", APP_INVOICE_PAGES, FOREIGN_CARD_TRANSACTIONS),
  ...PORTAL_EXPORT_LAYOUTS,
  ...definePdfLayouts("checking", PORTAL_ACCOUNT_PAGES),
  ...definePdfLayouts("credit_card", PORTAL_INVOICE_PAGES, FOREIGN_CARD_TRANSACTIONS),
  ...ACCOUNTING_EXPORT_LAYOUTS,
  ...definePdfLayouts("checking", MAILED_ACCOUNT_PAGES),
  ...definePdfLayouts("credit_card", MAILED_INVOICE_PAGES, FOREIGN_CARD_TRANSACTIONS),
  ...SUMMARIZED_EXPORT_LAYOUTS,
  ...definePdfLayouts("checking", CONSOLIDATED_ACCOUNT_PAGES),
  ...definePdfLayouts("checking", CONSOLIDATED_OVERDRAFT_PAGES, OVERDRAFT_TRANSACTIONS),
  ...definePdfLayouts("credit_card", CONSOLIDATED_INVOICE_PAGES),
];
