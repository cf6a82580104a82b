import { addMonths, getLocalDateTime } from "./dates";

test.each([
  ["2026-11-01T02:30:00Z", "America/Sao_Paulo", "2026-10-31T23:30"],
  ["2026-11-01T04:00:00Z", "America/Manaus", "2026-11-01T00:00"],
])("converts %s to %s as %s", (instant, timeZone, expectedDateTime) => {
  expect(getLocalDateTime(instant, timeZone)).toBe(expectedDateTime);
});

test("adds months across a year", () => {
  expect(addMonths("2027-01", -2)).toBe("2026-11");
});
