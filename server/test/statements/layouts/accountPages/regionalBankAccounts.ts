import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCurrency,
  formatTrailingMinus,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: whole statements of regional and state banks. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "checking",
    {
      "a summary of what came in and went out, then an identifier before each name": (rows) => [
        layOutRows(
          [40, 80, 170, -460, -555],
          [
            "Oi, Rita! Esse é o seu extrato",
            ["Período do extrato", "", "Saldo nesse período"],
            ["01/08/2026 a 31/08/2026", "", "R$ 1.710,44"],
            8,
            ["Entrou na sua conta", "", "Saiu da sua conta"],
            ["+ R$ 4.480,12", "", "- R$ 3.085,08"],
            ["Pagamentos feitos", "", "R$ 2.403,77"],
            ["Transferências feitas", "", "R$ 500,00"],
            ["Total em tarifas", "", "R$ 34,90"],
            8,
            "Suas movimentações",
            ...rows.flatMap((row): PageRow[] => [
              [
                row.dayMonth,
                "0048120077",
                row.isDebit ? "Débito Pix" : "Crédito Pix",
                `${row.isDebit ? "-" : "+"} R$ ${row.unsigned}`,
                `Saldo ${formatCurrency(row.balanceCents)}`,
              ],
              -6,
              ["", "", row.name],
              3,
            ]),
            "Extrato emitido em 02/09/2026 às 10:12",
          ],
        ),
      ],
      "upper-case day groups, dated rows and a direction word before the amount": (rows) => [
        layOutRows(
          [40, 110, 420, -555],
          [
            "Extrato da Conta",
            "Período de 01/08/2026 a 31/08/2026",
            ["Saldo Disponível", "", "Saldo Total"],
            ["R$1.710,44", "", "R$1.710,44"],
            ["", "", "Disponível + Vinculado + Bloqueado"],
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                row.endsDay ? `${row.day} DE AGOSTO` : 0,
                [row.fullDate, row.name, row.isDebit ? "Débito" : "Crédito", `R$${row.unsigned}`],
              ]),
          ],
        ),
      ],
      "a month and year above short dates and a minus after the currency": (rows) => [
        layOutRows(
          [40, 100, -555],
          [
            "Extrato",
            ["Agência", "Conta Corrente"],
            ["099", "099.001.400-4"],
            ["Saldo atual", "", "R$ 1.710,44"],
            10,
            "AGOSTO/2026",
            ["Dia", "Histórico", "Valor"],
            ...rows
              .toReversed()
              .flatMap((row) =>
                centerRow(
                  ["", row.operation.toUpperCase()],
                  [row.dayMonth, "", `R$ ${row.signed}`],
                  ["", `${row.name} - DOC: 000000`],
                ),
              ),
          ],
        ),
      ],
      "a letter column after the amount and a limit that expires in the title": (rows) => [
        layOutRows(
          [30, 90, 140, -440, 455, -565],
          [
            "GESOP - Emitir Extrato Mensal",
            ["Agência: 099", "", "Titular: RITA M ALVES", "", "", "Tipo Conta: 01"],
            ["Limite: 1.000,00", "", "Vencto. CH.AM: 14/03/2027"],
            ["", "", "Saldo Disponível Inicial", "", "", "315,40"],
            ["DATA", "NR DOC", "HISTÓRICO", "VALOR LANCTO", "D/C", "SALDO"],
            ...rows.map((row) => [
              row.fullDate,
              "000412",
              `0318-${row.name}`,
              row.signed,
              row.isDebit ? "D" : "C",
              row.endsDay ? row.balance : "",
            ]),
            ["Total de Débito", "", "", "3.085,08"],
            ["Total de Crédito", "", "", "4.480,12"],
          ],
        ),
      ],
      "day numbers without a header, under a month and year with spaces": (rows) => [
        layOutRows(
          [40, 65, -555],
          [
            ["Saldos e Extratos", "", "01/09/2026"],
            "Extrato de Agosto / 2026",
            "Agência / Conta: 0999 / 01099001-4",
            10,
            ["Saldo Anterior", "", "R$ 315,40"],
            "AGOSTO",
            ...rows.flatMap((row): PageRow[] => [
              [row.day, row.operation.toUpperCase(), `R$ ${formatTrailingMinus(row.amountCents)}`],
              -6,
              ["", row.name],
            ]),
            ["Saldo Final", "", "R$ 1.710,44"],
          ],
        ),
      ],
      "a day above its month, the day's balance after its rows and forecast rows": (rows) => [
        layOutRows(
          [40, 90, 300, -555],
          [
            ["SALDO TOTAL", "", "CHEQUE ESPECIAL DISPONÍVEL", "ENTRADAS E SAÍDAS"],
            ["R$ 1.710,44", "", "R$ 1.000,00", "R$ 4.480,12"],
            -6,
            ["", "", "", "R$ 3.085,08"],
            "AGÊNCIA: 99 CONTA: 990014-4",
            "PERÍODO: 01/08/2026 À 31/08/2026",
            ["DATA", "LANÇAMENTO", "", "VALOR (R$)"],
            ["", "SALDO ANTERIOR", "", "315,40"],
            ...rows.flatMap((row): PageRow[] => [
              [
                row.startsDay ? row.day : "",
                `${row.operation.toUpperCase()} ${row.name}`,
                "",
                row.signed.replace("-", "- "),
              ],
              ...(row.startsDay ? [-7, "AGO", -9] : []),
              row.endsDay ? ["", "SALDO CONTA/RENDE+", "", row.balance.replace("-", "- ")] : 0,
            ]),
            10,
            "LANÇAMENTOS PREVISTOS",
            ["10", "CESTA DE SERVIÇOS", "", "- 34,90"],
            -7,
            "SET",
          ],
        ),
      ],
      "the day above the month and year, and each amount above its name": (rows) => [
        layOutRows(
          [40, 110],
          [
            "Extrato",
            "Gerado em 02/09/2026 10:12",
            10,
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                [row.endsDay ? row.day : "", formatCurrency(row.amountCents)],
                -5,
                [row.endsDay ? "ago/26" : "", row.name],
                8,
              ]),
          ],
        ),
      ],
      "short dates without zeros and an available balance for each day": (rows) => [
        layOutRows(
          [40, 100, 380, -555],
          [
            ["Saldo em conta", "", "Cheque Fácil", "Valor Bloqueado"],
            ["R$ 1.710,44", "", "R$ 1.000,00", "R$ 0,00"],
            "Extrato por período",
            "Entradas/saídas de 01/08/2026 a 31/08/2026",
            "Mais recente para o mais antigo",
            ["Data", "Lançamentos", "Número Documento", "Valor (R$)"],
            ...rows
              .toReversed()
              .flatMap((row): PageRow[] => [
                row.endsDay ? ["", `Saldo disponível em ${row.dayMonth}/26`, "", row.balance] : 0,
                [`${Number(row.day)}/8/26`, row.name, "4120077", row.signed],
              ]),
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
