import { screen } from "@testing-library/react-native";
import { createMeeting } from "../../../dev/api/resources/calendar";
import { createEducatorHome } from "../../../dev/api/resources/home";
import { createLead } from "../../../dev/api/resources/leads";
import { createNotification } from "../../../dev/api/resources/notifications";
import { pressButton, renderApp } from "../../../test/renderApp";

test("opens a lead from today's meeting on Home", async () => {
  const lead = createLead({ notes: "Wants to change cars" });
  const meeting = createMeeting({ attendeeName: lead.name, clientId: null, leadId: lead.id });
  await renderApp({
    leads: [lead],
    educatorHome: createEducatorHome({ todayMeetings: [meeting] }),
  });
  await pressButton(/14:00–15:00 · Lead/);

  await pressButton("Open lead");

  expect(await screen.findByText("Wants to change cars")).toBeOnTheScreen();
});

test("opens a meeting's local day from its notification", async () => {
  const notification = createNotification({
    type: "meeting_booked",
    attendeeName: "João Prado",
    start: "2026-11-03T01:00:00Z",
  });
  await renderApp({ notifications: [notification] });
  await pressButton(/^Notifications/);

  await pressButton(/^Meeting booked/);

  expect(await screen.findByRole("radio", { name: /^Monday, 2 Nov/ })).toBeChecked();
});
