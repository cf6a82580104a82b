import { layOutRows, type PageRow, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  filterByOperation,
  FOREIGN_CARD_TRANSACTIONS,
  formatCurrency,
  type Transaction,
} from "../../transactions.ts";
import { COVER, layOutCover } from "../pageParts.ts";

/** PDFs of cards: rows in two columns of a page. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "two dense columns with interest and exchange lines, then a summary": (rows) => {
        const header = ["Compra", "Data  Descrição", "", "Parcela", "R$", "US$"];
        const createRows = (row: Transaction): PageRow[] =>
          row.operation === "tax"
            ? [
                ["", "", "COTAÇÃO DOLAR R$ 5,5000"],
                ["", "", "IOF DESPESA NO EXTERIOR", "", row.inverted],
              ]
            : [
                [
                  row.isDebit ? "3" : "",
                  `${row.dayMonth} ${row.name || "DEB AUTOM DE FATURA EM C/C"}`,
                  "",
                  row.installment,
                  row.inverted,
                  row.operation === "foreign" ? "20,00" : "",
                ],
                row.installment ? ["", "", "*Juros = 18,01 / IOF = 0,46"] : 0,
              ];
        return [
          layOutCover("Total a Pagar"),
          [
            ...layOutRows(
              [6, 36, 55, 178, -240, -270],
              [
                "Detalhamento da Fatura",
                "RITA M ALVES - 5228 XXXX XXXX 4471",
                8,
                "Pagamento e Demais Créditos",
                header,
                ...filterByOperation(rows, "payment", "refund").flatMap(createRows),
                8,
                "Parcelamentos",
                header,
                ...filterByOperation(rows, "installment").flatMap(createRows),
                ["", "VALOR TOTAL", "", "", "286,40", "0,00"],
              ],
              60,
              SMALL_TYPE,
            ),
            ...layOutRows(
              [300, 330, 349, 472, -534, -564],
              [
                "@ IVO M ALVES - 5480 XXXX XXXX 2210",
                8,
                "Despesas",
                header,
                ...filterByOperation(rows, "purchase", "foreign", "tax").flatMap(createRows),
                ["", "VALOR TOTAL", "", "", "1.680,98", "20,00"],
                20,
                "Resumo da Fatura",
                ["", "Saldo Anterior", "", "", "1.204,77"],
                ["", "(+) Total Despesas/Débitos no Brasil", "", "", "1.857,38"],
                ["", "(+) Total Despesas/Débitos no Exterior", "", "", "110,00", "20,00"],
                ["", "(-) Total de pagamentos", "", "", "1.204,77"],
                ["", "(=) Saldo Desta Fatura", "", "", "1.892,48"],
              ],
              69.5,
              SMALL_TYPE,
            ),
          ],
        ];
      },
      "rows that alternate between two columns under full-width headings": (rows) => {
        const createCells = (row?: Transaction): string[] =>
          row
            ? [
                `${row.day} ${row.monthName.slice(0, 3)}`,
                `${row.name || "Pagamento de fatura"} ${row.installment && `(${row.installment})`}`,
                formatCurrency(-row.amountCents),
              ]
            : [];
        const charges = rows.filter((row) => row.isDebit);
        return [
          layOutCover("Total a pagar"),
          layOutRows(
            [40, 87, -280, 317, 364, -560],
            [
              "Rita Alves | fatura de Outubro de 2026 | cartão final 4471",
              ["Pagamentos feitos pelo cliente", "", "", "", "", "-R$ 1.204,77"],
              ...filterByOperation(rows, "payment").map(createCells),
              ["Total de créditos recebidos", "", "", "", "", "-R$ 74,90"],
              ...filterByOperation(rows, "refund").map(createCells),
              [
                "Lançamentos do cartão físico | Rita Alves | Final 4471",
                "",
                "",
                "",
                "",
                "Total do cartão: R$ 1.967,38",
              ],
              "Total de compras e despesas",
              ...charges.map((row, index) =>
                index % 2 ? 0 : [...createCells(row), ...createCells(charges[index + 1])],
              ),
            ],
          ),
        ];
      },
      "credits on the left and charges on the right": (rows) => {
        const createCells = (row: Transaction): string[] => [
          row.dayMonth,
          `${row.name || "Pagamento"} ${row.installment}`,
          row.unsigned,
        ];
        return [
          layOutCover("Total da fatura"),
          [
            ...layOutRows(
              [30, 65, -275],
              [
                "Créditos",
                ["Data", "Descrição", "R$"],
                ...filterByOperation(rows, "payment", "refund").map(createCells),
                ["Total de créditos", "", "1.279,67"],
              ],
            ),
            ...layOutRows(
              [310, 345, -565],
              [
                "Débitos",
                ["Data", "Descrição", "R$"],
                ...rows.filter((row) => row.isDebit).map(createCells),
                ["Total de débitos", "", "1.967,38"],
              ],
            ),
          ],
        ];
      },
      "two columns without a header that one list flows through": (rows) => {
        const createCells = (row: Transaction): string[] => [
          row.dayMonth,
          `${row.name || "Pagamento Efetuado"} ${row.installment}`,
          formatCurrency(-row.amountCents),
        ];
        return [
          layOutCover("Valor da fatura"),
          [
            ...layOutRows(
              [30, 62, -285],
              ["Lançamentos", "Cartão final 4471", ...rows.slice(0, 8).map(createCells)],
            ),
            ...layOutRows(
              [310, 342, -565],
              [
                ...rows.slice(8).map(createCells),
                10,
                "Resumo das faturas",
                ["Fatura anterior", "", "R$ 1.204,77"],
                ["Valor pago", "", "R$ 1.204,77"],
                ["Fatura atual", "", "R$ 1.892,48"],
              ],
              72,
            ),
          ],
        ];
      },
      "an international block whose tax follows its subtotal": (rows) => {
        const createRows = (row: Transaction): PageRow[] => [
          [row.dayMonth, row.name + row.installment, "", row.inverted.replace("-", "- ")],
          ["", "DIVERSOS .SANTOS"],
        ];
        const header = ["DATA", "ESTABELECIMENTO", "", "VALOR EM R$"];
        return [
          layOutCover("O total da sua fatura é:"),
          [
            ...layOutRows(
              [140, 168, -290, -335],
              [
                "Pagamentos efetuados",
                ["DATA", "", "", "VALOR EM R$"],
                ["10/09", "PAGAMENTO EFETUADO 0412", "", "- 1.204,77"],
                ["Total dos pagamentos", "", "", "- 1.204,77"],
                8,
                "Lançamentos: compras e saques",
                "RITA M ALVES (final 4471)",
                header,
                ...filterByOperation(rows, "installment", "purchase", "refund").flatMap(createRows),
                ["Lançamentos no cartão (final 4471)", "", "", "1.778,63"],
              ],
              80,
              SMALL_TYPE,
            ),
            ...layOutRows(
              [360, 388, -510, -555],
              [
                "Lançamentos internacionais",
                "RITA M ALVES (final 4471)",
                ["DATA", "ESTABELECIMENTO", "US$", "R$"],
                ["21/09", "CLOUDNOTES INC", "", "110,00"],
                ["", "DOVER 20,00 USD", "20,00"],
                ["", "Dólar de Conversão R$ 5,50"],
                ["Total transações inter. em R$", "", "", "110,00"],
                ["Repasse de IOF em R$", "", "", "3,85"],
                ["Total lançamentos inter. em R$", "", "", "113,85"],
                8,
                ["Total dos lançamentos atuais", "", "", "1.892,48"],
                8,
                "Compras parceladas - próximas faturas",
                header,
                ["14/12", "ELETRO CAMPOS11/12", "", "219,90"],
                ["22/07", "CALCADOS PE LEVE04/04", "", "66,50"],
                ["Próxima fatura", "", "", "286,40"],
                ["Total para próximas faturas", "", "", "506,30"],
                8,
                "Encargos cobrados nesta fatura",
                ["Juros do rotativo", "", "15,10 %", "0,00"],
                8,
                "Simulação de Compras parc. c/ juros",
                ["Valor da compra", "", "", "500,00"],
                ["IOF", "", "", "12,44"],
              ],
              80,
              SMALL_TYPE,
            ),
          ],
        ];
      },
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts("credit_card", {
    "two columns with icon, installment and dollar cells": (rows) => {
      const header = ["Compra", "Data", "Descrição", "Parcela", "R$", "US$"];
      const createCells = (row: Transaction): string[] => [
        row.startsDay ? "3" : "",
        row.dayMonth,
        row.name,
        row.installment,
        row.inverted,
      ];
      const purchases = rows.filter((row) => row.isDebit && !row.installment).map(createCells);
      return [
        COVER,
        [
          ...layOutRows(
            [14, 50, 78, 200, -268, -294],
            [
              "Detalhamento da Fatura",
              "Pagamento e Demais Créditos",
              header,
              ...rows.filter((row) => !row.isDebit).map(createCells),
              "Parcelamentos",
              header,
              ...rows.filter((row) => row.installment).map(createCells),
            ],
          ),
          ...layOutRows(
            [308, 344, 372, 490, -560, -586],
            ["Despesas", header, ...purchases, ["", "", "VALOR TOTAL", "", "2.278,29", "0,00"]],
            56,
          ),
        ],
      ];
    },
  }),
];
