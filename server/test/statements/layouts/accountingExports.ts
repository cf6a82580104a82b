import { createTextFile, createWorkbook } from "../fileBuilders.ts";
import { defineLayouts, type Layout } from "../transactions.ts";

export const ACCOUNTING_EXPORT_LAYOUTS: Layout[] = [
  ...defineLayouts("checking", {
    "XLSX with an operation code, an information letter and details": (rows) =>
      createWorkbook({
        Extrato: [
          ["Extrato Conta Corrente"],
          [
            "Data",
            "observacao",
            "Data balancete",
            "Agencia Origem",
            "Lote",
            "Numero Documento",
            "Cod. Historico",
            "Historico",
            "Valor R$ ",
            "Inf.",
            "Detalhamento Hist.",
          ],
          ["27/02/2026", "", "", "0000", "00000", "0", "000", "Saldo Anterior", "315,40", "C"],
          ...rows.map((row) => [
            row.fullDate,
            "",
            row.fullDate,
            "0000",
            "13105",
            "30201",
            "144",
            row.operation,
            row.unsigned,
            row.isDebit ? "D" : "C",
            row.name,
          ]),
          ["31/03/2026", "", "", "0000", "00000", "0", "999", "S A L D O", "3.215,14", "C"],
        ],
      }),
    "payment account CSV with a reversal flag and an entry type": (rows) =>
      createTextFile(
        "Período a partir de 01/03/2026 até 31/03/2026",
        "Data,Transação,Tipo de transação,Transação estornada,Descrição,Valor,Saldo,Fatura do parcelamento,Tipo do lançamento",
        ",,,,Saldo Inicial,,315.40,,",
        rows.map((row, index) =>
          [
            row.fullDate,
            481_273_300 + index,
            row.operation,
            "",
            row.name,
            row.amountCents / 100,
            row.balanceCents / 100,
            "",
            row.isDebit ? "Débito" : "Crédito",
          ].join(),
        ),
        ",,,,Saldo Final,,3215.14,,",
      ),
    "budgeting app CSV with outflow and inflow columns": (rows) =>
      createTextFile(
        '"Account","Flag","Date","Payee","Category Group/Category","Memo","Outflow","Inflow","Cleared"',
        '"Conta","","01/03/2026","Starting Balance","Inflow","",R$0.00,R$315.40,"Reconciled"',
        rows.map(
          (row) =>
            `"Conta","","${row.fullDate}","${row.name}","Casa: Outros","",R$${(Math.max(-row.amountCents, 0) / 100).toFixed(2)},R$${(Math.max(row.amountCents, 0) / 100).toFixed(2)},"Cleared"`,
        ),
      ),
    "personal finance CSV with due, entry and settlement dates": (rows) =>
      createTextFile(
        "Descrição,Valor,Vencimento,Lançamento,Efetivação,Categoria,Subcategoria,Cartão,Conta,Observações",
        rows.map(
          (row) =>
            `${row.name},"${row.signed}",${row.fullDate},${row.fullDate} 08:15,${row.fullDate},Outros,Geral,,Carteira,`,
        ),
      ),
    "couple's sheet with who paid, a share and a total above the header": (rows) =>
      createWorkbook({
        "Mar 26": [
          ["", "", "Saldo do mês", 2899.74],
          ["Quando", "O quê", "Quem pagou", "Quanto", "Metade", "Essencial?"],
          ...rows.map((row) => [
            `${Number(row.day)}/3/26`,
            row.name,
            row.startsDay ? "Rita" : "Ivo",
            row.amountCents / 100,
            Math.round(row.amountCents / 2) / 100,
            row.endsDay ? "x" : "",
          ]),
        ],
      }),
  }),
  ...defineLayouts("credit_card", {
    "invoice CSV with a title block and dollar columns after the amount": (rows) =>
      createTextFile(
        " Associado ;RITA M ALVES;;",
        " Data de Vencimento ;15/01/2027;;",
        ' Valor Total ;"R$ 2.149,29";;',
        ' Pagamento Mínimo ;"R$ 322,39";;',
        "",
        " Data ; Descrição ; Parcela ; Valor ; Valor em Dólar ; Adicional ; Nome;",
        rows.map(
          (row) =>
            `${row.fullDate};${row.name};${row.installment && `(${row.installment})`};"R$ ${row.inverted}";;;Rita M Alves`,
        ),
      ),
    "invoice text pasted from a web page with tabs and blank cells": (rows) =>
      createTextFile(
        "Fatura de janeiro de 2027",
        "Vencimento\t15/01/2027",
        "",
        rows.map(
          (row) =>
            `${row.startsDay ? `${row.day} / ${row.monthName.slice(0, 3)}` : ""}\t${row.name} ${row.installment}\t\tR$ ${row.inverted}`,
        ),
        "total da fatura\t\t\tR$ 2.149,29",
      ),
  }),
];
