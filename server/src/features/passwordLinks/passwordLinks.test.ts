import { expect } from "vitest";
import { createBrowser } from "../../../test/browser.ts";
import { createApiCaller, TEST_PASSWORD } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { HOUR_MS } from "../../utils/dates.ts";

const NEW_PASSWORD = `new-${TEST_PASSWORD}`;

async function requestLink(app, path, email) {
  await createBrowser(app).submitForm(path, { name: "Paula Reis", email });
  await app.runJobs();
  return app.context.mailer.findLatestLink(email);
}

test("creates an educator who can sign in", async ({ app }) => {
  const link = await requestLink(app, "/sign-up", "paula@example.com");
  await createBrowser(app).submitForm(link, { password: NEW_PASSWORD, timeZone: "America/Manaus" });

  const { body } = await createApiCaller(app).post("/sessions", {
    email: "paula@example.com",
    password: NEW_PASSWORD,
  });

  expect(body.user).toMatchObject({
    role: "educator",
    name: "Paula Reis",
    timeZone: "America/Manaus",
    language: "en",
  });
});

test.for(["/sign-up", "/password-reset"])(
  "%s answers alike for known and unknown addresses",
  async (path, { app, educator }) => {
    const browser = createBrowser(app);

    const known = await browser.submitForm(path, { name: "Paula", email: educator.email });
    const unknown = await browser.submitForm(path, { name: "Paula", email: "unknown@example.com" });

    expect(known.text.replace(educator.email, "unknown@example.com")).toBe(unknown.text);
  },
);

test("sends no sign-up link to an address that has an account", async ({ app, educator }) => {
  expect(await requestLink(app, "/sign-up", educator.email)).toBe(
    "http://localhost:3001/password-reset",
  );
});

test("sends no reset e-mail to an unknown address", async ({ app }) => {
  await requestLink(app, "/password-reset", "unknown@example.com");

  expect(app.context.mailer.sentEmails).toEqual([]);
});

test("keeps the typed name when the e-mail is invalid", async ({ app }) => {
  const response = await createBrowser(app).submitForm("/sign-up", {
    name: "Paula Reis",
    email: "paula",
  });

  expect(response.text).toContain('value="Paula Reis"');
  expect(response.text).toContain("Enter an e-mail like");
});

test("sets the new password on a reset", async ({ app, educator }) => {
  await createBrowser(app).submitForm(await requestLink(app, "/password-reset", educator.email), {
    password: NEW_PASSWORD,
  });

  const response = await createApiCaller(app).post("/sessions", {
    email: educator.email,
    password: NEW_PASSWORD,
  });

  expect(response.status).toBe(201);
});

test("ends existing sessions on a reset", async ({ app, educator }) => {
  await createBrowser(app).submitForm(await requestLink(app, "/password-reset", educator.email), {
    password: NEW_PASSWORD,
  });

  expect((await educator.get("/me")).status).toBe(401);
});

test.for([
  [
    "it was used",
    (app, email, link) => createBrowser(app).submitForm(link, { password: NEW_PASSWORD }),
  ],
  ["an hour passed", (app) => app.context.clock.advanceTime(HOUR_MS)],
  ["another was requested", (app, email) => requestLink(app, "/password-reset", email)],
])("expires a reset link after %s", async ([, invalidateLink], { app, educator }) => {
  const link = await requestLink(app, "/password-reset", educator.email);
  await invalidateLink(app, educator.email, link);

  expect((await createBrowser(app).openPage(link)).status).toBe(410);
});

test("refuses a sixth link to one address within an hour", async ({ app }) => {
  const submitRequest = () =>
    createBrowser(app).submitForm("/password-reset", { email: "paula@example.com" });
  for (let index = 0; index < 5; index++) await submitRequest();

  const response = await submitRequest();

  expect(response.status).toBe(429);
  expect(response.text).toContain("Too many attempts");
});
