import { expect, test } from "vitest";
import { isScrambled, listTextlessIndexes } from "./textLayer.ts";

function repeatLine(line) {
  return { boxes: [], rawText: `${line} `.repeat(10) };
}

test.each([
  ["amounts in a font of their own", "12/03 PADARIA BOM GRAO $4 12JM%3,M9"],
  ["digits as control characters", "\x14\x15\x12\x13\x16 3DGDULD \x1b\x0f\x18\x13"],
  ["private-use characters", "\uf031\uf032 \uf050\uf061\uf064 \uf038\uf02c\uf035"],
])("counts a page with %s as scrambled", (_, line) => {
  expect(isScrambled(repeatLine(line))).toBe(true);
});

test.each([
  ["merchant codes", "12/03 PAG*Loja#12 R$8,50"],
  ["rates", "Rotativo 14,50%a.m. CET 419,36% a.a."],
  ["icons", "\uf031 Pix enviado"],
])("counts a page with %s as legible", (_, line) => {
  expect(isScrambled(repeatLine(line))).toBe(false);
});

test.each([
  ["counts a page with a few lines as textless if no page has an amount", "Extrato", [0]],
  ["keeps the text of a page with a few lines and an amount", "Loja 8,50", []],
])("%s", (_, rawText, expectedIndexes) => {
  const layer = { boxes: Array.from({ length: 6 }, () => ({ text: rawText })), rawText };

  expect(listTextlessIndexes([layer])).toEqual(expectedIndexes);
});
