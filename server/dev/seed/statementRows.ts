import { sumValues } from "../../src/utils/collections.ts";
import { hashToken } from "../../src/utils/crypto.ts";
import { addDays, addMonths, listMonths } from "../../src/utils/dates.ts";
import type { ClientProfile, MonthlyEntry } from "./clientProfiles.ts";

export interface SeedRow {
  date: string;
  description: string;
  amountCents: number;
}

const BILL_DAY = 9;

const CARD_PURCHASES: [description: string, monthlyCount: number, typicalAmount: number][] = [
  ["Supermercado Ipê", 4, 190],
  ["Hortifruti Três Irmãs", 2, 42],
  ["iFood", 5, 58],
  ["Padaria Trigo Manso", 4, 21],
  ["Restaurante Sabor da Serra", 2, 86],
  ["Uber *Trip", 5, 24],
  ["Posto Ipiranga", 2, 150],
  ["Drogasil", 1, 96],
  ["Lojas Renner", 1, 170],
  ["Cinemark", 1, 64],
  ["Petz", 1, 118],
];

const CARD_SUBSCRIPTIONS: MonthlyEntry[] = [
  [3, "Netflix.com", -44.9],
  [14, "Spotify", -23.9],
];

/** Returns a number in [0, 1) that depends only on `seed`, so that the data is repeatable. */
function getRandomFraction(seed: string): number {
  return parseInt(hashToken(seed).slice(0, 8), 16) / 2 ** 32;
}

function createRow(month: string, [dayOfMonth, description, amount]: MonthlyEntry): SeedRow {
  return {
    date: `${month}-${String(dayOfMonth).padStart(2, "0")}`,
    description,
    amountCents: Math.round(amount * 100),
  };
}

function createPurchases(profile: ClientProfile, month: string, currentMonth: string): SeedRow[] {
  const purchases = CARD_PURCHASES.flatMap(([description, monthlyCount, typicalAmount]) =>
    Array.from({ length: monthlyCount }, (_, index): MonthlyEntry => {
      const seed = `${profile.name} ${month} ${description} ${index}`;
      const amount = typicalAmount * profile.spendingFactor * (0.4 + 1.2 * getRandomFraction(seed));
      return [1 + Math.floor(28 * getRandomFraction(`${seed} day`)), description, -amount];
    }),
  );
  const installments = profile.installmentPurchases.flatMap(
    ({ description, amount, installmentCount, monthsAgo }): MonthlyEntry[] => {
      const index = listMonths(
        addMonths(currentMonth, installmentCount - 1 - monthsAgo),
        installmentCount,
      ).indexOf(month);
      return index < 0
        ? []
        : [[2, `${description} - Parcela ${index + 1}/${installmentCount}`, -amount]];
    },
  );
  return [...purchases, ...installments, ...CARD_SUBSCRIPTIONS].map((entry) =>
    createRow(month, entry),
  );
}

/** Returns the rows of the client's checking account and card, up to `today`. */
export function createStatementRows(
  profile: ClientProfile,
  today: string,
): { checkingRows: SeedRow[]; cardRows: SeedRow[] } {
  const currentMonth = today.slice(0, 7);
  const checkingRows = profile.pixRecipients.map((recipient, index) => ({
    date: addDays(today, -1 - 3 * index),
    description: `Transferência enviada pelo Pix - ${recipient}`,
    amountCents: -(8000 + 3500 * index),
  }));
  const cardRows = [
    { date: today, description: "iFood", amountCents: -5890 },
    { date: today, description: "Uber *Trip", amountCents: -2450 },
  ];
  for (const month of listMonths(currentMonth, profile.monthCount)) {
    const billAmount =
      sumValues(
        createPurchases(profile, addMonths(month, -1), currentMonth),
        (row) => row.amountCents,
      ) / 100;
    const bills: MonthlyEntry[] = [
      [BILL_DAY, "Pagamento de fatura", billAmount],
      [10, "ENEL ENERGIA", -(140 + 90 * getRandomFraction(`${profile.name} ${month}`))],
      [15, "VIVO FIBRA", -119.9],
    ];
    checkingRows.push(
      ...[...profile.monthlyEntries, ...bills].map((entry) => createRow(month, entry)),
    );
    cardRows.push(
      ...createPurchases(profile, month, currentMonth),
      createRow(month, [BILL_DAY, "Pagamento recebido", -billAmount]),
    );
  }
  const selectPastRows = (rows: SeedRow[]): SeedRow[] =>
    rows.filter((row) => row.date <= today).sort((a, b) => a.date.localeCompare(b.date));
  return { checkingRows: selectPastRows(checkingRows), cardRows: selectPastRows(cardRows) };
}
