import { centerRow, layOutRows, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatTrailingMinus,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: legends, notices and print formats. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "a narrow cash machine receipt": (rows) => [
      layOutRows(
        [200, 218, 330, -410],
        [
          "AUTOATENDIMENTO",
          "DATA: 02/04/2026 HORA: 10:11",
          "EXTRATO PARA SIMPLES CONFERENCIA",
          "MARÇO/2026",
          ["DIA", "HISTORICO", "DOC", "VALOR"],
          ...rows.flatMap((row) => [
            -5,
            [
              row.day,
              row.name.toUpperCase(),
              "004411",
              formatWithSuffix(row.amountCents, "D", "C"),
            ],
          ]),
          "RESUMO EM 31/03",
          ["SALDO", "", "", "3.215,14C"],
          ["LIMITE", "", "", "500,00C"],
        ],
      ),
    ],
    "a dated notice of new fees": (rows) => [
      layOutRows(
        [40, 120, -550],
        [
          "Extrato de março de 2026",
          ["Data", "Lançamento", "Valor"],
          ...rows.map((row) => [`${row.day} / ${row.monthName.slice(0, 3)}`, row.name, row.signed]),
          20,
          "Aviso: o pacote de serviços será reajustado a partir de",
          "01/05/2026 e passará a custar R$ 39,90",
        ],
      ),
    ],
    "a chart's axis labels above the ledger": (rows) => [
      [
        ...layOutRows([-80], ["Evolução", "6.000,00", "4.000,00", "2.000,00", "0,00"]),
        ...layOutRows(
          [100, 200, 300, 400, 500],
          [["01/03", "08/03", "15/03", "22/03", "29/03"]],
          120,
        ),
        ...layOutRows(
          [40, 110, -555],
          [
            "Extrato de março de 2026",
            ["Data", "Descrição", "Valor"],
            ...rows.map((row) => [row.dayMonth, row.name, formatCurrency(row.amountCents)]),
          ],
          170,
        ),
      ],
    ],
    "a terminal screen with single spaces between the first columns": (rows) => [
      layOutRows(
        [60, -380, -480],
        [
          "SISTEMA DE AUTO ATENDIMENTO - SALDOS E LANCAMENTOS",
          ["SDO DISP:", "3.215,14C"],
          ["SDO CTBL:", "3.215,14C"],
          "PERIODO.: 01 03 2026 A 31 03 2026",
          ["DATA MOV NR.DOC DESCRICAO", "VALOR", "SALDO"],
          ...rows.flatMap((row) => [
            [
              `${row.dayMonth}/26 071551 ${row.name}`,
              formatWithSuffix(row.amountCents, "D", "C"),
              `${row.balance}C`,
            ],
            row.endsDay ? [`${row.dayMonth}/26 000000 SALDO DIA`, "0,00C", `${row.balance}C`] : 0,
          ]),
          "F1 AJUDA  F3 RETORNAR  F8 AVANCAR",
        ],
        60,
        SMALL_TYPE,
      ),
    ],
  }),
  ...definePdfLayouts(
    "checking",
    {
      "a legend left of the table and investment balances among the rows": (rows) => [
        [
          ...layOutRows(
            [30, 250, -420, -560],
            [
              ["extrato mensal", "ag 0412 cc 30918-2", "ago 2026", "001|002"],
              ["", "", "saldo em 31/07/26", "saldo em 31/08/26"],
              ["", "", "R$ 315,40", "R$ 1.710,44"],
              ["", "entradas (créditos)"],
              ["", "Transferências, DOCs e TEDs", "100%", "4.480,00"],
              ["", "Outras entradas", "0%", "0,12"],
              ["", "total", "", "4.480,12"],
              ["", "saídas (débitos)"],
              ["", "Outras saídas", "100%", "3.085,08"],
              ["", "total", "", "3.085,08"],
              "Conta Corrente | Movimentação",
            ],
          ),
          ...layOutRows(
            [30],
            [
              "A = agendamento",
              "B = ações movimentadas",
              "pela Bolsa de Valores",
              "C = crédito a compensar",
              "D = débito a compensar",
              "G = aplicação programada",
              "P = poupança automática",
            ],
            230,
            SMALL_TYPE,
          ),
          ...layOutRows(
            [150, 200, -400, -470, -560],
            [
              ["data", "descrição", "entradas R$", "saídas R$", "saldo R$"],
              ["", "", "(créditos)", "(débitos)"],
              ["31/07", "Saldo anterior", "", "", "315,40"],
              ...rows.flatMap((row) => [
                [
                  row.startsDay ? row.dayMonth : "",
                  `${row.operation} ${row.name}`,
                  row.isDebit ? "" : row.unsigned,
                  row.isDebit ? `${row.unsigned}-` : "",
                  row.endsDay ? formatTrailingMinus(row.balanceCents) : "",
                ],
                row.endsDay ? ["", "SALDO APLIC AUT MAIS", "", "", "80,00"] : 0,
              ]),
              ["", "Saldo em C/C", "", "", "1.710,44"],
              ["", "Saldo final", "", "", "1.710,44"],
              20,
              ["", "totalizador de aplicações automáticas", "entrada R$", "saída R$"],
              ["", "na conta corrente (1)", "0,12", "0,00"],
            ],
            230,
            SMALL_TYPE,
          ),
        ],
      ],
      "zeroed dates on daily balances, then overdraft terms": (rows) => [
        layOutRows(
          [30, 95, 140, 250, -565],
          [
            "Extrato de Conta Corrente",
            "Período: 01 a 31/08/2026 Agência: 3012-5 Conta: 20871-X",
            "Lançamentos",
            ["Dia", "Lote", "Documento", "Histórico", "Valor"],
            ["29/07/2026", "", "", "Saldo Anterior", "315,40 (+)"],
            ...rows.flatMap((row) => [
              ...centerRow(
                ["", "", "", row.operation],
                [
                  row.fullDate,
                  "13105",
                  "80301",
                  "",
                  formatWithSuffix(row.amountCents, " (-)", " (+)"),
                ],
                ["", "", "", `${row.dayMonth} 14:44 ${row.name}`],
              ),
              row.endsDay
                ? [
                    "00/00/0000",
                    "13105",
                    "",
                    "Saldo do dia",
                    formatWithSuffix(row.balanceCents, " (-)", " (+)"),
                  ]
                : 0,
            ]),
            ["31/08/2026", "", "", "S A L D O", "1.710,44 (+)"],
            "Informações Adicionais",
            ["Limite Especial", "", "", "", "2.000,00 (+)"],
            ["Juros *", "", "", "", "4,18"],
            ["Data de Debito de Juros", "", "", "", "30/09/2026"],
            ["IOF *", "", "", "", "2,77"],
            ["Data de Debito de IOF", "", "", "", "01/09/2026"],
            "Aplicações Financeiras",
            ["RENDE FACIL", "", "", "", "80,00"],
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
