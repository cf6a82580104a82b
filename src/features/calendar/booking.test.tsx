import { screen } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { defineHandler, ErrorResponse } from "../../../dev/api/handler";
import { createMeeting } from "../../../dev/api/resources/calendar";
import { createClientHome } from "../../../dev/api/resources/home";
import { openUrl } from "../../../test/platform";
import {
  createClientUserState,
  createPhone,
  pressButton,
  pressElement,
  renderApp,
  renderClientApp,
  signIn,
  startApp,
} from "../../../test/renderApp";

async function renderBooking(apiState = {}, url = "prumo://book/marina") {
  const phone = await renderClientApp(apiState);
  await openUrl(url);
  return phone;
}

async function renderBookedClient() {
  const meeting = createMeeting();
  return renderClientApp({
    meetings: [meeting],
    clientHome: createClientHome({ nextMeeting: meeting }),
  });
}

test("reschedules the next meeting from Home", async () => {
  const { api } = await renderBookedClient();
  await pressButton(/14:00–15:00/);
  await pressButton("Reschedule");
  await pressElement("radio", "09:00");

  await pressButton("Confirm 09:00–10:00");

  expect(api.state.meetings).toMatchObject([{ start: "2026-11-02T12:00:00.000Z" }]);
});

test("cancels a meeting from the list", async () => {
  await renderBookedClient();
  await pressButton("All meetings");
  await pressButton(/14:00–15:00/);
  await pressButton("Cancel meeting");
  await screen.findByText("Cancel this meeting?");

  await pressButton("Cancel meeting");

  expect(await screen.findByText("No meeting booked")).toBeOnTheScreen();
});

test("books a slot with no details typed", async () => {
  const { api } = await renderClientApp();
  await pressButton("Book a meeting");
  await pressElement("radio", "11:00");

  await pressButton("Confirm 11:00–12:00");

  expect(api.state.meetings).toMatchObject([{ start: "2026-11-02T14:00:00.000Z" }]);
});

test("opens after sign-in a booking link that arrived before it", async () => {
  getLinkingURL.mockReturnValueOnce("https://prumo.test/book/marina?source=instagram");
  await startApp(createPhone(createClientUserState()));

  await signIn();

  expect(await screen.findByText("Brasilia Standard Time (GMT-3)")).toBeOnTheScreen();
});

test("opens the calendar for an educator's booking link, ignoring its query", async () => {
  await renderApp();

  await openUrl("prumo://book/marina?date=2020-01-01");

  expect(await screen.findByText("October")).toBeOnTheScreen();
});

test.each(["prumo://consent?result=connected", "prumo://"])(
  "stays on the screen when a consent flow returns to %s",
  async (url) => {
    await renderClientApp({}, "Banks");

    await openUrl(url);

    expect(screen.getByRole("tab", { name: "Banks" })).toBeSelected();
  },
);

test("sends another educator's link to the website", async () => {
  const { services } = await renderBooking({}, "prumo://book/rodrigo");

  await pressButton(/belongs to another educator/);

  expect(services.webBrowser.openPage).toHaveBeenCalledWith(
    "https://prumo.test/book/rodrigo?language=en",
  );
});

test("explains a slot that was taken meanwhile and stops offering it", async () => {
  const { api } = await renderBooking();
  await pressElement("radio", "09:00");
  api.state.bookingDays[0].slots.shift();
  api.overrideHandler(
    defineHandler("post", "/clients/{clientId}/meetings", () =>
      Promise.reject(new ErrorResponse(409, "slot_taken")),
    ),
  );

  await pressButton("Confirm 09:00–10:00");

  expect(await screen.findByText("That time is no longer free. Choose another.")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Choose a time" })).toBeDisabled();
});

test.each([
  [null, "Times are unavailable"],
  [[], "No free times in the next 30 days"],
])("with days %j, says %s", async (bookingDays, expectedText) => {
  await renderBooking({ bookingDays });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
