import { maskCpf, maskPhone, parseTypedCents } from "./masks";

test.each([
  ["", ""],
  ["11", "(11"],
  ["1133334444", "(11) 3333-4444"],
  ["11987654321", "(11) 98765-4321"],
  ["+5511987654321", "(11) 98765-4321"],
  ["55 11 98765-4321", "(11) 98765-4321"],
  ["55987654321", "(55) 98765-4321"],
  ["+351 912 345 678", "+351 912 345 678"],
])("masks the phone %j as %j", (text, expectedText) => {
  expect(maskPhone(text)).toBe(expectedText);
});

test("masks a CPF", () => {
  expect(maskCpf("52998224725")).toBe("529.982.247-25");
});

test.each([
  ["R$ 0,012", 12],
  ["1.234,56", 123_456],
  ["0", 0],
  ["R$ 0,0", null],
  ["", null],
])("reads the typed amount %j as %s cents", (text, expectedCents) => {
  expect(parseTypedCents(text)).toBe(expectedCents);
});
