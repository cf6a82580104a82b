import { expect } from "vitest";
import { createBrowser } from "../../../test/browser.ts";
import { test } from "../../../test/fixtures.ts";
import {
  getMondayInstant,
  getWeek,
  listItems,
  listOfferedTimes,
  openBooking,
  submitBooking,
} from "../../../test/practiceFactories.ts";

async function bookMeeting(educator, availability = {}, values = {}) {
  const { app } = educator;
  const bookingUrl = await openBooking(educator, availability);
  await submitBooking(app, bookingUrl, values);
  await app.runJobs();
  const [email] = app.context.mailer.sentEmails;
  const [rescheduleLink, cancelLink] = email.text.match(/http\S+/g);
  return { bookingUrl, email, rescheduleLink, cancelLink, browser: createBrowser(app) };
}

test("e-mails the time with a calendar file", async ({ educator }) => {
  const { email } = await bookMeeting(educator);

  expect(email.to).toBe("joao@example.com");
  expect(email.text).toContain("Monday, November 2, 09:00–10:00");
  expect(email.attachments[0].content).toContain("DTSTART:20261102T120000Z");
});

test("lets no markup into the e-mail", async ({ educator }) => {
  const { email } = await bookMeeting(
    educator,
    { location: "<b>Room 2</b>" },
    { name: "<b>João</b>" },
  );

  expect(email.html).toContain("&lt;b&gt;Room 2&lt;/b&gt;");
  expect(email.html).not.toContain("<b>");
});

test("changes nothing when the cancel link is only opened", async ({ educator }) => {
  const { browser, cancelLink } = await bookMeeting(educator);

  await browser.openPage(cancelLink);

  expect((await getWeek(educator)).meetings).toHaveLength(1);
});

test("frees the slot and notifies the educator on cancellation", async ({ app, educator }) => {
  const { browser, cancelLink, bookingUrl } = await bookMeeting(educator);

  await browser.submitForm(cancelLink);

  expect(await listOfferedTimes(app, bookingUrl)).toEqual(["09:00", "10:00", "11:00"]);
  expect((await listItems(educator, "/notifications"))[0].type).toBe("meeting_cancelled");
});

test("e-mails a calendar file that cancels the earlier one", async ({ app, educator }) => {
  const { browser, cancelLink, email } = await bookMeeting(educator);

  await browser.submitForm(cancelLink);
  await app.runJobs();

  const [uidLine] = email.attachments[0].content.match(/UID:\S+/);
  expect(app.context.mailer.sentEmails[1].attachments[0].content.split("\r\n")).toEqual(
    expect.arrayContaining([uidLine, "SEQUENCE:1", "STATUS:CANCELLED"]),
  );
});

test("moves the meeting through the reschedule link", async ({ app, educator }) => {
  const { browser, rescheduleLink, bookingUrl } = await bookMeeting(educator);

  await browser.submitForm(rescheduleLink, { start: getMondayInstant("11:00") });

  expect(await listOfferedTimes(app, bookingUrl)).toEqual(["09:00", "10:00"]);
});

test("refuses to move the meeting to a taken slot", async ({ app, educator }) => {
  const { browser, rescheduleLink, bookingUrl } = await bookMeeting(educator);
  const start = getMondayInstant("11:00");
  await submitBooking(app, bookingUrl, { email: "other@example.com", start });

  expect((await browser.submitForm(rescheduleLink, { start })).status).toBe(409);
});

test("keeps a meeting that has started", async ({ app, educator }) => {
  const { browser, cancelLink } = await bookMeeting(educator);
  app.context.clock.setTime(getMondayInstant("09:00"));

  await browser.submitForm(cancelLink);

  expect((await getWeek(educator)).meetings).toHaveLength(1);
});

test("answers 404 to a link with a wrong signature", async ({ educator }) => {
  const { browser, cancelLink } = await bookMeeting(educator);

  expect((await browser.openPage(cancelLink.replace(/[0-9a-f]{32}/, "0".repeat(32)))).status).toBe(
    404,
  );
});
