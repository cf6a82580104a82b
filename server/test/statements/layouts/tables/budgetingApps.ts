import { createTextFile, createWorkbook } from "../../fileBuilders.ts";
import { defineLayouts, OVERDRAFT_TRANSACTIONS } from "../../transactions.ts";

/** Exports of budgeting apps. */
export const LAYOUTS = [
  ...defineLayouts("checking", {
    "budgeting app CSV with outflow and inflow columns": (rows) =>
      createTextFile(
        '"Account","Flag","Date","Payee","Category Group/Category","Memo","Outflow","Inflow","Cleared"',
        '"Conta","","01/03/2026","Starting Balance","Inflow","",R$0.00,R$315.40,"Reconciled"',
        rows.map(
          (row) =>
            `"Conta","","${row.fullDate}","${row.name}","Casa: Outros","",R$${(Math.max(-row.amountCents, 0) / 100).toFixed(2)},R$${(Math.max(row.amountCents, 0) / 100).toFixed(2)},"Cleared"`,
        ),
      ),
    "personal finance CSV with due, entry and settlement dates": (rows) =>
      createTextFile(
        "Descrição,Valor,Vencimento,Lançamento,Efetivação,Categoria,Subcategoria,Cartão,Conta,Observações",
        rows.map(
          (row) =>
            `${row.name},"${row.signed}",${row.fullDate},${row.fullDate} 08:15,${row.fullDate},Outros,Geral,,Carteira,`,
        ),
      ),
    "CSV of a budgeting app with accounts and tags": (rows) =>
      createTextFile(
        "Data Ocorrência,Descrição,Valor,Categoria,Subcategoria,Conta,Situação,Tags",
        rows.map((row) => `${row.fullDate},${row.name},"${row.signed}",Casa,Outros,Carteira,Pago,`),
      ),
    "expense tracker XLSX with a period column and a note as the description": (rows) =>
      createWorkbook({
        Sheet1: [
          [
            "Período",
            "Contas",
            "Categoria",
            "Subcategoria",
            "Nota",
            "BRL",
            "Receita/Despesa",
            "Descrição",
            "Valor",
            "Moeda",
          ],
          ...rows.map((row) => [
            new Date(`${row.date}T18:30:00Z`),
            "Banco",
            "Outros",
            "",
            row.name,
            Math.abs(row.amountCents) / 100,
            row.isDebit ? "Desp." : "Receita",
            "",
            Math.abs(row.amountCents) / 100,
            "BRL",
          ]),
        ],
      }),
  }),
  ...defineLayouts(
    "checking",
    {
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
  ...defineLayouts("checking", {
    "billing platform XLSX with invoice numbers and the direction last": (rows) =>
      createWorkbook({
        Extrato: [
          ["Período a partir de 01/03/2026 até 31/03/2026"],
          [],
          [
            "Data",
            "Transação",
            "Tipo de transação",
            "Transação estornada",
            "Descrição",
            "Valor",
            "Saldo",
            "Fatura do parcelamento",
            "Fatura da cobrança",
            "Nota fiscal",
            "Wallet",
            "Tipo do lançamento",
          ],
          [null, null, null, null, "Saldo Inicial", null, 315.4],
          ...rows.map((row, index) => [
            row.fullDate,
            1_860_000_000 + index,
            row.operation,
            null,
            row.name,
            row.amountCents / 100,
            row.balanceCents / 100,
            null,
            row.isDebit ? null : 999_999_999,
            null,
            null,
            row.isDebit ? "Débito" : "Crédito",
          ]),
          [null, null, null, null, "Saldo Final", null, 3215.14],
        ],
      }),
  }),
  ...defineLayouts("checking", {
    "accounting CSV with the value, interest, discount and total before four dates": (rows) =>
      createTextFile(
        "ID;VALOR;JUROS/MULTA;DESCONTO;TOTAL;PARCELA;DATA LANCAMENTO;DATA COMPETENCIA;DATA DE VENCIMENTO;DATA DO PAGAMENTO;UNIDADE;ORIGEM;STATUS;CREDOR/PAGANTE;CATEGORIA CONTABIL;DESCRICAO;FORMA DE PAGAMENTO;NUMERO NOTA;BANCO;OBS.;",
        rows.map((row, index) =>
          [
            10_001 + index,
            row.signed,
            "0,00",
            "0,00",
            row.signed,
            "1|1",
            row.fullDate,
            row.fullDate,
            row.fullDate,
            row.fullDate,
            "LOJA CENTRO",
            "AVULSO",
            "PAGO",
            row.name,
            "DIVERSOS",
            "-",
            "DINHEIRO",
            "-",
            "-",
            "-",
          ]
            .map((cell) => `"${cell}";`)
            .join(""),
        ),
      ),
    "expense card XLSX with a nickname, an identification and a total in that column": (rows) =>
      createWorkbook({
        Extrato: [
          [
            "Data/Hora",
            "Apelido",
            "Identificação",
            "Tipo Trans.",
            "Histórico",
            "Crédito",
            "Débito",
          ],
          ...rows.map((row) => [
            `${row.fullDate} 10:12:44`,
            "Rita",
            "4471",
            row.operation,
            row.name,
            Math.max(0, row.amountCents) / 100,
            Math.max(0, -row.amountCents) / 100,
          ]),
          [null, "TOTAL", null, null, null, 5438.37, 2538.63],
        ],
      }),
    "XLSX with a transaction code first and whole amounts without decimals": (rows) =>
      createWorkbook({
        Extrato: [
          ["CODIGO DA TRANSACAO", "DATA", "TIPO", "DESCRICAO", "VALOR"],
          ...rows.flatMap((row) => [
            [
              "404ee56a-32ee-4c1d-9a55-1e2d3c4b5a69",
              row.fullDate,
              row.operation,
              row.name,
              String(row.amountCents / 100).replace(".", ","),
            ],
            row.endsDay ? [null, row.fullDate, "Saldo do dia", null, row.balance] : [],
          ]),
        ],
      }),
  }),
];
