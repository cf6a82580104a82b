import { expect } from "vitest";
import {
  createCsv,
  createTestAccount,
  createTestTransaction,
  getCategoryId,
  importStatement,
  listTransactions,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

const CSV = createCsv(
  "30/09/2026;Café Grão;-6,50",
  "05/10/2026;SALARIO;5.000,00",
  "05/10/2026;APLICACAO POUPANCA;-1.000,00",
  "05/10/2026;UBER 100% *TRIP;-24,50",
);

test.for([
  ["month=2026-09", ["Café Grão"]],
  ["kind=income", ["SALARIO"]],
  ["kind=expense&month=2026-10", ["UBER 100% *TRIP"]],
  ["search=CAFE", ["Café Grão"]],
  ["search=24,5", ["UBER 100% *TRIP"]],
  ["search=R$ 24,50", ["UBER 100% *TRIP"]],
  ["search=%25", ["UBER 100% *TRIP"]],
])("filters by %s", async ([query, expectedDescriptions], { client }) => {
  await importStatement(client, CSV);

  expect((await listTransactions(client, query)).map((row) => row.description)).toEqual(
    expectedDescriptions,
  );
});

test("filters by account", async ({ client }) => {
  const account = await createTestAccount(client);
  const { id } = await createTestTransaction(client, { accountId: account.id });
  await createTestTransaction(client);

  expect(await listTransactions(client, `accountId=${account.id}`)).toMatchObject([{ id }]);
});

test("filters by category", async ({ educator, client }) => {
  await importStatement(client, CSV);

  expect(
    await listTransactions(client, `categoryId=${await getCategoryId(educator, "salary")}`),
  ).toMatchObject([{ description: "SALARIO" }]);
});

test("continues from a cursor with no gap or repetition", async ({ educator, client }) => {
  await importStatement(client, CSV);

  const first = (await educator.get(`${client.path}/transactions?limit=2`)).body;
  const second = (
    await educator.get(`${client.path}/transactions?limit=2&cursor=${first.nextCursor}`)
  ).body;

  expect([...first.items, ...second.items].map((row) => row.amountCents)).toEqual([
    -2450, -100_000, 500_000, -650,
  ]);
  expect(second.nextCursor).toBeNull();
});

test("totals a whole day, without transfers, when the page ends inside it", async ({
  educator,
  client,
}) => {
  await importStatement(client, CSV);

  expect((await educator.get(`${client.path}/transactions?limit=1`)).body.dayTotals).toEqual({
    "2026-10-05": 497_550,
  });
});

test("keeps two identical manual entries", async ({ client }) => {
  const account = await createTestAccount(client);

  await createTestTransaction(client, { accountId: account.id });
  await createTestTransaction(client, { accountId: account.id });

  expect(await listTransactions(client)).toHaveLength(2);
});

test("rejects a zero amount and an impossible date", async ({ educator, client }) => {
  const response = await educator.post(`${client.path}/transactions`, {
    date: "2026-02-30",
    description: "Padaria",
    amountCents: 0,
  });

  expect(response.body.fieldErrors).toEqual({ date: "invalid", amountCents: "out_of_range" });
});

test("deletes a transaction", async ({ educator, client }) => {
  const { id } = await createTestTransaction(client);

  await educator.delete(`${client.path}/transactions/${id}`).expect(204);

  expect(await listTransactions(client)).toEqual([]);
});

test("exports a formula as text and an amount as a number", async ({ educator, client }) => {
  await createTestTransaction(client, { description: '=SUM(A1;"x")', amountCents: -123_456 });

  const response = await educator.get(`${client.path}/transaction-export`);

  expect(response.text.split("\r\n")[1]).toBe(
    `"2026-10-05";"'=SUM(A1;""x"")";"Uncategorized";;-1234,56`,
  );
});

test("exports every row of a long history once, under one header", async ({ educator, client }) => {
  const lines = Array.from({ length: 1001 }, (_, index) => `05/10/2026;PADARIA;-${index + 1},00`);
  await importStatement(client, createCsv(...lines));

  const response = await educator.get(`${client.path}/transaction-export`);

  const amounts = response.text
    .trim()
    .split("\r\n")
    .slice(1)
    .map((line) => line.split(";").at(-1));
  expect(amounts).toEqual(lines.map((line) => line.split(";").at(-1)).reverse());
});

test("keeps both of two concurrent edits", async ({ educator, client }) => {
  const path = `${client.path}/transactions/${(await createTestTransaction(client)).id}`;
  const categoryId = await getCategoryId(educator, "pets");

  await Promise.all([
    educator.patch(path, { categoryId }),
    educator.patch(path, { amountCents: -700 }),
  ]);

  expect(await listTransactions(client)).toMatchObject([{ categoryId, amountCents: -700 }]);
});

test("matches a manual bill payment by its corrected date", async ({ educator, client }) => {
  await importStatement(client, "date,title,amount\n2026-09-20,iFood,40.00");
  const { id } = await createTestTransaction(client, {
    date: "2026-01-05",
    description: "Pagamento de fatura",
  });

  const response = await educator.patch(`${client.path}/transactions/${id}`, {
    date: "2026-10-05",
  });

  expect(response.body.category.key).toBe("card_payment");
});

test("refuses to move an imported transaction to another account", async ({ educator, client }) => {
  await importStatement(client, CSV);
  const [{ id }] = await listTransactions(client);
  const { id: accountId } = await createTestAccount(client, "savings");

  const response = await educator.patch(`${client.path}/transactions/${id}`, { accountId });

  expect(response.body.fieldErrors).toEqual({ accountId: "invalid" });
});

test("rejects a cursor with an impossible year", async ({ educator, client }) => {
  const response = await educator.get(`${client.path}/transactions?cursor=0000-01-01_1`);

  expect(response.body.fieldErrors).toEqual({ cursor: "invalid" });
});
