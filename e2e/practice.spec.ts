import { readFile } from "node:fs/promises";
import { fillField, findText, signIn, tapButton, tapElement, tapTab } from "./appActions";
import { expect, test } from "./fixtures";
import {
  createLead,
  findOfferedTimes,
  getBookableMonday,
  liftLeadCard,
  openBooking,
  openBookingDay,
} from "./practiceSetup";
import { createLogin, waitForEmailLink } from "./serverSetup";

async function fillContactFields(page, email: string) {
  await fillField(page, "Name", "Paula Reis");
  await fillField(page, "E-mail", email);
  await page.getByLabel(/I agree/).check();
}

async function chooseMondayTime(page, time: string) {
  await openBookingDay(page, getBookableMonday());
  await findOfferedTimes(page).getByText(time).click();
}

test("a visitor leaves their contact, books, and reschedules from the e-mail", async ({
  page,
  educator,
}) => {
  const { email } = createLogin();
  await openBooking(educator);
  await page.goto(`${(await educator.callApi("GET", "/leads")).capturePage.url}?source=instagram`);
  await fillContactFields(page, email);
  await tapButton(page, "Send my details");
  await tapElement(page, "link", "Book a meeting now");
  await chooseMondayTime(page, "09:00");
  await fillContactFields(page, email);
  await tapButton(page, "Confirm booking");

  await page.goto(await waitForEmailLink(email, "/reschedule"));
  await chooseMondayTime(page, "11:00");
  await tapButton(page, "Confirm the new time");

  await expect(findText(page, "11:00–12:00")).toBeVisible();
  expect((await educator.callApi("GET", "/leads")).items).toMatchObject([
    { stage: "booked", source: "instagram" },
  ]);
});

test("a card that is held at the screen's edge scrolls the board to its last stage", async ({
  page,
  educator,
}) => {
  await createLead(educator);
  await signIn(page, educator);
  await tapTab(page, "Leads");
  const { y } = await liftLeadCard(page, "João Prado");

  await page.mouse.move(380, y, { steps: 5 });
  await expect(page.getByRole("radio", { name: "Lost 0" })).toBeChecked();
  await page.mouse.up();

  await expect(findText(page, "Moved to Lost")).toBeVisible();
  await expect(page.getByRole("group", { name: "Lost" }).getByText("João Prado")).toBeInViewport();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("shares the booking link's QR code as a PNG", async ({ page, educator }) => {
  await signIn(page, educator);
  await tapTab(page, "Calendar");
  await tapButton(page, "Share booking link");
  const download = page.waitForEvent("download");

  await tapButton(page, "Share QR code");

  const fileContent = await readFile(await (await download).path());
  expect(fileContent.subarray(1, 4).toString()).toBe("PNG");
});
