import { changeFakeCalendar, findOfferedTimes, linkCalendar, openBooking } from "../practiceSetup";
import { createApiSession, createLogin, requestJson, waitForEmailLink } from "../serverSetup";
import { seededEducator, test } from "./fixtures";

async function submitContactForm(page, email: string) {
  await page.locator("[name=name]").fill("Paula Reis");
  await page.locator("[name=email]").fill(email);
  await page.locator("[name=consent]").check();
  await page.locator("form button").click();
}

test("the seeded educator's public pages", async ({ page, captureScreen }) => {
  const { callApi } = await createApiSession(seededEducator);
  await page.goto((await callApi("GET", "/leads")).capturePage.url);
  await captureScreen("web-capture");
  await page.goto((await callApi("GET", "/availability")).bookingUrl);
  await findOfferedTimes(page).last().click();
  await captureScreen("web-booking");
  await submitContactForm(page, "paula");
  await captureScreen("web-booking-error");
});

test("a visitor's meeting", async ({ page, captureScreen, educator }) => {
  const { email } = createLogin();
  const bookingUrl = await openBooking(educator);
  await page.goto((await educator.callApi("GET", "/leads")).capturePage.url);
  await submitContactForm(page, email);
  await captureScreen("web-capture-sent");
  await page.goto(bookingUrl);
  await findOfferedTimes(page).last().click();
  await submitContactForm(page, email);
  await captureScreen("web-meeting");
  const meetingUrl = page.url();
  await page.goto(await waitForEmailLink(email, "/reschedule"));
  await captureScreen("web-meeting-reschedule");
  await page.goto(`${meetingUrl}/cancel`);
  await captureScreen("web-meeting-cancel");
  await page.locator("form button").click();
  await captureScreen("web-meeting-cancelled");

  await waitForEmailLink(email, "/book/");
  const emails = await requestJson("GET", "/dev/emails");
  await page.goto(
    new URL(`/dev/emails/${emails.findIndex(({ to }) => to === email)}`, meetingUrl).href,
  );
  await captureScreen("email-meeting-booked");
  await page.goto(
    new URL(`/dev/emails/${emails.findLastIndex(({ to }) => to === email)}`, meetingUrl).href,
  );
  await captureScreen("email-meeting-cancelled");

  await linkCalendar(page, educator);
  await changeFakeCalendar(educator, "go-offline");
  await page.goto(bookingUrl);
  await captureScreen("web-booking-unavailable");
});
