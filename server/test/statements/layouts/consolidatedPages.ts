import { layOutRows, type PageRow } from "../fileBuilders.ts";
import { formatCents, formatWithSuffix, type PageLayouts } from "../transactions.ts";

export const CONSOLIDATED_ACCOUNT_PAGES: PageLayouts = {
  "a loan's payment schedule after the ledger": (rows) => [
    layOutRows(
      [40, 110, -450, -550],
      [
        "Extrato mensal 03/2026",
        ["Data", "Histórico", "Valor", "Saldo"],
        ...rows.map((row) => [
          row.fullDate,
          row.name,
          formatWithSuffix(row.amountCents),
          formatWithSuffix(row.balanceCents),
        ]),
        20,
        "Crédito pessoal contratado",
        ["Vencimento", "Contrato", "Valor da parcela"],
        ["10/04/2026", "Consignado 8812", "412,90"],
        ["10/05/2026", "Consignado 8812", "412,90"],
      ],
    ),
  ],
  "a dated notice of new fees": (rows) => [
    layOutRows(
      [40, 120, -550],
      [
        "Extrato de março de 2026",
        ["Data", "Lançamento", "Valor"],
        ...rows.map((row) => [`${row.day} / ${row.monthName.slice(0, 3)}`, row.name, row.signed]),
        20,
        "Aviso: o pacote de serviços será reajustado a partir de",
        "01/05/2026 e passará a custar R$ 39,90",
      ],
    ),
  ],
  "day totals by direction and tax numbers": (rows) => [
    layOutRows(
      [40, 110, 270, -555],
      [
        "01 DE MARÇO DE 2026 a 31 DE MARÇO DE 2026",
        "Movimentações",
        ...rows.flatMap((row, index): PageRow[] => [
          ...(row.startsDay || rows[index - 1]!.isDebit !== row.isDebit
            ? [
                [
                  row.startsDay ? `${row.day} MAR` : "",
                  row.isDebit ? "Saídas do dia" : "Entradas do dia",
                  "",
                  formatCents(
                    rows
                      .filter((other) => other.date === row.date && other.isDebit === row.isDebit)
                      .reduce((sum, other) => sum + other.amountCents, 0),
                  ),
                ],
              ]
            : []),
          ["", row.operation, row.name, row.unsigned],
          -6,
          ["", "", "99.482.554/0001-00"],
        ]),
      ],
    ),
  ],
  "tables of direct debits and investments after the ledger": (rows) => [
    layOutRows(
      [40, 80, 320, -460, -550],
      [
        "EXTRATO CONSOLIDADO INTELIGENTE",
        "março/2026",
        "Conta Corrente",
        "Movimentação",
        ["Data", "Descrição", "Nº Documento", "Movimento (R$)", "Saldo (R$)"],
        ["", "SALDO EM 28/02", "", "", "315,40"],
        ...rows.flatMap((row): PageRow[] => [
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
      [40, 120, -350, -450, -550],
      [
        "Débito Automático em Conta Corrente",
        ["Data", "Descrição", "Nº Identificação", "Valor (R$)", "Limite para Débito (R$)"],
        ["24/03", "Luz do Vale", "889911", "184,06", "500,00"],
        20,
        "Renda Fixa",
        ["Data", "Produto", "Valor aplicado", "Valor bruto", "Valor líquido"],
        ["12/01/26", "CDB DI", "2.000,00", "2.051,10", "2.039,60"],
      ],
    ),
  ],
};

export const CONSOLIDATED_OVERDRAFT_PAGES: PageLayouts = {
  "credits and debits on separate pages": (rows) =>
    [false, true].map((isDebit) =>
      layOutRows(
        [40, 110, -555],
        [
          "Relatório de agosto de 2026",
          isDebit ? "Dinheiro que saiu" : "Dinheiro que entrou",
          ["Data", "Descrição", "Valor"],
          ...rows
            .filter((row) => row.isDebit === isDebit)
            .map((row) => [row.dayMonth, `${row.operation} ${row.name}`, `R$ ${row.unsigned}`]),
        ],
      ),
    ),
};

export const CONSOLIDATED_INVOICE_PAGES: PageLayouts = {
  "credits in parentheses and a points statement": (rows) => [
    layOutRows(
      [40, 100, -550],
      [
        "Demonstrativo da fatura",
        "Vencimento: 15/01/27",
        ["Data", "Descrição", "Valor R$"],
        ...rows.map((row) => [
          row.dayMonth,
          `${row.name} ${row.installment}`,
          row.isDebit ? row.unsigned : `(${row.unsigned})`,
        ]),
        20,
        "Programa de pontos",
        ["Data", "Descrição", "Pontos"],
        ["08/01", "Pontos acumulados", "412,00"],
        ["20/12", "Resgate de pontos", "1.000,00"],
      ],
    ),
  ],
  "a calendar of closing dates": (rows) => [
    layOutRows(
      [40, 110, -555],
      [
        "PicPay Card",
        "Vencimento: 15-01-2027 | Fechamento: 08-01-2027",
        ["Total da sua fatura", "", "R$ 2.149,29"],
        "Transações Nacionais",
        ["Data", "Estabelecimento", "Valor (R$)"],
        ...rows.map((row) => [
          row.dayMonth,
          row.name + (row.installment && `PARC${row.installment}`),
          row.inverted,
        ]),
        ["", "Subtotal dos lançamentos", "2.149,29"],
        20,
        "Datas importantes",
        ["08/02/2027", "Fechamento da próxima fatura"],
        ["09/02/2027", "Melhor dia para comprar"],
      ],
    ),
  ],
  "a running total column": (rows) => [
    layOutRows(
      [40, 110, -450, -555],
      [
        "Extrato do cartão de crédito",
        "Referência: JAN/2027",
        ["Data", "Histórico", "Valor", "Acumulado"],
        ...rows.map((row) => [
          row.dayMonth,
          `${row.name} ${row.installment}`,
          row.inverted,
          formatCents(187_022 + 31_540 - row.balanceCents),
        ]),
      ],
    ),
  ],
};
