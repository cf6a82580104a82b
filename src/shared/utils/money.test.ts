import * as fc from "fast-check";
import { parseTypedCents } from "./masks";
import { formatCents, formatCompactCents } from "./money";

test.each([
  [0, "R$\u00a00,00"],
  [5, "R$\u00a00,05"],
  [-5890, "−R$\u00a058,90"],
  [123_456_789, "R$\u00a01.234.567,89"],
])("formats %i cents as %s", (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText);
});

test.each([
  [50_000, "500"],
  [250_000, "2,5k"],
  [-100_000_000, "−1M"],
])("abbreviates %i cents as %s", (cents, expectedText) => {
  expect(formatCompactCents(cents)).toBe(expectedText);
});

test("a money field reads back what it shows", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999_999_999 }), (cents) =>
      expect(parseTypedCents(formatCents(cents))).toBe(cents),
    ),
    { seed: 1 },
  );
});
