import { createLine } from "../sourceDocument.ts";
import { isMoney } from "../values/amounts.ts";
import { isTransactionLine, type PositionedLine } from "./positionedLines.ts";
import { isAligned, type TextBox } from "./textBoxes.ts";

/** The distinct horizontal positions at which the dated rows of a document print one field. */
class ColumnEdges {
  private readonly xs = new Set<number>();

  add(x: number): void {
    this.xs.add(Math.round(x));
  }

  includes(x: number, fontSize: number): boolean {
    return [...this.xs].some((other) => isAligned(x, other, fontSize));
  }
}

function listAmountCells({ row }: PositionedLine): TextBox[] {
  return row.filter(({ text }) => isMoney(text));
}

/**
 * Turns into notes, in place, the undated amounts that follow a dated row but share no column with
 * any, such as those of a summary or a financing offer. They would take that row's date.
 */
export function demoteForeignLines(lines: PositionedLine[]): void {
  const [descriptionEdges, amountEdges] = [new ColumnEdges(), new ColumnEdges()];
  for (const item of lines.filter(({ line }) => line.date && isTransactionLine(line))) {
    for (const { left } of item.descriptionCells) descriptionEdges.add(left);
    for (const { right } of listAmountCells(item)) amountEdges.add(right);
  }
  const fitsColumns = (item: PositionedLine): boolean =>
    item.descriptionCells.some(({ left, fontSize }) => descriptionEdges.includes(left, fontSize)) ||
    listAmountCells(item).some(({ right, fontSize }) => amountEdges.includes(right, fontSize));

  let followsDatedRow = false;
  for (const item of lines) {
    const { line } = item;
    if (line.date) followsDatedRow = isTransactionLine(line) && line.description !== "";
    else if (followsDatedRow && isTransactionLine(line) && line.description && !fitsColumns(item))
      Object.assign(item, { line: createLine("note", line.text), descriptionCells: [] });
  }
}
