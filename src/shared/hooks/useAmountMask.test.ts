import { maskAmounts } from "./useAmountMask";

test.each([
  ["Save R$\u00a01.234.567,89.", "Save R$\u00a0••••."],
  ["From R$500, or r$ 20", "From R$\u00a0••••, or R$\u00a0••••"],
  ["It ended at \u2212R$\u00a0418,72", "It ended at R$\u00a0••••"],
  ["9 orders, 8% a month", "9 orders, 8% a month"],
])("masks %j as %j", (text, expectedText) => {
  expect(maskAmounts(text)).toBe(expectedText);
});
