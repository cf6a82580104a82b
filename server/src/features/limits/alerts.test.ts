import { expect } from "vitest";
import {
  createTestLimit,
  getClientResource,
  listNotifications,
} from "../../../test/coachingFactories.ts";
import {
  createCsv,
  createTestTransaction,
  importStatement,
  signInClient,
  uploadStatement,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

async function listAlertMonths(user) {
  return (await listNotifications(user)).map((notification) => notification.month);
}

test("alerts the educator and the client when an import exceeds a limit", async ({
  educator,
  client,
}) => {
  const clientUser = await signInClient(client);
  const limit = await createTestLimit(client);
  await createTestTransaction(client, { amountCents: -48_000 });

  await importStatement(client, createCsv("20/10/2026;IFOOD;-40,00"));

  const expectedAlert = {
    type: "limit_exceeded",
    subjectId: limit.id,
    clientId: client.id,
    clientName: "Ana Teste",
    category: { name: "Food" },
    month: "2026-10",
    monthlyCents: 50_000,
    spentCents: 52_000,
    overCents: 2000,
  };
  expect(await listNotifications(educator)).toMatchObject([expectedAlert]);
  expect(await listNotifications(clientUser)).toMatchObject([expectedAlert]);
});

test("sends no second alert in the same month", async ({ educator, client }) => {
  await createTestLimit(client);
  await createTestTransaction(client, { amountCents: -52_000 });

  await importStatement(client, createCsv("21/10/2026;IFOOD;-30,00"));

  expect(await listAlertMonths(educator)).toEqual(["2026-10"]);
});

test("sends one alert for two imports confirmed at once", async ({ educator, client }) => {
  await createTestLimit(client);
  const first = await uploadStatement(client, createCsv("20/10/2026;IFOOD;-600,00"));
  const second = await uploadStatement(client, createCsv("21/10/2026;IFOOD;-700,00"));

  await Promise.all(
    [first, second].map(({ path }) => educator.post(`${path}/confirmation`, {}).expect(200)),
  );

  expect(await listAlertMonths(educator)).toEqual(["2026-10"]);
});

test("sends no alert for spending equal to the limit", async ({ educator, client }) => {
  await createTestLimit(client);

  await createTestTransaction(client, { amountCents: -50_000 });

  expect(await listAlertMonths(educator)).toEqual([]);
});

test("sends no alert for a month before the limit was created", async ({ educator, client }) => {
  await createTestLimit(client);

  await createTestTransaction(client, { date: "2026-09-20", amountCents: -90_000 });

  expect(await listAlertMonths(educator)).toEqual([]);
});

test("alerts for the current and the previous month only", async ({ app, educator, client }) => {
  await createTestLimit(client);
  app.context.clock.setTime("2026-12-25T15:00:00Z");
  const dates = ["20/10/2026", "20/11/2026", "20/12/2026", "20/01/2027"];

  await importStatement(client, createCsv(...dates.map((date) => `${date};IFOOD;-600,00`)));

  expect(await listAlertMonths(educator)).toEqual(["2026-12", "2026-11"]);
});

test("takes the current month from the educator's time zone", async ({ app, educator, client }) => {
  app.context.clock.setTime("2026-11-01T02:00:00Z");
  await createTestLimit(client);

  await createTestTransaction(client, { date: "2026-10-31", amountCents: -52_000 });

  expect(await listAlertMonths(educator)).toEqual(["2026-10"]);
});

test("alerts when a limit is lowered below the amount spent", async ({ educator, client }) => {
  const limit = await createTestLimit(client);
  await createTestTransaction(client, { amountCents: -48_000 });

  await educator.patch(limit.path, { monthlyCents: 40_000 });

  expect(await listAlertMonths(educator)).toEqual(["2026-10"]);
});

test("alerts when a transaction is moved into the category", async ({ educator, client }) => {
  const { categoryId } = await createTestLimit(client);
  const { id } = await createTestTransaction(client, {
    description: "Uber *Trip",
    amountCents: -52_000,
  });

  await educator.patch(`${client.path}/transactions/${id}`, { categoryId });

  expect(await listAlertMonths(educator)).toEqual(["2026-10"]);
});

test("derives lastAlertMonth from the stored alert", async ({ client }) => {
  await createTestLimit(client);

  await createTestTransaction(client, { amountCents: -52_000 });

  expect((await getClientResource(client, "limits")).items[0].lastAlertMonth).toBe("2026-10");
});

test("deletes a limit's notifications with it", async ({ educator, client }) => {
  const limit = await createTestLimit(client);
  await createTestTransaction(client, { amountCents: -52_000 });

  await educator.delete(limit.path).expect(204);

  expect(await listAlertMonths(educator)).toEqual([]);
});
