import { expect } from "vitest";
import { createTestClient, createTestEducator, signInClient } from "../../../test/factories.ts";
import { test } from "../../../test/fixtures.ts";
import {
  createTestLead,
  createTestMeeting,
  listItems,
  MONDAY,
} from "../../../test/practiceFactories.ts";
import { enqueueMeetingRemindersJob } from "./jobs.ts";

const TIME = { date: MONDAY, time: "09:00", durationMinutes: 60 };

async function sendDueReminders(app, isoInstant: string) {
  app.context.clock.setTime(isoInstant);
  await enqueueMeetingRemindersJob.run(app.context, {});
  await app.runJobs();
}

function countReminders(app) {
  return app.context.mailer.sentEmails.filter(({ subject }) => subject.startsWith("Reminder"))
    .length;
}

test.for([
  ["09:59", 409],
  ["10:00", 201],
])(
  "after a meeting from 09:00 to 10:00, answers one at %s with %i",
  async ([time, expectedStatus], { educator, client }) => {
    await createTestMeeting(educator, { clientId: client.id });

    expect((await educator.post("/meetings", { ...TIME, time, clientId: client.id })).status).toBe(
      expectedStatus,
    );
  },
);

test("lets two educators meet at the same time", async ({ app, educator, client }) => {
  const otherEducator = await createTestEducator(app);
  await createTestMeeting(otherEducator, { leadId: (await createTestLead(otherEducator)).id });

  expect((await educator.post("/meetings", { ...TIME, clientId: client.id })).status).toBe(201);
});

test("refuses a time in the past", async ({ educator, client }) => {
  const response = await educator.post("/meetings", {
    ...TIME,
    date: "2026-10-28",
    clientId: client.id,
  });

  expect(response.body.fieldErrors).toEqual({ time: "in_past" });
});

test.for([
  ["clientId", createTestClient],
  ["leadId", createTestLead],
])(
  "answers 404 to another educator's %s",
  async ([fieldName, createAttendee], { app, educator }) => {
    const { id } = await createAttendee(await createTestEducator(app));

    expect((await educator.post("/meetings", { ...TIME, [fieldName]: id })).status).toBe(404);
  },
);

test("answers 404 to rescheduling another educator's meeting", async ({
  app,
  educator,
  client,
}) => {
  const meeting = await createTestMeeting(educator, { clientId: client.id });

  expect((await (await createTestEducator(app)).patch(meeting.path, TIME)).status).toBe(404);
});

test("refuses to reschedule onto another meeting", async ({ educator, client }) => {
  await createTestMeeting(educator, { clientId: client.id });
  const meeting = await createTestMeeting(educator, { clientId: client.id, time: "14:00" });

  expect((await educator.patch(meeting.path, TIME)).body.code).toBe("slot_taken");
});

test("refuses to reschedule a cancelled meeting", async ({ educator, client }) => {
  const meeting = await createTestMeeting(educator, { clientId: client.id });
  await educator.post(`${meeting.path}/cancellation`);

  expect((await educator.patch(meeting.path, TIME)).body.code).toBe("invalid_state");
});

test("tells the client about the educator's change", async ({ app, educator, client }) => {
  const user = await signInClient(client);
  const meeting = await createTestMeeting(educator, { clientId: client.id });

  await educator.patch(meeting.path, { ...TIME, time: "09:30" }).expect(200);
  await app.runJobs();

  expect(app.context.mailer.sentEmails.at(-1).text).toContain(
    "now on Monday, November 2, 09:30–10:30",
  );
  expect((await listItems(user, "/notifications"))[0].type).toBe("meeting_rescheduled");
});

test("lists the meetings of the educator's local day on Home", async ({ educator, client }) => {
  await createTestMeeting(educator, { clientId: client.id, date: "2026-10-28", time: "22:00" });
  await createTestMeeting(educator, { clientId: client.id, date: "2026-10-29", time: "00:00" });

  expect((await educator.get("/home")).body.todayMeetings).toMatchObject([
    { attendeeName: "Ana Teste", start: "2026-10-29T01:00:00.000Z", hasRecentPlan: false },
  ]);
});

test.for([
  ["2026-11-01T11:59:00Z", 0],
  ["2026-11-01T12:00:00Z", 1],
  ["2026-11-02T12:00:00Z", 0],
])(
  "a first sweep at %s sends %i reminders",
  async ([isoInstant, expectedCount], { app, educator, client }) => {
    await createTestMeeting(educator, { clientId: client.id });

    await sendDueReminders(app, isoInstant);

    expect(countReminders(app)).toBe(expectedCount);
  },
);

test.for([
  ["an unchanged meeting", () => {}, 1],
  [
    "a rescheduled meeting",
    (educator, meeting) => educator.patch(meeting.path, { ...TIME, time: "18:00" }),
    2,
  ],
])(
  "counts the reminders of %s over two sweeps",
  async ([, changeMeeting, expectedCount], { app, educator, client }) => {
    const meeting = await createTestMeeting(educator, { clientId: client.id });
    await sendDueReminders(app, "2026-11-01T12:00:00Z");
    await changeMeeting(educator, meeting);

    await sendDueReminders(app, "2026-11-01T21:00:00Z");

    expect(countReminders(app)).toBe(expectedCount);
  },
);

test("sends no reminder of a cancelled meeting", async ({ app, educator, client }) => {
  const meeting = await createTestMeeting(educator, { clientId: client.id });
  await educator.post(`${meeting.path}/cancellation`);

  await sendDueReminders(app, "2026-11-01T12:00:00Z");

  expect(countReminders(app)).toBe(0);
});

test.for([
  [{ start: "11:00", end: "13:00" }, { "ranges.1": "overlapping" }],
  [{ start: "15:00", end: "14:00" }, { "ranges.1": "end_before_start" }],
  [{ start: "14:00", end: "25:00" }, { "ranges.1.end": "invalid" }],
])("refuses the second weekly range %j", async ([range, expectedErrors], { educator }) => {
  const ranges = [
    { weekday: 1, start: "09:00", end: "12:00" },
    { weekday: 1, ...range },
  ];

  expect(
    (await educator.put("/availability", { slotMinutes: 60, ranges })).body.fieldErrors,
  ).toEqual(expectedErrors);
});
