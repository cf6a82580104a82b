import { layOutRows } from "../../fileBuilders.ts";
import { definePdfLayouts, OVERDRAFT_TRANSACTIONS } from "../../transactions.ts";
import { TITLES } from "../pageParts.ts";

/** PDFs of accounts: rows that are not settled yet. */
export const LAYOUTS = [
  ...definePdfLayouts("checking", {
    "scheduled rows above the posted ones": (rows) => {
      const header = ["Data", "Descrição", "Documento", "Valor (R$)", "Saldo (R$)"];
      return [
        layOutRows(
          [40, 100, 340, -480, -555],
          [
            ...TITLES,
            "Lançamentos Futuros (Próximos 30 dias)",
            header,
            ["10/04/2026", "CESTA DE RELACIONAMENTO", "", "-35,00"],
            12,
            header,
            ["", "SALDO", "", "", "315,40"],
            ...rows.map((row) => [
              row.fullDate,
              `${row.operation} 99011122233 ${row.name}`,
              row.isDebit ? "PIX_DEB" : "PIX_CRED",
              row.signed,
              row.balance,
            ]),
          ],
        ),
      ];
    },
  }),
  ...definePdfLayouts(
    "checking",
    {
      "a status column with a refused and a scheduled row": (rows) => [
        layOutRows(
          [30, 140, 195, 400, -565],
          [
            "Extrato de transações",
            "Emitido em: 02/09/2026 às 10:41",
            ["Código da transação", "Data", "Descrição", "Status", "Valor (R$)"],
            ...rows.map((row) => [
              "9F3A1C20-77B1-4E0A",
              row.fullDate,
              `${row.operation} - ${row.name}`,
              "Concluída",
              row.signed,
            ]),
            [
              "0B1D7E55-12C4-49AA",
              "31/08/2026",
              "Compra no débito - LOJA AZUL",
              "Não autorizada",
              "-310,00",
            ],
            [
              "5C2E9A10-0F31-4B7C",
              "05/09/2026",
              "Pix enviado - Nair Teles Campos",
              "Agendada",
              "-500,00",
            ],
          ],
        ),
      ],
      "a dated heading of scheduled rows before the period": (rows) => [
        layOutRows(
          [40, 170, 300, -555],
          [
            "Extrato de conta corrente",
            ["Saldo em conta", "Saldo bloqueado", "Lançamento a conferir", "Bloqueio judicial"],
            ["R$ 1.710,44", "R$ 0,00", "R$ 0,00", "R$ 0,00"],
            10,
            "Lançamentos futuros a partir de hoje, 01/09/2026",
            ["01/09/2026", "Encargos de cheque especial", "", "- R$ 12,75"],
            10,
            "Movimentações de 01/08/2026 a 31/08/2026",
            ["Data", "Descrição", "", "Valor"],
            ...rows.map((row) => [
              row.fullDate,
              `${row.operation} - 04812733000190 ${row.name}`,
              "",
              `${row.isDebit ? "-" : "+"} R$ ${row.unsigned}`,
            ]),
          ],
        ),
      ],
    },
    OVERDRAFT_TRANSACTIONS,
  ),
];
