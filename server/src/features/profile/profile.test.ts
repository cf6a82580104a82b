import { expect } from "vitest";
import { createBrowser, signInBrowser } from "../../../test/browser.ts";
import {
  createApiCaller,
  createTestClient,
  createTestEducator,
  createTestTransaction,
  signInClient,
  TEST_PASSWORD,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";

const PASSWORD_FORM = { password: TEST_PASSWORD, newPassword: `new-${TEST_PASSWORD}` };

async function downloadData(user) {
  return (await (await signInBrowser(user)).openPage("/account/data")).body;
}

test("redirects a visitor from the account page to sign-in", async ({ app }) => {
  expect((await createBrowser(app).openPage("/account")).headers.location).toBe(
    "/sign-in?next=/account",
  );
});

test("never redirects to another site after sign-in", async ({ app, educator }) => {
  const response = await createBrowser(app).submitForm("/sign-in?next=//other.example", {
    email: educator.email,
    password: TEST_PASSWORD,
  });

  expect(response.headers.location).toBe("/account");
});

test("explains a wrong password on the sign-in page", async ({ app, educator }) => {
  const response = await createBrowser(app).submitForm("/sign-in", {
    email: educator.email,
    password: "wrong",
  });

  expect(response.text).toContain("Wrong e-mail or password.");
});

test("saves name, time zone and language", async ({ educator }) => {
  const changes = { name: "Marina Lima", timeZone: "America/Manaus", language: "pt-BR" };

  await (await signInBrowser(educator)).submitForm("/account", changes);

  expect((await educator.get("/me")).body).toMatchObject(changes);
});

test.for([
  ["a password change", "/account/password"],
  ["signing out everywhere", "/account/sign-out-everywhere"],
])("%s ends other sessions and fingerprint sign-in", async ([, path], { app, educator }) => {
  const { body: device } = await educator.post("/device-tokens");

  await (await signInBrowser(educator)).submitForm(path, PASSWORD_FORM);

  expect((await educator.get("/me")).status).toBe(401);
  expect((await createApiCaller(app).post("/device-tokens/exchange", device)).status).toBe(401);
});

test("keeps the browser that changed the password signed in", async ({ educator }) => {
  const browser = await signInBrowser(educator);

  await browser.submitForm("/account/password", PASSWORD_FORM);

  expect((await browser.openPage("/account")).status).toBe(200);
});

test.for(["/account/password", "/account/deletion"])(
  "%s changes nothing with a wrong current password",
  async (path, { educator }) => {
    const response = await (
      await signInBrowser(educator)
    ).submitForm(path, { ...PASSWORD_FORM, password: "wrong" });

    expect(response.text).toContain("Wrong e-mail or password.");
    expect((await educator.get("/me")).status).toBe(200);
  },
);

test("downloads an educator's own practice and nobody else's", async ({
  app,
  educator,
  client,
}) => {
  await createTestTransaction(client, { description: "OWN ROW" });
  await createTestTransaction(await createTestClient(await createTestEducator(app)), {
    description: "FOREIGN ROW",
  });

  const { transactions } = await downloadData(educator);

  expect(transactions).toMatchObject([{ description: "OWN ROW", amountCents: -4000 }]);
});

test("leaves the password hash out of the download", async ({ educator }) => {
  expect(Object.keys((await downloadData(educator)).users[0])).toEqual([
    "id",
    "role",
    "name",
    "email",
    "language",
    "timeZone",
    "createdAt",
  ]);
});

test("leaves notes and other clients out of a client's download", async ({ educator, client }) => {
  await createTestClient(educator, { name: "Bruno Tavares" });
  await educator.post(`${client.path}/notes`, { text: "Private note" }).expect(201);

  const data = await downloadData(await signInClient(client));

  expect(data.clients).toMatchObject([{ id: client.id }]);
  expect(JSON.stringify(data)).not.toContain("Private note");
});
