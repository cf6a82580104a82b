import { createTextFile, createWorkbook } from "../../fileBuilders.ts";
import { defineLayouts, OVERDRAFT_TRANSACTIONS, type Transaction } from "../../transactions.ts";

function createUnsignedCells(row: Transaction | undefined): unknown[] {
  return row ? [new Date(row.date), row.name, Math.abs(row.amountCents) / 100] : [null, null, null];
}

/** Sheets that clients and educators type themselves. */
export const LAYOUTS = [
  ...defineLayouts("checking", {
    "couple's sheet with who paid, a share and a total above the header": (rows) =>
      createWorkbook({
        "Mar 26": [
          ["", "", "Saldo do mês", 2899.74],
          ["Quando", "O quê", "Quem pagou", "Quanto", "Metade", "Essencial?"],
          ...rows.map((row) => [
            `${Number(row.day)}/3/26`,
            row.name,
            row.startsDay ? "Rita" : "Ivo",
            row.amountCents / 100,
            Math.round(row.amountCents / 2) / 100,
            row.endsDay ? "x" : "",
          ]),
        ],
      }),
    "home-made sheet with weekly subtotals and accounting dashes": (rows) =>
      createWorkbook({
        mar: [
          ["Controle financeiro - 03/2026"],
          ["Data", "Com o quê?", "Ganhei", "Gastei"],
          [null, "Sobrou do mês passado", 315.4],
          ...rows.flatMap((row, index) => [
            [
              row.dayMonth,
              row.name,
              row.isDebit ? "R$ -" : `R$ ${row.unsigned}`,
              row.isDebit ? `R$ ${row.unsigned}` : "R$ -",
            ],
            index === 4 ? [null, "Total semana 1", 5238.1, 1817] : [],
          ]),
        ],
      }),
    "home-made sheet with stacked sections and a summary beside them": (rows) => {
      const createRows = (isDebit: boolean): unknown[][] =>
        rows
          .filter((row) => row.isDebit === isDebit)
          .map((row, index) => [
            row.name,
            row.dayMonth,
            Math.abs(row.amountCents) / 100,
            "sim",
            null,
            ...(index === 0 ? ["Saldo do mês", 2899.74] : []),
          ]);
      const header = ["Conta", "Data", "Valor pago", "Pago?"];
      return createWorkbook({
        Plan1: [
          ["Orçamento 2026"],
          ["O que entrou"],
          header,
          ...createRows(false),
          ["Total", null, 5438.37],
          [],
          ["Despesas da casa"],
          header,
          ...createRows(true),
          ["Total", null, 2538.63],
        ],
      });
    },
    "educator's cash book with an opening row and a running balance": (rows) =>
      createWorkbook({
        Março: [
          ["LIVRO CAIXA"],
          ["Cliente:", "Rita", "Mês:", new Date("2026-03-01")],
          ["Nº", "Data", "Histórico", "Entradas (+)", "Saídas (-)", "Saldo (=)"],
          [0, new Date("2026-03-01"), "Saldo que veio de fevereiro", 315.4, "", 315.4],
          ...rows.map((row, index) => [
            index + 1,
            new Date(row.date),
            row.name,
            row.isDebit ? "" : row.amountCents / 100,
            row.isDebit ? -row.amountCents / 100 : "",
            row.balanceCents / 100,
          ]),
          [14, "", "", "", "", 3215.14],
          ["", "", "TOTAIS DO MÊS", 5753.77, 2538.63],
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
  }),
  ...defineLayouts(
    "checking",
    {
      "educator's workbook with a dashboard, debts and goals beside the entries": (rows) =>
        createWorkbook({
          Painel: [
            ["Categoria", "Meta", "Gasto"],
            ["Moradia", 1000, 980],
            ["Mercado", 600, 62.4],
          ],
          Lançamentos: [
            [
              "Data",
              "Mês",
              "Receita/Despesa",
              "Categoria",
              "Descrição",
              "Forma de pagamento",
              "Valor",
            ],
            ...rows.map((row) => [
              new Date(row.date),
              "agosto",
              row.isDebit ? "Despesa" : "Receita",
              "Outros",
              row.name,
              "Débito",
              Math.abs(row.amountCents) / 100,
            ]),
          ],
          Dívidas: [
            ["Credor", "Vencimento", "Valor da parcela", "Saldo devedor"],
            ["Financeira Azul", new Date("2026-09-15"), 410.5, 8210],
          ],
          Metas: [
            ["Descrição", "Data prevista", "Valor"],
            ["Viagem", new Date("2027-07-01"), 6000],
          ],
        }),
      "educator's sheet with planned and actual amounts and a kind column": (rows) =>
        createWorkbook({
          Instruções: [["Como preencher"], ["Exemplo: 05/01/2026, Padaria, 12,00"]],
          Agosto: [
            ["Orçamento de agosto de 2026"],
            ["Renda prevista", 4400, "", "Meta de economia", 500],
            [],
            ["Dia", "Tipo", "Grupo", "Descrição", "Previsto", "Realizado", "Diferença", "Pago?"],
            ...rows.map((row) => [
              Number(row.day),
              row.isDebit ? (row.startsDay ? "Despesa fixa" : "Despesa variável") : "Receita",
              "Casa",
              row.name,
              100,
              Math.abs(row.amountCents) / 100,
              100 - Math.abs(row.amountCents) / 100,
              "Sim",
            ]),
            [28, "Despesa fixa", "Casa", "Gás", 120, "", 120, "Não"],
          ],
        }),
      "form responses with a submission time and the expense's date": (rows) =>
        createTextFile(
          "Carimbo de data/hora,Quando foi?,É entrada ou saída?,Com o que foi?,Qual o valor?,Como pagou?",
          rows.map(
            (row) =>
              `01/09/2026 20:15:33,${row.fullDate},${row.isDebit ? "Saída" : "Entrada"},${row.name},"${row.unsigned}",${row.startsDay ? "Débito" : "Pix"}`,
          ),
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
