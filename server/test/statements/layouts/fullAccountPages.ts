import { centerRow, layOutRows, type PageRow, SMALL_TYPE } from "../fileBuilders.ts";
import {
  formatCents,
  formatCurrency,
  formatWithSuffix,
  type PageLayouts,
  type Transaction,
} from "../transactions.ts";

export function formatDayBalance(rows: Transaction[], { date }: Transaction): string {
  return formatCurrency(rows.findLast((row) => row.date === date).balanceCents);
}

export function formatTrailingMinus(cents: number): string {
  return formatWithSuffix(cents, "-", "");
}

/** Whole statements of `OVERDRAFT_TRANSACTIONS`, with their summaries, legends and appendices. */
export const FULL_ACCOUNT_PAGES: PageLayouts = {
  "a legend left of the table and investment balances among the rows": (rows) => [
    [
      ...layOutRows(
        [30, 250, -420, -560],
        [
          ["extrato mensal", "ag 0412 cc 30918-2", "ago 2026", "001|002"],
          ["", "", "saldo em 31/07/26", "saldo em 31/08/26"],
          ["", "", "R$ 315,40", "R$ 1.710,44"],
          ["", "entradas (créditos)"],
          ["", "Transferências, DOCs e TEDs", "100%", "4.480,00"],
          ["", "Outras entradas", "0%", "0,12"],
          ["", "total", "", "4.480,12"],
          ["", "saídas (débitos)"],
          ["", "Outras saídas", "100%", "3.085,08"],
          ["", "total", "", "3.085,08"],
          "Conta Corrente | Movimentação",
        ],
      ),
      ...layOutRows(
        [30],
        [
          "A = agendamento",
          "B = ações movimentadas",
          "pela Bolsa de Valores",
          "C = crédito a compensar",
          "D = débito a compensar",
          "G = aplicação programada",
          "P = poupança automática",
        ],
        230,
        SMALL_TYPE,
      ),
      ...layOutRows(
        [150, 200, -400, -470, -560],
        [
          ["data", "descrição", "entradas R$", "saídas R$", "saldo R$"],
          ["", "", "(créditos)", "(débitos)"],
          ["31/07", "Saldo anterior", "", "", "315,40"],
          ...rows.flatMap((row) => [
            [
              row.startsDay ? row.dayMonth : "",
              `${row.operation} ${row.name}`,
              row.isDebit ? "" : row.unsigned,
              row.isDebit ? `${row.unsigned}-` : "",
              row.endsDay ? formatTrailingMinus(row.balanceCents) : "",
            ],
            row.endsDay ? ["", "SALDO APLIC AUT MAIS", "", "", "80,00"] : 0,
          ]),
          ["", "Saldo em C/C", "", "", "1.710,44"],
          ["", "Saldo final", "", "", "1.710,44"],
          20,
          ["", "totalizador de aplicações automáticas", "entrada R$", "saída R$"],
          ["", "na conta corrente (1)", "0,12", "0,00"],
        ],
        230,
        SMALL_TYPE,
      ),
    ],
  ],
  "second lines that start with a date, then tables of receipts": (rows) => [
    layOutRows(
      [35, 70, 320, -450, -555],
      [
        "EXTRATO CONSOLIDADO",
        "Resumo - agosto/2026",
        ["(=) Saldo de Conta Corrente em 31/07", "", "", "315,40"],
        ["(+) Total de Créditos", "", "", "4.480,12"],
        ["(-) Total de Débitos", "", "", "3.085,08"],
        ["(=) Saldo de Conta Corrente em 31/08", "", "", "1.710,44"],
        "Conta Corrente",
        "Movimentação",
        ["Data", "Descrição", "Nº Documento", "Movimento (R$)", "Saldo (R$)"],
        ["", "SALDO EM 31/07", "", "", "315,40"],
        ...rows.flatMap((row) => [
          [
            row.startsDay ? row.dayMonth : "",
            row.operation.toUpperCase(),
            row.isDebit ? "402118" : "-",
            formatTrailingMinus(row.amountCents),
            row.endsDay ? formatTrailingMinus(row.balanceCents) : "",
          ],
          -7,
          ["", row.operation.startsWith("Compra") ? `01/08 ${row.name}` : row.name],
          -4,
        ]),
        ["", "SALDO EM 31/08", "", "", "1.710,44"],
      ],
    ),
    layOutRows(
      [35, 110, 220, -450, -555],
      [
        "Saldos por Período",
        ["Dia", "Saldo de Conta", "Saldo Bloqueado", "Provisão de Encargos", "Saldo Disponível"],
        ["03", "727,00-", "0,00", "1,12", "728,12-"],
        ["05", "1.112,60", "0,00", "3,40", "1.109,20"],
        20,
        "Débito Automático em Conta Corrente",
        ["Data", "Descrição", "Nº Identificação", "Valor (R$)", "Realizado"],
        ["25/08", "FIBRA NET", "00048812", "59,90", "Sim"],
        20,
        "Comprovantes de Pagamento",
        ["Data", "Canal", "Favorecido", "Conta", "Valor (R$)"],
        ["20/08", "INTERNET BANKING", "Nair Teles Campos", "0000881", "500,00"],
        20,
        "Índices Econômicos",
        ["31/08", "Dólar comercial", "", "5,43"],
      ],
    ),
  ],
  "column titles on the first day heading": (rows) => [
    layOutRows(
      [40, 140, -440, -555],
      [
        "Solicitado em: 02/09/2026 - 14h22",
        "Período: 01/08/2026 a 31/08/2026",
        ["Saldo total", "Saldo disponível:", "Saldo bloqueado:"],
        ["R$ 1.502,10", "R$ 1.502,10", "R$ 0,00"],
        "(bloqueado + disponível)",
        ...rows.flatMap((row, index) => [
          row.startsDay
            ? [
                `${Number(row.day)} de Agosto de 2026`,
                `Saldo do dia: ${formatDayBalance(rows, row)}`,
                ...(index === 0 ? ["Valor", "Saldo por transação"] : []),
              ]
            : 0,
          [
            `${row.operation}: "Cp :10573521-${row.name}"`,
            "",
            formatCurrency(row.amountCents),
            formatCurrency(row.balanceCents),
          ],
        ]),
        60,
        "Fale com a gente",
        "SAC: 0800 000 1111",
      ],
    ),
  ],
  "a header under each day heading and times in place of dates": (rows) => [
    layOutRows(
      [44, 121, 243, 380, -555],
      [
        "Extrato de conta",
        ["Período", "", "Saldo final do período"],
        ["01 de agosto de 2026 a", "", "R$ 1.710,44"],
        "31 de agosto de 2026",
        ...rows.toReversed().flatMap((row): PageRow[] => [
          ...(row.endsDay
            ? [
                [
                  `${row.day} de agosto 2026`,
                  "",
                  "",
                  "",
                  `Saldo ao final do dia: ${formatDayBalance(rows, row)}`,
                ],
                ["Hora", "Tipo", "Origem / Destino", "Forma de pagamento", "Valor"],
              ]
            : []),
          ...centerRow(
            ["", "", row.name.replace(/ \S+$/, "")],
            [
              "18:16",
              row.operation,
              "",
              row.isDebit ? "Com saldo" : "",
              `${row.isDebit ? "-" : "+"}R$ ${row.unsigned}`,
            ],
            ["", "", row.name.split(" ").at(-1)],
          ),
        ]),
      ],
    ),
  ],
  "a month heading with totals and balances that name their day": (rows) => [
    layOutRows(
      [36, 95, 155, 260, -560],
      [
        "Extrato exportado no dia 2 de setembro de 2026 às 09:14",
        "Período • 1 de agosto de 2026 até 31 de agosto de 2026",
        ["", "", "", "", "Saldo do dia • 2 de setembro de 2026 • R$ 1.502,10"],
        [
          "Agosto 2026 ( 01/08/2026 - 31/08/2026 )",
          "",
          "",
          "",
          "Entradas: R$ 4.480,12 • Saídas: R$ 3.085,08",
        ],
        ["Data", "Data"],
        -7,
        ["lançamento", "contábil", "Tipo", "Descrição", "Valor"],
        ...rows.flatMap((row) => [
          [
            row.dayMonth,
            row.dayMonth,
            row.isDebit ? "Saída PIX" : "Entradas",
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
  "a wrapped category column and timed balance rows": (rows) => [
    layOutRows(
      [30, 120, 210, 330, -565],
      [
        ["Extrato de conta corrente", "", "", "", "02/09/2026 09h30"],
        "Período do extrato: 01/08/2026 a 31/08/2026",
        ["Lançamentos:", "", "", "Saldo atual", "R$ 1.502,10"],
        ["Data e hora", "Categoria", "Transação", "Descrição", "Valor"],
        ...rows.flatMap((row) => [
          ...centerRow(
            ["", row.isDebit ? "Compras e" : "Crédito e"],
            [`${row.fullDate} 10h51`, "", row.operation, row.name, formatCurrency(row.amountCents)],
            ["", row.isDebit ? "Despesas" : "Financiamento"],
          ),
          row.endsDay
            ? [`${row.fullDate} 23h59`, "", "", "Saldo Diário", formatCurrency(row.balanceCents)]
            : 0,
        ]),
      ],
    ),
  ],
  "amounts and balances whose minus is not text": (rows) => [
    layOutRows(
      [30, 260, 320, 370, 450, 530],
      [
        ["Conta digital", "Data da solicitação", "", "Hora da solicitação"],
        ["", "02/09/2026", "", "15 34"],
        "Extrato por período",
        "Período de 01/08/2026 a 31/08/2026",
        ["Descrição", "Data", "Hora", "Valor", "Saldo", "Cartão"],
        ...rows.map((row) => [
          `${row.operation} ${row.name}`,
          row.fullDate,
          "12 09",
          `R$ ${row.unsigned}`,
          formatCurrency(Math.abs(row.balanceCents)),
          "-",
        ]),
      ],
    ),
  ],
  "a direction column and bank details right of the balance": (rows) => [
    layOutRows(
      [30, 80, 130, 290, 370, 450],
      [
        "Extrato de conta corrente",
        "Emitido em 02 setembro 2026 às 12:10:20",
        "Período: de 01/08/2026 a 31/08/2026",
        ["DATA", "TIPO", "DESCRIÇÃO", "VALOR", "SALDO", "CONTRAPARTE"],
        ...rows
          .toReversed()
          .flatMap((row) =>
            centerRow(
              ["", "", row.name, "", "", "BANCO DO VALE S.A."],
              [
                `${row.dayMonth}/26`,
                row.isDebit ? "Saída" : "Entrada",
                "",
                `${row.isDebit ? "- " : ""}R$ ${row.unsigned}`,
                formatCurrency(row.balanceCents),
              ],
              ["", "", `${row.operation} | Conta`, "", "", "Ag: 0001 • Cc: 48812-3"],
            ),
          ),
        30,
        "Informações do Comprovante",
        "Código da autenticação",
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
  "zeroed dates on daily balances, then overdraft terms": (rows) => [
    layOutRows(
      [30, 95, 140, 250, -565],
      [
        "Extrato de Conta Corrente",
        "Período: 01 a 31/08/2026 Agência: 3012-5 Conta: 20871-X",
        "Lançamentos",
        ["Dia", "Lote", "Documento", "Histórico", "Valor"],
        ["29/07/2026", "", "", "Saldo Anterior", "315,40 (+)"],
        ...rows.flatMap((row) => [
          ...centerRow(
            ["", "", "", row.operation],
            [row.fullDate, "13105", "80301", "", formatWithSuffix(row.amountCents, " (-)", " (+)")],
            ["", "", "", `${row.dayMonth} 14:44 ${row.name}`],
          ),
          row.endsDay
            ? [
                "00/00/0000",
                "13105",
                "",
                "Saldo do dia",
                formatWithSuffix(row.balanceCents, " (-)", " (+)"),
              ]
            : 0,
        ]),
        ["31/08/2026", "", "", "S A L D O", "1.710,44 (+)"],
        "Informações Adicionais",
        ["Limite Especial", "", "", "", "2.000,00 (+)"],
        ["Juros *", "", "", "", "4,18"],
        ["Data de Debito de Juros", "", "", "", "30/09/2026"],
        ["IOF *", "", "", "", "2,77"],
        ["Data de Debito de IOF", "", "", "", "01/09/2026"],
        "Aplicações Financeiras",
        ["RENDE FACIL", "", "", "", "80,00"],
      ],
    ),
  ],
  "D and C marks that wrap under long amounts": (rows) => [
    layOutRows(
      [98, 140, -487],
      [
        ["02/09/2026", "         EXTRATO CONTA CORRENTE", "15:46:52"],
        "PERÍODO: 01/08/2026 - 31/08/2026",
        "HISTÓRICO DE MOVIMENTAÇÃO",
        ["DATA", "HISTÓRICO", "VALOR"],
        ["31/07", "SALDO ANTERIOR", "315,40C"],
        ["31/07", "SALDO BLOQ.ANTERIOR", "0,00*"],
        ...rows.flatMap((row) => {
          const cells = [row.dayMonth, row.operation.toUpperCase()];
          const mark = row.isDebit ? "D" : "C";
          return [
            ...(row.unsigned.length > 6
              ? centerRow(["", "", row.unsigned], cells, ["", "", mark])
              : [[...cells, row.unsigned + mark]]),
            -4,
            ["", row.name],
            -4,
            ["", "DOC.: 4410"],
            -2,
            row.endsDay
              ? [row.dayMonth, "SALDO DO DIA", formatWithSuffix(row.balanceCents, "D", "C")]
              : 0,
          ];
        }),
      ],
      10,
    ),
    layOutRows(
      [98, -487],
      [
        "RESUMO",
        ["(+) SALDO EM CONTA:", "1.710,44C"],
        ["(+) CHEQUE ESPECIAL CONTRATADO:", "2.000,00C"],
        ["(-) JUROS VENCIDOS PROVISIONADOS:", "4,18D"],
      ],
    ),
  ],
  "tax numbers beside undated rows, newest first": (rows) => [
    layOutRows(
      [40, 60, 180, 340, -555],
      [
        ["Extrato do período", "", "", "", "01/08/2026 a 31/08/2026"],
        ["Saldo inicial disponível", "", "", "", "R$ 315,40"],
        ["Total de entradas", "", "", "", "+ R$ 4.480,12"],
        ["Total de saídas", "", "", "", "- R$ 3.085,08"],
        ["Saldo final disponível", "", "", "", "R$ 1.710,44"],
        "Transações",
        ...rows
          .toReversed()
          .flatMap((row) => [
            row.endsDay
              ? [row.fullDate, "", "", "", `Saldo do dia ${formatCurrency(row.balanceCents)}`]
              : 0,
            [
              "",
              row.operation,
              row.name,
              "12.345.678/0001-90",
              `${row.isDebit ? "-" : "+"} R$ ${row.unsigned}`,
            ],
          ]),
        80,
        ["Extrato gerado no dia 02/09/2026 às 10:02", "", "", "", "pág 1 de 1"],
      ],
    ),
  ],
  "overdrawn balances shown only by colour, then an investment table": (rows) => [
    layOutRows(
      [38, 106, 287, -421, -489, -560],
      [
        "Data: 02/09/2026 - 08h12",
        "Extrato de: Agência: 1234 | Conta: 5678-9 | Movimentação entre: 01/08/2026 e 31/08/2026",
        ["Data", "Histórico", "Docto.", "Crédito (R$)", "Débito (R$)", "Saldo (R$)"],
        ["30/07/2026", "COD. LANC. 0", "", "0,00", "", "315,40"],
        ...rows.flatMap((row) =>
          centerRow(
            ["", row.operation.toUpperCase()],
            [
              row.startsDay ? row.fullDate : "",
              "",
              "1718084",
              row.isDebit ? "" : row.unsigned,
              row.isDebit ? row.unsigned : "",
              formatCents(Math.abs(row.balanceCents)),
            ],
            ["", `${row.isDebit ? "DES" : "REM"}: ${row.name} ${row.dayMonth}`],
          ),
        ),
        ["Total", "", "", "4.480,12", "3.085,08", "1.710,44"],
        20,
        "Saldos Invest Fácil",
        ["Data", "Histórico", "", "", "", "Valor (R$)"],
        ["20/08/2026", "SALDO INVEST FÁCIL", "", "", "", "80,00"],
      ],
    ),
  ],
};
