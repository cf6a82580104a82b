import { expect } from "vitest";
import { createClientResource, getClientResource } from "../../../test/coachingFactories.ts";
import { test } from "../../../test/fixtures.ts";

test("lists the newest note first, with its line breaks", async ({ app, client }) => {
  await createClientResource(client, "notes", { text: "First meeting" });
  app.context.clock.advanceTime(1000);
  await createClientResource(client, "notes", { text: "Financing\nPrice: R$ 1.434,71" });

  const { items } = await getClientResource(client, "notes");

  expect(items.map((note) => note.text)).toEqual([
    "Financing\nPrice: R$ 1.434,71",
    "First meeting",
  ]);
});

test.for([
  { text: " ", expectedError: "required" },
  { text: "a".repeat(5001), expectedError: "too_long" },
])("rejects a text with $expectedError", async ({ text, expectedError }, { educator, client }) => {
  const response = await educator.post(`${client.path}/notes`, { text });

  expect(response.body.fieldErrors).toEqual({ text: expectedError });
});
