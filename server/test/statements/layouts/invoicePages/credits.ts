import { layOutRows, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  formatCurrency,
  formatWithSuffix,
  type Transaction,
} from "../../transactions.ts";
import { COVER, layOutCover } from "../pageParts.ts";

/** PDFs of cards: the ways to mark payments and refunds. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "an open invoice with negative purchases and no total": (rows) => [
        layOutRows(
          [40, 110, -450, -555],
          [
            "Cartões - Lançamentos em aberto",
            "Visa Gold final 4471",
            ["Melhor data para compra: 03/10/2026"],
            ["Limite disponível", "", "", "R$ 5.601,22"],
            "Cotação do dólar em 02/10/2026: R$ 5,48",
            ["Data", "Descrição", "Valor (US$)", "Valor (R$)"],
            ...rows.map((row) => [
              row.fullDate,
              `${row.name || "Pagamento De Fatura-internet"}${row.installment && `(${row.installment})`}`,
              row.operation === "foreign" ? "US$ -20,00" : "US$ 0,00",
              `R$ ${row.signed}`,
            ]),
          ],
        ),
      ],
      "unsigned credits that only their wording marks": (rows) => [
        layOutCover("Total a pagar"),
        layOutRows(
          [40, 90, 330, -555],
          [
            "Detalhes de consumo",
            "Movimentações na fatura",
            ["Data", "Movimentações", "", "Valor em R$"],
            ["10/09", "Débito para pagar sua fatura", "", "R$ 1.204,77"],
            ["13/09", "Crédito concedido BAZAR 25 DE MARCO", "", "R$ 74,90"],
            12,
            "Cartão Visa [************4471]",
            ["Data", "Movimentações", "", "Valor em R$"],
            ...rows
              .filter((row) => row.isDebit)
              .flatMap((row) => [
                [
                  row.dayMonth,
                  row.name,
                  row.installment && `Parcela ${row.installment.replace("/", " de ")}`,
                  `R$ ${row.unsigned}`,
                ],
                row.operation === "foreign" ? ["", "Câmbio do dia: USD 1 = R$ 5,50"] : 0,
              ]),
            ["Total", "", "", "R$ 1.967,38"],
          ],
        ),
      ],
      "a trailing minus on purchases and a plus on credits": (rows) => [
        layOutCover("VALOR TOTAL FATURA"),
        layOutRows(
          [40, 85, -430, -555],
          [
            "DEMONSTRATIVO",
            ["DATA", "DESCRIÇÃO", "VALOR US$", "CRÉDITO/DÉBITO R$"],
            ["", "Total da Fatura Anterior", "", "1.204,77-"],
            "RITA M ALVES Nº 5300.****.****.4471",
            ...rows.map((row) => [
              row.dayMonth,
              `${row.name || "PAGAMENTO FATURA PIX"} ${row.installment && `PARC.${row.installment}`}`,
              row.operation === "foreign" ? "20,00" : "",
              formatWithSuffix(row.amountCents, "-", "+"),
            ]),
          ],
        ),
      ],
      "a payment printed only in the summary's dated line": (rows) => [
        layOutRows(
          [40, 95, -555],
          [
            "Sua fatura de outubro de 2026",
            ["Vencimento", "", "10/10/2026"],
            ["10/09", "Total da fatura anterior", "R$ 1.204,77"],
            ["10/09", "Pagamento recebido", "- R$ 1.204,77"],
            ["", "Compras do mês", "R$ 1.892,48"],
            ["", "Total a pagar", "R$ 1.892,48"],
            30,
            "Compras",
            ...rows
              .filter((row) => row.name)
              .map((row) => [
                row.dayMonth,
                `${row.name} ${row.installment}`,
                formatCurrency(-row.amountCents),
              ]),
          ],
        ),
      ],
      "a holder's name as the header and a payment named by its account": (rows) => [
        layOutRows(
          [40, 75, -470, -555],
          [
            "CARTÕES DE CRÉDITO",
            ["Total da Fatura: R$ 1.892,48", "", "", "Vencimento: 10/10/2026"],
            ["Saldo da fatura anterior", "", "", "1.204,77"],
            ["(+) Despesas / Débitos no Brasil", "", "", "1.857,38"],
            20,
            "HISTÓRICO DE TRANSAÇÕES",
            ["RITA - NR. 4471", "", "US$", "R$"],
            ...rows.map((row) => [
              row.dayMonth,
              `${row.name || "DEB 0412/35 00481207"} ${row.installment}`,
              row.operation === "foreign" ? "20,00" : "",
              row.inverted,
            ]),
            ["", "TOTAL DE GASTOS", "20,00", "1.967,38"],
          ],
          40,
          SMALL_TYPE,
        ),
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts("credit_card", {
    "credits in parentheses and a points statement": (rows) => [
      layOutRows(
        [40, 100, -550],
        [
          "Demonstrativo da fatura",
          "Vencimento: 15/01/27",
          ["Data", "Descrição", "Valor R$"],
          ...rows.map((row) => [
            row.dayMonth,
            `${row.name} ${row.installment}`,
            row.isDebit ? row.unsigned : `(${row.unsigned})`,
          ]),
          20,
          "Programa de pontos",
          ["Data", "Descrição", "Pontos"],
          ["08/01", "Pontos acumulados", "412,00"],
          ["20/12", "Resgate de pontos", "1.000,00"],
        ],
      ),
    ],
    "worded dates and a plus on credits": (rows) => [
      COVER,
      layOutRows(
        [40, 130, 400, -555],
        [
          "Despesas da fatura",
          "CARTÃO 5364****9900",
          ["Data", "Movimentação", "Beneficiário", "Valor"],
          ...rows.map((row) => [
            `${row.day} de ${row.monthName.slice(0, 3)}. ${row.date.slice(0, 4)}`,
            `${row.name} ${row.installment && `(Parcela ${row.installment.replace("/", " de ")})`}`,
            "-",
            `${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`,
          ]),
          ["Total CARTÃO 5364****9900", "", "", "R$ 2.278,29"],
          20,
          "Próxima fatura",
          "Essas são as compras parceladas que farão parte da próxima fatura:",
          ["", "Movimentação", "", "Valor"],
          ["", "MOVEIS JATOBA (Parcela 08 de 10)", "", "R$ 159,90"],
        ],
      ),
    ],
    "D and C marks with a city column": (rows) => [
      COVER,
      layOutRows(
        [40, 80, 290, -450, -555],
        [
          "Demonstrativo",
          ["Data", "Descrição", "Cidade/País", "Valor U$$", "Crédito/Débito"],
          ["08/12", "TOTAL DA FATURA ANTERIOR", "", "", "1.870,22D"],
          "RITA M ALVES (Cartão 9900)",
          ...rows.map((row) => [
            row.dayMonth,
            `${row.name} ${row.installment.replace("/", " DE ")}`,
            "RECIFE",
            "",
            formatWithSuffix(row.amountCents, "D", "C"),
          ]),
          ["", "Total COMPRAS", "", "", "2.278,29D"],
          ["", "Valor total desta fatura", "", "", "R$ 2.149,29 D"],
        ],
      ),
    ],
    "unsigned credits in a table of their own": (rows) => {
      const createCells = (row: Transaction): string[] => [
        row.dayMonth,
        row.name,
        row.installment && `Parcela ${row.installment.replace("/", " de ")}`,
        `R$ ${row.unsigned}`,
      ];
      const header = ["Data", "Movimentações", "", "Valor em R$"];
      return [
        COVER,
        layOutRows(
          [40, 90, 330, -555],
          [
            "Detalhes de consumo",
            "Movimentações na fatura",
            header,
            ...rows.filter((row) => !row.isDebit).map(createCells),
            12,
            "Cartão Visa [************9900]",
            header,
            ...rows.filter((row) => row.isDebit).map(createCells),
            ["Total", "", "", "R$ 2.278,29"],
            12,
            "Parcele a fatura",
            ["1 + 5x", "R$ 480,11", "", "Total: R$ 2.880,66"],
          ],
        ),
      ];
    },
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
  }),
];
