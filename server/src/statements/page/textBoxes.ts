import { isMoney, MONEY_SOURCE } from "../values/amounts.ts";
import { findDates, isDate, splitLeadingDate } from "../values/dates.ts";

/** Text with its position. `y` is the baseline and grows downwards; all lengths share one unit. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  y: number;
  fontSize: number;
  isDoubtful?: boolean;
  /** The boxes that a cell was joined from. */
  parts?: TextBox[];
}

/** The boxes on one baseline, from left to right. */
export type TextRow = [TextBox, ...TextBox[]];

// Distances are multiples of the font size.
const BASELINE_TOLERANCE = 0.45;
const MAX_WORD_GAP = 0.75;
export const MAX_SIGN_GAP = 1.5;
const TRAILING_MONEY_PATTERN = new RegExp(`(?: |\\.{3})(${MONEY_SOURCE})$`);
const TYPED_RULE = /^[-=_]{10,}$/;
/** The font of a contactless or online purchase's icon maps it to a digit or a symbol. */
const ICON_BEFORE_DATE = /^[\d@)] (?=\d\d\/\d\d \S)/;
const DATE_TOUCHING_TEXT = /^\d\d[./]\d\d(?:[./]\d{4})?(?=\p{L}|(?<=\d{4})\d)/u;
/** Precedes an amount that is part of a description: a foreign value, or "12x de". */
const QUOTED_AMOUNT_PREFIX = /(USD|US\$|EUR|GBP|€|\dx de)$/;

export function groupRows(boxes: TextBox[]): TextRow[] {
  const rows: TextRow[] = [];
  for (const box of boxes.toSorted((upper, lower) => upper.y - lower.y)) {
    const row = rows.at(-1);
    const middle = row?.[Math.floor(row.length / 2)];
    if (
      row &&
      middle &&
      box.y - middle.y <= BASELINE_TOLERANCE * Math.min(box.fontSize, middle.fontSize)
    ) {
      row.push(box);
    } else {
      rows.push([box]);
    }
  }
  return rows.map((row) => row.sort((first, second) => first.left - second.left));
}

/** Groups boxes that overlap horizontally; each group is in reading order. */
export function groupColumns(boxes: TextBox[]): [TextBox, ...TextBox[]][] {
  const columns: [TextBox, ...TextBox[]][] = [];
  for (const box of boxes.toSorted((first, second) => first.left - second.left)) {
    const column = columns.at(-1);
    if (column?.some((other) => measureOverlap(other, box) >= 0)) column.push(box);
    else columns.push([box]);
  }
  const readingOrder = groupRows(boxes).flat();
  return columns.map((column) =>
    column.sort((first, second) => readingOrder.indexOf(first) - readingOrder.indexOf(second)),
  );
}

function isSameCell(cell: TextBox, box: TextBox): boolean {
  const gap = (box.left - cell.right) / box.fontSize;
  if (gap < MAX_WORD_GAP) return true;
  if (/^[-+−]? ?(R\$|US\$|USD)$/.test(cell.text)) return /^[-−(]?\d[^/]*$/.test(box.text);
  if (/^([DC]|\([-+]\))$/.test(box.text)) return isMoney(cell.text);
  if (gap > MAX_SIGN_GAP) return false;
  if (/^[-+−]$/.test(cell.text)) return /^(R\$|\d+[.,]\d)/.test(box.text);
  return /^[-+−]$/.test(box.text) && isMoney(cell.text);
}

function mergeWords(row: TextRow): TextBox[] {
  const cells: TextBox[] = [];
  for (const box of row) {
    const cell = cells.at(-1);
    if (!cell || !isSameCell(cell, box)) {
      cells.push({ ...box, parts: [box] });
      continue;
    }
    // Simulated bold type draws the same text twice.
    if (cell.text === box.text && box.left - cell.left < 0.2 * box.fontSize) continue;
    cell.text += Math.abs(box.left - cell.right) < 0.1 * box.fontSize ? box.text : ` ${box.text}`;
    cell.right = box.right;
    cell.parts?.push(box);
    cell.isDoubtful ||= box.isDoubtful;
  }
  return cells;
}

/** Returns the horizontal gap before `box.text[index]`. Inside a part, widths count as equal. */
function findGapBefore(box: TextBox, index: number): { left: number; right: number } {
  const { parts = [] } = box;
  const head = box.text.slice(0, index).replaceAll(" ", "");
  let text = "";
  for (const [partIndex, part] of parts.entries()) {
    text += part.text.replaceAll(" ", "");
    const nextPart = parts[partIndex + 1];
    if (nextPart && text === head) return { left: part.right, right: nextPart.left };
  }
  const x = box.left + ((box.right - box.left) * index) / box.text.length;
  return { left: x, right: x };
}

function splitBox(box: TextBox, index: number): [TextBox, TextBox] {
  const gap = findGapBefore(box, index);
  const head = box.text.slice(0, index).replace(/\.{3,}\s*$/, "");
  const tailParts = box.parts?.filter(({ right }) => right > gap.right);
  return [
    { ...box, text: head.trim(), right: gap.left },
    { ...box, text: box.text.slice(index).trim(), left: gap.right, parts: tailParts },
  ];
}

function splitDate(box: TextBox): TextBox[] {
  const icon = ICON_BEFORE_DATE.exec(box.text)?.[0];
  if (icon) {
    const [iconBox, remainder] = splitBox(box, icon.length);
    return [iconBox, ...splitDate(remainder)];
  }
  const match = splitLeadingDate(box.text.replace(DATE_TOUCHING_TEXT, "$& "));
  if (!match?.remainder) return [box];
  const periodEnd = /^(?:a|à|at[eé]|to|-) (\d.*)/i.exec(match.remainder)?.[1] ?? "";
  const isPeriod = findDates(periodEnd).length > 0;
  return isPeriod ? [box] : splitBox(box, match.date.length);
}

function splitAmounts(box: TextBox): TextBox[] {
  const money = isMoney(box.text) ? undefined : TRAILING_MONEY_PATTERN.exec(box.text)?.[1];
  if (!money) return [box];
  const [label, amount] = splitBox(box, box.text.length - money.length);
  return QUOTED_AMOUNT_PREFIX.test(label.text) ? [box] : [...splitAmounts(label), amount];
}

export function isAligned(firstX: number, secondX: number, fontSize: number): boolean {
  return Math.abs(firstX - secondX) < fontSize;
}

export function measureOverlap(first: TextBox, second: TextBox): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Joins words into cells, then separates the dates and amounts that touch a description. */
export function buildCells(boxes: TextBox[]): TextBox[] {
  const textBoxes = boxes.filter(({ text }) => !TYPED_RULE.test(text));
  const rows = groupRows(textBoxes).map((row) => mergeWords(row).flatMap(splitDate));
  const amounts = rows.flat().filter((cell) => isMoney(cell.text));
  const amountRights = [...new Set(amounts.map(({ right }) => right))];
  return rows.flatMap((row) => {
    const hasAmount = row.some((cell) => isMoney(cell.text));
    return row.flatMap((cell) => {
      const endsInAmountColumn = amountRights.some((right) =>
        isAligned(right, cell.right, cell.fontSize),
      );
      return !hasAmount || endsInAmountColumn ? splitAmounts(cell) : cell;
    });
  });
}

export function getTexts(row: TextBox[]): string[] {
  return row.map((cell) => cell.text);
}

export function isValue({ text }: TextBox): boolean {
  return isMoney(text) || isDate(text);
}
