import { createTextFile, createWorkbook } from "../fileBuilders.ts";
import { defineLayouts, formatCurrency, type Layout } from "../transactions.ts";

export const PORTAL_EXPORT_LAYOUTS: Layout[] = [
  ...defineLayouts("checking", {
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
    "multi-currency CSV with payer, payee and exchange columns": (rows) =>
      createTextFile(
        '"Transfer ID",Date,Amount,Currency,Description,"Payment Reference","Running Balance","Exchange From","Exchange To","Exchange Rate","Payer Name","Payee Name",Merchant,"Total fees","Exchange To Amount"',
        rows
          .toReversed()
          .map(
            (row) =>
              `CARD-4812,${row.fullDate.replaceAll("/", "-")},${row.amountCents / 100},BRL,"Transação de ${row.unsigned} BRL: ${row.name}",,${row.balanceCents / 100},,,,,,${row.name},0.00,`,
          ),
      ),
    "CSV with a transaction, its direction and an identification": (rows) =>
      createTextFile(
        "Data,Transação,Tipo Transação,Identificação,Valor",
        rows.map((row) =>
          [
            row.fullDate,
            row.operation,
            row.isDebit ? "DÉBITO" : "CRÉDITO",
            row.name,
            row.amountCents / 100,
          ].join(),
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
    "educator's cash book with an opening row and a running balance": (rows) =>
      createWorkbook({
        Março: [
          ["LIVRO CAIXA"],
          ["Cliente:", "Rita", "Mês:", new Date("2026-03-01")],
          ["Nº", "Data", "Histórico", "Entradas (+)", "Saídas (-)", "Saldo (=)"],
          [0, new Date("2026-03-01"), "Saldo que veio de fevereiro", 315.4, "", 315.4],
          ...rows.map((row, index) => [
            index + 1,
            new Date(row.date),
            row.name,
            row.isDebit ? "" : row.amountCents / 100,
            row.isDebit ? -row.amountCents / 100 : "",
            row.balanceCents / 100,
          ]),
          [14, "", "", "", "", 3215.14],
          ["", "", "TOTAIS DO MÊS", 5753.77, 2538.63],
        ],
      }),
    "expense tracker XLSX with a period column and a note as the description": (rows) =>
      createWorkbook({
        Sheet1: [
          [
            "Período",
            "Contas",
            "Categoria",
            "Subcategoria",
            "Nota",
            "BRL",
            "Receita/Despesa",
            "Descrição",
            "Valor",
            "Moeda",
          ],
          ...rows.map((row) => [
            new Date(`${row.date}T18:30:00Z`),
            "Banco",
            "Outros",
            "",
            row.name,
            Math.abs(row.amountCents) / 100,
            row.isDebit ? "Desp." : "Receita",
            "",
            Math.abs(row.amountCents) / 100,
            "BRL",
          ]),
        ],
      }),
  }),
  ...defineLayouts("credit_card", {
    "card OFX that repeats the previous bill as a transaction": (rows) =>
      createTextFile(
        "<OFX><CCSTMTRS><CURDEF>BRL<BANKTRANLIST><DTEND>20270108",
        "<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20261208<TRNAMT>-1870.22<MEMO>Saldo restante da fatura anterior</STMTTRN>",
        rows.map(
          (row) =>
            `<STMTTRN><TRNTYPE>OTHER<DTPOSTED>${row.date.replaceAll("-", "")}<TRNAMT>${row.amountCents / 100}<MEMO>${row.name} ${row.installment}</STMTTRN>`,
        ),
        "</BANKTRANLIST></CCSTMTRS></OFX>",
      ),
  }),
];
