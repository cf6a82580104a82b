import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import { definePdfLayouts, formatCurrency, OVERDRAFT_TRANSACTIONS } from "../../transactions.ts";
import { TITLES } from "../pageParts.ts";

/** PDFs of accounts: debit, credit and currency columns. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "trailing signs in debit, credit and balance columns": (rows) => [
      layOutRows(
        [40, 100, 160, -410, -480, -555],
        [
          ["01/04/2026", "", "Extrato de Conta", "", "", "10:38:02"],
          ["Data", "Documento", "Histórico", "Débito", "Crédito", "Saldo"],
          ["01/03/2026", "", "SALDO ANTERIOR", "", "", "315,40+"],
          ...rows.map((row) => [
            row.fullDate,
            "12",
            row.name,
            row.isDebit ? `${row.unsigned}-` : "",
            row.isDebit ? "" : `${row.unsigned}+`,
            `${row.balance}+`,
          ]),
          20,
          "Saldo por data de aniversário",
          ["Dia base", "", "", "", "", "Saldo"],
          ["05", "", "", "", "", "3.095,14+"],
          ["16", "", "", "", "", "120,00+"],
        ],
      ),
    ],
    "left-aligned headers over right-aligned amounts": (rows) => [
      [
        ...layOutRows(
          [40, 100, 320, 400, 480],
          [["Data", "Histórico", "Débitos", "Créditos", "Saldo"]],
        ),
        ...layOutRows(
          [40, 100, -394, -474, -554],
          rows.map((row) => [
            row.fullDate,
            row.name,
            row.isDebit ? row.unsigned : "",
            row.isDebit ? "" : row.unsigned,
            row.endsDay ? row.balance : "",
          ]),
          56,
        ),
      ],
    ],
    "bilingual headers and a currency code after each amount": (rows) => [
      layOutRows(
        [40, 130, -400, -480, -560],
        [
          "Extrato / Statement: 1 Mar 2026 - 31 Mar 2026",
          [
            "Data / Date",
            "Descrição / Description",
            "Saída / Out",
            "Entrada / In",
            "Saldo / Balance",
          ],
          ...rows.map((row) => [
            `${Number(row.day)} Mar 2026`,
            row.name,
            row.isDebit ? `${row.unsigned} BRL` : "",
            row.isDebit ? "" : `${row.unsigned} BRL`,
            `${row.balance} BRL`,
          ]),
        ],
      ),
    ],
  }),
  ...definePdfLayouts(
    "checking",
    {
      "zeros in the unused one of two amount columns and a total for each page": (rows) =>
        [rows.slice(0, 6), rows.slice(6)].map((pageRows, pageIndex) =>
          layOutRows(
            [30, 85, 300, -410, -485, -565],
            [
              ["Extrato de Movimentação", "", "", "", "", "02/09/2026 09:15"],
              "De 01/08/2026 a 31/08/2026",
              ["Data", "Lançamento", "Nº Docto", "Débitos", "Créditos", "Saldo"],
              [
                "",
                pageIndex === 0 ? "Saldo Anterior" : "Saldo da página anterior",
                "",
                "0,00",
                "0,00",
                pageIndex === 0 ? "315,40" : "(311,17)",
              ],
              ...pageRows.map((row) => [
                row.fullDate,
                row.name,
                "0004812",
                row.isDebit ? row.unsigned : "0,00",
                row.isDebit ? "0,00" : row.unsigned,
                row.balance.replace(/-(.*)/, "($1)"),
              ]),
              [
                "",
                "Movimento da página",
                "",
                ...(pageIndex === 0 ? ["2.476,57", "1.850,00"] : ["608,51", "2.630,12"]),
              ],
            ],
          ),
        ),
      "the currency symbol in a column of its own": (rows) => [
        layOutRows(
          [50, 110, 290, 370, -440, 455, -530],
          [
            "CONTROLE FINANCEIRO - AGOSTO 2026",
            ["DATA", "DESCRIÇÃO", "CATEGORIA", "ENTRADA", "", "SAÍDA"],
            ...rows.map((row) => [
              `${Number(row.day)}-ago`,
              row.name,
              "Casa",
              "R$",
              row.isDebit ? "-" : row.unsigned,
              "R$",
              row.isDebit ? row.unsigned : "-",
            ]),
            ["TOTAL", "", "", "R$", "4.480,12", "R$", "3.085,08"],
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...definePdfLayouts("checking", {
    "a minus that ends one line and its amount that starts the next": (rows) => [
      layOutRows(
        [36, 100, -470, -555],
        [
          ...TITLES,
          ["DATA MOV.", "HISTÓRICO", "LANÇAMENTOS (R$)", "SALDO (R$)"],
          ["", "SALDO ANTERIOR", "", "315,40"],
          ...rows.flatMap((row, index): PageRow[] =>
            index === 5
              ? [[row.fullDate, row.name, "", "-"], -6, ["", "", row.unsigned, row.balance]]
              : [[row.fullDate, row.name, row.signed, row.balance]],
          ),
        ],
      ),
    ],
    "dates that nearly touch descriptions of one or two lines": (rows) => [
      layOutRows(
        [84, 129, -526],
        [
          ...TITLES,
          ...rows.flatMap((row, index): PageRow[] =>
            index % 2
              ? [
                  ...centerRow(
                    ["", `PIX DE: ${row.name}`],
                    [row.fullDate, "", formatCurrency(row.amountCents)],
                    ["", "9722"],
                  ),
                  6,
                ]
              : [[row.fullDate, row.name, formatCurrency(row.amountCents)], 6],
          ),
        ],
      ),
    ],
  }),
];
