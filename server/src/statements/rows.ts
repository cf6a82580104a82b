import { detectDecimalSeparator, parseAmountCents, parseDate } from "./cells.ts";
import type { ColumnMapping, StatementRow, Table } from "./types.ts";

function getCell(cells: string[], index: number | undefined): string {
  return index === undefined ? "" : (cells[index] ?? "");
}

export function extractRows(table: Table, columns: ColumnMapping): StatementRow[] {
  const decimalSeparator = detectDecimalSeparator(
    table.map((cells) => getCell(cells, columns.amount)),
  );
  return table.flatMap((cells) => {
    const date = parseDate(getCell(cells, columns.date));
    const amountCents = parseAmountCents(getCell(cells, columns.amount), decimalSeparator);
    if (date === null || !amountCents) return [];
    return {
      statementDate: date,
      date,
      description: getCell(cells, columns.description),
      amountCents,
      installmentNumber: null,
      installmentCount: null,
      sourceCategory: null,
      mcc: null,
      warnings: [],
    };
  });
}
