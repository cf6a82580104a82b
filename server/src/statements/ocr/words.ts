import type { Page, Word } from "tesseract.js";
import { findTransactionSpan, type TransactionSpan } from "../page/pageColumns.ts";
import { buildCells, groupRows, type TextBox } from "../page/textBoxes.ts";
import { getMedian } from "../statistics.ts";
import { correctWord, correctYears, restoreSeparators } from "./corrections.ts";
import type { UprightImage } from "./prepareImage.ts";

const MIN_NUMBER_CONFIDENCE = 75;
const MIN_TEXT_CONFIDENCE = 35;
const DIGIT_HEIGHT_PER_FONT_SIZE = 0.72;
const MIN_SPAN_COUNT = 4;

function isNoise({ text, confidence }: Word): boolean {
  if (/\d|^R?\$$|^[-+DC]$|^-R/.test(correctWord(text))) return false;
  return confidence < MIN_TEXT_CONFIDENCE && text.length < 5;
}

/** Fits x = f(y) by the median slope, which ignores misread rows. */
function fitEdge(spans: TransactionSpan[], edge: "left" | "right"): (y: number) => number {
  const slopes = spans.flatMap((upper, index) =>
    spans.slice(index + 1).map((lower) => (lower[edge] - upper[edge]) / (lower.y - upper.y)),
  );
  const slope = getMedian(slopes.filter((value) => Math.abs(value) < 0.15));
  const intercept = getMedian(spans.map((span) => span[edge] - slope * span.y));
  return (y) => intercept + slope * y;
}

/** Makes the table's edges vertical, so that cells stay under their headers despite perspective. */
function straightenColumns(boxes: TextBox[]): TextBox[] {
  const spans = groupRows(buildCells(boxes)).flatMap((row) => findTransactionSpan(row) ?? []);
  if (spans.length < MIN_SPAN_COUNT) return boxes;
  const [getLeft, getRight] = [fitEdge(spans, "left"), fitEdge(spans, "right")];
  const tableWidth = getMedian(spans.map((span) => span.right - span.left));
  const mapX = (x: number, y: number): number =>
    ((x - getLeft(y)) * tableWidth) / (getRight(y) - getLeft(y));
  const isMarginNoise = (box: TextBox): boolean =>
    box.text.length < 4 &&
    (box.right < -box.fontSize || box.left > tableWidth + 2 * box.fontSize) &&
    !/^(R\$|[DC]|\d\d)$/.test(box.text);
  return boxes
    .map((box) => ({ ...box, left: mapX(box.left, box.y), right: mapX(box.right, box.y) }))
    .filter((box) => !isMarginNoise(box));
}

export function listWords(page: Page): Word[] {
  return (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words);
}

export function convertWordsToBoxes(
  page: Page,
  { width, height, slopeGradient }: UprightImage,
): TextBox[] {
  const words = listWords(page).filter((word) => !isNoise(word));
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
