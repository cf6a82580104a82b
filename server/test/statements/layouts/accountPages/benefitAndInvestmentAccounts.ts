import { layOutRows, type PageRow } from "../../fileBuilders.ts";
import { definePdfLayouts, formatCurrency } from "../../transactions.ts";

/** PDFs of accounts: benefit cards and the cash accounts of brokers. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "the holder and a serial number on each row, and commas between thousands": (rows) => [
      layOutRows(
        [25, 70, 150, 240, 335, 450, -570],
        [
          "Extrato Cartão - Despesas",
          "Cartão RITA M ALVES - 030000000004471",
          "Data do Extrato De: 01/03/2026 Até: 31/03/2026",
          10,
          [
            "Data",
            "Nome",
            "Número de série",
            "Tipo de Transação",
            "Estabelecimento",
            "Ramo",
            "Valor",
          ],
          ...rows
            .toReversed()
            .flatMap((row): PageRow[] => [
              [
                `${row.dayMonth}/26`,
                "RITA M ALVES",
                "030000000004471",
                row.isDebit ? "Transação Compra" : "Transferência de",
                row.name,
                "",
                row.isDebit
                  ? formatCurrency(row.amountCents).replace(".", ",")
                  : formatCurrency(row.amountCents),
              ],
              -7,
              [
                "16:43:00",
                "",
                "",
                row.isDebit ? "" : "Saldo a Crédito",
                "",
                row.isDebit ? "Comércio" : "",
              ],
            ]),
          "Saldo no dia 21/04/2026 11:49:33: R$ 100,00",
        ],
        40,
        { fontSize: 7, lineHeight: 16 },
      ),
    ],
    "unsigned debits before credits and both totals in their own columns": (rows) => [
      layOutRows(
        [40, 100, -400, -480, -555],
        [
          "Extrato de Conta Investimento",
          "Período de 01/03/2026 a 31/03/2026",
          "Movimentação - Conta Investimento",
          ["Data", "Descrição", "Débito", "Crédito", "Saldo"],
          ["01/03/2026", "Saldo Inicial", "", "", "315,40"],
          ...rows.map((row) => [
            row.fullDate,
            row.name,
            row.isDebit ? row.unsigned : "",
            row.isDebit ? "" : row.unsigned,
            row.balance,
          ]),
          ["31/03/2026", "Saldo Final", "", "", "3.215,14"],
          ["Total de Créditos", "", "", "5.438,37"],
          ["Total de Débitos", "", "2.538,63"],
        ],
      ),
    ],
  }),
];
