import { expect } from "vitest";
import { createTestEducator, signInClient } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import {
  createTestLead,
  createTestMeeting,
  getWeek,
  listItems,
} from "../../../test/practiceFactories.ts";

test("adds one lead for a repeated Idempotency-Key", async ({ educator }) => {
  const addLead = () =>
    educator
      .post("/leads", { name: "João", email: "joao@example.com" })
      .set("Idempotency-Key", "1")
      .expect(201);
  await addLead();

  await addLead();

  expect(await listItems(educator, "/leads")).toMatchObject([{ stage: "new", source: "manual" }]);
});

test.for([
  [{ email: "joao" }, { email: "invalid_email" }],
  [{ phone: "123" }, { phone: "invalid_phone" }],
  [{ stage: "sold" }, { stage: "invalid" }],
  [{ email: "taken@example.com" }, { email: "already_exists" }],
])("refuses the change %j", async ([changes, expectedErrors], { educator }) => {
  await createTestLead(educator, { email: "taken@example.com" });
  const lead = await createTestLead(educator);

  expect((await educator.patch(lead.path, changes)).body.fieldErrors).toEqual(expectedErrors);
});

test.for([
  [{ stage: "proposal" }, "2026-10-30T12:00:00.000Z"],
  [{ stage: "new", notes: "Call on Friday" }, "2026-10-28T15:00:00.000Z"],
])(
  "after the change %j, stageChangedAt is %s",
  async ([changes, expectedTime], { app, educator }) => {
    const lead = await createTestLead(educator);
    app.context.clock.setTime("2026-10-30T12:00:00Z");

    expect((await educator.patch(lead.path, changes)).body.stageChangedAt).toBe(expectedTime);
  },
);

test("creates one client and one invite under concurrent conversions", async ({
  app,
  educator,
}) => {
  const lead = await createTestLead(educator, { stage: "proposal" });

  await Promise.all(
    Array.from({ length: 5 }, () => educator.post(`${lead.path}/conversion`).expect(200)),
  );
  await app.runJobs();

  const clients = await listItems(educator, "/clients");
  expect(clients).toMatchObject([{ name: "Larissa Viana", inviteStatus: "pending" }]);
  expect(await listItems(educator, "/leads")).toMatchObject([
    { stage: "won", clientId: clients[0].id },
  ]);
  expect(app.context.mailer.sentEmails).toHaveLength(1);
});

test("converts to the existing client with the lead's e-mail", async ({ educator, client }) => {
  const lead = await createTestLead(educator, { email: client.email });

  expect((await educator.post(`${lead.path}/conversion`)).body.clientId).toBe(client.id);
});

test("passes a converted lead's meetings to the client", async ({ educator }) => {
  const lead = await createTestLead(educator);
  await createTestMeeting(educator, { leadId: lead.id });

  const { body } = await educator.post(`${lead.path}/conversion`);

  expect((await getWeek(educator)).meetings).toMatchObject([
    { clientId: body.clientId, leadId: null },
  ]);
});

test("refuses to move a converted lead", async ({ educator }) => {
  const lead = await createTestLead(educator);
  await educator.post(`${lead.path}/conversion`);

  expect((await educator.patch(lead.path, { stage: "lost" })).body.code).toBe("invalid_state");
});

test("counts leads that are neither won nor lost on Home", async ({ educator }) => {
  for (const stage of ["new", "proposal", "won", "lost"]) await createTestLead(educator, { stage });

  expect((await educator.get("/home")).body.openLeadCount).toBe(2);
});

test.for([
  ["patch", ""],
  ["post", "/conversion"],
  ["delete", ""],
])(
  "answers 404 to %s%s on another educator's lead",
  async ([method, suffix], { app, educator }) => {
    const lead = await createTestLead(await createTestEducator(app));

    expect((await educator[method](lead.path + suffix, {})).status).toBe(404);
  },
);

test("refuses a client the list of leads", async ({ client }) => {
  expect((await (await signInClient(client)).get("/leads")).status).toBe(403);
});
