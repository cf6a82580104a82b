import { layOutRows, type PageRow, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: opening and carried balances. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "balances carried between pages and a branch column": (rows) =>
      [rows.slice(0, 7), rows.slice(7)].map((pageRows, pageIndex) =>
        layOutRows(
          [30, 90, 150, 200, 400, -500, -570],
          [
            "Extrato conta corrente",
            [
              "Dt. movimento",
              "Dt. balancete",
              "Ag. origem",
              "Histórico",
              "Documento",
              "Valor R$",
              "Saldo",
            ],
            pageIndex === 0
              ? ["27/02/2026", "", "0000", "000 Saldo Anterior", "", "", "315,40 C"]
              : ["", "", "", "Transporte", "", "", "3.498,83 C"],
            ...pageRows.flatMap((row) => [
              [
                row.fullDate,
                "",
                "0000",
                `144 ${row.operation}`,
                "30.201",
                formatWithSuffix(row.amountCents),
                row.endsDay ? formatWithSuffix(row.balanceCents) : "",
              ],
              -5,
              ["", "", "", row.name],
            ]),
            pageIndex === 0
              ? ["", "", "", "A transportar", "", "", "3.498,83 C"]
              : ["31/03/2026", "", "0000", "999 S A L D O", "", "", "3.215,14 C"],
          ],
        ),
      ),
    "a spaced currency symbol in the header and the opening balance in the title": (rows) => [
      layOutRows(
        [40, 110, 300, -460, -555],
        [
          "Extrato de Conta Corrente - no período",
          ["Período: 01/03/2026 até 31/03/2026", "", "", "Saldo Anterior:", "315,40"],
          "Detalhamento do Extrato",
          ["Data", "Histórico", "Documento", "Valor R $", "Saldo R $"],
          ...rows.flatMap((row): PageRow[] => [
            [row.fullDate, row.operation, "1308", row.signed.replace("-", "- "), row.balance],
            -7,
            ["", row.name],
          ]),
          "Detalhamento do Saldo",
          ["Investimentos (Resgate Automático)", "", "", "", "80,00"],
          ["(-) IOF Projetado", "", "", "", "0,12"],
        ],
      ),
    ],
    "a table for each week with its own balances": (rows) => [
      layOutRows(
        [40, 110, -400, -480, -555],
        [
          "Extrato da conta - março/2026",
          ...[rows.slice(0, 5), rows.slice(5, 7), rows.slice(7)].flatMap(
            (weekRows, index): PageRow[] => [
              10,
              ["01/03 a 08/03", "09/03 a 15/03", "16/03 a 31/03"][index],
              ["Data", "Lançamento", "Entradas", "Saídas", "Saldo"],
              [
                "",
                "Saldo inicial",
                "",
                "",
                formatCurrency(weekRows[0].balanceCents - weekRows[0].amountCents),
              ],
              ...weekRows.map((row) => [
                row.dayMonth,
                row.name,
                row.isDebit ? "" : row.unsigned,
                row.isDebit ? row.unsigned : "",
              ]),
              ["", "Saldo final", "", "", weekRows.at(-1).balance],
            ],
          ),
        ],
      ),
    ],
  }),
  ...definePdfLayouts(
    "checking",
    {
      "dot-matrix columns with letter-spaced and carried balances": (rows) =>
        [rows.slice(0, 6), rows.slice(6)].map((pageRows, pageIndex) =>
          layOutRows(
            [30, 85, 145, -400, -480, -560],
            [
              [
                "COOP CRED POUP E INV DO VALE",
                "",
                "",
                "EXTRATO DE CONTA CORRENTE",
                "",
                `PAG.: 0000${pageIndex + 1}`,
              ],
              "PERIODO: DE 08/2026 A 08/2026",
              ["DATA", "DOCUMENTO", "HISTORICO", "DEBITO", "CREDITO", "SALDO"],
              pageIndex === 0
                ? ["**/**/****", "*********", "S A L D O  A N T E R I O R", "", "", "315,40"]
                : ["", "", "DE TRANSPORTE", "", "", rows[5].balance],
              ...pageRows.map((row) => [
                row.fullDate,
                row.isDebit ? "PIX_DEB" : "CX48812",
                `${row.operation} ${row.name}`,
                row.isDebit ? row.unsigned : "",
                row.isDebit ? "" : row.unsigned,
                row.endsDay ? row.balance : "",
              ]),
              pageIndex === 0 ? ["", "", "A TRANSPORTAR", "", "", rows[5].balance] : 0,
            ],
            40,
            SMALL_TYPE,
          ),
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
