import { layOutRows, type PageRow, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  filterByOperation,
  FOREIGN_CARD_TRANSACTIONS,
  formatCurrency,
  formatShortDate,
  type Transaction,
} from "../../transactions.ts";
import { layOutCover } from "../pageParts.ts";

/** PDFs of cards: invoices printed from a bank's site or app. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "the dollar column first and a total for the holder": (rows) => [
        layOutRows(
          [40, 90, -470, -555],
          [
            "Detalhe do Extrato",
            "Número do cartão: XXXX.XXXX.XXXX.4471",
            "Data de vencimento: 10/10/2026",
            "Centro de custo: 0001",
            10,
            ["Data", "Histórico", "US$", "R$"],
            ["10/09", "SALDO ANTERIOR", "0,00", "1.204,77"],
            ...rows.map((row) => [
              row.dayMonth,
              `${row.name || "PAGTO. POR DEB EM C/C"} ${row.installment}`,
              row.operation === "foreign" ? "20,00" : "0,00",
              row.inverted,
            ]),
            ["Total:", "", "20,00", "1.892,48"],
            "Nova Consulta de Extrato",
          ],
        ),
      ],
      "a history of transactions with a fee, its discount and points": (rows) => [
        layOutCover("Total da fatura"),
        [
          ...layOutRows(
            [30, 62, -300, -350],
            [
              ["HISTÓRICO DE TRANSAÇÕES", "", "US$", "R$"],
              "RITA - NR. 4471",
              ...rows.map((row) => [
                row.dayMonth,
                `${row.name || "PGTO HOME/OFFICE BANKING"} ${row.installment}`,
                row.operation === "foreign" ? "20,00" : "",
                row.inverted,
              ]),
              ["", "TOTAL DE GASTOS", "20,00", "1.967,38"],
            ],
            60,
            SMALL_TYPE,
          ),
          ...layOutRows(
            [380, -565],
            [
              "Clube de pontos",
              ["Saldo anterior", "12.410"],
              ["Pontos do mês", "344"],
              ["A expirar em 31/12/2026", "1.200"],
              10,
              ["Dólar de conversão", "5,50"],
            ],
            60,
            { fontSize: 7, lineHeight: 12 },
          ),
        ],
      ],
      "an origin currency column and the bill's own lines below the rows": (rows) => [
        layOutRows(
          [40, 90, 330, -480, -555],
          [
            ["Valor da fatura", "", "Data de vencimento"],
            ["R$ 1.892,48", "", "10 de outubro de 2026"],
            "Cartão: Final 4471",
            10,
            ["Data", "Lançamentos", "Moeda de Origem", "Valor (US$)", "Valor (R$)"],
            ["", "Valor da fatura anterior", "", "", "1.204,77"],
            ...rows.map((row) => [
              formatShortDate(row),
              `${row.name || "Pagamento da fatura"} ${row.installment}`,
              row.operation === "foreign" ? "EUR 18,00" : "",
              row.operation === "foreign" ? "20,00" : "",
              row.inverted,
            ]),
            ["Total da fatura", "", "", "", "1.892,48"],
          ],
        ),
      ],
      "a month name over each group and the currency before unsigned purchases": (rows) => [
        layOutRows(
          [40, 100, -555],
          [
            "Extrato de Cartão de Crédito",
            "outubro 2026",
            "Mastercard final 4471",
            10,
            ...rows
              .toReversed()
              .flatMap((row, index, all): PageRow[] => [
                all[index - 1]?.monthName === row.monthName ? 0 : row.monthName,
                [
                  row.fullDate,
                  `${row.name || "PGTO HOME/OFFICE BANKING"} ${row.installment}`,
                  `R$ ${row.inverted}`,
                ],
              ]),
          ],
        ),
      ],
      "movements by holder, then a demonstration of the payment and of limits": (rows) => [
        layOutRows(
          [60, 110, -520],
          [
            ["02/10/2026", "EXTRATO DE FATURA DE CARTÃO DE CRÉDITO", "10:12:44"],
            "Conta Cartão: 7560999001400",
            ["Fatura de OUTUBRO", "", "Vencimento: 10/10/2026"],
            ["", "MOVIMENTOS"],
            ["-", "SALDO ANTERIOR", "1.204,77"],
            ["10/09", "PAGAMENTO-BOLETO BANCARIO", "-1.204,77"],
            ["", "GASTOS DE RITA M ALVES (4471)"],
            ...rows
              .filter((row) => row.name)
              .map((row) => [row.dayMonth, `${row.name} ${row.installment} SANTOS`, row.inverted]),
            ["", "TOTAL", "1.892,48"],
            ["", "DEMONSTRATIVO DE PAGAMENTO EM R$"],
            ["Débitos", "", "1.967,38"],
            ["Encargos", "", "0,00"],
            ["Pagamento", "", "1.204,77"],
            ["Créditos", "", "74,90"],
            ["Total da Fatura", "", "1.892,48"],
            ["Pagamento Mínimo", "", "283,87"],
            ["", "LIMITES TOTAIS DA CONTA CARTÃO EM R$"],
            ["Limite para compras", "", "8.000,00"],
            ["", "ENCARGOS FINANCEIROS"],
            ["Rotativo", "", "9,90"],
            ["Saque", "", "9,90"],
          ],
          30,
          { fontSize: 8, lineHeight: 13 },
        ),
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts(
    "credit_card",
    {
      "national, international and service tables that each have a total": (rows) => {
        const createCells = (row: Transaction): string[] => [
          formatShortDate(row, " / "),
          `${row.name} ${row.installment}`,
          "",
          "",
          "",
          formatCurrency(-row.amountCents),
        ];
        return [
          layOutRows(
            [40, 100, 280, -400, -470, -555],
            [
              "fatura do cartão",
              ["vencimento", "", "total da fatura"],
              ["10/10/2026", "", "R$ 1.892,48"],
              "Resumo da fatura",
              ["Saldo da fatura anterior", "", "", "", "", "R$ 0,00"],
              "Lançamentos",
              ["data", "descrição", "", "", "", "valor"],
              ["10 / set", "PAGAMENTO EFETUADO", "", "", "", "-R$ 1.204,77"],
              8,
              "RITA M ALVES - FINAL 4471",
              "Lançamentos nacionais",
              ["data", "descrição", "", "", "", "valor"],
              ...filterByOperation(rows, "installment", "purchase", "refund").map(createCells),
              ["Total de lançamentos nacionais", "", "", "", "", "R$ 1.778,63"],
              8,
              "Lançamentos internacionais",
              ["data", "descrição", "moeda local", "moeda global", "cotação", "valor"],
              ["21 / set", "CLOUDNOTES INC", "USD20,00", "US$20,00", "R$5,50", "R$110,00"],
              ["Total de lançamentos internacionais", "", "", "", "", "R$ 110,00"],
              ["Repasse de IOF", "", "", "", "", "R$ 3,85"],
            ],
          ),
        ];
      },
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
