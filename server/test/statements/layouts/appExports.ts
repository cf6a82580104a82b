import { createTextFile, createWorkbook } from "../fileBuilders.ts";
import {
  defineLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  formatCurrency,
  formatWithSuffix,
  type Layout,
  OVERDRAFT_TRANSACTIONS,
} from "../transactions.ts";

export const APP_EXPORT_LAYOUTS: Layout[] = [
  ...defineLayouts(
    "checking",
    {
      "CSV with short years, worded times and a balance": (rows) =>
        createTextFile(
          "Data;Descricao;Valor;Saldo",
          rows
            .toReversed()
            .map(
              (row) =>
                `${row.dayMonth}/26 às 09:41:07;${row.operation} ${row.name};${formatCurrency(row.amountCents)};${formatCurrency(row.balanceCents)}`,
            ),
        ),
      "settlement CSV with net credit, net debit and gross amounts": (rows) =>
        createTextFile(
          "DATE;SOURCE_ID;RECORD_TYPE;DESCRIPTION;NET_CREDIT_AMOUNT;NET_DEBIT_AMOUNT;GROSS_AMOUNT;MP_FEE_AMOUNT",
          "2026-08-01T00:00:00.000-03:00;;initial_available_balance;;315.40;0.00;315.40;0.00",
          rows.map((row) =>
            [
              `${row.date}T10:12:00.000-03:00`,
              "120481273301",
              "release",
              row.name,
              ...[
                Math.max(row.amountCents, 0),
                Math.max(-row.amountCents, 0),
                row.amountCents,
                0,
              ].map((cents) => (cents / 100).toFixed(2)),
            ].join(";"),
          ),
          ";;total;;1710.44;0.00;1710.44;0.00",
        ),
      "XLSX with trade and settlement dates under other names": (rows) =>
        createWorkbook({
          Planilha1: [
            ["", "Extrato da conta"],
            ["", "De: 01/08/2026 Até: 31/08/2026"],
            ["", "Movimentação", "Liquidação", "Lançamento", "", "Valor (R$)", "Saldo (R$)"],
            ...rows
              .toReversed()
              .map((row) => [
                "",
                new Date(row.date),
                new Date(row.date),
                row.name,
                "",
                row.amountCents / 100,
                row.balanceCents / 100,
              ]),
            ["", "Lançamentos futuros"],
            ["", "Não há lançamentos para o período"],
          ],
        }),
      "educator's workbook with a dashboard, debts and goals beside the entries": (rows) =>
        createWorkbook({
          Painel: [
            ["Categoria", "Meta", "Gasto"],
            ["Moradia", 1000, 980],
            ["Mercado", 600, 62.4],
          ],
          Lançamentos: [
            [
              "Data",
              "Mês",
              "Receita/Despesa",
              "Categoria",
              "Descrição",
              "Forma de pagamento",
              "Valor",
            ],
            ...rows.map((row) => [
              new Date(row.date),
              "agosto",
              row.isDebit ? "Despesa" : "Receita",
              "Outros",
              row.name,
              "Débito",
              Math.abs(row.amountCents) / 100,
            ]),
          ],
          Dívidas: [
            ["Credor", "Vencimento", "Valor da parcela", "Saldo devedor"],
            ["Financeira Azul", new Date("2026-09-15"), 410.5, 8210],
          ],
          Metas: [
            ["Descrição", "Data prevista", "Valor"],
            ["Viagem", new Date("2027-07-01"), 6000],
          ],
        }),
      "notes typed in a messaging app": (rows) =>
        createTextFile(
          "Contas de agosto de 2026",
          "",
          rows.flatMap((row) => [
            ...(row.startsDay ? ["", `Dia ${row.dayMonth}`] : []),
            `- ${row.name}: ${row.isDebit ? "" : "+"}R$ ${row.unsigned}`,
          ]),
        ),
      "CSV with the year in a column and accounting parentheses": (rows) =>
        createTextFile(
          "sep=,",
          "Conta,Competência,Data de pagamento,Data de vencimento,Fornecedor/Cliente,Centro de custo,Valor original,Juros,Valor pago",
          rows.map(
            (row) =>
              `Corrente,08/2026,${row.fullDate},01/08/2026,${row.name},Casa,"100,00","0,00","${row.signed.replace(/-(.*)/, "($1)")}"`,
          ),
        ),
      "fixed-width text with a document column and detail lines": (rows) =>
        createTextFile(
          "  02/09/2026        EXTRATO CONTA CORRENTE        10:14:22",
          "  DATA        DOCUMENTO   HISTÓRICO                              VALOR",
          "  31/07/2026              SALDO ANTERIOR                       315,40C",
          rows.flatMap((row) => [
            `  ${row.fullDate}  Pix         ${row.operation.padEnd(30)}${formatWithSuffix(row.amountCents, "D", "C").padStart(14)}`,
            `${" ".repeat(26)}${row.name}`,
            ...(row.endsDay
              ? [
                  `${" ".repeat(26)}${"SALDO DO DIA ===== >".padEnd(30)}${formatWithSuffix(row.balanceCents, "D", "C").padStart(14)}`,
                ]
              : []),
          ]),
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...defineLayouts(
    "credit_card",
    {
      "invoice XLSX with an installment column and each card's owner": (rows) =>
        createWorkbook({
          "Fatura 10-26": [
            ["", "Fatura Paga - Outubro/2026"],
            ["", "Cartão", "", "", "", "Valor", "Vencimento"],
            ["", "Gold - final 4471", "", "", "", 1892.48, new Date("2026-10-10")],
            ["", "Lançamentos"],
            [
              "",
              "Data",
              "Lançamento",
              "Parcelamento",
              "Valor",
              "Titularidade",
              "Nome",
              "Tipo do cartão",
              "Número do cartão",
            ],
            ...rows.map((row) => [
              "",
              new Date(row.date),
              row.name || "Pagamento Efetuado",
              row.installment && `Parcela ${row.installment.replace("/", " de ")}`,
              -row.amountCents / 100,
              "Titular",
              "Rita M Alves",
              "Físico",
              "****4471",
            ]),
            ["", "", "", "Subtotal", 1892.48],
          ],
        }),
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
