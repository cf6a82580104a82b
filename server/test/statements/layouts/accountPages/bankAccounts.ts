import { centerRow, layOutRows, type PageRow, SMALL_TYPE } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCents,
  formatTrailingMinus,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
  type Transaction,
} from "../../transactions.ts";

/** PDFs of accounts: whole statements of banks. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "checking",
    {
      "a letter, a ledger, balances by day number and a fund's own movements": (rows) => {
        const titles = [
          ["", "", "", "", "EXTRATO CONSOLIDADO INTELIGENTE"],
          ["", "", "", "", "agosto/2026"],
          10,
        ];
        const footer = layOutRows(
          [30],
          ["Extrato_PF_A4_Inteligente - 27/11/2024", "Pagina: 2/3"],
          800,
          SMALL_TYPE,
        );
        return [
          [
            ...layOutRows(
              [34, 65, 300, -450, -555],
              [
                ...titles,
                "Resumo - agosto/2026",
                ["(=)", "Saldo de Conta Corrente em 31/07", "", "315,40"],
                ["(+)", "Total de Créditos", "", "4.480,12"],
                ["", "Depósitos / Transferências", "", "4.480,00"],
                ["", "Outros Créditos", "", "0,12"],
                ["(-)", "Total de Débitos", "", "3.085,08"],
                ["", "Compras com Cartão de Débito", "", "72,80"],
                ["(=)", "Saldo de Conta Corrente em 31/08", "", "1.710,44"],
                10,
                "Conta Corrente",
                "Movimentação",
                ["Data", "Descrição", "Nº Documento", "Movimento (R$)", "Saldo (R$)"],
                ["", "SALDO EM 31/07", "", "", "315,40"],
                ...rows.flatMap((row): PageRow[] => [
                  [
                    row.startsDay ? row.dayMonth : "",
                    row.operation.toUpperCase(),
                    "-",
                    formatTrailingMinus(row.amountCents),
                    row.endsDay ? formatTrailingMinus(row.balanceCents) : "",
                  ],
                  -7,
                  ["", row.name],
                ]),
                ["", "SALDO EM 31/08", "", "", "1.710,44"],
              ],
            ),
            ...footer,
          ],
          [
            ...layOutRows(
              [34, -130, -210, -290, -380, -460, -555],
              [
                ...titles,
                "Saldos por Período",
                ["Dia", "Saldo de", "Saldo", "Saldo", "Provisão", "Saldo de", "Saldo"],
                -7,
                [
                  "",
                  "Conta Corrente",
                  "Bloqueio Dia",
                  "Bloqueado",
                  "de Encargos",
                  "Investimentos",
                  "Disponível",
                ],
                ...rows
                  .filter((row) => row.endsDay)
                  .map((row) => [
                    row.day,
                    row.balance,
                    "0,00",
                    "0,00",
                    "0,00",
                    "0,00",
                    row.balance,
                  ]),
              ],
            ),
            ...layOutRows(
              [34, 90, -330, -410, -480, -555],
              [
                "Investimentos",
                "Renda Fixa",
                "CDB / RDB",
                "Movimentação",
                [
                  "Data",
                  "Descrição",
                  "Valor Principal (R$)",
                  "Valor Bruto (R$)",
                  "Valor IR (R$)",
                  "Valor Líquido (R$)",
                ],
                ["31/07", "SALDO ANTERIOR", "3.010,00", "3.040,10", "6,77", "3.033,33"],
                ["14/08", "RENDIMENTO PAGO", "0,00", "28,73", "6,46", "22,27"],
                ["31/08", "SALDO ATUAL", "3.010,00", "3.068,83", "13,23", "3.055,60"],
                10,
                "Pacote de Serviços",
                ["Valor da Mensalidade (R$)", "", "34,90"],
                ["Status do Débito", "", "EFETIVADO"],
                ["Dia de Débito", "", "12"],
              ],
              330,
            ),
            ...footer,
          ],
        ];
      },
      "an operation above and a name below the amount, then the latest rows": (rows) => {
        const header = ["Data", "Histórico", "Docto.", "Crédito (R$)", "Débito (R$)", "Saldo (R$)"];
        const createRows = (row: Transaction): PageRow[] =>
          centerRow(
            ["", row.operation.toUpperCase()],
            [
              row.startsDay ? row.fullDate : "",
              "",
              "1346403",
              row.isDebit ? "" : row.unsigned,
              row.isDebit ? row.unsigned : "",
              formatCents(Math.abs(row.balanceCents)),
            ],
            ["", `${row.isDebit ? "DES" : "REM"}: ${row.name} ${row.dayMonth}`],
          );
        const titles = ["Data: 01/09/2026 - 10h12", "Nome: RITA M ALVES"];
        const columnXs = [40, 100, 300, -420, -490, -560];
        return [
          layOutRows(columnXs, [
            ...titles,
            [
              "Extrato de: Agência: 999 | Conta: 99001-4 | Movimentação entre: 01/08/2026 e 30/08/2026",
              "",
              "",
              "",
              "",
              "Folha: 1/2",
            ],
            header,
            ["31/07/2026", "COD. LANC. 0", "", "0,00", "", "315,40"],
            4,
            ...rows.slice(0, 11).flatMap(createRows),
            ["Total", "", "", "4.480,00", "3.071,37", "1.724,03"],
          ]),
          layOutRows(columnXs, [
            ...titles,
            [
              "Extrato de: Agência: 999 | Conta: 99001-4 | Últimos Lancamentos",
              "",
              "",
              "",
              "",
              "Folha: 2/2",
            ],
            header,
            ["25/08/2026", "COD. LANC. 0", "", "", "", "1.724,03"],
            4,
            ...rows.slice(11).flatMap(createRows),
            ["Total", "", "", "0,12", "13,71", "1.710,44"],
          ]),
        ];
      },
      "a category above a batch and a document, and the overdraft's cost below": (rows) => [
        layOutRows(
          [30, 90, 140, 250, -560],
          [
            "Extrato de Conta Corrente",
            "Cliente RITA M ALVES",
            "Período: 01 a 31/08/2026   Agência: 999-7   Conta: 99001-4",
            "Lançamentos",
            ["Dia", "Lote", "Documento", "Histórico", "Valor"],
            ["31/07/2026", "", "", "Saldo Anterior", "315,40 (+)"],
            2,
            ...rows.flatMap((row): PageRow[] => [
              ...centerRow(
                ["", "", "", row.operation],
                [
                  row.fullDate,
                  "13105",
                  "730347300089299",
                  "",
                  formatWithSuffix(row.amountCents, " (-)", " (+)"),
                ],
                ["", "", "", `${row.dayMonth} 14:22 ${row.name}`],
              ),
              row.endsDay
                ? [
                    "",
                    "13105",
                    "",
                    "Saldo do dia",
                    formatWithSuffix(row.balanceCents, " (-)", " (+)"),
                  ]
                : 0,
            ]),
            ["31/08/2026", "", "", "S A L D O", "1.710,44 (+)"],
            "Informações Adicionais",
            ["- Limite Classic", "", "", "", "600,00"],
            ["Juros *", "", "", "", "0,00"],
            ["Data de Debito de Juros", "", "", "", "01/09/2026"],
            "Informações Complementares - CET (*)",
            ["Valor Total Devido", "", "", "", "651,63"],
            ["Valor Liberado", "", "", "", "600,00"],
            ["Despesas-(IOF)", "", "", "", "3,75"],
            ["Total Aplicações Financeiras", "", "", "", "0,00"],
          ],
          30,
          { fontSize: 8, lineHeight: 15 },
        ),
      ],
      "day numbers, trailing signs and a list of cleared cheques": (rows) => [
        layOutRows(
          [30, 60, -380, -470, -560],
          [
            "EXTRATO DE CONTA CORRENTE",
            "Mês: Agosto/2026",
            "AGENCIA: 999 CONTA 99.001-4 - RITA M ALVES",
            "Data de emissão: 02/09/2026",
            "> DEMONSTRATIVO DA MOVIMENTACAO DE CONTA CORRENTE",
            ["DIA", "HISTORICO", "DOCUMENTO", "VALOR", "SALDO"],
            ["", "SALDO ANTERIOR", "", "0,00", "315,40"],
            ...rows.map((row) => [
              row.startsDay ? String(Number(row.day)) : "",
              row.name,
              "11971",
              formatWithSuffix(row.amountCents, "-", "+"),
              formatTrailingMinus(row.balanceCents),
            ]),
            10,
            "> RELACAO DE CHEQUES EM ORDEM NUMERICA DEBITADOS",
            ["DIA", "NUMERO", "", "VALOR"],
            ["3", "000310", "", "980,00"],
            ["20", "000311", "", "500,00"],
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
