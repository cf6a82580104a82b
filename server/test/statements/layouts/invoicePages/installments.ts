import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  formatCents,
  formatCurrency,
} from "../../transactions.ts";
import { layOutCover } from "../pageParts.ts";

/** PDFs of cards: installments, current and future. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "financed rows that itemize principal and interest": (rows) => [
        layOutCover("Total da sua fatura"),
        layOutRows(
          [40, 130, 400, -555],
          [
            "Despesas da fatura",
            "CARTÃO 2306****4471",
            ["Data", "Movimentação", "Beneficiário", "Valor"],
            ...rows.flatMap((row): PageRow[] => [
              [
                `${row.day} de ${row.monthName.slice(0, 3)}. ${row.date.slice(0, 4)}`,
                `${row.name || "PAGTO DEBITO AUTOMATICO"} ${row.installment && `(Parcela ${row.installment.replace("/", " de ")})`}`,
                "-",
                `${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`,
              ],
              ...(row.installment
                ? [
                    -6,
                    ["", `Principal: R$ ${formatCents(-row.amountCents - 610)} | Juros: R$ 6,10`],
                  ]
                : []),
              ...(row.operation === "foreign"
                ? [
                    -6,
                    ["", "Valor e símbolo da moeda de origem: 20,00 USD"],
                    -6,
                    ["", "Valor em dólar americano: $ 20,00"],
                    -6,
                    ["", "Cotação do dólar americano: R$ 5,5000"],
                  ]
                : []),
            ]),
            ["Total CARTÃO 2306****4471", "", "", "R$ 1.967,38"],
          ],
        ),
      ],
      "the purchase's full price beside the month's charge": (rows) => [
        layOutCover("Saldo à Pagar"),
        layOutRows(
          [30, 80, 110, -380, 410, -560],
          [
            "Histórico de Despesas",
            ["Data", "Loja", "Descrição", "Valor original", "Nº parc.", "Lançamento do mês"],
            ...rows
              .filter((row) => row.isDebit)
              .map((row) => [
                `${row.dayMonth}/${row.date.slice(2, 4)}`,
                "009",
                row.name,
                formatCents(-row.amountCents * Number(row.installment.slice(3) || 1)),
                row.installment,
                `+ ${row.unsigned}`,
              ]),
            ["", "", "SUBTOTAL", "", "", "1.967,38"],
            ...rows
              .filter((row) => !row.isDebit)
              .map((row) => [
                `${row.dayMonth}/26`,
                "",
                row.name || "PAGAMENTO",
                "",
                "",
                `- ${row.unsigned}`,
              ]),
            20,
            ["Próxima Fatura", "", "", "286,40"],
            ["Total a vencer", "", "", "506,30"],
          ],
        ),
      ],
      "installment number and count in two columns": (rows) => [
        layOutCover("Total a pagar"),
        layOutRows(
          [40, 100, 340, 390, -555],
          [
            "Movimentação",
            ["Data", "Estabelecimento", "Parcela", "Plano", "Valor R$"],
            ...rows.map((row) => [
              row.fullDate,
              row.name || "Pagamento em loja",
              ...(row.installment ? row.installment.split("/") : ["", ""]),
              row.inverted,
            ]),
          ],
        ),
      ],
      "installments written as a count times an amount": (rows) => [
        layOutCover("Valor da fatura"),
        layOutRows(
          [50, 110, -545],
          [
            "O que você comprou",
            ...rows.flatMap((row) =>
              centerRow(
                [
                  `${row.day} ${row.monthName.slice(0, 3)}`,
                  row.name || "Pagamento da fatura",
                  formatCurrency(-row.amountCents),
                ],
                [],
                [
                  "19:42",
                  "Cartão virtual",
                  row.installment &&
                    `${row.installment} em ${Number(row.installment.slice(3))}x de R$ ${row.unsigned}`,
                ],
              ),
            ),
          ],
        ),
      ],
      "a month-by-month forecast and an interest table after the rows": (rows) => [
        layOutCover("Total desta fatura"),
        layOutRows(
          [40, 110, 330, -555],
          [
            ["Data", "Descrição", "", "Valor"],
            ...rows.map((row) => [
              row.fullDate,
              `${row.name || "PAGAMENTO FICHA COMPENS"} ${row.installment}`,
              "",
              row.inverted,
            ]),
            20,
            "Acompanhe seus próximos vencimentos",
            ["10/11/2026", "Novembro", "", "286,40"],
            ["10/12/2026", "Dezembro", "", "219,90"],
            20,
            "Taxas vigentes de 10/10 a 09/11",
            ["Rotativo", "", "15,90% a.m.", "487,49% a.a."],
          ],
        ),
      ],
      "a dash for the previous balance's date and wrapped installments": (rows) => [
        layOutCover("VALOR TOTAL"),
        layOutRows(
          [40, 90, 330, -555],
          [
            "MOVIMENTAÇÕES DA CONTA",
            ["-", "SALDO ANTERIOR", "", "R$ 1.204,77"],
            ["10 SET", "PAGAMENTO-BOLETO BANCARIO", "", "-R$ 1.204,77"],
            10,
            ["", "GASTOS DE RITA M ALVES (4471)"],
            ...rows
              .filter((row) => row.name)
              .flatMap((row): PageRow[] => {
                const cells = [
                  `${row.day} ${row.monthName.slice(0, 3).toUpperCase()}`,
                  row.name,
                  "SANTOS",
                  formatCurrency(-row.amountCents),
                ];
                const detail =
                  row.operation === "foreign" ? "US$ 20,00 U$ 20,00 V.DOL 5,5000" : row.installment;
                return detail
                  ? centerRow(["", row.name], cells.with(1, ""), ["", detail])
                  : [cells];
              }),
            ["", "TOTAL", "", "R$ 1.892,48"],
            20,
            "PERFIL DE CONSUMO",
            ["TIPO DE ESTABELECIMENTO", "", "%", "R$"],
            ["SAÚDE", "", "56,93", "1.120,00"],
            ["DIVERSOS", "", "43,07", "847,38"],
          ],
        ),
      ],
      "next month's installments under a heading of its own wording": (rows) => [
        layOutCover("Total desta fatura"),
        layOutRows(
          [40, 110, 330, -470, -555],
          [
            "Demonstrativo",
            ["Data", "Histórico", "Plano", "Crédito", "Débito"],
            ...rows.map((row) => [
              row.fullDate,
              row.name || "PAGAMENTO EM LOJA",
              row.installment,
              row.isDebit ? "" : row.unsigned,
              row.isDebit ? row.unsigned : "",
            ]),
            ["", "Totais", "", "1.279,67", "1.967,38"],
            20,
            "Obrigações futuras",
            ["Data", "Histórico", "Plano", "Crédito", "Débito"],
            ["14/12/2025", "ELETRO CAMPOS", "11/12", "", "219,90"],
            ["22/07/2026", "CALCADOS PE LEVE", "04/04", "", "66,50"],
          ],
        ),
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts("credit_card", {
    "future installments before the current rows": (rows) => [
      layOutRows(
        [40, 100, -555],
        [
          "Fatura do cartão",
          "Vence em 15 de janeiro de 2027",
          "Parcelas a vencer",
          ["18/06", "MOVEIS JATOBA 08/10", "159,90"],
          ["", "Total a vencer", "159,90"],
          12,
          "Seus gastos deste mês",
          ...rows.map((row) => [
            row.dayMonth,
            `${row.name} ${row.installment}`,
            `${row.unsigned}${row.isDebit ? "" : " CR"}`,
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
  }),
];
