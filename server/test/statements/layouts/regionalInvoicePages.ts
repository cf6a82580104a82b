import { centerRow, layOutRows, type PageRow, SMALL_TYPE } from "../fileBuilders.ts";
import {
  filterByOperation,
  formatCents,
  formatCurrency,
  formatWithSuffix,
  type PageLayouts,
  type Transaction,
} from "../transactions.ts";
import { layOutCover } from "./fullInvoicePages.ts";

/** Invoices of `FOREIGN_CARD_TRANSACTIONS` in the manner of cooperatives, retailers and apps. */
export const REGIONAL_INVOICE_PAGES: PageLayouts = {
  "a foreign purchase whose amounts follow its currency and rate lines": (rows) => [
    layOutCover("Total da sua fatura"),
    [
      ...layOutRows(
        [30, 65, -280],
        [
          "Transações Nacionais",
          ["Data", "Estabelecimento", "Valor (R$)"],
          ...rows
            .filter((row) => row.operation !== "foreign")
            .map((row) => [
              row.dayMonth,
              `${row.name || "PAGAMENTO DE FATURA"}${row.installment && ` PARC${row.installment}`}`,
              row.inverted,
            ]),
          ["", "Subtotal dos lançamentos", "1.857,38"],
        ],
      ),
      ...layOutRows(
        [310, 345, -515, -565],
        [
          "Transações Internacionais",
          ["Data", "Estabelecimento", "US$", "R$"],
          ["21/09", "CLOUDNOTES INC"],
          -6,
          ["", "Peso argentino: 32.211,00", "20,00", "110,00"],
          -6,
          ["", "Câmbio do dia: R$ 5,50"],
          ["", "Subtotal dos lançamentos", "", "110,00"],
          ["", "Total geral dos lançamentos", "", "1.967,38"],
        ],
      ),
    ],
  ],
  "a holder's name as the header and a payment named by its account": (rows) => [
    layOutRows(
      [40, 75, -470, -555],
      [
        "CARTÕES DE CRÉDITO",
        ["Total da Fatura: R$ 1.892,48", "", "", "Vencimento: 10/10/2026"],
        ["Saldo da fatura anterior", "", "", "1.204,77"],
        ["(+) Despesas / Débitos no Brasil", "", "", "1.857,38"],
        20,
        "HISTÓRICO DE TRANSAÇÕES",
        ["RITA - NR. 4471", "", "US$", "R$"],
        ...rows.map((row) => [
          row.dayMonth,
          `${row.name || "DEB 0412/35 00481207"} ${row.installment}`,
          row.operation === "foreign" ? "20,00" : "",
          row.inverted,
        ]),
        ["", "TOTAL DE GASTOS", "20,00", "1.967,38"],
      ],
      40,
      SMALL_TYPE,
    ),
  ],
  "four numeric columns and dots in the empty cells of totals": (rows) => [
    layOutRows(
      [40, 80, 280, -370, -420, -490, -555],
      [
        "Aplicativo de Cartões",
        "Data: 02/10/2026 - 09:00",
        "Situação do Extrato: EM ABERTO",
        "RITA M ALVES - XXXX.XXXX.XXXX.4471",
        ...centerRow(
          ["", "", "Moeda de", "", "", "Cotação"],
          ["Data", "Histórico", "", "", "US$", "", "R$"],
          ["", "", "origem", "", "", "US$"],
        ),
        ...rows
          .toReversed()
          .map((row) => [
            row.dayMonth,
            `${row.name || "PAGTO ANTECIPADO PIX"} ${row.installment}`,
            ...(row.operation === "foreign"
              ? ["USD 20,00", "", "20,00", "R$ 5,50"]
              : [
                  `BRL ${formatCents(-row.amountCents * Number(row.installment.slice(3) || 1))}`,
                  "",
                  "0,00",
                  "R$ 0,00",
                ]),
            row.inverted,
          ]),
        ["10/09", "SALDO ANTERIOR", "BRL 0,00", "", "0,00", "R$ 0,00", "1.204,77"],
        [".", "Total para RITA M ALVES", ".", "", ".", ".", "R$ 1.892,48"],
        [".", "Total da Fatura em Real", ".", "", ".", ".", "R$ 1.892,48"],
      ],
    ),
  ],
  "a dash for the previous balance's date and wrapped installments": (rows) => [
    layOutCover("VALOR TOTAL"),
    layOutRows(
      [40, 90, 330, -555],
      [
        "MOVIMENTAÇÕES DA CONTA",
        ["-", "SALDO ANTERIOR", "", "R$ 1.204,77"],
        ["10 SET", "PAGAMENTO-BOLETO BANCARIO", "", "-R$ 1.204,77"],
        10,
        ["", "GASTOS DE RITA M ALVES (4471)"],
        ...rows
          .filter((row) => row.name)
          .flatMap((row): PageRow[] => {
            const cells = [
              `${row.day} ${row.monthName.slice(0, 3).toUpperCase()}`,
              row.name,
              "SANTOS",
              formatCurrency(-row.amountCents),
            ];
            const detail =
              row.operation === "foreign" ? "US$ 20,00 U$ 20,00 V.DOL 5,5000" : row.installment;
            return detail ? centerRow(["", row.name], cells.with(1, ""), ["", detail]) : [cells];
          }),
        ["", "TOTAL", "", "R$ 1.892,48"],
        20,
        "PERFIL DE CONSUMO",
        ["TIPO DE ESTABELECIMENTO", "", "%", "R$"],
        ["SAÚDE", "", "56,93", "1.120,00"],
        ["DIVERSOS", "", "43,07", "847,38"],
      ],
    ),
  ],
  "a label above each purchase and the date on the right": (rows) => [
    layOutCover("Valor da fatura"),
    layOutRows(
      [50, 380, -545],
      [
        "Lançamentos de outubro",
        "Cartão 4471",
        ...rows.flatMap((row): PageRow[] => [
          10,
          row.installment
            ? `Parcela ${row.installment.replace("/", " de ")}`
            : row.isDebit
              ? "Compra à vista"
              : "Crédito",
          -5,
          [
            row.name || "Pagamento recebido",
            row.fullDate,
            `${row.isDebit ? "" : "+"}R$ ${row.unsigned}`,
          ],
        ]),
        20,
        ["Previsão próximo fechamento", "02/11/2026", "R$ 286,40"],
      ],
    ),
  ],
  "reward points that expire years later and a table of paid bills": (rows) => [
    layOutRows(
      [40, 100, -450, -555],
      [
        "Fatura do cartão",
        "Esta fatura vence em 10/10/2026",
        "O valor total é R$ 1.892,48",
        "Programa de relacionamento",
        "Você tem 1.204 pontos que vencem em 31/12/2028",
        10,
        "Lançamentos: compras e saques",
        ["Data", "Estabelecimento", "Valor em US$", "Valor em R$"],
        ...rows.map((row) => [
          row.dayMonth,
          `${row.name || "PAGAMENTO"} ${row.installment} ${row.isDebit ? "SANTOS BR" : ""}`,
          row.operation === "foreign" ? "20,00" : "",
          row.inverted,
        ]),
        ["Lançamentos no cartão (final *471)", "", "", "1.892,48"],
        20,
        "Seus últimos pagamentos",
        ["Data", "Descrição", "", "Valor em R$"],
        ["10/08", "Fatura de agosto", "", "990,10"],
        ["10/07", "Fatura de julho", "", "812,33"],
      ],
    ),
  ],
  "one page with the summary and the slip around CR-marked rows": (rows) => [
    [
      ...layOutRows(
        [30, 150, 290, 430],
        [
          ["TITULAR", "CARTÃO", "TOTAL DA SUA FATURA", "VENCIMENTO"],
          ["RITA M ALVES", "5300******4471", "R$ 1.892,48", "10/10/2026"],
        ],
      ),
      ...layOutRows(
        [30, 60, -320],
        [
          "LANÇAMENTOS NO BRASIL",
          ["DATA", "DESCRIÇÃO", "VALOR R$"],
          ["", "SALDO FATURA ANTERIOR", "1.204,77"],
          "RITA M ALVES 5300******4471",
          ...rows.map((row) => [
            row.dayMonth,
            `${row.name || "Pagamento de Fatura via PIX"}${row.isDebit ? ", SANTOS" : ""}${row.installment && ` - ${row.installment}`}`,
            formatWithSuffix(row.amountCents, "", " CR"),
          ]),
          ["TOTAL DA FATURA", "", "R$ 1.892,48"],
        ],
        110,
        SMALL_TYPE,
      ),
      ...layOutRows(
        [345, -500, -565],
        [
          "RESUMO DA FATURA EM R$",
          ["Total da fatura anterior:", "", "1.204,77"],
          ["Pagamentos efetuados/créditos:", "", "1.279,67"],
          ["Lançamentos atuais/débitos:", "", "1.967,38"],
          9.5,
          "SALDOS FUTUROS",
          ["Total de parcelas a pagar:", "", "506,30"],
          9.5,
          "PARCELE FÁCIL",
          ["Entrada até 10/10", "+ 5x", "480,11"],
          ["Entrada até 10/10", "+ 11x", "301,40"],
        ],
        110,
        SMALL_TYPE,
      ),
      ...layOutRows(
        [30, 150, 290, 430],
        [
          ["Local de pagamento", "", "", "Vencimento"],
          ["Pagável em qualquer banco", "", "", "10/10/2026"],
          ["Data do documento", "Espécie", "Nosso número", "(=) Valor do documento"],
          ["02/10/2026", "FT", "109/00481233-1", "1.892,48"],
        ],
        620,
      ),
    ],
  ],
  "holder totals in headings and the tax inside a foreign row's caption": (rows) => {
    const createCells = (row: Transaction): string[] => [
      `${row.day} ${row.monthName.slice(0, 3)}`,
      `${row.name || "Pag Fatura Boleto"}${row.operation === "refund" ? " - Estorno" : ""}${row.installment && ` - Parcela ${row.installment}`}`,
      row.operation === "foreign" ? "EUR 18,00 | Cotação EUR: R$6,11" : "",
      row.unsigned,
    ];
    return [
      layOutCover("Valor da fatura"),
      layOutRows(
        [40, 85, -490, -555],
        [
          "Transações do cartão principal",
          ["Cartão Final 4471 - RITA M ALVES", "", "", "Subtotal deste cartão R$ 286,40"],
          ["", "", "", "Valores em reais"],
          ...filterByOperation(rows, "installment", "payment", "refund").map(createCells),
          20,
          "Transações dos cartões adicionais",
          ["Cartão Virtual Final 2210 - IVO ALVES", "", "", "Subtotal deste cartão R$ 1.680,98"],
          ...filterByOperation(rows, "purchase", "foreign", "tax").map(createCells),
          30,
          "Formas de pagamento",
          ["", "Pix: pague até 10/10 o valor de", "", "1.892,48"],
        ],
      ),
    ];
  },
  "a printed web page with day headings and the card under each name": (rows) =>
    [rows.slice(4), rows.slice(0, 4)].map((pageRows, pageIndex) =>
      layOutRows(
        [60, 260, -540],
        [
          ["03/10/2026, 21:07", "Minha fatura | Cartões"],
          20,
          ...(pageIndex === 0
            ? ["Fatura fechada", "R$ 1.892,48", "Vence em 10 de outubro", 20]
            : []),
          ...pageRows
            .toReversed()
            .flatMap((row): PageRow[] => [
              ...(row.endsDay ? [8, `${Number(row.day)} de ${row.monthName}`] : []),
              [row.name || "Pagamento efetuado", "", formatCurrency(-row.amountCents)],
              -6,
              [
                "cartão físico",
                "",
                row.installment && `parcela ${row.installment.replace("/", " de ")}`,
              ],
              4,
            ]),
          40,
          ["https://cartoes.example/fatura", "", `${pageIndex + 1}/2`],
        ],
      ),
    ),
  "next month's installments under a heading of its own wording": (rows) => [
    layOutCover("Total desta fatura"),
    layOutRows(
      [40, 110, 330, -470, -555],
      [
        "Demonstrativo",
        ["Data", "Histórico", "Plano", "Crédito", "Débito"],
        ...rows.map((row) => [
          row.fullDate,
          row.name || "PAGAMENTO EM LOJA",
          row.installment,
          row.isDebit ? "" : row.unsigned,
          row.isDebit ? row.unsigned : "",
        ]),
        ["", "Totais", "", "1.279,67", "1.967,38"],
        20,
        "Obrigações futuras",
        ["Data", "Histórico", "Plano", "Crédito", "Débito"],
        ["14/12/2025", "ELETRO CAMPOS", "11/12", "", "219,90"],
        ["22/07/2026", "CALCADOS PE LEVE", "04/04", "", "66,50"],
      ],
    ),
  ],
};
