import { createTextFile, createWorkbook } from "../fileBuilders.ts";
import {
  defineLayouts,
  formatCents,
  formatWithSuffix,
  type Layout,
  OVERDRAFT_TRANSACTIONS,
} from "../transactions.ts";

export const SUMMARIZED_EXPORT_LAYOUTS: Layout[] = [
  ...defineLayouts("checking", {
    "CSV with a dated overdraft limit line": (rows) =>
      createTextFile(
        "DATA;DOCUMENTO;HISTÓRICO;VALOR",
        "27/02/2026;;SALDO ANTERIOR;315,40 C",
        rows.flatMap((row) => [
          `${row.fullDate};Pix;${row.operation};${formatWithSuffix(row.amountCents)}`,
          `;;${row.name};`,
          ";;***.123.456-**;",
        ]),
        "31/03/2026;;SALDO DO DIA;3.215,14 C",
        "31/03/2026;;LIMITE CHEQUE ESPECIAL;1.000,00 C",
      ),
    "CSV with dated totals of each day": (rows) =>
      createTextFile(
        "Data,Descrição,Entradas,Saídas",
        rows.flatMap((row) => [
          `${row.date},${row.name},${row.isDebit ? `,${-row.amountCents / 100}` : `${row.amountCents / 100},`}`,
          ...(row.endsDay
            ? [
                `${row.date},Total diário,,${rows.filter((other) => other.date === row.date && other.isDebit).reduce((sum, other) => sum - other.amountCents, 0) / 100}`,
              ]
            : []),
        ]),
      ),
    "sheet with a category summary to the right": (rows) =>
      createWorkbook({
        "Mar 26": [
          ["Data", "Descrição", "Tipo", "Valor", null, "Categoria", "Total"],
          ...rows.map((row, index) => [
            new Date(row.date),
            row.name,
            row.isDebit ? "🔴 Saída" : "🟢 Entrada",
            Math.abs(row.amountCents) / 100,
            null,
            ...(index < 3 ? ["Moradia", 1350] : []),
          ]),
        ],
      }),
    "CSV with a dated footer of credits and debits": (rows) =>
      createTextFile(
        "Data;Descrição;Valor (R$)",
        rows.map((row) => `${row.fullDate};${row.name};${row.signed}`),
        "",
        "31/03/2026;Créditos no período;5.438,37",
        "31/03/2026;Débitos no período;-2.538,63",
      ),
  }),
  ...defineLayouts(
    "checking",
    {
      "CSV with dated opening and closing lines": (rows) =>
        createTextFile(
          "Data|Evento|Valor",
          "01/08/2026|Abertura do período|315,40",
          rows.map((row) => `${row.fullDate}|${row.name}|${row.signed}`),
          "31/08/2026|Fechamento do período|1.710,44",
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...defineLayouts("credit_card", {
    "card CSV with the invoice month and both amounts": (rows) =>
      createTextFile(
        "Fatura;Data da compra;Estabelecimento;Parcela;Valor total da compra;Valor na fatura",
        rows.map(
          (row) =>
            `01/2027;${row.fullDate};${row.name};${row.installment};${formatCents(-row.amountCents * Number(row.installment.slice(3) || 1))};${row.inverted}`,
        ),
      ),
  }),
];
