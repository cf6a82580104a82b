import { expect } from "vitest";
import { createBrowser } from "../../../test/browser.ts";
import { test } from "../../../test/fixtures.ts";
import {
  answerGoogleConsent,
  createTestMeeting,
  getWeek,
  linkCalendar,
  listItems,
  listOfferedTimes,
  openBooking,
  syncCalendars,
} from "../../../test/practiceFactories.ts";
import { calendarConnections } from "../../db/tables/calendarConnections.ts";
import { decryptText } from "../../utils/crypto.ts";
import { HOUR_MS } from "../../utils/dates.ts";

async function getStatus(educator) {
  return (await educator.get("/calendar/connection")).body.status;
}

test.for([
  [{}, "/calendar/result?result=linked", "linked"],
  [{ isGranted: false }, "/calendar/result?result=cancelled", "unlinked"],
  [{ returnUrl: "prumo://" }, "prumo://", "linked"],
  [{ returnUrl: "https://other.example" }, "/calendar/result?result=linked", "linked"],
])(
  "ends the consent %j at %s",
  async ([options, expectedLocation, expectedStatus], { app, educator }) => {
    const { headers } = await createBrowser(app).openPage(
      await answerGoogleConsent(educator, options),
    );

    expect([headers.location, await getStatus(educator)]).toEqual([
      expectedLocation,
      expectedStatus,
    ]);
  },
);

test.for([
  ["used", (app, callbackUrl) => createBrowser(app).openPage(callbackUrl)],
  ["an hour old", (app) => app.context.clock.advanceTime(HOUR_MS)],
])("refuses a state that is %s", async ([, invalidateState], { app, educator }) => {
  const callbackUrl = await answerGoogleConsent(educator);
  await invalidateState(app, callbackUrl);

  expect((await createBrowser(app).openPage(callbackUrl)).headers.location).toBe(
    "/calendar/result?result=expired",
  );
});

test("stores the refresh token encrypted", async ({ app, educator }) => {
  await linkCalendar(educator);

  const [{ encryptedRefreshToken }] = await app.context.db.select().from(calendarConnections);
  expect(decryptText(app.context.config.encryptionKey, encryptedRefreshToken)).toContain(
    educator.email,
  );
});

test("asks to relink after ENCRYPTION_KEY changed", async ({ app, educator }) => {
  await linkCalendar(educator);

  app.context.config.encryptionKey = Buffer.alloc(32, "another key");

  expect((await getWeek(educator)).connection.status).toBe("relink_required");
});

test("books from Prumo's own meetings while the integration is off", async ({
  app,
  educator,
  client,
}) => {
  app.context.calendar = null;
  await createTestMeeting(educator, { clientId: client.id });

  expect(await getStatus(educator)).toBe("off");
  expect(await listOfferedTimes(app, await openBooking(educator))).toEqual(["10:00", "11:00"]);
});

test("asks once to relink, and offers no times, after access is revoked", async ({
  app,
  educator,
}) => {
  await linkCalendar(educator);
  await app.context.calendar.revokeAccess(educator.email);

  await Promise.all([getWeek(educator), getWeek(educator), syncCalendars(app)]);

  expect(await getStatus(educator)).toBe("relink_required");
  expect(await listItems(educator, "/notifications")).toMatchObject([
    { type: "calendar_relink_required" },
  ]);
  expect(await listOfferedTimes(app, await openBooking(educator))).toEqual([]);
});

test("exports on relinking what changed while access was revoked", async ({
  app,
  educator,
  client,
}) => {
  await linkCalendar(educator);
  const meeting = await createTestMeeting(educator, { clientId: client.id });
  await app.context.calendar.revokeAccess(educator.email);
  await educator.post(`${meeting.path}/cancellation`);
  await createTestMeeting(educator, { clientId: client.id, time: "14:00" });

  await linkCalendar(educator);

  expect(await app.context.calendar.listEvents(educator.email)).toMatchObject([
    { start: new Date("2026-11-02T17:00:00Z") },
  ]);
});

test("on unlinking, removes the events, revokes access and keeps the meetings", async ({
  app,
  educator,
  client,
}) => {
  await linkCalendar(educator);
  await createTestMeeting(educator, { clientId: client.id });

  await educator.delete("/calendar/connection").expect(204);
  await syncCalendars(app);

  expect(await app.context.calendar.listEvents(educator.email)).toEqual([]);
  expect(await app.context.calendar.hasAccess(educator.email)).toBe(false);
  expect(await getWeek(educator)).toMatchObject({
    meetings: [{ status: "booked" }],
    connection: { status: "unlinked" },
  });
});

test("keeps a link that was made before the unlinking job ran", async ({
  app,
  educator,
  client,
}) => {
  await linkCalendar(educator);
  await createTestMeeting(educator, { clientId: client.id });
  await educator.delete("/calendar/connection");

  await linkCalendar(educator);
  await syncCalendars(app);

  expect(await getWeek(educator)).toMatchObject({
    meetings: [{ status: "booked" }],
    connection: { status: "linked" },
  });
});
