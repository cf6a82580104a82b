import PDFDocument from "pdfkit";
import { interpretDocument } from "../../src/statements/interpreter/interpretDocument.ts";
import { convertPagesToLines } from "../../src/statements/page/pageLines.ts";
import type { TextBox } from "../../src/statements/page/textBoxes.ts";
import type { Statement } from "../../src/statements/types.ts";
import { PAGE, type PageText } from "./fileBuilders.ts";

export interface PageSplit {
  /** The first text after the added page break. */
  text: string;
  pages: TextBox[][];
}

const TOP_MARGIN = 40;

/** Returns the boxes that a PDF of `pages` holds, without the cost of writing and reading it. */
export function measurePages(pages: PageText[][]): TextBox[][] {
  const pdf = new PDFDocument();
  return pages.map((page) =>
    page.map(({ text, x, y, fontSize = PAGE.fontSize }) => {
      const width = pdf.fontSize(fontSize).widthOfString(text);
      const left = x < 0 ? -x - width : x;
      return { text, left, right: left + width, y, fontSize };
    }),
  );
}

export function parseBoxes(pages: TextBox[][]): Statement {
  const lines = convertPagesToLines(pages);
  return interpretDocument({ fileType: "pdf", lines }, {});
}

/** Returns `pages` with one more break, for each line that does not overlap the line above it. */
export function listPageSplits(pages: TextBox[][]): PageSplit[] {
  return pages.flatMap((page, pageIndex) =>
    page
      .filter((box, index) => page.findIndex(({ y }) => y === box.y) === index)
      .filter(({ y }) => !page.some((box) => box.y < y && box.y + box.fontSize > y))
      .map(({ text, y }) => {
        const upper = page.filter((box) => box.y < y);
        const lower = page
          .filter((box) => box.y >= y)
          .map((box) => ({ ...box, y: box.y - y + TOP_MARGIN }));
        return { text, pages: pages.toSpliced(pageIndex, 1, upper, lower) };
      }),
  );
}

/** Adds a running header and a numbered footer to every page. */
export function addPageMargins(pages: TextBox[][]): TextBox[][] {
  return pages.map((page, index) => [
    { text: "Rita M Alves", left: 40, right: 85, y: 20, fontSize: PAGE.fontSize },
    ...page,
    { text: `Página ${index + 1}`, left: 280, right: 312, y: 825, fontSize: PAGE.fontSize },
  ]);
}
