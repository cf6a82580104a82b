import { formatDecimal, parseDecimal, regroupDigits } from "./decimals";

test.each([
  ["1.234,56", 1234.56],
  ["R$ 300.000", 300_000],
  ["0,8", 0.8],
  ["0.800", 0.8],
  ["12,", 12],
  ["", null],
  ["1,2,3", null],
  ["1e5", null],
  ["Infinity", null],
])("reads the amount %j as %s", (text, expectedValue) => {
  expect(parseDecimal(text, { allowsGrouping: true })).toBe(expectedValue);
});

test("reads a dot as decimal where there is no grouping", () => {
  expect(parseDecimal("1.125")).toBe(1.125);
});

test.each([
  ["300.000", "300.00", "30.000"],
  ["300.000", "300.0005", "3.000.005"],
  ["12", "12.", "12."],
])("after %j, shows the keystroke %j as %j", (previousText, text, expectedText) => {
  expect(regroupDigits(previousText, text)).toBe(expectedText);
});

test("formats with groups and a decimal comma", () => {
  expect(formatDecimal(1234.5)).toBe("1.234,5");
});
