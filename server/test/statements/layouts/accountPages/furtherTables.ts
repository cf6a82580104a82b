import { centerRow, layOutRows, type PageRow } from "../../fileBuilders.ts";
import {
  definePdfLayouts,
  formatCents,
  formatTrailingMinus,
  formatWithSuffix,
  OVERDRAFT_TRANSACTIONS,
} from "../../transactions.ts";

/** PDFs of accounts: dated tables that are no part of the ledger. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "a monthly summary that lists the debit purchases again": (rows) => [
      layOutRows(
        [40, 80, 330, -470, -555],
        [
          "EXTRATO CONSOLIDADO",
          "março/2026",
          "Resumo - março/2026",
          ["(=) Saldo de Conta Corrente em 28/02", "", "", "315,40"],
          ["(+) Total de Créditos", "", "", "5.438,37"],
          ["(-) Total de Débitos", "", "", "2.538,63"],
          "Conta Corrente",
          "Movimentação",
          ["Data", "Descrição", "Nº Documento", "Movimento (R$)", "Saldo (R$)"],
          ["", "SALDO EM 28/02", "", "", "315,40"],
          ...rows.flatMap((row) => [
            [
              row.startsDay ? row.dayMonth : "",
              row.operation.toUpperCase(),
              "-",
              formatWithSuffix(row.amountCents, "-", ""),
              row.endsDay ? formatWithSuffix(row.balanceCents, "-", "") : "",
            ],
            -6,
            ["", row.name],
          ]),
          ["", "SALDO EM 31/03", "", "", "3.215,14"],
        ],
      ),
      layOutRows(
        [40, 100, 220, -555],
        [
          "Compras com Cartão de Débito",
          ["Data", "Número do Cartão", "Estabelecimento", "Valor (R$)"],
          ...rows
            .filter((row) => row.operation.startsWith("Compra"))
            .map((row) => [row.dayMonth, "9900.1234", row.name, row.unsigned]),
        ],
      ),
    ],
    "a loan's payment schedule after the ledger": (rows) => [
      layOutRows(
        [40, 110, -450, -550],
        [
          "Extrato mensal 03/2026",
          ["Data", "Histórico", "Valor", "Saldo"],
          ...rows.map((row) => [
            row.fullDate,
            row.name,
            formatWithSuffix(row.amountCents),
            formatWithSuffix(row.balanceCents),
          ]),
          20,
          "Crédito pessoal contratado",
          ["Vencimento", "Contrato", "Valor da parcela"],
          ["10/04/2026", "Consignado 8812", "412,90"],
          ["10/05/2026", "Consignado 8812", "412,90"],
        ],
      ),
    ],
    "tables of direct debits and investments after the ledger": (rows) => [
      layOutRows(
        [40, 80, 320, -460, -550],
        [
          "EXTRATO CONSOLIDADO INTELIGENTE",
          "março/2026",
          "Conta Corrente",
          "Movimentação",
          ["Data", "Descrição", "Nº Documento", "Movimento (R$)", "Saldo (R$)"],
          ["", "SALDO EM 28/02", "", "", "315,40"],
          ...rows.flatMap((row): PageRow[] => [
            [
              row.startsDay ? row.dayMonth : "",
              row.operation.toUpperCase(),
              "-",
              formatWithSuffix(row.amountCents, "-", ""),
              row.endsDay ? formatWithSuffix(row.balanceCents, "-", "") : "",
            ],
            -6,
            ["", row.name],
          ]),
          ["", "SALDO EM 31/03", "", "", "3.215,14"],
        ],
      ),
      layOutRows(
        [40, 120, -350, -450, -550],
        [
          "Débito Automático em Conta Corrente",
          ["Data", "Descrição", "Nº Identificação", "Valor (R$)", "Limite para Débito (R$)"],
          ["24/03", "Luz do Vale", "889911", "184,06", "500,00"],
          20,
          "Renda Fixa",
          ["Data", "Produto", "Valor aplicado", "Valor bruto", "Valor líquido"],
          ["12/01/26", "CDB DI", "2.000,00", "2.051,10", "2.039,60"],
        ],
      ),
    ],
    "a letter before the ledger and a table of fees after it": (rows) => [
      layOutRows(
        [60],
        [
          "São Paulo, 2 de abril de 2026.",
          20,
          "Prezada cliente,",
          "A partir de 01/05/2026 o seu pacote de serviços passa a custar R$ 39,90.",
          "Segue o extrato de março de 2026.",
        ],
      ),
      layOutRows(
        [40, 90, 330, -470, -555],
        [
          ["Data", "Histórico", "Docto", "Valor", "Saldo"],
          ["28/02", "Saldo anterior", "", "", "315,40"],
          ...rows.map((row) => [
            row.startsDay ? row.dayMonth : "",
            `${row.operation} ${row.name}`,
            "000481",
            formatTrailingMinus(row.amountCents),
            row.endsDay ? row.balance : "",
          ]),
          30,
          "Pacote de Serviços",
          ["Serviço", "", "Franquia", "Utilizado", "Tarifa excedente"],
          ["Saques", "", "4", "0", "2,90"],
          ["Extratos", "", "2", "1", "3,10"],
        ],
      ),
    ],
  }),
  ...definePdfLayouts(
    "checking",
    {
      "second lines that start with a date, then tables of receipts": (rows) => [
        layOutRows(
          [35, 70, 320, -450, -555],
          [
            "EXTRATO CONSOLIDADO",
            "Resumo - agosto/2026",
            ["(=) Saldo de Conta Corrente em 31/07", "", "", "315,40"],
            ["(+) Total de Créditos", "", "", "4.480,12"],
            ["(-) Total de Débitos", "", "", "3.085,08"],
            ["(=) Saldo de Conta Corrente em 31/08", "", "", "1.710,44"],
            "Conta Corrente",
            "Movimentação",
            ["Data", "Descrição", "Nº Documento", "Movimento (R$)", "Saldo (R$)"],
            ["", "SALDO EM 31/07", "", "", "315,40"],
            ...rows.flatMap((row) => [
              [
                row.startsDay ? row.dayMonth : "",
                row.operation.toUpperCase(),
                row.isDebit ? "402118" : "-",
                formatTrailingMinus(row.amountCents),
                row.endsDay ? formatTrailingMinus(row.balanceCents) : "",
              ],
              -7,
              ["", row.operation.startsWith("Compra") ? `01/08 ${row.name}` : row.name],
              -4,
            ]),
            ["", "SALDO EM 31/08", "", "", "1.710,44"],
          ],
        ),
        layOutRows(
          [35, 110, 220, -450, -555],
          [
            "Saldos por Período",
            [
              "Dia",
              "Saldo de Conta",
              "Saldo Bloqueado",
              "Provisão de Encargos",
              "Saldo Disponível",
            ],
            ["03", "727,00-", "0,00", "1,12", "728,12-"],
            ["05", "1.112,60", "0,00", "3,40", "1.109,20"],
            20,
            "Débito Automático em Conta Corrente",
            ["Data", "Descrição", "Nº Identificação", "Valor (R$)", "Realizado"],
            ["25/08", "FIBRA NET", "00048812", "59,90", "Sim"],
            20,
            "Comprovantes de Pagamento",
            ["Data", "Canal", "Favorecido", "Conta", "Valor (R$)"],
            ["20/08", "INTERNET BANKING", "Nair Teles Campos", "0000881", "500,00"],
            20,
            "Índices Econômicos",
            ["31/08", "Dólar comercial", "", "5,43"],
          ],
        ),
      ],
      "overdrawn balances shown only by colour, then an investment table": (rows) => [
        layOutRows(
          [38, 106, 287, -421, -489, -560],
          [
            "Data: 02/09/2026 - 08h12",
            "Extrato de: Agência: 1234 | Conta: 5678-9 | Movimentação entre: 01/08/2026 e 31/08/2026",
            ["Data", "Histórico", "Docto.", "Crédito (R$)", "Débito (R$)", "Saldo (R$)"],
            ["30/07/2026", "COD. LANC. 0", "", "0,00", "", "315,40"],
            ...rows.flatMap((row) =>
              centerRow(
                ["", row.operation.toUpperCase()],
                [
                  row.startsDay ? row.fullDate : "",
                  "",
                  "1718084",
                  row.isDebit ? "" : row.unsigned,
                  row.isDebit ? row.unsigned : "",
                  formatCents(Math.abs(row.balanceCents)),
                ],
                ["", `${row.isDebit ? "DES" : "REM"}: ${row.name} ${row.dayMonth}`],
              ),
            ),
            ["Total", "", "", "4.480,12", "3.085,08", "1.710,44"],
            20,
            "Saldos Invest Fácil",
            ["Data", "Histórico", "", "", "", "Valor (R$)"],
            ["20/08/2026", "SALDO INVEST FÁCIL", "", "", "", "80,00"],
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
