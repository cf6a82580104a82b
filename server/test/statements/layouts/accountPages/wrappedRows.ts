import { layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatTrailingMinus,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";
import { TITLES } from "../pageParts.ts";

/** PDFs of accounts: rows whose text takes several lines. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "two-line descriptions centred on unsigned credit and debit columns": (rows) => [
      layOutRows(
        [40, 100, 290, -400, -475, -555],
        [
          ...TITLES,
          ["Data", "Histórico", "Docto.", "Crédito (R$)", "Débito (R$)", "Saldo (R$)"],
          ["27/02/2026", "SALDO ANTERIOR", "", "", "", "315,40"],
          ...rows.flatMap((row) => [
            ["", row.operation],
            -11,
            [
              row.startsDay ? row.fullDate : "",
              "",
              "1204417",
              row.isDebit ? "" : row.unsigned,
              row.isDebit ? row.unsigned : "",
              row.balance,
            ],
            -11,
            ["", `DES: ${row.name} ${row.dayMonth}`],
          ]),
          ["Total", "", "", "5.438,37", "2.538,63", "3.215,14"],
        ],
      ),
    ],
    "wrapped descriptions around a dated line, over two pages": (rows) =>
      [rows.slice(0, 6), rows.slice(6)].map((pageRows, pageIndex) =>
        layOutRows(
          [40, 110, 290, -460, -555],
          [
            ...(pageIndex === 0
              ? [
                  "EXTRATO DE CONTA",
                  "Periodo: De 01-03-2026 al 31-03-2026",
                  [
                    "Saldo inicial: R$ 315,40",
                    "",
                    "Entradas: R$ 5.438,37",
                    "",
                    "Saldo final: R$ 3.215,14",
                  ],
                  ["", "", "Saidas: R$ -2.538,63"],
                  "DETALHE DOS MOVIMENTOS",
                ]
              : []),
            ["Data", "Descrição", "ID da operação", "Valor", "Saldo"],
            ...pageRows.flatMap((row) => [
              4,
              ["", row.operation],
              -11,
              [
                row.fullDate.replaceAll("/", "-"),
                "",
                "99001234567",
                `R$ ${row.signed}`,
                `R$ ${row.balance}`,
              ],
              -11,
              ["", row.name],
            ]),
            30,
            ["Data de geração: 02-04-2026", "", "", "", `${pageIndex + 1}/2`],
          ],
        ),
      ),
    "attached D and C marks with detail lines and a summary": (rows) => [
      layOutRows(
        [90, 140, -500],
        [
          ["02/04/2026", "", "10:41:07"],
          ...TITLES,
          ["DATA", "HISTÓRICO", "VALOR"],
          ["27/02", "SALDO ANTERIOR", "315,40C"],
          ["27/02", "SALDO BLOQ.ANTERIOR", "0,00*"],
          ...rows.flatMap((row): PageRow[] => [
            -5,
            [row.dayMonth, row.operation, formatWithSuffix(row.amountCents, "D", "C")],
            -5,
            ["", row.name],
            -5,
            ["", "DOC.: Pix"],
            ...(row.endsDay
              ? [-5, [row.dayMonth, "SALDO DO DIA", formatWithSuffix(row.balanceCents, "D", "C")]]
              : []),
          ]),
          "RESUMO",
          ["(+) SALDO EM CONTA:", "", "3.215,14C"],
          ["(+) CHEQUE ESPECIAL CONTRATADO:", "", "1.000,00C"],
        ],
      ),
    ],
    "bottom-aligned amounts after wrapped descriptions": (rows) => [
      layOutRows(
        [40, 110, -470, -555],
        [
          "Extrato de março de 2026",
          ["Data", "Lançamento", "Valor", "Saldo"],
          ...rows.flatMap((row): PageRow[] => [
            4,
            [`${row.day}/mar`, row.operation],
            -6,
            ["", row.name, row.isDebit ? `(${row.unsigned})` : row.unsigned, row.balance],
          ]),
        ],
      ),
    ],
    "a complement column that wraps into a tax number": (rows) => [
      layOutRows(
        [25, 63, 244, 412, -575],
        [
          ["", "", "", "", "04/04/2026 13:36"],
          "Extrato de Movimentação",
          "Período de 01/03/2026 a 31/03/2026",
          ["Saldo + Limite Disponível", "", "Saldo", "Saldo Bloqueado"],
          ["R$ 4.215,14", "", "R$ 3.215,14", "R$ 0,00"],
          "LANÇAMENTOS REALIZADOS",
          ["Data", "Lançamento", "Complemento", "Nº Documento", "Valor (R$)"],
          ...rows.flatMap((row): PageRow[] => [
            [row.dayMonth, row.operation, row.name, "268724779", row.signed],
            -7,
            ["", "", "04812733000190"],
            row.endsDay ? [row.dayMonth, "SALDO TOTAL", "", "", row.balance] : 0,
          ]),
        ],
      ),
    ],
    "labelled fields in a card for each transaction": (rows) => [
      layOutRows(
        [50, 300, -545],
        [
          "Histórico de transações",
          ...rows.flatMap((row): PageRow[] => [
            10,
            [row.operation, "", formatCurrency(row.amountCents)],
            -5,
            [`${row.isDebit ? "Para" : "De"}: ${row.name}`],
            -5,
            [`${row.fullDate} • 14:02`, "", "Concluído"],
          ]),
        ],
      ),
    ],
  }),
  ...definePdfLayouts(
    "checking",
    {
      "the payee's bank and an authentication code under each row": (rows) => [
        layOutRows(
          [40, 110, -470, -555],
          [
            "Extrato",
            "Período de 01/08/2026 a 31/08/2026",
            ["Saldo em 31/07/2026:", "", "", "R$ 315,40"],
            ["Data", "Lançamentos", "Valor (R$)", "Saldo (R$)"],
            ...rows.flatMap((row): PageRow[] => [
              [
                row.fullDate,
                `${row.operation.toUpperCase()} ( Doc.: 4812 /`,
                `${row.isDebit ? "- " : ""}R$ ${row.unsigned}`,
                formatCurrency(row.balanceCents),
              ],
              -6,
              ["", `${row.name} )`],
              -6,
              ["", `Banco 748 Ag. 0101 Valor original: R$ ${row.unsigned}`],
            ]),
            ["Saldo no final do período", "", "", "R$ 1.710,44"],
            ["Juros de adiantamento a depositante", "", "", "R$ 1,12"],
            ["Tarifas pendentes", "", "", "R$ 9,90"],
          ],
        ),
      ],
      "a company name column that wraps over three lines": (rows) => [
        layOutRows(
          [30, 85, 200, 330, -480, -560],
          [
            ["Saldo total", "", "Limite da conta", "Utilizado", "Disponível"],
            ["R$ 1.502,10", "", "R$ 2.000,00", "R$ 0,00", "R$ 2.000,00"],
            "Lançamentos do período: 01/08/2026 até 31/08/2026",
            ["Data", "Lançamentos", "Razão Social", "CNPJ/CPF", "Valor (R$)", "Saldo (R$)"],
            ["31/07/2026", "SALDO ANTERIOR", "", "", "", "315,40"],
            ...rows.flatMap((row): PageRow[] => [
              ["", "", row.name],
              -7,
              [
                row.fullDate,
                row.operation.toUpperCase(),
                "COMERCIO E SERVICOS DE",
                "04.812.733/0001-90",
                row.signed,
              ],
              -7,
              ["", "", "PAGAMENTOS"],
              row.endsDay
                ? [row.fullDate, "SALDO TOTAL DISPONÍVEL DIA", "", "", "", row.balance]
                : 0,
            ]),
          ],
        ),
      ],
      "the balance on each row's second line and a rate column": (rows) => [
        layOutRows(
          [36, 70, 260, -355, -420, -490, -560],
          [
            "Extrato Unificado",
            "Demonstrativo de Saldos e Rendimentos - Depósitos a partir de 04/05/2012",
            ["Em 31/08/2026", "", "", "", "", "", "1.710,44"],
            "Demonstrativo da Movimentação",
            ["Data", "Histórico", "Documento", "Índices", "Crédito", "Débito", "Saldo"],
            ["31/07", "Saldo Anterior", "", "", "", "", "315,40"],
            ...rows.flatMap((row): PageRow[] => [
              [
                row.startsDay ? row.dayMonth : "",
                row.operation,
                "0406058",
                row.operation === "Rendimento" ? "0,50" : "",
                row.isDebit ? "" : row.unsigned,
                row.isDebit ? row.unsigned : "",
              ],
              -7,
              ["", row.name, "", "", "", "", formatTrailingMinus(row.balanceCents)],
            ]),
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
