import fc from "fast-check";
import { DateTime } from "luxon";
import { expect, test } from "vitest";
import { formatCents } from "../../test/statements/transactions.ts";
import { parseStatement } from "./parseStatement.ts";

const DESCRIPTIONS = [
  "Pão de Açúcar",
  'Bar "do Zé"',
  "Mercado; feira, gás",
  "Total Express",
  "Saldo Certo Modas",
  "99 App",
  "Pix | João",
];
const ROWS = fc
  .array(
    fc.record({
      date: fc
        .integer({ min: 0, max: 900 })
        .map((days) => DateTime.utc(2025).plus({ days }).toISODate()),
      description: fc.constantFrom(...DESCRIPTIONS),
      amountCents: fc.integer({ min: -9_999_999, max: 9_999_999 }).filter(Boolean),
    }),
    { minLength: 1, maxLength: 12 },
  )
  .filter((rows) => rows.some((row) => row.amountCents < 0));

/** The first value of each is the default. */
const STYLE_VALUES = {
  delimiter: [";", ",", "\t", "|"],
  encoding: ["utf8", "latin1", "utf16le"],
  changeCase: [(text) => text, (text) => text.toUpperCase(), (text) => text.toLowerCase()],
  dateFormat: [
    "dd/MM/yyyy",
    "d/M/yy",
    "yyyy-MM-dd",
    "dd.MM.yyyy",
    "dd-MM-yyyy",
    "yyyyMMdd",
    "dd MMM yyyy",
    "d 'de' MMMM 'de' yyyy",
    "dd/MM/yyyy HH:mm",
  ],
  numberLocale: ["pt-BR", "en-US", "fr-FR"],
  titleRows: [[], [["Extrato"]], [["Cliente", "Ana"], ["Emitido em", "05/10/2026"], []]],
  emptyRows: [[], [[]], [["", "", ""], []]],
  lineEnding: ["\n", "\r\n", "\r"],
};

function createFile(rows, style) {
  const dataRows = rows.flatMap(({ date, description, amountCents }) => [
    [
      DateTime.fromISO(date, { locale: "pt-BR" }).toFormat(style.dateFormat),
      description,
      formatCents(amountCents, style.numberLocale),
    ],
    ...style.emptyRows,
  ]);
  const quoteCell = (cell) =>
    cell.includes(style.delimiter) || cell.includes('"') ? `"${cell.replaceAll('"', '""')}"` : cell;
  const lines = [...style.titleRows, ["Data", "Descrição", "Valor"], ...dataRows].map((cells) =>
    cells.map(quoteCell).join(style.delimiter),
  );
  const byteOrderMark = style.encoding === "utf16le" ? "\uFEFF" : "";
  // Latin-1 lacks the narrow no-break space that groups French numbers.
  const text = style.changeCase(lines.join(style.lineEnding)).replaceAll("\u202F", "\u00A0");
  return Buffer.from(byteOrderMark + text, style.encoding);
}

function normalizeRow({ date, description, amountCents }) {
  return [date, description.toLowerCase(), amountCents];
}

test.each([...Object.keys(STYLE_VALUES), "everything"])(
  "gives the same rows when %s varies",
  async (variedKey) => {
    const styles = Object.entries(STYLE_VALUES).map(([key, values]) => [
      key,
      [key, "everything"].includes(variedKey) ? fc.constantFrom(...values) : fc.constant(values[0]),
    ]);
    const property = fc.asyncProperty(
      ROWS,
      fc.record(Object.fromEntries(styles)),
      async (rows, style) => {
        const statement = await parseStatement(createFile(rows, style));

        expect(statement.rows.map(normalizeRow)).toEqual(rows.map(normalizeRow));
      },
    );

    await fc.assert(property, { seed: 1, numRuns: variedKey === "everything" ? 300 : 30 });
  },
);
