import { createTextFile, createWorkbook } from "../fileBuilders.ts";
import {
  defineLayouts,
  filterByOperation,
  FOREIGN_CARD_TRANSACTIONS,
  type Layout,
  OVERDRAFT_TRANSACTIONS,
} from "../transactions.ts";

export const FULL_EXPORT_LAYOUTS: Layout[] = [
  ...defineLayouts(
    "checking",
    {
      "CSV with source and target amounts and names": (rows) =>
        createTextFile(
          "ID,Status,Direction,Created on,Finished on,Source fee amount,Source name,Source amount (after fees),Source currency,Target name,Target amount (after fees),Target currency,Exchange rate",
          rows.map((row, index) => {
            const amount = Math.abs(row.amountCents) / 100;
            const [source, target] = row.isDebit
              ? ["Rita Alves", row.name]
              : [row.name, "Rita Alves"];
            return `TRANSFER-41${index},COMPLETED,${row.isDebit ? "OUT" : "IN"},${row.date} 15:09:01,${row.date} 15:09:04,0.00,${source},${amount},BRL,${target},${amount},BRL,1.0`;
          }),
          "TRANSFER-499,CANCELLED,OUT,2026-08-30 10:00:00,,0.00,Rita Alves,80,BRL,Ivo Alves,80,BRL,1.0",
        ),
      "CSV whose type column is the only description": (rows) =>
        createTextFile(
          '"Tipo";"Protocolo";"Data";"Valor"',
          rows.flatMap((row, index) => [
            `"${row.operation}: ${row.name}";"39001${index}";"${row.fullDate}";"${row.signed}"`,
            ...(row.endsDay ? [`"Saldo Diário";"";"${row.fullDate}";"${row.balance}"`] : []),
          ]),
        ),
      "budgeting app workbook that repeats its rows on sheets by direction": (rows) => {
        const createSheet = (sheetRows: typeof rows): unknown[][] => [
          ["Data", "Descrição", "Valor", "Conta", "Situação", "Categoria", "Subcategoria", "Tags"],
          ...sheetRows.map((row) => [
            row.fullDate,
            row.name,
            row.amountCents / 100,
            "Carteira",
            "Paga",
            "Outros",
          ]),
        ];
        return createWorkbook({
          "Receitas e Despesas": createSheet(rows),
          Despesas: createSheet(rows.filter((row) => row.isDebit)),
          Receitas: createSheet(rows.filter((row) => !row.isDebit)),
        });
      },
      "budgeting app XLS with unpaid rows": (rows) =>
        createWorkbook(
          {
            "Conta inicial": [
              [
                "Data",
                "Descrição",
                "Categoria",
                "Valor",
                "Situação",
                "Tags",
                "Informações adicionais",
              ],
              ...rows.map((row) => [
                row.fullDate.replaceAll("/", "."),
                row.name,
                "Outros",
                row.amountCents / 100,
                "Pago",
              ]),
              ["31.08.2026", "Seguro do carro", "Transporte", -210, "Não pago"],
            ],
          },
          "biff8",
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...defineLayouts(
    "credit_card",
    {
      "invoice XLSX with a summary beside its title and a total above each table": (rows) =>
        createWorkbook({
          Titular: [
            ["", "Fatura Cartão de Crédito", "", "", "", "", "Outubro/2026"],
            [
              "",
              "Período de Compras",
              "",
              "03/09 até 02/10",
              "",
              "Lançamentos Nacionais",
              "",
              1857.38,
            ],
            ["", "Vencimento", "", "10/10", "", "Lançamentos Internacionais", "", 110],
            ["", "Pagamento mínimo", "", 283.87, "", "Total de créditos recebidos", "", -74.9],
            ["", "", "", "", "", "Total da Fatura", "", 1892.48],
            ["", "Pagamentos feitos pelo cliente", "", "", -1204.77],
            ["", "Data", "Descrição", "", "Valor"],
            ...filterByOperation(rows, "payment", "refund").map((row) => [
              "",
              new Date(row.date),
              row.name || "Pagamento de fatura",
              "",
              -row.amountCents / 100,
            ]),
            ["", "Outros lançamentos e compras", "", "", 1967.38],
            [
              "",
              "Data",
              "Descrição",
              "",
              "Valor",
              "Tipo de compra",
              "Código de autorização",
              "Final Cartão",
            ],
            ...rows
              .filter((row) => row.isDebit)
              .map((row) => [
                "",
                new Date(row.date),
                `${row.name} ${row.installment && `(${row.installment})`}`,
                "",
                -row.amountCents / 100,
                row.installment ? "Parcela sem juros" : "Compra à vista",
                "K81B2C",
                "4471",
              ]),
          ],
        }),
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
