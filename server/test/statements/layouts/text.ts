import { createTextFile } from "../fileBuilders.ts";
import { defineLayouts, formatCents, formatCurrency, formatWithSuffix } from "../transactions.ts";

const ACCOUNT_LAYOUTS = defineLayouts("checking", {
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
  "CSV without a header, with document numbers and balances": (rows) =>
    createTextFile(
      rows.map(
        (row, index) =>
          `${row.fullDate};${70_310 + index};${row.name};${row.signed};${row.balance}`,
      ),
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
  "CSV whose signs show only in the balance": (rows) =>
    createTextFile(
      "Data|Histórico|Valor|Saldo",
      "28/02/2026|SALDO ANTERIOR||315,40",
      rows.map((row) => `${row.fullDate}|${row.name}|${row.unsigned}|${row.balance}`),
    ),
  "fixed-width text with day numbers and trailing minus signs": (rows) =>
    createTextFile(
      "B A N C O   D O   S U L                      01/04/2026",
      "AGENCIA: 0999",
      "CONTA..: 35.990011.0-4",
      "-".repeat(72),
      "DIA HISTORICO                                DOCUMENTO        V A L O R",
      "-".repeat(72),
      "------------------ MOVIMENTOS DA CONTA CORRENTE ------------------------",
      `    SALDO ANT EM 27/02/2026${"315,40".padStart(44)}`,
      "++  MOVIMENTOS MAR/2026",
      rows.flatMap((row) => [
        `${(row.startsDay ? row.day : "").padEnd(4)}${row.operation.toUpperCase().padEnd(43)}004411${formatWithSuffix(row.amountCents, "-", " ").padStart(19)}`,
        `      NOME: ${row.name}`,
        ...(row.endsDay
          ? [`    SALDO NA DATA${formatWithSuffix(row.balanceCents, "-", " ").padStart(55)}`]
          : []),
      ]),
    ),
  "text with single spaces": (rows) =>
    createTextFile(
      "Extrato de março de 2026",
      rows.map((row) => `${row.dayMonth} ${row.name} ${formatCurrency(row.amountCents)}`),
    ),
  "OFX 2 on one line with unsigned amounts": (rows) =>
    createTextFile(
      `<?xml version="1.0"?><?OFX OFXHEADER="200"?><OFX><BANKTRANLIST>${rows
        .map(
          (row) =>
            `<STMTTRN><TRNTYPE>${row.isDebit ? "DEBIT" : "CREDIT"}</TRNTYPE><DTPOSTED>202603${row.day}</DTPOSTED>` +
            `<TRNAMT>${Math.abs(row.amountCents) / 100}</TRNAMT><CHECKNUM/><MEMO>${row.name}</MEMO></STMTTRN>`,
        )
        .join("")}</BANKTRANLIST></OFX>`,
    ),
});

const CARD_LAYOUTS = defineLayouts("credit_card", {
  "card CSV with a holder and worded installments": (rows) =>
    createTextFile(
      "Data;Estabelecimento;Portador;Valor;Parcela",
      rows.map(
        (row) =>
          `${row.fullDate};${row.name};RITA M ALVES;R$ ${row.inverted};${row.installment.replace("/", " de ") || "-"}`,
      ),
    ),
  "card CSV with negative purchases": (rows) =>
    createTextFile(
      "Transaction Date,Post Date,Description,Category,Type,Amount",
      rows.map(
        (row) =>
          `${row.date},2027-01-08,${row.name} ${row.installment},Shopping,${row.isDebit ? "Sale" : "Payment"},${row.amountCents / 100}`,
      ),
    ),
  "fixed-width invoice with a dollar column": (rows) =>
    createTextFile(
      "           Sistema de Informações - Auto-Atendimento",
      "Fatura do Cartão de Crédito",
      "Vencimento      : 15.01.2027",
      "Total da fatura : R$ 2.149,29",
      "",
      "Data     Transações                             País        Valor R$   Valor US$",
      "-".repeat(80),
      "         1 - RITA M ALVES",
      `         SALDO FATURA ANTERIOR                  BR${"1.870,22".padStart(18)}        0,00`,
      "",
      "         Compras diversas",
      rows.map(
        (row) =>
          `${row.fullDate.replaceAll("/", ".")}${`${row.name} ${row.installment && `PARC ${row.installment}`}`.padEnd(38)}BR${row.inverted.padStart(18)}        0,00`,
      ),
      "",
      `         SubTotal${"2.149,29".padStart(51)}        0,00`,
      `         Total${"2.149,29".padStart(54)}        0,00`,
    ),
});

export const TEXT_LAYOUTS = [...ACCOUNT_LAYOUTS, ...CARD_LAYOUTS];
