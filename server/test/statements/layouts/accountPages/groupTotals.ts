import { layOutRows, type PageRow, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCents,
  formatCurrency,
  formatTrailingMinus,
  OVERDRAFT_TRANSACTIONS,
  type Transaction,
} from "../../transactions.ts";

/** PDFs of accounts: rows in groups that each have a heading or a total. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "day totals by direction and tax numbers": (rows) => [
      layOutRows(
        [40, 110, 270, -555],
        [
          "01 DE MARÇO DE 2026 a 31 DE MARÇO DE 2026",
          "Movimentações",
          ...rows.flatMap((row, index): PageRow[] => [
            ...(row.startsDay || rows[index - 1]!.isDebit !== row.isDebit
              ? [
                  [
                    row.startsDay ? `${row.day} MAR` : "",
                    row.isDebit ? "Saídas do dia" : "Entradas do dia",
                    "",
                    formatCents(
                      rows
                        .filter((other) => other.date === row.date && other.isDebit === row.isDebit)
                        .reduce((sum, other) => sum + other.amountCents, 0),
                    ),
                  ],
                ]
              : []),
            ["", row.operation, row.name, row.unsigned],
            -6,
            ["", "", "99.482.554/0001-00"],
          ]),
        ],
      ),
    ],
    "incoming and outgoing totals under each day and bank details": (rows) => [
      layOutRows(
        [50, 115, 250, -545],
        [
          ["01 DE MARÇO DE 2026 a 31 DE MARÇO DE 2026", "", "", "VALORES EM R$"],
          ["", "", "Saldo inicial", "315,40"],
          ["", "", "Saldo final do período", "3.215,14"],
          "Movimentações",
          ...rows.flatMap((row, index): PageRow[] => {
            const sumCents = rows
              .filter((other) => other.date === row.date && other.isDebit === row.isDebit)
              .reduce((sum, other) => sum + other.amountCents, 0);
            const startsGroup = row.startsDay || rows[index - 1].isDebit !== row.isDebit;
            return [
              startsGroup
                ? [
                    row.startsDay ? `${row.day} MAR 2026` : "",
                    row.isDebit ? "Total de saídas" : "Total de entradas",
                    "",
                    formatCurrency(sumCents),
                  ]
                : 0,
              3,
              ["", row.operation, `${row.name} - •••.481.227-•• - BCO`, row.unsigned],
              ["", "", "DO VALE (0748) Agência: 101 Conta:"],
              ["", "", "48812-3"],
              4,
            ];
          }),
        ],
        40,
        SMALL_TYPE,
      ),
    ],
    "a continued heading and the header only on the first page": (rows) =>
      [rows.slice(0, 3), rows.slice(3, 9), rows.slice(9)].map((pageRows, pageIndex) =>
        layOutRows(
          [40, 100, -400, -480, -555],
          [
            ["Rita M Alves", "", "", "", `Folha ${pageIndex + 1}/3`],
            "Emissão 01/04/2026",
            10,
            pageIndex === 0 ? ["Data", "Histórico", "Crédito", "Débito", "Saldo"] : "Continuação",
            ...pageRows.map((row) => [
              row.startsDay ? row.fullDate : "",
              row.name,
              row.isDebit ? "" : row.unsigned,
              row.isDebit ? row.unsigned : "",
              row.endsDay ? row.balance : "",
            ]),
            pageIndex < 2 ? ["", "", "", "", "Continua..."] : "Fim do extrato",
          ],
        ),
      ),
  }),
  ...definePdfLayouts(
    "checking",
    {
      "credits and debits on separate pages": (rows) =>
        [false, true].map((isDebit) =>
          layOutRows(
            [40, 110, -555],
            [
              "Relatório de agosto de 2026",
              isDebit ? "Dinheiro que saiu" : "Dinheiro que entrou",
              ["Data", "Descrição", "Valor"],
              ...rows
                .filter((row) => row.isDebit === isDebit)
                .map((row) => [row.dayMonth, `${row.operation} ${row.name}`, `R$ ${row.unsigned}`]),
            ],
          ),
        ),
      "entries and exits in separate tables with a count under each": (rows) => [
        layOutRows(
          [40, 110, 400, -555],
          [
            "Relatório financeiro de Rita Alves - agosto de 2026",
            ...[false, true].flatMap((isDebit): PageRow[] => [
              12,
              isDebit ? "2. Pagamentos e saídas" : "1. Depósitos e recebimentos",
              ["Data", "Descrição", "Categoria", "Valor"],
              ...rows
                .filter((row) => row.isDebit === isDebit)
                .map((row) => [row.dayMonth, row.name, "Outros", `R$ ${row.unsigned}`]),
              [
                "",
                isDebit ? "9 lançamentos" : "4 lançamentos",
                "",
                isDebit ? "R$ 3.085,08" : "R$ 4.480,12",
              ],
            ]),
            ["Resultado do mês", "", "", "R$ 1.395,04"],
          ],
        ),
      ],
      "a ledger that continues in a second column": (rows) => {
        const createRows = (row: Transaction): PageRow[] => [
          [row.dayMonth, row.name, formatTrailingMinus(row.amountCents)],
          row.endsDay ? [row.dayMonth, "S A L D O", formatTrailingMinus(row.balanceCents)] : 0,
        ];
        const header = ["Data", "Histórico", "Valor"];
        return [
          [
            ...layOutRows(
              [30],
              ["Extrato de conta corrente para simples conferência - AGOSTO/2026"],
            ),
            ...layOutRows(
              [30, 60, -280],
              [
                header,
                ["31/07", "SALDO ANTERIOR", "315,40"],
                ...rows.slice(0, 8).flatMap(createRows),
              ],
              70,
              SMALL_TYPE,
            ),
            ...layOutRows(
              [310, 340, -560],
              [
                header,
                ...rows.slice(8).flatMap(createRows),
                10,
                "POSIÇÃO EM 02/09/2026",
                ["", "(+) SALDO PROVISORIO", "1.502,10"],
                ["", "(+) LIMITE LIS", "2.000,00"],
                ["", "(=) VALOR TOTAL DISPONIVEL", "3.502,10"],
              ],
              70,
              SMALL_TYPE,
            ),
          ],
        ];
      },
      "tax numbers beside undated rows, newest first": (rows) => [
        layOutRows(
          [40, 60, 180, 340, -555],
          [
            ["Extrato do período", "", "", "", "01/08/2026 a 31/08/2026"],
            ["Saldo inicial disponível", "", "", "", "R$ 315,40"],
            ["Total de entradas", "", "", "", "+ R$ 4.480,12"],
            ["Total de saídas", "", "", "", "- R$ 3.085,08"],
            ["Saldo final disponível", "", "", "", "R$ 1.710,44"],
            "Transações",
            ...rows
              .toReversed()
              .flatMap((row) => [
                row.endsDay
                  ? [row.fullDate, "", "", "", `Saldo do dia ${formatCurrency(row.balanceCents)}`]
                  : 0,
                [
                  "",
                  row.operation,
                  row.name,
                  "12.345.678/0001-90",
                  `${row.isDebit ? "-" : "+"} R$ ${row.unsigned}`,
                ],
              ]),
            80,
            ["Extrato gerado no dia 02/09/2026 às 10:02", "", "", "", "pág 1 de 1"],
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
