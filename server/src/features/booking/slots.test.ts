import fc from "fast-check";
import { DateTime } from "luxon";
import { expect, test } from "vitest";
import { calculateBookingDays } from "./slots.ts";

const NOW = new Date("2026-10-28T15:00:00Z");
const SCHEDULE = {
  timeZone: "America/Sao_Paulo",
  slotMinutes: 60,
  blockedDates: [],
  ranges: [{ weekday: 1, start: "09:00", end: "12:00" }],
};

function listUtcTimes(changes, busyTimes = [], date = "2026-11-02") {
  const days = calculateBookingDays({ ...SCHEDULE, ...changes }, busyTimes, NOW);
  return days
    .find((day) => day.date === date)
    .slots.map(({ start }) => start.toISOString().slice(11, 16));
}

test.each([
  ["America/Sao_Paulo", ["12:00", "13:00", "14:00"]],
  ["America/Manaus", ["13:00", "14:00", "15:00"]],
])("places 09:00-12:00 in %s at %j UTC", (timeZone, expectedTimes) => {
  expect(listUtcTimes({ timeZone })).toEqual(expectedTimes);
});

test.each([
  ["2026-10-30", ["13:00"]],
  ["2026-11-06", ["14:00"]],
])(
  "keeps 09:00 in New York on %s, around the end of daylight saving time",
  (date, expectedTimes) => {
    const ranges = [{ weekday: 5, start: "09:00", end: "10:00" }];

    expect(listUtcTimes({ timeZone: "America/New_York", ranges }, [], date)).toEqual(expectedTimes);
  },
);

test.each([
  ["America/Sao_Paulo", "2026-10-30", "2026-11-28"],
  ["America/Manaus", "2026-10-29", "2026-11-27"],
])("at 03:30 UTC, opens %s from %s to %s", (timeZone, firstDate, lastDate) => {
  const days = calculateBookingDays(
    { ...SCHEDULE, timeZone },
    [],
    new Date("2026-10-29T03:30:00Z"),
  );

  expect([days[0].date, days.at(-1).date]).toEqual([firstDate, lastDate]);
});

test("fills several ranges of a day in order, without partial slots", () => {
  const ranges = [
    { weekday: 1, start: "14:00", end: "15:00" },
    { weekday: 1, start: "09:00", end: "11:00" },
  ];

  expect(listUtcTimes({ ranges, slotMinutes: 45 })).toEqual(["12:00", "12:45", "17:00"]);
});

test("offers nothing on a blocked date", () => {
  expect(listUtcTimes({ blockedDates: ["2026-11-02"] })).toEqual([]);
});

test.each([
  ["13:00", "14:00", ["12:00", "14:00"]],
  ["12:59", "13:01", ["14:00"]],
])("with %s-%s UTC busy, offers %j", (start, end, expectedTimes) => {
  const busyTime = { start: new Date(`2026-11-02T${start}Z`), end: new Date(`2026-11-02T${end}Z`) };

  expect(listUtcTimes({}, [busyTime])).toEqual(expectedTimes);
});

const caseArbitrary = fc.record({
  now: fc.date({ min: new Date("2024-01-01"), max: new Date("2034-01-01"), noInvalidDate: true }),
  timeZone: fc.constantFrom(
    "America/Sao_Paulo",
    "America/Manaus",
    "America/Rio_Branco",
    "America/Noronha",
    "Asia/Kolkata",
  ),
  slotMinutes: fc.constantFrom(15, 30, 45, 60, 90),
  weekday: fc.nat(6),
  startHour: fc.nat(11),
  endHour: fc.integer({ min: 12, max: 23 }),
  busyMinutes: fc.array(fc.tuple(fc.nat(31 * 1440), fc.integer({ min: 1, max: 900 })), {
    maxLength: 30,
    size: "max",
  }),
});

/** Tests every quarter of an hour of the 30 days against the rules. The zones have no daylight saving time. */
function listExpectedStarts(
  { now, timeZone, slotMinutes, weekday, startHour, endHour },
  busyTimes,
) {
  const firstDay = DateTime.fromJSDate(now, { zone: timeZone }).startOf("day").plus({ days: 1 });
  return Array.from({ length: 30 * 96 }, (_, index) => index * 15)
    .filter((minute) => (firstDay.weekday + Math.floor(minute / 1440)) % 7 === weekday)
    .filter(
      (minute) => minute % 1440 >= startHour * 60 && (minute % 1440) + slotMinutes <= endHour * 60,
    )
    .filter((minute) => ((minute % 1440) - startHour * 60) % slotMinutes === 0)
    .map((minute) => firstDay.toMillis() + minute * 60_000)
    .filter((time) =>
      busyTimes.every(({ start, end }) => end <= time || start >= time + slotMinutes * 60_000),
    );
}

test("offers exactly the free slots of any schedule", () => {
  const property = fc.property(caseArbitrary, (input) => {
    const { now, weekday, startHour, endHour, busyMinutes } = input;
    const addMinutes = (minutes) => new Date(now.getTime() + minutes * 60_000);
    const busyTimes = busyMinutes.map(([offset, duration]) => ({
      start: addMinutes(offset),
      end: addMinutes(offset + duration),
    }));
    const ranges = [{ weekday, start: `${startHour}:00`.padStart(5, "0"), end: `${endHour}:00` }];

    const days = calculateBookingDays({ ...input, ranges, blockedDates: [] }, busyTimes, now);

    expect(days.flatMap((day) => day.slots).map((slot) => slot.start.getTime())).toEqual(
      listExpectedStarts(input, busyTimes),
    );
  });
  fc.assert(property, { seed: 20261102, numRuns: 200 });
});
