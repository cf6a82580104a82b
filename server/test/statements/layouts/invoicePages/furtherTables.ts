import { layOutRows } from "../../fileBuilders.ts";
import { definePdfLayouts, FOREIGN_CARD_TRANSACTIONS } from "../../transactions.ts";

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
];
