import { screen } from "@testing-library/react-native";
import { defineHandler, ErrorResponse } from "../../../dev/api/handler";
import {
  createAvailability,
  createInterval,
  createMeeting,
} from "../../../dev/api/resources/calendar";
import { createClient } from "../../../dev/api/resources/clients";
import { createLead } from "../../../dev/api/resources/leads";
import { openSettings, pressButton, pressElement, renderApp } from "../../../test/renderApp";

async function renderCalendar(apiState = {}) {
  const phone = await renderApp(apiState);
  await pressElement("tab", "Calendar");
  return phone;
}

async function renderAvailability(fields = {}) {
  const phone = await renderCalendar({ availability: createAvailability(fields) });
  await pressButton("Availability");
  return phone;
}

describe("meetings", () => {
  test("shows meetings and busy times in the educator's time zone", async () => {
    await renderCalendar({
      meetings: [createMeeting()],
      busyTimes: [createInterval("2026-10-28T13:00Z")],
    });

    expect(await screen.findByText("14:00–15:00 · Client")).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Busy, Wednesday, 28 Oct, 10:00–11:00 · Google Calendar"),
    ).toBeOnTheScreen();
  });

  test("shows another day's meeting in the week view", async () => {
    await renderCalendar({ meetings: [createMeeting(createInterval("2026-10-30T12:00Z"))] });

    await pressElement("radio", "Week");

    expect(await screen.findByLabelText(/^Ana Ribeiro, Friday, 30 Oct, 09:00/)).toBeOnTheScreen();
  });

  test("marks a blocked day in the week view", async () => {
    await renderCalendar({ availability: createAvailability({ blockedDates: ["2026-10-30"] }) });

    await pressElement("radio", "Week");

    expect(await screen.findByText("Blocked for booking")).toBeOnTheScreen();
  });

  test("opens a day from the week view", async () => {
    await renderCalendar();
    await pressElement("radio", "Week");

    await pressButton("Friday, 30 Oct");

    expect(await screen.findByRole("radio", { name: /^Friday, 30 Oct/ })).toBeChecked();
  });

  test("creates a meeting in a free hour", async () => {
    const client = createClient();
    const { api } = await renderCalendar({ clients: [client] });
    await pressButton("New meeting at 16:00");
    await pressButton(/^With/);
    await pressButton(/Ana Ribeiro/);

    await pressButton("Save and notify");

    expect(api.findRequests("post /meetings")[0].body).toEqual({
      clientId: client.id,
      date: "2026-10-28",
      time: "16:00",
      durationMinutes: 60,
    });
  });

  test("books a lead from its sheet, at the next full hour", async () => {
    const lead = createLead();
    const { api } = await renderApp({ leads: [lead] });
    await pressElement("tab", "Leads");
    await pressButton(/^João Prado/);
    await pressButton("Book a meeting");

    await pressButton("Save and notify");

    expect(api.findRequests("post /meetings")[0].body).toMatchObject({
      leadId: lead.id,
      time: "13:00",
    });
  });

  test("warns when a new time is busy in Google Calendar", async () => {
    await renderCalendar({
      meetings: [createMeeting()],
      busyTimes: [createInterval("2026-10-28T19:00Z")],
    });
    await pressButton(/^Ana Ribeiro/);
    await pressButton("Reschedule");
    await pressButton("Time: 14:00");

    await pressElement("radio", "16");

    expect(
      await screen.findByText("Google Calendar shows you as busy at this time."),
    ).toBeOnTheScreen();
  });

  test("cancels a meeting after a confirmation", async () => {
    const { api } = await renderCalendar({ meetings: [createMeeting()] });
    await pressButton(/^Ana Ribeiro/);
    await pressButton("Cancel meeting");
    await screen.findByText("Cancel this meeting?");

    await pressButton("Cancel meeting");

    expect(api.state.meetings[0].status).toBe("cancelled");
  });

  test.each([
    [{ busyTimes: null }, /Google Calendar is not answering/],
    [
      { calendarConnection: { status: "relink_required", lastSyncAt: null } },
      /Link Google Calendar again/,
    ],
    [{ availability: createAvailability({ ranges: [] }) }, /Set your weekly hours/],
  ])("says why nobody can book (%#)", async (apiState, expectedText) => {
    await renderCalendar(apiState);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("availability", () => {
  test("opens a day with the hours of the first open day", async () => {
    const { api } = await renderAvailability();

    await pressElement("switch", "Tuesday");

    expect(api.state.availability.ranges[1]).toEqual({ weekday: 2, start: "09:00", end: "12:00" });
  });

  test("adds a second range to a day", async () => {
    await renderAvailability();
    await pressButton("Add hours: Monday");

    await pressButton("Save");

    expect(await screen.findByText("13:00–14:00")).toBeOnTheScreen();
  });

  test("shows the server's refusal of a range in its form", async () => {
    const { api } = await renderAvailability();
    api.overrideHandler(
      defineHandler("put", "/availability", () =>
        Promise.reject(new ErrorResponse(422, "validation_failed", { "ranges.1": "overlapping" })),
      ),
    );
    await pressButton("Add hours: Monday");

    await pressButton("Save");

    expect(
      await screen.findByText("This overlaps another range of the same day."),
    ).toBeOnTheScreen();
  });

  test("unblocks consecutive dates together", async () => {
    const { api } = await renderAvailability({
      blockedDates: ["2026-11-02", "2026-11-03", "2026-11-20"],
    });

    await pressButton("Unblock 2 Nov – 3 Nov");

    expect(api.state.availability.blockedDates).toEqual(["2026-11-20"]);
  });
});

describe("Google Calendar in Settings", () => {
  test("shows the link made on the consent page", async () => {
    const { api, services } = await renderApp();
    services.webBrowser.openAuthPage.mockImplementation(async () => {
      api.state.calendarConnection.status = "linked";
    });
    await openSettings();

    await pressButton("Link Google Calendar");

    expect(await screen.findByText("Linked")).toBeOnTheScreen();
  });

  test("unlinks after a confirmation", async () => {
    await renderApp({ calendarConnection: { status: "linked", lastSyncAt: null } });
    await openSettings();
    await pressButton("Unlink");
    await screen.findByText("Unlink Google Calendar?");

    await pressButton("Unlink");

    expect(await screen.findByText("Not linked")).toBeOnTheScreen();
  });

  test("offers no link while the integration is off", async () => {
    await renderApp({ calendarConnection: { status: "off", lastSyncAt: null } });

    await openSettings();

    expect(await screen.findByText(/work with Prumo's own meetings/)).toBeOnTheScreen();
    expect(screen.queryByText("Link Google Calendar")).toBeNull();
  });
});
