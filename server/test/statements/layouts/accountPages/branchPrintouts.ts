import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatTrailingMinus,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: printouts of a branch's own systems. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "checking",
    {
      "dotted dates, a second date and codes for the batch, bank and origin": (rows) => [
        layOutRows(
          [25, 75, 125, 290, 320, 350, -440, -505, -570],
          [
            ["Extrato de Conta", "", "Conta Corrente"],
            ["Posição", "", "Data de emissão", "", "", "Agência (prefixo/dv)"],
            ["Agosto/2026", "", "04.01.2027", "", "", "0999-7"],
            [
              "Data",
              "Dia",
              "Histórico",
              "Lote",
              "Banco",
              "Origem",
              "Documento",
              "Valor - R$",
              "Saldo - R$",
            ],
            ["31.07.2026", "", "Saldo anterior", "", "", "", "", "", "315,40 C"],
            ...rows.flatMap((row): PageRow[] => [
              [
                row.fullDate.replaceAll("/", "."),
                row.fullDate.replaceAll("/", "."),
                `144-${row.operation}`,
                "13105",
                "237",
                "1999",
                "80301",
                formatWithSuffix(row.amountCents),
                row.endsDay ? formatWithSuffix(row.balanceCents) : "",
              ],
              -5,
              ["", "", row.name],
            ]),
            [
              "Bloqueado - R$",
              "",
              "Disponível - R$",
              "CPMF cobrado - R$",
              "",
              "",
              "Vencimento",
              "",
              "Limite - R$",
            ],
            ["0,00", "", "1.710,44 C", "0,00", "", "", "30.04.2027", "", "1.000,00"],
          ],
          40,
          { fontSize: 7, lineHeight: 14 },
        ),
      ],
      "six-digit dates under abbreviated balances": (rows) => [
        layOutRows(
          [40, 95, 145, -430, -530],
          [
            "SISTEMA DE AUTO ATENDIMENTO",
            ["SALDOS E LANCAMENTOS", "", "", "", "02/09/2026 10:12:44"],
            ["SDO DISP:", "", "1.710,44C", "LIMITE..:", "1.000,00"],
            ["SDO TOT:", "", "2.710,44C", "SDO CTBL:", "1.710,44C"],
            ["DATA MOV", "NR.DOC", "DESCRICAO", "VALOR", "SALDO"],
            ...rows.flatMap((row): PageRow[] => [
              [
                `${row.day}0826`,
                "031112",
                row.name,
                formatWithSuffix(row.amountCents, "D", "C"),
                formatWithSuffix(row.balanceCents, "D", "C"),
              ],
              row.endsDay
                ? [
                    `${row.day}0826`,
                    "000000",
                    "SALDO DIA",
                    "0,00C",
                    formatWithSuffix(row.balanceCents, "D", "C"),
                  ]
                : 0,
            ]),
          ],
        ),
      ],
      "a month in the title, an origin column and sweeps listed as balances": (rows) => [
        layOutRows(
          [30, 75, 330, -460, -555],
          [
            ["Agencia", "Conta", "Nome"],
            ["0999", "99001-4", "RITA M ALVES", "", "AGOSTO/2026"],
            ["Data", "Historico de Lancamentos", "Orig", "Valor (R$)", "Saldo (R$)"],
            ["01/08", "SALDO INICIAL", "", "", "315,40"],
            ...rows.flatMap((row): PageRow[] => [
              [
                row.dayMonth,
                row.name,
                row.isDebit ? "0999" : "",
                formatTrailingMinus(row.amountCents),
                row.endsDay ? formatTrailingMinus(row.balanceCents) : "",
              ],
              row.endsDay
                ? [
                    row.dayMonth,
                    "SDO CTA/APL AUTOMATICAS",
                    "",
                    "",
                    formatTrailingMinus(row.balanceCents + 50_000),
                  ]
                : 0,
            ]),
            ["31/08", "SALDO FINAL", "", "", "1.710,44"],
          ],
        ),
      ],
      "an accounting date, a history code and a reference month": (rows) => [
        layOutRows(
          [30, 95, 150, 215, -480, -565],
          [
            "Extrato de Conta para Simples Conferencia - USO INTERNO",
            ["Mes Referencia", "", "Tipo Consolidacao"],
            ["08/2026", "", "Mensal"],
            [
              "Dt. Contabil",
              "Historico",
              "N documento",
              "Descricao historico",
              "Valor (R$)",
              "Saldo (R$)",
            ],
            ["01/08/2026", "0000", "000000", "SALDO INICIAL", "0,00", "315,40"],
            ...rows.map((row) => [
              row.fullDate,
              "4512",
              "000000",
              row.name,
              row.signed,
              row.balance,
            ]),
          ],
        ),
      ],
      "a date and time over two lines and a withdrawable balance": (rows) => [
        layOutRows(
          [40, 120, 330, 410, 490],
          [
            ["RITA M ALVES", "", "", "", "Cliente desde: 11/03/2019"],
            ["MOVIMENTAÇÕES", "", "1 DE AGOSTO DE 2026 A 31 DE AGOSTO DE 2026"],
            ["Data/Hora", "Descrição das Movimentações", "Valor", "Saldo", "Saldo Sacável"],
            4,
            ...rows
              .toReversed()
              .flatMap((row) =>
                centerRow(
                  [row.fullDate],
                  [
                    "",
                    row.name,
                    `${row.isDebit ? "- " : ""}R$ ${row.unsigned}`,
                    formatCurrency(row.balanceCents),
                    row.balanceCents > 0 ? formatCurrency(row.balanceCents - 1000) : "-",
                  ],
                  ["10:12:44"],
                ),
              ),
          ],
        ),
      ],
      "long day headings with the weekday and the detail under the description": (rows) => [
        layOutRows(
          [30, 130, 190, -480, -565],
          [
            ["Cliente:", "RITA M ALVES"],
            ["Data:", "02/09/2026 - 10:12"],
            ["Saldo próprio", "Saldo bloqueado", "", "Limite contratado"],
            ["R$ 1.710,44 C", "R$ 0,00 C", "", "R$ 1.000,00 C"],
            ...rows.flatMap((row): PageRow[] => [
              ...(row.startsDay
                ? [
                    `${Number(row.day)} de Agosto de 2026, segunda-feira`,
                    ["Data/Hora", "Nr. Doc.", "Descrição/Detalhamento", "Valor (R$)", "Saldo(R$)"],
                  ]
                : []),
              [
                `${row.fullDate} 10:12:44`,
                "031112",
                row.operation.toUpperCase(),
                formatWithSuffix(row.amountCents),
                formatWithSuffix(row.balanceCents),
              ],
              -5,
              ["", "", row.name],
            ]),
          ],
          30,
          { fontSize: 8, lineHeight: 15 },
        ),
      ],
      "a centred date and the consolidated balance above each day's rows": (rows) => [
        layOutRows(
          [60, 270, -540],
          [
            "dados gerais",
            ["nome", "agência/conta", "data"],
            ["RITA M ALVES", "0999/99001-4", "02/09/2026"],
            "extrato completo",
            ...rows.toReversed().flatMap((row): PageRow[] => [
              ...(row.endsDay
                ? [
                    ["", `${row.day} de agosto de 2026`],
                    ["saldo do dia consolidado", "", formatCurrency(row.balanceCents)],
                  ]
                : []),
              [row.name, "", `${row.isDebit ? "- " : ""}R$ ${row.unsigned}`],
            ]),
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
