import { centerRow, layOutRows, type PageRow, SMALL_TYPE } from "../fileBuilders.ts";
import {
  filterByOperation,
  formatCurrency,
  formatWithSuffix,
  type PageLayouts,
  type Transaction,
} from "../transactions.ts";
import { layOutCover } from "./fullInvoicePages.ts";

/** Statements of `ACCOUNT_TRANSACTIONS` as online banking prints them. */
export const PORTAL_ACCOUNT_PAGES: PageLayouts = {
  "a calendar tile for each day and time stamps inside descriptions": (rows) => [
    layOutRows(
      [45, 90, 300, -555],
      [
        ["01/04/26, 11:20", "", "Internet Banking"],
        ["SALDO TOTAL", "", "CHEQUE ESPECIAL DISPONÍVEL"],
        ["R$ 3.215,14", "", "R$ 1.000,00"],
        "PERÍODO: 01/03/2026 À 31/03/2026",
        ["DATA", "LANÇAMENTO", "", "VALOR (R$)"],
        ["", "SALDO ANTERIOR", "", "315,40"],
        ...rows.flatMap((row): PageRow[] => [
          [
            row.startsDay ? row.day : "",
            `${row.operation} ${row.fullDate}-16:59:09`,
            row.name,
            row.signed,
          ],
          ...(row.startsDay ? [-7, ["MAR/26"], -4] : []),
          row.endsDay ? ["", "SALDO CONTA/RENDE+", "", row.balance] : 0,
        ]),
        "LANÇAMENTOS PREVISTOS",
        ["", "DÉBITO TEF 00481233", "", "-750,00"],
        "SALDOS",
        ["", "CDB", "", "5.000,00"],
      ],
    ),
  ],
  "indented row dates under day headings with a signed balance": (rows) => [
    layOutRows(
      [60, 84, 146, 300, -530],
      [
        ["Saldo em Conta", "", "Limite de Crédito", "Saldo Disponível"],
        ["R$ 3.215,14", "", "R$ 500,00", "R$ 3.715,14"],
        "01 de Março de 2026 a 31 de Março de 2026",
        "Lançamentos",
        ...rows
          .toReversed()
          .flatMap((row): PageRow[] => [
            row.endsDay ? [row.fullDate, "", "", "", `Saldo do Dia: + R$ ${row.balance}`] : 0,
            ...centerRow(
              ["", "", row.operation.toUpperCase()],
              ["", row.fullDate, "", "", `${row.isDebit ? "-" : "+"} R$ ${row.unsigned}`],
              ["", "", `${row.name} - ${row.dayMonth}`],
            ),
          ]),
        ["", "", "", "", "Saldo Anterior: + R$ 315,40"],
        20,
        "Consulta Posição consolidada em 05/04/2026 às 09:18:14",
      ],
    ),
  ],
  "a complement column that wraps into a tax number": (rows) => [
    layOutRows(
      [25, 63, 244, 412, -575],
      [
        ["", "", "", "", "04/04/2026 13:36"],
        "Extrato de Movimentação",
        "Período de 01/03/2026 a 31/03/2026",
        ["Saldo + Limite Disponível", "", "Saldo", "Saldo Bloqueado"],
        ["R$ 4.215,14", "", "R$ 3.215,14", "R$ 0,00"],
        "LANÇAMENTOS REALIZADOS",
        ["Data", "Lançamento", "Complemento", "Nº Documento", "Valor (R$)"],
        ...rows.flatMap((row): PageRow[] => [
          [row.dayMonth, row.operation, row.name, "268724779", row.signed],
          -7,
          ["", "", "04812733000190"],
          row.endsDay ? [row.dayMonth, "SALDO TOTAL", "", "", row.balance] : 0,
        ]),
      ],
    ),
  ],
  "a terminal screen with single spaces between the first columns": (rows) => [
    layOutRows(
      [60, -380, -480],
      [
        "SISTEMA DE AUTO ATENDIMENTO - SALDOS E LANCAMENTOS",
        ["SDO DISP:", "3.215,14C"],
        ["SDO CTBL:", "3.215,14C"],
        "PERIODO.: 01 03 2026 A 31 03 2026",
        ["DATA MOV NR.DOC DESCRICAO", "VALOR", "SALDO"],
        ...rows.flatMap((row) => [
          [
            `${row.dayMonth}/26 071551 ${row.name}`,
            formatWithSuffix(row.amountCents, "D", "C"),
            `${row.balance}C`,
          ],
          row.endsDay ? [`${row.dayMonth}/26 000000 SALDO DIA`, "0,00C", `${row.balance}C`] : 0,
        ]),
        "F1 AJUDA  F3 RETORNAR  F8 AVANCAR",
      ],
      60,
      SMALL_TYPE,
    ),
  ],
  "a spaced currency symbol in the header and the opening balance in the title": (rows) => [
    layOutRows(
      [40, 110, 300, -460, -555],
      [
        "Extrato de Conta Corrente - no período",
        ["Período: 01/03/2026 até 31/03/2026", "", "", "Saldo Anterior:", "315,40"],
        "Detalhamento do Extrato",
        ["Data", "Histórico", "Documento", "Valor R $", "Saldo R $"],
        ...rows.flatMap((row): PageRow[] => [
          [row.fullDate, row.operation, "1308", row.signed.replace("-", "- "), row.balance],
          -7,
          ["", row.name],
        ]),
        "Detalhamento do Saldo",
        ["Investimentos (Resgate Automático)", "", "", "", "80,00"],
        ["(-) IOF Projetado", "", "", "", "0,12"],
      ],
    ),
  ],
  "unsigned amounts with a debit or credit word, newest first": (rows) => [
    layOutRows(
      [30, 90, 140, 300, 370, 440],
      [
        "Extrato de conta corrente",
        "Período: de 01/03/2026 a 31/03/2026",
        ["DATA", "TIPO", "LANÇAMENTO", "VALOR (R$)", "SALDO (R$)", "CONTRAPARTE"],
        ...rows
          .toReversed()
          .flatMap((row): PageRow[] => [
            6,
            ["", "", "", "", "", row.name],
            -7,
            [
              row.fullDate,
              row.isDebit ? "Débito" : "Crédito",
              row.operation,
              row.unsigned,
              row.balance,
              "BANCO DO VALE",
            ],
            -7,
            ["", "", "", "", "", "Ag: 0001 | Cc: 48812-3"],
          ]),
      ],
    ),
  ],
  "parenthesized debits under a repeated subtitle": (rows) => [
    layOutRows(
      [40, 110, -450, -555],
      [
        ["Atualização:", "01/04/2026 08:00"],
        ["Conta:", "48812-3"],
        "Lançamentos",
        ["data", "lançamento", "valor (R$)", "saldos (R$)"],
        "lançamentos",
        ["01/03/2026", "SALDO ANTERIOR", "", "315,40"],
        ...rows.map((row) => [
          row.fullDate,
          row.name,
          row.isDebit ? `(${row.unsigned})` : row.unsigned,
          row.balance,
        ]),
      ],
    ),
  ],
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
  "long day headings over rows that start with a time": (rows) =>
    [rows.slice(0, 4), rows.slice(4)].map((pageRows) =>
      layOutRows(
        [50, 90, -545],
        [
          "Rita, esse é o extrato do período:",
          "01 de Março de 2026 a 31 de Março de 2026",
          "Banco: 0413 Agência: 2020 Conta: 48812-3",
          10,
          ...pageRows.flatMap((row): PageRow[] => [
            ...(row.startsDay ? [8, `${row.day} de Março de 2026`] : []),
            ["15:15", `${row.operation} ${row.name}`, formatCurrency(row.amountCents)],
          ]),
          40,
          ["", "", "02/04/2026"],
        ],
      ),
    ),
  "daily balances as rows and a yield summary on the last page": (rows) => [
    layOutRows(
      [40, 120, -555],
      [
        "Extrato da conta",
        "Emitido em: 02/04/2026 às 10:41",
        "Periodo: 01/03/2026 a 31/03/2026",
        ["Data", "Descrição", "Valor"],
        ...rows.flatMap((row) => [
          [row.fullDate, `${row.operation} - ${row.name}`, formatCurrency(row.amountCents)],
          row.endsDay ? [row.fullDate, "Saldo do dia", `R$ ${row.balance}`] : 0,
        ]),
      ],
    ),
    layOutRows(
      [40, -555],
      [
        "Seus rendimentos no período",
        ["Rendimento bruto", "R$ 0,48"],
        ["Imposto de renda", "-R$ 0,11"],
      ],
    ),
  ],
  "centred cells in a bordered table": (rows) => [
    [
      ["Data", "Descrição", "Documento", "Valor", "Saldo"],
      ...rows.map((row) => [row.fullDate, row.name, "20260301", row.signed, row.balance]),
    ].flatMap((cells, rowIndex) =>
      cells.map((text, index) => ({
        text,
        x: [70, 210, 350, 440, 520][index] - 2.1 * text.length,
        y: 80 + 18 * rowIndex,
      })),
    ),
  ],
};

