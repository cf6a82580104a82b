import { isMoney } from "../values/amounts.ts";
import { getTexts, groupRows, type TextBox } from "./textBoxes.ts";

const EDGE_ROW_COUNT = 3;
/** In font sizes. A day heading starts nearer to the left margin. */
const MIN_INDENT = 10;

/** Removes a page number such as "2/3", which would otherwise date the rows below it. */
export function removePageNumber(
  cells: TextBox[],
  pageNumber: number,
  pageCount: number,
): TextBox[] {
  const rows = groupRows(cells);
  const marginX = Math.min(...rows.map(([first]) => first.left));
  const pattern = new RegExp(String.raw`^(\d ?/ ?\d|0?${pageNumber} ?/ ?0?${pageCount})$`);
  const numberCells = [...rows.slice(0, EDGE_ROW_COUNT), ...rows.slice(-EDGE_ROW_COUNT)]
    .filter((row) => !getTexts(row).some(isMoney))
    .flat()
    .filter(
      ({ text, left, fontSize }) => pattern.test(text) && left - marginX > MIN_INDENT * fontSize,
    );
  return cells.filter((cell) => !numberCells.includes(cell));
}
