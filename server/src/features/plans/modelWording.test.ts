import { expect } from "vitest";
import { FakeLanguageModel } from "../../../dev/fakes/FakeLanguageModel.ts";
import { test } from "../../../test/fixtures.ts";
import { createReadyPlan } from "../../../test/planFactories.ts";

const BUILT_IN_OPENING = /^In September you received R\$\s5\.000,00/;

function createRewordedPlan(client, rewordSummary) {
  client.educator.app.context.languageModel = new FakeLanguageModel(({ texts }) => ({
    texts: texts.with(0, rewordSummary(texts[0])),
  }));
  return createReadyPlan(client);
}

test("claims no model when none is configured", async ({ client }) => {
  expect((await createReadyPlan(client)).isWordedByModel).toBe(false);
});

test("uses the model's wording with the computed figures", async ({ client }) => {
  const plan = await createRewordedPlan(client, (summary) =>
    summary.replace("you received", "you earned"),
  );

  expect(plan).toMatchObject({
    summary: expect.stringMatching(/you earned R\$\s5\.000,00/),
    isWordedByModel: true,
  });
});

test("sends no name and no figure", async ({ app, client }) => {
  await createRewordedPlan(client, String);

  expect(JSON.stringify(app.context.languageModel.inputs).replace(/\[\[\d+\]\]/g, "")).not.toMatch(
    /\d|Aurora|Ana/,
  );
});

test.for([
  ["adds a figure", (summary) => `${summary} Save R$ 900,00.`],
  ["adds a figure in words", (summary) => `${summary} Save a thousand.`],
  ["drops a figure", (summary) => summary.replace("[[0]]", "a lot")],
  ["recommends a product", (summary) => `${summary} Buy a CDB.`],
  ["is malformed", () => null],
])("keeps the built-in wording when the reply %s", async ([, rewordSummary], { client }) => {
  const plan = await createRewordedPlan(client, rewordSummary);

  expect(plan).toMatchObject({
    status: "ready",
    summary: expect.stringMatching(BUILT_IN_OPENING),
    isWordedByModel: false,
  });
});
