import { describe, expect, test } from "vitest";
import { HEADER, listAmounts, listDates, parseLines } from "../../../test/statements/parsing.ts";

const CARD = { accountType: "credit_card" };

test.each(["99 Taxi", "99app", "7 Belo"])(
  "reads a typed list whose description %s follows the date and a dash",
  async (description) => {
    const { rows } = await parseLines([
      "Gastos de setembro 2026",
      "1/9 - Uber - -R$5,00",
      `16/9 - ${description} - -R$9,70`,
    ]);

    expect(rows[1]).toMatchObject({
      date: "2026-09-16",
      description: expect.stringContaining(description),
    });
  },
);

describe("amounts in exponent notation", () => {
  test("reads an exact one without a warning", async () => {
    const { rows } = await parseLines([
      HEADER,
      "05/10/2026;Aluguel;-1.2E+3",
      "06/10/2026;Pix;2,5E2",
    ]);

    expect(rows).toMatchObject([
      { amountCents: -120_000, warnings: [] },
      { amountCents: 25_000, warnings: [] },
    ]);
  });

  test("flags one that a spreadsheet's scientific format rounded", async () => {
    const { rows } = await parseLines([HEADER, "05/10/2026;Aluguel;-1,23E+03"]);

    expect(rows).toMatchObject([{ amountCents: -123_000, warnings: ["doubtful_value"] }]);
  });
});

describe("signs", () => {
  test.each([
    ["positive", "50,00", "-20,00"],
    ["negative", "-50,00", "20,00"],
    ["unsigned like the refund", "50,00", "20,00"],
  ])("makes a card purchase negative when it is printed %s", async (_, purchase, refund) => {
    const statement = await parseLines(
      [HEADER, `05/10/2026;Loja;${purchase}`, `06/10/2026;Estorno Loja;${refund}`],
      CARD,
    );

    expect(listAmounts(statement)).toEqual([-5000, 2000]);
  });

  test("keeps a card bill paid from an account negative", async () => {
    const statement = await parseLines([
      HEADER,
      "05/10/2026;Tecelar Ltda;900,00",
      "06/10/2026;Ana Lins;50,00",
      "09/10/2026;Pagamento de fatura;-300,00",
    ]);

    expect(listAmounts(statement)).toEqual([90_000, 5000, -30_000]);
  });

  test("returns an unsigned sheet as money out, with a warning", async () => {
    const statement = await parseLines([
      "Gastos",
      HEADER,
      "05/10/2026;Salário;900",
      "06/10/2026;Feira;60",
    ]);

    expect(listAmounts(statement)).toEqual([-90_000, -6000]);
    expect(statement.warnings).toEqual(["unsigned_amounts"]);
  });

  test("does not read a payment method as a direction", async () => {
    const statement = await parseLines([
      `${HEADER};Forma de pagamento`,
      "05/10/2026;Loja;10,00;Crédito",
      "06/10/2026;Bar;20,00;Débito",
    ]);

    expect(listAmounts(statement)).toEqual([-1000, -2000]);
  });
});

describe("dates", () => {
  test.each([
    [
      ["01/02/2026", "03/02/2026"],
      ["2026-02-01", "2026-02-03"],
    ],
    [
      ["01/02/2026", "01/13/2026"],
      ["2026-01-02", "2026-01-13"],
    ],
    [
      ["30/12/2026", "2/jan"],
      ["2026-12-30", "2027-01-02"],
    ],
    [
      ["46296", "46297"],
      ["2026-10-01", "2026-10-02"],
    ],
  ])("reads the date column %j", async (cells, expectedDates) => {
    const statement = await parseLines([HEADER, ...cells.map((cell) => `${cell};Loja;-1,00`)]);

    expect(listDates(statement)).toEqual(expectedDates);
  });

  test.each([
    "Vencimento: 10/01/2020",
    "Período: 01/12/2019 a 31/12/2019",
    "Dezembro de 2019",
    "Contas 2019",
  ])("takes the year from the title %s", async (title) => {
    expect(listDates(await parseLines([title, HEADER, "20/12;Loja;-1,00"]))).toEqual([
      "2019-12-20",
    ]);
  });
});

describe("installments", () => {
  test.each([
    "Loja 3/6",
    "Loja - Parcela 3/6",
    "Loja (Parcela 03 de 06)",
    "LOJA PARC 03/06 RECIFE",
  ])("finds installment 3 of 6 in %s", async (description) => {
    const { rows } = await parseLines([HEADER, `05/10/2026;${description};10,00`], CARD);

    expect(rows[0]).toMatchObject({ installmentNumber: 3, installmentCount: 6 });
  });

  test("joins an installment's number and count from two columns", async () => {
    const { rows } = await parseLines(
      [`${HEADER};Parcela;Plano`, "05/10/2026;Loja;10,00;3;6"],
      CARD,
    );

    expect(rows[0]).toMatchObject({ installmentNumber: 3, installmentCount: 6 });
  });

  test("does not read the date in an account's description as an installment", async () => {
    const { rows } = await parseLines([HEADER, "01/09/2026;PIX TRANSF ANA 01/09;-10,00"]);

    expect(rows[0].installmentNumber).toBeNull();
  });

  test.each([
    ["shifts a purchase date, clamped to the month's end", "31/12/2025;Loja 3/6", "2026-02-28"],
    ["keeps a date inside the cycle", "01/02/2026;Loja 2/6", "2026-02-01"],
    ["keeps a date that shifting would move past the invoice", "01/01/2026;Loja 6/6", "2026-01-01"],
  ])("%s", async (_, cells, expectedDate) => {
    const { rows } = await parseLines([HEADER, `${cells};10,00`, "25/02/2026;Bar;5,00"], CARD);

    expect(rows[0].date).toBe(expectedDate);
  });

  test("dates a yearless installment bought over a year ago", async () => {
    const { rows } = await parseLines(
      ["Vencimento: 10/11/2026", HEADER, "15/08;Loja 15/18;10,00", "25/10;Bar;5,00"],
      CARD,
    );

    expect(rows[0]).toMatchObject({ statementDate: "2025-08-15", date: "2026-10-15" });
  });
});

test("passes on the file's category and MCC", async () => {
  const { rows } = await parseLines([
    `${HEADER};Categoria;MCC`,
    "05/10/2026;Loja;-1,00;Mercado;5411",
  ]);

  expect(rows[0]).toMatchObject({ description: "Loja", sourceCategory: "Mercado", mcc: 5411 });
});

test("describes a transfer by its other party, not by the holder", async () => {
  const { rows } = await parseLines([
    "Data;Origem;Destino;Valor",
    "05/10/2026;Rita Alves;Ana Lins;-1,00",
    "06/10/2026;Caio Rocha;Rita Alves;2,00",
    "07/10/2026;Rita Alves;Rita Alves;-3,00",
  ]);

  expect(rows.map((row) => row.description)).toEqual(["Ana Lins", "Caio Rocha", "Rita Alves"]);
});
