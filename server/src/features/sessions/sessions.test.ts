import { expect } from "vitest";
import { createApiCaller, signInClient, TEST_PASSWORD } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { sessions } from "../../db/tables/users.ts";
import { DAY_MS } from "../../utils/dates.ts";

function signIn(app, email, password) {
  return createApiCaller(app).post("/sessions", { email, password });
}

test("returns a token that authenticates requests", async ({ app, educator }) => {
  const { body } = await signIn(app, educator.email, TEST_PASSWORD);

  const response = await createApiCaller(app, body.token).get("/me");

  expect(response.body).toMatchObject({ id: educator.id, role: "educator", clientId: null });
});

test("ignores case and surrounding spaces in the e-mail", async ({ app, educator }) => {
  const response = await signIn(app, ` ${educator.email.toUpperCase()} `, TEST_PASSWORD);

  expect(response.status).toBe(201);
});

test("returns a client's clientId", async ({ app, client }) => {
  await signInClient(client);

  const { body } = await signIn(app, client.email, TEST_PASSWORD);

  expect(body.user).toMatchObject({ role: "client", clientId: client.id });
});

test("gives the same refusal for a wrong password and an unknown e-mail", async ({
  app,
  educator,
}) => {
  const wrongPassword = await signIn(app, educator.email, "wrong");
  const unknownEmail = await signIn(app, "unknown@example.com", "wrong");

  expect([wrongPassword.status, wrongPassword.body.code]).toEqual([401, "invalid_credentials"]);
  expect(unknownEmail.body).toEqual(wrongPassword.body);
});

test("refuses the correct password after 10 failures", async ({ app, educator }) => {
  await Promise.all(Array.from({ length: 10 }, () => signIn(app, educator.email, "wrong")));

  const response = await signIn(app, educator.email, TEST_PASSWORD);

  expect([response.status, response.body.code]).toEqual([429, "rate_limited"]);
});

test("does not throttle successful sign-ins", async ({ app, educator }) => {
  for (let index = 0; index < 10; index++) await signIn(app, educator.email, TEST_PASSWORD);

  expect((await signIn(app, educator.email, TEST_PASSWORD)).status).toBe(201);
});

test("revokes the token on sign-out", async ({ educator }) => {
  await educator.delete("/sessions/current").expect(204);

  expect((await educator.get("/me")).status).toBe(401);
});

test("expires a token after 90 days", async ({ app, educator }) => {
  app.context.clock.advanceTime(90 * DAY_MS);

  expect((await educator.get("/me")).status).toBe(401);
});

test("stores no plain token", async ({ app, educator }) => {
  const rows = await app.context.db.select().from(sessions);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(educator.token);
});
