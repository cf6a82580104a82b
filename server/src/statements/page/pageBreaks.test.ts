import { expect, test } from "vitest";
import { layOutRows } from "../../../test/statements/fileBuilders.ts";
import { LAYOUTS } from "../../../test/statements/layouts/index.ts";
import {
  addPageMargins,
  listPageSplits,
  measurePages,
  parseBoxes,
} from "../../../test/statements/pageSplits.ts";

const COLUMN_XS = [40, 110, -555];
const PAGE_HEADER = ["Data", "Descrição", "Valor"];

function listRows({ rows }) {
  return rows.map((row) => `${row.statementDate} ${row.amountCents} ${row.description}`).sort();
}

function hasWarning({ warnings, rows }) {
  return warnings.length > 0 || rows.some((row) => row.warnings.length > 0);
}

test("joins a description across a footer and a repeated header", () => {
  const pages = [
    [PAGE_HEADER, ["05/10/2026", "Pix", "-8,00"], ["", "Ana"], ["06/10/2026", "Pix", "-9,00"]],
    [PAGE_HEADER, ["", "Rui"], ["07/10/2026", "Pix", "-7,00"], ["", "Eva"]],
  ].map((rows) => layOutRows(COLUMN_XS, rows));

  const statement = parseBoxes(addPageMargins(measurePages(pages)));

  expect(statement.rows.map((row) => row.description)).toEqual(["Pix Ana", "Pix Rui", "Pix Eva"]);
});

test.each(LAYOUTS.filter((layout) => layout.layOutPages).map((layout) => [layout.name, layout]))(
  "gives the same rows or a warning with a page break at any line: %s",
  (_, layout) => {
    const pages = measurePages(layout.layOutPages());
    const expectedRows = listRows(parseBoxes(pages));
    expect(expectedRows).toHaveLength(layout.expectedRows.length);

    const silentMisreads = listPageSplits(pages).filter((split) => {
      const statement = parseBoxes(split.pages);
      return !hasWarning(statement) && listRows(statement).join() !== expectedRows.join();
    });

    expect(silentMisreads.map((split) => split.text)).toEqual([]);
  },
);
