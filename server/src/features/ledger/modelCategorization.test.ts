import { expect } from "vitest";
import { FakeLanguageModel } from "../../../dev/fakes/FakeLanguageModel.ts";
import {
  createCsv,
  getCategoryId,
  importStatement,
  listTransactions,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

const UNKNOWN_ROW = "05/10/2026;KWZ ZAFIR 0042;-30,00";

function categorizeAsFood(input, confidence = 0.9) {
  return { results: input.map(({ index }) => ({ index, categoryKey: "food", confidence })) };
}

async function importWithModel(client, createReply, lines = [UNKNOWN_ROW]) {
  const { app } = client.educator;
  app.context.languageModel = new FakeLanguageModel(createReply);
  await importStatement(client, createCsv(...lines));
  await app.runJobs();
  return app.context.languageModel;
}

test("applies the model's category, and says that a model chose it", async ({ client }) => {
  await importWithModel(client, categorizeAsFood);

  expect(await listTransactions(client)).toMatchObject([
    { category: { key: "food" }, needsReview: false, isCategorizedByModel: true },
  ]);
});

test("keeps the model's category when the date is edited", async ({ educator, client }) => {
  await importWithModel(client, categorizeAsFood);
  const [{ id }] = await listTransactions(client);

  const response = await educator.patch(`${client.path}/transactions/${id}`, {
    date: "2026-10-06",
  });

  expect(response.body).toMatchObject({ category: { key: "food" }, isCategorizedByModel: true });
});

test("keeps a row in Review when the model is unsure", async ({ client }) => {
  await importWithModel(client, (input) => categorizeAsFood(input, 0.5));

  expect(await listTransactions(client)).toMatchObject([{ needsReview: true }]);
});

test("sends only the redacted merchants of unsure rows", async ({ client }) => {
  const lines = [
    UNKNOWN_ROW,
    "05/10/2026;UBER *TRIP;-24,50",
    "05/10/2026;PIX ENVIADO CARLOS NUNES 529.982.247-25;-80,00",
  ];

  const model = await importWithModel(client, categorizeAsFood, lines);

  expect(model.inputs).toEqual([[{ index: 0, merchant: "kwz zafir" }]]);
});

test("continues past the first batch", async ({ client }) => {
  await importWithModel(client, categorizeAsFood, Array(60).fill(UNKNOWN_ROW));

  expect((await listTransactions(client)).filter((row) => row.needsReview)).toEqual([]);
});

test.for([
  ["a missing index", { results: [] }],
  [
    "a transfer category",
    { results: [{ index: 0, categoryKey: "own_transfer", confidence: 0.9 }] },
  ],
  ["a confidence over 1", { results: [{ index: 0, categoryKey: "food", confidence: 90 }] }],
])("changes nothing after a reply with %s", async ([, reply], { client }) => {
  await importWithModel(client, () => reply);

  expect(await listTransactions(client)).toMatchObject([
    { category: { key: "uncategorized" }, isCategorizedByModel: false },
  ]);
});

test("retries after a failure", async ({ app, client }) => {
  const model = await importWithModel(client, () => null);
  model.createReply = categorizeAsFood;

  await app.skipJobDelays().then(app.runJobs);

  expect((await listTransactions(client))[0].category.key).toBe("food");
});

test("keeps an edit made before the retry", async ({ app, educator, client }) => {
  const model = await importWithModel(client, () => null);
  model.createReply = categorizeAsFood;
  const [{ id }] = await listTransactions(client);
  await educator.patch(`${client.path}/transactions/${id}`, {
    categoryId: await getCategoryId(educator, "pets"),
  });

  await app.skipJobDelays().then(app.runJobs);

  expect((await listTransactions(client))[0].category.key).toBe("pets");
});
