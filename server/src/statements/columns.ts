import { normalizeText } from "../utils/text.ts";
import { StatementError } from "./StatementError.ts";
import type { ColumnMapping, Table } from "./types.ts";

const PREVIEW_ROW_COUNT = 8;

export function detectColumns(table: Table): ColumnMapping {
  for (const cells of table) {
    const headers = cells.map(normalizeText);
    const date = headers.findIndex((header) => /^(data|date)\b/.test(header));
    const description = headers.findIndex((header) => /^(descri|historico|title)/.test(header));
    const amount = headers.findIndex((header) => /^(valor|amount)\b/.test(header));
    if (date >= 0 && description >= 0 && amount >= 0) return { date, description, amount };
  }
  throw new StatementError(
    "mapping_required",
    "table has no header row",
    table.slice(0, PREVIEW_ROW_COUNT),
  );
}
