import { maskAmounts } from "./useAmountMask";

test.each([
  ["Save R$\u00a01.234.567,89.", "Save R$\u00a0••••."],
  ["From R$500, or r$ 20", "From R$\u00a0••••, or R$\u00a0••••"],
  ["It ended at \u2212R$\u00a0418,72", "It ended at R$\u00a0••••"],
  ["05/10 PADARIA 1.234,56 D", "05/10 PADARIA R$\u00a0•••• D"],
  ["1,99% a month", "1,99% a month"],
  ["9 orders, 8% a month", "9 orders, 8% a month"],
])("masks %j as %j", (text, expectedText) => {
  expect(maskAmounts(text)).toBe(expectedText);
});
