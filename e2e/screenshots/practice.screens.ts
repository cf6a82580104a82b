import { APP_URL } from "../addresses";
import { fillField, findText, signIn, tapButton, tapElement, tapTab } from "../appActions";
import { expect } from "../fixtures";
import { changeFakeCalendar, liftLeadCard, linkCalendar } from "../practiceSetup";
import { activateClient, createClient } from "../serverSetup";
import { seededClient, seededEducator, test } from "./fixtures";

test("leads", async ({ page, t, captureScreen }) => {
  await signIn(page, seededEducator);
  await tapTab(page, t("leads.title"));
  await captureScreen("leads-new");
  await tapElement(page, "radio", `${t("leads.stages.proposal")} 3`);
  await expect(page.getByRole("group", { name: t("leads.stages.proposal") })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen("leads-proposal");
  const { x, y } = await liftLeadCard(page, "Larissa Viana");
  await page.mouse.move(x + 30, y + 60, { steps: 3 });
  await captureScreen("leads-drag");
  await page.mouse.up();
  await tapButton(page, /^João Prado/);
  await captureScreen("lead-details");
  await tapButton(page, t("leads.edit"));
  await captureScreen("lead-form");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("leads.moveTo"));
  await captureScreen("lead-move");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("leads.search"));
  await fillField(page, t("leads.search"), "ar");
  await captureScreen("leads-search");
  await tapButton(page, t("leads.capturePage.share"));
  await captureScreen("capture-share");
  await tapButton(page, t("leads.capturePage.edit"));
  await captureScreen("capture-text");
});

test("calendar", async ({ page, t, captureScreen }) => {
  await signIn(page, seededEducator);
  await captureScreen("home-today");
  await tapTab(page, t("calendar.title"));
  await captureScreen("calendar-day");
  await tapButton(page, /^Ana Ribeiro/);
  await captureScreen("meeting-details");
  await tapButton(page, t("calendar.cancel"));
  await captureScreen("meeting-cancel");
  await tapButton(page, t("calendar.keep"));
  await tapButton(page, t("calendar.reschedule"));
  await tapButton(page, `${t("calendar.time")}: 09:00`);
  await captureScreen("meeting-time");
  await tapButton(page, t("common.close"));
  await tapElement(page, "radio", t("calendar.week"));
  await tapButton(page, t("calendar.goToDate"));
  await captureScreen("calendar-date");
  await tapButton(page, t("calendar.today"));
  await captureScreen("calendar-week");
  await tapButton(page, t("calendar.shareBookingLink"));
  await captureScreen("booking-link");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("calendar.newMeeting"));
  await captureScreen("meeting-form");
  await tapButton(page, new RegExp(t("calendar.chooseAttendee")));
  await captureScreen("meeting-attendee");
});

test("availability", async ({ page, t, captureScreen }) => {
  await signIn(page, seededEducator);
  await tapTab(page, t("calendar.title"));
  await tapButton(page, t("availability.title"));
  await captureScreen("availability");
  await tapButton(page, "14:00–18:00");
  await captureScreen("availability-range");
  await tapButton(page, t("common.close"));
  await tapButton(page, t("availability.blockDates"));
  await captureScreen("availability-block");
  await tapButton(page, t("common.close"));
  await tapButton(page, new RegExp(t("availability.location")));
  await captureScreen("availability-location");
});

test("a new practice", async ({ page, t, captureScreen, educator }) => {
  await signIn(page, educator);
  await tapTab(page, t("leads.title"));
  await captureScreen("leads-empty");
  await tapTab(page, t("calendar.title"));
  await captureScreen("calendar-empty");
  await tapButton(page, t("calendar.google.link"));
  await captureScreen("google-unlinked");
  await linkCalendar(page, educator);
  await captureScreen("web-google-linked");
  await page.goto(APP_URL);
  await tapTab(page, t("settings.more"));
  await tapButton(page, new RegExp(t("settings.title")));
  await tapButton(page, t("calendar.google.unlink"));
  await captureScreen("google-unlink");
  await changeFakeCalendar(educator, "revoke-access");
  await page.goto(`${APP_URL}/book`);
  await findText(page, t("calendar.google.relinkNotice")).waitFor();
  await captureScreen("calendar-relink");
  await tapButton(page, t("calendar.google.relinkNotice"));
  await captureScreen("google-relink");
});

test("a client's booking", async ({ page, t, captureScreen }) => {
  await signIn(page, seededClient);
  await page
    .getByRole("button", { name: t("calendar.book") })
    .evaluate((button) => button.scrollIntoView({ block: "center" }));
  await captureScreen("client-next-meeting");
  await tapButton(page, t("booking.allMeetings"));
  await captureScreen("client-meetings");
  await tapButton(page, /09:00–10:00/);
  await captureScreen("client-meeting-details");
  await tapButton(page, t("calendar.reschedule"));
  await tapElement(page, "radio", "17:00");
  await captureScreen("client-booking");
});

test("a client with nothing to book", async ({ page, t, captureScreen, educator }) => {
  await signIn(page, await activateClient(await createClient(educator)));
  await page.goto(`${APP_URL}/book`);
  await findText(page, t("booking.noSlots")).waitFor();
  await captureScreen("client-booking-empty");
});
