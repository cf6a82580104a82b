import { hasAmount, joinText } from "../sourceDocument.ts";
import { getShare } from "../statistics.ts";
import { isHeading } from "../vocabulary.ts";
import {
  isTransactionLine,
  measureGap,
  MIN_HEADING_GAP,
  type PositionedLine,
} from "./positionedLines.ts";

// In font sizes.
const MAX_CAPTION_GAP = 1.8;
const MAX_SECOND_LINE_GAP = 2;

function needsDate(item: PositionedLine | undefined): boolean {
  return item !== undefined && !item.line.date && isTransactionLine(item.line);
}

function needsAmount(item: PositionedLine | undefined): boolean {
  return Boolean(item?.line.date && !hasAmount(item.line) && !isHeading(item.line.description));
}

/** Measures from the last line of the wrapped description of `upper`. */
function measureGapBelow(upper: PositionedLine, { row: [cell] }: PositionedLine): number {
  const bottom = Math.max(upper.row[0].y, ...upper.descriptionCells.map(({ y }) => y));
  return (cell.y - bottom) / cell.fontSize;
}

/** Moves a date that is less than a line above an undated amount down to it, in place. */
export function lowerRaisedDates(lines: PositionedLine[]): void {
  for (const [index, lower] of lines.entries()) {
    const upper = lines[index - 1];
    if (!upper || measureGap(upper, lower) >= MIN_HEADING_GAP) continue;
    if (!needsAmount(upper) || !needsDate(lower)) continue;
    lower.line.date = upper.line.date;
    lower.dateCell = upper.dateCell;
    upper.line.date = "";
  }
}

/** Joins the two lines of a row whose date and amount are on different baselines. */
export function mergeSplitRows(lines: PositionedLine[]): PositionedLine[] {
  // A date under most rows is their caption; under some, it heads the next day.
  const undatedIndexes = lines.flatMap((item, index) => (needsDate(item) ? index : []));
  const captionShare = getShare(
    undatedIndexes,
    (index) => needsAmount(lines[index + 1]) && lines[index + 2]?.line.kind !== "header",
  );
  return lines.filter((item, index) => {
    if (!needsAmount(item)) return true;
    const { line } = item;
    const [upper, lower] = [lines[index - 1], lines[index + 1]];
    const upperGap = upper && needsDate(upper) ? measureGapBelow(upper, item) : Infinity;
    const lowerGap = needsDate(lower) ? measureGap(item, lower) : Infinity;
    const isCaption = captionShare > 0.6 && upperGap < Math.min(MAX_CAPTION_GAP, 0.8 * lowerGap);
    const isFirstLine = line.description !== "" && lowerGap < MAX_SECOND_LINE_GAP;
    const target = isCaption ? upper : isFirstLine ? lower : undefined;
    if (!target) return true;
    const parts = [target.line.description, line.description];
    target.line.date = line.date;
    target.line.description = joinText(isCaption ? parts : parts.reverse());
    target.line.installment ||= line.installment;
    return false;
  });
}
