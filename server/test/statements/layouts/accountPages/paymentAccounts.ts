import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import { definePdfLayouts, formatCurrency, type Transaction } from "../../transactions.ts";

/** PDFs of accounts: whole statements of payment institutions. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "the amount second, then a type and a name that wraps": (rows) => [
      layOutRows(
        [40, 140, 220, 350],
        [
          "Extrato bancário por período",
          "01/03/2026 - 31/03/2026",
          ["Saldo inicial", "", "Saldo final"],
          ["R$ 315,40", "", "R$ 3.215,14"],
          10,
          ["Data", "Valor", "Tipo", "Descrição"],
          ...rows.toReversed().flatMap((row): PageRow[] => {
            const [firstWord = "", ...otherWords] = row.name.split(" ");
            return [
              [`${row.fullDate} 14:02`, row.signed.replace("-", "- "), row.operation, firstWord],
              -6,
              ["", "", "", otherWords.join(" ")],
              4,
            ];
          }),
        ],
      ),
    ],
    "a direction, then a name above and an operation below the dated line": (rows) => [
      layOutRows(
        [30, 80, 130, -370, -445, 460],
        [
          ["Extrato de conta corrente", "", "", "", "", "Emitido em 02 abril 2026 às 09:10:11"],
          "Dados da conta",
          ["Nome", "", "Documento"],
          ["Rita M Alves", "", "000.111.222-33"],
          "Período: de 01/03/2026 a 31/03/2026",
          10,
          ["DATA", "TIPO", "DESCRIÇÃO", "VALOR", "SALDO", "CONTRAPARTE"],
          6,
          ...rows
            .toReversed()
            .flatMap((row) =>
              centerRow(
                ["", "", row.name, "", "", row.isDebit ? "" : "BANCO DO VALE S.A."],
                [
                  row.fullDate.replace("/20", "/"),
                  row.isDebit ? "Saída" : "Entrada",
                  "",
                  `${row.isDebit ? "- " : ""}R$ ${row.unsigned}`,
                  formatCurrency(row.balanceCents),
                ],
                [
                  "",
                  "",
                  `${row.operation} | Pix`,
                  "",
                  "",
                  row.isDebit ? "" : "Ag: 0001 • Cc: 99001-4",
                ],
              ),
            ),
          20,
          "Informações do Comprovante",
          "Código da autenticação",
          "8f2c1b7e-0000-4c1d-9a55-1e2d3c4b5a69",
        ],
      ),
    ],
    "a summary of four lines, then a name and a tax number under day balances": (rows) => [
      layOutRows(
        [40, 60, 190, 370, -555],
        [
          "Rita M Alves",
          "Agência: 0001 - Conta: 990014-4",
          ["Extrato do período", "", "", "", "01/03/2026 a 31/03/2026"],
          10,
          ["Saldo inicial disponível", "", "", "", "R$ 315,40"],
          ["Total de entradas", "", "", "", "+ R$ 5.438,37"],
          ["Total de saídas", "", "", "", "- R$ 2.538,63"],
          ["Saldo final disponível", "", "", "", "R$ 3.215,14"],
          10,
          "Transações",
          ...rows
            .toReversed()
            .flatMap((row): PageRow[] => [
              row.endsDay ? [row.fullDate, "", "", "", `Saldo do dia R$ ${row.balance}`] : 0,
              [
                "",
                row.operation,
                row.name,
                "04.812.733/0001-90",
                `${row.isDebit ? "-" : "+"} R$ ${row.unsigned}`,
              ],
            ]),
          30,
          ["Extrato gerado no dia 02/04/2026 às 10:15", "", "", "", "pág 1 de 1"],
        ],
      ),
    ],
    "descriptions of three lines around dashed dates and a summary in two rows": (rows) => {
      const header = ["Data", "Descrição", "ID da operação", "Valor", "Saldo"];
      const createRows = (row: Transaction): PageRow[] => {
        const [firstWord = "", ...otherWords] = row.name.split(" ");
        return [
          ["", row.operation],
          -6,
          [
            row.fullDate.replaceAll("/", "-"),
            firstWord,
            "170862863469",
            `R$ ${row.signed}`,
            `R$ ${row.balance}`,
          ],
          -6,
          ["", otherWords.join(" ")],
          8,
        ];
      };
      const columnXs = [40, 100, 260, -440, -540];
      return [
        [
          ...layOutRows(
            [40, 220, 400],
            [
              ["", "", "EXTRATO DE CONTA"],
              ["", "CPF/CNPJ: 00011122233 Agência: 1 Conta: 99001400"],
              ["", "", "Periodo: De 01-03-2026 al 31-03-2026"],
              10,
              ["", "Entradas: R$ 5.438,37"],
              -10,
              ["Saldo inicial: R$ 315,40", "", "Saldo final: R$ 3.215,14"],
              -10,
              ["", "Saidas: R$ -2.538,63"],
              10,
              ["", "DETALHE DOS MOVIMENTOS"],
            ],
          ),
          ...layOutRows(
            columnXs,
            [header, 8, ...rows.slice(0, 8).flatMap(createRows), ["", "", "", "", "1/2"]],
            180,
          ),
        ],
        layOutRows(columnXs, [
          header,
          8,
          ...rows.slice(8).flatMap(createRows),
          40,
          "Data de geração: 02-04-2026",
          ["", "", "", "", "2/2"],
        ]),
      ];
    },
    "both balances above rows whose second line holds a due date": (rows) => [
      layOutRows(
        [40, 110, -555],
        [
          "RITA M ALVES CNPJ: 04.812.733/0001-90 Agência: 0001 Conta: 990014-4",
          "Período 01/03/2026 a 31/03/2026",
          "Extrato gerado em 02/04/2026",
          10,
          ["Saldo inicial do período", "", "R$ 315,40"],
          ["Saldo final do período", "", "R$ 3.215,14"],
          10,
          "Movimentações",
          ["Data", "Movimentações", "Valor"],
          4,
          ...rows.flatMap((row) =>
            centerRow(
              ["", `${row.operation} - fatura nr. 5512 de ${row.name} com`],
              [row.fullDate, "", `R$ ${row.signed}`],
              ["", "vencimento em 10/03/2026"],
            ),
          ),
        ],
      ),
    ],
    "a date in words under each description and the running balance titled as a value": (rows) => [
      layOutRows(
        [40, -400, -480, -555],
        [
          "Extrato em BRL",
          "1 de março de 2026 [GMT-03:00] - 31 de março de 2026 [GMT-03:00]",
          "Gerado em: 2 de abril de 2026",
          10,
          ["BRL em 31 de março de 2026 [GMT-03:00]", "", "", "3.215,14 BRL"],
          10,
          ["Descrição", "Entrada", "Saída", "Valor"],
          4,
          ...rows
            .toReversed()
            .flatMap((row): PageRow[] => [
              [
                row.isDebit
                  ? `Transação por cartão de ${row.unsigned} BRL emitida por ${row.name}`
                  : `Recebeu dinheiro de ${row.name}`,
                row.isDebit ? "" : row.signed,
                row.isDebit ? row.signed : "",
                row.balance,
              ],
              -4,
              `${Number(row.day)} de março de 2026 | Transação: CARD-3787345278`,
              8,
            ]),
        ],
      ),
    ],
  }),
];
