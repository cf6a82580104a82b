import type { Page } from "@playwright/test";
import { requestJson } from "./serverSetup";

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns a Monday 2 to 8 days ahead, so that it is bookable in any time zone and past midnight. */
export function getBookableMonday() {
  const days = Array.from({ length: 7 }, (_, index) => new Date(Date.now() + (index + 2) * DAY_MS));
  return days
    .find((day) => day.getUTCDay() === 1)
    .toISOString()
    .slice(0, 10);
}

export function createLead(educator, fields = {}) {
  return educator.callApi("POST", "/leads", {
    name: "João Prado",
    email: "joao@example.com",
    phone: "11965432109",
    ...fields,
  });
}

/** Opens Mondays from 09:00 to 12:00 for meetings of 60 minutes. Returns the booking link. */
export async function openBooking(educator) {
  const availability = { slotMinutes: 60, ranges: [{ weekday: 1, start: "09:00", end: "12:00" }] };
  return (await educator.callApi("PUT", "/availability", availability)).bookingUrl;
}

export async function linkCalendar(page: Page, educator) {
  await page.goto((await educator.callApi("POST", "/calendar/authorizations", {})).url);
  await page.getByRole("button", { name: "Allow" }).click();
  await page.waitForURL(/result=linked/);
}

/** Runs one of the dev console's actions on the educator's fake Google calendar. */
export function changeFakeCalendar({ email }, action: string, values = {}) {
  return requestJson("POST", `/dev/calendars/${email}/${action}`, values);
}

export function openBookingDay(page: Page, date: string) {
  return page.locator(`label[for="${date}"]`).click();
}

export function findOfferedTimes(page: Page) {
  return page.locator(".times:visible span");
}

/** Presses on a lead's card until it lifts. Returns the pointer's position. */
export async function liftLeadCard(page: Page, name: string) {
  const nameText = page.getByText(name, { exact: true });
  const textCount = await nameText
    .last()
    .waitFor()
    .then(() => nameText.count());
  await nameText.last().hover();
  const box = await nameText.last().boundingBox();
  await page.mouse.down();
  await nameText.nth(textCount).waitFor();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
