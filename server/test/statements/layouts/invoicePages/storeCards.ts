import { layOutRows, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  formatTrailingMinus,
  type Transaction,
} from "../../transactions.ts";
import { layOutPaymentSlip } from "../pageParts.ts";

/** PDFs of cards: whole invoices of retailers. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "offers and rates first, then trailing minus signs beside a summary": (rows) => [
        [
          ...layOutRows(
            [30, 110, 180, 290, 400],
            [
              "FATURA MENSAL CARTÃO GOLD MASTERCARD",
              ["TITULAR: RITA M ALVES", "", "", "CARTÃO: 999999******4471"],
              ["TOTAL DA SUA FATURA", "", "VENCIMENTO", "LIMITE DE CRÉDITO"],
              ["R$ 1.892,48", "", "10/10/2026", "R$8.440,00"],
              10,
              "PARCELE FÁCIL",
              ["Entrada", "Parcelas", "Valor das Parcelas", "Total de Encargos", "Valor Total"],
              ["R$ 123,77", "6x", "R$ 407,32", "R$ 675,21", "R$ 2.567,69"],
              ["R$ 125,77", "8x", "R$ 332,96", "R$ 896,97", "R$ 2.789,45"],
              "Pague o valor exato da entrada até",
              "10/10/2026",
            ],
          ),
          ...layOutPaymentSlip("R$ 1.892,48", "10/10/2026"),
        ],
        [
          ...layOutRows(
            [25, 55, -290],
            [
              "LANÇAMENTOS NO BRASIL",
              ["DATA", "DESCRIÇÃO", "VALOR R$"],
              ["", "SALDO FATURA ANTERIOR", "1.204,77"],
              "RITA M ALVES   999999******4471",
              ...rows.map((row) => [
                row.dayMonth,
                (row.name || "Pagamento de Fatura via PIX") +
                  (row.installment && `,SANTOS-${row.installment}`),
                formatTrailingMinus(-row.amountCents),
              ]),
              ["Valor total de juros rotativo + remuneratórios neste período", "", "R$ 0,00"],
              ["TOTAL DA FATURA", "", "R$ 1.892,48"],
            ],
            40,
            SMALL_TYPE,
          ),
          ...layOutRows(
            [310, -570],
            [
              "RESUMO DA FATURA EM R$",
              ["Total da fatura anterior:", "R$ 1.204,77"],
              ["(+) Pagamentos efetuados/créditos:", "R$ 1.279,67"],
              ["(-) Lançamentos atuais/débitos:", "R$ 1.967,38"],
              ["TOTAL DA FATURA ATUAL:", "R$ 1.892,48"],
              ["PREVISÃO PARA FECHAMENTO DA PRÓXIMA FATURA", "30/10/2026"],
              "SALDOS FUTUROS",
              ["Total de parcelas a pagar:", "R$ 506,30"],
              ["Total de despesas parceladas a vencer na próxima fatura:", "R$ 286,40"],
              "RESUMO DAS DESPESAS NO EXTERIOR",
              ["Saldo em dólar (US$):", "US$ 20,00"],
              ["Saldo convertido em reais (R$):", "R$ 110,00"],
            ],
            42,
            { fontSize: 6.5, lineHeight: 12 },
          ),
          ...layOutRows(
            [25, -200, -260, -320, -380],
            [
              ["TIPOS", "", "PERÍODO ATUAL (11/09/2026 A 10/10/2026)"],
              ["", "Taxa A.M.", "Taxa A.A.", "CET A.M.", "CET A.A."],
              ["Juros rotativo", "18,99%", "705,61%", "19,91%", "783,98%"],
              ["Multa", "R$ 37,85", "Mora", "R$ 18,92"],
            ],
            300,
            SMALL_TYPE,
          ),
        ],
      ],
      "the operation before the amount and the merchant after it": (rows) => [
        [
          ...layOutRows(
            [40, 200, 360],
            [
              ["Pagamento Total", "Data de Vencimento", "Limite Total"],
              ["R$ 1.892,48", "10/10/2026", "R$ 6.000,00"],
              "Pagamento Mínimo R$ 283,87",
            ],
          ),
          ...layOutPaymentSlip("1.892,48", "10/10/2026"),
        ],
        layOutRows(
          [30, 95, 270, -560],
          [
            "Resumo da fatura",
            ["Saldo Anterior (+)", "", "1.204,77"],
            ["Pagamentos / Créditos (-)", "", "1.279,67"],
            ["Compras / Debitos (+)", "", "1.967,38"],
            20,
            "Lançamentos detalhados do período:",
            "Transações realizadas pelo titular",
            ["Data", "Descrição", "Estabelecimento", "Crédito/Débito R$"],
            ...rows.map((row) => [
              row.fullDate,
              row.installment
                ? `Compra Parcelada ${row.installment}`
                : row.isDebit
                  ? "Compra a Vista sem Juros Visa"
                  : row.name
                    ? "Estorno de Compra"
                    : "Pagamento Fatura Pix",
              row.name,
              row.inverted,
            ]),
            20,
            "Compras parceladas - Próximas Faturas",
            ["Próxima Fatura", "", "", "R$ 286,40"],
            ["Demais Faturas", "", "", "R$ 219,90"],
          ],
        ),
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts("credit_card", {
    "a rate table between two halves of the rows, and interest explained below them": (rows) => {
      const createCells = (row: Transaction): string[] => [
        row.dayMonth,
        `${row.name}${row.installment && ` - ${row.installment}`}`,
        formatTrailingMinus(-row.amountCents),
      ];
      const header = ["DATA", "DESCRIÇÃO", "VALOR R$"];
      return [
        [
          ...layOutRows(
            [30, 70, -400],
            [
              ["FATURA MENSAL CARTÃO MASTERCARD GOLD"],
              "VENCIMENTO 15/01/2027",
              "LANÇAMENTOS NO BRASIL",
              header,
              ["", "SALDO FATURA ANTERIOR", "1.870,22"],
              ...rows.slice(0, 7).map(createCells),
              10,
              ["Juros rotativo", "", "18,99%"],
              ["Multa", "", "R$ 42,99"],
              ["Mora", "", "R$ 21,49"],
            ],
          ),
          ...layOutPaymentSlip("R$ 2.149,29", "15/01/2027"),
        ],
        layOutRows(
          [30, 70, -400],
          [
            "LANÇAMENTOS NO BRASIL",
            header,
            ...rows.slice(7).map(createCells),
            ["TOTAL DA FATURA", "", "R$ 2.149,29"],
            "Encargos totais de R$366,22, serão cobrados no próximo mês",
            "PREVISÃO PARA FECHAMENTO DA PRÓXIMA FATURA",
            "05/02/2027",
          ],
        ),
      ];
    },
  }),
];
