import { createWorkbook } from "../../fileBuilders.ts";
import { defineLayouts } from "../../transactions.ts";

/** Workbooks of accounts with balance rows and a summary. */
export const LAYOUTS = [
  ...defineLayouts("checking", {
    "XLS with merged columns, timed balance rows and a repeated header": (rows) => {
      const header = [
        null,
        "Data e hora",
        "Categoria",
        "Transação",
        null,
        null,
        "Descrição",
        null,
        null,
        null,
        "Valor",
      ];
      return createWorkbook(
        {
          Extrato: [
            [null, "Extrato de conta corrente", null, null, null, null, null, null, null, 46130.79],
            [],
            [null, "Cliente:", "Rita M Alves"],
            [null, "Conta:", "990014-4"],
            [null, "Período do extrato:", "01/03/2026 a 31/03/2026"],
            [],
            [null, "Lançamentos:", null, null, null, null, null, "Saldo atual:", null, 2074.46],
            [],
            header,
            ...rows.flatMap((row, index) => [
              index === 8 ? header : [],
              [
                null,
                `${row.fullDate} 11:27`,
                "Transferência",
                row.operation,
                null,
                null,
                row.name,
                null,
                null,
                null,
                row.amountCents / 100,
              ],
              row.endsDay
                ? [
                    null,
                    `${row.fullDate} 23:59`,
                    null,
                    null,
                    null,
                    null,
                    "Saldo Diário",
                    null,
                    null,
                    null,
                    row.balanceCents / 100,
                  ]
                : [],
            ]),
          ],
        },
        "biff8",
      );
    },
    "XLSX with padded cells, newest first, then totals and limits": (rows) =>
      createWorkbook({
        Extrato: [
          ["EXTRATO DE CONTA CORRENTE"],
          ["RITA M ALVES", "Conta: 0999-01.099001.4"],
          ["Tipo de Lancamento: Todos", "Extrato de 01/03/2026 a 31/03/2026"],
          [
            "Data ",
            "Descrição ",
            "Docto ",
            "Situação ",
            "Crédito (R$) ",
            "Débito (R$) ",
            "Saldo (R$) ",
          ],
          ...rows
            .toReversed()
            .map((row) => [
              `${row.fullDate} `,
              `${row.operation.toUpperCase()}        ${row.name}`,
              "000000",
              "",
              row.isDebit ? "" : row.signed,
              row.isDebit ? row.signed : "",
              row.balance,
            ]),
          ["27/02/2026 ", "SALDO ANTERIOR", "", "", "", "", "315,40"],
          ["TOTAL", "", "", "", "5.438,37", "-2.538,63"],
          [],
          ["Saldo de Conta Corrente", "", "", "", "", "", "3.215,14"],
          ["Juros acumulados até a data", "", "", "", "", "", "0,00"],
          ["Limite da Conta", "", "", "", "", "", "1.000,00"],
          ["Data do Débito de Juros", "01/04/2026"],
        ],
      }),
  }),
];
