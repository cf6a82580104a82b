// Faults that users have reported against other statement importers.
import { afterEach, expect, test, vi } from "vitest";
import {
  HEADER,
  listAmounts,
  listDates,
  parseFixture,
  parseLines,
} from "../../test/statements/parsing.ts";
import { parseStatement } from "./parseStatement.ts";

function parseOfx(...transactions) {
  const blocks = transactions.map(
    ({ date = "20261005", amount = "-5.40", id = "1", memo = "Metrô" }) =>
      `<STMTTRN><DTPOSTED>${date}<TRNAMT>${amount}<FITID>${id}<MEMO>${memo}</STMTTRN>`,
  );
  return parseLines(["<OFX><BANKTRANLIST>", ...blocks, "</BANKTRANLIST></OFX>"]);
}

afterEach(() => vi.unstubAllEnvs());

test("keeps two identical payments of one day", async () => {
  const statement = await parseLines([HEADER, "05/10/2026;Metrô;-5,40", "05/10/2026;Metrô;-5,40"]);

  expect(listAmounts(statement)).toEqual([-540, -540]);
});

test("keeps equal interest on consecutive days", async () => {
  const statement = await parseLines([HEADER, "05/10/2026;Juros;+0,47", "06/10/2026;Juros;+0,47"]);

  expect(listDates(statement)).toEqual(["2026-10-05", "2026-10-06"]);
});

test("keeps OFX rows that share a FITID", async () => {
  expect(listAmounts(await parseOfx({ amount: "-1.00" }, { amount: "-2.00" }))).toEqual([
    -100, -200,
  ]);
});

test.each(["1774.15", "."])(
  "skips an OFX balance entry with no FITID and the amount %s",
  async (amount) => {
    const statement = await parseOfx({ memo: "Saldo do dia", id: "", amount }, {});

    expect(statement).toMatchObject({ rows: [{ amountCents: -540 }], warnings: [] });
  },
);

test.each([
  ["-90,50", -9050],
  ["-90.50", -9050],
  ["-1.500", -150],
  ["-1,500", -150],
])("reads the OFX amount %s as %i cents", async (amount, expectedCents) => {
  expect(listAmounts(await parseOfx({ amount }))).toEqual([expectedCents]);
});

test("gives December rows of a January invoice the previous year", async () => {
  const dates = listDates(await parseFixture("nubank_invoice_dec_jan.pdf")).sort();

  expect([dates[0], dates.at(-1)]).toEqual(["2025-12-12", "2026-01-10"]);
});

test("keeps an installment's printed date and counts it in the month billed", async () => {
  const { rows } = await parseFixture("c6_card.csv");

  expect(rows[0]).toMatchObject({
    statementDate: "2026-02-23",
    date: "2026-08-23",
    installmentNumber: 7,
    installmentCount: 12,
  });
});

test.each(["UTC", "America/Sao_Paulo", "Asia/Tokyo"])(
  "keeps printed dates in the zone %s",
  async (zone) => {
    vi.stubEnv("TZ", zone);

    const statement = await parseOfx(
      { date: "20260730234100[-3:BRT]" },
      { date: "20260801000000[0:GMT]" },
    );

    expect(listDates(statement)).toEqual(["2026-07-30", "2026-08-01"]);
  },
);

test.each([
  [
    ["-1.000", "-89,9"],
    [-100_000, -8990],
  ],
  [
    ["-1,000", "-89.9"],
    [-100_000, -8990],
  ],
  [
    ["-1.000", "-7"],
    [-100_000, -700],
  ],
  [
    ["−R$ 74,44", "(110,70)"],
    [-7444, -11_070],
  ],
])("reads the amount column %j", async (cells, expectedCents) => {
  const statement = await parseLines([HEADER, ...cells.map((cell) => `05/10/2026;Loja;${cell}`)]);

  expect(listAmounts(statement)).toEqual(expectedCents);
});

test("takes signs from a direction column", async () => {
  const statement = await parseLines([
    `${HEADER};Deb_Cred`,
    "20261005;Loja;40.00;D",
    "20261006;Ana;60.00;C",
  ]);

  expect(listAmounts(statement)).toEqual([-4000, 6000]);
});

test.each([
  ["Windows-1252", Buffer.from("05/10/2026;Pão \x96 açúcar;-7,00", "latin1")],
  ["UTF-16", Buffer.from("\uFEFF05/10/2026;Pão – açúcar;-7,00", "utf16le")],
])("decodes %s", async (_, bytes) => {
  const { rows } = await parseStatement(bytes);

  expect(rows[0].description).toBe("Pão – açúcar");
});

test("reads the first line of a headerless file as data", async () => {
  expect(listAmounts(await parseLines(["05/10/2026;Loja;-1,00", "06/10/2026;Bar;-2,00"]))).toEqual([
    -100, -200,
  ]);
});

test("finds the header between title rows and a blank last line", async () => {
  const statement = await parseLines([
    "Extrato",
    "Emitido;05/10/2026;1",
    "",
    HEADER,
    "05/10/2026;Loja;-1,00",
    "",
  ]);

  expect(listAmounts(statement)).toEqual([-100]);
});
