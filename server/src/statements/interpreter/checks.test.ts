import { describe, expect, test } from "vitest";
import {
  HEADER,
  listAmounts,
  parseFixture,
  parseLines,
  parsePage,
} from "../../../test/statements/parsing.ts";
import { createLine } from "../sourceDocument.ts";
import { interpretDocument } from "./interpretDocument.ts";

/** Interprets "amount balance" pairs on consecutive days. */
function interpretLedger(pairs, isOcr) {
  const lines = pairs.map((pair, index) => {
    const [amount, balance] = pair.split(" ");
    return {
      ...createLine("data", pair),
      date: `${index + 1}/10/2026`,
      description: "Loja",
      amount,
      balance,
    };
  });
  return interpretDocument({ fileType: "pdf", lines, isOcr }, {});
}

describe("balances", () => {
  const MISREAD_AMOUNT = ["-10,00 90,00", "-10,00 80,00", "-3,00 72,00", "-10,00 62,00"];

  test("accepts the posting day's balance on the rows of several dates", () => {
    const { rows } = interpretLedger([
      "-10,00 90,00",
      "-5,00 70,00",
      "-15,00 70,00",
      "-1,00 69,00",
    ]);

    expect(rows.flatMap((row) => row.warnings)).toEqual([]);
  });

  test("compares with the one of a day's balances that follows the rows", async () => {
    const { totalCheck } = await parseLines([
      HEADER,
      "01/10/2026;Padaria;-10,00",
      "01/10/2026;SALDO TOTAL;90,00",
      "01/10/2026;SALDO CONTA CORRENTE;1,00",
      "02/10/2026;Posto;-20,00",
      "02/10/2026;SALDO TOTAL;70,00",
      "02/10/2026;SALDO CONTA CORRENTE;1,00",
    ]);

    expect(totalCheck).toEqual({ kind: "balance", expectedCents: 7000, actualCents: 7000 });
  });

  test("skips the rows under a heading of future movements", async () => {
    const statement = await parseLines([
      HEADER,
      "01/10/2026;Padaria;-10,00",
      "MOVIMENTOS FUTUROS;;",
      "08/11/2026;Consórcio;-400,00",
    ]);

    expect(listAmounts(statement)).toEqual([-1000]);
  });

  test("marks the row that breaks the running balance", () => {
    const statement = interpretLedger(MISREAD_AMOUNT, false);

    expect(statement.rows.map((row) => row.warnings)).toEqual([[], [], ["balance_mismatch"], []]);
    expect(statement).toMatchObject({
      warnings: ["total_mismatch"],
      totalCheck: { kind: "balance", expectedCents: 6200, actualCents: 6700 },
    });
  });

  test.each([
    ["digit", MISREAD_AMOUNT],
    ["minus", MISREAD_AMOUNT.with(2, "8,00 72,00")],
  ])("repairs and flags a %s that OCR misread", (_, pairs) => {
    expect(interpretLedger(pairs, true).rows[2]).toMatchObject({
      amountCents: -800,
      warnings: ["doubtful_value"],
    });
  });

  test("keeps the amounts around a balance that OCR misread", () => {
    const statement = interpretLedger(["-10,00 90,00", "-10,00 30,00", "-8,00 72,00"], true);

    expect(listAmounts(statement)).toEqual([-1000, -1000, -800]);
    expect(statement.warnings).toEqual(["ocr_used"]);
  });

  test("takes the closing balance of a newest-first statement from its top", async () => {
    const { closingBalance } = await parseFixture("itau_statement_multipage.pdf");

    expect(closingBalance).toEqual({ date: "2026-11-27", amountCents: 255_104 });
  });
});

describe("totals", () => {
  const INVOICE_ROWS = [HEADER, "05/10/2026;Loja;80,00", "09/10/2026;Pagamento recebido;-300,00"];

  test.each([
    ["excludes the previous bill's payment", ["Total da fatura;80,00"], []],
    [
      "allows for an unpaid part of the previous bill",
      ["Fatura anterior;350,00", "Total da fatura;130,00"],
      [],
    ],
    ["warns when the rows miss the printed total", ["Total da fatura;95,00"], ["total_mismatch"]],
  ])("%s", async (_, titles, expectedWarnings) => {
    const statement = await parseLines([...titles, ...INVOICE_ROWS]);

    expect(statement).toMatchObject({
      totalCheck: { kind: "total", actualCents: 8000 },
      warnings: expectedWarnings,
    });
  });

  test("takes a credit equal to the previous bill for its payment", async () => {
    const { invoice } = await parseLines([
      "Fatura anterior;300,00",
      HEADER,
      "05/10/2026;Loja;80,00",
      "06/10/2026;Bar;20,00",
      "09/10/2026;DEB 0412/35;-300,00",
    ]);

    expect(invoice.totalCents).toBe(10_000);
  });

  test("warns when a sheet's total omits amounts typed as text", async () => {
    expect(await parseFixture("household.xlsx")).toMatchObject({
      totalCheck: { expectedCents: 270_529, actualCents: 422_263 },
      warnings: ["total_mismatch"],
    });
  });

  test("has no check where nothing is printed to compare with", async () => {
    expect(await parseFixture("twelve_rows.csv")).toMatchObject({ totalCheck: null, warnings: [] });
  });
});

describe("an invoice's total", () => {
  const COLUMN_XS = [40, 110, -555];
  const TOTAL = ["Total da fatura", "", "100,00"];
  const PURCHASES = ["10,00", "20,00", "30,00", "40,00"].map((amount) => [
    "05/10/2026",
    "Loja",
    amount,
  ]);

  test("rules out a dated line that restates it in unknown words", async () => {
    const statement = await parsePage(COLUMN_XS, [
      TOTAL,
      ...PURCHASES,
      ["10/10/2026", "Deu tudo isso", "100,00"],
    ]);

    expect(listAmounts(statement)).toEqual([-1000, -2000, -3000, -4000]);
    expect(statement.warnings).toEqual([]);
  });

  test("restores the rows under text that only resembles a heading of future rows", async () => {
    const statement = await parsePage(COLUMN_XS, [
      TOTAL,
      ...PURCHASES.slice(0, 2),
      20,
      "Antecipe a próxima fatura",
      20,
      ...PURCHASES.slice(2),
    ]);

    expect(listAmounts(statement)).toEqual([-1000, -2000, -3000, -4000]);
  });
});
