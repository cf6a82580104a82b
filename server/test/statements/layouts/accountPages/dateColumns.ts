import { centerRow, layOutRows, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatTrailingMinus,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: the ways to print a row's own date. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "checking",
    {
      "the day above its month in the date column": (rows) => [
        layOutRows(
          [50, 95, -540],
          [
            "Extrato",
            "Últimos 30 dias - gerado em 01/09/2026",
            ["Saldo disponível", "", "R$ 1.710,44"],
            10,
            ...rows
              .toReversed()
              .flatMap((row) =>
                centerRow(
                  [row.endsDay ? row.day : "", row.operation],
                  ["", "", formatCurrency(row.amountCents)],
                  [row.endsDay ? "AGO" : "", row.name],
                ),
              ),
          ],
        ),
      ],
      "day numbers under a month heading and a letter-spaced header": (rows) => [
        layOutRows(
          [40, 62, 330, -470],
          [
            ["B A N C O  D O  S U L", "", "", "02/09/2026"],
            "CONTA..: 35.004812.0-7",
            ["SALDO DISPONIVEL.................R$", "", "", "1.502,10"],
            ["LIMITE DA CONTA..................R$", "", "", "2.000,00"],
            "TAXA DE JUROS: 7,90% A.M.  VENCIMENTO 15/01/2027",
            ["DIA HISTORICO", "", "DOCUMENTO", "V A L O R"],
            "------------- MOVIMENTOS DA CONTA CORRENTE -------------",
            ["", "SALDO ANT EM 31/07/2026", "", "315,40"],
            ["++", "MOVIMENTOS AGO/2026"],
            ...rows.flatMap((row) => [
              [
                row.startsDay ? row.day : "",
                row.operation.toUpperCase(),
                "065918",
                formatTrailingMinus(row.amountCents),
              ],
              ["", `NOME: ${row.name}`],
              row.endsDay ? ["", "SALDO NA DATA", "", formatTrailingMinus(row.balanceCents)] : 0,
            ]),
          ],
          40,
          SMALL_TYPE,
        ),
      ],
      "one-digit days under a reference month": (rows) => [
        layOutRows(
          [40, 70, 330, -460, -555],
          [
            "EXTRATO CONSOLIDADO",
            ["Mês: Agosto/2026", "", "Data de Emissão: 02/09/2026"],
            "< RESUMO DAS MOVIMENTAÇÕES NO PERÍODO >",
            ["> CONTA CORRENTE", "", "", "315,40", "1.710,44"],
            "> DEMONSTRATIVO DA MOVIMENTAÇÃO DE CONTA CORRENTE",
            ["DIA", "HISTÓRICO", "DOCUMENTO", "VALOR", "SALDO"],
            ["1", "SALDO ANTERIOR", "", "0,00", "315,40"],
            ...rows.map((row) => [
              row.startsDay ? `${Number(row.day)}` : "",
              `${row.operation} ${row.name}`,
              "474",
              formatWithSuffix(row.amountCents, "-", "+"),
              row.endsDay ? formatTrailingMinus(row.balanceCents) : "",
            ]),
          ],
        ),
      ],
      "legend letters after the date and spaced month names": (rows) => [
        layOutRows(
          [28, 70, 85, 321, -438, -558],
          [
            "Saldo resumido",
            ["descrição", "", "", "", "", "saldo (R$)"],
            ["saldo em conta corrente", "", "", "", "", "1.502,10"],
            ["(+) limite da conta", "", "", "", "", "2.000,00"],
            "Extrato conta corrente / Lançamentos",
            "período: 01/08/2026 até 31/08/2026",
            ["data", "", "lançamentos", "ag/origem", "valor (R$)", "saldo (R$)"],
            ["03 / ago", "", "SALDO INICIAL", "", "", "315,40"],
            ...rows.flatMap((row, index) => [
              [
                `${row.day} / ago`,
                index % 4 === 1 ? "D" : "",
                row.name,
                "4015",
                formatWithSuffix(row.amountCents, " -", ""),
              ],
              row.endsDay
                ? [`${row.day} / ago`, "", "SDO CTA/APL AUTOMATICAS", "", "", row.balance]
                : 0,
            ]),
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...definePdfLayouts("checking", {
    "two date columns under a header of two lines": (rows) => [
      layOutRows(
        [40, 100, 160, 270, -555],
        [
          "Extrato exportado no dia 2 de abril de 2026 às 10:15",
          [
            "Março 2026 ( 01/03/2026 - 31/03/2026 )",
            "",
            "",
            "",
            "Entradas: R$ 5.438,37 • Saídas: R$ 2.538,63",
          ],
          ["Data", "Data"],
          -11,
          ["", "", "Tipo", "Descrição", "Valor"],
          -11,
          ["lançamento", "contábil"],
          ...rows.flatMap((row) => [
            [
              row.dayMonth,
              "31/03",
              row.isDebit ? "Saída PIX" : "Entrada PIX",
              row.name,
              formatCurrency(row.amountCents),
            ],
            row.endsDay
              ? [`Saldo do dia ${row.dayMonth}/26`, "", "", "", formatCurrency(row.balanceCents)]
              : 0,
          ]),
        ],
      ),
    ],
    "a sequence number before the date and weekday abbreviations": (rows) => [
      layOutRows(
        [30, 60, 140, -470, -555],
        [
          "Conta 48812-3 - Folha 1",
          ["Seq.", "Data", "Histórico", "Valor", "Saldo"],
          ...rows.map((row, index) => [
            `${index + 11}`,
            `${row.fullDate} (qui)`,
            `${row.operation} - ${row.name}`,
            formatWithSuffix(row.amountCents),
            formatWithSuffix(row.balanceCents),
          ]),
          ["", "", "Quantidade de lançamentos: 13"],
        ],
      ),
    ],
  }),
];
