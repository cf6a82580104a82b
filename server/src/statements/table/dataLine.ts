import { createLine, joinText, type SourceLine } from "../sourceDocument.ts";
import type { ColumnRole } from "./headers.ts";

/** Builds a line from `cells`, where `roles[index]` is the role of `cells[index]`. */
export function createDataLine(cells: string[], roles: ColumnRole[]): SourceLine {
  const line = createLine("data", joinText(cells));
  roles.forEach((role, index) => {
    const cell = cells[index];
    if (!cell || (cell === "-" && role !== "direction")) return;
    if (role === "ignored" || role === "unknown" || role === "otherAmount") return;
    if (role === "description" || role === "type") {
      if (!line.description.includes(cell)) line.description = joinText([line.description, cell]);
    } else if (role === "installment" && /^\d+$/.test(line.installment)) {
      // The number and the count are in two columns.
      line.installment += `/${cell}`;
    } else {
      line[role] = cell;
    }
  });
  return line;
}
