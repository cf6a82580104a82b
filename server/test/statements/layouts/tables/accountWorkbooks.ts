import { createTextFile, createWorkbook } from "../../fileBuilders.ts";
import {
  defineLayouts,
  formatCurrency,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** Workbooks of accounts. */
export const LAYOUTS = [
  ...defineLayouts("checking", {
    "XLSX with an operation code, an information letter and details": (rows) =>
      createWorkbook({
        Extrato: [
          ["Extrato Conta Corrente"],
          [
            "Data",
            "observacao",
            "Data balancete",
            "Agencia Origem",
            "Lote",
            "Numero Documento",
            "Cod. Historico",
            "Historico",
            "Valor R$ ",
            "Inf.",
            "Detalhamento Hist.",
          ],
          ["27/02/2026", "", "", "0000", "00000", "0", "000", "Saldo Anterior", "315,40", "C"],
          ...rows.map((row) => [
            row.fullDate,
            "",
            row.fullDate,
            "0000",
            "13105",
            "30201",
            "144",
            row.operation,
            row.unsigned,
            row.isDebit ? "D" : "C",
            row.name,
          ]),
          ["31/03/2026", "", "", "0000", "00000", "0", "999", "S A L D O", "3.215,14", "C"],
        ],
      }),
    "ODS with day, month and year columns": (rows) =>
      createWorkbook(
        {
          Plan1: [
            ["Dia", "Mês", "Ano", "Descrição", "Valor"],
            ...rows.map((row) => [Number(row.day), "março", 2026, row.name, row.amountCents / 100]),
          ],
        },
        "ods",
      ),
    "XLSX with sender and recipient columns and two balances": (rows) =>
      createWorkbook({
        Extrato: [
          [
            "Movimentação",
            "Tipo",
            "Valor",
            "Saldo antes",
            "Saldo depois",
            "Tarifa",
            "Data",
            "Situação",
            "Destino",
            "Origem",
          ],
          ...rows.map((row) => [
            row.isDebit ? "Débito" : "Crédito",
            "Pix",
            row.signed,
            formatCurrency(row.balanceCents - row.amountCents),
            formatCurrency(row.balanceCents),
            "Grátis",
            `${row.fullDate} 08:00`,
            "Concluída",
            row.isDebit ? row.name : "",
            row.isDebit ? "" : row.name,
          ]),
        ],
      }),
    "XLSX with a header over two rows": (rows) =>
      createWorkbook({
        Caixa: [
          ["Data", "Histórico", "Valor", null, "Saldo"],
          [null, null, "Entrada", "Saída"],
          ...rows.map((row) => [
            new Date(row.date),
            row.name,
            row.isDebit ? null : row.amountCents / 100,
            row.isDebit ? -row.amountCents / 100 : null,
            row.balanceCents / 100,
          ]),
        ],
      }),
    "XLSX with day headings above undated rows": (rows) =>
      createWorkbook({
        Plan1: [
          ["Descrição", "Valor"],
          ...rows.flatMap((row) => [
            row.startsDay ? [row.fullDate] : [],
            [row.name, row.amountCents / 100],
          ]),
        ],
      }),
    "XLS with credit and debit columns and a summary below": (rows) =>
      createWorkbook(
        {
          Plan1: [
            ["EXTRATO DE CONTA CORRENTE"],
            ["RITA M ALVES", null, null, null, "Conta: 0999-01.009900.1"],
            [],
            ["Data", "Descrição", "Docto", "Situação", "Crédito (R$)", "Débito (R$)", "Saldo (R$)"],
            ...rows
              .toReversed()
              .map((row) => [
                row.fullDate,
                `${row.operation}   ${row.name}`,
                "000000",
                "",
                row.isDebit ? "" : row.signed,
                row.isDebit ? row.signed : "",
                row.balance,
              ]),
            ["27/02/2026", "SALDO ANTERIOR", "", "", "", "", "315,40"],
            ["TOTAL", "", "", "", "5.438,37", "-2.538,63"],
            [],
            ["Saldo de Conta Corrente", "", "", "", "", "3.215,14"],
            ["Juros acumulados até a data", "", "", "", "", "1,12"],
            ["Limite", "", "", "", "", "2.000,00"],
          ],
        },
        "xls",
      ),
    "XLSX with suffixed amounts and detail rows": (rows) =>
      createWorkbook({
        Extrato: [
          ["EXTRATO CONTA CORRENTE"],
          ["DATA", "DOCUMENTO", "HISTÓRICO", "VALOR"],
          ["27/02/2026", "", "SALDO ANTERIOR", "315,40 C"],
          ["27/02/2026", "", "SALDO BLOQUEADO ANTERIOR", "0,00*"],
          ...rows.flatMap((row) => [
            [
              row.fullDate,
              "Pix",
              row.operation,
              `${row.isDebit ? "- " : ""}${formatWithSuffix(row.amountCents)}`,
            ],
            ["", "", row.name],
            ["", "", "***.990.114-**"],
            row.endsDay
              ? [row.fullDate, "", "SALDO DO DIA ===== >", formatWithSuffix(row.balanceCents)]
              : [],
          ]),
        ],
      }),
    "HTML saved as XLS": (rows) =>
      createTextFile(
        "<html><body><table><tr><td colspan=3>Extrato</td></tr></table><table>",
        "<tr><th>Data</th><th>Hist&oacute;rico</th><th>Valor&nbsp;(R$)</th></tr>",
        rows.map(
          (row) =>
            `<tr><td>${row.fullDate}</td><td><b>${row.name}</b></td><td>${row.signed}</td></tr>`,
        ),
        "</table></body></html>",
      ),
    "XLSX with offset columns and daily balance rows": (rows) =>
      createWorkbook({
        Extrato: [
          [],
          [null, "Cliente:", "Rita"],
          [null, "Período do extrato:", "01/03/2026 - 31/03/2026"],
          [null, "Saldo atual:", 9120.5],
          [],
          [null, "Data e hora", "Categoria", "Transação", null, "Descrição", null, "Valor"],
          ...rows.flatMap((row) => [
            [
              null,
              `${row.fullDate} 09:12`,
              "Outros",
              row.operation,
              null,
              row.name,
              null,
              row.amountCents / 100,
            ],
            row.endsDay
              ? [
                  null,
                  `${row.fullDate} 23:59`,
                  null,
                  null,
                  null,
                  "Saldo Diário",
                  null,
                  row.balanceCents / 100,
                ]
              : [],
          ]),
        ],
      }),
  }),
  ...defineLayouts(
    "checking",
    {
      "XLSX with trade and settlement dates under other names": (rows) =>
        createWorkbook({
          Planilha1: [
            ["", "Extrato da conta"],
            ["", "De: 01/08/2026 Até: 31/08/2026"],
            ["", "Movimentação", "Liquidação", "Lançamento", "", "Valor (R$)", "Saldo (R$)"],
            ...rows
              .toReversed()
              .map((row) => [
                "",
                new Date(row.date),
                new Date(row.date),
                row.name,
                "",
                row.amountCents / 100,
                row.balanceCents / 100,
              ]),
            ["", "Lançamentos futuros"],
            ["", "Não há lançamentos para o período"],
          ],
        }),
      "XLS with a limits table and scheduled rows under the ledger": (rows) =>
        createWorkbook(
          {
            Extrato: [
              ["Associado:", "RITA M ALVES"],
              ["Conta:", "48812-3"],
              ["Dados referentes ao período 01/08/2026 a 31/08/2026."],
              ["Data", "Descrição", "Documento", "Valor (R$)", "Saldo (R$)"],
              ["", "Saldo Anterior", "", "", 315.4],
              ...rows.map((row) => [
                row.fullDate,
                row.name,
                "PIX_DEB",
                row.amountCents / 100,
                row.balanceCents / 100,
              ]),
              ["Saldo da Conta"],
              ["Saldo Atual:", "", "", 1710.44],
              ["Cheque especial utilizado:", "", "", 0],
              ["Custo Efetivo Total (CET) anual:", "", "", 151.82],
              ["Vencimento do cheque especial:", "", "", "15/03/2027"],
              ["Lançamentos Futuros (Próximos 30 dias)"],
              ["Data", "Descrição", "Valor (R$)"],
              ["10/09/2026", "CESTA DE RELACIONAMENTO", -34.9],
            ],
          },
          "biff8",
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
