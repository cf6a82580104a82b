import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  filterByOperation,
  FOREIGN_CARD_TRANSACTIONS,
  formatCents,
  formatCurrency,
  type Transaction,
} from "../../transactions.ts";
import { layOutCover } from "../pageParts.ts";

/** PDFs of cards: foreign values, rates and taxes. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "reais before dollars and a subtotal for each of three cards": (rows) => [
        layOutCover("Valor total devido"),
        layOutRows(
          [40, 100, -470, -555],
          [["payment", "refund"], ["installment"], ["purchase", "foreign", "tax"]].flatMap(
            (operations, index): PageRow[] => [
              14,
              `RITA M ALVES - 4998********447${index}`,
              ["Data", "Descrição", "R$", "US$"],
              ...filterByOperation(rows, ...operations).map((row) => [
                `${row.dayMonth}/${row.date.slice(2, 4)}`,
                `${row.name || "Pagamentos Validos Normais"}${row.installment && ` - Parcela ${row.installment}`}`,
                row.inverted,
                row.operation === "foreign" ? "20,00" : "0,00",
              ]),
              ["", "Subtotal", ["-1.279,67", "286,40", "1.680,98"][index], "0,00"],
            ],
          ),
        ),
      ],
      "the foreign value and its rate on lines under the purchase": (rows) => [
        layOutCover("Valor"),
        layOutRows(
          [40, 85, 300, 400, -555],
          [
            "Lançamentos nesta fatura",
            "Rita M Alves (Cartão 4471)",
            ["Data", "Descrição", "", "País", "Valor"],
            ["", "SALDO FATURA ANTERIOR", "", "BR", "R$ 1.204,77"],
            ...rows.flatMap((row): PageRow[] => [
              [
                row.dayMonth,
                `${row.name || "PGTO. COBRANCA 2981 0000"} ${row.installment && `PARC ${row.installment}`}`,
                "SANTOS",
                "BR",
                `R$ ${row.inverted}`,
              ],
              ...(row.operation === "foreign"
                ? [
                    ["", "*** 20,00 DOLAR AMERICANO"],
                    ["", "Cotação do Dólar de 21/09: R$ 5,5000"],
                  ]
                : []),
            ]),
            ["", "Total da Fatura", "", "", "R$ 1.892,48"],
            12,
            "Parcelamentos Próxima Fatura",
            ["14/12", "ELETRO CAMPOS PARC 11/12", "SANTOS", "BR", "R$ 219,90"],
            ["22/07", "CALCADOS PE LEVE PARC 04/04", "SANTOS", "BR", "R$ 66,50"],
          ],
        ),
      ],
      "an international table with country, currency, rate and tax columns": (rows) => {
        const createCells = (row: Transaction): string[] => [
          row.dayMonth,
          `${row.name || "PAGAMENTO"} ${row.installment}`,
          "",
          "",
          "",
          "",
          "",
          row.inverted,
        ];
        return [
          layOutCover("Total da fatura"),
          layOutRows(
            [30, 70, 250, 290, -400, -450, -500, -565],
            [
              "Despesas no Brasil",
              ["Data", "Descrição", "", "", "", "", "", "Valor em R$"],
              ...rows.filter((row) => row.operation !== "foreign").map(createCells),
              12,
              "Despesas no exterior",
              [
                "Data",
                "Descrição",
                "País",
                "Moeda",
                "Valor local",
                "Valor US$",
                "Câmbio",
                "Valor em R$",
              ],
              ["21/09", "CLOUDNOTES INC", "IRL", "EUR", "18,00", "20,00", "5,50", "110,00"],
            ],
          ),
        ];
      },
      "a foreign purchase whose amounts follow its currency and rate lines": (rows) => [
        layOutCover("Total da sua fatura"),
        [
          ...layOutRows(
            [30, 65, -280],
            [
              "Transações Nacionais",
              ["Data", "Estabelecimento", "Valor (R$)"],
              ...rows
                .filter((row) => row.operation !== "foreign")
                .map((row) => [
                  row.dayMonth,
                  `${row.name || "PAGAMENTO DE FATURA"}${row.installment && ` PARC${row.installment}`}`,
                  row.inverted,
                ]),
              ["", "Subtotal dos lançamentos", "1.857,38"],
            ],
          ),
          ...layOutRows(
            [310, 345, -515, -565],
            [
              "Transações Internacionais",
              ["Data", "Estabelecimento", "US$", "R$"],
              ["21/09", "CLOUDNOTES INC"],
              -6,
              ["", "Peso argentino: 32.211,00", "20,00", "110,00"],
              -6,
              ["", "Câmbio do dia: R$ 5,50"],
              ["", "Subtotal dos lançamentos", "", "110,00"],
              ["", "Total geral dos lançamentos", "", "1.967,38"],
            ],
          ),
        ],
      ],
      "four numeric columns and dots in the empty cells of totals": (rows) => [
        layOutRows(
          [40, 80, 280, -370, -420, -490, -555],
          [
            "Aplicativo de Cartões",
            "Data: 02/10/2026 - 09:00",
            "Situação do Extrato: EM ABERTO",
            "RITA M ALVES - XXXX.XXXX.XXXX.4471",
            ...centerRow(
              ["", "", "Moeda de", "", "", "Cotação"],
              ["Data", "Histórico", "", "", "US$", "", "R$"],
              ["", "", "origem", "", "", "US$"],
            ),
            ...rows
              .toReversed()
              .map((row) => [
                row.dayMonth,
                `${row.name || "PAGTO ANTECIPADO PIX"} ${row.installment}`,
                ...(row.operation === "foreign"
                  ? ["USD 20,00", "", "20,00", "R$ 5,50"]
                  : [
                      `BRL ${formatCents(-row.amountCents * Number(row.installment.slice(3) || 1))}`,
                      "",
                      "0,00",
                      "R$ 0,00",
                    ]),
                row.inverted,
              ]),
            ["10/09", "SALDO ANTERIOR", "BRL 0,00", "", "0,00", "R$ 0,00", "1.204,77"],
            [".", "Total para RITA M ALVES", ".", "", ".", ".", "R$ 1.892,48"],
            [".", "Total da Fatura em Real", ".", "", ".", ".", "R$ 1.892,48"],
          ],
        ),
      ],
      "holder totals in headings and the tax inside a foreign row's caption": (rows) => {
        const createCells = (row: Transaction): string[] => [
          `${row.day} ${row.monthName.slice(0, 3)}`,
          `${row.name || "Pag Fatura Boleto"}${row.operation === "refund" ? " - Estorno" : ""}${row.installment && ` - Parcela ${row.installment}`}`,
          row.operation === "foreign" ? "EUR 18,00 | Cotação EUR: R$6,11" : "",
          row.unsigned,
        ];
        return [
          layOutCover("Valor da fatura"),
          layOutRows(
            [40, 85, -490, -555],
            [
              "Transações do cartão principal",
              ["Cartão Final 4471 - RITA M ALVES", "", "", "Subtotal deste cartão R$ 286,40"],
              ["", "", "", "Valores em reais"],
              ...filterByOperation(rows, "installment", "payment", "refund").map(createCells),
              20,
              "Transações dos cartões adicionais",
              [
                "Cartão Virtual Final 2210 - IVO ALVES",
                "",
                "",
                "Subtotal deste cartão R$ 1.680,98",
              ],
              ...filterByOperation(rows, "purchase", "foreign", "tax").map(createCells),
              30,
              "Formas de pagamento",
              ["", "Pix: pague até 10/10 o valor de", "", "1.892,48"],
            ],
          ),
        ];
      },
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts("credit_card", {
    "short years, a dollar column and a subtotal for each holder": (rows) => [
      layOutRows(
        [40, 100, -480, -555],
        [
          "Sua fatura vence em 15/01/2027",
          ...[rows.slice(0, 5), rows.slice(5)].flatMap((cardRows, index): PageRow[] => [
            10,
            `RITA M ALVES - 4998********990${index}`,
            ["Data", "Descrição", "R$", "US$"],
            ...cardRows.map((row) => [
              `${row.dayMonth}/${row.date.slice(2, 4)}`,
              `${row.name} ${row.installment && `- Parcela ${row.installment}`}`,
              row.inverted,
              row.isDebit ? "0,00" : "",
            ]),
            ["", "Subtotal", index === 0 ? "603,68" : "1.545,61", "0,00"],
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
  }),
];
