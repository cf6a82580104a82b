import type { Word } from "tesseract.js";
import { buildCells, groupRows, type TextBox } from "../page/textBoxes.ts";
import { getMedian } from "../statistics.ts";
import { isMoney } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { correctWord, correctYears, restoreSeparators } from "./corrections.ts";
import type { UprightImage } from "./prepareImage.ts";

const MIN_NUMBER_CONFIDENCE = 75;
const MIN_TEXT_CONFIDENCE = 35;
const DIGIT_HEIGHT_PER_FONT_SIZE = 0.72;
const MIN_EDGE_CELL_COUNT = 4;
const MAX_EDGE_SLOPE = 0.15;
const MIN_TABLE_WIDTH_EMS = 12;
const VALUE_PART = /\d\d|R\$|^[DC]$/;

function isNoise({ text, confidence }: Word): boolean {
  if (/\d|^R?\$$|^[-+DC]$|^-R/.test(correctWord(text))) return false;
  return confidence < MIN_TEXT_CONFIDENCE && text.length < 5;
}

/** Fits x = f(y) by the median slope, which ignores misread rows. */
function fitEdge(cells: TextBox[], edge: "left" | "right"): (y: number) => number {
  const slopes = cells.flatMap((upper, index) =>
    cells.slice(index + 1).map((lower) => (lower[edge] - upper[edge]) / (lower.y - upper.y)),
  );
  const slope = getMedian(slopes.filter((value) => Math.abs(value) < MAX_EDGE_SLOPE));
  const intercept = getMedian(cells.map((cell) => cell[edge] - slope * cell.y));
  return (y) => intercept + slope * y;
}

/** The desk around the page yields short false words. */
function isMarginNoise({ text, left, right, fontSize }: TextBox, tableWidth: number): boolean {
  const isInMargin = right < -fontSize || left > tableWidth + 2 * fontSize;
  return isInMargin && text.length < 4 && !VALUE_PART.test(text);
}

/** Makes the table's edges vertical, so that cells stay under their headers despite perspective. */
function straightenColumns(boxes: TextBox[]): TextBox[] {
  const rows = groupRows(buildCells(boxes));
  const dates = rows.flatMap((row) => row.find(({ text }) => isDate(text)) ?? []);
  const amounts = rows.flatMap((row) => row.findLast(({ text }) => isMoney(text)) ?? []);
  if (Math.min(dates.length, amounts.length) < MIN_EDGE_CELL_COUNT) return boxes;
  const [getLeft, getRight] = [fitEdge(dates, "left"), fitEdge(amounts, "right")];
  const getWidth = (y: number): number => getRight(y) - getLeft(y);
  if (boxes.some((box) => getWidth(box.y) < MIN_TABLE_WIDTH_EMS * box.fontSize)) return boxes;
  const tableWidth = getMedian(dates.map(({ y }) => getWidth(y)));
  const mapX = (x: number, y: number): number => ((x - getLeft(y)) * tableWidth) / getWidth(y);
  return boxes
    .map((box) => ({ ...box, left: mapX(box.left, box.y), right: mapX(box.right, box.y) }))
    .filter((box) => !isMarginNoise(box, tableWidth));
}

export function convertWordsToBoxes(
  recognizedWords: Word[],
  { width, height, slopeGradient }: UprightImage,
): TextBox[] {
  const words = recognizedWords.filter((word) => !isNoise(word));
  const digitHeight = getMedian(
    words.filter(({ text }) => /\d\d/.test(text)).map(({ bbox }) => bbox.y1 - bbox.y0),
  );
  const fontSize = digitHeight / DIGIT_HEIGHT_PER_FONT_SIZE;
  const boxes = words.map(({ text, confidence, bbox }) => {
    // The vertical centre varies less with ascenders and descenders than either edge.
    const y = (bbox.y0 + bbox.y1) / 2;
    return {
      text: correctWord(text),
      left: bbox.x0,
      // Narrowed, so that tightly set words are not joined as fragments of one word.
      right: bbox.x1 - 0.1 * fontSize,
      y: y - (bbox.x0 - width / 2) * (y - height / 2) * slopeGradient,
      fontSize,
      isDoubtful: confidence < MIN_NUMBER_CONFIDENCE && /\d/.test(text),
    };
  });
  return correctYears(restoreSeparators(straightenColumns(boxes)));
}
