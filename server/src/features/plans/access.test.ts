import { expect } from "vitest";
import { createBrowser } from "../../../test/browser.ts";
import { listNotifications } from "../../../test/coachingFactories.ts";
import { createTestClient, signInClient } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { createReadyPlan } from "../../../test/planFactories.ts";
import { MINUTE_MS } from "../../utils/dates.ts";

async function listReadStatuses(user, path: string) {
  const responses = await Promise.all([
    user.get(path),
    user.get(`${path}/pdf`),
    user.post(`${path}/pdf-link`),
  ]);
  return responses.map((response) => response.status);
}

async function createPdfUrl(user, plan) {
  return (await user.post(`${plan.path}/pdf-link`).expect(200)).body.url;
}

async function createReleasedPlan(client) {
  const plan = await createReadyPlan(client);
  await client.educator.put(`${plan.path}/release`).expect(204);
  return plan;
}

test("hides an unreleased plan and its PDF from the client", async ({ client }) => {
  const clientUser = await signInClient(client);

  const plan = await createReadyPlan(client);

  expect(await listReadStatuses(clientUser, plan.path)).toEqual([404, 404, 404]);
  expect((await clientUser.get(`${client.path}/plans`)).body.items).toEqual([]);
});

test("lets the client read a released plan", async ({ client }) => {
  const clientUser = await signInClient(client);

  const plan = await createReleasedPlan(client);

  expect(await listReadStatuses(clientUser, plan.path)).toEqual([200, 200, 200]);
});

test("notifies the client once of a repeated release", async ({ educator, client }) => {
  const clientUser = await signInClient(client);
  const plan = await createReleasedPlan(client);

  await educator.put(`${plan.path}/release`);

  expect(await listNotifications(clientUser)).toMatchObject([
    { type: "plan_released", subjectId: plan.id, month: "2026-09" },
  ]);
});

test("answers 404 for a plan under another client's path", async ({ educator, client }) => {
  const plan = await createReadyPlan(await createTestClient(educator));

  expect(await listReadStatuses(educator, `${client.path}/plans/${plan.id}`)).toEqual([
    404, 404, 404,
  ]);
});

test("opens the PDF by its link without a session", async ({ app, educator, client }) => {
  const url = await createPdfUrl(educator, await createReadyPlan(client));

  const response = await createBrowser(app).openPage(url);

  expect(response.headers).toMatchObject({
    "content-type": "application/pdf",
    "content-disposition": 'inline; filename="action-plan-ana-teste-2026-09.pdf"',
  });
});

test("expires a link after 5 minutes", async ({ app, educator, client }) => {
  const url = await createPdfUrl(educator, await createReadyPlan(client));

  app.context.clock.advanceTime(5 * MINUTE_MS);

  expect((await createBrowser(app).openPage(url)).status).toBe(410);
});

test("answers 404 for a truncated link", async ({ app, educator, client }) => {
  const url = await createPdfUrl(educator, await createReadyPlan(client));

  expect((await createBrowser(app).openPage(url.slice(0, -4))).status).toBe(404);
});

test("ends the client's link when the plan is withdrawn", async ({ app, educator, client }) => {
  const plan = await createReleasedPlan(client);
  const url = await createPdfUrl(await signInClient(client), plan);

  await educator.delete(`${plan.path}/release`);

  expect((await createBrowser(app).openPage(url)).status).toBe(404);
});
