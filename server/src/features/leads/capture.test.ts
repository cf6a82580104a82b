import { expect } from "vitest";
import { createBrowser } from "../../../test/browser.ts";
import { test } from "../../../test/fixtures.ts";
import {
  createTestLead,
  getCaptureUrl,
  listItems,
  VISITOR,
} from "../../../test/practiceFactories.ts";

async function submitContact(educator, values = {}, query = "") {
  return createBrowser(educator.app).submitForm((await getCaptureUrl(educator)) + query, {
    ...VISITOR,
    ...values,
  });
}

test("shows the educator's name and headline as text", async ({ app, educator }) => {
  const { body } = await educator.put("/capture-page", {
    headline: "<b>Out of debt</b>",
    introduction: "",
  });

  const { text } = await createBrowser(app).openPage(body.url);

  expect(text).toContain("<strong>Marina Educadora</strong>");
  expect(text).toContain("<h1>&lt;b&gt;Out of debt&lt;/b&gt;</h1>");
});

test.for(["/contact/nobody", "/contact/%00", "/book/nobody"])(
  "answers 404 for %s",
  async (path, { app }) => {
    expect((await createBrowser(app).openPage(path)).status).toBe(404);
  },
);

test("stores a new lead with the time of consent", async ({ educator }) => {
  await submitContact(educator);

  expect(await listItems(educator, "/leads")).toMatchObject([
    {
      name: "João Prado",
      phone: "+5511965432109",
      stage: "new",
      consentedAt: "2026-10-28T15:00:00.000Z",
    },
  ]);
});

test.for([
  ["", "capture_page"],
  ["?source=instagram", "instagram"],
  ["?utm_source=podcast", "podcast"],
  ["?source=%00", "capture_page"],
])("reads the link query %j as source %s", async ([query, expectedSource], { educator }) => {
  await submitContact(educator, {}, query);

  expect(await listItems(educator, "/leads")).toMatchObject([{ source: expectedSource }]);
});

test("gives one lead and one notification for repeated submissions", async ({ educator }) => {
  await Promise.all(Array.from({ length: 5 }, () => submitContact(educator)));

  expect(await listItems(educator, "/leads")).toHaveLength(1);
  expect(await listItems(educator, "/notifications")).toMatchObject([
    { type: "lead_captured", leadName: "João Prado" },
  ]);
});

test.for([
  ["proposal", "proposal"],
  ["lost", "new"],
])(
  "leaves a returning lead from %s at %s, with the stored name",
  async ([stage, expectedStage], { educator }) => {
    await createTestLead(educator, { email: VISITOR.email, stage });

    await submitContact(educator);

    expect(await listItems(educator, "/leads")).toMatchObject([
      { name: "Larissa Viana", stage: expectedStage },
    ]);
  },
);

test("answers a client's e-mail like any other", async ({ educator, client }) => {
  const expectedResponse = await submitContact(educator);

  const response = await submitContact(educator, { email: client.email });

  expect([response.status, response.headers.location]).toEqual([
    303,
    expectedResponse.headers.location,
  ]);
});

test.for([
  [{ email: "joao" }, "Enter an e-mail"],
  [{ phone: "123" }, "Enter the phone"],
  [{ consent: "" }, "This is required."],
])(
  "keeps the typed text, escaped, after refusing %j",
  async ([values, expectedMessage], { educator }) => {
    const { status, text } = await submitContact(educator, { name: '"><script>', ...values });

    expect(status).toBe(422);
    expect(text).toContain(expectedMessage);
    expect(text).toContain('value="&quot;&gt;&lt;script&gt;"');
  },
);

test("stores nothing when the honeypot is filled", async ({ educator }) => {
  const { status } = await submitContact(educator, { topic: "Cheap watches" });

  expect([status, await listItems(educator, "/leads")]).toEqual([403, []]);
});

test("refuses the 21st form from one IP address in an hour", async ({ educator }) => {
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      submitContact(educator, { email: `${index}@example.com` }),
    ),
  );

  expect((await submitContact(educator)).status).toBe(429);
});
