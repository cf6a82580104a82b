import {
  createAvailability,
  createInterval,
  createMeeting,
} from "../../../../dev/api/resources/calendar";
import { calculateTimelineLayout } from "./timeline";

function calculateLayout(fields, date = "2026-11-02") {
  const week = { meetings: [], busyTimes: [], availability: createAvailability(), ...fields };
  return calculateTimelineLayout(week, date, "America/Manaus");
}

test.each([
  ["2026-11-02", 1410, 1440],
  ["2026-11-03", 0, 30],
])("shows the part of a midnight meeting that is on %s", (date, startMinute, endMinute) => {
  const meetings = [createMeeting(createInterval("2026-11-02T23:30-04:00"))];

  expect(calculateLayout({ meetings }, date).blocks).toMatchObject([{ startMinute, endMinute }]);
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
  [30, 92],
  [5, 184],
])("for a meeting of %i minutes, makes an hour %i dp tall", (minutes, expectedHeight) => {
  const meetings = [createMeeting(createInterval("2026-11-02T09:00-04:00", minutes))];

  expect(calculateLayout({ meetings }).hourHeight).toBe(expectedHeight);
});
