import { getShare } from "../statistics.ts";
import { isMoney } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { groupRows, isAligned, type TextBox, type TextRow } from "./textBoxes.ts";

const EDGE_ROW_COUNT = 3;
// In font sizes. A day heading is nearer to its rows and to the left margin.
const MIN_AMOUNT_DISTANCE = 3;
const MIN_PAGE_NUMBER_INDENT = 10;

/** Returns the cells of a page's first and last rows, except those of a row near an amount. */
function listEdgeCells(rows: TextRow[]): TextBox[] {
  const amounts = rows.flat().filter(({ text }) => isMoney(text));
  return [...rows.slice(0, EDGE_ROW_COUNT), ...rows.slice(-EDGE_ROW_COUNT)]
    .filter(([{ y, fontSize }]) =>
      amounts.every((amount) => Math.abs(amount.y - y) > MIN_AMOUNT_DISTANCE * fontSize),
    )
    .flat();
}

/** Finds the page numbers ("2/3") and print dates, which would otherwise date the rows after them. */
export function findMarginDates(pages: TextBox[][]): TextBox[] {
  const rowsByPage = pages.map(groupRows);
  const datesByPage = rowsByPage.map((rows) =>
    listEdgeCells(rows).filter(({ text }) => isDate(text)),
  );
  const isOnSeveralPages = ({ text, left, fontSize }: TextBox): boolean =>
    datesByPage.filter((dates) =>
      dates.some((date) => date.text === text && isAligned(date.left, left, fontSize)),
    ).length > 1;

  const pageNumbers = rowsByPage.map((rows, pageIndex) => {
    const pattern = new RegExp(String.raw`^0?${pageIndex + 1} ?/ ?0?${pages.length}$`);
    return [...(rows.at(-1) ?? []), ...(rows[0] ?? []), ...(datesByPage[pageIndex] ?? [])].find(
      ({ text }) => pattern.test(text),
    );
  });
  const areMostPagesNumbered = pages.length > 1 && getShare(pageNumbers, Boolean) > 0.5;

  return pages.flatMap((cells, pageIndex) => {
    const marginX = cells.reduce((x, { left }) => Math.min(x, left), Infinity);
    const pageNumber = pageNumbers[pageIndex];
    const isIndentedPageNumber = (cell: TextBox): boolean =>
      (cell === pageNumber || /^\d ?\/ ?\d$/.test(cell.text)) &&
      cell.left - marginX > MIN_PAGE_NUMBER_INDENT * cell.fontSize;
    return (datesByPage[pageIndex] ?? [])
      .filter(
        (cell) =>
          isIndentedPageNumber(cell) || (/\d{4}|:/.test(cell.text) && isOnSeveralPages(cell)),
      )
      .concat(areMostPagesNumbered && pageNumber ? pageNumber : []);
  });
}
