import { CFB } from "@e965/xlsx";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import {
  createPdf,
  createPurchaseCsv,
  createTextFile,
} from "../../test/statements/fileBuilders.ts";
import { readFixture } from "../../test/statements/fixtures.ts";
import { HEADER, listAmounts, parseLines } from "../../test/statements/parsing.ts";
import { parseStatement } from "./parseStatement.ts";

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .png()
    .toBuffer();
}

function createContainer(fileType, entryName) {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, entryName, Buffer.alloc(64));
  return CFB.write(container, { type: "buffer", fileType });
}

function createOversizedWorkbook() {
  const bytes = readFixture("household.xlsx");
  const unpackedSizeOffset = bytes.indexOf("PK\x01\x02") + 24;
  bytes.writeUInt32LE(101 * 1024 * 1024, unpackedSizeOffset);
  return bytes;
}

test.each([
  ["an empty file", "no_transactions", () => Buffer.alloc(0)],
  ["a header with no rows", "no_transactions", () => createTextFile(HEADER)],
  ["prose", "no_transactions", () => createTextFile("Olá, segue o extrato.")],
  ["a blank photo", "no_transactions", () => createBlankImage(300, 400)],
  ["dates without any year", "year_missing", () => createTextFile(HEADER, "05/10;Loja;-1,00")],
  ["unknown binary data", "unsupported_format", () => Buffer.alloc(500, "\x00\x01ftyp")],
  ["one endless line", "unsupported_format", () => Buffer.alloc(1_000_000, "1,00   ")],
  [
    "a word processor file",
    "unsupported_format",
    () => createContainer("zip", "word/document.xml"),
  ],
  [
    "an encrypted workbook",
    "encrypted_spreadsheet",
    () => createContainer("cfb", "EncryptedPackage"),
  ],
  ["a CSV that ends inside quotes", "corrupt_file", () => createTextFile(HEADER, '05/10/2026;"Lo')],
  [
    "a workbook with damaged bytes",
    "corrupt_file",
    () => readFixture("household.xlsx").fill(7, 100, 104),
  ],
  ["50,001 rows", "too_many_rows", () => createPurchaseCsv(50_001)],
  ["101 pages", "too_many_pages", () => createPdf(Array(101).fill([]))],
  [
    "11 scanned pages",
    "too_many_scanned_pages",
    async () => createPdf(Array(11).fill(await createBlankImage(30, 40))),
  ],
  ["101 MB unpacked", "unpacked_too_large", createOversizedWorkbook],
  ["over 50 megapixels", "image_too_large", () => createBlankImage(7100, 7100)],
])("rejects %s with %s", async (_, code, createFile) => {
  await expect(parseStatement(await createFile())).rejects.toMatchObject({ code });
});

test.each([
  "bb_account.ofx",
  "household.xlsx",
  "itau_account.xls",
  "itau_statement_multipage.pdf",
  "nubank_invoice_photo.jpg",
])("rejects the first half of %s as corrupt", async (fileName) => {
  const bytes = readFixture(fileName);

  await expect(parseStatement(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
    code: "corrupt_file",
  });
});

test.each([
  [undefined, "password_required"],
  ["000000", "password_incorrect"],
])("rejects a locked PDF and the password %s with %s", async (password, code) => {
  await expect(
    parseStatement(readFixture("c6_invoice_password.pdf"), { password }),
  ).rejects.toMatchObject({ code });
});

describe("ambiguous columns", () => {
  const lines = ["A;B;C;D", "05/10/2026;Loja;10,00;", "06/10/2026;Ana;;25,00"];

  test("asks for a mapping and shows the table", async () => {
    await expect(parseLines(lines)).rejects.toMatchObject({
      code: "mapping_required",
      tablePreview: [
        ["A", "B", "C", "D"],
        ["05/10/2026", "Loja", "10,00", ""],
        ["06/10/2026", "Ana", "", "25,00"],
      ],
    });
  });

  test("reads the rows with the user's mapping", async () => {
    const statement = await parseLines(lines, {
      columnMapping: { date: 0, description: 1, debit: 2, credit: 3 },
    });

    expect(listAmounts(statement)).toEqual([-1000, 2500]);
  });
});

test.each([
  ["an impossible date", "31/02/2026;Padaria;-9,00", "31/02/2026 Padaria -9,00"],
  ["a word for a date", "ontem;Padaria;-9,00", "ontem Padaria -9,00"],
  ["an unreadable amount", "06/10/2026;Padaria;nove", "06/10/2026 Padaria nove"],
  ["a truncated line", "06/10/2026;Pada", "06/10/2026 Pada"],
  ["another delimiter", "06/10/2026,Padaria,-9.00", "06/10/2026,Padaria,-9.00"],
])("reports a row with %s as unread", async (_, line, expectedText) => {
  const statement = await parseLines([
    HEADER,
    "05/10/2026;Loja;-1,00",
    "05/10/2026;Bar;-2,00",
    line,
  ]);

  expect(statement).toMatchObject({ warnings: ["unread_lines"], unreadLines: [expectedText] });
});

test.each([
  ["an unquoted decimal comma", ["Data,Descrição,Valor", "05/10/2026,Loja,-12,50"]],
  [
    "a stray quote that swallows the next row",
    [HEADER, '05/10/2026;"Loja;-1,00', '06/10/2026;Bar";-2,00'],
  ],
])("marks a row with %s as doubtful", async (_, lines) => {
  const { rows } = await parseLines(lines);

  expect(rows[0].warnings).toEqual(["doubtful_value"]);
});
