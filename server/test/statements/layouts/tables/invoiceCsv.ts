import { createTextFile } from "../../fileBuilders.ts";
import { defineLayouts, FOREIGN_CARD_TRANSACTIONS, formatCents } from "../../transactions.ts";

/** CSV files of cards. */
export const LAYOUTS = [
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
    "card CSV with the due date on every row": (rows) =>
      createTextFile(
        "Vencimento;Cartão;Data da compra;Estabelecimento;Parcela;Valor total;Valor da parcela",
        rows.map(
          (row) =>
            `15/01/2027;9900;${row.fullDate};${row.name};${row.installment};${row.installment ? "999,00" : row.inverted};${row.inverted}`,
        ),
      ),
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
    "card CSV with the invoice month and both amounts": (rows) =>
      createTextFile(
        "Fatura;Data da compra;Estabelecimento;Parcela;Valor total da compra;Valor na fatura",
        rows.map(
          (row) =>
            `01/2027;${row.fullDate};${row.name};${row.installment};${formatCents(-row.amountCents * Number(row.installment.slice(3) || 1))};${row.inverted}`,
        ),
      ),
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
  }),
  ...defineLayouts(
    "credit_card",
    {
      "card CSV with a minus after the currency and a broken installment on the payment": (rows) =>
        createTextFile(
          "Data;Estabelecimento;Portador;Valor;Parcela",
          rows.map((row) =>
            [
              row.fullDate,
              row.name || "Pagamentos Validos Normais",
              "RITA M ALVES",
              `R$ ${row.inverted}`,
              row.name ? row.installment.replace("/", " de ") || "-" : " de 1",
            ].join(";"),
          ),
        ),
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
