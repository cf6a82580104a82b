import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  formatCents,
  formatCurrency,
  formatWithSuffix,
} from "../../transactions.ts";
import { layOutCover } from "../pageParts.ts";

/** PDFs of cards: unusual columns and rows of several lines. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "the card number first and the date in the second column": (rows) => [
        layOutCover("Total a pagar"),
        layOutRows(
          [30, 115, 170, 360, 440, -565],
          [
            "Extrato do período",
            ["Cartão", "Data", "Estabelecimento", "Portador", "Parcela", "Valor"],
            ...rows.map((row) => [
              "Virtual final 4471",
              row.fullDate,
              row.name || "Pagamento de fatura",
              "Rita",
              row.installment.replace("/", " de ") || "À vista",
              formatCurrency(-row.amountCents),
            ]),
          ],
        ),
      ],
      "a date column centred on descriptions of two lines with the city below": (rows) => [
        layOutCover("Total desta fatura"),
        ...[rows.slice(0, 7), rows.slice(7)].map((pageRows, pageIndex) =>
          layOutRows(
            [40, 100, -555],
            [
              ["Rita M Alves", "", "Vencimento 10/10/2026"],
              ["Cartão final 4471", "", "Total R$ 1.892,48"],
              20,
              pageIndex === 0 ? "Histórico de compras" : "Histórico de compras (continuação)",
              ...pageRows.flatMap((row) =>
                centerRow(
                  ["", row.name || "Obrigado pelo pagamento"],
                  [row.dayMonth, "", formatCurrency(-row.amountCents)],
                  [
                    "",
                    row.installment
                      ? `Parcela ${row.installment} • Total R$ 266,00`
                      : "Santos - SP",
                  ],
                ),
              ),
            ],
          ),
        ),
      ],
      "an operation column, and the merchant on a second line": (rows) => [
        layOutCover("Pagamento Total"),
        layOutRows(
          [40, 105, -555],
          [
            "Resumo da fatura",
            ["Saldo Anterior (+)", "", "1.204,77"],
            ["Pagamentos / Créditos (-)", "", "1.279,67"],
            ["Compras / Débitos (+)", "", "1.967,38"],
            "Lançamentos detalhados do período",
            ["Data", "Descrição / Estabelecimento", "Crédito/Débito"],
            ...rows.flatMap((row): PageRow[] =>
              row.name
                ? [
                    [
                      row.fullDate,
                      row.installment
                        ? `Compra Parcelada Parc ${row.installment}`
                        : "Compra a Vista sem Juros",
                      row.inverted,
                    ],
                    -7,
                    ["", row.name],
                  ]
                : [[row.fullDate, "Pagamento Fatura Pix", row.inverted]],
            ),
            20,
            "Compras parceladas - Próximas Faturas",
            ["Próxima Fatura", "", "286,40"],
            ["Demais Faturas", "", "219,90"],
          ],
        ),
      ],
      "a header of three lines and descriptions wrapped around the row": (rows) => [
        layOutCover("Total fatura de outubro"),
        layOutRows(
          [30, 100, 165, 225, 345, -430, -490, -565],
          [
            "Transações",
            "Cartão Rita M Alves (final 4471)",
            ...centerRow(
              ["", "", "", "", "", "Valor em", "Cotação", "Valor em"],
              ["Data e hora", "Cidade", "Compra", "Descrição", "Parcela"],
              ["", "", "", "", "", "dólar", "do dólar", "reais"],
            ),
            ...rows.toReversed().flatMap((row) => {
              const [firstWord, ...otherWords] = (
                row.name || "Pagamento Em Dinheiro Na Loja"
              ).split(" ");
              return centerRow(
                ["", "", "", firstWord],
                [
                  `${row.day}/${row.monthName.slice(0, 3)} 12:41`,
                  row.isDebit ? "Santos" : "",
                  row.isDebit ? "Presencial" : "",
                  "",
                  row.installment,
                  ...(row.operation === "foreign" ? ["US$ 20,00", "R$ 5,50"] : ["", ""]),
                  formatCurrency(-row.amountCents),
                ],
                ["", "", "", otherWords.join(" ")],
              );
            }),
            ["Total cartão (final 4471)", "", "", "", "", "", "", "R$ 1.892,48"],
          ],
        ),
      ],
      "purchase and posting dates with a reference number": (rows) => [
        layOutCover("Saldo atual"),
        layOutRows(
          [30, 90, 160, 260, -565],
          [
            ["Data da", "Data do", "Número de"],
            -7,
            ["compra", "lançamento", "referência", "Descrição", "Valor R$"],
            ...rows.map((row) => [
              row.dayMonth,
              "01/10",
              "74481276275000",
              `${row.name || "PAGAMENTO RECEBIDO - OBRIGADO"} ${row.installment && `PRESTACAO ${row.installment.replace("/", " DE ")}`}`,
              formatWithSuffix(row.amountCents, "", "-"),
            ]),
            ["Total de novas despesas de RITA M ALVES", "", "", "", "1.967,38"],
          ],
        ),
      ],
      "points earned beside each amount": (rows) => [
        layOutCover("Total da fatura"),
        layOutRows(
          [40, 90, 330, -470, -555],
          [
            "Lançamentos do mês",
            ["Data", "Estabelecimento", "Parcela", "Valor (R$)", "Cashback"],
            ...rows.map((row) => [
              row.dayMonth,
              row.name || "Pagamento da fatura",
              row.installment || "-",
              row.inverted,
              row.isDebit ? "0,75" : "-",
            ]),
          ],
        ),
      ],
      "a category tag between the date and the merchant": (rows) => [
        layOutCover("Total a pagar"),
        layOutRows(
          [50, 100, 190, -545],
          [
            ["TRANSAÇÕES", "", "DE 03 SET A 03 OUT", "VALORES EM R$"],
            ...rows.flatMap((row): PageRow[] => [
              12,
              [
                `${row.day} ${row.monthName.slice(0, 3).toUpperCase()}`,
                row.isDebit ? "Serviços" : "",
                `${row.operation === "refund" ? `Estorno de "${row.name}"` : row.name || "Pagamento em 10 SET"} ${row.installment && `- ${row.installment}`}`,
                row.unsigned,
              ],
              ...(row.operation === "foreign"
                ? [-6, ["", "", "USD 20.00"], -6, ["", "", "Conversão: USD 1 = R$ 5,50"]]
                : []),
            ]),
          ],
        ),
      ],
      "a label above each purchase and the date on the right": (rows) => [
        layOutCover("Valor da fatura"),
        layOutRows(
          [50, 380, -545],
          [
            "Lançamentos de outubro",
            "Cartão 4471",
            ...rows.flatMap((row): PageRow[] => [
              10,
              row.installment
                ? `Parcela ${row.installment.replace("/", " de ")}`
                : row.isDebit
                  ? "Compra à vista"
                  : "Crédito",
              -5,
              [
                row.name || "Pagamento recebido",
                row.fullDate,
                `${row.isDebit ? "" : "+"}R$ ${row.unsigned}`,
              ],
            ]),
            20,
            ["Previsão próximo fechamento", "02/11/2026", "R$ 286,40"],
          ],
        ),
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts("credit_card", {
    "a running total column": (rows) => [
      layOutRows(
        [40, 110, -450, -555],
        [
          "Extrato do cartão de crédito",
          "Referência: JAN/2027",
          ["Data", "Histórico", "Valor", "Acumulado"],
          ...rows.map((row) => [
            row.dayMonth,
            `${row.name} ${row.installment}`,
            row.inverted,
            formatCents(187_022 + 31_540 - row.balanceCents),
          ]),
        ],
      ),
    ],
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
  }),
];
