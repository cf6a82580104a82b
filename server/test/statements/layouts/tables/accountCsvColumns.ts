import { createTextFile, createWorkbook } from "../../fileBuilders.ts";
import {
  defineLayouts,
  formatCents,
  formatCurrency,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** CSV files of accounts with unusual columns and cells. */
export const LAYOUTS = [
  ...defineLayouts("checking", {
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
    "CSV with upper-case compound headers": (rows) =>
      createTextFile(
        "AGENCIA;CONTA;DTLANCAMENTO;DSHISTORICO;NRDOCUMENTO;VLLANCAMENTO;TPLANCAMENTO",
        rows.map(
          (row) =>
            `0999;990014;${row.day}032026;${row.name};12-3;${row.unsigned};${row.isDebit ? "DEBITO" : "CREDITO"}`,
        ),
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
    "CSV with times in the date and currency symbols, newest first": (rows) =>
      createTextFile(
        "Data;Descricao;Valor;Saldo",
        rows
          .toReversed()
          .map(
            (row) =>
              `${row.dayMonth}/26 às 14:05:11;${row.name};${formatCurrency(row.amountCents)};${formatCurrency(row.balanceCents)}`,
          ),
      ),
    "CSV with a leading identifier and a type column": (rows) =>
      createTextFile(
        "CODIGO DA TRANSACAO;DATA;TIPO;DESCRICAO;VALOR",
        rows.map(
          (row, index) =>
            `9F3A-${index}BC1;${row.fullDate};${row.operation};${row.name};${row.signed}`,
        ),
      ),
    "CSV in English with month-first dates and two amount columns": (rows) =>
      createTextFile(
        "Posting Date,Payee,Withdrawals,Deposits,Running Bal.",
        rows.map((row) => {
          const amount = `"${formatCents(Math.abs(row.amountCents), "en-US")}"`;
          return `3/${Number(row.day)}/2026,${row.name},${row.isDebit ? `${amount},` : `,${amount}`},${row.balanceCents / 100}`;
        }),
      ),
    "CSV with gross, fee and net amounts and a status": (rows) =>
      createTextFile(
        "Data da transação;Nome;Débito/Crédito;Status;Valor bruto;Valor taxa;Valor líquido;Data de compensação",
        rows.map(
          (row) =>
            `${row.fullDate} 10:00;${row.name};${row.isDebit ? "Débito" : "Crédito"};Aprovada;${formatCents(Math.abs(row.amountCents) + 10)};0,10;${row.unsigned};01/04/2026`,
        ),
        "31/03/2026 11:00;Loja Azul;Débito;Cancelada;50,10;0,10;50,00;",
      ),
  }),
  ...defineLayouts(
    "checking",
    {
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
      "CSV with the year in a column and accounting parentheses": (rows) =>
        createTextFile(
          "sep=,",
          "Conta,Competência,Data de pagamento,Data de vencimento,Fornecedor/Cliente,Centro de custo,Valor original,Juros,Valor pago",
          rows.map(
            (row) =>
              `Corrente,08/2026,${row.fullDate},01/08/2026,${row.name},Casa,"100,00","0,00","${row.signed.replace(/-(.*)/, "($1)")}"`,
          ),
        ),
      "CSV with source and target amounts and names": (rows) =>
        createTextFile(
          "ID,Status,Direction,Created on,Finished on,Source fee amount,Source name,Source amount (after fees),Source currency,Target name,Target amount (after fees),Target currency,Exchange rate",
          rows.map((row, index) => {
            const amount = Math.abs(row.amountCents) / 100;
            const [source, target] = row.isDebit
              ? ["Rita Alves", row.name]
              : [row.name, "Rita Alves"];
            return `TRANSFER-41${index},COMPLETED,${row.isDebit ? "OUT" : "IN"},${row.date} 15:09:01,${row.date} 15:09:04,0.00,${source},${amount},BRL,${target},${amount},BRL,1.0`;
          }),
          "TRANSFER-499,CANCELLED,OUT,2026-08-30 10:00:00,,0.00,Rita Alves,80,BRL,Ivo Alves,80,BRL,1.0",
        ),
      "CSV whose type column is the only description": (rows) =>
        createTextFile(
          '"Tipo";"Protocolo";"Data";"Valor"',
          rows.flatMap((row, index) => [
            `"${row.operation}: ${row.name}";"39001${index}";"${row.fullDate}";"${row.signed}"`,
            ...(row.endsDay ? [`"Saldo Diário";"";"${row.fullDate}";"${row.balance}"`] : []),
          ]),
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...defineLayouts("checking", {
    "CSV with the value first and a camel-case time stamp last": (rows) =>
      createTextFile(
        "value,description,transactionTime",
        rows.map((row) => `${row.amountCents / 100},${row.name},${row.fullDate} 10:12:44`),
      ),
    "benefit card CSV with an hour, spaced currency signs and a payment method": (rows) =>
      createTextFile(
        "Data,Hora,Movimentação,Valor,Meio de Pagamento,Saldo",
        rows
          .toReversed()
          .map(
            (row) =>
              `${row.fullDate},12:30,${row.name},"${formatCurrency(row.amountCents).replace(" ", "\u00a0")}",${row.isDebit ? "Cartão" : "Depósito"},"${formatCurrency(row.balanceCents).replace(" ", "\u00a0")}"`,
          ),
      ),
  }),
];
