import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCents,
  formatCurrency,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: the statements and reports that self-employed clients get. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "checking",
    {
      "an effective date under the date, unsigned amounts and marked balances": (rows) => [
        layOutRows(
          [30, 120, 180, -430, -550],
          [
            "GERENCIADOR",
            ["Saldo anterior ao período solicitado", "", "", "", "R$ 315,40 C"],
            "Extrato no período de 01/08/2026 à 31/08/2026",
            "Data",
            -11,
            ["", "Documento", "Histórico", "Valor", "Saldo"],
            -11,
            "Data Efetiva",
            6,
            ...rows.flatMap((row): PageRow[] => [
              ...centerRow(
                [row.fullDate, "", row.operation.toUpperCase()],
                [
                  "",
                  "123456",
                  "",
                  `R$ ${row.unsigned}`,
                  `R$ ${formatWithSuffix(row.balanceCents)}`,
                ],
                [`${row.dayMonth} 12:37`, "", row.name],
              ),
              row.endsDay
                ? [row.fullDate, "", "SALDO DIA", "", `R$ ${formatWithSuffix(row.balanceCents)}`]
                : 0,
            ]),
            ["about:blank", "", "", "", "1/1"],
          ],
          30,
        ),
      ],
      "weekday headings and a direction word in capitals before each amount": (rows) => [
        layOutRows(
          [40, 400, -555],
          [
            "Internet Banking Empresarial",
            ["RITA M ALVES", "Agência: 0999", "Conta: 990014"],
            8,
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                row.endsDay ? `Quarta, ${row.day} de agosto de 2026` : 0,
                [
                  `${row.operation.toUpperCase()} ${row.name}`,
                  row.isDebit ? "DEBITO" : "CREDITO",
                  `R$ ${row.unsigned}`,
                ],
              ]),
            20,
            "Central de Atendimento 4004 2125",
          ],
        ),
      ],
      "open and settled totals, then a party, a category and a status": (rows) => [
        layOutRows(
          [25, 75, 190, 310, 400, -505, -570],
          [
            ["Relatório de extrato", "", "", "", "", "", "01/08/2026 a 31/08/2026"],
            [
              "Receitas Em Aberto (R$)",
              "",
              "Receitas Realizadas (R$)",
              "Despesas Em Aberto (R$)",
              "",
              "Despesas Realizadas (R$)",
            ],
            ["0,00", "", "4.480,12", "0,00", "", "3.085,08"],
            [
              "Data",
              "Descrição",
              "Cliente/Fornecedor",
              "Categoria",
              "Situação",
              "Valor (R$)",
              "Saldo (R$)",
            ],
            ...rows.map((row) => [
              row.fullDate,
              row.operation,
              row.name,
              row.isDebit ? "Serviços" : "Receitas de Vendas",
              row.isDebit ? "Pago" : "Recebido",
              row.signed.replace("-", "- "),
              row.balance.replace("-", "- "),
            ]),
            ["Totais do período", "", "Desconsiderados", "Perdidos", "Saldo Realizado"],
            ["R$ 1.395,04", "", "R$ 0,00", "R$ 0,00", "R$ 1.710,44"],
          ],
          40,
          { fontSize: 7, lineHeight: 16 },
        ),
      ],
      "a printed spreadsheet with exponent identifiers and trimmed decimals": (rows) => [
        layOutRows(
          [25, 85, 145, 260, -450, -510],
          [
            "Período a partir de 01/08/2026 até 31/08/2026",
            ["Data", "Transação", "Tipo de transação", "Descrição", "Valor", "Saldo"],
            ["", "", "", "Saldo Inicial", "", "315.4"],
            ...rows.map((row) => [
              row.fullDate,
              "1.86E+09",
              row.operation,
              row.name,
              String(row.amountCents / 100),
              String(row.balanceCents / 100),
            ]),
            ["", "", "", "Saldo Final", "", "1710.44"],
          ],
        ),
      ],
      "future rows under the same header as the settled ones that follow": (rows) => {
        const header = ["Data do movimento", "Descrição", "Valor (R$)"];
        return [
          layOutRows(
            [40, 150, -555],
            [
              "Extrato de conta corrente",
              "Período: 01/08/2026 a 15/09/2026",
              "Lançamentos futuros",
              header,
              ["04/09/2026", "PIX ENVIADO LOJA LIMA", "-17,50"],
              ["05/09/2026", "PIX ENVIADO LOJA LIMA", "-17,50"],
              "Movimentações efetivadas",
              header,
              ...rows
                .toReversed()
                .flatMap((row): PageRow[] => [
                  row.endsDay
                    ? [
                        `Saldo do dia ${row.fullDate}`,
                        "",
                        `R$ ${row.balanceCents < 0 ? "" : "+"}${row.balance}`,
                      ]
                    : 0,
                  [row.fullDate, row.name, (row.isDebit ? "" : "+") + row.signed],
                  ...(row.isDebit
                    ? []
                    : [-5, ["", `Referência lote ${row.day}08 da filial Norte`]]),
                ]),
              ["Saldo do dia 31/07/2026", "", "R$ +315,40"],
            ],
          ),
        ];
      },
      "a balance summary in two columns and entries and exits in one": (rows) => [
        layOutRows(
          [40, 140, -460, -555],
          [
            ["Extrato conta corrente", "", "", "PDF gerado em 02/09/2026 10:12"],
            "Período do extrato: 01/08/2026 - 31/08/2026",
            "Resumo do saldo",
            ["Saldo de abertura em 01/08/2026", "", "R$ 315,40"],
            ["Total de entradas", "", "R$ 4.480,12"],
            ["Total de saídas", "", "R$ 3.085,08"],
            ["Saldo de fechamento em 31/08/2026", "", "R$ 1.710,44"],
            ["Saldo bloqueado", "", "R$ 0,00"],
            10,
            [
              "Data de lançamento",
              "Descrição do lançamento",
              "Entradas / Saídas (R$)",
              "Saldo (R$)",
            ],
            ["01/08/2026", "Saldo de abertura", "", "315,40"],
            ...rows.map((row) => [
              row.fullDate,
              `${row.operation} - ${row.name}`,
              row.signed,
              row.balance,
            ]),
            ["31/08/2026", "Saldo de fechamento", "", "1.710,44"],
          ],
        ),
      ],
      "a movement cell of a title and a subtitle, and day balances in the same column": (rows) => [
        layOutRows(
          [40, 120, -555],
          [
            ["Extrato da Conta Digital", "", "Solicitado em 02/09/2026 10:12"],
            ["Período selecionado", "", "Saldo disponível no fim do período selecionado"],
            ["01/08/2026 a 31/08/2026", "", "R$ 1.710,44"],
            10,
            ["Data", "Movimentação", "Valor"],
            4,
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                ...(row.endsDay
                  ? [[row.fullDate, "Saldo do dia", formatCurrency(row.balanceCents)], 4]
                  : []),
                ...centerRow(
                  ["", "Pix"],
                  [row.fullDate, "", formatCurrency(row.amountCents)],
                  ["", `${row.operation} de ${row.name}`],
                ),
              ]),
          ],
          30,
        ),
      ],
      "gross, fee and net amounts after a release date and a status": (rows) => [
        layOutRows(
          [20, 95, 150, 215, 330, 380, -470, -515, -580],
          [
            "Extrato de transações",
            "Período: 01/08/2026 a 31/08/2026",
            [
              "Data da transação",
              "Data de liberação",
              "Código",
              "Tipo da transação",
              "Status",
              "Parcelas",
              "Valor bruto (R$)",
              "Taxa (R$)",
              "Valor líquido (R$)",
            ],
            ...rows.map((row) => [
              `${row.fullDate} 10:12`,
              row.fullDate,
              "8F2C1B7E",
              row.name,
              "Aprovada",
              "1",
              formatCents(row.amountCents + (row.isDebit ? 0 : 99)),
              row.isDebit ? "0,00" : "0,99",
              row.signed,
            ]),
          ],
          40,
          { fontSize: 6, lineHeight: 14 },
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
