import { centerRow, layOutRows, type PageRow, SMALL_TYPE } from "../fileBuilders.ts";
import { formatCurrency, formatWithSuffix, type PageLayouts } from "../transactions.ts";
import { formatTrailingMinus } from "./fullAccountPages.ts";

/** Statements of `OVERDRAFT_TRANSACTIONS` in the manner of cooperatives, state banks and wallets. */
export const REGIONAL_ACCOUNT_PAGES: PageLayouts = {
  "dot-matrix columns with letter-spaced and carried balances": (rows) =>
    [rows.slice(0, 6), rows.slice(6)].map((pageRows, pageIndex) =>
      layOutRows(
        [30, 85, 145, -400, -480, -560],
        [
          [
            "COOP CRED POUP E INV DO VALE",
            "",
            "",
            "EXTRATO DE CONTA CORRENTE",
            "",
            `PAG.: 0000${pageIndex + 1}`,
          ],
          "PERIODO: DE 08/2026 A 08/2026",
          ["DATA", "DOCUMENTO", "HISTORICO", "DEBITO", "CREDITO", "SALDO"],
          pageIndex === 0
            ? ["**/**/****", "*********", "S A L D O  A N T E R I O R", "", "", "315,40"]
            : ["", "", "DE TRANSPORTE", "", "", rows[5].balance],
          ...pageRows.map((row) => [
            row.fullDate,
            row.isDebit ? "PIX_DEB" : "CX48812",
            `${row.operation} ${row.name}`,
            row.isDebit ? row.unsigned : "",
            row.isDebit ? "" : row.unsigned,
            row.endsDay ? row.balance : "",
          ]),
          pageIndex === 0 ? ["", "", "A TRANSPORTAR", "", "", rows[5].balance] : 0,
        ],
        40,
        SMALL_TYPE,
      ),
    ),
  "one-digit days under a reference month": (rows) => [
    layOutRows(
      [40, 70, 330, -460, -555],
      [
        "EXTRATO CONSOLIDADO",
        ["Mês: Agosto/2026", "", "Data de Emissão: 02/09/2026"],
        "< RESUMO DAS MOVIMENTAÇÕES NO PERÍODO >",
        ["> CONTA CORRENTE", "", "", "315,40", "1.710,44"],
        "> DEMONSTRATIVO DA MOVIMENTAÇÃO DE CONTA CORRENTE",
        ["DIA", "HISTÓRICO", "DOCUMENTO", "VALOR", "SALDO"],
        ["1", "SALDO ANTERIOR", "", "0,00", "315,40"],
        ...rows.map((row) => [
          row.startsDay ? `${Number(row.day)}` : "",
          `${row.operation} ${row.name}`,
          "474",
          formatWithSuffix(row.amountCents, "-", "+"),
          row.endsDay ? formatTrailingMinus(row.balanceCents) : "",
        ]),
      ],
    ),
  ],
  "a dated heading of scheduled rows before the period": (rows) => [
    layOutRows(
      [40, 170, 300, -555],
      [
        "Extrato de conta corrente",
        ["Saldo em conta", "Saldo bloqueado", "Lançamento a conferir", "Bloqueio judicial"],
        ["R$ 1.710,44", "R$ 0,00", "R$ 0,00", "R$ 0,00"],
        10,
        "Lançamentos futuros a partir de hoje, 01/09/2026",
        ["01/09/2026", "Encargos de cheque especial", "", "- R$ 12,75"],
        10,
        "Movimentações de 01/08/2026 a 31/08/2026",
        ["Data", "Descrição", "", "Valor"],
        ...rows.map((row) => [
          row.fullDate,
          `${row.operation} - 04812733000190 ${row.name}`,
          "",
          `${row.isDebit ? "-" : "+"} R$ ${row.unsigned}`,
        ]),
      ],
    ),
  ],
  "an effective time under each date and signed amounts beside marked balances": (rows) => [
    layOutRows(
      [36, 110, 175, -455, -560],
      [
        "02/09/2026 11:22:20",
        ["Saldo anterior ao período solicitado", "", "", "", "R$ 315,40 C"],
        "Extrato no período de 01/08/2026 à 31/08/2026",
        ...centerRow(["Data"], ["", "Documento", "Histórico", "Valor", "Saldo"], ["Data Efetiva"]),
        ...rows.flatMap((row): PageRow[] => [
          ...centerRow(
            [row.fullDate, "", row.operation.toUpperCase()],
            [
              "",
              "012219",
              "",
              `${row.isDebit ? "- " : ""}R$ ${row.unsigned}`,
              `R$ ${formatWithSuffix(row.balanceCents)}`,
            ],
            ["01/08 22:19", "", row.name],
          ),
          row.endsDay
            ? [row.fullDate, "", "SALDO DIA", "", `R$ ${formatWithSuffix(row.balanceCents)}`]
            : 0,
        ]),
      ],
    ),
  ],
  "filter buttons, weekday headings and a direction word on each row": (rows) => [
    layOutRows(
      [40, 100, 160, 380, -555],
      [
        ["02/09/2026, 10:14", "", "", "Internet Banking"],
        "Exibindo resultados para 01/08/2026 a 31/08/2026",
        ["Todos", "Créditos", "Débitos"],
        ...rows
          .toReversed()
          .flatMap((row): PageRow[] => [
            ...(row.endsDay ? [8, `Quarta, ${row.day} de agosto de 2026`] : []),
            [
              `${row.operation} ${row.name}`,
              "",
              "",
              row.isDebit ? "DÉBITO" : "CRÉDITO",
              formatCurrency(row.amountCents),
            ],
          ]),
        40,
        ["A - Saldo de Conta Corrente", "", "", "", "R$ 1.710,44"],
        ["B - Saldo Bloqueado", "", "", "", "R$ 0,00"],
        ["C - Provisão de Encargos", "", "", "", "R$ 4,18"],
        ["D - Saldo Disponível (A - B - C)", "", "", "", "R$ 1.706,26"],
      ],
    ),
  ],
  "each date only on the balance line that opens its day": (rows) =>
    [rows.slice(4).toReversed(), rows.slice(0, 4).toReversed()].map((pageRows, pageIndex) =>
      layOutRows(
        [40, 120, 380, -555],
        [
          "Extrato de Conta Corrente",
          ["02/09/2026 08:40", "", "", `Página ${pageIndex + 1} de 2`],
          ["Data", "Lançamento", "Nº Documento", "Valor (R$)"],
          ...pageRows.flatMap((row) => [
            row.endsDay ? [row.fullDate, "Saldo do dia", "", row.balance] : 0,
            ["", `${row.operation} ${row.name}`, "885078361", row.signed.replace("-", "- ")],
          ]),
        ],
      ),
    ),
  "legend letters after the date and spaced month names": (rows) => [
    layOutRows(
      [28, 70, 85, 321, -438, -558],
      [
        "Saldo resumido",
        ["descrição", "", "", "", "", "saldo (R$)"],
        ["saldo em conta corrente", "", "", "", "", "1.502,10"],
        ["(+) limite da conta", "", "", "", "", "2.000,00"],
        "Extrato conta corrente / Lançamentos",
        "período: 01/08/2026 até 31/08/2026",
        ["data", "", "lançamentos", "ag/origem", "valor (R$)", "saldo (R$)"],
        ["03 / ago", "", "SALDO INICIAL", "", "", "315,40"],
        ...rows.flatMap((row, index) => [
          [
            `${row.day} / ago`,
            index % 4 === 1 ? "D" : "",
            row.name,
            "4015",
            formatWithSuffix(row.amountCents, " -", ""),
          ],
          row.endsDay
            ? [`${row.day} / ago`, "", "SDO CTA/APL AUTOMATICAS", "", "", row.balance]
            : 0,
        ]),
      ],
    ),
  ],
  "a company name column that wraps over three lines": (rows) => [
    layOutRows(
      [30, 85, 200, 330, -480, -560],
      [
        ["Saldo total", "", "Limite da conta", "Utilizado", "Disponível"],
        ["R$ 1.502,10", "", "R$ 2.000,00", "R$ 0,00", "R$ 2.000,00"],
        "Lançamentos do período: 01/08/2026 até 31/08/2026",
        ["Data", "Lançamentos", "Razão Social", "CNPJ/CPF", "Valor (R$)", "Saldo (R$)"],
        ["31/07/2026", "SALDO ANTERIOR", "", "", "", "315,40"],
        ...rows.flatMap((row): PageRow[] => [
          ["", "", row.name],
          -7,
          [
            row.fullDate,
            row.operation.toUpperCase(),
            "COMERCIO E SERVICOS DE",
            "04.812.733/0001-90",
            row.signed,
          ],
          -7,
          ["", "", "PAGAMENTOS"],
          row.endsDay ? [row.fullDate, "SALDO TOTAL DISPONÍVEL DIA", "", "", "", row.balance] : 0,
        ]),
      ],
    ),
  ],
  "the balance on each row's second line and a rate column": (rows) => [
    layOutRows(
      [36, 70, 260, -355, -420, -490, -560],
      [
        "Extrato Unificado",
        "Demonstrativo de Saldos e Rendimentos - Depósitos a partir de 04/05/2012",
        ["Em 31/08/2026", "", "", "", "", "", "1.710,44"],
        "Demonstrativo da Movimentação",
        ["Data", "Histórico", "Documento", "Índices", "Crédito", "Débito", "Saldo"],
        ["31/07", "Saldo Anterior", "", "", "", "", "315,40"],
        ...rows.flatMap((row): PageRow[] => [
          [
            row.startsDay ? row.dayMonth : "",
            row.operation,
            "0406058",
            row.operation === "Rendimento" ? "0,50" : "",
            row.isDebit ? "" : row.unsigned,
            row.isDebit ? row.unsigned : "",
          ],
          -7,
          ["", row.name, "", "", "", "", formatTrailingMinus(row.balanceCents)],
        ]),
      ],
    ),
  ],
  "a voucher card's list with a caption of date and time": (rows) => [
    layOutRows(
      [60, -520],
      [
        "Extrato do benefício",
        "Cartão final 4471",
        "Saldo disponível",
        "R$ 1.710,44",
        "Próximo benefício em 05/09/2026: R$ 800,00",
        ["Gasto médio diário sugerido", "R$ 57,01"],
        12,
        "Agosto de 2026",
        ...rows
          .toReversed()
          .flatMap((row): PageRow[] => [
            6,
            ...centerRow(
              [row.name],
              ["", `${row.isDebit ? "" : "+ "}R$ ${row.unsigned}`],
              [`${row.dayMonth} às 12h31 • ${row.operation}`],
            ),
          ]),
      ],
    ),
  ],
  "trade and settlement dates with quantities in the description": (rows) => [
    layOutRows(
      [30, 85, 140, -470, -560],
      [
        "Extrato da conta",
        "De: 01/08/2026 Até: 31/08/2026",
        ["Saldo total projetado", "", "", "", "R$ 1.690,44"],
        ["Liq", "Mov", "Histórico", "Valor", "Saldo"],
        ...rows
          .toReversed()
          .map((row) => [
            row.fullDate,
            row.fullDate,
            `${row.name} ${row.isDebit ? "" : "S/ 120,00"}`,
            formatCurrency(row.amountCents),
            formatCurrency(row.balanceCents),
          ]),
        20,
        "Lançamentos futuros",
        ["Liq", "Mov", "Histórico", "Valor", "Saldo"],
        ["02/09/2026", "31/08/2026", "TAXA DE CUSTODIA", "-R$ 20,00", "R$ 1.690,44"],
      ],
    ),
  ],
  "operation codes, a separate D/C column and an overdraft's expiry": (rows) => [
    layOutRows(
      [30, 70, 120, 160, 370, -480, 488, -555],
      [
        "Extrato conta corrente - mês de referência 08/2026",
        ["Dt. mov.", "Ag. origem", "Lote", "Histórico", "Documento", "Valor R$", "", "Saldo"],
        ["31/07", "0000", "00000", "000 Saldo Anterior", "", "", "", "315,40 C"],
        ...rows.flatMap((row): PageRow[] => [
          [
            row.dayMonth,
            "0000",
            "13105",
            `144 ${row.operation}`,
            "80.301",
            row.unsigned,
            row.isDebit ? "D" : "C",
            row.endsDay ? formatWithSuffix(row.balanceCents) : "",
          ],
          -5,
          ["", "", "", `${row.dayMonth} 09:12 ${row.name}`],
        ]),
        ["31/08", "0000", "00000", "999 S A L D O", "", "", "", "1.710,44 C"],
        20,
        ["Limite Ouro", "", "", "", "", "2.000,00 C"],
        ["Taxa ao mês", "", "", "", "", "7,73%"],
        ["Vencimento", "", "", "", "", "30/11/2027"],
      ],
    ),
  ],
  "entries and exits in separate tables with a count under each": (rows) => [
    layOutRows(
      [40, 110, 400, -555],
      [
        "Relatório financeiro de Rita Alves - agosto de 2026",
        ...[false, true].flatMap((isDebit): PageRow[] => [
          12,
          isDebit ? "2. Pagamentos e saídas" : "1. Depósitos e recebimentos",
          ["Data", "Descrição", "Categoria", "Valor"],
          ...rows
            .filter((row) => row.isDebit === isDebit)
            .map((row) => [row.dayMonth, row.name, "Outros", `R$ ${row.unsigned}`]),
          [
            "",
            isDebit ? "9 lançamentos" : "4 lançamentos",
            "",
            isDebit ? "R$ 3.085,08" : "R$ 4.480,12",
          ],
        ]),
        ["Resultado do mês", "", "", "R$ 1.395,04"],
      ],
    ),
  ],
};
