import { layOutRows, type PageRow, type PageText } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  formatCurrency,
  formatShortDate,
} from "../../transactions.ts";
import { layOutPaymentSlip } from "../pageParts.ts";

/** PDFs of cards: dated tables that are no part of the invoice. */
export const LAYOUTS = [
  ...definePdfLayouts("credit_card", {
    "a calendar of closing dates": (rows) => [
      layOutRows(
        [40, 110, -555],
        [
          "PicPay Card",
          "Vencimento: 15-01-2027 | Fechamento: 08-01-2027",
          ["Total da sua fatura", "", "R$ 2.149,29"],
          "Transações Nacionais",
          ["Data", "Estabelecimento", "Valor (R$)"],
          ...rows.map((row) => [
            row.dayMonth,
            row.name + (row.installment && `PARC${row.installment}`),
            row.inverted,
          ]),
          ["", "Subtotal dos lançamentos", "2.149,29"],
          20,
          "Datas importantes",
          ["08/02/2027", "Fechamento da próxima fatura"],
          ["09/02/2027", "Melhor dia para comprar"],
        ],
      ),
    ],
  }),
  ...definePdfLayouts(
    "credit_card",
    {
      "reward points that expire years later and a table of paid bills": (rows) => [
        layOutRows(
          [40, 100, -450, -555],
          [
            "Fatura do cartão",
            "Esta fatura vence em 10/10/2026",
            "O valor total é R$ 1.892,48",
            "Programa de relacionamento",
            "Você tem 1.204 pontos que vencem em 31/12/2028",
            10,
            "Lançamentos: compras e saques",
            ["Data", "Estabelecimento", "Valor em US$", "Valor em R$"],
            ...rows.map((row) => [
              row.dayMonth,
              `${row.name || "PAGAMENTO"} ${row.installment} ${row.isDebit ? "SANTOS BR" : ""}`,
              row.operation === "foreign" ? "20,00" : "",
              row.inverted,
            ]),
            ["Lançamentos no cartão (final *471)", "", "", "1.892,48"],
            20,
            "Seus últimos pagamentos",
            ["Data", "Descrição", "", "Valor em R$"],
            ["10/08", "Fatura de agosto", "", "990,10"],
            ["10/07", "Fatura de julho", "", "812,33"],
          ],
        ),
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts(
    "credit_card",
    {
      "a simulation whose totals precede the real one, and financed rows with their terms": (
        rows,
      ) => [
        layOutRows(
          [57, -400, -540],
          [
            ["", "FATURA 10 OUT 2026", "EMISSÃO E ENVIO 03 OUT 2026"],
            ["Alternativas de pagamento para a sua fatura no valor de", "", "R$ 1.892,48"],
            ["", "Parcelar em 3 meses", "Parcelar em 6 meses"],
            ["Total a pagar", "R$ 2.180,10", "R$ 2.540,70"],
            ["Valor de entrada", "R$ 283,87", "R$ 283,87"],
            ["Juros totais", "R$ 270,10", "R$ 620,80"],
          ],
        ),
        layOutRows(
          [138, -540],
          [
            "RESUMO DA FATURA ATUAL",
            ["Fatura anterior", "R$ 1.204,77"],
            ["Pagamento recebido", "-R$ 1.204,77"],
            ["Total de compras de todos os cartões, 03 SET a 03 OUT", "R$ 1.963,53"],
            ["Outros lançamentos", "-R$ 71,05"],
            ["Total a pagar", "R$ 1.892,48"],
            20,
            "PRÓXIMAS FATURAS",
            ["Fechamento da próxima fatura", "03 NOV 2026"],
            ["Saldo em aberto da próxima fatura", "R$ 286,40"],
          ],
        ),
        layOutRows(
          [130, 180, -540],
          [
            ["", "", "FATURA 10 OUT 2026"],
            ["TRANSAÇÕES", "", "DE 03 SET A 03 OUT"],
            ["", "Rita M Alves", "R$ 1.892,48"],
            6,
            ...rows
              .filter((row) => row.name)
              .flatMap((row): PageRow[] => [
                [
                  formatShortDate(row).toUpperCase(),
                  row.name + (row.installment && ` - Parcela ${row.installment}`),
                  formatCurrency(-row.amountCents),
                ],
                ...(row.installment
                  ? [
                      -5,
                      [
                        "",
                        "Total a pagar: R$ 266,00 (valor da transação de R$ 240,00 + R$ 2,10 de IOF +",
                      ],
                      -6,
                      ["", "R$ 23,90 de juros) divididos em 4 parcelas de R$ 66,50."],
                    ]
                  : []),
                6,
              ]),
            ["", "Pagamentos e Financiamentos", "-R$ 1.204,77"],
            6,
            ["10 SET", "Pagamento em 10 SET", "-R$ 1.204,77"],
            6,
            ["10 SET", "Saldo restante da fatura anterior", "R$ 0,00"],
          ],
        ),
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts(
    "credit_card",
    {
      "labelled fields atop each page, numbered pages and a slip after the rows": (rows) => {
        const layOutMargins = (pageNumber: number): PageText[] =>
          layOutRows(
            [40, 230, 420],
            [
              ["Vencimento: 10 de Outubro", "Débito automático: Desativado", "RITA M ALVES"],
              ["Valor da fatura: R$ 1.892,48", "Anuidade: Isento", "Cartão Carbon"],
              730,
              `${pageNumber} / 3`,
            ],
          );
        return [
          [
            ...layOutMargins(1),
            ...layOutRows(
              [40, -555],
              [
                ["1. Pagamento total", "R$ 1.892,48"],
                ["Entrada + 5x de R$ 370,96", "R$ 2.225,76"],
              ],
              100,
            ),
          ],
          [
            ...layOutMargins(2),
            ...layOutRows(
              [40, 85, -555],
              [
                "Transações feitas até 03/10/26",
                ...rows.map((row) => [
                  formatShortDate(row),
                  `${row.name || "Inclusao de Pagamento"}${row.operation === "refund" ? " - Estorno" : ""}${row.installment && ` - Parcela ${row.installment}`}`,
                  row.unsigned,
                ]),
              ],
              100,
            ),
          ],
          [...layOutMargins(3), ...layOutPaymentSlip("1.892,48", "10/10/2026")],
        ];
      },
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts("credit_card", {
    "explanations whose last amount wraps to a line of its own": (rows) => [
      layOutRows(
        [40, 330],
        [
          ["Você dá uma entrada e escolhe o valor", "vencimento da fatura"],
          "Pagamento mínimo de",
          ["", "R$ 322,39"],
        ],
      ),
      layOutRows(
        [40, 100, -555],
        [
          "Total a pagar R$ 2.149,29",
          "Data de vencimento: 15 JAN 2027",
          ...rows.flatMap((row, index): PageRow[] => [
            [
              formatShortDate(row),
              `${row.name} ${row.installment}`,
              formatCurrency(-row.amountCents),
            ],
            ...(index === 8
              ? [
                  -5,
                  [
                    "",
                    "Referente ao valor em aberto de R$ 1.338,51 de 18/12/2026 (Valor original:",
                  ],
                  -6,
                  ["", "R$ 1.358,87)"],
                ]
              : []),
            6,
          ]),
        ],
      ),
    ],
  }),
];
