import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatDayBalance,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";
import { TITLES } from "../pageParts.ts";

/** PDFs of accounts: rows that take their date from a heading. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "long day headings that carry the day's balance": (rows) => [
      [
        ...layOutRows(
          [40, 200, 360],
          [
            ...TITLES,
            ["Saldo total", "Saldo disponível:", "Saldo bloqueado:"],
            ["R$ 4.000,00", "R$ 4.000,00", "R$ 0,00"],
          ],
        ),
        ...layOutRows(
          [40, -460, -555],
          rows.flatMap((row, index): PageRow[] => [
            row.startsDay
              ? [
                  `${Number(row.day)} de Março de 2026 Saldo do dia: ${formatCurrency(rows.findLast(({ date }) => date === row.date).balanceCents)}`,
                  ...(index === 0 ? ["Valor", "Saldo por transação"] : []),
                ]
              : 0,
            [
              `${row.operation}: "${row.name}"`,
              formatCurrency(row.amountCents),
              formatCurrency(row.balanceCents),
            ],
          ]),
          150,
        ),
      ],
    ],
    "a date above each pair of name and time lines": (rows) => [
      layOutRows(
        [60, -400],
        [
          "Extrato",
          ...rows
            .toReversed()
            .flatMap((row): PageRow[] => [
              ...(row.endsDay ? [8, `${Number(row.day)} de março de 2026`] : []),
              [row.name, `${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`],
              -5,
              `14:32 · ${row.operation}`,
              4,
            ]),
        ],
      ),
    ],
    "weekday headings and a footer between pages": (rows) =>
      [rows.slice(0, 3), rows.slice(3)].map((pageRows, pageIndex) =>
        layOutRows(
          [40, 80, 220, -555],
          [
            ["Rita M Alves", "", "", "Emitido em 02/04/2026"],
            ["Extrato de conta", "", "Saldo ao final do período", "R$ 3.215,14"],
            10,
            ...pageRows.flatMap((row): PageRow[] => [
              ...(row.startsDay
                ? [
                    new Date(row.date).toLocaleDateString("pt-BR", {
                      weekday: "long",
                      day: "numeric",
                      month: "long",
                      timeZone: "UTC",
                    }),
                    ["Hora", "Tipo", "Origem / Destino", "Valor"],
                  ]
                : []),
              ["10:15", row.operation, row.name, `${row.isDebit ? "–" : "+"}R$ ${row.unsigned}`],
            ]),
            40,
            ["02/04/2026", "", "", `Página ${pageIndex + 1} de 2`],
          ],
        ),
      ),
    "a calendar tile for each day and time stamps inside descriptions": (rows) => [
      layOutRows(
        [45, 90, 300, -555],
        [
          ["01/04/26, 11:20", "", "Internet Banking"],
          ["SALDO TOTAL", "", "CHEQUE ESPECIAL DISPONÍVEL"],
          ["R$ 3.215,14", "", "R$ 1.000,00"],
          "PERÍODO: 01/03/2026 À 31/03/2026",
          ["DATA", "LANÇAMENTO", "", "VALOR (R$)"],
          ["", "SALDO ANTERIOR", "", "315,40"],
          ...rows.flatMap((row): PageRow[] => [
            [
              row.startsDay ? row.day : "",
              `${row.operation} ${row.fullDate}-16:59:09`,
              row.name,
              row.signed,
            ],
            ...(row.startsDay ? [-7, ["MAR/26"], -4] : []),
            row.endsDay ? ["", "SALDO CONTA/RENDE+", "", row.balance] : 0,
          ]),
          "LANÇAMENTOS PREVISTOS",
          ["", "DÉBITO TEF 00481233", "", "-750,00"],
          "SALDOS",
          ["", "CDB", "", "5.000,00"],
        ],
      ),
    ],
    "long day headings over rows that start with a time": (rows) =>
      [rows.slice(0, 4), rows.slice(4)].map((pageRows) =>
        layOutRows(
          [50, 90, -545],
          [
            "Rita, esse é o extrato do período:",
            "01 de Março de 2026 a 31 de Março de 2026",
            "Banco: 0413 Agência: 2020 Conta: 48812-3",
            10,
            ...pageRows.flatMap((row): PageRow[] => [
              ...(row.startsDay ? [8, `${row.day} de Março de 2026`] : []),
              ["15:15", `${row.operation} ${row.name}`, formatCurrency(row.amountCents)],
            ]),
            40,
            ["", "", "02/04/2026"],
          ],
        ),
      ),
  }),
  ...definePdfLayouts(
    "checking",
    {
      "day totals in the headings and rows of three lines": (rows) => [
        layOutRows(
          [50, -540],
          [
            "Histórico de movimentações",
            "01 ago. 2026 – 31 ago. 2026",
            ...rows.flatMap((row): PageRow[] => [
              row.startsDay ? [`${row.day} ago. 2026`, formatDayBalance(rows, row)] : 0,
              [row.operation, `${row.isDebit ? "–" : "+"} R$ ${row.unsigned}`],
              -7,
              [row.name],
              -7,
              ["14:02"],
              4,
            ]),
          ],
        ),
      ],
      "column titles on the first day heading": (rows) => [
        layOutRows(
          [40, 140, -440, -555],
          [
            "Solicitado em: 02/09/2026 - 14h22",
            "Período: 01/08/2026 a 31/08/2026",
            ["Saldo total", "Saldo disponível:", "Saldo bloqueado:"],
            ["R$ 1.502,10", "R$ 1.502,10", "R$ 0,00"],
            "(bloqueado + disponível)",
            ...rows.flatMap((row, index) => [
              row.startsDay
                ? [
                    `${Number(row.day)} de Agosto de 2026`,
                    `Saldo do dia: ${formatDayBalance(rows, row)}`,
                    ...(index === 0 ? ["Valor", "Saldo por transação"] : []),
                  ]
                : 0,
              [
                `${row.operation}: "Cp :10573521-${row.name}"`,
                "",
                formatCurrency(row.amountCents),
                formatCurrency(row.balanceCents),
              ],
            ]),
            60,
            "Fale com a gente",
            "SAC: 0800 000 1111",
          ],
        ),
      ],
      "a header under each day heading and times in place of dates": (rows) => [
        layOutRows(
          [44, 121, 243, 380, -555],
          [
            "Extrato de conta",
            ["Período", "", "Saldo final do período"],
            ["01 de agosto de 2026 a", "", "R$ 1.710,44"],
            "31 de agosto de 2026",
            ...rows.toReversed().flatMap((row): PageRow[] => [
              ...(row.endsDay
                ? [
                    [
                      `${row.day} de agosto 2026`,
                      "",
                      "",
                      "",
                      `Saldo ao final do dia: ${formatDayBalance(rows, row)}`,
                    ],
                    ["Hora", "Tipo", "Origem / Destino", "Forma de pagamento", "Valor"],
                  ]
                : []),
              ...centerRow(
                ["", "", row.name.replace(/ \S+$/, "")],
                [
                  "18:16",
                  row.operation,
                  "",
                  row.isDebit ? "Com saldo" : "",
                  `${row.isDebit ? "-" : "+"}R$ ${row.unsigned}`,
                ],
                ["", "", row.name.split(" ").at(-1)],
              ),
            ]),
          ],
        ),
      ],
      "filter buttons, weekday headings and a direction word on each row": (rows) => [
        layOutRows(
          [40, 100, 160, 380, -555],
          [
            ["02/09/2026, 10:14", "", "", "Internet Banking"],
            "Exibindo resultados para 01/08/2026 a 31/08/2026",
            ["Todos", "Créditos", "Débitos"],
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                ...(row.endsDay ? [8, `Quarta, ${row.day} de agosto de 2026`] : []),
                [
                  `${row.operation} ${row.name}`,
                  "",
                  "",
                  row.isDebit ? "DÉBITO" : "CRÉDITO",
                  formatCurrency(row.amountCents),
                ],
              ]),
            40,
            ["A - Saldo de Conta Corrente", "", "", "", "R$ 1.710,44"],
            ["B - Saldo Bloqueado", "", "", "", "R$ 0,00"],
            ["C - Provisão de Encargos", "", "", "", "R$ 4,18"],
            ["D - Saldo Disponível (A - B - C)", "", "", "", "R$ 1.706,26"],
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
