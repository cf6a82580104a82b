import { expect, test } from "vitest";
import { matchOwnTransfers } from "./ownTransfers.ts";

const CLIENT_NAME = "Marina Quintela Brandão";
const DEBIT = {
  id: "debit",
  accountId: "first",
  statementDate: "2026-10-07",
  amountCents: -60_000,
  operation: "transfer",
  counterpartyName: null,
};
const CREDIT = { ...DEBIT, id: "credit", accountId: "second", amountCents: 60_000 };

function listConfidences(rows) {
  const matches = matchOwnTransfers(rows, CLIENT_NAME);
  return rows.map((row) => matches.get(row.id)?.confidence ?? null);
}

test.each([
  ["marina quintela brandao", 0.95],
  ["marina quintela brand", 0.95],
  ["marina quintela", null],
  ["marina quintela brandao filha", null],
])("gives a lone transfer to %s the confidence %s", (counterpartyName, expectedConfidence) => {
  expect(listConfidences([{ ...DEBIT, counterpartyName }])).toEqual([expectedConfidence]);
});

test.each([
  ["marina q", "marina q", 0.95],
  [null, null, 0.5],
  ["carlos nunes", "joana lima", null],
  ["carlos nunes", null, null],
  ["marina q", "marina quintela", 0.95],
  ["carlos nunes", "carlos nunes filho", null],
  ["marina q", "marina quintela brandao filha", null],
])(
  "gives opposite transfers that name %s and %s the confidence %s",
  (debitName, creditName, expectedConfidence) => {
    const rows = [
      { ...DEBIT, counterpartyName: debitName },
      { ...CREDIT, counterpartyName: creditName },
    ];

    expect(listConfidences(rows)).toEqual([expectedConfidence, expectedConfidence]);
  },
);

test.each([
  ["on the same account", { accountId: "first" }],
  ["4 days later", { statementDate: "2026-10-11" }],
  ["of another amount", { amountCents: 60_001 }],
  ["that is no transfer", { operation: "other" }],
])("does not pair a credit %s", (_, creditFields) => {
  expect(listConfidences([DEBIT, { ...CREDIT, ...creditFields }])).toEqual([null, null]);
});

test("pairs one debit with the nearest of two credits", () => {
  expect(
    listConfidences([DEBIT, { ...CREDIT, id: "later", statementDate: "2026-10-09" }, CREDIT]),
  ).toEqual([0.5, null, 0.5]);
});
