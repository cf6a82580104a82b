import { isMoney } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { getTexts, groupRows, measureOverlap, type TextBox, type TextRow } from "./textBoxes.ts";

/** In font sizes. */
const MAX_CAPTION_DROP = 2.2;
/** Reaches past a footer and a running header. */
const MAX_LOOKAHEAD_ROW_COUNT = 3;

interface PageRow {
  row: TextRow;
  /** All cells of the row's page. */
  cells: TextBox[];
}

function findCaptionDate({ row, cells }: PageRow, lowerRows: PageRow[]): TextBox | undefined {
  const amount = row.findLast(({ text }) => isMoney(text));
  if (!amount || row.length < 2 || getTexts(row).some(isDate)) return undefined;
  return lowerRows
    .filter(
      (lower) =>
        lower.cells !== cells || lower.row[0].y - amount.y < MAX_CAPTION_DROP * amount.fontSize,
    )
    .flatMap((lower) => lower.row)
    .find((cell) => measureOverlap(cell, amount) > 0 && isDate(cell.text));
}

/** Moves, in place, each date of a list that prints it under the amount to the start of that row. */
export function raiseCaptionDates(pages: TextBox[][]): void {
  const rows = pages.flatMap((cells) => groupRows(cells).map((row) => ({ row, cells })));
  const captions = rows.flatMap((pageRow, index) => {
    const date = findCaptionDate(
      pageRow,
      rows.slice(index + 1, index + 1 + MAX_LOOKAHEAD_ROW_COUNT),
    );
    return date ? { ...pageRow, date } : [];
  });
  // The date that opens the next page may be anything, so it is no evidence.
  if (captions.filter(({ cells, date }) => cells.includes(date)).length < 2) return;
  const datedRows = rows.filter(({ row }) => isDate(row[0].text) && getTexts(row).some(isMoney));
  if (captions.length <= datedRows.length) return;
  for (const { row, cells, date } of captions) {
    const right = row[0].left - date.fontSize;
    cells.push({ ...date, left: right - (date.right - date.left), right, y: row[0].y });
    // The emptied cell stays on the page, because line spacing groups wrapped text.
    date.text = "";
  }
}
