import { layOutRows, type PageRow } from "../fileBuilders.ts";
import { formatCurrency, formatWithSuffix, type PageLayouts } from "../transactions.ts";

export const IRREGULAR_ACCOUNT_PAGES: PageLayouts = {
  "two date columns under a header of two lines": (rows) => [
    layOutRows(
      [40, 100, 160, 270, -555],
      [
        "Extrato exportado no dia 2 de abril de 2026 às 10:15",
        [
          "Março 2026 ( 01/03/2026 - 31/03/2026 )",
          "",
          "",
          "",
          "Entradas: R$ 5.438,37 • Saídas: R$ 2.538,63",
        ],
        ["Data", "Data"],
        -11,
        ["", "", "Tipo", "Descrição", "Valor"],
        -11,
        ["lançamento", "contábil"],
        ...rows.flatMap((row) => [
          [
            row.dayMonth,
            "31/03",
            row.isDebit ? "Saída PIX" : "Entrada PIX",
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
  "the date under each description": (rows) => [
    layOutRows(
      [60, -400],
      [
        "Histórico de movimentações",
        ...rows.flatMap((row): PageRow[] => [
          8,
          row.operation,
          -6,
          [row.name, formatCurrency(row.amountCents)],
          -6,
          `${row.fullDate} às 14:32`,
        ]),
      ],
    ),
  ],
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
  "times under the dates and a counterparty column": (rows) => [
    layOutRows(
      [30, 90, 140, 260, 380, -490, -570],
      [
        "Extrato por período",
        ["Data", "Nr. Doc.", "Histórico/Complemento", "Favorecido", "CPF/CNPJ", "Valor", "Saldo"],
        ...rows
          .toReversed()
          .flatMap((row) => [
            4,
            [row.fullDate],
            -11,
            [
              "",
              "041207",
              row.operation,
              row.name,
              "***.990.114-**",
              formatWithSuffix(row.amountCents),
              formatWithSuffix(row.balanceCents),
            ],
            -11,
            ["12:07:44"],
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
};

export const IRREGULAR_INVOICE_PAGES: PageLayouts = {
  "times, cities and channels before the description": (rows) => [
    layOutRows(
      [30, 100, 170, 230, 400, -565],
      [
        "Fatura de janeiro",
        "Vencimento 15/01/2027",
        ["Total fatura de janeiro", "", "", "", "", "R$ 2.149,29"],
        "Transações",
        ["Data e hora", "Cidade", "Compra", "Descrição", "Parcela", "Valor em reais"],
        ...rows
          .toReversed()
          .map((row) => [
            `${row.day}/${row.monthName.slice(0, 3)} 18:22`,
            row.isDebit ? "Porto Alegre" : "",
            row.isDebit ? "Presencial" : "",
            row.name,
            row.installment,
            formatCurrency(-row.amountCents),
          ]),
      ],
    ),
  ],
  "installments and dates stacked under the merchant": (rows) => [
    layOutRows(
      [60, -500],
      [
        "Sua fatura de janeiro de 2027",
        "Valor total: R$ 2.149,29",
        "Gastos",
        ...rows.flatMap((row): PageRow[] => [
          10,
          row.name,
          ...(row.installment ? [-6, `Parcela ${row.installment.replace("/", " de ")}`] : []),
          -6,
          [row.fullDate, `${row.isDebit ? "" : "+"}R$ ${row.unsigned}`],
        ]),
      ],
    ),
  ],
  "a foreign purchase whose amount in reais is two lines lower": (rows) => [
    layOutRows(
      [40, 90, -400],
      [
        "Fatura de Janeiro de 2027",
        ["Lançamentos do cartão físico | Final 9900", "", "Total do cartão: R$ 2.149,29"],
        ...rows.flatMap((row): PageRow[] => {
          const cells = [
            `${row.day} ${row.monthName.slice(0, 3)}`,
            `${row.name} ${row.installment && `(${row.installment})`}`,
          ];
          if (!row.name.startsWith("POUSADA"))
            return [[...cells, formatCurrency(-row.amountCents)]];
          return [
            [...cells, "US$ 250,00"],
            -5,
            ["", "Cotação da moeda - R$ 5,52"],
            -5,
            ["", "Conversão para Real -", `R$ ${row.unsigned}`],
          ];
        }),
      ],
    ),
  ],
  "credit and debit columns, then financing offers and a payment slip": (rows) => [
    layOutRows(
      [40, 100, -460, -555],
      [
        "Demonstrativo da fatura",
        "Vencimento: 15/01/2027",
        ["Data", "Descrição", "Crédito", "Débito"],
        ...rows.map((row) => [
          row.dayMonth,
          `${row.name} ${row.installment}`,
          row.isDebit ? "" : row.unsigned,
          row.isDebit ? row.unsigned : "",
        ]),
        30,
        ["", "Se preferir, parcele"],
        ["", "Entrada + 11 vezes de", "", "260,10"],
        ["", "Juros máximos no período", "", "301,55"],
      ],
    ),
    layOutRows(
      [40, 160, 280, -555],
      [
        ["Local de pagamento", "", "", "Vencimento"],
        ["Pagável em qualquer banco", "", "", "15/01/2027"],
        ["Data do documento", "Espécie", "Data processamento", "(=) Valor do documento"],
        ["08/01/2027", "RECIBO", "08/01/2027", "2.149,29"],
      ],
    ),
  ],
};
