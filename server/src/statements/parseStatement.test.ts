import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { parseStatement } from "./parseStatement.ts";

function readFixture(fileName) {
  return readFileSync(new URL(`../../test/fixtures/statements/${fileName}`, import.meta.url));
}

test.each(["twelve_rows.csv", "nubank_account.csv", "inter_account.csv"])(
  "reads the expected rows of %s",
  async (fileName) => {
    const expectedRows = JSON.parse(readFixture(`${fileName}.expected.json`)).rows;

    const { rows } = await parseStatement(readFixture(fileName));

    expect(rows.map((row) => [row.statementDate, row.amountCents])).toEqual(
      expectedRows.map((row) => [row.date, row.amountCents]),
    );
  },
);
