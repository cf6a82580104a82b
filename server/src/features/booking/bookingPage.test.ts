import { expect } from "vitest";
import { createBrowser } from "../../../test/browser.ts";
import { createTestEducator } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import {
  createTestLead,
  getMondayInstant,
  getMondayInterval,
  getWeek,
  linkCalendar,
  listItems,
  listOfferedTimes,
  openBooking,
  submitBooking,
  VISITOR,
} from "../../../test/practiceFactories.ts";

test("leaves out a time that is busy in the linked calendar", async ({ app, educator }) => {
  await linkCalendar(educator);
  await app.context.calendar.addBusyTime(educator.email, getMondayInterval("10:00", "11:00"));

  expect(await listOfferedTimes(app, await openBooking(educator))).toEqual(["09:00", "11:00"]);
});

test("shows the times of an educator in Manaus in that zone, and names it", async ({ app }) => {
  const bookingUrl = await openBooking(
    await createTestEducator(app, { timeZone: "America/Manaus" }),
  );

  const { text } = await createBrowser(app).openPage(bookingUrl);

  expect(text).toContain('value="2026-11-02T13:00:00.000Z"/><span>09:00');
  expect(text).toContain("Amazon Standard Time (GMT-4)");
});

test("says so and offers no times when the linked calendar is down", async ({ app, educator }) => {
  await linkCalendar(educator);
  await app.context.calendar.setOffline(educator.email, true);

  const { text } = await createBrowser(app).openPage(await openBooking(educator));

  expect(text).toContain("The calendar cannot be checked right now");
  expect(text).not.toContain('name="start"');
});

test("creates the meeting, its lead and one notification", async ({ app, educator }) => {
  await submitBooking(app, await openBooking(educator));

  expect((await getWeek(educator)).meetings).toMatchObject([
    {
      attendeeName: "João Prado",
      start: "2026-11-02T12:00:00.000Z",
      end: "2026-11-02T13:00:00.000Z",
    },
  ]);
  expect(await listItems(educator, "/leads")).toMatchObject([
    { stage: "booked", source: "booking_page" },
  ]);
  expect(await listItems(educator, "/notifications")).toMatchObject([{ type: "meeting_booked" }]);
});

test.for([
  ["contacted", "booked"],
  ["proposal", "proposal"],
  ["won", "won"],
  ["lost", "booked"],
])("takes a lead at %s to %s", async ([stage, expectedStage], { app, educator }) => {
  await createTestLead(educator, { email: VISITOR.email, stage });

  await submitBooking(app, await openBooking(educator));

  expect(await listItems(educator, "/leads")).toMatchObject([{ stage: expectedStage }]);
});

test("gives one meeting and one lead for 20 concurrent bookings of a slot", async ({
  app,
  educator,
}) => {
  const bookingUrl = await openBooking(educator);

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      submitBooking(app, bookingUrl, { email: `${index}@example.com` }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([303, ...Array(19).fill(409)]);
  expect((await getWeek(educator)).meetings).toHaveLength(1);
  expect(await listItems(educator, "/leads")).toHaveLength(1);
});

test("confirms the same meeting for a form that is sent twice", async ({ app, educator }) => {
  const bookingUrl = await openBooking(educator);
  const firstResponse = await submitBooking(app, bookingUrl, { idempotencyKey: "1" });

  const { status, headers } = await submitBooking(app, bookingUrl, { idempotencyKey: "1" });

  expect([status, headers.location]).toEqual([303, firstResponse.headers.location]);
});

test.for([
  [
    "became busy",
    (calendar, email) => calendar.addBusyTime(email, getMondayInterval("09:30", "10:00")),
    409,
    "no longer free",
  ],
  [
    "cannot be checked",
    (calendar, email) => calendar.setOffline(email, true),
    503,
    "cannot be checked",
  ],
])(
  "refuses a slot that %s and keeps the typed values",
  async ([, changeCalendar, expectedStatus, expectedMessage], { app, educator }) => {
    await linkCalendar(educator);
    await changeCalendar(app.context.calendar, educator.email);

    const { status, text } = await submitBooking(app, await openBooking(educator));

    expect(status).toBe(expectedStatus);
    expect(text).toContain(expectedMessage);
    expect(text).toContain('value="João Prado"');
  },
);

test.for([
  ["a time outside the availability", { start: getMondayInstant("13:00") }, 409],
  ["a past Monday", { start: "2026-10-26T12:00:00.000Z" }, 409],
  ["a Monday 33 days ahead", { start: "2026-11-30T12:00:00.000Z" }, 409],
  ["no time", { start: "" }, 422],
  ["a time of another day than the open one", { date: "2026-11-09" }, 422],
])("refuses %s", async ([, values, expectedStatus], { app, educator }) => {
  expect((await submitBooking(app, await openBooking(educator), values)).status).toBe(
    expectedStatus,
  );
});

test("books a client's e-mail for that client without naming them on the page", async ({
  app,
  educator,
  client,
}) => {
  const { headers } = await submitBooking(app, await openBooking(educator), {
    email: client.email,
  });

  const { text } = await createBrowser(app).openPage(headers.location);
  expect(text).toContain("Your meeting is booked");
  expect(text).not.toContain("Ana");
  expect((await getWeek(educator)).meetings).toMatchObject([{ clientId: client.id }]);
});
