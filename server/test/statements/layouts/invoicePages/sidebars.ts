import { layOutRows, type PageRow, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  formatWithSuffix,
} from "../../transactions.ts";
import { COVER, layOutCover } from "../pageParts.ts";

/** PDFs of cards: summaries and slips beside the rows. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "a rate table above the rows and the slip's stub on the right": (rows) => [
        [
          ...layOutRows(
            [30, 150, 250, 330],
            [
              "Fatura mensal",
              ["Encargos", "Ao mês", "Ao ano", "Máx. próximo período"],
              ["Rotativo", "15,90", "487,49", "17,90"],
              ["Saque", "17,90", "621,38", "19,90"],
            ],
            40,
            SMALL_TYPE,
          ),
          ...layOutRows(
            [30, 62, 230, -400],
            [
              ["Data", "Descrição", "Local", "Valor R$"],
              ...rows.map((row) => [
                row.dayMonth.replace("/", "."),
                `${row.installment && `COMPRA NO PAR (${row.installment})/`}${row.name || "PAGAMENTOS EFETUADOS"}`,
                "Loja 014",
                formatWithSuffix(row.amountCents, " (+)", " (-)"),
              ]),
            ],
            100,
            SMALL_TYPE,
          ),
          ...layOutRows(
            [440],
            [
              "Vencimento",
              "10/10/2026",
              6,
              "Total da fatura",
              "R$ 1.892,48",
              6,
              "Pagamento mínimo",
              "R$ 283,87",
            ],
            103,
          ),
        ],
      ],
      "a close sidebar, a rate column and minus signs off the baseline": (rows) => [
        layOutCover("Total da fatura"),
        [
          ...layOutRows(
            [45, 67, 204, -268, -305, -345, 347],
            [
              "Lançamentos",
              ["Data", "Histórico de Lançamentos", "Cidade", "US$", "Cotação", "R$"],
              ["", "", "", "", "do Dólar"],
              ["RITA M ALVES", "", "Cartão 4066 XXXX XXXX 4471"],
              ...rows.flatMap((row): PageRow[] => [
                [
                  row.dayMonth,
                  `${row.name || "PAGTO. POR DEB EM C/C"}${row.installment}`,
                  row.isDebit ? "SANTOS" : "",
                  ...(row.operation === "foreign" ? ["20,00", "5,5000"] : ["", ""]),
                  row.unsigned,
                ],
                ...(row.isDebit ? [] : [-6.5, ["", "", "", "", "", "", "-"], -3]),
              ]),
              "Total para RITA MARIA DE SOUZA",
              ["ALVES", "", "", "", "", "1.892,48"],
              ["Total da fatura em real", "", "", "", "", "1.892,48"],
            ],
            100,
            SMALL_TYPE,
          ),
          ...layOutRows(
            [364, 401, 453, 510],
            [
              "Limites",
              ["", "Total", "Utilizado", "Disponível em"],
              ["", "", "", "02/10/2026"],
              ["Compras", "R$ 8.000,00", "R$ 2.398,78", "R$ 5.601,22"],
              ["Saque", "R$ 800,00", "R$ 0,00", "R$ 800,00"],
              20,
              "Total parcelado para as próximas faturas",
              ["Próxima fatura", "", "", "R$ 286,40"],
              ["Demais faturas", "", "", "R$ 219,90"],
            ],
            113,
            SMALL_TYPE,
          ),
        ],
      ],
      "leader dots and a message box on the left": (rows) => [
        layOutCover("Total desta fatura"),
        [
          ...layOutRows(
            [25],
            [
              "Mensagem para você",
              "Em 15/10 começa a nossa",
              "semana de ofertas, com",
              "descontos de até R$ 50,00",
              "nas lojas parceiras.",
              "Consulte o regulamento.",
            ],
            60,
            SMALL_TYPE,
          ),
          ...layOutRows(
            [170, 205, -560],
            [
              ["Data", "Descrição", "Valor"],
              ...rows.map((row) => [
                row.dayMonth,
                `${row.name || "PAGAMENTO DEBITO EM CONTA"} ${row.installment} `.padEnd(90, "."),
                row.inverted,
              ]),
            ],
            60,
            SMALL_TYPE,
          ),
        ],
      ],
      "one page with the summary and the slip around CR-marked rows": (rows) => [
        [
          ...layOutRows(
            [30, 150, 290, 430],
            [
              ["TITULAR", "CARTÃO", "TOTAL DA SUA FATURA", "VENCIMENTO"],
              ["RITA M ALVES", "5300******4471", "R$ 1.892,48", "10/10/2026"],
            ],
          ),
          ...layOutRows(
            [30, 60, -320],
            [
              "LANÇAMENTOS NO BRASIL",
              ["DATA", "DESCRIÇÃO", "VALOR R$"],
              ["", "SALDO FATURA ANTERIOR", "1.204,77"],
              "RITA M ALVES 5300******4471",
              ...rows.map((row) => [
                row.dayMonth,
                `${row.name || "Pagamento de Fatura via PIX"}${row.isDebit ? ", SANTOS" : ""}${row.installment && ` - ${row.installment}`}`,
                formatWithSuffix(row.amountCents, "", " CR"),
              ]),
              ["TOTAL DA FATURA", "", "R$ 1.892,48"],
            ],
            110,
            SMALL_TYPE,
          ),
          ...layOutRows(
            [345, -500, -565],
            [
              "RESUMO DA FATURA EM R$",
              ["Total da fatura anterior:", "", "1.204,77"],
              ["Pagamentos efetuados/créditos:", "", "1.279,67"],
              ["Lançamentos atuais/débitos:", "", "1.967,38"],
              9.5,
              "SALDOS FUTUROS",
              ["Total de parcelas a pagar:", "", "506,30"],
              9.5,
              "PARCELE FÁCIL",
              ["Entrada até 10/10", "+ 5x", "480,11"],
              ["Entrada até 10/10", "+ 11x", "301,40"],
            ],
            110,
            SMALL_TYPE,
          ),
          ...layOutRows(
            [30, 150, 290, 430],
            [
              ["Local de pagamento", "", "", "Vencimento"],
              ["Pagável em qualquer banco", "", "", "10/10/2026"],
              ["Data do documento", "Espécie", "Nosso número", "(=) Valor do documento"],
              ["02/10/2026", "FT", "109/00481233-1", "1.892,48"],
            ],
            620,
          ),
        ],
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts("credit_card", {
    "a summary on the left of the rows": (rows) => [
      [
        ...layOutRows(
          [30, -190],
          [
            "Resumo da fatura",
            ["Vencimento", "15/01/2027"],
            ["Fatura anterior", "1.870,22"],
            ["Pagamentos", "-1.870,22"],
            ["Compras", "2.278,29"],
            ["Créditos", "-129,00"],
            ["Total a pagar", "2.149,29"],
          ],
        ),
        ...layOutRows(
          [230, 270, -565],
          [
            ["Data", "Estabelecimento", "Valor"],
            ...rows.map((row) => [row.dayMonth, `${row.name} ${row.installment}`, row.inverted]),
          ],
        ),
      ],
    ],
    "a sidebar of limits and rates beside the rows": (rows) => [
      COVER,
      [
        ...layOutRows(
          [30, 60, 215, -300, -345],
          [
            "Lançamentos",
            ["Data", "Histórico de Lançamentos", "Cidade", "US$", "R$"],
            ...rows.map((row) => [
              row.dayMonth,
              `${row.name} ${row.installment}`,
              row.isDebit ? "CURITIBA" : "",
              "",
              formatWithSuffix(row.amountCents, "", " -"),
            ]),
            ["Total para RITA M ALVES", "", "", "", "2.149,29"],
            ["Total da fatura em real", "", "", "", "2.149,29"],
          ],
        ),
        ...layOutRows(
          [370, -500, -570],
          [
            "Limites",
            ["", "Utilizado", "Disponível"],
            ["Compras", "R$ 3.020,10", "R$ 5.979,90"],
            ["Saque", "R$ 0,00", "R$ 900,00"],
            16,
            "Taxas mensais",
            ["Rotativo", "14,99%", "434,46%"],
            ["Parcelamento", "9,90%", "210,43%"],
          ],
        ),
      ],
    ],
  }),
];
