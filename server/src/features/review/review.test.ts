import { expect } from "vitest";
import {
  createTestClient,
  createTestEducator,
  createTestTransaction,
  getCategoryId,
  listTransactions,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

function createPix(client, fields = {}) {
  return createTestTransaction(client, {
    description: "Transferência enviada pelo Pix - Carlos Nunes",
    amountCents: -8000,
    ...fields,
  });
}

async function assignCategory(client, transactions, key, savesRule = false) {
  const body = {
    transactionIds: transactions.map(({ id }) => id),
    categoryId: await getCategoryId(client.educator, key),
    savesRule,
  };
  await client.educator.post(`${client.path}/categorizations`, body).expect(204);
}

async function getCategoryKey(client, { id }) {
  return (await client.educator.get(`${client.path}/transactions/${id}`)).body.category.key;
}

test("groups the rows to review by merchant, largest first", async ({ educator, client }) => {
  await createPix(client, { description: "Transferência enviada pelo Pix - Joana Lima" });
  await createPix(client);
  await createPix(client);
  await createTestTransaction(client, { description: "UBER *TRIP" });

  expect((await educator.get(`${client.path}/review-groups`)).body.items).toMatchObject([
    { merchantName: "Carlos Nunes", transactionCount: 2, totalCents: -16_000 },
    { merchantName: "Joana Lima", transactionCount: 1 },
  ]);
});

test("changes the category of several rows", async ({ client }) => {
  await assignCategory(
    client,
    [await createPix(client), await createTestTransaction(client)],
    "pets",
  );

  expect((await listTransactions(client)).map(({ category }) => category.key)).toEqual([
    "pets",
    "pets",
  ]);
});

test("applies a rule to earlier and later rows", async ({ client }) => {
  const earlier = await createPix(client);

  await assignCategory(client, [await createPix(client)], "personal_care", true);

  expect(await getCategoryKey(client, earlier)).toBe("personal_care");
  expect(await getCategoryKey(client, await createPix(client))).toBe("personal_care");
});

test("never lets a rule overwrite an edit", async ({ client }) => {
  const edited = await createPix(client);
  await assignCategory(client, [edited], "pets");

  await assignCategory(client, [await createPix(client)], "personal_care", true);

  expect(await getCategoryKey(client, edited)).toBe("pets");
});

test("does not apply a rule for money sent to money received", async ({ client }) => {
  await assignCategory(client, [await createPix(client)], "personal_care", true);

  const received = await createPix(client, {
    description: "Transferência recebida pelo Pix - Carlos Nunes",
    amountCents: 9000,
  });

  expect(received.needsReview).toBe(true);
});

test("does not apply a rule to another client", async ({ educator, client }) => {
  await assignCategory(client, [await createPix(client)], "personal_care", true);

  expect((await createPix(await createTestClient(educator))).category.key).toBe("uncategorized");
});

test("restores the automatic category when a rule is deleted", async ({ educator, client }) => {
  const earlier = await createPix(client);
  await assignCategory(client, [await createPix(client)], "personal_care", true);
  const [rule] = (await educator.get(`${client.path}/rules`)).body.items;

  await educator.delete(`${client.path}/rules/${rule.id}`).expect(204);

  expect(await getCategoryKey(client, earlier)).toBe("uncategorized");
});

test.for([
  [1, true],
  [3, false],
])(
  "suggests the category of %i earlier corrections, with needsReview %s",
  async ([correctionCount, needsReview], { client }) => {
    for (let index = 0; index < correctionCount; index++)
      await assignCategory(client, [await createPix(client)], "pets");

    expect(await createPix(client)).toMatchObject({ category: { key: "pets" }, needsReview });
  },
);

test("answers 404 for another educator's category", async ({ app, educator, client }) => {
  const body = {
    transactionIds: [(await createPix(client)).id],
    categoryId: await getCategoryId(await createTestEducator(app), "pets"),
  };

  expect((await educator.post(`${client.path}/categorizations`, body)).status).toBe(404);
});
