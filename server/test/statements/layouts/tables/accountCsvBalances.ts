import { createTextFile } from "../../fileBuilders.ts";
import {
  defineLayouts,
  formatCurrency,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** CSV files of accounts with balance and total lines. */
export const LAYOUTS = [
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
      "CSV with balances before and after, and both parties": (rows) =>
        createTextFile(
          "Movimentação,Tipo,Valor,Saldo antes,Saldo depois,Tarifa,Data,Nosso Número,Situação,Destino,Destino Documento,Destino Instituição,Origem,Origem Instituição",
          rows
            .toReversed()
            .map((row) =>
              [
                row.isDebit ? "Débito" : "Crédito",
                "Pix",
                `"${row.signed}"`,
                `"${formatCurrency(row.balanceCents - row.amountCents)}"`,
                `"${formatCurrency(row.balanceCents)}"`,
                "Grátis",
                `${row.fullDate} 10:12`,
                "",
                "FINISHED",
                row.isDebit ? row.name : "Rita Alves",
                "***.481.227-**",
                "BANCO DO VALE",
                row.isDebit ? "Rita Alves" : row.name,
                "BANCO DO SUL",
              ].join(),
            ),
        ),
      "CSV with dated opening and closing lines": (rows) =>
        createTextFile(
          "Data|Evento|Valor",
          "01/08/2026|Abertura do período|315,40",
          rows.map((row) => `${row.fullDate}|${row.name}|${row.signed}`),
          "31/08/2026|Fechamento do período|1.710,44",
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...defineLayouts("checking", {
    "CSV with empty columns and balances in the amount column": (rows) =>
      createTextFile(
        '"Data","Dependencia Origem","Histórico","Data do Balancete","Número do documento","Valor",',
        '"27/02/2026","","Saldo Anterior","","0","315.40",',
        rows.map(
          (row) =>
            `"${row.fullDate}","","${row.operation} - ${row.dayMonth} 10:12 ${row.name}","","30201","${(row.amountCents / 100).toFixed(2)}",`,
        ),
        '"31/03/2026","","S A L D O","","0","3215.14",',
      ),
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
    "voucher card CSV with a payment method between amount and balance": (rows) =>
      createTextFile(
        "Data,Hora,Movimentação,Valor,Meio de Pagamento,Saldo",
        rows
          .toReversed()
          .map(
            (row) =>
              `${row.fullDate},12:47,${row.name} SANTOS BRA,"${formatCurrency(row.amountCents)}",${row.isDebit ? "Cartão" : "Depósito"},"R$ ${row.balance}"`,
          ),
      ),
    "CSV with recent rows and investment balances after the period's total": (rows) => {
      const createLine = (row: (typeof rows)[number]): string =>
        `${row.fullDate};${row.name};4812;${row.isDebit ? `;${row.signed}` : `${row.signed};`};${row.balance}`;
      const header = "Data;Lançamento;Dcto.;Crédito (R$);Débito (R$);Saldo (R$)";
      return createTextFile(
        ";Extrato de: Agência: 2505  Conta: 48812-3",
        header,
        "27/02/2026;SALDO ANTERIOR;;;;315,40",
        rows.slice(0, 11).map(createLine),
        "Total;;;5.438,00;-2.318,63;3.434,77",
        "",
        ";Últimos Lançamentos",
        header,
        "24/03/2026;SALDO ANTERIOR;;;;3.434,77",
        rows.slice(11).map(createLine),
        "Total;;;0,37;-220,00;3.215,14",
        ";Saldos Invest Fácil / Plus",
        "Data;Histórico;Valor (R$)",
        "05/03/2026;SALDO INVEST FÁCIL;3.735,50",
      );
    },
    "CSV with a dated overdraft limit line": (rows) =>
      createTextFile(
        "DATA;DOCUMENTO;HISTÓRICO;VALOR",
        "27/02/2026;;SALDO ANTERIOR;315,40 C",
        rows.flatMap((row) => [
          `${row.fullDate};Pix;${row.operation};${formatWithSuffix(row.amountCents)}`,
          `;;${row.name};`,
          ";;***.123.456-**;",
        ]),
        "31/03/2026;;SALDO DO DIA;3.215,14 C",
        "31/03/2026;;LIMITE CHEQUE ESPECIAL;1.000,00 C",
      ),
    "CSV with dated totals of each day": (rows) =>
      createTextFile(
        "Data,Descrição,Entradas,Saídas",
        rows.flatMap((row) => [
          `${row.date},${row.name},${row.isDebit ? `,${-row.amountCents / 100}` : `${row.amountCents / 100},`}`,
          ...(row.endsDay
            ? [
                `${row.date},Total diário,,${rows.filter((other) => other.date === row.date && other.isDebit).reduce((sum, other) => sum - other.amountCents, 0) / 100}`,
              ]
            : []),
        ]),
      ),
    "CSV with a dated footer of credits and debits": (rows) =>
      createTextFile(
        "Data;Descrição;Valor (R$)",
        rows.map((row) => `${row.fullDate};${row.name};${row.signed}`),
        "",
        "31/03/2026;Créditos no período;5.438,37",
        "31/03/2026;Débitos no período;-2.538,63",
      ),
    "CSV without a header, with document numbers and balances": (rows) =>
      createTextFile(
        rows.map(
          (row, index) =>
            `${row.fullDate};${70_310 + index};${row.name};${row.signed};${row.balance}`,
        ),
      ),
    "CSV whose signs show only in the balance": (rows) =>
      createTextFile(
        "Data|Histórico|Valor|Saldo",
        "28/02/2026|SALDO ANTERIOR||315,40",
        rows.map((row) => `${row.fullDate}|${row.name}|${row.unsigned}|${row.balance}`),
      ),
  }),
  ...defineLayouts(
    "checking",
    {
      "CSV with a title, two dates, zeros in the unused column and the day's balance": (rows) =>
        createTextFile(
          "EXTRATO DE CONTA CORRENTE",
          "",
          "Agência: 1 / Conta: 990014004",
          "Extrato gerado em 16/09/2026 - as 00:24:30",
          "",
          "Extrato de 01/08/2026 a 31/08/2026",
          "",
          "",
          "Data Lançamento,Data Contábil,Título,Descrição,Entrada(R$),Saída(R$),Saldo do Dia(R$)",
          rows.map((row) =>
            [
              row.fullDate,
              row.fullDate,
              `"${row.operation.toUpperCase()} "`,
              row.name,
              (Math.max(0, row.amountCents) / 100).toFixed(2),
              (Math.max(0, -row.amountCents) / 100).toFixed(2),
              ((rows.findLast(({ date }) => date === row.date)?.balanceCents ?? 0) / 100).toFixed(
                2,
              ),
            ].join(),
          ),
        ),
      "text with trimmed decimals and a category typed after the balance": (rows) =>
        createTextFile(
          "Extrato Conta Corrente",
          "Conta;990014004",
          "Período;01/08/2026 a 31/08/2026",
          "Saldo:;1.710,44",
          "",
          "Data Lançamento;Histórico;Descrição;Valor;Saldo",
          rows
            .toReversed()
            .map((row, index) =>
              [
                row.fullDate,
                row.operation,
                row.name,
                String(row.amountCents / 100).replace(".", ","),
                row.balance,
                index % 3 ? "" : "Serviços",
              ].join(";"),
            ),
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...defineLayouts("checking", {
    "CSV with blanks in the unused column and an administrative line among the rows": (rows) =>
      createTextFile(
        "\ufeffAgência: 0999-5 Conta: 99001-4",
        "Data;Histórico;Docto.;Crédito (R$);Débito (R$);Saldo (R$)",
        rows.flatMap((row, index) => [
          [
            row.fullDate,
            row.name,
            "000123",
            row.isDebit ? " " : row.unsigned,
            row.isDebit ? row.unsigned : " ",
            row.balance,
          ].join(";"),
          ...(index === 4 ? [`${row.fullDate};COD. LANC. 0;0; ; ;${row.balance}`] : []),
        ]),
      ),
  }),
];
