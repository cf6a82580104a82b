import { utils, write } from "@e965/xlsx";
import { describe, expect, test } from "vitest";
import { HEADER, listAmounts, parseLines, parsePage } from "../../../test/statements/parsing.ts";
import { parseStatement } from "../parseStatement.ts";

const COLUMN_XS = [40, 110, -555];
const PAGE_HEADER = ["Data", "Descrição", "Valor"];

function listRowWarnings({ rows }) {
  return rows.map((row) => row.warnings);
}

function createOfxAccount(accountNumber, currency = "BRL") {
  return `<STMTRS><CURDEF>${currency}<ACCTID>${accountNumber}<BANKTRANLIST>
    <STMTTRN><DTPOSTED>20261005<TRNAMT>-10.00<MEMO>Loja</STMTTRN></BANKTRANLIST></STMTRS>`;
}

describe("unread lines", () => {
  test("holds a block of rows that the printed total leaves out", async () => {
    const statement = await parsePage(COLUMN_XS, [
      ["Total da fatura", "", "100,00"],
      PAGE_HEADER,
      ["05/10/2026", "Loja", "80,00"],
      ["06/10/2026", "Bar", "20,00"],
      20,
      "Vem por aí",
      ["05/11/2026", "Curso", "35,00"],
    ]);

    expect(listAmounts(statement)).toEqual([-8000, -2000]);
    expect(statement.unreadLines).toEqual(["05/11/2026 Curso 35,00"]);
  });

  test("holds a second ledger that opens with a balance of its own", async () => {
    const statement = await parsePage(
      [40, 110, -480, -555],
      [
        [...PAGE_HEADER, "Saldo"],
        ["30/09/2026", "Saldo anterior", "", "100,00"],
        ["05/10/2026", "Loja", "-80,00", "20,00"],
        ["06/10/2026", "Bar", "-5,00", "15,00"],
        "Investimentos",
        ["30/09/2026", "Saldo anterior", "", "900,00"],
        ["31/10/2026", "Juros", "9,00", "909,00"],
      ],
    );

    expect(listAmounts(statement)).toEqual([-8000, -500]);
    expect(statement.unreadLines).toEqual(["31/10/2026 Juros 9,00 909,00"]);
  });

  test("holds the next installments of an invoice that prints no total", async () => {
    const statement = await parsePage(COLUMN_XS, [
      "Fatura do cartão",
      PAGE_HEADER,
      ["05/10/2026", "Loja Parcela 1 de 3", "80,00"],
      ["06/10/2026", "Bar", "20,00"],
      20,
      "Vem por aí",
      ["05/10/2026", "Loja Parcela 2 de 3", "80,00"],
    ]);

    expect(listAmounts(statement)).toEqual([-8000, -2000]);
    expect(statement.unreadLines).toEqual(["05/10/2026 Loja Parcela 2 de 3 80,00"]);
  });

  test("holds the rows under a heading that only the clock could date", async () => {
    const statement = await parsePage(COLUMN_XS, [
      "Hoje",
      10,
      ["", "Loja", "-80,00"],
      10,
      "05/10/2026",
      ["", "Bar", "-20,00"],
    ]);

    expect(statement.unreadLines).toEqual(["Loja -80,00"]);
  });

  test("holds the amounts between rows that no total confirms", async () => {
    const statement = await parsePage(COLUMN_XS, [
      PAGE_HEADER,
      ["05/10/2026", "Loja", "-80,00"],
      ["Feira", "", "-1,00"],
      ["Banca", "", "-2,00"],
      ["Posto", "", "-3,00"],
      ["06/10/2026", "Bar", "-20,00"],
    ]);

    expect(statement.unreadLines).toEqual(["Feira -1,00", "Banca -2,00", "Posto -3,00"]);
  });
});

describe("doubtful rows", () => {
  test("flags an amount in another currency", async () => {
    const statement = await parseLines([
      `${HEADER};Moeda`,
      "05/10/2026;Loja;-10,00;BRL",
      "06/10/2026;Store;-10,00;USD",
    ]);

    expect(listRowWarnings(statement)).toEqual([[], ["foreign_currency"]]);
  });

  test.each(["Moeda: USD", "Valores em US$", "Extrato da conta global em dólar"])(
    "flags the rows under the title %j",
    async (title) => {
      const statement = await parseLines([title, HEADER, "06/10/2026;Store;-10,00"]);

      expect(listRowWarnings(statement)).toEqual([["foreign_currency"]]);
    },
  );

  test("flags an OFX account in another currency", async () => {
    const statement = await parseLines(["<OFX>", createOfxAccount("1", "USD")]);

    expect(listRowWarnings(statement)).toEqual([["foreign_currency"]]);
  });

  test("flags the rows of an OFX file's second account", async () => {
    const statement = await parseLines(["<OFX>", createOfxAccount("1"), createOfxAccount("2")]);

    expect(listRowWarnings(statement)).toEqual([[], ["other_account"]]);
  });

  test("flags a last block that is dated far from the ledger", async () => {
    const statement = await parsePage(COLUMN_XS, [
      PAGE_HEADER,
      ...["05", "06", "07"].map((day) => [`${day}/10/2026`, "Pix enviado", "-80,00"]),
      20,
      "Seus cofrinhos",
      ["14/02/2026", "Viagem", "820,00"],
    ]);

    expect(listRowWarnings(statement)).toEqual([[], [], [], ["doubtful_value"]]);
  });

  test("flags the rows whose year comes from the day on which the workbook was saved", async () => {
    const workbook = utils.book_new(utils.aoa_to_sheet([PAGE_HEADER, ["28/12", "Loja", -80]]));
    workbook.Props = { ModifiedDate: new Date("2027-01-09T12:00:00Z") };

    const { rows } = await parseStatement(write(workbook, { type: "buffer" }));

    expect(rows).toMatchObject([{ date: "2026-12-28", warnings: ["doubtful_value"] }]);
  });

  test("flags a last block without the running balance that all other rows have", async () => {
    const statement = await parsePage(
      [40, 110, -480, -555],
      [
        [...PAGE_HEADER, "Saldo"],
        ...["90,00", "80,00", "70,00"].map((balance) => ["05/10/2026", "Pix", "-10,00", balance]),
        20,
        "Seus cofrinhos",
        ["06/10/2026", "Viagem", "820,00"],
      ],
    );

    expect(listRowWarnings(statement)).toEqual([[], [], [], ["doubtful_value"]]);
  });

  test("flags an annual fee that takes the date of the row before it", async () => {
    const statement = await parsePage(COLUMN_XS, [
      "Fatura do cartão",
      PAGE_HEADER,
      ["05/10/2026", "Loja", "80,00"],
      ["05/10/2026", "Bar", "20,00"],
      ["ANUIDADE DIFERENCIADA TIT 04/ 12", "", "6,90"],
    ]);

    expect(listRowWarnings(statement)).toEqual([[], [], ["doubtful_value"]]);
  });

  test("flags the only row without a description", async () => {
    const statement = await parseLines([HEADER, "05/10/2026;Loja;-10,00", "06/10/2026;;-90,00"]);

    expect(listRowWarnings(statement)).toEqual([[], ["doubtful_value"]]);
  });
});
