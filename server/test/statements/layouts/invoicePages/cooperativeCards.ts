import { layOutRows } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  formatShortDate,
} from "../../transactions.ts";

/** PDFs of cards: whole invoices of credit cooperatives. */
export const LAYOUTS = [
  ...definePdfLayouts(
    "credit_card",
    {
      "the total in a sentence, a summary with operators and lower-case months": (rows) => [
        layOutRows(
          [40],
          [
            "REF.: out/2026",
            "ESTA É A FATURA DE OUTUBRO",
            "NO VALOR TOTAL DE R$ 1.892,48.",
            "VENCIMENTO 10 OUT 2026",
            "Pagamento mínimo R$ 283,87",
            "LIMITES TOTAIS DE CRÉDITO DO SEU CARTÃO: R$ 9.000,00",
          ],
        ),
        layOutRows(
          [40, -555],
          [
            "RESUMO DA FATURA",
            ["TOTAL FATURA ANTERIOR", "R$ 1.204,77"],
            ["PAGAMENTOS RECEBIDOS", "- R$ 1.279,67"],
            ["DESPESAS/DÉBITOS", "+ R$ 1.967,38"],
            ["ENCARGOS", "R$ 0"],
            ["SALDO TOTAL", "= R$ 1.892,48"],
          ],
        ),
        layOutRows(
          [40, 100, 330, -555],
          [
            "LANÇAMENTOS – VISA SIGNATURE 4000**.******.4471",
            "RITA M ALVES",
            ["DATA", "DESCRIÇÃO", "", "VALOR"],
            ...rows.map((row) => [
              formatShortDate(row, "/"),
              row.name || "Pagamento Recebido",
              row.installment && `Parc.${row.installment}`,
              `${row.isDebit ? "" : "- "}R$ ${row.unsigned}`,
            ]),
            ["TOTAL DE RITA", "", "", "R$ 1.892,48"],
          ],
        ),
        layOutRows(
          [40, 200],
          ["RECIBO DO PAGADOR", ["10/10/2026", "1892.48"], ["Data de Vencimento", "Valor Cobrado"]],
        ),
      ],
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
