import { createTextFile, createWorkbook } from "../fileBuilders.ts";
import {
  defineLayouts,
  FOREIGN_CARD_TRANSACTIONS,
  formatCurrency,
  type Layout,
  OVERDRAFT_TRANSACTIONS,
} from "../transactions.ts";

export const REGIONAL_EXPORT_LAYOUTS: Layout[] = [
  ...defineLayouts(
    "checking",
    {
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
      "XLS with a limits table and scheduled rows under the ledger": (rows) =>
        createWorkbook(
          {
            Extrato: [
              ["Associado:", "RITA M ALVES"],
              ["Conta:", "48812-3"],
              ["Dados referentes ao período 01/08/2026 a 31/08/2026."],
              ["Data", "Descrição", "Documento", "Valor (R$)", "Saldo (R$)"],
              ["", "Saldo Anterior", "", "", 315.4],
              ...rows.map((row) => [
                row.fullDate,
                row.name,
                "PIX_DEB",
                row.amountCents / 100,
                row.balanceCents / 100,
              ]),
              ["Saldo da Conta"],
              ["Saldo Atual:", "", "", 1710.44],
              ["Cheque especial utilizado:", "", "", 0],
              ["Custo Efetivo Total (CET) anual:", "", "", 151.82],
              ["Vencimento do cheque especial:", "", "", "15/03/2027"],
              ["Lançamentos Futuros (Próximos 30 dias)"],
              ["Data", "Descrição", "Valor (R$)"],
              ["10/09/2026", "CESTA DE RELACIONAMENTO", -34.9],
            ],
          },
          "biff8",
        ),
      "educator's sheet with planned and actual amounts and a kind column": (rows) =>
        createWorkbook({
          Instruções: [["Como preencher"], ["Exemplo: 05/01/2026, Padaria, 12,00"]],
          Agosto: [
            ["Orçamento de agosto de 2026"],
            ["Renda prevista", 4400, "", "Meta de economia", 500],
            [],
            ["Dia", "Tipo", "Grupo", "Descrição", "Previsto", "Realizado", "Diferença", "Pago?"],
            ...rows.map((row) => [
              Number(row.day),
              row.isDebit ? (row.startsDay ? "Despesa fixa" : "Despesa variável") : "Receita",
              "Casa",
              row.name,
              100,
              Math.abs(row.amountCents) / 100,
              100 - Math.abs(row.amountCents) / 100,
              "Sim",
            ]),
            [28, "Despesa fixa", "Casa", "Gás", 120, "", 120, "Não"],
          ],
        }),
      "form responses with a submission time and the expense's date": (rows) =>
        createTextFile(
          "Carimbo de data/hora,Quando foi?,É entrada ou saída?,Com o que foi?,Qual o valor?,Como pagou?",
          rows.map(
            (row) =>
              `01/09/2026 20:15:33,${row.fullDate},${row.isDebit ? "Saída" : "Entrada"},${row.name},"${row.unsigned}",${row.startsDay ? "Débito" : "Pix"}`,
          ),
        ),
      "OFX with grouped amounts and dates in Brazilian order": (rows) =>
        createTextFile(
          "OFXHEADER:100",
          "<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>BRL<BANKTRANLIST>",
          rows.map(
            (row) =>
              `<STMTTRN><TRNTYPE>${row.isDebit ? "OUT" : "IN"}<DTPOSTED>${row.fullDate}<TRNAMT>${formatCurrency(row.amountCents)}<MEMO>${row.name}</STMTTRN>`,
          ),
          "</BANKTRANLIST><LEDGERBAL><BALAMT>R$ 1.710,44<DTASOF>31/08/2026</LEDGERBAL></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>",
        ),
    },
    OVERDRAFT_TRANSACTIONS,
  ),
  ...defineLayouts(
    "credit_card",
    {
      "invoice XLS with dated exchange rates under foreign purchases": (rows) =>
        createWorkbook(
          {
            Lançamentos: [
              ["Atualização:", "03/10/2026 às 09:12:44"],
              ["fatura", "", "vencimento", "valor"],
              ["fechada", "", "10/10/2026", 1892.48],
              [],
              ["RITA M ALVES - final 4471 (titular)"],
              ["data", "lançamento", "", "valor"],
              ...rows.flatMap((row) => [
                [
                  row.fullDate,
                  `${row.name || "PAGAMENTO EFETUADO"} ${row.installment}`,
                  "",
                  -row.amountCents / 100,
                ],
                ...(row.operation === "foreign"
                  ? [
                      [row.fullDate, "dólar de conversão", "", 5.5],
                      ["", "valor em dólar", "", "US$ 20,00"],
                    ]
                  : []),
              ]),
              ["total nacional do cartão - final 4471", "", "", 1782.48],
            ],
          },
          "biff8",
        ),
    },
    FOREIGN_CARD_TRANSACTIONS,
  ),
];