/** Invoices of `FOREIGN_CARD_TRANSACTIONS` as online banking prints them. */
export const PORTAL_INVOICE_PAGES: PageLayouts = {
  "the unpaid previous bill as a dated row": (rows) => [
    layOutCover("Total da sua fatura"),
    layOutRows(
      [40, 130, -555],
      [
        "Despesas da fatura",
        ["Data", "Movimentação", "Valor"],
        ["03 set 2026", "Valor pendente do mês anterior", "R$ 1.204,77"],
        ...rows.map((row) => [
          `${row.day} ${row.monthName.slice(0, 3)} ${row.date.slice(0, 4)}`,
          `${row.name || "Pagamento On Line"} ${row.installment}`,
          `${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`,
        ]),
      ],
    ),
  ],
  "two columns without a header that one list flows through": (rows) => {
    const createCells = (row: Transaction): string[] => [
      row.dayMonth,
      `${row.name || "Pagamento Efetuado"} ${row.installment}`,
      formatCurrency(-row.amountCents),
    ];
    return [
      layOutCover("Valor da fatura"),
      [
        ...layOutRows(
          [30, 62, -285],
          ["Lançamentos", "Cartão final 4471", ...rows.slice(0, 8).map(createCells)],
        ),
        ...layOutRows(
          [310, 342, -565],
          [
            ...rows.slice(8).map(createCells),
            10,
            "Resumo das faturas",
            ["Fatura anterior", "", "R$ 1.204,77"],
            ["Valor pago", "", "R$ 1.204,77"],
            ["Fatura atual", "", "R$ 1.892,48"],
          ],
          72,
        ),
      ],
    ];
  },
  "numbered sections for purchases, installments and charges": (rows) => [
    layOutCover("Valor total desta fatura"),
    layOutRows(
      [40, 80, 290, -440, -490, -560],
      [["payment", "refund"], ["purchase"], ["installment"], ["foreign", "tax"]].flatMap(
        (operations, index): PageRow[] => [
          10,
          `${["Demonstrativo", "COMPRAS", "COMPRAS PARCELADAS", "COMPRAS INTERNACIONAIS"][index]} (Cartão 4471)`,
          ["Data", "Descrição", "Cidade/País", "Valor Original", "Cotação", "Crédito/Débito"],
          ...filterByOperation(rows, ...operations).map((row) => [
            row.dayMonth,
            `${row.name || "OBRIGADO PELO PAGAMENTO"} ${row.installment.replace("/", " DE ")}`,
            "SANTOS",
            ...(row.operation === "foreign" ? ["20,00", "5,50"] : ["", ""]),
            formatWithSuffix(row.amountCents, "D", "C"),
          ]),
          ["", "", "Total", "", "", ["1.279,67C", "1.567,13D", "286,40D", "113,85D"][index]],
        ],
      ),
      40,
      SMALL_TYPE,
    ),
  ],
  "purchase and posting dates with a reference number": (rows) => [
    layOutCover("Saldo atual"),
    layOutRows(
      [30, 90, 160, 260, -565],
      [
        ["Data da", "Data do", "Número de"],
        -7,
        ["compra", "lançamento", "referência", "Descrição", "Valor R$"],
        ...rows.map((row) => [
          row.dayMonth,
          "01/10",
          "74481276275000",
          `${row.name || "PAGAMENTO RECEBIDO - OBRIGADO"} ${row.installment && `PRESTACAO ${row.installment.replace("/", " DE ")}`}`,
          formatWithSuffix(row.amountCents, "", "-"),
        ]),
        ["Total de novas despesas de RITA M ALVES", "", "", "", "1.967,38"],
      ],
    ),
  ],
  "points earned beside each amount": (rows) => [
    layOutCover("Total da fatura"),
    layOutRows(
      [40, 90, 330, -470, -555],
      [
        "Lançamentos do mês",
        ["Data", "Estabelecimento", "Parcela", "Valor (R$)", "Cashback"],
        ...rows.map((row) => [
          row.dayMonth,
          row.name || "Pagamento da fatura",
          row.installment || "-",
          row.inverted,
          row.isDebit ? "0,75" : "-",
        ]),
      ],
    ),
  ],
  "a category tag between the date and the merchant": (rows) => [
    layOutCover("Total a pagar"),
    layOutRows(
      [50, 100, 190, -545],
      [
        ["TRANSAÇÕES", "", "DE 03 SET A 03 OUT", "VALORES EM R$"],
        ...rows.flatMap((row): PageRow[] => [
          12,
          [
            `${row.day} ${row.monthName.slice(0, 3).toUpperCase()}`,
            row.isDebit ? "Serviços" : "",
            `${row.operation === "refund" ? `Estorno de "${row.name}"` : row.name || "Pagamento em 10 SET"} ${row.installment && `- ${row.installment}`}`,
            row.unsigned,
          ],
          ...(row.operation === "foreign"
            ? [-6, ["", "", "USD 20.00"], -6, ["", "", "Conversão: USD 1 = R$ 5,50"]]
            : []),
        ]),
      ],
    ),
  ],
  "a month-by-month forecast and an interest table after the rows": (rows) => [
    layOutCover("Total desta fatura"),
    layOutRows(
      [40, 110, 330, -555],
      [
        ["Data", "Descrição", "", "Valor"],
        ...rows.map((row) => [
          row.fullDate,
          `${row.name || "PAGAMENTO FICHA COMPENS"} ${row.installment}`,
          "",
          row.inverted,
        ]),
        20,
        "Acompanhe seus próximos vencimentos",
        ["10/11/2026", "Novembro", "", "286,40"],
        ["10/12/2026", "Dezembro", "", "219,90"],
        20,
        "Taxas vigentes de 10/10 a 09/11",
        ["Rotativo", "", "15,90% a.m.", "487,49% a.a."],
      ],
    ),
  ],
};
