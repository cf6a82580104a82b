import { expect, test } from "vitest";
import { correctWord, correctYears, restoreSeparators } from "./corrections.ts";

function createColumn(texts) {
  return texts.map((text, index) => ({ text, left: 400, right: 450, y: 20 * index, fontSize: 10 }));
}

test.each([
  ["1O,5O", "10,50"],
  ["O04OUT", "04OUT"],
  ["~RS", "-R$"],
  ["3V12", "31/12"],
  ["BOSS", "BOSS"],
])("corrects the word %s to %s", (word, expected) => {
  expect(correctWord(word)).toBe(expected);
});

test.each([
  [["12,00", "8,50", "5.23810"], "5238,10"],
  [["12,00D", "8,50D", "70,820"], "70,82D"],
  [["09/12", "12/12", "15112"], "15/12"],
])("restores the lost mark in the column %j", (texts, expectedText) => {
  expect(restoreSeparators(createColumn(texts)).at(-1)).toMatchObject({
    text: expectedText,
    isDoubtful: true,
  });
});

test("replaces a year that is far from the others on the page", () => {
  const boxes = correctYears(createColumn(["OUT", "2028", "12/10/2026"]));

  expect(boxes.map((box) => box.text)).toEqual(["OUT", "2026", "12/10/2026"]);
});
