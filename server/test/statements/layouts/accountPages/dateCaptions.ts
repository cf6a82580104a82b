import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: a date or a time on a row's second line. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "the date under each description": (rows) => [
      layOutRows(
        [60, -400],
        [
          "Histórico de movimentações",
          ...rows.flatMap((row): PageRow[] => [
            8,
            row.operation,
            -6,
            [row.name, formatCurrency(row.amountCents)],
            -6,
            `${row.fullDate} às 14:32`,
          ]),
        ],
      ),
    ],
    "times under the dates and a counterparty column": (rows) => [
      layOutRows(
        [30, 90, 140, 260, 380, -490, -570],
        [
          "Extrato por período",
          ["Data", "Nr. Doc.", "Histórico/Complemento", "Favorecido", "CPF/CNPJ", "Valor", "Saldo"],
          ...rows
            .toReversed()
            .flatMap((row) => [
              4,
              [row.fullDate],
              -11,
              [
                "",
                "041207",
                row.operation,
                row.name,
                "***.990.114-**",
                formatWithSuffix(row.amountCents),
                formatWithSuffix(row.balanceCents),
              ],
              -11,
              ["12:07:44"],
            ]),
        ],
      ),
    ],
    "the date and reference in a caption under signed columns": (rows) => [
      layOutRows(
        [40, -410, -480, -555],
        [
          "Extrato em BRL",
          "1 de março de 2026 [GMT-03:00] - 31 de março de 2026 [GMT-03:00]",
          ["Saldo em BRL em 31 de março de 2026", "", "", "3.215,14 BRL"],
          ["Descrição", "Entrada", "Saída", "Valor"],
          ...rows
            .toReversed()
            .flatMap((row): PageRow[] => [
              6,
              [
                `${row.operation}: ${row.name}`,
                row.isDebit ? "" : row.signed,
                row.isDebit ? row.signed : "",
                row.balance,
              ],
              -5,
              `${Number(row.day)} de março de 2026 | Transação: CARD-4812733`,
            ]),
        ],
      ),
    ],
  }),
  ...definePdfLayouts(
    "checking",
    {
      "a voucher card's list with a caption of date and time": (rows) => [
        layOutRows(
          [60, -520],
          [
            "Extrato do benefício",
            "Cartão final 4471",
            "Saldo disponível",
            "R$ 1.710,44",
            "Próximo benefício em 05/09/2026: R$ 800,00",
            ["Gasto médio diário sugerido", "R$ 57,01"],
            12,
            "Agosto de 2026",
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                6,
                ...centerRow(
                  [row.name],
                  ["", `${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`],
                  [`${row.dayMonth} às 12h31 • ${row.operation}`],
                ),
              ]),
          ],
        ),
      ],
      "an effective time under each date and signed amounts beside marked balances": (rows) => [
        layOutRows(
          [36, 110, 175, -455, -560],
          [
            "02/09/2026 11:22:20",
            ["Saldo anterior ao período solicitado", "", "", "", "R$ 315,40 C"],
            "Extrato no período de 01/08/2026 à 31/08/2026",
            ...centerRow(
              ["Data"],
              ["", "Documento", "Histórico", "Valor", "Saldo"],
              ["Data Efetiva"],
            ),
            ...rows.flatMap((row): PageRow[] => [
              ...centerRow(
                [row.fullDate, "", row.operation.toUpperCase()],
                [
                  "",
                  "012219",
                  "",
                  `${row.isDebit ? "- " : ""}R$ ${row.unsigned}`,
                  `R$ ${formatWithSuffix(row.balanceCents)}`,
                ],
                ["01/08 22:19", "", row.name],
              ),
              row.endsDay
                ? [row.fullDate, "", "SALDO DIA", "", `R$ ${formatWithSuffix(row.balanceCents)}`]
                : 0,
            ]),
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...definePdfLayouts("checking", {
    "each date right under its amount": (rows) => [
      layOutRows(
        [40, -555],
        [
          "Extrato",
          10,
          ...rows.flatMap((row): PageRow[] => [
            [row.name, formatCurrency(row.amountCents)],
            -5,
            [row.operation, row.fullDate],
            10,
          ]),
        ],
      ),
    ],
  }),
];
