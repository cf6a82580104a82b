import { expect, vi } from "vitest";
import {
  createCsv,
  getCategoryId,
  importStatement,
  listTransactions,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { builtInCategorizer } from "../../categorization/index.ts";

async function importDuringOutage(app, client) {
  app.context.categorizer = {
    categorizeTransactions: () => Promise.reject(new Error("categorizer is down")),
  };
  await importStatement(client, createCsv("05/10/2026;UBER *TRIP;-24,50"));
  app.context.categorizer = builtInCategorizer;
  return (await listTransactions(client))[0];
}

test("saves rows as uncategorized when the categorizer fails", async ({ app, client }) => {
  expect((await importDuringOutage(app, client)).category.key).toBe("uncategorized");
});

test("categorizes the rows on the retry", async ({ app, client }) => {
  await importDuringOutage(app, client);

  await app.runJobs();

  expect((await listTransactions(client))[0].category.key).toBe("transport");
});

test("keeps an edit made before the retry", async ({ app, educator, client }) => {
  const { id } = await importDuringOutage(app, client);
  await educator.patch(`${client.path}/transactions/${id}`, {
    categoryId: await getCategoryId(educator, "travel"),
  });

  await app.runJobs();

  expect((await listTransactions(client))[0].category.key).toBe("travel");
});

test("sends batches of up to 50 rows", async ({ app, client }) => {
  const categorizeTransactions = vi.fn(builtInCategorizer.categorizeTransactions);
  app.context.categorizer = { categorizeTransactions };

  await importStatement(client, createCsv(...Array(120).fill("05/10/2026;UBER *TRIP;-24,50")));

  expect(categorizeTransactions.mock.calls.map(([batch]) => batch.length)).toEqual([50, 50, 20]);
});
