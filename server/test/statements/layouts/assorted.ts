import { createTextFile, createWorkbook } from "../fileBuilders.ts";
import { defineLayouts, formatCurrency } from "../transactions.ts";

export const ASSORTED_LAYOUTS = [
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
    "CSV of a budgeting app with accounts and tags": (rows) =>
      createTextFile(
        "Data Ocorrência,Descrição,Valor,Categoria,Subcategoria,Conta,Situação,Tags",
        rows.map((row) => `${row.fullDate},${row.name},"${row.signed}",Casa,Outros,Carteira,Pago,`),
      ),
    "CSV with upper-case compound headers": (rows) =>
      createTextFile(
        "AGENCIA;CONTA;DTLANCAMENTO;DSHISTORICO;NRDOCUMENTO;VLLANCAMENTO;TPLANCAMENTO",
        rows.map(
          (row) =>
            `0999;990014;${row.day}032026;${row.name};12-3;${row.unsigned};${row.isDebit ? "DEBITO" : "CREDITO"}`,
        ),
      ),
    "text table drawn with bars": (rows) =>
      createTextFile(
        "| Data | Histórico | Débito | Crédito |",
        "|---|---|---|---|",
        rows.map(
          (row) =>
            `| ${row.fullDate} | ${row.name} | ${row.isDebit ? `${row.unsigned} | -` : `- | ${row.unsigned}`} |`,
        ),
      ),
    "ODS with day, month and year columns": (rows) =>
      createWorkbook(
        {
          Plan1: [
            ["Dia", "Mês", "Ano", "Descrição", "Valor"],
            ...rows.map((row) => [Number(row.day), "março", 2026, row.name, row.amountCents / 100]),
          ],
        },
        "ods",
      ),
    "XLSX with sender and recipient columns and two balances": (rows) =>
      createWorkbook({
        Extrato: [
          [
            "Movimentação",
            "Tipo",
            "Valor",
            "Saldo antes",
            "Saldo depois",
            "Tarifa",
            "Data",
            "Situação",
            "Destino",
            "Origem",
          ],
          ...rows.map((row) => [
            row.isDebit ? "Débito" : "Crédito",
            "Pix",
            row.signed,
            formatCurrency(row.balanceCents - row.amountCents),
            formatCurrency(row.balanceCents),
            "Grátis",
            `${row.fullDate} 08:00`,
            "Concluída",
            row.isDebit ? row.name : "",
            row.isDebit ? "" : row.name,
          ]),
        ],
      }),
    "home-made sheet with weekly subtotals and accounting dashes": (rows) =>
      createWorkbook({
        mar: [
          ["Controle financeiro - 03/2026"],
          ["Data", "Com o quê?", "Ganhei", "Gastei"],
          [null, "Sobrou do mês passado", 315.4],
          ...rows.flatMap((row, index) => [
            [
              row.dayMonth,
              row.name,
              row.isDebit ? "R$ -" : `R$ ${row.unsigned}`,
              row.isDebit ? `R$ ${row.unsigned}` : "R$ -",
            ],
            index === 4 ? [null, "Total semana 1", 5238.1, 1817] : [],
          ]),
        ],
      }),
  }),
  ...defineLayouts("credit_card", {
    "card CSV with the due date on every row": (rows) =>
      createTextFile(
        "Vencimento;Cartão;Data da compra;Estabelecimento;Parcela;Valor total;Valor da parcela",
        rows.map(
          (row) =>
            `15/01/2027;9900;${row.fullDate};${row.name};${row.installment};${row.installment ? "999,00" : row.inverted};${row.inverted}`,
        ),
      ),
  }),
];
