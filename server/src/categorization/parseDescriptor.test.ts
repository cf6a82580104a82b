import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { parseDescriptor } from "./parseDescriptor.ts";
import type { Descriptor } from "./types.ts";

function parseAccountDebit(description: string): Descriptor {
  return parseDescriptor({ description, amountCents: -1_000, isCard: false });
}

describe("merchantName", () => {
  test.each([
    ["Compra no débito - Supermercado Ipê", "Supermercado Ipê"],
    ['Compra no debito: "No estabelecimento BAZAR DA VILA BRA"', "Bazar da Vila"],
    ["COMPRA CARTAO - COMPRA no estabelecimento BAZAR DA VILA          B", "Bazar da Vila"],
    ["Compra com Cartão - 05/10 21:50 CAFÉ DO LARGO", "Café do Largo"],
    ["RSHOP-PADARIA SOL-14/09", "Padaria Sol"],
    ["PADARIA SOL            BELO HORIZONT BRA", "Padaria Sol"],
    ["RESTAURANTE SOL NASCENSAO PAULO BR", "Restaurante Sol Nascen"],
    ["Móveis Cedro - Parcela 2/6", "Móveis Cedro"],
    ["PAG*Tapiocadanaia", "Tapiocadanaia"],
    ["IFOOD *IFOOD", "iFood"],
    ["ifood *IFD*CANTINA DA VILA", "iFood · Cantina da Vila"],
    ["UBER *TRIP HELP.UBER.COM", "Uber"],
    ["99* POP 12Out", "99 App"],
    ["DA ELETROPAULO 1234567", "Enel"],
    ["PIX TRANSF CARLOS NUNES16/09", "Carlos Nunes"],
    ["TED TECELAGEM NORTE S.A.", "Tecelagem Norte"],
    ["Pix enviado Helena de Sá", "Helena de Sá"],
    ["FarmÃ¡cia Central", "Farmácia Central"],
    ["Pagamento de fatura", "Pagamento de Fatura"],
    ["CLOUDNOTES INC USD 9,99 | Cotação USD: R$5,62", "Cloudnotes"],
    ["CLOUDNOTES INC *** 20,00 DOLAR AMERICANO", "Cloudnotes"],
    ["PIX EMIT.OUTRA IF Pagamento Pix Nair Teles DOC.: 4410", "Nair Teles"],
    ["PIX ENVIADO NOME: NAIR TELES", "Nair Teles"],
    ["Saída PIX Pix enviado para Nair Teles", "Nair Teles"],
    ["ENVIO PIX", "Envio Pix"],
    ["0012345678", "0012345678"],
    ["", "—"],
  ])("of %j is %j", (description, expectedName) => {
    expect(parseAccountDebit(description).merchantName).toBe(expectedName);
  });

  test("is never empty", () => {
    const property = fc.property(fc.string({ unit: "binary" }), (description) => {
      expect(parseAccountDebit(description).merchantName.trim()).not.toBe("");
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test("follows a description that changed after the first call", () => {
    const input = { description: "PADARIA SOL", amountCents: -1_000, isCard: false };
    parseDescriptor(input);
    input.description = "POSTO LUA";
    expect(parseDescriptor(input).merchantName).toBe("Posto Lua");
  });
});

describe("merchantKey", () => {
  test.each([
    ["DROGASIL1234", "drogasil"],
    ["0423 Drogasil", "drogasil"],
    ["Móveis Cedro - Parcela 2/6", "moveiscedro"],
    ["PARC=106MOVEIS CEDRO", "moveiscedro"],
    ["MOVEIS CEDRO 02 DE 06 CURITIBA BR", "moveiscedro"],
    ['Estorno de "Móveis Cedro"', "moveiscedro"],
    ["Moveis Cedro - Estorno", "moveiscedro"],
    ["MP *MOVEISCEDRO", "moveiscedro"],
    ["Pix enviado Móveis Cedro Ltda", "moveiscedro"],
    ["Pix enviado Ana Lima", "analima"],
    ["Pix enviado Ana Lins", "analins"],
    ["SHOPEE *CASAVIVA", "shopee:casaviva"],
    ["SHOPEE *LOJAIPE", "shopee:lojaipe"],
  ])("of %j is %j", (description, expectedKey) => {
    expect(parseAccountDebit(description).merchantKey).toBe(expectedKey);
  });

  test("ignores the store number and the installment", () => {
    const property = fc.property(
      fc.integer({ min: 100, max: 99_999_999 }),
      fc.integer({ min: 1, max: 24 }),
      (storeNumber, installmentNumber) => {
        const description = `Bazar Sol ${storeNumber} - Parcela ${installmentNumber}/24`;
        expect(parseAccountDebit(description).merchantKey).toBe("bazarsol");
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe("operation", () => {
  test.each([
    ["Pagamento de fatura", "card_payment"],
    ['Pagamento efetuado: "Pagamento fatura cartao Inter"', "card_payment"],
    ["FATURA PAGA ITAU VISA", "card_payment"],
    ["PGTO FAT CARTAO C6", "card_payment"],
    ["GASTOS CARTAO DE CREDITO", "card_payment"],
    ["Pagto cartão crédito", "card_payment"],
    ["Fatura PicPay Card", "card_payment"],
    ["ENVIO PIX", "transfer"],
    ["TED 237.1234 JOANA PRADO", "transfer"],
    ["Pagamento com QR Pix Bazar Sol", "transfer"],
    ["Pagamento fatura Vivo", "other"],
    ["Compra com Cartão BAZAR SOL", "other"],
    ["ANUIDADE CARTAO DE CREDITO", "other"],
  ])("of the account debit %j is %s", (description, expectedOperation) => {
    expect(parseAccountDebit(description).operation).toBe(expectedOperation);
  });

  test.each([
    "Pagamento recebido",
    "Pagamento em 19 DEZ",
    "PAGAMENTO ON LINE",
    "Pagamento via conta",
    "Inclusao de Pagamento",
    "Pag Fatura Boleto",
    "PAGTO. POR DEB EM C/C",
    "PGTO DEBITO CONTA",
  ])("of the card credit %j is card_payment", (description) => {
    const { operation } = parseDescriptor({ description, amountCents: 1_000, isCard: true });
    expect(operation).toBe("card_payment");
  });
});

describe("counterpartyName", () => {
  test.each([
    [
      "Transferência enviada pelo Pix - Júlia Brandão - •••.603.554-•• - BANCO INTER (0077) Agência: 1 Conta: 123-4",
      "julia brandao",
    ],
    ["Transferência enviada - Júlia Brandão - BCO BRADESCO S.A.", "julia brandao"],
    ['Pix enviado: "Cp :12345678-JULIA BRANDAO"', "julia brandao"],
    ["Pix - Enviado - 01/10 19:41 JULIA BRANDAO", "julia brandao"],
    ["Transfe Pix Des: Julia de Brandao 01/09", "julia de brandao"],
    ["PIX TRANSF JULIA B22/09", "julia b"],
    ["CRED PIX", null],
    ["TED MESMA TITULARIDADE", null],
    ["Compra no débito - Júlia Brandão", null],
  ])("of %j is %j", (description, expectedName) => {
    expect(parseAccountDebit(description).counterpartyName).toBe(expectedName);
  });
});
