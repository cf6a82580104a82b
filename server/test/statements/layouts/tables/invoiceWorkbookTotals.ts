import { createWorkbook } from "../../fileBuilders.ts";
import { defineLayouts, FOREIGN_CARD_TRANSACTIONS } from "../../transactions.ts";

/** Workbooks of cards that print totals above or between their tables. */
export const LAYOUTS = [
  ...defineLayouts(
    "credit_card",
    {
      "open invoice XLSX with a partial value beside the card and a total under the rows": (rows) =>
        createWorkbook({
          Lançamentos: [
            [null, "Nome", "Rita M Alves"],
            [null, "Conta", "99001-4"],
            [],
            [null, "Fatura Aberta - Outubro/2026"],
            [null, "Cartão", null, null, null, null, "Valor (parcial)", null, "Vencimento"],
            [
              null,
              "Black Pontos Mastercard - final 4471",
              null,
              null,
              null,
              null,
              1892.48,
              null,
              new Date("2026-10-10"),
            ],
            [],
            [null, "Lançamentos"],
            [
              null,
              "Data",
              "Lançamento",
              "Parcelamento",
              "Valor",
              null,
              "Titularidade",
              "Nome",
              "Tipo do cartão",
              "Número do cartão",
            ],
            ...rows
              .toReversed()
              .map((row) => [
                null,
                new Date(row.date),
                row.name || "Pagamento Efetuado",
                row.installment && `Parcela ${row.installment.replace("/", " de ")}`,
                -row.amountCents / 100,
                null,
                "Titular",
                "Rita M Alves",
                "Virtual recorrente",
                "****4471",
              ]),
            [null, null, "Total", null, 687.71],
          ],
        }),
      "invoice XLSX with a kind of purchase, an authorization code and a total over each table": (
        rows,
      ) =>
        createWorkbook({
          Titular: [
            [null, "Fatura Cartão de Crédito", null, null, null, null, "Outubro/2026"],
            [],
            [null, "Vencimento", null, "10/10"],
            [null, "Total da fatura", null, 1892.48],
            [],
            [null, "Pagamentos feitos pelo cliente", null, null, -1204.77],
            [],
            [null, "Data", "Descrição", null, "Valor"],
            [null, new Date("2026-09-10"), "Pagamento de fatura", null, -1204.77],
            [],
            [null, "Total de compras e despesas", null, null, 1892.48],
            [],
            [
              null,
              "Data",
              "Descrição",
              null,
              "Valor",
              "Tipo de compra",
              "Código de autorização",
              "Final Cartão",
            ],
            ...rows
              .filter((row) => row.name)
              .map((row) => [
                null,
                new Date(row.date),
                row.name + (row.installment && ` (${row.installment})`),
                null,
                -row.amountCents / 100,
                row.installment ? "Parcela sem juros" : "Compra à vista",
                "OWJ4F1",
                "4471",
              ]),
          ],
        }),
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
