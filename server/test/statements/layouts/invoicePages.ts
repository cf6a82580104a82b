import { layOutRows } from "../fileBuilders.ts";
import { formatWithSuffix, type PageLayouts, type Transaction } from "../transactions.ts";

const COVER = layOutRows(
  [40, 200, 380],
  [
    "Olá, Rita! Esta é a fatura do seu cartão.",
    ["Total a pagar", "Vencimento", "Seu limite é"],
    ["R$ 2.149,29", "15/01/2027", "R$ 9.000,00"],
    10,
    "Pagamento mínimo: R$ 322,39",
    "Resumo da fatura",
    ["Saldo anterior", "1.870,22"],
    ["(-) Pagamentos e créditos", "1.999,22"],
    ["(+) Despesas", "2.278,29"],
  ],
);

export const INVOICE_PAGES: PageLayouts = {
  "two columns with icon, installment and dollar cells": (rows) => {
    const header = ["Compra", "Data", "Descrição", "Parcela", "R$", "US$"];
    const createCells = (row: Transaction): string[] => [
      row.startsDay ? "3" : "",
      row.dayMonth,
      row.name,
      row.installment,
      row.inverted,
    ];
    const purchases = rows.filter((row) => row.isDebit && !row.installment).map(createCells);
    return [
      COVER,
      [
        ...layOutRows(
          [14, 50, 78, 200, -268, -294],
          [
            "Detalhamento da Fatura",
            "Pagamento e Demais Créditos",
            header,
            ...rows.filter((row) => !row.isDebit).map(createCells),
            "Parcelamentos",
            header,
            ...rows.filter((row) => row.installment).map(createCells),
          ],
        ),
        ...layOutRows(
          [308, 344, 372, 490, -560, -586],
          ["Despesas", header, ...purchases, ["", "", "VALOR TOTAL", "", "2.278,29", "0,00"]],
          56,
        ),
      ],
    ];
  },
  "worded dates and a plus on credits": (rows) => [
    COVER,
    layOutRows(
      [40, 130, 400, -555],
      [
        "Despesas da fatura",
        "CARTÃO 5364****9900",
        ["Data", "Movimentação", "Beneficiário", "Valor"],
        ...rows.map((row) => [
          `${row.day} de ${row.monthName.slice(0, 3)}. ${row.date.slice(0, 4)}`,
          `${row.name} ${row.installment && `(Parcela ${row.installment.replace("/", " de ")})`}`,
          "-",
          `${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`,
        ]),
        ["Total CARTÃO 5364****9900", "", "", "R$ 2.278,29"],
        20,
        "Próxima fatura",
        "Essas são as compras parceladas que farão parte da próxima fatura:",
        ["", "Movimentação", "", "Valor"],
        ["", "MOVEIS JATOBA (Parcela 08 de 10)", "", "R$ 159,90"],
      ],
    ),
  ],
  "a sidebar of limits and rates beside the rows": (rows) => [
    COVER,
    [
      ...layOutRows(
        [30, 60, 215, -300, -345],
        [
          "Lançamentos",
          ["Data", "Histórico de Lançamentos", "Cidade", "US$", "R$"],
          ...rows.map((row) => [
            row.dayMonth,
            `${row.name} ${row.installment}`,
            row.isDebit ? "CURITIBA" : "",
            "",
            formatWithSuffix(row.amountCents, "", " -"),
          ]),
          ["Total para RITA M ALVES", "", "", "", "2.149,29"],
          ["Total da fatura em real", "", "", "", "2.149,29"],
        ],
      ),
      ...layOutRows(
        [370, -500, -570],
        [
          "Limites",
          ["", "Utilizado", "Disponível"],
          ["Compras", "R$ 3.020,10", "R$ 5.979,90"],
          ["Saque", "R$ 0,00", "R$ 900,00"],
          16,
          "Taxas mensais",
          ["Rotativo", "14,99%", "434,46%"],
          ["Parcelamento", "9,90%", "210,43%"],
        ],
      ),
    ],
  ],
  "D and C marks with a city column": (rows) => [
    COVER,
    layOutRows(
      [40, 80, 290, -450, -555],
      [
        "Demonstrativo",
        ["Data", "Descrição", "Cidade/País", "Valor U$$", "Crédito/Débito"],
        ["08/12", "TOTAL DA FATURA ANTERIOR", "", "", "1.870,22D"],
        "RITA M ALVES (Cartão 9900)",
        ...rows.map((row) => [
          row.dayMonth,
          `${row.name} ${row.installment.replace("/", " DE ")}`,
          "RECIFE",
          "",
          formatWithSuffix(row.amountCents, "D", "C"),
        ]),
        ["", "Total COMPRAS", "", "", "2.278,29D"],
        ["", "Valor total desta fatura", "", "", "R$ 2.149,29 D"],
      ],
    ),
  ],
  "unsigned credits in a table of their own": (rows) => {
    const createCells = (row: Transaction): string[] => [
      row.dayMonth,
      row.name,
      row.installment && `Parcela ${row.installment.replace("/", " de ")}`,
      `R$ ${row.unsigned}`,
    ];
    const header = ["Data", "Movimentações", "", "Valor em R$"];
    return [
      COVER,
      layOutRows(
        [40, 90, 330, -555],
        [
          "Detalhes de consumo",
          "Movimentações na fatura",
          header,
          ...rows.filter((row) => !row.isDebit).map(createCells),
          12,
          "Cartão Visa [************9900]",
          header,
          ...rows.filter((row) => row.isDebit).map(createCells),
          ["Total", "", "", "R$ 2.278,29"],
          12,
          "Parcele a fatura",
          ["1 + 5x", "R$ 480,11", "", "Total: R$ 2.880,66"],
        ],
      ),
    ];
  },
  "category headings between the rows": (rows) => [
    COVER,
    layOutRows(
      [40, 85, 400, -555],
      [
        "Lançamentos nesta fatura",
        ["Data", "Descrição", "País", "Valor"],
        ["", "SALDO FATURA ANTERIOR", "BR", "R$ 1.870,22"],
        ...rows.flatMap((row, index) => [
          index % 4 === 0
            ? ["", ["Compras parceladas", "Pagamentos/Créditos", "Serviços"][index / 4]]
            : 0,
          [
            row.dayMonth,
            `${row.name} ${row.installment && `PARC ${row.installment}`}`,
            "BR",
            `R$ ${row.inverted}`,
          ],
        ]),
        ["", "Subtotal", "", "R$ 2.149,29"],
        ["", "Total da Fatura", "", "R$ 2.149,29"],
      ],
    ),
  ],
};
