import { createTextFile, createWorkbook } from "../fileBuilders.ts";
import { defineLayouts, formatWithSuffix, type Transaction } from "../transactions.ts";

function createUnsignedCells(row: Transaction | undefined): unknown[] {
  return row ? [new Date(row.date), row.name, Math.abs(row.amountCents) / 100] : [null, null, null];
}

const ACCOUNT_LAYOUTS = defineLayouts("checking", {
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
  "home-made sheet with income and expenses side by side": (rows) => {
    const income = rows.filter((row) => !row.isDebit);
    return createWorkbook({
      Março: [
        ["RECEITAS", null, null, null, "DESPESAS"],
        ["Data", "Descrição", "Valor", null, "Data", "Descrição", "Valor"],
        ...rows
          .filter((row) => row.isDebit)
          .map((row, index) => [
            ...createUnsignedCells(income[index]),
            null,
            ...createUnsignedCells(row),
          ]),
      ],
    });
  },
  "home-made workbook with one sheet for each direction": (rows) =>
    createWorkbook({
      Resumo: [
        ["Receitas", 5438.37],
        ["Despesas", 2538.63],
      ],
      Receitas: [
        ["Quando", "Receita", "Quanto"],
        ...rows.filter((row) => !row.isDebit).map(createUnsignedCells),
      ],
      Despesas: [
        ["Quando", "Despesa", "Quanto"],
        ...rows.filter((row) => row.isDebit).map(createUnsignedCells),
      ],
    }),
  "home-made sheet with day numbers printed once a day": (rows) =>
    createWorkbook({
      "Março 2026": [
        ["Dia", "Item", "Tipo", "Pagamento", "R$"],
        ...rows.map((row) => [
          row.startsDay ? Number(row.day) : null,
          row.name,
          row.isDebit ? "Despesa" : "Receita",
          row.endsDay ? "Crédito" : "Débito",
          Math.abs(row.amountCents) / 100,
        ]),
      ],
    }),
});

const CARD_LAYOUTS = defineLayouts("credit_card", {
  "invoice XLS with a table for each card": (rows) =>
    createWorkbook(
      {
        Fatura: [
          ["fatura fechada"],
          ["vencimento", "valor"],
          ["15/01/2027", 2149.29],
          [],
          ...[rows.slice(0, 7), rows.slice(7)].flatMap((cardRows, index) => [
            [`RITA M ALVES - final 990${index}`],
            ["data", "lançamento", null, "valor"],
            ...cardRows.map((row) => [
              row.fullDate,
              `${row.name} ${row.installment}`,
              null,
              -row.amountCents / 100,
            ]),
            [null, "dólar de conversão", null, 5.62],
            [`total nacional do cartão - final 990${index}`, null, null, 100],
            [],
          ]),
        ],
      },
      "xls",
    ),
});

export const SHEET_LAYOUTS = [...ACCOUNT_LAYOUTS, ...CARD_LAYOUTS];
