import { describe, expect, test } from "vitest";
import {
  compareRows,
  listFixtures,
  readExpectedStatement,
} from "../../test/statements/fixtures.ts";
import { LAYOUTS } from "../../test/statements/layouts/index.ts";
import { parseFixture } from "../../test/statements/parsing.ts";
import { parseStatement } from "./parseStatement.ts";

const DOCUMENTS = listFixtures().filter((fileName) => !fileName.endsWith(".jpg"));
const NO_DIFFERENCE = { missingRows: [], extraRows: [] };

function listWarnings({ warnings, rows }) {
  return [...warnings, ...rows.flatMap((row) => row.warnings)];
}

describe("sample documents", () => {
  test.each(DOCUMENTS)("reads exactly the expected rows of %s", async (fileName) => {
    const expected = readExpectedStatement(fileName);

    const statement = await parseFixture(fileName);

    expect(compareRows(expected.rows, statement.rows)).toEqual(NO_DIFFERENCE);
    expect(statement.accountType).toBe(expected.accountType);
  });

  // The TOTAL of household.xlsx omits the amounts typed as text, so its warning is correct.
  test.each(DOCUMENTS.filter((fileName) => fileName !== "household.xlsx"))(
    "gives no warning for %s",
    async (fileName) => {
      expect(listWarnings(await parseFixture(fileName))).toEqual([]);
    },
  );
});

describe("generated layouts", () => {
  test.each(LAYOUTS.map((layout) => [layout.name, layout]))(
    "reads without a warning: %s",
    async (_, layout) => {
      const statement = await parseStatement(await layout.createFile());

      expect(compareRows(layout.expectedRows, statement.rows)).toEqual(NO_DIFFERENCE);
      expect(statement.accountType).toBe(layout.accountType);
      expect(listWarnings(statement)).toEqual([]);
    },
  );
});
