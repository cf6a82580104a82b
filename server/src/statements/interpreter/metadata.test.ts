import { expect, test } from "vitest";
import { parseFixture } from "../../../test/statements/parsing.ts";

test.each([
  ["bb_account.ofx", "Banco do Brasil", "90662-3"],
  ["itau_account.xlsx", "Itaú", "90815-4"],
  ["nubank_statement_day_headings.pdf", "Nubank", "9907731-5"],
  ["c6_invoice_password.pdf", "C6 Bank", "9402"],
])(
  "finds the institution and the account number of %s",
  async (fileName, institution, accountNumber) => {
    expect(await parseFixture(fileName)).toMatchObject({ institution, accountNumber });
  },
);

test("ignores the banks that row descriptions name", async () => {
  expect((await parseFixture("nubank_account.csv")).institution).toBeNull();
});

test.each([
  [
    "its printed date",
    "c6_invoice_password.pdf",
    { closingDate: "2026-11-03", totalCents: 215_907 },
  ],
  ["its latest row", "c6_card.csv", { closingDate: "2026-08-29", totalCents: 299_677 }],
])("closes an invoice on %s", async (_, fileName, expectedInvoice) => {
  expect((await parseFixture(fileName)).invoice).toEqual(expectedInvoice);
});

test("shares a layout key only between exports of one layout", async () => {
  const [first, second, other] = await Promise.all(
    ["c6_card.csv", "c6_card_next_month.csv", "inter_card.csv"].map(parseFixture),
  );

  expect(second.layoutKey).toBe(first.layoutKey);
  expect(other.layoutKey).not.toBe(first.layoutKey);
});
