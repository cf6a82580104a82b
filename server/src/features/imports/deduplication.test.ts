import { expect } from "vitest";
import {
  createCsv,
  createTestAccount,
  importStatement,
  listTransactions,
  uploadStatement,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { readStatementFile } from "../../../test/statementFiles.ts";

const FARE = "05/10/2026;UBER *TRIP;-24,50";
const LUNCH = "06/10/2026;RESTAURANTE AURORA;-40,00";

test.for([
  ["two identical rows", [createCsv(FARE, FARE)], 2],
  ["a file imported twice", [createCsv(FARE, FARE), createCsv(FARE, FARE)], 2],
  ["a later export with one more identical row", [createCsv(FARE), createCsv(FARE, FARE)], 2],
  ["an export in another letter case", [createCsv(FARE), createCsv(FARE.toLowerCase())], 1],
  ["equal rows on consecutive days", [createCsv(FARE), createCsv(FARE.replace("05/", "06/"))], 2],
  [
    "overlapping exports",
    ["nubank_account.csv", "nubank_account_overlap.csv"].map(readStatementFile),
    26,
  ],
  [
    "installments that repeat date, amount and description",
    ["c6_card.csv", "c6_card_next_month.csv"].map(readStatementFile),
    40,
  ],
])("stores the right count for %s", async ([, contents, expectedCount], { client }) => {
  for (const content of contents) await importStatement(client, content);

  expect(await listTransactions(client)).toHaveLength(expectedCount);
});

test("saves every previewed row of a file whose identifiers repeat", async ({ client }) => {
  const statement = await importStatement(client, readStatementFile("bb_account.ofx"));

  expect(statement.savedRowCount).toBe(
    JSON.parse(readStatementFile("bb_account.ofx.expected.json")).rows.length,
  );
});

test("keeps equal rows of different accounts", async ({ client }) => {
  for (const account of [await createTestAccount(client), await createTestAccount(client)]) {
    await importStatement(client, createCsv(FARE), { accountId: account.id });
  }

  expect(await listTransactions(client)).toHaveLength(2);
});

test("shows a row with a stored row's date and amount as an unselected possible duplicate", async ({
  educator,
  client,
}) => {
  await importStatement(client, createCsv(FARE));

  const { path } = await uploadStatement(
    client,
    createCsv("05/10/2026;Compra no débito - Uber;-24,50"),
  );

  expect((await educator.get(`${path}/rows`)).body.items).toMatchObject([
    { duplicateStatus: "possible_duplicate", isSelected: false },
  ]);
});

test("matches a row again after it was edited", async ({ educator, client }) => {
  await importStatement(client, createCsv(FARE));
  const [{ id }] = await listTransactions(client);
  await educator
    .patch(`${client.path}/transactions/${id}`, {
      date: "2026-09-01",
      description: "Táxi",
      amountCents: -3000,
    })
    .expect(200);

  expect((await importStatement(client, createCsv(FARE))).savedRowCount).toBe(0);
});

test.for([
  ["the amount before an edit", { amountCents: -1225 }, "05/10/2026;Compra Uber;-24,50"],
  ["a corrected date", { date: "2026-10-08" }, "08/10/2026;Compra Uber;-24,50"],
])("leaves out another export's row that has %s", async ([, edits, line], { educator, client }) => {
  await importStatement(client, createCsv(FARE));
  const [{ id }] = await listTransactions(client);
  await educator.patch(`${client.path}/transactions/${id}`, edits).expect(200);

  expect((await importStatement(client, createCsv(line))).savedRowCount).toBe(0);
});

test("saves once when two uploads of one file are confirmed together", async ({
  educator,
  client,
}) => {
  const statements = [
    await uploadStatement(client, createCsv(FARE)),
    await uploadStatement(client, createCsv(FARE)),
  ];

  await Promise.all(
    statements.map(({ path }) => educator.post(`${path}/confirmation`, {}).expect(200)),
  );

  expect(await listTransactions(client)).toHaveLength(1);
});

test("refuses to save another count than the review showed, and refreshes the review", async ({
  educator,
  client,
}) => {
  const { path } = await uploadStatement(client, createCsv(FARE, LUNCH));
  await importStatement(client, createCsv(FARE));

  const response = await educator.post(`${path}/confirmation`, { expectedRowCount: 2 });

  expect(response.body.code).toBe("review_outdated");
  expect((await educator.get(path)).body.review.selectedCount).toBe(1);
});

test("suggests the account that holds a file of the same layout", async ({ client }) => {
  const account = await createTestAccount(client);
  await importStatement(client, createCsv(FARE), { accountId: account.id });

  expect((await uploadStatement(client, createCsv(LUNCH))).account.id).toBe(account.id);
});

test("suggests a new account for another bank's file", async ({ client }) => {
  await importStatement(client, readStatementFile("nubank_account.csv"));

  expect(
    (await uploadStatement(client, readStatementFile("inter_account.csv"))).account.id,
  ).toBeNull();
});

test("suggests a new account for a card row with only the date and amount of a bank row", async ({
  client,
}) => {
  await importStatement(client, createCsv(FARE));

  const { account } = await uploadStatement(client, "date,title,amount\n2026-10-05,iFood,24.50");

  expect(account).toMatchObject({ id: null, type: "credit_card" });
});

test("reuses the empty account that an undone import left", async ({ educator, client }) => {
  await educator.delete((await importStatement(client, createCsv(FARE))).path);

  await importStatement(client, createCsv(FARE));

  expect((await educator.get(`${client.path}/accounts`)).body.items).toMatchObject([
    { transactionCount: 1 },
  ]);
});

test("undoes only the rows that no other import contained", async ({ educator, client }) => {
  const { path } = await importStatement(client, createCsv(FARE, LUNCH));
  await importStatement(client, createCsv(FARE));

  await educator.delete(path).expect(204);

  expect(await listTransactions(client)).toMatchObject([{ description: "UBER *TRIP" }]);
});
