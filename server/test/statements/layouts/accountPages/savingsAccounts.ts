import { layOutRows } from "../../fileBuilders.ts";
import { definePdfLayouts, formatTrailingMinus } from "../../transactions.ts";

/** PDFs of accounts: savings, with yields and anniversary dates. */
export const LAYOUTS = [
  ...definePdfLayouts("savings", {
    "a yield column before the amounts and balances by anniversary": (rows) => [
      layOutRows(
        [30, 75, -340, -410, -480, -560],
        [
          "extrato de poupança",
          ["Minha conta 99001-4/500", "", "Minha agência 0999", "", "", "mar 2026"],
          ["data", "descrição", "rentabilidade %", "entradas R$", "saídas R$", "saldo R$"],
          ["28/02", "Saldo anterior", "", "", "", "315,40"],
          ...rows.map((row) => [
            row.startsDay ? row.dayMonth : "",
            row.name,
            row.operation === "Rendimento" ? "0,50" : "",
            row.isDebit ? "" : row.unsigned,
            row.isDebit ? `${row.unsigned}-` : "",
            row.endsDay ? formatTrailingMinus(row.balanceCents) : "",
          ]),
          ["", "Saldo final", "", "", "", "3.215,14"],
          10,
          "saldo por aniversário",
          ["dia", "", "saldo R$"],
          ["05", "", "3.015,24"],
          ["16", "", "199,90"],
        ],
      ),
    ],
    "an index column and a table of balances and yields by deposit date": (rows) => [
      layOutRows(
        [30, 70, -300, -360, -430, -495, -565],
        [
          "Extrato Unificado",
          "Poupança Fácil",
          "Período: 01/03/2026 a 31/03/2026",
          "Demonstrativo da Movimentação",
          ["Data", "Histórico", "Documento", "Índices", "Crédito", "Débito", "Saldo"],
          ["28/02", "Saldo Anterior", "", "", "", "", "315,40"],
          ...rows.map((row) => [
            row.dayMonth,
            row.name,
            "0506312",
            row.operation === "Rendimento" ? "0,6712" : "",
            row.isDebit ? "" : row.unsigned,
            row.isDebit ? row.unsigned : "",
            formatTrailingMinus(row.balanceCents),
          ]),
          10,
          "Demonstrativo de Saldos e Rendimentos",
          ["Data do Aniversário", "", "Saldo", "", "Rendimentos"],
          ["05/03", "Depósitos a partir de 4/5/12", "3.015,24", "", "0,30"],
          ["16/03", "Depósitos a partir de 4/5/12", "199,90", "", "0,07"],
        ],
      ),
    ],
  }),
];
