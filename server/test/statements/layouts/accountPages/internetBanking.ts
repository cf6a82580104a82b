import { layOutRows, type PageRow } from "../../fileBuilders.ts";
import { definePdfLayouts, formatWithSuffix, OVERDRAFT_TRANSACTIONS } from "../../transactions.ts";

/** PDFs of accounts: pages printed from the internet banking of banks and cooperatives. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "checking",
    {
      "time stamps under a header that names no date, and zeroed balance rows": (rows) => [
        layOutRows(
          [25, 120, 160, 280, 400, -510, -570],
          [
            "Extrato por período",
            ["Cliente", "RITA M ALVES"],
            ["Conta", "0999 / 1288.000990014-0"],
            ["Data", "02/09/2026 - 23:00"],
            ["Período dos lançamentos", "", "01/08/2026 até 31/08/2026"],
            ["SALDO ANTERIOR", "", "", "", "", "", "R$ 315,40 C"],
            [
              "Lançamentos",
              "Nr. Doc",
              "Histórico/Complemento",
              "Favorecido",
              "CPF/CNPJ",
              "Valor",
              "Saldo",
            ],
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                row.endsDay
                  ? [
                      `${row.fullDate} - 00:00:00`,
                      "000000",
                      "SALDO DIA",
                      "",
                      "",
                      "0,00 C",
                      formatWithSuffix(row.balanceCents),
                    ]
                  : 0,
                [
                  `${row.fullDate} - 11:11:50`,
                  "221117",
                  row.operation.toUpperCase(),
                  row.name,
                  "**604.748/0***",
                  formatWithSuffix(row.amountCents),
                  formatWithSuffix(row.balanceCents),
                ],
              ]),
          ],
          40,
          { fontSize: 7, lineHeight: 18 },
        ),
      ],
      "future rows from today on, above the period's signed rows": (rows) => [
        layOutRows(
          [40, 110, 300, -555],
          [
            ["Extrato de conta corrente", "", "Momento de emissão", "Período das movimentações"],
            ["", "", "01/09/2026 às 10:12", "01/08/2026 a 31/08/2026"],
            10,
            ["Saldo em conta", "Saldo bloqueado", "Lançamento a conferir", "Bloqueio judicial"],
            ["R$ 1.710,44", "R$ 0,00", "R$ 0,00", "R$ 0,00"],
            10,
            "Lançamentos futuros a partir de hoje, 01/09/2026",
            ["01/09/2026", "Encargos de cheque especial", "", "- R$ 12,75"],
            ["10/09/2026", "Cesta de relacionamento", "", "- R$ 34,90"],
            10,
            "Movimentações de 01/08/2026 a 31/08/2026",
            ["Data", "Descrição", "", "Valor"],
            ...rows.map((row) => [
              row.fullDate,
              `${row.operation.toUpperCase()} - ${row.name}`,
              "",
              `${row.isDebit ? "-" : "+"} R$ ${row.unsigned}`,
            ]),
          ],
        ),
      ],
      "each date on its day's balance row and spaced minus signs, newest first": (rows) => [
        layOutRows(
          [40, 120, 380, -555],
          [
            "Extrato de Conta Corrente",
            "Período: 01/08/2026 à 31/08/2026",
            10,
            ["Data", "Lançamento", "Nº Documento", "Valor (R$)"],
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                row.endsDay
                  ? [row.fullDate, "Saldo do dia", "", row.balance.replace("-", "- ")]
                  : 0,
                ["", `${row.operation} ${row.name}`, "885078361", row.signed.replace("-", "- ")],
              ]),
          ],
        ),
      ],
      "the date on a row's first line and a worded type on its second": (rows) => [
        layOutRows(
          [30, 90, 330, 390, -495, -565],
          [
            "Extrato",
            "Data e hora: 08/09/2026 10:12",
            "Período: 01/08/2026 a 31/08/2026",
            "Lançamentos",
            ["Data", "Descrição", "Documento", "Tipo", "Valor", "Saldo (R$)"],
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                [row.fullDate, row.operation.toUpperCase()],
                -6,
                [
                  "",
                  `${row.isDebit ? "FAVORECIDO" : "REMETENTE"} ${row.name} ${row.dayMonth}`,
                  "123456",
                  row.isDebit ? "Débito" : "Crédito",
                  row.unsigned,
                  row.balance,
                ],
                4,
              ]),
          ],
        ),
      ],
      "the previous balance as each day's heading, and a loan's due date after the summary": (
        rows,
      ) => [
        layOutRows(
          [60, 130, -480],
          [
            ["21/09/2026, 12:00", "", "Sistema de Gestão de Cooperativas"],
            10,
            "EXTRATO CONSOLIDADO DE CONTA CORRENTE",
            "AGENCIA: 0999 CONTA: 99001-4",
            "PERIODO: 01/08/2026 A 31/08/2026",
            "=".repeat(80),
            ...rows.flatMap((row): PageRow[] => [
              row.startsDay
                ? [
                    row.fullDate,
                    "SALDO ANT.:",
                    formatWithSuffix(row.balanceCents - row.amountCents),
                  ]
                : 0,
              ["", row.operation.toUpperCase()],
              [
                "",
                `(${row.isDebit ? "PARA" : "DE"}: ${row.name})`,
                formatWithSuffix(row.amountCents),
              ],
            ]),
            "=".repeat(80),
            ["(=) SALDO ....................:", "", "1.710,44 C"],
            ["(+) LIMITE DE CREDITO.........:", "", "5.000,00 C"],
            ["(=) SALDO DISPONIVEL P/SAQUE..:", "", "6.710,44 C"],
            12,
            "LANCAMENTOS FUTUROS",
            ["07/10/2026", "PGTO PARCELA EMPREST", "2.000,00"],
            "CREDITO PRE-APROVADO R$ 10.000,00",
          ],
          30,
          { fontSize: 8, lineHeight: 12 },
        ),
      ],
      "a documents column before the history and marks after the currency": (rows) => [
        layOutRows(
          [30, 80, 170, -565],
          [
            "EXTRATO DE CONTA CORRENTE   02/09/2026 - 10:12:44",
            "Periodo: 01/08/2026 - 31/08/2026",
            "HISTÓRICO DE MOVIMENTAÇÃO",
            ["Data", "Documento", "Histórico", "Valor"],
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                row.endsDay
                  ? [
                      row.dayMonth,
                      "",
                      "SALDO DO DIA",
                      `R$ ${formatWithSuffix(row.balanceCents, "D", "C")}`,
                    ]
                  : 0,
                [
                  row.dayMonth,
                  row.operation.startsWith("Pix") ? "Pix" : "MASTERCARD",
                  row.operation.toUpperCase(),
                  `R$ ${formatWithSuffix(row.amountCents, "D", "C")}`,
                ],
                -6,
                ["", "", `${row.name} ***.791.454-**`],
              ]),
            ["31/07", "", "SALDO BLOQUEADO ANTERIOR", "R$ 0,00*"],
            ["31/07", "", "SALDO ANTERIOR", "R$ 315,40C"],
            8,
            "RESUMO",
            ["Saldo em conta:", "", "", "1.710,44C"],
            ["Cheque especial contratado:", "", "", "1.000,00C"],
            ["Juros vencidos provisionados:", "", "", "4,10D"],
            "ENCARGOS A VENCER",
            ["Previsão de IOF:", "", "", "0,92D"],
          ],
          30,
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
