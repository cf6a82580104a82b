import { createTextFile } from "../../fileBuilders.ts";
import { defineLayouts, formatCurrency, OVERDRAFT_TRANSACTIONS } from "../../transactions.ts";

/** OFX files. */
export const LAYOUTS = [
  ...defineLayouts("credit_card", {
    "card OFX that repeats the previous bill as a transaction": (rows) =>
      createTextFile(
        "<OFX><CCSTMTRS><CURDEF>BRL<BANKTRANLIST><DTEND>20270108",
        "<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20261208<TRNAMT>-1870.22<MEMO>Saldo restante da fatura anterior</STMTTRN>",
        rows.map(
          (row) =>
            `<STMTTRN><TRNTYPE>OTHER<DTPOSTED>${row.date.replaceAll("-", "")}<TRNAMT>${row.amountCents / 100}<MEMO>${row.name} ${row.installment}</STMTTRN>`,
        ),
        "</BANKTRANLIST></CCSTMTRS></OFX>",
      ),
  }),
  ...defineLayouts(
    "checking",
    {
      "OFX with grouped amounts and dates in Brazilian order": (rows) =>
        createTextFile(
          "OFXHEADER:100",
          "<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>BRL<BANKTRANLIST>",
          rows.map(
            (row) =>
              `<STMTTRN><TRNTYPE>${row.isDebit ? "OUT" : "IN"}<DTPOSTED>${row.fullDate}<TRNAMT>${formatCurrency(row.amountCents)}<MEMO>${row.name}</STMTTRN>`,
          ),
          "</BANKTRANLIST><LEDGERBAL><BALAMT>R$ 1.710,44<DTASOF>31/08/2026</LEDGERBAL></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>",
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...defineLayouts("checking", {
    "OFX 2 on one line with unsigned amounts": (rows) =>
      createTextFile(
        `<?xml version="1.0"?><?OFX OFXHEADER="200"?><OFX><BANKTRANLIST>${rows
          .map(
            (row) =>
              `<STMTTRN><TRNTYPE>${row.isDebit ? "DEBIT" : "CREDIT"}</TRNTYPE><DTPOSTED>202603${row.day}</DTPOSTED>` +
              `<TRNAMT>${Math.abs(row.amountCents) / 100}</TRNAMT><CHECKNUM/><MEMO>${row.name}</MEMO></STMTTRN>`,
          )
          .join("")}</BANKTRANLIST></OFX>`,
      ),
  }),
];
