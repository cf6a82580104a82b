import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: whole statements of credit cooperatives. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "checking",
    {
      "amounts that wrap above their dated line and a mark below it": (rows) => [
        layOutRows(
          [130, 170, -460],
          [
            ["02/09/2026", "", "10:12:44"],
            ["", "EXTRATO CONTA CORRENTE"],
            "CONTA: 99.001-4 / RITA M ALVES",
            "PERÍODO: 01/08/2026 - 31/08/2026",
            ["", "HISTÓRICO DE MOVIMENTAÇÃO"],
            ["DATA", "HISTÓRICO", "VALOR"],
            ["31/07", "SALDO ANTERIOR", "315,40C"],
            ["31/07", "SALDO BLOQ.ANTERIOR", "0,00*"],
            ...rows.flatMap((row): PageRow[] => [
              ...(row.unsigned.length > 6
                ? [
                    ["", "", row.unsigned],
                    -6,
                    [row.dayMonth, row.operation.toUpperCase()],
                    -6,
                    ["", "", row.isDebit ? "D" : "C"],
                  ]
                : [
                    [
                      row.dayMonth,
                      row.operation.toUpperCase(),
                      formatWithSuffix(row.amountCents, "D", "C"),
                    ],
                  ]),
              ["", row.name],
              ["", "DOC.: Pix"],
              row.endsDay
                ? [row.dayMonth, "SALDO DO DIA", formatWithSuffix(row.balanceCents, "D", "C")]
                : 0,
            ]),
            ["", "RESUMO"],
            ["(+) SALDO EM CONTA:", "", "1.710,44C"],
            ["(+) CHEQUE ESPECIAL CONTRATADO:", "", "1.000,00C"],
            ["(=) SALDO DISPONÍVEL:", "", "2.710,44C"],
            ["VENCIMENTO CHEQUE ESPECIAL:", "", "14/03/2027"],
            ["TAXA CHEQUE ESPECIAL (a.m.):", "", "7,49%"],
          ],
          30,
          { fontSize: 8, lineHeight: 11 },
        ),
      ],
      "a box of balances, parenthesized names on two lines and a closing box": (rows) => [
        layOutRows(
          [40, 110, -470, -555],
          [
            ["Extrato", "", "", "02/09/2026 10:12"],
            "Período de 01/08/2026 a 31/08/2026",
            "Coop: 999 - AG: 1010 - Conta: 990014",
            ["Saldo em 31/07/2026: R$ 315,40"],
            ["Saldo atual", "", "Total Disponível", "Limite de cheque especial"],
            ["R$ 1.402,11", "", "R$ 2.402,11", "R$ 1.000,00"],
            10,
            ["Data", "Lançamentos", "Valor (R$)", "Saldo (R$)"],
            4,
            ...rows.flatMap((row) =>
              centerRow(
                ["", `${row.operation.toUpperCase()} ( Doc.: DEB PIX /`],
                [
                  row.fullDate,
                  "",
                  `${row.isDebit ? "- " : ""}R$ ${row.unsigned}`,
                  formatCurrency(row.balanceCents),
                ],
                ["", `${row.name} )`],
              ),
            ),
            ["Saldo no final do período", "", "", "R$ 1.710,44"],
            10,
            ["Lançamentos futuros", "", "", "R$ 79,90"],
            ["10/09/2026", "INTEGR PARC CAPITAL", "- R$ 20,00"],
            ["25/09/2026", "ARREC CONVENIO", "- R$ 59,90"],
            10,
            ["Juros cheque especial", "", "", "R$ 4,10"],
            ["IOF", "", "", "R$ 0,92"],
            ["Tarifas pendentes", "", "", "R$ 0,00"],
          ],
        ),
      ],
      "a document column, credit and debit columns and a total row with the balance": (rows) => [
        layOutRows(
          [30, 85, -350, -420, -490, -565],
          [
            ["EXTRATO", "", "", "", "", "Emitido em 02/09/2026 - 10:12:44"],
            "Período 01/08/2026 a 31/08/2026",
            "Cooperativa: VALE | Banco: 085 | Agência: 0999-1 | Conta: 99001.4",
            10,
            ["DATA", "DESCRIÇÃO", "DOCUMENTO", "CRÉDITO (R$)", "DÉBITO (R$)", "SALDO (R$)"],
            ["", "SALDO ANTERIOR", "", "", "", "315,40"],
            ...rows.map((row) => [
              row.fullDate,
              `${row.operation.toUpperCase()} - ${row.name}`,
              row.isDebit ? "274101.092" : "69.10",
              row.isDebit ? "" : row.signed,
              row.isDebit ? row.signed : "",
              row.balance,
            ]),
            ["TOTAL", "", "", "4.480,12", "-3.085,08", "1.710,44"],
            "Os dados acima têm como base 02/09/2026 às 10:12 e estão sujeitos a alterações.",
          ],
          40,
          { fontSize: 7, lineHeight: 14 },
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...definePdfLayouts("checking", {
    "a spaced sign after each amount and the balances on top": (rows) => [
      layOutRows(
        [40, 110, -555],
        [
          "Extrato de Conta Corrente",
          "Instituição Financeira: 133   Agência: 0999   Conta: 99001-4",
          "Período de 01/03/2026 a 31/03/2026",
          ["Saldo Anterior", "", "R$ 315,40 +"],
          ["Saldo Atual", "", "R$ 3.215,14 +"],
          ["Data", "Histórico", "Valor"],
          ...rows.map((row) => [
            row.fullDate,
            `${row.operation.toUpperCase()} (${row.name})`,
            `R$ ${formatWithSuffix(row.amountCents, " -", " +")}`,
          ]),
        ],
      ),
    ],
    "the final balance first, the previous one last and a document before the name": (rows) => [
      layOutRows(
        [40, 105, 180, -470, -555],
        [
          "Extrato de Conta Corrente",
          "Período 01/03/2026 até 31/03/2026",
          ["Data", "Documento", "Descrição", "Valor", "Saldo"],
          ["", "", "Saldo Final", "", "R$ 3.215,14"],
          ...rows
            .toReversed()
            .map((row) => [
              row.fullDate,
              "Pix",
              row.name,
              formatCurrency(row.amountCents).replace("-", "- "),
              formatCurrency(row.balanceCents).replace("-", "- "),
            ]),
          ["", "", "Saldo Anterior", "", "R$ 315,40"],
        ],
      ),
    ],
    "a date that ends one page and its amount that starts the next": (rows) => {
      const columnXs = [30, 90, 140, 250, -560];
      const titles = [
        "Extrato de Conta Corrente",
        "Cliente RITA M ALVES",
        ["Dia", "Lote", "Documento", "Histórico", "Valor"],
      ];
      const rowLines = rows.flatMap((row): PageRow[] => [
        [row.fullDate, "", "", row.operation],
        -6,
        ["", "14175", "125", row.name, formatWithSuffix(row.amountCents, " (-)", " (+)")],
      ]);
      return [
        layOutRows(columnXs, [
          ...titles,
          ["27/02/2026", "", "", "Saldo Anterior", "315,40 (+)"],
          ...rowLines.slice(0, 25),
        ]),
        layOutRows(columnXs, [
          ...titles,
          ...rowLines.slice(26),
          ["31/03/2026", "", "", "S A L D O", "3.215,14 (+)"],
          "Informações Adicionais",
          ["- Limite Ouro", "", "", "", "2.000,00 (+)"],
          ["Total Aplicações Financeiras", "", "", "", "999,00"],
        ]),
      ];
    },
  }),
];
