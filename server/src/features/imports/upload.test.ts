import { expect } from "vitest";
import {
  createCsv,
  createTestAccount,
  createTestClient,
  getOverview,
  importStatement,
  listTransactions,
  uploadStatement,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { readStatementFile } from "../../../test/statementFiles.ts";
import { importFiles, imports } from "../../db/tables/imports.ts";
import { DAY_MS } from "../../utils/dates.ts";
import { deleteStaleImportsJob } from "./jobs.ts";

const CSV = createCsv("05/10/2026;UBER *TRIP;-24,50");
const PROTECTED_PDF = readStatementFile("c6_invoice_password.pdf");

async function retryImport(client, statement, fields) {
  await client.educator.post(`${statement.path}/retry`, fields).expect(200);
  await client.educator.app.runJobs();
  return (await client.educator.get(statement.path)).body;
}

test("gives the month's totals after a confirmed import", async ({ client }) => {
  const { month } = await importStatement(client, readStatementFile("twelve_rows.csv"));

  expect(await getOverview(client, month)).toMatchObject({
    month: "2026-10",
    incomeCents: 650_000,
    expenseCents: 287_165,
    reviewCount: 0,
  });
});

test("saves nothing before the confirmation", async ({ client }) => {
  await uploadStatement(client, CSV);

  expect(await listTransactions(client)).toEqual([]);
});

test("saves once for concurrent confirmations", async ({ educator, client }) => {
  const { path } = await uploadStatement(client, CSV);

  const responses = await Promise.all([1, 2].map(() => educator.post(`${path}/confirmation`, {})));

  expect(responses.map(({ body }) => body.savedRowCount)).toEqual([1, 1]);
  expect(await listTransactions(client)).toHaveLength(1);
});

test("fails a file with no rows", async ({ client }) => {
  expect(await uploadStatement(client, createCsv())).toMatchObject({
    status: "failed",
    error: "no_transactions",
  });
});

test.for([
  [10 * 1024 * 1024, 201],
  [10 * 1024 * 1024 + 1, 413],
])(
  "answers a file of %i bytes with %i",
  async ([byteCount, expectedStatus], { educator, client }) => {
    const response = await educator
      .post(`${client.path}/imports`)
      .attach("file", Buffer.alloc(byteCount), "large.csv");

    expect(response.status).toBe(expectedStatus);
  },
);

test("answers 404 for another client's account", async ({ educator, client }) => {
  const account = await createTestAccount(await createTestClient(educator));

  const response = await educator
    .post(`${client.path}/imports`)
    .field({ accountId: account.id })
    .attach("file", Buffer.from(CSV), "extrato.csv");

  expect(response.status).toBe(404);
});

test("reads a protected PDF after a retry with its password", async ({ client }) => {
  const statement = await uploadStatement(client, PROTECTED_PDF);

  const retried = await retryImport(client, statement, { password: "990123" });

  expect([statement.error, retried.status]).toEqual(["password_required", "review"]);
});

test("dates a file with no year after a retry with its last month", async ({
  educator,
  client,
}) => {
  const statement = await uploadStatement(
    client,
    createCsv("28/12;PADARIA;-9,00", "03/01;UBER;-24,50"),
  );

  await retryImport(client, statement, { lastMonth: "2025-01" });

  expect(statement.error).toBe("year_missing");
  expect((await educator.get(`${statement.path}/rows`)).body.items).toMatchObject([
    { statementDate: "2024-12-28" },
    { statementDate: "2025-01-03" },
  ]);
});

test.for(["990123", "wrong"])(
  "erases the password %s when the attempt ends",
  async (password, { app, client }) => {
    await uploadStatement(client, PROTECTED_PDF, { password });

    expect(await app.context.db.select().from(imports)).toMatchObject([
      { encryptedPassword: null },
    ]);
  },
);

test("reads ambiguous columns after a retry with a mapping", async ({ client }) => {
  const statement = await uploadStatement(
    client,
    "01/10/2026;Padaria;-12,50;-3,10\n02/10/2026;Uber;-24,00;-8,75\n03/10/2026;Posto;-90,00;-1,20",
  );

  const retried = await retryImport(client, statement, {
    columnMapping: { date: 0, description: 1, amount: 3 },
  });

  expect([statement.error, retried.review.selectedTotalCents]).toEqual(["mapping_required", -1305]);
});

test("takes the signs of an unsigned sheet from the categories", async ({ client }) => {
  const { warnings } = await importStatement(
    client,
    createCsv("01/10/2026;Salário;5.000,00", "02/10/2026;Aluguel;1.500,00", "03/10/2026;Zé;40,00"),
  );

  expect(warnings).toEqual(["unsigned_amounts"]);
  expect(await getOverview(client)).toMatchObject({ incomeCents: 500_000, expenseCents: 154_000 });
});

test("fails the import when parsing crashes on every attempt", async ({
  app,
  educator,
  client,
}) => {
  app.context.statementParser.parseStatement = () => Promise.reject(new Error("parser crashed"));
  const { path } = await uploadStatement(client, CSV);

  for (let attempt = 2; attempt <= 3; attempt++) await app.skipJobDelays().then(app.runJobs);

  expect((await educator.get(path)).body).toMatchObject({
    status: "failed",
    error: "internal_error",
  });
});

test("deletes the file on confirmation", async ({ app, client }) => {
  await importStatement(client, CSV);

  expect(await app.context.db.$count(importFiles)).toBe(0);
});

test("deletes an unconfirmed file after 7 days", async ({ app, client }) => {
  await uploadStatement(client, CSV);
  app.context.clock.advanceTime(7 * DAY_MS);

  await deleteStaleImportsJob.run(app.context);

  expect(await app.context.db.$count(importFiles)).toBe(0);
});
