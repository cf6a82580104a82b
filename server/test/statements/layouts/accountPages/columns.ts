import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: unusual columns and their order. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "checking",
    {
      "a full time stamp, a payee and a masked tax number on each row": (rows) => [
        layOutRows(
          [25, 120, 160, 260, 375, -495, -570],
          [
            "Extrato por período",
            ["Período dos lançamentos", "", "01/08/2026 até 31/08/2026"],
            ["", "", "", "", "SALDO ANTERIOR", "", "R$ 315,40 C"],
            [
              "Data",
              "Nr. Doc",
              "Histórico/Complemento",
              "Favorecido",
              "CPF/CNPJ",
              "Valor",
              "Saldo",
            ],
            ...rows
              .toReversed()
              .flatMap((row) => [
                row.endsDay
                  ? [
                      `${row.fullDate} - 00:00:00`,
                      "000000",
                      "SALDO DIA",
                      "",
                      "",
                      "0,00 C",
                      formatWithSuffix(row.balanceCents),
                    ]
                  : 0,
                [
                  `${row.fullDate} - 14:02:51`,
                  "031402",
                  row.operation,
                  row.name,
                  "***.481.227-**",
                  formatWithSuffix(row.amountCents),
                  formatWithSuffix(row.balanceCents),
                ],
              ]),
          ],
        ),
      ],
      "a direction column and bank details right of the balance": (rows) => [
        layOutRows(
          [30, 80, 130, 290, 370, 450],
          [
            "Extrato de conta corrente",
            "Emitido em 02 setembro 2026 às 12:10:20",
            "Período: de 01/08/2026 a 31/08/2026",
            ["DATA", "TIPO", "DESCRIÇÃO", "VALOR", "SALDO", "CONTRAPARTE"],
            ...rows
              .toReversed()
              .flatMap((row) =>
                centerRow(
                  ["", "", row.name, "", "", "BANCO DO VALE S.A."],
                  [
                    `${row.dayMonth}/26`,
                    row.isDebit ? "Saída" : "Entrada",
                    "",
                    `${row.isDebit ? "- " : ""}R$ ${row.unsigned}`,
                    formatCurrency(row.balanceCents),
                  ],
                  ["", "", `${row.operation} | Conta`, "", "", "Ag: 0001 • Cc: 48812-3"],
                ),
              ),
            30,
            "Informações do Comprovante",
            "Código da autenticação",
          ],
        ),
      ],
      "trade and settlement dates with quantities in the description": (rows) => [
        layOutRows(
          [30, 85, 140, -470, -560],
          [
            "Extrato da conta",
            "De: 01/08/2026 Até: 31/08/2026",
            ["Saldo total projetado", "", "", "", "R$ 1.690,44"],
            ["Liq", "Mov", "Histórico", "Valor", "Saldo"],
            ...rows
              .toReversed()
              .map((row) => [
                row.fullDate,
                row.fullDate,
                `${row.name} ${row.isDebit ? "" : "S/ 120,00"}`,
                formatCurrency(row.amountCents),
                formatCurrency(row.balanceCents),
              ]),
            20,
            "Lançamentos futuros",
            ["Liq", "Mov", "Histórico", "Valor", "Saldo"],
            ["02/09/2026", "31/08/2026", "TAXA DE CUSTODIA", "-R$ 20,00", "R$ 1.690,44"],
          ],
        ),
      ],
      "operation codes, a separate D/C column and an overdraft's expiry": (rows) => [
        layOutRows(
          [30, 70, 120, 160, 370, -480, 488, -555],
          [
            "Extrato conta corrente - mês de referência 08/2026",
            ["Dt. mov.", "Ag. origem", "Lote", "Histórico", "Documento", "Valor R$", "", "Saldo"],
            ["31/07", "0000", "00000", "000 Saldo Anterior", "", "", "", "315,40 C"],
            ...rows.flatMap((row): PageRow[] => [
              [
                row.dayMonth,
                "0000",
                "13105",
                `144 ${row.operation}`,
                "80.301",
                row.unsigned,
                row.isDebit ? "D" : "C",
                row.endsDay ? formatWithSuffix(row.balanceCents) : "",
              ],
              -5,
              ["", "", "", `${row.dayMonth} 09:12 ${row.name}`],
            ]),
            ["31/08", "0000", "00000", "999 S A L D O", "", "", "", "1.710,44 C"],
            20,
            ["Limite Ouro", "", "", "", "", "2.000,00 C"],
            ["Taxa ao mês", "", "", "", "", "7,73%"],
            ["Vencimento", "", "", "", "", "30/11/2027"],
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...definePdfLayouts("checking", {
    "the description before the date and left-aligned amounts": (rows) => [
      layOutRows(
        [40, 230, 300, 350, 430, 510],
        [
          "Extrato por período",
          ["Descrição", "Data", "Hora", "Valor", "Saldo", "Cartão"],
          ["Saldo anterior", "", "", "", "R$ 315,40"],
          ...rows.map((row) => [
            row.name,
            row.fullDate,
            "09:41",
            `R$ ${row.unsigned}`,
            formatCurrency(row.balanceCents),
            "-",
          ]),
        ],
      ),
    ],
    "the amount before the description": (rows) => [
      layOutRows(
        [40, -170, 190, 220],
        [
          "Movimentação da conta",
          ["Data", "Valor", "D/C", "Histórico"],
          ...rows.map((row) => [row.fullDate, row.unsigned, row.isDebit ? "D" : "C", row.name]),
        ],
      ),
    ],
    "English headers and month-first dates": (rows) => [
      layOutRows(
        [40, 100, -400, -475, -555],
        [
          "Statement period: March 1, 2026 to March 31, 2026",
          ["Date", "Details", "Money out", "Money in", "Balance"],
          ["Mar 1", "Opening balance", "", "", "315.40"],
          ...rows.map((row) => {
            const amount = (Math.abs(row.amountCents) / 100).toFixed(2);
            return [
              `Mar ${Number(row.day)}`,
              row.name,
              row.isDebit ? amount : "",
              row.isDebit ? "" : amount,
              (row.balanceCents / 100).toFixed(2),
            ];
          }),
        ],
      ),
    ],
    "centred cells in a bordered table": (rows) => [
      [
        ["Data", "Descrição", "Documento", "Valor", "Saldo"],
        ...rows.map((row) => [row.fullDate, row.name, "20260301", row.signed, row.balance]),
      ].flatMap((cells, rowIndex) =>
        cells.map((text, index) => ({
          text,
          x: [70, 210, 350, 440, 520][index] - 2.1 * text.length,
          y: 80 + 18 * rowIndex,
        })),
      ),
    ],
  }),
];
