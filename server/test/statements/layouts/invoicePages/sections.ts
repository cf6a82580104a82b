import { layOutRows, type PageRow, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  filterByOperation,
  FOREIGN_CARD_TRANSACTIONS,
  formatCurrency,
  formatWithSuffix,
} from "../../transactions.ts";
import { COVER, layOutCover } from "../pageParts.ts";

/** PDFs of cards: rows in groups by holder, kind or category. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "a fee without a date after the purchases": (rows) => [
        layOutCover("Total da fatura"),
        layOutRows(
          [40, 110, -555],
          [
            "Detalhes da fatura",
            ["Data", "Descrição", "Valor (R$)"],
            ["", "Fatura anterior", "1.204,77"],
            ...rows.map((row) => [
              row.operation === "tax" ? "" : row.fullDate,
              row.operation === "tax"
                ? "CUSTO TRANS. EXTERIOR-IOF"
                : `${row.name || "Pagamento Recebido"} ${row.installment}`,
              row.inverted,
            ]),
            ["", "Total", "1.892,48"],
          ],
        ),
      ],
      "rows grouped under categories that each print a sum": (rows) => [
        layOutCover("Total da fatura"),
        layOutRows(
          [40, 90, -555],
          [
            "Seus gastos por categoria",
            ["Data", "Estabelecimento", "Valor"],
            ...[rows.slice(0, 2), rows.slice(2, 5), rows.slice(5, 7), rows.slice(7)].flatMap(
              (group, index): PageRow[] => [
                8,
                [
                  ["Casa e vestuário", "Alimentação", "Pagamentos e créditos", "Saúde e serviços"][
                    index
                  ],
                  "",
                  ["R$ 286,40", "R$ 111,90", "R$ 1.279,67", "R$ 1.569,08"][index],
                ],
                ...group.map((row) => [
                  row.dayMonth,
                  `${row.name || "Pagamento"} ${row.installment}`,
                  `R$ ${row.unsigned}`,
                ]),
              ],
            ),
          ],
        ),
      ],
      "holder subtotals, financing terms and a carried balance among the rows": (rows) => [
        layOutCover("Total a pagar"),
        layOutRows(
          [110, 160, 215, -540],
          [
            ["FATURA 10 OUT 2026", "", "EMISSÃO E ENVIO 03 OUT 2026"],
            ["TRANSAÇÕES", "", "DE 03 SET A 03 OUT"],
            ["", "Rita M Alves", "", "R$ 1.892,48"],
            ...rows
              .filter((row) => row.name)
              .flatMap((row): PageRow[] => [
                8,
                [
                  `${row.day} ${row.monthName.slice(0, 3).toUpperCase()}`,
                  "•••• 4471",
                  `${row.name} ${row.installment && `- Parcela ${row.installment}`}`,
                  formatCurrency(-row.amountCents),
                ],
                ...(row.installment
                  ? [
                      -5,
                      [
                        "",
                        "",
                        "Total a pagar: R$ 266,00 (valor da transação de R$ 240,00 + R$ 2,10",
                      ],
                      -6,
                      ["", "", "de IOF + R$ 23,90 de juros) divididos em parcelas de R$ 66,50"],
                    ]
                  : []),
              ]),
            20,
            ["", "Pagamentos e Financiamentos", "", "-R$ 1.204,77"],
            ["10 SET", "Pagamento em 10 SET", "", "-R$ 1.204,77"],
            ["10 SET", "Saldo restante da fatura anterior", "", "R$ 0,00"],
          ],
        ),
      ],
      "a page for each cardholder with an empty section": (rows) => [
        layOutCover("Valor total"),
        ...[rows.slice(0, 7), rows.slice(7)].map((pageRows, index) =>
          layOutRows(
            [40, 95, 330, -470, -555],
            [
              index === 0 ? "Titular: RITA M ALVES •••• 4471" : "Adicional: IVO ALVES •••• 2210",
              ["Limite individual", "", "", "", "R$ 4.000,00"],
              "Saques",
              "Não houve saques neste período.",
              "Compras e pagamentos",
              ["Data", "Local", "Cidade", "US$", "R$"],
              ...pageRows.map((row) => [
                row.dayMonth,
                `${row.name || "Pagamento"} ${row.installment}`,
                "Santos",
                row.operation === "foreign" ? "20,00" : "-",
                row.inverted,
              ]),
              ["", "Gastos deste cartão", "", "", index === 0 ? "398,30" : "1.569,08"],
            ],
          ),
        ),
      ],
      "waived fees among the rows": (rows) => [
        layOutCover("Total a pagar"),
        layOutRows(
          [40, 100, -555],
          [
            ["Data", "Descrição", "Valor"],
            ...rows.map((row) => [
              row.dayMonth,
              `${row.name || "PAGTO FATURA APP"} ${row.installment}`,
              row.inverted,
            ]),
            ["30/09", "MENSALIDADE DO ADICIONAL", "Isento"],
            ["30/09", "SEGURO CARTAO", "0,00"],
            ["", "Total", "1.892,48"],
          ],
        ),
      ],
      "the unpaid previous bill as a dated row": (rows) => [
        layOutCover("Total da sua fatura"),
        layOutRows(
          [40, 130, -555],
          [
            "Despesas da fatura",
            ["Data", "Movimentação", "Valor"],
            ["03 set 2026", "Valor pendente do mês anterior", "R$ 1.204,77"],
            ...rows.map((row) => [
              `${row.day} ${row.monthName.slice(0, 3)} ${row.date.slice(0, 4)}`,
              `${row.name || "Pagamento On Line"} ${row.installment}`,
              `${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`,
            ]),
          ],
        ),
      ],
      "numbered sections for purchases, installments and charges": (rows) => [
        layOutCover("Valor total desta fatura"),
        layOutRows(
          [40, 80, 290, -440, -490, -560],
          [["payment", "refund"], ["purchase"], ["installment"], ["foreign", "tax"]].flatMap(
            (operations, index): PageRow[] => [
              10,
              `${["Demonstrativo", "COMPRAS", "COMPRAS PARCELADAS", "COMPRAS INTERNACIONAIS"][index]} (Cartão 4471)`,
              ["Data", "Descrição", "Cidade/País", "Valor Original", "Cotação", "Crédito/Débito"],
              ...filterByOperation(rows, ...operations).map((row) => [
                row.dayMonth,
                `${row.name || "OBRIGADO PELO PAGAMENTO"} ${row.installment.replace("/", " DE ")}`,
                "SANTOS",
                ...(row.operation === "foreign" ? ["20,00", "5,50"] : ["", ""]),
                formatWithSuffix(row.amountCents, "D", "C"),
              ]),
              ["", "", "Total", "", "", ["1.279,67C", "1.567,13D", "286,40D", "113,85D"][index]],
            ],
          ),
          40,
          SMALL_TYPE,
        ),
      ],
      "a printed web page with day headings and the card under each name": (rows) =>
        [rows.slice(4), rows.slice(0, 4)].map((pageRows, pageIndex) =>
          layOutRows(
            [60, 260, -540],
            [
              ["03/10/2026, 21:07", "Minha fatura | Cartões"],
              20,
              ...(pageIndex === 0
                ? ["Fatura fechada", "R$ 1.892,48", "Vence em 10 de outubro", 20]
                : []),
              ...pageRows
                .toReversed()
                .flatMap((row): PageRow[] => [
                  ...(row.endsDay ? [8, `${Number(row.day)} de ${row.monthName}`] : []),
                  [row.name || "Pagamento efetuado", "", formatCurrency(-row.amountCents)],
                  -6,
                  [
                    "cartão físico",
                    "",
                    row.installment && `parcela ${row.installment.replace("/", " de ")}`,
                  ],
                  4,
                ]),
              40,
              ["https://cartoes.example/fatura", "", `${pageIndex + 1}/2`],
            ],
          ),
        ),
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts("credit_card", {
    "category headings between the rows": (rows) => [
      COVER,
      layOutRows(
        [40, 85, 400, -555],
        [
          "Lançamentos nesta fatura",
          ["Data", "Descrição", "País", "Valor"],
          ["", "SALDO FATURA ANTERIOR", "BR", "R$ 1.870,22"],
          ...rows.flatMap((row, index) => [
            index % 4 === 0
              ? ["", ["Compras parceladas", "Pagamentos/Créditos", "Serviços"][index / 4]]
              : 0,
            [
              row.dayMonth,
              `${row.name} ${row.installment && `PARC ${row.installment}`}`,
              "BR",
              `R$ ${row.inverted}`,
            ],
          ]),
          ["", "Subtotal", "", "R$ 2.149,29"],
          ["", "Total da Fatura", "", "R$ 2.149,29"],
        ],
      ),
    ],
  }),
];
