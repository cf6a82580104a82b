import { createTextFile } from "../../fileBuilders.ts";
import {
  defineLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  formatCurrency,
  formatShortDate,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** Text that is aligned with spaces, typed or pasted. */
export const LAYOUTS = [
  ...defineLayouts("credit_card", {
    "invoice text pasted from a web page with tabs and blank cells": (rows) =>
      createTextFile(
        "Fatura de janeiro de 2027",
        "Vencimento\t15/01/2027",
        "",
        rows.map(
          (row) =>
            `${row.startsDay ? `${row.day} / ${row.monthName.slice(0, 3)}` : ""}\t${row.name} ${row.installment}\t\tR$ ${row.inverted}`,
        ),
        "total da fatura\t\t\tR$ 2.149,29",
      ),
  }),
  ...defineLayouts(
    "checking",
    {
      "notes typed in a messaging app": (rows) =>
        createTextFile(
          "Contas de agosto de 2026",
          "",
          rows.flatMap((row) => [
            ...(row.startsDay ? ["", `Dia ${row.dayMonth}`] : []),
            `- ${row.name}: ${row.isDebit ? "" : "+"}R$ ${row.unsigned}`,
          ]),
        ),
      "fixed-width text with a document column and detail lines": (rows) =>
        createTextFile(
          "  02/09/2026        EXTRATO CONTA CORRENTE        10:14:22",
          "  DATA        DOCUMENTO   HISTÓRICO                              VALOR",
          "  31/07/2026              SALDO ANTERIOR                       315,40C",
          rows.flatMap((row) => [
            `  ${row.fullDate}  Pix         ${row.operation.padEnd(30)}${formatWithSuffix(row.amountCents, "D", "C").padStart(14)}`,
            `${" ".repeat(26)}${row.name}`,
            ...(row.endsDay
              ? [
                  `${" ".repeat(26)}${"SALDO DO DIA ===== >".padEnd(30)}${formatWithSuffix(row.balanceCents, "D", "C").padStart(14)}`,
                ]
              : []),
          ]),
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...defineLayouts("checking", {
    "text table drawn with bars": (rows) =>
      createTextFile(
        "| Data | Histórico | Débito | Crédito |",
        "|---|---|---|---|",
        rows.map(
          (row) =>
            `| ${row.fullDate} | ${row.name} | ${row.isDebit ? `${row.unsigned} | -` : `- | ${row.unsigned}`} |`,
        ),
      ),
    "text copied from an app with one field a line": (rows) =>
      createTextFile(
        rows.flatMap((row) => [row.fullDate, row.name, formatCurrency(row.amountCents), ""]),
      ),
    "fixed-width text with day numbers and trailing minus signs": (rows) =>
      createTextFile(
        "B A N C O   D O   S U L                      01/04/2026",
        "AGENCIA: 0999",
        "CONTA..: 35.990011.0-4",
        "-".repeat(72),
        "DIA HISTORICO                                DOCUMENTO        V A L O R",
        "-".repeat(72),
        "------------------ MOVIMENTOS DA CONTA CORRENTE ------------------------",
        `    SALDO ANT EM 27/02/2026${"315,40".padStart(44)}`,
        "++  MOVIMENTOS MAR/2026",
        rows.flatMap((row) => [
          `${(row.startsDay ? row.day : "").padEnd(4)}${row.operation.toUpperCase().padEnd(43)}004411${formatWithSuffix(row.amountCents, "-", " ").padStart(19)}`,
          `      NOME: ${row.name}`,
          ...(row.endsDay
            ? [`    SALDO NA DATA${formatWithSuffix(row.balanceCents, "-", " ").padStart(55)}`]
            : []),
        ]),
      ),
    "text with single spaces": (rows) =>
      createTextFile(
        "Extrato de março de 2026",
        rows.map((row) => `${row.dayMonth} ${row.name} ${formatCurrency(row.amountCents)}`),
      ),
  }),
  ...defineLayouts(
    "checking",
    {
      "monospaced text with a document before the history and marks on the amounts": (rows) =>
        createTextFile(
          "02/09/2026            EXTRATO CONTA CORRENTE            10:12:44",
          "CONTA: 99.001-4 - RITA M ALVES",
          "-".repeat(78),
          `${"DATA".padEnd(12)}${"DOCUMENTO".padEnd(12)}${"HISTÓRICO".padEnd(40)}${"VALOR".padStart(14)}`,
          `${"31/07/2026".padEnd(24)}${"SALDO ANTERIOR".padEnd(40)}${"315,40C".padStart(14)}`,
          `${"31/07/2026".padEnd(24)}${"SALDO BLOQUEADO ANTERIOR".padEnd(40)}${"0,00*".padStart(14)}`,
          rows.flatMap((row) => [
            row.fullDate.padEnd(12) +
              "Pix".padEnd(12) +
              row.operation.toUpperCase().padEnd(40) +
              formatWithSuffix(row.amountCents, "D", "C").padStart(14),
            " ".repeat(24) + row.name,
            ...(row.endsDay
              ? [
                  " ".repeat(24) +
                    "SALDO DO DIA ===== >".padEnd(40) +
                    formatWithSuffix(row.balanceCents, "D", "C").padStart(14),
                ]
              : []),
          ]),
          "RESUMO",
          `${"SALDO EM CONTA CORRENTE(+):".padEnd(64)}${"1.710,44C".padStart(14)}`,
          `${"LIMITE CHEQUE ESPECIAL(+):".padEnd(64)}${"1.000,00C".padStart(14)}`,
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...defineLayouts(
    "credit_card",
    {
      "invoice text copied with worded dates and a dash before each amount": (rows) =>
        createTextFile(
          "Despesas da fatura",
          "Vencimento 10/10/2026",
          rows.map(
            (row) =>
              `${formatShortDate(row, " de ")}. ${row.date.slice(0, 4)} ${row.name || "PAGTO DEBITO AUTOMATICO"}${row.installment && ` (Parcela ${row.installment.replace("/", " de ")})`} - ${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`,
          ),
        ),
      "invoice text copied with an icon's digit before some dates": (rows) =>
        createTextFile(
          "Detalhamento da Fatura",
          "Vencimento 10/10/2026",
          "Compra Data Descrição Parcela R$ US$",
          rows.map((row, index) =>
            [
              index % 2 ? "3" : "",
              row.dayMonth,
              row.name || "PAGAMENTO DE FATURA",
              row.installment,
              row.inverted,
            ]
              .filter(Boolean)
              .join(" "),
          ),
        ),
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
