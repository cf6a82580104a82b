import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: grids with columns for the counterparty, a status or codes. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "checking",
    {
      "the counterparty's bank, branch and account, and a final balance for each day": (rows) => [
        layOutRows(
          [20, 95, 185, 310, 345, 390, -505, -575],
          [
            ["Extrato Detalhado", "", "", "", "", "", "", "Gerado em 02/09/2026 10:12"],
            ["Período", "", "Valores em processamento (R$)"],
            ["01/08/2026 a 31/08/2026", "", "R$ 0,00"],
            ["Data", "Lançamento", "Nome", "Banco", "Agência", "Conta", "Valor (R$)", "Saldo (R$)"],
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                row.endsDay
                  ? [
                      row.fullDate,
                      "SALDO FINAL",
                      "",
                      "",
                      "",
                      "",
                      "",
                      formatCurrency(row.balanceCents),
                    ]
                  : 0,
                [
                  `${row.fullDate} 10:12`,
                  row.operation,
                  row.name,
                  "237",
                  "0999",
                  "99001-4",
                  formatCurrency(row.amountCents),
                  formatCurrency(row.balanceCents),
                ],
              ]),
            ["01/08/2026", "SALDO INICIAL", "", "", "", "", "", "R$ 315,40"],
          ],
          40,
          { fontSize: 7, lineHeight: 16 },
        ),
      ],
      "the operation first, a status and the date before the amount": (rows) => [
        layOutRows(
          [40, 130, 200, 400, -555],
          [
            "Operações Pix",
            "Período: 01/08/2026 a 31/08/2026",
            ["Operação", "Situação", "Pagador/Recebedor", "Data", "Valor"],
            ...rows
              .toReversed()
              .map((row) => [
                row.isDebit ? "Pix Enviado" : "Pix Recebido",
                "Efetivado",
                `${row.isDebit ? "para" : "de"} ${row.name}`,
                row.fullDate,
                `R$ ${row.unsigned}`,
              ]),
          ],
        ),
      ],
      "a balance under each day, totals and their difference": (rows) => [
        layOutRows(
          [25, 80, 210, 330, -490, -565],
          [
            "Relatório de Caixa e Bancos",
            "Período: 01/08/2026 até 31/08/2026 - Todas categorias",
            ["Data", "Cliente/Fornecedor", "Histórico", "Categoria", "Entrada", "Saída"],
            ...rows.flatMap((row): PageRow[] => [
              [
                row.fullDate,
                row.name,
                row.operation,
                "Sem categoria",
                row.isDebit ? "" : row.unsigned,
                row.isDebit ? row.unsigned : "",
              ],
              row.endsDay ? ["", "", "", "Saldo do dia", "", row.balance] : 0,
            ]),
            ["", "", "", "Totais", "4.480,12", "3.085,08"],
            ["", "", "", "Diferença (Entrada - Saída)", "", "1.395,04"],
            ["", "", "", "Saldo Anterior", "", "315,40"],
            ["", "", "", "Saldo Final", "", "1.710,44"],
          ],
        ),
      ],
      "two date columns, a rate of eight decimals and marked amounts": (rows) => [
        layOutRows(
          [25, 80, 150, 195, -420, -495, -570],
          [
            "Extrato Histórico da Conta",
            ["Período", "", "", "Nome do produto"],
            ["01/08/2026 até 31/08/2026", "", "", "CONTA CORRENTE PF"],
            ["Data Mov.", "Data e Hora", "Nr.Doc.", "Histórico", "Taxa (%)", "Valor", "Saldo"],
            ["", "", "", "SALDO ANTERIOR", "", "", "315,40 C"],
            ...rows.map((row) => [
              row.fullDate,
              `${row.dayMonth} 03:10`,
              "000000",
              row.name,
              "0,00000000",
              formatWithSuffix(row.amountCents),
              formatWithSuffix(row.balanceCents),
            ]),
          ],
        ),
      ],
      "zeros in the unused column and a status after the balance": (rows) => [
        layOutRows(
          [30, 90, -340, -410, -485, 505],
          [
            "Extrato de RITA M ALVES",
            "Período entre 01/08/2026 e 31/08/2026",
            "Extraído em 02/09/2026",
            ["Data", "Histórico", "Crédito", "Débito", "Saldo", "Situação"],
            4,
            ...rows
              .toReversed()
              .flatMap((row) =>
                centerRow(
                  ["", `${row.operation} para`],
                  [
                    row.fullDate,
                    "",
                    row.isDebit ? "R$ 0,00" : `R$ ${row.unsigned}`,
                    row.isDebit ? `R$ ${row.unsigned}` : "R$ 0,00",
                    formatCurrency(row.balanceCents),
                    "Processada",
                  ],
                  ["", row.name],
                ),
              ),
          ],
        ),
      ],
      "a record count, a code first and an installment column": (rows) => [
        layOutRows(
          [20, 65, 115, 165, 225, 400, -505, -575],
          [
            "FILTROS UTILIZADOS: 01/08/2026 a 31/08/2026",
            "13 REGISTRO(S) ENCONTRADO(S)",
            ["SALDO ANTERIOR", "", "", "", "", "", "", "R$ 315,40"],
            [
              "CODIGO",
              "DATA",
              "STATUS",
              "COBRANÇA",
              "HISTÓRICO",
              "PARCELA",
              "MOVIMENTAÇÃO",
              "SALDO",
            ],
            ...rows.map((row, index) => [
              String(48_120 + index),
              row.fullDate,
              "Pago",
              "99012",
              row.name,
              "1/1",
              `R$ ${row.signed}`,
              `R$ ${row.balance}`,
            ]),
          ],
          40,
          { fontSize: 7, lineHeight: 16 },
        ),
      ],
      "a transaction code that wraps and the kind of account on each row": (rows) => [
        layOutRows(
          [25, 95, 230, 400, -505, -570],
          [
            "Extrato Financeiro",
            "Período: 01/08/2026 a 31/08/2026",
            ["DATA", "CÓDIGO DA TRANSAÇÃO", "DESCRIÇÃO", "CONTA", "VALOR (R$)", "SALDO (R$)"],
            4,
            ...rows.flatMap((row) =>
              centerRow(
                [row.fullDate, "8F2C1B7E-0A41-4C1D-9A55-"],
                ["", "", row.name, "Disponível", row.signed, row.balance],
                ["10:12", "1E2D3C4B5A69"],
              ),
            ),
          ],
        ),
      ],
      "debits before credits and an overdraft's use in the title": (rows) => [
        layOutRows(
          [30, 85, 150, -420, -490, -565],
          [
            "EXTRATO DE CONTA CORRENTE",
            "Período de 01/08/2026 a 31/08/2026",
            ["Saldo Util. Cheq. Esp.:", "", "0,00", "", "Saldo Anterior:", "315,40"],
            ["Data", "Nr.Docum.", "Histórico", "Débito", "Crédito", "Saldo"],
            ...rows.map((row) => [
              row.fullDate,
              row.isDebit ? "Pagamento" : "0048120",
              row.name,
              row.isDebit ? row.unsigned : "",
              row.isDebit ? "" : row.unsigned,
              row.endsDay ? formatWithSuffix(row.balanceCents) : "",
            ]),
            ["", "", "Total do Período", "3.085,08", "4.480,12"],
            ["", "", "Juros a debitar em 01/09/2026", "4,10"],
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
