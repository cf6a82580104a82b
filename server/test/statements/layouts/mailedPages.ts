import { centerRow, layOutRows, type PageRow, SMALL_TYPE } from "../fileBuilders.ts";
import {
  filterByOperation,
  formatCurrency,
  formatWithSuffix,
  type PageLayouts,
  type Transaction,
} from "../transactions.ts";
import { formatTrailingMinus } from "./fullAccountPages.ts";
import { layOutCover } from "./fullInvoicePages.ts";

/** Monthly statements of `ACCOUNT_TRANSACTIONS`, as banks send them by e-mail. */
export const MAILED_ACCOUNT_PAGES: PageLayouts = {
  "a letter before the ledger and a table of fees after it": (rows) => [
    layOutRows(
      [60],
      [
        "São Paulo, 2 de abril de 2026.",
        20,
        "Prezada cliente,",
        "A partir de 01/05/2026 o seu pacote de serviços passa a custar R$ 39,90.",
        "Segue o extrato de março de 2026.",
      ],
    ),
    layOutRows(
      [40, 90, 330, -470, -555],
      [
        ["Data", "Histórico", "Docto", "Valor", "Saldo"],
        ["28/02", "Saldo anterior", "", "", "315,40"],
        ...rows.map((row) => [
          row.startsDay ? row.dayMonth : "",
          `${row.operation} ${row.name}`,
          "000481",
          formatTrailingMinus(row.amountCents),
          row.endsDay ? row.balance : "",
        ]),
        30,
        "Pacote de Serviços",
        ["Serviço", "", "Franquia", "Utilizado", "Tarifa excedente"],
        ["Saques", "", "4", "0", "2,90"],
        ["Extratos", "", "2", "1", "3,10"],
      ],
    ),
  ],
  "incoming and outgoing totals under each day and bank details": (rows) => [
    layOutRows(
      [50, 115, 250, -545],
      [
        ["01 DE MARÇO DE 2026 a 31 DE MARÇO DE 2026", "", "", "VALORES EM R$"],
        ["", "", "Saldo inicial", "315,40"],
        ["", "", "Saldo final do período", "3.215,14"],
        "Movimentações",
        ...rows.flatMap((row, index): PageRow[] => {
          const sumCents = rows
            .filter((other) => other.date === row.date && other.isDebit === row.isDebit)
            .reduce((sum, other) => sum + other.amountCents, 0);
          const startsGroup = row.startsDay || rows[index - 1].isDebit !== row.isDebit;
          return [
            startsGroup
              ? [
                  row.startsDay ? `${row.day} MAR 2026` : "",
                  row.isDebit ? "Total de saídas" : "Total de entradas",
                  "",
                  formatCurrency(sumCents),
                ]
              : 0,
            3,
            ["", row.operation, `${row.name} - •••.481.227-•• - BCO`, row.unsigned],
            ["", "", "DO VALE (0748) Agência: 101 Conta:"],
            ["", "", "48812-3"],
            4,
          ];
        }),
      ],
      40,
      SMALL_TYPE,
    ),
  ],
  "a value date, a channel and a sign in its own column": (rows) => [
    layOutRows(
      [30, 85, 140, 330, 420, -490, -565],
      [
        "Extrato mensal 03/2026",
        ["Data", "Data valor", "Descrição", "Canal", "+/-", "Valor", "Saldo"],
        ...rows.map((row) => [
          row.fullDate,
          row.fullDate,
          row.name,
          "Aplicativo",
          row.isDebit ? "-" : "+",
          row.unsigned,
          row.balance,
        ]),
      ],
    ),
  ],
  "a chart's axis labels above the ledger": (rows) => [
    [
      ...layOutRows([-80], ["Evolução", "6.000,00", "4.000,00", "2.000,00", "0,00"]),
      ...layOutRows(
        [100, 200, 300, 400, 500],
        [["01/03", "08/03", "15/03", "22/03", "29/03"]],
        120,
      ),
      ...layOutRows(
        [40, 110, -555],
        [
          "Extrato de março de 2026",
          ["Data", "Descrição", "Valor"],
          ...rows.map((row) => [row.dayMonth, row.name, formatCurrency(row.amountCents)]),
        ],
        170,
      ),
    ],
  ],
  "a table for each week with its own balances": (rows) => [
    layOutRows(
      [40, 110, -400, -480, -555],
      [
        "Extrato da conta - março/2026",
        ...[rows.slice(0, 5), rows.slice(5, 7), rows.slice(7)].flatMap(
          (weekRows, index): PageRow[] => [
            10,
            ["01/03 a 08/03", "09/03 a 15/03", "16/03 a 31/03"][index],
            ["Data", "Lançamento", "Entradas", "Saídas", "Saldo"],
            [
              "",
              "Saldo inicial",
              "",
              "",
              formatCurrency(weekRows[0].balanceCents - weekRows[0].amountCents),
            ],
            ...weekRows.map((row) => [
              row.dayMonth,
              row.name,
              row.isDebit ? "" : row.unsigned,
              row.isDebit ? row.unsigned : "",
            ]),
            ["", "Saldo final", "", "", weekRows.at(-1).balance],
          ],
        ),
      ],
    ),
  ],
  "a sequence number before the date and weekday abbreviations": (rows) => [
    layOutRows(
      [30, 60, 140, -470, -555],
      [
        "Conta 48812-3 - Folha 1",
        ["Seq.", "Data", "Histórico", "Valor", "Saldo"],
        ...rows.map((row, index) => [
          `${index + 11}`,
          `${row.fullDate} (qui)`,
          `${row.operation} - ${row.name}`,
          formatWithSuffix(row.amountCents),
          formatWithSuffix(row.balanceCents),
        ]),
        ["", "", "Quantidade de lançamentos: 13"],
      ],
    ),
  ],
  "labelled fields in a card for each transaction": (rows) => [
    layOutRows(
      [50, 300, -545],
      [
        "Histórico de transações",
        ...rows.flatMap((row): PageRow[] => [
          10,
          [row.operation, "", formatCurrency(row.amountCents)],
          -5,
          [`${row.isDebit ? "Para" : "De"}: ${row.name}`],
          -5,
          [`${row.fullDate} • 14:02`, "", "Concluído"],
        ]),
      ],
    ),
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
  "the date and reference in a caption under signed columns": (rows) => [
    layOutRows(
      [40, -410, -480, -555],
      [
        "Extrato em BRL",
        "1 de março de 2026 [GMT-03:00] - 31 de março de 2026 [GMT-03:00]",
        ["Saldo em BRL em 31 de março de 2026", "", "", "3.215,14 BRL"],
        ["Descrição", "Entrada", "Saída", "Valor"],
        ...rows
          .toReversed()
          .flatMap((row): PageRow[] => [
            6,
            [
              `${row.operation}: ${row.name}`,
              row.isDebit ? "" : row.signed,
              row.isDebit ? row.signed : "",
              row.balance,
            ],
            -5,
            `${Number(row.day)} de março de 2026 | Transação: CARD-4812733`,
          ]),
      ],
    ),
  ],
  "a continued heading and the header only on the first page": (rows) =>
    [rows.slice(0, 3), rows.slice(3, 9), rows.slice(9)].map((pageRows, pageIndex) =>
      layOutRows(
        [40, 100, -400, -480, -555],
        [
          ["Rita M Alves", "", "", "", `Folha ${pageIndex + 1}/3`],
          "Emissão 01/04/2026",
          10,
          pageIndex === 0 ? ["Data", "Histórico", "Crédito", "Débito", "Saldo"] : "Continuação",
          ...pageRows.map((row) => [
            row.startsDay ? row.fullDate : "",
            row.name,
            row.isDebit ? "" : row.unsigned,
            row.isDebit ? row.unsigned : "",
            row.endsDay ? row.balance : "",
          ]),
          pageIndex < 2 ? ["", "", "", "", "Continua..."] : "Fim do extrato",
        ],
      ),
    ),
};

/** Invoices of `FOREIGN_CARD_TRANSACTIONS`, as issuers send them by e-mail. */
export const MAILED_INVOICE_PAGES: PageLayouts = {
  "installment number and count in two columns": (rows) => [
    layOutCover("Total a pagar"),
    layOutRows(
      [40, 100, 340, 390, -555],
      [
        "Movimentação",
        ["Data", "Estabelecimento", "Parcela", "Plano", "Valor R$"],
        ...rows.map((row) => [
          row.fullDate,
          row.name || "Pagamento em loja",
          ...(row.installment ? row.installment.split("/") : ["", ""]),
          row.inverted,
        ]),
      ],
    ),
  ],
  "leader dots and a message box on the left": (rows) => [
    layOutCover("Total desta fatura"),
    [
      ...layOutRows(
        [25],
        [
          "Mensagem para você",
          "Em 15/10 começa a nossa",
          "semana de ofertas, com",
          "descontos de até R$ 50,00",
          "nas lojas parceiras.",
          "Consulte o regulamento.",
        ],
        60,
        SMALL_TYPE,
      ),
      ...layOutRows(
        [170, 205, -560],
        [
          ["Data", "Descrição", "Valor"],
          ...rows.map((row) => [
            row.dayMonth,
            `${row.name || "PAGAMENTO DEBITO EM CONTA"} ${row.installment} `.padEnd(90, "."),
            row.inverted,
          ]),
        ],
        60,
        SMALL_TYPE,
      ),
    ],
  ],
  "a page for each cardholder with an empty section": (rows) => [
    layOutCover("Valor total"),
    ...[rows.slice(0, 7), rows.slice(7)].map((pageRows, index) =>
      layOutRows(
        [40, 95, 330, -470, -555],
        [
          index === 0 ? "Titular: RITA M ALVES •••• 4471" : "Adicional: IVO ALVES •••• 2210",
          ["Limite individual", "", "", "", "R$ 4.000,00"],
          "Saques",
          "Não houve saques neste período.",
          "Compras e pagamentos",
          ["Data", "Local", "Cidade", "US$", "R$"],
          ...pageRows.map((row) => [
            row.dayMonth,
            `${row.name || "Pagamento"} ${row.installment}`,
            "Santos",
            row.operation === "foreign" ? "20,00" : "-",
            row.inverted,
          ]),
          ["", "Gastos deste cartão", "", "", index === 0 ? "398,30" : "1.569,08"],
        ],
      ),
    ),
  ],
  "a payment printed only in the summary's dated line": (rows) => [
    layOutRows(
      [40, 95, -555],
      [
        "Sua fatura de outubro de 2026",
        ["Vencimento", "", "10/10/2026"],
        ["10/09", "Total da fatura anterior", "R$ 1.204,77"],
        ["10/09", "Pagamento recebido", "- R$ 1.204,77"],
        ["", "Compras do mês", "R$ 1.892,48"],
        ["", "Total a pagar", "R$ 1.892,48"],
        30,
        "Compras",
        ...rows
          .filter((row) => row.name)
          .map((row) => [
            row.dayMonth,
            `${row.name} ${row.installment}`,
            formatCurrency(-row.amountCents),
          ]),
      ],
    ),
  ],
  "an international table with country, currency, rate and tax columns": (rows) => {
    const createCells = (row: Transaction): string[] => [
      row.dayMonth,
      `${row.name || "PAGAMENTO"} ${row.installment}`,
      "",
      "",
      "",
      "",
      "",
      row.inverted,
    ];
    return [
      layOutCover("Total da fatura"),
      layOutRows(
        [30, 70, 250, 290, -400, -450, -500, -565],
        [
          "Despesas no Brasil",
          ["Data", "Descrição", "", "", "", "", "", "Valor em R$"],
          ...rows.filter((row) => row.operation !== "foreign").map(createCells),
          12,
          "Despesas no exterior",
          [
            "Data",
            "Descrição",
            "País",
            "Moeda",
            "Valor local",
            "Valor US$",
            "Câmbio",
            "Valor em R$",
          ],
          ["21/09", "CLOUDNOTES INC", "IRL", "EUR", "18,00", "20,00", "5,50", "110,00"],
        ],
      ),
    ];
  },
  "installments written as a count times an amount": (rows) => [
    layOutCover("Valor da fatura"),
    layOutRows(
      [50, 110, -545],
      [
        "O que você comprou",
        ...rows.flatMap((row) =>
          centerRow(
            [
              `${row.day} ${row.monthName.slice(0, 3)}`,
              row.name || "Pagamento da fatura",
              formatCurrency(-row.amountCents),
            ],
            [],
            [
              "19:42",
              "Cartão virtual",
              row.installment &&
                `${row.installment} em ${Number(row.installment.slice(3))}x de R$ ${row.unsigned}`,
            ],
          ),
        ),
      ],
    ),
  ],
  "waived fees among the rows": (rows) => [
    layOutCover("Total a pagar"),
    layOutRows(
      [40, 100, -555],
      [
        ["Data", "Descrição", "Valor"],
        ...rows.map((row) => [
          row.dayMonth,
          `${row.name || "PAGTO FATURA APP"} ${row.installment}`,
          row.inverted,
        ]),
        ["30/09", "MENSALIDADE DO ADICIONAL", "Isento"],
        ["30/09", "SEGURO CARTAO", "0,00"],
        ["", "Total", "1.892,48"],
      ],
    ),
  ],
  "credits on the left and charges on the right": (rows) => {
    const createCells = (row: Transaction): string[] => [
      row.dayMonth,
      `${row.name || "Pagamento"} ${row.installment}`,
      row.unsigned,
    ];
    return [
      layOutCover("Total da fatura"),
      [
        ...layOutRows(
          [30, 65, -275],
          [
            "Créditos",
            ["Data", "Descrição", "R$"],
            ...filterByOperation(rows, "payment", "refund").map(createCells),
            ["Total de créditos", "", "1.279,67"],
          ],
        ),
        ...layOutRows(
          [310, 345, -565],
          [
            "Débitos",
            ["Data", "Descrição", "R$"],
            ...rows.filter((row) => row.isDebit).map(createCells),
            ["Total de débitos", "", "1.967,38"],
          ],
        ),
      ],
    ];
  },
};
