import { expect } from "vitest";
import { createBrowser, signInBrowser } from "../../../test/browser.ts";
import { signInClient, TEST_PASSWORD } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import {
  createTestMeeting,
  getCaptureUrl,
  linkCalendar,
  listItems,
  openBooking,
  submitBooking,
  VISITOR,
} from "../../../test/practiceFactories.ts";

/** The visitor leaves their contact and books a meeting, which is exported. */
async function createBookedLead(educator) {
  const { app } = educator;
  await linkCalendar(educator);
  await createBrowser(app).submitForm(await getCaptureUrl(educator), VISITOR);
  await submitBooking(app, await openBooking(educator));
  await app.runJobs();
  return (await listItems(educator, "/leads"))[0];
}

async function findTablesWithText({ context: { pool } }, pattern: string) {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const matches = rows.map(async ({ tablename }) => {
    const { rowCount } = await pool.query(
      `select from ${tablename} as record where record::text ~ $1`,
      [pattern],
    );
    return rowCount ? [tablename] : [];
  });
  return (await Promise.all(matches)).flat();
}

test.for([
  ["lead", (educator, path) => educator.delete(path)],
  [
    "client",
    async (educator, path) =>
      educator.delete(`/clients/${(await educator.post(`${path}/conversion`)).body.clientId}`),
  ],
])(
  "leaves nothing of a deleted %s in any table or in the linked calendar",
  async ([, deletePerson], { app, educator }) => {
    const lead = await createBookedLead(educator);

    await deletePerson(educator, `/leads/${lead.id}`);
    await app.runJobs();

    expect(await findTablesWithText(app, `João|joao@|965432109|${lead.id}`)).toEqual([]);
    expect(await app.context.calendar.listEvents(educator.email)).toEqual([]);
  },
);

test("removes after relinking the event of a lead deleted while access was revoked", async ({
  app,
  educator,
}) => {
  const lead = await createBookedLead(educator);
  await app.context.calendar.revokeAccess(educator.email);
  await educator.delete(`/leads/${lead.id}`);
  await app.runJobs();

  await linkCalendar(educator);
  await app.skipJobDelays();
  await app.runJobs();

  expect(await app.context.calendar.listEvents(educator.email)).toEqual([]);
});

test("removes a deleted educator's events and token once the provider is back", async ({
  app,
  educator,
}) => {
  const { calendar } = app.context;
  await createBookedLead(educator);
  await calendar.setOffline(educator.email, true);
  await (
    await signInBrowser(educator)
  ).submitForm("/account/deletion", { password: TEST_PASSWORD });
  await app.runJobs();

  await calendar.setOffline(educator.email, false);
  await app.skipJobDelays();
  await app.runJobs();

  expect(await calendar.listEvents(educator.email)).toEqual([]);
  expect(await calendar.hasAccess(educator.email)).toBe(false);
  expect(await findTablesWithText(app, educator.id)).toEqual([]);
});

test("downloads an educator's leads and meetings without Google's token", async ({ educator }) => {
  await createBookedLead(educator);

  const { body } = await (await signInBrowser(educator)).openPage("/account/data");

  expect(body).toMatchObject({
    leads: [{ name: "João Prado" }],
    meetings: [{ status: "booked" }],
    practices: [{ slotMinutes: 60 }],
  });
  expect(Object.keys(body.calendar_connections[0])).toEqual(["educatorId", "status", "lastSyncAt"]);
});

test("downloads only a client's own meetings, and no leads", async ({ educator, client }) => {
  await createBookedLead(educator);
  await createTestMeeting(educator, { clientId: client.id, time: "14:00" });

  const { body } = await (
    await signInBrowser(await signInClient(client))
  ).openPage("/account/data");

  expect(body.meetings).toMatchObject([{ clientId: client.id }]);
  expect(body.leads).toBeUndefined();
});
