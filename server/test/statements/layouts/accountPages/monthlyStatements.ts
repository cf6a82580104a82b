import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCents,
  formatTrailingMinus,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
  type Transaction,
} from "../../transactions.ts";

/** PDFs of accounts: monthly statements that banks mail or print on request. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "checking",
    {
      "a release column, letters on amounts and trailing minus signs on balances": (rows) => {
        const createCells = (row: Transaction): string[] => [
          `${row.dayMonth}/26`,
          `${row.operation.toUpperCase()} - ${row.name}`,
          "",
          "123456.789",
          formatWithSuffix(row.amountCents),
          row.endsDay ? formatTrailingMinus(row.balanceCents) : "",
        ];
        const columnXs = [30, 80, 310, -410, -490, -565];
        return [
          layOutRows(columnXs, [
            "EXTRATO ESPECIAL REF.20/10/2026 PAG 1",
            "CONTA/DV: 99001-4 TITULAR: RITA M ALVES",
            ["LIMITE DE CREDITO: 5.000,00", "", "", "", "", "SALDO ANTERIOR: 315,40"],
            ["DATA", "HISTORICO", "LIBER", "DOCUMENTO", "VALOR", "SALDO"],
            ...rows.slice(0, 7).map(createCells),
          ]),
          layOutRows(columnXs, [
            "EXTRATO ESPECIAL REF.20/10/2026 PAG 2",
            ...rows.slice(7).map(createCells),
            "******** AVISO: ESTE EXTRATO SERA TARIFADO EM R$ 4,10 NESTA DATA. ********",
            ["VALOR BLOQUEADO JUDICIALMENTE R$:", "", "", "", "", "0,00"],
          ]),
        ];
      },
      "last month's balance under its own month, then day numbers and dated balances": (rows) => {
        const header = ["DIA", "HISTÓRICO", "N.DOCTO", "VALOR"];
        return [
          layOutRows(
            [140, 170, 330, -460],
            [
              ["", "Extrato Mensal"],
              "REDE CONSULTA DE SALDO",
              ["AGENCIA 0999 CONTA 099001-4", "", "10:12 HRS", "02/SET/2026"],
              ["", "Julho/2026"],
              header,
              ["28", "SALDO ANTERIOR", "", "315,40"],
              ["", "Agosto/2026"],
              header,
              ...rows.flatMap((row): PageRow[] => [
                [
                  row.startsDay ? row.day : "",
                  row.operation.toUpperCase(),
                  "5012345",
                  formatTrailingMinus(row.amountCents),
                ],
                ["", `${row.name} ${row.dayMonth}`],
                row.endsDay
                  ? ["", "SALDO EM", row.dayMonth, formatTrailingMinus(row.balanceCents)]
                  : 0,
              ]),
              ["", "", "Página: 1 de 1"],
            ],
            30,
            { fontSize: 8, lineHeight: 12 },
          ),
        ];
      },
      "the day's balance on a line of its own, then an investment's balance": (rows) => [
        layOutRows(
          [25, 80, 270, -390, -470, -560],
          [
            "Extrato Unificado",
            "Período 01/08/2026 a 31/08/2026",
            "Conta-Corrente",
            "Demonstrativo da Movimentação",
            ["Data", "Histórico", "Docto", "Crédito", "Débito", "Saldo"],
            ["31/07", "Saldo Anterior", "", "", "", "315,40"],
            ...rows.flatMap((row): PageRow[] => [
              [
                row.startsDay ? row.dayMonth : "",
                row.operation,
                "0000001",
                row.isDebit ? "" : row.unsigned,
                row.isDebit ? row.unsigned : "",
              ],
              -6,
              ["", row.name, "", "", "", row.endsDay ? formatTrailingMinus(row.balanceCents) : ""],
            ]),
            ["Total", "", "", "4.480,12", "3.085,08", "1.710,44"],
            10,
            "Investimentos",
            ["", "Invest Fácil", "", "", "", "7.000,00"],
          ],
        ),
      ],
      "credits and debits titled under one movement header": (rows) => [
        layOutRows(
          [34, 65, 270, -400, -470, -555],
          [
            ["", "", "", "", "", "agosto/2026"],
            "Conta Corrente",
            "Movimentação",
            ["Data", "Descrição", "Nº Documento", "", "Movimentos (R$)", "Saldo (R$)"],
            -6,
            ["", "", "", "Créditos", "Débitos"],
            ["", "SALDO EM 31/07", "", "", "", "315,40"],
            ...rows.flatMap((row): PageRow[] => [
              [
                row.startsDay ? row.dayMonth : "",
                row.operation.toUpperCase(),
                "-",
                row.isDebit ? "" : row.unsigned,
                row.isDebit ? `${row.unsigned}-` : "",
                row.endsDay ? formatTrailingMinus(row.balanceCents) : "",
              ],
              -7,
              ["", row.name],
            ]),
            ["", "SALDO EM 31/08", "", "", "", "1.710,44"],
            10,
            "Débito Automático em Conta Corrente",
            [
              "Data",
              "Descrição",
              "Nº Identificação",
              "Valor (R$)",
              "Realizado",
              "Limite para Débito",
            ],
            ["25/08", "FIBRA NET", "0048120", "59,90", "Sim", "NAO HA"],
          ],
        ),
      ],
      "a spaced currency symbol in the titles and descriptions of two lines": (rows) => [
        layOutRows(
          [40, 105, 320, -470, -555],
          [
            "Extrato de Conta Corrente - no período",
            ["Titular: RITA M ALVES", "", "", "", "Agência/Conta Corrente: 99 - 9900-1"],
            ["Saldo Anterior: R $ 315,40", "", "", "", "Período: 01/08/2026 até 31/08/2026"],
            "Detalhamento do Extrato",
            ["Data", "Histórico", "Documento", "Valor R $", "Saldo R $"],
            ...rows.flatMap((row) =>
              centerRow(
                ["", row.operation.toUpperCase()],
                [
                  row.fullDate,
                  "",
                  "11971",
                  row.signed.replace("-", "- "),
                  row.balance.replace("-", "- "),
                ],
                ["", row.name],
              ),
            ),
            "Detalhamento do Saldo",
            ["Saldo disponível", "", "", "", "1.710,44"],
            ["Previsão de juros", "", "", "", "4,10"],
          ],
        ),
      ],
      "signs drawn as icons after unsigned amounts and balances": (rows) => [
        layOutRows(
          [70, 150, 220, 335, -490, -555],
          [
            "CONSULTA DE EXTRATO",
            "Extrato de Conta Corrente para Simples Conferência",
            ["Saldo Anterior:", "", "", "", "", "R$ 315,40"],
            ["Data", "Documento", "Histórico", "Detalhes da transação", "Valor", "Saldo"],
            ...rows.map((row) => [
              row.fullDate,
              "000412",
              row.operation,
              row.name,
              `R$ ${row.unsigned}`,
              row.endsDay ? `R$ ${formatCents(Math.abs(row.balanceCents))}` : "",
            ]),
          ],
          40,
          { fontSize: 7, lineHeight: 18 },
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
