import { layOutRows, type PageRow } from "../fileBuilders.ts";
import { formatCurrency, formatWithSuffix, type PageLayouts } from "../transactions.ts";

const TITLES = [
  "Extrato de conta corrente",
  "Agência: 0999 Conta: 99001-4",
  "Período: 01/03/2026 a 31/03/2026",
  10,
];

export const ACCOUNT_PAGES: PageLayouts = {
  "two-line descriptions centred on unsigned credit and debit columns": (rows) => [
    layOutRows(
      [40, 100, 290, -400, -475, -555],
      [
        ...TITLES,
        ["Data", "Histórico", "Docto.", "Crédito (R$)", "Débito (R$)", "Saldo (R$)"],
        ["27/02/2026", "SALDO ANTERIOR", "", "", "", "315,40"],
        ...rows.flatMap((row) => [
          ["", row.operation],
          -11,
          [
            row.startsDay ? row.fullDate : "",
            "",
            "1204417",
            row.isDebit ? "" : row.unsigned,
            row.isDebit ? row.unsigned : "",
            row.balance,
          ],
          -11,
          ["", `DES: ${row.name} ${row.dayMonth}`],
        ]),
        ["Total", "", "", "5.438,37", "2.538,63", "3.215,14"],
      ],
    ),
  ],
  "long day headings that carry the day's balance": (rows) => [
    [
      ...layOutRows(
        [40, 200, 360],
        [
          ...TITLES,
          ["Saldo total", "Saldo disponível:", "Saldo bloqueado:"],
          ["R$ 4.000,00", "R$ 4.000,00", "R$ 0,00"],
        ],
      ),
      ...layOutRows(
        [40, -460, -555],
        rows.flatMap((row, index): PageRow[] => [
          row.startsDay
            ? [
                `${Number(row.day)} de Março de 2026 Saldo do dia: ${formatCurrency(rows.findLast(({ date }) => date === row.date).balanceCents)}`,
                ...(index === 0 ? ["Valor", "Saldo por transação"] : []),
              ]
            : 0,
          [
            `${row.operation}: "${row.name}"`,
            formatCurrency(row.amountCents),
            formatCurrency(row.balanceCents),
          ],
        ]),
        150,
      ),
    ],
  ],
  "wrapped descriptions around a dated line, over two pages": (rows) =>
    [rows.slice(0, 6), rows.slice(6)].map((pageRows, pageIndex) =>
      layOutRows(
        [40, 110, 290, -460, -555],
        [
          ...(pageIndex === 0
            ? [
                "EXTRATO DE CONTA",
                "Periodo: De 01-03-2026 al 31-03-2026",
                [
                  "Saldo inicial: R$ 315,40",
                  "",
                  "Entradas: R$ 5.438,37",
                  "",
                  "Saldo final: R$ 3.215,14",
                ],
                ["", "", "Saidas: R$ -2.538,63"],
                "DETALHE DOS MOVIMENTOS",
              ]
            : []),
          ["Data", "Descrição", "ID da operação", "Valor", "Saldo"],
          ...pageRows.flatMap((row) => [
            4,
            ["", row.operation],
            -11,
            [
              row.fullDate.replaceAll("/", "-"),
              "",
              "99001234567",
              `R$ ${row.signed}`,
              `R$ ${row.balance}`,
            ],
            -11,
            ["", row.name],
          ]),
          30,
          ["Data de geração: 02-04-2026", "", "", "", `${pageIndex + 1}/2`],
        ],
      ),
    ),
  "attached D and C marks with detail lines and a summary": (rows) => [
    layOutRows(
      [90, 140, -500],
      [
        ["02/04/2026", "", "10:41:07"],
        ...TITLES,
        ["DATA", "HISTÓRICO", "VALOR"],
        ["27/02", "SALDO ANTERIOR", "315,40C"],
        ["27/02", "SALDO BLOQ.ANTERIOR", "0,00*"],
        ...rows.flatMap((row): PageRow[] => [
          -5,
          [row.dayMonth, row.operation, formatWithSuffix(row.amountCents, "D", "C")],
          -5,
          ["", row.name],
          -5,
          ["", "DOC.: Pix"],
          ...(row.endsDay
            ? [-5, [row.dayMonth, "SALDO DO DIA", formatWithSuffix(row.balanceCents, "D", "C")]]
            : []),
        ]),
        "RESUMO",
        ["(+) SALDO EM CONTA:", "", "3.215,14C"],
        ["(+) CHEQUE ESPECIAL CONTRATADO:", "", "1.000,00C"],
      ],
    ),
  ],
  "signs in parentheses after the amount": (rows) => [
    layOutRows(
      [40, 105, 150, 230, -555],
      [
        ...TITLES,
        ["Dia", "Lote", "Documento", "Histórico", "Valor"],
        ["27/02/2026", "", "", "Saldo Anterior", "315,40 (+)"],
        ...rows.flatMap((row) => [
          [
            row.fullDate,
            "13105",
            "30201",
            row.operation,
            formatWithSuffix(row.amountCents, " (-)", " (+)"),
          ],
          -6,
          ["", "", "", `${row.dayMonth} 12:31 ${row.name}`],
        ]),
        ["31/03/2026", "", "", "S A L D O", "3.215,14 (+)"],
        10,
        "Informações Adicionais",
        ["Juros", "", "", "", "1,45"],
        "Lançamentos Futuros",
        ["06/04/2026", "", "1120", "Pagamento de boleto", "310,00 (-)"],
      ],
    ),
  ],
  "a monthly summary that lists the debit purchases again": (rows) => [
    layOutRows(
      [40, 80, 330, -470, -555],
      [
        "EXTRATO CONSOLIDADO",
        "março/2026",
        "Resumo - março/2026",
        ["(=) Saldo de Conta Corrente em 28/02", "", "", "315,40"],
        ["(+) Total de Créditos", "", "", "5.438,37"],
        ["(-) Total de Débitos", "", "", "2.538,63"],
        "Conta Corrente",
        "Movimentação",
        ["Data", "Descrição", "Nº Documento", "Movimento (R$)", "Saldo (R$)"],
        ["", "SALDO EM 28/02", "", "", "315,40"],
        ...rows.flatMap((row) => [
          [
            row.startsDay ? row.dayMonth : "",
            row.operation.toUpperCase(),
            "-",
            formatWithSuffix(row.amountCents, "-", ""),
            row.endsDay ? formatWithSuffix(row.balanceCents, "-", "") : "",
          ],
          -6,
          ["", row.name],
        ]),
        ["", "SALDO EM 31/03", "", "", "3.215,14"],
      ],
    ),
    layOutRows(
      [40, 100, 220, -555],
      [
        "Compras com Cartão de Débito",
        ["Data", "Número do Cartão", "Estabelecimento", "Valor (R$)"],
        ...rows
          .filter((row) => row.operation.startsWith("Compra"))
          .map((row) => [row.dayMonth, "9900.1234", row.name, row.unsigned]),
      ],
    ),
  ],
  "a date above each pair of name and time lines": (rows) => [
    layOutRows(
      [60, -400],
      [
        "Extrato",
        ...rows
          .toReversed()
          .flatMap((row): PageRow[] => [
            ...(row.endsDay ? [8, `${Number(row.day)} de março de 2026`] : []),
            [row.name, `${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`],
            -5,
            `14:32 · ${row.operation}`,
            4,
          ]),
      ],
    ),
  ],
  "scheduled rows above the posted ones": (rows) => {
    const header = ["Data", "Descrição", "Documento", "Valor (R$)", "Saldo (R$)"];
    return [
      layOutRows(
        [40, 100, 340, -480, -555],
        [
          ...TITLES,
          "Lançamentos Futuros (Próximos 30 dias)",
          header,
          ["10/04/2026", "CESTA DE RELACIONAMENTO", "", "-35,00"],
          12,
          header,
          ["", "SALDO", "", "", "315,40"],
          ...rows.map((row) => [
            row.fullDate,
            `${row.operation} 99011122233 ${row.name}`,
            row.isDebit ? "PIX_DEB" : "PIX_CRED",
            row.signed,
            row.balance,
          ]),
        ],
      ),
    ];
  },
};
