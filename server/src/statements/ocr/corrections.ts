import { isAligned, type TextBox } from "../page/textBoxes.ts";
import { findMaxBy, sumValues } from "../statistics.ts";
import { isDate, MONTH_SOURCE } from "../values/dates.ts";

const DIGITS_BY_LETTER: Record<string, string> = { O: "0", o: "0", I: "1", l: "1", S: "5", B: "8" };
const NUMERIC_WORD =
  /^[-+]?[\dOoIlSB.]+(,[\dOoIlSB]{2}[DC]?|(\/[\dOoIlSB]{2,4}){1,2})$|^(O\d|\dO)$/;
const DAY_BEFORE_MONTH = new RegExp(`^[\\dOIlSB]{1,4}(?=/?(?:${MONTH_SOURCE})$)`, "i");
const AMOUNT_WORD = /^[-+]?(R\$)?-?\d{1,3}(\.?\d{3})*,\d{2}[-+DC]?$/;
const DAMAGED_AMOUNT_WORD = /^([-+]?(?:R\$)?-?)(\d[\d.,:/]+\d)([-+DC]?)$/;
const DEBIT_MARK = /(^|,\d\d)D$/;
/** An amount whose debit mark was read as a third decimal. */
const MISREAD_DEBIT_WORD = /^\d[\d.]*,\d\d0$/;
const DAMAGED_DATE_WORD = /^(\d\d)[/17]?(\d\d)(?:[/17]?(20\d\d))?$/;
const YEAR_IN_DATE = new RegExp(`(/|\\b(${MONTH_SOURCE}|de)\\.? ?)20\\d\\d$`, "i");
const MAX_PURCHASE_AGE_YEARS = 2;
const MIN_COLUMN_WORD_COUNT = 2;

function replaceLookalikes(text: string): string {
  return text.replace(/[OoIlSB]/g, (letter) => DIGITS_BY_LETTER[letter] ?? letter);
}

/** Undoes the usual character confusions inside dates and amounts. */
export function correctWord(word: string): string {
  const text = word
    .replace(/^[|_'‘"“]+(?=[\dR-])|(?<=\d[DC]?)[|_'’"”;.]+$/g, "")
    .replace(/^[-~=–—−]+(?=R|\d|$)/, "-")
    .replace(/^([-+]?)R[S$§]{1,2}[:.,]?(?=\d|$)/, "$1R$$")
    .replace(/(?<=\d{2})[cC€]{1,2}$|^(?:Cc|cC|c|€)$/, "C")
    .replace(/(?<=^[\dO])V[v/]?(?=\w\w)/, "1/")
    .replace(/(?<=^[\dO]{2,3})[/f]?j?(an|un|ul)$/, "/j$1")
    .replace(/(?<=\/)0(?=ut$)/, "o");
  if (!/\d/.test(text)) return text;
  if (NUMERIC_WORD.test(text)) return replaceLookalikes(text);
  // A digit is at times read twice, as itself and as a letter: "O04OUT".
  return text.replace(DAY_BEFORE_MONTH, (day) =>
    replaceLookalikes(day.replace(/O0|0O/, "0").replace(/B8|8B/, "8").replace(/S5|5S/, "5")),
  );
}

function isInColumn(box: TextBox, column: TextBox[], edge: "left" | "right"): boolean {
  return (
    column.filter((other) => isAligned(other[edge], box[edge], box.fontSize)).length >=
    MIN_COLUMN_WORD_COUNT
  );
}

function restoreDecimalComma(text: string): string {
  return text.replace(DAMAGED_AMOUNT_WORD, (_, prefix: string, number: string, suffix: string) => {
    const digits = number.replace(/\D/g, "");
    return `${prefix}${digits.slice(0, -2)},${digits.slice(-2)}${suffix}`;
  });
}

function restoreDateSlashes(text: string): string {
  const date = DAMAGED_DATE_WORD.exec(text)?.slice(1).filter(Boolean).join("/");
  return date && isDate(date) ? date : text;
}

/** Commas and slashes are the first marks that a blurred photo loses; the column implies them. */
export function restoreSeparators(boxes: TextBox[]): TextBox[] {
  const amounts = boxes.filter(({ text }) => AMOUNT_WORD.test(text));
  const dates = boxes.filter(({ text }) => text.includes("/") && isDate(text));
  const hasDebitMarks =
    boxes.filter(({ text }) => DEBIT_MARK.test(text)).length >= MIN_COLUMN_WORD_COUNT;
  const restoreText = (box: TextBox, previous: TextBox | undefined): string => {
    if (amounts.includes(box) || dates.includes(box)) return box.text;
    if (hasDebitMarks && MISREAD_DEBIT_WORD.test(box.text)) return box.text.replace(/0$/, "D");
    const hasCurrency = box.text.includes("R$") || previous?.text.endsWith("R$");
    const isTimeOrYear = /^(\d\d:\d\d(:\d\d)?|20\d\d|\d+\/\d)$/.test(box.text);
    if (hasCurrency || (!isTimeOrYear && isInColumn(box, amounts, "right")))
      return restoreDecimalComma(box.text);
    if (isInColumn(box, dates, "left")) return restoreDateSlashes(box.text);
    // Where amounts have decimal commas, "18.22" is a time.
    return amounts.length > 0 ? box.text.replace(/^([0-2]\d)\.([0-5]\d)$/, "$1:$2") : box.text;
  };
  return boxes.map((box, index) => {
    const text = restoreText(box, boxes[index - 1]);
    return text === box.text ? box : { ...box, text, isDoubtful: true };
  });
}

/** Replaces a year that is far from the page's prevailing one: a title's year dates every row. */
export function correctYears(boxes: TextBox[]): TextBox[] {
  const yearBoxes = boxes.filter(({ text }, index) =>
    YEAR_IN_DATE.test(`${boxes[index - 1]?.text} ${text}`),
  );
  const getYear = (box: TextBox): number => Number(box.text.slice(-4));
  const countVotes = (year: number): number =>
    sumValues(
      yearBoxes.filter((box) => getYear(box) === year).map((box) => (box.isDoubtful ? 1 : 2)),
    );
  const prevailingYear = findMaxBy(yearBoxes.map(getYear).sort(), countVotes) ?? 0;
  return boxes.map((box) => {
    const yearOffset = yearBoxes.includes(box) ? getYear(box) - prevailingYear : 0;
    if (yearOffset <= 1 && yearOffset >= -MAX_PURCHASE_AGE_YEARS) return box;
    return { ...box, text: `${box.text.slice(0, -4)}${prevailingYear}`, isDoubtful: true };
  });
}
