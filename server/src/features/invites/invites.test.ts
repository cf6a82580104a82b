import { expect } from "vitest";
import { createBrowser } from "../../../test/browser.ts";
import {
  createApiCaller,
  createTestClient,
  createTestEducator,
  TEST_PASSWORD,
} from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import { findClient } from "../../db/clientRecords.ts";
import { DAY_MS } from "../../utils/dates.ts";

const VALID_FORM = { password: TEST_PASSWORD, consent: "on" };

async function getInviteLink(app, email) {
  await app.runJobs();
  return app.context.mailer.findLatestLink(email);
}

test("lets the client sign in with the password set on the invite page", async ({
  app,
  client,
}) => {
  await createBrowser(app).submitForm(await getInviteLink(app, client.email), VALID_FORM);

  const response = await createApiCaller(app).post("/sessions", {
    email: client.email,
    password: TEST_PASSWORD,
  });

  expect(response.body.user.clientId).toBe(client.id);
});

test("records the time of consent", async ({ app, client }) => {
  await createBrowser(app).submitForm(await getInviteLink(app, client.email), VALID_FORM);

  expect((await findClient(app.context.db, client.id)).consentedAt).toEqual(
    new Date("2026-10-28T15:00:00Z"),
  );
});

test.for([
  ["a weak password", { password: "1234567890", consent: "on" }, "avoid common words"],
  ["no consent", { password: TEST_PASSWORD }, "This is required."],
])("shows the form again for %s", async ([, values, expectedMessage], { app, client }) => {
  const response = await createBrowser(app).submitForm(
    await getInviteLink(app, client.email),
    values,
  );

  expect(response.status).toBe(422);
  expect(response.text).toContain(expectedMessage);
});

test("refuses a form with a wrong CSRF token", async ({ app, client }) => {
  const response = await createBrowser(app).submitForm(await getInviteLink(app, client.email), {
    ...VALID_FORM,
    csrfToken: "wrong",
  });

  expect(response.status).toBe(403);
});

test.for([
  ["it was used", (app, client, link) => createBrowser(app).submitForm(link, VALID_FORM)],
  ["7 days passed", (app) => app.context.clock.advanceTime(7 * DAY_MS)],
  ["the invite was resent", (app, client) => client.educator.post(`${client.path}/invite`)],
  [
    "the e-mail was corrected",
    (app, client) => client.educator.patch(client.path, { email: "new@example.com" }),
  ],
])("shows the expired page after %s", async ([, invalidateLink], { app, client }) => {
  const link = await getInviteLink(app, client.email);
  await invalidateLink(app, client, link);

  const response = await createBrowser(app).openPage(link);

  expect(response.status).toBe(410);
  expect(response.text).toContain("This link has expired");
});

test("tells only the recipient that the address already has an account", async ({
  app,
  educator,
}) => {
  const { email } = await createTestEducator(app);

  const client = await createTestClient(educator, { email });

  expect(client.inviteStatus).toBe("pending");
  expect(await getInviteLink(app, email)).toBeUndefined();
  expect(app.context.mailer.sentEmails[0].text).toContain("already has a Prumo account");
});

test("escapes markup in the client's name", async ({ app, educator }) => {
  const client = await createTestClient(educator, { name: "<b>Ana</b>" });

  const response = await createBrowser(app).openPage(await getInviteLink(app, client.email));

  expect(response.text).toContain("&lt;b&gt;Ana&lt;/b&gt;");
  expect(app.context.mailer.sentEmails[0].html).toContain("&lt;b&gt;Ana&lt;/b&gt;");
});
