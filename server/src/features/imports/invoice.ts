import type { ImportRecord, ImportRow, StatementMetadata } from "../../db/tables/imports.ts";
import { sumValues } from "../../utils/collections.ts";
import { getEpochDay } from "../../utils/dates.ts";

const MIN_BILLING_CYCLE_DAYS = 25;

/** A file's first payments settle an earlier bill. Later ones settle purchases of the file itself. */
function sumLaterPayments(rows: ImportRow[]): number {
  const payments = rows.filter((row) => row.operation === "card_payment" && row.amountCents > 0);
  const firstDay = Math.min(...payments.map((row) => getEpochDay(row.date)));
  return sumValues(payments, (row) =>
    getEpochDay(row.date) - firstDay >= MIN_BILLING_CYCLE_DAYS ? row.amountCents : 0,
  );
}

/** Returns the invoice that the reviewed rows make. Any file gets one, since its account can become a card. */
export function calculateInvoice(
  record: ImportRecord,
  rows: ImportRow[],
): StatementMetadata["invoice"] {
  const invoice = record.statement?.invoice;
  if (invoice && !record.isSignInverted) {
    const correctionCents = record.parsedSumCents - sumValues(rows, (row) => row.amountCents);
    return {
      ...invoice,
      totalCents: invoice.totalCents + correctionCents - sumLaterPayments(rows),
    };
  }
  return {
    closingDate: invoice?.closingDate ?? rows.reduce((a, b) => (b.date > a.date ? b : a)).date,
    totalCents: sumValues(rows, (row) => Math.max(-row.amountCents, 0)) - sumLaterPayments(rows),
  };
}
