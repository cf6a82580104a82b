import { createTextFile, createWorkbook } from "../fileBuilders.ts";
import { defineLayouts, formatCurrency } from "../transactions.ts";

const ACCOUNT_LAYOUTS = defineLayouts("checking", {
  "CSV that repeats the day's balance on each row": (rows) =>
    createTextFile(
      "EXTRATO DE CONTA CORRENTE",
      "",
      "Extrato de 01/03/2026 a 31/03/2026",
      "Data Lançamento,Data Contábil,Título,Descrição,Entrada(R$),Saída(R$),Saldo do Dia(R$)",
      rows.map((row) => {
        const dayCents = rows.findLast(({ date }) => date === row.date).balanceCents;
        const amounts = [Math.max(row.amountCents, 0), Math.max(-row.amountCents, 0), dayCents];
        return [
          row.fullDate,
          row.fullDate,
          row.operation,
          row.name,
          ...amounts.map((cents) => (cents / 100).toFixed(2)),
        ].join();
      }),
    ),
  "CSV whose date columns are named after events": (rows) =>
    createTextFile(
      "Movimentação;Liquidação;Lançamento;;Valor (R$);Saldo (R$)",
      rows.map((row) => `${row.fullDate};01/04/2026;${row.name};;${row.signed};${row.balance}`),
    ),
  "CSV with time stamps and unknown headers": (rows) =>
    createTextFile(
      "uuid,created_at,label,sum",
      rows.map(
        (row, index) =>
          `${9000 + index},${row.date}T23:50:00-03:00,${row.name},${row.amountCents / 100}`,
      ),
    ),
  "CSV whose direction shows only in the operation name": (rows) =>
    createTextFile(
      "Data;Tipo de transação;Nome;Valor",
      rows.map(
        (row) =>
          `${row.fullDate};${row.isDebit ? "Pix enviado" : "Transferência recebida"};${row.name};${row.unsigned}`,
      ),
    ),
  "CSV with padded cells and worded amount suffixes": (rows) =>
    createTextFile(
      "sep=;",
      " DT. MOV. ; HISTÓRICO ; VLR. LANÇAMENTO ",
      rows.map(
        (row) =>
          ` ${row.day}-MAR-26 ; "${row.name}" ; ${row.unsigned} ${row.isDebit ? "Débito" : "Crédito"} `,
      ),
    ),
  "CSV with each whole line in quotes": (rows) =>
    createTextFile(
      '"Data,Valor,Descrição"',
      rows.map((row) => `"${row.fullDate},""${row.signed}"",${row.name}"`),
    ),
  "CSV opened in a spreadsheet as a single column": (rows) =>
    createWorkbook({
      Plan1: [
        ["Data,Valor,Descrição"],
        ...rows.map((row) => [`${row.fullDate},${row.amountCents / 100},${row.name}`]),
      ],
    }),
  "XLSX with a header over two rows": (rows) =>
    createWorkbook({
      Caixa: [
        ["Data", "Histórico", "Valor", null, "Saldo"],
        [null, null, "Entrada", "Saída"],
        ...rows.map((row) => [
          new Date(row.date),
          row.name,
          row.isDebit ? null : row.amountCents / 100,
          row.isDebit ? -row.amountCents / 100 : null,
          row.balanceCents / 100,
        ]),
      ],
    }),
  "XLSX with day headings above undated rows": (rows) =>
    createWorkbook({
      Plan1: [
        ["Descrição", "Valor"],
        ...rows.flatMap((row) => [
          row.startsDay ? [row.fullDate] : [],
          [row.name, row.amountCents / 100],
        ]),
      ],
    }),
  "home-made sheet with stacked sections and a summary beside them": (rows) => {
    const createRows = (isDebit: boolean): unknown[][] =>
      rows
        .filter((row) => row.isDebit === isDebit)
        .map((row, index) => [
          row.name,
          row.dayMonth,
          Math.abs(row.amountCents) / 100,
          "sim",
          null,
          ...(index === 0 ? ["Saldo do mês", 2899.74] : []),
        ]);
    const header = ["Conta", "Data", "Valor pago", "Pago?"];
    return createWorkbook({
      Plan1: [
        ["Orçamento 2026"],
        ["O que entrou"],
        header,
        ...createRows(false),
        ["Total", null, 5438.37],
        [],
        ["Despesas da casa"],
        header,
        ...createRows(true),
        ["Total", null, 2538.63],
      ],
    });
  },
  "text copied from an app with one field a line": (rows) =>
    createTextFile(
      rows.flatMap((row) => [row.fullDate, row.name, formatCurrency(row.amountCents), ""]),
    ),
});

const CARD_LAYOUTS = defineLayouts("credit_card", {
  "invoice CSV without years, followed by scheduled rows": (rows) => {
    const titles = ["RITA M ALVES ;;; 9900", "Data;Histórico;Valor(US$);Valor(R$);"];
    const lines = rows
      .toReversed()
      .map(
        (row) =>
          `${row.dayMonth};${row.name} ${row.installment};0,00;${row.inverted.replace(".", "")}`,
      );
    return createTextFile(
      "Data: 09/01/2027 10:54:31",
      "Situação da Fatura: FECHADA",
      titles,
      "15/12;SALDO ANTERIOR ;0,00;1870,22",
      lines.slice(0, 8),
      titles,
      lines.slice(8),
      "Total da fatura em Real: ;;;2149,29",
      "Lançamentos programados",
      titles,
      "18/06/2026;MOVEIS JATOBA 8/10;;159,90",
      "Resumo das Despesas",
      "Despesas locais;;;2278,29",
    );
  },
  "invoice CSV with a summary block and a holder column": (rows) =>
    createTextFile(
      " Associado ;RITA M ALVES;",
      " Data de Vencimento ;15/01/2027;",
      " Fatura anterior ;R$ 1.870,22;",
      " Total desta fatura ;R$ 2.149,29;",
      ";;",
      " Data ; Descrição ;Parcela;Valor;Valor em Dólar;Adicional;Nome;",
      rows.map(
        (row) =>
          `${row.fullDate};${row.name}  ;${row.installment && `(${row.installment})`};R$ ${row.inverted};;;Rita M Alves;`,
      ),
    ),
  "invoice XLSX with payments in a table of their own": (rows) => {
    const createRows = (isDebit: boolean): unknown[][] =>
      rows
        .filter((row) => row.isDebit === isDebit)
        .map((row) => [
          null,
          new Date(row.date),
          `${row.name} ${row.installment && `(${row.installment})`}`,
          null,
          -row.amountCents / 100,
          ...(isDebit ? ["Compra à vista", "AB12CD", 9900] : []),
        ]);
    return createWorkbook({
      Titular: [
        [null, "Fatura Cartão de Crédito", null, null, "Janeiro/2027"],
        [null, "Período de Compras", "09/12 até 08/01", "Lançamentos Nacionais", 2278.29],
        [null, "Vencimento", "15/01", "Total da Fatura", 2149.29],
        [null, "Pagamentos feitos pelo cliente", null, null, -1999.22],
        [null, "Data", "Descrição", null, "Valor"],
        ...createRows(false),
        [null, "Total de compras e despesas", null, null, 2278.29],
        [
          null,
          "Data",
          "Descrição",
          null,
          "Valor",
          "Tipo de compra",
          "Código de autorização",
          "Final Cartão",
        ],
        ...createRows(true),
      ],
    });
  },
});

export const EXPORT_LAYOUTS = [...ACCOUNT_LAYOUTS, ...CARD_LAYOUTS];
