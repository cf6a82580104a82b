import { layOutRows } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  filterByOperation,
  FOREIGN_CARD_TRANSACTIONS,
  formatCurrency,
  formatShortDate,
  type Transaction,
} from "../../transactions.ts";
import { layOutCover, layOutPaymentSlip } from "../pageParts.ts";

/** PDFs of cards: whole invoices of digital banks. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "pairs of purchases under each card and a conversion below the foreign one": (rows) => {
        const title = "Rita M Alves | fatura de Outubro de 2026 | cartão final 4471";
        const createCells = (row?: Transaction): string[] =>
          row
            ? [
                formatShortDate(row),
                row.name + (row.installment && ` (${row.installment})`),
                formatCurrency(-row.amountCents),
              ]
            : [];
        const purchases = filterByOperation(rows, "installment", "purchase");
        return [
          layOutRows(
            [40, -270, 317, -555],
            [
              title,
              20,
              "Olá, Rita! Esta é a fatura do seu cartão de Outubro no valor a pagar de R$ 1.892,48",
              ["Período de compras: 04/09 até 03/10", "", "Total do seu cartão: R$ 9.000,00"],
              "Vencimento: 10/10",
              20,
              ["Mensalidade", "R$ 160,00", "Resumo da Fatura Atual"],
              ["Desconto", "-R$ 160,00", "Total de compras e despesas dessa fatura", "R$ 1.967,38"],
              ["", "", "Total de créditos recebidos", "-R$ 74,90"],
              ["", "", "Total da fatura anterior", "R$ 1.204,77"],
              ["", "", "Total de pagamentos feitos pelo cliente", "-R$ 1.204,77"],
              ["", "", "Total a pagar", "R$ 1.892,48"],
            ],
          ),
          layOutRows(
            [39, 86, -280, 311, 358, -555],
            [
              title,
              20,
              ["Pagamentos feitos pelo cliente", "", "", "", "", "-R$ 1.204,77"],
              ["10 Set", "Pagamento de fatura", "- R$ 1.204,77"],
              12,
              [
                "Lançamentos do cartão físico | Rita | Final 4471",
                "",
                "",
                "",
                "",
                "Total do cartão: R$ 1.778,63",
              ],
              ["Total de créditos recebidos", "", "", "", "", "-R$ 74,90"],
              ["13 Set", "Cancelamento - BAZAR 25 DE MARCO", "- R$ 74,90"],
              ["Total de compras e despesas", "", "", "", "", "R$ 1.853,53"],
              ...purchases
                .slice(0, 4)
                .map((row, index) => [...createCells(row), ...createCells(purchases[index + 4])]),
              12,
              [
                "Lançamentos do cartão virtual | Rita | Final 2210",
                "",
                "",
                "",
                "",
                "Total do cartão: R$ 113,85",
              ],
              ["Total de compras e despesas", "", "", "", "", "R$ 113,85"],
              ["21 Set", "IOF", "R$ 3,85", "21 Set", "CLOUDNOTES INC", "US$ 20,00"],
              ["", "", "", "", "Cotação da moeda -", "R$ 5,50"],
              ["", "", "", "", "Conversão para Real -", "R$ 110,00"],
            ],
          ),
        ];
      },
      "a beneficiary column of dashes and the next bill's list beside the rows": (rows) => [
        layOutCover("Total da sua fatura"),
        [
          ...layOutRows(
            [25, 100, 265, -365],
            [
              "Despesas da fatura",
              "CARTÃO 5364****4471",
              ["Data", "Movimentação", "Beneficiário", "Valor"],
              ...rows.map((row) => [
                `${formatShortDate(row, " de ")}. ${row.date.slice(0, 4)}`,
                (row.name || "PAGTO DEBITO AUTOMATICO") +
                  (row.installment && ` (Parcela ${row.installment.replace("/", " de ")})`),
                "-",
                `${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`,
              ]),
              ["Total CARTÃO 5364****4471", "", "", "R$ 1.892,48"],
            ],
            60,
            { fontSize: 7, lineHeight: 18 },
          ),
          ...layOutRows(
            [390, -580],
            [
              "Próxima fatura",
              "Data de corte: 03/11/2026",
              ["Movimentação", "Valor"],
              ["ELETRO CAMPOS (Parcela 11 de 12)", "R$ 219,90"],
              ["CALCADOS PE LEVE (Parcela 04 de 04)", "R$ 66,50"],
            ],
            60,
            { fontSize: 7, lineHeight: 18 },
          ),
        ],
      ],
      "fees and payments on the left and an international table on the right": (rows) => {
        const createCells = (row: Transaction): string[] => [
          row.dayMonth,
          row.name + (row.installment && `PARC${row.installment}`),
          row.inverted,
        ];
        const header = ["Data", "Estabelecimento", "Valor (R$)"];
        return [
          [
            ...layOutRows(
              [40, -555],
              [
                "Vencimento: 10/10/2026 | Fechamento: 03/10/2026",
                "Esta é a sua fatura de Outubro.",
                ["Total da fatura", "R$ 1.892,48"],
                ["Pagamento mínimo", "R$ 283,87"],
              ],
            ),
            ...layOutPaymentSlip("1.892,48", "10/10/2026"),
          ],
          [
            ...layOutRows(
              [30, 65, -280],
              [
                "Cartão",
                "Tarifas",
                ["Data", "Operação", "Valor (R$)"],
                ["21/09", "AJ A DEB TARIFA INTER IOF", "3,85"],
                8,
                "Transações Nacionais",
                header,
                ["10/09", "PAGAMENTO DE FATURA PELO APP", "-1.204,77"],
                8,
                "RITA M ALVES",
                "Cartão final 4471",
                "Transações Nacionais",
                header,
                ...filterByOperation(rows, "installment", "purchase", "refund").map(createCells),
              ],
            ),
            ...layOutRows(
              [310, 345, -510, -570],
              [
                "Transações Internacionais",
                ["Data", "Estabelecimento", "US$", "R$"],
                ["", "CLOUDNOTES INC"],
                -6,
                ["21/09", "Dólar: 20,00", "20,00", "110,00"],
                -6,
                ["", "Câmbio do dia: R$ 5,5000"],
                6,
                ["Subtotal dos lançamentos", "", "", "1.888,63"],
                20,
                ["Total geral dos lançamentos", "", "", "1.892,48"],
              ],
              43,
            ),
          ],
        ];
      },
      "unsigned payments and credits in a first table, and an installment column": (rows) => [
        layOutRows(
          [40, 180, 320, 450],
          [
            "Emitida em: 04/10/2026",
            "Essa é sua fatura de outubro",
            ["Total a pagar", "Vence em", "Limite total", "Saque total"],
            ["R$ 1.892,48", "10/10/2026", "R$ 10.000,00", "R$ 50,00"],
            20,
            "Resumo da fatura",
            ["Consumos de 04/09 a 03/10", "", "", "R$ 1.963,53"],
            ["Tarifas e encargos", "", "", "R$ 3,85"],
            ["Total da fatura de setembro", "", "", "R$ 1.204,77"],
            ["Pagamentos e créditos devolvidos", "", "", "R$ 1.279,67"],
            ["Total", "", "", "R$ 1.892,48"],
          ],
        ),
        layOutRows(
          [40, 90, 360, -555],
          [
            ["", "", "", "Vencimento: 10/10/2026"],
            "Detalhes de consumo",
            "Movimentações na fatura",
            ["Data", "Movimentações", "", "Valor em R$"],
            ["10/09", "Pagamento da fatura de setembro/2026", "", "R$ 1.204,77"],
            ["13/09", "Crédito concedido BAZAR 25 DE MARCO", "", "R$ 74,90"],
            ["21/09", "IOF de compra internacional", "", "R$ 3,85"],
            20,
            "Cartão Visa [************4471]",
            ["Data", "Movimentações", "", "Valor em R$"],
            ...filterByOperation(rows, "installment", "purchase", "foreign").map((row) => [
              row.dayMonth,
              row.name,
              row.installment && `Parcela ${row.installment.replace("/", " de ")}`,
              `R$ ${row.unsigned}`,
            ]),
            ["Total", "", "", "R$ 1.963,53"],
          ],
        ),
        layOutRows(
          [40, -280, 320, -555],
          [
            ["", "", "", "Vencimento: 10/10/2026"],
            "Seu cartão de crédito",
            ["Datas importantes", "", "Limite do cartão de crédito"],
            ["Melhor dia de compra", "04/10/2026", "Limite utilizado", "R$ 2.398,78"],
            ["Fechamento da fatura", "03/10/2026", "Limite disponível", "R$ 7.601,22"],
            ["Próximo fechamento", "03/11/2026"],
            20,
            ["Saques com seu cartão", "", "Lançamentos futuros"],
            ["Saque utilizado", "R$ 0,00", "Compras parceladas", "R$ 506,30"],
            ["Tarifa de saque", "R$ 14,90", "Total", "R$ 506,30"],
          ],
        ),
      ],
      "original, equivalent and rate columns that are empty on most rows": (rows) => [
        layOutRows(
          [40, 330, 450],
          [
            ["Olá, RITA chegou a fatura com", "Total a Pagar", "Vencimento"],
            ["as compras e pagamentos feitos até", "R$ 1.892,48", "10/10/2026"],
            ["03/10/2026 com o seu cartão", "Pagamento mínimo", "Melhor dia para compra"],
            ["DIRETO VISA.", "R$ 283,87", "04/10/2026"],
          ],
        ),
        [
          ...layOutRows(
            [30, 75, -330, -405, -500, -565],
            [
              ["Detalhamento da Fatura", "", "", "", "", "Fechamento da próxima fatura 03/11/2026"],
              "RITA M ALVES",
              "4563**.******.4471",
              [
                "Data",
                "Descricao",
                "Valor Original",
                "Valor Equivalente",
                "Taxa da Conversão R$",
                "Valor em Real",
              ],
              ...rows.map((row) => [
                row.fullDate.replace("/20", "/"),
                row.installment
                  ? `${row.name} Parc.${row.installment}`
                  : row.isDebit
                    ? `Compra a Vista ${row.name}`
                    : row.name || "Pagamento de Fatura",
                ...(row.operation === "foreign" ? ["18,00", "20,00", "5,50"] : ["", "", ""]),
                row.inverted,
              ]),
              ["VALOR TOTAL DA FATURA", "", "", "", "", "1.892,48"],
            ],
          ),
          ...layOutPaymentSlip("1.892,48", "10/10/2026"),
        ],
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
