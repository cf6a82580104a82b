import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatTrailingMinus,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: ledgers with the account's position and limits around them. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "checking",
    {
      "a position table of numbered balances after the ledger": (rows) => [
        layOutRows(
          [40, 85, -450, -550],
          [
            "Extrato de conta corrente",
            ["Nome:", "RITA M ALVES", "Data:", "02/09/2026"],
            "Extrato de 01/08/2026 até 31/08/2026",
            ["Data", "Lançamento", "Valor (R$)", "Saldo (R$)"],
            ["31/07", "SALDO ANTERIOR", "", "315,40"],
            ...rows.flatMap((row): PageRow[] => [
              [row.dayMonth, row.name, formatTrailingMinus(row.amountCents)],
              row.endsDay
                ? [row.dayMonth, "S A L D O", "", formatTrailingMinus(row.balanceCents)]
                : 0,
            ]),
            10,
            "Posição da Conta Corrente",
            "02/09/2026 às 10:12:44",
            ["", "Descrição", "", "Valor (R$)"],
            ["", "(+) SALDO PROVISÓRIO CONTA", "", "1.710,44"],
            ["", "(+) LIS (SUJEITO A ENCARGOS)", "", "1.000,00"],
            ["", "(=) VALOR TOTAL DISPONÍVEL PARA SAQUE", "", "2.710,44"],
          ],
        ),
      ],
      "a row of limits, then company names of three lines and tax numbers": (rows) => [
        layOutRows(
          [30, 85, 215, 340, -490, -565],
          [
            ["Saldo total", "", "Limite da conta", "Utilizado", "Disponível"],
            ["R$ 1.710,44", "", "R$ 1.000,00", "R$ 0,00", "R$ 1.000,00"],
            "Lançamentos do período: 01/08/2026 até 31/08/2026",
            ["Data", "Lançamentos", "Razão Social", "CNPJ/CPF", "Valor (R$)", "Saldo (R$)"],
            ["31/07/2026", "SALDO ANTERIOR", "", "", "", "315,40"],
            4,
            ...rows.flatMap((row): PageRow[] => [
              ...centerRow(
                ["", "", row.name],
                [row.fullDate, row.operation.toUpperCase(), "", "04.812.733/0001-90", row.signed],
                ["", "", "LTDA"],
              ),
              ...(row.endsDay
                ? [[row.fullDate, "SALDO TOTAL DISPONÍVEL DIA", "", "", "", row.balance], 4]
                : []),
            ]),
            "Saldo da conta corrente",
            ["Descrição", "", "", "", "Valor (R$)", "Saldo (R$)"],
            ["SALDO DISPONÍVEL SEM INVESTIMENTOS", "", "", "", "", "1.710,44"],
            ["RENDIMENTOS DE APLICAÇÕES AUTOMÁTICAS", "", "", "", "0,12"],
          ],
          20,
          { fontSize: 7, lineHeight: 16 },
        ),
      ],
      "a lettered composition of the balance under rows that are newest first": (rows) => [
        layOutRows(
          [30, 90, 340, -480, -560],
          [
            "Aplicativo Empresas",
            ["Períodos: 01/08/2026 a 31/08/2026", "", "", "", "Data/Hora: 02/09/2026 às 10h12"],
            "Saldo disponível para uso: R$ 2.710,44",
            ["Data", "Histórico", "Documento", "Valor (R$)", "Saldo (R$)"],
            ...rows
              .toReversed()
              .map((row) => [
                row.fullDate,
                `${row.operation} ${row.name}`,
                "000000",
                row.signed,
                row.balance,
              ]),
            10,
            ["Posição em: 02/09/2026", "", "", "", "Valor (R$)"],
            ["A - Saldo de Conta Corrente", "", "", "", "1.710,44"],
            ["B - Saldo Bloqueado", "", "", "", "0,00"],
            ["Desbloqueio em 1 dia", "", "", "", "0,00"],
            ["C - Juros acumulados até a data", "", "", "", "4,10"],
            ["D - Limite Cheque Empresa", "", "", "", "1.000,00"],
          ],
        ),
      ],
      "a day's balance of two accounts as a dated row in the amount column": (rows) => [
        layOutRows(
          [40, 120, -555],
          [
            "Internet Banking Empresarial",
            "RITA M ALVES   Agência: 0999   Conta: 990014",
            ["Data", "Histórico", "Valor"],
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                row.endsDay
                  ? [
                      row.fullDate,
                      "Saldo do dia Cc + ContaMax principal",
                      formatCurrency(row.balanceCents).replace("-", "- "),
                    ]
                  : 0,
                [
                  row.fullDate,
                  `${row.operation} ${row.name}`,
                  formatCurrency(row.amountCents).replace("-", "- "),
                ],
              ]),
          ],
        ),
      ],
      "a reference month and a final balance among each day's movements": (rows) => [
        layOutRows(
          [30, 75, 380, -540],
          [
            ["EXTRATO MENSAL CONSOLIDADO", "", "MES REFERENCIA: 08/2026"],
            ["UYLS0001", "", "EMISSAO 11/01/2027"],
            "MOVIMENTACAO CONTA CORRENTE",
            ["DATA", "DESCRICAO", "N.DOC", "MOVIMENTO(R$)"],
            ["", "SALDO ANTERIOR", "", "315,40"],
            ...rows.flatMap((row): PageRow[] => [
              [
                row.startsDay ? row.dayMonth : "",
                row.operation.toUpperCase(),
                "000000",
                formatTrailingMinus(row.amountCents),
              ],
              ["", row.name],
              row.endsDay ? ["", "SALDO FINAL DIA", "", formatTrailingMinus(row.balanceCents)] : 0,
            ]),
          ],
          30,
          { fontSize: 8, lineHeight: 11 },
        ),
      ],
      "a day above its month beside a title, a caption and a signed amount": (rows) => [
        layOutRows(
          [40, 90, -555],
          [
            "PLATAFORMA DE SERVIÇOS FINANCEIROS",
            "Período: 01/08/2026 - 31/08/2026",
            10,
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                [
                  row.day,
                  row.isDebit ? "PIX ENVIADO" : "PIX RECEBIDO",
                  `${row.isDebit ? "-" : "+"} R$ ${row.unsigned}`,
                ],
                -6,
                ["AGO", `${row.isDebit ? "Pagamento" : "Recebimento"} Pix ${row.name}`],
                8,
              ]),
          ],
        ),
      ],
      "a type of debit or credit, values without a symbol and a party of three lines": (rows) => [
        layOutRows(
          [25, 80, 125, -300, -370, 390],
          [
            "Extrato de conta corrente",
            ["Titular", "", "Instituição"],
            ["RITA M ALVES", "", "Instituição de Pagamento S.A."],
            "Período: de 01/08/2026 até 31/08/2026",
            ["DATA", "TIPO", "LANÇAMENTO", "VALOR (R$)", "SALDO (R$)", "CONTRAPARTE"],
            6,
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                ["", "", "", "", "", row.name],
                -6,
                [
                  row.fullDate,
                  row.isDebit ? "Débito" : "Crédito",
                  row.operation,
                  row.unsigned,
                  row.balance,
                  "BANCO DO VALE S.A.",
                ],
                -6,
                ["", "", "", "", "", "Ag: 0999 | Cc: 99001-4"],
                6,
              ]),
          ],
        ),
      ],
      "credit and debit columns under three balances, and a details column": (rows) => [
        layOutRows(
          [30, 90, 220, -430, -495, -565],
          [
            "Extrato da conta",
            ["Saldo em conta", "", "Saldo bloqueado", "", "", "Saldo disponível para uso"],
            ["R$ 1.710,44", "", "R$ 0,00", "", "", "R$ 1.710,44"],
            "Período: 01/08/2026 a 31/08/2026",
            "Movimentações",
            ["Data", "Descrição", "Detalhes", "Crédito", "Débito", "Saldo"],
            ["31/07/2026", "SALDO ANTERIOR", "-", "-", "-", "315,40"],
            ...rows.map((row) => [
              row.fullDate,
              row.operation.toUpperCase(),
              row.name,
              row.isDebit ? "-" : row.unsigned,
              row.isDebit ? row.unsigned : "-",
              row.balance,
            ]),
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
