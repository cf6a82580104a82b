import { describe, expect, test } from "vitest";
import { HEADER, listAmounts, parseLines, parsePage } from "../../../test/statements/parsing.ts";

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

  test("flags the only row without a description", async () => {
    const statement = await parseLines([HEADER, "05/10/2026;Loja;-10,00", "06/10/2026;;-90,00"]);

    expect(listRowWarnings(statement)).toEqual([[], ["doubtful_value"]]);
  });
});
