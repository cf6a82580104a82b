import { expect } from "vitest";
import {
  createTestAccount,
  createTestTransaction,
  importStatement,
  listTransactions,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { readStatementFile } from "../../../test/statementFiles.ts";

test("has no balance until a statement gives one", async ({ client }) => {
  expect(await createTestAccount(client)).toMatchObject({ balanceCents: null, balanceDate: null });
});

test("takes the balance from a statement's closing balance", async ({ educator, client }) => {
  await importStatement(client, readStatementFile("inter_account.csv"));

  expect((await educator.get(`${client.path}/accounts`)).body.items).toMatchObject([
    { balanceCents: 154_021 },
  ]);
});

test("renames an account", async ({ educator, client }) => {
  const { id } = await createTestAccount(client);

  expect((await educator.patch(`${client.path}/accounts/${id}`, { name: "Itaú" })).body.name).toBe(
    "Itaú",
  );
});

test("deletes an account with its transactions", async ({ educator, client }) => {
  const { id } = await createTestAccount(client);
  await createTestTransaction(client, { accountId: id });

  await educator.delete(`${client.path}/accounts/${id}`).expect(204);

  expect(await listTransactions(client)).toEqual([]);
});
