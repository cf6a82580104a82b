import { normalizeText } from "../../utils/text.ts";
import { getShare } from "../statistics.ts";
import type { Table } from "../types.ts";
import { parseAmount } from "../values/amounts.ts";
import { isDate } from "../values/dates.ts";
import { hasWord, isSummaryLabel, parseDirection } from "../vocabulary.ts";
import { type ColumnRole, getHeaderRole, isAmountRole } from "./headers.ts";

export interface Column {
  header: string;
  role: ColumnRole;
  content: "empty" | "date" | "number" | "text" | "mixed";
  /** One cell for each sampled row. */
  cells: string[];
  /** The cells that are not empty. */
  values: string[];
}

export const SAMPLE_ROW_COUNT = 120;
const INSTALLMENT_CELL = /vista|[uú]nica|parcela|^\d+ ?(\/|de) ?\d+$/i;

function isInstallment(cell: string): boolean {
  return INSTALLMENT_CELL.test(cell);
}

/** "14/10" is a date, because no installment exceeds the count. */
function exceedsCount(cell: string): boolean {
  const [number = 0, count = Infinity] = cell.split("/").map(Number);
  return number > count;
}

function classifyContent(values: string[]): Column["content"] {
  if (values.length === 0) return "empty";
  if (getShare(values, isDate) > 0.6) return "date";
  if (getShare(values, parseAmount) >= 0.5) return "number";
  return getShare(values, hasWord) >= 0.5 ? "text" : "mixed";
}

/** Corrects the role that the header suggests by what the cells hold. */
function refineRole({ header, role, content, values }: Column): ColumnRole {
  const isOpenRole = ["type", "direction", "unknown"].includes(role);
  const mayBeDirection = isOpenRole || role === "description" || role === "category";
  if (mayBeDirection && getShare(values, parseDirection) >= 0.9) return "direction";
  if (isOpenRole && getShare(values, isInstallment) > 0.6 && !values.some(exceedsCount))
    return "installment";
  if (role === "direction" && content === "number") return "amount";
  if (role === "direction" && getShare(values, parseDirection) < 0.5 && content === "text")
    return "type";
  if (role === "description" && (content === "date" || content === "number")) return "unknown";
  if (getShare(values, (value) => /^(sim|n[aã]o|yes|no)$/i.test(value)) === 1)
    return /^(pag[oa]|paid)\b/.test(header) ? "status" : "ignored";
  if (isAmountRole(role) && content === "text") return "description";
  return role;
}

/** Describes each column from its header and a sample of the rows that hold an amount. */
export function profileColumns(header: string[], rows: Table): Column[] {
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sampledRows = rows.filter(
    (cells, index) =>
      (index < SAMPLE_ROW_COUNT / 4 || index % step === 0) &&
      cells.some((cell) => parseAmount(cell)) &&
      !cells.some((cell) => isSummaryLabel(normalizeText(cell))),
  );
  const datedRows = sampledRows.filter((cells) => cells.some(isDate));
  const dataRows = datedRows.length > 0 ? datedRows : sampledRows;
  const columnCount = Math.max(header.length, ...dataRows.map((cells) => cells.length));
  return Array.from({ length: columnCount }, (_, index) => {
    const cells = dataRows.map((row) => row[index] ?? "");
    const values = cells.filter((cell) => !/^(R\$)?\s*-?$/.test(cell));
    const title = header[index] ?? "";
    const content = classifyContent(values);
    const column = {
      header: normalizeText(title),
      role: getHeaderRole(title),
      content,
      cells,
      values,
    };
    return { ...column, role: refineRole(column) };
  });
}
