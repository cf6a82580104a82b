import { expect } from "vitest";
import { connectBank, createBankRow } from "../../../test/bankFactories.ts";
import {
  createCsv,
  getOverview,
  importStatement,
  listTransactions,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

/** Each day of October has an equal fare and a purchase of its own amount. */
function listPurchases(firstDay, lastDay) {
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index).flatMap(
    (day) => [
      { day, description: "METRO SP", reais: 5 },
      { day, description: "DROGASIL", reais: 20 + day },
    ],
  );
}

function importDays(client, firstDay, lastDay) {
  const lines = listPurchases(firstDay, lastDay).map(
    ({ day, description, reais }) => `${day}/10/2026;${description};-${reais},00`,
  );
  return importStatement(client, createCsv(...lines));
}

function syncDays(client, firstDay, lastDay, dayShift) {
  const rows = listPurchases(firstDay, lastDay).map(({ day, description, reais }) =>
    createBankRow({ date: `2026-10-${day + dayShift}`, description, amountCents: -100 * reais }),
  );
  return connectBank(client, rows);
}

async function countFares(client) {
  return (await listTransactions(client, "search=metro")).length;
}

test("counts a week of equal lunches once when the bank dates each a day later", async ({
  client,
}) => {
  const days = [12, 13, 14, 15, 16];
  await importStatement(
    client,
    createCsv(...days.map((day) => `${day}/10/2026;RESTAURANTE AURORA;-40,00`)),
  );

  await connectBank(
    client,
    days.map((day) => createBankRow({ date: `2026-10-${day + 1}` })),
  );

  expect((await getOverview(client)).expenseCents).toBe(20_000);
});

test.for([
  "first, second, sync",
  "first, sync, second",
  "second, first, sync",
  "second, sync, first",
  "sync, first, second",
  "sync, second, first",
])(
  "counts the fares of two files once when the bank dates them a day later: %s",
  async (order, { client }) => {
    const steps = {
      first: () => importDays(client, 10, 14),
      second: () => importDays(client, 15, 19),
      sync: () => syncDays(client, 10, 19, 1),
    };

    for (const stepName of order.split(", ")) await steps[stepName]();

    expect(await countFares(client)).toBe(10);
  },
);

test.for(["file, sync", "sync, file"])(
  "keeps the fares that only the file or only the bank covers: %s",
  async (order, { client }) => {
    const steps = {
      file: () => importDays(client, 10, 20),
      sync: () => syncDays(client, 13, 23, 0),
    };

    for (const stepName of order.split(", ")) await steps[stepName]();

    expect(await countFares(client)).toBe(14);
  },
);
