import { randomUUID } from "node:crypto";
import { enqueueEventImportsJob } from "../src/features/calendarSync/eventImport.ts";
import { createBrowser } from "./browser.ts";

/** The first Monday after the fake clock's date. */
export const MONDAY = "2026-11-02";
export const VISITOR = {
  name: "João Prado",
  email: "joao@example.com",
  phone: "(11) 96543-2109",
  consent: "on",
};

/** Returns the instant of `time` on that Monday in São Paulo, as the API writes it. */
export function getMondayInstant(time: string) {
  return new Date(`${MONDAY}T${time}:00-03:00`).toISOString();
}

export function getMondayInterval(start: string, end: string) {
  return { start: new Date(getMondayInstant(start)), end: new Date(getMondayInstant(end)) };
}

/** Returns the lead with its API `path`. */
export async function createTestLead(educator, fields = {}) {
  const defaults = { name: "Larissa Viana", email: `${randomUUID()}@example.com` };
  const { body } = await educator.post("/leads", { ...defaults, ...fields }).expect(201);
  return { ...body, path: `/leads/${body.id}` };
}

export async function listItems(user, path: string) {
  return (await user.get(path).expect(200)).body.items;
}

export async function getCaptureUrl(educator) {
  return (await educator.get("/leads")).body.capturePage.url;
}

/** Opens Mondays from 09:00 to 12:00 for meetings of 60 minutes. Returns the booking link. */
export async function openBooking(educator, fields = {}) {
  const defaults = { slotMinutes: 60, ranges: [{ weekday: 1, start: "09:00", end: "12:00" }] };
  return (await educator.put("/availability", { ...defaults, ...fields }).expect(200)).body
    .bookingUrl;
}

/** Returns the labels of the times that the booking page offers on that Monday. */
export async function listOfferedTimes(app, bookingUrl: string) {
  const { text } = await createBrowser(app).openPage(bookingUrl);
  return [...text.matchAll(new RegExp(`value="${MONDAY}T[^>]+><span>([^<]+)`, "g"))].map(
    (match) => match[1],
  );
}

/** Books that Monday at 09:00 as `VISITOR`, unless `values` differ. */
export function submitBooking(app, bookingUrl: string, values = {}) {
  return createBrowser(app).submitForm(bookingUrl, {
    ...VISITOR,
    start: getMondayInstant("09:00"),
    ...values,
  });
}

/** Creates a meeting on that Monday at 09:00 and runs its jobs. Returns it with its API `path`. */
export async function createTestMeeting(educator, fields) {
  const defaults = { date: MONDAY, time: "09:00", durationMinutes: 60 };
  const { body } = await educator.post("/meetings", { ...defaults, ...fields }).expect(201);
  await educator.app.runJobs();
  return { ...body, path: `/meetings/${body.id}` };
}

export async function getWeek(educator) {
  return (await educator.get(`/calendar?startDate=${MONDAY}`).expect(200)).body;
}

/** Returns the callback address to which the consent page redirects. */
export async function answerGoogleConsent(
  educator,
  { isGranted = true, returnUrl = undefined } = {},
) {
  const { body } = await educator.post("/calendar/authorizations", { returnUrl }).expect(201);
  return (await educator.app.context.calendar.answerConsent(body.url, isGranted)).href;
}

export async function linkCalendar(educator) {
  await createBrowser(educator.app).openPage(await answerGoogleConsent(educator));
  await educator.app.runJobs();
}

export async function syncCalendars(app) {
  await enqueueEventImportsJob.run(app.context, {});
  await app.runJobs();
}
