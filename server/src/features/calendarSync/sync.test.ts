import { expect, vi } from "vitest";
import { test } from "../../../test/fixtures.ts";
import {
  createTestMeeting,
  getMondayInstant,
  getMondayInterval,
  getWeek,
  linkCalendar,
  listItems,
  MONDAY,
  syncCalendars,
} from "../../../test/practiceFactories.ts";

const AFTERNOON = getMondayInterval("14:00", "15:00");
const AFTERNOON_TIME = { date: MONDAY, time: "14:00", durationMinutes: 60 };

/** Links the calendar and exports one meeting per time. */
async function createSyncedMeetings({ id: clientId, educator }, times = ["09:00"]) {
  const { calendar } = educator.app.context;
  await linkCalendar(educator);
  const meetings = [];
  for (const time of times) meetings.push(await createTestMeeting(educator, { clientId, time }));
  return { calendar, meetings, events: await calendar.listEvents(educator.email) };
}

test("exports a new meeting", async ({ client }) => {
  const { events } = await createSyncedMeetings(client);

  expect(events).toMatchObject([
    { title: "Meeting with Ana Teste", ...getMondayInterval("09:00", "10:00") },
  ]);
});

test("exports a change once the provider is back", async ({ app, educator, client }) => {
  const { calendar, meetings } = await createSyncedMeetings(client);
  await calendar.setOffline(educator.email, true);
  await educator.patch(meetings[0].path, AFTERNOON_TIME).expect(200);
  await app.runJobs();

  await calendar.setOffline(educator.email, false);
  await syncCalendars(app);
  await app.skipJobDelays();
  await app.runJobs();

  expect(await calendar.listEvents(educator.email)).toMatchObject([AFTERNOON]);
});

test("shows busy times without the meetings' own events", async ({ educator, client }) => {
  const { calendar } = await createSyncedMeetings(client);
  await calendar.addBusyTime(educator.email, getMondayInterval("09:30", "11:00"));

  expect((await getWeek(educator)).busyTimes).toEqual([
    { start: getMondayInstant("10:00"), end: getMondayInstant("11:00") },
  ]);
});

test("shows meetings while the provider is down", async ({ educator, client }) => {
  const { calendar } = await createSyncedMeetings(client);
  await calendar.setOffline(educator.email, true);

  expect(await getWeek(educator)).toMatchObject({
    meetings: [{ clientId: client.id }],
    busyTimes: null,
  });
});

test("follows a moved event and e-mails the attendee once", async ({ app, educator, client }) => {
  const { calendar, events } = await createSyncedMeetings(client);
  await calendar.putEvent(educator.email, { ...events[0], ...AFTERNOON });

  await syncCalendars(app);
  await syncCalendars(app);

  expect((await getWeek(educator)).meetings).toMatchObject([{ start: getMondayInstant("14:00") }]);
  expect(
    app.context.mailer.sentEmails.filter(({ subject }) => subject.startsWith("New time")),
  ).toHaveLength(1);
});

test("cancels the meeting of a deleted event", async ({ app, educator, client }) => {
  const { calendar, events } = await createSyncedMeetings(client);
  await calendar.removeEvent(educator.email, events[0].id);

  await syncCalendars(app);

  expect((await getWeek(educator)).meetings).toEqual([]);
});

test("follows two events that swapped times", async ({ app, educator, client }) => {
  const { calendar, meetings, events } = await createSyncedMeetings(client, ["09:00", "14:00"]);
  await calendar.putEvent(educator.email, { ...events[0], id: events[1].id });
  await calendar.putEvent(educator.email, { ...events[1], id: events[0].id });

  await syncCalendars(app);

  expect((await getWeek(educator)).meetings.map(({ id }) => id)).toEqual([
    meetings[1].id,
    meetings[0].id,
  ]);
});

test("moves back an event that was moved onto another meeting", async ({
  app,
  educator,
  client,
}) => {
  const { calendar, events } = await createSyncedMeetings(client, ["09:00", "14:00"]);
  await calendar.putEvent(educator.email, { ...events[0], ...AFTERNOON });

  await syncCalendars(app);

  expect(await calendar.listEvents(educator.email)).toEqual(events);
  expect(await listItems(educator, "/notifications")).toMatchObject([
    { type: "meeting_move_reverted" },
  ]);
});

test("ignores a listing that was read before the meeting changed", async ({
  app,
  educator,
  client,
}) => {
  const { calendar, meetings, events } = await createSyncedMeetings(client);
  vi.spyOn(calendar, "listEventChanges").mockImplementationOnce(async () => {
    await educator.patch(meetings[0].path, AFTERNOON_TIME);
    await app.runJobs();
    return { changes: [{ eventId: events[0].id, interval: events[0] }], syncToken: "1" };
  });

  await syncCalendars(app);

  expect((await getWeek(educator)).meetings).toMatchObject([{ start: getMondayInstant("14:00") }]);
});
