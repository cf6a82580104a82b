import { describe, expect } from "vitest";
import {
  connectBank,
  createBankRow,
  runDailySync,
  setBankRows,
} from "../../../test/bankFactories.ts";
import { getClientResource } from "../../../test/coachingFactories.ts";
import {
  createCsv,
  createTestTransaction,
  getCategoryId,
  getOverview,
  importStatement,
  listTransactions,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

/** The same four transactions, as a statement and as the bank's feed word and date them. */
const CSV = createCsv(
  "05/10/2026;Compra no débito - Restaurante Aurora;-40,00",
  "09/10/2026;Uber *Trip;-12,00",
  "09/10/2026;Uber *Trip;-12,00",
  "15/10/2026;DROGASIL;-96,00",
);
const BANK_ROWS = [
  createBankRow({ date: "2026-10-08", description: "RESTAURANTE AURORA", amountCents: -4000 }),
  createBankRow({ date: "2026-10-09", description: "UBER TRIP HELP.UBER.COM", amountCents: -1200 }),
  createBankRow({ date: "2026-10-10", description: "UBER TRIP HELP.UBER.COM", amountCents: -1200 }),
  createBankRow({ date: "2026-10-15", description: "DROGASIL", amountCents: -9600 }),
];
const ALL_AMOUNTS = [-9600, -4000, -1200, -1200];

async function listAmounts(client) {
  return (await listTransactions(client)).map((row) => row.amountCents).sort((a, b) => a - b);
}

async function getRestaurantPath(client) {
  const [{ id }] = await listTransactions(client, "search=aurora");
  return `${client.path}/transactions/${id}`;
}

const importMonth = (client) => importStatement(client, CSV);
const syncMonth = (client) => connectBank(client, BANK_ROWS);

describe.each([
  { order: "an import, then a sync", runFirst: importMonth, runSecond: syncMonth },
  { order: "a sync, then an import", runFirst: syncMonth, runSecond: importMonth },
])("$order", ({ runFirst, runSecond }) => {
  test("counts each transaction once, in one account", async ({ client }) => {
    await runFirst(client);

    await runSecond(client);

    expect((await getOverview(client)).expenseCents).toBe(16_000);
    expect((await getClientResource(client, "accounts")).items).toMatchObject([
      { transactionCount: 4 },
    ]);
  });

  test("keeps an edited category, amount, description and date", async ({ educator, client }) => {
    await runFirst(client);
    const path = await getRestaurantPath(client);
    const categoryId = await getCategoryId(educator, "leisure");
    const edits = {
      categoryId,
      amountCents: -2000,
      description: "Aniversário",
      date: "2026-09-20",
    };
    await educator.patch(path, edits).expect(200);

    await runSecond(client);

    expect((await educator.get(path)).body).toMatchObject(edits);
    expect(await listAmounts(client)).toEqual([-9600, -2000, -1200, -1200]);
  });

  test("adds nothing when the file is uploaded again", async ({ client }) => {
    await runFirst(client);
    await runSecond(client);

    expect((await importMonth(client)).savedRowCount).toBe(0);
  });

  test("saves a later file's equal fare that the bank has not reported", async ({ client }) => {
    await runFirst(client);
    await runSecond(client);

    expect(
      (await importStatement(client, createCsv("11/10/2026;Uber *Trip;-12,00"))).savedRowCount,
    ).toBe(1);
  });

  test("keeps the synced rows when the import is undone", async ({ educator, client }) => {
    await runFirst(client);
    await runSecond(client);
    const [{ id }] = (await getClientResource(client, "imports")).items;

    await educator.delete(`${client.path}/imports/${id}`).expect(204);

    expect((await listTransactions(client)).map((row) => row.source)).toEqual(
      Array(4).fill("open_finance"),
    );
  });
});

test.for([
  { difference: "another merchant", row: { description: "PADARIA TRIGO MANSO" } },
  { difference: "a date 4 days later", row: { date: "2026-10-09" } },
  { difference: "another amount", row: { amountCents: -4001 } },
])(
  "keeps a synced row with $difference apart from the imported one",
  async ({ row }, { client }) => {
    await importMonth(client);

    await connectBank(client, [createBankRow(row), ...BANK_ROWS.slice(1)]);

    expect(await listTransactions(client)).toHaveLength(5);
  },
);

test("matches an imported amount that the user corrected", async ({ educator, client }) => {
  await importStatement(client, CSV.replace("-40,00", "-48,00"));
  await educator.patch(await getRestaurantPath(client), { amountCents: -4000 });

  await syncMonth(client);

  expect(await listAmounts(client)).toEqual(ALL_AMOUNTS);
});

test("creates a new account when few rows coincide", async ({ client }) => {
  await importMonth(client);

  await connectBank(client, [
    createBankRow({ description: "NETFLIX", amountCents: -4490 }),
    BANK_ROWS[3],
  ]);

  expect((await getClientResource(client, "accounts")).items).toHaveLength(2);
});

describe("manual rows", () => {
  test("merges a later synced row into a manual one, which gains the account", async ({
    client,
  }) => {
    const { id } = await createTestTransaction(client, { date: "2026-10-03" });

    await connectBank(client);

    expect(await listTransactions(client)).toMatchObject([
      { id, date: "2026-10-03", accountName: "Conta Itaú" },
    ]);
  });

  test("merges a later manual row into a synced one, which gains its category", async ({
    educator,
    client,
  }) => {
    await connectBank(client);
    const categoryId = await getCategoryId(educator, "leisure");

    await createTestTransaction(client, { date: "2026-10-03", categoryId });

    expect(await listTransactions(client)).toMatchObject([{ source: "open_finance", categoryId }]);
  });

  test("merges only one of two equal manual rows", async ({ client }) => {
    await connectBank(client);
    await createTestTransaction(client);

    await createTestTransaction(client);

    expect(await listAmounts(client)).toEqual([-4000, -4000]);
  });

  test("adds nothing when a merged request is retried", async ({ educator, client }) => {
    await connectBank(client);
    const postRow = () =>
      educator
        .post(`${client.path}/transactions`, createBankRow())
        .set("Idempotency-Key", "key")
        .expect(201);
    await postRow();

    await postRow();

    expect(await listAmounts(client)).toEqual([-4000]);
  });
});

describe("pending rows", () => {
  const PENDING_ROW = createBankRow({ date: "2026-10-28" });
  const SETTLED_ROW = createBankRow({ date: "2026-10-29", amountCents: -4400 });

  test("keeps one transaction and its edit while the id changes", async ({
    app,
    educator,
    client,
  }) => {
    await connectBank(client, [PENDING_ROW]);
    const { body } = await educator.patch(await getRestaurantPath(client), { amountCents: -2000 });

    await runDailySync(app);
    await runDailySync(app);

    expect(await listTransactions(client)).toMatchObject([{ id: body.id, amountCents: -2000 }]);
  });

  test("takes the settled amount and date, and keeps an edited description", async ({
    app,
    educator,
    client,
  }) => {
    await connectBank(client, [PENDING_ROW]);
    await educator.patch(await getRestaurantPath(client), { description: "Aniversário" });
    await setBankRows(client, [SETTLED_ROW]);

    await runDailySync(app, 3);

    expect(await listTransactions(client)).toMatchObject([
      { ...SETTLED_ROW, description: "Aniversário" },
    ]);
  });

  test("counts a row once when a file brought its settled amount first", async ({
    app,
    client,
  }) => {
    const { accounts } = await connectBank(client, [PENDING_ROW]);
    await importStatement(client, createCsv("29/10/2026;RESTAURANTE AURORA;-44,00"), {
      accountId: accounts[0].id,
    });
    await setBankRows(client, [SETTLED_ROW]);

    await runDailySync(app, 3);

    expect(await listAmounts(client)).toEqual([-4400]);
  });

  test("deletes a pending row that the bank dropped, but no posted row", async ({
    app,
    client,
  }) => {
    await connectBank(client, [
      createBankRow({ date: "2026-10-25", amountCents: -900 }),
      PENDING_ROW,
    ]);
    await setBankRows(client, []);

    await runDailySync(app);

    expect(await listAmounts(client)).toEqual([-900]);
  });

  test("keeps a deleted row deleted after its id changes", async ({ app, educator, client }) => {
    await connectBank(client, [PENDING_ROW]);
    await educator.delete(await getRestaurantPath(client)).expect(204);

    await runDailySync(app, 3);

    expect(await listAmounts(client)).toEqual([]);
  });
});

test("adds nothing when a removed bank is linked again with new ids", async ({
  educator,
  client,
}) => {
  await educator.delete((await syncMonth(client)).path).expect(204);

  await syncMonth(client);

  expect(await listAmounts(client)).toEqual(ALL_AMOUNTS);
});

test.for([
  { event: "relinking", runEvent: syncMonth },
  { event: "importing its statement", runEvent: importMonth },
])(
  "keeps a deleted synced row deleted after $event",
  async ({ runEvent }, { educator, client }) => {
    await syncMonth(client);
    await educator.delete(await getRestaurantPath(client)).expect(204);

    await runEvent(client);

    expect(await listAmounts(client)).toEqual([-9600, -1200, -1200]);
  },
);

test("suggests the synced account for a file that shares one identical row with it", async ({
  client,
}) => {
  await syncMonth(client);

  await importStatement(
    client,
    createCsv(
      "15/10/2026;DROGASIL;-96,00",
      "20/10/2026;NETFLIX;-55,90",
      "21/10/2026;SPOTIFY;-21,90",
    ),
  );

  expect(await listAmounts(client)).toEqual([-9600, -5590, -4000, -2190, -1200, -1200]);
});
