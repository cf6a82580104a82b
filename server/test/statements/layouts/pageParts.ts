import { layOutRows, type PageText } from "../fileBuilders.ts";

/** The titles of a statement of `ACCOUNT_TRANSACTIONS`. */
export const TITLES = [
  "Extrato de conta corrente",
  "Agência: 0999 Conta: 99001-4",
  "Período: 01/03/2026 a 31/03/2026",
  10,
];

/** The first page of an invoice of `CARD_TRANSACTIONS`. */
export const COVER = layOutRows(
  [40, 200, 380],
  [
    "Olá, Rita! Esta é a fatura do seu cartão.",
    ["Total a pagar", "Vencimento", "Seu limite é"],
    ["R$ 2.149,29", "15/01/2027", "R$ 9.000,00"],
    10,
    "Pagamento mínimo: R$ 322,39",
    "Resumo da fatura",
    ["Saldo anterior", "1.870,22"],
    ["(-) Pagamentos e créditos", "1.999,22"],
    ["(+) Despesas", "2.278,29"],
  ],
);

/** A first page with the total, financing offers, past invoices and a payment slip. */
export function layOutCover(totalLabel: string): PageText[] {
  return layOutRows(
    [30, 200, 330, 460],
    [
      "Olá, Rita! Esta é a fatura do seu cartão, com compras realizadas até 02/10.",
      ["", totalLabel, "Vencimento", "Seu limite é"],
      ["", "R$ 1.892,48", "10/10/2026", "R$ 8.000,00"],
      20,
      "Opções de pagamento",
      ["Pagamento mínimo", "R$ 283,87"],
      ["Entrada de R$ 210,15 + 11x R$ 301,40", "Total: R$ 3.525,55", "CET 214,30% a.a."],
      20,
      ["Histórico de Faturas", "Valor", "Pagamento"],
      ["AGO.", "R$ 990,10", "R$ 990,10"],
      ["SET.", "R$ 1.204,77", "R$ 1.204,77"],
      300,
      "Recibo do Pagador",
      ["Data do Documento", "Nosso Número", "Data do Processamento", "Valor do Documento"],
      ["02/10/2026", "109/00481233-1", "02/10/2026", "1.892,48"],
    ],
  );
}

/** The lower half of a payment slip, whose labels and values stand in a grid. */
export function layOutPaymentSlip(amount: string, dueDate: string, top = 600): PageText[] {
  return layOutRows(
    [30, 110, 190, 260, 320, 450],
    [
      ["Local de pagamento", "", "", "", "", "Vencimento"],
      ["Pagável em qualquer banco", "", "", "", "", dueDate],
      [
        "Data do documento",
        "Nº do documento",
        "Espécie doc.",
        "Aceite",
        "Data do processamento",
        "Nosso número",
      ],
      [dueDate, "133800958", "DM", "N", dueDate, "09/5550044-9"],
      ["Uso do banco", "Carteira", "Espécie", "Quantidade", "Valor", "(=) Valor do documento"],
      ["", "09", "R$", "", amount, amount],
      ["Instruções", "", "", "", "", "(-) Desconto / Abatimento"],
      ["Encargos de atraso vêm na próxima fatura.", "", "", "", "", "(+) Mora / Multa"],
      "Pagador: RITA M ALVES CPF: 000.111.222-33",
    ],
    top,
    { fontSize: 7, lineHeight: 11 },
  );
}
