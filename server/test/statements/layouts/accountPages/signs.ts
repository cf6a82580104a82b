import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";
import { TITLES } from "../pageParts.ts";

/** PDFs of accounts: the ways to mark money in and out. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "signs in parentheses after the amount": (rows) => [
      layOutRows(
        [40, 105, 150, 230, -555],
        [
          ...TITLES,
          ["Dia", "Lote", "Documento", "Histórico", "Valor"],
          ["27/02/2026", "", "", "Saldo Anterior", "315,40 (+)"],
          ...rows.flatMap((row) => [
            [
              row.fullDate,
              "13105",
              "30201",
              row.operation,
              formatWithSuffix(row.amountCents, " (-)", " (+)"),
            ],
            -6,
            ["", "", "", `${row.dayMonth} 12:31 ${row.name}`],
          ]),
          ["31/03/2026", "", "", "S A L D O", "3.215,14 (+)"],
          10,
          "Informações Adicionais",
          ["Juros", "", "", "", "1,45"],
          "Lançamentos Futuros",
          ["06/04/2026", "", "1120", "Pagamento de boleto", "310,00 (-)"],
        ],
      ),
    ],
    "a value date, a channel and a sign in its own column": (rows) => [
      layOutRows(
        [30, 85, 140, 330, 420, -490, -565],
        [
          "Extrato mensal 03/2026",
          ["Data", "Data valor", "Descrição", "Canal", "+/-", "Valor", "Saldo"],
          ...rows.map((row) => [
            row.fullDate,
            row.fullDate,
            row.name,
            "Aplicativo",
            row.isDebit ? "-" : "+",
            row.unsigned,
            row.balance,
          ]),
        ],
      ),
    ],
    "unsigned amounts with a debit or credit word, newest first": (rows) => [
      layOutRows(
        [30, 90, 140, 300, 370, 440],
        [
          "Extrato de conta corrente",
          "Período: de 01/03/2026 a 31/03/2026",
          ["DATA", "TIPO", "LANÇAMENTO", "VALOR (R$)", "SALDO (R$)", "CONTRAPARTE"],
          ...rows
            .toReversed()
            .flatMap((row): PageRow[] => [
              6,
              ["", "", "", "", "", row.name],
              -7,
              [
                row.fullDate,
                row.isDebit ? "Débito" : "Crédito",
                row.operation,
                row.unsigned,
                row.balance,
                "BANCO DO VALE",
              ],
              -7,
              ["", "", "", "", "", "Ag: 0001 | Cc: 48812-3"],
            ]),
        ],
      ),
    ],
    "parenthesized debits under a repeated subtitle": (rows) => [
      layOutRows(
        [40, 110, -450, -555],
        [
          ["Atualização:", "01/04/2026 08:00"],
          ["Conta:", "48812-3"],
          "Lançamentos",
          ["data", "lançamento", "valor (R$)", "saldos (R$)"],
          "lançamentos",
          ["01/03/2026", "SALDO ANTERIOR", "", "315,40"],
          ...rows.map((row) => [
            row.fullDate,
            row.name,
            row.isDebit ? `(${row.unsigned})` : row.unsigned,
            row.balance,
          ]),
        ],
      ),
    ],
  }),
  ...definePdfLayouts(
    "checking",
    {
      "dashed dates, operation identifiers and a minus after the currency": (rows) =>
        [rows.slice(0, 8), rows.slice(8)].map((pageRows, pageIndex) =>
          layOutRows(
            [40, 100, 280, -450, -545],
            [
              ["", "", "", "", `${pageIndex + 1}/2`],
              ...(pageIndex === 0
                ? [
                    "EXTRATO DE CONTA",
                    "Periodo: De 01-08-2026 al 31-08-2026",
                    ...centerRow(
                      ["", "", "Entradas: R$ 4.480,12"],
                      ["Saldo inicial: R$ 315,40", "", "", "", "Saldo final: R$ 1.710,44"],
                      ["", "", "Saidas: R$ -3.085,08"],
                    ),
                    "DETALHE DOS MOVIMENTOS",
                  ]
                : []),
              ["Data", "Descrição", "ID da operação", "Valor", "Saldo"],
              ...pageRows.flatMap((row) =>
                centerRow(
                  ["", row.operation],
                  [
                    row.fullDate.replaceAll("/", "-"),
                    "",
                    "120481273301",
                    `R$ ${row.signed}`,
                    `R$ ${row.balance}`,
                  ],
                  ["", row.name],
                ),
              ),
              40,
              pageIndex === 1 ? "Data de geração: 02-09-2026" : 0,
            ],
          ),
        ),
      "a sign column before the description and an advertisement in the table": (rows) => [
        layOutRows(
          [40, 100, 130, -555],
          [
            "Extrato da conta digital",
            "Referente a agosto/2026",
            ["Data", "D/C", "Descrição", "Valor"],
            ...rows.flatMap((row, index): PageRow[] => [
              [row.dayMonth, row.isDebit ? "D" : "C", `${row.operation} ${row.name}`, row.unsigned],
              ...(index === 6
                ? [
                    14,
                    "Você tem um empréstimo pré-aprovado de até R$ 12.000,00",
                    "Oferta válida até 30/09/2026, com parcelas a partir de R$ 89,90",
                    14,
                  ]
                : []),
            ]),
          ],
        ),
      ],
      "amounts and balances whose minus is not text": (rows) => [
        layOutRows(
          [30, 260, 320, 370, 450, 530],
          [
            ["Conta digital", "Data da solicitação", "", "Hora da solicitação"],
            ["", "02/09/2026", "", "15 34"],
            "Extrato por período",
            "Período de 01/08/2026 a 31/08/2026",
            ["Descrição", "Data", "Hora", "Valor", "Saldo", "Cartão"],
            ...rows.map((row) => [
              `${row.operation} ${row.name}`,
              row.fullDate,
              "12 09",
              `R$ ${row.unsigned}`,
              formatCurrency(Math.abs(row.balanceCents)),
              "-",
            ]),
          ],
        ),
      ],
      "D and C marks that wrap under long amounts": (rows) => [
        layOutRows(
          [98, 140, -487],
          [
            ["02/09/2026", "         EXTRATO CONTA CORRENTE", "15:46:52"],
            "PERÍODO: 01/08/2026 - 31/08/2026",
            "HISTÓRICO DE MOVIMENTAÇÃO",
            ["DATA", "HISTÓRICO", "VALOR"],
            ["31/07", "SALDO ANTERIOR", "315,40C"],
            ["31/07", "SALDO BLOQ.ANTERIOR", "0,00*"],
            ...rows.flatMap((row) => {
              const cells = [row.dayMonth, row.operation.toUpperCase()];
              const mark = row.isDebit ? "D" : "C";
              return [
                ...(row.unsigned.length > 6
                  ? centerRow(["", "", row.unsigned], cells, ["", "", mark])
                  : [[...cells, row.unsigned + mark]]),
                -4,
                ["", row.name],
                -4,
                ["", "DOC.: 4410"],
                -2,
                row.endsDay
                  ? [row.dayMonth, "SALDO DO DIA", formatWithSuffix(row.balanceCents, "D", "C")]
                  : 0,
              ];
            }),
          ],
          10,
        ),
        layOutRows(
          [98, -487],
          [
            "RESUMO",
            ["(+) SALDO EM CONTA:", "1.710,44C"],
            ["(+) CHEQUE ESPECIAL CONTRATADO:", "2.000,00C"],
            ["(-) JUROS VENCIDOS PROVISIONADOS:", "4,18D"],
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
