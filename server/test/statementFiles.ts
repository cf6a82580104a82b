import { readFileSync } from "node:fs";

export function readStatementFile(fileName: string) {
  return readFileSync(new URL(`fixtures/statements/${fileName}`, import.meta.url));
}
