import {
  createAvailability,
  createInterval,
  createMeeting,
} from "../../../../dev/api/resources/calendar";
import { calculateTimelineLayout } from "./timeline";

function calculateLayout(fields) {
  const week = { meetings: [], busyTimes: [], availability: createAvailability(), ...fields };
  return calculateTimelineLayout(week, ["2026-11-02", "2026-11-03"], "America/Manaus");
}

test("splits a meeting that passes midnight", () => {
  const { blocks } = calculateLayout({
    meetings: [createMeeting(createInterval("2026-11-02T23:30-04:00"))],
  });

  expect(blocks).toMatchObject([
    { date: "2026-11-03", startMinute: 0, endMinute: 30 },
    { date: "2026-11-02", startMinute: 1410, endMinute: 1440 },
  ]);
});

test("cuts an all-day busy time to the visible hours of its day", () => {
  const { blocks } = calculateLayout({
    busyTimes: [createInterval("2026-11-02T00:00-04:00", 1440)],
  });

  expect(blocks).toEqual([
    { date: "2026-11-02", startMinute: 480, endMinute: 1140, meeting: null },
  ]);
});

test.each([
  [60, 60],
  [30, 88],
  [5, 176],
])("for a meeting of %i minutes, makes an hour %i dp tall", (minutes, expectedHeight) => {
  const meetings = [createMeeting(createInterval("2026-11-02T09:00-04:00", minutes))];

  expect(calculateLayout({ meetings }).hourHeight).toBe(expectedHeight);
});
