import { parseStatement } from "../../src/statements/parseStatement.ts";
import type { ParseOptions, Statement } from "../../src/statements/types.ts";
import { createTextFile } from "./fileBuilders.ts";
import { readExpectedStatement, readFixture } from "./fixtures.ts";

export const HEADER = "Data;Descrição;Valor";

export function parseLines(lines: string[], options?: ParseOptions): Promise<Statement> {
  return parseStatement(createTextFile(lines), options);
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
