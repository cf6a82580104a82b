import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import { definePdfLayouts, formatCurrency, OVERDRAFT_TRANSACTIONS } from "../../transactions.ts";

/** PDFs of accounts: a balance line for each day. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "daily balances in the amount column": (rows) => [
      layOutRows(
        [40, 120, -555],
        [
          "Extrato da conta",
          "Emitido em: 02/04/2026",
          ["Data", "Descrição", "Valor"],
          ...rows.flatMap((row) => [
            [row.fullDate, `${row.operation} - ${row.name}`, formatCurrency(row.amountCents)],
            row.endsDay ? [row.fullDate, "Saldo do dia", formatCurrency(row.balanceCents)] : 0,
          ]),
        ],
      ),
    ],
    "indented row dates under day headings with a signed balance": (rows) => [
      layOutRows(
        [60, 84, 146, 300, -530],
        [
          ["Saldo em Conta", "", "Limite de Crédito", "Saldo Disponível"],
          ["R$ 3.215,14", "", "R$ 500,00", "R$ 3.715,14"],
          "01 de Março de 2026 a 31 de Março de 2026",
          "Lançamentos",
          ...rows
            .toReversed()
            .flatMap((row): PageRow[] => [
              row.endsDay ? [row.fullDate, "", "", "", `Saldo do Dia: + R$ ${row.balance}`] : 0,
              ...centerRow(
                ["", "", row.operation.toUpperCase()],
                ["", row.fullDate, "", "", `${row.isDebit ? "-" : "+"} R$ ${row.unsigned}`],
                ["", "", `${row.name} - ${row.dayMonth}`],
              ),
            ]),
          ["", "", "", "", "Saldo Anterior: + R$ 315,40"],
          20,
          "Consulta Posição consolidada em 05/04/2026 às 09:18:14",
        ],
      ),
    ],
    "daily balances as rows and a yield summary on the last page": (rows) => [
      layOutRows(
        [40, 120, -555],
        [
          "Extrato da conta",
          "Emitido em: 02/04/2026 às 10:41",
          "Periodo: 01/03/2026 a 31/03/2026",
          ["Data", "Descrição", "Valor"],
          ...rows.flatMap((row) => [
            [row.fullDate, `${row.operation} - ${row.name}`, formatCurrency(row.amountCents)],
            row.endsDay ? [row.fullDate, "Saldo do dia", `R$ ${row.balance}`] : 0,
          ]),
        ],
      ),
      layOutRows(
        [40, -555],
        [
          "Seus rendimentos no período",
          ["Rendimento bruto", "R$ 0,48"],
          ["Imposto de renda", "-R$ 0,11"],
        ],
      ),
    ],
  }),
  ...definePdfLayouts(
    "checking",
    {
      "a month heading with totals and balances that name their day": (rows) => [
        layOutRows(
          [36, 95, 155, 260, -560],
          [
            "Extrato exportado no dia 2 de setembro de 2026 às 09:14",
            "Período • 1 de agosto de 2026 até 31 de agosto de 2026",
            ["", "", "", "", "Saldo do dia • 2 de setembro de 2026 • R$ 1.502,10"],
            [
              "Agosto 2026 ( 01/08/2026 - 31/08/2026 )",
              "",
              "",
              "",
              "Entradas: R$ 4.480,12 • Saídas: R$ 3.085,08",
            ],
            ["Data", "Data"],
            -7,
            ["lançamento", "contábil", "Tipo", "Descrição", "Valor"],
            ...rows.flatMap((row) => [
              [
                row.dayMonth,
                row.dayMonth,
                row.isDebit ? "Saída PIX" : "Entradas",
                row.name,
                formatCurrency(row.amountCents),
              ],
              row.endsDay
                ? [`Saldo do dia ${row.dayMonth}/26`, "", "", "", formatCurrency(row.balanceCents)]
                : 0,
            ]),
          ],
        ),
      ],
      "a wrapped category column and timed balance rows": (rows) => [
        layOutRows(
          [30, 120, 210, 330, -565],
          [
            ["Extrato de conta corrente", "", "", "", "02/09/2026 09h30"],
            "Período do extrato: 01/08/2026 a 31/08/2026",
            ["Lançamentos:", "", "", "Saldo atual", "R$ 1.502,10"],
            ["Data e hora", "Categoria", "Transação", "Descrição", "Valor"],
            ...rows.flatMap((row) => [
              ...centerRow(
                ["", row.isDebit ? "Compras e" : "Crédito e"],
                [
                  `${row.fullDate} 10h51`,
                  "",
                  row.operation,
                  row.name,
                  formatCurrency(row.amountCents),
                ],
                ["", row.isDebit ? "Despesas" : "Financiamento"],
              ),
              row.endsDay
                ? [
                    `${row.fullDate} 23h59`,
                    "",
                    "",
                    "Saldo Diário",
                    formatCurrency(row.balanceCents),
                  ]
                : 0,
            ]),
          ],
        ),
      ],
      "each date only on the balance line that opens its day": (rows) =>
        [rows.slice(4).toReversed(), rows.slice(0, 4).toReversed()].map((pageRows, pageIndex) =>
          layOutRows(
            [40, 120, 380, -555],
            [
              "Extrato de Conta Corrente",
              ["02/09/2026 08:40", "", "", `Página ${pageIndex + 1} de 2`],
              ["Data", "Lançamento", "Nº Documento", "Valor (R$)"],
              ...pageRows.flatMap((row) => [
                row.endsDay ? [row.fullDate, "Saldo do dia", "", row.balance] : 0,
                ["", `${row.operation} ${row.name}`, "885078361", row.signed.replace("-", "- ")],
              ]),
            ],
          ),
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
