import type { TextBox } from "../page/textBoxes.ts";
import { StatementError } from "../StatementError.ts";

// Lengths are in characters, with the proportions of a monospaced typeface.
const FONT_SIZE = 1.7;
const LINE_HEIGHT = 2;
const TAB_WIDTH = 8;
const MAX_LINE_LENGTH = 2000;
/** Page layout compares cells pairwise, so long text is cut into pages. */
const PAGE_LINE_COUNT = 1000;

function expandTabs(line: string): string {
  return line
    .split("\t")
    .reduce((text, part) => text + " ".repeat(TAB_WIDTH - (text.length % TAB_WIDTH)) + part);
}

function readLine(line: string, lineIndex: number): TextBox[] {
  const content = expandTabs(line.trimEnd()).replace(/[-=_*.]{5,}/g, (rule) =>
    " ".repeat(rule.length),
  );
  return [...content.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
    text,
    left: index,
    right: index + text.length,
    y: lineIndex * LINE_HEIGHT,
    fontSize: FONT_SIZE,
  }));
}

/** Gives space-aligned text the positions that it would have on paper. */
export function readFixedWidthPages(text: string): TextBox[][] {
  const lines = text
    .replace(/\r\n?|\f/g, "\n")
    .replace(/\n\n\n+/g, "\n\n")
    .split("\n");
  if (lines.some((line) => line.length > MAX_LINE_LENGTH)) {
    throw new StatementError(
      "unsupported_format",
      `text has a line over ${MAX_LINE_LENGTH} characters`,
    );
  }
  return Array.from({ length: Math.ceil(lines.length / PAGE_LINE_COUNT) }, (_, pageIndex) =>
    lines.slice(pageIndex * PAGE_LINE_COUNT, (pageIndex + 1) * PAGE_LINE_COUNT).flatMap(readLine),
  );
}
