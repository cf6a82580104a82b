import { parseStatement } from "../../src/statements/parseStatement.ts";
import type { ParseOptions, Statement } from "../../src/statements/types.ts";
import { createPdf, createTextFile, layOutRows, type PageRow } from "./fileBuilders.ts";
import { readExpectedStatement, readFixture } from "./fixtures.ts";

export const HEADER = "Data;Descrição;Valor";

export function parseLines(lines: string[], options?: ParseOptions): Promise<Statement> {
  return parseStatement(createTextFile(lines), options);
}

export async function parsePage(columnXs: number[], rows: PageRow[]): Promise<Statement> {
  return parseStatement(await createPdf([layOutRows(columnXs, rows)]));
}

export function parseFixture(fileName: string): Promise<Statement> {
  const { password } = readExpectedStatement(fileName);
  return parseStatement(readFixture(fileName), { password });
}

export function listAmounts({ rows }: Statement): number[] {
  return rows.map((row) => row.amountCents);
}

export function listDates({ rows }: Statement): string[] {
  return rows.map((row) => row.date);
}
