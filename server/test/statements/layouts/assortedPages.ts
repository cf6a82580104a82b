import { layOutRows, type PageRow } from "../fileBuilders.ts";
import { formatCurrency, formatWithSuffix, type PageLayouts } from "../transactions.ts";

export const ASSORTED_ACCOUNT_PAGES: PageLayouts = {
  "balances carried between pages and a branch column": (rows) =>
    [rows.slice(0, 7), rows.slice(7)].map((pageRows, pageIndex) =>
      layOutRows(
        [30, 90, 150, 200, 400, -500, -570],
        [
          "Extrato conta corrente",
          [
            "Dt. movimento",
            "Dt. balancete",
            "Ag. origem",
            "Histórico",
            "Documento",
            "Valor R$",
            "Saldo",
          ],
          pageIndex === 0
            ? ["27/02/2026", "", "0000", "000 Saldo Anterior", "", "", "315,40 C"]
            : ["", "", "", "Transporte", "", "", "3.498,83 C"],
          ...pageRows.flatMap((row) => [
            [
              row.fullDate,
              "",
              "0000",
              `144 ${row.operation}`,
              "30.201",
              formatWithSuffix(row.amountCents),
              row.endsDay ? formatWithSuffix(row.balanceCents) : "",
            ],
            -5,
            ["", "", "", row.name],
          ]),
          pageIndex === 0
            ? ["", "", "", "A transportar", "", "", "3.498,83 C"]
            : ["31/03/2026", "", "0000", "999 S A L D O", "", "", "3.215,14 C"],
        ],
      ),
    ),
  "daily balances in the amount column": (rows) => [
    layOutRows(
      [40, 120, -555],
      [
        "Extrato da conta",
        "Emitido em: 02/04/2026",
        ["Data", "Descrição", "Valor"],
        ...rows.flatMap((row) => [
          [row.fullDate, `${row.operation} - ${row.name}`, formatCurrency(row.amountCents)],
          row.endsDay ? [row.fullDate, "Saldo do dia", formatCurrency(row.balanceCents)] : 0,
        ]),
      ],
    ),
  ],
  "bottom-aligned amounts after wrapped descriptions": (rows) => [
    layOutRows(
      [40, 110, -470, -555],
      [
        "Extrato de março de 2026",
        ["Data", "Lançamento", "Valor", "Saldo"],
        ...rows.flatMap((row): PageRow[] => [
          4,
          [`${row.day}/mar`, row.operation],
          -6,
          ["", row.name, row.isDebit ? `(${row.unsigned})` : row.unsigned, row.balance],
        ]),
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
  "a narrow cash machine receipt": (rows) => [
    layOutRows(
      [200, 218, 330, -410],
      [
        "AUTOATENDIMENTO",
        "DATA: 02/04/2026 HORA: 10:11",
        "EXTRATO PARA SIMPLES CONFERENCIA",
        "MARÇO/2026",
        ["DIA", "HISTORICO", "DOC", "VALOR"],
        ...rows.flatMap((row) => [
          -5,
          [row.day, row.name.toUpperCase(), "004411", formatWithSuffix(row.amountCents, "D", "C")],
        ]),
        "RESUMO EM 31/03",
        ["SALDO", "", "", "3.215,14C"],
        ["LIMITE", "", "", "500,00C"],
      ],
    ),
  ],
};

export const ASSORTED_INVOICE_PAGES: PageLayouts = {
  "a summary on the left of the rows": (rows) => [
    [
      ...layOutRows(
        [30, -190],
        [
          "Resumo da fatura",
          ["Vencimento", "15/01/2027"],
          ["Fatura anterior", "1.870,22"],
          ["Pagamentos", "-1.870,22"],
          ["Compras", "2.278,29"],
          ["Créditos", "-129,00"],
          ["Total a pagar", "2.149,29"],
        ],
      ),
      ...layOutRows(
        [230, 270, -565],
        [
          ["Data", "Estabelecimento", "Valor"],
          ...rows.map((row) => [row.dayMonth, `${row.name} ${row.installment}`, row.inverted]),
        ],
      ),
    ],
  ],
  "short years, a dollar column and a subtotal for each holder": (rows) => [
    layOutRows(
      [40, 100, -480, -555],
      [
        "Sua fatura vence em 15/01/2027",
        ...[rows.slice(0, 5), rows.slice(5)].flatMap((cardRows, index): PageRow[] => [
          10,
          `RITA M ALVES - 4998********990${index}`,
          ["Data", "Descrição", "R$", "US$"],
          ...cardRows.map((row) => [
            `${row.dayMonth}/${row.date.slice(2, 4)}`,
            `${row.name} ${row.installment && `- Parcela ${row.installment}`}`,
            row.inverted,
            row.isDebit ? "0,00" : "",
          ]),
          ["", "Subtotal", index === 0 ? "603,68" : "1.545,61", "0,00"],
        ]),
      ],
    ),
  ],
  "future installments before the current rows": (rows) => [
    layOutRows(
      [40, 100, -555],
      [
        "Fatura do cartão",
        "Vence em 15 de janeiro de 2027",
        "Parcelas a vencer",
        ["18/06", "MOVEIS JATOBA 08/10", "159,90"],
        ["", "Total a vencer", "159,90"],
        12,
        "Seus gastos deste mês",
        ...rows.map((row) => [
          row.dayMonth,
          `${row.name} ${row.installment}`,
          `${row.unsigned}${row.isDebit ? "" : " CR"}`,
        ]),
      ],
    ),
  ],
};
