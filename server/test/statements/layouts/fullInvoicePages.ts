import { centerRow, layOutRows, type PageRow, type PageText, SMALL_TYPE } from "../fileBuilders.ts";
import {
  filterByOperation,
  formatCents,
  formatCurrency,
  formatWithSuffix,
  type PageLayouts,
  type Transaction,
} from "../transactions.ts";

/** A first page with the total, financing offers, past invoices and a payment slip. */
export function layOutCover(totalLabel: string): PageText[] {
  return layOutRows(
    [30, 200, 330, 460],
    [
      "Olá, Rita! Esta é a fatura do seu cartão, com compras realizadas até 02/10.",
      ["", totalLabel, "Vencimento", "Seu limite é"],
      ["", "R$ 1.892,48", "10/10/2026", "R$ 8.000,00"],
      20,
      "Opções de pagamento",
      ["Pagamento mínimo", "R$ 283,87"],
      ["Entrada de R$ 210,15 + 11x R$ 301,40", "Total: R$ 3.525,55", "CET 214,30% a.a."],
      20,
      ["Histórico de Faturas", "Valor", "Pagamento"],
      ["AGO.", "R$ 990,10", "R$ 990,10"],
      ["SET.", "R$ 1.204,77", "R$ 1.204,77"],
      300,
      "Recibo do Pagador",
      ["Data do Documento", "Nosso Número", "Data do Processamento", "Valor do Documento"],
      ["02/10/2026", "109/00481233-1", "02/10/2026", "1.892,48"],
    ],
  );
}

