import sharp from "sharp";
import { expect, test } from "vitest";
import {
  createPdf,
  createScrambledPdf,
  layOutRows,
} from "../../../test/statements/fileBuilders.ts";
import { calculatePhotoScore, readExpectedStatement } from "../../../test/statements/fixtures.ts";
import { parseFixture } from "../../../test/statements/parsing.ts";
import { createPhoto } from "../../../test/statements/photoBuilder.ts";
import { ACCOUNT_TRANSACTIONS } from "../../../test/statements/transactions.ts";
import { parseStatement } from "../parseStatement.ts";

const PAGE = layOutRows(
  [40, 120, -460, -555],
  [
    ["Data", "Histórico", "Valor", "Saldo"],
    ...ACCOUNT_TRANSACTIONS.map((row) => [row.fullDate, row.name, row.signed, row.balance]),
  ],
);

test.each(["caixa_statement_photo.jpg", "nubank_invoice_photo.jpg"])(
  "reads at least nine tenths of %s",
  async (fileName) => {
    const { rows } = await parseFixture(fileName);

    expect(calculatePhotoScore(readExpectedStatement(fileName).rows, rows)).toBeGreaterThanOrEqual(
      0.9,
    );
  },
);

test.each([
  [
    "a shadowed JPEG with EXIF rotation",
    () =>
      createPhoto(PAGE, { skewDegrees: 3, shadowOpacity: 0.4 })
        .rotate(270)
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer(),
  ],
  ["a sideways WebP", () => createPhoto(PAGE).rotate(270).webp().toBuffer()],
  ["a dark-mode PNG", () => createPhoto(PAGE, { isDarkMode: true }).png().toBuffer()],
  [
    "a scanned PDF",
    async () => createPdf([await createPhoto(PAGE, { skewDegrees: -1 }).jpeg().toBuffer()]),
  ],
  ["a PDF whose font scrambles the text", () => createScrambledPdf([PAGE])],
])("reads %s and reports that OCR was used", async (_, createFile) => {
  const { rows, warnings } = await parseStatement(await createFile());

  expect(calculatePhotoScore(ACCOUNT_TRANSACTIONS, rows)).toBeGreaterThanOrEqual(0.9);
  expect(warnings).toContain("ocr_used");
});

test("finds no transactions in a photo of something else", async () => {
  const texture =
    '<filter id="f"><feTurbulence baseFrequency="0.15" numOctaves="2"/></filter><rect width="900" height="700" filter="url(#f)"/>';
  const photo = await sharp(Buffer.from(`<svg width="900" height="700">${texture}</svg>`))
    .jpeg()
    .toBuffer();

  await expect(parseStatement(photo)).rejects.toMatchObject({ code: "no_transactions" });
});
