import { centerRow, layOutRows, type PageRow, SMALL_TYPE } from "../fileBuilders.ts";
import {
  filterByOperation,
  formatCents,
  formatCurrency,
  formatWithSuffix,
  type PageLayouts,
  type Transaction,
} from "../transactions.ts";
import { formatDayBalance, formatTrailingMinus } from "./fullAccountPages.ts";
import { layOutCover } from "./fullInvoicePages.ts";

/** Statements of `OVERDRAFT_TRANSACTIONS` as apps and web pages print them. */
export const APP_ACCOUNT_PAGES: PageLayouts = {
  "dashed dates, operation identifiers and a minus after the currency": (rows) =>
    [rows.slice(0, 8), rows.slice(8)].map((pageRows, pageIndex) =>
      layOutRows(
        [40, 100, 280, -450, -545],
        [
          ["", "", "", "", `${pageIndex + 1}/2`],
          ...(pageIndex === 0
            ? [
                "EXTRATO DE CONTA",
                "Periodo: De 01-08-2026 al 31-08-2026",
                ...centerRow(
                  ["", "", "Entradas: R$ 4.480,12"],
                  ["Saldo inicial: R$ 315,40", "", "", "", "Saldo final: R$ 1.710,44"],
                  ["", "", "Saidas: R$ -3.085,08"],
                ),
                "DETALHE DOS MOVIMENTOS",
              ]
            : []),
          ["Data", "Descrição", "ID da operação", "Valor", "Saldo"],
          ...pageRows.flatMap((row) =>
            centerRow(
              ["", row.operation],
              [
                row.fullDate.replaceAll("/", "-"),
                "",
                "120481273301",
                `R$ ${row.signed}`,
                `R$ ${row.balance}`,
              ],
              ["", row.name],
            ),
          ),
          40,
          pageIndex === 1 ? "Data de geração: 02-09-2026" : 0,
        ],
      ),
    ),
  "the day above its month in the date column": (rows) => [
    layOutRows(
      [50, 95, -540],
      [
        "Extrato",
        "Últimos 30 dias - gerado em 01/09/2026",
        ["Saldo disponível", "", "R$ 1.710,44"],
        10,
        ...rows
          .toReversed()
          .flatMap((row) =>
            centerRow(
              [row.endsDay ? row.day : "", row.operation],
              ["", "", formatCurrency(row.amountCents)],
              [row.endsDay ? "AGO" : "", row.name],
            ),
          ),
      ],
    ),
  ],
  "a ledger that continues in a second column": (rows) => {
    const createRows = (row: Transaction): PageRow[] => [
      [row.dayMonth, row.name, formatTrailingMinus(row.amountCents)],
      row.endsDay ? [row.dayMonth, "S A L D O", formatTrailingMinus(row.balanceCents)] : 0,
    ];
    const header = ["Data", "Histórico", "Valor"];
    return [
      [
        ...layOutRows([30], ["Extrato de conta corrente para simples conferência - AGOSTO/2026"]),
        ...layOutRows(
          [30, 60, -280],
          [header, ["31/07", "SALDO ANTERIOR", "315,40"], ...rows.slice(0, 8).flatMap(createRows)],
          70,
          SMALL_TYPE,
        ),
        ...layOutRows(
          [310, 340, -560],
          [
            header,
            ...rows.slice(8).flatMap(createRows),
            10,
            "POSIÇÃO EM 02/09/2026",
            ["", "(+) SALDO PROVISORIO", "1.502,10"],
            ["", "(+) LIMITE LIS", "2.000,00"],
            ["", "(=) VALOR TOTAL DISPONIVEL", "3.502,10"],
          ],
          70,
          SMALL_TYPE,
        ),
      ],
    ];
  },
  "a full time stamp, a payee and a masked tax number on each row": (rows) => [
    layOutRows(
      [25, 120, 160, 260, 375, -495, -570],
      [
        "Extrato por período",
        ["Período dos lançamentos", "", "01/08/2026 até 31/08/2026"],
        ["", "", "", "", "SALDO ANTERIOR", "", "R$ 315,40 C"],
        ["Data", "Nr. Doc", "Histórico/Complemento", "Favorecido", "CPF/CNPJ", "Valor", "Saldo"],
        ...rows
          .toReversed()
          .flatMap((row) => [
            row.endsDay
              ? [
                  `${row.fullDate} - 00:00:00`,
                  "000000",
                  "SALDO DIA",
                  "",
                  "",
                  "0,00 C",
                  formatWithSuffix(row.balanceCents),
                ]
              : 0,
            [
              `${row.fullDate} - 14:02:51`,
              "031402",
              row.operation,
              row.name,
              "***.481.227-**",
              formatWithSuffix(row.amountCents),
              formatWithSuffix(row.balanceCents),
            ],
          ]),
      ],
    ),
  ],
  "day totals in the headings and rows of three lines": (rows) => [
    layOutRows(
      [50, -540],
      [
        "Histórico de movimentações",
        "01 ago. 2026 – 31 ago. 2026",
        ...rows.flatMap((row): PageRow[] => [
          row.startsDay ? [`${row.day} ago. 2026`, formatDayBalance(rows, row)] : 0,
          [row.operation, `${row.isDebit ? "–" : "+"} R$ ${row.unsigned}`],
          -7,
          [row.name],
          -7,
          ["14:02"],
          4,
        ]),
      ],
    ),
  ],
  "a status column with a refused and a scheduled row": (rows) => [
    layOutRows(
      [30, 140, 195, 400, -565],
      [
        "Extrato de transações",
        "Emitido em: 02/09/2026 às 10:41",
        ["Código da transação", "Data", "Descrição", "Status", "Valor (R$)"],
        ...rows.map((row) => [
          "9F3A1C20-77B1-4E0A",
          row.fullDate,
          `${row.operation} - ${row.name}`,
          "Concluída",
          row.signed,
        ]),
        [
          "0B1D7E55-12C4-49AA",
          "31/08/2026",
          "Compra no débito - LOJA AZUL",
          "Não autorizada",
          "-310,00",
        ],
        [
          "5C2E9A10-0F31-4B7C",
          "05/09/2026",
          "Pix enviado - Nair Teles Campos",
          "Agendada",
          "-500,00",
        ],
      ],
    ),
  ],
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
  "the payee's bank and an authentication code under each row": (rows) => [
    layOutRows(
      [40, 110, -470, -555],
      [
        "Extrato",
        "Período de 01/08/2026 a 31/08/2026",
        ["Saldo em 31/07/2026:", "", "", "R$ 315,40"],
        ["Data", "Lançamentos", "Valor (R$)", "Saldo (R$)"],
        ...rows.flatMap((row): PageRow[] => [
          [
            row.fullDate,
            `${row.operation.toUpperCase()} ( Doc.: 4812 /`,
            `${row.isDebit ? "- " : ""}R$ ${row.unsigned}`,
            formatCurrency(row.balanceCents),
          ],
          -6,
          ["", `${row.name} )`],
          -6,
          ["", `Banco 748 Ag. 0101 Valor original: R$ ${row.unsigned}`],
        ]),
        ["Saldo no final do período", "", "", "R$ 1.710,44"],
        ["Juros de adiantamento a depositante", "", "", "R$ 1,12"],
        ["Tarifas pendentes", "", "", "R$ 9,90"],
      ],
    ),
  ],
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
  "a sign column before the description and an advertisement in the table": (rows) => [
    layOutRows(
      [40, 100, 130, -555],
      [
        "Extrato da conta digital",
        "Referente a agosto/2026",
        ["Data", "D/C", "Descrição", "Valor"],
        ...rows.flatMap((row, index): PageRow[] => [
          [row.dayMonth, row.isDebit ? "D" : "C", `${row.operation} ${row.name}`, row.unsigned],
          ...(index === 6
            ? [
                14,
                "Você tem um empréstimo pré-aprovado de até R$ 12.000,00",
                "Oferta válida até 30/09/2026, com parcelas a partir de R$ 89,90",
                14,
              ]
            : []),
        ]),
      ],
    ),
  ],
};