/** Whole invoices of `FOREIGN_CARD_TRANSACTIONS`. */
export const FULL_INVOICE_PAGES: PageLayouts = {
  "two dense columns with interest and exchange lines, then a summary": (rows) => {
    const header = ["Compra", "Data  Descrição", "", "Parcela", "R$", "US$"];
    const createRows = (row: Transaction): PageRow[] =>
      row.operation === "tax"
        ? [
            ["", "", "COTAÇÃO DOLAR R$ 5,5000"],
            ["", "", "IOF DESPESA NO EXTERIOR", "", row.inverted],
          ]
        : [
            [
              row.isDebit ? "3" : "",
              `${row.dayMonth} ${row.name || "DEB AUTOM DE FATURA EM C/C"}`,
              "",
              row.installment,
              row.inverted,
              row.operation === "foreign" ? "20,00" : "",
            ],
            row.installment ? ["", "", "*Juros = 18,01 / IOF = 0,46"] : 0,
          ];
    return [
      layOutCover("Total a Pagar"),
      [
        ...layOutRows(
          [6, 36, 55, 178, -240, -270],
          [
            "Detalhamento da Fatura",
            "RITA M ALVES - 5228 XXXX XXXX 4471",
            8,
            "Pagamento e Demais Créditos",
            header,
            ...filterByOperation(rows, "payment", "refund").flatMap(createRows),
            8,
            "Parcelamentos",
            header,
            ...filterByOperation(rows, "installment").flatMap(createRows),
            ["", "VALOR TOTAL", "", "", "286,40", "0,00"],
          ],
          60,
          SMALL_TYPE,
        ),
        ...layOutRows(
          [300, 330, 349, 472, -534, -564],
          [
            "@ IVO M ALVES - 5480 XXXX XXXX 2210",
            8,
            "Despesas",
            header,
            ...filterByOperation(rows, "purchase", "foreign", "tax").flatMap(createRows),
            ["", "VALOR TOTAL", "", "", "1.680,98", "20,00"],
            20,
            "Resumo da Fatura",
            ["", "Saldo Anterior", "", "", "1.204,77"],
            ["", "(+) Total Despesas/Débitos no Brasil", "", "", "1.857,38"],
            ["", "(+) Total Despesas/Débitos no Exterior", "", "", "110,00", "20,00"],
            ["", "(-) Total de pagamentos", "", "", "1.204,77"],
            ["", "(=) Saldo Desta Fatura", "", "", "1.892,48"],
          ],
          69.5,
          SMALL_TYPE,
        ),
      ],
    ];
  },
  "a close sidebar, a rate column and minus signs off the baseline": (rows) => [
    layOutCover("Total da fatura"),
    [
      ...layOutRows(
        [45, 67, 204, -268, -305, -345, 347],
        [
          "Lançamentos",
          ["Data", "Histórico de Lançamentos", "Cidade", "US$", "Cotação", "R$"],
          ["", "", "", "", "do Dólar"],
          ["RITA M ALVES", "", "Cartão 4066 XXXX XXXX 4471"],
          ...rows.flatMap((row): PageRow[] => [
            [
              row.dayMonth,
              `${row.name || "PAGTO. POR DEB EM C/C"}${row.installment}`,
              row.isDebit ? "SANTOS" : "",
              ...(row.operation === "foreign" ? ["20,00", "5,5000"] : ["", ""]),
              row.unsigned,
            ],
            ...(row.isDebit ? [] : [-6.5, ["", "", "", "", "", "", "-"], -3]),
          ]),
          "Total para RITA MARIA DE SOUZA",
          ["ALVES", "", "", "", "", "1.892,48"],
          ["Total da fatura em real", "", "", "", "", "1.892,48"],
        ],
        100,
        SMALL_TYPE,
      ),
      ...layOutRows(
        [364, 401, 453, 510],
        [
          "Limites",
          ["", "Total", "Utilizado", "Disponível em"],
          ["", "", "", "02/10/2026"],
          ["Compras", "R$ 8.000,00", "R$ 2.398,78", "R$ 5.601,22"],
          ["Saque", "R$ 800,00", "R$ 0,00", "R$ 800,00"],
          20,
          "Total parcelado para as próximas faturas",
          ["Próxima fatura", "", "", "R$ 286,40"],
          ["Demais faturas", "", "", "R$ 219,90"],
        ],
        113,
        SMALL_TYPE,
      ),
    ],
  ],
  "an international block whose tax follows its subtotal": (rows) => {
    const createRows = (row: Transaction): PageRow[] => [
      [row.dayMonth, row.name + row.installment, "", row.inverted.replace("-", "- ")],
      ["", "DIVERSOS .SANTOS"],
    ];
    const header = ["DATA", "ESTABELECIMENTO", "", "VALOR EM R$"];
    return [
      layOutCover("O total da sua fatura é:"),
      [
        ...layOutRows(
          [140, 168, -290, -335],
          [
            "Pagamentos efetuados",
            ["DATA", "", "", "VALOR EM R$"],
            ["10/09", "PAGAMENTO EFETUADO 0412", "", "- 1.204,77"],
            ["Total dos pagamentos", "", "", "- 1.204,77"],
            8,
            "Lançamentos: compras e saques",
            "RITA M ALVES (final 4471)",
            header,
            ...filterByOperation(rows, "installment", "purchase", "refund").flatMap(createRows),
            ["Lançamentos no cartão (final 4471)", "", "", "1.778,63"],
          ],
          80,
          SMALL_TYPE,
        ),
        ...layOutRows(
          [360, 388, -510, -555],
          [
            "Lançamentos internacionais",
            "RITA M ALVES (final 4471)",
            ["DATA", "ESTABELECIMENTO", "US$", "R$"],
            ["21/09", "CLOUDNOTES INC", "", "110,00"],
            ["", "DOVER 20,00 USD", "20,00"],
            ["", "Dólar de Conversão R$ 5,50"],
            ["Total transações inter. em R$", "", "", "110,00"],
            ["Repasse de IOF em R$", "", "", "3,85"],
            ["Total lançamentos inter. em R$", "", "", "113,85"],
            8,
            ["Total dos lançamentos atuais", "", "", "1.892,48"],
            8,
            "Compras parceladas - próximas faturas",
            header,
            ["14/12", "ELETRO CAMPOS11/12", "", "219,90"],
            ["22/07", "CALCADOS PE LEVE04/04", "", "66,50"],
            ["Próxima fatura", "", "", "286,40"],
            ["Total para próximas faturas", "", "", "506,30"],
            8,
            "Encargos cobrados nesta fatura",
            ["Juros do rotativo", "", "15,10 %", "0,00"],
            8,
            "Simulação de Compras parc. c/ juros",
            ["Valor da compra", "", "", "500,00"],
            ["IOF", "", "", "12,44"],
          ],
          80,
          SMALL_TYPE,
        ),
      ],
    ];
  },
  "rows that alternate between two columns under full-width headings": (rows) => {
    const createCells = (row?: Transaction): string[] =>
      row
        ? [
            `${row.day} ${row.monthName.slice(0, 3)}`,
            `${row.name || "Pagamento de fatura"} ${row.installment && `(${row.installment})`}`,
            formatCurrency(-row.amountCents),
          ]
        : [];
    const charges = rows.filter((row) => row.isDebit);
    return [
      layOutCover("Total a pagar"),
      layOutRows(
        [40, 87, -280, 317, 364, -560],
        [
          "Rita Alves | fatura de Outubro de 2026 | cartão final 4471",
          ["Pagamentos feitos pelo cliente", "", "", "", "", "-R$ 1.204,77"],
          ...filterByOperation(rows, "payment").map(createCells),
          ["Total de créditos recebidos", "", "", "", "", "-R$ 74,90"],
          ...filterByOperation(rows, "refund").map(createCells),
          [
            "Lançamentos do cartão físico | Rita Alves | Final 4471",
            "",
            "",
            "",
            "",
            "Total do cartão: R$ 1.967,38",
          ],
          "Total de compras e despesas",
          ...charges.map((row, index) =>
            index % 2 ? 0 : [...createCells(row), ...createCells(charges[index + 1])],
          ),
        ],
      ),
    ];
  },
  "the purchase's full price beside the month's charge": (rows) => [
    layOutCover("Saldo à Pagar"),
    layOutRows(
      [30, 80, 110, -380, 410, -560],
      [
        "Histórico de Despesas",
        ["Data", "Loja", "Descrição", "Valor original", "Nº parc.", "Lançamento do mês"],
        ...rows
          .filter((row) => row.isDebit)
          .map((row) => [
            `${row.dayMonth}/${row.date.slice(2, 4)}`,
            "009",
            row.name,
            formatCents(-row.amountCents * Number(row.installment.slice(3) || 1)),
            row.installment,
            `+ ${row.unsigned}`,
          ]),
        ["", "", "SUBTOTAL", "", "", "1.967,38"],
        ...rows
          .filter((row) => !row.isDebit)
          .map((row) => [
            `${row.dayMonth}/26`,
            "",
            row.name || "PAGAMENTO",
            "",
            "",
            `- ${row.unsigned}`,
          ]),
        20,
        ["Próxima Fatura", "", "", "286,40"],
        ["Total a vencer", "", "", "506,30"],
      ],
    ),
  ],
  "unsigned credits that only their wording marks": (rows) => [
    layOutCover("Total a pagar"),
    layOutRows(
      [40, 90, 330, -555],
      [
        "Detalhes de consumo",
        "Movimentações na fatura",
        ["Data", "Movimentações", "", "Valor em R$"],
        ["10/09", "Débito para pagar sua fatura", "", "R$ 1.204,77"],
        ["13/09", "Crédito concedido BAZAR 25 DE MARCO", "", "R$ 74,90"],
        12,
        "Cartão Visa [************4471]",
        ["Data", "Movimentações", "", "Valor em R$"],
        ...rows
          .filter((row) => row.isDebit)
          .flatMap((row) => [
            [
              row.dayMonth,
              row.name,
              row.installment && `Parcela ${row.installment.replace("/", " de ")}`,
              `R$ ${row.unsigned}`,
            ],
            row.operation === "foreign" ? ["", "Câmbio do dia: USD 1 = R$ 5,50"] : 0,
          ]),
        ["Total", "", "", "R$ 1.967,38"],
      ],
    ),
  ],
  "a trailing minus on purchases and a plus on credits": (rows) => [
    layOutCover("VALOR TOTAL FATURA"),
    layOutRows(
      [40, 85, -430, -555],
      [
        "DEMONSTRATIVO",
        ["DATA", "DESCRIÇÃO", "VALOR US$", "CRÉDITO/DÉBITO R$"],
        ["", "Total da Fatura Anterior", "", "1.204,77-"],
        "RITA M ALVES Nº 5300.****.****.4471",
        ...rows.map((row) => [
          row.dayMonth,
          `${row.name || "PAGAMENTO FATURA PIX"} ${row.installment && `PARC.${row.installment}`}`,
          row.operation === "foreign" ? "20,00" : "",
          formatWithSuffix(row.amountCents, "-", "+"),
        ]),
      ],
    ),
  ],
  "an operation column, and the merchant on a second line": (rows) => [
    layOutCover("Pagamento Total"),
    layOutRows(
      [40, 105, -555],
      [
        "Resumo da fatura",
        ["Saldo Anterior (+)", "", "1.204,77"],
        ["Pagamentos / Créditos (-)", "", "1.279,67"],
        ["Compras / Débitos (+)", "", "1.967,38"],
        "Lançamentos detalhados do período",
        ["Data", "Descrição / Estabelecimento", "Crédito/Débito"],
        ...rows.flatMap((row): PageRow[] =>
          row.name
            ? [
                [
                  row.fullDate,
                  row.installment
                    ? `Compra Parcelada Parc ${row.installment}`
                    : "Compra a Vista sem Juros",
                  row.inverted,
                ],
                -7,
                ["", row.name],
              ]
            : [[row.fullDate, "Pagamento Fatura Pix", row.inverted]],
        ),
        20,
        "Compras parceladas - Próximas Faturas",
        ["Próxima Fatura", "", "286,40"],
        ["Demais Faturas", "", "219,90"],
      ],
    ),
  ],
  "a header of three lines and descriptions wrapped around the row": (rows) => [
    layOutCover("Total fatura de outubro"),
    layOutRows(
      [30, 100, 165, 225, 345, -430, -490, -565],
      [
        "Transações",
        "Cartão Rita M Alves (final 4471)",
        ...centerRow(
          ["", "", "", "", "", "Valor em", "Cotação", "Valor em"],
          ["Data e hora", "Cidade", "Compra", "Descrição", "Parcela"],
          ["", "", "", "", "", "dólar", "do dólar", "reais"],
        ),
        ...rows.toReversed().flatMap((row) => {
          const [firstWord, ...otherWords] = (row.name || "Pagamento Em Dinheiro Na Loja").split(
            " ",
          );
          return centerRow(
            ["", "", "", firstWord],
            [
              `${row.day}/${row.monthName.slice(0, 3)} 12:41`,
              row.isDebit ? "Santos" : "",
              row.isDebit ? "Presencial" : "",
              "",
              row.installment,
              ...(row.operation === "foreign" ? ["US$ 20,00", "R$ 5,50"] : ["", ""]),
              formatCurrency(-row.amountCents),
            ],
            ["", "", "", otherWords.join(" ")],
          );
        }),
        ["Total cartão (final 4471)", "", "", "", "", "", "", "R$ 1.892,48"],
      ],
    ),
  ],
  "the foreign value and its rate on lines under the purchase": (rows) => [
    layOutCover("Valor"),
    layOutRows(
      [40, 85, 300, 400, -555],
      [
        "Lançamentos nesta fatura",
        "Rita M Alves (Cartão 4471)",
        ["Data", "Descrição", "", "País", "Valor"],
        ["", "SALDO FATURA ANTERIOR", "", "BR", "R$ 1.204,77"],
        ...rows.flatMap((row): PageRow[] => [
          [
            row.dayMonth,
            `${row.name || "PGTO. COBRANCA 2981 0000"} ${row.installment && `PARC ${row.installment}`}`,
            "SANTOS",
            "BR",
            `R$ ${row.inverted}`,
          ],
          ...(row.operation === "foreign"
            ? [
                ["", "*** 20,00 DOLAR AMERICANO"],
                ["", "Cotação do Dólar de 21/09: R$ 5,5000"],
              ]
            : []),
        ]),
        ["", "Total da Fatura", "", "", "R$ 1.892,48"],
        12,
        "Parcelamentos Próxima Fatura",
        ["14/12", "ELETRO CAMPOS PARC 11/12", "SANTOS", "BR", "R$ 219,90"],
        ["22/07", "CALCADOS PE LEVE PARC 04/04", "SANTOS", "BR", "R$ 66,50"],
      ],
    ),
  ],
  "holder subtotals, financing terms and a carried balance among the rows": (rows) => [
    layOutCover("Total a pagar"),
    layOutRows(
      [110, 160, 215, -540],
      [
        ["FATURA 10 OUT 2026", "", "EMISSÃO E ENVIO 03 OUT 2026"],
        ["TRANSAÇÕES", "", "DE 03 SET A 03 OUT"],
        ["", "Rita M Alves", "", "R$ 1.892,48"],
        ...rows
          .filter((row) => row.name)
          .flatMap((row): PageRow[] => [
            8,
            [
              `${row.day} ${row.monthName.slice(0, 3).toUpperCase()}`,
              "•••• 4471",
              `${row.name} ${row.installment && `- Parcela ${row.installment}`}`,
              formatCurrency(-row.amountCents),
            ],
            ...(row.installment
              ? [
                  -5,
                  ["", "", "Total a pagar: R$ 266,00 (valor da transação de R$ 240,00 + R$ 2,10"],
                  -6,
                  ["", "", "de IOF + R$ 23,90 de juros) divididos em parcelas de R$ 66,50"],
                ]
              : []),
          ]),
        20,
        ["", "Pagamentos e Financiamentos", "", "-R$ 1.204,77"],
        ["10 SET", "Pagamento em 10 SET", "", "-R$ 1.204,77"],
        ["10 SET", "Saldo restante da fatura anterior", "", "R$ 0,00"],
      ],
    ),
  ],
};
