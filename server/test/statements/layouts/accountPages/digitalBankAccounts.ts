import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import { definePdfLayouts, formatCents, formatCurrency } from "../../transactions.ts";

/** PDFs of accounts: whole statements of digital banks. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "the description first, and colons and minus signs that the font maps to no text": (rows) => [
      layOutRows(
        [40, 270, 335, 385, 455, 530],
        [
          ["Conta digital", "", "Data da solicitação", "", "Hora da solicitação"],
          ["Pagamentos S/A", "", "19/04/2026", "", "15 34"],
          10,
          "Extrato por período",
          ["Cliente", "Agência bancária", "", "Conta"],
          ["RITA M ALVES", "0655", "", "1234567 8"],
          "Ano Base: 2026",
          "Período de 01/03/2026 a 31/03/2026",
          10,
          ["Descrição", "Data", "Hora", "Valor", "Saldo", "Cartão"],
          ...rows
            .toReversed()
            .map((row) => [
              row.operation.startsWith("Compra") ? row.name : `${row.operation} ${row.name}`,
              row.fullDate,
              "12 09",
              `R$ ${row.unsigned}`,
              `R$ ${formatCents(Math.abs(row.balanceCents))}`,
              row.operation.startsWith("Compra") ? "4471" : "-",
            ]),
          40,
          ["Chat do App", "Fale com a gente", "", "WhatsApp", "", "Ouvidoria"],
        ],
      ),
    ],
    "a header for each day, its date in the first row and a direction as the detail": (rows) => [
      layOutRows(
        [30, 100, 140, 235, 420, -565],
        [
          ["Relatório de movimentações", "", "", "", "", "RITA M ALVES - CPF: 000.111.222-33"],
          ["01 Mar, 2026 - 31 Mar, 2026", "", "", "", "", "Valor em R$"],
          ["Saldo final do período", "", "", "", "Saldo inicial", "+315,40"],
          ["R$ 3.215,14", "", "", "", "Total de entradas", "+5.438,37"],
          ["", "", "", "", "Total de saídas", "-2.538,63"],
          ...rows.flatMap((row): PageRow[] => [
            row.startsDay
              ? ["Data", "Hora", "Tipo de transação", "Nome", "Detalhe", "Valor (R$)"]
              : 0,
            [
              row.startsDay ? `${row.day} Mar, 2026` : "",
              "05:50",
              "Pix",
              `Pix ${row.name}`,
              row.isDebit ? "Enviado" : "Recebido",
              (row.isDebit ? "" : "+") + row.signed,
            ],
            row.endsDay
              ? [
                  "",
                  "",
                  "Saldo do dia",
                  "",
                  "",
                  `${row.balanceCents < 0 ? "" : "+ "}${row.balance}`,
                ]
              : 0,
          ]),
          ["", "", "", "", "", "Página 1 de 1"],
        ],
      ),
    ],
    "end-of-day balances in headings and names centred on two lines": (rows) => [
      layOutRows(
        [40, 110, 235, 345, -555],
        [
          ["Extrato de conta", "", "Período", "", "Saldo final do período"],
          ["", "", "1 de março de 2026 a", "", "R$ 3.215,14"],
          -6,
          ["", "", "31 de março de 2026"],
          ...rows.toReversed().flatMap((row): PageRow[] => {
            const [firstWord = "", ...otherWords] = row.name.split(" ");
            return [
              ...(row.endsDay
                ? [
                    4,
                    [
                      `${row.day} de março 2026`,
                      "",
                      "",
                      "",
                      `Saldo ao final do dia: ${formatCurrency(row.balanceCents)}`,
                    ],
                    ["Hora", "Tipo", "Origem / Destino", "Forma de pagamento", "Valor"],
                  ]
                : []),
              ...centerRow(
                ["", "", firstWord],
                [
                  "18:02",
                  row.operation,
                  "",
                  row.isDebit ? "Com saldo" : "",
                  (row.isDebit ? "" : "+") + formatCurrency(row.amountCents),
                ],
                ["", "", otherWords.join(" ")],
              ),
            ];
          }),
        ],
        20,
      ),
    ],
    "worded day headings over times, with no header and no balance": (rows) => [
      layOutRows(
        [40, 80, -555],
        [
          "Oi, Rita, esse é o extrato do período:",
          "10 de Outubro de 2025 a 10 de Abril de 2026",
          "Banco: 0413   Agência: 2020   Conta: 990014-4",
          10,
          ...rows.flatMap((row): PageRow[] => [
            row.startsDay ? `${row.day} de Março de 2026` : 0,
            ["15:15", `${row.operation} de ${row.name}`, formatCurrency(row.amountCents)],
            3,
          ]),
          30,
          "Central de relacionamento 3003 1616",
        ],
      ),
    ],
    "two months that each have totals, a header of two lines and two dates": (rows) => {
      const header = [
        ["Data", "Data"],
        -11,
        ["", "", "Tipo", "Descrição", "Valor"],
        -11,
        ["lançamento", "contábil"],
      ];
      return [
        layOutRows(
          [30, 85, 135, 230, -565],
          [
            "Extrato exportado no dia 2 de maio de 2026 às 15:27",
            "Agência: 1 • Conta: 990014004",
            [
              "Extrato",
              "Período • 1 de fevereiro de 2026 até 30 de abril de 2026",
              "",
              "",
              "Saldo do dia • 2 de maio de 2026 • R$ 2.911,07",
            ],
            8,
            [
              "Fevereiro 2026 ( 01/02/2026 - 28/02/2026 )",
              "",
              "",
              "",
              "Entradas: R$ 0,00 • Saídas: R$ 0,00",
            ],
            "Sem lançamentos no mês",
            8,
            [
              "Março 2026 ( 01/03/2026 - 31/03/2026 )",
              "",
              "",
              "",
              "Entradas: R$ 5.438,37 • Saídas: R$ 2.538,63",
            ],
            ...header,
            ...rows.flatMap((row): PageRow[] => [
              [
                row.dayMonth,
                row.dayMonth,
                row.isDebit ? "Outros gastos" : "Entradas",
                row.name,
                formatCurrency(row.amountCents),
              ],
              row.endsDay
                ? [`Saldo do dia ${row.dayMonth}/26`, "", "", "", formatCurrency(row.balanceCents)]
                : 0,
            ]),
            8,
            [
              "Abril 2026 ( 01/04/2026 - 30/04/2026 )",
              "",
              "",
              "",
              "Entradas: R$ 0,00 • Saídas: R$ 0,00",
            ],
            "Sem lançamentos no mês",
          ],
        ),
      ];
    },
    "a print stamp on top and a worded time after each short date": (rows) => [
      layOutRows(
        [40, 160, -460, -555],
        [
          ["22/04/2026 19:08:59", "", "Conta Digital | Extrato"],
          10,
          "Conta Digital Extrato",
          "Data da consulta: 22/04/2026 19:08:59",
          ["Documento: 000.111.222-33", "", "", "De: 01/03/2026 Até: 31/03/2026"],
          "Saldo disponível no final do período filtrado: R$ 3.215,14",
          10,
          ["Data", "Descrição", "Valor", "Saldo"],
          ...rows.toReversed().flatMap((row): PageRow[] => {
            const cells = [
              `${row.dayMonth}/26 às 15:39:08`,
              `${row.operation} ${row.name}`,
              formatCurrency(row.amountCents),
              formatCurrency(row.balanceCents),
            ];
            return row.name.length > 18
              ? centerRow(["", row.operation], cells.with(1, ""), ["", row.name])
              : [cells, 4];
          }),
          200,
          ["https://conta.example/extrato", "", "", "1/1"],
        ],
      ),
    ],
  }),
];
