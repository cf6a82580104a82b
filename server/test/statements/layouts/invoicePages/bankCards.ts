import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  filterByOperation,
  FOREIGN_CARD_TRANSACTIONS,
  formatCurrency,
  formatShortDate,
  formatWithSuffix,
  type Transaction,
} from "../../transactions.ts";
import { layOutCover } from "../pageParts.ts";

/** PDFs of cards: whole invoices of banks and cooperatives. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "times, cities and channels, with names centred on two lines": (rows) => [
        layOutRows(
          [40, 300, -555],
          [
            ["Total fatura de outubro", "Vencimento 10/out"],
            "R$ 1.892,48",
            "Emitido em 03/10/2026",
            20,
            "Resumo da fatura",
            ["Total da fatura anterior", "", "1.204,77"],
            ["Pagamentos | Créditos", "", "-1.279,67"],
            ["Despesas atuais | Débitos no Brasil", "", "1.857,38"],
            ["Despesas atuais | Débitos no exterior", "", "110,00"],
            ["Total desta Fatura", "", "1.892,48"],
          ],
        ),
        layOutRows(
          [30, 100, 165, 225, 390, -490, -570],
          [
            "Transações",
            ["Cartão Rita M Alves (final 4471)", "", "", "", "", "", "Total cartão R$ 1.892,48"],
            [
              "Data e hora",
              "Cidade",
              "Compra",
              "Descrição",
              "Parcela",
              "Valor em dólar",
              "Valor em reais",
            ],
            ...rows.toReversed().flatMap((row): PageRow[] => {
              const cells = [
                `${formatShortDate(row, "/")} 10:10`,
                row.isDebit ? "Santos" : "",
                row.isDebit ? "Presencial" : "",
                row.name || "Pagamento 024107334",
                row.installment,
                row.operation === "foreign" ? "US$ 20,00" : "",
                formatCurrency(-row.amountCents),
              ];
              return row.name.length > 16
                ? centerRow(["", "", "", row.name], cells.with(3, ""), ["", "", "", "Bra"])
                : [cells];
            }),
          ],
        ),
      ],
      "a country column, a minus after the currency and category subheadings": (rows) => {
        const createCells = (row: Transaction): string[] => [
          row.dayMonth,
          `${row.name || "PGTO. COBRANCA 2958 000000200"}${row.installment && ` PARC ${row.installment}`}`,
          row.operation === "foreign" ? "CA" : "BR",
          `R$ ${row.inverted}`,
        ];
        return [
          layOutCover("Valor"),
          layOutRows(
            [40, 80, 420, -555],
            [
              "Lançamentos nesta fatura",
              "Rita M Alves (Cartão 4471)",
              ["Data", "Descrição", "País", "Valor"],
              ["", "SALDO FATURA ANTERIOR", "BR", "R$ 1.204,77"],
              ["", "Pagamentos/Créditos"],
              ...filterByOperation(rows, "payment", "refund").map(createCells),
              ["", "Restaurantes"],
              ...filterByOperation(rows, "purchase").slice(0, 3).map(createCells),
              ["", "Bancos"],
              ...filterByOperation(rows, "purchase").slice(3).map(createCells),
              ["", "Outros lançamentos"],
              ...filterByOperation(rows, "foreign").map(createCells),
              ["", "*** 20,00 DOLAR AMERICANO"],
              ["", "Cotação do Dólar de 21/09: R$ 5,5000"],
              ...filterByOperation(rows, "tax").map(createCells),
              ["", "Compras parceladas"],
              ...filterByOperation(rows, "installment").map(createCells),
              ["", "Subtotal", "", "R$ 1.892,48"],
              ["", "Total da Fatura", "", "R$ 1.892,48"],
              20,
              "Parcelamentos Próxima Fatura",
              ["14/12", "ELETRO CAMPOS PARC 11/12", "BR", "R$ 219,90"],
              ["22/07", "CALCADOS PE LEVE PARC 04/04", "BR", "R$ 66,50"],
              ["", "Total parcelado para próxima fatura", "", "R$ 286,40"],
            ],
          ),
        ];
      },
      "reais and dollars for each card, and the tax as a row of its own": (rows) => [
        layOutCover("Pagamento total"),
        layOutRows(
          [40, 100, -470, -555],
          [
            "RITA M ALVES - 4998********4471",
            ["Data", "Descrição", "R$", "US$"],
            ...rows
              .filter((row) => row.name)
              .map((row) => [
                row.fullDate.replace("/20", "/"),
                row.name + (row.installment && ` - Parcela ${row.installment}`),
                row.inverted,
                row.operation === "foreign" ? "20,00" : "0,00",
              ]),
            ["", "Subtotal", "1.892,48", "20,00"],
            20,
            "RITA M ALVES",
            ["Data", "Descrição", "R$", "US$"],
            ["10/09/26", "Pagamentos Validos Normais", "-1.204,77", ""],
            ["", "Subtotal", "-1.204,77", "0,00"],
            20,
            "As informações acima valem até 03/10/2026.",
          ],
        ),
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...definePdfLayouts(
    "credit_card",
    {
      "limits left of the first rows, which continue in two columns": (rows) => {
        const type = { fontSize: 5.5, lineHeight: 8 };
        const header = ["Data", "Descrição", "", "Cidade/País", "Valor U$$", "Crédito/Débito"];
        const createCells = (row: Transaction): string[] => [
          row.dayMonth,
          row.name || "OBRIGADO PELO PAGAMENTO",
          row.installment.replace("/", " DE "),
          row.name ? "SANTOS" : "",
          row.operation === "foreign" ? "20,00" : "",
          formatWithSuffix(row.amountCents, "D", "C"),
        ];
        const [leftXs, rightXs] = [
          [34, 54, 112, 151, -240, -295],
          [307, 331, 389, 428, -515, -572],
        ];
        return [
          layOutRows(
            [47, 125, 329, 477],
            [
              ["4111.XXXX.XXXX.4471", "", "", "VENCIMENTO"],
              ["RITA M ALVES", "", "", "10/10/2026"],
              ["", "", "VALOR TOTAL DESTA FATURA"],
              ["", "", "R$ 1.892,48"],
              ["", "", "Limite Total ----------------", "R$ 10.000,00"],
              ["TOTAL", "", "MÍNIMO**"],
              ["R$ 1.892,48", "não paga juros!", "R$ 283,87"],
            ],
          ),
          [
            ...layOutRows(
              [28, -290],
              [
                "Limites",
                ["TOTAL", "R$ 10.000,00"],
                ["UTILIZADO", "R$ 2.398,78"],
                ["SAQUE", "R$ 1.000,00"],
                30,
                "Encargos",
                ["MULTA", "2,00%"],
                ["ROTATIVO", "10,59% a.m"],
                20,
                "Programa de Pontos",
                ["Bonificação", "0"],
                ["Fator Conversão", "2,30"],
              ],
              70,
              { fontSize: 6, lineHeight: 11 },
            ),
            ...layOutRows(
              rightXs,
              [
                ["Melhor data para compra:", "", "01/11/2026"],
                "DESPESAS A VENCER: R$506,30",
                20,
                "Demonstrativo",
                header,
                ["01/09", "TOTAL DA FATURA ANTERIOR", "", "", "", "1.204,77D"],
                ...filterByOperation(rows, "payment", "refund").map(createCells),
                ["Total", "", "", "", "", "74,90 C"],
                8,
                "RITA M ALVES (Cartão 4471)",
                "COMPRAS (Cartão 4471)",
                header,
                ...filterByOperation(rows, "purchase").slice(0, 5).map(createCells),
              ],
              70,
              type,
            ),
          ],
          [
            ...layOutRows(
              leftXs,
              [
                "Demonstrativo",
                header,
                ...filterByOperation(rows, "purchase").slice(5).map(createCells),
                ["Total COMPRAS", "", "", "", "", "1.567,13D"],
                "COMPRAS PARCELADAS (Cartão 4471)",
                ...filterByOperation(rows, "installment").map(createCells),
                ["Total COMPRAS PARCELADAS", "", "", "", "", "286,40D"],
              ],
              60,
              type,
            ),
            ...layOutRows(
              rightXs,
              [
                "Demonstrativo",
                header,
                "COMPRAS INTERNACIONAIS (Cartão 4471)",
                ...filterByOperation(rows, "foreign", "tax").map(createCells),
                ["Total final (cartão 4471)", "", "", "", "", "1.967,38D"],
                8,
                ["", "Valor total desta fatura", "", "R$ 1.892,48 D"],
              ],
              60,
              type,
            ),
          ],
        ];
      },
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
