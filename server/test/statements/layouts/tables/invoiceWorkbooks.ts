import { createTextFile, createWorkbook } from "../../fileBuilders.ts";
import {
  defineLayouts,
  filterByOperation,
  FOREIGN_CARD_TRANSACTIONS,
  type Transaction,
} from "../../transactions.ts";

/** Workbooks of cards. */
export const LAYOUTS = [
  ...defineLayouts(
    "credit_card",
    {
      "invoice XLSX with an installment column and each card's owner": (rows) =>
        createWorkbook({
          "Fatura 10-26": [
            ["", "Fatura Paga - Outubro/2026"],
            ["", "Cartão", "", "", "", "Valor", "Vencimento"],
            ["", "Gold - final 4471", "", "", "", 1892.48, new Date("2026-10-10")],
            ["", "Lançamentos"],
            [
              "",
              "Data",
              "Lançamento",
              "Parcelamento",
              "Valor",
              "Titularidade",
              "Nome",
              "Tipo do cartão",
              "Número do cartão",
            ],
            ...rows.map((row) => [
              "",
              new Date(row.date),
              row.name || "Pagamento Efetuado",
              row.installment && `Parcela ${row.installment.replace("/", " de ")}`,
              -row.amountCents / 100,
              "Titular",
              "Rita M Alves",
              "Físico",
              "****4471",
            ]),
            ["", "", "", "Subtotal", 1892.48],
          ],
        }),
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
      "invoice XLS with dated exchange rates under foreign purchases": (rows) =>
        createWorkbook(
          {
            Lançamentos: [
              ["Atualização:", "03/10/2026 às 09:12:44"],
              ["fatura", "", "vencimento", "valor"],
              ["fechada", "", "10/10/2026", 1892.48],
              [],
              ["RITA M ALVES - final 4471 (titular)"],
              ["data", "lançamento", "", "valor"],
              ...rows.flatMap((row) => [
                [
                  row.fullDate,
                  `${row.name || "PAGAMENTO EFETUADO"} ${row.installment}`,
                  "",
                  -row.amountCents / 100,
                ],
                ...(row.operation === "foreign"
                  ? [
                      [row.fullDate, "dólar de conversão", "", 5.5],
                      ["", "valor em dólar", "", "US$ 20,00"],
                    ]
                  : []),
              ]),
              ["total nacional do cartão - final 4471", "", "", 1782.48],
            ],
          },
          "biff8",
        ),
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
  ...defineLayouts("credit_card", {
    "invoice XLSX with payments in a table of their own": (rows) => {
      const createRows = (isDebit: boolean): unknown[][] =>
        rows
          .filter((row) => row.isDebit === isDebit)
          .map((row) => [
            null,
            new Date(row.date),
            `${row.name} ${row.installment && `(${row.installment})`}`,
            null,
            -row.amountCents / 100,
            ...(isDebit ? ["Compra à vista", "AB12CD", 9900] : []),
          ]);
      return createWorkbook({
        Titular: [
          [null, "Fatura Cartão de Crédito", null, null, "Janeiro/2027"],
          [null, "Período de Compras", "09/12 até 08/01", "Lançamentos Nacionais", 2278.29],
          [null, "Vencimento", "15/01", "Total da Fatura", 2149.29],
          [null, "Pagamentos feitos pelo cliente", null, null, -1999.22],
          [null, "Data", "Descrição", null, "Valor"],
          ...createRows(false),
          [null, "Total de compras e despesas", null, null, 2278.29],
          [
            null,
            "Data",
            "Descrição",
            null,
            "Valor",
            "Tipo de compra",
            "Código de autorização",
            "Final Cartão",
          ],
          ...createRows(true),
        ],
      });
    },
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
    "fixed-width invoice with a dollar column": (rows) =>
      createTextFile(
        "           Sistema de Informações - Auto-Atendimento",
        "Fatura do Cartão de Crédito",
        "Vencimento      : 15.01.2027",
        "Total da fatura : R$ 2.149,29",
        "",
        "Data     Transações                             País        Valor R$   Valor US$",
        "-".repeat(80),
        "         1 - RITA M ALVES",
        `         SALDO FATURA ANTERIOR                  BR${"1.870,22".padStart(18)}        0,00`,
        "",
        "         Compras diversas",
        rows.map(
          (row) =>
            `${row.fullDate.replaceAll("/", ".")}${`${row.name} ${row.installment && `PARC ${row.installment}`}`.padEnd(38)}BR${row.inverted.padStart(18)}        0,00`,
        ),
        "",
        `         SubTotal${"2.149,29".padStart(51)}        0,00`,
        `         Total${"2.149,29".padStart(54)}        0,00`,
      ),
  }),
  ...defineLayouts(
    "credit_card",
    {
      "invoice XLS with untitled date and name columns and a sheet for each region": (rows) => {
        const createSheet = (sheetRows: Transaction[]): unknown[][] => [
          ["Vencimento 10/10/2026"],
          [null, null, "Crédito", "Débito", "Cartão"],
          ["RITA M ALVES", null, null, null, "4471"],
          ...sheetRows.map((row) => [
            row.dayMonth,
            `${row.name || "PIX"} ${row.installment} `,
            row.isDebit ? null : -row.amountCents / 100,
            row.isDebit ? -row.amountCents / 100 : null,
          ]),
          [
            "TOTAL",
            null,
            ...[false, true].map((isDebit) =>
              sheetRows
                .filter((row) => row.isDebit === isDebit)
                .reduce((sum, row) => sum - row.amountCents / 100, 0),
            ),
          ],
        ];
        return createWorkbook(
          {
            nacional: createSheet(
              filterByOperation(rows, "installment", "purchase", "payment", "refund"),
            ),
            internacional: createSheet(filterByOperation(rows, "foreign", "tax")),
          },
          "biff8",
        );
      },
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
