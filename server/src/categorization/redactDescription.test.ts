import { expect, test } from "vitest";
import { redactDescription } from "./redactDescription.ts";

test.each([
  ["Compra no débito - Kombuteria Zafir 0042", "kombuteria zafir"],
  [
    "Transferência enviada pelo Pix - Zafir Tech Ltda - 99.845.738/0001-00 - ITAÚ Agência: 9902 Conta: 80166-8",
    "zafir tech ltda",
  ],
  ["KOMBUTERIA JOAQUIM TAVOLARO 52998224725", "kombuteria"],
  ["Transferência enviada pelo Pix - Ubiratã Kowalczuk - •••.226.762-••", null],
  ["PAG*JoseDaSilva", null],
  ["MP *Ubirata da Silva", null],
  ["Pagamento de boleto efetuado - Iracy Quintela", null],
  ["PAYPAL *ubirata@example.com", null],
])("redacts %j to %j", (description, expectedText) => {
  expect(redactDescription(description, "Iracy Quintela")).toBe(expectedText);
});
