import { signIn, tapButton, tapElement, tapTab } from "../appActions";
import { expect, test } from "../fixtures";
import {
  changeFakeCalendar,
  createLead,
  findOfferedTimes,
  getBookableMonday,
  linkCalendar,
  openBooking,
  openBookingDay,
} from "../practiceSetup";

test("check 7: converting a lead at Proposal moves it to Won and adds a client", async ({
  page,
  educator,
}) => {
  await createLead(educator, { stage: "proposal" });
  await signIn(page, educator);
  await tapTab(page, "Leads");
  await tapElement(page, "radio", "Proposal 1");

  await tapButton(page, "Convert to client");

  await expect(page.getByRole("group", { name: "Won" })).toContainText("João Prado");
  await tapTab(page, "Clients");
  await expect(page.getByRole("button", { name: /João Prado/ })).toContainText("Invite pending");
});

test("check 8: the booking link offers 09:00 and 11:00 around a Google event at 10:00", async ({
  page,
  educator,
}) => {
  const date = getBookableMonday();
  const bookingUrl = await openBooking(educator);
  await linkCalendar(page, educator);
  await changeFakeCalendar(educator, "add-busy-time", { date, time: "10:00" });

  await page.goto(bookingUrl);
  await openBookingDay(page, date);

  await expect(findOfferedTimes(page)).toHaveText(["09:00", "11:00"]);
});