/** Invoices of `FOREIGN_CARD_TRANSACTIONS` as apps and web pages print them. */
export const APP_INVOICE_PAGES: PageLayouts = {
  "a fee without a date after the purchases": (rows) => [
    layOutCover("Total da fatura"),
    layOutRows(
      [40, 110, -555],
      [
        "Detalhes da fatura",
        ["Data", "Descrição", "Valor (R$)"],
        ["", "Fatura anterior", "1.204,77"],
        ...rows.map((row) => [
          row.operation === "tax" ? "" : row.fullDate,
          row.operation === "tax"
            ? "CUSTO TRANS. EXTERIOR-IOF"
            : `${row.name || "Pagamento Recebido"} ${row.installment}`,
          row.inverted,
        ]),
        ["", "Total", "1.892,48"],
      ],
    ),
  ],
  "reais before dollars and a subtotal for each of three cards": (rows) => [
    layOutCover("Valor total devido"),
    layOutRows(
      [40, 100, -470, -555],
      [["payment", "refund"], ["installment"], ["purchase", "foreign", "tax"]].flatMap(
        (operations, index): PageRow[] => [
          14,
          `RITA M ALVES - 4998********447${index}`,
          ["Data", "Descrição", "R$", "US$"],
          ...filterByOperation(rows, ...operations).map((row) => [
            `${row.dayMonth}/${row.date.slice(2, 4)}`,
            `${row.name || "Pagamentos Validos Normais"}${row.installment && ` - Parcela ${row.installment}`}`,
            row.inverted,
            row.operation === "foreign" ? "20,00" : "0,00",
          ]),
          ["", "Subtotal", ["-1.279,67", "286,40", "1.680,98"][index], "0,00"],
        ],
      ),
    ),
  ],
  "the card number first and the date in the second column": (rows) => [
    layOutCover("Total a pagar"),
    layOutRows(
      [30, 115, 170, 360, 440, -565],
      [
        "Extrato do período",
        ["Cartão", "Data", "Estabelecimento", "Portador", "Parcela", "Valor"],
        ...rows.map((row) => [
          "Virtual final 4471",
          row.fullDate,
          row.name || "Pagamento de fatura",
          "Rita",
          row.installment.replace("/", " de ") || "À vista",
          formatCurrency(-row.amountCents),
        ]),
      ],
    ),
  ],
  "financed rows that itemize principal and interest": (rows) => [
    layOutCover("Total da sua fatura"),
    layOutRows(
      [40, 130, 400, -555],
      [
        "Despesas da fatura",
        "CARTÃO 2306****4471",
        ["Data", "Movimentação", "Beneficiário", "Valor"],
        ...rows.flatMap((row): PageRow[] => [
          [
            `${row.day} de ${row.monthName.slice(0, 3)}. ${row.date.slice(0, 4)}`,
            `${row.name || "PAGTO DEBITO AUTOMATICO"} ${row.installment && `(Parcela ${row.installment.replace("/", " de ")})`}`,
            "-",
            `${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`,
          ],
          ...(row.installment
            ? [-6, ["", `Principal: R$ ${formatCents(-row.amountCents - 610)} | Juros: R$ 6,10`]]
            : []),
          ...(row.operation === "foreign"
            ? [
                -6,
                ["", "Valor e símbolo da moeda de origem: 20,00 USD"],
                -6,
                ["", "Valor em dólar americano: $ 20,00"],
                -6,
                ["", "Cotação do dólar americano: R$ 5,5000"],
              ]
            : []),
        ]),
        ["Total CARTÃO 2306****4471", "", "", "R$ 1.967,38"],
      ],
    ),
  ],
  "an open invoice with negative purchases and no total": (rows) => [
    layOutRows(
      [40, 110, -450, -555],
      [
        "Cartões - Lançamentos em aberto",
        "Visa Gold final 4471",
        ["Melhor data para compra: 03/10/2026"],
        ["Limite disponível", "", "", "R$ 5.601,22"],
        "Cotação do dólar em 02/10/2026: R$ 5,48",
        ["Data", "Descrição", "Valor (US$)", "Valor (R$)"],
        ...rows.map((row) => [
          row.fullDate,
          `${row.name || "Pagamento De Fatura-internet"}${row.installment && `(${row.installment})`}`,
          row.operation === "foreign" ? "US$ -20,00" : "US$ 0,00",
          `R$ ${row.signed}`,
        ]),
      ],
    ),
  ],
  "rows grouped under categories that each print a sum": (rows) => [
    layOutCover("Total da fatura"),
    layOutRows(
      [40, 90, -555],
      [
        "Seus gastos por categoria",
        ["Data", "Estabelecimento", "Valor"],
        ...[rows.slice(0, 2), rows.slice(2, 5), rows.slice(5, 7), rows.slice(7)].flatMap(
          (group, index): PageRow[] => [
            8,
            [
              ["Casa e vestuário", "Alimentação", "Pagamentos e créditos", "Saúde e serviços"][
                index
              ],
              "",
              ["R$ 286,40", "R$ 111,90", "R$ 1.279,67", "R$ 1.569,08"][index],
            ],
            ...group.map((row) => [
              row.dayMonth,
              `${row.name || "Pagamento"} ${row.installment}`,
              `R$ ${row.unsigned}`,
            ]),
          ],
        ),
      ],
    ),
  ],
  "a rate table above the rows and the slip's stub on the right": (rows) => [
    [
      ...layOutRows(
        [30, 150, 250, 330],
        [
          "Fatura mensal",
          ["Encargos", "Ao mês", "Ao ano", "Máx. próximo período"],
          ["Rotativo", "15,90", "487,49", "17,90"],
          ["Saque", "17,90", "621,38", "19,90"],
        ],
        40,
        SMALL_TYPE,
      ),
      ...layOutRows(
        [30, 62, 230, -400],
        [
          ["Data", "Descrição", "Local", "Valor R$"],
          ...rows.map((row) => [
            row.dayMonth.replace("/", "."),
            `${row.installment && `COMPRA NO PAR (${row.installment})/`}${row.name || "PAGAMENTOS EFETUADOS"}`,
            "Loja 014",
            formatWithSuffix(row.amountCents, " (+)", " (-)"),
          ]),
        ],
        100,
        SMALL_TYPE,
      ),
      ...layOutRows(
        [440],
        [
          "Vencimento",
          "10/10/2026",
          6,
          "Total da fatura",
          "R$ 1.892,48",
          6,
          "Pagamento mínimo",
          "R$ 283,87",
        ],
        103,
      ),
    ],
  ],
  "a date column centred on descriptions of two lines with the city below": (rows) => [
    layOutCover("Total desta fatura"),
    ...[rows.slice(0, 7), rows.slice(7)].map((pageRows, pageIndex) =>
      layOutRows(
        [40, 100, -555],
        [
          ["Rita M Alves", "", "Vencimento 10/10/2026"],
          ["Cartão final 4471", "", "Total R$ 1.892,48"],
          20,
          pageIndex === 0 ? "Histórico de compras" : "Histórico de compras (continuação)",
          ...pageRows.flatMap((row) =>
            centerRow(
              ["", row.name || "Obrigado pelo pagamento"],
              [row.dayMonth, "", formatCurrency(-row.amountCents)],
              [
                "",
                row.installment ? `Parcela ${row.installment} • Total R$ 266,00` : "Santos - SP",
              ],
            ),
          ),
        ],
      ),
    ),
  ],
};
