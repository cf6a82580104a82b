import { centerRow, layOutRows, type PageRow, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  formatWithSuffix,
  type Transaction,
} from "../../transactions.ts";
import { layOutCover } from "../pageParts.ts";

/** PDFs of cards: open invoices, and lists whose columns have no header of their own. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "a currency code and zero rates on each row, and the installment on a second line": (
        rows,
      ) => [
        layOutRows(
          [40, 80, 290, -390, -470, -555],
          [
            "XXXX.XXXX.XXXX.4471",
            "Aplicativo Cartões",
            "Data: 02/10/2026 - 15:51",
            "Situação do Extrato: EM ABERTO",
            "RITA M ALVES - MASTERCARD PLATINUM",
            ["", "", "Moeda de", "", "Cotação"],
            -11,
            ["Data", "Histórico", "", "US$", "", "R$"],
            -11,
            ["", "", "origem", "", "US$"],
            4,
            ...rows.toReversed().flatMap((row): PageRow[] => {
              const cells = [
                row.dayMonth,
                row.name || "PAGAMENTO RECEBIDO - OBRI",
                ...(row.operation === "foreign"
                  ? ["USD 20,00", "20,00", "R$ 5,50"]
                  : ["000 0,00", "0,00", "R$ 0,00"]),
                row.inverted,
              ];
              return row.installment
                ? centerRow(["", row.name], cells.with(1, ""), ["", `SA ${row.installment}`])
                : [cells, 4];
            }),
            [".", "Total para RITA M ALVES", ".", ".", ".", "R$ 687,71"],
            [".", "Total da Fatura em Real", ".", ".", ".", "R$ 1.892,48"],
            "* Extrato em Aberto: Valores sujeitos a alteração até o fechamento da fatura.",
          ],
        ),
      ],
      "a right column that starts above the left one's header and has none": (rows) => {
        const createCells = (row: Transaction): string[] => [
          row.dayMonth,
          (row.name || "PAGAMENTO DE FATURA") + (row.installment && `PARC${row.installment}`),
          row.inverted,
        ];
        const titles = layOutRows(
          [382, 434, 478, 532],
          [["RITA M ALVES,"], ["Vencimento:", "10/10/2026", "Fechamento:", "01/10/2026"]],
          26,
          { fontSize: 7, lineHeight: 10 },
        );
        const header = ["Data", "Estabelecimento", "Valor (R$)"];
        const type = { fontSize: 8, lineHeight: 20 };
        return [
          [
            ...titles,
            ...layOutRows(
              [72, 251, 419],
              [
                ["Total da sua fatura", "Vencimento", "Limite total"],
                ["R$ 1.892,48", "10/10/2026", "R$ 4.000,00"],
              ],
              150,
            ),
            ...layOutRows(
              [25, -280, 310, -570],
              [
                ["Fatura anterior", "1.204,77", "Limite total", "4.000,00"],
                ["Pagamento recebido", "-1.204,77", "Limite utilizado", "2.398,78"],
                ["Total da fatura", "R$ 1.892,48"],
              ],
              235,
            ),
          ],
          [
            ...titles,
            ...layOutRows(
              [24, 64, -292],
              [
                "Cartão",
                "Transações Nacionais",
                header,
                ...rows.slice(4, 7).map(createCells),
                ["Subtotal dos lançamentos", "", "-56,40"],
                20,
                "IVO M ALVES",
                "Cartão final 2210",
                "Transações Nacionais",
                header,
                ...rows.slice(0, 4).map(createCells),
              ],
              111,
              type,
            ),
            ...layOutRows(
              [301, 341, -572],
              [...rows.slice(7).map(createCells), ["Subtotal dos lançamentos", "", "1.948,88"]],
              106,
              type,
            ),
          ],
          [
            ...titles,
            ...layOutRows(
              [24, -292],
              [
                ["Total geral dos lançamentos", "1.892,48"],
                100,
                ["Valor total da fatura", "R$ 1.892,48"],
                ["Juros", "18,70% a.m 682,36% a.a"],
              ],
              320,
            ),
          ],
        ];
      },
      "future totals, limits and rates beside the first rows of a store's card": (rows) => [
        layOutCover("Total da fatura"),
        [
          ...layOutRows(
            [30, 58, -290],
            [
              "Lançamentos",
              ["Data", "Descrição", "Valor R$"],
              "RITA M ALVES   5373.63**.****.4471",
              ...rows.map((row) => [
                row.dayMonth,
                `${row.name || "PAGAMENTO RECEBIDO - OBRIGADO"} ${row.isDebit ? "SANTOS" : ""}${row.installment && `(${row.installment})`}`,
                formatWithSuffix(-row.amountCents, " -", ""),
              ]),
              ["Total da fatura em real", "", "1.892,48"],
            ],
            50,
            SMALL_TYPE,
          ),
          ...layOutRows(
            [310, -440, -500, -570],
            [
              "Total parcelado para as próximas faturas",
              ["Próxima fatura", "", "", "R$ 286,40"],
              ["Demais faturas", "", "", "R$ 219,90"],
              ["Total para as próximas faturas", "", "", "R$ 506,30"],
              ["Limites", "Total", "Utilizado", "Disponível em:"],
              ["", "", "", "03/10/2026"],
              ["Compras", "R$ 13.500,00", "R$ 2.398,78", "R$ 11.101,22"],
              ["Saque", "R$ 2.700,00", "R$ 0,00", "R$ 2.700,00"],
              "Resumo dos encargos financeiros",
              ["Juros remuneratórios", "% A.M.", "% A.A.", "CET ano (%)"],
              ["CREDITO ROTATIVO", "11,20 %", "257,48 %", "284,99 %"],
            ],
            50,
            { fontSize: 6.5, lineHeight: 11 },
          ),
        ],
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
