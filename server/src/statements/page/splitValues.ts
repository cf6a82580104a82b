import { isMoney } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { groupRows, MAX_SIGN_GAP, measureOverlap, type TextBox } from "./textBoxes.ts";

// In font sizes.
const MAX_MARK_OFFSET = 0.7;
const MAX_WRAP_DROP = 1.6;

const SIGN_MARK = /^([-DC]|\([-+]\))$/;
const UNMARKED_AMOUNT = /^[R\d].*\d$/;

function isWrappedUnder(lower: TextBox, upper: TextBox): boolean {
  const drop = (lower.y - upper.y) / Math.max(lower.fontSize, upper.fontSize);
  return drop > 0 && drop < MAX_WRAP_DROP && measureOverlap(lower, upper) > 0;
}

/** A minus can be drawn off its amount's baseline, and a D or C can wrap under a long amount. */
function isDetachedMark(mark: TextBox, amount: TextBox): boolean {
  const gap = (mark.left - amount.right) / mark.fontSize;
  const isNear =
    gap > -0.2 && gap < MAX_SIGN_GAP
      ? Math.abs(mark.y - amount.y) < MAX_MARK_OFFSET * mark.fontSize
      : mark.text !== "-" && isWrappedUnder(mark, amount);
  return isNear && UNMARKED_AMOUNT.test(amount.text) && isMoney(amount.text);
}

function isMonthUnderDay(month: TextBox, day: TextBox): boolean {
  return (
    /^\p{L}/u.test(month.text) &&
    measureOverlap(month, day) > 0 &&
    isDate(`${day.text} ${month.text}`)
  );
}

/** The month under the last day of a page can be at the top of `nextPage`. */
function findDetachedMonth(
  day: TextBox,
  cells: TextBox[],
  nextPage: TextBox[],
): TextBox | undefined {
  const month = cells.find((cell) => isWrappedUnder(cell, day) && isMonthUnderDay(cell, day));
  const isLastRow = !cells.some((cell) => cell.y > day.y && isMoney(cell.text));
  if (month || !isLastRow) return month;
  return groupRows(nextPage)
    .slice(0, 2)
    .flat()
    .find((cell) => isMonthUnderDay(cell, day));
}

/** The emptied `part` stays on the page, because line spacing groups wrapped text. */
function appendPart(value: TextBox | undefined, part: TextBox | undefined): void {
  if (!value || !part) return;
  value.text += ` ${part.text}`;
  part.text = "";
}

/** Restores, in place, the dates and amounts that one cell alone does not show as such. */
export function restoreValues(cells: TextBox[], nextPage: TextBox[]): void {
  for (const mark of cells.filter(({ text }) => SIGN_MARK.test(text))) {
    const amount = cells.find((cell) => isDetachedMark(mark, cell));
    appendPart(amount, mark);
  }
  for (const [first, ...others] of groupRows(cells)) {
    if (/^\d\d?$/.test(first.text)) {
      const month = findDetachedMonth(first, cells, nextPage);
      appendPart(first, month);
    }
    // Beside an amount with a decimal comma, "14.12" is a date.
    if (others.some(({ text }) => /,\d\d(?!\d)/.test(text)))
      first.text = first.text.replace(/^([0-3]\d)[.-](0\d|1[0-2])$/, "$1/$2");
  }
}
