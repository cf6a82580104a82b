import { expect } from "vitest";
import {
  createCsv,
  getCategoryId,
  listTransactions,
  uploadStatement,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { readStatementFile } from "../../../test/statementFiles.ts";

const CSV = createCsv("05/10/2026;UBER *TRIP;-24,50");
const DOLLAR_CSV = "Date,Description,Amount,Currency\n2026-10-05,AMAZON,-42.90,USD";

async function openReview(client, content = CSV) {
  const statement = await uploadStatement(client, content);
  const [firstRow] = (await client.educator.get(`${statement.path}/rows`)).body.items;
  return { ...statement, firstRow, firstRowPath: `${statement.path}/rows/${firstRow.id}` };
}

async function saveReview(client, { path }) {
  await client.educator.post(`${path}/confirmation`, {}).expect(200);
  return listTransactions(client);
}

test("leaves out an excluded row", async ({ educator, client }) => {
  const review = await openReview(client);

  await educator.patch(review.firstRowPath, { isSelected: false });

  expect(await saveReview(client, review)).toEqual([]);
});

test("leaves out a row in another currency", async ({ client }) => {
  const review = await openReview(client, DOLLAR_CSV);

  expect(await saveReview(client, review)).toEqual([]);
});

test("saves a row in another currency once its amount is converted", async ({
  educator,
  client,
}) => {
  const review = await openReview(client, DOLLAR_CSV);

  await educator.patch(review.firstRowPath, { amountCents: -23_166 });

  expect(await saveReview(client, review)).toMatchObject([{ amountCents: -23_166 }]);
});

test("saves a row's edits", async ({ educator, client }) => {
  const review = await openReview(client);
  const edits = {
    date: "2026-10-07",
    description: "Ração",
    amountCents: -9900,
    categoryId: await getCategoryId(educator, "food"),
  };

  await educator.patch(review.firstRowPath, edits);

  expect(await saveReview(client, review)).toMatchObject([edits]);
});

test("saves an added row", async ({ educator, client }) => {
  const review = await openReview(client);

  await educator.post(`${review.path}/rows`, {
    date: "2026-10-09",
    description: "DROGASIL",
    amountCents: -1500,
  });

  expect((await saveReview(client, review))[0]).toMatchObject({
    amountCents: -1500,
    category: { key: "health" },
  });
});

test("inverts signs once for a repeated request", async ({ educator, client }) => {
  const review = await openReview(client);

  await educator.patch(review.path, { isSignInverted: true });
  await educator.patch(review.path, { isSignInverted: true });

  expect(await saveReview(client, review)).toMatchObject([{ amountCents: 2450 }]);
});

test("keeps the signs and the inversion flag in step under concurrent requests", async ({
  educator,
  client,
}) => {
  const { path } = await openReview(client);

  await Promise.all(
    [true, false].map((isSignInverted) => educator.patch(path, { isSignInverted })),
  );

  const { isSignInverted, selectedTotalCents } = (await educator.get(path)).body.review;
  expect(selectedTotalCents).toBe(isSignInverted ? 2450 : -2450);
});

test("creates the account that the user named", async ({ educator, client }) => {
  const review = await openReview(client);

  await educator.patch(review.path, { account: { name: "Conta conjunta", type: "checking" } });

  expect(await saveReview(client, review)).toMatchObject([{ accountName: "Conta conjunta" }]);
});

test.for([
  ["nubank_invoice_dec_jan.pdf", 100],
  ["inter_account.csv", -100],
])(
  "moves the total check of %s by %i when R$ 1 more goes out",
  async ([fileName, expectedDifference], { educator, client }) => {
    const review = await openReview(client, readStatementFile(fileName));

    await educator.patch(review.firstRowPath, { amountCents: review.firstRow.amountCents - 100 });

    const { actualCents, expectedCents } = (await educator.get(review.path)).body.review.totalCheck;
    expect(actualCents - expectedCents).toBe(expectedDifference);
  },
);
